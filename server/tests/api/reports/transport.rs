use sea_orm::ConnectionTrait;
use serde_json::json;

use super::{get_report, pick_fields, pick_rows};
use crate::transport::{TestDriver, build_stop};

const SEPTEMBER: &str = "transport?from=2026-09-01&to=2026-09-30";

#[tokio::test]
async fn company_without_trips_has_no_delivery_rate() {
    let (app, _, driver) = TestDriver::set_up().await;
    driver.start_new_trip().await.deliver_all_stops().await;

    let report = get_report(&app.create_company().await.admin, SEPTEMBER).await;

    assert_eq!(pick_fields(&report["totals"], &["tripCount", "deliveryRate"]), json!([0, null]));
}

#[tokio::test]
async fn period_includes_both_of_its_ends() {
    let (_app, company, driver) = TestDriver::set_up().await;
    for date in ["2026-08-31", "2026-09-30", "2026-09-01", "2026-10-01"] {
        driver.plan_trip(json!({"plannedDate": date})).await;
    }

    let report = get_report(&company.admin, SEPTEMBER).await;

    assert_eq!(
        pick_rows(&report["days"], &["id", "tripCount"]),
        json!([["2026-09-01", 1], ["2026-09-30", 1]])
    );
}

#[tokio::test]
async fn delivery_rate_ignores_pending_stops_and_cancelled_trips() {
    let (_app, company, driver) = TestDriver::set_up().await;
    driver.plan_trip(json!({})).await;
    driver.plan_trip(json!({})).await.send_cancel().await.expect_status(200);
    let trip = driver.start_new_trip().await;
    trip.set_stop_status(0, "delivered").await;
    trip.set_stop_status(1, "failed").await;

    let report = get_report(&company.admin, SEPTEMBER).await;

    let fields = ["name", "tripCount", "cancelledTripCount", "stopCount", "deliveryRate"];
    assert_eq!(pick_rows(&report["drivers"]["items"], &fields), json!([["Nuno", 2, 1, 4, 0.5]]));
}

#[tokio::test]
async fn failure_reasons_are_counted_across_spellings() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let reasons = ["Ausente", "Cerrado", "cerrado", "Cerrado"];
    let trip =
        driver.plan_trip(json!({"stops": reasons.map(|_| build_stop("Régua", json!({})))})).await;
    trip.send_start().await.expect_status(200);
    for (index, reason) in reasons.iter().enumerate() {
        let body = json!({"status": "failed", "failReason": reason});
        driver.client.patch(&trip.get_stop_path(index), body).await.expect_status(200);
    }

    let report = get_report(&company.admin, SEPTEMBER).await;

    let failure_reasons = &report["vehicles"]["items"][0]["failureReasons"];
    assert_eq!(
        pick_rows(failure_reasons, &["reason", "count"]),
        json!([["Cerrado", 3], ["Ausente", 1]])
    );
}

#[tokio::test]
async fn customers_share_a_trips_distance_by_their_stops() {
    let (app, company, driver) = TestDriver::set_up().await;
    let customer = company.admin.create_record("/customers", json!({"name": "Adega"})).await;
    let own_stop = build_stop("Régua", json!({"customerId": customer["id"]}));
    driver.plan_trip(json!({"stops": [own_stop, own_stop, build_stop("Depot", json!({}))]})).await;
    app.database
        .connect()
        .await
        .execute_unprepared("UPDATE trips SET distance_m = 30000")
        .await
        .unwrap();

    let report = get_report(&company.admin, SEPTEMBER).await;

    assert_eq!(report["totals"]["distanceKm"], 30.0);
    assert_eq!(
        pick_rows(&report["customers"]["items"], &["name", "distanceKm"]),
        json!([["Adega", 20.0], [null, 10.0]])
    );
}

#[tokio::test]
async fn completed_trip_without_positions_is_counted_as_untracked() {
    let (_app, company, driver) = TestDriver::set_up().await;
    driver.start_new_trip().await.send_abort().await.expect_status(200);

    let report = get_report(&company.admin, SEPTEMBER).await;

    assert_eq!(report["totals"]["untrackedTripCount"], 1);
}

#[tokio::test]
async fn customers_are_ordered_by_stop_count_and_then_by_name() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let mut stops = vec![build_stop("Depot", json!({}))];
    for (name, stop_count) in [("Store 10", 1), ("Taberna", 2), ("store 2", 1)] {
        let customer = company.admin.create_record("/customers", json!({"name": name})).await;
        stops.extend(vec![build_stop("Régua", json!({"customerId": customer["id"]})); stop_count]);
    }
    driver.plan_trip(json!({"stops": stops})).await;

    let report = get_report(&company.admin, SEPTEMBER).await;

    assert_eq!(
        pick_rows(&report["customers"]["items"], &["name", "tripCount"]),
        json!([["Taberna", 1], ["store 2", 1], ["Store 10", 1], [null, 1]])
    );
}
