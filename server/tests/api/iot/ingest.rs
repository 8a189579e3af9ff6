use futures_util::future::join_all;
use serde_json::{Value, json};

use super::{HOUR, MINUTE, START, TestDevice, post_text, start_with_device};

fn build_batch(reading_count: i64) -> Value {
    let readings: Vec<_> = (0..reading_count)
        .map(|index| json!({"metric": "moisture", "value": 20, "ts": START - index}))
        .collect();
    json!({"readings": readings})
}

#[tokio::test]
async fn resend_is_a_duplicate_and_changes_nothing() {
    let (_app, _, device) = start_with_device(json!({})).await;
    device.send_moisture(20.0, Some(START)).await;

    let result = device.send_moisture(25.0, Some(START)).await;

    assert_eq!(result, json!({"acceptedCount": 0, "duplicateCount": 1, "rejected": []}));
    assert_eq!(device.get_latest_value().await, 20.0);
}

#[tokio::test]
async fn readings_without_timestamps_are_never_duplicates() {
    let (_app, _, device) = start_with_device(json!({})).await;
    let batch = json!({"readings": vec![json!({"metric": "moisture", "value": 20}); 2000]});

    for _ in 0..2 {
        assert_eq!(device.send_body(batch.clone()).await["acceptedCount"], 2000);
    }
}

#[tokio::test]
async fn bad_reading_is_rejected_while_the_rest_are_stored() {
    let (_app, _, device) = start_with_device(json!({})).await;

    for (reading, code) in [
        (r#"{"metric": "level", "value": 1, "ts": 1780398000000}"#, "timestamp_in_future"),
        (r#"{"metric": "level", "value": 1, "ts": 1780308000}"#, "timestamp_in_seconds"),
        (r#"{"metric": "level", "value": 1, "ts": 5000}"#, "timestamp_too_old"),
        (r#"{"metric": "level", "value": 1, "ts": "today"}"#, "invalid_timestamp"),
        (r#"{"metric": "level", "value": "NaN"}"#, "invalid_value"),
        (r#"{"metric": "level", "value": 1e999}"#, "invalid_value"),
        (r#"{"metric": "level", "value": 1e308}"#, "invalid_value"),
        (r#"{"metric": "level", "value": null}"#, "invalid_value"),
        (r#"{"metric": "level", "value": 1, "unit": "a\u0000"}"#, "invalid_unit"),
        (r#"{"metric": "a\u0000", "value": 1}"#, "invalid_metric"),
        (r#"{"value": 1}"#, "invalid_metric"),
        (r#"{"metric": "moisture", "value": 1, "unit": "bar"}"#, "unit_mismatch"),
        ("7", "invalid_reading"),
    ] {
        let valid_reading = json!({"metric": "moisture", "value": 20, "unit": "%"});
        let body = format!(r#"{{"readings": [{valid_reading}, {reading}]}}"#);
        let result = post_text(&device.client, "/ingest", "application/json", &body).await.body;
        let rejected = json!([{"index": 1, "code": code}]);
        assert_eq!(result, json!({"acceptedCount": 1, "duplicateCount": 0, "rejected": rejected}));
    }
}

#[tokio::test]
async fn request_fails_when_every_reading_is_rejected() {
    let (_app, _, device) = start_with_device(json!({})).await;

    let reading = json!({"metric": "moisture", "value": 20, "ts": START + 25 * HOUR});

    device
        .client
        .post("/ingest", reading)
        .await
        .expect_field_error("readings[0]", "timestamp_in_future");
}

#[tokio::test]
async fn malformed_json_is_a_bad_request() {
    let (_app, _, device) = start_with_device(json!({})).await;

    let response = post_text(&device.client, "/ingest", "application/json", "{").await;

    response.expect_problem(400, "malformed_json");
}

#[tokio::test]
async fn batch_is_limited_to_5000_readings() {
    let (_app, _, device) = start_with_device(json!({})).await;

    assert_eq!(device.send_body(build_batch(5000)).await["acceptedCount"], 5000);
    device.client.post("/ingest", build_batch(5001)).await.expect_problem(413, "too_many_readings");
}

#[tokio::test]
async fn device_is_limited_to_64_metrics() {
    let (_app, _, device) = start_with_device(json!({})).await;
    let readings: Vec<_> =
        (0..65).map(|index| json!({"metric": format!("channel_{index}"), "value": 1})).collect();

    let result = device.send_body(json!({"readings": readings})).await;

    assert_eq!(result["rejected"], json!([{"index": 64, "code": "too_many_metrics"}]));
}

#[tokio::test]
async fn session_token_cannot_ingest() {
    let (_app, company, _) = start_with_device(json!({})).await;

    company.admin.post("/ingest", build_batch(1)).await.expect_problem(401, "invalid_token");
}

#[tokio::test]
async fn disabled_module_refuses_readings() {
    let (_app, company, device) = start_with_device(json!({})).await;

    company.set_modules(&["vineyard"]).await;

    device.client.post("/ingest", build_batch(1)).await.expect_problem(403, "module_disabled");
}

#[tokio::test]
async fn reading_in_another_unit_is_converted() {
    let (_app, _, device) = start_with_device(json!({})).await;
    device
        .send_body(json!({"metric": "temperature", "value": 18, "unit": "C", "ts": START - 1}))
        .await;

    device
        .send_body(json!({"metric": "temperature", "value": 68, "unit": "°F", "ts": START}))
        .await;

    let expected =
        json!([["temperature", 18.0, "°C", START - 1], ["temperature", 20.0, "°C", START]]);
    assert_eq!(device.list_reading_rows().await, expected);
}

#[tokio::test]
async fn series_without_a_unit_takes_the_first_stated_one() {
    let (_app, _, device) = start_with_device(json!({})).await;
    device.send_body(json!({"metric": "moisture", "value": 20})).await;

    device.send_moisture(21.0, None).await;

    assert_eq!(device.get_record().await["series"][0]["unit"], "%");
}

#[tokio::test]
async fn late_reading_is_stored_without_replacing_the_latest_value() {
    let (_app, _, device) = start_with_device(json!({})).await;
    device.send_moisture(20.0, Some(START)).await;

    let result = device.send_moisture(25.0, Some(START - MINUTE)).await;

    assert_eq!(result["acceptedCount"], 1);
    assert_eq!(device.get_latest_value().await, 20.0);
}

#[tokio::test]
async fn fast_clock_does_not_pin_the_latest_value() {
    let (app, _, device) = start_with_device(json!({})).await;
    device.send_moisture(20.0, Some(START + 5 * HOUR)).await;

    device.send_moisture(25.0, Some(app.clock.get_milliseconds() - 5000)).await;

    assert_eq!(device.get_latest_value().await, 25.0);
}

#[tokio::test]
async fn concurrent_requests_of_two_companies_get_their_own_results() {
    let (app, _, device) = start_with_device(json!({})).await;
    let other_device = TestDevice::create(&app.create_company().await, json!({})).await;
    let devices = [&device, &other_device];

    let results = join_all((1..=20).map(async |reading_count| {
        let readings = vec![json!({"metric": "moisture", "value": 20}); reading_count];
        devices[reading_count % 2].send_body(json!({"readings": readings})).await
    }))
    .await;

    let accepted_counts: Vec<_> =
        results.iter().map(|result| result["acceptedCount"].clone()).collect();
    assert_eq!(accepted_counts, Vec::from_iter(1..=20));
}

#[tokio::test]
async fn pages_of_readings_split_equal_timestamps_without_loss() {
    let (_app, company, device) = start_with_device(json!({})).await;
    device.send_samples("level", &[(START, 2.0), (START - 1, 4.0)]).await;
    device.send_samples("pressure", &[(START, 1.0), (START - 1, 3.0)]).await;
    let path = format!("/readings?deviceId={}&limit=3", device.id);

    let first_page = company.admin.get(&path).await.expect_status(200);
    let next_path = format!("{path}&cursor={}", first_page["nextCursor"].as_str().unwrap());

    assert_eq!(company.admin.list_field(&path, "value").await, [1.0, 2.0, 3.0]);
    assert_eq!(company.admin.list_field(&next_path, "value").await, [4.0]);
}

#[tokio::test]
async fn readings_are_filtered_by_metric_and_time() {
    let (_app, company, device) = start_with_device(json!({})).await;
    device.send_samples("level", &[(START - 2, 1.0), (START - 1, 2.0), (START, 3.0)]).await;
    device.send_samples("pressure", &[(START - 1, 9.0)]).await;

    let path = format!("/readings?metric=level&from={0}&to={0}", START - 1);

    assert_eq!(company.admin.list_field(&path, "value").await, [2.0]);
}

#[tokio::test]
async fn failed_commit_stores_nothing_and_the_writer_continues() {
    let (app, _, device) = start_with_device(json!({})).await;
    let violation = json!({"metric": "moisture", "value": 45, "ts": START});
    app.database
        .execute_sql("ALTER TABLE audit_entries ADD CONSTRAINT fault CHECK (entity <> 'alert')")
        .await;
    device.client.post("/ingest", violation.clone()).await.expect_status(500);

    app.database.execute_sql("ALTER TABLE audit_entries DROP CONSTRAINT fault").await;

    assert_eq!(device.send_body(violation).await["acceptedCount"], 1);
}

#[tokio::test]
async fn reading_writes_no_audit_entry() {
    let (_app, company, device) = start_with_device(json!({})).await;
    let expected_ids = company.admin.list_field("/audit", "id").await;

    device.send_moisture(20.0, None).await;

    assert_eq!(company.admin.list_field("/audit", "id").await, expected_ids);
}
