//! Lots on trip stops. The same grapes are collected once and delivered once, so pickups and
//! deliveries are each limited by the lot's weight.

mod handlers;
mod totals;
mod writes;

pub use handlers::build_routes;
pub use totals::{AllocatedWeight, load_allocated_weight, load_allocated_weights};
pub use writes::{copy_allocations_to_retry, release_retry_allocations};
