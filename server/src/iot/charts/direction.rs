//! The circular mean of a direction in degrees: the mean of 350 and 10 is 0. The hourly rollup
//! holds only linear sums, so this reads the raw readings.

use sea_orm::FromQueryResult;

use super::buckets::Buckets;
use super::queries::convert_timestamps;
use crate::database::build_statement;
use crate::entities::iot::series::Model as Series;
use crate::http::ApiResult;
use crate::iot::metrics::is_same_metric;
use crate::state::AppState;

const DIRECTION_SUMS_SQL: &str = "
    SELECT width_bucket(ts, $4::timestamptz[]) - 1 AS bucket_index,
           sum(sind(value)) AS sine_sum, sum(cosd(value)) AS cosine_sum
    FROM readings WHERE series_id = $1 AND ts >= $2 AND ts < $3
    GROUP BY 1";

#[derive(FromQueryResult)]
pub struct DirectionSums {
    pub bucket_index: i32,
    sine_sum: f64,
    cosine_sum: f64,
}

pub fn is_direction_in_degrees(series: &Series) -> bool {
    is_same_metric(&series.metric, "wind_direction") && series.unit != "rad"
}

/// Returns one item per bucket that has readings.
pub async fn load_direction_sums(
    state: &AppState,
    series_id: i64,
    buckets: &Buckets,
) -> ApiResult<Vec<DirectionSums>> {
    let (start, end) = buckets.get_span();
    let values: [sea_orm::Value; 4] =
        [series_id.into(), start.into(), end.into(), convert_timestamps(&buckets.boundaries)];
    let statement = build_statement(DIRECTION_SUMS_SQL, values);
    Ok(DirectionSums::find_by_statement(statement).all(&state.database).await?)
}

/// Returns degrees in `0.0..360.0`, rounded to hundredths, or `None` when `sums` is empty.
pub fn compute_mean_direction(sums: &[DirectionSums]) -> Option<f64> {
    let sine_sum: f64 = sums.iter().map(|bucket| bucket.sine_sum).sum();
    let cosine_sum: f64 = sums.iter().map(|bucket| bucket.cosine_sum).sum();
    let hundredths = ((sine_sum.atan2(cosine_sum).to_degrees() + 360.0) * 100.0).round();
    (!sums.is_empty()).then_some((hundredths % 36_000.0) / 100.0)
}
