//! A read marker holds the `seq` up to which a member has read a thread. It only moves forward.

use std::sync::LazyLock;

use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::sea_query::{self, Expr, OnConflict};
use sea_orm::{
    ColumnTrait, ConnectionTrait, QueryFilter, QueryOrder, QuerySelect, QueryTrait, Select,
};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::find_target;
use super::threads::select_visible_threads;
use crate::access::{Access, Member, can};
use crate::entities::messaging::comment::CommentTargetType;
use crate::entities::messaging::thread::{Column, Entity as Threads};
use crate::http::{ApiError, ApiResult, ApiRouter, ValidJson};
use crate::notifications::{MAX_UNREAD_COUNT, build_inbox_signal};
use crate::state::AppState;

/// The total covers this many of the newest threads, so that its cost does not grow with history.
const MAX_COUNTED_THREADS: u64 = 200;

const READ_SEQ_SQL: &str = "coalesce((
    SELECT read_seq FROM read_markers
    WHERE read_markers.membership_id = $1 AND read_markers.thread_id = threads.id), 0)";

/// Counts the unread comments of a row of `threads` for the membership `$1`. The member's own
/// comments, and those from before their invitation, count as read.
pub static UNREAD_COUNT_SQL: LazyLock<String> = LazyLock::new(|| {
    format!(
        "(SELECT count(*) FROM (
              SELECT FROM comments
              WHERE comments.thread_id = threads.id AND seq > {READ_SEQ_SQL}
                AND NOT comments.deleted AND comments.membership_id <> $1
                AND comments.created_at >= (SELECT created_at FROM memberships WHERE id = $1)
              LIMIT {MAX_UNREAD_COUNT}
          ) AS unread)"
    )
});

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(mark_thread_read)).routes(routes!(mark_all_threads_read))
}

pub fn build_unread_condition(member: &Member) -> Expr {
    Expr::cust_with_values(format!("{} > 0", *UNREAD_COUNT_SQL), [member.membership_id])
}

/// Returns at most `MAX_UNREAD_COUNT`.
pub async fn count_unread_comments(state: &AppState, member: &Member) -> ApiResult<i64> {
    let counts: Vec<i64> = select_visible_threads(member)
        .select_only()
        .expr(Expr::cust_with_values(UNREAD_COUNT_SQL.as_str(), [member.membership_id]))
        .order_by_desc(Column::LastCommentAt)
        .limit(MAX_COUNTED_THREADS)
        .into_tuple()
        .all(&state.database)
        .await?;
    Ok(counts.iter().sum::<i64>().min(MAX_UNREAD_COUNT))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReadMarker {
    target_type: CommentTargetType,
    target_id: Uuid,
    /// The `seq` of the newest comment that the caller has seen; the thread's newest when absent.
    #[validate(range(min = 0))]
    seq: Option<i32>,
}

#[utoipa::path(post, path = "/threads/read", tag = "comments", request_body = ReadMarker, responses((status = 204)))]
async fn mark_thread_read(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
    ValidJson(marker): ValidJson<ReadMarker>,
) -> ApiResult<StatusCode> {
    find_target(&state.database, &access, marker.target_type, marker.target_id).await?;
    let threads = select_visible_threads(&access)
        .filter(Column::TargetType.eq(marker.target_type))
        .filter(Column::TargetId.eq(marker.target_id));
    store_markers(&state, &access, threads, marker.seq).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(post, path = "/threads/read-all", tag = "comments", responses((status = 204)))]
async fn mark_all_threads_read(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
) -> ApiResult<StatusCode> {
    store_markers(&state, &access, select_visible_threads(&access), None).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Moves the member's marker in each of `threads` to `seq`, or to the end for `None`.
async fn store_markers(
    state: &AppState,
    member: &Member,
    threads: Select<Threads>,
    seq: Option<i32>,
) -> ApiResult<()> {
    let is_behind = format!("last_seq > {READ_SEQ_SQL}");
    let markers = threads
        .filter(Expr::cust_with_values(is_behind, [member.membership_id]))
        .select_only()
        .expr(Expr::val(member.membership_id))
        .column(Column::Id)
        .expr(Expr::cust_with_values("least(last_seq, $1)", [seq]))
        .order_by_asc(Column::Id);
    let mut advance = OnConflict::columns(["membership_id", "thread_id"]);
    advance
        .update_column("read_seq")
        .action_and_where(Expr::cust("excluded.read_seq > read_markers.read_seq"));
    let mut upsert = sea_query::Query::insert();
    upsert
        .into_table("read_markers")
        .columns(["membership_id", "thread_id", "read_seq"])
        .on_conflict(advance)
        .select_from(markers.into_query())
        .map_err(ApiError::internal)?;
    if state.database.execute(&upsert).await?.rows_affected() > 0 {
        state.live.publish(member.company_id, build_inbox_signal(member.membership_id));
    }
    Ok(())
}
