use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "stops")]
#[serde(rename_all = "camelCase")]
#[schema(as = StopFields)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    pub trip_id: Uuid,
    /// The stop's number in its trip, from 1 and without gaps.
    pub seq: i32,
    pub kind: StopKind,
    pub address: String,
    pub lat: f64,
    pub lon: f64,
    /// Null when the trip's customer applies.
    #[schema(required)]
    pub customer_id: Option<Uuid>,
    #[schema(required)]
    pub plot_id: Option<Uuid>,
    /// `HH:MM` in the company's time zone.
    #[schema(required)]
    pub window_start_time: Option<String>,
    /// `HH:MM`; a time before `windowStartTime` is on the next day.
    #[schema(required)]
    pub window_end_time: Option<String>,
    #[schema(required)]
    pub note: Option<String>,
    #[schema(required)]
    pub load_kg: Option<f64>,
    /// The failed stop of which this one is another attempt.
    #[schema(required)]
    pub retry_of_stop_id: Option<Uuid>,
    pub status: StopStatus,
    #[schema(required)]
    pub fail_reason: Option<String>,
    /// True when a manager decided that the failure needs no further attempt.
    pub failure_dismissed: bool,
    #[schema(required)]
    pub recipient_name: Option<String>,
    #[schema(required)]
    pub arrived_at: Option<Timestamp>,
    /// When the stop was delivered or failed.
    #[schema(required)]
    pub completed_at: Option<Timestamp>,
    pub deleted: bool,
    pub created_at: Timestamp,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum StopKind {
    Delivery,
    Pickup,
}

/// A pickup with the status `delivered` was collected.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum StopStatus {
    Pending,
    Arrived,
    Delivered,
    Failed,
}

impl StopStatus {
    pub fn is_completed(self) -> bool {
        matches!(self, Self::Delivered | Self::Failed)
    }
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
