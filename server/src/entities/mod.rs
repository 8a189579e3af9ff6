//! SeaORM models. A model that derives `Serialize` is also the record's API representation and
//! the source of its audit diffs, so secrets carry `#[serde(skip)]`.

pub mod audit_entry;
pub mod company;
pub mod customer;
pub mod iot;
pub mod membership;
pub mod messaging;
pub mod queued_mail;
pub mod session;
pub mod sign_in_challenge;
pub mod task;
pub mod traceability;
pub mod transport;
pub mod user;
pub mod vineyard;
pub mod website;
