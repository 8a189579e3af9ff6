//! Chart queries. They read hourly rows, and raw readings only for the hours listed in `$4`.
//! Every time zone offset is a multiple of 15 minutes, so no boundary cuts a quarter of an hour.
//!
//! All statements take `$1` series id, `$2` range start, `$3` range end and `$4` raw hours.

use sea_orm::{ConnectionTrait, FromQueryResult, Value};

use super::buckets::{Buckets, HOUR, truncate_timestamp};
use super::totals::Segment;
use crate::database::build_statement;
use crate::http::ApiResult;
use crate::state::AppState;
use crate::time::Timestamp;

const STATISTICS_SQL: &str = "
    SELECT width_bucket(start, $5::timestamptz[]) - 1 AS bucket_index,
           sum(reading_count)::bigint AS reading_count, sum(value_sum) AS value_sum,
           min(min_value) AS min_value, max(max_value) AS max_value
    FROM (
        SELECT hour AS start, reading_count, value_sum, min_value, max_value FROM hourly_readings
        WHERE series_id = $1 AND hour >= $2 AND hour < $3
          AND hour NOT IN (SELECT unnest($4::timestamptz[]))
        UNION ALL
        SELECT quarters.* FROM unnest($4) AS raw (hour) CROSS JOIN LATERAL (
            SELECT date_bin('15 minutes', ts, raw.hour), count(*), sum(value), min(value), max(value)
            FROM readings
            WHERE series_id = $1
              AND ts >= greatest(raw.hour, $2) AND ts < least(raw.hour + interval '1 hour', $3)
            GROUP BY 1
        ) AS quarters
    ) AS parts
    GROUP BY 1";

/// Uses `EXCEPT`, because the generic plan of the equivalent join is quadratic.
const REFRESH_SEGMENTS_SQL: &str = "
    WITH stale AS MATERIALIZED (
        SELECT hour, reading_count FROM hourly_readings
        WHERE series_id = $1 AND hour >= $2 AND hour < $3
          AND hour NOT IN (SELECT unnest($4::timestamptz[]))
        EXCEPT
        SELECT hour, reading_count FROM hourly_segments WHERE series_id = $1 AND hour >= $2 AND hour < $3
    )
    INSERT INTO hourly_segments
    SELECT segment.* FROM stale, summarize_segment($1, stale.hour, stale.hour + interval '1 hour') AS segment
    ORDER BY stale.hour
    ON CONFLICT (series_id, hour) DO UPDATE SET
        reading_count = excluded.reading_count,
        first_ts = excluded.first_ts, first_value = excluded.first_value,
        last_ts = excluded.last_ts, last_value = excluded.last_value,
        increase = excluded.increase, running_ms = excluded.running_ms
    WHERE excluded.reading_count > hourly_segments.reading_count";

/// The last reading before the range is a segment too: it supplies the initial value.
const SEGMENTS_SQL: &str = "
    SELECT * FROM hourly_segments
    WHERE series_id = $1 AND hour >= $2 AND hour < $3
      AND hour NOT IN (SELECT unnest($4::timestamptz[]))
    UNION ALL
    SELECT segment.*
    FROM unnest($4) AS raw (hour),
         LATERAL (SELECT raw.hour + interval '15 minutes' * generate_series(0, 3)) AS quarters (quarter),
         summarize_segment($1, quarter, quarter + interval '15 minutes') AS segment
    WHERE quarter >= $2 AND quarter < $3
    UNION ALL
    (SELECT series_id, ts, 1, ts, value, ts, value, 0, 0 FROM readings
     WHERE series_id = $1 AND ts < $2 ORDER BY readings.ts DESC LIMIT 1)
    ORDER BY first_ts";

#[derive(Clone, Default, FromQueryResult)]
pub struct BucketStatistics {
    bucket_index: i32,
    pub reading_count: i64,
    pub value_sum: f64,
    pub min_value: Option<f64>,
    pub max_value: Option<f64>,
}

pub fn convert_timestamps(timestamps: &[Timestamp]) -> Value {
    timestamps.iter().map(|timestamp| timestamp.0).collect::<Vec<_>>().into()
}

fn build_parameters(series_id: i64, buckets: &Buckets, raw_hours: &[Timestamp]) -> Vec<Value> {
    let (start, end) = buckets.get_span();
    vec![series_id.into(), start.into(), end.into(), convert_timestamps(raw_hours)]
}

/// Returns one item per bucket.
pub async fn load_statistics(
    state: &AppState,
    series_id: i64,
    buckets: &Buckets,
) -> ApiResult<Vec<BucketStatistics>> {
    let mut parameters = build_parameters(series_id, buckets, &buckets.list_split_hours());
    parameters.push(convert_timestamps(&buckets.boundaries));
    let statement = build_statement(STATISTICS_SQL, parameters);
    let mut statistics = vec![BucketStatistics::default(); buckets.get_count()];
    for row in BucketStatistics::find_by_statement(statement).all(&state.database).await? {
        let index = row.bucket_index as usize;
        statistics[index] = row;
    }
    Ok(statistics)
}

/// Brings `hourly_segments` up to date for the range, then returns its segments in time order.
pub async fn load_segments(
    state: &AppState,
    series_id: i64,
    buckets: &Buckets,
    now: Timestamp,
) -> ApiResult<Vec<Segment>> {
    // The current hour still changes; caching it would make every request write.
    let mut raw_hours = buckets.list_split_hours();
    let current_hour = truncate_timestamp(now, HOUR);
    if !raw_hours.contains(&current_hour) {
        raw_hours.push(current_hour);
    }
    let parameters = build_parameters(series_id, buckets, &raw_hours);
    state.database.execute_raw(build_statement(REFRESH_SEGMENTS_SQL, parameters.clone())).await?;
    let statement = build_statement(SEGMENTS_SQL, parameters);
    Ok(Segment::find_by_statement(statement).all(&state.database).await?)
}
