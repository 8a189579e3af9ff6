use sea_orm::FromQueryResult;
use serde::Serialize;
use utoipa::ToSchema;

use crate::access::Member;
use crate::database::build_statement;
use crate::http::ApiResult;
use crate::state::AppState;

#[derive(Default, FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VineyardSummary {
    plot_count: i64,
    area_ha: f64,
}

pub async fn load_summary(state: &AppState, member: &Member) -> ApiResult<VineyardSummary> {
    let statement = build_statement(
        "SELECT count(*) AS plot_count, coalesce(sum(area_ha), 0) AS area_ha
         FROM plots WHERE company_id = $1 AND NOT archived",
        [member.company_id.into()],
    );
    Ok(VineyardSummary::find_by_statement(statement)
        .one(&state.database)
        .await?
        .unwrap_or_default())
}
