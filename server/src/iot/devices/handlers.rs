use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, ConnectionTrait, Order, QueryFilter, QueryOrder, QuerySelect};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::{DeviceFilter, select_current_devices};
use super::requests::{DeviceChanges, NewDevice};
use super::views::{DeviceView, DeviceWithToken, build_device_view, build_device_views};
use crate::access::{Access, Member, can};
use crate::database::build_statement;
use crate::entities::iot::device::{Column, DeviceLinkType, Entity as Devices, Model as Device};
use crate::http::{
    ApiError, ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery,
    SortKey,
};
use crate::iot::alerts::close_obsolete_alerts;
use crate::records::{find_record, lock_record};
use crate::secrets::{generate_token, hash_secret};
use crate::state::AppState;
use crate::write::{BeginOutcome, Write, WriteMetadata, WriteRequest};

const LINK_TYPE_SQL: &str = "
    SELECT 'plot' FROM plots WHERE company_id = $1 AND id = $2
    UNION ALL
    SELECT 'vehicle' FROM vehicles WHERE company_id = $1 AND id = $2";

const BY_NAME: SortKey<Devices, String> = SortKey {
    column: Column::Name,
    order: Order::Asc,
    get_position: |device| (device.name.clone(), device.id),
};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_devices, create_device))
        .routes(routes!(get_device, update_device, archive_device))
        .routes(routes!(rotate_device_token))
        .routes(routes!(list_device_groups))
}

async fn find_device_view(state: &AppState, member: &Member, id: Uuid) -> ApiResult<DeviceView> {
    let device = find_record::<Devices>(&state.database, member.company_id, id).await?;
    build_device_view(state, device).await
}

async fn resolve_link_type(write: &Write, link_id: Uuid) -> ApiResult<DeviceLinkType> {
    let statement = build_statement(LINK_TYPE_SQL, [write.company_id.into(), link_id.into()]);
    let row = write.transaction.query_one_raw(statement).await?;
    Ok(row.ok_or_else(|| ApiError::invalid_field("linkId", "not_found"))?.try_get_by_index(0)?)
}

/// Returns the spelling that other devices use for `name`, so that "winery" joins "Winery".
async fn resolve_group_name(write: &Write, device_id: Uuid, name: String) -> ApiResult<String> {
    let existing_name = select_current_devices(write.company_id)
        .filter(Column::Id.ne(device_id))
        .filter(Expr::cust_with_values("normalize_text(group_name) = normalize_text($1)", [&name]))
        .select_only()
        .column(Column::GroupName)
        .into_tuple()
        .one(&write.transaction)
        .await?;
    Ok(existing_name.unwrap_or(name))
}

async fn resolve_references(write: &Write, mut device: Device) -> ApiResult<Device> {
    device.link_type = match device.link_id {
        Some(link_id) => Some(resolve_link_type(write, link_id).await?),
        None => None,
    };
    if let Some(name) = device.group_name {
        device.group_name = Some(resolve_group_name(write, device.id, name).await?);
    }
    Ok(device)
}

/// Lists devices by name. `search` covers name, group and DevEUI.
#[utoipa::path(get, path = "/devices", tag = "devices", params(ListQuery, SearchQuery, DeviceFilter), responses((status = 200, body = Paginated<DeviceView>)))]
async fn list_devices(
    State(state): State<AppState>,
    access: Access<can::ReadDevices>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<DeviceFilter>,
) -> ApiResult<Json<Paginated<DeviceView>>> {
    let select = filter.select_devices(access.company_id, state.now());
    let page = search.paginate(&state.database, select, BY_NAME, &list).await?;
    let items = build_device_views(&state, access.company_id, page.items).await?;
    Ok(Json(Paginated { items, next_cursor: page.next_cursor }))
}

/// Returns a device, also an archived one.
#[utoipa::path(get, path = "/devices/{id}", tag = "devices", responses((status = 200, body = DeviceView)))]
async fn get_device(
    State(state): State<AppState>,
    access: Access<can::ReadDevices>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<DeviceView>> {
    find_device_view(&state, &access, id).await.map(Json)
}

#[utoipa::path(post, path = "/devices", tag = "devices", request_body = NewDevice, responses((status = 201, body = DeviceWithToken)))]
async fn create_device(
    State(state): State<AppState>,
    access: Access<can::ManageDevices>,
    WriteRequest(metadata, body): WriteRequest<NewDevice>,
) -> ApiResult<Created<DeviceWithToken>> {
    let token = generate_token();
    let device = body.into_device(access.company_id, &token, state.now())?;
    let (id, token) = match Write::begin(&state, &access, metadata, device.id).await? {
        BeginOutcome::New(mut write) => {
            let device = resolve_references(&write, device).await?;
            let device = write.insert(device).await?;
            write.commit().await?;
            (device.id, Some(token))
        }
        BeginOutcome::Replay(id) => (id, None),
    };
    Ok(Created(DeviceWithToken { device: find_device_view(&state, &access, id).await?, token }))
}

/// Changes a device. Removing a threshold closes its unresolved alert.
#[utoipa::path(patch, path = "/devices/{id}", tag = "devices", request_body = DeviceChanges, responses((status = 200, body = DeviceView)))]
async fn update_device(
    State(state): State<AppState>,
    access: Access<can::ManageDevices>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<DeviceChanges>,
) -> ApiResult<Json<DeviceView>> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = lock_record::<Devices>(&write, id).await?;
        let device = resolve_references(&write, changes.apply_to(old.clone())?).await?;
        let device = write.update(&old, device).await?;
        close_obsolete_alerts(&mut write, &device).await?;
        write.commit().await?;
    }
    find_device_view(&state, &access, id).await.map(Json)
}

/// Archives a device: its token stops working, its alerts close and its history remains.
#[utoipa::path(delete, path = "/devices/{id}", tag = "devices", responses((status = 204)))]
async fn archive_device(
    State(state): State<AppState>,
    access: Access<can::ManageDevices>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = lock_record::<Devices>(&write, id).await?;
        let device = write.update(&old, Device { archived: true, ..old.clone() }).await?;
        close_obsolete_alerts(&mut write, &device).await?;
        write.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Replaces the device's token. The old token stops working at once.
#[utoipa::path(post, path = "/devices/{id}/rotate-token", tag = "devices", responses((status = 200, body = DeviceWithToken)))]
async fn rotate_device_token(
    State(state): State<AppState>,
    access: Access<can::ManageDevices>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<Json<DeviceWithToken>> {
    let token = match Write::begin(&state, &access, metadata, id).await? {
        BeginOutcome::New(mut write) => {
            let token = generate_token();
            let old = lock_record::<Devices>(&write, id).await?;
            let device = Device {
                token_hash: hash_secret(&token),
                token_issued_at: state.now(),
                ..old.clone()
            };
            write.update(&old, device).await?;
            write.commit().await?;
            Some(token)
        }
        BeginOutcome::Replay(_) => None,
    };
    Ok(Json(DeviceWithToken { device: find_device_view(&state, &access, id).await?, token }))
}

#[derive(Serialize, ToSchema)]
struct DeviceGroups {
    items: Vec<String>,
}

/// Lists the group names in use.
#[utoipa::path(get, path = "/devices/groups", tag = "devices", responses((status = 200, body = DeviceGroups)))]
async fn list_device_groups(
    State(state): State<AppState>,
    access: Access<can::ReadDevices>,
) -> ApiResult<Json<DeviceGroups>> {
    let items = select_current_devices(access.company_id)
        .filter(Column::GroupName.is_not_null())
        .select_only()
        .column(Column::GroupName)
        .distinct()
        .order_by_asc(Column::GroupName)
        .into_tuple()
        .all(&state.database)
        .await?;
    Ok(Json(DeviceGroups { items }))
}
