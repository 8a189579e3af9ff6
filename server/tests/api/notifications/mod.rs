mod events;
mod inbox;
mod mail;

use serde_json::{Value, json};

use crate::iot::TestDevice;
use crate::support::{Client, TestCompany};

async fn open_alert(company: &TestCompany, device_name: &str) -> TestDevice {
    let device = TestDevice::create(company, json!({"name": device_name})).await;
    device.send_moisture(45.5, None).await;
    device
}

async fn list_kinds(client: &Client) -> Vec<Value> {
    client.list_field("/notifications", "kind").await
}

async fn set_preference(client: &Client, kind: &str, channels: Value) {
    client.patch(&format!("/notification-preferences/{kind}"), channels).await.expect_status(200);
}
