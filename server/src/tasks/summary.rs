use sea_orm::sea_query::Expr;
use sea_orm::{FromQueryResult, QueryFilter, QuerySelect};
use serde::Serialize;
use utoipa::ToSchema;

use super::queries::{IS_OPEN_SQL, select_visible_tasks};
use crate::access::Member;
use crate::http::ApiResult;
use crate::state::AppState;

#[derive(Default, FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaskSummary {
    open_count: i64,
    overdue_count: i64,
    due_today_count: i64,
}

pub async fn load_summary(state: &AppState, member: &Member) -> ApiResult<TaskSummary> {
    let today = state.now().to_date(member.time_zone);
    let summary = select_visible_tasks(member)
        .filter(Expr::cust(IS_OPEN_SQL))
        .select_only()
        .expr_as(Expr::cust("count(*)"), "open_count")
        .expr_as(
            Expr::cust_with_values("count(*) FILTER (WHERE due_date < $1)", [today]),
            "overdue_count",
        )
        .expr_as(
            Expr::cust_with_values("count(*) FILTER (WHERE due_date = $1)", [today]),
            "due_today_count",
        )
        .into_model()
        .one(&state.database)
        .await?;
    Ok(summary.unwrap_or_default())
}
