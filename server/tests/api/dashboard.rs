use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::attachments::report_delivery;
use crate::comments::TestTarget;
use crate::iot::TestDevice;
use crate::support::{Client, TestApp};
use crate::tasks::create_task;
use crate::transport::{TestDriver, create_vehicle};
use crate::vineyard::create_plot;
use crate::vineyard::provider::{Day, WeatherApp};

/// Returns the value at the JSON `pointer` of each item under "Needs attention".
async fn list_attention(client: &Client, pointer: &str) -> Vec<Value> {
    let dashboard = client.get("/dashboard").await.expect_status(200);
    let items = dashboard["attention"].as_array().unwrap();
    items.iter().map(|item| item.pointer(pointer).unwrap().clone()).collect()
}

#[tokio::test]
async fn overdue_count_uses_the_company_time_zone() {
    let (app, company) = TestApp::start_with_company().await;
    company
        .admin
        .patch(&format!("/companies/{}", company.id), json!({"timeZone": "Pacific/Auckland"}))
        .await
        .expect_status(200);
    app.clock.set_time("2026-03-10T13:00:00Z");
    create_task(&company.admin, json!({"dueDate": "2026-03-10"})).await;
    create_task(&company.admin, json!({"dueDate": "2026-03-10", "status": "done"})).await;
    create_task(&company.admin, json!({"dueDate": "2026-03-11"})).await;

    let dashboard = company.admin.get("/dashboard").await.expect_status(200);

    assert_eq!(dashboard["tasks"], json!({"openCount": 2, "overdueCount": 1, "dueTodayCount": 1}));
}

#[tokio::test]
async fn summary_is_absent_for_a_role_without_access() {
    let (app, company) = TestApp::start_with_company().await;

    let dashboard =
        app.add_member(&company, "field").await.get("/dashboard").await.expect_status(200);

    assert_eq!(dashboard["customers"], json!(null));
    assert_eq!(dashboard["vineyard"]["plotCount"], 0);
}

#[tokio::test]
async fn summary_is_absent_for_a_disabled_module() {
    let (_app, company) = TestApp::start_with_company().await;
    company.set_modules(&["customers"]).await;

    let dashboard = company.admin.get("/dashboard").await.expect_status(200);

    assert_eq!(dashboard["vineyard"], json!(null));
    assert_eq!(dashboard["customers"]["customerCount"], 0);
}

#[tokio::test]
async fn attention_ranks_the_items_of_all_modules() {
    let (app, company, driver) = TestDriver::set_up().await;
    create_vehicle(&company.admin, json!({"inspectionExpiryDate": "2020-01-01"})).await;
    create_task(&company.admin, json!({"dueDate": "2020-01-01"})).await;
    let trip = driver.start_new_trip().await;
    report_delivery(&trip).await;
    trip.set_stop_status(1, "failed").await;
    TestDevice::create(&company, json!({})).await.send_moisture(45.0, None).await;
    app.clock.advance(TimeDelta::minutes(16));

    let kinds = list_attention(&company.admin, "/subject/kind").await;

    let expected = [
        "alert",
        "failed_stop",
        "stop_report",
        "offline_device",
        "overdue_task",
        "expiring_document",
    ];
    assert_eq!(kinds, expected);
}

#[tokio::test]
async fn alert_item_shows_the_latest_value() {
    let (_app, company) = TestApp::start_with_company().await;
    let device = TestDevice::create(&company, json!({})).await;
    for value in [45.0, 49.0, 47.0] {
        device.send_moisture(value, None).await;
    }

    assert_eq!(list_attention(&company.admin, "/subject/values/latestValue").await, [47.0]);
}

#[tokio::test]
async fn acknowledged_alert_is_no_longer_critical() {
    let (_app, company) = TestApp::start_with_company().await;
    let device = TestDevice::create(&company, json!({})).await;
    device.send_moisture(45.0, None).await;
    assert_eq!(list_attention(&company.admin, "/severity").await, ["critical"]);

    let path = device.get_alert_path().await;
    company.admin.patch(&path, json!({"state": "acknowledged"})).await.expect_status(200);

    assert_eq!(list_attention(&company.admin, "/severity").await, ["warning"]);
}

#[tokio::test]
async fn attention_lists_five_items_of_a_kind_and_marks_the_last() {
    let (_app, company) = TestApp::start_with_company().await;
    for _ in 0..7 {
        create_task(&company.admin, json!({"dueDate": "2020-01-01"})).await;
    }

    let flags = list_attention(&company.admin, "/hasMoreOfKind").await;

    assert_eq!(flags, [false, false, false, false, true]);
}

#[tokio::test]
async fn field_worker_sees_neither_transport_items_nor_the_tasks_of_others() {
    let (app, company, driver) = TestDriver::set_up().await;
    let worker = app.add_member(&company, "field").await;
    driver.start_new_trip().await.set_stop_status(0, "failed").await;
    for (title, assignee) in [("Own", &worker), ("Other", &company.admin)] {
        let task =
            json!({"title": title, "dueDate": "2020-01-01", "assigneeId": assignee.membership_id});
        create_task(&company.admin, task).await;
    }

    assert_eq!(list_attention(&worker, "/subject/values/title").await, ["Own"]);
}

#[tokio::test]
async fn first_steps_follow_the_modules_and_records_of_the_company() {
    let (app, company) = TestApp::start_with_company().await;
    create_task(&app.create_company().await.admin, json!({})).await;
    company.set_modules(&["vineyard"]).await;
    create_plot(&company.admin, json!({})).await;

    let dashboard = company.admin.get("/dashboard").await.expect_status(200);

    let expected = json!([
        {"kind": "invite_member", "done": false},
        {"kind": "add_plot", "done": true},
        {"kind": "plan_task", "done": false},
    ]);
    assert_eq!(dashboard["firstSteps"], expected);
}

#[tokio::test]
async fn dashboard_includes_the_unread_counts() {
    let (app, company, task) = TestTarget::set_up().await;
    let worker = app.add_member(&company, "field").await;
    task.add_comment(&worker, "Hello").await;
    task.mention_member(&worker, &company.admin).await;

    let dashboard = company.admin.get("/dashboard").await.expect_status(200);

    assert_eq!(dashboard["unread"], json!({"notificationCount": 1, "commentCount": 2}));
}

#[tokio::test]
async fn high_frost_risk_is_critical() {
    let weather = WeatherApp::start_at("2026-04-20T12:00:00Z").await;
    weather.set_days("2026-01-01", "2026-05-31", Day::new(24.0, 12.0));
    weather.set_day("2026-04-22", Day::new(9.0, -2.5));
    let plot = weather.create_plot(json!({"variety": "Touriga Nacional"})).await;

    weather.read_plot(&plot, "/advice").await;

    assert_eq!(list_attention(&weather.admin, "/severity").await, ["critical"]);
    assert_eq!(list_attention(&weather.admin, "/subject/values/risk/kind").await, ["frost"]);
}
