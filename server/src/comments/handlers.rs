use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, Order, QueryFilter, QueryTrait};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::routes;
use uuid::Uuid;

use super::mentions::{retain_mentionable, update_mention_notifications};
use super::requests::{CommentChanges, NewComment};
use super::target::{TargetQuery, find_comment, find_target};
use super::threads::advance_thread;
use super::view::{Comment, build_comment, build_comments};
use super::{require_author, require_author_or_manager, require_deleter_or_manager};
use crate::access::{Access, Member, can};
use crate::entities::messaging::comment::{Column, Entity as Comments};
use crate::http::{
    ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery, SortKey,
    paginate,
};
use crate::records::{lock_record, require_not_deleted, select_in_company};
use crate::state::AppState;
use crate::write::{BeginOutcome, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_comments, create_comment)).routes(routes!(
        get_comment,
        update_comment,
        delete_comment
    ))
}

const NEWEST_FIRST: SortKey<Comments, i32> = SortKey {
    column: Column::Seq,
    order: Order::Desc,
    get_position: |comment| (comment.seq, comment.id),
};

async fn load_comment(state: &AppState, member: &Member, id: Uuid) -> ApiResult<Comment> {
    let (comment, _) = find_comment(&state.database, member, id).await?;
    build_comment(&state.database, comment).await
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct CommentFilter {
    user_id: Option<Uuid>,
}

/// Lists the comments of one target, the last to arrive first.
#[utoipa::path(get, path = "/comments", tag = "comments", params(ListQuery, SearchQuery, TargetQuery, CommentFilter), responses((status = 200, body = Paginated<Comment>)))]
async fn list_comments(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(query): Query<TargetQuery>,
    Query(filter): Query<CommentFilter>,
) -> ApiResult<Json<Paginated<Comment>>> {
    find_target(&state.database, &access, query.target_type, query.target_id).await?;
    let select = select_in_company(access.company_id)
        .filter(Column::TargetType.eq(query.target_type))
        .filter(Column::TargetId.eq(query.target_id))
        .apply_if(filter.user_id, |select, id| select.filter(Column::UserId.eq(id)))
        .filter(Expr::cust("NOT deleted"));
    let page = paginate(&state.database, search.apply(select)?, NEWEST_FIRST, &list).await?;
    let items = build_comments(&state.database, access.company_id, page.items).await?;
    Ok(Json(Paginated { items, next_cursor: page.next_cursor }))
}

#[utoipa::path(get, path = "/comments/{id}", tag = "comments", responses((status = 200, body = Comment)))]
async fn get_comment(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Comment>> {
    let (comment, _) = find_comment(&state.database, &access, id).await?;
    build_comment(&state.database, require_not_deleted(comment)?).await.map(Json)
}

#[utoipa::path(post, path = "/comments", tag = "comments", request_body = NewComment, responses((status = 201, body = Comment)))]
async fn create_comment(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
    WriteRequest(metadata, body): WriteRequest<NewComment>,
) -> ApiResult<Created<Comment>> {
    let id = body.id.unwrap_or_else(Uuid::now_v7);
    let mut write = match Write::begin(&state, &access, metadata, id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => return load_comment(&state, &access, id).await.map(Created),
    };
    let target = find_target(&write.transaction, &access, body.target_type, body.target_id).await?;
    let thread = advance_thread(&write, body.target_type, body.target_id, target.module).await?;
    let mut fields = body.into_comment(id, &access, &thread, &write);
    retain_mentionable(&write, &target, &mut fields.mention_ids).await?;
    target.parent.insert_child(&mut write, &fields).await?;
    let comment = build_comment(&write.transaction, fields).await?;
    update_mention_notifications(&mut write, &target, None, &comment).await?;
    write.commit().await?;
    Ok(Created(comment))
}

/// Changes a comment. Only its author may change `text` and `mentionIds`.
#[utoipa::path(patch, path = "/comments/{id}", tag = "comments", request_body = CommentChanges, responses((status = 200, body = Comment)))]
async fn update_comment(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<CommentChanges>,
) -> ApiResult<Json<Comment>> {
    change_comment(&state, &access, metadata, id, changes).await.map(Json)
}

/// Deletes the caller's own comment. Admins and managers may delete any comment.
#[utoipa::path(delete, path = "/comments/{id}", tag = "comments", responses((status = 204)))]
async fn delete_comment(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    change_comment(&state, &access, metadata, id, CommentChanges::for_deletion()).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn change_comment(
    state: &AppState,
    member: &Member,
    metadata: WriteMetadata,
    id: Uuid,
    changes: CommentChanges,
) -> ApiResult<Comment> {
    let BeginOutcome::New(mut write) = Write::begin(state, member, metadata, id).await? else {
        return load_comment(state, member, id).await;
    };
    let old = lock_record::<Comments>(&write, id).await?;
    let target = find_target(&write.transaction, member, old.target_type, old.target_id).await?;
    require_author_or_manager(member, old.membership_id)?;
    let mut fields = changes.apply_to(old.clone());
    if old.deleted && !fields.deleted {
        require_deleter_or_manager(&write, member, id).await?;
    }
    if fields.text != old.text || fields.mention_ids != old.mention_ids {
        require_author(member, old.membership_id)?;
        retain_mentionable(&write, &target, &mut fields.mention_ids).await?;
    }
    if fields.text != old.text {
        fields.edited_at = Some(write.occurred_at);
    }
    target.parent.update_child(&mut write, &old, &fields).await?;
    let comment = build_comment(&write.transaction, fields).await?;
    update_mention_notifications(&mut write, &target, Some(&old), &comment).await?;
    write.commit().await?;
    Ok(comment)
}
