use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::entities::transport::stop::{self, StopStatus};
use crate::entities::transport::stop_report::{
    Model as StopReport, StopReportStatus, StopResult, StopResults,
};
use crate::entities::transport::{driver, trip};
use crate::http::{ApiError, ApiResult, Text, convert_optional_text};
use crate::time::Timestamp;
use crate::transport::NewPosition;
use crate::transport::stops::MAX_STOP_COUNT;

/// Instants are capped at the arrival time.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewStopReport {
    pub id: Option<Uuid>,
    pub trip_id: Uuid,
    /// The `code` of the problem with which the trip was refused.
    #[validate(length(max = 80))]
    refusal_code: Option<Text>,
    #[validate(length(max = 2000))]
    note: Option<Text>,
    /// Defaults to the earliest instant in `results`.
    started_at: Option<Timestamp>,
    /// Defaults to the latest instant in `results`.
    ended_at: Option<Timestamp>,
    #[validate(length(min = 1, max = MAX_STOP_COUNT), nested)]
    results: Vec<NewStopResult>,
    /// Up to 5,000. They become the trip's track if applying the report completes the trip, and
    /// are otherwise discarded when the report is applied or dismissed.
    #[serde(default)]
    #[validate(length(max = 5000))]
    pub positions: Vec<NewPosition>,
}

impl NewStopReport {
    pub fn into_report(
        self,
        id: Uuid,
        trip: &trip::Model,
        stops: &[stop::Model],
        driver: driver::Model,
        now: Timestamp,
    ) -> ApiResult<StopReport> {
        let mut results: Vec<StopResult> = Vec::with_capacity(self.results.len());
        for (index, result) in self.results.into_iter().enumerate() {
            if results.iter().any(|earlier| earlier.stop_id == result.stop_id) {
                return Err(build_result_error(index, "stopId", "duplicate"));
            }
            results.push(result.into_result(index, stops, now)?);
        }
        let instants: Vec<_> = results
            .iter()
            .flat_map(|result| [result.arrived_at, Some(result.completed_at)])
            .chain([self.started_at, self.ended_at])
            .flatten()
            .map(|instant| instant.min(now))
            .collect();
        Ok(StopReport {
            id,
            company_id: trip.company_id,
            trip_id: trip.id,
            trip_label: trip.label.clone(),
            driver_id: driver.id,
            driver_name: driver.name,
            membership_id: driver.membership_id,
            refusal_code: convert_optional_text(self.refusal_code),
            note: convert_optional_text(self.note),
            started_at: instants.iter().copied().min().unwrap_or(now),
            ended_at: instants.iter().copied().max().unwrap_or(now),
            results: StopResults(results),
            status: StopReportStatus::Pending,
            resolved_at: None,
            created_at: now,
        })
    }
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewStopResult {
    stop_id: Uuid,
    /// `delivered` or `failed`.
    status: StopStatus,
    /// Required with the status `failed`.
    #[validate(length(max = 500))]
    fail_reason: Option<Text>,
    #[validate(length(max = 200))]
    recipient_name: Option<Text>,
    arrived_at: Option<Timestamp>,
    completed_at: Timestamp,
}

impl NewStopResult {
    fn into_result(
        self,
        index: usize,
        stops: &[stop::Model],
        now: Timestamp,
    ) -> ApiResult<StopResult> {
        let stop = stops
            .iter()
            .find(|stop| stop.id == self.stop_id)
            .ok_or_else(|| build_result_error(index, "stopId", "not_found"))?;
        let fail_reason = match (self.status, convert_optional_text(self.fail_reason)) {
            (StopStatus::Delivered, _) => None,
            (StopStatus::Failed, Some(reason)) => Some(reason),
            (StopStatus::Failed, None) => {
                return Err(build_result_error(index, "failReason", "required"));
            }
            _ => return Err(build_result_error(index, "status", "invalid")),
        };
        let completed_at = self.completed_at.min(now);
        Ok(StopResult {
            stop_id: stop.id,
            kind: stop.kind,
            address: stop.address.clone(),
            status: self.status,
            fail_reason,
            recipient_name: convert_optional_text(self.recipient_name),
            arrived_at: self.arrived_at.map(|arrived_at| arrived_at.min(completed_at)),
            completed_at,
        })
    }
}

fn build_result_error(index: usize, field: &str, code: &str) -> ApiError {
    ApiError::invalid_field(&format!("results[{index}].{field}"), code)
}
