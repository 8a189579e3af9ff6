use serde_json::{Value, json};

use super::{TestDriver, create_vehicle};
use crate::support::{TestApp, get_id};

#[tokio::test]
async fn plates_are_compared_without_case_spaces_or_hyphens() {
    let (_app, company) = TestApp::start_with_company().await;
    create_vehicle(&company.admin, json!({"plate": "AA-41-BT"})).await;

    for plate in ["aa41bt", "AA 41 BT", "AA\u{2013}41\u{a0}BT"] {
        let response = company.admin.post("/vehicles", json!({"plate": plate})).await;
        response.expect_problem(409, "duplicate_plate");
    }
}

#[tokio::test]
async fn plate_is_found_without_its_hyphens_and_shown_as_typed() {
    let (_app, company) = TestApp::start_with_company().await;
    create_vehicle(&company.admin, json!({"plate": "aa-41-BT"})).await;
    create_vehicle(&company.admin, json!({"plate": "BX-07-LM"})).await;

    assert_eq!(company.admin.list_field("/vehicles?search=AA41", "plate").await, ["aa-41-BT"]);
}

#[tokio::test]
async fn plate_of_only_hyphens_is_refused() {
    let (_app, company) = TestApp::start_with_company().await;
    let response = company.admin.post("/vehicles", json!({"plate": "- -"})).await;
    response.expect_field_error("plate", "invalid");
}

#[tokio::test]
async fn archived_vehicle_frees_its_plate() {
    let (_app, company) = TestApp::start_with_company().await;
    let archived = create_vehicle(&company.admin, json!({"plate": "AA-41-BT"})).await;
    company.admin.delete(&format!("/vehicles/{}", get_id(&archived))).await.expect_status(204);

    let current = create_vehicle(&company.admin, json!({"plate": "AA-41-BT"})).await;

    assert_eq!(company.admin.list_field("/vehicles", "id").await, [get_id(&current)]);
}

#[tokio::test]
async fn trip_keeps_showing_its_archived_vehicle_and_driver() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;

    company.admin.delete(&trip.get_vehicle_path()).await.expect_status(204);
    company.admin.delete(&format!("/drivers/{}", driver.id)).await.expect_status(204);

    assert_eq!(trip.fetch_record().await, trip.record);
}

#[tokio::test]
async fn vehicle_and_driver_on_a_trip_cannot_be_archived() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;

    company.admin.delete(&trip.get_vehicle_path()).await.expect_problem(409, "vehicle_on_trip");
    let driver_path = format!("/drivers/{}", driver.id);
    company.admin.delete(&driver_path).await.expect_problem(409, "driver_on_trip");
}

#[tokio::test]
async fn lists_show_the_trip_in_progress() {
    let (_app, company, driver) = TestDriver::set_up().await;
    driver.plan_trip(json!({})).await;
    let trip = driver.start_new_trip().await;
    let list_trip_ids = async |path| company.admin.list_field(path, "currentTripId").await;

    assert_eq!(list_trip_ids("/drivers").await, [trip.id.as_str()]);
    assert_eq!(list_trip_ids("/vehicles?onTrip=true").await, [trip.id.as_str()]);
    assert_eq!(list_trip_ids("/vehicles?onTrip=false").await, [Value::Null]);
}

#[tokio::test]
async fn member_who_cannot_open_trips_cannot_be_a_driver() {
    let (app, company) = TestApp::start_with_company().await;
    let member = app.add_member(&company, "field").await;
    let body = json!({"membershipId": member.membership_id, "name": "Rui"});
    company.admin.post("/drivers", body).await.expect_field_error("membershipId", "not_assignable");
}

#[tokio::test]
async fn member_has_at_most_one_driver_record() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let body = json!({"membershipId": driver.client.membership_id, "name": "Rui"});
    company.admin.post("/drivers", body).await.expect_problem(409, "already_driver");
}

#[tokio::test]
async fn driver_on_a_trip_cannot_be_linked_to_another_member() {
    let (_app, company, driver) = TestDriver::set_up().await;
    driver.start_new_trip().await;

    let changes = json!({"membershipId": company.admin.membership_id});
    let response = company.admin.patch(&format!("/drivers/{}", driver.id), changes).await;

    response.expect_problem(409, "driver_on_trip");
}
