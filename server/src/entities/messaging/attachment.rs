use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "attachments")]
#[serde(rename_all = "camelCase")]
#[schema(as = Attachment)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    pub target_type: AttachmentTargetType,
    pub target_id: Uuid,
    /// Set when the target is a stop.
    #[schema(required)]
    pub trip_id: Option<Uuid>,
    pub kind: AttachmentKind,
    /// The uploader's membership.
    pub membership_id: Uuid,
    /// True for an upload by a former driver of the trip. The stop lists it once that driver's
    /// stop report is applied.
    pub requires_report: bool,
    #[serde(skip)]
    pub storage_key: String,
    pub width: i32,
    pub height: i32,
    pub byte_count: i32,
    /// When the uploader added the image.
    pub at: Timestamp,
    pub deleted: bool,
    pub created_at: Timestamp,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum AttachmentTargetType {
    Comment,
    Phenology,
    Task,
    Stop,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum AttachmentKind {
    Photo,
    Signature,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
