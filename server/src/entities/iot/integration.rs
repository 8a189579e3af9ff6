use sea_orm::entity::prelude::*;
use serde::Serialize;

use crate::time::Timestamp;

/// The credential of a company's LoRaWAN webhooks.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize)]
#[sea_orm(table_name = "integrations")]
#[serde(rename_all = "camelCase")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    #[serde(skip)]
    pub token_hash: Vec<u8>,
    pub issued_at: Timestamp,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
