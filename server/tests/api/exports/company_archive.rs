use std::collections::BTreeMap;
use std::io::{Cursor, Read};

use sea_orm::{ConnectionTrait, DbBackend, Statement};
use serde_json::{Value, json};
use zip::ZipArchive;

use super::download_file;
use crate::iot::TestDevice;
use crate::support::{Client, TestApp, get_id};
use crate::website::fixtures::create_image;

/// Tables that are deliberately not in the archive.
const EXCLUDED_TABLES: &[&str] = &[
    // Credentials and server state
    "deleted_series",
    "idempotency_records",
    "queued_mails",
    "seaql_migrations",
    "sessions",
    "sign_in_challenges",
    // A member's own inbox
    "notification_settings",
    "notifications",
    "read_all_markers",
    "read_markers",
    // Caches of derived figures
    "frost_warnings",
    "hourly_forecasts",
    "hourly_readings",
    "hourly_segments",
    "plot_outlooks",
    "plot_risks",
    "weather_caches",
];

struct Archive(BTreeMap<String, Vec<u8>>);

impl Archive {
    async fn download(client: &Client) -> Self {
        let mut zip = ZipArchive::new(Cursor::new(download_file(client, "company").await)).unwrap();
        let entries = (0..zip.len()).map(|index| {
            let mut entry = zip.by_index(index).unwrap();
            let mut content = Vec::new();
            entry.read_to_end(&mut content).unwrap();
            (entry.name().unwrap().into_owned(), content)
        });
        Self(entries.collect())
    }

    fn list_records(&self, table: &str) -> Vec<Value> {
        let text = str::from_utf8(&self.0[&format!("data/{table}.jsonl")]).unwrap();
        text.lines().map(|line| serde_json::from_str(line).unwrap()).collect()
    }
}

#[tokio::test]
async fn every_table_is_exported_or_declared_as_excluded() {
    let (app, company) = TestApp::start_with_company().await;
    let archive = Archive::download(&company.admin).await;

    let sql = "SELECT tablename::text FROM pg_tables WHERE schemaname = current_schema()";
    let rows = app
        .database
        .connect()
        .await
        .query_all_raw(Statement::from_string(DbBackend::Postgres, sql))
        .await;

    for row in rows.unwrap() {
        let table: String = row.try_get_by_index(0).unwrap();
        assert_ne!(
            archive.0.contains_key(&format!("data/{table}.jsonl")),
            EXCLUDED_TABLES.contains(&table.as_str()),
            "add {table} to INDIRECT_CONDITIONS in the export, or to EXCLUDED_TABLES in this test"
        );
    }
}

#[tokio::test]
async fn new_table_is_exported_without_its_credentials() {
    let (app, company) = TestApp::start_with_company().await;
    let sql = format!(
        "CREATE TABLE barrels AS
         SELECT '{}'::uuid AS company_id, 1 AS \"order\", 'a'::bytea AS digest, 'b' AS api_token",
        company.id
    );
    app.database.connect().await.execute_unprepared(&sql).await.unwrap();

    let archive = Archive::download(&company.admin).await;

    assert_eq!(archive.list_records("barrels"), [json!({"company_id": company.id, "order": 1})]);
}

#[tokio::test]
async fn device_is_exported_with_its_readings_and_without_its_token_hash() {
    let (_app, company) = TestApp::start_with_company().await;
    TestDevice::create(&company, json!({})).await.send_moisture(20.5, None).await;

    let archive = Archive::download(&company.admin).await;

    assert_eq!(archive.list_records("devices")[0].get("token_hash"), None);
    assert_eq!(archive.list_records("readings")[0]["value"], 20.5);
}

#[tokio::test]
async fn another_company_is_not_in_the_archive() {
    let (app, company) = TestApp::start_with_company().await;
    TestDevice::create(&app.create_company().await, json!({}))
        .await
        .send_moisture(20.5, None)
        .await;

    let archive = Archive::download(&company.admin).await;

    let counts = ["companies", "users", "devices", "readings"]
        .map(|table| archive.list_records(table).len());
    assert_eq!(counts, [1, 1, 0, 0]);
}

#[tokio::test]
async fn deleted_record_of_a_disabled_module_is_included() {
    let (_app, company) = TestApp::start_with_company().await;
    let customer = company.admin.create_record("/customers", json!({"name": "Adega"})).await;
    company.admin.delete(&format!("/customers/{}", get_id(&customer))).await.expect_status(204);
    company.set_modules(&[]).await;

    let archive = Archive::download(&company.admin).await;

    assert_eq!(archive.list_records("customers")[0]["name"], "Adega");
}

#[tokio::test]
async fn uploaded_image_is_included() {
    let (_app, company) = TestApp::start_with_company().await;
    let image_path = format!("/site-images/{}/file", get_id(&create_image(&company.admin).await));

    let archive = Archive::download(&company.admin).await;

    let record = archive.list_records("site_images").remove(0);
    let entry_name = format!("files/{}", record["storage_key"].as_str().unwrap());
    assert_eq!(archive.0[&entry_name], company.admin.get(&image_path).await.bytes);
}
