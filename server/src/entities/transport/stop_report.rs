use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::stop::{StopKind, StopStatus};
use crate::time::Timestamp;

/// The stop results of a trip that was driven offline and then refused.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "stop_reports")]
#[serde(rename_all = "camelCase")]
#[schema(as = StopReport)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    pub trip_id: Uuid,
    /// The trip's plate and planned date, which name the report in the audit log.
    #[serde(skip)]
    pub trip_label: String,
    pub driver_id: Uuid,
    pub driver_name: String,
    /// The member who sent the report.
    pub membership_id: Uuid,
    /// The `code` of the problem with which the trip was refused.
    #[schema(required)]
    pub refusal_code: Option<String>,
    #[schema(required)]
    pub note: Option<String>,
    pub started_at: Timestamp,
    pub ended_at: Timestamp,
    pub results: StopResults,
    pub status: StopReportStatus,
    /// When a manager applied or dismissed the report.
    #[schema(required)]
    pub resolved_at: Option<Timestamp>,
    pub created_at: Timestamp,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
pub struct StopResults(pub Vec<StopResult>);

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StopResult {
    pub stop_id: Uuid,
    pub kind: StopKind,
    pub address: String,
    /// `delivered` or `failed`.
    pub status: StopStatus,
    #[schema(required)]
    pub fail_reason: Option<String>,
    #[schema(required)]
    pub recipient_name: Option<String>,
    #[schema(required)]
    pub arrived_at: Option<Timestamp>,
    pub completed_at: Timestamp,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum StopReportStatus {
    Pending,
    Applied,
    Dismissed,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
