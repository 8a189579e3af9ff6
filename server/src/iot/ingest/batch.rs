//! Assigns validated readings to series, and derives each series' latest value.

use chrono::{DateTime, TimeDelta};
use sea_orm::FromQueryResult;
use uuid::Uuid;

use super::result::RejectionCode;
use super::validation::ValidReading;
use crate::entities::iot::device::Thresholds;
use crate::entities::iot::series::Model as Series;
use crate::iot::limits::Limits;
use crate::iot::metrics::{MAX_METRICS_PER_DEVICE, get_default_kind, is_same_metric};
use crate::iot::units::convert_value;
use crate::time::Timestamp;

/// A timestamp further ahead of the server's clock than this comes from a fast clock.
const CLOCK_TOLERANCE: TimeDelta = TimeDelta::minutes(1);
const EPOCH: Timestamp = Timestamp(DateTime::UNIX_EPOCH);
/// The id of a series that has no row yet.
pub const UNSAVED_SERIES_ID: i64 = 0;

#[derive(FromQueryResult)]
pub struct LockedDevice {
    pub id: Uuid,
    pub company_id: Uuid,
    pub name: String,
    pub thresholds: Thresholds,
    /// True when the device was offline or had never reported.
    pub came_online: bool,
}

pub struct Sample {
    pub ts: Timestamp,
    /// In the unit of the series.
    pub value: f64,
    /// Index of the sample's request in the commit.
    pub request_index: usize,
}

/// The readings of one series in one commit.
pub struct SeriesBatch<'a> {
    pub device_name: &'a str,
    /// Its latest value is the one from before this commit.
    pub series: Series,
    pub limits: Limits,
    pub has_unresolved_alert: bool,
    pub samples: Vec<Sample>,
}

impl<'a> SeriesBatch<'a> {
    pub fn new(device: &'a LockedDevice, series: Series, has_unresolved_alert: bool) -> Self {
        let limits = Limits::from_thresholds(&device.thresholds, &series);
        Self {
            device_name: &device.name,
            series,
            limits,
            has_unresolved_alert,
            samples: Vec::new(),
        }
    }

    /// Puts the samples in time order and keeps the first of those with equal timestamps.
    pub fn sort_samples(&mut self) {
        self.samples.sort_by_key(|sample| sample.ts);
        self.samples.dedup_by_key(|sample| sample.ts);
    }

    pub fn get_max_ts(&self) -> Timestamp {
        self.samples.iter().map(|sample| sample.ts).fold(self.series.max_ts, Ord::max)
    }

    pub fn affects_alerts(&self) -> bool {
        self.samples.iter().any(|sample| {
            self.has_unresolved_alert || self.limits.find_violation(sample.value).is_some()
        })
    }

    /// Returns the series with its new latest value, or `None` when every sample is late.
    pub fn advance_series(&self, now: Timestamp) -> Option<Series> {
        let newest = self.samples.last().filter(|sample| sample.ts >= self.series.late_before)?;
        // A reading from a fast clock must not make the next correct reading late.
        let is_clock_fast = newest.ts > now + CLOCK_TOLERANCE;
        let late_before = if is_clock_fast { now - CLOCK_TOLERANCE } else { newest.ts.min(now) };
        Some(Series {
            latest_value: newest.value,
            latest_ts: newest.ts.min(now),
            late_before: late_before.max(self.series.late_before),
            ..self.series.clone()
        })
    }

    /// Returns the time of receipt, moved forward as needed to be neither a duplicate nor late.
    fn assign_timestamp(&mut self, now: Timestamp) -> Timestamp {
        let last_used = self.series.last_assigned_ts.max(self.series.late_before);
        self.series.last_assigned_ts = now.max(last_used + TimeDelta::milliseconds(1));
        self.series.last_assigned_ts
    }
}

/// A batch for every series of one device.
pub struct DeviceBatch<'a> {
    pub device: &'a LockedDevice,
    pub batches: Vec<SeriesBatch<'a>>,
}

impl<'a> DeviceBatch<'a> {
    pub fn add_reading(
        &mut self,
        reading: &ValidReading,
        request_index: usize,
        now: Timestamp,
    ) -> Result<(), RejectionCode> {
        let device = self.device;
        let batch = self.find_or_add_batch(reading)?;
        // A reading without a unit is in the unit of its series, so the first stated unit names it.
        if batch.series.unit.is_empty() && !reading.unit.is_empty() {
            batch.series.unit.clone_from(&reading.unit);
            batch.limits = Limits::from_thresholds(&device.thresholds, &batch.series);
        }
        let value = match reading.unit.as_str() {
            "" => reading.value,
            unit => convert_value(reading.value, unit, &batch.series.unit)
                .ok_or(RejectionCode::UnitMismatch)?,
        };
        let ts = reading.ts.unwrap_or_else(|| batch.assign_timestamp(now));
        batch.samples.push(Sample { ts, value, request_index });
        Ok(())
    }

    fn find_or_add_batch(
        &mut self,
        reading: &ValidReading,
    ) -> Result<&mut SeriesBatch<'a>, RejectionCode> {
        let series_count = self.batches.len();
        let index = self
            .batches
            .iter()
            .position(|batch| is_same_metric(&batch.series.metric, &reading.metric));
        if index.is_none() {
            if series_count as u64 >= MAX_METRICS_PER_DEVICE {
                return Err(RejectionCode::TooManyMetrics);
            }
            self.batches.push(SeriesBatch::new(
                self.device,
                build_series(self.device, reading),
                false,
            ));
        }
        Ok(&mut self.batches[index.unwrap_or(series_count)])
    }
}

/// The unit is that of `first_reading`, or else that of the metric's threshold.
fn build_series(device: &LockedDevice, first_reading: &ValidReading) -> Series {
    let ValidReading { metric, unit, kind, .. } = first_reading;
    let threshold_unit =
        device.thresholds.find_by_metric(metric).and_then(|threshold| threshold.unit.as_ref());
    Series {
        id: UNSAVED_SERIES_ID,
        public_id: Uuid::now_v7(),
        company_id: device.company_id,
        device_id: device.id,
        metric: metric.clone(),
        unit: threshold_unit.filter(|_| unit.is_empty()).unwrap_or(unit).clone(),
        kind: kind.unwrap_or_else(|| get_default_kind(metric)),
        latest_value: first_reading.value,
        latest_ts: EPOCH,
        max_ts: EPOCH,
        late_before: EPOCH,
        last_assigned_ts: EPOCH,
    }
}
