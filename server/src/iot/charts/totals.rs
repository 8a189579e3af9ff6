//! Totals that depend on the order of readings: a counter's increase and a state's durations.

use chrono::TimeDelta;
use sea_orm::FromQueryResult;

use super::buckets::{Buckets, HOUR};
use crate::time::Timestamp;

/// Consecutive readings within one bucket and one hour, as `summarize_segment()` returns them.
#[derive(FromQueryResult)]
pub struct Segment {
    first_ts: Timestamp,
    first_value: f64,
    last_ts: Timestamp,
    last_value: f64,
    increase: f64,
    running_ms: i64,
}

#[derive(Clone, Default)]
pub struct BucketTotals {
    pub increase: f64,
    pub running_ms: i64,
    pub downtime_ms: i64,
}

/// A counter that falls has restarted from zero.
pub fn compute_increase(previous_value: f64, value: f64) -> f64 {
    if value < previous_value { value.max(0.0) } else { value - previous_value }
}

/// Adds up `segments`, which are in time order, and the gaps between them. A state lasts until the
/// next reading, but no longer than the greater of `offline_timeout` and one hour.
pub fn compute_totals(
    segments: &[Segment],
    buckets: &Buckets,
    offline_timeout: TimeDelta,
    now: Timestamp,
) -> Vec<BucketTotals> {
    let mut totals = vec![BucketTotals::default(); buckets.get_count()];
    let mut previous_value = None;
    for (segment_index, segment) in segments.iter().enumerate() {
        if let Some(bucket_index) = buckets.find_index(segment.first_ts) {
            let bucket = &mut totals[bucket_index];
            let duration = segment.last_ts - segment.first_ts;
            bucket.increase += segment.increase
                + previous_value.map_or(0.0, |value| compute_increase(value, segment.first_value));
            bucket.running_ms += segment.running_ms;
            bucket.downtime_ms += duration.num_milliseconds() - segment.running_ms;
        }
        previous_value = Some(segment.last_value);

        let next_ts = segments.get(segment_index + 1).map_or(now, |next| next.first_ts);
        let gap_end = next_ts.min(segment.last_ts + offline_timeout.max(HOUR));
        add_gap_durations(&mut totals, buckets, segment, gap_end);
    }
    totals
}

/// Extends the last state of `segment` to `gap_end`, across bucket boundaries.
fn add_gap_durations(
    totals: &mut [BucketTotals],
    buckets: &Buckets,
    segment: &Segment,
    gap_end: Timestamp,
) {
    let (range_start, _) = buckets.get_span();
    let mut start = segment.last_ts.max(range_start);
    while start < gap_end
        && let Some(index) = buckets.find_index(start)
    {
        let (_, bucket_end) = buckets.get_interval(index);
        let duration_ms = (gap_end.min(bucket_end) - start).num_milliseconds();
        if segment.last_value == 0.0 {
            totals[index].downtime_ms += duration_ms;
        } else {
            totals[index].running_ms += duration_ms;
        }
        start = bucket_end;
    }
}
