use serde_json::{Value, json};

use super::{TestDriver, TestTrip};
use crate::support::{TestResponse, get_id, merge_fields};

const COMPLETED_AT: i64 = 1_700_000_000_000;

/// Reports one result for each of the trip's first stops.
fn build_report(trip: &TestTrip, statuses: &[&str]) -> Value {
    let build_result = |(index, status)| {
        json!({
            "stopId": trip.get_stop_id(index),
            "status": status,
            "failReason": "Closed",
            "completedAt": COMPLETED_AT,
        })
    };
    let results: Vec<_> = statuses.iter().enumerate().map(build_result).collect();
    json!({"tripId": trip.id, "results": results})
}

async fn send_report(trip: &TestTrip, statuses: &[&str]) -> Value {
    trip.driver.create_record("/stop-reports", build_report(trip, statuses)).await
}

/// Reports both stops as delivered, after a track of 500 m and one position after the trip's end.
async fn send_report_with_track(trip: &TestTrip) -> Value {
    let positions = [(-60_000, 41.0), (0, 41.0045), (60_000, 41.009)]
        .map(|(offset_ms, lat)| json!({"ts": COMPLETED_AT + offset_ms, "lat": lat, "lon": -7.5}));
    let track = json!({"startedAt": COMPLETED_AT - 60_000, "positions": positions});
    let body = merge_fields(build_report(trip, &["delivered", "delivered"]), track);
    trip.driver.create_record("/stop-reports", body).await
}

async fn resolve_report(trip: &TestTrip, report: &Value, action: &str) -> TestResponse {
    trip.admin.post(&format!("/stop-reports/{}/{action}", get_id(report)), Value::Null).await
}

async fn send_and_apply_report(trip: &TestTrip, statuses: &[&str]) {
    resolve_report(trip, &send_report(trip, statuses).await, "apply").await.expect_status(200);
}

#[tokio::test]
async fn applied_report_completes_a_cancelled_trip() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    trip.send_cancel().await.expect_status(200);

    send_and_apply_report(&trip, &["delivered", "failed"]).await;

    let record = trip.fetch_record().await;
    assert_eq!(record["status"], "completed");
    assert_eq!(record["endedAt"], COMPLETED_AT);
    assert_eq!(trip.list_stop_field("status").await, ["delivered", "failed"]);
}

#[tokio::test]
async fn reassigned_trip_is_completed_in_the_name_of_the_reporting_driver() {
    let (app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    trip.assign_driver(&TestDriver::add(&app, &company).await).await;

    send_and_apply_report(&trip, &["delivered", "delivered"]).await;

    assert_eq!(trip.driver.get(&trip.path).await.expect_status(200)["driverId"], driver.id);
}

#[tokio::test]
async fn partial_report_leaves_the_remaining_stops_planned() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;

    send_and_apply_report(&trip, &["delivered"]).await;

    assert_eq!(trip.fetch_record().await["status"], "planned");
    assert_eq!(trip.list_stop_field("status").await, ["delivered", "pending"]);
}

#[tokio::test]
async fn reported_delivery_replaces_the_failure_of_an_aborted_trip() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    trip.send_abort().await.expect_status(200);

    send_and_apply_report(&trip, &["delivered"]).await;

    assert_eq!(trip.list_stop_field("status").await, ["delivered", "failed"]);
}

#[tokio::test]
async fn reported_failure_never_overwrites_a_delivery() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    trip.set_stop_status(0, "delivered").await;

    send_and_apply_report(&trip, &["failed"]).await;

    assert_eq!(trip.list_stop_field("status").await, ["delivered", "pending"]);
}

#[tokio::test]
async fn reported_recipient_is_added_to_a_recorded_delivery() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    trip.set_stop_status(0, "delivered").await;
    let mut body = build_report(&trip, &["delivered"]);
    body["results"][0]["recipientName"] = json!("Ana Silva");
    let report = trip.driver.create_record("/stop-reports", body).await;

    resolve_report(&trip, &report, "apply").await.expect_status(200);

    assert_eq!(trip.list_stop_field("recipientName").await[0], "Ana Silva");
}

#[tokio::test]
async fn dismissed_report_leaves_the_trip_unchanged() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    let report = send_report(&trip, &["delivered"]).await;

    let report = resolve_report(&trip, &report, "dismiss").await.expect_status(200);

    assert_eq!(report["status"], "dismissed");
    assert_eq!(trip.fetch_record().await, trip.record);
}

#[tokio::test]
async fn applied_report_cannot_be_dismissed() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    let report = send_report(&trip, &["delivered"]).await;
    resolve_report(&trip, &report, "apply").await.expect_status(200);

    resolve_report(&trip, &report, "dismiss").await.expect_problem(409, "stop_report_applied");
}

#[tokio::test]
async fn reported_status_must_be_delivered_or_failed() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    let response = trip.driver.post("/stop-reports", build_report(&trip, &["arrived"])).await;
    response.expect_field_error("results[0].status", "invalid");
}

#[tokio::test]
async fn driver_who_was_never_assigned_cannot_report() {
    let (app, company, driver) = TestDriver::set_up().await;
    let body = build_report(&driver.plan_trip(json!({})).await, &["delivered"]);
    let other = TestDriver::add(&app, &company).await.client;
    other.post("/stop-reports", body).await.expect_status(404);
}

#[tokio::test]
async fn report_is_hidden_from_other_drivers() {
    let (app, company, driver) = TestDriver::set_up().await;
    let report = send_report(&driver.plan_trip(json!({})).await, &["delivered"]).await;
    let other = TestDriver::add(&app, &company).await.client;

    other.get(&format!("/stop-reports/{}", get_id(&report))).await.expect_status(404);
    assert!(other.list_items("/stop-reports").await.is_empty());
}

#[tokio::test]
async fn report_that_completes_a_trip_gives_it_its_track() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    let report = send_report_with_track(&trip).await;

    resolve_report(&trip, &report, "apply").await.expect_status(200);

    assert_eq!(trip.fetch_record().await["distanceM"], 500.0);
}

#[tokio::test]
async fn report_adds_no_positions_to_a_trip_that_was_started() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    let earlier_driver = trip.driver.with_header("x-occurred-at", COMPLETED_AT - 120_000);
    trip.send_action(&earlier_driver, "start", Value::Null).await.expect_status(200);
    let report = send_report_with_track(&trip).await;

    resolve_report(&trip, &report, "apply").await.expect_status(200);

    assert_eq!(trip.fetch_record().await["lastPosition"], Value::Null);
}

#[tokio::test]
async fn dismissal_discards_the_reported_positions() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    let report = send_report_with_track(&trip).await;

    for action in ["dismiss", "apply"] {
        resolve_report(&trip, &report, action).await.expect_status(200);
    }

    assert_eq!(trip.fetch_record().await["lastPosition"], Value::Null);
}
