//! Delivery to the SMTP relay.

use std::time::Duration;

use anyhow::{Context as _, anyhow};
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::transport::smtp::Error as SmtpError;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::ExposeSecret;
use uuid::Uuid;

use super::{Mail, MailConfig};

const SEND_TIMEOUT: Duration = Duration::from_secs(30);
/// Replies that refuse one mailbox. Other permanent replies, such as a wrong password, affect all
/// mail and end when the operator corrects the configuration.
const MAILBOX_REJECTION_CODES: [u16; 3] = [550, 551, 553];

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    /// Returns `None` when `SMTP_URL` is unset.
    pub fn from_config(config: &MailConfig) -> anyhow::Result<Option<Self>> {
        let (Some(url), Some(sender)) = (&config.smtp_url, &config.mail_from) else {
            return Ok(None);
        };
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(url.expose_secret())
            .context("SMTP_URL is invalid")?;
        Ok(Some(Self {
            transport: builder.build(),
            sender: sender.clone(),
        }))
    }

    /// Fails only when a retry can succeed. Errors omit the relay's text, which can quote the address.
    pub async fn send_mail(&self, message_id: Uuid, mail: Mail) -> anyhow::Result<()> {
        let Ok(recipient) = mail.to.parse() else {
            tracing::warn!(%message_id, "mail discarded: the recipient address is invalid");
            return Ok(());
        };
        let message = Message::builder()
            .message_id(Some(format!(
                "<{message_id}@{}>",
                self.sender.email.domain()
            )))
            .from(self.sender.clone())
            .to(Mailbox::new(None, recipient))
            .subject(mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?;

        let result = tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await;
        match result.context("the SMTP relay did not respond")? {
            Ok(_) => Ok(()),
            Err(error) => classify_failure(message_id, error),
        }
    }
}

fn classify_failure(message_id: Uuid, error: SmtpError) -> anyhow::Result<()> {
    match error.status().map(u16::from) {
        Some(code) if MAILBOX_REJECTION_CODES.contains(&code) => {
            tracing::warn!(%message_id, code, "mail discarded: the SMTP relay refused the recipient");
            Ok(())
        }
        Some(code) => Err(anyhow!("the SMTP relay replied {code}")),
        None => Err(error.into()),
    }
}
