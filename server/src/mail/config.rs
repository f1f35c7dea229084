use lettre::message::Mailbox;
use secrecy::SecretString;

#[derive(clap::Args, Clone, Debug)]
pub struct MailConfig {
    /// SMTP relay, such as `smtps://user:password@host` or `smtp://host?tls=required`.
    /// Mail is discarded when unset.
    #[arg(long, env, hide_env_values = true, requires = "mail_from")]
    pub smtp_url: Option<SecretString>,

    /// Sender of all mail, such as `Nearhaven <no-reply@example.org>`.
    #[arg(long, env)]
    pub mail_from: Option<Mailbox>,
}
