use serde_json::{Value, json};

use super::{HOUR, START, TestDevice, post_text, start_with_device};
use crate::support::{Client, TestApp, TestCompany, merge_fields};

const THINGS_STACK: &str = "/ingest/things-stack";
const CHIRPSTACK_UPLINK: &str = "/ingest/chirpstack?event=up";

async fn create_webhook_client(company: &TestCompany) -> Client {
    let integration =
        company.admin.post("/integration-token", Value::Null).await.expect_status(200);
    Client::new(company.admin.address).with_token(&integration["token"])
}

async fn start_with_webhook(device_type: &str) -> (TestApp, TestDevice, Client) {
    let (app, company, device) =
        start_with_device(json!({"type": device_type, "devEui": "AA00000000000001"})).await;
    (app, device, create_webhook_client(&company).await)
}

fn build_things_stack_event(fields: Value) -> Value {
    merge_fields(json!({"end_device_ids": {"dev_eui": "AA00000000000001"}}), fields)
}

fn build_chirpstack_event(fields: Value) -> Value {
    let event =
        json!({"time": "2026-06-01T10:00:00+00:00", "deviceInfo": {"devEui": "aa00000000000001"}});
    merge_fields(event, fields)
}

#[tokio::test]
async fn things_stack_uplink_of_a_dragino_probe_is_decoded() {
    let (_app, device, webhook) = start_with_webhook("soil").await;
    let event = build_things_stack_event(json!({
        "received_at": "2026-06-01T10:00:00.204518733Z",
        "uplink_message": {"f_port": 2, "received_at": "2026-06-01T10:00:00Z", "decoded_payload": {
            "BatV": 3.31, "Mod": 0, "Node_type": "LSE01", "water_SOIL": "31.50", "temp_SOIL": "18.40",
            "conduct_SOIL": 412, "temp_DS18B20": "0.00", "s_flag": 1, "i_flag": 0,
        }},
    }));

    webhook.post(THINGS_STACK, event).await.expect_status(200);

    let expected = json!([
        ["battery_voltage", 3.31, "V", START],
        ["soil_conductivity", 412.0, "µS/cm", START],
        ["soil_moisture", 31.5, "%", START],
        ["soil_temperature", 18.4, "°C", START],
    ]);
    assert_eq!(device.list_reading_rows().await, expected);
}

#[tokio::test]
async fn things_stack_normalized_uplink_is_decoded() {
    let (_app, device, webhook) = start_with_webhook("soil").await;
    let event = build_things_stack_event(json!({"uplink_normalized": {
        "received_at": "2026-06-01T10:00:00Z",
        "normalized_payload": {"soil": {"moisture": 28, "ec": 0.35}},
    }}));

    webhook.post(THINGS_STACK, event).await.expect_status(200);

    let expected =
        json!([["soil_conductivity", 350.0, "µS/cm", START], ["soil_moisture", 28.0, "%", START]]);
    assert_eq!(device.list_reading_rows().await, expected);
}

#[tokio::test]
async fn things_stack_join_is_skipped() {
    let (_app, _, webhook) = start_with_webhook("soil").await;

    let response =
        webhook.post(THINGS_STACK, build_things_stack_event(json!({"join_accept": {}}))).await;

    assert_eq!(response.expect_status(200)["skipped"], "unsupported_event");
}

#[tokio::test]
async fn chirpstack_uplink_of_a_milesight_probe_is_decoded() {
    let (_app, device, webhook) = start_with_webhook("soil").await;
    let object =
        json!({"battery": 92.0, "temperature": 18.4, "moisture": 31.5, "electricity": 412.0});

    webhook.post(CHIRPSTACK_UPLINK, build_chirpstack_event(json!({"object": object}))).await;

    let expected = json!([
        ["battery_level", 92.0, "%", START],
        ["soil_conductivity", 412.0, "µS/cm", START],
        ["soil_moisture", 31.5, "%", START],
        ["soil_temperature", 18.4, "°C", START],
    ]);
    assert_eq!(device.list_reading_rows().await, expected);
}

async fn decode_codec_output(device_type: &str, object: Value) -> Value {
    let (_app, device, webhook) = start_with_webhook(device_type).await;
    let event = build_chirpstack_event(json!({"object": object}));
    webhook.post(CHIRPSTACK_UPLINK, event).await.expect_status(200);
    device.list_reading_rows().await
}

#[tokio::test]
async fn numeric_text_with_a_unit_suffix_is_parsed() {
    let rows = decode_codec_output("soil", json!({"water_SOIL": "31.50 %"})).await;

    assert_eq!(rows, json!([["soil_moisture", 31.5, "%", START]]));
}

#[tokio::test]
async fn milesight_failure_code_is_discarded() {
    let object = json!({"temperature": -0.1, "moisture_error": "collection failed", "battery": 92});

    assert_eq!(
        decode_codec_output("soil", object).await,
        json!([["battery_level", 92.0, "%", START]])
    );
}

#[tokio::test]
async fn milesight_history_keeps_its_timestamps() {
    let object = json!({"history": [{"timestamp": (START - HOUR) / 1000, "moisture": 30}]});

    assert_eq!(
        decode_codec_output("soil", object).await,
        json!([["soil_moisture", 30.0, "%", START - HOUR]])
    );
}

#[tokio::test]
async fn unknown_numeric_field_of_equipment_becomes_a_metric() {
    let rows = decode_codec_output("tank", json!({"FillHeight": 120, "mode": "auto"})).await;

    assert_eq!(rows, json!([["fill_height", 120.0, "", START]]));
}

#[tokio::test]
async fn chirpstack_status_is_stored_only_for_battery_power() {
    let (_app, device, webhook) = start_with_webhook("soil").await;

    for fields in
        [json!({"batteryLevel": 0, "externalPowerSource": true}), json!({"batteryLevel": 75})]
    {
        webhook.post("/ingest/chirpstack?event=status", build_chirpstack_event(fields)).await;
    }

    assert_eq!(device.list_reading_rows().await, json!([["battery_level", 75.0, "%", START]]));
}

#[tokio::test]
async fn body_that_is_not_json_is_skipped() {
    let (_app, _, webhook) = start_with_webhook("soil").await;

    let response = post_text(&webhook, CHIRPSTACK_UPLINK, "application/octet-stream", "\n$").await;

    assert_eq!(response.expect_status(200)["skipped"], "malformed_payload");
}

#[tokio::test]
async fn dev_eui_of_another_company_is_unknown() {
    let (app, device, _) = start_with_webhook("soil").await;
    let other_webhook = create_webhook_client(&app.create_company().await).await;

    let event = build_chirpstack_event(json!({"object": {"moisture": 31.5}}));
    let result = other_webhook.post(CHIRPSTACK_UPLINK, event).await.expect_status(200);

    assert_eq!(result["skipped"], "unknown_dev_eui");
    assert_eq!(device.list_reading_rows().await, json!([]));
}

#[tokio::test]
async fn rotated_integration_token_is_refused() {
    let (_app, device, webhook) = start_with_webhook("soil").await;

    device.admin.post("/integration-token", Value::Null).await.expect_status(200);

    webhook.post(THINGS_STACK, json!({})).await.expect_problem(401, "invalid_token");
}

#[tokio::test]
async fn revoked_integration_token_is_refused() {
    let (_app, device, webhook) = start_with_webhook("soil").await;

    device.admin.delete("/integration-token").await.expect_status(204);

    webhook.post(THINGS_STACK, json!({})).await.expect_problem(401, "invalid_token");
}

#[tokio::test]
async fn air_humidity_does_not_replace_soil_moisture() {
    let rows = decode_codec_output("soil", json!({"humidity": 81, "soil_moisture": 12})).await;

    assert_eq!(rows, json!([["soil_moisture", 12.0, "%", START]]));
}

#[tokio::test]
async fn unit_suffix_needs_no_space() {
    let rows = decode_codec_output("soil", json!({"temp_SOIL": "18.40°C"})).await;

    assert_eq!(rows, json!([["soil_temperature", 18.4, "°C", START]]));
}
