use std::sync::Arc;
use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use serde::Deserialize;
use tokio::sync::broadcast::Receiver;
use tokio::time::{Instant, MissedTickBehavior, interval_at, timeout};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::{LiveEvent, Signal};
use crate::access::{Member, resolve_member};
use crate::http::{ApiError, ApiResult, ApiRouter};
use crate::state::AppState;

const BUFFER_BYTES: usize = 4096;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(30);
const PONG_TIMEOUT: Duration = Duration::from_secs(75);

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(open_live_socket))
}

/// The client's first message on `/live`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LiveCredentials {
    token: String,
    company_id: Uuid,
}

/// Opens the WebSocket of a company.
///
/// The client sends `LiveCredentials` and then receives `LiveEvent` messages. A refusal closes the
/// socket with code 4000 plus the HTTP status, such as 4401.
#[utoipa::path(get, path = "/live", tag = "live", security(()), responses((status = 101)))]
async fn open_live_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade
        .map_err(|rejection| ApiError::bad_request("websocket_required", rejection.body_text()))?;
    Ok(upgrade
        .read_buffer_size(BUFFER_BYTES)
        .write_buffer_size(BUFFER_BYTES)
        .max_frame_size(BUFFER_BYTES)
        .max_message_size(BUFFER_BYTES)
        .on_upgrade(move |socket| {
            state.task_tracker.clone().track_future(serve_socket(state, socket))
        }))
}

async fn serve_socket(state: AppState, mut socket: WebSocket) {
    let close_frame = tokio::select! {
        Err(close_frame) = authenticate_and_forward(&state, &mut socket) => close_frame,
        () = state.shutdown.cancelled() => build_close_frame(close_code::RESTART, "server_shutdown"),
    };
    // The peer may already be gone, and nothing remains to be done if so.
    send_message(&mut socket, Message::Close(Some(close_frame))).await.ok();
}

/// The error is the frame with which to close the socket.
type SocketResult<T> = Result<T, CloseFrame>;

fn build_close_frame(code: u16, reason: &str) -> CloseFrame {
    CloseFrame { code, reason: reason.into() }
}

impl From<ApiError> for CloseFrame {
    fn from(error: ApiError) -> Self {
        build_close_frame(4000 + error.status.as_u16(), &error.code)
    }
}

async fn send_message(socket: &mut WebSocket, message: Message) -> SocketResult<()> {
    match timeout(SEND_TIMEOUT, socket.send(message)).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(build_close_frame(close_code::AWAY, "send_failed")),
    }
}

async fn receive_credentials(socket: &mut WebSocket) -> Option<LiveCredentials> {
    let message = timeout(AUTHENTICATION_TIMEOUT, socket.recv()).await.ok()??.ok()?;
    serde_json::from_slice(&message.into_data()).ok()
}

async fn load_member(state: &AppState, token: &str, company_id: Uuid) -> ApiResult<Member> {
    // Boxed, so that an idle socket does not hold the memory of a query.
    let lookup = Box::pin(resolve_member(state, Some(token), Some(company_id)));
    state.watchdog.abort_on_outage(lookup).await
}

async fn authenticate_and_forward(state: &AppState, socket: &mut WebSocket) -> SocketResult<()> {
    let credentials = receive_credentials(socket)
        .await
        .ok_or_else(|| ApiError::unauthorized("unauthenticated", "expected LiveCredentials"))?;
    // Subscribing before the membership is read leaves no gap in which a revocation is missed.
    let receiver = state.live.subscribe(credentials.company_id);
    let result = async {
        let member = load_member(state, &credentials.token, credentials.company_id).await?;
        let connection = Connection { state, socket, token: &credentials.token, member };
        connection.forward_signals(receiver).await
    }
    .await;
    state.live.remove_unused_channel(credentials.company_id);
    result
}

struct Connection<'a> {
    state: &'a AppState,
    socket: &'a mut WebSocket,
    token: &'a str,
    member: Member,
}

impl Connection<'_> {
    /// Runs until the socket must close.
    async fn forward_signals(mut self, mut receiver: Receiver<Arc<Signal>>) -> SocketResult<()> {
        self.send_event(LiveEvent::Ready).await?;
        let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
        heartbeat.set_missed_tick_behavior(MissedTickBehavior::Delay);
        let mut last_received_at = Instant::now();
        loop {
            tokio::select! {
                signal = receiver.recv() => match signal {
                    Ok(signal) => self.handle_signal(&signal).await?,
                    Err(_lagged) => {
                        receiver = receiver.resubscribe();
                        self.handle_signal(&Signal::Resync).await?;
                    }
                },
                message = self.socket.recv() => match message {
                    None | Some(Err(_) | Ok(Message::Close(_))) => {
                        return Err(build_close_frame(close_code::NORMAL, "closed"));
                    }
                    Some(Ok(_)) => last_received_at = Instant::now(),
                },
                _ = heartbeat.tick() => self.send_heartbeat(last_received_at).await?,
            }
        }
    }

    async fn handle_signal(&mut self, signal: &Signal) -> SocketResult<()> {
        match signal {
            Signal::Event { audience, json } if audience.includes(&self.member) => {
                send_message(self.socket, Message::text(json)).await
            }
            Signal::Revalidate { user_id }
                if user_id.is_none_or(|id| id == self.member.user.id) =>
            {
                self.revalidate_member().await
            }
            Signal::Resync => {
                self.reload_member().await?;
                self.send_event(LiveEvent::Resync).await
            }
            _ => Ok(()),
        }
    }

    async fn send_heartbeat(&mut self, last_received_at: Instant) -> SocketResult<()> {
        if last_received_at.elapsed() > PONG_TIMEOUT {
            return Err(build_close_frame(close_code::AWAY, "pong_timeout"));
        }
        self.revalidate_member().await?;
        send_message(self.socket, Message::Ping(Default::default())).await?;
        self.send_event(LiveEvent::Heartbeat).await
    }

    async fn revalidate_member(&mut self) -> SocketResult<()> {
        let previous = self.member.clone();
        self.reload_member().await?;
        if previous.role != self.member.role || previous.modules != self.member.modules {
            self.send_event(LiveEvent::Resync).await?;
        }
        Ok(())
    }

    async fn reload_member(&mut self) -> SocketResult<()> {
        self.member = load_member(self.state, self.token, self.member.company_id).await?;
        Ok(())
    }

    async fn send_event(&mut self, event: LiveEvent) -> SocketResult<()> {
        send_message(self.socket, Message::text(event.to_json())).await
    }
}
