use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::{ActiveModelTrait, ColumnTrait, EntityTrait, IntoActiveModel, Order, QueryFilter};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{CurrentUser, SESSION_LIFETIME};
use crate::companies::find_active_memberships;
use crate::entities::session;
use crate::http::{
    ApiError, ApiResult, ApiRouter, ListQuery, Paginated, Path, Query, SortKey, paginate,
};
use crate::live::Signal;
use crate::secrets::{generate_token, hash_secret};
use crate::state::AppState;
use crate::time::Timestamp;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(sign_out))
        .routes(routes!(list_sessions))
        .routes(routes!(delete_session))
}

/// Returns the new session's token.
pub async fn create_session(
    state: &AppState,
    user_id: Uuid,
    device_name: Option<String>,
) -> ApiResult<String> {
    let token = generate_token();
    let now = state.now();
    let session = session::Model {
        id: Uuid::now_v7(),
        user_id,
        token_hash: hash_secret(&token),
        device_name,
        created_at: now,
        last_used_at: now,
    };
    session.into_active_model().insert(&state.database).await?;
    Ok(token)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Session {
    id: Uuid,
    #[schema(required)]
    device_name: Option<String>,
    created_at: Timestamp,
    /// Accurate to one hour.
    last_used_at: Timestamp,
    /// True for the session that made this request.
    current: bool,
}

/// Lists the caller's signed-in devices, newest first.
#[utoipa::path(get, path = "/sessions", tag = "auth", params(ListQuery), responses((status = 200, body = Paginated<Session>)))]
async fn list_sessions(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(list): Query<ListQuery>,
) -> ApiResult<Json<Paginated<Session>>> {
    let select = session::Entity::find()
        .filter(session::Column::UserId.eq(user.id))
        .filter(session::Column::LastUsedAt.gt(state.now() - SESSION_LIFETIME));
    let sort_key = SortKey {
        column: session::Column::CreatedAt,
        order: Order::Desc,
        get_position: |session: &session::Model| (session.created_at, session.id),
    };
    let page = paginate(&state.database, select, sort_key, &list).await?;
    Ok(Json(page.map_items(|session| Session {
        id: session.id,
        device_name: session.device_name,
        created_at: session.created_at,
        last_used_at: session.last_used_at,
        current: session.id == user.session_id,
    })))
}

/// Revokes the session that makes the request.
#[utoipa::path(post, path = "/auth/logout", tag = "auth", responses((status = 204)))]
async fn sign_out(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    revoke_session(&state, &user, user.session_id).await
}

/// Signs one of the caller's devices out.
#[utoipa::path(delete, path = "/sessions/{id}", tag = "auth", responses((status = 204)))]
async fn delete_session(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    revoke_session(&state, &user, id).await
}

async fn revoke_session(
    state: &AppState,
    user: &CurrentUser,
    session_id: Uuid,
) -> ApiResult<StatusCode> {
    let memberships = find_active_memberships(&state.database, user.id).await?;
    let result = session::Entity::delete_many()
        .filter(session::Column::Id.eq(session_id))
        .filter(session::Column::UserId.eq(user.id))
        .exec(&state.database)
        .await?;
    if result.rows_affected == 0 {
        return Err(ApiError::not_found("session", session_id));
    }
    for membership in memberships {
        state.live.publish(membership.company_id, Signal::Revalidate { user_id: Some(user.id) });
    }
    Ok(StatusCode::NO_CONTENT)
}

pub async fn delete_expired_sessions(state: AppState) -> ApiResult<()> {
    session::Entity::delete_many()
        .filter(session::Column::LastUsedAt.lt(state.now() - SESSION_LIFETIME))
        .exec(&state.database)
        .await?;
    Ok(())
}
