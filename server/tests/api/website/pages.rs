use serde_json::json;

use super::fixtures::{create_page, create_published_page, get_page_path, update_page};
use crate::support::TestApp;

#[tokio::test]
async fn duplicate_slug_is_a_conflict_on_the_slug_field() {
    let (_app, company) = TestApp::start_with_company().await;
    create_page(&company.admin, json!({"slug": "about"})).await;

    let response = company.admin.post("/pages", json!({"title": "Story", "slug": "about"})).await;

    assert_eq!(
        response.expect_status(409)["errors"],
        json!([{"field": "slug", "code": "duplicate_slug"}])
    );
}

#[tokio::test]
async fn two_companies_may_use_the_same_page_slug() {
    let (app, company) = TestApp::start_with_company().await;
    create_page(&company.admin, json!({"slug": "about"})).await;
    let other_admin = app.create_company().await.admin;

    other_admin.post("/pages", json!({"title": "About", "slug": "about"})).await.expect_status(201);
}

#[tokio::test]
async fn malformed_slug_is_refused() {
    let (_app, company) = TestApp::start_with_company().await;
    for slug in ["", "About", "a b", "a/b", "viña", "sitemap.xml", &"a".repeat(81)] {
        let response = company.admin.post("/pages", json!({"title": "About", "slug": slug})).await;
        response.expect_field_error("slug", "invalid_slug");
    }
}

#[tokio::test]
async fn body_keeps_its_whitespace() {
    let (_app, company) = TestApp::start_with_company().await;
    let page = create_page(&company.admin, json!({"bodyMd": "    code\n\n"})).await;
    assert_eq!(page["bodyMd"], "    code\n\n");
}

#[tokio::test]
async fn body_over_a_limit_is_refused() {
    let (_app, company) = TestApp::start_with_company().await;
    let path = get_page_path(&create_page(&company.admin, json!({})).await);
    let padded_table =
        format!("{}\n{}\n{}", "|a".repeat(500), "|-".repeat(500), "|a\n".repeat(500));
    for (body, expected_code) in [
        ("a".repeat(100_001), "length"),
        (">".repeat(10_000), "too_complex"),
        (padded_table, "too_complex"),
        (format!("![](/site-images/{}/file)", company.id).repeat(51), "too_many_images"),
    ] {
        let response = company.admin.patch(&path, json!({"bodyMd": body})).await;
        response.expect_field_error("bodyMd", expected_code);
    }
}

#[tokio::test]
async fn deleted_page_leaves_the_list_and_the_site() {
    let (app, company) = TestApp::start_with_company().await;
    let page = create_published_page(&company.admin, json!({})).await;

    company.admin.delete(&get_page_path(&page)).await.expect_status(204);

    assert!(company.admin.list_items("/pages").await.is_empty());
    app.anonymous.get("/sites/test-agro/about").await.expect_status(404);
}

#[tokio::test]
async fn deleted_page_is_restored_as_a_draft() {
    let (_app, company) = TestApp::start_with_company().await;
    let page = create_published_page(&company.admin, json!({})).await;
    company.admin.delete(&get_page_path(&page)).await.expect_status(204);

    update_page(&company.admin, &page, json!({"deleted": false})).await;

    assert_eq!(company.admin.list_field("/pages", "status").await, ["draft"]);
}

#[tokio::test]
async fn restoring_a_page_whose_slug_was_reused_is_a_conflict() {
    let (_app, company) = TestApp::start_with_company().await;
    let path = get_page_path(&create_page(&company.admin, json!({"slug": "about"})).await);
    company.admin.delete(&path).await.expect_status(204);
    create_page(&company.admin, json!({"slug": "about"})).await;

    company
        .admin
        .patch(&path, json!({"deleted": false}))
        .await
        .expect_problem(409, "duplicate_slug");
}

#[tokio::test]
async fn edit_that_changes_nothing_is_not_audited() {
    let (_app, company) = TestApp::start_with_company().await;
    let page = create_page(&company.admin, json!({})).await;

    update_page(&company.admin, &page, json!({"title": page["title"]})).await;

    assert_eq!(company.admin.list_field("/audit?entity=page", "action").await, ["create"]);
}

#[tokio::test]
async fn list_applies_each_filter() {
    let (_app, company) = TestApp::start_with_company().await;
    let admin = &company.admin;
    create_page(admin, json!({})).await;
    let page = create_published_page(admin, json!({"slug": "wines"})).await;
    update_page(admin, &page, json!({"bodyMd": "Albariño"})).await;

    for query in ["status=published", "slug=wines", "search=albarino", "hasUnpublishedChanges=true"]
    {
        assert_eq!(
            admin.list_field(&format!("/pages?{query}"), "slug").await,
            ["wines"],
            "{query}"
        );
    }
}

#[tokio::test]
async fn dashboard_counts_pages_by_state() {
    let (_app, company) = TestApp::start_with_company().await;
    let admin = &company.admin;
    create_page(admin, json!({"slug": "draft"})).await;
    create_published_page(admin, json!({"slug": "published"})).await;
    let changed = create_published_page(admin, json!({"slug": "changed"})).await;
    update_page(admin, &changed, json!({"title": "Changed"})).await;
    admin.delete(&get_page_path(&create_page(admin, json!({"slug": "deleted"})).await)).await;

    assert_eq!(
        admin.get("/dashboard").await.expect_status(200)["website"],
        json!({"draftCount": 1, "publishedCount": 2, "changedCount": 1})
    );
}

#[tokio::test]
async fn patch_of_the_status_is_refused() {
    let (_app, company) = TestApp::start_with_company().await;
    let page = create_page(&company.admin, json!({})).await;

    let response = company.admin.patch(&get_page_path(&page), json!({"status": "published"})).await;

    response.expect_problem(409, "status_not_editable");
}
