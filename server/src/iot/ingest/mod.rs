//! Ingest. A handler authenticates the sender and decodes its wire format; `validation` rejects
//! bad readings one by one; `service` queues the rest; `writer` groups queued requests; `commit`
//! stores each group in one transaction. A request is answered only after that commit.

mod batch;
mod commit;
mod credentials;
mod decoders;
mod events;
mod handlers;
mod result;
mod service;
mod validation;
mod writer;

pub use batch::SeriesBatch;
pub use credentials::{DEVICE_TOKEN_SQL, INTEGRATION_TOKEN_SQL};
pub use decoders::lorawan::parse_dev_eui;
pub use events::ReadingEvent;
pub use handlers::build_routes;
pub use service::IngestService;
pub use writer::run_ingest_writer;
