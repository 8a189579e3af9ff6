use serde_json::{Value, json};

use super::fixtures::{
    SITE_URL, assert_contains, assert_redirect, create_page, create_published_page, fetch_text,
    get_page_path, publish_page, send_action, unpublish_page, update_page,
};
use crate::support::{Client, TestApp};

async fn list_version_numbers(client: &Client, page: &Value) -> Vec<Value> {
    client.list_field(&format!("{}/versions", get_page_path(page)), "number").await
}

/// Publishes the default page, then publishes it again with `changes`.
async fn publish_two_versions(client: &Client, changes: Value) -> Value {
    let page = create_published_page(client, json!({})).await;
    publish_page(client, &update_page(client, &page, changes).await).await
}

#[tokio::test]
async fn publishing_needs_no_site_settings() {
    let (app, company) = TestApp::start_with_company().await;

    let page = create_published_page(&company.admin, json!({})).await;

    assert_eq!(page["status"], "published");
    assert_eq!(page["publicUrl"], format!("{SITE_URL}/about"));
    assert_contains(
        &fetch_text(&app.anonymous, "/sites/test-agro/about").await,
        "<p>Since 1921.</p>",
    );
}

#[tokio::test]
async fn publishing_adds_one_audit_entry() {
    let (_app, company) = TestApp::start_with_company().await;
    let page = create_page(&company.admin, json!({})).await;
    let previous_count = company.admin.list_items("/audit").await.len();

    publish_page(&company.admin, &page).await;

    let entries = company.admin.list_items("/audit").await;
    assert_eq!(entries.len(), previous_count + 1);
    assert_eq!(entries[0]["diff"]["status"], json!({"old": "draft", "new": "published"}));
}

#[tokio::test]
async fn publishing_reaches_a_web_editor_live() {
    let (app, company) = TestApp::start_with_company().await;
    let page = create_page(&company.admin, json!({})).await;
    let mut socket = app.add_member(&company, "web").await.open_socket().await;

    publish_page(&company.admin, &page).await;

    assert_eq!(
        socket.receive_event().await,
        json!({"type": "change", "entity": "page", "entityId": page["id"], "action": "update"})
    );
}

#[tokio::test]
async fn edit_does_not_change_the_public_page() {
    let (app, company) = TestApp::start_with_company().await;
    let page = create_published_page(&company.admin, json!({})).await;
    let expected = fetch_text(&app.anonymous, "/sites/test-agro/about").await;

    let changes = json!({"title": "New", "slug": "new", "description": "New", "bodyMd": "New"});
    update_page(&company.admin, &page, changes).await;

    assert_eq!(fetch_text(&app.anonymous, "/sites/test-agro/about").await, expected);
}

#[tokio::test]
async fn unpublished_changes_end_when_the_edit_is_reverted() {
    let (_app, company) = TestApp::start_with_company().await;
    let page = create_published_page(&company.admin, json!({})).await;

    let edited = update_page(&company.admin, &page, json!({"bodyMd": "New"})).await;
    let reverted = update_page(&company.admin, &page, json!({"bodyMd": page["bodyMd"]})).await;

    assert_eq!(edited["hasUnpublishedChanges"], true);
    assert_eq!(reverted["hasUnpublishedChanges"], false);
}

#[tokio::test]
async fn publishing_again_makes_the_edit_public() {
    let (app, company) = TestApp::start_with_company().await;

    let page = publish_two_versions(&company.admin, json!({"bodyMd": "New text"})).await;

    assert_eq!(page["hasUnpublishedChanges"], false);
    assert_contains(&fetch_text(&app.anonymous, "/sites/test-agro/about").await, "<p>New text</p>");
}

#[tokio::test]
async fn unpublished_page_is_not_found() {
    let (app, company) = TestApp::start_with_company().await;
    let page = create_published_page(&company.admin, json!({})).await;

    let page = unpublish_page(&company.admin, &page).await;

    assert_eq!(page["publicUrl"], Value::Null);
    app.anonymous.get("/sites/test-agro/about").await.expect_status(404);
}

#[tokio::test]
async fn unchanged_content_adds_no_version() {
    let (_app, company) = TestApp::start_with_company().await;
    let page = publish_two_versions(&company.admin, json!({"bodyMd": "New text"})).await;

    publish_page(&company.admin, &unpublish_page(&company.admin, &page).await).await;

    assert_eq!(list_version_numbers(&company.admin, &page).await, [2, 1]);
}

#[tokio::test]
async fn concurrent_publishing_stores_one_version() {
    let (_app, company) = TestApp::start_with_company().await;
    let page = create_page(&company.admin, json!({})).await;

    tokio::join!(publish_page(&company.admin, &page), publish_page(&company.admin, &page));

    assert_eq!(list_version_numbers(&company.admin, &page).await, [1]);
}

#[tokio::test]
async fn restored_version_becomes_an_unpublished_change() {
    let (_app, company) = TestApp::start_with_company().await;
    let page = publish_two_versions(&company.admin, json!({"bodyMd": "New text"})).await;

    let restored =
        send_action(&company.admin, &page, "versions/1/restore").await.expect_status(200);

    assert_eq!(restored["bodyMd"], "Since 1921.");
    assert_eq!(restored["hasUnpublishedChanges"], true);
    assert_eq!(restored["publishedVersion"], 2);
}

#[tokio::test]
async fn restoring_an_unknown_version_is_not_found() {
    let (_app, company) = TestApp::start_with_company().await;
    let page = create_published_page(&company.admin, json!({})).await;

    send_action(&company.admin, &page, "versions/2/restore").await.expect_problem(404, "not_found");
}

#[tokio::test]
async fn deleted_page_cannot_be_published() {
    let (_app, company) = TestApp::start_with_company().await;
    let page = create_page(&company.admin, json!({})).await;
    company.admin.delete(&get_page_path(&page)).await.expect_status(204);

    send_action(&company.admin, &page, "publish").await.expect_problem(404, "not_found");
}

#[tokio::test]
async fn former_page_slug_redirects() {
    let (app, company) = TestApp::start_with_company().await;
    publish_two_versions(&company.admin, json!({"slug": "story"})).await;

    assert_redirect(
        app.anonymous.get("/sites/test-agro/about").await,
        &format!("{SITE_URL}/story"),
    );
}

#[tokio::test]
async fn new_page_takes_over_a_former_slug() {
    let (app, company) = TestApp::start_with_company().await;
    publish_two_versions(&company.admin, json!({"slug": "story"})).await;

    create_published_page(&company.admin, json!({"slug": "about", "bodyMd": "The team"})).await;

    assert_contains(&fetch_text(&app.anonymous, "/sites/test-agro/about").await, "<p>The team</p>");
}

#[tokio::test]
async fn slug_at_which_another_page_is_public_cannot_be_published() {
    let (_app, company) = TestApp::start_with_company().await;
    let first = create_published_page(&company.admin, json!({"slug": "about"})).await;
    update_page(&company.admin, &first, json!({"slug": "story"})).await;
    let second = create_page(&company.admin, json!({"slug": "about"})).await;

    send_action(&company.admin, &second, "publish")
        .await
        .expect_problem(409, "slug_still_published");
}
