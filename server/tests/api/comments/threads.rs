use serde_json::{Value, json};

use super::{TestTarget, get_comment_path};
use crate::iot::TestDevice;
use crate::support::Client;

async fn fetch_unread_count(client: &Client) -> Value {
    client.get("/unread-counts").await.expect_status(200)["commentCount"].take()
}

async fn mark_read(client: &Client, target: &TestTarget, seq: Option<i32>) {
    client.post("/threads/read", target.build_body(json!({"seq": seq}))).await.expect_status(204);
}

#[tokio::test]
async fn thread_with_the_newest_comment_comes_first() {
    let (_app, company, task) = TestTarget::set_up().await;
    let device = TestTarget::new("device", TestDevice::create(&company, json!({})).await.id);
    for target in [&task, &device, &task] {
        target.add_comment(&company.admin, "Hello").await;
    }

    let titles = company.admin.list_field("/threads", "title").await;

    assert_eq!(titles, ["Repair trellis", "Soil probe 1"]);
}

#[tokio::test]
async fn only_the_comments_of_others_are_unread() {
    let (app, company, task) = TestTarget::set_up().await;
    let worker = app.add_member(&company, "field").await;
    for author in [&worker, &worker, &company.admin] {
        task.add_comment(author, "Hello").await;
    }

    assert_eq!(company.admin.list_field("/threads", "unreadCount").await, [2]);
    assert_eq!(fetch_unread_count(&worker).await, 1);
}

#[tokio::test]
async fn new_member_starts_without_unread_comments() {
    let (app, company, task) = TestTarget::set_up().await;
    task.add_comment(&company.admin, "Hello").await;

    assert_eq!(fetch_unread_count(&app.add_member(&company, "field").await).await, 0);
}

#[tokio::test]
async fn read_marker_never_moves_back() {
    let (app, company, task) = TestTarget::set_up().await;
    let worker = app.add_member(&company, "field").await;
    for _ in 0..3 {
        task.add_comment(&company.admin, "Hello").await;
    }

    mark_read(&worker, &task, Some(2)).await;
    mark_read(&worker, &task, Some(1)).await;

    assert_eq!(fetch_unread_count(&worker).await, 1);
}

#[tokio::test]
async fn read_marker_does_not_cover_later_comments() {
    let (app, company, task) = TestTarget::set_up().await;
    let worker = app.add_member(&company, "field").await;
    task.add_comment(&company.admin, "First").await;

    mark_read(&worker, &task, Some(50)).await;
    task.add_comment(&company.admin, "Second").await;

    assert_eq!(fetch_unread_count(&worker).await, 1);
}

#[tokio::test]
async fn unread_filter_omits_read_threads() {
    let (app, company, task) = TestTarget::set_up().await;
    let worker = app.add_member(&company, "field").await;
    task.add_comment(&company.admin, "Hello").await;
    TestTarget::create_task(&company.admin, "Mow").await.add_comment(&company.admin, "Hi").await;

    mark_read(&worker, &task, None).await;

    assert_eq!(worker.list_field("/threads?unread=true", "title").await, ["Mow"]);
}

#[tokio::test]
async fn reading_all_threads_clears_the_count_on_every_device() {
    let (app, company, task) = TestTarget::set_up().await;
    let worker = app.add_member(&company, "field").await;
    task.add_comment(&company.admin, "Hello").await;
    let mut socket = worker.open_socket().await;

    worker.post("/threads/read-all", Value::Null).await.expect_status(204);

    assert_eq!(socket.receive_event().await, json!({"type": "refresh", "topic": "inbox"}));
    assert_eq!(fetch_unread_count(&worker).await, 0);
}

#[tokio::test]
async fn thread_previews_its_last_undeleted_comment() {
    let (_app, company, task) = TestTarget::set_up().await;
    task.add_comment(&company.admin, "Kept").await;
    let comment = task.add_comment(&company.admin, "Deleted").await;

    company.admin.delete(&get_comment_path(&comment)).await.expect_status(204);

    assert_eq!(company.admin.list_items("/threads").await[0]["lastComment"]["text"], "Kept");
}

#[tokio::test]
async fn thread_of_a_deleted_task_is_not_listed() {
    let (_app, company, task) = TestTarget::set_up().await;
    task.add_comment(&company.admin, "Hello").await;

    company.admin.delete(&format!("/tasks/{}", task.id)).await.expect_status(204);

    assert!(company.admin.list_items("/threads").await.is_empty());
}

#[tokio::test]
async fn search_covers_comments_and_titles() {
    let (_app, company, task) = TestTarget::set_up().await;
    let admin = &company.admin;
    task.add_comment(admin, "Válvula rota").await;
    TestTarget::create_task(admin, "Mow").await.add_comment(admin, "Done").await;

    assert_eq!(admin.list_field("/threads?search=valvula", "title").await, ["Repair trellis"]);
    assert_eq!(admin.list_field("/threads?search=mow", "title").await, ["Mow"]);
}
