use chrono::NaiveDate;
use sea_orm::FromQueryResult;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{AttentionItem, AttentionSeverity, AttentionSubject, SOURCE_LIMIT};
use crate::access::Member;
use crate::database::build_statement;
use crate::entities::audit_entry::EntityKind;
use crate::http::ApiResult;
use crate::state::AppState;
use crate::time::Timestamp;
use crate::traceability::IS_UNRECORDED_SPRAY_SQL;

#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnrecordedSprayAttention {
    task_id: Uuid,
    title: String,
    #[schema(required)]
    plot_name: Option<String>,
    /// Null while the task is in progress.
    #[schema(required)]
    sprayed_at: Option<Timestamp>,
    /// True when the task has no planned products.
    is_interval_unknown: bool,
}

/// A lot or a harvest task inside a pre-harvest interval, without a reason.
#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EarlyHarvestAttention {
    #[serde(skip)]
    entity: EntityKind,
    #[serde(skip)]
    id: Uuid,
    /// The lot's code or the task's title.
    title: String,
    plot_name: String,
    harvest_allowed_from: NaiveDate,
}

const EARLY_HARVESTS_SQL: &str = "
    SELECT harvests.*, plots.name AS plot_name FROM (
        SELECT 'lot' AS entity, id, code AS title, plot_id, harvest_allowed_from FROM lots
        WHERE company_id = $1 AND flagged AND NOT deleted
        UNION ALL
        SELECT 'task', id, title, plot_id, harvest_allowed_from FROM tasks
        WHERE company_id = $1 AND flagged AND NOT deleted
    ) AS harvests JOIN plots ON plots.id = plot_id
    ORDER BY entity, harvest_allowed_from DESC, harvests.id";

/// Returns the tasks in progress first, then the latest.
pub async fn list_unrecorded_sprays(
    state: &AppState,
    member: &Member,
) -> ApiResult<Vec<AttentionItem>> {
    let sql = format!(
        "SELECT id AS task_id, title, coalesce(done_at, interrupted_at) AS sprayed_at,
                (SELECT name FROM plots WHERE plots.id = plot_id) AS plot_name,
                planned_products = '[]' AS is_interval_unknown
         FROM tasks WHERE company_id = $1 AND device_id IS NULL AND {IS_UNRECORDED_SPRAY_SQL}
         ORDER BY sprayed_at DESC, id LIMIT {SOURCE_LIMIT}"
    );
    let statement = build_statement(&sql, [member.company_id.into()]);
    let tasks = UnrecordedSprayAttention::find_by_statement(statement).all(&state.database).await?;
    let build_item = |task: UnrecordedSprayAttention| {
        let target = (EntityKind::Task, task.task_id);
        AttentionItem::new(
            AttentionSeverity::Warning,
            target,
            AttentionSubject::UnrecordedSpray(task),
        )
    };
    Ok(tasks.into_iter().map(build_item).collect())
}

/// Returns lots before tasks.
pub async fn list_early_harvests(
    state: &AppState,
    member: &Member,
) -> ApiResult<Vec<AttentionItem>> {
    let sql = format!("{EARLY_HARVESTS_SQL} LIMIT {SOURCE_LIMIT}");
    let statement = build_statement(&sql, [member.company_id.into()]);
    let harvests = EarlyHarvestAttention::find_by_statement(statement).all(&state.database).await?;
    let build_item = |harvest: EarlyHarvestAttention| {
        let target = (harvest.entity, harvest.id);
        AttentionItem::new(
            AttentionSeverity::Critical,
            target,
            AttentionSubject::EarlyHarvest(harvest),
        )
    };
    Ok(harvests.into_iter().map(build_item).collect())
}
