use sea_orm::entity::prelude::*;

use crate::time::Timestamp;

/// The code and the link of one sign-in e-mail.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "sign_in_challenges")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub email: String,
    pub locale: String,
    pub code_hash: Vec<u8>,
    pub link_token_hash: Vec<u8>,
    pub client_network: String,
    pub failed_attempt_count: i32,
    pub consumed: bool,
    pub created_at: Timestamp,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
