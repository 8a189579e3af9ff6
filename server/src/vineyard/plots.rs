use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::{ColumnTrait, Order, QueryFilter, QueryTrait};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::routes;
use uuid::Uuid;

use super::plot_requests::{NewPlot, PlotChanges};
use super::season::get_default_season_start;
use crate::access::{Access, Permission, can};
use crate::entities::audit_entry::EntityKind;
use crate::entities::vineyard::plot::{Column, Entity as Plots, Model as Plot};
use crate::http::{
    ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery, SortKey,
};
use crate::live::Audience;
use crate::records::{find_record, lock_record, select_in_company};
use crate::state::AppState;
use crate::write::{Audited, Begun, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_plots, create_plot)).routes(routes!(
        get_plot,
        update_plot,
        archive_plot
    ))
}

impl Audited for Plot {
    const ENTITY: EntityKind = EntityKind::Plot;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.name.clone()
    }

    fn get_audience(&self) -> Audience {
        Audience::Permission(Permission::UseVineyard)
    }

    fn is_soft_deleted(&self) -> bool {
        self.archived
    }
}

const BY_NAME: SortKey<Plots, String> = SortKey {
    column: Column::Name,
    order: Order::Asc,
    get_position: |plot| (plot.name.clone(), plot.id),
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PlotFilter {
    variety: Option<String>,
    /// `true` lists the archived plots instead of the current ones.
    #[serde(default)]
    archived: bool,
}

/// Lists plots by name. `search` covers name and variety.
#[utoipa::path(get, path = "/plots", tag = "plots", params(ListQuery, SearchQuery, PlotFilter), responses((status = 200, body = Paginated<Plot>)))]
async fn list_plots(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<PlotFilter>,
) -> ApiResult<Json<Paginated<Plot>>> {
    let select = select_in_company(access.company_id)
        .filter(Column::Archived.eq(filter.archived))
        .apply_if(filter.variety, |select, variety| select.filter(Column::Variety.eq(variety)));
    search.paginate(&state.database, select, BY_NAME, &list).await.map(Json)
}

/// Returns a plot, also an archived one, because its history stays readable.
#[utoipa::path(get, path = "/plots/{id}", tag = "plots", responses((status = 200, body = Plot)))]
async fn get_plot(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Plot>> {
    find_record::<Plots>(&state.database, access.company_id, id).await.map(Json)
}

#[utoipa::path(post, path = "/plots", tag = "plots", request_body = NewPlot, responses((status = 201, body = Plot)))]
async fn create_plot(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    WriteRequest(metadata, body): WriteRequest<NewPlot>,
) -> ApiResult<Created<Plot>> {
    let id = body.id.unwrap_or_else(Uuid::now_v7);
    let mut write = match Write::begin(&state, &access, metadata, id).await? {
        Begun::New(write) => write,
        Begun::Replay(id) => {
            return find_record::<Plots>(&state.database, access.company_id, id).await.map(Created);
        }
    };
    let today = state.now().to_date(access.time_zone);
    let plot = Plot {
        id,
        company_id: access.company_id,
        name: body.name.into(),
        variety: body.variety.into(),
        area_ha: body.area_ha,
        lat: body.lat,
        lon: body.lon,
        season_start: body
            .season_start
            .unwrap_or_else(|| get_default_season_start(body.lat, today)),
        archived: false,
        created_at: state.now(),
    };
    let plot = write.insert(plot).await?;
    write.commit().await?;
    Ok(Created(plot))
}

#[utoipa::path(patch, path = "/plots/{id}", tag = "plots", request_body = PlotChanges, responses((status = 200, body = Plot)))]
async fn update_plot(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<PlotChanges>,
) -> ApiResult<Json<Plot>> {
    let Begun::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return find_record::<Plots>(&state.database, access.company_id, id).await.map(Json);
    };
    let old = lock_record::<Plots>(&write, id).await?;
    let plot = write.update(&old, changes.apply_to(old.clone())).await?;
    write.commit().await?;
    Ok(Json(plot))
}

/// Archives a plot. Its tasks and records are kept.
#[utoipa::path(delete, path = "/plots/{id}", tag = "plots", responses((status = 204)))]
async fn archive_plot(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    if let Begun::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = lock_record::<Plots>(&write, id).await?;
        write.update(&old, Plot { archived: true, ..old.clone() }).await?;
        write.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
