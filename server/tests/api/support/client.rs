use std::net::SocketAddr;

use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;

/// An HTTP client with a fixed set of headers, such as one user's session and company.
#[derive(Clone)]
pub struct Client {
    http: reqwest::Client,
    pub address: SocketAddr,
    pub headers: HeaderMap,
    pub user_id: String,
    pub membership_id: String,
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
    /// `null` when the body is not JSON.
    pub body: Value,
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let bytes = response.bytes().await.unwrap().to_vec();
        Self { status, headers, body: serde_json::from_slice(&bytes).unwrap_or_default(), bytes }
    }

    pub fn get_text(&self) -> String {
        String::from_utf8_lossy(&self.bytes).into_owned()
    }

    #[track_caller]
    pub fn expect_status(self, expected: u16) -> Value {
        assert_eq!(self.status, expected, "body: {}", self.get_text());
        self.body
    }

    #[track_caller]
    pub fn expect_problem(self, status: u16, code: &str) {
        assert_eq!(self.status, status, "body: {}", self.get_text());
        assert_eq!(self.headers["content-type"], "application/problem+json");
        assert_eq!(self.body["code"], code);
    }

    #[track_caller]
    pub fn expect_field_error(self, field: &str, code: &str) {
        let problem = self.expect_status(422);
        assert_eq!(problem["errors"], serde_json::json!([{"field": field, "code": code}]));
    }
}

impl Client {
    pub fn new(address: SocketAddr) -> Self {
        let builder = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .redirect(reqwest::redirect::Policy::none());
        Self {
            http: builder.build().unwrap(),
            address,
            headers: HeaderMap::new(),
            user_id: String::new(),
            membership_id: String::new(),
        }
    }

    pub fn with_header(&self, name: &'static str, value: impl ToString) -> Self {
        let mut client = self.clone();
        client.headers.insert(name, value.to_string().parse().unwrap());
        client
    }

    pub fn with_token(&self, token: &Value) -> Self {
        self.with_header("authorization", format!("Bearer {}", token.as_str().unwrap()))
    }

    pub fn with_address(&self, address: SocketAddr) -> Self {
        Self { address, ..self.clone() }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.http
            .request(method, format!("http://{}{path}", self.address))
            .headers(self.headers.clone())
    }

    /// Sends `body` as JSON, or no body when it is `null`.
    pub async fn send(&self, method: Method, path: &str, body: &Value) -> TestResponse {
        let request = self.build_request(method, path);
        TestResponse::receive(if body.is_null() { request } else { request.json(body) }).await
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        self.send(Method::GET, path, &Value::Null).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        self.send(Method::POST, path, &body).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        self.send(Method::PATCH, path, &body).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        self.send(Method::DELETE, path, &Value::Null).await
    }

    /// Posts `body`, expects 201 and returns the record.
    pub async fn create_record(&self, path: &str, body: Value) -> Value {
        self.post(path, body).await.expect_status(201)
    }

    pub async fn list_items(&self, path: &str) -> Vec<Value> {
        self.get(path).await.expect_status(200)["items"].as_array().unwrap().clone()
    }

    /// Follows `nextCursor` to the last page. `path` must have a query string.
    pub async fn list_all_pages(&self, path: &str) -> Vec<Value> {
        let mut items = Vec::new();
        let mut next_path = Some(path.to_owned());
        while let Some(page_path) = next_path {
            let page = self.get(&page_path).await.expect_status(200);
            items.extend_from_slice(page["items"].as_array().unwrap());
            next_path = page["nextCursor"].as_str().map(|cursor| format!("{path}&cursor={cursor}"));
        }
        items
    }

    /// Returns `field` of each item on the first page.
    pub async fn list_field(&self, path: &str, field: &str) -> Vec<Value> {
        self.list_items(path).await.iter().map(|item| item[field].clone()).collect()
    }
}
