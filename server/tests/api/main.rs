//! API tests. Each test starts the real server on its own PostgreSQL database and SMTP inbox.

mod attachments;
mod audit;
mod comments;
mod companies;
mod customers;
mod dashboard;
mod exports;
mod faults;
mod http;
mod idempotency;
mod imports;
mod iot;
mod live;
mod malformed_input;
mod memberships;
mod notifications;
mod permissions;
mod reports;
mod sessions;
mod sign_in;
mod support;
mod tasks;
mod traceability;
mod transport;
mod vineyard;
mod website;
