//! Live updates: one broadcast channel per company, relayed between instances by PostgreSQL.

mod event;
mod hub;
mod relay;
mod socket;

pub use event::{Audience, LiveEvent, RefreshTopic, Signal};
pub use hub::LiveHub;
pub use relay::{announce_shutdown, connect_listener, receive_notifications, send_notifications};
pub use socket::{LiveCredentials, build_routes};
