use serde_json::json;
use uuid::Uuid;

use super::{get_attachment_path, get_file_path};
use crate::comments::{TestTarget, get_comment_path};
use crate::support::{TestApp, get_id};
use crate::vineyard::{create_plot, record_stage};

#[tokio::test]
async fn photo_is_served_in_full_and_as_a_thumbnail() {
    let (_app, company, task) = TestTarget::set_up().await;
    let path = get_file_path(&task.add_photo(&company.admin).await);

    for (query, expected_width) in [("", 960), ("?thumbnail=true", 480)] {
        let response = company.admin.get(&format!("{path}{query}")).await;
        assert_eq!(image::load_from_memory(&response.bytes).unwrap().width(), expected_width);
    }
}

#[tokio::test]
async fn replayed_upload_is_stored_once_under_the_clients_id() {
    let (_app, company, task) = TestTarget::set_up().await;
    let client = company.admin.with_header("idempotency-key", "photo-1");
    let id = Uuid::new_v4().to_string();

    for _ in 0..2 {
        task.send_image(&client, &[("id", &id)]).await.expect_status(201);
    }

    assert_eq!(company.admin.list_field(&task.build_path("attachments"), "id").await, [id]);
}

#[tokio::test]
async fn comment_embeds_its_photos() {
    let (_app, company, task) = TestTarget::set_up().await;
    let comment = task.add_comment(&company.admin, "Look").await;

    let photo = TestTarget::new("comment", get_id(&comment)).add_photo(&company.admin).await;

    let comments = company.admin.list_items(&task.build_path("comments")).await;
    assert_eq!(comments[0]["attachments"], json!([photo]));
}

#[tokio::test]
async fn only_the_author_adds_photos_to_a_comment() {
    let (app, company, task) = TestTarget::set_up().await;
    let worker = app.add_member(&company, "field").await;
    let comment = TestTarget::new("comment", get_id(&task.add_comment(&worker, "Look").await));

    comment.send_image(&company.admin, &[]).await.expect_problem(403, "not_author");
}

#[tokio::test]
async fn photo_of_a_deleted_comment_is_not_served() {
    let (_app, company, task) = TestTarget::set_up().await;
    let comment = task.add_comment(&company.admin, "Look").await;
    let photo = TestTarget::new("comment", get_id(&comment)).add_photo(&company.admin).await;

    company.admin.delete(&get_comment_path(&comment)).await.expect_status(204);

    company.admin.get(&get_file_path(&photo)).await.expect_status(404);
}

#[tokio::test]
async fn task_photo_is_not_served_to_a_driver() {
    let (app, company, task) = TestTarget::set_up().await;
    let path = get_file_path(&task.add_photo(&company.admin).await);

    app.add_member(&company, "driver").await.get(&path).await.expect_problem(403, "role_forbidden");
}

#[tokio::test]
async fn deleted_photo_is_hidden_until_it_is_restored() {
    let (_app, company, task) = TestTarget::set_up().await;
    let photo = task.add_photo(&company.admin).await;
    let path = get_attachment_path(&photo);

    company.admin.delete(&path).await.expect_status(204);
    company.admin.get(&get_file_path(&photo)).await.expect_status(404);

    company.admin.patch(&path, json!({"deleted": false})).await.expect_status(200);
    assert_eq!(task.list_attachments(&company.admin).await, [photo]);
}

#[tokio::test]
async fn plot_lists_the_photos_of_its_phenology_records() {
    let (_app, company) = TestApp::start_with_company().await;
    let plot = create_plot(&company.admin, json!({})).await;
    let record = record_stage(&company.admin, &plot, 65, "2026-06-01").await;

    let photo = TestTarget::new("phenology", get_id(&record)).add_photo(&company.admin).await;

    let path = format!("/attachments?plotId={}", get_id(&plot));
    assert_eq!(company.admin.list_items(&path).await, [photo]);
}

#[tokio::test]
async fn signature_on_a_task_is_refused() {
    let (_app, company, task) = TestTarget::set_up().await;

    let response = task.send_image(&company.admin, &[("kind", "signature")]).await;

    response.expect_field_error("kind", "invalid");
}

#[tokio::test]
async fn member_adds_at_most_20_attachments_to_a_record() {
    let (_app, company, task) = TestTarget::set_up().await;
    for _ in 0..20 {
        task.add_photo(&company.admin).await;
    }

    task.send_image(&company.admin, &[]).await.expect_problem(409, "too_many_attachments");
}
