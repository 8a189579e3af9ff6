//! The trace of a lot from its plot to its customers, and the reverse for a recall.

mod growth;
mod handlers;
mod recall;
mod shipments;
mod temperatures;

pub use growth::{LotGrowth, load_growth};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    handlers::build_routes().merge(recall::build_routes())
}
