use serde_json::{Value, json};

use super::fixture::{HOUR, SPRAYED_AT, TestVineyard};
use crate::transport::{TestTrip, build_stop};

async fn plan_trip_to_plot(vineyard: &TestVineyard) -> TestTrip {
    let stop = build_stop("Gate", json!({"plotId": vineyard.plot["id"]}));
    vineyard.plan_trip(json!({"stops": [stop]})).await
}

async fn fetch_stop_as_driver(trip: &TestTrip) -> Value {
    trip.driver.get(&trip.path).await.expect_status(200)["stops"][0].clone()
}

#[tokio::test]
async fn driver_sees_the_restriction_on_a_stop_at_the_plot() {
    let vineyard = TestVineyard::set_up().await;
    let trip = plan_trip_to_plot(&vineyard).await;
    vineyard.record_spray(json!({})).await;

    let stop = fetch_stop_as_driver(&trip).await;

    assert_eq!(stop["plotRestriction"]["noEntryUntil"], SPRAYED_AT + 48 * HOUR);
}

#[tokio::test]
async fn spray_sends_the_driver_a_trip_event() {
    let vineyard = TestVineyard::set_up().await;
    let trip = plan_trip_to_plot(&vineyard).await;
    let mut socket = trip.driver.open_socket().await;

    vineyard.record_spray(json!({})).await;

    assert_eq!(socket.receive_event().await["entityId"], trip.id);
}

#[tokio::test]
async fn stop_has_no_restriction_when_the_vineyard_module_is_disabled() {
    let vineyard = TestVineyard::set_up().await;
    let trip = plan_trip_to_plot(&vineyard).await;
    vineyard.record_spray(json!({})).await;

    vineyard.company.set_modules(&["transport"]).await;

    assert_eq!(fetch_stop_as_driver(&trip).await.get("plotRestriction"), None);
}

#[tokio::test]
async fn retry_of_a_failed_stop_carries_its_lots() {
    let vineyard = TestVineyard::set_up().await;
    let lot = vineyard.record_lot(json!({})).await;
    let trip = vineyard.start_delivery(&lot).await;
    trip.send_abort().await.expect_status(200);

    let stop = build_stop("Régua", json!({"retryOfStopId": trip.get_stop_id(0)}));
    let retry = vineyard.plan_trip(json!({"stops": [stop]})).await;

    assert_eq!(retry.record["stops"][0]["lots"][0]["code"], lot["code"]);
}

#[tokio::test]
async fn delivery_of_a_failed_stop_takes_its_lots_off_the_retry() {
    let vineyard = TestVineyard::set_up().await;
    let lot = vineyard.record_lot(json!({})).await;
    let trip = vineyard.start_delivery(&lot).await;
    trip.set_stop_status(0, "failed").await;
    let stop = build_stop("Régua", json!({"retryOfStopId": trip.get_stop_id(0)}));
    vineyard.plan_trip(json!({"stops": [stop]})).await;

    trip.set_stop_status(0, "delivered").await;

    assert_eq!(vineyard.fetch_record("lots", &lot).await["allocated"]["deliveryKg"], 1000.0);
}
