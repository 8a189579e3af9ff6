use axum::Json;
use axum::extract::State;
use chrono::NaiveDate;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, QueryFilter, QueryOrder};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::shipments::{Shipment, load_shipments};
use super::temperatures::{TripTemperature, load_temperatures};
use super::{LotGrowth, load_growth};
use crate::access::{Access, Member, Permission, can};
use crate::attachments::IS_LISTED_SQL;
use crate::entities::messaging::attachment::{self, AttachmentTargetType};
use crate::entities::transport::trip::{self, TripStatus};
use crate::entities::transport::{driver, vehicle};
use crate::entities::vineyard::plot;
use crate::http::{ApiResult, ApiRouter, Path};
use crate::records::{find_record, select_in_company};
use crate::state::AppState;
use crate::time::Timestamp;
use crate::traceability::intervals::{Treatment, TreatmentScope};
use crate::traceability::lots::{Lot, find_undeleted_lot};
use crate::transport::{TripTrack, load_track};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_lot_trace))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LotTrace {
    lot: Lot,
    #[serde(flatten)]
    growth: LotGrowth,
    /// Spraying tasks before the harvest that have no record.
    unrecorded_sprays: Vec<Treatment>,
    /// The earliest first. Absent without the permission `manage_transport`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    trips: Option<Vec<TracedTrip>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TracedTrip {
    id: Uuid,
    status: TripStatus,
    planned_date: NaiveDate,
    #[schema(required)]
    started_at: Option<Timestamp>,
    #[schema(required)]
    ended_at: Option<Timestamp>,
    vehicle_plate: String,
    vehicle_kind: String,
    driver_name: String,
    /// The lot's stops on this trip.
    shipments: Vec<Shipment>,
    /// The photos and signatures of those stops, the earliest first. `targetId` is the stop.
    proofs: Vec<attachment::Model>,
    track: TripTrack,
    /// Absent without the permission `read_devices`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    temperatures: Option<Vec<TripTemperature>>,
}

async fn load_proofs(
    state: &AppState,
    company_id: Uuid,
    shipments: &[Shipment],
) -> ApiResult<Vec<attachment::Model>> {
    let stop_ids: Vec<_> = shipments.iter().map(|shipment| shipment.stop_id).collect();
    Ok(select_in_company::<attachment::Entity>(company_id)
        .filter(attachment::Column::TargetType.eq(AttachmentTargetType::Stop))
        .filter(attachment::Column::TargetId.eq_any(stop_ids))
        .filter(Expr::cust(IS_LISTED_SQL))
        .order_by_asc(attachment::Column::At)
        .all(&state.database)
        .await?)
}

async fn trace_trip(
    state: &AppState,
    member: &Member,
    id: Uuid,
    shipments: Vec<Shipment>,
) -> ApiResult<TracedTrip> {
    let (database, company_id) = (&state.database, member.company_id);
    let trip = find_record::<trip::Entity>(database, company_id, id).await?;
    let vehicle = find_record::<vehicle::Entity>(database, company_id, trip.vehicle_id).await?;
    let driver = find_record::<driver::Entity>(database, company_id, trip.driver_id).await?;
    let temperatures = if member.has_permission(Permission::ReadDevices) {
        Some(load_temperatures(state, &trip).await?)
    } else {
        None
    };
    Ok(TracedTrip {
        id,
        status: trip.status,
        planned_date: trip.planned_date,
        started_at: trip.started_at,
        ended_at: trip.ended_at,
        vehicle_plate: vehicle.plate,
        vehicle_kind: vehicle.kind,
        driver_name: driver.name,
        proofs: load_proofs(state, company_id, &shipments).await?,
        shipments,
        track: load_track(state, &trip).await?,
        temperatures,
    })
}

async fn trace_trips(
    state: &AppState,
    member: &Member,
    lot_id: Uuid,
) -> ApiResult<Option<Vec<TracedTrip>>> {
    let Some(mut shipments) = load_shipments(state, member, vec![lot_id]).await? else {
        return Ok(None);
    };
    let mut trips = Vec::new();
    while let Some(trip_id) = shipments.first().map(|shipment| shipment.trip_id) {
        let trip_shipments =
            shipments.extract_if(.., |shipment| shipment.trip_id == trip_id).collect();
        trips.push(trace_trip(state, member, trip_id, trip_shipments).await?);
    }
    Ok(Some(trips))
}

/// Returns what happened to a lot, from the start of its season to its delivery.
#[utoipa::path(get, path = "/lots/{id}/trace", tag = "lots", responses((status = 200, body = LotTrace)))]
async fn get_lot_trace(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<LotTrace>> {
    let lot = find_undeleted_lot(&state, &access, id).await?;
    let plot =
        find_record::<plot::Entity>(&state.database, access.company_id, lot.fields.plot_id).await?;
    let growth = load_growth(&state.database, &plot, &lot.fields).await?;
    let scope = TreatmentScope::new(&access, state.now(), Some(vec![plot.id]));
    let treatments = scope.load_treatments(&state.database, growth.season_start).await?;
    let mut unrecorded_sprays = treatments.get_treatments(plot.id).to_vec();
    unrecorded_sprays.retain(|treatment| {
        treatment.spray_id.is_none()
            && treatment.affects_harvest(growth.season_start, lot.fields.date)
    });
    let trips = trace_trips(&state, &access, id).await?;
    Ok(Json(LotTrace { lot, growth, unrecorded_sprays, trips }))
}
