use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::sea_query::LockType;
use sea_orm::{
    ColumnTrait, ConnectionTrait, Order, QueryFilter, QueryOrder, QuerySelect, QueryTrait,
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::requests::{DriverChanges, NewDriver};
use super::{FleetFilter, find_current_trip_id, load_current_trip_ids};
use crate::access::{Access, Permission, can};
use crate::companies::require_assignable_member;
use crate::entities::transport::driver::{self, Entity as Drivers};
use crate::entities::transport::trip::{self, Column::DriverId};
use crate::http::{
    ApiError, ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery,
    SortKey,
};
use crate::records::{find_record, lock_record, select_in_company};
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

const BY_NAME: SortKey<Drivers, String> = SortKey {
    column: driver::Column::Name,
    order: Order::Asc,
    get_position: |driver| (driver.name.clone(), driver.id),
};

async fn find_driver(
    database: &impl ConnectionTrait,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<Driver> {
    Ok(Driver {
        fields: find_record::<Drivers>(database, company_id, id).await?,
        current_trip_id: find_current_trip_id(database, company_id, DriverId, id).await?,
    })
}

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

async fn change_driver(write: &mut Write, id: Uuid, changes: DriverChanges) -> ApiResult<Driver> {
    if changes.membership_id.is_some() {
        lock_driver_trips(write, id).await?;
    }
    let old = lock_record::<Drivers>(write, id).await?;
    let driver = changes.apply_to(old.clone());
    let current_trip_id =
        find_current_trip_id(&write.transaction, write.company_id, DriverId, id).await?;
    let is_relinked = driver.membership_id != old.membership_id;
    if (driver.archived || is_relinked) && current_trip_id.is_some() {
        let detail = format!("driver {id} has a trip in progress");
        return Err(ApiError::conflict("driver_on_trip", detail));
    }
    if is_relinked {
        require_assignable_member(
            write,
            "membershipId",
            driver.membership_id,
            Permission::UseTrips,
        )
        .await?;
        publish_resync(write, old.membership_id);
        publish_resync(write, driver.membership_id);
    }
    Ok(Driver { fields: write.update(&old, driver).await?, current_trip_id })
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
    let ids = page.items.iter().map(|driver| driver.id).collect();
    let mut trip_ids =
        load_current_trip_ids(&state.database, access.company_id, DriverId, ids).await?;
    Ok(Json(
        page.map_items(|fields| Driver { current_trip_id: trip_ids.remove(&fields.id), fields }),
    ))
}

/// Returns a driver, also an archived one.
#[utoipa::path(get, path = "/drivers/{id}", tag = "drivers", responses((status = 200, body = Driver)))]
async fn get_driver(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Driver>> {
    find_driver(&state.database, access.company_id, id).await.map(Json)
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
            return find_driver(&state.database, access.company_id, id).await.map(Created);
        }
    };
    require_assignable_member(&write, "membershipId", driver.membership_id, Permission::UseTrips)
        .await?;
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
    let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return find_driver(&state.database, access.company_id, id).await.map(Json);
    };
    let driver = change_driver(&mut write, id, changes).await?;
    write.commit().await?;
    Ok(Json(driver))
}

/// Archives a driver who has no trip in progress. Their trips and membership are kept.
#[utoipa::path(delete, path = "/drivers/{id}", tag = "drivers", responses((status = 204)))]
async fn archive_driver(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let changes = DriverChanges { archived: Some(true), ..Default::default() };
        change_driver(&mut write, id, changes).await?;
        write.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
