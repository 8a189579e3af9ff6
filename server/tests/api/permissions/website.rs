use serde_json::{Value, json};

use super::case::{Case, Fixture, Scope};
use crate::support::get_id;
use crate::website::fixtures::{
    build_multipart, create_image, create_page, encode_png, get_page_path,
};

const WEBSITE: Scope =
    Scope::Company { roles: &["admin", "manager", "web"], modules: &["website"] };

pub async fn build_cases(fixture: &Fixture<'_>) -> Vec<Case> {
    let admin = &fixture.company.admin;
    let image_id = get_id(&create_image(admin).await);
    let unused_image_id = get_id(&create_image(admin).await);
    let page = create_page(admin, json!({})).await;
    let (page_id, page_path) = (get_id(&page), get_page_path(&page));
    let new_page = json!({"title": "Wines", "slug": "wines", "coverImageId": image_id});
    let settings = json!({"logoImageId": image_id, "homePageId": page_id, "menuPageIds": [page_id], "footerPageIds": [page_id]});
    vec![
        WEBSITE.get("list_pages", "/pages"),
        WEBSITE.get("get_page", &page_path),
        WEBSITE.post("create_page", "/pages", new_page),
        WEBSITE.patch("update_page", &page_path, json!({"coverImageId": image_id})),
        WEBSITE.post("preview_page", "/pages/preview", json!({"title": "Wines"})),
        WEBSITE.post("publish_page", format!("{page_path}/publish"), Value::Null),
        WEBSITE.get("list_page_versions", format!("{page_path}/versions")),
        WEBSITE.post(
            "restore_page_version",
            format!("{page_path}/versions/1/restore"),
            Value::Null,
        ),
        WEBSITE.post("unpublish_page", format!("{page_path}/unpublish"), Value::Null),
        WEBSITE.get("get_site", "/site"),
        WEBSITE.patch("update_site", "/site", settings),
        WEBSITE.delete("delete_page", &page_path),
        WEBSITE.get("list_site_images", "/site-images"),
        Case {
            raw_body: Some(build_multipart(&encode_png(4, 4), &[])),
            ..WEBSITE.post("upload_site_image", "/site-images", Value::Null)
        },
        WEBSITE.get("download_site_image", format!("/site-images/{image_id}/file")),
        WEBSITE.delete("delete_site_image", format!("/site-images/{unused_image_id}")),
        Scope::Public.get("show_site_home", "/sites/test-agro"),
        Scope::Public.get("show_site_page", "/sites/test-agro/about"),
        Scope::Public.get("show_site_image", format!("/sites/test-agro/images/{image_id}")),
        Scope::Public.get("show_sitemap", "/sites/test-agro/sitemap.xml"),
    ]
}
