use futures_util::future::join_all;
use serde_json::{Value, json};

use super::{HOUR, MINUTE, START, TestDevice, start_with_device};
use crate::support::TestResponse;

/// Sends each `(minutes before START, value)` pair in its own request.
async fn send_sequence(device: &TestDevice, samples: &[(i64, f64)]) {
    for (minutes, value) in samples {
        device.send_moisture(*value, Some(START - minutes * MINUTE)).await;
    }
}

async fn set_alert_state(device: &TestDevice, state: &str) -> TestResponse {
    device.admin.patch(&device.get_alert_path().await, json!({"state": state})).await
}

#[tokio::test]
async fn two_violations_open_one_alert() {
    let (_app, _, device) = start_with_device(json!({})).await;

    device.send_moisture(45.0, None).await;
    device.send_moisture(47.0, None).await;

    assert_eq!(device.list_alert_states().await, ["open"]);
}

#[tokio::test]
async fn fifty_concurrent_violations_on_two_instances_open_one_alert() {
    let (app, _, device) = start_with_device(json!({})).await;
    let second_instance = app.start_instance(&[]).await;
    let clients = [device.client.clone(), device.client.with_address(second_instance.address)];

    let requests = (0..50).map(|index| {
        clients[index % 2].post("/ingest", json!({"metric": "moisture", "value": 45 + index}))
    });

    for response in join_all(requests).await {
        assert_eq!(response.expect_status(200)["acceptedCount"], 1);
    }
    assert_eq!(device.list_alert_states().await, ["open"]);
    assert_eq!(device.list_alerts().await[0]["peakValue"], 94.0);
}

#[tokio::test]
async fn alert_keeps_its_opening_value_and_tracks_the_peak() {
    let (_app, _, device) = start_with_device(json!({})).await;

    send_sequence(&device, &[(3, 8.0), (2, 4.0), (1, 6.0)]).await;

    let alert = device.list_alerts().await.remove(0);
    assert_eq!(
        json!([alert["value"], alert["peakValue"], alert["direction"], alert["limitValue"]]),
        json!([8.0, 4.0, "below", 10.0])
    );
}

#[tokio::test]
async fn alert_follows_a_swing_to_the_other_limit() {
    let (_app, _, device) = start_with_device(json!({})).await;

    send_sequence(&device, &[(2, 45.0), (1, 5.0)]).await;

    let alerts = device.list_alerts().await;
    assert_eq!(
        json!([alerts.len(), alerts[0]["direction"], alerts[0]["peakValue"]]),
        json!([1, "below", 5.0])
    );
}

#[tokio::test]
async fn value_equal_to_a_limit_is_in_range() {
    let (_app, _, device) = start_with_device(json!({})).await;

    send_sequence(&device, &[(2, 40.0), (1, 10.0)]).await;

    assert!(device.list_alerts().await.is_empty());
}

#[tokio::test]
async fn threshold_is_converted_to_the_unit_of_the_series() {
    let (_app, _, device) = start_with_device(
        json!({"thresholds": [{"metric": "Temperature", "max": 28, "unit": "C"}]}),
    )
    .await;

    device.send_body(json!({"metric": "temperature", "value": 80, "unit": "F"})).await;
    device.send_body(json!({"metric": "temperature", "value": 83, "unit": "F"})).await;

    let alert = device.list_alerts().await.remove(0);
    assert_eq!([&alert["value"], &alert["limitValue"]], [83.0, 82.4]);
}

#[tokio::test]
async fn acknowledged_alert_prevents_a_second_one() {
    let (_app, _, device) = start_with_device(json!({})).await;
    device.send_moisture(45.0, None).await;
    set_alert_state(&device, "acknowledged").await.expect_status(200);

    device.send_moisture(47.0, None).await;

    assert_eq!(device.list_alert_states().await, ["acknowledged"]);
}

#[tokio::test]
async fn new_violation_after_a_manual_closure_opens_a_new_alert() {
    let (_app, _, device) = start_with_device(json!({})).await;
    device.send_moisture(45.0, None).await;
    set_alert_state(&device, "closed").await.expect_status(200);

    device.send_moisture(47.0, None).await;

    assert_eq!(device.list_alert_states().await, ["open", "closed"]);
}

#[tokio::test]
async fn closed_alert_cannot_be_reopened() {
    let (_app, _, device) = start_with_device(json!({})).await;
    device.send_moisture(45.0, None).await;
    set_alert_state(&device, "closed").await.expect_status(200);

    set_alert_state(&device, "open").await.expect_problem(409, "alert_closed");
}

#[tokio::test]
async fn alert_closes_after_ten_minutes_in_range() {
    let (_app, _, device) = start_with_device(json!({})).await;
    send_sequence(&device, &[(30, 45.0), (10, 30.0), (1, 30.0)]).await;
    assert_eq!(device.list_alert_states().await, ["open"]);

    send_sequence(&device, &[(0, 30.0)]).await;

    assert_eq!(device.list_alerts().await[0]["closeReason"], "recovered");
}

#[tokio::test]
async fn violation_restarts_the_recovery_period() {
    let (_app, _, device) = start_with_device(json!({})).await;

    send_sequence(&device, &[(30, 45.0), (20, 30.0), (15, 41.0), (9, 30.0), (0, 30.0)]).await;

    assert_eq!(device.list_alert_states().await, ["open"]);
}

#[tokio::test]
async fn late_violation_restarts_the_recovery_period() {
    let (_app, _, device) = start_with_device(json!({})).await;

    send_sequence(&device, &[(30, 45.0), (12, 30.0), (4, 30.0), (6, 44.0), (0, 30.0)]).await;

    assert_eq!(device.list_alert_states().await, ["open"]);
}

#[tokio::test]
async fn late_readings_do_not_close_an_alert() {
    let (_app, _, device) = start_with_device(json!({})).await;

    send_sequence(&device, &[(60, 45.0), (0, 46.0), (40, 30.0), (20, 30.0)]).await;

    assert_eq!(device.list_alert_states().await, ["open"]);
}

#[tokio::test]
async fn late_violation_does_not_reopen_a_closed_excursion() {
    let (_app, _, device) = start_with_device(json!({})).await;

    send_sequence(&device, &[(60, 45.0), (30, 30.0), (10, 30.0), (50, 48.0)]).await;

    assert_eq!(device.list_alert_states().await, ["closed"]);
}

#[tokio::test]
async fn resent_violation_does_not_reopen_a_closed_alert() {
    let (_app, _, device) = start_with_device(json!({})).await;
    send_sequence(&device, &[(1, 45.0)]).await;
    set_alert_state(&device, "closed").await.expect_status(200);

    send_sequence(&device, &[(1, 45.0)]).await;

    assert_eq!(device.list_alert_states().await, ["closed"]);
}

#[tokio::test]
async fn fast_clock_does_not_shorten_the_recovery_period() {
    let (_app, _, device) = start_with_device(json!({})).await;
    send_sequence(&device, &[(2, 45.0), (1, 30.0)]).await;

    device.send_moisture(30.0, Some(START + HOUR)).await;

    assert_eq!(device.list_alert_states().await, ["open"]);
}

#[tokio::test]
async fn unordered_batch_closes_one_alert_and_opens_the_next() {
    let (_app, _, device) = start_with_device(json!({})).await;
    send_sequence(&device, &[(60, 45.0)]).await;

    let samples = [(START, 50.0), (START - 10 * MINUTE, 30.0), (START - 30 * MINUTE, 30.0)];
    device.send_samples("moisture", &samples).await;

    assert_eq!(device.list_alert_states().await, ["open", "closed"]);
}

#[tokio::test]
async fn opening_is_audited_once_and_without_a_user() {
    let (_app, company, device) = start_with_device(json!({})).await;

    send_sequence(&device, &[(2, 45.0), (1, 47.0)]).await;

    assert_eq!(company.admin.list_field("/audit?entity=alert", "userId").await, [Value::Null]);
}

#[tokio::test]
async fn removing_a_threshold_closes_its_alert() {
    let (_app, company, device) = start_with_device(json!({})).await;
    device.send_moisture(45.0, None).await;

    company.admin.patch(&device.path, json!({"thresholds": []})).await.expect_status(200);

    assert_eq!(device.list_alerts().await[0]["closeReason"], "threshold_removed");
}

#[tokio::test]
async fn archiving_a_device_closes_its_alert() {
    let (_app, company, device) = start_with_device(json!({})).await;
    device.send_moisture(45.0, None).await;

    company.admin.delete(&device.path).await.expect_status(204);

    assert_eq!(device.list_alerts().await[0]["closeReason"], "device_archived");
}
