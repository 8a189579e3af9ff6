use serde::{Deserialize, Serialize};
use serde_with::rust::{double_option, unwrap_or_skip};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationErrors};

use super::MAX_STOP_COUNT;
use crate::entities::transport::stop::{self, StopKind, StopStatus};
use crate::entities::transport::trip;
use crate::http::{Text, apply_change, apply_text_change, convert_optional_text};
use crate::time::Timestamp;
use crate::transport::state_machine::ResultChange;
use crate::transport::time_of_day::{TimeOfDay, apply_time_change};

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewTripStop {
    pub id: Option<Uuid>,
    /// The stop's number, from 1. By default it follows the other stops.
    seq: Option<i32>,
    /// Defaults to `delivery`.
    kind: Option<StopKind>,
    #[validate(length(min = 1, max = 500))]
    address: Text,
    #[validate(range(min = -90.0, max = 90.0))]
    lat: f64,
    #[validate(range(min = -180.0, max = 180.0))]
    lon: f64,
    customer_id: Option<Uuid>,
    plot_id: Option<Uuid>,
    window_start_time: Option<TimeOfDay>,
    window_end_time: Option<TimeOfDay>,
    #[validate(length(max = 2000))]
    note: Option<Text>,
    #[validate(range(min = 0.0, max = 1_000_000.0))]
    load_kg: Option<f64>,
    /// The failed stop of which this one is another attempt. That stop then leaves the dashboard.
    retry_of_stop_id: Option<Uuid>,
}

impl NewTripStop {
    pub fn into_stop(self, trip: &trip::Model, now: Timestamp) -> stop::Model {
        stop::Model {
            id: self.id.unwrap_or_else(Uuid::now_v7),
            company_id: trip.company_id,
            trip_id: trip.id,
            seq: self.seq.unwrap_or(i32::MAX),
            kind: self.kind.unwrap_or(StopKind::Delivery),
            address: self.address.into(),
            lat: self.lat,
            lon: self.lon,
            customer_id: self.customer_id,
            plot_id: self.plot_id,
            window_start_time: self.window_start_time.map(String::from),
            window_end_time: self.window_end_time.map(String::from),
            note: convert_optional_text(self.note),
            load_kg: self.load_kg,
            retry_of_stop_id: self.retry_of_stop_id,
            status: StopStatus::Pending,
            fail_reason: None,
            failure_dismissed: false,
            recipient_name: None,
            arrived_at: None,
            completed_at: None,
            deleted: false,
            created_at: now,
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewStop {
    pub trip_id: Uuid,
    #[serde(flatten)]
    pub fields: NewTripStop,
}

/// A derived implementation would prefix each error's path with `fields`.
impl Validate for NewStop {
    fn validate(&self) -> Result<(), ValidationErrors> {
        self.fields.validate()
    }
}

/// A driver sets `status`, `failReason` and `recipientName`; managers set any field.
#[derive(Default, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StopChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    status: Option<StopStatus>,
    /// Required with the status `failed`, and ignored with any other.
    #[serde(default, with = "double_option")]
    #[validate(length(max = 500))]
    fail_reason: Option<Option<Text>>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 200))]
    recipient_name: Option<Option<Text>>,
    /// Can also be set after the trip has ended.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    pub failure_dismissed: Option<bool>,
    /// Moves the stop to this number and renumbers the others.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    seq: Option<i32>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    kind: Option<StopKind>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = 500))]
    address: Option<Text>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(range(min = -90.0, max = 90.0))]
    lat: Option<f64>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(range(min = -180.0, max = 180.0))]
    lon: Option<f64>,
    #[serde(default, with = "double_option")]
    customer_id: Option<Option<Uuid>>,
    #[serde(default, with = "double_option")]
    plot_id: Option<Option<Uuid>>,
    #[serde(default, with = "double_option")]
    window_start_time: Option<Option<TimeOfDay>>,
    #[serde(default, with = "double_option")]
    window_end_time: Option<Option<TimeOfDay>>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 2000))]
    note: Option<Option<Text>>,
    #[serde(default, with = "double_option")]
    #[validate(range(min = 0.0, max = 1_000_000.0))]
    load_kg: Option<Option<f64>>,
    /// `false` restores a deleted stop.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    deleted: Option<bool>,
}

impl StopChanges {
    pub fn for_deletion() -> Self {
        Self { deleted: Some(true), ..Self::default() }
    }

    pub fn get_result_change(&self) -> ResultChange {
        ResultChange {
            status: self.status,
            fail_reason: self.fail_reason.clone().map(convert_optional_text),
            recipient_name: self.recipient_name.clone().map(convert_optional_text),
        }
    }

    /// Applies the fields that can change only while the stop is pending.
    pub fn apply_plan_to(self, mut stop: stop::Model) -> stop::Model {
        apply_change(&mut stop.seq, self.seq);
        apply_change(&mut stop.kind, self.kind);
        apply_change(&mut stop.address, self.address);
        apply_change(&mut stop.lat, self.lat);
        apply_change(&mut stop.lon, self.lon);
        apply_change(&mut stop.customer_id, self.customer_id);
        apply_change(&mut stop.plot_id, self.plot_id);
        apply_time_change(&mut stop.window_start_time, self.window_start_time);
        apply_time_change(&mut stop.window_end_time, self.window_end_time);
        apply_text_change(&mut stop.note, self.note);
        apply_change(&mut stop.load_kg, self.load_kg);
        apply_change(&mut stop.deleted, self.deleted);
        stop
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StopOrder {
    /// Pending stops in their new order. They exchange their numbers; other stops keep theirs.
    #[validate(length(min = 1, max = MAX_STOP_COUNT))]
    pub stop_ids: Vec<Uuid>,
}
