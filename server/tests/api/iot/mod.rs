mod alerts;
mod charts;
mod devices;
mod formats;
mod ingest;
mod lorawan;
mod readings;
mod rollup;
mod series;
mod status;
mod trackers;

use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{Client, TestApp, TestCompany, TestResponse, get_id, merge_fields};

/// 2026-06-01T10:00:00Z, the time at which `start_with_device` starts the clock.
const START: i64 = 1_780_308_000_000;
const MINUTE: i64 = 60_000;
const HOUR: i64 = 60 * MINUTE;
const DAY: i64 = 24 * HOUR;

/// A soil device whose `moisture` must stay between 10 and 40.
pub fn build_device_body(overrides: Value) -> Value {
    let thresholds = json!([{"metric": "moisture", "min": 10, "max": 40}]);
    merge_fields(
        json!({"name": "Soil probe 1", "type": "soil", "thresholds": thresholds}),
        overrides,
    )
}

async fn start_with_device(overrides: Value) -> (TestApp, TestCompany, TestDevice) {
    let app = TestApp::start().await;
    app.clock.set_time("2026-06-01T10:00:00Z");
    let company = app.create_company().await;
    let device = TestDevice::create(&company, overrides).await;
    (app, company, device)
}

async fn post_text(client: &Client, path: &str, content_type: &str, body: &str) -> TestResponse {
    let request = client.build_request(Method::POST, path).header("content-type", content_type);
    TestResponse::receive(request.body(body.to_owned())).await
}

async fn post_form(client: &Client, path: &str, form: &str) -> TestResponse {
    post_text(client, path, "application/x-www-form-urlencoded", form).await
}

pub struct TestDevice {
    pub id: String,
    pub path: String,
    pub token: String,
    /// Sends the device token as its bearer token.
    pub client: Client,
    admin: Client,
}

impl TestDevice {
    pub async fn create(company: &TestCompany, overrides: Value) -> Self {
        let record = company.admin.create_record("/devices", build_device_body(overrides)).await;
        Self {
            id: get_id(&record),
            path: format!("/devices/{}", get_id(&record)),
            token: record["token"].as_str().unwrap().to_owned(),
            client: Client::new(company.admin.address).with_token(&record["token"]),
            admin: company.admin.clone(),
        }
    }

    /// Posts `body` to `/ingest` and expects 200.
    pub async fn send_body(&self, body: Value) -> Value {
        self.client.post("/ingest", body).await.expect_status(200)
    }

    pub async fn send_moisture(&self, value: f64, ts: Option<i64>) -> Value {
        self.send_body(json!({"metric": "moisture", "value": value, "unit": "%", "ts": ts})).await
    }

    /// Sends `(ts, value)` pairs as one batch.
    pub async fn send_samples(&self, metric: &str, samples: &[(i64, f64)]) -> Value {
        let readings: Vec<_> = samples
            .iter()
            .map(|(ts, value)| json!({"metric": metric, "ts": ts, "value": value}))
            .collect();
        self.send_body(json!({"readings": readings})).await
    }

    pub async fn get_record(&self) -> Value {
        self.admin.get(&self.path).await.expect_status(200)
    }

    pub async fn get_latest_value(&self) -> Value {
        self.get_record().await["series"][0]["latestValue"].clone()
    }

    pub async fn get_series_path(&self) -> String {
        format!("/series/{}", get_id(&self.get_record().await["series"][0]))
    }

    /// Returns the alerts, newest first.
    pub async fn list_alerts(&self) -> Vec<Value> {
        self.admin.list_items(&format!("/alerts?deviceId={}", self.id)).await
    }

    pub async fn list_alert_states(&self) -> Vec<Value> {
        self.list_alerts().await.iter().map(|alert| alert["state"].clone()).collect()
    }

    pub async fn get_alert_path(&self) -> String {
        format!("/alerts/{}", get_id(&self.list_alerts().await[0]))
    }

    /// Returns `[metric, value, unit, ts]` rows, ordered by metric and time.
    pub async fn list_reading_rows(&self) -> Value {
        let mut readings = self.admin.list_items(&format!("/readings?deviceId={}", self.id)).await;
        readings.sort_by_key(|reading| (reading["metric"].to_string(), reading["ts"].as_i64()));
        readings
            .iter()
            .map(|reading| {
                json!([reading["metric"], reading["value"], reading["unit"], reading["ts"]])
            })
            .collect()
    }
}
