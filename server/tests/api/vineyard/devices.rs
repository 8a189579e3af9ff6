use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};

use super::provider::{Day, WeatherApp};
use crate::support::Client;

async fn start_with_device(device_type: &str) -> (WeatherApp, Value, Client) {
    let weather = WeatherApp::start_at("2026-06-10T12:00:00Z").await;
    weather.set_days("2026-06-01", "2026-06-20", Day::new(20.0, 8.0).with_rain(1.0));
    let plot = weather.create_plot(json!({"seasonStart": "2026-06-09"})).await;
    let body = json!({"name": "Station", "type": device_type, "linkId": plot["id"]});
    let token = &weather.admin.create_record("/devices", body).await["token"];
    let device = weather.app.anonymous.with_token(token);
    (weather, plot, device)
}

/// Sends one of `values` per hour from the RFC 3339 instant `start`.
async fn send_hours(device: &Client, start: &str, metric: &str, unit: &str, values: &[f64]) {
    let start: DateTime<Utc> = start.parse().unwrap();
    let readings = values.iter().zip(0..).map(|(value, hour)| {
        let ts = (start + TimeDelta::hours(hour)).timestamp_millis();
        json!({"metric": metric, "unit": unit, "value": value, "ts": ts})
    });
    device
        .post("/ingest", json!({"readings": Value::from_iter(readings)}))
        .await
        .expect_status(200);
}

async fn read_yesterday(weather: &WeatherApp, plot: &Value) -> Value {
    weather.read_plot(plot, "/weather?from=2026-06-09").await["days"][0].clone()
}

const LISBON_MIDNIGHT: &str = "2026-06-09T00:00:00+01:00";

#[tokio::test]
async fn fully_covered_day_replaces_the_gridded_temperatures() {
    let (weather, plot, device) = start_with_device("weather").await;
    send_hours(
        &device,
        LISBON_MIDNIGHT,
        "air_temperature",
        "°F",
        &[[50.0; 12], [86.0; 12]].concat(),
    )
    .await;

    let day = read_yesterday(&weather, &plot).await;

    assert_eq!(day["source"], "device");
    assert_eq!([&day["tMax"], &day["tMin"], &day["precipMm"]], [30.0, 10.0, 1.0]);
    assert_eq!(weather.read_plot(&plot, "/analysis").await["seasonGdd"], 10.0);
}

#[tokio::test]
async fn day_with_a_missing_hour_stays_gridded() {
    let (weather, plot, device) = start_with_device("weather").await;
    send_hours(&device, LISBON_MIDNIGHT, "air_temperature", "°C", &[25.0; 23]).await;

    assert_eq!(read_yesterday(&weather, &plot).await["source"], "grid");
}

#[tokio::test]
async fn day_with_an_implausible_value_stays_gridded() {
    let (weather, plot, device) = start_with_device("weather").await;
    let mut temperatures = [25.0; 24];
    temperatures[7] = 85.0;
    send_hours(&device, LISBON_MIDNIGHT, "air_temperature", "°C", &temperatures).await;

    assert_eq!(read_yesterday(&weather, &plot).await["source"], "grid");
}

#[tokio::test]
async fn soil_temperature_does_not_replace_the_weather() {
    let (weather, plot, device) = start_with_device("soil").await;
    send_hours(&device, LISBON_MIDNIGHT, "temperature", "°C", &[25.0; 24]).await;

    assert_eq!(read_yesterday(&weather, &plot).await["source"], "grid");
}

#[tokio::test]
async fn rainfall_is_the_daily_counter_at_the_end_of_the_day() {
    let (weather, plot, device) = start_with_device("weather").await;
    let mut counter = [4.2; 24];
    counter[0] = 30.0;
    send_hours(&device, LISBON_MIDNIGHT, "air_temperature", "°C", &[25.0; 24]).await;
    send_hours(&device, LISBON_MIDNIGHT, "daily_rainfall", "mm", &counter).await;

    assert_eq!(read_yesterday(&weather, &plot).await["precipMm"], 4.2);
}

#[tokio::test]
async fn day_is_cut_at_midnight_in_a_half_hour_time_zone() {
    let (weather, plot, device) = start_with_device("weather").await;
    weather.set_time_zone("Australia/Adelaide", 34_200);
    let mut temperatures = [15.0; 24];
    (temperatures[0], temperatures[23]) = (5.0, 25.0);
    send_hours(&device, "2026-06-08T23:50:00+09:30", "temperature", "°C", &[-5.0]).await;
    send_hours(&device, "2026-06-09T00:10:00+09:30", "temperature", "°C", &temperatures).await;
    send_hours(&device, "2026-06-10T00:10:00+09:30", "temperature", "°C", &[35.0]).await;

    let day = read_yesterday(&weather, &plot).await;

    assert_eq!([&day["tMax"], &day["tMin"]], [25.0, 5.0]);
}

#[tokio::test]
async fn advice_shows_the_latest_soil_moisture() {
    let (weather, plot, device) = start_with_device("soil").await;
    send_hours(&device, LISBON_MIDNIGHT, "soil_moisture", "%", &[31.0, 29.5]).await;

    assert_eq!(weather.read_plot(&plot, "/advice").await["soilMoisture"][0]["value"], 29.5);
}

#[tokio::test]
async fn advice_shows_soil_moisture_in_another_spelling() {
    let (weather, plot, device) = start_with_device("soil").await;
    send_hours(&device, LISBON_MIDNIGHT, "Soil moisture", "%", &[29.5]).await;

    assert_eq!(weather.read_plot(&plot, "/advice").await["soilMoisture"][0]["value"], 29.5);
}

#[tokio::test]
async fn temperature_without_a_unit_and_in_another_spelling_is_used() {
    let (weather, plot, device) = start_with_device("weather").await;
    send_hours(&device, LISBON_MIDNIGHT, "Air temperature", "", &[25.0; 24]).await;

    assert_eq!(read_yesterday(&weather, &plot).await["tMax"], 25.0);
}

#[tokio::test]
async fn season_report_uses_the_measured_day_only_for_the_devices_plot() {
    let (weather, _, device) = start_with_device("weather").await;
    send_hours(&device, LISBON_MIDNIGHT, "air_temperature", "°C", &[25.0; 24]).await;
    read_yesterday(&weather, &weather.create_plot(json!({"name": "Zeta"})).await).await;

    let path = "/reports/vineyard?from=2026-06-09&to=2026-06-09";
    let report = weather.admin.get(path).await.expect_status(200);

    assert_eq!([0, 1].map(|index| report["plots"][index]["weather"]["gdd"].clone()), [15.0, 4.0]);
}
