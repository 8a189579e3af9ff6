//! A reading stands until the next one, and no longer than the device's offline timeout. Uptime
//! and the time out of range both follow from that.

use axum::Json;
use axum::extract::State;
use chrono::TimeDelta;
use chrono_tz::Tz;
use sea_orm::{
    ColumnTrait, ConnectionTrait, FromQueryResult, Order, QueryFilter, QueryTrait, Value,
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::period::{ReportHeader, ReportPeriod, YEAR_DAY_COUNT, load_header};
use crate::access::{Access, can};
use crate::database::build_statement;
use crate::entities::iot::device::{Column, DeviceType, Entity as Devices, Model as Device};
use crate::entities::iot::series::Model as Series;
use crate::http::{ApiResult, ApiRouter, ListQuery, Query, SortKey, paginate};
use crate::iot::charts::{Buckets, SeriesChart, build_chart};
use crate::iot::devices::queries::DeviceFilter;
use crate::iot::limits::Limits;
use crate::iot::series::list_series;
use crate::state::AppState;
use crate::time::{Timestamp, get_day_start};
use crate::vineyard::season::{DateRange, add_days};

const PAGE_SIZE: usize = 10;
/// A longer period has one chart point per day.
const MAX_HOURLY_DAY_COUNT: usize = 3;

// Both statements take `$1` the start, `$2` the end and `$3` the offline timeout in minutes.

/// Readings within one timeout leave no gap, so only the first and last of each such bin matter.
const AVAILABILITY_SQL: &str = "
    WITH bins AS (
        SELECT min(ts) AS first_ts, max(ts) AS last_ts FROM readings
        WHERE series_id = ANY($4) AND ts >= $1 - make_interval(mins => $3) AND ts < $2
        GROUP BY date_bin(make_interval(mins => $3), ts, $1)
    ), spans AS (
        SELECT greatest(first_ts, $1) AS start_ts,
               least(lead(first_ts) OVER (ORDER BY first_ts), last_ts + make_interval(mins => $3), $2) AS end_ts
        FROM bins
    )
    SELECT min(start_ts) AS first_online_at,
           coalesce(extract(epoch FROM sum(end_ts - start_ts)) * 1000, 0)::bigint AS online_ms,
           (SELECT count(*) FROM alerts WHERE device_id = $5 AND opened_at >= $1 AND opened_at < $2) AS alert_count
    FROM spans WHERE end_ts > start_ts";

const OUT_OF_RANGE_SQL: &str = "
    SELECT coalesce(extract(epoch FROM sum(end_ts - start_ts) FILTER (WHERE value < $5 OR value > $6)) * 1000, 0)::bigint
    FROM (
        SELECT value, greatest(ts, $1) AS start_ts,
               least(lead(ts) OVER (ORDER BY ts), ts + make_interval(mins => $3), $2) AS end_ts
        FROM readings WHERE series_id = $4 AND ts >= $1 - make_interval(mins => $3) AND ts < $2
    ) AS spans
    WHERE end_ts > start_ts HAVING count(*) > 0";

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_sensor_report))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct SensorReportQuery {
    device_id: Option<Uuid>,
    /// `nextCursor` of the previous page.
    cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MetricReport {
    /// Its `summary` has the minimum, mean and maximum of the period.
    chart: SeriesChart,
    /// By the current limits. Null without limits or without readings.
    #[schema(required)]
    out_of_range_ms: Option<i64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeviceReport {
    device_id: Uuid,
    name: String,
    r#type: DeviceType,
    #[schema(required)]
    group_name: Option<String>,
    online_ms: i64,
    /// `onlineMs` over the elapsed part of the period in which the device existed, from 0 to 1.
    /// Null when there is no such part, or the device has never sent a reading.
    #[schema(required)]
    uptime: Option<f64>,
    /// Alerts that opened in the period.
    alert_count: i64,
    metrics: Vec<MetricReport>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SensorReport {
    header: ReportHeader,
    /// Ten devices a page, by name.
    items: Vec<DeviceReport>,
    #[schema(required)]
    next_cursor: Option<String>,
}

#[derive(Default, FromQueryResult)]
struct Availability {
    first_online_at: Option<Timestamp>,
    online_ms: i64,
    alert_count: i64,
}

fn build_buckets(range: DateRange, time_zone: Tz) -> Buckets {
    let end = get_day_start(add_days(range.end, 1), time_zone);
    let mut boundaries: Vec<_> =
        range.iter_days().map(|date| get_day_start(date, time_zone)).collect();
    if boundaries.len() <= MAX_HOURLY_DAY_COUNT {
        let hours =
            (0..).map(|hour| get_day_start(range.start, time_zone) + TimeDelta::hours(hour));
        boundaries = hours.take_while(|hour| *hour < end).collect();
    }
    boundaries.push(end);
    Buckets { boundaries }
}

/// Builds the report of one device.
struct DeviceReporter<'a> {
    state: &'a AppState,
    device: Device,
    buckets: &'a Buckets,
    /// The elapsed part of the period.
    start: Timestamp,
    end: Timestamp,
}

impl DeviceReporter<'_> {
    fn build_values<const N: usize>(&self, further_values: [Value; N]) -> Vec<Value> {
        let values =
            [self.start.into(), self.end.into(), self.device.offline_timeout_minutes.into()];
        values.into_iter().chain(further_values).collect()
    }

    async fn load_availability(&self, series_list: &[Series]) -> ApiResult<Availability> {
        let series_ids: Vec<_> = series_list.iter().map(|series| series.id).collect();
        let values = self.build_values([series_ids.into(), self.device.id.into()]);
        let select = Availability::find_by_statement(build_statement(AVAILABILITY_SQL, values));
        Ok(select.one(&self.state.database).await?.unwrap_or_default())
    }

    async fn load_out_of_range_ms(&self, series: &Series) -> ApiResult<Option<i64>> {
        let Limits { min, max } = Limits::from_thresholds(&self.device.thresholds, series);
        if min.is_none() && max.is_none() {
            return Ok(None);
        }
        let values = self.build_values([series.id.into(), min.into(), max.into()]);
        let row =
            self.state.database.query_one_raw(build_statement(OUT_OF_RANGE_SQL, values)).await?;
        Ok(row.map(|row| row.try_get_by_index(0)).transpose()?)
    }

    async fn build_report(self) -> ApiResult<DeviceReport> {
        let Self { state, device, buckets, .. } = &self;
        let series_list = list_series(&state.database, device.company_id, vec![device.id]).await?;
        let Availability { first_online_at, online_ms, alert_count } =
            self.load_availability(&series_list).await?;
        let mut metrics = Vec::new();
        for series in series_list {
            metrics.push(MetricReport {
                out_of_range_ms: self.load_out_of_range_ms(&series).await?,
                chart: build_chart(state, device, series, buckets).await?,
            });
        }

        // A device can send readings from before it was registered.
        let exists_since =
            first_online_at.map_or(device.created_at, |ts| ts.min(device.created_at));
        let expected_ms = (self.end - exists_since.max(self.start)).num_milliseconds();
        let has_uptime = expected_ms > 0 && !metrics.is_empty();
        Ok(DeviceReport {
            device_id: self.device.id,
            name: self.device.name,
            r#type: self.device.r#type,
            group_name: self.device.group_name,
            online_ms,
            uptime: has_uptime.then(|| online_ms as f64 / expected_ms as f64),
            alert_count,
            metrics,
        })
    }
}

const BY_NAME: SortKey<Devices, String> = SortKey {
    column: Column::Name,
    order: Order::Asc,
    get_position: |device| (device.name.clone(), device.id),
};

/// Sums up the readings of each device in a period of at most 366 days.
#[utoipa::path(get, path = "/reports/sensors", tag = "reports", params(ReportPeriod, SensorReportQuery, DeviceFilter), responses((status = 200, body = SensorReport)))]
async fn get_sensor_report(
    State(state): State<AppState>,
    access: Access<can::ReadDevices>,
    Query(period): Query<ReportPeriod>,
    Query(query): Query<SensorReportQuery>,
    Query(filter): Query<DeviceFilter>,
) -> ApiResult<Json<SensorReport>> {
    let range = period.to_range(YEAR_DAY_COUNT)?;
    let now = state.now();
    let select = filter
        .select_devices(access.company_id, now)
        .apply_if(query.device_id, |select, id| select.filter(Column::Id.eq(id)));
    let list = ListQuery { limit: Some(PAGE_SIZE), cursor: query.cursor };
    let page = paginate(&state.database, select, BY_NAME, &list).await?;

    let buckets = build_buckets(range, access.time_zone);
    let (start, end) = buckets.get_span();
    let mut items = Vec::new();
    for device in page.items {
        let reporter =
            DeviceReporter { state: &state, device, buckets: &buckets, start, end: end.min(now) };
        items.push(reporter.build_report().await?);
    }
    let header = load_header(&state, &access, range).await?;
    Ok(Json(SensorReport { header, items, next_cursor: page.next_cursor }))
}
