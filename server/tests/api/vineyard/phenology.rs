use serde_json::{Value, json};

use super::{create_plot, get_plot_path, record_stage};
use crate::support::{Client, TestApp, get_id, merge_fields};

async fn start_with_plot() -> (TestApp, Client, Value) {
    let (app, company) = TestApp::start_with_company().await;
    app.clock.set_time("2026-06-10T12:00:00Z");
    let plot = create_plot(&company.admin, json!({})).await;
    (app, company.admin, plot)
}

async fn get_current_bbch(client: &Client, plot: &Value) -> Value {
    client.get(&get_plot_path(plot)).await.expect_status(200)["currentStage"]["bbch"].clone()
}

#[tokio::test]
async fn lower_stage_is_accepted_and_becomes_current() {
    let (_app, admin, plot) = start_with_plot().await;
    record_stage(&admin, &plot, 53, "2026-05-01").await;

    let record = record_stage(&admin, &plot, 19, "2026-05-08").await;

    assert_eq!(admin.list_field("/plots", "currentStage").await, [record]);
}

#[tokio::test]
async fn late_record_of_an_earlier_date_is_not_current() {
    let (_app, admin, plot) = start_with_plot().await;
    record_stage(&admin, &plot, 65, "2026-06-01").await;

    record_stage(&admin, &plot, 9, "2026-04-01").await;

    assert_eq!(get_current_bbch(&admin, &plot).await, 65);
}

#[tokio::test]
async fn records_of_one_date_are_ordered_by_when_the_user_acted() {
    let (app, admin, plot) = start_with_plot().await;
    let offline = admin.with_header("x-occurred-at", app.clock.get_milliseconds() - 3_600_000);
    record_stage(&admin, &plot, 65, "2026-06-10").await;

    record_stage(&offline, &plot, 63, "2026-06-10").await;

    assert_eq!(get_current_bbch(&admin, &plot).await, 65);
}

#[tokio::test]
async fn record_of_the_previous_season_or_the_future_is_not_current() {
    let (_app, admin, plot) = start_with_plot().await;

    record_stage(&admin, &plot, 89, "2025-09-20").await;
    record_stage(&admin, &plot, 81, "2026-08-01").await;

    assert_eq!(get_current_bbch(&admin, &plot).await, json!(null));
}

#[tokio::test]
async fn deleted_record_is_hidden_until_it_is_restored() {
    let (_app, admin, plot) = start_with_plot().await;
    record_stage(&admin, &plot, 9, "2026-04-01").await;
    let path =
        format!("/phenology/{}", get_id(&record_stage(&admin, &plot, 65, "2026-06-01").await));

    admin.delete(&path).await.expect_status(204);
    assert_eq!(get_current_bbch(&admin, &plot).await, 9);
    assert_eq!(admin.list_field("/phenology", "bbch").await, [9]);

    admin.patch(&path, json!({"deleted": false})).await.expect_status(200);
    assert_eq!(admin.list_field("/phenology", "bbch").await, [65, 9]);
}

#[tokio::test]
async fn correction_is_audited() {
    let (_app, admin, plot) = start_with_plot().await;
    let id = get_id(&record_stage(&admin, &plot, 65, "2026-06-01").await);

    admin.patch(&format!("/phenology/{id}"), json!({"percent": 37})).await.expect_status(200);

    assert_eq!(
        admin.list_field("/audit?entity=phenology&action=update", "diff").await,
        [json!({"percent": {"old": 50, "new": 37}})]
    );
}

#[tokio::test]
async fn stage_and_percentage_outside_their_ranges_are_refused() {
    let (_app, admin, plot) = start_with_plot().await;
    let valid = json!({"plotId": plot["id"], "bbch": 9, "date": "2026-04-01", "percent": 50});

    for (field, value) in [("bbch", -1), ("bbch", 90), ("percent", -1), ("percent", 101)] {
        let body = merge_fields(valid.clone(), json!({field: value}));
        admin.post("/phenology", body).await.expect_field_error(field, "range");
    }
}
