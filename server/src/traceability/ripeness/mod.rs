//! Ripeness samples, the company's sugar unit and each plot's sugar target.

mod overview;
mod requests;
mod samples;
mod settings;
mod sugar;
mod trend;

pub use samples::load_samples;
pub use settings::{load_sugar_unit, resolve_sugar_unit};
pub use sugar::{convert_sugar, validate_sugar};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    samples::build_routes().merge(overview::build_routes()).merge(settings::build_routes())
}
