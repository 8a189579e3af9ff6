use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::{ColumnTrait, Order, QueryFilter, QueryTrait};
use serde::Deserialize;
use serde_with::rust::unwrap_or_skip;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::totals::select_allocations;
use super::writes::AllocationTarget;
use crate::access::{Access, Member, Permission, can};
use crate::entities::traceability::lot_allocation::{
    Column, Entity as LotAllocations, Model as LotAllocation,
};
use crate::http::{
    ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SortKey, paginate,
};
use crate::records::{find_record, lock_record};
use crate::state::AppState;
use crate::time::Timestamp;
use crate::traceability::weight::round_to_grams;
use crate::write::{BeginOutcome, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_lot_allocations, create_lot_allocation))
        .routes(routes!(update_lot_allocation, delete_lot_allocation))
}

const BY_CREATION: SortKey<LotAllocations, Timestamp> = SortKey {
    column: Column::CreatedAt,
    order: Order::Asc,
    get_position: |allocation| (allocation.created_at, allocation.id),
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct AllocationFilter {
    lot_id: Option<Uuid>,
    stop_id: Option<Uuid>,
    trip_id: Option<Uuid>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewLotAllocation {
    id: Option<Uuid>,
    lot_id: Uuid,
    stop_id: Uuid,
    /// Defaults to the weight of the lot that is on no other stop of this kind.
    #[validate(range(min = 0.001, max = 10_000_000.0))]
    weight_kg: Option<f64>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LotAllocationChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(range(min = 0.001, max = 10_000_000.0))]
    weight_kg: Option<f64>,
    /// `false` restores a deleted allocation.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    deleted: Option<bool>,
}

async fn find_allocation(state: &AppState, member: &Member, id: Uuid) -> ApiResult<LotAllocation> {
    find_record::<LotAllocations>(&state.database, member.company_id, id).await
}

/// Lists allocations, the earliest first.
#[utoipa::path(get, path = "/lot-allocations", tag = "lots", params(ListQuery, AllocationFilter), responses((status = 200, body = Paginated<LotAllocation>)))]
async fn list_lot_allocations(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Query(list): Query<ListQuery>,
    Query(filter): Query<AllocationFilter>,
) -> ApiResult<Json<Paginated<LotAllocation>>> {
    access.require_permission(Permission::UseVineyard)?;
    let select = select_allocations(access.company_id)
        .apply_if(filter.lot_id, |select, id| select.filter(Column::LotId.eq(id)))
        .apply_if(filter.stop_id, |select, id| select.filter(Column::StopId.eq(id)))
        .apply_if(filter.trip_id, |select, id| select.filter(Column::TripId.eq(id)));
    paginate(&state.database, select, BY_CREATION, &list).await.map(Json)
}

/// Puts a lot, or part of it, on a stop. The stop's `loadKg` becomes the sum of its allocations.
#[utoipa::path(post, path = "/lot-allocations", tag = "lots", request_body = NewLotAllocation, responses((status = 201, body = LotAllocation)))]
async fn create_lot_allocation(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    WriteRequest(metadata, body): WriteRequest<NewLotAllocation>,
) -> ApiResult<Created<LotAllocation>> {
    access.require_permission(Permission::UseVineyard)?;
    let id = body.id.unwrap_or_else(Uuid::now_v7);
    let mut write = match Write::begin(&state, &access, metadata, id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => return find_allocation(&state, &access, id).await.map(Created),
    };
    let target = AllocationTarget::lock_records(&write, body.lot_id, body.stop_id).await?;
    let allocation = target.insert_allocation(&mut write, id, body.weight_kg).await?;
    write.commit().await?;
    Ok(Created(allocation))
}

#[utoipa::path(patch, path = "/lot-allocations/{id}", tag = "lots", request_body = LotAllocationChanges, responses((status = 200, body = LotAllocation)))]
async fn update_lot_allocation(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<LotAllocationChanges>,
) -> ApiResult<Json<LotAllocation>> {
    change_allocation(&state, &access, metadata, id, changes).await.map(Json)
}

#[utoipa::path(delete, path = "/lot-allocations/{id}", tag = "lots", responses((status = 204)))]
async fn delete_lot_allocation(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    let changes = LotAllocationChanges { weight_kg: None, deleted: Some(true) };
    change_allocation(&state, &access, metadata, id, changes).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn change_allocation(
    state: &AppState,
    member: &Member,
    metadata: WriteMetadata,
    id: Uuid,
    changes: LotAllocationChanges,
) -> ApiResult<LotAllocation> {
    member.require_permission(Permission::UseVineyard)?;
    let LotAllocation { lot_id, stop_id, .. } = find_allocation(state, member, id).await?;
    let BeginOutcome::New(mut write) = Write::begin(state, member, metadata, id).await? else {
        return find_allocation(state, member, id).await;
    };
    let target = AllocationTarget::lock_records(&write, lot_id, stop_id).await?;
    let old = lock_record::<LotAllocations>(&write, id).await?;
    let allocation = LotAllocation {
        weight_kg: changes.weight_kg.map_or(old.weight_kg, round_to_grams),
        deleted: changes.deleted.unwrap_or(old.deleted),
        ..old.clone()
    };
    let allocation = target.update_allocation(&mut write, &old, allocation).await?;
    write.commit().await?;
    Ok(allocation)
}
