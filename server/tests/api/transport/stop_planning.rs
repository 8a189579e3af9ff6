use serde_json::{Value, json};

use super::{TestDriver, TestTrip, build_stop};
use crate::customers::create_customer;
use crate::support::{TestResponse, get_id};

async fn add_stop(trip: &TestTrip, seq: Option<i32>) -> TestResponse {
    trip.admin.post("/stops", build_stop("Alijó", json!({"tripId": trip.id, "seq": seq}))).await
}

async fn expect_stop_order(trip: &TestTrip, expected: &[&str]) {
    assert_eq!(trip.list_stop_field("address").await, expected);
    assert_eq!(trip.list_stop_field("seq").await, Vec::from_iter(1..=expected.len()));
}

async fn send_order(trip: &TestTrip, stop_ids: Value) -> TestResponse {
    trip.send_action(&trip.admin, "reorder", json!({"stopIds": stop_ids})).await
}

#[tokio::test]
async fn stop_added_during_a_trip_is_last() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    add_stop(&trip, None).await.expect_status(201);
    expect_stop_order(&trip, &["Régua", "Pinhão", "Alijó"]).await;
}

#[tokio::test]
async fn stop_added_with_a_number_shifts_later_stops() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    add_stop(&trip, Some(2)).await.expect_status(201);
    expect_stop_order(&trip, &["Régua", "Alijó", "Pinhão"]).await;
}

#[tokio::test]
async fn stop_cannot_be_added_to_a_completed_trip() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    trip.send_abort().await.expect_status(200);
    add_stop(&trip, None).await.expect_problem(409, "trip_completed");
}

#[tokio::test]
async fn moving_a_stop_renumbers_the_others() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    company.admin.patch(&trip.get_stop_path(0), json!({"seq": 2})).await.expect_status(200);
    expect_stop_order(&trip, &["Pinhão", "Régua"]).await;
}

#[tokio::test]
async fn reorder_leaves_unlisted_stops_at_their_numbers() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    let added = add_stop(&trip, None).await.expect_status(201);

    send_order(&trip, json!([added["id"], trip.get_stop_id(0)])).await.expect_status(200);

    expect_stop_order(&trip, &["Alijó", "Pinhão", "Régua"]).await;
}

#[tokio::test]
async fn reorder_refuses_a_repeated_id() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    let response = send_order(&trip, json!([trip.get_stop_id(1), trip.get_stop_id(1)])).await;
    response.expect_field_error("stopIds[1]", "duplicate");
}

#[tokio::test]
async fn delivered_stop_can_be_neither_moved_nor_removed() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    trip.set_stop_status(0, "delivered").await;

    for response in [
        send_order(&trip, json!([trip.get_stop_id(1), trip.get_stop_id(0)])).await,
        company.admin.patch(&trip.get_stop_path(0), json!({"seq": 2})).await,
        company.admin.delete(&trip.get_stop_path(0)).await,
    ] {
        response.expect_problem(409, "stop_not_pending");
    }
}

#[tokio::test]
async fn removed_stop_is_restored_at_its_number() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    company.admin.delete(&trip.get_stop_path(0)).await.expect_status(204);
    expect_stop_order(&trip, &["Pinhão"]).await;

    company.admin.patch(&trip.get_stop_path(0), json!({"deleted": false})).await.expect_status(200);

    expect_stop_order(&trip, &["Régua", "Pinhão"]).await;
}

#[tokio::test]
async fn only_stop_cannot_be_removed() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({"stops": [build_stop("Régua", json!({}))]})).await;
    company.admin.delete(&trip.get_stop_path(0)).await.expect_problem(409, "last_stop");
}

#[tokio::test]
async fn suggestions_list_each_location_once() {
    let (_app, company, driver) = TestDriver::set_up().await;
    driver.plan_trip(json!({})).await;
    driver.plan_trip(json!({"stops": [build_stop("PINHAO", json!({}))]})).await;

    assert_eq!(company.admin.list_field("/stop-suggestions", "address").await, ["PINHAO", "Régua"]);
}

#[tokio::test]
async fn suggestions_for_a_customer_include_stops_of_their_trips() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let customer_id = get_id(&create_customer(&company.admin, "Adega").await);
    let stop = build_stop("Alijó", json!({}));
    driver.plan_trip(json!({"customerId": customer_id, "stops": [stop]})).await;
    driver.plan_trip(json!({})).await;

    let path = format!("/stop-suggestions?customerId={customer_id}");
    assert_eq!(company.admin.list_field(&path, "address").await, ["Alijó"]);
}
