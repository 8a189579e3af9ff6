//! Copper per plot against the limit of Regulation (EU) 2018/1981.

use axum::Json;
use axum::extract::State;
use chrono::{Datelike, NaiveDate};
use sea_orm::{ColumnTrait, QueryFilter};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Access, can};
use crate::entities::traceability::spray::{Column, Model as Spray, SprayedProduct};
use crate::entities::vineyard::plot::Model as Plot;
use crate::http::{ApiResult, ApiRouter, ListQuery, Paginated, Query};
use crate::state::AppState;
use crate::traceability::intervals::select_sprays_of_plots;
use crate::traceability::plot_page::{PlotSelection, list_plot_ids};
use crate::traceability::weight::sum_kilograms;
use crate::vineyard::season::{add_days, get_anniversary, get_season, get_season_start};

const LIMIT_KG_PER_HA: f64 = 28.0;
const SEASON_COUNT: i32 = 7;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_copper_totals))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CopperTotal {
    plot_id: Uuid,
    plot_name: String,
    /// The sum of `seasons`. A spray of part of the plot counts in proportion to its area.
    total_kg_per_ha: f64,
    limit_kg_per_ha: f64,
    /// The current season and the six before it, the earliest first.
    seasons: Vec<SeasonCopper>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SeasonCopper {
    season_start: NaiveDate,
    kg_per_ha: f64,
}

pub fn compute_copper_kg_per_ha(products: &[SprayedProduct]) -> f64 {
    sum_kilograms(products.iter().map(|product| product.dose * product.copper_percent / 100.0))
}

/// Returns the copper per hectare of the whole plot, or `None` when `spray` does not include it.
pub fn compute_plot_share(spray: &Spray, plot_id: Uuid) -> Option<f64> {
    let entry = spray.plots.0.iter().find(|entry| entry.plot_id == plot_id)?;
    Some(spray.copper_kg_per_ha * (entry.area_ha / entry.plot_area_ha).min(1.0))
}

fn compute_total(plot: Plot, sprays: &[Spray], today: NaiveDate) -> CopperTotal {
    let amounts: Vec<_> = sprays
        .iter()
        .filter_map(|spray| Some((spray.date, compute_plot_share(spray, plot.id)?)))
        .collect();
    let last_year = get_season_start(plot.season_start, today).year();
    let seasons: Vec<_> = (last_year - SEASON_COUNT + 1..=last_year)
        .map(|year| {
            let season = get_season(plot.season_start, get_anniversary(plot.season_start, year));
            let in_season = amounts.iter().filter(|(date, _)| season.contains(*date));
            SeasonCopper {
                season_start: season.start,
                kg_per_ha: sum_kilograms(in_season.map(|(_, amount)| *amount)),
            }
        })
        .collect();
    CopperTotal {
        plot_id: plot.id,
        plot_name: plot.name,
        total_kg_per_ha: sum_kilograms(seasons.iter().map(|season| season.kg_per_ha)),
        limit_kg_per_ha: LIMIT_KG_PER_HA,
        seasons,
    }
}

/// Lists the recorded copper of each plot over seven seasons, by plot name.
#[utoipa::path(get, path = "/copper-totals", tag = "sprays", params(ListQuery, PlotSelection), responses((status = 200, body = Paginated<CopperTotal>)))]
async fn list_copper_totals(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Query(list): Query<ListQuery>,
    Query(selection): Query<PlotSelection>,
) -> ApiResult<Json<Paginated<CopperTotal>>> {
    let today = state.now().to_date(access.time_zone);
    let plots = selection.load_page(&state, access.company_id, &list).await?;
    let sprays = select_sprays_of_plots(access.company_id, Some(list_plot_ids(&plots.items)))
        .filter(Column::CopperKgPerHa.gt(0.0))
        .filter(Column::Date.gte(add_days(today, -366 * i64::from(SEASON_COUNT))))
        .all(&state.database)
        .await?;
    Ok(Json(plots.map_items(|plot| compute_total(plot, &sprays, today))))
}
