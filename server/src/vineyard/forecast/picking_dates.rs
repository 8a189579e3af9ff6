//! The days on which a plot was harvested, from its lots and its completed harvest tasks.

use chrono::NaiveDate;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, QueryFilter, QuerySelect};
use uuid::Uuid;

use crate::access::Member;
use crate::entities::task::{self, TaskType};
use crate::entities::traceability::lot;
use crate::http::ApiResult;
use crate::records::select_in_company;
use crate::state::AppState;

/// A harvest task that is completed further from its due date was closed after the fact.
const MAX_PICKING_DELAY_DAYS: i64 = 30;

/// Returns the days up to `as_of`, in no order and with repetitions.
pub async fn load_picking_dates(
    state: &AppState,
    member: &Member,
    plot_id: Uuid,
    as_of: NaiveDate,
) -> ApiResult<Vec<NaiveDate>> {
    let mut dates = load_lot_dates(state, member, plot_id).await?;
    dates.extend(load_task_dates(state, member, plot_id).await?);
    dates.retain(|date| *date <= as_of);
    Ok(dates)
}

async fn load_lot_dates(
    state: &AppState,
    member: &Member,
    plot_id: Uuid,
) -> ApiResult<Vec<NaiveDate>> {
    let select = select_in_company::<lot::Entity>(member.company_id)
        .filter(lot::Column::PlotId.eq(plot_id))
        .filter(Expr::cust("NOT deleted"));
    Ok(select.select_only().column(lot::Column::Date).into_tuple().all(&state.database).await?)
}

async fn load_task_dates(
    state: &AppState,
    member: &Member,
    plot_id: Uuid,
) -> ApiResult<Vec<NaiveDate>> {
    let tasks = select_in_company::<task::Entity>(member.company_id)
        .filter(task::Column::PlotId.eq(plot_id))
        .filter(task::Column::Type.eq(TaskType::Harvest))
        .filter(Expr::cust("NOT deleted"))
        .all(&state.database)
        .await?;
    let dates = tasks.iter().filter_map(|task| {
        let date = task.done_at?.to_date(member.time_zone);
        ((date - task.due_date).num_days().abs() <= MAX_PICKING_DELAY_DAYS).then_some(date)
    });
    Ok(dates.collect())
}
