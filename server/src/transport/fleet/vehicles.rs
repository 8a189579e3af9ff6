use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, Order, QueryFilter, QueryTrait};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::FleetFilter;
use super::requests::{NewVehicle, VehicleChanges};
use super::view::{FleetView, build_views, find_view, require_not_on_trip};
use crate::access::{Access, Member, can};
use crate::entities::transport::trip::{self, Column::VehicleId};
use crate::entities::transport::vehicle::{self, Entity as Vehicles};
use crate::http::{
    ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery, SortKey,
};
use crate::records::lock_record;
use crate::state::AppState;
use crate::transport::events::publish_open_trip_changes;
use crate::write::{BeginOutcome, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_vehicles, create_vehicle)).routes(routes!(
        get_vehicle,
        update_vehicle,
        archive_vehicle
    ))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Vehicle {
    #[serde(flatten)]
    fields: vehicle::Model,
    /// The trip that the vehicle has in progress.
    #[schema(required)]
    current_trip_id: Option<Uuid>,
}

impl FleetView for Vehicle {
    type Entity = Vehicles;

    const TRIP_COLUMN: trip::Column = VehicleId;
    const ON_TRIP_CODE: &'static str = "vehicle_on_trip";

    fn new(fields: vehicle::Model, current_trip_id: Option<Uuid>) -> Self {
        Self { fields, current_trip_id }
    }
}

const BY_PLATE: SortKey<Vehicles, String> = SortKey {
    column: vehicle::Column::Plate,
    order: Order::Asc,
    get_position: |vehicle| (vehicle.plate.clone(), vehicle.id),
};

async fn change_vehicle(
    state: &AppState,
    member: &Member,
    metadata: WriteMetadata,
    id: Uuid,
    changes: VehicleChanges,
) -> ApiResult<()> {
    let BeginOutcome::New(mut write) = Write::begin(state, member, metadata, id).await? else {
        return Ok(());
    };
    let old = lock_record::<Vehicles>(&write, id).await?;
    let vehicle = changes.apply_to(old.clone());
    if vehicle.archived {
        require_not_on_trip::<Vehicle>(&write, id).await?;
    }
    // Drivers receive no vehicle events, and read the plate from their trips.
    if vehicle.plate != old.plate {
        publish_open_trip_changes(&mut write, VehicleId.eq(id)).await?;
    }
    write.update(&old, vehicle).await?;
    write.commit().await
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct VehicleFilter {
    /// Compared without case, spaces or hyphens.
    plate: Option<String>,
    kind: Option<String>,
}

/// Lists vehicles by plate. `search` covers plate and kind.
#[utoipa::path(get, path = "/vehicles", tag = "vehicles", params(ListQuery, VehicleFilter, SearchQuery, FleetFilter), responses((status = 200, body = Paginated<Vehicle>)))]
async fn list_vehicles(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Query(list): Query<ListQuery>,
    Query(fields): Query<VehicleFilter>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<FleetFilter>,
) -> ApiResult<Json<Paginated<Vehicle>>> {
    let select = filter
        .build_select::<Vehicles>(access.company_id, VehicleId)
        .apply_if(fields.kind, |select, value| select.filter(vehicle::Column::Kind.eq(value)))
        .apply_if(fields.plate, |select, plate| {
            let sql = "normalize_plate(plate) = normalize_plate($1)";
            select.filter(Expr::cust_with_values(sql, [plate]))
        });
    let page = search.paginate(&state.database, select, BY_PLATE, &list).await?;
    build_views(&state, &access, page).await.map(Json)
}

/// Returns a vehicle, also an archived one.
#[utoipa::path(get, path = "/vehicles/{id}", tag = "vehicles", responses((status = 200, body = Vehicle)))]
async fn get_vehicle(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Vehicle>> {
    find_view(&state, &access, id).await.map(Json)
}

#[utoipa::path(post, path = "/vehicles", tag = "vehicles", request_body = NewVehicle, responses((status = 201, body = Vehicle)))]
async fn create_vehicle(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    WriteRequest(metadata, body): WriteRequest<NewVehicle>,
) -> ApiResult<Created<Vehicle>> {
    let vehicle = body.into_vehicle(access.company_id, state.now());
    let mut write = match Write::begin(&state, &access, metadata, vehicle.id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => {
            return find_view(&state, &access, id).await.map(Created);
        }
    };
    let fields = write.insert(vehicle).await?;
    write.commit().await?;
    Ok(Created(Vehicle { fields, current_trip_id: None }))
}

#[utoipa::path(patch, path = "/vehicles/{id}", tag = "vehicles", request_body = VehicleChanges, responses((status = 200, body = Vehicle)))]
async fn update_vehicle(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<VehicleChanges>,
) -> ApiResult<Json<Vehicle>> {
    change_vehicle(&state, &access, metadata, id, changes).await?;
    find_view(&state, &access, id).await.map(Json)
}

/// Archives a vehicle that has no trip in progress. Its trips are kept, and its plate becomes free.
#[utoipa::path(delete, path = "/vehicles/{id}", tag = "vehicles", responses((status = 204)))]
async fn archive_vehicle(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    let changes = VehicleChanges { archived: Some(true), ..Default::default() };
    change_vehicle(&state, &access, metadata, id, changes).await?;
    Ok(StatusCode::NO_CONTENT)
}
