use serde_json::{Value, json};

use super::{DAY, HOUR, MINUTE, START, TestDevice, start_with_device};
use crate::support::get_id;
use crate::vineyard::create_plot;

pub async fn get_chart(device: &TestDevice, range: &str) -> Value {
    let response = device.admin.get(&format!("{}/charts?range={range}", device.path)).await;
    response.expect_status(200)["items"][0].take()
}

/// Returns `[ts, value]` for the points whose `field` is above zero.
fn list_positive_points(chart: &Value, field: &str) -> Value {
    let points = chart["points"].as_array().unwrap().iter();
    points
        .filter(|point| point[field].as_f64().is_some_and(|value| value > 0.0))
        .map(|point| json!([point["ts"], point[field]]))
        .collect()
}

#[tokio::test]
async fn every_range_shows_a_spike() {
    let (_app, _, device) = start_with_device(json!({})).await;
    let samples = [(START - HOUR, 20.0), (START - HOUR + 1, 80.0), (START - HOUR + 2, 20.0)];
    device.send_samples("moisture", &samples).await;

    for range in ["24h", "7d", "30d", "1y"] {
        let chart = get_chart(&device, range).await;
        let mut points = chart["points"].as_array().unwrap().iter();
        let point = points.find(|point| point["readingCount"] == 3).expect(range);
        assert_eq!([&point["min"], &point["mean"], &point["max"]], [20.0, 40.0, 80.0]);
    }
}

#[tokio::test]
async fn each_range_covers_only_its_own_period() {
    let (_app, _, device) = start_with_device(json!({})).await;
    let samples = [0, 2, 10, 40, 400].map(|day_count| (START - day_count * DAY, 20.0));
    device.send_samples("moisture", &samples).await;

    for (range, expected) in [("24h", 1), ("7d", 2), ("30d", 3), ("1y", 4)] {
        assert_eq!(get_chart(&device, range).await["summary"]["readingCount"], expected);
    }
}

#[tokio::test]
async fn chart_has_the_limits_of_its_threshold() {
    let (_app, _, device) = start_with_device(json!({})).await;
    device.send_moisture(20.0, None).await;

    let chart = get_chart(&device, "24h").await;

    assert_eq!([&chart["thresholdMin"], &chart["thresholdMax"]], [10.0, 40.0]);
}

#[tokio::test]
async fn counter_increase_survives_a_reset() {
    let (_app, _, device) = start_with_device(json!({})).await;
    let samples = [(120, 100.0), (100, 130.0), (80, 5.0), (70, 20.0), (30, 26.0)];
    device
        .send_samples(
            "piece_count",
            &samples.map(|(minutes, value)| (START - minutes * MINUTE, value)),
        )
        .await;

    let increases = list_positive_points(&get_chart(&device, "24h").await, "increase");

    assert_eq!(increases, json!([[START - 2 * HOUR, 50.0], [START - HOUR, 6.0]]));
}

#[tokio::test]
async fn counter_starts_from_its_last_value_before_the_range() {
    let (_app, _, device) = start_with_device(json!({})).await;

    device.send_samples("piece_count", &[(START - 2 * DAY, 100.0), (START - HOUR, 130.0)]).await;

    assert_eq!(get_chart(&device, "24h").await["summary"]["increase"], 30.0);
}

#[tokio::test]
async fn daily_totals_follow_a_half_hour_time_zone() {
    let (_app, company, device) = start_with_device(json!({})).await;
    let company_path = format!("/companies/{}", company.id);
    company
        .admin
        .patch(&company_path, json!({"timeZone": "Asia/Kolkata"}))
        .await
        .expect_status(200);
    let midnight = START - 15 * HOUR - 30 * MINUTE;
    let samples =
        [(midnight - 20 * MINUTE, 0.0), (midnight - MINUTE, 3.0), (midnight + MINUTE, 10.0)];
    device.send_samples("piece_count", &samples).await;

    let increases = list_positive_points(&get_chart(&device, "7d").await, "increase");

    assert_eq!(increases, json!([[midnight - DAY, 3.0], [midnight, 7.0]]));
}

#[tokio::test]
async fn running_time_is_split_at_bucket_boundaries() {
    let (_app, _, device) = start_with_device(json!({})).await;
    let samples =
        [(START - 100 * MINUTE, 1.0), (START - 80 * MINUTE, 1.0), (START - 45 * MINUTE, 0.0)];
    device.send_samples("running", &samples).await;

    let durations = list_positive_points(&get_chart(&device, "24h").await, "runningMs");

    assert_eq!(durations, json!([[START - 2 * HOUR, 40 * MINUTE], [START - HOUR, 15 * MINUTE]]));
}

#[tokio::test]
async fn state_is_unknown_from_one_hour_after_its_last_reading() {
    let (_app, _, device) = start_with_device(json!({})).await;
    device.send_samples("running", &[(START - 10 * HOUR, 1.0), (START - 5 * HOUR, 0.0)]).await;

    let summary = get_chart(&device, "24h").await["summary"].take();

    assert_eq!([&summary["runningMs"], &summary["downtimeMs"]], [HOUR, HOUR]);
}

#[tokio::test]
async fn changed_kind_applies_to_earlier_readings() {
    let (_app, company, device) = start_with_device(json!({})).await;
    device.send_samples("bottles", &[(START - 3 * HOUR, 10.0), (START - HOUR, 25.0)]).await;

    let series_path = device.get_series_path().await;
    company.admin.patch(&series_path, json!({"kind": "counter"})).await.expect_status(200);

    assert_eq!(get_chart(&device, "7d").await["summary"]["increase"], 15.0);
}

#[tokio::test]
async fn plot_charts_cover_the_measurements_of_linked_devices() {
    let (_app, company, device) = start_with_device(json!({})).await;
    device.send_moisture(20.0, None).await;
    let plot_id = get_id(&create_plot(&company.admin, json!({})).await);
    let linked_device = TestDevice::create(&company, json!({"linkId": plot_id})).await;
    linked_device.send_samples("soil_moisture", &[(START, 31.0)]).await;
    linked_device.send_samples("battery_level", &[(START, 90.0)]).await;

    let charts =
        company.admin.list_items(&format!("/plots/{plot_id}/sensor-charts?range=30d")).await;

    let metrics: Vec<_> = charts.iter().map(|chart| &chart["series"]["metric"]).collect();
    assert_eq!(metrics, ["soil_moisture"]);
}

#[tokio::test]
async fn mean_wind_direction_wraps_around_north() {
    let (_app, _, device) = start_with_device(json!({"type": "weather"})).await;
    device.send_samples("wind_direction", &[(START - HOUR, 340.0), (START - HOUR + 1, 10.0)]).await;

    let chart = get_chart(&device, "7d").await;

    assert_eq!(list_positive_points(&chart, "mean"), json!([[START - HOUR, 355.0]]));
    assert_eq!(chart["summary"]["mean"], 355.0);
}
