use sea_orm::entity::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use crate::time::Timestamp;

/// An immutable snapshot of a page, stored when it is published.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "page_versions")]
#[serde(rename_all = "camelCase")]
#[schema(as = PageVersion)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    pub page_id: Uuid,
    /// Counts from 1 for each page.
    pub number: i32,
    pub title: String,
    pub slug: String,
    #[schema(required)]
    pub description: Option<String>,
    #[schema(required)]
    pub cover_image_id: Option<Uuid>,
    pub body_md: String,
    /// The images that are public while this version is published.
    #[serde(skip)]
    pub image_ids: Vec<Uuid>,
    pub publisher_name: String,
    pub published_at: Timestamp,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
