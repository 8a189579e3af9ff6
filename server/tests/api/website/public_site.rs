use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use serde_json::{Value, json};
use sha2::{Digest, Sha256};

use super::fixtures::{
    SITE_URL, assert_contains, assert_redirect, create_image, create_page, create_published_page,
    extract_between, fetch_text, get_image_path, unpublish_page, update_site,
};
use crate::support::{Client, TestApp, get_id};

const HOME_PATH: &str = "/sites/test-agro";

async fn publish_titled_page(client: &Client, title: &str) -> Value {
    create_published_page(client, json!({"title": title, "slug": title.to_lowercase()})).await
}

async fn list_menu_titles(app: &TestApp) -> Vec<String> {
    let html = fetch_text(&app.anonymous, HOME_PATH).await;
    let links = extract_between(&html, "<nav", "</nav>").split("<a ").skip(1);
    links.map(|link| extract_between(link, ">", "<").to_owned()).collect()
}

/// Returns a client that sends the home page's current entity tag.
async fn build_revalidating_client(app: &TestApp) -> Client {
    let response = app.anonymous.get(HOME_PATH).await;
    app.anonymous.with_header("if-none-match", response.headers["etag"].to_str().unwrap())
}

#[tokio::test]
async fn menu_has_the_ordered_pages_then_the_other_published_ones() {
    let (app, company) = TestApp::start_with_company().await;
    publish_titled_page(&company.admin, "Visit").await;
    let story = publish_titled_page(&company.admin, "Story").await;
    let wines = publish_titled_page(&company.admin, "Wines").await;
    let draft = create_page(&company.admin, json!({})).await;

    update_site(&company.admin, json!({"menuPageIds": [draft["id"], wines["id"], story["id"]]}))
        .await;

    assert_eq!(list_menu_titles(&app).await, ["Wines", "Story", "Visit"]);
}

#[tokio::test]
async fn headline_of_the_home_page_is_not_its_menu_label() {
    let (app, company) = TestApp::start_with_company().await;
    create_published_page(&company.admin, json!({"title": "Wines from the Douro valley"})).await;
    publish_titled_page(&company.admin, "Story").await;

    assert_eq!(list_menu_titles(&app).await, ["Home", "Story"]);
}

#[tokio::test]
async fn icon_shows_the_sites_initial() {
    let (app, company) = TestApp::start_with_company().await;
    publish_titled_page(&company.admin, "Story").await;

    assert_contains(&fetch_text(&app.anonymous, "/sites/test-agro/icon.svg").await, ">T</text>");
}

#[tokio::test]
async fn footer_page_is_linked_from_the_footer_only() {
    let (app, company) = TestApp::start_with_company().await;
    let privacy = publish_titled_page(&company.admin, "Privacy").await;
    publish_titled_page(&company.admin, "Story").await;
    publish_titled_page(&company.admin, "Wines").await;

    update_site(&company.admin, json!({"footerPageIds": [privacy["id"]]})).await;

    assert_eq!(list_menu_titles(&app).await, ["Story", "Wines"]);
    let html = fetch_text(&app.anonymous, HOME_PATH).await;
    assert_contains(extract_between(&html, "<footer", "</footer>"), "/privacy\">Privacy</a>");
}

#[tokio::test]
async fn site_address_shows_the_chosen_home_page() {
    let (app, company) = TestApp::start_with_company().await;
    publish_titled_page(&company.admin, "Story").await;
    let wines = publish_titled_page(&company.admin, "Wines").await;

    update_site(&company.admin, json!({"homePageId": wines["id"]})).await;

    assert_contains(&fetch_text(&app.anonymous, HOME_PATH).await, "<h1>Wines</h1>");
}

#[tokio::test]
async fn first_menu_page_replaces_an_unpublished_home_page() {
    let (app, company) = TestApp::start_with_company().await;
    let draft = create_page(&company.admin, json!({})).await;
    publish_titled_page(&company.admin, "Story").await;

    update_site(&company.admin, json!({"homePageId": draft["id"]})).await;

    assert_contains(&fetch_text(&app.anonymous, HOME_PATH).await, "<h1>Story</h1>");
}

#[tokio::test]
async fn draft_and_unknown_paths_get_the_sites_404_page() {
    let (app, company) = TestApp::start_with_company().await;
    publish_titled_page(&company.admin, "Story").await;
    create_page(&company.admin, json!({"slug": "draft"})).await;

    for path in ["draft", "unknown", "story/a/b", "%00"] {
        let response = app.anonymous.get(&format!("{HOME_PATH}/{path}")).await;
        assert_eq!(response.status, 404, "{path}");
        assert_contains(&response.get_text(), "<title>Page not found · Test Agro</title>");
    }
}

#[tokio::test]
async fn site_without_a_published_page_equals_an_unknown_site() {
    let (app, company) = TestApp::start_with_company().await;
    unpublish_page(&company.admin, &publish_titled_page(&company.admin, "Story").await).await;

    let response = app.anonymous.get(HOME_PATH).await;

    assert_eq!(response.status, 404);
    assert_eq!(response.get_text(), app.anonymous.get("/sites/unknown").await.get_text());
}

#[tokio::test]
async fn site_whose_module_is_disabled_is_not_found() {
    let (app, company) = TestApp::start_with_company().await;
    let image_id = get_id(&create_image(&company.admin).await);
    create_published_page(&company.admin, json!({"coverImageId": image_id})).await;

    company.set_modules(&["vineyard"]).await;

    for suffix in ["", "/about", "/sitemap.xml", &format!("/images/{image_id}")] {
        app.anonymous.get(&format!("{HOME_PATH}{suffix}")).await.expect_status(404);
    }
}

#[tokio::test]
async fn trailing_slash_is_accepted() {
    let (app, company) = TestApp::start_with_company().await;
    publish_titled_page(&company.admin, "Images").await;

    for suffix in ["/", "/images/"] {
        app.anonymous.get(&format!("{HOME_PATH}{suffix}")).await.expect_status(200);
    }
}

#[tokio::test]
async fn upper_case_address_redirects() {
    let (app, company) = TestApp::start_with_company().await;
    publish_titled_page(&company.admin, "Story").await;

    assert_redirect(
        app.anonymous.get("/sites/Test-Agro/Story").await,
        &format!("{SITE_URL}/story"),
    );
}

#[tokio::test]
async fn page_has_a_description_and_open_graph_tags() {
    let (app, company) = TestApp::start_with_company().await;
    let image_id = get_id(&create_image(&company.admin).await);
    create_published_page(&company.admin, json!({"coverImageId": image_id})).await;

    let html = fetch_text(&app.anonymous, HOME_PATH).await;

    assert_contains(&html, "<meta name=\"description\" content=\"Since 1921.\">");
    assert_contains(&html, "\"og:title\" content=\"About us\"");
    assert_contains(&html, &format!("\"og:url\" content=\"{SITE_URL}\""));
    assert_contains(&html, &format!("\"og:image\" content=\"{SITE_URL}/images/{image_id}\""));
}

#[tokio::test]
async fn theme_texts_follow_the_sites_language() {
    let (app, company) = TestApp::start_with_company().await;
    publish_titled_page(&company.admin, "Vinos").await;
    update_site(&company.admin, json!({"language": "es-AR", "phone": "+54 261 555 0100"})).await;

    let html = fetch_text(&app.anonymous, HOME_PATH).await;

    assert_contains(&html, "<html lang=\"es-AR\"");
    assert_contains(&html, "<h2>Contacto</h2>");
}

#[tokio::test]
async fn sitemap_lists_the_published_pages() {
    let (app, company) = TestApp::start_with_company().await;
    publish_titled_page(&company.admin, "Story").await;
    publish_titled_page(&company.admin, "Wines").await;
    create_page(&company.admin, json!({})).await;

    let xml = fetch_text(&app.anonymous, "/sites/test-agro/sitemap.xml").await;

    let sitemap = roxmltree::Document::parse(&xml).unwrap();
    let locations = sitemap.descendants().filter(|node| node.has_tag_name("loc"));
    let urls: Vec<_> = locations.filter_map(|node| node.text()).collect();
    assert_eq!(urls, [SITE_URL, &format!("{SITE_URL}/wines")]);
}

#[tokio::test]
async fn unchanged_page_is_not_sent_again() {
    let (app, company) = TestApp::start_with_company().await;
    publish_titled_page(&company.admin, "Story").await;

    build_revalidating_client(&app).await.get(HOME_PATH).await.expect_status(304);
}

#[tokio::test]
async fn settings_change_invalidates_the_entity_tag() {
    let (app, company) = TestApp::start_with_company().await;
    publish_titled_page(&company.admin, "Story").await;
    let client = build_revalidating_client(&app).await;

    update_site(&company.admin, json!({"phone": "+351 254 000 111"})).await;

    assert_contains(&fetch_text(&client, HOME_PATH).await, "href=\"tel:+351254000111\"");
}

#[tokio::test]
async fn security_policy_allows_only_the_stylesheet_and_own_images() {
    let (app, company) = TestApp::start_with_company().await;
    publish_titled_page(&company.admin, "Story").await;

    let response = app.anonymous.get(HOME_PATH).await;

    let html = response.get_text();
    let style_hash = STANDARD.encode(Sha256::digest(extract_between(&html, "<style>", "</style>")));
    assert_eq!(
        response.headers["content-security-policy"],
        format!(
            "default-src 'none'; style-src 'sha256-{style_hash}'; img-src 'self' {SITE_URL}/images/; \
             base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
        )
    );
}

#[tokio::test]
async fn markup_in_every_field_stays_text() {
    let (app, company) = TestApp::start_with_company().await;
    let markup = "\" onload=\"a\"><script>a</script>";
    let image = create_image(&company.admin).await;
    let body = format!("{markup}\n\n![{markup}]({}) [a](b '{markup}')", get_image_path(&image));
    let page = json!({"title": markup, "description": markup, "bodyMd": body});
    create_published_page(&company.admin, page).await;
    publish_titled_page(&company.admin, "Story").await;
    let settings =
        json!({"name": markup, "description": markup, "phone": markup, "address": markup});
    update_site(&company.admin, settings).await;

    let html = fetch_text(&app.anonymous, HOME_PATH).await;

    for tag in html.split('<').filter_map(|rest| rest.split('>').next()) {
        assert!(!tag.starts_with("script") && !tag.contains("onload=\""), "<{tag}>");
    }
}
