use std::collections::HashSet;

use axum::Json;
use axum::extract::State;
use sea_orm::sea_query::Expr;
use sea_orm::{
    ColumnTrait, Condition, FromQueryResult, Order, QueryFilter, QueryOrder, QuerySelect,
    QueryTrait, Select,
};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::routes;
use uuid::Uuid;

use super::view::{Stop, find_visible_stop, load_stops};
use crate::access::{Access, Member, can};
use crate::entities::transport::stop::{self, Column, Entity as Stops, StopStatus};
use crate::entities::transport::trip;
use crate::http::{
    ApiError, ApiResult, ApiRouter, ListQuery, Paginated, Path, Query, SearchQuery, SortKey,
};
use crate::records::select_in_company;
use crate::state::AppState;
use crate::time::Timestamp;
use crate::transport::trips::has_customer;
use crate::transport::visibility::select_visible_trips;
use crate::write::Write;

/// Suggestions are drawn from this many of the latest matching stops.
const SUGGESTION_SCAN_LIMIT: usize = 2000;
const MAX_SUGGESTION_COUNT: usize = 50;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_stops))
        .routes(routes!(get_stop))
        .routes(routes!(list_stop_suggestions))
}

/// Selects the company's undeleted stops.
pub fn select_stops(company_id: Uuid) -> Select<Stops> {
    select_in_company(company_id).filter(Expr::cust("NOT stops.deleted"))
}

/// Returns the trip's undeleted stops in the order of `seq`.
pub async fn load_trip_stops(write: &Write, trip_id: Uuid) -> ApiResult<Vec<stop::Model>> {
    let select = select_stops(write.company_id).filter(Column::TripId.eq(trip_id));
    Ok(select.order_by_asc(Column::Seq).all(&write.transaction).await?)
}

fn is_in_trips(trips: Select<trip::Entity>) -> Expr {
    Column::TripId.in_subquery(trips.select_only().column(trip::Column::Id).into_query())
}

const BY_SEQ: SortKey<Stops, i32> =
    SortKey { column: Column::Seq, order: Order::Asc, get_position: |stop| (stop.seq, stop.id) };

const BY_CREATION: SortKey<Stops, Timestamp> = SortKey {
    column: Column::CreatedAt,
    order: Order::Desc,
    get_position: |stop| (stop.created_at, stop.id),
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct StopFilter {
    trip_id: Option<Uuid>,
    /// The stop's own customer.
    customer_id: Option<Uuid>,
    plot_id: Option<Uuid>,
    status: Option<StopStatus>,
}

impl StopFilter {
    pub fn build_select(&self, member: &Member) -> Select<Stops> {
        select_stops(member.company_id)
            .filter(is_in_trips(select_visible_trips(member)))
            .apply_if(self.trip_id, |select, id| select.filter(Column::TripId.eq(id)))
            .apply_if(self.customer_id, |select, id| select.filter(Column::CustomerId.eq(id)))
            .apply_if(self.plot_id, |select, id| select.filter(Column::PlotId.eq(id)))
            .apply_if(self.status, |select, status| select.filter(Column::Status.eq(status)))
    }
}

/// Lists stops: by `seq` with `tripId`, otherwise the newest first. `search` covers the address.
#[utoipa::path(get, path = "/stops", tag = "stops", params(ListQuery, SearchQuery, StopFilter), responses((status = 200, body = Paginated<Stop>)))]
async fn list_stops(
    State(state): State<AppState>,
    access: Access<can::UseTrips>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<StopFilter>,
) -> ApiResult<Json<Paginated<Stop>>> {
    let select = filter.build_select(&access);
    let page = match filter.trip_id {
        Some(_) => search.paginate(&state.database, select, BY_SEQ, &list).await?,
        None => search.paginate(&state.database, select, BY_CREATION, &list).await?,
    };
    let ids = page.items.iter().map(|stop| stop.id).collect();
    let items = load_stops(&state.database, access.company_id, ids).await?;
    Ok(Json(Paginated { items, next_cursor: page.next_cursor }))
}

#[utoipa::path(get, path = "/stops/{id}", tag = "stops", responses((status = 200, body = Stop)))]
async fn get_stop(
    State(state): State<AppState>,
    access: Access<can::UseTrips>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Stop>> {
    let stop = find_visible_stop(&state.database, &access, id).await?;
    if stop.fields.deleted {
        return Err(ApiError::not_found("stop", id));
    }
    Ok(Json(stop))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct SuggestionFilter {
    /// Matches the stop's customer, or the trip's when the stop has none.
    customer_id: Option<Uuid>,
}

#[derive(FromQueryResult)]
struct StopLocation {
    id: Uuid,
    key: String,
}

/// Lists up to 50 earlier stops for reuse: the latest one for each address and pin, the newest
/// first. `search` covers the address.
#[utoipa::path(get, path = "/stop-suggestions", tag = "stops", params(SearchQuery, SuggestionFilter), responses((status = 200, body = Paginated<Stop>)))]
async fn list_stop_suggestions(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<SuggestionFilter>,
) -> ApiResult<Json<Paginated<Stop>>> {
    let select = select_stops(access.company_id).apply_if(filter.customer_id, |select, id| {
        let trips = select_visible_trips(&access).filter(trip::Column::CustomerId.eq(id));
        let inherits_customer =
            Condition::all().add(Column::CustomerId.is_null()).add(is_in_trips(trips));
        // The first filter is redundant; unlike the second, it can use an index.
        let related_trips =
            select_visible_trips(&access).filter(has_customer(access.company_id, id));
        select
            .filter(is_in_trips(related_trips))
            .filter(Condition::any().add(Column::CustomerId.eq(id)).add(inherits_customer))
    });
    // Pins that agree to three decimals, about 100 m, count as one location.
    let location_key =
        Expr::cust("concat_ws(' ', search_text, round(lat * 1000), round(lon * 1000))");
    let select = select
        .select_only()
        .columns([Column::Id, Column::CreatedAt, Column::Seq])
        .expr_as(location_key, "key");
    let rows: Vec<StopLocation> = search
        .build_matcher()?
        .fetch_rows(&state.database, select, "created_at DESC, seq", SUGGESTION_SCAN_LIMIT)
        .await?;

    let mut seen_keys = HashSet::new();
    let ids = rows
        .into_iter()
        .filter_map(|StopLocation { id, key }| seen_keys.insert(key).then_some(id))
        .take(MAX_SUGGESTION_COUNT)
        .collect();
    let items = load_stops(&state.database, access.company_id, ids).await?;
    Ok(Json(Paginated { items, next_cursor: None }))
}
