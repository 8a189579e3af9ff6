//! Lists stored readings.

use std::sync::LazyLock;

use axum::Json;
use axum::extract::State;
use sea_orm::{ColumnTrait, FromQueryResult, QueryFilter, QueryTrait};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::{Builder, Uuid};

use super::metrics::is_same_metric;
use crate::access::{Access, can};
use crate::database::build_statement;
use crate::entities::iot::series;
use crate::http::{ApiResult, ApiRouter, ListQuery, Paginated, Query};
use crate::records::select_in_company;
use crate::state::AppState;
use crate::time::{TimeBound, Timestamp};

/// The readings of a row of `series` that are in range and after the cursor.
const SERIES_READINGS_SQL: &str = "
    SELECT ts, value FROM readings
    WHERE series_id = series.id
      AND ts >= coalesce($2::timestamptz, '-infinity')
      AND ts <= least($3::timestamptz, $4::timestamptz, 'infinity')
      AND (ts IS DISTINCT FROM $4 OR series_id < $5)
    ORDER BY ts DESC";

/// A page of `$6` readings comes from the `$6` series whose newest readings are the latest.
/// Reads one page from the index of each, and merges the pages.
static READINGS_SQL: LazyLock<String> = LazyLock::new(|| {
    format!(
        "SELECT series.id AS series_id, device_id, metric, unit, page.ts, page.value
         FROM (
             SELECT series.* FROM series, LATERAL ({SERIES_READINGS_SQL} LIMIT 1) AS newest
             WHERE series.id = ANY($1) ORDER BY newest.ts DESC, series.id DESC LIMIT $6
         ) AS series, LATERAL ({SERIES_READINGS_SQL} LIMIT $6) AS page
         ORDER BY page.ts DESC, series.id DESC LIMIT $6"
    )
});

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_readings))
}

#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Reading {
    #[sea_orm(skip)]
    id: Uuid,
    #[serde(skip)]
    series_id: i64,
    device_id: Uuid,
    ts: Timestamp,
    metric: String,
    value: f64,
    unit: String,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct ReadingFilter {
    device_id: Option<Uuid>,
    metric: Option<String>,
    unit: Option<String>,
    /// Inclusive; Unix milliseconds, or a date in the company's time zone.
    #[param(value_type = Option<String>)]
    pub from: Option<TimeBound>,
    /// Inclusive; Unix milliseconds, or a date in the company's time zone.
    #[param(value_type = Option<String>)]
    pub to: Option<TimeBound>,
}

/// Packs the primary key into a version 8 UUID: `ts` in the first 48 bits, `series_id` in the last 62.
fn build_reading_id(ts: Timestamp, series_id: i64) -> Uuid {
    let bits = Uuid::from_u64_pair(i64::from(ts).cast_unsigned() << 16, series_id.cast_unsigned());
    Builder::from_custom_bytes(bits.into_bytes()).into_uuid()
}

pub async fn list_series_ids(
    state: &AppState,
    company_id: Uuid,
    filter: &ReadingFilter,
) -> ApiResult<Vec<i64>> {
    let mut series_list = select_in_company::<series::Entity>(company_id)
        .apply_if(filter.device_id, |select, id| select.filter(series::Column::DeviceId.eq(id)))
        .apply_if(filter.unit.as_ref(), |select, unit| select.filter(series::Column::Unit.eq(unit)))
        .all(&state.database)
        .await?;
    if let Some(metric) = &filter.metric {
        series_list.retain(|series| is_same_metric(&series.metric, metric));
    }
    Ok(series_list.iter().map(|series| series.id).collect())
}

/// Lists readings, newest first.
#[utoipa::path(get, path = "/readings", tag = "devices", params(ListQuery, ReadingFilter), responses((status = 200, body = Paginated<Reading>)))]
async fn list_readings(
    State(state): State<AppState>,
    access: Access<can::ReadDevices>,
    Query(list): Query<ListQuery>,
    Query(filter): Query<ReadingFilter>,
) -> ApiResult<Json<Paginated<Reading>>> {
    let limit = list.get_limit()?;
    let (cursor_ts, cursor_series_id) = list.decode_cursor::<(Timestamp, i64)>()?.unzip();
    let statement = build_statement(
        &READINGS_SQL,
        [
            list_series_ids(&state, access.company_id, &filter).await?.into(),
            filter.from.map(|bound| bound.to_first_instant(access.time_zone)).into(),
            filter.to.map(|bound| bound.to_last_instant(access.time_zone)).into(),
            cursor_ts.into(),
            cursor_series_id.into(),
            (limit as i64 + 1).into(),
        ],
    );
    let mut items = Reading::find_by_statement(statement).all(&state.database).await?;
    for reading in &mut items {
        reading.id = build_reading_id(reading.ts, reading.series_id);
    }
    Ok(Json(Paginated::from_rows(items, limit, |reading| (reading.ts, reading.series_id))))
}
