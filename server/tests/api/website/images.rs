use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixtures::{
    SITE_URL, assert_contains, build_image_markdown, create_image, create_page,
    create_published_page, encode_png, fetch_text, get_image_path, publish_page, unpublish_page,
    update_page, update_site, upload_image,
};
use crate::support::{Client, TestApp, TestResponse, get_id};

fn build_public_path(image: &Value) -> String {
    format!("/sites/test-agro/images/{}", get_id(image))
}

async fn delete_image(client: &Client, image: &Value) -> TestResponse {
    client.delete(&format!("/site-images/{}", get_id(image))).await
}

#[tokio::test]
async fn image_of_an_unpublished_edit_is_private() {
    let (app, company) = TestApp::start_with_company().await;
    let page = create_published_page(&company.admin, json!({})).await;
    let image = create_image(&company.admin).await;
    let changes = json!({"bodyMd": build_image_markdown(&image), "coverImageId": image["id"]});
    update_page(&company.admin, &page, changes).await;

    app.anonymous.get(&build_public_path(&image)).await.expect_status(404);
}

#[tokio::test]
async fn image_is_public_only_while_its_page_is() {
    let (app, company) = TestApp::start_with_company().await;
    let image = create_image(&company.admin).await;
    let page =
        create_published_page(&company.admin, json!({"bodyMd": build_image_markdown(&image)}))
            .await;
    let response = app.anonymous.get(&build_public_path(&image)).await;
    assert_eq!(response.headers["content-type"], "image/jpeg");

    unpublish_page(&company.admin, &page).await;

    app.anonymous.get(&build_public_path(&image)).await.expect_status(404);
}

#[tokio::test]
async fn logo_is_private_until_the_site_is_published() {
    let (app, company) = TestApp::start_with_company().await;
    let logo = create_image(&company.admin).await;
    update_site(&company.admin, json!({"logoImageId": logo["id"]})).await;
    app.anonymous.get(&build_public_path(&logo)).await.expect_status(404);

    create_published_page(&company.admin, json!({})).await;

    app.anonymous.get(&build_public_path(&logo)).await.expect_status(200);
}

#[tokio::test]
async fn page_cannot_publish_another_companys_image() {
    let (app, company) = TestApp::start_with_company().await;
    let image = create_image(&app.create_company().await.admin).await;
    create_published_page(&company.admin, json!({"bodyMd": build_image_markdown(&image)})).await;

    assert!(!fetch_text(&app.anonymous, "/sites/test-agro").await.contains("<img"));
    app.anonymous.get(&build_public_path(&image)).await.expect_status(404);
}

#[tokio::test]
async fn large_image_offers_both_variants() {
    let (app, company) = TestApp::start_with_company().await;
    let image = upload_image(&company.admin, &encode_png(1920, 8), &[]).await.expect_status(201);
    create_published_page(&company.admin, json!({"bodyMd": build_image_markdown(&image)})).await;

    let url = format!("{SITE_URL}/images/{}", get_id(&image));
    assert_contains(
        &fetch_text(&app.anonymous, "/sites/test-agro").await,
        &format!("srcset=\"{url}?thumbnail=true 960w, {url} 1920w\""),
    );
}

#[tokio::test]
async fn cached_image_is_not_sent_again() {
    let (_app, company) = TestApp::start_with_company().await;
    let image = create_image(&company.admin).await;
    let response = company.admin.get(get_image_path(&image)).await;
    let client =
        company.admin.with_header("if-none-match", response.headers["etag"].to_str().unwrap());

    client.get(get_image_path(&image)).await.expect_status(304);
}

#[tokio::test]
async fn image_in_use_cannot_be_deleted() {
    let (_app, company) = TestApp::start_with_company().await;
    let image = create_image(&company.admin).await;
    create_page(&company.admin, json!({"bodyMd": build_image_markdown(&image)})).await;

    delete_image(&company.admin, &image).await.expect_problem(409, "image_in_use");
}

#[tokio::test]
async fn deleted_image_leaves_the_library() {
    let (_app, company) = TestApp::start_with_company().await;
    delete_image(&company.admin, &create_image(&company.admin).await).await.expect_status(204);

    assert!(company.admin.list_items("/site-images").await.is_empty());
}

#[tokio::test]
async fn purge_keeps_an_image_that_an_earlier_version_shows() {
    let (app, company) = TestApp::start_with_company().await;
    let admin = &company.admin;
    let (versioned, unused) = (create_image(admin).await, create_image(admin).await);
    let page =
        create_published_page(admin, json!({"bodyMd": build_image_markdown(&versioned)})).await;
    publish_page(admin, &update_page(admin, &page, json!({"bodyMd": ""})).await).await;
    for image in [&versioned, &unused] {
        delete_image(admin, image).await.expect_status(204);
    }

    app.clock.advance(TimeDelta::days(31));
    app.server.run_job("purge_site_images").await.unwrap();

    admin.get(get_image_path(&versioned)).await.expect_status(200);
    admin.get(get_image_path(&unused)).await.expect_problem(404, "not_found");
}
