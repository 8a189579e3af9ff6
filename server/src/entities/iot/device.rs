use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "devices")]
#[serde(rename_all = "camelCase")]
#[schema(as = DeviceFields)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    pub name: String,
    pub r#type: DeviceType,
    /// The id of a plot or of a vehicle.
    #[schema(required)]
    pub link_id: Option<Uuid>,
    #[schema(required)]
    pub link_type: Option<DeviceLinkType>,
    #[schema(required)]
    pub group_name: Option<String>,
    pub thresholds: Thresholds,
    pub offline_timeout_minutes: i32,
    /// LoRaWAN DevEUI as 16 uppercase hexadecimal digits.
    #[schema(required)]
    pub dev_eui: Option<String>,
    pub speed_unit: SpeedUnit,
    #[serde(skip)]
    pub token_hash: Vec<u8>,
    /// When the current token was created. Its change is the audit record of a rotation.
    #[serde(rename = "credentialIssuedAt")]
    pub token_issued_at: Timestamp,
    /// When the server last received data from the device.
    #[schema(required)]
    pub last_seen: Option<Timestamp>,
    /// True once the offline check has reported the current outage.
    #[serde(skip)]
    pub offline_reported: bool,
    pub archived: bool,
    pub created_at: Timestamp,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum DeviceType {
    Soil,
    Weather,
    Tank,
    Machine,
    Tracker,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum DeviceLinkType {
    Plot,
    Vehicle,
}

/// The unit of `speed` in a tracker's query or form, which the OsmAnd protocol does not transmit.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum SpeedUnit {
    Knots,
    MetresPerSecond,
    KilometresPerHour,
}

/// The permitted range of a metric. A value equal to a limit is in range.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Threshold {
    pub metric: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub min: Option<f64>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub max: Option<f64>,
    /// The unit of `min` and `max`; the unit of the series when absent.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub unit: Option<String>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
pub struct Thresholds(pub Vec<Threshold>);

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
