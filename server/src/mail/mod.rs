//! E-mail: one layout, an SMTP client, and an outbox for mail that is queued by writes.

mod layout;
mod mailer;
mod outbox;

pub use layout::{MailContent, MailItem, MailLink};
pub use mailer::Mailer;
pub use outbox::{insert_queued_mail, run_outbox};

pub struct Mail {
    pub recipient: String,
    pub subject: String,
    pub text_body: String,
    pub html_body: String,
}
