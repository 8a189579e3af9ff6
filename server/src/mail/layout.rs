use askama::Template;

use super::Mail;
use crate::http::{ApiError, ApiResult};

/// The translated content of an e-mail. The template escapes every field.
#[derive(Template)]
#[template(path = "mail.html")]
pub struct MailContent {
    pub locale: String,
    pub subject: String,
    pub heading: String,
    pub paragraphs: Vec<String>,
    pub code: Option<String>,
    pub link: MailLink,
    pub footer: String,
}

pub struct MailLink {
    pub label: String,
    pub url: String,
}

impl MailContent {
    pub fn into_mail(self, recipient: &str) -> ApiResult<Mail> {
        let html_body = self.render().map_err(ApiError::internal)?;
        let mut blocks = vec![self.heading];
        blocks.extend(self.paragraphs);
        blocks.extend(self.code);
        blocks.push(format!("{}:\n{}", self.link.label, self.link.url));
        blocks.push(self.footer);
        Ok(Mail {
            recipient: recipient.to_owned(),
            subject: self.subject.replace(char::is_control, " "),
            text_body: blocks.join("\n\n"),
            html_body,
        })
    }
}
