use chrono::NaiveDate;
use sea_orm::entity::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "phenology_records")]
#[serde(rename_all = "camelCase")]
#[schema(as = PhenologyRecord)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    pub plot_id: Uuid,
    pub bbch: i16,
    /// The day of the observation.
    pub date: NaiveDate,
    /// Percentage of plants at the stage.
    pub percent: i16,
    #[schema(required)]
    pub note: Option<String>,
    pub user_id: Uuid,
    /// When the user saved the record. Orders the records of one `date`.
    pub recorded_at: Timestamp,
    pub deleted: bool,
    pub created_at: Timestamp,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
