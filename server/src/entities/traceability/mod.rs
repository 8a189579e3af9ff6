pub mod lot;
pub mod lot_allocation;
pub mod product;
pub mod ripeness_target;
pub mod sample;
pub mod spray;
pub mod sugar_settings;
