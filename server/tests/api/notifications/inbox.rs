use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{list_kinds, open_alert, set_preference};
use crate::support::{Client, TestApp};

async fn fetch_unread_count(client: &Client) -> Value {
    client.get("/unread-counts").await.expect_status(200)["notificationCount"].take()
}

#[tokio::test]
async fn read_mark_covers_only_the_selected_target() {
    let (_app, company) = TestApp::start_with_company().await;
    let admin = &company.admin;
    let read_device = open_alert(&company, "Tank 1").await;
    let unread_device = open_alert(&company, "Tank 2").await;

    admin.post("/notifications/read", json!({"targetId": read_device.id})).await.expect_status(204);

    let target_ids = admin.list_field("/notifications?unread=true", "targetId").await;
    assert_eq!(target_ids, [unread_device.id]);
}

#[tokio::test]
async fn only_the_recipient_can_mark_a_notification_read() {
    let (app, company) = TestApp::start_with_company().await;
    let manager = app.add_member(&company, "manager").await;
    open_alert(&company, "Tank 1").await;
    let selection = json!({"ids": manager.list_field("/notifications", "id").await});

    for (client, expected_count) in [(&company.admin, 1), (&manager, 0)] {
        client.post("/notifications/read", selection.clone()).await.expect_status(204);
        assert_eq!(fetch_unread_count(&manager).await, expected_count);
    }
}

#[tokio::test]
async fn driver_is_offered_only_trip_kinds_and_mentions() {
    let (app, company) = TestApp::start_with_company().await;
    let driver = app.add_member(&company, "driver").await;

    let kinds = driver.list_field("/notification-preferences", "kind").await;

    assert_eq!(kinds, ["trip_assigned", "trip_changed", "trip_cancelled", "mention"]);
}

#[tokio::test]
async fn driver_cannot_subscribe_to_alerts() {
    let (app, company) = TestApp::start_with_company().await;
    let driver = app.add_member(&company, "driver").await;

    let path = "/notification-preferences/alert_opened";
    driver.patch(path, json!({"email": true})).await.expect_problem(403, "role_forbidden");
}

#[tokio::test]
async fn preference_overrides_the_default_of_the_role() {
    let (app, company) = TestApp::start_with_company().await;
    let worker = app.add_member(&company, "field").await;
    set_preference(&worker, "alert_opened", json!({"inbox": true})).await;
    set_preference(&company.admin, "alert_opened", json!({"inbox": false})).await;

    open_alert(&company, "Tank 1").await;

    assert_eq!(list_kinds(&worker).await, ["alert_opened"]);
    assert!(list_kinds(&company.admin).await.is_empty());
}

#[tokio::test]
async fn preference_change_is_audited() {
    let (_app, company) = TestApp::start_with_company().await;

    set_preference(&company.admin, "frost", json!({"email": false})).await;

    let diffs = company.admin.list_field("/audit?entity=membership", "diff").await;
    assert_eq!(diffs, [json!({"frostEmail": {"old": true, "new": false}})]);
}

#[tokio::test]
async fn disabled_module_hides_its_notifications() {
    let (_app, company) = TestApp::start_with_company().await;
    open_alert(&company, "Tank 1").await;

    company.set_modules(&["vineyard"]).await;

    assert_eq!(fetch_unread_count(&company.admin).await, 0);
}

#[tokio::test]
async fn notification_is_deleted_after_90_days() {
    let (app, company) = TestApp::start_with_company().await;
    open_alert(&company, "Tank 1").await;

    for (day_count, expected_count) in [(89, 1), (2, 0)] {
        app.clock.advance(TimeDelta::days(day_count));
        app.server.run_job("delete_expired_notifications").await.unwrap();
        let items = company.admin.list_items("/notifications?kind=alert_opened").await;
        assert_eq!(items.len(), expected_count);
    }
}
