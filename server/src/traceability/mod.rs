//! Products, sprays, ripeness samples, harvest lots, and the trace from a plot to a customer.
//!
//! A write that changes or checks an interval first calls `lock_intervals`. An allocation locks
//! its trip, then its lot.

mod allocations;
mod audited;
mod intervals;
pub mod lots;
mod origin;
mod plot_page;
pub mod plot_records;
pub mod products;
pub mod ripeness;
pub mod sprays;
mod stop_details;
mod trace;
pub mod weight;

pub use allocations::{copy_allocations_to_retry, release_retry_allocations};
pub use intervals::{
    HarvestCheck, IS_UNRECORDED_SPRAY_SQL, apply_treatment_change, check_harvest, lock_intervals,
};
pub use products::find_products;
pub use stop_details::{StopVineyardDetails, load_stop_details};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    allocations::build_routes()
        .merge(intervals::build_routes())
        .merge(lots::build_routes())
        .merge(origin::build_routes())
        .merge(products::build_routes())
        .merge(ripeness::build_routes())
        .merge(sprays::build_routes())
        .merge(trace::build_routes())
}
