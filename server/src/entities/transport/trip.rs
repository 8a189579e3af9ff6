use chrono::NaiveDate;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::position::TrackPoint;
use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "trips")]
#[serde(rename_all = "camelCase")]
#[schema(as = TripFields)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    #[schema(required)]
    pub customer_id: Option<Uuid>,
    pub vehicle_id: Uuid,
    pub driver_id: Uuid,
    /// A cascading foreign key keeps this equal to the driver's `membership_id`.
    #[serde(skip)]
    pub driver_membership_id: Uuid,
    /// Drivers who were assigned earlier, and may therefore send a stop report.
    #[serde(skip)]
    pub former_driver_ids: Vec<Uuid>,
    pub planned_date: NaiveDate,
    /// `HH:MM` in the company's time zone.
    #[schema(required)]
    pub planned_start_time: Option<String>,
    /// `HH:MM`; a time before `plannedStartTime` is on the next day.
    #[schema(required)]
    pub planned_end_time: Option<String>,
    /// The planned start, or the end of the planned day for a trip without a start time.
    #[serde(skip)]
    pub sort_time: DateTime,
    /// The plate and the planned date, which name the trip in the audit log.
    #[serde(skip)]
    pub label: String,
    #[schema(required)]
    pub note: Option<String>,
    pub status: TripStatus,
    #[schema(required)]
    pub started_at: Option<Timestamp>,
    #[schema(required)]
    pub ended_at: Option<Timestamp>,
    /// Set when a manager ended the trip early.
    #[schema(required)]
    pub abort_reason: Option<String>,
    /// Whether the driver's phone shares its location; null until the trip starts.
    #[schema(required)]
    pub location_available: Option<bool>,
    // The next three columns are derived from positions, which are not audited.
    #[serde(skip)]
    pub last_position: Option<TrackPoint>,
    #[serde(skip)]
    pub distance_m: f64,
    /// Stored positions, outliers included.
    #[serde(skip)]
    pub position_count: i32,
    pub created_at: Timestamp,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum TripStatus {
    Planned,
    InProgress,
    Completed,
    Cancelled,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
