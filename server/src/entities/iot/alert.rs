use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "alerts")]
#[serde(rename_all = "camelCase")]
#[schema(as = AlertFields)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    pub device_id: Uuid,
    pub metric: String,
    pub unit: String,
    /// The value that opened the alert.
    pub value: f64,
    /// The value furthest beyond `limitValue`.
    pub peak_value: f64,
    pub direction: AlertDirection,
    pub limit_value: f64,
    pub state: AlertState,
    /// The timestamp of the opening reading, capped at its time of receipt.
    pub opened_at: Timestamp,
    #[schema(required)]
    pub acknowledged_at: Option<Timestamp>,
    #[schema(required)]
    pub closed_at: Option<Timestamp>,
    #[schema(required)]
    pub close_reason: Option<AlertCloseReason>,
    /// The start of the current run of readings in range.
    #[schema(required)]
    pub in_range_since: Option<Timestamp>,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum AlertState {
    Open,
    Acknowledged,
    Closed,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum AlertDirection {
    Above,
    Below,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum AlertCloseReason {
    Manual,
    Recovered,
    ThresholdRemoved,
    DeviceArchived,
    SeriesDeleted,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
