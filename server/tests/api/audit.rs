use sea_orm::ConnectionTrait;
use serde_json::json;

use crate::customers::create_customer;
use crate::support::{TestApp, get_id};
use crate::tasks::create_task;
use crate::vineyard::create_plot;

#[tokio::test]
async fn diff_holds_changed_fields_only() {
    let (_app, company) = TestApp::start_with_company().await;
    let id = get_id(&create_customer(&company.admin, "Adega").await);

    company
        .admin
        .patch(&format!("/customers/{id}"), json!({"name": "Adega", "phone": "1"}))
        .await
        .expect_status(200);

    assert_eq!(
        company.admin.list_field("/audit?action=update", "diff").await,
        [json!({"phone": {"old": null, "new": "1"}})]
    );
}

#[tokio::test]
async fn update_without_a_change_writes_no_entry() {
    let (_app, company) = TestApp::start_with_company().await;
    let id = get_id(&create_customer(&company.admin, "Adega").await);

    company
        .admin
        .patch(&format!("/customers/{id}"), json!({"name": "Adega"}))
        .await
        .expect_status(200);

    assert_eq!(
        company.admin.list_field(&format!("/audit?entityId={id}"), "action").await,
        ["create"]
    );
}

#[tokio::test]
async fn soft_delete_is_audited_as_delete() {
    let (_app, company) = TestApp::start_with_company().await;
    let id = get_id(&create_customer(&company.admin, "Adega").await);

    company.admin.delete(&format!("/customers/{id}")).await.expect_status(204);

    assert_eq!(
        company.admin.list_field("/audit?entity=customer", "action").await,
        ["delete", "create"]
    );
}

#[tokio::test]
async fn entries_cannot_be_changed_in_the_database() {
    let (app, _company) = TestApp::start_with_company().await;
    let database = app.database.connect().await;

    for sql in [
        "UPDATE audit_entries SET label = ''",
        "DELETE FROM audit_entries",
        "TRUNCATE audit_entries",
    ] {
        assert!(
            database.execute_unprepared(sql).await.unwrap_err().to_string().contains("append-only")
        );
    }
}

#[tokio::test]
async fn change_is_rolled_back_when_its_entry_fails() {
    let (app, company) = TestApp::start_with_company().await;
    app.database
        .connect()
        .await
        .execute_unprepared("ALTER TABLE audit_entries ADD CHECK (entity <> 'customer')")
        .await
        .unwrap();

    company.admin.post("/customers", json!({"name": "Adega"})).await.expect_status(500);

    assert!(company.admin.list_items("/customers").await.is_empty());
}

#[tokio::test]
async fn entry_names_the_user_and_referenced_records() {
    let (_app, company) = TestApp::start_with_company().await;
    let admin = &company.admin;
    admin.patch("/me", json!({"displayName": "Marta"})).await.expect_status(200);
    let plot_id = get_id(&create_plot(admin, json!({"name": "North Slope"})).await);

    create_task(admin, json!({"plotId": plot_id, "assigneeId": admin.membership_id})).await;

    let expected =
        json!({&plot_id: "North Slope", &admin.membership_id: "Marta", &admin.user_id: "Marta"});
    assert_eq!(admin.list_field("/audit?entity=task", "names").await, [expected]);
}

#[tokio::test]
async fn late_write_keeps_both_times_and_is_marked_offline() {
    let (app, company) = TestApp::start_with_company().await;
    let occurred_at = app.clock.get_milliseconds() - 3_600_000;

    create_customer(&company.admin.with_header("x-occurred-at", occurred_at), "Adega").await;

    let entry = &company.admin.list_items("/audit").await[0];
    assert_eq!(entry["occurredAt"], occurred_at);
    assert!(entry["at"].as_i64().unwrap() >= occurred_at + 3_600_000);
    assert_eq!(entry["madeOffline"], true);
}

#[tokio::test]
async fn user_filter_selects_that_users_entries() {
    let (app, company) = TestApp::start_with_company().await;
    let manager = app.add_member(&company, "manager").await;
    create_customer(&company.admin, "By admin").await;
    create_customer(&manager, "By manager").await;

    let path = format!("/audit?entity=customer&userId={}", manager.user_id);

    assert_eq!(company.admin.list_field(&path, "label").await, ["By manager"]);
}

#[tokio::test]
async fn date_filter_uses_the_company_time_zone() {
    let (app, company) = TestApp::start_with_company().await;
    app.clock.set_time("2026-07-01T22:30:00Z");
    create_customer(&company.admin, "Before midnight").await;
    app.clock.set_time("2026-07-01T23:30:00Z");
    create_customer(&company.admin, "After midnight").await;

    assert_eq!(
        company.admin.list_field("/audit?from=2026-07-02&to=2026-07-02", "label").await,
        ["After midnight"]
    );
}
