use futures_util::future::join_all;
use serde_json::json;

use super::{TestTarget, get_comment_path};

#[tokio::test]
async fn late_comment_is_the_newest_and_keeps_the_time_of_writing() {
    let (_app, company, task) = TestTarget::set_up().await;
    task.add_comment(&company.admin, "Online").await;

    let offline = company.admin.with_header("x-occurred-at", 1_700_000_000_000_i64);
    let comment = task.add_comment(&offline, "Offline").await;

    assert_eq!(comment["at"], 1_700_000_000_000_i64);
    assert_eq!(task.list_texts(&company.admin).await, ["Offline", "Online"]);
}

#[tokio::test]
async fn replayed_comment_is_stored_once() {
    let (_app, company, task) = TestTarget::set_up().await;
    let client = company.admin.with_header("idempotency-key", "comment-1");

    let first = task.add_comment(&client, "Hello").await;

    assert_eq!(task.add_comment(&client, "Hello").await, first);
    assert_eq!(task.list_texts(&company.admin).await, ["Hello"]);
}

#[tokio::test]
async fn concurrent_comments_get_consecutive_numbers() {
    let (_app, company, task) = TestTarget::set_up().await;

    join_all((0..4).map(|_| task.add_comment(&company.admin, "Hello"))).await;

    assert_eq!(company.admin.list_field(&task.build_path("comments"), "seq").await, [4, 3, 2, 1]);
}

#[tokio::test]
async fn blank_comment_needs_a_photo() {
    let (_app, company, task) = TestTarget::set_up().await;
    let admin = &company.admin;

    task.send_comment(admin, json!({"text": " "})).await.expect_field_error("text", "required");
    task.send_comment(admin, json!({"text": " ", "photoCount": 1})).await.expect_status(201);
}

#[tokio::test]
async fn edit_is_audited_under_the_name_of_the_target() {
    let (_app, company, task) = TestTarget::set_up().await;
    let path = get_comment_path(&task.add_comment(&company.admin, "Row 4").await);

    company.admin.patch(&path, json!({"text": "Row 5"})).await.expect_status(200);

    let entry = &company.admin.list_items("/audit?entity=comment").await[0];
    assert_eq!(entry["label"], "Repair trellis");
    assert_eq!(entry["diff"]["text"], json!({"old": "Row 4", "new": "Row 5"}));
}

#[tokio::test]
async fn deleted_comment_is_hidden_until_it_is_restored() {
    let (_app, company, task) = TestTarget::set_up().await;
    let path = get_comment_path(&task.add_comment(&company.admin, "Hello").await);

    company.admin.delete(&path).await.expect_status(204);
    assert!(task.list_texts(&company.admin).await.is_empty());

    company.admin.patch(&path, json!({"deleted": false})).await.expect_status(200);
    assert_eq!(task.list_texts(&company.admin).await, ["Hello"]);
}

#[tokio::test]
async fn admin_may_delete_but_not_edit_another_members_comment() {
    let (app, company, task) = TestTarget::set_up().await;
    let worker = app.add_member(&company, "field").await;
    let path = get_comment_path(&task.add_comment(&worker, "Hello").await);

    company.admin.patch(&path, json!({"text": "Bye"})).await.expect_problem(403, "not_author");
    company.admin.delete(&path).await.expect_status(204);
}

#[tokio::test]
async fn field_worker_may_not_delete_another_members_comment() {
    let (app, company, task) = TestTarget::set_up().await;
    let path = get_comment_path(&task.add_comment(&company.admin, "Hello").await);

    app.add_member(&company, "field").await.delete(&path).await.expect_problem(403, "not_author");
}

#[tokio::test]
async fn author_cannot_restore_a_comment_that_a_manager_deleted() {
    let (app, company, task) = TestTarget::set_up().await;
    let author = app.add_member(&company, "field").await;
    let path = get_comment_path(&task.add_comment(&author, "Done").await);

    for (deleter, expected_status) in [(&author, 200), (&company.admin, 403)] {
        deleter.delete(&path).await.expect_status(204);
        author.patch(&path, json!({"deleted": false})).await.expect_status(expected_status);
    }
}
