//! Reads query results in batches, from a blocking thread. PostgreSQL produces the next batch
//! while that thread writes the current one.

use std::sync::Arc;

use sea_orm::{
    AccessMode, ConnectionTrait, DatabaseConnection, DatabaseTransaction, DbErr, IsolationLevel,
    QueryResult, Statement, TransactionTrait,
};
use tokio::runtime::Handle;
use tokio::task::JoinHandle;
use tokio_util::sync::CancellationToken;

use crate::database::build_statement;
use crate::http::{ApiError, ApiResult};

const BATCH_SIZE: usize = 500;

type PendingBatch = JoinHandle<Result<Vec<QueryResult>, DbErr>>;

/// A consistent, read-only view of the database.
pub struct Snapshot {
    transaction: Arc<DatabaseTransaction>,
    runtime: Handle,
    cancellation: CancellationToken,
}

impl Snapshot {
    /// Reads fail once `cancellation` is cancelled.
    pub async fn begin(
        database: &DatabaseConnection,
        cancellation: CancellationToken,
    ) -> ApiResult<Self> {
        let transaction = database
            .begin_with_config(Some(IsolationLevel::RepeatableRead), Some(AccessMode::ReadOnly))
            .await?;
        Ok(Self { transaction: Arc::new(transaction), runtime: Handle::current(), cancellation })
    }

    /// Runs `query` up to its first batch. Cursors of one `name` must have the same columns,
    /// because the driver caches those per statement text.
    pub fn open_cursor(&self, name: &'static str, query: Statement) -> ApiResult<RowCursor<'_>> {
        let sql = format!("DECLARE {name} NO SCROLL CURSOR FOR {}", query.sql);
        self.runtime.block_on(self.transaction.execute_raw(Statement { sql, ..query }))?;
        let next_batch = Some(self.spawn_fetch(name));
        let mut cursor = RowCursor { snapshot: self, name, batch: Default::default(), next_batch };
        cursor.receive_batch()?;
        Ok(cursor)
    }

    fn spawn_fetch(&self, cursor_name: &str) -> PendingBatch {
        let transaction = self.transaction.clone();
        let fetch = build_statement(&format!("FETCH {BATCH_SIZE} FROM {cursor_name}"), []);
        self.runtime.spawn(async move { transaction.query_all_raw(fetch).await })
    }
}

pub struct RowCursor<'a> {
    snapshot: &'a Snapshot,
    name: &'static str,
    batch: std::vec::IntoIter<QueryResult>,
    /// `None` once the cursor is closed.
    next_batch: Option<PendingBatch>,
}

impl RowCursor<'_> {
    pub fn read_row(&mut self) -> ApiResult<Option<QueryResult>> {
        if self.snapshot.cancellation.is_cancelled() {
            return Err(ApiError::unavailable("cancelled", "the client cancelled the download"));
        }
        if self.batch.len() == 0 {
            self.receive_batch()?;
        }
        Ok(self.batch.next())
    }

    fn receive_batch(&mut self) -> ApiResult<()> {
        let Some(next_batch) = self.next_batch.take() else {
            return Ok(());
        };
        let Snapshot { transaction, runtime, .. } = self.snapshot;
        self.batch = runtime.block_on(next_batch).map_err(ApiError::internal)??.into_iter();
        if self.batch.len() == BATCH_SIZE {
            self.next_batch = Some(self.snapshot.spawn_fetch(self.name));
        } else {
            runtime.block_on(transaction.execute_unprepared(&format!("CLOSE {}", self.name)))?;
        }
        Ok(())
    }
}
