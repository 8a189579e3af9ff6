use serde_json::{Value, json};
use uuid::Uuid;

use super::{HOUR, MINUTE, START, TestDevice, build_device_body, start_with_device};
use crate::support::{TestApp, get_id};
use crate::transport::create_vehicle;
use crate::vineyard::create_plot;

#[tokio::test]
async fn token_is_absent_from_later_responses_and_the_audit_log() {
    let (_app, company, device) = start_with_device(json!({})).await;

    for path in [device.path.as_str(), "/devices", "/audit?entity=device"] {
        let text = company.admin.get(path).await.expect_status(200).to_string();
        assert!(
            text.contains(&device.id) && !text.contains(&device.token) && !text.contains("token")
        );
    }
}

#[tokio::test]
async fn replayed_creation_has_no_token() {
    let (_app, company) = TestApp::start_with_company().await;
    let client = company.admin.with_header("idempotency-key", "create-device");
    let first = client.create_record("/devices", build_device_body(json!({}))).await;

    let replay = client.create_record("/devices", build_device_body(json!({}))).await;

    assert_eq!((&replay["id"], replay.get("token")), (&first["id"], None));
}

#[tokio::test]
async fn rotation_replaces_the_token() {
    let (app, company, device) = start_with_device(json!({})).await;
    let reading = json!({"metric": "moisture", "value": 20});

    let path = format!("{}/rotate-token", device.path);
    let rotated = company.admin.post(&path, Value::Null).await.expect_status(200);

    device.client.post("/ingest", reading.clone()).await.expect_problem(401, "invalid_token");
    app.anonymous.with_token(&rotated["token"]).post("/ingest", reading).await.expect_status(200);
}

#[tokio::test]
async fn archived_device_leaves_the_list_and_keeps_its_readings() {
    let (_app, company, device) = start_with_device(json!({})).await;
    device.send_moisture(20.0, Some(START)).await;

    company.admin.delete(&device.path).await.expect_status(204);

    assert!(company.admin.list_items("/devices").await.is_empty());
    assert_eq!(device.list_reading_rows().await, json!([["moisture", 20.0, "%", START]]));
}

#[tokio::test]
async fn archived_device_cannot_send_until_it_is_restored() {
    let (_app, company, device) = start_with_device(json!({})).await;
    company.admin.delete(&device.path).await.expect_status(204);
    device.client.post("/ingest", json!({"readings": []})).await.expect_status(401);

    company.admin.patch(&device.path, json!({"archived": false})).await.expect_status(200);

    assert_eq!(device.send_moisture(20.0, None).await["acceptedCount"], 1);
}

#[tokio::test]
async fn link_id_resolves_to_a_plot() {
    let (_app, company, device) = start_with_device(json!({})).await;
    let plot = create_plot(&company.admin, json!({"name": "Old Vines"})).await;

    let record = company.admin.patch(&device.path, json!({"linkId": get_id(&plot)})).await.body;

    assert_eq!([&record["linkType"], &record["linkName"]], ["plot", "Old Vines"]);
}

#[tokio::test]
async fn link_id_resolves_to_a_vehicle() {
    let (_app, company, device) = start_with_device(json!({})).await;
    let vehicle = create_vehicle(&company.admin, json!({"plate": "AA-01-BB"})).await;

    let record = company.admin.patch(&device.path, json!({"linkId": vehicle["id"]})).await.body;

    assert_eq!([&record["linkType"], &record["linkName"]], ["vehicle", "AA-01-BB"]);
}

#[tokio::test]
async fn unknown_link_id_is_a_field_error() {
    let (_app, company, device) = start_with_device(json!({})).await;

    let response = company.admin.patch(&device.path, json!({"linkId": Uuid::new_v4()})).await;

    response.expect_field_error("linkId", "not_found");
}

#[tokio::test]
async fn invalid_threshold_is_a_field_error() {
    let (_app, company, device) = start_with_device(json!({})).await;
    let duplicates = json!([{"metric": "level", "max": 1}, {"metric": "Level", "min": 0}]);

    for (thresholds, field, code) in [
        (json!([{"metric": "level"}]), "thresholds[0].max", "limit_required"),
        (json!([{"metric": "level", "min": 2, "max": 1}]), "thresholds[0].max", "max_below_min"),
        (json!([{"metric": " ", "max": 1}]), "thresholds[0].metric", "length"),
        (duplicates, "thresholds[1].metric", "duplicate_metric"),
    ] {
        let response = company.admin.patch(&device.path, json!({"thresholds": thresholds})).await;
        response.expect_field_error(field, code);
    }
}

#[tokio::test]
async fn dev_eui_is_unique_in_any_spelling() {
    let (_app, company, _) = start_with_device(json!({"devEui": "AA00000000000001"})).await;

    let body = build_device_body(json!({"devEui": "aa:00:00:00:00:00:00:01"}));

    company.admin.post("/devices", body).await.expect_problem(409, "duplicate_dev_eui");
}

#[tokio::test]
async fn group_name_joins_an_existing_group_in_another_case() {
    let (_app, company, _) = start_with_device(json!({"groupName": "Winery"})).await;

    TestDevice::create(&company, json!({"groupName": " winery "})).await;

    assert_eq!(company.admin.list_items("/devices/groups").await, ["Winery"]);
}

#[tokio::test]
async fn list_has_the_latest_value_and_hourly_means_of_the_main_series() {
    let (_app, company, device) = start_with_device(json!({})).await;
    device.send_samples("battery_level", &[(START, 90.0)]).await;
    let samples = [(START - HOUR, 20.0), (START - 30 * MINUTE, 24.0), (START, 30.0)];
    device.send_samples("moisture", &samples).await;

    let item = company.admin.list_items("/devices").await.remove(0);

    assert_eq!(item["series"][0]["latestValue"], 30.0);
    assert_eq!(item["sparkline"], json!([22.0, 30.0]));
}

#[tokio::test]
async fn list_applies_each_filter() {
    let (_app, company, device) = start_with_device(json!({})).await;
    device.send_moisture(45.0, None).await;
    TestDevice::create(&company, json!({"name": "Tank 3", "type": "tank", "groupName": "Winery"}))
        .await;

    for (query, expected) in [
        ("hasAlert=true", "Soil probe 1"),
        ("hasAlert=false", "Tank 3"),
        ("status=online", "Soil probe 1"),
        ("status=waiting", "Tank 3"),
        ("type=tank", "Tank 3"),
        ("groupName=Winery", "Tank 3"),
        ("search=winery", "Tank 3"),
    ] {
        assert_eq!(
            company.admin.list_field(&format!("/devices?{query}"), "name").await,
            [expected]
        );
    }
}

#[tokio::test]
async fn task_cannot_refer_to_an_unknown_device() {
    let (_app, company) = TestApp::start_with_company().await;

    let body = json!({"type": "other", "dueDate": "2026-06-02", "deviceId": Uuid::new_v4()});

    company.admin.post("/tasks", body).await.expect_field_error("deviceId", "not_found");
}

#[tokio::test]
async fn every_suggested_metric_has_a_translated_label() {
    let (_app, company) = TestApp::start_with_company().await;
    company.admin.patch("/me", json!({"locale": "es"})).await.expect_status(200);

    let labels = company.admin.list_field("/devices/metrics", "label").await;

    assert_eq!(labels[0], "Humedad del suelo");
    assert!(labels.iter().all(|label| !label.to_string().contains("metric.")));
}

#[tokio::test]
async fn capitalized_battery_metric_is_not_the_main_series() {
    let (_app, _, device) = start_with_device(json!({"thresholds": []})).await;
    device.send_samples("Battery", &[(START, 90.0)]).await;
    device.send_samples("Depth", &[(START, 2.0)]).await;

    assert_eq!(device.get_record().await["series"][0]["metric"], "Depth");
}
