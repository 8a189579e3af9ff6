use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::{ConnectionTrait, Order};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::requests::{DriverChanges, NewDriver};
use super::{FleetFilter, find_current_trip_id, load_current_trip_ids};
use crate::access::{Access, Permission, can};
use crate::companies::require_assignable_member;
use crate::entities::transport::driver::{self, Entity as Drivers};
use crate::entities::transport::trip::Column::DriverId;
use crate::http::{
    ApiError, ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery,
    SortKey,
};
use crate::records::{find_record, lock_record};
use crate::state::AppState;
use crate::transport::events::publish_resync;
use crate::write::{Begun, Write, WriteMetadata, WriteRequest};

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

async fn change_driver(write: &mut Write, id: Uuid, changes: DriverChanges) -> ApiResult<Driver> {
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

/// Lists drivers by name. `search` covers name and licence number.
#[utoipa::path(get, path = "/drivers", tag = "drivers", params(ListQuery, SearchQuery, FleetFilter), responses((status = 200, body = Paginated<Driver>)))]
async fn list_drivers(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<FleetFilter>,
) -> ApiResult<Json<Paginated<Driver>>> {
    let select = filter.build_select(access.company_id, DriverId);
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
        Begun::New(write) => write,
        Begun::Replay(id) => {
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
    let Begun::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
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
    if let Begun::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let changes = DriverChanges { archived: Some(true), ..Default::default() };
        change_driver(&mut write, id, changes).await?;
        write.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
