//! The figures of a group of stops.

use std::cmp::Reverse;
use std::collections::BTreeMap;

use chrono::NaiveDate;
use sea_orm::FromQueryResult;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::transport::stop::StopStatus;
use crate::entities::transport::trip::TripStatus;

const MAX_REASON_COUNT: usize = 10;

#[derive(FromQueryResult)]
pub struct PeriodStop {
    trip_id: Uuid,
    trip_status: TripStatus,
    trip_distance_m: f64,
    trip_stop_count: i64,
    pub planned_date: NaiveDate,
    pub driver_id: Uuid,
    pub vehicle_id: Uuid,
    pub customer_id: Option<Uuid>,
    status: StopStatus,
    fail_reason: Option<String>,
    normalized_fail_reason: Option<String>,
}

#[derive(Serialize, ToSchema)]
struct FailureReason {
    /// The most frequent spelling; reasons are compared without case and accents.
    reason: String,
    count: i64,
}

/// The ten most frequent reasons.
#[derive(Default, Serialize, ToSchema)]
struct FailureReasons(Vec<FailureReason>);

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TransportFigures {
    /// A record's id, or a day's date. Null for the stops without a customer.
    #[schema(required)]
    id: Option<String>,
    /// The name of the driver or customer, or the vehicle's plate.
    #[schema(required)]
    name: Option<String>,
    /// Without cancelled trips.
    trip_count: i64,
    completed_trip_count: i64,
    cancelled_trip_count: i64,
    /// Completed trips without a track. `distanceKm` lacks their distance.
    untracked_trip_count: i64,
    /// A customer has the share of each trip that its stops have.
    distance_km: f64,
    pub stop_count: i64,
    delivered_count: i64,
    failed_count: i64,
    /// Delivered stops among those with a result, from 0 to 1.
    #[schema(required)]
    delivery_rate: Option<f64>,
    failure_reasons: FailureReasons,
}

#[derive(Default)]
pub struct StopGroup {
    counts: TransportFigures,
    last_trip_id: Option<Uuid>,
    distance_m: f64,
    /// The number of failed stops by normalized reason and by spelling.
    spelling_counts: BTreeMap<String, BTreeMap<String, i64>>,
}

impl StopGroup {
    /// The stops of one trip must be added consecutively.
    pub fn add_stop(&mut self, stop: &PeriodStop) {
        let counts = &mut self.counts;
        let is_cancelled = stop.trip_status == TripStatus::Cancelled;
        let is_completed = stop.trip_status == TripStatus::Completed;
        if self.last_trip_id.replace(stop.trip_id) != Some(stop.trip_id) {
            counts.trip_count += i64::from(!is_cancelled);
            counts.cancelled_trip_count += i64::from(is_cancelled);
            counts.completed_trip_count += i64::from(is_completed);
            counts.untracked_trip_count += i64::from(is_completed && stop.trip_distance_m == 0.0);
        }
        counts.stop_count += i64::from(!is_cancelled);
        counts.delivered_count += i64::from(stop.status == StopStatus::Delivered);
        counts.failed_count += i64::from(stop.status == StopStatus::Failed);
        self.distance_m += stop.trip_distance_m / stop.trip_stop_count as f64;
        if let (Some(reason), Some(spelling)) = (&stop.normalized_fail_reason, &stop.fail_reason) {
            let spellings = self.spelling_counts.entry(reason.clone()).or_default();
            *spellings.entry(spelling.clone()).or_default() += 1;
        }
    }

    pub fn get_stop_count(&self) -> i64 {
        self.counts.stop_count
    }

    pub fn into_figures(self, id: Option<impl ToString>, name: Option<String>) -> TransportFigures {
        let TransportFigures { delivered_count, failed_count, .. } = self.counts;
        let result_count = delivered_count + failed_count;
        TransportFigures {
            id: id.map(|id| id.to_string()),
            name,
            distance_km: (self.distance_m / 100.0).round() / 10.0,
            delivery_rate: (result_count > 0).then(|| delivered_count as f64 / result_count as f64),
            failure_reasons: self.rank_reasons(),
            ..self.counts
        }
    }

    fn rank_reasons(&self) -> FailureReasons {
        let reasons = self.spelling_counts.values().filter_map(|spellings| {
            let (spelling, _) = spellings.iter().min_by_key(|(_, count)| Reverse(**count))?;
            Some(FailureReason { reason: spelling.clone(), count: spellings.values().sum() })
        });
        let mut reasons: Vec<_> = reasons.collect();
        reasons.sort_by_key(|reason| Reverse(reason.count));
        reasons.truncate(MAX_REASON_COUNT);
        FailureReasons(reasons)
    }
}
