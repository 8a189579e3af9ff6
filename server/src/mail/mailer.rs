use std::time::Duration;

use lettre::message::{Mailbox, MultiPart};
use lettre::transport::smtp;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::sync::Notify;
use tokio::time::timeout;
use uuid::Uuid;

use super::Mail;
use crate::config::Config;

/// lettre's own timeout covers only connecting.
const SEND_TIMEOUT: Duration = Duration::from_secs(12);

#[derive(Debug, thiserror::Error)]
pub enum MailError {
    #[error("invalid recipient: {0}")]
    Recipient(#[from] lettre::address::AddressError),
    #[error("cannot build the message: {0}")]
    Message(#[from] lettre::error::Error),
    #[error("SMTP error: {0}")]
    Smtp(#[from] smtp::Error),
    #[error("the SMTP server did not answer within {SEND_TIMEOUT:?}")]
    Timeout,
}

impl MailError {
    pub fn is_permanent(&self) -> bool {
        match self {
            Self::Recipient(_) | Self::Message(_) => true,
            Self::Smtp(error) => error.is_permanent(),
            Self::Timeout => false,
        }
    }
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    pub(super) outbox_signal: Notify,
}

impl Mailer {
    pub fn new(config: &Config) -> Result<Self, smtp::Error> {
        Ok(Self {
            transport: AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)?.build(),
            sender: config.mail_from.clone(),
            outbox_signal: Notify::new(),
        })
    }

    pub async fn send(&self, mail: Mail) -> Result<(), MailError> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.recipient.parse()?))
            .message_id(Some(format!("<{}@{}>", Uuid::new_v4(), self.sender.email.domain())))
            .subject(mail.subject)
            .multipart(MultiPart::alternative_plain_html(mail.text_body, mail.html_body))?;
        timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .map_err(|_| MailError::Timeout)??;
        Ok(())
    }

    pub fn wake_outbox(&self) {
        self.outbox_signal.notify_one();
    }
}
