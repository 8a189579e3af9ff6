//! Harvest lots and yields.

mod code;
pub mod handlers;
mod requests;
mod view;
pub mod yields;

pub use code::normalize_code;
pub use view::{Lot, build_lots, find_lot, find_undeleted_lot};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    handlers::build_routes().merge(yields::build_routes())
}
