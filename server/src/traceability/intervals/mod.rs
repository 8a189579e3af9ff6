//! Re-entry and pre-harvest intervals.

mod handlers;
mod harvest_check;
mod propagation;
mod queries;
mod treatment;

pub use handlers::build_routes;
pub use harvest_check::{HarvestCheck, check_harvest};
pub use propagation::apply_treatment_change;
pub use queries::{
    IS_UNRECORDED_SPRAY_SQL, PlotTreatments, TreatmentScope, has_sprayed_product,
    list_plots_with_unrecorded_use, select_sprays_of_plots,
};
pub use treatment::{
    Intervals, MAX_PRE_HARVEST_DAYS, MAX_RE_ENTRY_HOURS, Restriction, Treatment,
    compute_restriction,
};

use crate::database::acquire_advisory_lock;
use crate::http::ApiResult;
use crate::write::Write;

/// Serializes the company's sprays and harvests, so that one of two concurrent writes sees the
/// other. Call it before locking any row.
pub async fn lock_intervals(write: &Write) -> ApiResult<()> {
    Ok(acquire_advisory_lock(&write.transaction, &format!("intervals {}", write.company_id))
        .await?)
}
