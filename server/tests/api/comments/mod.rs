mod access;
mod mentions;
mod threads;
mod writing;

use serde_json::{Value, json};

use crate::support::{Client, TestApp, TestCompany, TestResponse, get_id, merge_fields};
use crate::tasks::create_task;

/// The record that a comment or an attachment belongs to.
pub struct TestTarget {
    pub r#type: &'static str,
    pub id: String,
}

impl TestTarget {
    pub fn new(r#type: &'static str, id: impl ToString) -> Self {
        Self { r#type, id: id.to_string() }
    }

    /// Starts an app with one company and one task.
    pub async fn set_up() -> (TestApp, TestCompany, Self) {
        let (app, company) = TestApp::start_with_company().await;
        let task = Self::create_task(&company.admin, "Repair trellis").await;
        (app, company, task)
    }

    pub async fn create_task(client: &Client, title: &str) -> Self {
        Self::new("task", get_id(&create_task(client, json!({"title": title})).await))
    }

    pub fn build_path(&self, resource: &str) -> String {
        format!("/{resource}?targetType={}&targetId={}", self.r#type, self.id)
    }

    pub fn build_body(&self, fields: Value) -> Value {
        merge_fields(json!({"targetType": self.r#type, "targetId": self.id}), fields)
    }

    pub async fn send_comment(&self, client: &Client, fields: Value) -> TestResponse {
        client.post("/comments", self.build_body(fields)).await
    }

    pub async fn add_comment(&self, client: &Client, text: &str) -> Value {
        self.send_comment(client, json!({"text": text})).await.expect_status(201)
    }

    pub async fn mention_member(&self, client: &Client, member: &Client) -> Value {
        let fields = json!({"text": "Please check", "mentionIds": [member.membership_id]});
        self.send_comment(client, fields).await.expect_status(201)
    }

    pub async fn list_texts(&self, client: &Client) -> Vec<Value> {
        client.list_field(&self.build_path("comments"), "text").await
    }
}

pub fn get_comment_path(comment: &Value) -> String {
    format!("/comments/{}", get_id(comment))
}
