//! Spraying tasks start re-entry and pre-harvest intervals, and harvest tasks are subject to them.

use chrono::TimeDelta;
use uuid::Uuid;

use crate::access::Member;
use crate::entities::task::{Model as Task, TaskStatus, TaskType};
use crate::entities::traceability::spray;
use crate::http::{ApiError, ApiResult};
use crate::records::find_record;
use crate::traceability::{HarvestCheck, check_harvest, find_products};
use crate::write::Write;

/// A reopened task that ends later than this after its record was sprayed a second time.
const MAX_DELAY_AFTER_RECORD: TimeDelta = TimeDelta::hours(12);

pub fn involves_intervals(task_type: TaskType) -> bool {
    matches!(task_type, TaskType::Spraying | TaskType::Harvest)
}

/// Checks the planned products, and derives their doses, `interrupted_at` and `spray_id`.
pub async fn prepare_spraying(write: &Write, old: Option<&Task>, task: &mut Task) -> ApiResult<()> {
    if task.r#type != TaskType::Spraying {
        task.planned_products.0.clear();
        (task.spray_id, task.interrupted_at) = (None, None);
        return Ok(());
    }
    if old.is_none_or(|old| old.planned_products != task.planned_products) {
        let ids = task.planned_products.list_product_ids();
        let products = find_products(write, "plannedProducts", &ids).await?;
        for (planned, product) in task.planned_products.0.iter_mut().zip(products) {
            planned.dose = planned.dose.or(product.usual_dose);
        }
    }
    let Some(old) = old else {
        return Ok(());
    };
    task.interrupted_at = match (old.status, task.status) {
        (TaskStatus::InProgress, TaskStatus::Cancelled) => Some(write.occurred_at),
        (TaskStatus::Done, TaskStatus::Cancelled) => old.done_at,
        (_, TaskStatus::Cancelled) => old.interrupted_at,
        _ => None,
    };
    if old.plot_id != task.plot_id || is_sprayed_again(write, old, task).await? {
        task.spray_id = None;
    }
    Ok(())
}

async fn is_sprayed_again(write: &Write, old: &Task, task: &Task) -> ApiResult<bool> {
    let new_end_time = task.get_end_time().filter(|time| Some(*time) != old.get_end_time());
    let (Some(spray_id), Some(end_time)) = (task.spray_id, new_end_time) else {
        return Ok(false);
    };
    let spray = find_record::<spray::Entity>(&write.transaction, task.company_id, spray_id).await?;
    Ok(end_time - spray.sprayed_at > MAX_DELAY_AFTER_RECORD)
}

/// A deletion that was queued before the spraying began must not lift the plot's restrictions.
pub fn check_offline_deletion(write: &Write, task: &Task) -> ApiResult<()> {
    let has_begun = task.status == TaskStatus::InProgress || task.get_end_time().is_some();
    let is_unrecorded_spray = task.r#type == TaskType::Spraying && task.spray_id.is_none();
    if write.made_offline && is_unrecorded_spray && has_begun {
        let detail = format!("task {} has been sprayed; delete it online", task.id);
        return Err(ApiError::conflict("task_sprayed", detail));
    }
    Ok(())
}

/// Returns the plots that the task counts as sprayed before or after its change.
pub fn list_affected_plots(old: Option<&Task>, task: &Task) -> Vec<Uuid> {
    old.into_iter()
        .chain([task])
        .filter(|task| task.r#type == TaskType::Spraying && task.status != TaskStatus::Planned)
        .filter_map(|task| task.plot_id)
        .collect()
}

/// Derives `harvest_allowed_from` and `flagged`. An online write that plans, moves, starts or
/// completes a harvest inside an interval fails without a reason.
pub async fn check_harvest_task(
    write: &Write,
    member: &Member,
    old: Option<&Task>,
    task: &mut Task,
) -> ApiResult<()> {
    let has_reason = task.early_harvest_reason.is_some() && !task.flagged;
    let check = match task.get_harvest(write.occurred_at, member.time_zone) {
        Some((plot_id, date)) => check_harvest(write, member, plot_id, date, has_reason).await?,
        None => HarvestCheck::default(),
    };
    if old.is_none_or(|old| is_harvest_decision(old, task)) {
        check.require_reason(write)?;
    }
    task.harvest_allowed_from = check.allowed_from;
    task.flagged = check.flagged;
    Ok(())
}

/// False for an undo and for an edit that does not concern the harvest, such as a new assignee.
fn is_harvest_decision(old: &Task, task: &Task) -> bool {
    let is_advanced = task.status != old.status
        && task.status != TaskStatus::Planned
        && old.status != TaskStatus::Done;
    is_advanced
        || (old.r#type, old.plot_id, old.due_date) != (task.r#type, task.plot_id, task.due_date)
        || old.early_harvest_reason != task.early_harvest_reason
}
