use serde_json::{Value, json};

use super::{TestDriver, build_stop, create_vehicle};
use crate::support::TestCompany;

async fn fetch_summary(company: &TestCompany) -> Value {
    company.admin.get("/dashboard").await.expect_status(200)["transport"].take()
}

async fn list_summary_field(company: &TestCompany, list: &str, field: &str) -> Vec<Value> {
    let summary = fetch_summary(company).await;
    summary[list].as_array().unwrap().iter().map(|item| item[field].clone()).collect()
}

#[tokio::test]
async fn active_count_covers_only_trips_in_progress() {
    let (_app, company, driver) = TestDriver::set_up().await;
    driver.plan_trip(json!({})).await;
    driver.start_new_trip().await;
    assert_eq!(fetch_summary(&company).await["activeTripCount"], 1);
}

#[tokio::test]
async fn planned_count_uses_the_company_time_zone() {
    let (app, company, driver) = TestDriver::set_up().await;
    app.clock.set_time("2026-09-13T23:30:00Z");
    for date in ["2026-09-13", "2026-09-14", "2026-09-14"] {
        driver.plan_trip(json!({"plannedDate": date})).await;
    }
    assert_eq!(fetch_summary(&company).await["plannedTodayCount"], 2);
}

#[tokio::test]
async fn failed_stop_is_listed_until_it_is_planned_again() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    trip.send_abort().await.expect_status(200);

    let retry = build_stop("Régua", json!({"retryOfStopId": trip.get_stop_id(0)}));
    driver.plan_trip(json!({"stops": [retry]})).await;

    assert_eq!(list_summary_field(&company, "failedStops", "address").await, ["Pinhão"]);
}

#[tokio::test]
async fn failed_stop_is_listed_until_it_is_dismissed() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    trip.send_abort().await.expect_status(200);

    let changes = json!({"failureDismissed": true});
    company.admin.patch(&trip.get_stop_path(1), changes).await.expect_status(200);

    assert_eq!(list_summary_field(&company, "failedStops", "address").await, ["Régua"]);
}

#[tokio::test]
async fn documents_that_expire_within_30_days_are_listed() {
    let (app, company, driver) = TestDriver::set_up().await;
    app.clock.set_time("2026-09-01T12:00:00Z");
    for (plate, date) in [("DUE", "2026-10-01"), ("NOT-DUE", "2026-10-02")] {
        create_vehicle(&company.admin, json!({"plate": plate, "inspectionExpiryDate": date})).await;
    }
    let changes = json!({"licenceExpiryDate": "2026-08-20"});
    company.admin.patch(&format!("/drivers/{}", driver.id), changes).await.expect_status(200);

    assert_eq!(list_summary_field(&company, "expiringDocuments", "label").await, ["Nuno", "DUE"]);
}

#[tokio::test]
async fn stop_counts_cover_only_trips_in_progress() {
    let (_app, company, driver) = TestDriver::set_up().await;
    driver.plan_trip(json!({})).await;
    driver.start_new_trip().await.set_stop_status(0, "delivered").await;

    let summary = fetch_summary(&company).await;

    assert_eq!([&summary["completedStopCount"], &summary["activeStopCount"]], [1, 2]);
}
