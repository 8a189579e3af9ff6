//! The list of threads that the Messages screen shows.

use std::collections::HashMap;

use axum::Json;
use axum::extract::State;
use chrono::NaiveDate;
use sea_orm::sea_query::{Expr, OnConflict};
use sea_orm::{
    ColumnTrait, EntityTrait, FromQueryResult, IntoActiveModel, Order, QueryFilter, QueryTrait,
    Select,
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::read_markers::{UNREAD_COUNT_SQL, build_unread_condition};
use super::view::{Comment, build_comments};
use crate::access::{Access, Member, can};
use crate::database::build_statement;
use crate::entities::messaging::comment::{self, CommentTargetType};
use crate::entities::messaging::thread::{self, Column, Entity as Threads, TargetModule};
use crate::http::{ApiResult, ApiRouter, ListQuery, Paginated, Query, SearchQuery, SortKey};
use crate::notifications::build_visibility_condition;
use crate::records::select_in_company;
use crate::state::AppState;
use crate::time::Timestamp;
use crate::write::Write;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_threads))
}

const NEWEST_FIRST: SortKey<Threads, Timestamp> = SortKey {
    column: Column::LastCommentAt,
    order: Order::Desc,
    get_position: |thread| (thread.last_comment_at, thread.id),
};

/// Null when every comment of the thread is deleted.
const LAST_COMMENT_ID_SQL: &str = "(
    SELECT comments.id FROM comments WHERE thread_id = threads.id AND NOT comments.deleted
    ORDER BY seq DESC LIMIT 1)";

const TEXTS_SQL: &str = "
    SELECT thread_id, company_id, search_text, search_text FROM comments WHERE NOT deleted
    UNION ALL
    SELECT threads.id, tasks.company_id, search_text, search_text FROM threads
    JOIN tasks ON (tasks.company_id, 'task', tasks.id) = (threads.company_id, target_type, target_id)
    UNION ALL
    SELECT threads.id, devices.company_id, search_text, search_text FROM threads
    JOIN devices ON (devices.company_id, 'device', devices.id) = (threads.company_id, target_type, target_id)";

/// Creates or locks the target's thread and reserves its `last_seq` for a new comment. Comments
/// therefore commit in the order of `seq`, and a read marker never passes an uncommitted one.
pub async fn advance_thread(
    write: &Write,
    target_type: CommentTargetType,
    target_id: Uuid,
    target_module: TargetModule,
) -> ApiResult<thread::Model> {
    let thread = thread::Model {
        id: Uuid::now_v7(),
        company_id: write.company_id,
        target_type,
        target_id,
        target_module,
        last_seq: 1,
        last_comment_at: write.state.now(),
    };
    let mut advance =
        OnConflict::columns([Column::CompanyId, Column::TargetType, Column::TargetId]);
    advance
        .value(Column::LastSeq, Expr::cust("threads.last_seq + 1"))
        .update_column(Column::LastCommentAt);
    let upsert = Threads::insert(thread.into_active_model()).on_conflict(advance);
    Ok(upsert.exec_with_returning(&write.transaction).await?)
}

pub fn select_visible_threads(member: &Member) -> Select<Threads> {
    select_in_company(member.company_id).filter(build_visibility_condition(member))
}

#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ThreadSummary {
    id: Uuid,
    target_type: CommentTargetType,
    target_id: Uuid,
    /// A task's title, a device's name or the plate of a trip's vehicle.
    title: String,
    /// A task's plot, a device's group or a trip's customer.
    #[schema(required)]
    subtitle: Option<String>,
    /// A task's due date or a trip's planned date.
    #[schema(required)]
    date: Option<NaiveDate>,
    /// When the newest comment reached the server.
    last_comment_at: Timestamp,
    /// At most 100.
    unread_count: i64,
    #[serde(skip)]
    last_comment_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Thread {
    #[serde(flatten)]
    summary: ThreadSummary,
    last_comment: Comment,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ThreadFilter {
    target_type: Option<CommentTargetType>,
    target_id: Option<Uuid>,
    /// `true` keeps those of the 200 newest threads that have unread comments.
    #[serde(default)]
    unread: bool,
}

/// Lists the threads that the caller may see, newest comment first. `search` covers the comments,
/// task titles and device names.
#[utoipa::path(get, path = "/threads", tag = "comments", params(ListQuery, SearchQuery, ThreadFilter), responses((status = 200, body = Paginated<Thread>)))]
async fn list_threads(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<ThreadFilter>,
) -> ApiResult<Json<Paginated<Thread>>> {
    let mut select = select_visible_threads(&access)
        .filter(Expr::cust(format!("{LAST_COMMENT_ID_SQL} IS NOT NULL")))
        .apply_if(filter.target_type, |select, value| select.filter(Column::TargetType.eq(value)))
        .apply_if(filter.target_id, |select, id| select.filter(Column::TargetId.eq(id)));
    if filter.unread {
        select = select.filter(build_unread_condition(&access));
    }
    let matcher = search.build_related_matcher(access.company_id, "threads", TEXTS_SQL)?;
    let page = matcher.paginate(&state.database, select, NEWEST_FIRST, &list).await?;
    let page = page.map_items(|thread| thread.id);
    let items = load_threads(&state, &access, page.items).await?;
    Ok(Json(Paginated { items, next_cursor: page.next_cursor }))
}

/// Returns the threads in the order of `ids`.
async fn load_threads(state: &AppState, member: &Member, ids: Vec<Uuid>) -> ApiResult<Vec<Thread>> {
    let sql = format!(
        "SELECT threads.id, target_type, target_id, last_comment_at, target.*,
                {} AS unread_count, {LAST_COMMENT_ID_SQL} AS last_comment_id
         FROM threads CROSS JOIN LATERAL (
             SELECT title, (SELECT name FROM plots WHERE plots.id = plot_id), due_date
             FROM tasks WHERE target_type = 'task' AND tasks.id = target_id
             UNION ALL
             SELECT name, group_name, NULL
             FROM devices WHERE target_type = 'device' AND devices.id = target_id
             UNION ALL
             SELECT (SELECT plate FROM vehicles WHERE vehicles.id = vehicle_id),
                    (SELECT name FROM customers WHERE customers.id = customer_id), planned_date
             FROM trips WHERE target_type = 'trip' AND trips.id = target_id
         ) AS target (title, subtitle, date)
         WHERE threads.id = ANY($2) ORDER BY array_position($2, threads.id)",
        *UNREAD_COUNT_SQL
    );
    let statement = build_statement(&sql, [member.membership_id.into(), ids.into()]);
    let summaries = ThreadSummary::find_by_statement(statement).all(&state.database).await?;

    let comment_ids: Vec<_> = summaries.iter().filter_map(|row| row.last_comment_id).collect();
    let select = comment::Entity::find().filter(comment::Column::Id.eq_any(comment_ids));
    let rows = select.all(&state.database).await?;
    let mut comments: HashMap<_, _> = build_comments(&state.database, member.company_id, rows)
        .await?
        .into_iter()
        .map(|comment| (comment.fields.thread_id, comment))
        .collect();
    let build_thread = |summary: ThreadSummary| {
        Some(Thread { last_comment: comments.remove(&summary.id)?, summary })
    };
    Ok(summaries.into_iter().filter_map(build_thread).collect())
}
