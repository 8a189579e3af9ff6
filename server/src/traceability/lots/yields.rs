use axum::Json;
use axum::extract::State;
use chrono::NaiveDate;
use sea_orm::{ColumnTrait, QueryFilter, QueryOrder};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Access, can};
use crate::entities::traceability::lot::{Column, Entity as Lots, Model as Lot};
use crate::entities::traceability::sugar_settings::SugarUnit;
use crate::entities::vineyard::plot::Model as Plot;
use crate::http::{ApiResult, ApiRouter, ListQuery, Paginated, Query};
use crate::state::AppState;
use crate::traceability::plot_page::{PlotSelection, list_plot_ids};
use crate::traceability::plot_records::PlotRecordFilter;
use crate::traceability::ripeness::{convert_sugar, load_sugar_unit};
use crate::traceability::weight::sum_kilograms;
use crate::vineyard::numbers::round_to_hundredths;
use crate::vineyard::season::get_season;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_yields))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PlotYield {
    plot_id: Uuid,
    plot_name: String,
    variety: String,
    area_ha: f64,
    sugar_unit: SugarUnit,
    /// The seasons that have a lot, the latest first.
    seasons: Vec<SeasonYield>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SeasonYield {
    season_start: NaiveDate,
    season_end: NaiveDate,
    lot_count: usize,
    weight_kg: f64,
    /// By the plot's current area.
    tonnes_per_ha: f64,
    /// Weighted by lot, over the lots that have a value.
    #[schema(required)]
    mean_sugar: Option<f64>,
}

pub fn compute_mean_sugar(lots: &[&Lot], unit: SugarUnit) -> Option<f64> {
    let (weighted_sugar, weight) = lots
        .iter()
        .filter_map(|lot| {
            Some((convert_sugar(lot.sugar, lot.sugar_unit, unit)? * lot.weight_kg, lot.weight_kg))
        })
        .reduce(|sums, next| (sums.0 + next.0, sums.1 + next.1))?;
    Some(round_to_hundredths(weighted_sugar / weight))
}

/// `all_lots` are ordered by date.
fn compute_yield(plot: Plot, all_lots: &[Lot], sugar_unit: SugarUnit) -> PlotYield {
    let get_lot_season = |lot: &Lot| get_season(plot.season_start, lot.date);
    let plot_lots: Vec<_> = all_lots.iter().filter(|lot| lot.plot_id == plot.id).collect();
    let seasons = plot_lots
        .chunk_by(|left, right| get_lot_season(left) == get_lot_season(right))
        .map(|lots| {
            let season = get_lot_season(lots[0]);
            let weight_kg = sum_kilograms(lots.iter().map(|lot| lot.weight_kg));
            SeasonYield {
                season_start: season.start,
                season_end: season.end,
                lot_count: lots.len(),
                weight_kg,
                tonnes_per_ha: round_to_hundredths(weight_kg / 1000.0 / plot.area_ha),
                mean_sugar: compute_mean_sugar(lots, sugar_unit),
            }
        });
    PlotYield {
        seasons: seasons.collect(),
        plot_id: plot.id,
        plot_name: plot.name,
        variety: plot.variety,
        area_ha: plot.area_ha,
        sugar_unit,
    }
}

/// Lists the yield of each plot in each season, by plot name.
#[utoipa::path(get, path = "/yields", tag = "lots", params(ListQuery, PlotSelection), responses((status = 200, body = Paginated<PlotYield>)))]
async fn list_yields(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Query(list): Query<ListQuery>,
    Query(selection): Query<PlotSelection>,
) -> ApiResult<Json<Paginated<PlotYield>>> {
    let plots = selection.load_page(&state, access.company_id, &list).await?;
    let sugar_unit = load_sugar_unit(&state.database, access.company_id).await?;
    let lots = PlotRecordFilter::default()
        .select_records::<Lots>(access.company_id)
        .filter(Column::PlotId.eq_any(list_plot_ids(&plots.items)))
        .order_by_desc(Column::Date)
        .all(&state.database)
        .await?;
    Ok(Json(plots.map_items(|plot| compute_yield(plot, &lots, sugar_unit))))
}
