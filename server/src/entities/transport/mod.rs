pub mod driver;
pub mod position;
pub mod stop;
pub mod stop_report;
pub mod trip;
pub mod vehicle;
