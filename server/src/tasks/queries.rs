use chrono::NaiveDate;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, Condition, QueryFilter, QueryTrait, Select};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::access::{Member, Permission};
use crate::entities::task::{Column, Entity as Tasks, TaskStatus, TaskType};
use crate::records::select_in_company;
use crate::time::Timestamp;

/// A literal, so that the planner matches it to the partial index of open tasks.
pub const IS_OPEN_SQL: &str = "status IN ('planned', 'in_progress')";

/// Selects the undeleted tasks of the modules that `member` may use.
pub fn select_visible_tasks(member: &Member) -> Select<Tasks> {
    let mut select = select_in_company(member.company_id).filter(Expr::cust("NOT deleted"));
    if !member.has_permission(Permission::UseVineyard) {
        select = select.filter(Column::DeviceId.is_not_null());
    }
    if !member.has_permission(Permission::ReadDevices) {
        select = select.filter(Column::DeviceId.is_null());
    }
    select
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TaskFilter {
    title: Option<String>,
    plot_id: Option<Uuid>,
    device_id: Option<Uuid>,
    series_id: Option<Uuid>,
    assignee_id: Option<Uuid>,
    r#type: Option<TaskType>,
    status: Option<TaskStatus>,
    /// `true` keeps planned and in-progress tasks, `false` done and cancelled ones.
    open: Option<bool>,
    due_date: Option<NaiveDate>,
    /// Inclusive lower bound of `dueDate`.
    from: Option<NaiveDate>,
    /// Inclusive upper bound of `dueDate`.
    to: Option<NaiveDate>,
    /// Keeps open tasks and tasks whose `doneAt` is at or after this instant.
    open_or_done_since: Option<Timestamp>,
}

impl TaskFilter {
    pub fn apply(self, select: Select<Tasks>) -> Select<Tasks> {
        let is_open = || Condition::any().add(Expr::cust(IS_OPEN_SQL));
        select
            .apply_if(self.title, |select, title| select.filter(Column::Title.eq(title)))
            .apply_if(self.plot_id, |select, id| select.filter(Column::PlotId.eq(id)))
            .apply_if(self.device_id, |select, id| select.filter(Column::DeviceId.eq(id)))
            .apply_if(self.series_id, |select, id| select.filter(Column::SeriesId.eq(id)))
            .apply_if(self.assignee_id, |select, id| select.filter(Column::AssigneeId.eq(id)))
            .apply_if(self.r#type, |select, value| select.filter(Column::Type.eq(value)))
            .apply_if(self.status, |select, value| select.filter(Column::Status.eq(value)))
            .apply_if(self.open, |select, open| {
                select.filter(if open { is_open() } else { is_open().not() })
            })
            .apply_if(self.due_date, |select, date| select.filter(Column::DueDate.eq(date)))
            .apply_if(self.from, |select, date| select.filter(Column::DueDate.gte(date)))
            .apply_if(self.to, |select, date| select.filter(Column::DueDate.lte(date)))
            .apply_if(self.open_or_done_since, |select, since| {
                select.filter(is_open().add(Column::DoneAt.gte(since)))
            })
    }
}
