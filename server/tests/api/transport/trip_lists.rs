use serde_json::json;

use super::{TestDriver, build_stop, create_vehicle};
use crate::customers::create_customer;
use crate::support::get_id;

#[tokio::test]
async fn trips_are_ordered_by_date_and_start_time() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let next_day =
        driver.plan_trip(json!({"plannedDate": "2026-09-15", "plannedStartTime": "06:00"})).await;
    let untimed = driver.plan_trip(json!({})).await;
    let afternoon = driver.plan_trip(json!({"plannedStartTime": "14:00"})).await;
    let morning = driver.plan_trip(json!({"plannedStartTime": "8:30"})).await;

    assert_eq!(
        driver.client.list_field("/trips", "id").await,
        [morning.id, afternoon.id, untimed.id, next_day.id]
    );
}

#[tokio::test]
async fn descending_list_continues_at_its_cursor() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let earlier = driver.plan_trip(json!({"plannedDate": "2026-09-13"})).await;
    driver.plan_trip(json!({"plannedDate": "2026-09-14"})).await;

    let page = company.admin.get("/trips?descending=true&limit=1").await.expect_status(200);

    let path = format!("/trips?descending=true&cursor={}", page["nextCursor"].as_str().unwrap());
    assert_eq!(company.admin.list_field(&path, "id").await, [earlier.id]);
}

#[tokio::test]
async fn date_filter_covers_exactly_that_day() {
    let (_app, company, driver) = TestDriver::set_up().await;
    for date in ["2026-09-13", "2026-09-14", "2026-09-15"] {
        driver.plan_trip(json!({"plannedDate": date, "plannedStartTime": "00:00"})).await;
        driver.plan_trip(json!({"plannedDate": date})).await;
    }
    assert_eq!(
        company.admin.list_field("/trips?plannedDate=2026-09-14", "plannedDate").await,
        ["2026-09-14"; 2]
    );
}

#[tokio::test]
async fn open_filter_separates_ended_trips() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let planned = driver.plan_trip(json!({})).await;
    let cancelled = driver.plan_trip(json!({})).await;
    cancelled.send_cancel().await.expect_status(200);

    assert_eq!(company.admin.list_field("/trips?open=true", "id").await, [planned.id]);
    assert_eq!(company.admin.list_field("/trips?open=false", "id").await, [cancelled.id]);
}

#[tokio::test]
async fn customer_filter_matches_the_trip_or_a_stop() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let customer_id = get_id(&create_customer(&company.admin, "Adega").await);
    let by_trip = driver.plan_trip(json!({"customerId": customer_id})).await;
    let stop = build_stop("Régua", json!({"customerId": customer_id}));
    let by_stop = driver.plan_trip(json!({"stops": [stop]})).await;
    driver.plan_trip(json!({})).await;

    let path = format!("/trips?customerId={customer_id}");
    assert_eq!(company.admin.list_field(&path, "id").await, [by_trip.id, by_stop.id]);
}

#[tokio::test]
async fn search_covers_plate_customer_and_address() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let overrides = json!({
        "vehicleId": create_vehicle(&company.admin, json!({"plate": "BX-07-LM"})).await["id"],
        "customerId": create_customer(&company.admin, "Mercado Norte").await["id"],
        "stops": [build_stop("Alijó", json!({}))],
    });
    let trip = driver.plan_trip(overrides).await;
    driver.plan_trip(json!({})).await;

    for search in ["bx07", "mercado", "alijo"] {
        let ids = company.admin.list_field(&format!("/trips?search={search}"), "id").await;
        assert_eq!(ids, [trip.id.as_str()], "{search}");
    }
}

#[tokio::test]
async fn active_trip_shows_its_progress() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    trip.set_stop_status(0, "delivered").await;
    trip.set_stop_status(1, "arrived").await;

    let active = &company.admin.list_items("/active-trips").await[0];

    assert_eq!([&active["completedStopCount"], &active["stopCount"]], [1, 2]);
    assert_eq!(active["isAtStop"], true);
    assert_eq!(active["nextStopAddress"], "Pinhão");
}
