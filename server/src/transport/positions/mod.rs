//! Positions from drivers' phones and vehicle trackers. They are measurements and are not audited.

mod handlers;
mod screening;
mod storage;
mod track;

pub use handlers::build_routes;
pub use screening::NewPosition;
pub use storage::{PositionEvent, record_vehicle_positions, trim_track};
