use chrono::NaiveDate;
use sea_orm::entity::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "vehicles")]
#[serde(rename_all = "camelCase")]
#[schema(as = VehicleFields)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    /// As typed. Plates are compared without case, spaces or hyphens.
    pub plate: String,
    pub kind: String,
    /// 0 when the capacity is unknown.
    pub capacity_kg: f64,
    #[schema(required)]
    pub inspection_expiry_date: Option<NaiveDate>,
    /// An inactive vehicle can neither be assigned to a trip nor start one.
    pub active: bool,
    pub archived: bool,
    pub created_at: Timestamp,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
