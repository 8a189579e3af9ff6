use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixture::{HOUR, SPRAYED_AT, TestVineyard};
use crate::comments::TestTarget;
use crate::iot::TestDevice;
use crate::support::{Client, get_id};
use crate::vineyard::record_stage;

async fn fetch_trace(client: &Client, lot: &Value) -> Value {
    client.get(&format!("/lots/{}/trace", get_id(lot))).await.expect_status(200)
}

fn list_dates(records: &Value) -> Vec<&Value> {
    records.as_array().unwrap().iter().map(|record| &record["date"]).collect()
}

/// Delivers a new lot. The vehicle's sensor reads 104 °F before the trip, and 68 and 86 °F on it.
async fn deliver_lot_with_sensor(vineyard: &TestVineyard) -> (Value, TestDevice) {
    let lot = vineyard.record_lot(json!({})).await;
    let trip = vineyard.start_delivery(&lot).await;
    let device = TestDevice::create(
        &vineyard.company,
        json!({"type": "tracker", "linkId": trip.record["vehicleId"]}),
    )
    .await;
    let start = vineyard.app.clock.get_milliseconds();
    vineyard.app.clock.advance(TimeDelta::hours(3));
    for (hour, value) in [(-1, 104), (1, 68), (2, 86)] {
        let ts = start + hour * HOUR;
        device.send_body(json!({"metric": "cargo", "unit": "°F", "value": value, "ts": ts})).await;
    }
    trip.send_positions(&[json!({"ts": start + HOUR, "lat": 41.2, "lon": -7.6})])
        .await
        .expect_status(200);
    trip.deliver_all_stops().await;
    trip.send_finish().await.expect_status(200);
    (lot, device)
}

#[tokio::test]
async fn trace_has_the_seasons_records_up_to_the_harvest() {
    let vineyard = TestVineyard::set_up().await;
    for date in ["2025-08-01", "2026-08-01", "2026-09-05"] {
        record_stage(&vineyard.admin, &vineyard.plot, 81, date).await;
        vineyard.record_sample(json!({"date": date, "ph": 3.2})).await;
    }
    vineyard.record_spray(json!({"sprayedAt": SPRAYED_AT - 365 * 24 * HOUR})).await;
    vineyard.record_spray(json!({})).await;

    let trace = fetch_trace(&vineyard.admin, &vineyard.record_lot(json!({})).await).await;

    assert_eq!(list_dates(&trace["stages"]), ["2026-08-01"]);
    assert_eq!(list_dates(&trace["samples"]), ["2026-08-01"]);
    assert_eq!(list_dates(&trace["sprays"]), ["2026-08-10"]);
}

#[tokio::test]
async fn trace_lists_a_spraying_task_without_a_record() {
    let vineyard = TestVineyard::set_up().await;
    let task = vineyard.create_spraying_task(json!({"status": "done"})).await;

    let trace = fetch_trace(&vineyard.admin, &vineyard.record_lot(json!({})).await).await;

    assert_eq!(trace["unrecordedSprays"][0]["taskId"], task["id"]);
}

#[tokio::test]
async fn trace_follows_the_lot_to_its_customer() {
    let vineyard = TestVineyard::set_up().await;
    let (lot, _) = deliver_lot_with_sensor(&vineyard).await;

    let trip = &fetch_trace(&vineyard.admin, &lot).await["trips"][0];

    assert_eq!(trip["track"]["points"][0]["lat"], 41.2);
    assert_eq!(trip["shipments"][0]["status"], "delivered");
    assert_eq!(trip["shipments"][0]["customer"]["name"], "Adega Central");
}

#[tokio::test]
async fn temperatures_cover_only_the_trip_in_celsius() {
    let vineyard = TestVineyard::set_up().await;
    let (lot, _) = deliver_lot_with_sensor(&vineyard).await;

    let temperature = &fetch_trace(&vineyard.admin, &lot).await["trips"][0]["temperatures"][0];

    assert_eq!(
        [&temperature["min"], &temperature["mean"], &temperature["max"]],
        [20.0, 25.0, 30.0]
    );
}

#[tokio::test]
async fn temperatures_remain_after_the_sensor_is_moved() {
    let vineyard = TestVineyard::set_up().await;
    let (lot, device) = deliver_lot_with_sensor(&vineyard).await;
    vineyard.app.clock.advance(TimeDelta::hours(1));

    vineyard
        .admin
        .patch(&device.path, json!({"linkId": vineyard.plot["id"]}))
        .await
        .expect_status(200);

    assert_eq!(
        fetch_trace(&vineyard.admin, &lot).await["trips"][0]["temperatures"][0]["max"],
        30.0
    );
}

#[tokio::test]
async fn field_worker_sees_no_transport_data() {
    let vineyard = TestVineyard::set_up().await;
    let (lot, _) = deliver_lot_with_sensor(&vineyard).await;

    let trace = fetch_trace(&vineyard.app.add_member(&vineyard.company, "field").await, &lot).await;

    assert_eq!(trace.get("trips"), None);
    assert_eq!(trace["lot"].get("allocated"), None);
}

#[tokio::test]
async fn parts_of_disabled_modules_are_absent() {
    let vineyard = TestVineyard::set_up().await;
    let (lot, _) = deliver_lot_with_sensor(&vineyard).await;
    vineyard.company.set_modules(&["vineyard", "transport"]).await;

    let trip = &fetch_trace(&vineyard.admin, &lot).await["trips"][0];

    assert_eq!(trip["status"], "completed");
    assert_eq!(trip.get("temperatures"), None);
    assert_eq!(trip["shipments"][0].get("customer"), None);
}

#[tokio::test]
async fn trace_has_the_proofs_of_the_lots_stop_only() {
    let vineyard = TestVineyard::set_up().await;
    let lot = vineyard.record_lot(json!({})).await;
    let trip = vineyard.start_delivery(&lot).await;
    let photo = TestTarget::new("stop", trip.get_stop_id(0)).add_photo(&trip.driver).await;
    TestTarget::new("stop", trip.get_stop_id(1)).add_photo(&trip.driver).await;

    assert_eq!(fetch_trace(&vineyard.admin, &lot).await["trips"][0]["proofs"], json!([photo]));
}
