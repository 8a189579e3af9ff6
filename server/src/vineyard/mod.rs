//! The Vineyard module.

mod plot_requests;
mod plots;
pub mod season;
mod summary;

pub use summary::{VineyardSummary, load_summary};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    plots::build_routes()
}
