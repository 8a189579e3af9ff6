mod allocations;
mod attention;
mod early_harvests;
mod fixture;
mod lots;
mod origin;
mod recall;
mod restrictions;
mod ripeness;
mod sprays;
mod stops;
mod trace;

pub use fixture::{build_lot_body, build_product_body, build_spray_body};
