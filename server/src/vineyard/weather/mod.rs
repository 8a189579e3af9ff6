//! Weather per plot, fetched from an Open-Meteo server and cached in PostgreSQL.

mod client;
mod devices;
mod fetch;
mod handlers;
mod job;
mod refresh;
mod reply;
mod series;
mod store;

pub use client::{FORECAST_DAY_COUNT, WeatherService};
pub use handlers::build_routes;
pub use job::JOBS;
pub use refresh::{CurrentWeather, WeatherStatus, load_current_weather};
pub use series::{MAX_MISSING_DAY_COUNT, WeatherSeries};
pub use store::{discard_weather, load_cache, load_series, request_history};
