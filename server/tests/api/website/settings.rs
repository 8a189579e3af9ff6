use serde_json::json;

use super::fixtures::{
    assert_redirect, create_page, create_published_page, publish_page, update_site,
};
use crate::support::TestApp;

#[tokio::test]
async fn default_slug_is_derived_from_the_company_name() {
    let (_app, company) = TestApp::start_with_company().await;
    for (name, expected) in [("Adega São João, Lda.", "adega-sao-joao-lda"), ("山田", "site")] {
        let path = format!("/companies/{}", company.id);
        company.admin.patch(&path, json!({"name": name})).await.expect_status(200);
        assert_eq!(company.admin.get("/site").await.expect_status(200)["slug"], expected);
    }
}

#[tokio::test]
async fn companies_of_the_same_name_get_different_slugs() {
    let (app, company) = TestApp::start_with_company().await;
    let (first, second) = (company.admin, app.create_company().await.admin);
    let pages = (create_page(&first, json!({})).await, create_page(&second, json!({})).await);

    let published = tokio::join!(publish_page(&first, &pages.0), publish_page(&second, &pages.1));

    assert_ne!(published.0["publicUrl"], published.1["publicUrl"]);
}

#[tokio::test]
async fn former_slug_of_a_published_site_stays_reserved() {
    let (app, company) = TestApp::start_with_company().await;
    create_published_page(&company.admin, json!({})).await;
    update_site(&company.admin, json!({"slug": "quinta"})).await;
    let other_admin = app.create_company().await.admin;

    let problem = other_admin.patch("/site", json!({"slug": "test-agro"})).await.expect_status(409);

    assert_eq!(problem["errors"], json!([{"field": "slug", "code": "duplicate_slug"}]));
}

#[tokio::test]
async fn slug_that_was_never_published_is_released() {
    let (app, company) = TestApp::start_with_company().await;
    let other_admin = app.create_company().await.admin;
    update_site(&company.admin, json!({"slug": "quinta"})).await;
    other_admin.patch("/site", json!({"slug": "quinta"})).await.expect_status(409);

    update_site(&company.admin, json!({"slug": "adega"})).await;

    other_admin.patch("/site", json!({"slug": "quinta"})).await.expect_status(200);
}

#[tokio::test]
async fn former_site_slug_redirects_with_its_path_and_query() {
    let (app, company) = TestApp::start_with_company().await;
    create_published_page(&company.admin, json!({})).await;
    update_site(&company.admin, json!({"slug": "quinta"})).await;

    for suffix in ["", "/about?source=label"] {
        assert_redirect(
            app.anonymous.get(&format!("/sites/test-agro{suffix}")).await,
            &format!("https://headland.example/sites/quinta{suffix}"),
        );
    }
}

#[tokio::test]
async fn site_can_return_to_a_former_slug() {
    let (app, company) = TestApp::start_with_company().await;
    create_published_page(&company.admin, json!({})).await;
    update_site(&company.admin, json!({"slug": "quinta"})).await;

    update_site(&company.admin, json!({"slug": "test-agro"})).await;

    app.anonymous.get("/sites/test-agro/about").await.expect_status(200);
}

#[tokio::test]
async fn number_of_reserved_slugs_is_limited() {
    let (_app, company) = TestApp::start_with_company().await;
    create_published_page(&company.admin, json!({})).await;
    for number in 2..=20 {
        update_site(&company.admin, json!({"slug": format!("quinta-{number}")})).await;
    }

    company
        .admin
        .patch("/site", json!({"slug": "quinta-21"}))
        .await
        .expect_problem(409, "too_many_slugs");
}

#[tokio::test]
async fn accent_color_is_normalized() {
    let (_app, company) = TestApp::start_with_company().await;
    for color in ["#aa1133", " AA1133 ", "#a13"] {
        let site = update_site(&company.admin, json!({"accentColor": color})).await;
        assert_eq!(site["accentColor"], "#AA1133");
    }
}

#[tokio::test]
async fn malformed_setting_is_refused_on_its_field() {
    let (_app, company) = TestApp::start_with_company().await;
    for (field, value, expected_code) in [
        ("accentColor", json!("red}</style>"), "invalid"),
        ("email", json!("javascript:alert(1)"), "email"),
        ("language", json!("en\" onload=\""), "invalid"),
        ("slug", json!("../links"), "invalid_slug"),
        ("menuPageIds", json!([company.id, company.id]), "duplicate_id"),
    ] {
        let response = company.admin.patch("/site", json!({field: value})).await;
        response.expect_field_error(field, expected_code);
    }
}

#[tokio::test]
async fn first_change_is_audited_against_the_defaults() {
    let (_app, company) = TestApp::start_with_company().await;

    update_site(&company.admin, json!({"name": "Quinta"})).await;

    assert_eq!(
        company.admin.list_field("/audit?entity=site", "diff").await,
        [json!({"name": {"old": "Test Agro", "new": "Quinta"}})]
    );
}
