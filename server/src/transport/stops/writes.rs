use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::routes;
use uuid::Uuid;

use super::requests::{NewStop, StopChanges, StopOrder};
use super::sequence::{insert_stop, store_order, store_stop};
use super::view::{Stop, find_visible_stop};
use crate::access::{Access, Member, Permission, can};
use crate::entities::transport::stop::{Entity as Stops, StopStatus};
use crate::entities::transport::trip;
use crate::http::{ApiResult, ApiRouter, Created, Path};
use crate::records::{find_reference, lock_record};
use crate::state::AppState;
use crate::traceability::copy_allocations_to_retry;
use crate::transport::events::{TripEvent, emit_trip_event};
use crate::transport::references::{check_customer, check_stop_references};
use crate::transport::state_machine::{
    OPEN_STATUSES, ResultChange, change_stop_result, require_pending_stop, require_trip_status,
};
use crate::transport::trips::{Trip, commit_trip, find_trip};
use crate::transport::visibility::lock_visible_trip;
use crate::write::{BeginOutcome, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_stop))
        .routes(routes!(update_stop, delete_stop))
        .routes(routes!(reorder_stops))
}

/// Adds a stop to a trip that is planned or in progress.
#[utoipa::path(post, path = "/stops", tag = "stops", request_body = NewStop, responses((status = 201, body = Stop)))]
async fn create_stop(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    WriteRequest(metadata, mut body): WriteRequest<NewStop>,
) -> ApiResult<Created<Stop>> {
    let id = *body.fields.id.get_or_insert_with(Uuid::now_v7);
    let mut write = match Write::begin(&state, &access, metadata, id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => {
            return find_visible_stop(&state.database, &access, id).await.map(Created);
        }
    };
    find_reference::<trip::Entity>(&write, "tripId", body.trip_id).await?;
    let trip = lock_visible_trip(&write, &access, body.trip_id).await?;
    require_trip_status(&trip, OPEN_STATUSES)?;
    let stop = body.fields.into_stop(&trip, state.now());
    check_stop_references(&write, "", &stop).await?;
    let stop = insert_stop(&mut write, stop).await?;
    copy_allocations_to_retry(&mut write, &stop).await?;
    emit_trip_event(&mut write, &trip, TripEvent::StopsChanged).await?;
    let stop = find_visible_stop(&write.transaction, &access, id).await?;
    write.commit().await?;
    Ok(Created(stop))
}

/// Records a stop's result during its trip, or changes a pending stop. `arrivedAt` and
/// `completedAt` are the `X-Occurred-At` of the write that set the status.
#[utoipa::path(patch, path = "/stops/{id}", tag = "stops", request_body = StopChanges, responses((status = 200, body = Stop)))]
async fn update_stop(
    State(state): State<AppState>,
    access: Access<can::UseTrips>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<StopChanges>,
) -> ApiResult<Json<Stop>> {
    let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return find_visible_stop(&state.database, &access, id).await.map(Json);
    };
    change_stop(&mut write, &access, id, changes).await?;
    let stop = find_visible_stop(&write.transaction, &access, id).await?;
    write.commit().await?;
    Ok(Json(stop))
}

/// Removes a pending stop, unless it is the trip's only one.
#[utoipa::path(delete, path = "/stops/{id}", tag = "stops", responses((status = 204)))]
async fn delete_stop(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        change_stop(&mut write, &access, id, StopChanges::for_deletion()).await?;
        write.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}

async fn change_stop(
    write: &mut Write,
    member: &Member,
    id: Uuid,
    changes: StopChanges,
) -> ApiResult<()> {
    let trip_id = find_visible_stop(&write.transaction, member, id).await?.fields.trip_id;
    let trip = lock_visible_trip(write, member, trip_id).await?;
    let old = lock_record::<Stops>(write, id).await?;

    let result_change = changes.get_result_change();
    let failure_dismissed = changes.failure_dismissed;
    let mut stop = changes.apply_plan_to(old.clone());
    let is_replanned = stop != old;
    if is_replanned {
        member.require_permission(Permission::ManageTransport)?;
        require_trip_status(&trip, OPEN_STATUSES)?;
        require_pending_stop(&old)?;
    }
    if stop.customer_id != old.customer_id {
        check_customer(write, "customerId", stop.customer_id).await?;
    }
    if result_change != ResultChange::default() {
        stop = change_stop_result(&trip, &stop, result_change, write.occurred_at)?;
    }
    if let Some(is_dismissed) = failure_dismissed {
        member.require_permission(Permission::ManageTransport)?;
        stop.failure_dismissed = is_dismissed && stop.status == StopStatus::Failed;
    }

    let stop = store_stop(write, &old, stop).await?;
    if stop == old {
        return Ok(());
    }
    let event = if stop.status == StopStatus::Failed && old.status != StopStatus::Failed {
        TripEvent::StopFailed(&stop)
    } else if is_replanned {
        TripEvent::StopsChanged
    } else {
        TripEvent::StopResultChanged
    };
    emit_trip_event(write, &trip, event).await
}

/// Reorders pending stops of a trip that is planned or in progress.
#[utoipa::path(post, path = "/trips/{id}/reorder", tag = "trips", request_body = StopOrder, responses((status = 200, body = Trip)))]
async fn reorder_stops(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, body): WriteRequest<StopOrder>,
) -> ApiResult<Json<Trip>> {
    let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return find_trip(&state, &access, id).await.map(Json);
    };
    let trip = lock_visible_trip(&write, &access, id).await?;
    require_trip_status(&trip, OPEN_STATUSES)?;
    if store_order(&mut write, id, &body.stop_ids).await? {
        emit_trip_event(&mut write, &trip, TripEvent::StopsChanged).await?;
    }
    commit_trip(*write, trip).await.map(Json)
}
