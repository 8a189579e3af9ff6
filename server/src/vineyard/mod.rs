//! The Vineyard module.

mod plot_requests;
mod plots;
pub mod season;
mod summary;

pub use summary::{VineyardSummary, load_summary};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    plots::build_routes()
}

pub const JOBS: &[crate::jobs::ScheduledJob] = &[];
pub struct WeatherService;
impl WeatherService {
    pub fn new(_config: &crate::config::Config) -> Result<Self, reqwest::Error> {
        Ok(Self)
    }
}
