//! What an audit entry says about its record beyond the changed fields: its parent and its units.

use serde_json::{Value, json};

use crate::attachments::get_attachment_path;
use crate::comments::{TestTarget, get_comment_path};
use crate::iot::TestDevice;
use crate::support::{Client, TestApp, get_id};
use crate::transport::TestDriver;
use crate::vineyard::{create_plot, get_plot_path, record_stage};

/// Sends `changes` to `path` and returns the resulting audit entry.
async fn audit_changes(admin: &Client, path: &str, changes: Value) -> Value {
    admin.patch(path, changes).await.expect_status(200);
    admin.list_items("/audit").await.remove(0)
}

/// Returns the type and the name of the entry's parent.
fn describe_parent(entry: &Value) -> [&Value; 2] {
    [&entry["parentEntity"], &entry["names"][entry["parentId"].as_str().unwrap()]]
}

/// Returns the path of a sample of 12 °Baumé on the plot "North Slope".
async fn create_sample(admin: &Client) -> String {
    let plot = create_plot(admin, json!({})).await;
    let body =
        json!({"plotId": plot["id"], "date": "2026-08-10", "sugar": 12, "sugarUnit": "baume"});
    format!("/samples/{}", get_id(&admin.create_record("/samples", body).await))
}

#[tokio::test]
async fn stop_update_names_its_trip() {
    let (_app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;

    let entry =
        audit_changes(&company.admin, &trip.get_stop_path(0), json!({"note": "Gate 2"})).await;

    let trip_label = format!("{} · 2026-09-14", trip.record["vehiclePlate"].as_str().unwrap());
    assert_eq!(describe_parent(&entry), ["trip", &trip_label]);
}

#[tokio::test]
async fn phenology_update_names_its_plot() {
    let (_app, company) = TestApp::start_with_company().await;
    let plot = create_plot(&company.admin, json!({})).await;
    let record = record_stage(&company.admin, &plot, 53, "2026-05-01").await;

    let path = format!("/phenology/{}", get_id(&record));
    let entry = audit_changes(&company.admin, &path, json!({"percent": 80})).await;

    assert_eq!(describe_parent(&entry), ["plot", "North Slope"]);
}

#[tokio::test]
async fn sample_update_names_its_plot() {
    let (_app, company) = TestApp::start_with_company().await;
    let path = create_sample(&company.admin).await;

    let entry = audit_changes(&company.admin, &path, json!({"ph": 3.2})).await;

    assert_eq!(describe_parent(&entry), ["plot", "North Slope"]);
}

#[tokio::test]
async fn series_update_names_its_device() {
    let (_app, company) = TestApp::start_with_company().await;
    let device = TestDevice::create(&company, json!({})).await;
    device.send_moisture(20.0, None).await;

    let path = device.get_series_path().await;
    let entry = audit_changes(&company.admin, &path, json!({"kind": "counter"})).await;

    assert_eq!(describe_parent(&entry), ["device", "Soil probe 1"]);
}

#[tokio::test]
async fn comment_update_names_its_target() {
    let (_app, company, task) = TestTarget::set_up().await;
    let path = get_comment_path(&task.add_comment(&company.admin, "Look").await);

    let entry = audit_changes(&company.admin, &path, json!({"text": "Look here"})).await;

    assert_eq!([&entry["parentEntity"], &entry["parentId"]], ["task", &task.id]);
}

#[tokio::test]
async fn photo_deletion_names_its_target() {
    let (_app, company, task) = TestTarget::set_up().await;
    let path = get_attachment_path(&task.add_photo(&company.admin).await);

    let entry = audit_changes(&company.admin, &path, json!({"deleted": true})).await;

    assert_eq!([&entry["parentEntity"], &entry["parentId"]], ["task", &task.id]);
}

#[tokio::test]
async fn unchanged_unit_is_stated_outside_the_diff() {
    let (_app, company) = TestApp::start_with_company().await;
    let path = create_sample(&company.admin).await;

    let entry =
        audit_changes(&company.admin, &path, json!({"sugar": 13, "sugarUnit": "baume"})).await;

    assert_eq!(entry["diff"], json!({"sugar": {"old": 12.0, "new": 13.0}}));
    assert_eq!(entry["units"], json!({"sugarUnit": "baume"}));
}

#[tokio::test]
async fn sugar_target_states_its_unit() {
    let (_app, company) = TestApp::start_with_company().await;
    let path = format!("{}/ripeness", get_plot_path(&create_plot(&company.admin, json!({})).await));

    let entry = audit_changes(&company.admin, &path, json!({"targetSugar": 23})).await;

    assert_eq!(entry["units"], json!({"sugarUnit": "brix"}));
}

#[tokio::test]
async fn history_includes_child_records_on_request() {
    let (_app, company, driver) = TestDriver::set_up().await;
    driver.plan_trip(json!({})).await;
    let path = format!("/audit?entityId={}", driver.plan_trip(json!({})).await.id);

    assert_eq!(company.admin.list_field(&path, "entity").await, ["trip"]);
    assert_eq!(
        company.admin.list_field(&format!("{path}&includeChildren=true"), "entity").await,
        ["stop", "stop", "trip"]
    );
}
