use std::slice;

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::NaiveDate;
use rust_i18n::t;
use sea_orm::{ActiveEnum, Order};
use utoipa_axum::routes;
use uuid::Uuid;

use super::get_task_permission;
use super::intervals::{
    check_harvest_task, check_offline_deletion, involves_intervals, list_affected_plots,
    prepare_spraying,
};
use super::queries::{TaskFilter, select_visible_tasks};
use super::requests::{NewTask, TaskChanges};
use crate::access::{Access, Member, Permission, can};
use crate::companies::require_assignable_member;
use crate::entities::task::{Column, Entity as Tasks, Model as Task, TaskStatus, TaskType};
use crate::entities::vineyard::plot;
use crate::http::{
    ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery, SortKey,
};
use crate::notifications::notify_task_assignees;
use crate::records::{find_record, find_reference, lock_record, require_not_deleted};
use crate::state::AppState;
use crate::traceability::{apply_treatment_change, lock_intervals};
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

/// Takes the company's interval lock too, when the task's type or `new_type` requires it.
async fn lock_task(
    write: &Write,
    member: &Member,
    id: Uuid,
    new_type: Option<TaskType>,
) -> ApiResult<Task> {
    let old_type = find_record::<Tasks>(&write.transaction, write.company_id, id).await?.r#type;
    if involves_intervals(old_type) || new_type.is_some_and(involves_intervals) {
        lock_intervals(write).await?;
    }
    let task = lock_record::<Tasks>(write, id).await?;
    // A concurrent write changed the type. This lock order can deadlock, which gives a 503.
    if task.r#type != old_type && involves_intervals(task.r#type) {
        lock_intervals(write).await?;
    }
    member.require_permission(get_task_permission(task.device_id))?;
    Ok(task)
}

pub(super) async fn insert_task(write: &mut Write, member: &Member, task: Task) -> ApiResult<Task> {
    if involves_intervals(task.r#type) {
        lock_intervals(write).await?;
    }
    store_task(write, member, None, task).await
}

/// `old` is `None` for a create.
async fn store_task(
    write: &mut Write,
    member: &Member,
    old: Option<&Task>,
    task: Task,
) -> ApiResult<Task> {
    let mut task = prepare_task(write, member, old, task).await?;
    prepare_spraying(write, old, &mut task).await?;
    check_harvest_task(write, member, old, &mut task).await?;
    let task = match old {
        Some(old) => write.update(old, task).await?,
        None => write.insert(task).await?,
    };
    apply_treatment_change(write, member, list_affected_plots(old, &task)).await?;
    Ok(task)
}

/// Checks a changed assignee and derives `done_at` and a default title.
async fn prepare_task(
    write: &Write,
    member: &Member,
    old: Option<&Task>,
    mut task: Task,
) -> ApiResult<Task> {
    if let Some(assignee_id) = task.assignee_id
        && old.is_none_or(|old| old.assignee_id != task.assignee_id)
    {
        require_assignable_member(write, "assigneeId", assignee_id, Permission::UseTasks).await?;
    }
    task.done_at = match task.status {
        TaskStatus::Done => task.done_at.or(Some(write.occurred_at)),
        _ => None,
    };
    let locale = &member.user.locale;
    if let Some(old) = old
        && (old.r#type, old.plot_id) != (task.r#type, task.plot_id)
        && task.title == build_default_title(write, old, locale).await?
    {
        task.title.clear();
    }
    if task.title.is_empty() {
        task.title = build_default_title(write, &task, locale).await?;
    }
    Ok(task)
}

async fn build_default_title(write: &Write, task: &Task, locale: &str) -> ApiResult<String> {
    let type_name = t!(format!("task_type.{}", task.r#type.to_value()), locale = locale);
    let Some(plot_id) = task.plot_id else {
        return Ok(type_name.into());
    };
    let plot = find_reference::<plot::Entity>(write, "plotId", plot_id).await?;
    Ok(format!("{type_name} · {}", plot.name))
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
