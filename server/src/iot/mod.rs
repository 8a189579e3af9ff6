//! The IoT module.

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
pub struct IotSummary {}

pub async fn load_summary(_state: &AppState, _member: &Member) -> ApiResult<IotSummary> {
    Ok(IotSummary {})
}

#[derive(Serialize, ToSchema)]
pub struct ReadingEvent {}
pub struct IngestService;
pub struct IngestReceiver;
impl IngestService {
    pub fn new() -> (Self, IngestReceiver) {
        (Self, IngestReceiver)
    }
}
pub async fn run_ingest_writer(_state: AppState, _receiver: IngestReceiver) {}
