use axum::Json;
use axum::extract::State;
use utoipa_axum::routes;
use uuid::Uuid;

use super::assignment::{
    assign_driver, build_label, require_active_driver, require_active_vehicle,
};
use super::filter::{TripFilter, build_trip_matcher};
use super::requests::{NewTrip, TripChanges};
use super::view::{Trip, build_trips, commit_trip, find_trip};
use crate::access::{Access, Permission, can};
use crate::entities::transport::trip::{self, TripStatus};
use crate::entities::transport::vehicle;
use crate::http::{
    ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery,
    require_unchanged_status,
};
use crate::records::find_reference;
use crate::state::AppState;
use crate::traceability::copy_allocations_to_retry;
use crate::transport::events::{TripEvent, emit_trip_event};
use crate::transport::references::{check_customer, check_stop_references};
use crate::transport::state_machine::{OPEN_STATUSES, STARTED_STATUSES, require_trip_status};
use crate::transport::visibility::{lock_visible_trip, require_assigned_driver};
use crate::write::{BeginOutcome, Write, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_trips, create_trip)).routes(routes!(get_trip, update_trip))
}

/// Lists trips by planned date and start time; a driver gets only their own. `search` covers the
/// vehicle, the driver, the customers and the stops' addresses.
#[utoipa::path(get, path = "/trips", tag = "trips", params(ListQuery, SearchQuery, TripFilter), responses((status = 200, body = Paginated<Trip>)))]
async fn list_trips(
    State(state): State<AppState>,
    access: Access<can::UseTrips>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<TripFilter>,
) -> ApiResult<Json<Paginated<Trip>>> {
    let page = build_trip_matcher(&access, &search)?
        .paginate(&state.database, filter.build_select(&access), filter.get_sort_key(), &list)
        .await?;
    let items = build_trips(&state.database, page.items).await?;
    Ok(Json(Paginated { items, next_cursor: page.next_cursor }))
}

#[utoipa::path(get, path = "/trips/{id}", tag = "trips", responses((status = 200, body = Trip)))]
async fn get_trip(
    State(state): State<AppState>,
    access: Access<can::UseTrips>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Trip>> {
    find_trip(&state, &access, id).await.map(Json)
}

#[utoipa::path(post, path = "/trips", tag = "trips", request_body = NewTrip, responses((status = 201, body = Trip)))]
async fn create_trip(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    WriteRequest(metadata, body): WriteRequest<NewTrip>,
) -> ApiResult<Created<Trip>> {
    let id = body.id.unwrap_or_else(Uuid::now_v7);
    let mut write = match Write::begin(&state, &access, metadata, id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => return find_trip(&state, &access, id).await.map(Created),
    };
    let vehicle = require_active_vehicle(&write, body.vehicle_id).await?;
    let driver = require_active_driver(&write, body.driver_id).await?;
    let (trip, stops) = body.into_records(id, &vehicle, &driver, state.now());
    check_customer(&write, "customerId", trip.customer_id).await?;
    let trip = write.insert(trip).await?;
    for (index, stop) in stops.into_iter().enumerate() {
        check_stop_references(&write, &format!("stops[{index}]."), &stop).await?;
        let stop = write.insert(stop).await?;
        copy_allocations_to_retry(&mut write, &stop).await?;
    }
    emit_trip_event(&mut write, &trip, TripEvent::Assigned).await?;
    commit_trip(*write, trip).await.map(Created)
}

/// Changes or reassigns a trip that has not ended. It never replaces the stops.
#[utoipa::path(patch, path = "/trips/{id}", tag = "trips", request_body = TripChanges, responses((status = 200, body = Trip)))]
async fn update_trip(
    State(state): State<AppState>,
    access: Access<can::UseTrips>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<TripChanges>,
) -> ApiResult<Json<Trip>> {
    let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return find_trip(&state, &access, id).await.map(Json);
    };
    let mut trip = lock_visible_trip(&write, &access, id).await?;
    require_unchanged_status(changes.status, trip.status, "/start, /finish, /cancel or /abort")?;
    let location_available = changes.location_available;
    let replanned = changes.apply_plan_to(trip.clone());
    if replanned != trip {
        access.require_permission(Permission::ManageTransport)?;
        trip = store_plan(&mut write, &trip, replanned).await?;
    }
    if location_available.is_some() {
        require_assigned_driver(&access, &trip)?;
        require_trip_status(&trip, STARTED_STATUSES)?;
        trip = write.update(&trip, trip::Model { location_available, ..trip.clone() }).await?;
    }
    commit_trip(*write, trip).await.map(Json)
}

async fn store_plan(
    write: &mut Write,
    old: &trip::Model,
    mut trip: trip::Model,
) -> ApiResult<trip::Model> {
    require_trip_status(old, OPEN_STATUSES)?;
    if trip.customer_id != old.customer_id {
        check_customer(write, "customerId", trip.customer_id).await?;
    }
    let vehicle = if trip.vehicle_id == old.vehicle_id {
        find_reference::<vehicle::Entity>(write, "vehicleId", trip.vehicle_id).await?
    } else {
        require_trip_status(old, &[TripStatus::Planned])?;
        require_active_vehicle(write, trip.vehicle_id).await?
    };
    trip.label = build_label(&vehicle, trip.planned_date);
    let is_reassigned = trip.driver_id != old.driver_id;
    if is_reassigned {
        require_trip_status(old, &[TripStatus::Planned])?;
        let driver = require_active_driver(write, trip.driver_id).await?;
        assign_driver(&mut trip, old.driver_id, &driver);
    }

    let trip = write.update(old, trip).await?;
    if is_reassigned {
        emit_trip_event(write, &trip, TripEvent::Unassigned(old)).await?;
        emit_trip_event(write, &trip, TripEvent::Assigned).await?;
    } else {
        emit_trip_event(write, &trip, TripEvent::Changed).await?;
    }
    Ok(trip)
}
