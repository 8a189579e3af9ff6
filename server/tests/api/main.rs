//! API tests. Each test starts the real server on its own PostgreSQL database and SMTP inbox.

mod audit;
mod companies;
mod customers;
mod dashboard;
mod http;
mod idempotency;
mod iot;
mod live;
mod memberships;
mod permissions;
mod sessions;
mod sign_in;
mod support;
mod tasks;
mod transport;
mod vineyard;
mod website;
