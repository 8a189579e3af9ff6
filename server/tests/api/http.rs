use headland_server::{Config, Server};
use reqwest::Method;
use serde_json::json;

use crate::customers::create_customer;
use crate::support::{TcpProxy, TestApp, TestDatabase, TestResponse, get_id, wait_until};

#[tokio::test]
async fn unknown_route_and_method_are_problem_documents() {
    let app = TestApp::start().await;
    app.anonymous.get("/unknown").await.expect_problem(404, "not_found");
    app.anonymous.delete("/audit").await.expect_problem(405, "method_not_allowed");
}

#[tokio::test]
async fn response_has_a_request_id() {
    let app = TestApp::start().await;
    assert!(app.anonymous.get("/health/live").await.headers.contains_key("x-request-id"));
}

#[tokio::test]
async fn malformed_json_is_a_bad_request() {
    let (_app, company) = TestApp::start_with_company().await;
    let request = company.admin.build_request(Method::POST, "/customers").body("{\"name\":");
    TestResponse::receive(request).await.expect_problem(400, "malformed_json");
}

#[tokio::test]
async fn body_over_one_megabyte_is_refused() {
    let (_app, company) = TestApp::start_with_company().await;
    company
        .admin
        .post("/customers", json!({"name": "x".repeat(1024 * 1024)}))
        .await
        .expect_problem(413, "too_large");
}

#[tokio::test]
async fn invalid_field_is_named_with_its_cause() {
    let (_app, company) = TestApp::start_with_company().await;
    let cases = [
        (json!({}), "required"),
        (json!({"name": "  "}), "length"),
        (json!({"name": 5}), "invalid"),
        (json!({"name": "a\0"}), "invalid"),
    ];
    for (body, code) in cases {
        company.admin.post("/customers", body).await.expect_field_error("name", code);
    }
}

#[tokio::test]
async fn null_does_not_clear_a_required_field() {
    let (_app, company) = TestApp::start_with_company().await;
    let id = get_id(&create_customer(&company.admin, "Adega").await);
    company
        .admin
        .patch(&format!("/customers/{id}"), json!({"name": null}))
        .await
        .expect_field_error("name", "invalid");
}

#[tokio::test]
async fn pages_return_each_record_once_despite_equal_sort_values() {
    let (_app, company) = TestApp::start_with_company().await;
    let mut expected_ids = Vec::new();
    for _ in 0..5 {
        expected_ids.push(get_id(&create_customer(&company.admin, "Adega").await));
    }

    let customers = company.admin.list_all_pages("/customers?limit=2").await;

    assert_eq!(Vec::from_iter(customers.iter().map(get_id)), expected_ids);
}

#[tokio::test]
async fn invalid_list_parameters_are_refused() {
    let (_app, company) = TestApp::start_with_company().await;
    for query in ["cursor=abc", "limit=0", "limit=-1", "search=%00"] {
        company
            .admin
            .get(&format!("/customers?{query}"))
            .await
            .expect_problem(422, "validation_failed");
    }
}

#[tokio::test]
async fn database_outage_gives_503_until_it_ends() {
    let (app, company) = TestApp::start_with_company().await;
    let proxy = TcpProxy::start(&app.database.url).await;
    let instance = app.start_instance(&[("DATABASE_URL", proxy.url.as_str())]).await;
    let admin = company.admin.with_address(instance.address);

    proxy.set_available(false);
    admin.get("/customers").await.expect_problem(503, "database_unavailable");
    admin.get("/health/ready").await.expect_status(503);

    proxy.set_available(true);
    wait_until("recovery", async || (admin.get("/customers").await.status == 200).then_some(()))
        .await;
}

#[tokio::test]
async fn instances_that_start_together_both_migrate_and_serve() {
    let app = TestApp::start().await;
    let database = TestDatabase::create_empty().await;
    let overrides = [("DATABASE_URL", database.url.as_str())];

    let (first, second) =
        tokio::join!(app.start_instance(&overrides), app.start_instance(&overrides));

    for instance in [first, second] {
        app.anonymous
            .with_address(instance.address)
            .with_token(&json!("unknown"))
            .get("/me")
            .await
            .expect_status(401);
    }
}

#[tokio::test]
async fn unusable_upload_directory_stops_the_start() {
    let mut app = TestApp::start().await;
    app.variables.insert("UPLOAD_DIRECTORY".into(), env!("CARGO_MANIFEST_PATH").into());

    let config = Config::from_variables(&app.variables).unwrap();
    let error = Server::start(config, app.clock.clone()).await.err().unwrap();

    assert!(error.to_string().contains("UPLOAD_DIRECTORY"), "{error}");
}

#[test]
fn committed_openapi_document_is_current() {
    let committed =
        std::fs::read_to_string(concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json")).unwrap();
    assert!(
        committed.trim_end() == headland_server::render_openapi(),
        "openapi.json is stale; run `npm run generate:api`"
    );
}
