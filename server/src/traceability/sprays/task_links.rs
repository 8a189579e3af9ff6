//! Keeps `sprayId` and the status of spraying tasks consistent with their records.

use sea_orm::QueryFilter;
use sea_orm::sea_query::Expr;
use serde_json::json;
use uuid::Uuid;

use crate::entities::task::{Entity as Tasks, Model as Task, TaskStatus, TaskType};
use crate::entities::traceability::spray::Model as Spray;
use crate::http::ApiResult;
use crate::records::{find_reference, lock_record};
use crate::traceability::intervals::select_sprays_of_plots;
use crate::write::Write;

#[derive(PartialEq)]
struct TaskLink {
    task_id: Uuid,
    plot_id: Uuid,
}

/// Returns one item for each plot of `spray`, and none for a deleted record.
fn list_links(spray: &Spray) -> Vec<Option<TaskLink>> {
    let plots = spray.plots.0.iter().filter(|_| !spray.deleted);
    plots
        .map(|plot| plot.task_id.map(|task_id| TaskLink { task_id, plot_id: plot.plot_id }))
        .collect()
}

/// Call after storing `spray`. `old` is `None` for a create.
pub async fn update_task_links(
    write: &mut Write,
    old: Option<&Spray>,
    spray: &Spray,
) -> ApiResult<()> {
    let old_links = old.map(list_links).unwrap_or_default();
    let links = list_links(spray);
    for old_link in &old_links {
        if !links.contains(old_link)
            && let Some(link) = old_link
        {
            unlink_task(write, link, spray.id).await?;
        }
    }
    for (index, new_link) in links.iter().enumerate() {
        if !old_links.contains(new_link)
            && let Some(link) = new_link
        {
            find_reference::<Tasks>(write, &format!("plots[{index}].taskId"), link.task_id).await?;
            link_task(write, link, spray).await?;
        }
    }
    Ok(())
}

async fn link_task(write: &mut Write, link: &TaskLink, spray: &Spray) -> ApiResult<()> {
    let old = lock_record::<Tasks>(write, link.task_id).await?;
    // A task that was given another type or plot meanwhile is not the work that was recorded.
    if old.r#type != TaskType::Spraying || old.plot_id.is_some_and(|id| id != link.plot_id) {
        return Ok(());
    }
    let task = Task {
        spray_id: Some(spray.id),
        status: TaskStatus::Done,
        done_at: old.done_at.or(Some(spray.sprayed_at.min(write.occurred_at))),
        interrupted_at: None,
        ..old.clone()
    };
    write.update(&old, task).await?;
    Ok(())
}

/// The task stays done, and refers to another record of it if one exists.
async fn unlink_task(write: &mut Write, link: &TaskLink, spray_id: Uuid) -> ApiResult<()> {
    let old = lock_record::<Tasks>(write, link.task_id).await?;
    if old.spray_id != Some(spray_id) {
        return Ok(());
    }
    let pattern = json!([{"plotId": link.plot_id, "taskId": link.task_id}]);
    let other_record = select_sprays_of_plots(write.company_id, Some(vec![link.plot_id]))
        .filter(Expr::cust_with_values("plots @> $1", [pattern]))
        .one(&write.transaction)
        .await?;
    write
        .update(&old, Task { spray_id: other_record.map(|spray| spray.id), ..old.clone() })
        .await?;
    Ok(())
}
