//! The company's plant protection products.

pub mod handlers;
mod lookup;
mod requests;

pub use handlers::build_routes;
pub use lookup::{find_products, revert_later_changes};
