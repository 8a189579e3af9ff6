//! Stops. Managers plan them and drivers record their results, each by id, so that neither
//! overwrites the other's work.

pub mod queries;
mod requests;
mod sequence;
mod view;
mod writes;

pub use queries::{load_trip_stops, select_stops};
pub use requests::NewTripStop;
pub use sequence::store_stop;
pub use view::{Stop, load_stops_by_trip};

use crate::http::ApiRouter;

pub const MAX_STOP_COUNT: u64 = 200;

pub fn build_routes() -> ApiRouter {
    queries::build_routes().merge(writes::build_routes())
}
