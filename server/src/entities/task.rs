use chrono::NaiveDate;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "tasks")]
#[serde(rename_all = "camelCase")]
#[schema(as = Task)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    #[schema(required)]
    pub plot_id: Option<Uuid>,
    /// A task with a device belongs to the IoT module, any other task to Vineyard.
    #[schema(required)]
    pub device_id: Option<Uuid>,
    /// Shared by the tasks that were planned together.
    #[schema(required)]
    pub series_id: Option<Uuid>,
    pub r#type: TaskType,
    pub title: String,
    #[schema(required)]
    pub note: Option<String>,
    pub due_date: NaiveDate,
    /// A membership id.
    #[schema(required)]
    pub assignee_id: Option<Uuid>,
    pub status: TaskStatus,
    #[schema(required)]
    pub done_at: Option<Timestamp>,
    pub deleted: bool,
    pub created_at: Timestamp,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum TaskType {
    Pruning,
    Spraying,
    Harvest,
    Other,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum TaskStatus {
    Planned,
    InProgress,
    Done,
    Cancelled,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
