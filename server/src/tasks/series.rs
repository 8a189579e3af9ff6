//! Tasks that are planned together: on many plots, on repeating dates, or both. The client expands
//! its plan into tasks with their ids, so that each one can be shown and completed offline.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::NaiveDate;
use sea_orm::sea_query::LockType;
use sea_orm::{ColumnTrait, QueryFilter, QueryOrder, QuerySelect, QueryTrait, Select};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::get_task_permission;
use super::queries::select_visible_tasks;
use super::requests::NewTask;
use super::store::insert_task;
use crate::access::{Access, Member, can};
use crate::entities::task::{Column, Entity as Tasks, Model as Task, TaskStatus};
use crate::http::{ApiError, ApiResult, ApiRouter, Created, Path, Query};
use crate::notifications::notify_task_assignees;
use crate::state::AppState;
use crate::traceability::lock_intervals;
use crate::write::{BeginOutcome, Write, WriteMetadata, WriteRequest};

const MAX_TASK_COUNT: usize = 1000;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(create_task_series)).routes(routes!(delete_task_series))
}

#[derive(Deserialize, Validate, ToSchema)]
struct NewTaskSeries {
    /// Becomes the `seriesId` of every task.
    id: Option<Uuid>,
    /// 1 to 1,000 tasks.
    #[validate(nested)]
    tasks: Vec<NewTask>,
}

#[derive(Serialize, ToSchema)]
struct TaskSeries {
    id: Uuid,
    /// By due date.
    tasks: Vec<Task>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SeriesDeletion {
    /// Keeps the tasks that are due before this date.
    from: Option<NaiveDate>,
}

fn select_series(member: &Member, id: Uuid) -> Select<Tasks> {
    select_visible_tasks(member)
        .filter(Column::SeriesId.eq(id))
        .order_by_asc(Column::DueDate)
        .order_by_asc(Column::Id)
}

/// Creates all of the tasks, or none when one is refused.
#[utoipa::path(post, path = "/task-series", tag = "tasks", request_body = NewTaskSeries, responses((status = 201, body = TaskSeries)))]
async fn create_task_series(
    State(state): State<AppState>,
    access: Access<can::UseTasks>,
    WriteRequest(metadata, body): WriteRequest<NewTaskSeries>,
) -> ApiResult<Created<TaskSeries>> {
    if !(1..=MAX_TASK_COUNT).contains(&body.tasks.len()) {
        return Err(ApiError::invalid_field("tasks", "length"));
    }
    let new_id = body.id.unwrap_or_else(Uuid::now_v7);
    let id = match Write::begin(&state, &access, metadata, new_id).await? {
        BeginOutcome::Replay(id) => id,
        BeginOutcome::New(mut write) => {
            let mut tasks = Vec::new();
            for new_task in body.tasks {
                let task = new_task.into_task(access.company_id, state.now());
                access.require_permission(get_task_permission(task.device_id))?;
                let task = Task { series_id: Some(new_id), ..task };
                tasks.push(insert_task(&mut write, &access, task).await?);
            }
            notify_task_assignees(&mut write, &tasks).await?;
            write.commit().await?;
            new_id
        }
    };
    Ok(Created(TaskSeries { id, tasks: select_series(&access, id).all(&state.database).await? }))
}

/// Deletes the tasks of a series that are still planned.
#[utoipa::path(delete, path = "/task-series/{id}", tag = "tasks", params(SeriesDeletion), responses((status = 204)))]
async fn delete_task_series(
    State(state): State<AppState>,
    access: Access<can::UseTasks>,
    Path(id): Path<Uuid>,
    Query(deletion): Query<SeriesDeletion>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return Ok(StatusCode::NO_CONTENT);
    };
    if select_series(&access, id).one(&write.transaction).await?.is_none() {
        return Err(ApiError::not_found("task series", id));
    }
    lock_intervals(&write).await?;
    let planned_tasks = select_series(&access, id)
        .filter(Column::Status.eq(TaskStatus::Planned))
        .apply_if(deletion.from, |select, date| select.filter(Column::DueDate.gte(date)))
        .lock(LockType::NoKeyUpdate)
        .all(&write.transaction)
        .await?;
    for task in planned_tasks {
        write.update(&task, Task { deleted: true, ..task.clone() }).await?;
    }
    write.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
