use chrono::NaiveDate;
use sea_orm::entity::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use super::sugar_settings::SugarUnit;
use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "samples")]
#[serde(rename_all = "camelCase")]
#[schema(as = Sample)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    pub plot_id: Uuid,
    pub date: NaiveDate,
    /// Stored as entered; responses convert it to the company's unit.
    #[schema(required)]
    pub sugar: Option<f64>,
    pub sugar_unit: SugarUnit,
    #[schema(required)]
    pub ph: Option<f64>,
    /// Titratable acidity in g/L of tartaric acid.
    #[schema(required)]
    pub acidity: Option<f64>,
    #[schema(required)]
    pub note: Option<String>,
    pub user_id: Uuid,
    pub deleted: bool,
    pub created_at: Timestamp,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
