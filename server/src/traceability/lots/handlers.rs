use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::NaiveDate;
use sea_orm::{ColumnTrait, Order, QueryFilter, QueryTrait};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::routes;
use uuid::Uuid;

use super::requests::{LotChanges, NewLot};
use super::{Lot, build_lots, find_lot, find_undeleted_lot};
use crate::access::{Access, Member, can};
use crate::entities::traceability::lot::{self, Column, Entity as Lots};
use crate::http::{
    ApiError, ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery,
    SortKey,
};
use crate::records::lock_record;
use crate::state::AppState;
use crate::traceability::allocations::load_allocated_weight;
use crate::traceability::intervals::{check_harvest, lock_intervals};
use crate::traceability::plot_records::PlotRecordFilter;
use crate::write::{BeginOutcome, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_lots, create_lot))
        .routes(routes!(get_lot, update_lot, delete_lot))
}

const BY_DATE: SortKey<Lots, NaiveDate> =
    SortKey { column: Column::Date, order: Order::Desc, get_position: |lot| (lot.date, lot.id) };

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct FlagFilter {
    pub flagged: Option<bool>,
}

/// Lists harvest lots, the latest first. `search` covers the code and the note.
#[utoipa::path(get, path = "/lots", tag = "lots", params(ListQuery, SearchQuery, PlotRecordFilter, FlagFilter), responses((status = 200, body = Paginated<Lot>)))]
async fn list_lots(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<PlotRecordFilter>,
    Query(FlagFilter { flagged }): Query<FlagFilter>,
) -> ApiResult<Json<Paginated<Lot>>> {
    let select = filter
        .select_records(access.company_id)
        .apply_if(flagged, |select, flagged| select.filter(Column::Flagged.eq(flagged)));
    let page = search.paginate(&state.database, select, BY_DATE, &list).await?;
    let items = build_lots(&state, &access, page.items).await?;
    Ok(Json(Paginated { items, next_cursor: page.next_cursor }))
}

#[utoipa::path(get, path = "/lots/{id}", tag = "lots", responses((status = 200, body = Lot)))]
async fn get_lot(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Lot>> {
    find_undeleted_lot(&state, &access, id).await.map(Json)
}

/// Records a lot. Inside a pre-harvest interval and without a reason, an online write fails with
/// 409 `harvest_restricted` and an offline write is flagged.
#[utoipa::path(post, path = "/lots", tag = "lots", request_body = NewLot, responses((status = 201, body = Lot)))]
async fn create_lot(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    WriteRequest(metadata, body): WriteRequest<NewLot>,
) -> ApiResult<Created<Lot>> {
    let id = body.id.unwrap_or_else(Uuid::now_v7);
    let mut write = match Write::begin(&state, &access, metadata, id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => return find_lot(&state, &access, id).await.map(Created),
    };
    lock_intervals(&write).await?;
    let mut lot = body.into_lot(&write, &access, id).await?;
    check_interval(&write, &access, None, &mut lot).await?;
    write.insert(lot).await?;
    write.commit().await?;
    find_lot(&state, &access, id).await.map(Created)
}

#[utoipa::path(patch, path = "/lots/{id}", tag = "lots", request_body = LotChanges, responses((status = 200, body = Lot)))]
async fn update_lot(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<LotChanges>,
) -> ApiResult<Json<Lot>> {
    change_lot(&state, &access, metadata, id, changes).await?;
    find_lot(&state, &access, id).await.map(Json)
}

/// Deletes a lot that is not allocated to any stop.
#[utoipa::path(delete, path = "/lots/{id}", tag = "lots", responses((status = 204)))]
async fn delete_lot(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    change_lot(&state, &access, metadata, id, LotChanges::for_deletion()).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn change_lot(
    state: &AppState,
    member: &Member,
    metadata: WriteMetadata,
    id: Uuid,
    changes: LotChanges,
) -> ApiResult<()> {
    let BeginOutcome::New(mut write) = Write::begin(state, member, metadata, id).await? else {
        return Ok(());
    };
    lock_intervals(&write).await?;
    let old = lock_record::<Lots>(&write, id).await?;
    let mut lot = changes.apply_to(&write, old.clone()).await?;
    if lot.weight_kg < old.weight_kg || (lot.deleted && !old.deleted) {
        require_allocations_covered(&write, &lot).await?;
    }
    check_interval(&write, member, Some(&old), &mut lot).await?;
    write.update(&old, lot).await?;
    write.commit().await
}

async fn require_allocations_covered(write: &Write, lot: &lot::Model) -> ApiResult<()> {
    let allocated = load_allocated_weight(write, lot.id).await?;
    let allocated_kg = allocated.delivery_kg.max(allocated.pickup_kg);
    let detail = format!("{allocated_kg} kg of lot {} is allocated to stops", lot.code);
    if lot.deleted && allocated_kg > 0.0 {
        return Err(ApiError::conflict("lot_allocated", detail));
    }
    if lot.weight_kg < allocated_kg {
        return Err(
            ApiError::conflict("below_allocated", detail).with_field("weightKg", "below_allocated")
        );
    }
    Ok(())
}

/// A change that leaves the plot, the date and the reason as they are is never refused.
async fn check_interval(
    write: &Write,
    member: &Member,
    old: Option<&lot::Model>,
    lot: &mut lot::Model,
) -> ApiResult<()> {
    let has_reason = lot.early_harvest_reason.is_some() && !lot.flagged;
    let check = check_harvest(write, member, lot.plot_id, lot.date, has_reason).await?;
    if old.is_none_or(|old| {
        (old.plot_id, old.date, &old.early_harvest_reason)
            != (lot.plot_id, lot.date, &lot.early_harvest_reason)
    }) {
        check.require_reason(write)?;
    }
    lot.harvest_allowed_from = check.allowed_from;
    lot.flagged = check.flagged;
    Ok(())
}
