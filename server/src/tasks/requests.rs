use chrono::NaiveDate;
use serde::Deserialize;
use serde_with::rust::{double_option, unwrap_or_skip};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::entities::task::{Model as Task, PlannedProduct, PlannedProducts, TaskStatus, TaskType};
use crate::http::{Text, apply_change, apply_text_change, convert_optional_text, validate_date};
use crate::time::Timestamp;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewTask {
    id: Option<Uuid>,
    plot_id: Option<Uuid>,
    device_id: Option<Uuid>,
    /// Any UUID. Tasks with the same value form a series.
    series_id: Option<Uuid>,
    r#type: TaskType,
    /// When absent or empty, the type and the plot's name, in the caller's language.
    #[validate(length(max = 200))]
    title: Option<Text>,
    #[validate(length(max = 2000))]
    note: Option<Text>,
    #[validate(custom(function = validate_date))]
    due_date: NaiveDate,
    /// A membership id.
    assignee_id: Option<Uuid>,
    /// Defaults to `planned`.
    status: Option<TaskStatus>,
    /// Up to 20 products. Ignored unless the type is `spraying`.
    #[validate(length(max = 20), nested)]
    #[schema(nullable = false)]
    planned_products: Option<Vec<PlannedProduct>>,
    /// Required for a harvest inside a pre-harvest interval, unless the write was made offline.
    #[validate(length(max = 500))]
    early_harvest_reason: Option<Text>,
}

impl NewTask {
    pub fn into_task(self, company_id: Uuid, now: Timestamp) -> Task {
        Task {
            id: self.id.unwrap_or_else(Uuid::now_v7),
            company_id,
            plot_id: self.plot_id,
            device_id: self.device_id,
            series_id: self.series_id,
            r#type: self.r#type,
            title: self.title.unwrap_or_default().into(),
            note: convert_optional_text(self.note),
            due_date: self.due_date,
            assignee_id: self.assignee_id,
            status: self.status.unwrap_or(TaskStatus::Planned),
            done_at: None,
            planned_products: PlannedProducts(self.planned_products.unwrap_or_default()),
            spray_id: None,
            interrupted_at: None,
            harvest_allowed_from: None,
            early_harvest_reason: convert_optional_text(self.early_harvest_reason),
            flagged: false,
            deleted: false,
            created_at: now,
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaskChanges {
    #[serde(default, with = "double_option")]
    plot_id: Option<Option<Uuid>>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    pub r#type: Option<TaskType>,
    /// An empty title restores the default.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(max = 200))]
    title: Option<Text>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 2000))]
    note: Option<Option<Text>>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(custom(function = validate_date))]
    due_date: Option<NaiveDate>,
    #[serde(default, with = "double_option")]
    assignee_id: Option<Option<Uuid>>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    status: Option<TaskStatus>,
    /// Replaces the list.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(max = 20), nested)]
    planned_products: Option<Vec<PlannedProduct>>,
    /// A reason clears `flagged`.
    #[serde(default, with = "double_option")]
    #[validate(length(max = 500))]
    early_harvest_reason: Option<Option<Text>>,
    /// `false` restores a deleted task.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    deleted: Option<bool>,
}

impl TaskChanges {
    pub fn apply_to(self, mut task: Task) -> Task {
        apply_change(&mut task.plot_id, self.plot_id);
        apply_change(&mut task.r#type, self.r#type);
        apply_change(&mut task.title, self.title);
        apply_text_change(&mut task.note, self.note);
        apply_change(&mut task.due_date, self.due_date);
        apply_change(&mut task.assignee_id, self.assignee_id);
        apply_change(&mut task.status, self.status);
        apply_change(&mut task.planned_products.0, self.planned_products);
        task.flagged &= self.early_harvest_reason.is_none();
        apply_text_change(&mut task.early_harvest_reason, self.early_harvest_reason);
        // An offline worker can start or complete a task that was deleted meanwhile.
        task.deleted &= !matches!(self.status, Some(TaskStatus::InProgress | TaskStatus::Done));
        apply_change(&mut task.deleted, self.deleted);
        task
    }
}
