use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::Timestamp;

/// One metric of one device.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "series")]
#[serde(rename_all = "camelCase")]
#[schema(as = Series)]
pub struct Model {
    /// An integer, to keep the rows of `readings` narrow.
    #[sea_orm(primary_key)]
    #[serde(skip)]
    pub id: i64,
    #[serde(rename = "id")]
    pub public_id: Uuid,
    #[serde(skip)]
    pub company_id: Uuid,
    pub device_id: Uuid,
    pub metric: String,
    /// Empty when the metric has no unit.
    pub unit: String,
    pub kind: SeriesKind,
    pub latest_value: f64,
    /// The timestamp of `latestValue`, capped at its time of receipt.
    pub latest_ts: Timestamp,
    /// The greatest timestamp among the stored readings.
    #[serde(skip)]
    pub max_ts: Timestamp,
    /// A reading with an earlier timestamp is late.
    #[serde(skip)]
    pub late_before: Timestamp,
    /// The last timestamp that the server assigned to a reading that had none.
    #[serde(skip)]
    pub last_assigned_ts: Timestamp,
}

/// A `gauge` is a measured level, a `counter` a cumulative total that may reset, and a `state` is
/// zero while stopped and any other value while running.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum SeriesKind {
    Gauge,
    Counter,
    State,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
