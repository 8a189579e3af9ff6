use serde_json::json;

use super::{TestTarget, get_comment_path};
use crate::transport::TestDriver;

#[tokio::test]
async fn driver_is_offered_only_the_members_who_may_see_the_trip() {
    let (app, company, driver) = TestDriver::set_up().await;
    for role in ["manager", "field", "driver"] {
        app.add_member(&company, role).await;
    }
    let trip = TestTarget::new("trip", driver.plan_trip(json!({})).await.id);

    let roles = driver.client.list_field(&trip.build_path("mentionable-members"), "role").await;

    assert_eq!(roles, ["admin", "manager"]);
}

#[tokio::test]
async fn comment_embeds_the_names_of_its_author_and_mentions() {
    let (app, company, task) = TestTarget::set_up().await;
    let worker = app.add_member(&company, "field").await;
    company.admin.patch("/me", json!({"displayName": "Marta"})).await.expect_status(200);
    worker.patch("/me", json!({"displayName": "Rui"})).await.expect_status(200);

    let comment = task.mention_member(&company.admin, &worker).await;

    assert_eq!(comment["authorName"], "Marta");
    assert_eq!(comment["mentions"], json!([{"id": worker.membership_id, "name": "Rui"}]));
}

#[tokio::test]
async fn mention_notifies_the_member_once_despite_an_edit() {
    let (app, company, task) = TestTarget::set_up().await;
    let worker = app.add_member(&company, "field").await;
    let path = get_comment_path(&task.mention_member(&company.admin, &worker).await);
    worker.post("/notifications/read", json!({})).await.expect_status(204);

    company.admin.patch(&path, json!({"text": "Edited"})).await.expect_status(200);

    assert_eq!(worker.list_field("/notifications", "targetId").await, [task.id]);
}

#[tokio::test]
async fn mention_of_a_member_without_access_is_dropped() {
    let (app, company, task) = TestTarget::set_up().await;
    let driver = app.add_member(&company, "driver").await;
    let outsider = app.create_company().await.admin;

    for member in [driver, outsider] {
        assert_eq!(task.mention_member(&company.admin, &member).await["mentions"], json!([]));
    }
}

#[tokio::test]
async fn deleting_a_comment_withdraws_its_mention() {
    let (app, company, task) = TestTarget::set_up().await;
    let worker = app.add_member(&company, "field").await;
    let comment = task.mention_member(&company.admin, &worker).await;

    company.admin.delete(&get_comment_path(&comment)).await.expect_status(204);

    assert!(worker.list_items("/notifications").await.is_empty());
}
