use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{DAY, START, TestDevice, start_with_device};

fn build_status_event() -> Value {
    json!({"type": "refresh", "topic": "device_status"})
}

#[tokio::test]
async fn old_reading_brings_a_waiting_device_online() {
    let (_app, _, device) = start_with_device(json!({})).await;
    assert_eq!(device.get_record().await["status"], "waiting");

    device.send_moisture(20.0, Some(START - DAY)).await;

    assert_eq!(device.get_record().await["status"], "online");
}

#[tokio::test]
async fn device_is_offline_after_15_minutes() {
    let (app, _, device) = start_with_device(json!({})).await;
    device.send_moisture(20.0, None).await;

    app.clock.advance(TimeDelta::minutes(15));

    assert_eq!(device.get_record().await["status"], "offline");
}

#[tokio::test]
async fn longer_offline_timeout_keeps_a_device_online() {
    let (app, _, device) = start_with_device(json!({"offlineTimeoutMinutes": 45})).await;
    device.send_moisture(20.0, None).await;

    app.clock.advance(TimeDelta::minutes(20));

    assert_eq!(device.get_record().await["status"], "online");
}

#[tokio::test]
async fn offline_check_publishes_an_outage_once() {
    let (app, company, device) = start_with_device(json!({})).await;
    let mut socket = company.admin.open_socket().await;
    device.send_body(json!({"readings": []})).await;
    assert_eq!(socket.receive_event().await, build_status_event());
    app.clock.advance(TimeDelta::minutes(16));

    for _ in 0..2 {
        app.server.run_job("report_offline_devices").await.unwrap();
    }

    assert_eq!(socket.receive_event().await, build_status_event());
    assert_eq!(socket.receive_event().await["topic"], "inbox");
    company.admin.patch(&device.path, json!({"name": "Renamed"})).await.expect_status(200);
    assert_eq!(socket.receive_event().await["type"], "change");
}

#[tokio::test]
async fn first_violation_publishes_status_alert_and_reading() {
    let (_app, company, device) = start_with_device(json!({})).await;
    let mut socket = company.admin.open_socket().await;

    device.send_moisture(45.0, Some(START)).await;

    assert_eq!(socket.receive_event().await["topic"], "inbox");
    assert_eq!(socket.receive_event().await, build_status_event());
    assert_eq!(socket.receive_event().await["entity"], "alert");
    let event = socket.receive_event().await;
    assert_eq!(
        json!([event["type"], event["deviceId"], event["metric"], event["value"], event["ts"]]),
        json!(["reading", device.id, "moisture", 45.0, START])
    );
}

#[tokio::test]
async fn dashboard_counts_devices_and_alerts() {
    let (app, company, device) = start_with_device(json!({})).await;
    device.send_moisture(20.0, None).await;
    app.clock.advance(TimeDelta::minutes(16));
    TestDevice::create(&company, json!({})).await.send_moisture(45.0, None).await;
    TestDevice::create(&company, json!({})).await;

    let dashboard = company.admin.get("/dashboard").await.expect_status(200);

    let expected = json!({
        "deviceCount": 3, "onlineCount": 1, "offlineCount": 1,
        "openAlertCount": 1, "unresolvedAlertCount": 1, "alertingDeviceCount": 1,
    });
    assert_eq!(dashboard["iot"], expected);
}

#[tokio::test]
async fn attention_lists_unresolved_alerts_and_offline_devices() {
    let (app, company, device) = start_with_device(json!({})).await;
    device.send_moisture(45.0, None).await;
    app.clock.advance(TimeDelta::minutes(16));

    let attention = company.admin.get("/devices/attention").await.expect_status(200);

    assert_eq!(attention["alerts"][0]["deviceName"], "Soil probe 1");
    assert_eq!(attention["offlineDevices"][0]["id"], device.id);
}
