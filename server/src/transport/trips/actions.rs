//! One route for each change of a trip's status.

use axum::Json;
use axum::extract::{Request, State};
use sea_orm::{EntityTrait, QuerySelect};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::assignment::{require_active_driver, require_active_vehicle};
use super::view::{Trip, commit_trip, find_trip};
use crate::access::{Access, Member, Permission, can};
use crate::entities::company;
use crate::http::{ApiError, ApiResult, ApiRouter, Path, Text, parse_valid_json, read_body};
use crate::state::AppState;
use crate::transport::events::{TripEvent, emit_trip_event};
use crate::transport::positions::trim_track;
use crate::transport::state_machine;
use crate::transport::stops::load_trip_stops;
use crate::transport::visibility::{lock_visible_trip, require_assigned_driver};
use crate::write::{BeginOutcome, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(start_trip))
        .routes(routes!(finish_trip))
        .routes(routes!(cancel_trip))
        .routes(routes!(abort_trip))
}

/// Checks the module again under a shared lock on the company. Disabling the module takes the
/// exclusive lock, so either it sees the started trip or the start sees the disabled module.
async fn lock_transport_module(write: &Write, member: &Member) -> ApiResult<()> {
    let company = company::Entity::find_by_id(write.company_id)
        .lock_shared()
        .one(&write.transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("company", write.company_id))?;
    Member { modules: company.modules, ..member.clone() }.require_permission(Permission::UseTrips)
}

#[derive(Default, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TripStart {
    /// `false` when the phone may not read its location. Defaults to `true`.
    location_available: Option<bool>,
}

/// Starts a planned trip. Only its driver can, and only while neither they nor the vehicle have
/// another trip in progress. The body may be omitted.
#[utoipa::path(post, path = "/trips/{id}/start", tag = "trips", request_body = TripStart, responses((status = 200, body = Trip)))]
async fn start_trip(
    State(state): State<AppState>,
    access: Access<can::UseTrips>,
    Path(id): Path<Uuid>,
    mut metadata: WriteMetadata,
    request: Request,
) -> ApiResult<Json<Trip>> {
    let bytes = read_body(request).await?;
    metadata.hash_content(&bytes);
    let body = if bytes.is_empty() { TripStart::default() } else { parse_valid_json(&bytes)? };
    let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return find_trip(&state, &access, id).await.map(Json);
    };
    lock_transport_module(&write, &access).await?;
    let old = lock_visible_trip(&write, &access, id).await?;
    require_assigned_driver(&access, &old)?;
    let location_available = body.location_available.unwrap_or(true);
    let trip = state_machine::start_trip(&old, location_available, write.occurred_at)?;
    require_active_vehicle(&write, trip.vehicle_id).await?;
    require_active_driver(&write, trip.driver_id).await?;
    // Partial unique indexes refuse a second trip in progress for the vehicle or the driver.
    let trip = write.update(&old, trip).await?;
    commit_trip(*write, trip).await.map(Json)
}

/// Completes a trip in progress whose stops are all delivered or failed.
#[utoipa::path(post, path = "/trips/{id}/finish", tag = "trips", responses((status = 200, body = Trip)))]
async fn finish_trip(
    State(state): State<AppState>,
    access: Access<can::UseTrips>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<Json<Trip>> {
    let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return find_trip(&state, &access, id).await.map(Json);
    };
    let old = lock_visible_trip(&write, &access, id).await?;
    let stops = load_trip_stops(&write, id).await?;
    let trip = state_machine::finish_trip(&old, &stops, write.occurred_at)?;
    let trip = trim_track(&write.transaction, trip).await?;
    let trip = write.update(&old, trip).await?;
    commit_trip(*write, trip).await.map(Json)
}

/// Cancels a planned trip.
#[utoipa::path(post, path = "/trips/{id}/cancel", tag = "trips", responses((status = 200, body = Trip)))]
async fn cancel_trip(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<Json<Trip>> {
    let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return find_trip(&state, &access, id).await.map(Json);
    };
    let old = lock_visible_trip(&write, &access, id).await?;
    let trip = write.update(&old, state_machine::cancel_trip(&old)?).await?;
    emit_trip_event(&mut write, &trip, TripEvent::Cancelled).await?;
    commit_trip(*write, trip).await.map(Json)
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TripAbort {
    #[validate(length(min = 1, max = 500))]
    fail_reason: Text,
}

/// Ends a trip in progress, as after a breakdown: fails its remaining stops and completes it.
#[utoipa::path(post, path = "/trips/{id}/abort", tag = "trips", request_body = TripAbort, responses((status = 200, body = Trip)))]
async fn abort_trip(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, body): WriteRequest<TripAbort>,
) -> ApiResult<Json<Trip>> {
    let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return find_trip(&state, &access, id).await.map(Json);
    };
    let old = lock_visible_trip(&write, &access, id).await?;
    let old_stops = load_trip_stops(&write, id).await?;
    let (trip, stops) =
        state_machine::abort_trip(&old, &old_stops, &body.fail_reason, write.occurred_at)?;
    for (old_stop, stop) in old_stops.iter().zip(stops) {
        write.update(old_stop, stop).await?;
    }
    let trip = trim_track(&write.transaction, trip).await?;
    let trip = write.update(&old, trip).await?;
    emit_trip_event(&mut write, &trip, TripEvent::Aborted).await?;
    commit_trip(*write, trip).await.map(Json)
}
