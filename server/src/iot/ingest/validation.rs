//! Checks readings before they are queued, so that one device's input cannot fail a shared commit.

use chrono::TimeDelta;

use super::result::{RejectedReading, RejectionCode};
use crate::entities::iot::series::SeriesKind;
use crate::iot::metrics::MAX_METRIC_LENGTH;
use crate::iot::units::{MAX_UNIT_LENGTH, normalize_unit};
use crate::time::Timestamp;

pub const MAX_READINGS_PER_REQUEST: usize = 5000;
const MAX_CLOCK_LEAD: TimeDelta = TimeDelta::hours(24);
/// 2000-01-01T00:00:00Z. An earlier timestamp comes from a clock that was never set.
const MIN_TIMESTAMP_MS: i64 = 946_684_800_000;
/// As seconds this is the year 5138; as milliseconds, 1973.
const MAX_TIMESTAMP_IN_SECONDS: i64 = 100_000_000_000;
/// PostgreSQL raises an error when a sum overflows or a mean underflows; these bounds prevent both.
const MAX_MAGNITUDE: f64 = 1e18;
const MIN_MAGNITUDE: f64 = 1e-100;

/// A reading as a decoder returns it.
#[derive(Debug, PartialEq)]
pub struct RawReading {
    pub metric: String,
    pub value: f64,
    /// Empty when the device sent no unit.
    pub unit: String,
    /// Unix milliseconds; `None` means the time of receipt.
    pub ts: Option<i64>,
    /// The kind of the series, if this reading creates it.
    pub kind: Option<SeriesKind>,
}

impl RawReading {
    pub fn new(metric: &str, value: f64, unit: &str, ts: Option<i64>) -> Self {
        Self { metric: metric.to_owned(), value, unit: unit.to_owned(), ts, kind: None }
    }
}

pub type DecodedReading = Result<RawReading, RejectionCode>;

pub struct ValidReading {
    /// Index of the reading in its request.
    pub index: usize,
    pub metric: String,
    pub value: f64,
    pub unit: String,
    pub ts: Option<Timestamp>,
    pub kind: Option<SeriesKind>,
}

pub fn validate_readings(
    readings: Vec<DecodedReading>,
    now: Timestamp,
) -> (Vec<ValidReading>, Vec<RejectedReading>) {
    let mut valid = Vec::with_capacity(readings.len());
    let mut rejected = Vec::new();
    for (index, reading) in readings.into_iter().enumerate() {
        match reading.and_then(|reading| validate_reading(index, reading, now)) {
            Ok(reading) => valid.push(reading),
            Err(code) => rejected.push(RejectedReading { index, code }),
        }
    }
    (valid, rejected)
}

fn validate_reading(
    index: usize,
    reading: RawReading,
    now: Timestamp,
) -> Result<ValidReading, RejectionCode> {
    let (metric, unit) = (reading.metric.trim(), normalize_unit(&reading.unit));
    if metric.is_empty() || !is_valid_text(metric, MAX_METRIC_LENGTH) {
        return Err(RejectionCode::InvalidMetric);
    }
    if !is_valid_text(unit, MAX_UNIT_LENGTH) {
        return Err(RejectionCode::InvalidUnit);
    }
    if reading.value.is_nan() || reading.value.abs() > MAX_MAGNITUDE {
        return Err(RejectionCode::InvalidValue);
    }
    Ok(ValidReading {
        index,
        metric: metric.to_owned(),
        value: if reading.value.abs() < MIN_MAGNITUDE { 0.0 } else { reading.value },
        unit: unit.to_owned(),
        ts: reading.ts.map(|milliseconds| validate_timestamp(milliseconds, now)).transpose()?,
        kind: reading.kind,
    })
}

fn is_valid_text(text: &str, max_length: u64) -> bool {
    text.chars().count() as u64 <= max_length && !text.contains(char::is_control)
}

pub fn validate_timestamp(milliseconds: i64, now: Timestamp) -> Result<Timestamp, RejectionCode> {
    if milliseconds > i64::from(now + MAX_CLOCK_LEAD) {
        Err(RejectionCode::TimestampInFuture)
    } else if (MIN_TIMESTAMP_MS / 1000..MAX_TIMESTAMP_IN_SECONDS).contains(&milliseconds) {
        Err(RejectionCode::TimestampInSeconds)
    } else if milliseconds < MIN_TIMESTAMP_MS {
        Err(RejectionCode::TimestampTooOld)
    } else {
        Timestamp::try_from(milliseconds).map_err(|_| RejectionCode::InvalidTimestamp)
    }
}
