//! Stores a group of requests in one transaction of three statements. New series, duplicates and
//! alerts add statements only when they occur.

use std::collections::{HashMap, HashSet};

use sea_orm::{ActiveModelTrait, FromQueryResult, NotSet, Value};
use uuid::Uuid;

use super::batch::{DeviceBatch, LockedDevice, SeriesBatch, UNSAVED_SERIES_ID};
use super::events::ReadingPublisher;
use super::result::{IngestResult, RejectedReading};
use super::service::IngestRequest;
use crate::database::build_statement;
use crate::entities::iot::series::{self, Model as Series};
use crate::http::{ApiError, ApiResult};
use crate::iot::alerts::update_alerts;
use crate::iot::devices::{OFFLINE_SINCE_SQL, publish_status_changes};
use crate::state::AppState;
use crate::time::Timestamp;
use crate::write::Write;

const SERIES_SQL: &str = "
    SELECT series.*, alerts.id IS NOT NULL AS has_unresolved_alert
    FROM series
    LEFT JOIN alerts ON alerts.device_id = series.device_id AND alerts.metric = series.metric
                    AND alerts.state <> 'closed' AND alerts.device_id = ANY($1)
    WHERE series.device_id = ANY($1)";

/// Inserts the readings, adds the inserted ones to the rollup, updates their series and returns
/// the duplicates.
const STORE_SQL: &str = "
    WITH inserted AS (
        INSERT INTO readings (series_id, ts, value)
        SELECT unnest($1::bigint[]), unnest($2::timestamptz[]), unnest($3::float8[])
        ON CONFLICT DO NOTHING
        RETURNING series_id, ts, value
    ), rolled_up AS (
        INSERT INTO hourly_readings AS stored
        SELECT series_id, date_bin('1 hour', ts, 'epoch'), count(*), sum(value), min(value), max(value)
        FROM inserted GROUP BY 1, 2
        ON CONFLICT (series_id, hour) DO UPDATE SET
            reading_count = stored.reading_count + excluded.reading_count,
            value_sum = stored.value_sum + excluded.value_sum,
            min_value = least(stored.min_value, excluded.min_value),
            max_value = greatest(stored.max_value, excluded.max_value)
    ), updated AS (
        UPDATE series SET unit = new.unit, latest_value = new.latest_value, latest_ts = new.latest_ts,
                          late_before = new.late_before, last_assigned_ts = new.last_assigned_ts,
                          max_ts = new.max_ts
        FROM unnest($4::bigint[], $5::text[], $6::float8[], $7::timestamptz[], $8::timestamptz[],
                    $9::timestamptz[], $10::timestamptz[])
            AS new (id, unit, latest_value, latest_ts, late_before, last_assigned_ts, max_ts)
        WHERE series.id = new.id AND series.id = ANY($4)
    )
    SELECT series_id, ts
    FROM (SELECT unnest($1) AS series_id, unnest($2) AS ts EXCEPT SELECT series_id, ts FROM inserted) AS duplicates
    WHERE (SELECT count(*) FROM inserted) < cardinality($1)";

#[derive(FromQueryResult)]
struct SeriesRow {
    #[sea_orm(nested)]
    series: Series,
    has_unresolved_alert: bool,
}

#[derive(PartialEq, Eq, Hash, FromQueryResult)]
struct ReadingKey {
    series_id: i64,
    ts: Timestamp,
}

/// Returns one result per request, in order.
pub async fn commit_requests(
    state: &AppState,
    publisher: &ReadingPublisher,
    requests: &[IngestRequest],
) -> ApiResult<Vec<IngestResult>> {
    let mut write = Write::begin_without_company(state, None).await?;
    let now = state.now();
    let device_ids: Vec<_> = requests.iter().map(|request| request.device_id).collect();
    let devices = lock_devices(&write, device_ids, now).await?;
    let device_batches = load_device_batches(&write, &devices).await?;
    let (mut batches, mut results) = assign_readings(device_batches, requests, now)?;

    insert_new_series(&write, &mut batches).await?;
    store_batches(&write, &mut batches, now).await?;
    update_alerts(&mut write, &batches, now).await?;
    let online_devices = devices.iter().filter(|device| device.came_online);
    publish_status_changes(&mut write, online_devices.map(|device| device.company_id));
    write.commit().await?;

    for batch in &batches {
        if let Some(series) = batch.advance_series(now) {
            publisher.queue_event(series, now);
        }
        for sample in &batch.samples {
            results[sample.request_index].accepted_count += 1;
        }
    }
    for (result, request) in results.iter_mut().zip(requests) {
        result.duplicate_count =
            request.readings.len() - result.accepted_count - result.rejected.len();
    }
    Ok(results)
}

/// Locks the devices in id order and sets their `last_seen`.
async fn lock_devices(
    write: &Write,
    device_ids: Vec<Uuid>,
    now: Timestamp,
) -> ApiResult<Vec<LockedDevice>> {
    let sql = format!(
        "WITH locked AS MATERIALIZED (
             SELECT id, coalesce({OFFLINE_SINCE_SQL} <= $2, true) AS came_online
             FROM devices WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE
         )
         UPDATE devices SET last_seen = greatest(last_seen, $2), offline_reported = false
         FROM locked WHERE devices.id = locked.id AND devices.id = ANY($1)
         RETURNING devices.id, company_id, name, thresholds, came_online"
    );
    let statement = build_statement(&sql, [device_ids.into(), now.into()]);
    Ok(LockedDevice::find_by_statement(statement).all(&write.transaction).await?)
}

/// Must be a separate statement from `lock_devices`, whose snapshot predates the locks.
async fn load_device_batches<'a>(
    write: &Write,
    devices: &'a [LockedDevice],
) -> ApiResult<HashMap<Uuid, DeviceBatch<'a>>> {
    let mut device_batches: HashMap<_, _> = devices
        .iter()
        .map(|device| (device.id, DeviceBatch { device, batches: Vec::new() }))
        .collect();
    let device_ids: Vec<_> = device_batches.keys().copied().collect();
    let statement = build_statement(SERIES_SQL, [device_ids.into()]);
    for row in SeriesRow::find_by_statement(statement).all(&write.transaction).await? {
        if let Some(DeviceBatch { device, batches }) = device_batches.get_mut(&row.series.device_id)
        {
            batches.push(SeriesBatch::new(device, row.series, row.has_unresolved_alert));
        }
    }
    Ok(device_batches)
}

/// Returns the batches that received samples, and for each request the readings that did not fit.
fn assign_readings<'a>(
    mut device_batches: HashMap<Uuid, DeviceBatch<'a>>,
    requests: &[IngestRequest],
    now: Timestamp,
) -> ApiResult<(Vec<SeriesBatch<'a>>, Vec<IngestResult>)> {
    let mut results = Vec::with_capacity(requests.len());
    for (request_index, request) in requests.iter().enumerate() {
        let device_batch = device_batches.get_mut(&request.device_id).ok_or_else(|| {
            ApiError::internal(format!("device {} has no row", request.device_id))
        })?;
        let mut result = IngestResult::default();
        for reading in &request.readings {
            if let Err(code) = device_batch.add_reading(reading, request_index, now) {
                result.rejected.push(RejectedReading { index: reading.index, code });
            }
        }
        results.push(result);
    }
    let mut batches: Vec<_> = device_batches
        .into_values()
        .flat_map(|device_batch| device_batch.batches)
        .filter(|batch| !batch.samples.is_empty())
        .collect();
    batches.iter_mut().for_each(SeriesBatch::sort_samples);
    Ok((batches, results))
}

async fn insert_new_series(write: &Write, batches: &mut [SeriesBatch<'_>]) -> ApiResult<()> {
    for batch in batches {
        if batch.series.id == UNSAVED_SERIES_ID {
            let row = series::ActiveModel { id: NotSet, ..batch.series.clone().into() };
            batch.series = row.insert(&write.transaction).await?;
        }
    }
    Ok(())
}

/// Stores the samples and removes the duplicates from `batches`.
async fn store_batches(
    write: &Write,
    batches: &mut [SeriesBatch<'_>],
    now: Timestamp,
) -> ApiResult<()> {
    let duplicates =
        execute_store(write, build_reading_arrays(batches), build_series_arrays(batches, now))
            .await?;
    if duplicates.is_empty() {
        return Ok(());
    }
    for batch in batches.iter_mut() {
        let series_id = batch.series.id;
        batch
            .samples
            .retain(|sample| !duplicates.contains(&ReadingKey { series_id, ts: sample.ts }));
    }
    // The first statement assumed that no sample was a duplicate; correct the latest values.
    execute_store(write, build_reading_arrays(&[]), build_series_arrays(batches, now)).await?;
    Ok(())
}

async fn execute_store(
    write: &Write,
    reading_arrays: [Value; 3],
    series_arrays: [Value; 7],
) -> ApiResult<HashSet<ReadingKey>> {
    let statement = build_statement(STORE_SQL, reading_arrays.into_iter().chain(series_arrays));
    let duplicates = ReadingKey::find_by_statement(statement).all(&write.transaction).await?;
    Ok(duplicates.into_iter().collect())
}

fn build_array<Row, Item>(rows: &[Row], get_item: impl Fn(&Row) -> Item) -> Value
where
    Vec<Item>: Into<Value>,
{
    rows.iter().map(get_item).collect::<Vec<_>>().into()
}

fn build_reading_arrays(batches: &[SeriesBatch]) -> [Value; 3] {
    let rows: Vec<_> = batches
        .iter()
        .flat_map(|batch| batch.samples.iter().map(|sample| (batch.series.id, sample)))
        .collect();
    [
        build_array(&rows, |(series_id, _)| *series_id),
        build_array(&rows, |(_, sample)| sample.ts.0),
        build_array(&rows, |(_, sample)| sample.value),
    ]
}

fn build_series_arrays(batches: &[SeriesBatch], now: Timestamp) -> [Value; 7] {
    let rows: Vec<_> = batches
        .iter()
        .map(|batch| batch.advance_series(now).unwrap_or_else(|| batch.series.clone()))
        .collect();
    [
        build_array(&rows, |series| series.id),
        build_array(&rows, |series| series.unit.clone()),
        build_array(&rows, |series| series.latest_value),
        build_array(&rows, |series| series.latest_ts.0),
        build_array(&rows, |series| series.late_before.0),
        build_array(&rows, |series| series.last_assigned_ts.0),
        build_array(batches, |batch| batch.get_max_ts().0),
    ]
}
