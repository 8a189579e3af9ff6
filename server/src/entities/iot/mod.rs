pub mod alert;
pub mod device;
pub mod integration;
pub mod series;
