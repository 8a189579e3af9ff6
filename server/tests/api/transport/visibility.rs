use serde_json::{Value, json};

use super::{TestDriver, TestTrip};
use crate::customers::create_customer;
use crate::support::get_id;

fn build_trip_event(trip: &TestTrip, action: &str) -> Value {
    json!({"type": "change", "entity": "trip", "entityId": trip.id, "action": action})
}

fn build_first_position(trip: &TestTrip) -> Value {
    json!({"ts": trip.record["startedAt"], "lat": 41.1, "lon": -7.5})
}

#[tokio::test]
async fn driver_lists_only_their_own_trips_and_stops() {
    let (app, company, driver) = TestDriver::set_up().await;
    let own = driver.plan_trip(json!({})).await;
    TestDriver::add(&app, &company).await.plan_trip(json!({})).await;

    assert_eq!(driver.client.list_field("/trips", "id").await, [own.id.as_str()]);
    assert_eq!(driver.client.list_field("/stops", "tripId").await, [own.id.as_str(); 2]);
}

#[tokio::test]
async fn another_drivers_trip_is_not_found() {
    let (app, company, driver) = TestDriver::set_up().await;
    let mut trip = driver.start_new_trip().await;
    trip.driver = TestDriver::add(&app, &company).await.client;
    let other = &trip.driver;

    for response in [
        other.get(&trip.path).await,
        other.get(&format!("{}/track", trip.path)).await,
        other.get(&format!("/positions?tripId={}", trip.id)).await,
        other.get(&trip.get_stop_path(0)).await,
        other.patch(&trip.path, json!({})).await,
        other.patch(&trip.get_stop_path(0), json!({"status": "delivered"})).await,
        trip.send_start().await,
        trip.send_finish().await,
        trip.send_positions(&[build_first_position(&trip)]).await,
    ] {
        response.expect_problem(404, "not_found");
    }
}

#[tokio::test]
async fn driver_receives_no_event_about_another_drivers_trip() {
    let (app, company, driver) = TestDriver::set_up().await;
    let other_driver = TestDriver::add(&app, &company).await;
    let mut socket = driver.client.open_socket().await;

    let other_trip = other_driver.start_new_trip().await;
    other_trip.send_positions(&[build_first_position(&other_trip)]).await.expect_status(200);
    other_trip.set_stop_status(0, "failed").await;
    other_trip.send_abort().await.expect_status(200);
    let own_trip = driver.plan_trip(json!({})).await;

    assert_eq!(socket.receive_event().await["topic"], "inbox");
    assert_eq!(socket.receive_event().await, build_trip_event(&own_trip, "create"));
}

#[tokio::test]
async fn stop_change_reaches_the_driver_as_a_trip_change() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    let mut socket = driver.client.open_socket().await;

    company.admin.delete(&trip.get_stop_path(0)).await.expect_status(204);

    assert_eq!(socket.receive_event().await, build_trip_event(&trip, "update"));
}

#[tokio::test]
async fn plate_change_reaches_the_driver_as_a_trip_change() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    let mut socket = driver.client.open_socket().await;

    company.admin.patch(&trip.get_vehicle_path(), json!({"plate": "X-1"})).await.expect_status(200);

    assert_eq!(socket.receive_event().await, build_trip_event(&trip, "update"));
}

#[tokio::test]
async fn driver_who_loses_a_trip_receives_resync() {
    let (app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    let new_driver = TestDriver::add(&app, &company).await;
    let mut socket = driver.client.open_socket().await;

    trip.assign_driver(&new_driver).await;

    assert_eq!(socket.receive_event().await, json!({"type": "resync"}));
    driver.client.get(&trip.path).await.expect_status(404);
}

#[tokio::test]
async fn trips_follow_a_driver_record_to_its_new_membership() {
    let (app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    let member = app.add_member(&company, "driver").await;

    let changes = json!({"membershipId": member.membership_id});
    company.admin.patch(&format!("/drivers/{}", driver.id), changes).await.expect_status(200);

    member.get(&trip.path).await.expect_status(200);
    driver.client.get(&trip.path).await.expect_status(404);
}

#[tokio::test]
async fn new_phone_of_a_customer_sends_the_driver_a_trip_event() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let customer_id = get_id(&create_customer(&company.admin, "Adega").await);
    let trip = driver.plan_trip(json!({"customerId": customer_id})).await;
    let mut socket = trip.driver.open_socket().await;

    let path = format!("/customers/{customer_id}");
    company.admin.patch(&path, json!({"phone": "254"})).await.expect_status(200);

    assert_eq!(socket.receive_event().await, build_trip_event(&trip, "update"));
}

#[tokio::test]
async fn driver_searches_customers_by_name_only() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let body = json!({"name": "Adega", "taxId": "PT-XYZ"});
    let customer = company.admin.create_record("/customers", body).await;
    let trip = driver.plan_trip(json!({"customerId": customer["id"]})).await;

    assert_eq!(trip.driver.list_items("/trips?search=adega").await.len(), 1);
    assert!(trip.driver.list_items("/trips?search=xyz").await.is_empty());
}
