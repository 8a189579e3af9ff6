use serde_json::json;

use super::sprays::create_mixed_spray;
use super::{get_report, pick_fields, pick_rows};
use crate::support::{TestApp, get_id};
use crate::vineyard::provider::{Day, WeatherApp};
use crate::vineyard::{create_plot, get_plot_path, record_stage};

const SEASON: &str = "vineyard?from=2026-01-01&to=2026-12-31";

#[tokio::test]
async fn gdd_accumulates_from_the_start_of_the_period_beside_the_year_before() {
    let weather = WeatherApp::start_at("2026-01-07T12:00:00Z").await;
    weather.set_days("2025-01-01", "2025-01-31", Day::new(25.0, 15.0));
    weather.set_days("2026-01-01", "2026-01-10", Day::new(27.0, 17.0).with_rain(1.5));
    weather.read_plot(&weather.create_plot(json!({})).await, "/analysis").await;

    let report = get_report(&weather.admin, "vineyard?from=2026-01-05&to=2026-01-07").await;

    assert_eq!(pick_fields(&report, &["gdd", "gddDifference", "rainMm"]), json!([24.0, 4.0, 3.0]));
    assert_eq!(
        pick_rows(&report["days"], &["cumulativeGdd", "previousCumulativeGdd"]),
        json!([[12.0, 10.0], [24.0, 20.0], [null, 30.0]])
    );
}

#[tokio::test]
async fn absent_weather_is_not_zero() {
    let (_app, company) = TestApp::start_with_company().await;
    create_plot(&company.admin, json!({})).await;

    let report = get_report(&company.admin, "vineyard?from=2025-06-01&to=2025-06-30").await;

    assert_eq!(
        pick_fields(&report, &["gdd", "rainMm", "missingDayCount"]),
        json!([null, null, 30])
    );
}

#[tokio::test]
async fn stage_has_its_first_date_in_the_period() {
    let (_app, company) = TestApp::start_with_company().await;
    let plot = create_plot(&company.admin, json!({})).await;
    for (bbch, date) in
        [(65, "2025-05-01"), (65, "2026-05-24"), (65, "2026-05-20"), (9, "2026-03-30")]
    {
        record_stage(&company.admin, &plot, bbch, date).await;
    }

    let report = get_report(&company.admin, SEASON).await;

    assert_eq!(
        pick_rows(&report["plots"][0]["stages"], &["bbch", "date"]),
        json!([[9, "2026-03-30"], [65, "2026-05-20"]])
    );
}

#[tokio::test]
async fn tasks_are_counted_without_cancelled_ones() {
    let (_app, company) = TestApp::start_with_company().await;
    for status in ["planned", "done", "cancelled"] {
        company
            .admin
            .create_record(
                "/tasks",
                json!({"type": "pruning", "dueDate": "2026-02-01", "status": status}),
            )
            .await;
    }

    let report = get_report(&company.admin, SEASON).await;

    assert_eq!(report["tasks"][0], json!({"type": "pruning", "taskCount": 2, "doneCount": 1}));
}

#[tokio::test]
async fn copper_is_spread_over_the_whole_plot() {
    let (_app, company) = TestApp::start_with_company().await;
    create_mixed_spray(&company.admin).await;

    let report = get_report(&company.admin, SEASON).await;

    assert_eq!(
        pick_rows(&report["plots"], &["sprayCount", "copperKgPerHa"]),
        json!([[1, 0.6], [1, 0.15]])
    );
}

#[tokio::test]
async fn yield_is_per_hectare_of_the_harvested_plots() {
    let (_app, company) = TestApp::start_with_company().await;
    create_plot(&company.admin, json!({"name": "Not harvested"})).await;
    let plot = create_plot(&company.admin, json!({"areaHa": 2})).await;
    for (weight_kg, sugar) in [(9000, 22), (3000, 26)] {
        let body = json!({"plotId": plot["id"], "date": "2026-09-10", "weightKg": weight_kg, "sugar": sugar});
        company.admin.create_record("/lots", body).await;
    }

    let report = get_report(&company.admin, SEASON).await;

    assert_eq!(
        pick_fields(&report["harvest"], &["weightKg", "tonnesPerHa", "meanSugar"]),
        json!([12000.0, 6.0, 23.0])
    );
}

#[tokio::test]
async fn archived_plot_is_listed_only_with_records() {
    let (_app, company) = TestApp::start_with_company().await;
    let observed = create_plot(&company.admin, json!({"name": "Observed"})).await;
    record_stage(&company.admin, &observed, 65, "2026-05-20").await;
    for plot in [observed, create_plot(&company.admin, json!({"name": "Unused"})).await] {
        company.admin.delete(&get_plot_path(&plot)).await.expect_status(204);
    }

    let report = get_report(&company.admin, SEASON).await;

    assert_eq!(pick_rows(&report["plots"], &["name"]), json!([["Observed"]]));
}

#[tokio::test]
async fn another_companys_plot_selects_nothing() {
    let (app, company) = TestApp::start_with_company().await;
    let [plot, _] = create_mixed_spray(&app.create_company().await.admin).await;

    let report = get_report(&company.admin, &format!("{SEASON}&plotId={}", get_id(&plot))).await;

    assert_eq!(pick_fields(&report, &["plots", "sprayCount"]), json!([[], 0]));
}
