use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::Timestamp;

/// The working copy of a page. The public sees the version `publishedVersion` instead.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "pages")]
#[serde(rename_all = "camelCase")]
#[schema(as = PageFields)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    pub title: String,
    pub slug: String,
    /// Shown under the title, in search results and in link previews.
    #[schema(required)]
    pub description: Option<String>,
    #[schema(required)]
    pub cover_image_id: Option<Uuid>,
    pub body_md: String,
    pub status: PageStatus,
    #[schema(required)]
    pub published_at: Option<Timestamp>,
    /// The `number` of the public version.
    #[schema(required)]
    pub published_version: Option<i32>,
    #[serde(skip)]
    pub published_slug: Option<String>,
    #[serde(skip)]
    pub has_unpublished_changes: bool,
    pub deleted: bool,
    pub created_at: Timestamp,
    #[serde(skip)]
    pub updated_at: Timestamp,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum PageStatus {
    Draft,
    Published,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
