use chrono::TimeDelta;
use serde_json::{Value, json};

use super::provider::{Day, WeatherApp, list_dates};
use super::{get_plot_path, record_stage};

const MILD: Day = Day::new(24.0, 12.0);
const FROST: usize = 0;
const DOWNY_MILDEW: usize = 1;
const POWDERY_MILDEW: usize = 2;

/// A plot of a variety without published values, at noon on 20 April of a mild and dry year.
async fn start_in_spring() -> (WeatherApp, Value) {
    let weather = WeatherApp::start_at("2026-04-20T12:00:00Z").await;
    weather.set_days("2026-01-01", "2026-05-31", MILD);
    let plot = weather.create_plot(json!({"variety": "Touriga Nacional"})).await;
    (weather, plot)
}

/// Sets every hour from `first_date` to 25 April to 22 °C, 50% humidity and 8 km/h of wind.
fn set_mild_hours(weather: &WeatherApp, first_date: &str) {
    let dates = list_dates(first_date.parse().unwrap(), "2026-04-25".parse().unwrap());
    let times: Vec<String> = dates
        .iter()
        .flat_map(|date| (0..24).map(move |hour| format!("{date}T{hour:02}:00")))
        .collect();
    weather.data.lock().unwrap().hourly = json!({
        "temperature_2m": vec![22; times.len()],
        "relative_humidity_2m": vec![50; times.len()],
        "precipitation": vec![0; times.len()],
        "wind_speed_10m": vec![8; times.len()],
        "time": times,
    });
}

async fn read_risk(weather: &WeatherApp, plot: &Value, index: usize) -> Value {
    weather.read_plot(plot, "/advice").await["risks"][index].clone()
}

fn get_level_and_reason(risk: &Value) -> [&Value; 2] {
    [&risk["level"], &risk["reason"]["code"]]
}

#[tokio::test]
async fn advice_without_weather_is_unknown_rather_than_low() {
    let weather = WeatherApp::start_at("2026-01-20T12:00:00Z").await;

    let advice = weather.read_plot(&weather.create_plot(json!({})).await, "/advice").await;

    for index in [FROST, DOWNY_MILDEW, POWDERY_MILDEW] {
        assert_eq!(get_level_and_reason(&advice["risks"][index]), ["unknown", "no_weather"]);
    }
    assert!(advice["sprayWindows"].is_null() && advice["waterBalance"].is_null());
}

#[tokio::test]
async fn frost_risk_rises_with_the_stage() {
    let (weather, plot) = start_in_spring().await;
    weather.set_day("2026-04-21", Day::new(9.0, -1.5));

    for (bbch, expected_level) in [(1, "low"), (9, "moderate"), (14, "high")] {
        record_stage(&weather.admin, &plot, bbch, "2026-04-20").await;
        assert_eq!(read_risk(&weather, &plot, FROST).await["level"], expected_level, "BBCH {bbch}");
    }
}

#[tokio::test]
async fn spring_frost_assumes_budburst_without_a_stage() {
    let (weather, plot) = start_in_spring().await;
    weather.set_day("2026-04-22", Day::new(9.0, -2.5));

    let expected = json!({"code": "frost_forecast", "date": "2026-04-22", "tMin": -2.5, "damageTemperature": -2.2});
    assert_eq!(read_risk(&weather, &plot, FROST).await["reason"], expected);
}

#[tokio::test]
async fn winter_frost_is_no_risk() {
    let weather = WeatherApp::start_at("2026-01-20T12:00:00Z").await;
    weather.set_days("2026-01-01", "2026-01-31", Day::new(3.0, -6.0));
    let plot = weather.create_plot(json!({})).await;

    assert_eq!(
        get_level_and_reason(&read_risk(&weather, &plot, FROST).await),
        ["low", "not_susceptible"]
    );
}

#[tokio::test]
async fn frost_of_this_morning_is_no_longer_a_risk() {
    let (weather, plot) = start_in_spring().await;
    weather.set_day("2026-04-20", Day::new(9.0, -2.5));

    assert_eq!(get_level_and_reason(&read_risk(&weather, &plot, FROST).await), ["low", "no_frost"]);
}

#[tokio::test]
async fn mildew_risk_without_a_stage_is_unknown() {
    let (weather, plot) = start_in_spring().await;

    assert_eq!(
        get_level_and_reason(&read_risk(&weather, &plot, DOWNY_MILDEW).await),
        ["unknown", "no_stage"]
    );
}

#[tokio::test]
async fn rain_on_grown_shoots_starts_a_downy_mildew_incubation() {
    let (weather, plot) = start_in_spring().await;
    weather.set_day("2026-04-18", MILD.with_rain(14.0));
    record_stage(&weather.admin, &plot, 9, "2026-04-01").await;

    let risk = read_risk(&weather, &plot, DOWNY_MILDEW).await;

    assert_eq!(risk["level"], "high");
    assert_eq!(
        risk["message"],
        "14 mm of rain by 18 Apr may have started an infection; look for oil spots from 25 Apr."
    );
}

#[tokio::test]
async fn rain_right_after_budburst_starts_no_incubation() {
    let (weather, plot) = start_in_spring().await;
    weather.set_day("2026-04-18", MILD.with_rain(14.0));
    record_stage(&weather.admin, &plot, 9, "2026-04-16").await;

    assert_eq!(read_risk(&weather, &plot, DOWNY_MILDEW).await["level"], "low");
}

#[tokio::test]
async fn risk_is_explained_in_the_callers_language() {
    let (weather, plot) = start_in_spring().await;
    weather.set_day("2026-04-23", Day::new(15.0, 4.5));
    weather.admin.patch("/me", json!({"locale": "es"})).await.expect_status(200);

    assert_eq!(
        read_risk(&weather, &plot, FROST).await["message"],
        "No se esperan heladas; la mínima prevista es de 4,5 °C el 23 abr."
    );
}

#[tokio::test]
async fn three_mild_days_make_powdery_mildew_pressure_high() {
    let (weather, plot) = start_in_spring().await;
    set_mild_hours(&weather, "2026-04-18");
    record_stage(&weather.admin, &plot, 15, "2026-04-20").await;

    let risk = read_risk(&weather, &plot, POWDERY_MILDEW).await;

    assert_eq!((&risk["level"], &risk["reason"]["index"]), (&json!("high"), &json!(60)));
}

#[tokio::test]
async fn hourly_forecast_gives_spray_windows() {
    let (weather, plot) = start_in_spring().await;
    set_mild_hours(&weather, "2026-04-20");

    let advice = weather.read_plot(&plot, "/advice").await;

    assert_eq!(advice["sprayWindows"][0]["quality"], "good");
}

#[tokio::test]
async fn recording_a_stage_updates_the_risks_in_the_plot_list() {
    let (weather, plot) = start_in_spring().await;
    weather.set_day("2026-04-23", MILD.with_rain(11.0));
    weather.run_refresh_job().await;

    record_stage(&weather.admin, &plot, 15, "2026-04-20").await;

    let reason = json!({"code": "infection_forecast", "date": "2026-04-23", "rainMm": 11.0});
    assert_eq!(
        weather.admin.list_field("/plots", "risks").await,
        [json!([{"kind": "downy_mildew", "level": "moderate", "reason": reason}])]
    );
}

#[tokio::test]
async fn dashboard_groups_the_risks_of_current_plots() {
    let (weather, _plot) = start_in_spring().await;
    weather.set_day("2026-04-22", Day::new(9.0, -2.5));
    weather.create_plot(json!({})).await;
    let archived_plot = weather.create_plot(json!({})).await;
    weather.run_refresh_job().await;
    weather.admin.delete(&get_plot_path(&archived_plot)).await.expect_status(204);

    let dashboard = weather.admin.get("/dashboard").await.expect_status(200);

    let group = &dashboard["vineyard"]["risks"][0];
    assert_eq!((&group["risk"]["kind"], &group["plotCount"]), (&json!("frost"), &json!(2)));
}

#[tokio::test]
async fn risk_ends_when_the_forecast_improves() {
    let (weather, plot) = start_in_spring().await;
    weather.set_day("2026-04-22", Day::new(9.0, -2.5));
    weather.run_refresh_job().await;
    assert_eq!(weather.read_plot(&plot, "").await["risks"][0]["kind"], "frost");

    weather.set_day("2026-04-22", MILD);
    weather.app.clock.advance(TimeDelta::hours(3));
    weather.run_refresh_job().await;

    assert_eq!(weather.read_plot(&plot, "").await["risks"], json!([]));
}

#[tokio::test]
async fn powdery_mildew_risk_ends_when_the_berries_soften() {
    let (weather, plot) = start_in_spring().await;
    set_mild_hours(&weather, "2026-04-10");
    record_stage(&weather.admin, &plot, 85, "2026-04-18").await;

    let risk = read_risk(&weather, &plot, POWDERY_MILDEW).await;

    assert_eq!(get_level_and_reason(&risk), ["low", "not_susceptible"]);
}
