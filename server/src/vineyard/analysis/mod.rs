//! What a season's weather adds up to.

pub mod accumulation;
mod chart;
mod handlers;
pub mod indices;
pub mod totals;

pub use handlers::build_routes;
