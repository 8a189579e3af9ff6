//! The expected dates come from a separate implementation of the methods in `docs/agronomy.md`,
//! run on the weather of `compute_mean_temperature`.

use std::f64::consts::TAU;

use chrono::{DateTime, Utc};
use serde_json::{Value, json};

use super::provider::{Day, WeatherApp, list_dates};
use super::record_stage;
use crate::support::get_id;
use crate::tasks::create_task;
use crate::traceability::build_lot_body;

const EARLIER_SEASONS: [(u8, [&str; 4]); 3] = [
    (9, ["2020-04-20", "2021-04-28", "2022-04-14", "2023-04-25"]),
    (65, ["2020-06-12", "2021-06-20", "2022-06-05", "2023-06-18"]),
    (81, ["2020-08-15", "2021-08-27", "2022-08-09", "2023-08-20"]),
];

/// A yearly cycle with warm and cold spells. `day_index` counts from 1 January 2010.
fn compute_mean_temperature(day_index: f64) -> f64 {
    11.0 - 10.0 * (TAU * (day_index - 15.0) / 365.25).cos()
        + 3.0 * (day_index / 9.0).sin()
        + 1.5 * (day_index / 200.0).sin()
}

async fn start_with_varied_weather() -> WeatherApp {
    let weather = WeatherApp::start_at("2024-12-01T12:00:00Z").await;
    let dates = list_dates("2010-01-01".parse().unwrap(), "2024-11-30".parse().unwrap());
    let days = dates.into_iter().enumerate().map(|(index, date)| {
        let mean = compute_mean_temperature(index as f64);
        (date, Day::new(mean + 5.0, mean - 5.0))
    });
    weather.data.lock().unwrap().days.extend(days);
    weather
}

/// Every day up to the end of 2026 has a mean of 15 °C.
async fn start_with_constant_weather(instant: &str) -> WeatherApp {
    let weather = WeatherApp::start_at(instant).await;
    weather.set_days("2022-01-01", "2026-12-31", Day::new(20.0, 10.0));
    weather
}

async fn create_plot_with_history(weather: &WeatherApp) -> Value {
    let plot = weather.create_plot(json!({})).await;
    for (bbch, dates) in EARLIER_SEASONS {
        for date in dates {
            record_stage(&weather.admin, &plot, bbch, date).await;
        }
    }
    plot
}

async fn record_lot(weather: &WeatherApp, plot: &Value, date: &str) -> Value {
    weather.admin.create_record("/lots", build_lot_body(plot, json!({"date": date}))).await
}

fn list_stage_values(forecast: &Value, field: &str) -> Value {
    forecast["stages"].as_array().unwrap().iter().map(|stage| stage[field].clone()).collect()
}

#[tokio::test]
async fn earlier_seasons_calibrate_the_forecast() {
    let weather = start_with_varied_weather().await;
    let plot = create_plot_with_history(&weather).await;

    let forecast = weather.read_plot(&plot, "/forecast?asOf=2024-03-15").await;

    assert_eq!(
        list_stage_values(&forecast, "date"),
        json!(["2024-04-22", "2024-06-14", "2024-08-18"])
    );
    let expected = json!({
        "bbch": 65,
        "date": "2024-06-14",
        "earliestDate": "2024-06-06",
        "latestDate": "2024-06-22",
        "basis": "plot_history",
        "seasonCount": 4,
    });
    assert_eq!(forecast["stages"][1], expected);
}

#[tokio::test]
async fn forecast_blends_in_the_latest_observation() {
    let weather = start_with_varied_weather().await;
    let plot = create_plot_with_history(&weather).await;
    record_stage(&weather.admin, &plot, 9, "2024-05-08").await;
    record_stage(&weather.admin, &plot, 65, "2024-06-28").await;

    let after_budburst = weather.read_plot(&plot, "/forecast?asOf=2024-05-15").await;
    let after_flowering = weather.read_plot(&plot, "/forecast?asOf=2024-07-15").await;

    assert_eq!(
        list_stage_values(&after_budburst, "date"),
        json!(["2024-05-08", "2024-06-18", "2024-08-23"])
    );
    assert_eq!(
        list_stage_values(&after_flowering, "date"),
        json!(["2024-05-08", "2024-06-28", "2024-08-23"])
    );
}

#[tokio::test]
async fn records_and_weather_after_as_of_change_nothing() {
    let weather = start_with_varied_weather().await;
    let plot = create_plot_with_history(&weather).await;
    let expected = weather.read_plot(&plot, "/forecast?asOf=2023-05-15").await;
    weather.set_days("2023-05-16", "2024-12-31", Day::new(40.0, 30.0));
    let changed_plot = create_plot_with_history(&weather).await;
    record_stage(&weather.admin, &changed_plot, 65, "2023-05-16").await;
    record_stage(&weather.admin, &changed_plot, 89, "2023-09-01").await;

    let forecast = weather.read_plot(&changed_plot, "/forecast?asOf=2023-05-15").await;

    assert_eq!(
        (&forecast["stages"], &forecast["harvest"]),
        (&expected["stages"], &expected["harvest"])
    );
}

#[tokio::test]
async fn plot_without_history_uses_its_variety_with_a_wider_range() {
    let weather = start_with_varied_weather().await;
    let plot = weather.create_plot(json!({"variety": "MERLOT"})).await;

    let forecast = weather.read_plot(&plot, "/forecast?asOf=2024-03-15").await;

    assert_eq!(
        list_stage_values(&forecast, "date"),
        json!(["2024-04-27", "2024-06-15", "2024-08-21"])
    );
    assert_eq!(forecast["stages"][1]["latestDate"], "2024-06-27");
    assert_eq!(forecast["harvest"]["date"], "2024-09-12");
}

#[tokio::test]
async fn unknown_variety_without_history_has_no_date() {
    let weather = start_with_constant_weather("2026-04-01T12:00:00Z").await;
    let plot = weather.create_plot(json!({"variety": "Touriga Nacional"})).await;

    let forecast = weather.read_plot(&plot, "/forecast").await;

    assert_eq!(list_stage_values(&forecast, "date"), json!([null, null, null]));
    assert_eq!(list_stage_values(&forecast, "basis"), json!(["no_model", "no_model", "no_model"]));
}

#[tokio::test]
async fn southern_sum_starts_on_1_september() {
    let weather = start_with_constant_weather("2026-09-10T12:00:00Z").await;
    let plot = weather.create_plot(json!({"variety": "Shiraz", "lat": -34.5})).await;

    let forecast = weather.read_plot(&plot, "/forecast").await;

    // 1,277 and 2,598 degree days take 86 and 174 days.
    let stages = &forecast["stages"];
    assert_eq!([&stages[1]["date"], &stages[2]["date"]], ["2026-11-25", "2027-02-21"]);
}

#[tokio::test]
async fn todays_forecast_uses_the_weather_forecast() {
    let weather = start_with_constant_weather("2026-04-01T12:00:00Z").await;
    weather.set_days("2026-04-02", "2026-04-11", Day::new(35.0, 25.0));
    let plot = weather.create_plot(json!({})).await;
    record_stage(&weather.admin, &plot, 65, "2025-06-20").await;

    assert_eq!(weather.read_plot(&plot, "/forecast").await["stages"][1]["date"], "2026-06-10");
}

#[tokio::test]
async fn stage_date_is_the_first_record_on_half_of_the_plants() {
    let weather = start_with_constant_weather("2026-03-10T12:00:00Z").await;
    let plot = weather.create_plot(json!({})).await;
    for (bbch, date, percent) in [
        (8, "2025-04-05", 20),
        (9, "2025-04-09", 40),
        (65, "2025-06-01", 10),
        (65, "2025-06-05", 50),
        (65, "2025-06-09", 100),
    ] {
        let body = json!({"plotId": plot["id"], "bbch": bbch, "date": date, "percent": percent});
        weather.admin.create_record("/phenology", body).await;
    }

    let stages = &weather.read_plot(&plot, "/forecast").await["stages"];

    assert_eq!([&stages[0]["date"], &stages[1]["date"]], ["2026-04-05", "2026-06-05"]);
}

#[tokio::test]
async fn full_flowering_is_interpolated_between_its_neighbours() {
    let weather = start_with_constant_weather("2026-03-10T12:00:00Z").await;
    let plot = weather.create_plot(json!({})).await;
    record_stage(&weather.admin, &plot, 63, "2025-06-10").await;
    record_stage(&weather.admin, &plot, 68, "2025-06-15").await;

    assert_eq!(weather.read_plot(&plot, "/forecast").await["stages"][1]["date"], "2026-06-12");
}

#[tokio::test]
async fn season_that_lacks_more_than_five_days_does_not_calibrate() {
    let weather = WeatherApp::start_at("2026-03-10T12:00:00Z").await;
    for (first_date, last_date) in
        [("2022-01-01", "2023-04-01"), ("2023-04-08", "2025-04-01"), ("2025-04-07", "2026-12-31")]
    {
        weather.set_days(first_date, last_date, Day::new(20.0, 10.0));
    }
    let plot = weather.create_plot(json!({})).await;
    record_stage(&weather.admin, &plot, 65, "2023-05-20").await;
    record_stage(&weather.admin, &plot, 65, "2025-06-20").await;

    assert_eq!(weather.read_plot(&plot, "/forecast").await["stages"][1]["date"], "2026-06-20");
}

#[tokio::test]
async fn stage_is_not_forecast_before_a_lower_observed_stage() {
    let weather = start_with_constant_weather("2026-06-15T12:00:00Z").await;
    let plot = weather.create_plot(json!({})).await;
    record_stage(&weather.admin, &plot, 57, "2026-06-14").await;

    let stages = &weather.read_plot(&plot, "/forecast").await["stages"];

    assert_eq!([&stages[0]["basis"], &stages[1]["earliestDate"]], ["passed", "2026-06-15"]);
}

#[tokio::test]
async fn harvest_is_the_mean_of_earlier_ripeness_records_and_harvest_tasks() {
    let weather = start_with_constant_weather("2026-06-15T12:00:00Z").await;
    let plot = weather.create_plot(json!({})).await;
    record_stage(&weather.admin, &plot, 89, "2023-09-10").await;
    let done_at: DateTime<Utc> = "2025-09-20T12:00:00Z".parse().unwrap();
    let task =
        json!({"plotId": plot["id"], "type": "harvest", "dueDate": "2025-09-18", "status": "done"});
    create_task(&weather.admin.with_header("x-occurred-at", done_at.timestamp_millis()), task)
        .await;

    assert_eq!(weather.read_plot(&plot, "/forecast").await["harvest"]["date"], "2026-09-15");
}

#[tokio::test]
async fn first_lot_of_an_earlier_season_outranks_its_ripeness_record() {
    let weather = start_with_constant_weather("2026-06-15T12:00:00Z").await;
    let plot = weather.create_plot(json!({})).await;
    record_stage(&weather.admin, &plot, 89, "2025-09-05").await;
    record_lot(&weather, &plot, "2025-09-19").await;
    record_lot(&weather, &plot, "2025-09-12").await;

    assert_eq!(weather.read_plot(&plot, "/forecast").await["harvest"]["date"], "2026-09-12");
}

#[tokio::test]
async fn lot_of_this_season_is_the_observed_harvest_from_its_date_on() {
    let weather = start_with_constant_weather("2026-10-01T12:00:00Z").await;
    let plot = weather.create_plot(json!({})).await;
    record_lot(&weather, &plot, "2026-09-12").await;

    for (as_of, expected) in [("2026-09-11", "variety"), ("2026-09-12", "observed")] {
        let forecast = weather.read_plot(&plot, &format!("/forecast?asOf={as_of}")).await;
        assert_eq!(forecast["harvest"]["basis"], expected);
    }
}

#[tokio::test]
async fn deleted_lot_is_no_harvest() {
    let weather = start_with_constant_weather("2026-10-01T12:00:00Z").await;
    let plot = weather.create_plot(json!({})).await;
    let lot = record_lot(&weather, &plot, "2026-09-12").await;

    weather.admin.delete(&format!("/lots/{}", get_id(&lot))).await.expect_status(204);

    assert_eq!(weather.read_plot(&plot, "/forecast").await["harvest"]["basis"], "variety");
}
