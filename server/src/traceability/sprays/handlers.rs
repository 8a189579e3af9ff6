use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::NaiveDate;
use sea_orm::{ColumnTrait, Order, QueryFilter, QueryTrait, Select};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::routes;
use uuid::Uuid;

use super::requests::{NewSpray, SprayChanges};
use super::task_links::update_task_links;
use crate::access::{Access, Member, can};
use crate::entities::traceability::spray::{Column, Entity as Sprays, Model as Spray};
use crate::http::{
    ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery, SortKey,
};
use crate::records::{find_record, lock_record, require_not_deleted};
use crate::state::AppState;
use crate::time::Timestamp;
use crate::traceability::intervals::{
    apply_treatment_change, has_sprayed_product, lock_intervals, select_sprays_of_plots,
};
use crate::write::{BeginOutcome, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_sprays, create_spray)).routes(routes!(
        get_spray,
        update_spray,
        delete_spray
    ))
}

const BY_TIME: SortKey<Sprays, Timestamp> = SortKey {
    column: Column::SprayedAt,
    order: Order::Desc,
    get_position: |spray| (spray.sprayed_at, spray.id),
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct SprayFilter {
    pub plot_id: Option<Uuid>,
    pub product_id: Option<Uuid>,
    /// Inclusive lower bound of `date`.
    pub from: Option<NaiveDate>,
    /// Inclusive upper bound of `date`.
    pub to: Option<NaiveDate>,
}

impl SprayFilter {
    pub fn build_select(self, company_id: Uuid) -> Select<Sprays> {
        select_sprays_of_plots(company_id, self.plot_id.map(|id| vec![id]))
            .apply_if(self.product_id, |select, id| select.filter(has_sprayed_product(id)))
            .apply_if(self.from, |select, date| select.filter(Column::Date.gte(date)))
            .apply_if(self.to, |select, date| select.filter(Column::Date.lte(date)))
    }
}

async fn find_spray(state: &AppState, member: &Member, id: Uuid) -> ApiResult<Spray> {
    find_record::<Sprays>(&state.database, member.company_id, id).await
}

/// Lists spray records, the latest first. `search` covers products, plots, operator and target.
#[utoipa::path(get, path = "/sprays", tag = "sprays", params(ListQuery, SearchQuery, SprayFilter), responses((status = 200, body = Paginated<Spray>)))]
async fn list_sprays(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<SprayFilter>,
) -> ApiResult<Json<Paginated<Spray>>> {
    let select = filter.build_select(access.company_id);
    search.paginate(&state.database, select, BY_TIME, &list).await.map(Json)
}

#[utoipa::path(get, path = "/sprays/{id}", tag = "sprays", responses((status = 200, body = Spray)))]
async fn get_spray(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Spray>> {
    require_not_deleted(find_spray(&state, &access, id).await?).map(Json)
}

/// Records a spray, completes its tasks, and flags the harvests that are inside its interval.
#[utoipa::path(post, path = "/sprays", tag = "sprays", request_body = NewSpray, responses((status = 201, body = Spray)))]
async fn create_spray(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    WriteRequest(metadata, body): WriteRequest<NewSpray>,
) -> ApiResult<Created<Spray>> {
    let id = body.id.unwrap_or_else(Uuid::now_v7);
    let mut write = match Write::begin(&state, &access, metadata, id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => return find_spray(&state, &access, id).await.map(Created),
    };
    lock_intervals(&write).await?;
    let spray = body.into_spray(&write, &access, id).await?;
    let spray = write.insert(spray).await?;
    update_task_links(&mut write, None, &spray).await?;
    apply_treatment_change(&mut write, &access, spray.plot_ids.clone()).await?;
    write.commit().await?;
    Ok(Created(spray))
}

#[utoipa::path(patch, path = "/sprays/{id}", tag = "sprays", request_body = SprayChanges, responses((status = 200, body = Spray)))]
async fn update_spray(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<SprayChanges>,
) -> ApiResult<Json<Spray>> {
    change_spray(&state, &access, metadata, id, changes).await.map(Json)
}

/// Deletes a spray record. Its tasks stay done and restrict their plots by their planned products.
#[utoipa::path(delete, path = "/sprays/{id}", tag = "sprays", responses((status = 204)))]
async fn delete_spray(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    change_spray(&state, &access, metadata, id, SprayChanges::for_deletion()).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn change_spray(
    state: &AppState,
    member: &Member,
    metadata: WriteMetadata,
    id: Uuid,
    changes: SprayChanges,
) -> ApiResult<Spray> {
    let BeginOutcome::New(mut write) = Write::begin(state, member, metadata, id).await? else {
        return find_spray(state, member, id).await;
    };
    lock_intervals(&write).await?;
    let old = lock_record::<Sprays>(&write, id).await?;
    let spray = changes.apply_to(&write, member, old.clone()).await?;
    let spray = write.update(&old, spray).await?;
    update_task_links(&mut write, Some(&old), &spray).await?;
    apply_treatment_change(&mut write, member, [old.plot_ids, spray.plot_ids.clone()].concat())
        .await?;
    write.commit().await?;
    Ok(spray)
}
