use std::time::Duration;

use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use super::provider::{Day, WeatherApp};
use super::{create_plot, get_plot_path};
use crate::support::{TestApp, wait_until};

async fn start_with_plot() -> (WeatherApp, Value) {
    let weather = WeatherApp::start_at("2026-06-10T08:00:00Z").await;
    weather.set_days("2026-01-01", "2026-06-20", Day::new(20.0, 8.0));
    let plot = weather.create_plot(json!({})).await;
    (weather, plot)
}

#[tokio::test]
async fn server_without_a_provider_reports_no_weather() {
    let (_app, company) = TestApp::start_with_company().await;
    let path = get_plot_path(&create_plot(&company.admin, json!({})).await);

    let reply = company.admin.get(&format!("{path}/weather")).await.expect_status(200);

    assert_eq!(reply["weatherStatus"], "not_configured");
    assert_eq!((&reply["days"], &reply["fetchedAt"]), (&json!([]), &json!(null)));
}

#[tokio::test]
async fn days_are_labelled_by_source_and_null_days_are_absent() {
    let (weather, plot) = start_with_plot().await;

    let reply = weather.read_plot(&plot, "/weather?from=2026-06-09").await;

    let days = reply["days"].as_array().unwrap();
    assert_eq!([&days[0]["source"], &days[1]["source"]], ["grid", "forecast"]);
    assert_eq!(days.last().unwrap()["date"], "2026-06-20");
}

#[tokio::test]
async fn request_has_the_location_its_time_zone_and_the_api_key() {
    let (weather, plot) = start_with_plot().await;

    weather.read_plot(&plot, "/weather").await;

    let query = &weather.list_requests("/forecast").await[0];
    let values = ["latitude", "longitude", "timezone", "apikey"].map(|name| query[name].as_str());
    assert_eq!(values, ["41.16", "-7.55", "auto", "test-key"]);
}

#[tokio::test]
async fn cache_lasts_three_hours() {
    let (weather, plot) = start_with_plot().await;

    for (minutes, expected_count) in [(0, 1), (175, 1), (10, 2)] {
        weather.app.clock.advance(TimeDelta::minutes(minutes));
        weather.read_plot(&plot, "/weather").await;
        assert_eq!(weather.list_requests("/forecast").await.len(), expected_count);
    }
}

#[tokio::test]
async fn concurrent_requests_on_two_instances_share_one_fetch() {
    let (weather, plot) = start_with_plot().await;
    let instance = weather.app.start_instance(&[]).await;
    let clients = [weather.admin.clone(), weather.admin.with_address(instance.address)];
    let path = format!("{}/weather", get_plot_path(&plot));

    let responses = join_all(clients.iter().cycle().take(10).map(|client| client.get(&path))).await;

    assert!(responses.iter().all(|response| response.body["days"][0]["tMax"] == 20.0));
    assert_eq!(weather.list_requests("/forecast").await.len(), 1);
}

#[tokio::test]
async fn settled_days_are_not_requested_again() {
    let (weather, plot) = start_with_plot().await;
    weather.read_plot(&plot, "/weather").await;

    weather.app.clock.advance(TimeDelta::days(2));
    weather.read_plot(&plot, "/weather").await;

    let requests = weather.list_requests("/archive").await;
    let start_dates: Vec<_> = requests.iter().map(|query| &query["start_date"]).collect();
    assert_eq!(start_dates, ["2025-01-01", "2026-06-04"]);
}

#[tokio::test]
async fn failed_fetch_returns_the_last_cache_with_its_age() {
    let (weather, plot) = start_with_plot().await;
    let cached = weather.read_plot(&plot, "/weather").await;

    for response in [ResponseTemplate::new(503), ResponseTemplate::new(200).set_body_string("<p>")]
    {
        weather.override_response("/forecast", response);
        weather.app.clock.advance(TimeDelta::hours(4));
        let reply = weather.read_plot(&plot, "/weather").await;

        assert_eq!(reply["weatherStatus"], "unavailable");
        assert_eq!((&reply["days"], &reply["fetchedAt"]), (&cached["days"], &cached["fetchedAt"]));
    }
}

#[tokio::test]
async fn rate_limit_pauses_requests_until_retry_after() {
    let (weather, plot) = start_with_plot().await;
    let refusal = ResponseTemplate::new(429).insert_header("retry-after", "600");
    weather.override_response("/forecast", refusal);
    weather.read_plot(&plot, "/weather").await;
    weather.clear_overrides();

    weather.app.clock.advance(TimeDelta::minutes(8));
    assert_eq!(weather.read_plot(&plot, "/weather").await["weatherStatus"], "unavailable");
    weather.app.clock.advance(TimeDelta::minutes(3));
    assert_eq!(weather.read_plot(&plot, "/weather").await["weatherStatus"], "current");
}

#[tokio::test]
async fn forecast_is_kept_when_the_archive_fails() {
    let (weather, plot) = start_with_plot().await;
    weather.override_response("/archive", ResponseTemplate::new(403));

    let reply = weather.read_plot(&plot, "/weather").await;

    assert_eq!(reply["days"][0]["date"], "2026-03-10");
}

#[tokio::test]
async fn moving_a_plot_refetches_its_weather() {
    let (weather, plot) = start_with_plot().await;
    weather.read_plot(&plot, "/weather").await;
    weather.set_day("2026-01-01", Day::new(5.0, 1.0));

    weather.admin.patch(&get_plot_path(&plot), json!({"lat": 47.0})).await.expect_status(200);

    assert_eq!(weather.read_plot(&plot, "/weather").await["days"][0]["tMax"], 5.0);
}

#[tokio::test]
async fn reply_for_the_old_location_is_discarded_after_a_move() {
    let (weather, plot) = start_with_plot().await;
    let slow_response = ResponseTemplate::new(503).set_delay(Duration::from_secs(1));
    weather.override_response("/forecast", slow_response);
    let move_plot = async {
        wait_until("the archive request", async || weather.list_requests("/archive").await.pop())
            .await;
        weather.clear_overrides();
        weather.set_day("2026-01-01", Day::new(5.0, 1.0));
        weather.admin.patch(&get_plot_path(&plot), json!({"lat": 47.0})).await.expect_status(200);
    };

    tokio::join!(weather.read_plot(&plot, "/weather"), move_plot);

    assert_eq!(weather.read_plot(&plot, "/weather").await["days"][0]["tMax"], 5.0);
}

#[tokio::test]
async fn scheduled_refresh_publishes_an_event() {
    let (weather, _plot) = start_with_plot().await;
    let mut socket = weather.admin.open_socket().await;

    weather.run_refresh_job().await;

    assert_eq!(socket.receive_event().await, json!({"type": "refresh", "topic": "weather"}));
}

#[tokio::test]
async fn scheduled_refresh_skips_an_archived_plot() {
    let (weather, plot) = start_with_plot().await;
    weather.admin.delete(&get_plot_path(&plot)).await.expect_status(204);

    weather.run_refresh_job().await;

    assert!(weather.list_requests("/forecast").await.is_empty());
}

#[tokio::test]
async fn stalled_provider_does_not_block_the_last_cache() {
    let (weather, plot) = start_with_plot().await;
    let cached = weather.read_plot(&plot, "/weather").await;
    let stalled_response = ResponseTemplate::new(503).set_delay(Duration::from_secs(60));
    weather.override_response("/forecast", stalled_response);
    weather.app.clock.advance(TimeDelta::hours(4));

    let reply = weather.read_plot(&plot, "/weather").await;

    assert_eq!((&reply["weatherStatus"], &reply["days"]), (&json!("loading"), &cached["days"]));
}
