use std::slice;

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::NaiveDate;
use sea_orm::Order;
use utoipa_axum::routes;
use uuid::Uuid;

use super::get_task_permission;
use super::intervals::check_offline_deletion;
use super::queries::{TaskFilter, select_visible_tasks};
use super::requests::{NewTask, TaskChanges};
use super::store::{insert_task, lock_task, store_task};
use crate::access::{Access, Member, can};
use crate::entities::task::{Column, Entity as Tasks, Model as Task};
use crate::http::{
    ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery, SortKey,
};
use crate::notifications::notify_task_assignees;
use crate::records::{find_record, require_not_deleted};
use crate::state::AppState;
use crate::write::{BeginOutcome, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_tasks, create_task)).routes(routes!(
        get_task,
        update_task,
        delete_task
    ))
}

const BY_DUE_DATE: SortKey<Tasks, NaiveDate> = SortKey {
    column: Column::DueDate,
    order: Order::Asc,
    get_position: |task| (task.due_date, task.id),
};

async fn find_task(state: &AppState, member: &Member, id: Uuid) -> ApiResult<Task> {
    let task = find_record::<Tasks>(&state.database, member.company_id, id).await?;
    member.require_permission(get_task_permission(task.device_id))?;
    Ok(task)
}

/// Lists tasks by due date, earliest first. `search` covers the title.
#[utoipa::path(get, path = "/tasks", tag = "tasks", params(ListQuery, SearchQuery, TaskFilter), responses((status = 200, body = Paginated<Task>)))]
async fn list_tasks(
    State(state): State<AppState>,
    access: Access<can::UseTasks>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<TaskFilter>,
) -> ApiResult<Json<Paginated<Task>>> {
    let select = filter.apply(select_visible_tasks(&access));
    search.paginate(&state.database, select, BY_DUE_DATE, &list).await.map(Json)
}

#[utoipa::path(get, path = "/tasks/{id}", tag = "tasks", responses((status = 200, body = Task)))]
async fn get_task(
    State(state): State<AppState>,
    access: Access<can::UseTasks>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Task>> {
    require_not_deleted(find_task(&state, &access, id).await?).map(Json)
}

#[utoipa::path(post, path = "/tasks", tag = "tasks", request_body = NewTask, responses((status = 201, body = Task)))]
async fn create_task(
    State(state): State<AppState>,
    access: Access<can::UseTasks>,
    WriteRequest(metadata, body): WriteRequest<NewTask>,
) -> ApiResult<Created<Task>> {
    let task = body.into_task(access.company_id, state.now());
    access.require_permission(get_task_permission(task.device_id))?;
    let mut write = match Write::begin(&state, &access, metadata, task.id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => return find_task(&state, &access, id).await.map(Created),
    };
    let task = insert_task(&mut write, &access, task).await?;
    notify_task_assignees(&mut write, slice::from_ref(&task)).await?;
    write.commit().await?;
    Ok(Created(task))
}

/// Changes a task. `doneAt` is the `X-Occurred-At` of the write that made it done.
#[utoipa::path(patch, path = "/tasks/{id}", tag = "tasks", request_body = TaskChanges, responses((status = 200, body = Task)))]
async fn update_task(
    State(state): State<AppState>,
    access: Access<can::UseTasks>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<TaskChanges>,
) -> ApiResult<Json<Task>> {
    let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return find_task(&state, &access, id).await.map(Json);
    };
    let old = lock_task(&write, &access, id, changes.r#type).await?;
    let task = store_task(&mut write, &access, Some(&old), changes.apply_to(old.clone())).await?;
    if task.assignee_id != old.assignee_id {
        notify_task_assignees(&mut write, slice::from_ref(&task)).await?;
    }
    write.commit().await?;
    Ok(Json(task))
}

#[utoipa::path(delete, path = "/tasks/{id}", tag = "tasks", responses((status = 204)))]
async fn delete_task(
    State(state): State<AppState>,
    access: Access<can::UseTasks>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = lock_task(&write, &access, id, None).await?;
        check_offline_deletion(&write, &old)?;
        store_task(&mut write, &access, Some(&old), Task { deleted: true, ..old.clone() }).await?;
        write.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
