//! The Transport module: fleet, trips, stops and positions.
//!
//! Every write to a stop, a stop report or a position first locks its trip. Locks are taken in
//! the order company, trip, vehicle, driver.

mod audited;
mod events;
pub mod fleet;
pub mod positions;
mod references;
mod state_machine;
mod stop_reports;
pub mod stops;
mod summary;
mod time_of_day;
pub mod trips;
pub mod visibility;

pub use events::{announce_customer_change, publish_trip_change};
pub use positions::{NewPosition, PositionEvent, TripTrack, load_track, record_vehicle_positions};
pub use summary::{TransportSummary, load_summary};
pub use trips::require_no_trip_in_progress;

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    fleet::build_routes()
        .merge(positions::build_routes())
        .merge(stop_reports::build_routes())
        .merge(stops::build_routes())
        .merge(trips::build_routes())
}
