use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::{ColumnTrait, Order, QueryFilter, Select};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::routes;
use uuid::Uuid;

use super::requests::{NewProduct, ProductChanges};
use crate::access::{Access, Member, can};
use crate::entities::traceability::product::{Column, Entity as Products, Model as Product};
use crate::http::{
    ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery, SortKey,
};
use crate::records::{find_record, lock_record, select_in_company};
use crate::state::AppState;
use crate::traceability::intervals::{
    apply_treatment_change, list_plots_with_unrecorded_use, lock_intervals,
};
use crate::write::{BeginOutcome, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_products, create_product)).routes(routes!(
        get_product,
        update_product,
        archive_product
    ))
}

const BY_NAME: SortKey<Products, String> = SortKey {
    column: Column::Name,
    order: Order::Asc,
    get_position: |product| (product.name.clone(), product.id),
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ProductFilter {
    /// `true` lists the archived products instead of the others.
    archived: Option<bool>,
}

impl ProductFilter {
    pub fn build_select(self, company_id: Uuid) -> Select<Products> {
        select_in_company(company_id).filter(Column::Archived.eq(self.archived.unwrap_or_default()))
    }
}

async fn find_product(state: &AppState, member: &Member, id: Uuid) -> ApiResult<Product> {
    find_record::<Products>(&state.database, member.company_id, id).await
}

/// Lists products by name. `search` covers the name, authorisation number and active substance.
#[utoipa::path(get, path = "/products", tag = "products", params(ListQuery, SearchQuery, ProductFilter), responses((status = 200, body = Paginated<Product>)))]
async fn list_products(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<ProductFilter>,
) -> ApiResult<Json<Paginated<Product>>> {
    let select = filter.build_select(access.company_id);
    search.paginate(&state.database, select, BY_NAME, &list).await.map(Json)
}

/// Returns a product, also an archived one.
#[utoipa::path(get, path = "/products/{id}", tag = "products", responses((status = 200, body = Product)))]
async fn get_product(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Product>> {
    find_product(&state, &access, id).await.map(Json)
}

#[utoipa::path(post, path = "/products", tag = "products", request_body = NewProduct, responses((status = 201, body = Product)))]
async fn create_product(
    State(state): State<AppState>,
    access: Access<can::ManageVineyard>,
    WriteRequest(metadata, body): WriteRequest<NewProduct>,
) -> ApiResult<Created<Product>> {
    let product = body.into_product(access.company_id, state.now());
    let mut write = match Write::begin(&state, &access, metadata, product.id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => return find_product(&state, &access, id).await.map(Created),
    };
    let product = write.insert(product).await?;
    write.commit().await?;
    Ok(Created(product))
}

/// Changes a product. Existing spray records keep the values that they copied.
#[utoipa::path(patch, path = "/products/{id}", tag = "products", request_body = ProductChanges, responses((status = 200, body = Product)))]
async fn update_product(
    State(state): State<AppState>,
    access: Access<can::ManageVineyard>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<ProductChanges>,
) -> ApiResult<Json<Product>> {
    let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return find_product(&state, &access, id).await.map(Json);
    };
    lock_intervals(&write).await?;
    let old = lock_record::<Products>(&write, id).await?;
    let product = write.update(&old, changes.apply_to(old.clone())).await?;
    if (old.re_entry_hours, old.pre_harvest_days)
        != (product.re_entry_hours, product.pre_harvest_days)
    {
        let plot_ids = list_plots_with_unrecorded_use(&write, id).await?;
        apply_treatment_change(&mut write, &access, plot_ids).await?;
    }
    write.commit().await?;
    Ok(Json(product))
}

#[utoipa::path(delete, path = "/products/{id}", tag = "products", responses((status = 204)))]
async fn archive_product(
    State(state): State<AppState>,
    access: Access<can::ManageVineyard>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = lock_record::<Products>(&write, id).await?;
        write.update(&old, Product { archived: true, ..old.clone() }).await?;
        write.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
