//! Maps database errors to responses.
//!
//! A constraint named `<table>__<column>__<code>` declares its own error: a violation reports
//! `code` on the camelCase `column`, as 409 for a unique index and as 422 otherwise.

use heck::ToLowerCamelCase;
use sea_orm::sqlx::Error as SqlxError;
use sea_orm::sqlx::error::DatabaseError;
use sea_orm::{DbErr, RuntimeErr};

use super::ApiError;

/// SQLSTATE classes: connection exception, transaction rollback (deadlock), insufficient
/// resources, and operator intervention (shutdown, statement timeout).
const TRANSIENT_CLASSES: [&str; 4] = ["08", "40", "53", "57"];
const DATA_EXCEPTION_CLASS: &str = "22";

impl From<DbErr> for ApiError {
    fn from(error: DbErr) -> Self {
        match &error {
            DbErr::ConnectionAcquire(_) | DbErr::Conn(_) => Self::database_unavailable(error),
            DbErr::Exec(RuntimeErr::SqlxError(cause))
            | DbErr::Query(RuntimeErr::SqlxError(cause)) => map_driver_error(cause),
            _ => Self::internal(error),
        }
    }
}

impl From<SqlxError> for ApiError {
    fn from(error: SqlxError) -> Self {
        map_driver_error(&error)
    }
}

fn map_driver_error(error: &SqlxError) -> ApiError {
    match error {
        SqlxError::Database(cause) => map_constraint_violation(cause.as_ref())
            .unwrap_or_else(|| map_sql_state(cause.as_ref())),
        SqlxError::Io(_) | SqlxError::Tls(_) | SqlxError::PoolTimedOut | SqlxError::PoolClosed => {
            ApiError::database_unavailable(error)
        }
        _ => ApiError::internal(error),
    }
}

fn map_constraint_violation(error: &dyn DatabaseError) -> Option<ApiError> {
    let constraint = error.constraint()?;
    if constraint.ends_with("_pkey") {
        return Some(
            ApiError::conflict("duplicate_id", "a record with this id exists")
                .with_field("id", "duplicate_id"),
        );
    }
    let (_table, rest) = constraint.split_once("__")?;
    let (column, code) = rest.split_once("__")?;
    let field = column.to_lower_camel_case();
    Some(if error.is_unique_violation() {
        ApiError::conflict(code, format!("{field} conflicts with another record"))
            .with_field(&field, code)
    } else {
        ApiError::invalid_field(&field, code)
    })
}

fn map_sql_state(error: &dyn DatabaseError) -> ApiError {
    let sql_state = error.code().unwrap_or_default();
    let class = sql_state.get(..2).unwrap_or_default();
    if TRANSIENT_CLASSES.contains(&class) {
        ApiError::database_unavailable(error)
    } else if class == DATA_EXCEPTION_CLASS {
        ApiError::validation_failed(format!("a value cannot be stored: {}", error.message()))
    } else {
        ApiError::internal(error)
    }
}
