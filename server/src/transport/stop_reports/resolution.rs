//! A manager's decision on a stop report.

use axum::Json;
use axum::extract::State;
use utoipa_axum::routes;
use uuid::Uuid;

use super::find_stop_report;
use super::track::take_track;
use crate::access::{Access, Member, can};
use crate::entities::transport::stop::{self, StopStatus};
use crate::entities::transport::stop_report::{
    Entity as StopReports, Model as StopReport, StopReportStatus,
};
use crate::entities::transport::{driver, trip};
use crate::http::{ApiError, ApiResult, ApiRouter, Path};
use crate::records::{find_record, find_reference, lock_record};
use crate::state::AppState;
use crate::transport::events::{TripEvent, emit_trip_event};
use crate::transport::positions::{NewPosition, record_positions};
use crate::transport::state_machine::{apply_reported_result, complete_reported_trip};
use crate::transport::stops::{load_trip_stops, store_stop};
use crate::transport::trips::assign_driver;
use crate::write::{BeginOutcome, Write, WriteMetadata};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(apply_stop_report)).routes(routes!(dismiss_stop_report))
}

/// Copies the results of a pending or dismissed report to the stops that are not delivered. A
/// trip that never started is completed, in the reporting driver's name, once every stop has a result.
#[utoipa::path(post, path = "/stop-reports/{id}/apply", tag = "stop-reports", responses((status = 200, body = StopReport)))]
async fn apply_stop_report(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<Json<StopReport>> {
    resolve_report(&state, &access, metadata, id, StopReportStatus::Applied).await.map(Json)
}

/// Closes a pending report without changing its trip. It stays readable and can still be applied.
#[utoipa::path(post, path = "/stop-reports/{id}/dismiss", tag = "stop-reports", responses((status = 200, body = StopReport)))]
async fn dismiss_stop_report(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<Json<StopReport>> {
    resolve_report(&state, &access, metadata, id, StopReportStatus::Dismissed).await.map(Json)
}

async fn resolve_report(
    state: &AppState,
    member: &Member,
    metadata: WriteMetadata,
    id: Uuid,
    status: StopReportStatus,
) -> ApiResult<StopReport> {
    let BeginOutcome::New(mut write) = Write::begin(state, member, metadata, id).await? else {
        return find_stop_report(state, member, id).await;
    };
    let trip_id =
        find_record::<StopReports>(&write.transaction, write.company_id, id).await?.trip_id;
    let trip = lock_record::<trip::Entity>(&write, trip_id).await?;
    let old = lock_record::<StopReports>(&write, id).await?;
    if old.status == status {
        return Ok(old);
    }
    if old.status == StopReportStatus::Applied {
        let detail = format!("stop report {id} is already applied");
        return Err(ApiError::conflict("stop_report_applied", detail));
    }
    let positions = take_track(&write, id).await?;
    if status == StopReportStatus::Applied {
        store_results(&mut write, &trip, &old).await?;
        store_completion(&mut write, &trip, &old, &positions).await?;
    }
    let resolved_at = Some(write.occurred_at);
    let report = write.update(&old, StopReport { status, resolved_at, ..old.clone() }).await?;
    write.commit().await?;
    Ok(report)
}

async fn store_results(
    write: &mut Write,
    trip: &trip::Model,
    report: &StopReport,
) -> ApiResult<()> {
    for result in &report.results.0 {
        let old = lock_record::<stop::Entity>(write, result.stop_id).await?;
        let stop = store_stop(write, &old, apply_reported_result(&old, result)).await?;
        if stop.status == StopStatus::Failed && old.status != StopStatus::Failed {
            emit_trip_event(write, trip, TripEvent::StopFailed(&stop)).await?;
        }
    }
    emit_trip_event(write, trip, TripEvent::StopResultChanged).await
}

async fn store_completion(
    write: &mut Write,
    old: &trip::Model,
    report: &StopReport,
    positions: &[NewPosition],
) -> ApiResult<()> {
    let stops = load_trip_stops(write, old.id).await?;
    let Some(mut trip) = complete_reported_trip(old, &stops, report) else {
        return Ok(());
    };
    if trip.driver_id != old.driver_id {
        let driver = find_reference::<driver::Entity>(write, "driverId", trip.driver_id).await?;
        assign_driver(&mut trip, old.driver_id, &driver);
        emit_trip_event(write, &trip, TripEvent::Unassigned(old)).await?;
    }
    let trip = write.update(old, trip).await?;
    record_positions(write, &trip, positions).await?;
    Ok(())
}
