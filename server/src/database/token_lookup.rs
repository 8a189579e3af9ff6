//! Authenticates concurrent requests with one query, whose fixed cost exceeds that of its rows.
//! Nothing is cached: a request joins only a query that starts after its arrival.

use std::collections::HashMap;
use std::sync::Arc;
use std::time::Duration;

use sea_orm::{ConnectionTrait, DatabaseConnection, FromQueryResult, QueryResult};
use tokio::sync::{mpsc, oneshot};
use tokio::time::timeout;

use super::{DatabaseWatchdog, build_statement};
use crate::http::{ApiError, ApiResult};

const MAX_BATCH_SIZE: usize = 1000;
/// Bounds how long one dead connection can delay every request.
const QUERY_TIMEOUT: Duration = Duration::from_secs(10);

struct PendingLookup {
    token_hash: Vec<u8>,
    scope: String,
    reply_sender: oneshot::Sender<ApiResult<Option<QueryResult>>>,
}

pub struct TokenLookup {
    sender: mpsc::Sender<PendingLookup>,
}

impl TokenLookup {
    /// Starts a task that ends with this value. `row_sql` selects the row for the values
    /// `lookup.token_hash` and `lookup.scope`.
    pub fn start(
        database: &DatabaseConnection,
        watchdog: &Arc<DatabaseWatchdog>,
        row_sql: &str,
    ) -> Self {
        // The subqueries hide the arrays' length, so that PostgreSQL reuses one plan.
        let sql = format!(
            "SELECT lookup.lookup_number, found.*
             FROM unnest((SELECT $1::bytea[]), (SELECT $2::text[]))
                      WITH ORDINALITY AS lookup (token_hash, scope, lookup_number),
                  LATERAL ({row_sql} LIMIT 1) AS found"
        );
        let (sender, receiver) = mpsc::channel(MAX_BATCH_SIZE);
        let worker = LookupWorker { database: database.clone(), watchdog: watchdog.clone(), sql };
        tokio::spawn(worker.serve_lookups(receiver));
        Self { sender }
    }

    /// `scope` must be validated, because a value that PostgreSQL refuses fails the whole batch.
    pub async fn find_row<Row: FromQueryResult>(
        &self,
        token_hash: Vec<u8>,
        scope: String,
    ) -> ApiResult<Option<Row>> {
        let (reply_sender, reply_receiver) = oneshot::channel();
        let lookup = PendingLookup { token_hash, scope, reply_sender };
        self.sender.send(lookup).await.map_err(ApiError::internal)?;
        let row = reply_receiver.await.map_err(ApiError::internal)??;
        Ok(row.map(|row| Row::from_query_result(&row, "")).transpose()?)
    }
}

struct LookupWorker {
    database: DatabaseConnection,
    watchdog: Arc<DatabaseWatchdog>,
    sql: String,
}

impl LookupWorker {
    async fn serve_lookups(self, mut receiver: mpsc::Receiver<PendingLookup>) {
        let mut batch = Vec::new();
        while receiver.recv_many(&mut batch, MAX_BATCH_SIZE).await > 0 {
            let mut result = self.watchdog.abort_on_outage(self.fetch_rows(&batch)).await;
            for (lookup, lookup_number) in batch.drain(..).zip(1..) {
                let reply = match &mut result {
                    Ok(rows) => Ok(rows.remove(&lookup_number)),
                    Err(error) => Err(error.clone()),
                };
                // `send` fails only when the client has disconnected.
                lookup.reply_sender.send(reply).ok();
            }
        }
    }

    /// Returns the rows by the one-based position of their lookup in `batch`.
    async fn fetch_rows(&self, batch: &[PendingLookup]) -> ApiResult<HashMap<i64, QueryResult>> {
        let (token_hashes, scopes): (Vec<_>, Vec<_>) =
            batch.iter().map(|lookup| (lookup.token_hash.clone(), lookup.scope.clone())).unzip();
        let statement = build_statement(&self.sql, [token_hashes.into(), scopes.into()]);
        let query = timeout(QUERY_TIMEOUT, self.database.query_all_raw(statement));
        let rows = query.await.map_err(ApiError::database_unavailable)??;
        rows.into_iter().map(|row| Ok((row.try_get_by_index(0)?, row))).collect()
    }
}
