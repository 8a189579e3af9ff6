//! What to do on a plot in the coming days. `docs/agronomy.md` has the models and their sources.

mod handlers;
mod spray_windows;
mod water_balance;

pub use handlers::build_routes;
