use std::time::Duration;

use headland_migration::Migrator;
use headland_migration::MigratorTrait;
use sea_orm::{
    ConnectOptions, ConnectionTrait, Database, DatabaseConnection, DatabaseTransaction, DbBackend,
    DbErr, Statement, TransactionTrait, Value,
};

use crate::config::Config;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
const STATEMENT_TIMEOUT: Duration = Duration::from_secs(20);

pub async fn connect_database(config: &Config) -> Result<DatabaseConnection, DbErr> {
    let mut options = ConnectOptions::new(&config.database_url);
    options
        .max_connections(config.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .statement_timeout(STATEMENT_TIMEOUT)
        .idle_timeout(Duration::from_secs(60))
        .test_before_acquire_if_idle_for(Duration::from_secs(1))
        .sqlx_logging(false);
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
