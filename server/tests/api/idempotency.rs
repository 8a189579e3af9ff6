use futures_util::future::join_all;
use serde_json::json;

use crate::customers::create_customer;
use crate::support::{TestApp, get_id};

#[tokio::test]
async fn twenty_concurrent_requests_with_one_key_have_one_effect() {
    let (_app, company) = TestApp::start_with_company().await;
    let client = company.admin.with_header("idempotency-key", "key");

    let customers = join_all((0..20).map(|_| create_customer(&client, "Adega"))).await;

    assert!(customers.iter().all(|customer| *customer == customers[0]));
    assert_eq!(client.list_items("/customers").await.len(), 1);
    assert_eq!(client.list_items("/audit?entity=customer").await.len(), 1);
}

#[tokio::test]
async fn replayed_update_returns_the_current_record() {
    let (_app, company) = TestApp::start_with_company().await;
    let path = format!("/customers/{}", get_id(&create_customer(&company.admin, "Adega").await));
    let client = company.admin.with_header("idempotency-key", "key");
    client.patch(&path, json!({"name": "First"})).await.expect_status(200);
    company.admin.patch(&path, json!({"name": "Second"})).await.expect_status(200);

    let customer = client.patch(&path, json!({"name": "First"})).await.expect_status(200);

    assert_eq!(customer["name"], "Second");
}

#[tokio::test]
async fn replayed_create_does_not_restore_a_deleted_record() {
    let (_app, company) = TestApp::start_with_company().await;
    let client = company.admin.with_header("idempotency-key", "key");
    let id = get_id(&create_customer(&client, "Adega").await);
    company.admin.delete(&format!("/customers/{id}")).await.expect_status(204);

    assert_eq!(create_customer(&client, "Adega").await["deleted"], true);
}

#[tokio::test]
async fn key_on_a_different_request_is_refused() {
    let (_app, company) = TestApp::start_with_company().await;
    let client = company.admin.with_header("idempotency-key", "key");
    create_customer(&client, "Adega").await;

    client
        .post("/customers", json!({"name": "Other"}))
        .await
        .expect_problem(422, "idempotency_key_reused");
}

#[tokio::test]
async fn keys_are_scoped_to_the_user() {
    let (app, company) = TestApp::start_with_company().await;
    let manager = app.add_member(&company, "manager").await;

    for client in [&company.admin, &manager] {
        create_customer(&client.with_header("idempotency-key", "key"), "Adega").await;
    }

    assert_eq!(manager.list_items("/customers").await.len(), 2);
}

#[tokio::test]
async fn refused_request_does_not_consume_its_key() {
    let (_app, company) = TestApp::start_with_company().await;
    let id = uuid::Uuid::now_v7();
    let client = company.admin.with_header("idempotency-key", "key");
    client.patch(&format!("/customers/{id}"), json!({"name": "New"})).await.expect_status(404);
    company.admin.create_record("/customers", json!({"id": id, "name": "Old"})).await;

    let customer =
        client.patch(&format!("/customers/{id}"), json!({"name": "New"})).await.expect_status(200);

    assert_eq!(customer["name"], "New");
}

#[tokio::test]
async fn reused_record_id_is_a_conflict() {
    let (_app, company) = TestApp::start_with_company().await;
    let id = get_id(&create_customer(&company.admin, "Adega").await);

    company
        .admin
        .post("/customers", json!({"id": id, "name": "Other"}))
        .await
        .expect_problem(409, "duplicate_id");
}
