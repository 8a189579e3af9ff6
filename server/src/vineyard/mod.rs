//! The Vineyard module.

mod advice;
pub mod analysis;
#[cfg(test)]
mod fixtures;
mod forecast;
pub mod numbers;
pub mod outlook;
pub mod phenology;
pub mod plots;
pub mod risks;
pub mod season;
mod summary;
mod vintage;
pub mod weather;

pub use summary::{VineyardSummary, load_summary};
pub use weather::{JOBS, WeatherService};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    plots::build_routes()
        .merge(advice::build_routes())
        .merge(analysis::build_routes())
        .merge(forecast::build_routes())
        .merge(phenology::build_routes())
        .merge(weather::build_routes())
}
