use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "sites")]
#[serde(rename_all = "camelCase")]
#[schema(as = SiteSettings)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub company_id: Uuid,
    pub slug: String,
    pub name: String,
    #[schema(required)]
    pub description: Option<String>,
    /// BCP 47 tag of the language in which the pages are written.
    pub language: String,
    /// `#RRGGBB`.
    pub accent_color: String,
    pub theme: SiteTheme,
    #[schema(required)]
    pub logo_image_id: Option<Uuid>,
    #[schema(required)]
    pub email: Option<String>,
    #[schema(required)]
    pub phone: Option<String>,
    #[schema(required)]
    pub address: Option<String>,
    /// While this is null or unpublished, the first page of the menu is the home page.
    #[schema(required)]
    pub home_page_id: Option<Uuid>,
    /// The menu order. Published pages that are not listed follow, oldest first.
    pub menu_page_ids: Vec<Uuid>,
    /// Pages that are linked from the footer only, such as a legal notice.
    pub footer_page_ids: Vec<Uuid>,
    #[serde(skip)]
    pub is_slug_reserved: bool,
}

/// `classic` has centred serif headings on a warm background; `modern` has bold sans-serif ones.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum SiteTheme {
    Classic,
    Modern,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
