use reqwest::Method;
use serde_json::Value;

use crate::support::{Client, TestApp, TestCompany, TestResponse};

pub const ALL_ROLES: &[&str] = &["admin", "manager", "field", "driver", "web"];
pub const ADMIN: &[&str] = &["admin"];
pub const ADMIN_AND_MANAGER: &[&str] = &["admin", "manager"];
pub const FIELD_AND_ABOVE: &[&str] = &["admin", "manager", "field"];

/// What a case builder needs to create its records.
pub struct Fixture<'a> {
    pub app: &'a TestApp,
    pub company: TestCompany,
    /// The member who sends the requests.
    pub caller: Client,
    pub caller_role: &'static str,
}

#[derive(Clone, Copy, PartialEq)]
pub enum Scope {
    /// Needs no user session. Other tests cover its own credentials, if it has any.
    Public,
    /// Needs a session and no company.
    Session,
    /// Needs one of `roles` and, unless the list is empty, one of `modules`.
    Company { roles: &'static [&'static str], modules: &'static [&'static str] },
}

/// A request that succeeds for every permitted caller. Cases run in the order of their list.
#[derive(Clone)]
pub struct Case {
    pub operation_id: &'static str,
    pub scope: Scope,
    pub method: Method,
    pub path: String,
    pub body: Value,
    /// Content type and bytes of a body that is not JSON.
    pub raw_body: Option<(String, Vec<u8>)>,
}

impl Scope {
    pub fn get(self, operation_id: &'static str, path: impl ToString) -> Case {
        Case {
            operation_id,
            scope: self,
            method: Method::GET,
            path: path.to_string(),
            body: Value::Null,
            raw_body: None,
        }
    }

    pub fn post(self, operation_id: &'static str, path: impl ToString, body: Value) -> Case {
        Case { method: Method::POST, body, ..self.get(operation_id, path) }
    }

    pub fn patch(self, operation_id: &'static str, path: impl ToString, body: Value) -> Case {
        Case { method: Method::PATCH, body, ..self.get(operation_id, path) }
    }

    pub fn delete(self, operation_id: &'static str, path: impl ToString) -> Case {
        Case { method: Method::DELETE, ..self.get(operation_id, path) }
    }
}

impl Case {
    pub async fn send(&self, client: &Client) -> TestResponse {
        let Some((content_type, bytes)) = &self.raw_body else {
            return client.send(self.method.clone(), &self.path, &self.body).await;
        };
        let request = client.build_request(self.method.clone(), &self.path);
        TestResponse::receive(request.header("content-type", content_type).body(bytes.clone()))
            .await
    }

    pub async fn expect_status_in(&self, client: &Client, expected: &[u16], context: &str) {
        let response = self.send(client).await;
        assert!(
            expected.contains(&response.status),
            "{} ({context}): expected {expected:?}, got {} {}",
            self.operation_id,
            response.status,
            response.get_text()
        );
    }
}
