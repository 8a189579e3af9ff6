//! The Headland server. `docs/architecture.md` describes how its modules fit together.

mod access;
mod attachments;
mod audit;
mod auth;
mod comments;
mod companies;
mod config;
mod customers;
mod dashboard;
mod database;
mod entities;
mod exports;
mod health;
mod http;
mod imports;
mod iot;
mod jobs;
mod live;
mod locale;
mod mail;
mod notifications;
mod openapi;
mod records;
mod reports;
mod router;
mod secrets;
mod server;
mod state;
mod tasks;
mod time;
mod traceability;
mod transport;
mod uploads;
mod vineyard;
mod website;
mod words;
mod write;

pub use config::Config;
pub use openapi::render_openapi;
pub use server::Server;
pub use time::{Clock, SystemClock};

rust_i18n::i18n!("locales", fallback = "en");
