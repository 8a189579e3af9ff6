use serde_json::{Value, json};

use super::TestDriver;
use crate::support::TestApp;

#[tokio::test]
async fn trip_finishes_only_when_every_stop_has_a_result() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    trip.set_stop_status(0, "delivered").await;
    trip.send_finish().await.expect_problem(409, "stops_incomplete");

    trip.set_stop_status(1, "failed").await;

    assert_eq!(trip.send_finish().await.expect_status(200)["status"], "completed");
}

#[tokio::test]
async fn vehicle_on_a_trip_cannot_start_another() {
    let (app, company, driver) = TestDriver::set_up().await;
    let first = driver.start_new_trip().await;
    let other_driver = TestDriver::add(&app, &company).await;
    let second = other_driver.plan_trip(json!({"vehicleId": first.record["vehicleId"]})).await;

    second.send_start().await.expect_problem(409, "vehicle_on_trip");
}

#[tokio::test]
async fn driver_on_a_trip_cannot_start_another() {
    let (_app, _, driver) = TestDriver::set_up().await;
    driver.start_new_trip().await;
    driver.plan_trip(json!({})).await.send_start().await.expect_problem(409, "driver_on_trip");
}

#[tokio::test]
async fn refused_start_can_be_retried_with_the_same_idempotency_key() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let first = driver.start_new_trip().await;
    let mut second = driver.plan_trip(json!({})).await;
    second.driver = second.driver.with_header("idempotency-key", "start");
    second.send_start().await.expect_status(409);

    first.send_abort().await.expect_status(200);

    assert_eq!(second.send_start().await.expect_status(200)["status"], "in_progress");
}

#[tokio::test]
async fn replayed_start_returns_the_current_trip() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let mut trip = driver.plan_trip(json!({})).await;
    trip.driver = trip.driver.with_header("idempotency-key", "start");
    trip.send_start().await.expect_status(200);
    trip.send_abort().await.expect_status(200);

    assert_eq!(trip.send_start().await.expect_status(200)["status"], "completed");
}

#[tokio::test]
async fn admin_cannot_start_another_drivers_trip() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    let response = trip.send_action(&company.admin, "start", json!({})).await;
    response.expect_problem(403, "not_assigned_driver");
}

#[tokio::test]
async fn trip_with_an_inactive_vehicle_cannot_start() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    company
        .admin
        .patch(&trip.get_vehicle_path(), json!({"active": false}))
        .await
        .expect_status(200);
    trip.send_start().await.expect_problem(409, "vehicle_inactive");
}

#[tokio::test]
async fn trip_started_without_location_is_unavailable_on_the_map() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;

    let response =
        trip.send_action(&trip.driver, "start", json!({"locationAvailable": false})).await;

    assert_eq!(response.expect_status(200)["status"], "in_progress");
    assert_eq!(company.admin.list_field("/active-trips", "locationAvailable").await, [false]);
}

#[tokio::test]
async fn location_revoked_during_the_trip_is_unavailable_on_the_map() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;

    trip.driver.patch(&trip.path, json!({"locationAvailable": false})).await.expect_status(200);

    assert_eq!(company.admin.list_field("/active-trips", "locationAvailable").await, [false]);
}

#[tokio::test]
async fn trip_in_progress_cannot_be_cancelled() {
    let (_app, _, driver) = TestDriver::set_up().await;
    driver.start_new_trip().await.send_cancel().await.expect_problem(409, "trip_in_progress");
}

#[tokio::test]
async fn cancelled_trip_cannot_start() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    trip.send_cancel().await.expect_status(200);
    trip.send_start().await.expect_problem(409, "trip_cancelled");
}

#[tokio::test]
async fn planned_trip_cannot_be_aborted() {
    let (_app, _, driver) = TestDriver::set_up().await;
    driver.plan_trip(json!({})).await.send_abort().await.expect_problem(409, "trip_not_started");
}

#[tokio::test]
async fn abort_fails_the_remaining_stops_and_completes_the_trip() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    trip.set_stop_status(0, "delivered").await;

    assert_eq!(trip.send_abort().await.expect_status(200)["status"], "completed");

    assert_eq!(trip.list_stop_field("status").await, ["delivered", "failed"]);
    assert_eq!(trip.list_stop_field("failReason").await, [Value::Null, json!("Breakdown")]);
}

#[tokio::test]
async fn trip_driven_offline_keeps_the_times_at_which_the_driver_acted() {
    let (app, _, driver) = TestDriver::set_up().await;
    let mut trip = driver.plan_trip(json!({})).await;
    let start = app.clock.get_milliseconds() - 3_600_000;

    trip.driver = driver.client.with_header("x-occurred-at", start);
    trip.send_start().await.expect_status(200);
    trip.driver = driver.client.with_header("x-occurred-at", start + 1000);
    trip.deliver_all_stops().await;
    trip.driver = driver.client.with_header("x-occurred-at", start + 2000);
    let record = trip.send_finish().await.expect_status(200);

    assert_eq!(record["startedAt"], start);
    assert_eq!(record["stops"][0]["completedAt"], start + 1000);
    assert_eq!(record["endedAt"], start + 2000);
}

#[tokio::test]
async fn trip_never_ends_before_it_started() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let mut trip = driver.start_new_trip().await;
    trip.driver = driver.client.with_header("x-occurred-at", 1000);
    trip.deliver_all_stops().await;

    assert_eq!(trip.send_finish().await.expect_status(200)["endedAt"], trip.record["startedAt"]);
}

#[tokio::test]
async fn module_cannot_be_disabled_during_a_trip() {
    let (_app, company, driver) = TestDriver::set_up().await;
    driver.start_new_trip().await;
    let path = format!("/companies/{}", company.id);
    company
        .admin
        .patch(&path, json!({"modules": []}))
        .await
        .expect_problem(409, "trip_in_progress");
}

#[tokio::test]
async fn start_needs_no_body() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;

    let started = trip.send_action(&trip.driver, "start", Value::Null).await.expect_status(200);

    assert_eq!(started["locationAvailable"], true);
}

#[tokio::test]
async fn patch_of_the_status_is_refused() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;

    let response = trip.admin.patch(&trip.path, json!({"status": "cancelled"})).await;

    response.expect_problem(409, "status_not_editable");
}

#[tokio::test]
async fn manager_with_a_driver_record_starts_a_trip() {
    let (app, company) = TestApp::start_with_company().await;
    let manager = app.add_member(&company, "manager").await;
    let trip = TestDriver::from_member(&company, &manager).await.plan_trip(json!({})).await;

    assert_eq!(trip.send_start().await.expect_status(200)["status"], "in_progress");
}
