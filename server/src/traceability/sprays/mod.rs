//! The spray register.

pub mod copper;
pub mod handlers;
mod requests;
mod snapshot;
mod task_links;

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    handlers::build_routes().merge(copper::build_routes())
}
