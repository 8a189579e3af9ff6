use axum::Json;
use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use crate::access::{Access, Member, can};
use crate::comments::count_unread_comments;
use crate::http::{ApiResult, ApiRouter};
use crate::notifications::count_unread_notifications;
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_unread_counts))
}

/// Each count stops at 100.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnreadCounts {
    notification_count: i64,
    /// Unread comments in the 200 newest threads that the caller may see.
    comment_count: i64,
}

pub async fn load_unread_counts(state: &AppState, member: &Member) -> ApiResult<UnreadCounts> {
    let (notification_count, comment_count) = tokio::try_join!(
        count_unread_notifications(state, member),
        count_unread_comments(state, member),
    )?;
    Ok(UnreadCounts { notification_count, comment_count })
}

/// Returns the dashboard's `unread` alone, for every role.
#[utoipa::path(get, path = "/unread-counts", tag = "dashboard", responses((status = 200, body = UnreadCounts)))]
async fn get_unread_counts(
    State(state): State<AppState>,
    access: Access<can::ReadCompany>,
) -> ApiResult<Json<UnreadCounts>> {
    load_unread_counts(&state, &access).await.map(Json)
}
