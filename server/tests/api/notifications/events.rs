use chrono::TimeDelta;
use serde_json::json;
use uuid::Uuid;

use super::{list_kinds, open_alert};
use crate::attachments::report_delivery;
use crate::iot::TestDevice;
use crate::support::{TestApp, get_id};
use crate::tasks::create_task;
use crate::transport::TestDriver;
use crate::vineyard::provider::{Day, WeatherApp};
use crate::vineyard::record_stage;

#[tokio::test]
async fn alert_notifies_admins_and_managers_once() {
    let (app, company) = TestApp::start_with_company().await;
    let mut members = vec![(company.admin.clone(), 1)];
    for (role, expected_count) in [("manager", 1), ("field", 0), ("driver", 0), ("web", 0)] {
        members.push((app.add_member(&company, role).await, expected_count));
    }

    open_alert(&company, "Tank 3").await.send_moisture(47.0, None).await;

    for (member, expected_count) in members {
        assert_eq!(list_kinds(&member).await, vec!["alert_opened"; expected_count]);
    }
}

#[tokio::test]
async fn excursion_that_ended_before_it_arrived_notifies_nobody() {
    let (app, company) = TestApp::start_with_company().await;
    let device = TestDevice::create(&company, json!({})).await;
    let start = app.clock.get_milliseconds() - 3_600_000;

    let samples = [(start, 45.0), (start + 60_000, 20.0), (start + 1_800_000, 20.0)];
    device.send_samples("moisture", &samples).await;

    assert_eq!(device.list_alert_states().await, ["closed"]);
    assert!(list_kinds(&company.admin).await.is_empty());
}

#[tokio::test]
async fn offline_device_notifies_the_admin() {
    let (app, company) = TestApp::start_with_company().await;
    TestDevice::create(&company, json!({})).await.send_moisture(20.0, None).await;
    app.clock.advance(TimeDelta::minutes(16));

    app.server.run_job("report_offline_devices").await.unwrap();

    assert_eq!(list_kinds(&company.admin).await, ["device_offline"]);
}

#[tokio::test]
async fn task_notifies_only_when_its_assignee_changes() {
    let (app, company) = TestApp::start_with_company().await;
    let worker = app.add_member(&company, "field").await;
    let path = format!("/tasks/{}", get_id(&create_task(&company.admin, json!({})).await));

    for changes in [json!({"assigneeId": worker.membership_id}), json!({"title": "Mow"})] {
        company.admin.patch(&path, changes).await.expect_status(200);
        worker.post("/notifications/read", json!({})).await.expect_status(204);
    }

    assert_eq!(list_kinds(&worker).await, ["task_assigned"]);
}

#[tokio::test]
async fn own_action_notifies_nobody() {
    let (_app, company) = TestApp::start_with_company().await;

    create_task(&company.admin, json!({"assigneeId": company.admin.membership_id})).await;

    assert!(list_kinds(&company.admin).await.is_empty());
}

#[tokio::test]
async fn series_of_100_tasks_is_one_notification() {
    let (app, company) = TestApp::start_with_company().await;
    let worker = app.add_member(&company, "field").await;
    let task =
        json!({"type": "other", "dueDate": "2026-05-01", "assigneeId": worker.membership_id});

    company.admin.create_record("/task-series", json!({"tasks": vec![task; 100]})).await;

    assert_eq!(worker.list_field("/notifications", "recordCount").await, [100]);
}

#[tokio::test]
async fn series_sent_task_by_task_is_one_notification_about_the_earliest() {
    let (app, company) = TestApp::start_with_company().await;
    let worker = app.add_member(&company, "field").await;
    let series_id = Uuid::new_v4();

    for date in ["2026-05-08", "2026-05-01", "2026-05-15"] {
        let task =
            json!({"seriesId": series_id, "dueDate": date, "assigneeId": worker.membership_id});
        create_task(&company.admin, task).await;
    }

    assert_eq!(worker.list_field("/notifications", "recordCount").await, [3]);
    assert_eq!(worker.list_field("/notifications", "content").await[0]["dueDate"], "2026-05-01");
}

#[tokio::test]
async fn driver_is_notified_of_an_assigned_changed_and_cancelled_trip() {
    let (_app, company, driver) = TestDriver::set_up().await;

    let trip = driver.plan_trip(json!({})).await;
    company.admin.patch(&trip.path, json!({"note": "Cold load"})).await.expect_status(200);
    company.admin.delete(&trip.get_stop_path(0)).await.expect_status(204);
    trip.send_cancel().await.expect_status(200);

    let expected = ["trip_cancelled", "trip_changed", "trip_assigned"];
    assert_eq!(list_kinds(&driver.client).await, expected);
}

#[tokio::test]
async fn former_driver_keeps_only_a_notice_without_a_target() {
    let (app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;

    trip.assign_driver(&TestDriver::add(&app, &company).await).await;

    let client = driver.client;
    assert_eq!(client.list_field("/notifications", "targetId").await, [json!(null)]);
    assert_eq!(client.list_field("/notifications", "content").await[0]["cause"], "reassigned");
}

#[tokio::test]
async fn failed_stop_notifies_the_admin_with_its_reason() {
    let (_app, company, driver) = TestDriver::set_up().await;

    driver.start_new_trip().await.set_stop_status(0, "failed").await;

    let content = &company.admin.list_field("/notifications", "content").await[0];
    assert_eq!([&content["address"], &content["failReason"]], ["Régua", "Closed"]);
}

#[tokio::test]
async fn stop_report_notifies_the_admin() {
    let (_app, company, driver) = TestDriver::set_up().await;

    report_delivery(&driver.plan_trip(json!({})).await).await;

    assert_eq!(list_kinds(&company.admin).await, ["stop_report_received"]);
}

#[tokio::test]
async fn frost_night_on_two_plots_is_one_notification() {
    let weather = WeatherApp::start_at("2026-04-20T12:00:00Z").await;
    weather.set_days("2026-01-01", "2026-05-31", Day::new(24.0, 12.0));
    weather.set_day("2026-04-22", Day::new(9.0, -2.5));

    for name in ["North Slope", "Old Vines"] {
        let plot = weather.create_plot(json!({"name": name})).await;
        weather.read_plot(&plot, "/advice").await;
    }

    assert_eq!(weather.admin.list_field("/notifications?kind=frost", "recordCount").await, [2]);
}

#[tokio::test]
async fn frost_notifies_the_member_whose_observation_reveals_it() {
    let weather = WeatherApp::start_at("2026-04-20T12:00:00Z").await;
    weather.set_days("2026-01-01", "2026-05-31", Day::new(24.0, 12.0));
    weather.set_day("2026-04-21", Day::new(9.0, -1.5));
    let plot = weather.create_plot(json!({"variety": "Touriga Nacional"})).await;
    weather.read_plot(&plot, "/advice").await;
    weather.admin.post("/notifications/read", json!({})).await.expect_status(204);

    record_stage(&weather.admin, &plot, 14, "2026-04-20").await;

    assert_eq!(weather.admin.list_field("/notifications?unread=true", "kind").await, ["frost"]);
}
