//! Outgoing mail, queued in PostgreSQL and retried until the SMTP relay accepts it.

mod config;
mod transport;

use std::sync::Arc;

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

pub use config::MailConfig;

use self::transport::Mailer;
use crate::context::Context;
use crate::jobs::{Job, enqueue_job, spawn_worker};

/// A plain-text message to one recipient.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Mail {
    pub to: String,
    pub subject: String,
    pub body: String,
}

#[derive(Clone, Serialize, Deserialize)]
struct SendMailJob {
    /// Constant across retries, so that mail clients can discard a duplicate.
    message_id: Uuid,
    mail: Mail,
}

impl Job for SendMailJob {
    const QUEUE: &'static str = "send_mail";
}

/// Queues `mail`. It is sent only if `transaction` commits.
pub async fn enqueue_mail(transaction: &mut PgConnection, mail: &Mail) -> anyhow::Result<()> {
    enqueue_job(
        transaction,
        &SendMailJob {
            message_id: Uuid::new_v4(),
            mail: mail.clone(),
        },
    )
    .await
}

pub fn start_jobs(context: &Context) -> anyhow::Result<()> {
    let mailer = Mailer::from_config(&context.config.mail)?.map(Arc::new);
    spawn_worker(context, move |job: SendMailJob| {
        let mailer = mailer.clone();
        async move {
            match mailer {
                Some(mailer) => mailer.send_mail(job.message_id, job.mail).await,
                None => Ok(()),
            }
        }
    });
    Ok(())
}
