//! The season report: weather, stages, work and harvest of each plot and of all together.

mod records;
mod weather;

use axum::Json;
use axum::extract::State;
use sea_orm::{ColumnTrait, QueryFilter, QueryOrder, QueryTrait};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use self::records::{HarvestFigures, PeriodRecords, StageDate, TaskFigures};
use self::weather::{MeanWeather, PlotWeather, ReportDay, load_plot_weather};
use super::period::{ReportHeader, ReportPeriod, YEAR_DAY_COUNT, load_header};
use crate::access::{Access, can};
use crate::entities::traceability::sugar_settings::SugarUnit;
use crate::entities::vineyard::plot::{Column, Entity as Plots, Model as Plot};
use crate::http::{ApiResult, ApiRouter, Query};
use crate::records::select_in_company;
use crate::state::AppState;
use crate::vineyard::analysis::totals::WeatherTotals;
use crate::vineyard::numbers::compute_sum;

/// Bounds the memory that the weather days take.
const WEATHER_BATCH_PLOT_COUNT: usize = 100;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_vineyard_report))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct VineyardReportQuery {
    plot_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PlotReport {
    plot_id: Uuid,
    name: String,
    variety: String,
    area_ha: f64,
    weather: WeatherTotals,
    /// Against the same days a year earlier. Null when either year lacks too many days.
    #[schema(required)]
    gdd_difference: Option<f64>,
    /// The first observation of each stage, by date.
    stages: Vec<StageDate>,
    tasks: Vec<TaskFigures>,
    spray_count: usize,
    copper_kg_per_ha: f64,
    #[schema(required)]
    harvest: Option<HarvestFigures>,
}

fn build_plot_report(plot: &Plot, weather: PlotWeather, records: &PeriodRecords) -> PlotReport {
    let plot_records = records.get_plot_records(plot.id);
    PlotReport {
        plot_id: plot.id,
        name: plot.name.clone(),
        variety: plot.variety.clone(),
        area_ha: plot.area_ha,
        weather: weather.totals,
        gdd_difference: weather.gdd_difference,
        stages: plot_records.stages.clone(),
        tasks: plot_records.tasks.clone(),
        spray_count: plot_records.copper_amounts.len(),
        copper_kg_per_ha: plot_records.sum_copper(),
        harvest: records.summarize_harvest(std::slice::from_ref(plot)),
    }
}

/// Weather figures are area-weighted means over the plots that have them.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VineyardReport {
    header: ReportHeader,
    area_ha: f64,
    #[schema(required)]
    gdd: Option<f64>,
    #[schema(required)]
    gdd_difference: Option<f64>,
    #[schema(required)]
    rain_mm: Option<f64>,
    /// The most days without weather that any plot has.
    missing_day_count: usize,
    /// Every day of the period.
    days: Vec<ReportDay>,
    /// By type. Includes the tasks without a plot, unless `plotId` is set.
    tasks: Vec<TaskFigures>,
    spray_count: usize,
    #[schema(required)]
    harvest: Option<HarvestFigures>,
    sugar_unit: SugarUnit,
    /// By name. An archived plot is listed when it has records in the period.
    plots: Vec<PlotReport>,
}

/// Sums up a period of at most 366 days. It uses the stored weather and fetches none.
#[utoipa::path(get, path = "/reports/vineyard", tag = "reports", params(ReportPeriod, VineyardReportQuery), responses((status = 200, body = VineyardReport)))]
async fn get_vineyard_report(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Query(period): Query<ReportPeriod>,
    Query(VineyardReportQuery { plot_id }): Query<VineyardReportQuery>,
) -> ApiResult<Json<VineyardReport>> {
    let range = period.to_range(YEAR_DAY_COUNT)?;
    let records = PeriodRecords::load(&state.database, access.company_id, plot_id, range).await?;
    let mut plots = select_in_company::<Plots>(access.company_id)
        .apply_if(plot_id, |select, id| select.filter(Column::Id.eq(id)))
        .order_by_asc(Column::Name)
        .order_by_asc(Column::Id)
        .all(&state.database)
        .await?;
    plots.retain(|plot| !plot.archived || records.has_plot(plot.id));

    let mut mean_weather = MeanWeather::new(range);
    let mut plot_reports = Vec::new();
    for batch in plots.chunks(WEATHER_BATCH_PLOT_COUNT) {
        let batch_weather = load_plot_weather(&state, &access, batch, range).await?;
        for (plot, weather) in batch.iter().zip(batch_weather) {
            mean_weather.add_plot(&weather, plot.area_ha);
            plot_reports.push(build_plot_report(plot, weather, &records));
        }
    }

    Ok(Json(VineyardReport {
        header: load_header(&state, &access, range).await?,
        area_ha: compute_sum(plots.iter().map(|plot| plot.area_ha)).unwrap_or(0.0),
        gdd: mean_weather.gdd.get_mean(),
        gdd_difference: mean_weather.gdd_difference.get_mean(),
        rain_mm: mean_weather.rain_mm.get_mean(),
        missing_day_count: mean_weather.missing_day_count,
        days: mean_weather.list_days(),
        tasks: records.sum_tasks(),
        spray_count: records.spray_count,
        harvest: records.summarize_harvest(&plots),
        sugar_unit: records.sugar_unit,
        plots: plot_reports,
    }))
}
