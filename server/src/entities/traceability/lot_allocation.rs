use sea_orm::entity::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use crate::time::Timestamp;

/// The part of a lot that is collected or delivered at one stop.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "lot_allocations")]
#[serde(rename_all = "camelCase")]
#[schema(as = LotAllocation)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    pub lot_id: Uuid,
    pub stop_id: Uuid,
    pub trip_id: Uuid,
    pub weight_kg: f64,
    pub deleted: bool,
    pub created_at: Timestamp,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
