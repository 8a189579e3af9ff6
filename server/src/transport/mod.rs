//! The Transport module.

use serde::Serialize;
use utoipa::ToSchema;

use crate::access::Member;
use crate::http::{ApiResult, ApiRouter};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
}

#[derive(Serialize, ToSchema)]
pub struct TransportSummary {}

pub async fn load_summary(_state: &AppState, _member: &Member) -> ApiResult<TransportSummary> {
    Ok(TransportSummary {})
}

#[derive(Serialize, ToSchema)]
pub struct PositionEvent {}
/// The caller must hold the company lock.
pub async fn require_no_trip_in_progress(_write: &crate::write::Write) -> ApiResult<()> {
    Ok(())
}
