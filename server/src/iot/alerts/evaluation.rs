//! The rules by which readings open, extend and close the alerts of one series.

use chrono::TimeDelta;
use uuid::Uuid;

use super::close_alert;
use crate::entities::iot::alert::{AlertCloseReason, AlertDirection, AlertState, Model as Alert};
use crate::iot::ingest::SeriesBatch;
use crate::iot::limits::Violation;
use crate::time::Timestamp;

const RECOVERY_PERIOD: TimeDelta = TimeDelta::minutes(10);

#[derive(Clone, Copy)]
struct Observation {
    value: f64,
    /// Capped at the time of receipt, so that a fast clock cannot shorten `RECOVERY_PERIOD`.
    measured_at: Timestamp,
    is_late: bool,
}

/// Applies the samples of `batch` to `newest_alert`, the series' unresolved or last closed alert.
/// Returns that alert followed by the alerts that the samples opened.
pub fn evaluate_samples(
    batch: &SeriesBatch,
    newest_alert: Option<Alert>,
    now: Timestamp,
) -> Vec<Alert> {
    let mut alerts = Vec::from_iter(newest_alert);
    for sample in &batch.samples {
        let observation = Observation {
            value: sample.value,
            measured_at: sample.ts.min(now),
            is_late: sample.ts < batch.series.late_before,
        };
        let last_closed_at = alerts.last().and_then(|alert| alert.closed_at);
        let unresolved_alert = alerts.last_mut().filter(|alert| alert.state != AlertState::Closed);
        match (batch.limits.find_violation(sample.value), unresolved_alert) {
            (Some(violation), Some(alert)) => extend_alert(alert, batch, observation, violation),
            (Some(violation), None) => {
                let precedes_closure = observation.is_late
                    && last_closed_at.is_some_and(|closed_at| observation.measured_at <= closed_at);
                if !precedes_closure {
                    alerts.push(open_alert(batch, observation, violation));
                }
            }
            (None, Some(alert)) if !observation.is_late => track_recovery(alert, observation),
            (None, _) => {}
        }
    }
    alerts
}

fn open_alert(batch: &SeriesBatch, observation: Observation, violation: Violation) -> Alert {
    let series = &batch.series;
    let is_back_in_range =
        observation.is_late && batch.limits.find_violation(series.latest_value).is_none();
    Alert {
        id: Uuid::now_v7(),
        company_id: series.company_id,
        device_id: series.device_id,
        metric: series.metric.clone(),
        unit: series.unit.clone(),
        value: observation.value,
        peak_value: observation.value,
        direction: violation.direction,
        limit_value: violation.limit_value,
        state: AlertState::Open,
        opened_at: observation.measured_at,
        acknowledged_at: None,
        closed_at: None,
        close_reason: None,
        in_range_since: is_back_in_range.then_some(series.latest_ts),
    }
}

fn extend_alert(
    alert: &mut Alert,
    batch: &SeriesBatch,
    observation: Observation,
    violation: Violation,
) {
    if !observation.is_late {
        // The alert describes the limit that is exceeded now, also after a swing to the other one.
        alert.direction = violation.direction;
        alert.limit_value = violation.limit_value;
        alert.in_range_since = None;
    } else if observation.measured_at < alert.opened_at {
        return;
    } else if alert.in_range_since.is_some_and(|since| observation.measured_at > since) {
        // Only the latest reading is known to follow this violation.
        alert.in_range_since = Some(batch.series.latest_ts);
    }
    alert.peak_value = match alert.direction {
        AlertDirection::Above => alert.peak_value.max(observation.value),
        AlertDirection::Below => alert.peak_value.min(observation.value),
    };
}

fn track_recovery(alert: &mut Alert, observation: Observation) {
    let in_range_since = *alert.in_range_since.get_or_insert(observation.measured_at);
    if observation.measured_at - in_range_since >= RECOVERY_PERIOD {
        close_alert(alert, AlertCloseReason::Recovered, observation.measured_at);
    }
}
