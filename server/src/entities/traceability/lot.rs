use std::collections::BTreeSet;

use chrono::NaiveDate;
use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::sugar_settings::SugarUnit;
use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "lots")]
#[serde(rename_all = "camelCase")]
#[schema(as = LotFields)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    pub plot_id: Uuid,
    /// Unique in the company. It never changes.
    pub code: String,
    /// The day of the harvest.
    pub date: NaiveDate,
    pub weight_kg: f64,
    /// Stored as entered; responses convert it to the company's unit.
    #[schema(required)]
    pub sugar: Option<f64>,
    pub sugar_unit: SugarUnit,
    #[schema(required)]
    pub note: Option<String>,
    /// Set only when `date` is inside a pre-harvest interval: the first day outside it.
    #[schema(required)]
    pub harvest_allowed_from: Option<NaiveDate>,
    #[schema(required)]
    pub early_harvest_reason: Option<String>,
    /// True while the harvest is inside an interval for which no reason was given.
    pub flagged: bool,
    /// What the origin page shows; null when it is not published.
    #[schema(required)]
    pub published_facts: Option<OriginFacts>,
    pub user_id: Uuid,
    pub deleted: bool,
    pub created_at: Timestamp,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
pub struct OriginFacts(pub BTreeSet<OriginFact>);

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum OriginFact {
    Plot,
    Variety,
    HarvestDate,
    Weight,
    Sugar,
    Stages,
    Samples,
    Sprays,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
