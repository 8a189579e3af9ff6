//! Chart data: the readings of a series, aggregated into time buckets.

mod buckets;
mod direction;
mod handlers;
mod queries;
mod totals;

pub use buckets::Buckets;
use chrono::TimeDelta;
pub use handlers::build_routes;
use serde::Serialize;
pub use totals::compute_increase;
use utoipa::ToSchema;

use self::direction::{compute_mean_direction, is_direction_in_degrees, load_direction_sums};
use self::queries::{BucketStatistics, load_segments, load_statistics};
use self::totals::{BucketTotals, compute_totals};
use super::limits::Limits;
use crate::entities::iot::device::Model as Device;
use crate::entities::iot::series::{Model as Series, SeriesKind};
use crate::http::ApiResult;
use crate::state::AppState;
use crate::time::Timestamp;

/// The aggregate of the readings from `ts` up to, but not including, `endTs`.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SeriesChartPoint {
    ts: Timestamp,
    end_ts: Timestamp,
    reading_count: i64,
    /// `min`, `mean` and `max` are null without readings.
    #[schema(required)]
    min: Option<f64>,
    #[schema(required)]
    mean: Option<f64>,
    #[schema(required)]
    max: Option<f64>,
    /// Counters only: the amount counted, across resets.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    increase: Option<f64>,
    /// States only. Time without reports is neither running time nor downtime.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    running_ms: Option<i64>,
    /// States only.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    downtime_ms: Option<i64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SeriesChart {
    series: Series,
    device_name: String,
    /// The lower limit, in the unit of the series.
    #[schema(required)]
    threshold_min: Option<f64>,
    /// The upper limit, in the unit of the series.
    #[schema(required)]
    threshold_max: Option<f64>,
    /// One point per bucket, empty buckets included, oldest first. The last one is in progress.
    points: Vec<SeriesChartPoint>,
    /// The aggregate of the whole range.
    summary: SeriesChartPoint,
}

fn build_point(
    kind: SeriesKind,
    (ts, end_ts): (Timestamp, Timestamp),
    statistics: &[BucketStatistics],
    totals: &[BucketTotals],
) -> SeriesChartPoint {
    let reading_count = statistics.iter().map(|bucket| bucket.reading_count).sum();
    let value_sum: f64 = statistics.iter().map(|bucket| bucket.value_sum).sum();
    let (is_counter, is_state) = (kind == SeriesKind::Counter, kind == SeriesKind::State);
    SeriesChartPoint {
        ts,
        end_ts,
        reading_count,
        min: statistics.iter().filter_map(|bucket| bucket.min_value).reduce(f64::min),
        mean: (reading_count > 0).then(|| value_sum / reading_count as f64),
        max: statistics.iter().filter_map(|bucket| bucket.max_value).reduce(f64::max),
        increase: is_counter.then(|| totals.iter().map(|bucket| bucket.increase).sum()),
        running_ms: is_state.then(|| totals.iter().map(|bucket| bucket.running_ms).sum()),
        downtime_ms: is_state.then(|| totals.iter().map(|bucket| bucket.downtime_ms).sum()),
    }
}

pub async fn build_chart(
    state: &AppState,
    device: &Device,
    series: Series,
    buckets: &Buckets,
) -> ApiResult<SeriesChart> {
    let now = state.now();
    let statistics = load_statistics(state, series.id, buckets).await?;
    let segments = match series.kind {
        SeriesKind::Gauge => Vec::new(),
        _ => load_segments(state, series.id, buckets, now).await?,
    };
    let offline_timeout = TimeDelta::minutes(device.offline_timeout_minutes.into());
    let totals = compute_totals(&segments, buckets, offline_timeout, now);

    let mut points: Vec<_> = (0..buckets.get_count())
        .map(|index| {
            let interval = buckets.get_interval(index);
            build_point(series.kind, interval, &statistics[index..=index], &totals[index..=index])
        })
        .collect();
    let mut summary = build_point(series.kind, buckets.get_span(), &statistics, &totals);
    if is_direction_in_degrees(&series) {
        let sums = load_direction_sums(state, series.id, buckets).await?;
        for bucket in &sums {
            points[bucket.bucket_index as usize].mean =
                compute_mean_direction(std::slice::from_ref(bucket));
        }
        summary.mean = compute_mean_direction(&sums);
    }
    let limits = Limits::from_thresholds(&device.thresholds, &series);
    Ok(SeriesChart {
        device_name: device.name.clone(),
        threshold_min: limits.min,
        threshold_max: limits.max,
        points,
        summary,
        series,
    })
}
