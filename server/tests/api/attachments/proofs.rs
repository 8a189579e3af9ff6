use serde_json::{Value, json};

use super::get_file_path;
use crate::comments::TestTarget;
use crate::support::{TestApp, get_id};
use crate::transport::{TestDriver, TestTrip};

/// Reports the trip's first stop as delivered, as the trip's original driver.
pub async fn report_delivery(trip: &TestTrip) -> Value {
    let result = json!({"stopId": trip.get_stop_id(0), "status": "delivered", "completedAt": 1});
    let body = json!({"tripId": trip.id, "results": [result]});
    trip.driver.create_record("/stop-reports", body).await
}

/// Returns a trip that was taken from `trip.driver`, its first stop and its new driver.
async fn set_up_reassigned_trip() -> (TestApp, TestTrip, TestTarget, TestDriver) {
    let (app, company, driver) = TestDriver::set_up().await;
    let new_driver = TestDriver::add(&app, &company).await;
    let trip = driver.plan_trip(json!({})).await;
    trip.assign_driver(&new_driver).await;
    let stop = TestTarget::new("stop", trip.get_stop_id(0));
    (app, trip, stop, new_driver)
}

#[tokio::test]
async fn cancelled_trip_accepts_a_photo_and_a_signature() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    trip.send_cancel().await.expect_status(200);
    let stop = TestTarget::new("stop", trip.get_stop_id(0));

    stop.add_photo(&driver.client).await;
    stop.send_image(&driver.client, &[("kind", "signature")]).await.expect_status(201);

    let path = format!("/attachments?tripId={}", trip.id);
    assert_eq!(company.admin.list_field(&path, "kind").await, ["photo", "signature"]);
}

#[tokio::test]
async fn proof_reaches_the_manager_live() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let stop = TestTarget::new("stop", driver.start_new_trip().await.get_stop_id(0));
    let mut socket = company.admin.open_socket().await;

    let photo = stop.add_photo(&driver.client).await;

    assert_eq!(socket.receive_event().await["entityId"], photo["id"]);
}

#[tokio::test]
async fn unrelated_driver_has_no_access_to_the_proofs_of_a_stop() {
    let (app, company, driver) = TestDriver::set_up().await;
    let other_driver = TestDriver::add(&app, &company).await.client;
    let trip = driver.plan_trip(json!({})).await;
    let stop = TestTarget::new("stop", trip.get_stop_id(0));
    let photo = stop.add_photo(&driver.client).await;

    other_driver.get(&get_file_path(&photo)).await.expect_status(404);
    other_driver.get(&format!("/attachments?tripId={}", trip.id)).await.expect_status(404);
    stop.send_image(&other_driver, &[]).await.expect_status(404);
}

#[tokio::test]
async fn stop_report_lists_the_proofs_of_a_former_driver() {
    let (_app, trip, stop, new_driver) = set_up_reassigned_trip().await;
    stop.add_photo(&new_driver.client).await;
    let photo = stop.add_photo(&trip.driver).await;

    let path = format!("/attachments?stopReportId={}", get_id(&report_delivery(&trip).await));

    assert_eq!(trip.admin.list_items(&path).await, [photo]);
}

#[tokio::test]
async fn stop_lists_the_proof_of_a_former_driver_once_the_report_is_applied() {
    let (_app, trip, stop, _) = set_up_reassigned_trip().await;
    let report = report_delivery(&trip).await;
    let photo = stop.add_photo(&trip.driver).await;
    assert!(stop.list_attachments(&trip.admin).await.is_empty());

    let path = format!("/stop-reports/{}/apply", get_id(&report));
    trip.admin.post(&path, Value::Null).await.expect_status(200);

    assert_eq!(stop.list_attachments(&trip.admin).await, [photo]);
}

#[tokio::test]
async fn former_driver_reads_only_their_own_proofs() {
    let (_app, trip, stop, new_driver) = set_up_reassigned_trip().await;
    let own_photo = stop.add_photo(&trip.driver).await;
    let other_photo = stop.add_photo(&new_driver.client).await;

    trip.driver.get(&get_file_path(&own_photo)).await.expect_status(200);
    trip.driver.get(&get_file_path(&other_photo)).await.expect_status(404);
    trip.driver.get(&stop.build_path("attachments")).await.expect_status(404);
}
