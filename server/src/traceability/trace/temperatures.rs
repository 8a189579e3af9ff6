//! The readings of a vehicle's temperature sensors during a trip.

use sea_orm::FromQueryResult;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::build_statement;
use crate::entities::transport::trip::Model as Trip;
use crate::http::ApiResult;
use crate::iot::convert_value;
use crate::state::AppState;
use crate::time::Timestamp;
use crate::vineyard::numbers::round_to_hundredths;

const CELSIUS: &str = "°C";
const MAX_POINT_COUNT: i64 = 240;

/// One sensor's readings. All values are in °C.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripTemperature {
    device_id: Uuid,
    device_name: String,
    metric: String,
    min: f64,
    mean: f64,
    max: f64,
    /// 1 to 240 points, the earliest first. Readings that are close in time share a point.
    points: Vec<TemperaturePoint>,
}

#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TemperaturePoint {
    ts: Timestamp,
    reading_count: i64,
    min: f64,
    mean: f64,
    max: f64,
}

#[derive(FromQueryResult)]
struct VehicleSeries {
    id: i64,
    device_id: Uuid,
    device_name: String,
    metric: String,
    unit: String,
}

impl VehicleSeries {
    /// Returns `None` for a series that is not a temperature.
    fn get_temperature_unit(&self) -> Option<&str> {
        if self.unit.is_empty() {
            return self.metric.to_lowercase().contains("temperature").then_some(CELSIUS);
        }
        convert_value(0.0, &self.unit, CELSIUS).map(|_| self.unit.as_str())
    }
}

/// Selects the series of the devices that were linked to the vehicle `$2` at the instant `$3`.
/// A sensor can move to another vehicle; its first later audit entry then holds the former link.
const VEHICLE_SERIES_SQL: &str = "
    SELECT series.id, device_id, devices.name AS device_name, metric, unit
    FROM devices JOIN series ON series.device_id = devices.id
    WHERE devices.company_id = $1 AND devices.id = ANY(ARRAY(
        SELECT id FROM devices WHERE link_id = $2
        UNION ALL
        SELECT entity_id FROM audit_entries WHERE company_id = $1 AND entity = 'device' AND at > $3
    )) AND to_jsonb($2::uuid) = coalesce(
        (SELECT diff -> 'linkId' -> 'old' FROM audit_entries
         WHERE company_id = $1 AND entity_id = devices.id AND at > $3 AND action <> 'create'
           AND diff -> 'linkId' IS NOT NULL
         ORDER BY at LIMIT 1),
        to_jsonb(link_id))
    ORDER BY devices.name, metric";

/// `$4` is the width of a bucket in seconds.
const POINTS_SQL: &str = "
    SELECT min(ts) AS ts, count(*) AS reading_count, min(value), avg(value) AS mean, max(value)
    FROM readings WHERE series_id = $1 AND ts BETWEEN $2 AND $3
    GROUP BY date_bin($4 * interval '1 second', readings.ts, $2)
    ORDER BY 1";

/// Returns `None` for no points.
fn summarize_points(
    series: &VehicleSeries,
    unit: &str,
    mut points: Vec<TemperaturePoint>,
) -> Option<TripTemperature> {
    for point in &mut points {
        for value in [&mut point.min, &mut point.mean, &mut point.max] {
            *value = round_to_hundredths(convert_value(*value, unit, CELSIUS)?);
        }
    }
    let reading_count: i64 = points.iter().map(|point| point.reading_count).sum();
    let value_sum: f64 = points.iter().map(|point| point.mean * point.reading_count as f64).sum();
    Some(TripTemperature {
        device_id: series.device_id,
        device_name: series.device_name.clone(),
        metric: series.metric.clone(),
        min: points.iter().map(|point| point.min).reduce(f64::min)?,
        mean: round_to_hundredths(value_sum / reading_count as f64),
        max: points.iter().map(|point| point.max).reduce(f64::max)?,
        points,
    })
}

pub async fn load_temperatures(state: &AppState, trip: &Trip) -> ApiResult<Vec<TripTemperature>> {
    let Some(start) = trip.started_at else {
        return Ok(Vec::new());
    };
    let end = trip.ended_at.unwrap_or_else(|| state.now()).max(start);
    let bucket_seconds = (end - start).num_seconds() / MAX_POINT_COUNT + 1;
    let statement = build_statement(
        VEHICLE_SERIES_SQL,
        [trip.company_id.into(), trip.vehicle_id.into(), end.into()],
    );
    let mut temperatures = Vec::new();
    for series in VehicleSeries::find_by_statement(statement).all(&state.database).await? {
        let Some(unit) = series.get_temperature_unit() else {
            continue;
        };
        let values = [series.id.into(), start.into(), end.into(), bucket_seconds.into()];
        let points = TemperaturePoint::find_by_statement(build_statement(POINTS_SQL, values))
            .all(&state.database)
            .await?;
        temperatures.extend(summarize_points(&series, unit, points));
    }
    Ok(temperatures)
}
