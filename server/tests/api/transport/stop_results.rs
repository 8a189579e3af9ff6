use serde_json::{Value, json};

use super::TestDriver;

#[tokio::test]
async fn failed_stop_needs_a_reason() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;

    for body in [json!({"status": "failed"}), json!({"status": "failed", "failReason": " "})] {
        let response = trip.driver.patch(&trip.get_stop_path(1), body).await;
        response.expect_field_error("failReason", "required");
    }
}

#[tokio::test]
async fn later_stop_can_be_delivered_first_without_arriving() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    trip.set_stop_status(1, "delivered").await;
    assert_eq!(trip.list_stop_field("status").await, ["pending", "delivered"]);
}

#[tokio::test]
async fn delivery_keeps_the_arrival_time_and_the_recipient() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    let arrived_at = trip.set_stop_status(0, "arrived").await["arrivedAt"].as_i64().unwrap();

    let body = json!({"status": "delivered", "recipientName": "Ana"});
    let stop = trip.driver.patch(&trip.get_stop_path(0), body).await.expect_status(200);

    assert_eq!(stop["arrivedAt"], arrived_at);
    assert_eq!(stop["recipientName"], "Ana");
}

#[tokio::test]
async fn undo_clears_the_whole_result() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    trip.set_stop_status(0, "arrived").await;
    let body = json!({"status": "delivered", "recipientName": "Ana"});
    trip.driver.patch(&trip.get_stop_path(0), body).await.expect_status(200);

    assert_eq!(trip.set_stop_status(0, "pending").await, trip.record["stops"][0]);
}

#[tokio::test]
async fn successful_retry_clears_the_fail_reason() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    trip.set_stop_status(0, "failed").await;
    assert_eq!(trip.set_stop_status(0, "delivered").await["failReason"], Value::Null);
}

#[tokio::test]
async fn result_is_refused_before_the_start() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    let response = trip.driver.patch(&trip.get_stop_path(0), json!({"status": "delivered"})).await;
    response.expect_problem(409, "trip_not_started");
}

#[tokio::test]
async fn undo_is_refused_after_the_finish() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    trip.deliver_all_stops().await;
    trip.send_finish().await.expect_status(200);

    let response = trip.driver.patch(&trip.get_stop_path(0), json!({"status": "pending"})).await;
    response.expect_problem(409, "trip_completed");
}

#[tokio::test]
async fn delivery_restores_a_stop_that_a_manager_removed() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    company.admin.delete(&trip.get_stop_path(0)).await.expect_status(204);

    trip.set_stop_status(0, "delivered").await;

    assert_eq!(trip.list_stop_field("status").await, ["delivered", "pending"]);
}
