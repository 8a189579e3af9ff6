use sea_orm::entity::prelude::*;

use super::comment::CommentTargetType;
use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "threads")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    pub target_type: CommentTargetType,
    pub target_id: Uuid,
    pub target_module: TargetModule,
    pub last_seq: i32,
    /// When the newest comment reached the server.
    pub last_comment_at: Timestamp,
}

/// The module of the record that a thread or a notification is about.
#[derive(Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
pub enum TargetModule {
    Vineyard,
    Iot,
    Transport,
}

impl TargetModule {
    pub fn from_task(task: &crate::entities::task::Model) -> Self {
        if task.device_id.is_some() { Self::Iot } else { Self::Vineyard }
    }
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
