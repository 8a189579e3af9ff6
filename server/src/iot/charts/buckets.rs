//! Divides a chart's range into buckets.

use chrono::{DurationRound, TimeDelta};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::entities::iot::series::SeriesKind;
use crate::time::{Timestamp, get_day_start};

pub const HOUR: TimeDelta = TimeDelta::hours(1);

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
pub enum ChartRange {
    #[serde(rename = "24h")]
    Day,
    #[serde(rename = "7d")]
    Week,
    #[serde(rename = "30d")]
    Month,
    #[serde(rename = "1y")]
    Year,
}

/// Consecutive half-open intervals. The last one contains the current time.
pub struct Buckets {
    pub boundaries: Vec<Timestamp>,
}

pub fn truncate_timestamp(ts: Timestamp, step: TimeDelta) -> Timestamp {
    ts.0.duration_trunc(step).map_or(ts, Timestamp)
}

impl Buckets {
    /// Totals use the hours and days of `time_zone`. Gauges use finer buckets aligned to UTC.
    pub fn new(range: ChartRange, kind: SeriesKind, now: Timestamp, time_zone: Tz) -> Self {
        let today = now.to_date(time_zone);
        let divide_by_step = |day_count: i64, step: TimeDelta| {
            let step_count = TimeDelta::days(day_count).num_minutes() / step.num_minutes();
            let current_start = truncate_timestamp(now, step);
            Self::from_offsets(step_count as i32 + 1, |offset| current_start + step * offset)
        };
        let divide_by_day = |day_count| {
            Self::from_offsets(day_count, |offset| {
                get_day_start(today + TimeDelta::days(offset.into()), time_zone)
            })
        };
        match (range, kind) {
            (ChartRange::Day, SeriesKind::Gauge) => divide_by_step(1, TimeDelta::minutes(15)),
            (ChartRange::Week, SeriesKind::Gauge) => divide_by_step(7, HOUR),
            (ChartRange::Month, SeriesKind::Gauge) => divide_by_step(30, HOUR * 6),
            (ChartRange::Day, _) => {
                let day_start = get_day_start(today, time_zone);
                let hour_start = day_start + TimeDelta::hours((now - day_start).num_hours());
                Self::from_offsets(24, |offset| hour_start + HOUR * offset)
            }
            (ChartRange::Week, _) => divide_by_day(7),
            (ChartRange::Month, _) => divide_by_day(30),
            (ChartRange::Year, _) => divide_by_day(365),
        }
    }

    /// `get_start` returns the start of the bucket at an offset from the current one.
    fn from_offsets(bucket_count: i32, get_start: impl Fn(i32) -> Timestamp) -> Self {
        Self { boundaries: (1 - bucket_count..=1).map(get_start).collect() }
    }

    pub fn get_count(&self) -> usize {
        self.boundaries.len() - 1
    }

    pub fn get_interval(&self, index: usize) -> (Timestamp, Timestamp) {
        (self.boundaries[index], self.boundaries[index + 1])
    }

    pub fn get_span(&self) -> (Timestamp, Timestamp) {
        (self.boundaries[0], self.boundaries[self.get_count()])
    }

    pub fn find_index(&self, ts: Timestamp) -> Option<usize> {
        let index = self.boundaries.partition_point(|boundary| *boundary <= ts).checked_sub(1)?;
        (index < self.get_count()).then_some(index)
    }

    /// Returns the UTC hours that a boundary cuts. The hourly rollup cannot serve them.
    pub fn list_split_hours(&self) -> Vec<Timestamp> {
        let mut hours: Vec<_> = self
            .boundaries
            .iter()
            .filter_map(|boundary| {
                Some(truncate_timestamp(*boundary, HOUR)).filter(|hour| hour != boundary)
            })
            .collect();
        hours.dedup();
        hours
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_week(kind: SeriesKind, time_zone: Tz) -> Buckets {
        let now = Timestamp("2026-03-29T12:00:00Z".parse().unwrap());
        Buckets::new(ChartRange::Week, kind, now, time_zone)
    }

    #[test]
    fn daylight_saving_day_has_23_hours() {
        let (start, end) = build_week(SeriesKind::Counter, Tz::Europe__Lisbon).get_interval(6);
        assert_eq!(end - start, HOUR * 23);
    }

    #[test]
    fn half_hour_offset_splits_one_hour_per_day_boundary() {
        assert_eq!(build_week(SeriesKind::Counter, Tz::Asia__Kolkata).list_split_hours().len(), 8);
    }

    #[test]
    fn weekly_gauge_needs_only_the_rollup() {
        assert_eq!(build_week(SeriesKind::Gauge, Tz::Asia__Kolkata).list_split_hours(), []);
    }
}
