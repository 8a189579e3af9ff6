//! The positions that a pending report carries. They have their own table, which keeps them out of
//! responses and audit entries.

use sea_orm::ConnectionTrait;
use serde_json::json;
use uuid::Uuid;

use crate::database::build_statement;
use crate::http::{ApiError, ApiResult};
use crate::transport::NewPosition;
use crate::write::Write;

pub async fn store_track(
    write: &Write,
    report_id: Uuid,
    positions: &[NewPosition],
) -> ApiResult<()> {
    let statement = build_statement(
        "INSERT INTO stop_report_tracks (stop_report_id, company_id, positions) VALUES ($1, $2, $3)",
        [report_id.into(), write.company_id.into(), json!(positions).into()],
    );
    write.transaction.execute_raw(statement).await?;
    Ok(())
}

/// Deletes the report's positions and returns them.
pub async fn take_track(write: &Write, report_id: Uuid) -> ApiResult<Vec<NewPosition>> {
    let statement = build_statement(
        "DELETE FROM stop_report_tracks WHERE stop_report_id = $1 RETURNING positions",
        [report_id.into()],
    );
    let Some(row) = write.transaction.query_one_raw(statement).await? else {
        return Ok(Vec::new());
    };
    serde_json::from_value(row.try_get_by_index(0)?).map_err(ApiError::internal)
}
