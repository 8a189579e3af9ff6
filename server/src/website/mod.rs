//! The Website module.

use serde::Serialize;
use utoipa::ToSchema;

use crate::access::Member;
use crate::http::{ApiResult, ApiRouter};
use crate::state::AppState;
pub const JOBS: &[crate::jobs::ScheduledJob] = &[];
pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
}

#[derive(Serialize, ToSchema)]
pub struct WebsiteSummary {}

pub async fn load_summary(_state: &AppState, _member: &Member) -> ApiResult<WebsiteSummary> {
    Ok(WebsiteSummary {})
}
