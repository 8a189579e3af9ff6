use chrono::NaiveDate;
use sea_orm::entity::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "drivers")]
#[serde(rename_all = "camelCase")]
#[schema(as = DriverFields)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    pub membership_id: Uuid,
    pub name: String,
    #[schema(required)]
    pub phone: Option<String>,
    pub licence_no: String,
    #[schema(required)]
    pub licence_expiry_date: Option<NaiveDate>,
    /// An inactive driver can neither be assigned to a trip nor start one.
    pub active: bool,
    pub archived: bool,
    pub created_at: Timestamp,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
