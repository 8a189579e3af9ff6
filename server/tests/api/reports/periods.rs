use serde_json::json;

use super::{get_report, pick_fields};
use crate::support::TestApp;

#[tokio::test]
async fn header_names_the_company_and_a_whole_leap_year() {
    let (_app, company) = TestApp::start_with_company().await;

    let report = get_report(&company.admin, "transport?from=2024-01-01&to=2024-12-31").await;

    assert_eq!(
        pick_fields(&report["header"], &["companyName", "timeZone", "from", "to"]),
        json!(["Test Agro", "Europe/Lisbon", "2024-01-01", "2024-12-31"])
    );
}

#[tokio::test]
async fn end_before_the_start_is_refused() {
    let (_app, company) = TestApp::start_with_company().await;

    let response = company.admin.get("/reports/vineyard?from=2026-06-02&to=2026-06-01").await;

    response.expect_field_error("to", "before_start");
}

#[tokio::test]
async fn period_over_a_year_is_refused() {
    let (_app, company) = TestApp::start_with_company().await;

    let response = company.admin.get("/reports/sensors?from=2024-01-01&to=2025-01-01").await;

    response.expect_field_error("to", "period_too_long");
}
