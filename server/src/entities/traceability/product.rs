use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, Deserialize, ToSchema)]
#[sea_orm(table_name = "products")]
#[serde(rename_all = "camelCase")]
#[schema(as = Product)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    pub name: String,
    #[schema(required)]
    pub authorisation_number: Option<String>,
    #[schema(required)]
    pub active_substance: Option<String>,
    /// In `doseUnit`.
    #[schema(required)]
    pub usual_dose: Option<f64>,
    pub dose_unit: DoseUnit,
    /// Kilograms of elemental copper in 100 kg or 100 L of the product.
    pub copper_percent: f64,
    pub re_entry_hours: i32,
    pub pre_harvest_days: i32,
    pub archived: bool,
    pub created_at: Timestamp,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum DoseUnit {
    KgPerHa,
    LPerHa,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
