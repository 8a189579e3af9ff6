use sea_orm::ConnectionTrait;
use serde_json::json;

use super::{get_errors, import_file, upload_file, upload_to_new_company};
use crate::support::TestApp;

const CUSTOMERS: &str = "name,tax id,email,phone,address
Adega Norte,0012,ana@norte.example,+351 254 000,\"Rua A, 1\"
Bodega Sur,,,,
";
const CUSTOMERS_WITH_ERRORS: &str =
    "name,email\nAdega,ana@norte.example\nBodega,no address\n,x@y.example\n";

#[tokio::test]
async fn file_alone_creates_its_records() {
    let (_app, company) = TestApp::start_with_company().await;

    let result = import_file(&company.admin, "customers", CUSTOMERS).await;

    assert_eq!(
        json!([result["createdCount"], result["skippedCount"], result["errors"]]),
        json!([2, 0, []])
    );
    let customer = &company.admin.list_items("/customers").await[0];
    assert_eq!(
        ["name", "taxId", "email", "phone", "address"].map(|field| customer[field].clone()),
        ["Adega Norte", "0012", "ana@norte.example", "+351 254 000", "Rua A, 1"]
    );
}

#[tokio::test]
async fn dry_run_counts_and_stores_nothing() {
    let (_app, company) = TestApp::start_with_company().await;

    let result = import_file(&company.admin, "customers?dryRun=true", CUSTOMERS).await;

    assert_eq!(result["createdCount"], 2);
    assert!(company.admin.list_items("/customers").await.is_empty());
}

#[tokio::test]
async fn misspelled_option_is_refused() {
    let response = upload_to_new_company("customers?dry_run=true", CUSTOMERS).await;

    response.expect_problem(422, "validation_failed");
}

#[tokio::test]
async fn each_created_record_is_audited() {
    let (_app, company) = TestApp::start_with_company().await;

    import_file(&company.admin, "customers", CUSTOMERS).await;

    let path = format!("/audit?entity=customer&action=create&userId={}", company.admin.user_id);
    assert_eq!(company.admin.list_field(&path, "label").await, ["Bodega Sur", "Adega Norte"]);
}

#[tokio::test]
async fn sockets_receive_one_resync() {
    let (_app, company) = TestApp::start_with_company().await;
    let mut socket = company.admin.open_socket().await;

    import_file(&company.admin, "customers", CUSTOMERS).await;
    let later = company.admin.create_record("/customers", json!({"name": "Later"})).await;

    assert_eq!(socket.receive_event().await, json!({"type": "resync"}));
    assert_eq!(socket.receive_event().await["entityId"], later["id"]);
}

#[tokio::test]
async fn invalid_row_refuses_the_whole_file() {
    let (_app, company) = TestApp::start_with_company().await;

    let response = upload_file(&company.admin, "customers", CUSTOMERS_WITH_ERRORS).await;

    assert_eq!(get_errors(&response.body), json!([[3, "email", "email"], [4, "name", "required"]]));
    assert_eq!(response.body["createdCount"], 0);
    response.expect_problem(422, "invalid_rows");
    assert!(company.admin.list_items("/customers").await.is_empty());
}

#[tokio::test]
async fn invalid_rows_are_left_out_on_request() {
    let (_app, company) = TestApp::start_with_company().await;

    let result =
        import_file(&company.admin, "customers?skipInvalidRows=true", CUSTOMERS_WITH_ERRORS).await;

    assert_eq!(result["invalidCount"], 2);
    assert_eq!(company.admin.list_field("/customers", "name").await, ["Adega"]);
}

#[tokio::test]
async fn failure_in_a_later_batch_leaves_nothing() {
    let (app, company) = TestApp::start_with_company().await;
    let sql = "ALTER TABLE customers ADD CHECK (name <> 'Customer 1100')";
    app.database.connect().await.execute_unprepared(sql).await.unwrap();
    let rows: String = (1..=1100).map(|number| format!("Customer {number}\n")).collect();

    upload_file(&company.admin, "customers", format!("name\n{rows}")).await.expect_status(500);

    assert!(company.admin.list_items("/customers").await.is_empty());
    assert!(company.admin.list_items("/audit?entity=customer").await.is_empty());
}

#[tokio::test]
async fn repeated_idempotency_key_has_no_second_effect() {
    let (_app, company) = TestApp::start_with_company().await;
    let client = company.admin.with_header("idempotency-key", "import-1");
    import_file(&client, "customers", "name\nAdega\n").await;
    let id = company.admin.list_field("/customers", "id").await.remove(0);
    company.admin.delete(&format!("/customers/{}", id.as_str().unwrap())).await.expect_status(204);

    import_file(&client, "customers", "name\nAdega\n").await;

    assert!(company.admin.list_items("/customers").await.is_empty());
}

#[tokio::test]
async fn unusable_file_is_refused_with_its_cause() {
    let (_app, company) = TestApp::start_with_company().await;
    let files: [(&[u8], &str); 7] = [
        (b"", "empty_file"),
        (b"name,phone\n", "empty_file"),
        (b"\x89PNG\r\n\x1a\n\0\0\0\r", "unsupported_format"),
        (br#"{"type": "Feature", "properties": {"name": "A"}}"#, "unsupported_format"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1", "unsupported_workbook"),
        (b"\0\0\x27\x0a\0\0", "shapefile_not_zipped"),
        (b"PK\x03\x04truncated", "unreadable_file"),
    ];

    for (file, code) in files {
        upload_file(&company.admin, "customers", file).await.expect_problem(422, code);
    }
}
