use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "comments")]
#[serde(rename_all = "camelCase")]
#[schema(as = CommentFields)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    #[serde(skip)]
    pub thread_id: Uuid,
    pub target_type: CommentTargetType,
    pub target_id: Uuid,
    /// The comment's number in its thread, in order of arrival.
    pub seq: i32,
    pub user_id: Uuid,
    /// The author's membership.
    pub membership_id: Uuid,
    pub text: String,
    /// Membership ids.
    pub mention_ids: Vec<Uuid>,
    /// The number of photos that the author announced. They can arrive later than the comment.
    pub photo_count: i32,
    /// When the author wrote the comment.
    pub at: Timestamp,
    #[schema(required)]
    pub edited_at: Option<Timestamp>,
    pub deleted: bool,
    pub created_at: Timestamp,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum CommentTargetType {
    Task,
    Trip,
    Device,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
