mod concurrency;
mod dashboard;
mod fixture;
mod fleet;
mod lifecycle;
mod planning;
mod positions;
mod stop_planning;
mod stop_reports;
mod stop_results;
mod trip_lists;
mod visibility;

pub use fixture::{TestDriver, TestTrip, build_stop, create_vehicle};
