use sea_orm::FromQueryResult;
use serde::Serialize;
use utoipa::ToSchema;

use crate::access::Member;
use crate::database::build_statement;
use crate::http::ApiResult;
use crate::state::AppState;

#[derive(Default, FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WebsiteSummary {
    draft_count: i64,
    published_count: i64,
    /// Published pages that have unpublished changes.
    changed_count: i64,
}

const SUMMARY_SQL: &str = "
    SELECT count(*) FILTER (WHERE status = 'draft') AS draft_count,
           count(*) FILTER (WHERE status = 'published') AS published_count,
           count(*) FILTER (WHERE has_unpublished_changes) AS changed_count
    FROM pages WHERE company_id = $1 AND NOT deleted";

pub async fn load_summary(state: &AppState, member: &Member) -> ApiResult<WebsiteSummary> {
    let statement = build_statement(SUMMARY_SQL, [member.company_id.into()]);
    Ok(WebsiteSummary::find_by_statement(statement).one(&state.database).await?.unwrap_or_default())
}
