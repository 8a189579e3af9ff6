//! Locks, checks and stores a task, and applies its effect on harvest and re-entry intervals.

use rust_i18n::t;
use sea_orm::ActiveEnum;
use uuid::Uuid;

use super::get_task_permission;
use super::intervals::{
    check_harvest_task, involves_intervals, list_affected_plots, prepare_spraying,
};
use crate::access::{Member, Permission};
use crate::companies::require_assignable_member;
use crate::entities::task::{Entity as Tasks, Model as Task, TaskStatus, TaskType};
use crate::entities::vineyard::plot;
use crate::http::ApiResult;
use crate::records::{find_record, find_reference, lock_record};
use crate::traceability::{apply_treatment_change, lock_intervals};
use crate::write::Write;

/// Takes the company's interval lock too, when the task's type or `new_type` requires it.
pub async fn lock_task(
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

pub async fn insert_task(write: &mut Write, member: &Member, task: Task) -> ApiResult<Task> {
    if involves_intervals(task.r#type) {
        lock_intervals(write).await?;
    }
    store_task(write, member, None, task).await
}

/// `old` is `None` for a create.
pub async fn store_task(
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
    if let Some(old) = old
        && (old.r#type, old.plot_id) != (task.r#type, task.plot_id)
        && is_default_title(write, old, &task.title).await?
    {
        task.title.clear();
    }
    if task.title.is_empty() {
        let plot_name = find_plot_name(write, &task).await?;
        task.title = build_default_title(task.r#type, plot_name.as_deref(), &member.user.locale);
    }
    Ok(task)
}

/// Compares in every locale, because the task's creator and its editor can use different ones.
async fn is_default_title(write: &Write, task: &Task, title: &str) -> ApiResult<bool> {
    let plot_name = find_plot_name(write, task).await?;
    Ok(rust_i18n::available_locales!()
        .iter()
        .any(|locale| build_default_title(task.r#type, plot_name.as_deref(), locale) == title))
}

async fn find_plot_name(write: &Write, task: &Task) -> ApiResult<Option<String>> {
    let Some(plot_id) = task.plot_id else {
        return Ok(None);
    };
    Ok(Some(find_reference::<plot::Entity>(write, "plotId", plot_id).await?.name))
}

fn build_default_title(task_type: TaskType, plot_name: Option<&str>, locale: &str) -> String {
    let type_name = t!(format!("task_type.{}", task_type.to_value()), locale = locale);
    match plot_name {
        Some(plot_name) => format!("{type_name} · {plot_name}"),
        None => type_name.into(),
    }
}
