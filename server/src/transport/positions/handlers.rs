use axum::Json;
use axum::extract::State;
use sea_orm::{ColumnTrait, QueryFilter, QuerySelect, QueryTrait, Select};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::storage::{PositionReceipt, load_points, record_positions, select_positions};
use super::track::simplify_track;
use super::validation::NewPosition;
use crate::access::{Access, can};
use crate::entities::transport::position::{Column, Entity as Positions, TrackPoint};
use crate::entities::transport::trip;
use crate::http::{ApiError, ApiResult, ApiRouter, ListQuery, Paginated, Path, Query, ValidJson};
use crate::state::AppState;
use crate::time::Timestamp;
use crate::transport::state_machine::{STARTED_STATUSES, require_trip_status};
use crate::transport::visibility::{find_visible_trip, lock_visible_trip, require_assigned_driver};
use crate::write::Write;

const MAX_TRACK_POINT_COUNT: usize = 2000;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_positions, create_positions))
        .routes(routes!(get_trip_track))
}

pub fn select_track(trip_id: Uuid) -> Select<Positions> {
    select_positions(trip_id).filter(Column::IsOutlier.eq(false))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PositionBatch {
    trip_id: Uuid,
    /// 1 to 1,000 positions, in any order.
    #[validate(length(min = 1, max = 1000))]
    positions: Vec<NewPosition>,
}

/// Stores positions that the assigned driver captured during the trip, also after it has ended.
/// Unusable positions are rejected one by one, and sending a batch again is harmless.
#[utoipa::path(post, path = "/positions", tag = "positions", request_body = PositionBatch, responses((status = 200, body = PositionReceipt)))]
async fn create_positions(
    State(state): State<AppState>,
    access: Access<can::UseTrips>,
    ValidJson(batch): ValidJson<PositionBatch>,
) -> ApiResult<Json<PositionReceipt>> {
    let mut write = Write::begin_as(&state, access.company_id, Some(access.user.id)).await?;
    let trip = lock_visible_trip(&write, &access, batch.trip_id).await?;
    require_assigned_driver(&access, &trip)?;
    require_trip_status(&trip, STARTED_STATUSES)?;
    let receipt = record_positions(&mut write, &trip, &batch.positions).await?;
    write.commit().await?;
    Ok(Json(receipt))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct PositionFilter {
    trip_id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TripPosition {
    trip_id: Uuid,
    #[serde(flatten)]
    point: TrackPoint,
}

/// Lists every position of a trip's track, the earliest first.
#[utoipa::path(get, path = "/positions", tag = "positions", params(ListQuery, PositionFilter), responses((status = 200, body = Paginated<TripPosition>)))]
async fn list_positions(
    State(state): State<AppState>,
    access: Access<can::UseTrips>,
    Query(list): Query<ListQuery>,
    Query(PositionFilter { trip_id }): Query<PositionFilter>,
) -> ApiResult<Json<Paginated<TripPosition>>> {
    find_visible_trip(&state.database, &access, trip_id).await?;
    let limit = list.get_limit()?;
    let select = select_track(trip_id)
        .apply_if(list.decode_cursor::<Timestamp>()?, |select, ts| select.filter(Column::Ts.gt(ts)))
        .limit(limit as u64 + 1);
    let points = load_points(&state.database, select).await?;
    let page = Paginated::from_rows(points, limit, |point| point.ts);
    Ok(Json(page.map_items(|point| TripPosition { trip_id, point })))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripTrack {
    /// The earliest first. A longer track is simplified to at most 2,000 points.
    points: Vec<TrackPoint>,
    /// The length of the full track in metres.
    distance_m: f64,
}

/// Returns a trip's whole track in one response, for drawing.
#[utoipa::path(get, path = "/trips/{id}/track", tag = "positions", responses((status = 200, body = TripTrack)))]
async fn get_trip_track(
    State(state): State<AppState>,
    access: Access<can::UseTrips>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<TripTrack>> {
    let trip = find_visible_trip(&state.database, &access, id).await?;
    load_track(&state, &trip).await.map(Json)
}

pub async fn load_track(state: &AppState, trip: &trip::Model) -> ApiResult<TripTrack> {
    let track = load_points(&state.database, select_track(trip.id)).await?;
    let points = tokio::task::spawn_blocking(|| simplify_track(track, MAX_TRACK_POINT_COUNT))
        .await
        .map_err(ApiError::internal)?;
    Ok(TripTrack { points, distance_m: trip.distance_m.round() })
}
