pub mod fixtures;
mod images;
mod pages;
mod preview;
mod public_site;
mod publishing;
mod settings;
mod uploads;
