use serde_json::{Value, json};

use crate::support::{Client, TestApp, get_id};

pub async fn create_customer(client: &Client, name: &str) -> Value {
    client.create_record("/customers", json!({"name": name})).await
}

pub async fn search_names(client: &Client, search: &str) -> Vec<Value> {
    let encoded: String = url::form_urlencoded::byte_serialize(search.as_bytes()).collect();
    client.list_field(&format!("/customers?search={encoded}"), "name").await
}

#[tokio::test]
async fn list_is_in_natural_order() {
    let (_app, company) = TestApp::start_with_company().await;
    for name in ["Store 10", "Évora Wines", "store 2", "adega"] {
        create_customer(&company.admin, name).await;
    }
    assert_eq!(
        company.admin.list_field("/customers", "name").await,
        ["adega", "Évora Wines", "store 2", "Store 10"]
    );
}

#[tokio::test]
async fn search_ignores_case_accents_and_word_order() {
    let (_app, company) = TestApp::start_with_company().await;
    create_customer(&company.admin, "Adega São João").await;
    create_customer(&company.admin, "Adega Central").await;

    assert_eq!(search_names(&company.admin, " JOAO ádega").await, ["Adega São João"]);
}

#[tokio::test]
async fn search_treats_wildcards_as_text() {
    let (_app, company) = TestApp::start_with_company().await;
    for name in ["100% Uva", "A_B", "C\\D", "Plain"] {
        create_customer(&company.admin, name).await;
    }
    for (search, expected) in [("%", "100% Uva"), ("_", "A_B"), ("\\", "C\\D")] {
        assert_eq!(search_names(&company.admin, search).await, [expected]);
    }
}

#[tokio::test]
async fn search_matches_a_phone_number_without_its_spaces() {
    let (_app, company) = TestApp::start_with_company().await;
    company
        .admin
        .create_record("/customers", json!({"name": "Adega", "phone": "+351 254 320 100"}))
        .await;

    assert_eq!(search_names(&company.admin, "254320100").await, ["Adega"]);
}

#[tokio::test]
async fn patch_clears_null_fields_and_keeps_absent_ones() {
    let (_app, company) = TestApp::start_with_company().await;
    let id = get_id(
        &company
            .admin
            .create_record("/customers", json!({"name": "Adega", "taxId": "007", "phone": "1"}))
            .await,
    );

    let customer = company
        .admin
        .patch(&format!("/customers/{id}"), json!({"phone": null}))
        .await
        .expect_status(200);

    assert_eq!(customer["phone"], json!(null));
    assert_eq!(customer["taxId"], "007");
}

#[tokio::test]
async fn invalid_contact_address_is_refused() {
    let (_app, company) = TestApp::start_with_company().await;
    company
        .admin
        .post("/customers", json!({"name": "Adega", "email": "adega.pt"}))
        .await
        .expect_field_error("email", "email");
}

#[tokio::test]
async fn deleted_customer_is_hidden_until_restored() {
    let (_app, company) = TestApp::start_with_company().await;
    let path = format!("/customers/{}", get_id(&create_customer(&company.admin, "Adega").await));

    company.admin.delete(&path).await.expect_status(204);
    company.admin.get(&path).await.expect_status(404);
    assert!(company.admin.list_items("/customers").await.is_empty());

    company.admin.patch(&path, json!({"deleted": false})).await.expect_status(200);
    assert_eq!(company.admin.list_field("/customers", "name").await, ["Adega"]);
}
