//! Lists stored readings.

use axum::Json;
use axum::extract::State;
use sea_orm::{
    ColumnTrait, DbBackend, FromQueryResult, QueryFilter, QuerySelect, QueryTrait, Select,
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::{Builder, Uuid};

use super::metrics::{METRIC_SEARCH_SQL, is_same_metric};
use crate::access::{Access, can};
use crate::database::build_statement;
use crate::entities::iot::series;
use crate::http::{ApiResult, ApiRouter, ListQuery, Paginated, Query, SearchQuery};
use crate::records::select_in_company;
use crate::state::AppState;
use crate::time::{TimeBound, Timestamp};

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

async fn select_series(
    state: &AppState,
    company_id: Uuid,
    search: &SearchQuery,
    filter: &ReadingFilter,
) -> ApiResult<Select<series::Entity>> {
    let mut select = select_in_company::<series::Entity>(company_id)
        .apply_if(filter.device_id, |select, id| select.filter(series::Column::DeviceId.eq(id)))
        .apply_if(filter.unit.as_ref(), |select, unit| {
            select.filter(series::Column::Unit.eq(unit))
        });
    if let Some(metric) = &filter.metric {
        let metrics = select.clone().select_only().column(series::Column::Metric).distinct();
        let mut spellings: Vec<String> = metrics.into_tuple().all(&state.database).await?;
        spellings.retain(|spelling| is_same_metric(spelling, metric));
        select = select.filter(series::Column::Metric.eq_any(spellings));
    }
    search.apply_to_text(select, METRIC_SEARCH_SQL)
}

pub async fn list_series_ids(
    state: &AppState,
    company_id: Uuid,
    search: &SearchQuery,
    filter: &ReadingFilter,
) -> ApiResult<Vec<i64>> {
    let select = select_series(state, company_id, search, filter).await?;
    Ok(select.select_only().column(series::Column::Id).into_tuple().all(&state.database).await?)
}

/// The newest `row_count` readings come from the `row_count` series whose newest readings are the
/// latest, and none is older than the last of those. A series' newest reading is looked up only
/// when `max_ts` is after the range or the cursor.
///
/// `series_sql` has `value_count` values; the range and the cursor follow them.
fn build_readings_sql(series_sql: &str, value_count: usize, row_count: usize) -> String {
    let [from, to, cursor_ts, cursor_series_id] =
        [1, 2, 3, 4].map(|offset| format!("${}", value_count + offset));
    let end_ts = format!("least({to}, {cursor_ts}, 'infinity')");
    format!(
        "WITH candidates AS (
             SELECT id, CASE WHEN max_ts < {end_ts} THEN max_ts ELSE (
                 SELECT max(ts) FROM readings WHERE series_id = series.id AND ts <= {end_ts}
                   AND (ts IS DISTINCT FROM {cursor_ts} OR series_id < {cursor_series_id})
             ) END AS newest_ts
             FROM ({series_sql}) AS series
             ORDER BY newest_ts DESC NULLS LAST, id DESC LIMIT {row_count}
         ), last_candidate AS (
             SELECT newest_ts FROM candidates ORDER BY newest_ts DESC NULLS LAST OFFSET {row_count} - 1
         )
         SELECT series_id, device_id, metric, unit, ts, value
         FROM candidates JOIN series USING (id), LATERAL (
             SELECT * FROM readings WHERE series_id = candidates.id AND ts <= newest_ts
               AND ts >= greatest({from}, (SELECT newest_ts FROM last_candidate), '-infinity')
             ORDER BY ts DESC LIMIT {row_count}
         ) AS page
         ORDER BY ts DESC, series_id DESC LIMIT {row_count}"
    )
}

/// Lists readings, newest first. `search` covers the metric and the device's name.
#[utoipa::path(get, path = "/readings", tag = "devices", params(ListQuery, SearchQuery, ReadingFilter), responses((status = 200, body = Paginated<Reading>)))]
async fn list_readings(
    State(state): State<AppState>,
    access: Access<can::ReadDevices>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<ReadingFilter>,
) -> ApiResult<Json<Paginated<Reading>>> {
    let limit = list.get_limit()?;
    let (cursor_ts, cursor_series_id) = list.decode_cursor::<(Timestamp, i64)>()?.unzip();
    let series_query = select_series(&state, access.company_id, &search, &filter)
        .await?
        .build(DbBackend::Postgres);
    let mut values = Vec::from_iter(series_query.values.into_iter().flatten());
    let sql = build_readings_sql(&series_query.sql, values.len(), limit + 1);
    values.extend([
        filter.from.map(|bound| bound.to_first_instant(access.time_zone)).into(),
        filter.to.map(|bound| bound.to_last_instant(access.time_zone)).into(),
        cursor_ts.into(),
        cursor_series_id.into(),
    ]);
    let statement = build_statement(&sql, values);
    let mut items = Reading::find_by_statement(statement).all(&state.database).await?;
    for reading in &mut items {
        reading.id = build_reading_id(reading.ts, reading.series_id);
    }
    Ok(Json(Paginated::from_rows(items, limit, |reading| (reading.ts, reading.series_id))))
}
