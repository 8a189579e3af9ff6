//! SenML and Ecowitt.

use serde_json::{Value, json};

use super::{MINUTE, START, TestDevice, post_form, post_text, start_with_device};
use crate::support::TestResponse;

async fn send_pack(device: &TestDevice, pack: Value) -> TestResponse {
    post_text(&device.client, "/ingest/senml", "application/senml+json", &pack.to_string()).await
}

#[tokio::test]
async fn senml_resolves_base_fields_ratios_and_relative_times() {
    let (app, _, device) = start_with_device(json!({"type": "tank"})).await;
    let pack = json!([
        {"bn": "tank-7:", "bt": 1780308000, "bu": "Cel", "n": "temperature", "v": 14.2},
        {"n": "temperature", "t": -60, "v": 14.1},
        {"bt": 0, "n": "level", "u": "/", "t": -30, "v": 0.62},
    ]);

    let sent_at = app.clock.get_milliseconds();
    send_pack(&device, pack).await.expect_status(200);

    let rows = device.list_reading_rows().await;
    let level_ts = rows[0][3].as_i64().unwrap();
    assert!((sent_at..=app.clock.get_milliseconds()).contains(&(level_ts + 30_000)));
    let expected = json!([
        ["level", 62.0, "%", level_ts],
        ["temperature", 14.1, "°C", START - MINUTE],
        ["temperature", 14.2, "°C", START],
    ]);
    assert_eq!(rows, expected);
}

#[tokio::test]
async fn senml_keeps_base_names_that_distinguish_sensors() {
    let (_app, _, device) = start_with_device(json!({})).await;
    let pack = json!([
        {"bn": "inlet:", "bt": 1780308000, "n": "flow", "v": 2},
        {"bn": "outlet:", "n": "flow", "v": 1},
    ]);

    send_pack(&device, pack).await.expect_status(200);

    let expected = json!([["inlet:flow", 2.0, "", START], ["outlet:flow", 1.0, "", START]]);
    assert_eq!(device.list_reading_rows().await, expected);
}

#[tokio::test]
async fn senml_boolean_creates_a_state_series() {
    let (_app, _, device) = start_with_device(json!({})).await;

    send_pack(&device, json!([{"n": "pump", "vb": true}])).await.expect_status(200);

    assert_eq!(device.get_record().await["series"][0]["kind"], "state");
}

#[tokio::test]
async fn senml_of_a_newer_version_is_refused() {
    let (_app, _, device) = start_with_device(json!({})).await;

    let response = send_pack(&device, json!([{"bver": 11, "n": "level", "v": 1}])).await;

    response.expect_field_error("[0].bver", "unsupported_version");
}

#[tokio::test]
async fn senml_with_an_unknown_mandatory_label_is_refused() {
    let (_app, _, device) = start_with_device(json!({})).await;

    let response =
        send_pack(&device, json!([{"n": "level", "v": 1, "note": 1, "scale_": 2}])).await;

    response.expect_field_error("[0].scale_", "unsupported_label");
}

#[tokio::test]
async fn ecowitt_form_is_converted_to_metric_units() {
    let (app, _, device) = start_with_device(json!({"type": "weather"})).await;
    let form = "PASSKEY=00000000000000000000000000000001&dateutc=2026-06-01+10:00:00&tempf=68.0\
                &humidity=55&windspeedmph=10.0&dailyrainin=0.100&baromrelin=29.920&soilmoisture1=34";

    post_form(&app.anonymous, &format!("/ingest/ecowitt/{}", device.token), form)
        .await
        .expect_status(200);

    let expected = json!([
        ["air_humidity", 55.0, "%", START],
        ["air_pressure", 1013.2, "hPa", START],
        ["air_temperature", 20.0, "°C", START],
        ["daily_rainfall", 2.54, "mm", START],
        ["soil_moisture", 34.0, "%", START],
        ["wind_speed", 4.47, "m/s", START],
    ]);
    assert_eq!(device.list_reading_rows().await, expected);
}

#[tokio::test]
async fn ecowitt_sentinel_is_discarded() {
    let (app, _, device) = start_with_device(json!({"type": "weather"})).await;
    let form = "dateutc=2026-6-1+10:0:0&humidity=-9999&dailyrainin=-9999&drain_piezo=1";

    post_form(&app.anonymous, &format!("/ingest/ecowitt/{}", device.token), form)
        .await
        .expect_status(200);

    assert_eq!(device.list_reading_rows().await, json!([["daily_rainfall", 25.4, "mm", START]]));
}

#[tokio::test]
async fn typed_ingest_path_may_end_in_a_slash() {
    let (app, _, device) = start_with_device(json!({"type": "weather"})).await;
    let form = format!("id={}&batt=80&tempf=68.0", device.token);

    for path in [format!("/ingest/ecowitt/{}/", device.token), "/ingest/osmand/".to_owned()] {
        let result = post_form(&app.anonymous, &path, &form).await.expect_status(200);

        assert_eq!(result["acceptedCount"], 1);
    }
}
