use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::Timestamp;
use crate::write::{Diff, Units};

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "audit_entries")]
#[serde(rename_all = "camelCase")]
#[schema(as = AuditEntryFields)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    /// Null for a change made by the server.
    #[schema(required)]
    pub user_id: Option<Uuid>,
    pub entity: EntityKind,
    pub entity_id: Uuid,
    /// The record's name after the change.
    pub label: String,
    /// With `parentId`, the record that contains this one, such as a stop's trip.
    #[schema(required)]
    pub parent_entity: Option<EntityKind>,
    #[schema(required)]
    pub parent_id: Option<Uuid>,
    pub action: AuditAction,
    pub diff: Diff,
    pub units: Units,
    /// When the write was stored.
    pub at: Timestamp,
    /// When the user acted; never later than `at`.
    pub occurred_at: Timestamp,
    pub made_offline: bool,
}

/// The type of an audited record.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum EntityKind {
    Alert,
    Attachment,
    Comment,
    Company,
    Customer,
    Device,
    Driver,
    Integration,
    Lot,
    LotAllocation,
    Membership,
    Page,
    Phenology,
    Plot,
    Product,
    Sample,
    Series,
    Site,
    SiteImage,
    Spray,
    Stop,
    StopReport,
    Task,
    Trip,
    User,
    Vehicle,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum AuditAction {
    Create,
    Update,
    Delete,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
