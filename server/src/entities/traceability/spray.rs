use chrono::NaiveDate;
use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::product::DoseUnit;
use crate::time::Timestamp;

/// One application of all of `products` to all of `plots`.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "sprays")]
#[serde(rename_all = "camelCase")]
#[schema(as = Spray)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    #[schema(required)]
    pub started_at: Option<Timestamp>,
    /// When spraying ended. Both intervals count from here.
    pub sprayed_at: Timestamp,
    /// The day of `sprayedAt` in the company's time zone.
    pub date: NaiveDate,
    pub plots: SprayedPlots,
    pub products: SprayedProducts,
    // The next two columns repeat the ids in `plots` and `products`, for indexing.
    #[serde(skip)]
    pub plot_ids: Vec<Uuid>,
    #[serde(skip)]
    pub product_ids: Vec<Uuid>,
    pub operator_name: String,
    /// The pest or disease.
    #[schema(required)]
    pub target: Option<String>,
    #[schema(required)]
    pub note: Option<String>,
    /// The end of the longest re-entry interval.
    pub no_entry_until: Timestamp,
    /// The first day outside the longest pre-harvest interval.
    pub harvest_from: NaiveDate,
    /// Elemental copper per treated hectare.
    pub copper_kg_per_ha: f64,
    /// The user who made the record.
    pub user_id: Uuid,
    pub deleted: bool,
    pub created_at: Timestamp,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
pub struct SprayedPlots(pub Vec<SprayedPlot>);

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SprayedPlot {
    pub plot_id: Uuid,
    /// The plot's name when the spray was recorded.
    pub plot_name: String,
    /// The plot's whole area when the spray was recorded.
    pub plot_area_ha: f64,
    /// The treated area.
    pub area_ha: f64,
    #[schema(required)]
    pub bbch: Option<i16>,
    /// The parcel's identifier in the official land register.
    #[schema(required)]
    pub parcel_reference: Option<String>,
    /// The spraying task that this entry records.
    #[schema(required)]
    pub task_id: Option<Uuid>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
pub struct SprayedProducts(pub Vec<SprayedProduct>);

/// A dose, with the values that the product had when the spray was recorded.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SprayedProduct {
    pub product_id: Uuid,
    pub dose: f64,
    pub dose_unit: DoseUnit,
    pub name: String,
    #[schema(required)]
    pub authorisation_number: Option<String>,
    #[schema(required)]
    pub active_substance: Option<String>,
    pub copper_percent: f64,
    pub re_entry_hours: i32,
    pub pre_harvest_days: i32,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
