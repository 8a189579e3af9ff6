use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{Client, WAIT_TIMEOUT};

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl Client {
    /// Opens `/live` and waits for `ready`.
    pub async fn open_socket(&self) -> TestSocket {
        let mut socket = self.send_socket_credentials().await;
        assert_eq!(socket.receive_event().await, json!({"type": "ready"}));
        socket
    }

    pub async fn send_socket_credentials(&self) -> TestSocket {
        let (mut stream, _) = connect_async(format!("ws://{}/live", self.address)).await.unwrap();
        let credentials = json!({
            "token": self.headers["authorization"].to_str().unwrap().trim_start_matches("Bearer "),
            "companyId": self.headers["x-company-id"].to_str().unwrap(),
        });
        stream.send(Message::text(credentials.to_string())).await.unwrap();
        TestSocket(stream)
    }
}

impl TestSocket {
    /// Skips the events of other types.
    pub async fn receive_event_of_type(&mut self, event_type: &str) -> Value {
        loop {
            let event = self.receive_event().await;
            if event["type"] == event_type {
                return event;
            }
        }
    }

    /// Returns the next event other than a heartbeat; a close frame is `{type: "close", code}`.
    pub async fn receive_event(&mut self) -> Value {
        loop {
            let message = tokio::time::timeout(WAIT_TIMEOUT, self.0.next())
                .await
                .expect("timeout while waiting for a live event");
            let event: Value = match message.unwrap().unwrap() {
                Message::Text(text) => serde_json::from_str(&text).unwrap(),
                Message::Close(frame) => {
                    json!({"type": "close", "code": u16::from(frame.unwrap().code)})
                }
                _ => continue,
            };
            if event["type"] != "heartbeat" {
                return event;
            }
        }
    }
}
