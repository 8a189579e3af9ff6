use serde_json::json;

use crate::support::TestApp;
use crate::vineyard::create_plot;

#[tokio::test]
async fn creator_is_admin_with_all_modules() {
    let (_app, company) = TestApp::start_with_company().await;

    let companies = company.admin.list_items("/companies").await;

    assert_eq!(companies.len(), 1);
    assert_eq!(companies[0]["role"], "admin");
    assert_eq!(
        companies[0]["modules"],
        json!(["customers", "vineyard", "iot", "transport", "website"])
    );
}

#[tokio::test]
async fn creation_writes_one_audit_entry_with_the_membership() {
    let (_app, company) = TestApp::start_with_company().await;

    let entries = company.admin.list_items("/audit").await;

    assert_eq!(entries.len(), 1);
    assert_eq!(entries[0]["action"], "create");
    assert_eq!(entries[0]["diff"]["membership"]["new"]["role"], "admin");
}

#[tokio::test]
async fn unknown_country_and_time_zone_are_refused() {
    let (_app, company) = TestApp::start_with_company().await;
    let path = format!("/companies/{}", company.id);

    for (field, value) in [("country", "ZZ"), ("timeZone", "Mars/Olympus")] {
        company
            .admin
            .patch(&path, json!({field: value}))
            .await
            .expect_field_error(field, "invalid");
    }
}

#[tokio::test]
async fn manager_cannot_change_modules() {
    let (app, company) = TestApp::start_with_company().await;
    let manager = app.add_member(&company, "manager").await;

    let response =
        manager.patch(&format!("/companies/{}", company.id), json!({"modules": []})).await;

    response.expect_problem(403, "role_forbidden");
}

#[tokio::test]
async fn permissions_follow_role_and_modules() {
    let (app, company) = TestApp::start_with_company().await;
    let driver = app.add_member(&company, "driver").await;
    assert_eq!(
        driver.list_field("/companies", "permissions").await,
        [json!(["read_company", "use_trips", "use_messages"])]
    );

    company.set_modules(&["website"]).await;

    assert_eq!(driver.list_field("/companies", "permissions").await, [json!(["read_company"])]);
}

#[tokio::test]
async fn disabling_a_module_keeps_its_data() {
    let (_app, company) = TestApp::start_with_company().await;
    create_plot(&company.admin, json!({"name": "North Slope"})).await;

    company.set_modules(&[]).await;
    company.set_modules(&["vineyard"]).await;

    assert_eq!(company.admin.list_field("/plots", "name").await, ["North Slope"]);
}
