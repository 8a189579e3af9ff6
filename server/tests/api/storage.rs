//! The storage quota, and the erasure of deleted images' files.

use std::fs;

use chrono::TimeDelta;
use sea_orm::ConnectionTrait;
use serde_json::{Value, json};

use crate::attachments::get_attachment_path;
use crate::comments::{TestTarget, get_comment_path};
use crate::support::{Client, TestApp, TestCompany, TestDatabase, get_id};
use crate::transport::TestDriver;
use crate::website::fixtures::{create_image, encode_png, upload_image};

/// The image and its thumbnail.
const FILES_PER_IMAGE: usize = 2;

fn count_files(app: &TestApp) -> usize {
    let directories = fs::read_dir(&app.variables["UPLOAD_DIRECTORY"]).unwrap();
    directories.flat_map(|directory| fs::read_dir(directory.unwrap().path()).unwrap()).count()
}

async fn purge_after_days(app: &TestApp, day_count: i64) {
    app.clock.advance(TimeDelta::days(day_count));
    app.server.run_job("purge_attachments").await.unwrap();
    app.server.run_job("purge_site_images").await.unwrap();
}

async fn delete_photo(client: &Client, photo: &Value) {
    client.delete(&get_attachment_path(photo)).await.expect_status(204);
}

/// Returns a task whose one photo leaves room for `free_photo_count` more within a 1 MB quota.
async fn set_up_quota(free_photo_count: i64) -> (TestApp, TestCompany, TestTarget) {
    let database = TestDatabase::create_migrated().await;
    let app = TestApp::start_with(database, &[("STORAGE_QUOTA_MB", "1")]).await;
    let company = app.create_company().await;
    let task = TestTarget::create_task(&company.admin, "Prune").await;
    task.add_photo(&company.admin).await;
    let sql =
        format!("UPDATE attachments SET byte_count = 1000000 - {free_photo_count} * byte_count");
    app.database.connect().await.execute_unprepared(&sql).await.unwrap();
    (app, company, task)
}

#[tokio::test]
async fn photo_over_the_quota_is_refused_and_leaves_no_file() {
    let (app, company, task) = set_up_quota(0).await;

    task.send_image(&company.admin, &[]).await.expect_problem(409, "storage_quota_exceeded");

    assert_eq!(count_files(&app), FILES_PER_IMAGE);
}

#[tokio::test]
async fn website_images_share_the_quota_with_photos() {
    let (_app, company, _) = set_up_quota(0).await;

    let response = upload_image(&company.admin, &encode_png(8, 8), &[]).await;

    assert_eq!(response.expect_status(409)["quotaBytes"], 1_000_000);
}

#[tokio::test]
async fn quota_applies_to_each_company() {
    let (app, _, _) = set_up_quota(0).await;
    let other_admin = app.create_company().await.admin;

    upload_image(&other_admin, &encode_png(8, 8), &[]).await.expect_status(201);
}

#[tokio::test]
async fn concurrent_uploads_do_not_exceed_the_quota() {
    let (_app, company, task) = set_up_quota(1).await;
    let admin = &company.admin;
    let other_task = TestTarget::create_task(admin, "Tie").await;

    let (first, second) =
        tokio::join!(task.send_image(admin, &[]), other_task.send_image(admin, &[]));

    let mut statuses = [first.status, second.status];
    statuses.sort();
    assert_eq!(statuses, [201, 409]);
}

#[tokio::test]
async fn erased_photo_frees_its_share_of_the_quota() {
    let (app, company, task) = set_up_quota(0).await;
    delete_photo(&company.admin, &task.list_attachments(&company.admin).await[0]).await;

    purge_after_days(&app, 31).await;

    task.send_image(&company.admin, &[]).await.expect_status(201);
}

#[tokio::test]
async fn files_are_kept_for_30_days_from_the_deletion() {
    let (app, company, task) = TestTarget::set_up().await;
    let photo = task.add_photo(&company.admin).await;
    purge_after_days(&app, 40).await;
    delete_photo(&company.admin, &photo).await;

    purge_after_days(&app, 29).await;
    assert_eq!(count_files(&app), FILES_PER_IMAGE);

    purge_after_days(&app, 2).await;
    assert_eq!(count_files(&app), 0);
}

#[tokio::test]
async fn restored_photo_keeps_its_files() {
    let (app, company, task) = TestTarget::set_up().await;
    let photo = task.add_photo(&company.admin).await;
    delete_photo(&company.admin, &photo).await;
    let restore = json!({"deleted": false});
    company.admin.patch(&get_attachment_path(&photo), restore).await.expect_status(200);

    purge_after_days(&app, 31).await;

    assert_eq!(count_files(&app), FILES_PER_IMAGE);
}

#[tokio::test]
async fn photo_of_a_deleted_comment_is_erased() {
    let (app, company, task) = TestTarget::set_up().await;
    let comment = task.add_comment(&company.admin, "Look").await;
    TestTarget::new("comment", get_id(&comment)).add_photo(&company.admin).await;
    company.admin.delete(&get_comment_path(&comment)).await.expect_status(204);

    purge_after_days(&app, 31).await;

    assert_eq!(count_files(&app), 0);
}

#[tokio::test]
async fn erasure_with_a_deleted_task_is_audited_without_a_user() {
    let (app, company, task) = TestTarget::set_up().await;
    task.add_photo(&company.admin).await;
    company.admin.delete(&format!("/tasks/{}", task.id)).await.expect_status(204);

    purge_after_days(&app, 31).await;

    let user_ids =
        company.admin.list_field("/audit?entity=attachment&action=delete", "userId").await;
    assert_eq!(user_ids, [Value::Null]);
}

#[tokio::test]
async fn proof_of_a_removed_stop_is_kept() {
    let (app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    TestTarget::new("stop", trip.get_stop_id(0)).add_photo(&trip.driver).await;
    company.admin.delete(&trip.get_stop_path(0)).await.expect_status(204);

    purge_after_days(&app, 31).await;

    assert_eq!(count_files(&app), FILES_PER_IMAGE);
}

#[tokio::test]
async fn deleted_website_image_is_erased() {
    let (app, company) = TestApp::start_with_company().await;
    let path = format!("/site-images/{}", get_id(&create_image(&company.admin).await));
    company.admin.delete(&path).await.expect_status(204);

    purge_after_days(&app, 31).await;

    assert_eq!(count_files(&app), 0);
}
