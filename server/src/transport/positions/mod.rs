//! Positions from drivers' phones and vehicle trackers. They are measurements and are not audited.

pub mod handlers;
mod storage;
mod track;
mod validation;

pub use handlers::{TripTrack, build_routes, load_track};
pub use storage::{PositionEvent, record_positions, record_vehicle_positions, trim_track};
pub use validation::NewPosition;
