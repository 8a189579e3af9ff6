//! The write path. One transaction holds the idempotency record, the change, its audit entries
//! and its queued mail; live events are published after the commit.

mod audited;
mod request;
mod transaction;

pub use audited::{Audited, Change, Diff, FieldChange, Units};
pub use request::{WriteMetadata, WriteRequest};
pub use transaction::{BeginOutcome, INSERT_BATCH_SIZE, Write};
