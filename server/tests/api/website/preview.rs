use serde_json::{Value, json};

use super::fixtures::{
    assert_contains, build_image_markdown, create_image, create_published_page, extract_between,
    fetch_text,
};
use crate::support::{Client, TestApp, merge_fields};

async fn render_preview(client: &Client, overrides: Value) -> String {
    let body = merge_fields(json!({"title": "Wines"}), overrides);
    client.post("/pages/preview", body).await.expect_status(200)["html"]
        .as_str()
        .unwrap()
        .to_owned()
}

#[tokio::test]
async fn preview_has_the_styles_and_the_body_of_the_public_page() {
    let (app, company) = TestApp::start_with_company().await;
    let content =
        json!({"title": "Wines", "description": "Six", "bodyMd": "## Red\n\n[Visit](visit)"});
    let page = create_published_page(&company.admin, content.clone()).await;
    create_published_page(&company.admin, json!({"slug": "visit"})).await;

    let preview =
        render_preview(&company.admin, merge_fields(content, json!({"pageId": page["id"]}))).await;

    let public = fetch_text(&app.anonymous, "/sites/test-agro").await;
    assert_eq!(
        extract_between(&preview, "<style>", "</html>"),
        extract_between(&public, "<style>", "</html>")
    );
}

#[tokio::test]
async fn preview_embeds_a_draft_image() {
    let (_app, company) = TestApp::start_with_company().await;
    let image = create_image(&company.admin).await;

    let html =
        render_preview(&company.admin, json!({"bodyMd": build_image_markdown(&image)})).await;

    assert_contains(&html, "<img src=\"data:image/jpeg;base64,/9j/");
}

#[tokio::test]
async fn preview_omits_another_companys_image() {
    let (app, company) = TestApp::start_with_company().await;
    let image = create_image(&app.create_company().await.admin).await;
    let body = json!({"bodyMd": build_image_markdown(&image), "coverImageId": image["id"], "site": {"logoImageId": image["id"]}});

    assert!(!render_preview(&company.admin, body).await.contains("<img"));
}

#[tokio::test]
async fn preview_carries_its_own_security_policy() {
    let (_app, company) = TestApp::start_with_company().await;
    assert_contains(
        &render_preview(&company.admin, json!({})).await,
        "<meta http-equiv=\"Content-Security-Policy\" content=\"default-src &#39;none&#39;;",
    );
}

#[tokio::test]
async fn preview_applies_settings_without_storing_them() {
    let (_app, company) = TestApp::start_with_company().await;

    let html = render_preview(&company.admin, json!({"site": {"accentColor": "#AA1133"}})).await;

    assert_contains(&html, "--accent: #AA1133;");
    assert_eq!(company.admin.get("/site").await.expect_status(200)["accentColor"], "#1B6B47");
}
