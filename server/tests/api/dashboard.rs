use serde_json::json;

use crate::support::TestApp;
use crate::tasks::create_task;

#[tokio::test]
async fn overdue_count_uses_the_company_time_zone() {
    let (app, company) = TestApp::start_with_company().await;
    company
        .admin
        .patch(&format!("/companies/{}", company.id), json!({"timeZone": "Pacific/Auckland"}))
        .await
        .expect_status(200);
    app.clock.set_time("2026-03-10T13:00:00Z");
    create_task(&company.admin, json!({"dueDate": "2026-03-10"})).await;
    create_task(&company.admin, json!({"dueDate": "2026-03-10", "status": "done"})).await;
    create_task(&company.admin, json!({"dueDate": "2026-03-11"})).await;

    let dashboard = company.admin.get("/dashboard").await.expect_status(200);

    assert_eq!(dashboard["tasks"], json!({"openCount": 2, "overdueCount": 1, "dueTodayCount": 1}));
}

#[tokio::test]
async fn summary_is_absent_for_a_role_without_access() {
    let (app, company) = TestApp::start_with_company().await;

    let dashboard =
        app.add_member(&company, "field").await.get("/dashboard").await.expect_status(200);

    assert_eq!(dashboard["customers"], json!(null));
    assert_eq!(dashboard["vineyard"]["plotCount"], 0);
}

#[tokio::test]
async fn summary_is_absent_for_a_disabled_module() {
    let (_app, company) = TestApp::start_with_company().await;
    company.set_modules(&["customers"]).await;

    let dashboard = company.admin.get("/dashboard").await.expect_status(200);

    assert_eq!(dashboard["vineyard"], json!(null));
    assert_eq!(dashboard["customers"]["customerCount"], 0);
}
