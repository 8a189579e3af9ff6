use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, ConnectionTrait, Order, QueryFilter, QueryTrait};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::requests::{NewVehicle, VehicleChanges};
use super::{FleetFilter, find_current_trip_id, load_current_trip_ids};
use crate::access::{Access, can};
use crate::entities::transport::trip::{self, Column::VehicleId};
use crate::entities::transport::vehicle::{self, Entity as Vehicles};
use crate::http::{
    ApiError, ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery,
    SortKey,
};
use crate::records::{find_record, lock_record, select_in_company};
use crate::state::AppState;
use crate::transport::events::publish_trip_change;
use crate::transport::state_machine::OPEN_STATUSES;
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

const BY_PLATE: SortKey<Vehicles, String> = SortKey {
    column: vehicle::Column::Plate,
    order: Order::Asc,
    get_position: |vehicle| (vehicle.plate.clone(), vehicle.id),
};

async fn find_vehicle(
    database: &impl ConnectionTrait,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<Vehicle> {
    Ok(Vehicle {
        fields: find_record::<Vehicles>(database, company_id, id).await?,
        current_trip_id: find_current_trip_id(database, company_id, VehicleId, id).await?,
    })
}

async fn change_vehicle(
    write: &mut Write,
    id: Uuid,
    changes: VehicleChanges,
) -> ApiResult<Vehicle> {
    let old = lock_record::<Vehicles>(write, id).await?;
    let vehicle = changes.apply_to(old.clone());
    let current_trip_id =
        find_current_trip_id(&write.transaction, write.company_id, VehicleId, id).await?;
    if vehicle.archived && current_trip_id.is_some() {
        let detail = format!("vehicle {id} has a trip in progress");
        return Err(ApiError::conflict("vehicle_on_trip", detail));
    }
    if vehicle.plate != old.plate {
        announce_plate_change(write, id).await?;
    }
    Ok(Vehicle { fields: write.update(&old, vehicle).await?, current_trip_id })
}

/// Drivers receive no vehicle events, and read the plate from their trips.
async fn announce_plate_change(write: &mut Write, vehicle_id: Uuid) -> ApiResult<()> {
    let open_trips = select_in_company::<trip::Entity>(write.company_id)
        .filter(VehicleId.eq(vehicle_id))
        .filter(trip::Column::Status.is_in(OPEN_STATUSES.iter().copied()))
        .all(&write.transaction)
        .await?;
    for trip in &open_trips {
        publish_trip_change(write, trip);
    }
    Ok(())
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
    let ids = page.items.iter().map(|vehicle| vehicle.id).collect();
    let mut trip_ids =
        load_current_trip_ids(&state.database, access.company_id, VehicleId, ids).await?;
    Ok(Json(
        page.map_items(|fields| Vehicle { current_trip_id: trip_ids.remove(&fields.id), fields }),
    ))
}

/// Returns a vehicle, also an archived one.
#[utoipa::path(get, path = "/vehicles/{id}", tag = "vehicles", responses((status = 200, body = Vehicle)))]
async fn get_vehicle(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Vehicle>> {
    find_vehicle(&state.database, access.company_id, id).await.map(Json)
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
            return find_vehicle(&state.database, access.company_id, id).await.map(Created);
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
    let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return find_vehicle(&state.database, access.company_id, id).await.map(Json);
    };
    let vehicle = change_vehicle(&mut write, id, changes).await?;
    write.commit().await?;
    Ok(Json(vehicle))
}

/// Archives a vehicle that has no trip in progress. Its trips are kept, and its plate becomes free.
#[utoipa::path(delete, path = "/vehicles/{id}", tag = "vehicles", responses((status = 204)))]
async fn archive_vehicle(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let changes = VehicleChanges { archived: Some(true), ..Default::default() };
        change_vehicle(&mut write, id, changes).await?;
        write.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
