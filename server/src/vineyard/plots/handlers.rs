use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::{ColumnTrait, Order, QueryFilter, QueryTrait, Select};
use serde::Deserialize;
use serde_with::formats::CommaSeparator;
use serde_with::{StringWithSeparator, serde_as};
use utoipa::IntoParams;
use utoipa_axum::routes;
use uuid::Uuid;

use super::requests::{NewPlot, PlotChanges};
use super::view::{PlotView, find_view, load_views};
use crate::access::{Access, can};
use crate::entities::vineyard::plot::{Column, Entity as Plots, Model as Plot};
use crate::http::{
    ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery, SortKey,
};
use crate::records::{lock_record, select_in_company};
use crate::state::AppState;
use crate::vineyard::outlook::update_outlook;
use crate::vineyard::weather::discard_weather;
use crate::write::{BeginOutcome, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_plots, create_plot)).routes(routes!(
        get_plot,
        update_plot,
        archive_plot
    ))
}

const BY_NAME: SortKey<Plots, String> = SortKey {
    column: Column::Name,
    order: Order::Asc,
    get_position: |plot| (plot.name.clone(), plot.id),
};

#[serde_as]
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PlotFilter {
    /// Plot ids, separated by commas.
    #[serde_as(as = "Option<StringWithSeparator<CommaSeparator, Uuid>>")]
    #[param(value_type = Option<String>)]
    ids: Option<Vec<Uuid>>,
    name: Option<String>,
    variety: Option<String>,
    /// `true` lists the archived plots instead of the current ones.
    #[serde(default)]
    archived: bool,
}

impl PlotFilter {
    pub fn build_select(self, company_id: Uuid) -> Select<Plots> {
        select_in_company(company_id)
            .filter(Column::Archived.eq(self.archived))
            .apply_if(self.ids, |select, ids| select.filter(Column::Id.is_in(ids)))
            .apply_if(self.name, |select, value| select.filter(Column::Name.eq(value)))
            .apply_if(self.variety, |select, variety| select.filter(Column::Variety.eq(variety)))
    }
}

/// Lists plots by name. `search` covers name and variety.
#[utoipa::path(get, path = "/plots", tag = "plots", params(ListQuery, SearchQuery, PlotFilter), responses((status = 200, body = Paginated<PlotView>)))]
async fn list_plots(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<PlotFilter>,
) -> ApiResult<Json<Paginated<PlotView>>> {
    let select = filter.build_select(access.company_id);
    let page = search.paginate(&state.database, select, BY_NAME, &list).await?;
    let items = load_views(&state, &access, page.items).await?;
    Ok(Json(Paginated { items, next_cursor: page.next_cursor }))
}

/// Returns a plot, also an archived one, because its history stays readable.
#[utoipa::path(get, path = "/plots/{id}", tag = "plots", responses((status = 200, body = PlotView)))]
async fn get_plot(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<PlotView>> {
    find_view(&state, &access, id).await.map(Json)
}

#[utoipa::path(post, path = "/plots", tag = "plots", request_body = NewPlot, responses((status = 201, body = PlotView)))]
async fn create_plot(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    WriteRequest(metadata, body): WriteRequest<NewPlot>,
) -> ApiResult<Created<PlotView>> {
    let plot = body.into_plot(&access, state.now())?;
    let mut write = match Write::begin(&state, &access, metadata, plot.id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => return find_view(&state, &access, id).await.map(Created),
    };
    let plot = write.insert(plot).await?;
    write.commit().await?;
    Ok(Created(plot.into()))
}

/// Changes a plot. Moving it discards its weather, which is then fetched for the new location.
#[utoipa::path(patch, path = "/plots/{id}", tag = "plots", request_body = PlotChanges, responses((status = 200, body = PlotView)))]
async fn update_plot(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<PlotChanges>,
) -> ApiResult<Json<PlotView>> {
    let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return find_view(&state, &access, id).await.map(Json);
    };
    let old = lock_record::<Plots>(&write, id).await?;
    let plot = write.update(&old, changes.apply_to(old.clone())?).await?;
    if (plot.lat, plot.lon) != (old.lat, old.lon) {
        discard_weather(&write, id).await?;
    }
    update_outlook(&mut write, &plot).await?;
    write.commit().await?;
    find_view(&state, &access, id).await.map(Json)
}

/// Archives a plot. Its tasks and records are kept.
#[utoipa::path(delete, path = "/plots/{id}", tag = "plots", responses((status = 204)))]
async fn archive_plot(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = lock_record::<Plots>(&write, id).await?;
        let plot = write.update(&old, Plot { archived: true, ..old.clone() }).await?;
        update_outlook(&mut write, &plot).await?;
        write.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
