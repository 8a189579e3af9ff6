use chrono::NaiveDate;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, Condition, FromQueryResult, QueryFilter, QueryOrder, QuerySelect};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{AttentionItem, AttentionSeverity, AttentionSubject, SOURCE_LIMIT};
use crate::access::Member;
use crate::entities::audit_entry::EntityKind;
use crate::entities::membership::Role;
use crate::entities::task::{Column, TaskType};
use crate::http::ApiResult;
use crate::state::AppState;
use crate::tasks::{IS_OPEN_SQL, select_visible_tasks};

#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OverdueTaskAttention {
    task_id: Uuid,
    task_type: TaskType,
    title: String,
    due_date: NaiveDate,
    #[schema(required)]
    plot_name: Option<String>,
}

/// Returns the longest overdue first. A field worker gets their own and the unassigned tasks.
pub async fn list_overdue_tasks(
    state: &AppState,
    member: &Member,
) -> ApiResult<Vec<AttentionItem>> {
    let mut select = select_visible_tasks(member)
        .filter(Expr::cust(IS_OPEN_SQL))
        .filter(Column::DueDate.lt(state.now().to_date(member.time_zone)));
    if member.role == Role::Field {
        let is_own = Column::AssigneeId.eq(member.membership_id);
        select = select.filter(Condition::any().add(is_own).add(Column::AssigneeId.is_null()));
    }
    let tasks: Vec<OverdueTaskAttention> = select
        .select_only()
        .column_as(Column::Id, "task_id")
        .column_as(Column::Type, "task_type")
        .columns([Column::Title, Column::DueDate])
        .expr_as(Expr::cust("(SELECT name FROM plots WHERE plots.id = plot_id)"), "plot_name")
        .order_by_asc(Column::DueDate)
        .order_by_asc(Column::Id)
        .limit(SOURCE_LIMIT)
        .into_model()
        .all(&state.database)
        .await?;
    let build_item = |task: OverdueTaskAttention| {
        let target = (EntityKind::Task, task.task_id);
        AttentionItem::new(AttentionSeverity::Warning, target, AttentionSubject::OverdueTask(task))
    };
    Ok(tasks.into_iter().map(build_item).collect())
}
