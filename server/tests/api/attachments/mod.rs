mod photos;
mod proofs;

pub use proofs::report_delivery;
use reqwest::Method;
use serde_json::Value;

use crate::comments::TestTarget;
use crate::support::{Client, TestResponse, get_id};
use crate::website::fixtures::{build_multipart, encode_png};

impl TestTarget {
    /// Returns the content type and the body of an upload of 960 × 4 pixels.
    pub fn build_upload(&self, extra_fields: &[(&str, &str)]) -> (String, Vec<u8>) {
        let fields = [&[("targetType", self.r#type), ("targetId", &self.id)], extra_fields];
        build_multipart(&encode_png(960, 4), &fields.concat())
    }

    pub async fn send_image(&self, client: &Client, fields: &[(&str, &str)]) -> TestResponse {
        let (content_type, body) = self.build_upload(fields);
        let request = client.build_request(Method::POST, "/attachments");
        TestResponse::receive(request.header("content-type", content_type).body(body)).await
    }

    pub async fn add_photo(&self, client: &Client) -> Value {
        self.send_image(client, &[]).await.expect_status(201)
    }

    pub async fn list_attachments(&self, client: &Client) -> Vec<Value> {
        client.list_items(&self.build_path("attachments")).await
    }
}

pub fn get_attachment_path(attachment: &Value) -> String {
    format!("/attachments/{}", get_id(attachment))
}

fn get_file_path(attachment: &Value) -> String {
    format!("{}/file", get_attachment_path(attachment))
}
