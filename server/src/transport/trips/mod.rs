//! Trips: planning, state changes and the live map's list.

mod actions;
mod active;
mod assignment;
pub mod filter;
mod handlers;
mod requests;
mod view;

pub use active::{require_no_trip_in_progress, select_trips_in_progress};
pub use assignment::assign_driver;
pub use filter::{IS_OPEN_SQL, has_customer};
pub use view::{Trip, commit_trip, find_trip};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    handlers::build_routes().merge(actions::build_routes()).merge(active::build_routes())
}
