//! Erases the readings of deleted series. There can be millions, and the request that deletes a
//! series holds a device lock that ingest waits for. No query reaches them in the meantime.

use sea_orm::ConnectionTrait;

use crate::database::build_statement;
use crate::http::ApiResult;
use crate::state::AppState;
use crate::write::Write;

/// The limit keeps each statement far below the statement timeout.
const DELETE_OLDEST_READINGS_SQL: &str = "
    DELETE FROM readings WHERE series_id = $1 AND ts <= (
        SELECT max(ts) FROM (SELECT ts FROM readings WHERE series_id = $1 ORDER BY ts LIMIT 10000) AS oldest)";

/// Leaves the series queued while another instance is still deleting its readings.
const FINISH_PURGE_SQL: &str = "
    WITH rollups AS (DELETE FROM hourly_readings WHERE series_id = $1),
         segments AS (DELETE FROM hourly_segments WHERE series_id = $1)
    DELETE FROM deleted_series WHERE id = $1 AND NOT EXISTS (SELECT FROM readings WHERE series_id = $1)";

pub async fn queue_reading_purge(write: &Write, series_id: i64) -> ApiResult<()> {
    let statement = build_statement("INSERT INTO deleted_series VALUES ($1)", [series_id.into()]);
    write.transaction.execute_raw(statement).await?;
    Ok(())
}

pub async fn purge_deleted_series(state: AppState) -> ApiResult<()> {
    let statement = build_statement("SELECT id FROM deleted_series", []);
    for row in state.database.query_all_raw(statement).await? {
        let series_id: i64 = row.try_get_by_index(0)?;
        let deletion = build_statement(DELETE_OLDEST_READINGS_SQL, [series_id.into()]);
        while state.database.execute_raw(deletion.clone()).await?.rows_affected() > 0 {}
        state.database.execute_raw(build_statement(FINISH_PURGE_SQL, [series_id.into()])).await?;
    }
    Ok(())
}
