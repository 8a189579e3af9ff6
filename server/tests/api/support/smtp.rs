use std::sync::{Arc, Mutex};

use mail_parser::MessageParser;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use url::Url;

use super::wait_until;

#[derive(Clone, Debug)]
pub struct ReceivedMail {
    pub recipient: String,
    pub subject: String,
    pub text: String,
    pub html: String,
}

impl ReceivedMail {
    pub fn get_code(&self) -> String {
        self.subject.chars().filter(char::is_ascii_digit).collect()
    }

    pub fn get_link(&self) -> Url {
        self.text.split_whitespace().find(|word| word.starts_with("http")).unwrap().parse().unwrap()
    }

    pub fn get_link_token(&self) -> String {
        self.get_link().query_pairs().next().unwrap().1.into_owned()
    }
}

type Mails = Arc<Mutex<Vec<ReceivedMail>>>;

/// A minimal SMTP server on loopback that keeps what it receives.
pub struct Inbox {
    pub url: Url,
    mails: Mails,
}

impl Inbox {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap()).parse().unwrap();
        let mails = Mails::default();
        let inbox = Self { url, mails: mails.clone() };
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, mails.clone()));
            }
        });
        inbox
    }

    /// Waits for the oldest mail to `recipient` and removes it from the inbox.
    pub async fn take_mail(&self, recipient: &str) -> ReceivedMail {
        self.take_matching_mail(recipient, "").await
    }

    pub async fn take_matching_mail(&self, recipient: &str, text_part: &str) -> ReceivedMail {
        wait_until(&format!("mail to {recipient}"), async || {
            let mut mails = self.mails.lock().unwrap();
            let index = mails
                .iter()
                .position(|mail| mail.recipient == recipient && mail.text.contains(text_part))?;
            Some(mails.remove(index))
        })
        .await
    }

    pub fn count_mails(&self, recipient: &str) -> usize {
        self.mails.lock().unwrap().iter().filter(|mail| mail.recipient == recipient).count()
    }
}

async fn serve_connection(stream: TcpStream, mails: Mails) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 inbox\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut source = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                source.push_str(line.strip_prefix('.').unwrap_or(&line));
                source.push_str("\r\n");
            }
            mails.lock().unwrap().extend(parse_mail(&source));
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}

fn parse_mail(source: &str) -> Option<ReceivedMail> {
    let message = MessageParser::default().parse(source)?;
    Some(ReceivedMail {
        recipient: message.to()?.first()?.address()?.to_owned(),
        subject: message.subject()?.to_owned(),
        text: message.body_text(0)?.into_owned(),
        html: message.body_html(0)?.into_owned(),
    })
}
