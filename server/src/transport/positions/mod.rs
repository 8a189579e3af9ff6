//! Positions from drivers' phones and vehicle trackers. They are measurements and are not audited.

pub mod handlers;
mod screening;
mod storage;
mod track;

pub use handlers::{TripTrack, build_routes, load_track};
pub use screening::NewPosition;
pub use storage::{PositionEvent, record_vehicle_positions, trim_track};
