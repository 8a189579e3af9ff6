use axum::Json;
use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use crate::http::{ApiError, ApiResult, ApiRouter};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_liveness)).routes(routes!(get_readiness))
}

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
}

/// Succeeds while the process serves requests.
#[utoipa::path(get, path = "/health/live", tag = "operations", security(()), responses((status = 200, body = Health)))]
async fn get_liveness() -> Json<Health> {
    Json(Health { status: "ok" })
}

/// Succeeds while the database answers.
#[utoipa::path(get, path = "/health/ready", tag = "operations", security(()), responses((status = 200, body = Health)))]
async fn get_readiness(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    state.database.ping().await.map_err(ApiError::database_unavailable)?;
    Ok(Json(Health { status: "ok" }))
}
