use serde_json::json;
use uuid::Uuid;

use super::{TestDriver, build_stop, create_vehicle};
use crate::customers::create_customer;
use crate::support::get_id;
use crate::vineyard::create_plot;

#[tokio::test]
async fn trip_needs_a_stop() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let body = driver.build_trip_body(json!({"stops": []})).await;
    company.admin.post("/trips", body).await.expect_field_error("stops", "length");
}

#[tokio::test]
async fn error_in_a_stop_names_its_index() {
    let (_app, company, driver) = TestDriver::set_up().await;
    for (field, value, code) in [
        ("lat", json!(91), "range"),
        ("windowStartTime", json!("25:00"), "invalid"),
        ("customerId", json!(Uuid::new_v4()), "not_found"),
    ] {
        let stops = [build_stop("Régua", json!({})), build_stop("Pinhão", json!({field: value}))];
        let body = driver.build_trip_body(json!({"stops": stops})).await;
        company
            .admin
            .post("/trips", body)
            .await
            .expect_field_error(&format!("stops[1].{field}"), code);
    }
}

#[tokio::test]
async fn trip_and_stops_keep_their_client_generated_ids() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let (trip_id, stop_id) = (Uuid::new_v4().to_string(), Uuid::new_v4().to_string());
    let stop = build_stop("Régua", json!({"id": stop_id}));

    let trip = driver.plan_trip(json!({"id": trip_id, "stops": [stop]})).await;

    assert_eq!((trip.get_stop_id(0), trip.id), (stop_id, trip_id));
}

#[tokio::test]
async fn drivers_trip_embeds_plate_customers_and_plot() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let admin = &company.admin;
    let customer =
        admin.create_record("/customers", json!({"name": "Adega", "phone": "254 100"})).await;
    let plot = create_plot(admin, json!({"name": "North Slope"})).await;
    let vehicle = create_vehicle(admin, json!({"plate": "AA-41-BT"})).await;
    let stop = build_stop("Régua", json!({"customerId": customer["id"], "plotId": plot["id"]}));
    let overrides =
        json!({"customerId": customer["id"], "vehicleId": vehicle["id"], "stops": [stop]});
    let trip = driver.plan_trip(overrides).await;

    let record = trip.driver.get(&trip.path).await.expect_status(200);

    assert_eq!(record["vehiclePlate"], "AA-41-BT");
    assert_eq!(record["stops"][0]["plotName"], "North Slope");
    for owner in [&record, &record["stops"][0]] {
        assert_eq!([&owner["customerName"], &owner["customerPhone"]], ["Adega", "254 100"]);
    }
}

#[tokio::test]
async fn trip_keeps_a_deleted_customers_name() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let customer_id = get_id(&create_customer(&company.admin, "Adega").await);
    let trip = driver.plan_trip(json!({"customerId": customer_id})).await;

    company.admin.delete(&format!("/customers/{customer_id}")).await.expect_status(204);

    assert_eq!(trip.fetch_record().await["customerName"], "Adega");
}

#[tokio::test]
async fn inactive_driver_cannot_be_assigned() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let path = format!("/drivers/{}", driver.id);
    company.admin.patch(&path, json!({"active": false})).await.expect_status(200);

    let body = driver.build_trip_body(json!({})).await;
    company.admin.post("/trips", body).await.expect_problem(409, "driver_inactive");
}

#[tokio::test]
async fn deactivated_member_cannot_be_assigned() {
    let (_app, company, driver) = TestDriver::set_up().await;
    company.update_member(&driver.client, json!({"status": "disabled"})).await;

    let body = driver.build_trip_body(json!({})).await;
    company.admin.post("/trips", body).await.expect_field_error("driverId", "not_assignable");
}

#[tokio::test]
async fn trip_patch_never_replaces_its_stops() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;

    let changes = json!({"note": "Rear gate", "stops": [build_stop("Alijó", json!({}))]});
    let record = company.admin.patch(&trip.path, changes).await.expect_status(200);

    assert_eq!(record["note"], "Rear gate");
    assert_eq!(record["stops"], trip.record["stops"]);
}

#[tokio::test]
async fn trip_in_progress_cannot_be_reassigned() {
    let (app, company, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    let changes = json!({"driverId": TestDriver::add(&app, &company).await.id});
    company.admin.patch(&trip.path, changes).await.expect_problem(409, "trip_in_progress");
}

#[tokio::test]
async fn reassignment_is_audited_without_derived_columns() {
    let (app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    let new_driver = TestDriver::add(&app, &company).await;

    trip.assign_driver(&new_driver).await;

    let diffs = company.admin.list_field("/audit?entity=trip", "diff").await;
    assert_eq!(diffs[0], json!({"driverId": {"old": driver.id, "new": new_driver.id}}));
}

#[tokio::test]
async fn stops_of_a_new_trip_are_ordered_by_their_seq() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let stops = [build_stop("Régua", json!({"seq": 5})), build_stop("Alijó", json!({"seq": 0}))];

    let trip = driver.plan_trip(json!({"stops": stops})).await;

    assert_eq!(trip.list_stop_field("address").await, ["Alijó", "Régua"]);
    assert_eq!(trip.list_stop_field("seq").await, [1, 2]);
}
