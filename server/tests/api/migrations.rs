//! Data that an earlier release stored is still served after the later migrations.

use headland_migration::{Migrator, MigratorTrait};
use sea_orm::ConnectionTrait;
use serde_json::json;

use crate::support::{TestApp, TestDatabase};

/// The number of migrations up to `20270109_0900_filter_indexes`.
const EARLIER_MIGRATION_COUNT: u32 = 17;
const COMPANY_ID: &str = "00000000-0000-4000-8000-000000000001";

const EARLIER_ROWS_SQL: &str = r#"
    INSERT INTO companies
    VALUES ('00000000-0000-4000-8000-000000000001', 'Test Agro', 'agriculture', 'PT', 'UTC', '[]', now());
    INSERT INTO memberships
    SELECT gen_random_uuid(), id, NULL, 'ana@example.com', 'admin', 'invited', false, now(), now()
    FROM companies;
    INSERT INTO audit_entries
    SELECT gen_random_uuid(), id, NULL, 'stop', gen_random_uuid(), 'Régua', 'update',
           '{"note": {"old": null, "new": "Gate 2"}}', now(), now(), false
    FROM companies"#;

#[tokio::test]
async fn audit_entry_without_parent_and_units_stays_readable() {
    let database = TestDatabase::create_empty().await;
    let connection = database.connect().await;
    Migrator::up(&connection, Some(EARLIER_MIGRATION_COUNT)).await.unwrap();
    connection.execute_unprepared(EARLIER_ROWS_SQL).await.unwrap();

    let app = TestApp::start_with(database, &[]).await;

    let admin = app.sign_in("ana@example.com").await.with_header("x-company-id", COMPANY_ID);
    let entry = admin.list_items("/audit?entity=stop").await.remove(0);
    assert_eq!(
        json!([entry["label"], entry["diff"], entry["parentId"], entry["units"]]),
        json!(["Régua", {"note": {"old": null, "new": "Gate 2"}}, null, {}])
    );
}
