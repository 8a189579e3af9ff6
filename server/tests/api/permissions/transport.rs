use serde_json::{Value, json};

use super::case::{ADMIN_AND_MANAGER, Case, Fixture, Scope};
use crate::customers::create_customer;
use crate::support::get_id;
use crate::transport::{TestDriver, TestTrip, build_stop, create_vehicle};
use crate::vineyard::create_plot;

const TRIP_ROLES: &[&str] = &["admin", "manager", "driver"];
const USE: Scope = Scope::Company { roles: TRIP_ROLES, modules: &["transport"] };
const MANAGE: Scope = Scope::Company { roles: ADMIN_AND_MANAGER, modules: &["transport"] };

pub async fn build_cases(fixture: &Fixture<'_>) -> Vec<Case> {
    let company = &fixture.company;
    let can_drive = TRIP_ROLES.contains(&fixture.caller_role);
    let member = if can_drive { &fixture.caller } else { &company.admin };
    let driver = TestDriver::from_member(company, member).await;
    let now = fixture.app.clock.get_milliseconds();
    let mut cases = build_fleet_cases(fixture).await;
    cases.extend(build_planning_cases(&driver).await);
    cases.extend(build_driving_cases(&driver, now).await);
    cases.extend(build_report_cases(&driver.plan_trip(json!({})).await, now).await);
    cases
}

async fn build_fleet_cases(fixture: &Fixture<'_>) -> Vec<Case> {
    let admin = &fixture.company.admin;
    let build_driver_body = async |email| {
        let membership = fixture.company.invite_member(email, "driver").await;
        json!({"name": "Inês", "membershipId": membership["id"]})
    };
    let driver_body = build_driver_body("ines@fleet.example").await;
    let driver = admin.create_record("/drivers", driver_body.clone()).await;
    let driver_path = format!("/drivers/{}", get_id(&driver));
    let vehicle_path = format!("/vehicles/{}", get_id(&create_vehicle(admin, json!({})).await));
    vec![
        MANAGE.get("list_vehicles", "/vehicles"),
        MANAGE.get("get_vehicle", &vehicle_path),
        MANAGE.post("create_vehicle", "/vehicles", json!({"plate": "ZZ-99-ZZ"})),
        MANAGE.patch("update_vehicle", &vehicle_path, json!({"kind": "Tanker"})),
        MANAGE.delete("archive_vehicle", &vehicle_path),
        MANAGE.get("list_drivers", "/drivers"),
        MANAGE.get("get_driver", &driver_path),
        MANAGE.post("create_driver", "/drivers", build_driver_body("tiago@fleet.example").await),
        MANAGE.patch("update_driver", &driver_path, driver_body),
        MANAGE.delete("archive_driver", &driver_path),
    ]
}

async fn build_planning_cases(driver: &TestDriver) -> Vec<Case> {
    let trip = driver.plan_trip(json!({})).await;
    let customer_id = get_id(&create_customer(&driver.admin, "Adega").await);
    let plot_id = get_id(&create_plot(&driver.admin, json!({})).await);
    let references = json!({"customerId": customer_id, "plotId": plot_id});
    let mut stop = build_stop("Alijó", references.clone());
    stop["retryOfStopId"] = json!(trip.get_stop_id(0));
    let body = driver.build_trip_body(json!({"customerId": customer_id, "stops": [stop]})).await;
    let changes =
        json!({"customerId": customer_id, "vehicleId": body["vehicleId"], "driverId": driver.id});
    stop["tripId"] = json!(trip.id);
    let order = json!({"stopIds": [trip.get_stop_id(1), trip.get_stop_id(0)]});
    vec![
        USE.get("list_trips", format!("/trips?driverId={}", driver.id)),
        USE.get("get_trip", &trip.path),
        USE.get("list_stops", format!("/stops?tripId={}", trip.id)),
        USE.get("get_stop", trip.get_stop_path(0)),
        MANAGE.post("create_trip", "/trips", body),
        MANAGE.patch("update_trip", &trip.path, changes),
        MANAGE.get("list_stop_suggestions", format!("/stop-suggestions?customerId={customer_id}")),
        MANAGE.post("create_stop", "/stops", stop),
        MANAGE.patch("update_stop", trip.get_stop_path(0), references),
        MANAGE.post("reorder_stops", format!("{}/reorder", trip.path), order),
        MANAGE.delete("delete_stop", trip.get_stop_path(0)),
        MANAGE.post("cancel_trip", format!("{}/cancel", trip.path), Value::Null),
    ]
}

async fn build_driving_cases(driver: &TestDriver, now: i64) -> Vec<Case> {
    let first_trip = driver.plan_trip(json!({})).await;
    let trip = driver.plan_trip(json!({"stops": [build_stop("Régua", json!({}))]})).await;
    let positions =
        json!({"tripId": trip.id, "positions": [{"ts": now, "lat": 41.1, "lon": -7.5}]});
    vec![
        USE.post("start_trip", format!("{}/start", first_trip.path), json!({})),
        MANAGE.get("list_active_trips", "/active-trips"),
        USE.patch("update_stop", first_trip.get_stop_path(0), json!({"status": "delivered"})),
        USE.patch("update_stop", first_trip.get_stop_path(1), json!({"status": "delivered"})),
        USE.post("finish_trip", format!("{}/finish", first_trip.path), Value::Null),
        USE.post("start_trip", format!("{}/start", trip.path), json!({})),
        USE.patch("update_trip", &trip.path, json!({"locationAvailable": false})),
        USE.post("create_positions", "/positions", positions),
        USE.get("list_positions", format!("/positions?tripId={}", trip.id)),
        USE.get("get_trip_track", format!("{}/track", trip.path)),
        MANAGE.post("abort_trip", format!("{}/abort", trip.path), json!({"failReason": "Tyre"})),
    ]
}

async fn build_report_cases(trip: &TestTrip, now: i64) -> Vec<Case> {
    let result = json!({"stopId": trip.get_stop_id(0), "status": "delivered", "completedAt": now});
    let body = json!({"tripId": trip.id, "results": [result]});
    let report = trip.driver.create_record("/stop-reports", body.clone()).await;
    let path = format!("/stop-reports/{}", get_id(&report));
    vec![
        USE.get("list_stop_reports", format!("/stop-reports?tripId={}", trip.id)),
        USE.get("get_stop_report", &path),
        USE.post("create_stop_report", "/stop-reports", body),
        MANAGE.post("dismiss_stop_report", format!("{path}/dismiss"), Value::Null),
        MANAGE.post("apply_stop_report", format!("{path}/apply"), Value::Null),
    ]
}
