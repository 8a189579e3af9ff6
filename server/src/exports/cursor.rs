//! Reads query results in batches, from a blocking thread.

use sea_orm::{
    AccessMode, ConnectionTrait, DatabaseConnection, DatabaseTransaction, IsolationLevel,
    QueryResult, Statement, TransactionTrait,
};
use tokio::runtime::Handle;

use crate::database::build_statement;
use crate::http::ApiResult;

const BATCH_SIZE: usize = 500;

/// A consistent, read-only view of the database.
pub struct Snapshot {
    transaction: DatabaseTransaction,
    runtime: Handle,
}

impl Snapshot {
    pub async fn begin(database: &DatabaseConnection) -> ApiResult<Self> {
        let transaction = database
            .begin_with_config(Some(IsolationLevel::RepeatableRead), Some(AccessMode::ReadOnly))
            .await?;
        Ok(Self { transaction, runtime: Handle::current() })
    }

    /// Runs `query` up to its first batch. Cursors of one `name` must have the same columns,
    /// because the driver caches those per statement text.
    pub fn open_cursor(&self, name: &'static str, query: Statement) -> ApiResult<RowCursor<'_>> {
        let sql = format!("DECLARE {name} NO SCROLL CURSOR FOR {}", query.sql);
        self.runtime.block_on(self.transaction.execute_raw(Statement { sql, ..query }))?;
        let mut cursor =
            RowCursor { snapshot: self, name, batch: Default::default(), is_open: true };
        cursor.fetch_batch()?;
        Ok(cursor)
    }
}

pub struct RowCursor<'a> {
    snapshot: &'a Snapshot,
    name: &'static str,
    batch: std::vec::IntoIter<QueryResult>,
    is_open: bool,
}

impl RowCursor<'_> {
    pub fn read_row(&mut self) -> ApiResult<Option<QueryResult>> {
        if self.is_open && self.batch.len() == 0 {
            self.fetch_batch()?;
        }
        Ok(self.batch.next())
    }

    fn fetch_batch(&mut self) -> ApiResult<()> {
        let Snapshot { transaction, runtime } = self.snapshot;
        let fetch = build_statement(&format!("FETCH {BATCH_SIZE} FROM {}", self.name), []);
        self.batch = runtime.block_on(transaction.query_all_raw(fetch))?.into_iter();
        if self.batch.len() < BATCH_SIZE {
            runtime.block_on(transaction.execute_unprepared(&format!("CLOSE {}", self.name)))?;
            self.is_open = false;
        }
        Ok(())
    }
}
