//! Relays signals between instances with `LISTEN/NOTIFY`, in batches and outside write
//! transactions.
//!
//! A payload is the sender's instance id followed by one JSON `[companyId, signal]` per line.
//! Any other line, such as `GAP_MARKER`, makes the receiver resynchronize all of its sockets.

use std::sync::Arc;
use std::sync::atomic::Ordering;
use std::time::Duration;

use sea_orm::sqlx::postgres::PgListener;
use sea_orm::{ConnectionTrait, sqlx};
use tokio::sync::mpsc;
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::Signal;
use super::hub::RelayItem;
use crate::config::Config;
use crate::database::build_statement;
use crate::http::ApiResult;
use crate::state::AppState;

const CHANNEL: &str = "headland_live";
const GAP_MARKER: &str = "gap";
/// PostgreSQL refuses payloads of 8,000 bytes; the remainder holds the instance id.
const MAX_CONTENT_BYTES: usize = 7900;
const BATCH_INTERVAL: Duration = Duration::from_millis(20);
const RETRY_INTERVAL: Duration = Duration::from_secs(1);
/// After this long without a notification, a query tests whether the listener is still connected.
const IDLE_PROBE_INTERVAL: Duration = Duration::from_secs(15);

pub async fn connect_listener(config: &Config) -> Result<PgListener, sqlx::Error> {
    let mut listener = PgListener::connect(&config.database_url).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

pub async fn send_notifications(state: AppState, mut receiver: mpsc::Receiver<RelayItem>) {
    let mut items = Vec::new();
    while receiver.recv_many(&mut items, receiver.max_capacity()).await > 0 {
        let mut lines: Vec<_> =
            items.drain(..).map(|(company_id, signal)| encode_line(company_id, &signal)).collect();
        if state.live.has_relay_gap.swap(false, Ordering::Relaxed) {
            lines.push(GAP_MARKER.to_owned());
        }
        while let Err(error) = notify_instances(&state, &lines).await {
            tracing::warn!(%error, "cannot relay live events");
            lines = vec![GAP_MARKER.to_owned()];
            sleep(RETRY_INTERVAL).await;
        }
        sleep(BATCH_INTERVAL).await;
    }
}

/// Tells the other instances that the last batch of this one may not have been sent.
pub async fn announce_shutdown(state: &AppState) {
    if let Err(error) = notify_instances(state, &[GAP_MARKER.to_owned()]).await {
        tracing::warn!(%error, "cannot announce shutdown");
    }
}

fn encode_line(company_id: Uuid, signal: &Signal) -> String {
    let line = serde_json::to_string(&(company_id, signal)).expect("signals have only string keys");
    if line.len() < MAX_CONTENT_BYTES { line } else { encode_line(company_id, &Signal::Resync) }
}

fn pack_payloads(instance_id: Uuid, lines: &[String]) -> Vec<String> {
    let mut payloads: Vec<String> = Vec::new();
    for line in lines {
        match payloads.last_mut() {
            Some(payload) if payload.len() + line.len() < MAX_CONTENT_BYTES => {
                payload.push('\n');
                payload.push_str(line);
            }
            _ => payloads.push(format!("{instance_id}\n{line}")),
        }
    }
    payloads
}

async fn notify_instances(state: &AppState, lines: &[String]) -> ApiResult<()> {
    let payloads = pack_payloads(state.live.instance_id, lines);
    let sql = "SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload";
    let statement = build_statement(sql, [CHANNEL.into(), payloads.into()]);
    state.watchdog.abort_on_outage(state.database.execute_raw(statement)).await?;
    Ok(())
}

pub async fn receive_notifications(state: AppState, mut listener: PgListener) {
    loop {
        forward_until_disconnected(&state, &mut listener).await;
        tracing::warn!("notification listener disconnected");
        listener = loop {
            match timeout(IDLE_PROBE_INTERVAL, connect_listener(&state.config)).await {
                Ok(Ok(listener)) => break listener,
                _ => sleep(RETRY_INTERVAL).await,
            }
        };
        state.live.resync_local_sockets();
    }
}

/// Uses `try_recv`, because `recv` reconnects silently and hides the lost notifications.
async fn forward_until_disconnected(state: &AppState, listener: &mut PgListener) {
    let own_instance_id = state.live.instance_id.to_string();
    loop {
        match timeout(IDLE_PROBE_INTERVAL, listener.try_recv()).await {
            Ok(Ok(Some(notification))) => {
                if !notification.payload().starts_with(&own_instance_id) {
                    deliver_payload(state, notification.payload());
                }
            }
            Ok(_) => return,
            Err(_) => {
                let probe = sqlx::query("SELECT 1").execute(&mut *listener);
                if !matches!(timeout(IDLE_PROBE_INTERVAL, probe).await, Ok(Ok(_))) {
                    return;
                }
            }
        }
    }
}

fn deliver_payload(state: &AppState, payload: &str) {
    for line in payload.lines().skip(1) {
        match serde_json::from_str::<(Uuid, Signal)>(line) {
            Ok((company_id, signal)) => state.live.deliver_locally(company_id, Arc::new(signal)),
            Err(_) => state.live.resync_local_sockets(),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::live::Audience;

    #[test]
    fn payloads_stay_below_the_notify_limit_and_keep_every_line() {
        let lines: Vec<_> = (1..200).map(|index| "x".repeat(index * 39)).collect();

        let payloads = pack_payloads(Uuid::nil(), &lines);

        assert!(payloads.iter().all(|payload| payload.len() < 8000));
        let unpacked: Vec<_> =
            payloads.iter().flat_map(|payload| payload.lines().skip(1)).collect();
        assert_eq!(unpacked, lines);
    }

    #[test]
    fn oversized_event_is_relayed_as_resync() {
        let signal =
            Signal::Event { audience: Audience::Member(Uuid::nil()), json: "x".repeat(9000) };
        assert_eq!(encode_line(Uuid::nil(), &signal), encode_line(Uuid::nil(), &Signal::Resync));
    }
}
