use chrono::TimeDelta;
use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use super::provider::{Day, WeatherApp};
use super::{get_plot_path, record_stage};

const TEN_GDD: Day = Day::new(25.0, 15.0);
const TWELVE_GDD: Day = Day::new(27.0, 17.0);

fn get_gdd_and_gaps(analysis: &Value) -> (Option<f64>, u64) {
    (analysis["seasonGdd"].as_f64(), analysis["missingDayCount"].as_u64().unwrap())
}

/// 32 days of 12 GDD have elapsed, after a year of 10 GDD a day.
async fn start_warm_season() -> WeatherApp {
    let weather = WeatherApp::start_at("2026-02-02T12:00:00Z").await;
    weather.set_days("2025-01-01", "2025-12-31", TEN_GDD);
    weather.set_days("2026-01-01", "2026-02-03", TWELVE_GDD.with_rain(1.5));
    weather
}

#[tokio::test]
async fn days_of_20_8_and_14_4_give_4_gdd_and_the_rest_is_missing() {
    let weather = WeatherApp::start_at("2026-01-09T12:00:00Z").await;
    let response = ResponseTemplate::new(200).set_body_json(json!({"daily": {
        "time": ["2026-01-07", "2026-01-08"],
        "temperature_2m_max": [20, 14],
        "temperature_2m_min": [8, 4],
    }}));
    weather.override_response("/forecast", response.clone());
    weather.override_response("/archive", response);

    let analysis = weather.read_plot(&weather.create_plot(json!({})).await, "/analysis").await;

    assert_eq!(get_gdd_and_gaps(&analysis), (Some(4.0), 6));
}

#[tokio::test]
async fn season_without_weather_has_no_gdd() {
    let weather = WeatherApp::start_at("2026-01-09T12:00:00Z").await;

    let analysis = weather.read_plot(&weather.create_plot(json!({})).await, "/analysis").await;

    assert_eq!(get_gdd_and_gaps(&analysis), (None, 8));
    assert_eq!(
        weather.admin.get("/dashboard").await.expect_status(200)["vineyard"]["seasonGdd"],
        json!(null)
    );
}

#[tokio::test]
async fn southern_season_crosses_the_new_year_and_a_leap_day() {
    let weather = WeatherApp::start_at("2024-03-01T12:00:00Z").await;
    weather.set_days("2023-01-01", "2024-03-10", TEN_GDD);
    let plot = weather.create_plot(json!({"lat": -34.5})).await;

    assert_eq!(get_gdd_and_gaps(&weather.read_plot(&plot, "/analysis").await), (Some(2440.0), 0));
}

#[tokio::test]
async fn day_counts_once_it_has_ended_in_the_plots_time_zone() {
    let weather = WeatherApp::start_at("2026-01-02T13:20:00Z").await;
    weather.set_time_zone("Australia/Adelaide", 37_800);
    weather.set_days("2026-01-01", "2026-01-10", TEN_GDD);
    let plot = weather.create_plot(json!({})).await;

    assert_eq!(weather.read_plot(&plot, "/analysis").await["seasonGdd"], 10.0);
    weather.app.clock.advance(TimeDelta::minutes(15));
    assert_eq!(weather.read_plot(&plot, "/analysis").await["seasonGdd"], 20.0);
}

#[tokio::test]
async fn old_forecast_does_not_count_as_an_observation() {
    let weather = start_warm_season().await;
    let plot = weather.create_plot(json!({})).await;
    weather.read_plot(&plot, "/analysis").await;
    weather.override_response("/forecast", ResponseTemplate::new(503));
    weather.override_response("/archive", ResponseTemplate::new(503));

    weather.app.clock.advance(TimeDelta::days(2));

    assert_eq!(get_gdd_and_gaps(&weather.read_plot(&plot, "/analysis").await), (Some(384.0), 2));
}

#[tokio::test]
async fn rainfall_is_totalled_for_each_period() {
    let weather = start_warm_season().await;

    let analysis = weather.read_plot(&weather.create_plot(json!({})).await, "/analysis").await;

    let totals = ["last7Days", "last30Days", "season"].map(|period| &analysis[period]["rainMm"]);
    assert_eq!(totals, [10.5, 45.0, 48.0]);
}

#[tokio::test]
async fn chart_continues_with_the_forecast_beside_the_previous_season() {
    let weather = start_warm_season().await;

    let analysis = weather.read_plot(&weather.create_plot(json!({})).await, "/analysis").await;

    let get_sums = |index: usize| {
        ["cumulativeGdd", "forecastCumulativeGdd", "previousCumulativeGdd"]
            .map(|field| analysis["days"][index][field].as_f64())
    };
    assert_eq!(get_sums(31), [Some(384.0), None, Some(320.0)]);
    assert_eq!(get_sums(32), [None, Some(396.0), Some(330.0)]);
}

#[tokio::test]
async fn date_selects_an_earlier_season_and_its_stages() {
    let weather = start_warm_season().await;
    let plot = weather.create_plot(json!({})).await;
    let flowering = record_stage(&weather.admin, &plot, 65, "2025-06-01").await;
    record_stage(&weather.admin, &plot, 0, "2026-01-10").await;

    let analysis = weather.read_plot(&plot, "/analysis?date=2025-03-01").await;

    assert_eq!(analysis["seasonGdd"], 3650.0);
    assert_eq!(analysis["stages"], json!([flowering]));
}

#[tokio::test]
async fn changing_the_season_start_updates_the_plots_figures() {
    let weather = start_warm_season().await;
    let plot = weather.create_plot(json!({})).await;
    weather.run_refresh_job().await;

    let changes = json!({"seasonStart": "2026-01-23"});
    let plot = weather.admin.patch(&get_plot_path(&plot), changes).await.expect_status(200);

    assert_eq!([&plot["season"]["gdd"], &plot["season"]["gddDifference"]], [120.0, 20.0]);
}

#[tokio::test]
async fn dashboard_weights_plots_by_area() {
    let weather = start_warm_season().await;
    weather.create_plot(json!({"areaHa": 3})).await;
    weather.create_plot(json!({"areaHa": 1, "seasonStart": "2026-01-17"})).await;
    weather.run_refresh_job().await;

    let dashboard = weather.admin.get("/dashboard").await.expect_status(200);

    let expected = json!({
        "plotCount": 2,
        "areaHa": 4.0,
        "seasonGdd": 336.0,
        "gddDifference": 56.0,
        "daysAhead": 5,
        "missingDayCount": 0,
        "risks": [],
        "gddCurve": [0.0, 42.0, 84.0, 126.0, 168.0, 210.0, 252.0, 294.0, 336.0],
        "previousGddCurve": [0.0, 35.0, 70.0, 105.0, 140.0, 175.0, 210.0, 245.0, 280.0],
    });
    assert_eq!(dashboard["vineyard"], expected);
}
