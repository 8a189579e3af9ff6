use chrono::NaiveDate;
use chrono_tz::Tz;
use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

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
    /// Empty unless the type is `spraying`.
    #[schema(required = false)]
    pub planned_products: PlannedProducts,
    /// The record of a spraying task.
    pub spray_id: Option<Uuid>,
    /// When work on a cancelled spraying task ended. Its plot counts as sprayed until then.
    pub interrupted_at: Option<Timestamp>,
    /// Set only for a harvest inside a pre-harvest interval: the first day outside it.
    pub harvest_allowed_from: Option<NaiveDate>,
    pub early_harvest_reason: Option<String>,
    /// True while a harvest is inside an interval for which no reason was given.
    #[schema(required = false)]
    pub flagged: bool,
    pub deleted: bool,
    pub created_at: Timestamp,
}

impl Model {
    /// Returns when work on the task ended.
    pub fn get_end_time(&self) -> Option<Timestamp> {
        self.done_at.or(self.interrupted_at)
    }

    /// Returns the plot id and the day of the harvest that the task plans or records.
    pub fn get_harvest(&self, now: Timestamp, time_zone: Tz) -> Option<(Uuid, NaiveDate)> {
        let date = match self.status {
            TaskStatus::Planned => self.due_date,
            TaskStatus::InProgress | TaskStatus::Done => {
                self.done_at.unwrap_or(now).to_date(time_zone)
            }
            TaskStatus::Cancelled => return None,
        };
        (self.r#type == TaskType::Harvest).then_some((self.plot_id?, date))
    }
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
pub struct PlannedProducts(pub Vec<PlannedProduct>);

impl PlannedProducts {
    pub fn list_product_ids(&self) -> Vec<Uuid> {
        self.0.iter().map(|product| product.product_id).collect()
    }
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlannedProduct {
    pub product_id: Uuid,
    /// In the product's `doseUnit`. Defaults to its `usualDose`.
    #[validate(range(exclusive_min = 0.0, max = 10_000.0))]
    pub dose: Option<f64>,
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
