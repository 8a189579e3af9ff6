use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::sea_query::LockType;
use sea_orm::{ColumnTrait, Order, QueryFilter, QueryOrder, QuerySelect, QueryTrait};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::FleetFilter;
use super::requests::{DriverChanges, NewDriver};
use super::view::{FleetView, build_views, find_view, require_not_on_trip};
use crate::access::{Access, Member, Permission, can};
use crate::companies::require_assignable_member;
use crate::entities::transport::driver::{self, Entity as Drivers};
use crate::entities::transport::trip::{self, Column::DriverId};
use crate::http::{
    ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery, SortKey,
};
use crate::records::{lock_record, select_in_company};
use crate::state::AppState;
use crate::transport::events::publish_resync;
use crate::write::{BeginOutcome, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_drivers, create_driver)).routes(routes!(
        get_driver,
        update_driver,
        archive_driver
    ))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Driver {
    #[serde(flatten)]
    fields: driver::Model,
    /// The trip that the driver has in progress.
    #[schema(required)]
    current_trip_id: Option<Uuid>,
}

impl FleetView for Driver {
    type Entity = Drivers;

    const TRIP_COLUMN: trip::Column = DriverId;
    const ON_TRIP_CODE: &'static str = "driver_on_trip";

    fn new(fields: driver::Model, current_trip_id: Option<Uuid>) -> Self {
        Self { fields, current_trip_id }
    }
}

const BY_NAME: SortKey<Drivers, String> = SortKey {
    column: driver::Column::Name,
    order: Order::Asc,
    get_position: |driver| (driver.name.clone(), driver.id),
};

/// A change of `membership_id` cascades to the driver's trips, which precede it in the lock order.
async fn lock_driver_trips(write: &Write, driver_id: Uuid) -> ApiResult<()> {
    select_in_company::<trip::Entity>(write.company_id)
        .filter(DriverId.eq(driver_id))
        .select_only()
        .column(trip::Column::Id)
        .order_by_asc(trip::Column::Id)
        .lock(LockType::NoKeyUpdate)
        .into_tuple::<Uuid>()
        .all(&write.transaction)
        .await?;
    Ok(())
}

async fn require_trip_access(write: &Write, membership_id: Uuid) -> ApiResult<()> {
    require_assignable_member(write, "membershipId", membership_id, Permission::UseTrips).await?;
    Ok(())
}

async fn change_driver(
    state: &AppState,
    member: &Member,
    metadata: WriteMetadata,
    id: Uuid,
    changes: DriverChanges,
) -> ApiResult<()> {
    let BeginOutcome::New(mut write) = Write::begin(state, member, metadata, id).await? else {
        return Ok(());
    };
    if changes.membership_id.is_some() {
        lock_driver_trips(&write, id).await?;
    }
    let old = lock_record::<Drivers>(&write, id).await?;
    let driver = changes.apply_to(old.clone());
    let is_relinked = driver.membership_id != old.membership_id;
    if driver.archived || is_relinked {
        require_not_on_trip::<Driver>(&write, id).await?;
    }
    if is_relinked {
        require_trip_access(&write, driver.membership_id).await?;
        publish_resync(&mut write, old.membership_id);
        publish_resync(&mut write, driver.membership_id);
    }
    write.update(&old, driver).await?;
    write.commit().await
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct DriverFilter {
    membership_id: Option<Uuid>,
    name: Option<String>,
    licence_no: Option<String>,
}

/// Lists drivers by name. `search` covers name and licence number.
#[utoipa::path(get, path = "/drivers", tag = "drivers", params(ListQuery, DriverFilter, SearchQuery, FleetFilter), responses((status = 200, body = Paginated<Driver>)))]
async fn list_drivers(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Query(list): Query<ListQuery>,
    Query(fields): Query<DriverFilter>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<FleetFilter>,
) -> ApiResult<Json<Paginated<Driver>>> {
    let select = filter
        .build_select::<Drivers>(access.company_id, DriverId)
        .apply_if(fields.membership_id, |select, value| {
            select.filter(driver::Column::MembershipId.eq(value))
        })
        .apply_if(fields.name, |select, value| select.filter(driver::Column::Name.eq(value)))
        .apply_if(fields.licence_no, |select, value| {
            select.filter(driver::Column::LicenceNo.eq(value))
        });
    let page = search.paginate(&state.database, select, BY_NAME, &list).await?;
    build_views(&state, &access, page).await.map(Json)
}

/// Returns a driver, also an archived one.
#[utoipa::path(get, path = "/drivers/{id}", tag = "drivers", responses((status = 200, body = Driver)))]
async fn get_driver(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Driver>> {
    find_view(&state, &access, id).await.map(Json)
}

#[utoipa::path(post, path = "/drivers", tag = "drivers", request_body = NewDriver, responses((status = 201, body = Driver)))]
async fn create_driver(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    WriteRequest(metadata, body): WriteRequest<NewDriver>,
) -> ApiResult<Created<Driver>> {
    let driver = body.into_driver(access.company_id, state.now());
    let mut write = match Write::begin(&state, &access, metadata, driver.id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => {
            return find_view(&state, &access, id).await.map(Created);
        }
    };
    require_trip_access(&write, driver.membership_id).await?;
    let fields = write.insert(driver).await?;
    write.commit().await?;
    Ok(Created(Driver { fields, current_trip_id: None }))
}

#[utoipa::path(patch, path = "/drivers/{id}", tag = "drivers", request_body = DriverChanges, responses((status = 200, body = Driver)))]
async fn update_driver(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<DriverChanges>,
) -> ApiResult<Json<Driver>> {
    change_driver(&state, &access, metadata, id, changes).await?;
    find_view(&state, &access, id).await.map(Json)
}

/// Archives a driver who has no trip in progress. Their trips and membership are kept.
#[utoipa::path(delete, path = "/drivers/{id}", tag = "drivers", responses((status = 204)))]
async fn archive_driver(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    let changes = DriverChanges { archived: Some(true), ..Default::default() };
    change_driver(&state, &access, metadata, id, changes).await?;
    Ok(StatusCode::NO_CONTENT)
}
