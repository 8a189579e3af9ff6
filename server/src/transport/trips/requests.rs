use chrono::NaiveDate;
use serde::Deserialize;
use serde_with::rust::{double_option, unwrap_or_skip};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::assignment::{build_label, get_sort_time};
use crate::entities::transport::trip::{self, TripStatus};
use crate::entities::transport::{driver, stop, vehicle};
use crate::http::{Text, apply_change, apply_text_change, convert_optional_text, validate_date};
use crate::time::Timestamp;
use crate::transport::stops::{MAX_STOP_COUNT, NewTripStop};
use crate::transport::time_of_day::{TimeOfDay, apply_time_change};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewTrip {
    pub id: Option<Uuid>,
    customer_id: Option<Uuid>,
    pub vehicle_id: Uuid,
    pub driver_id: Uuid,
    #[validate(custom(function = validate_date))]
    planned_date: NaiveDate,
    planned_start_time: Option<TimeOfDay>,
    planned_end_time: Option<TimeOfDay>,
    #[validate(length(max = 2000))]
    note: Option<Text>,
    /// 1 to 200 stops, in driving order unless they have a `seq`.
    #[validate(length(min = 1, max = MAX_STOP_COUNT), nested)]
    stops: Vec<NewTripStop>,
}

impl NewTrip {
    pub fn into_records(
        self,
        id: Uuid,
        vehicle: &vehicle::Model,
        driver: &driver::Model,
        now: Timestamp,
    ) -> (trip::Model, Vec<stop::Model>) {
        let planned_start_time = self.planned_start_time.map(String::from);
        let trip = trip::Model {
            id,
            company_id: vehicle.company_id,
            customer_id: self.customer_id,
            vehicle_id: vehicle.id,
            driver_id: driver.id,
            driver_membership_id: driver.membership_id,
            former_driver_ids: Vec::new(),
            planned_date: self.planned_date,
            sort_time: get_sort_time(self.planned_date, planned_start_time.as_deref()),
            planned_start_time,
            planned_end_time: self.planned_end_time.map(String::from),
            label: build_label(vehicle, self.planned_date),
            note: convert_optional_text(self.note),
            status: TripStatus::Planned,
            started_at: None,
            ended_at: None,
            abort_reason: None,
            location_available: None,
            last_position: None,
            distance_m: 0.0,
            position_count: 0,
            created_at: now,
        };
        let mut stops: Vec<_> =
            self.stops.into_iter().map(|stop| stop.into_stop(&trip, now)).collect();
        // `stops` keeps the request's order, to which the indexes in field errors refer.
        let mut driving_order: Vec<_> = stops.iter_mut().collect();
        driving_order.sort_by_key(|stop| stop.seq);
        for (stop, seq) in driving_order.into_iter().zip(1..) {
            stop.seq = seq;
        }
        (trip, stops)
    }
}

/// Stops are changed through `/stops`, and the status through the trip's actions.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripChanges {
    /// Anything but the current status gives 409 `status_not_editable`.
    #[schema(nullable = false)]
    pub status: Option<TripStatus>,
    #[serde(default, with = "double_option")]
    customer_id: Option<Option<Uuid>>,
    /// Only while the trip is planned.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    vehicle_id: Option<Uuid>,
    /// Only while the trip is planned.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    driver_id: Option<Uuid>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(custom(function = validate_date))]
    planned_date: Option<NaiveDate>,
    #[serde(default, with = "double_option")]
    planned_start_time: Option<Option<TimeOfDay>>,
    #[serde(default, with = "double_option")]
    planned_end_time: Option<Option<TimeOfDay>>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 2000))]
    note: Option<Option<Text>>,
    /// Set by the assigned driver after the start. Every other field is set by managers.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    pub location_available: Option<bool>,
}

impl TripChanges {
    /// Applies the fields that managers set.
    pub fn apply_plan_to(self, mut trip: trip::Model) -> trip::Model {
        apply_change(&mut trip.customer_id, self.customer_id);
        apply_change(&mut trip.vehicle_id, self.vehicle_id);
        apply_change(&mut trip.driver_id, self.driver_id);
        apply_change(&mut trip.planned_date, self.planned_date);
        apply_time_change(&mut trip.planned_start_time, self.planned_start_time);
        apply_time_change(&mut trip.planned_end_time, self.planned_end_time);
        apply_text_change(&mut trip.note, self.note);
        trip.sort_time = get_sort_time(trip.planned_date, trip.planned_start_time.as_deref());
        trip
    }
}
