//! Stores positions and keeps each trip's `last_position` and `distance_m` equal to what its
//! stored positions give, whatever their order of arrival.

use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, DatabaseTransaction, EntityTrait, QueryFilter,
    QueryOrder, QuerySelect, Select,
};
use serde::Serialize;
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::track::{is_continuous, measure_distance, remove_outliers};
use super::validation::{NewPosition, RejectedPosition, validate_positions};
use crate::database::build_statement;
use crate::entities::transport::position::{Column, Entity as Positions, TrackPoint};
use crate::entities::transport::trip::{self, Model as Trip};
use crate::http::ApiResult;
use crate::live::{LiveEvent, Signal};
use crate::records::{lock_record, select_in_company};
use crate::state::AppState;
use crate::time::Timestamp;
use crate::write::{Audited, Write};

/// The latest point and the length of a trip's track, sent when either changes.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PositionEvent {
    trip_id: Uuid,
    #[serde(flatten)]
    point: TrackPoint,
    distance_m: f64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PositionReceipt {
    /// Stored positions. Those that turn out to be jumps stay out of the track.
    accepted_count: usize,
    duplicate_count: usize,
    rejected: Vec<RejectedPosition>,
}

/// Selects a trip's positions, outliers included, in the order of their timestamps.
pub fn select_positions(trip_id: Uuid) -> Select<Positions> {
    Positions::find().filter(Column::TripId.eq(trip_id)).order_by_asc(Column::Ts)
}

pub async fn load_points(
    database: &impl ConnectionTrait,
    select: Select<Positions>,
) -> ApiResult<Vec<TrackPoint>> {
    Ok(select.all(database).await?.into_iter().map(TrackPoint::from).collect())
}

/// Adds a tracker's positions to the trips that the vehicle was driving when they were captured.
/// Opens its own transaction.
pub async fn record_vehicle_positions(
    state: &AppState,
    company_id: Uuid,
    vehicle_id: Uuid,
    positions: &[NewPosition],
) -> ApiResult<()> {
    let timestamps = || positions.iter().map(|position| position.ts);
    let (Some(earliest), Some(latest)) = (timestamps().min(), timestamps().max()) else {
        return Ok(());
    };
    let ended_at = trip::Column::EndedAt;
    let trip_ids: Vec<Uuid> = select_in_company::<trip::Entity>(company_id)
        .filter(trip::Column::VehicleId.eq(vehicle_id))
        .filter(trip::Column::StartedAt.lte(latest))
        .filter(Condition::any().add(ended_at.is_null()).add(ended_at.gte(earliest)))
        .select_only()
        .column(trip::Column::Id)
        .into_tuple()
        .all(&state.database)
        .await?;
    for trip_id in trip_ids {
        let mut write = Write::begin_as(state, company_id, None).await?;
        let trip = lock_record::<trip::Entity>(&write, trip_id).await?;
        record_positions(&mut write, &trip, positions).await?;
        write.commit().await?;
    }
    Ok(())
}

const INSERT_SQL: &str = "
    INSERT INTO positions (trip_id, ts, received_at, lat, lon, speed, is_outlier)
    SELECT $1, 'epoch'::timestamptz + ts * interval '1 millisecond', $2, lat, lon, speed, false
    FROM jsonb_to_recordset($3) AS point (ts bigint, lat float8, lon float8, speed float8)
    ON CONFLICT DO NOTHING
    RETURNING *";

/// `old` must have been read with a row lock inside `write`.
pub async fn record_positions(
    write: &mut Write,
    old: &Trip,
    positions: &[NewPosition],
) -> ApiResult<PositionReceipt> {
    let now = write.state.now();
    let (points, rejected) = validate_positions(old, positions, now);
    let statement = build_statement(INSERT_SQL, [old.id.into(), now.into(), json!(points).into()]);
    let inserted = Positions::find().from_raw_sql(statement).all(&write.transaction).await?;

    if let Some(earliest) = inserted.iter().map(|position| position.ts).min() {
        let position_count = old.position_count + inserted.len() as i32;
        let trip = Trip { position_count, ..old.clone() };
        let trip = extend_track(&write.transaction, trip, earliest.into()).await?;
        // The track columns are not serialized, so this update writes no audit entry.
        let trip = write.update(old, trip).await?;
        if let Some(point) = trip.last_position
            && (trip.last_position != old.last_position || trip.distance_m != old.distance_m)
        {
            let event =
                PositionEvent { trip_id: trip.id, point, distance_m: trip.distance_m.round() };
            write.publish(Signal::from_event(trip.get_audience(), &LiveEvent::Position(event)));
        }
    }
    Ok(PositionReceipt {
        accepted_count: inserted.len(),
        duplicate_count: points.len() - inserted.len(),
        rejected,
    })
}

/// Reads only the new positions when they continue the track. A late position or a jump can
/// change which earlier ones are outliers, and rebuilds it.
async fn extend_track(
    transaction: &DatabaseTransaction,
    trip: Trip,
    earliest_new: Timestamp,
) -> ApiResult<Trip> {
    if let Some(last) = trip.last_position
        && last.ts < earliest_new
    {
        let select = select_positions(trip.id).filter(Column::Ts.gte(last.ts));
        let positions = select.all(transaction).await?;
        let has_outlier = positions.iter().any(|position| position.is_outlier);
        let tail: Vec<_> = positions.into_iter().map(TrackPoint::from).collect();
        if !has_outlier && is_continuous(&tail) {
            let distance_m = trip.distance_m + measure_distance(&tail);
            return Ok(Trip { last_position: tail.last().copied(), distance_m, ..trip });
        }
    }
    rebuild_track(transaction, trip).await
}

async fn rebuild_track(transaction: &DatabaseTransaction, trip: Trip) -> ApiResult<Trip> {
    let points = load_points(transaction, select_positions(trip.id)).await?;
    let track = remove_outliers(&points);
    let outlier_timestamps: Vec<_> = points
        .iter()
        .filter(|point| track.binary_search_by_key(&point.ts, |kept| kept.ts).is_err())
        .map(|point| point.ts.0)
        .collect();
    let statement = build_statement(
        "UPDATE positions SET is_outlier = NOT is_outlier
         WHERE trip_id = $1 AND is_outlier <> (ts IN (SELECT unnest($2::timestamptz[])))",
        [trip.id.into(), outlier_timestamps.into()],
    );
    transaction.execute_raw(statement).await?;
    Ok(Trip {
        last_position: track.last().copied(),
        distance_m: measure_distance(&track),
        position_count: points.len() as i32,
        ..trip
    })
}

/// Removes the positions captured after the trip's end, which a tracker keeps sending while an
/// offline Finish is still queued. The caller stores the returned trip.
pub async fn trim_track(transaction: &DatabaseTransaction, trip: Trip) -> ApiResult<Trip> {
    // A position received before the end is part of the trip, even if its sender's clock is ahead.
    let deletion = Positions::delete_many()
        .filter(Column::TripId.eq(trip.id))
        .filter(Column::Ts.gt(trip.ended_at))
        .filter(Column::ReceivedAt.gt(trip.ended_at))
        .exec(transaction)
        .await?;
    if deletion.rows_affected == 0 {
        return Ok(trip);
    }
    rebuild_track(transaction, trip).await
}
