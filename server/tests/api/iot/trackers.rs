use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{MINUTE, START, TestDevice, post_form, start_with_device};
use crate::transport::TestDriver;

fn build_expected_rows() -> Value {
    json!([["battery_level", 80.0, "%", START], ["speed", 18.52, "m/s", START]])
}

#[tokio::test]
async fn traccar_form_has_seconds_and_knots() {
    let (app, _, device) = start_with_device(json!({"type": "tracker"})).await;
    let form =
        format!("id={}&lat=44.5&lon=11.3&timestamp=1780308000&speed=36.0&batt=80", device.token);

    post_form(&app.anonymous, "/ingest/osmand", &form).await.expect_status(200);

    assert_eq!(device.list_reading_rows().await, build_expected_rows());
}

#[tokio::test]
async fn osmand_query_has_milliseconds_and_the_speed_unit_of_the_device() {
    let (app, _, device) =
        start_with_device(json!({"type": "tracker", "speedUnit": "metres_per_second"})).await;
    let query =
        format!("id={}&lat=44.5&lon=11.3&timestamp={START}&speed=18.52&batt=80", device.token);

    app.anonymous.get(&format!("/ingest/osmand?{query}")).await.expect_status(200);

    assert_eq!(device.list_reading_rows().await, build_expected_rows());
}

#[tokio::test]
async fn traccar_json_has_metres_per_second_and_a_battery_ratio() {
    let (app, _, device) = start_with_device(json!({"type": "tracker"})).await;
    let message = json!({"device_id": device.token, "location": {
        "timestamp": "2026-06-01T10:00:00.000Z",
        "coords": {"latitude": 44.5, "longitude": 11.3, "speed": 18.52, "heading": -1, "accuracy": 5},
        "battery": {"level": 0.8, "is_charging": false},
    }});

    app.anonymous.post("/ingest/osmand", message).await.expect_status(200);

    assert_eq!(device.list_reading_rows().await, build_expected_rows());
}

#[tokio::test]
async fn unusable_message_does_not_block_the_queue_of_a_tracker() {
    let (app, _, device) = start_with_device(json!({"type": "tracker"})).await;

    for timestamp in ["yesterday", "0", "1e300"] {
        let form = format!("id={}&lat=44.5&lon=11.3&speed=1&timestamp={timestamp}", device.token);
        let result = post_form(&app.anonymous, "/ingest/osmand", &form).await.expect_status(200);
        assert_eq!(result["acceptedCount"], 0);
    }
}

#[tokio::test]
async fn tracker_with_an_unknown_identifier_is_refused() {
    let (app, _, _) = start_with_device(json!({"type": "tracker"})).await;

    let response = post_form(&app.anonymous, "/ingest/osmand", "id=123456&lat=44.5&lon=11.3").await;

    response.expect_problem(401, "invalid_token");
}

#[tokio::test]
async fn only_positions_captured_during_a_trip_join_its_track() {
    let (app, company, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    let started_at = trip.record["startedAt"].as_i64().unwrap();
    let body = json!({"type": "tracker", "linkId": trip.record["vehicleId"]});
    let token = TestDevice::create(&company, body).await.token;
    app.clock.advance(TimeDelta::minutes(5));

    for ts in [started_at - 30 * MINUTE, started_at + MINUTE] {
        let form = format!("id={token}&lat=44.5&lon=11.3&speed=36&timestamp={ts}");
        post_form(&app.anonymous, "/ingest/osmand", &form).await.expect_status(200);
    }

    let positions = company.admin.list_items(&format!("/positions?tripId={}", trip.id)).await;
    let track: Value = positions
        .iter()
        .map(|position| {
            json!([position["ts"], position["lat"], position["lon"], position["speed"]])
        })
        .collect();
    assert_eq!(track, json!([[started_at + MINUTE, 44.5, 11.3, 18.52]]));
}
