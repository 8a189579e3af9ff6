mod app;
mod client;
mod clock;
mod database;
mod proxy;
mod smtp;
mod socket;

use std::time::Duration;

pub use app::{TestApp, TestCompany};
pub use client::{Client, TestResponse};
pub use database::TestDatabase;
pub use proxy::{ProxyMode, TcpProxy};
use serde_json::Value;
pub use socket::TestSocket;

pub const WAIT_TIMEOUT: Duration = Duration::from_secs(20);

/// Polls `probe` until it returns a value, and panics after `WAIT_TIMEOUT`.
pub async fn wait_until<T>(description: &str, probe: impl AsyncFn() -> Option<T>) -> T {
    let poll = async {
        loop {
            if let Some(value) = probe().await {
                return value;
            }
            tokio::time::sleep(Duration::from_millis(10)).await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, poll)
        .await
        .unwrap_or_else(|_| panic!("timeout while waiting for {description}"))
}

pub fn get_id(record: &Value) -> String {
    record["id"].as_str().expect("record has an id").to_owned()
}

/// Returns `defaults` with the fields of `overrides` replaced.
pub fn merge_fields(mut defaults: Value, overrides: Value) -> Value {
    for (field, value) in overrides.as_object().expect("overrides is an object") {
        defaults[field] = value.clone();
    }
    defaults
}
