mod boundary_files;
mod columns;
mod coordinate_systems;
mod csv_forms;
mod duplicates;
pub mod files;
mod flow;
mod limits;
mod phenology;
mod shapefiles;
mod values;
mod workbooks;

use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{Client, TestApp, TestResponse};
use crate::website::fixtures::build_multipart;

/// Posts `file` to `/imports/{target}`, where `target` is a resource with an optional query.
pub async fn upload_file(client: &Client, target: &str, file: impl AsRef<[u8]>) -> TestResponse {
    let (content_type, body) = build_multipart(file.as_ref(), &[]);
    let request = client.build_request(Method::POST, &format!("/imports/{target}"));
    TestResponse::receive(request.header("content-type", content_type).body(body)).await
}

pub async fn import_file(client: &Client, target: &str, file: impl AsRef<[u8]>) -> Value {
    upload_file(client, target, file).await.expect_status(200)
}

async fn upload_to_new_company(target: &str, file: impl AsRef<[u8]>) -> TestResponse {
    let (_app, company) = TestApp::start_with_company().await;
    upload_file(&company.admin, target, file).await
}

/// Returns the result of a dry run in a new company.
async fn preview_file(target: &str, file: impl AsRef<[u8]>) -> Value {
    let separator = if target.contains('?') { '&' } else { '?' };
    upload_to_new_company(&format!("{target}{separator}dryRun=true"), file).await.expect_status(200)
}

/// Returns the array of the values at the JSON `pointer` in each of `items`.
pub fn pluck_values(items: &Value, pointer: &str) -> Value {
    items.as_array().unwrap().iter().map(|item| item.pointer(pointer).unwrap().clone()).collect()
}

/// Returns `field` of each previewed row, after checking that the rows have no errors.
#[track_caller]
fn get_values(result: &Value, field: &str) -> Value {
    assert_eq!(result["errors"], json!([]));
    pluck_values(&result["preview"], &format!("/values/{field}"))
}

/// Returns `[row, field, code]` for each error.
fn get_errors(result: &Value) -> Value {
    let errors = result["errors"].as_array().unwrap().iter();
    errors.map(|error| json!([error["row"], error["field"], error["code"]])).collect()
}
