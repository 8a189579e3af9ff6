//! A read marker holds the `seq` up to which a member has read a thread. It only moves forward.

use std::sync::LazyLock;

use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::sea_query::Expr;
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, QueryOrder, QuerySelect, QueryTrait, Select, Statement,
};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::find_target;
use super::threads::select_visible_threads;
use crate::access::{Access, Member, can};
use crate::database::build_statement;
use crate::entities::messaging::comment::CommentTargetType;
use crate::entities::messaging::thread::{Column, Entity as Threads};
use crate::http::{ApiResult, ApiRouter, ValidJson};
use crate::notifications::{MAX_UNREAD_COUNT, build_inbox_signal};
use crate::state::AppState;

/// The total and the unread filter cover this many of the newest threads, so that their cost does
/// not grow with history.
const MAX_COUNTED_THREADS: u64 = 200;

const READ_SEQ_SQL: &str = "coalesce((
    SELECT read_seq FROM read_markers
    WHERE read_markers.membership_id = $1 AND read_markers.thread_id = threads.id), 0)";

/// Counts the unread comments of a row of `threads` for the membership `$1`. The member's own
/// comments, and those from before their invitation or their read-all marker, count as read.
pub static UNREAD_COUNT_SQL: LazyLock<String> = LazyLock::new(|| {
    format!(
        "(SELECT count(*) FROM (
              SELECT FROM comments
              WHERE comments.thread_id = threads.id AND seq > {READ_SEQ_SQL}
                AND NOT comments.deleted AND comments.membership_id <> $1
                AND comments.created_at >= (
                    SELECT greatest(created_at, read_at) FROM memberships
                    LEFT JOIN read_all_markers ON membership_id = id WHERE id = $1)
              LIMIT {MAX_UNREAD_COUNT}
          ) AS unread)"
    )
});

const MARK_THREAD_SQL: &str = "
    INSERT INTO read_markers (membership_id, thread_id, read_seq)
    SELECT $1, id, least(last_seq, $5) FROM threads
    WHERE company_id = $2 AND target_type = $3 AND target_id = $4
    ON CONFLICT (membership_id, thread_id) DO UPDATE SET read_seq = excluded.read_seq
    WHERE excluded.read_seq > read_markers.read_seq";

const MARK_ALL_SQL: &str = "
    INSERT INTO read_all_markers (membership_id, read_at) VALUES ($1, $2)
    ON CONFLICT (membership_id) DO UPDATE SET read_at = excluded.read_at
    WHERE excluded.read_at > read_all_markers.read_at";

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(mark_thread_read)).routes(routes!(mark_all_threads_read))
}

fn select_counted_threads(member: &Member) -> Select<Threads> {
    select_visible_threads(member).order_by_desc(Column::LastCommentAt).limit(MAX_COUNTED_THREADS)
}

pub fn build_unread_condition(member: &Member) -> Condition {
    let counted_ids = select_counted_threads(member).select_only().column(Column::Id);
    let has_unread = format!("{} > 0", *UNREAD_COUNT_SQL);
    Condition::all()
        .add(Column::Id.in_subquery(counted_ids.into_query()))
        .add(Expr::cust_with_values(has_unread, [member.membership_id]))
}

/// Returns at most `MAX_UNREAD_COUNT`.
pub async fn count_unread_comments(state: &AppState, member: &Member) -> ApiResult<i64> {
    let counts: Vec<i64> = select_counted_threads(member)
        .select_only()
        .expr(Expr::cust_with_values(UNREAD_COUNT_SQL.as_str(), [member.membership_id]))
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
    let values = [
        access.membership_id.into(),
        access.company_id.into(),
        marker.target_type.into(),
        marker.target_id.into(),
        marker.seq.into(),
    ];
    store_marker(&state, &access, build_statement(MARK_THREAD_SQL, values)).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(post, path = "/threads/read-all", tag = "comments", responses((status = 204)))]
async fn mark_all_threads_read(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
) -> ApiResult<StatusCode> {
    let values = [access.membership_id.into(), state.now().into()];
    store_marker(&state, &access, build_statement(MARK_ALL_SQL, values)).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn store_marker(state: &AppState, member: &Member, upsert: Statement) -> ApiResult<()> {
    if state.database.execute_raw(upsert).await?.rows_affected() > 0 {
        state.live.publish(member.company_id, build_inbox_signal(member.membership_id));
    }
    Ok(())
}
