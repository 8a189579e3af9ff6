//! The inbox and its e-mails.

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
}

pub const JOBS: &[crate::jobs::ScheduledJob] = &[];
