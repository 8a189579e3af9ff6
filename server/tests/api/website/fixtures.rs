use std::io::Cursor;

use image::{DynamicImage, ImageFormat};
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{Client, TestResponse, get_id, merge_fields};

/// The address of the first test company's site.
pub const SITE_URL: &str = "https://headland.example/sites/test-agro";

pub fn get_page_path(page: &Value) -> String {
    format!("/pages/{}", get_id(page))
}

pub async fn create_page(client: &Client, overrides: Value) -> Value {
    let defaults = json!({"title": "About us", "slug": "about", "bodyMd": "Since 1921."});
    client.create_record("/pages", merge_fields(defaults, overrides)).await
}

pub async fn update_page(client: &Client, page: &Value, changes: Value) -> Value {
    client.patch(&get_page_path(page), changes).await.expect_status(200)
}

/// Posts to `/pages/{id}/{action}`.
pub async fn send_action(client: &Client, page: &Value, action: &str) -> TestResponse {
    client.post(&format!("{}/{action}", get_page_path(page)), Value::Null).await
}

pub async fn publish_page(client: &Client, page: &Value) -> Value {
    send_action(client, page, "publish").await.expect_status(200)
}

pub async fn unpublish_page(client: &Client, page: &Value) -> Value {
    send_action(client, page, "unpublish").await.expect_status(200)
}

pub async fn create_published_page(client: &Client, overrides: Value) -> Value {
    publish_page(client, &create_page(client, overrides).await).await
}

pub async fn update_site(client: &Client, changes: Value) -> Value {
    client.patch("/site", changes).await.expect_status(200)
}

/// Expects 200 and returns the body.
pub async fn fetch_text(client: &Client, path: &str) -> String {
    let response = client.get(path).await;
    assert_eq!(response.status, 200, "{path}");
    response.get_text()
}

#[track_caller]
pub fn assert_contains(text: &str, expected: &str) {
    assert!(text.contains(expected), "expected {expected:?} in {text}");
}

#[track_caller]
pub fn extract_between<'a>(text: &'a str, start: &str, end: &str) -> &'a str {
    text.split_once(start).unwrap().1.split_once(end).unwrap().0
}

#[track_caller]
pub fn assert_redirect(response: TestResponse, expected_url: &str) {
    assert_eq!(response.status, 301);
    assert_eq!(response.headers["location"], expected_url);
}

pub fn encode_image(image: &DynamicImage, format: ImageFormat) -> Vec<u8> {
    let mut bytes = Vec::new();
    image.write_to(Cursor::new(&mut bytes), format).unwrap();
    bytes
}

pub fn encode_png(width: u32, height: u32) -> Vec<u8> {
    encode_image(&DynamicImage::new_rgb8(width, height), ImageFormat::Png)
}

/// Returns the content type, with a new boundary on each call, and the body.
pub fn build_multipart(file: &[u8], fields: &[(&str, &str)]) -> (String, Vec<u8>) {
    let boundary = Uuid::new_v4().simple();
    let part_start = format!("--{boundary}\r\nContent-Disposition: form-data; name=");
    let mut body = Vec::new();
    for (name, value) in fields {
        body.extend(format!("{part_start}\"{name}\"\r\n\r\n{value}\r\n").bytes());
    }
    body.extend(format!("{part_start}\"file\"; filename=\"cellar.jpg\"\r\n\r\n").bytes());
    body.extend_from_slice(file);
    body.extend(format!("\r\n--{boundary}--\r\n").bytes());
    (format!("multipart/form-data; boundary={boundary}"), body)
}

pub async fn upload_image(client: &Client, file: &[u8], fields: &[(&str, &str)]) -> TestResponse {
    let (content_type, body) = build_multipart(file, fields);
    let request = client.build_request(Method::POST, "/site-images");
    TestResponse::receive(request.header("content-type", content_type).body(body)).await
}

pub async fn create_image(client: &Client) -> Value {
    upload_image(client, &encode_png(8, 6), &[]).await.expect_status(201)
}

pub fn get_image_path(image: &Value) -> &str {
    image["path"].as_str().unwrap()
}

pub fn build_image_markdown(image: &Value) -> String {
    format!("![Cellar]({})", get_image_path(image))
}
