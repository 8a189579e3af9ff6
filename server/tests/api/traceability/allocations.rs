use serde_json::{Value, json};

use super::fixture::TestVineyard;
use crate::support::get_id;
use crate::transport::{TestTrip, build_stop};

/// Returns a lot of 1,000 kg and a trip with two deliveries.
async fn create_lot_and_trip(vineyard: &TestVineyard) -> (Value, TestTrip) {
    (vineyard.record_lot(json!({})).await, vineyard.plan_trip(json!({})).await)
}

#[tokio::test]
async fn part_and_remainder_fill_in_the_loads() {
    let vineyard = TestVineyard::set_up().await;
    let (lot, trip) = create_lot_and_trip(&vineyard).await;

    vineyard.send_allocation(&lot, trip.get_stop_id(0), Some(400.1)).await.expect_status(201);
    vineyard.send_allocation(&lot, trip.get_stop_id(1), None).await.expect_status(201);

    assert_eq!(trip.list_stop_field("loadKg").await, [400.1, 599.9]);
}

#[tokio::test]
async fn concurrent_allocations_cannot_exceed_the_lot() {
    let vineyard = TestVineyard::set_up().await;
    let (lot, trip) = create_lot_and_trip(&vineyard).await;
    let other_trip = vineyard.plan_trip(json!({})).await;

    let (first, second) = tokio::join!(
        vineyard.send_allocation(&lot, trip.get_stop_id(0), Some(600.0)),
        vineyard.send_allocation(&lot, other_trip.get_stop_id(0), Some(600.0)),
    );

    let mut statuses = [first.status, second.status];
    statuses.sort();
    assert_eq!(statuses, [201, 409]);
}

#[tokio::test]
async fn allocation_cannot_grow_beyond_the_lot() {
    let vineyard = TestVineyard::set_up().await;
    let (lot, trip) = create_lot_and_trip(&vineyard).await;
    let allocation =
        vineyard.send_allocation(&lot, trip.get_stop_id(0), None).await.expect_status(201);

    let response =
        vineyard.send_changes("lot-allocations", &allocation, json!({"weightKg": 1001})).await;

    response.expect_problem(409, "exceeds_lot");
}

#[tokio::test]
async fn whole_lot_can_be_collected_and_then_delivered() {
    let vineyard = TestVineyard::set_up().await;
    let lot = vineyard.record_lot(json!({})).await;
    let stops = [build_stop("Plot", json!({"kind": "pickup"})), build_stop("Winery", json!({}))];
    let trip = vineyard.plan_trip(json!({"stops": stops})).await;

    for index in 0..2 {
        vineyard.send_allocation(&lot, trip.get_stop_id(index), None).await.expect_status(201);
    }

    assert_eq!(trip.list_stop_field("loadKg").await, [1000.0, 1000.0]);
}

#[tokio::test]
async fn deleting_the_last_allocation_clears_the_load() {
    let vineyard = TestVineyard::set_up().await;
    let (lot, trip) = create_lot_and_trip(&vineyard).await;
    let allocation =
        vineyard.send_allocation(&lot, trip.get_stop_id(0), None).await.expect_status(201);

    vineyard.delete_record("lot-allocations", &allocation).await;

    assert_eq!(trip.list_stop_field("loadKg").await[0], Value::Null);
}

#[tokio::test]
async fn cancelled_trip_releases_its_share() {
    let vineyard = TestVineyard::set_up().await;
    let (lot, trip) = create_lot_and_trip(&vineyard).await;
    vineyard.send_allocation(&lot, trip.get_stop_id(0), None).await.expect_status(201);

    trip.send_cancel().await.expect_status(200);

    assert_eq!(vineyard.fetch_record("lots", &lot).await["allocated"]["deliveryKg"], 0.0);
}

#[tokio::test]
async fn allocated_lot_cannot_be_deleted() {
    let vineyard = TestVineyard::set_up().await;
    let lot = vineyard.record_lot(json!({})).await;
    vineyard.start_delivery(&lot).await;

    let response = vineyard.admin.delete(&format!("/lots/{}", get_id(&lot))).await;

    response.expect_problem(409, "lot_allocated");
}

#[tokio::test]
async fn lot_cannot_weigh_less_than_its_allocations() {
    let vineyard = TestVineyard::set_up().await;
    let lot = vineyard.record_lot(json!({})).await;
    vineyard.start_delivery(&lot).await;

    let response = vineyard.send_changes("lots", &lot, json!({"weightKg": 999})).await;

    response.expect_problem(409, "below_allocated");
}
