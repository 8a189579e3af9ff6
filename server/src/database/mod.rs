mod token_lookup;
mod watchdog;

use std::sync::Arc;
use std::time::Duration;

use headland_migration::Migrator;
use headland_migration::MigratorTrait;
use sea_orm::{
    ConnectOptions, ConnectionTrait, Database, DatabaseConnection, DatabaseTransaction, DbBackend,
    DbErr, Statement, TransactionTrait, Value,
};

pub use self::token_lookup::TokenLookup;
pub use self::watchdog::DatabaseWatchdog;
use crate::config::Config;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
const STATEMENT_TIMEOUT: Duration = Duration::from_secs(20);
/// Prepared statements per connection. The routes use more than sqlx's default of 100.
const STATEMENT_CACHE_CAPACITY: usize = 300;
const SESSION_SETTINGS: [(&str, &str); 4] = [
    // Releases the locks of a transaction whose instance has lost its network.
    ("idle_in_transaction_session_timeout", "60s"),
    // Compiling a plan takes longer than any of these statements runs.
    ("jit", "off"),
    // Starting parallel workers takes longer than they save.
    ("max_parallel_workers_per_gather", "0"),
    // The default assumes a rotating disk, and scans whole tables to fetch one page's references.
    ("random_page_cost", "1.1"),
];

pub async fn connect_database(
    config: &Config,
    watchdog: Arc<DatabaseWatchdog>,
) -> Result<DatabaseConnection, DbErr> {
    let mut options = ConnectOptions::new(&config.database_url);
    options
        .max_connections(config.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .statement_timeout(STATEMENT_TIMEOUT)
        .idle_timeout(Duration::from_secs(60))
        .test_before_acquire_if_idle_for(Duration::from_secs(1))
        .sqlx_logging(false)
        .map_sqlx_postgres_opts(|options| {
            options.options(SESSION_SETTINGS).statement_cache_capacity(STATEMENT_CACHE_CAPACITY)
        })
        .map_sqlx_postgres_pool_opts(move |options| {
            let watchdog = watchdog.clone();
            options.after_release(move |connection, _| {
                let watchdog = watchdog.clone();
                Box::pin(async move {
                    watchdog.check_released_connection(connection).await?;
                    Ok(true)
                })
            })
        });
    Database::connect(options).await
}

/// Applies pending migrations. The advisory lock serializes instances that start together.
pub async fn apply_migrations(database: &DatabaseConnection) -> Result<(), DbErr> {
    let transaction = database.begin().await?;
    transaction.execute_unprepared("SET LOCAL statement_timeout = 0").await?;
    acquire_advisory_lock(&transaction, "migrations").await?;
    Migrator::up(&transaction, None).await?;
    transaction.commit().await
}

/// Blocks until no other transaction holds `name`. The lock ends with `transaction`.
pub async fn acquire_advisory_lock(
    transaction: &DatabaseTransaction,
    name: &str,
) -> Result<(), DbErr> {
    let sql = "SELECT pg_advisory_xact_lock(hashtextextended($1, 0))";
    transaction.execute_raw(build_statement(sql, [name.into()])).await?;
    Ok(())
}

/// Binds `values` to the `$n` placeholders of `sql`.
pub fn build_statement(sql: &str, values: impl IntoIterator<Item = Value>) -> Statement {
    Statement::from_sql_and_values(DbBackend::Postgres, sql, values)
}
