use serde_json::{Value, json};

use super::{get_errors, get_values, import_file};
use crate::support::{TestApp, get_id};
use crate::vineyard::{create_plot, get_plot_path};

/// Previews one record on each of `dates`.
async fn preview_dates(query: &str, dates: &[&str]) -> Value {
    let (_app, company) = TestApp::start_with_company().await;
    create_plot(&company.admin, json!({"name": "North"})).await;
    let rows: String = dates.iter().map(|date| format!("North,{date},65\n")).collect();
    let target = format!("phenology?dryRun=true{query}");
    import_file(&company.admin, &target, format!("plot,date,bbch\n{rows}")).await
}

#[tokio::test]
async fn record_becomes_the_current_stage_of_its_plot() {
    let (app, company) = TestApp::start_with_company().await;
    app.clock.set_time("2024-06-01T12:00:00Z");
    let plot = create_plot(&company.admin, json!({"name": "Viña Alta"})).await;

    import_file(
        &company.admin,
        "phenology",
        "plot,date,bbch,%\nvina alta,20 May 2024,BBCH 65,80%\n",
    )
    .await;

    let stage = &company.admin.get(&get_plot_path(&plot)).await.body["currentStage"];
    assert_eq!(
        json!([stage["date"], stage["bbch"], stage["percent"]]),
        json!(["2024-05-20", 65, 80])
    );
}

#[tokio::test]
async fn percent_defaults_to_half_of_the_plants() {
    let result = preview_dates("", &["2024-05-20"]).await;

    assert_eq!(get_values(&result, "percent"), json!([50]));
}

#[tokio::test]
async fn other_rows_decide_the_order_of_day_and_month() {
    let result = preview_dates("", &["04/05/2024", "05/20/2024"]).await;

    assert_eq!(get_values(&result, "date"), json!(["2024-04-05", "2024-05-20"]));
}

#[tokio::test]
async fn ambiguous_day_and_month_raise_a_question() {
    let result = preview_dates("", &["04/05/2024", "06/07/2024"]).await;

    let choices = json!([
        {"answer": "day_first", "example": "2024-05-04"},
        {"answer": "month_first", "example": "2024-04-05"},
    ]);
    assert_eq!(
        result["questions"],
        json!([{"parameter": "dateOrder", "value": "04/05/2024", "choices": choices}])
    );
}

#[tokio::test]
async fn contradicting_rows_decide_nothing() {
    let result = preview_dates("", &["20/05/2024", "05/21/2024", "04/05/2024"]).await;

    assert_eq!(get_errors(&result), json!([[4, "date", "ambiguous_date"]]));
}

#[tokio::test]
async fn answered_date_order_is_used() {
    let result = preview_dates("&dateOrder=day_first", &["04/05/2024"]).await;

    assert_eq!(get_values(&result, "date"), json!(["2024-05-04"]));
}

#[tokio::test]
async fn name_that_two_plots_share_fails_its_row() {
    let (_app, company) = TestApp::start_with_company().await;
    create_plot(&company.admin, json!({"name": "Kupp"})).await;
    create_plot(&company.admin, json!({"name": "Kupp"})).await;

    let result = import_file(
        &company.admin,
        "phenology?dryRun=true",
        "plot,date,bbch\nKupp,2024-05-20,65\n",
    )
    .await;

    assert_eq!(get_errors(&result), json!([[2, "plot", "ambiguous_plot"]]));
}

#[tokio::test]
async fn plot_of_another_company_is_not_found() {
    let (app, company) = TestApp::start_with_company().await;
    let plot = create_plot(&app.create_company().await.admin, json!({"name": "North"})).await;
    let file = format!("plot,plot id,date,bbch\nNorth,{},2024-05-20,65\n", get_id(&plot));

    let result = import_file(&company.admin, "phenology?dryRun=true", file).await;

    assert_eq!(get_errors(&result), json!([[2, "plot", "not_found"]]));
}

#[tokio::test]
async fn percent_written_as_a_ratio_fails_its_row() {
    let (_app, company) = TestApp::start_with_company().await;
    create_plot(&company.admin, json!({"name": "North"})).await;
    let file = "plot,date,bbch,percent\nNorth,2024-05-20,65,0.8\n";

    let result = import_file(&company.admin, "phenology?dryRun=true", file).await;

    assert_eq!(get_errors(&result), json!([[2, "percent", "invalid_number"]]));
}
