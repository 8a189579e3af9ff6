//! Stop reports keep the deliveries of a trip that was driven offline and then refused, because
//! it had been cancelled, reassigned or ended, or its vehicle was still on another trip.

mod requests;
mod resolution;
mod track;

use axum::Json;
use axum::extract::State;
use sea_orm::{ColumnTrait, Order, QueryFilter, QueryOrder, QueryTrait};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::routes;
use uuid::Uuid;

use self::requests::NewStopReport;
use self::track::store_track;
use super::events::{TripEvent, emit_trip_event};
use super::visibility::{build_not_assigned_error, get_owner_restriction, require_visible};
use crate::access::{Access, Member, can};
use crate::entities::transport::stop_report::{
    Column, Entity as StopReports, Model as StopReport, StopReportStatus,
};
use crate::entities::transport::{driver, stop, trip};
use crate::http::{
    ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SortKey, paginate,
};
use crate::records::{find_record, lock_record, select_in_company};
use crate::state::AppState;
use crate::time::Timestamp;
use crate::write::{BeginOutcome, Write, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_stop_reports, create_stop_report))
        .routes(routes!(get_stop_report))
        .merge(resolution::build_routes())
}

const BY_CREATION: SortKey<StopReports, Timestamp> = SortKey {
    column: Column::CreatedAt,
    order: Order::Desc,
    get_position: |report| (report.created_at, report.id),
};

async fn find_stop_report(state: &AppState, member: &Member, id: Uuid) -> ApiResult<StopReport> {
    let report = find_record::<StopReports>(&state.database, member.company_id, id).await?;
    require_visible(member, report)
}

/// Returns the driver record with which `member` is or was assigned to `trip`.
async fn find_reporting_driver(
    write: &Write,
    member: &Member,
    trip: &trip::Model,
) -> ApiResult<driver::Model> {
    let driver_ids = trip.former_driver_ids.iter().copied().chain([trip.driver_id]);
    let driver = select_in_company::<driver::Entity>(write.company_id)
        .filter(driver::Column::MembershipId.eq(member.membership_id))
        .filter(driver::Column::Id.is_in(driver_ids))
        .order_by_asc(driver::Column::Archived)
        .one(&write.transaction)
        .await?;
    match driver {
        Some(driver) => Ok(driver),
        None => Err(build_not_assigned_error(member, &require_visible(member, trip.clone())?)),
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct StopReportFilter {
    trip_id: Option<Uuid>,
    status: Option<StopReportStatus>,
}

/// Lists stop reports, the newest first; a driver gets only their own.
#[utoipa::path(get, path = "/stop-reports", tag = "stop-reports", params(ListQuery, StopReportFilter), responses((status = 200, body = Paginated<StopReport>)))]
async fn list_stop_reports(
    State(state): State<AppState>,
    access: Access<can::UseTrips>,
    Query(list): Query<ListQuery>,
    Query(filter): Query<StopReportFilter>,
) -> ApiResult<Json<Paginated<StopReport>>> {
    let membership_id = get_owner_restriction(&access);
    let select = select_in_company(access.company_id)
        .apply_if(membership_id, |select, id| select.filter(Column::MembershipId.eq(id)))
        .apply_if(filter.trip_id, |select, id| select.filter(Column::TripId.eq(id)))
        .apply_if(filter.status, |select, status| select.filter(Column::Status.eq(status)));
    paginate(&state.database, select, BY_CREATION, &list).await.map(Json)
}

#[utoipa::path(get, path = "/stop-reports/{id}", tag = "stop-reports", responses((status = 200, body = StopReport)))]
async fn get_stop_report(
    State(state): State<AppState>,
    access: Access<can::UseTrips>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<StopReport>> {
    find_stop_report(&state, &access, id).await.map(Json)
}

/// Sends stop results to the managers. The caller must be the trip's current or former driver.
#[utoipa::path(post, path = "/stop-reports", tag = "stop-reports", request_body = NewStopReport, responses((status = 201, body = StopReport)))]
async fn create_stop_report(
    State(state): State<AppState>,
    access: Access<can::UseTrips>,
    WriteRequest(metadata, mut body): WriteRequest<NewStopReport>,
) -> ApiResult<Created<StopReport>> {
    let id = body.id.unwrap_or_else(Uuid::now_v7);
    let mut write = match Write::begin(&state, &access, metadata, id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => {
            return find_stop_report(&state, &access, id).await.map(Created);
        }
    };
    let trip = lock_record::<trip::Entity>(&write, body.trip_id).await?;
    let driver = find_reporting_driver(&write, &access, &trip).await?;
    // Includes deleted stops, which the driver may have visited offline.
    let stops = select_in_company::<stop::Entity>(write.company_id)
        .filter(stop::Column::TripId.eq(trip.id))
        .all(&write.transaction)
        .await?;
    let positions = std::mem::take(&mut body.positions);
    let report = write.insert(body.into_report(id, &trip, &stops, driver, state.now())?).await?;
    store_track(&write, id, &positions).await?;
    emit_trip_event(&mut write, &trip, TripEvent::StopsReported(&report)).await?;
    write.commit().await?;
    Ok(Created(report))
}
