use serde_json::{Value, json};

use super::{get_report, pick_fields, pick_rows};
use crate::iot::TestDevice;
use crate::support::TestApp;

/// The start of 2026-06-01 in Lisbon.
const MIDNIGHT: i64 = 1_780_268_400_000;
const MINUTE: i64 = 60_000;
const ONE_DAY: &str = "sensors?from=2026-06-01&to=2026-06-01";
const EARLIER: &str = "2026-05-20T00:00:00Z";
const LATER: &str = "2026-06-10T00:00:00Z";

/// Reports on a device with the limits 10 and 40 and a timeout of 15 minutes. `samples` are minutes
/// since `MIDNIGHT` with their values.
async fn report_samples(
    created_at: &str,
    now: &str,
    target: &str,
    samples: &[(i64, f64)],
) -> Value {
    let app = TestApp::start().await;
    app.clock.set_time(created_at);
    let company = app.create_company().await;
    let device = TestDevice::create(&company, json!({})).await;
    app.clock.set_time(now);
    let samples: Vec<_> =
        samples.iter().map(|(minute, value)| (MIDNIGHT + minute * MINUTE, *value)).collect();
    device.send_samples("moisture", &samples).await;
    get_report(&company.admin, target).await["items"][0].take()
}

#[tokio::test]
async fn statistics_cover_the_days_of_the_company() {
    let samples = [(-1, 11.0), (0, 20.0), (60, 21.0), (1439, 31.0), (1440, 39.0)];

    let device = report_samples(EARLIER, LATER, ONE_DAY, &samples).await;

    let summary = &device["metrics"][0]["chart"]["summary"];
    assert_eq!(pick_fields(summary, &["min", "mean", "max"]), json!([20.0, 24.0, 31.0]));
}

#[tokio::test]
async fn longer_period_has_a_point_per_day() {
    let target = "sensors?from=2026-06-01&to=2026-06-04";

    let device = report_samples(EARLIER, LATER, target, &[(0, 20.0), (1440, 30.0)]).await;

    let points = &device["metrics"][0]["chart"]["points"];
    assert_eq!(pick_rows(points, &["mean"]), json!([[20.0], [30.0], [null], [null]]));
}

#[tokio::test]
async fn excursion_lasts_until_a_reading_is_in_range() {
    let device = report_samples(EARLIER, LATER, ONE_DAY, &[(-5, 41.0), (5, 9.0), (12, 40.0)]).await;

    assert_eq!(device["metrics"][0]["outOfRangeMs"], 12 * MINUTE);
}

#[tokio::test]
async fn time_offline_is_not_out_of_range() {
    let device = report_samples(EARLIER, LATER, ONE_DAY, &[(0, 45.0), (600, 20.0)]).await;

    assert_eq!(device["metrics"][0]["outOfRangeMs"], 15 * MINUTE);
}

#[tokio::test]
async fn uptime_lacks_the_gaps_beyond_the_timeout() {
    let device =
        report_samples(EARLIER, LATER, ONE_DAY, &[(0, 20.0), (6, 20.0), (600, 20.0)]).await;

    assert_eq!(pick_fields(&device, &["onlineMs", "uptime"]), json!([36 * MINUTE, 0.025]));
}

#[tokio::test]
async fn uptime_counts_from_registration_until_now() {
    let samples = [(600, 20.0), (610, 20.0), (620, 20.0)];

    let device =
        report_samples("2026-06-01T09:00:00Z", "2026-06-01T09:25:00Z", ONE_DAY, &samples).await;

    assert_eq!(device["uptime"], 1.0);
}

#[tokio::test]
async fn silent_period_has_no_time_out_of_range_and_no_uptime() {
    let device = report_samples(EARLIER, LATER, ONE_DAY, &[(-600, 45.0)]).await;

    assert_eq!(json!([device["metrics"][0]["outOfRangeMs"], device["uptime"]]), json!([null, 0.0]));
}

#[tokio::test]
async fn devices_come_in_pages() {
    let (_app, company) = TestApp::start_with_company().await;
    for number in 1..=11 {
        TestDevice::create(&company, json!({"name": format!("Probe {number}")})).await;
    }
    let cursor = get_report(&company.admin, ONE_DAY).await["nextCursor"].take();

    let page =
        get_report(&company.admin, &format!("{ONE_DAY}&cursor={}", cursor.as_str().unwrap())).await;

    assert_eq!(pick_rows(&page["items"], &["name"]), json!([["Probe 11"]]));
}
