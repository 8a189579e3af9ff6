use askama::Template;

use super::Mail;
use crate::http::{ApiError, ApiResult};

/// The translated content of an e-mail. The template escapes every field.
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

/// A row in an e-mail that lists several records.
pub struct MailItem {
    pub title: String,
    pub detail: String,
    pub url: String,
}

#[derive(Template)]
#[template(path = "mail.html")]
struct MailTemplate<'a> {
    content: &'a MailContent,
    items: &'a [MailItem],
}

impl MailContent {
    pub fn into_mail(self, recipient: &str) -> ApiResult<Mail> {
        self.into_mail_with_items(recipient, &[])
    }

    /// Lists `items` above the button.
    pub fn into_mail_with_items(self, recipient: &str, items: &[MailItem]) -> ApiResult<Mail> {
        let html_body =
            MailTemplate { content: &self, items }.render().map_err(ApiError::internal)?;
        let mut blocks = vec![self.heading];
        blocks.extend(self.paragraphs);
        blocks.extend(self.code);
        for MailItem { title, detail, url } in items {
            blocks.push(format!("{title}\n{detail}\n{url}"));
        }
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
