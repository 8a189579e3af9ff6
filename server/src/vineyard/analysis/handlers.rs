use axum::Json;
use axum::extract::State;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::accumulation::Accumulation;
use super::chart::{AnalysisDay, SeasonChart};
use super::indices::{ClimateIndex, compute_huglin_index, compute_winkler_index};
use super::totals::{WeatherTotals, compute_totals};
use crate::access::{Access, can};
use crate::entities::vineyard::phenology_record::Model as PhenologyRecord;
use crate::entities::vineyard::plot::{Entity as Plots, Model as Plot};
use crate::http::{ApiResult, ApiRouter, Path, Query, validate_date};
use crate::records::find_record;
use crate::state::AppState;
use crate::time::Timestamp;
use crate::vineyard::phenology::load_plot_records;
use crate::vineyard::season::{
    DateRange, add_days, get_comparison_range, get_previous_season, get_season,
};
use crate::vineyard::weather::{CurrentWeather, WeatherStatus, load_current_weather};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_plot_analysis))
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct AnalysisQuery {
    /// Any day of the season to analyse. Defaults to today.
    #[validate(custom(function = validate_date))]
    date: Option<NaiveDate>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PlotAnalysis {
    weather_status: WeatherStatus,
    #[schema(required)]
    fetched_at: Option<Timestamp>,
    /// The current date at the plot.
    today: NaiveDate,
    season_start: NaiveDate,
    season_end: NaiveDate,
    /// The sum over the season's observed days; null when it has none.
    #[schema(required)]
    season_gdd: Option<f64>,
    /// Elapsed days of the season that have no observation and are not in `seasonGdd`.
    missing_day_count: usize,
    /// The previous season's sum after the same number of days. Null, like `gddDifference` and
    /// `daysAhead`, when more than 5 of those days are missing from either season.
    #[schema(required)]
    previous_season_gdd: Option<f64>,
    /// This season minus the previous one, over the days that both have.
    #[schema(required)]
    gdd_difference: Option<f64>,
    /// How many days later the previous season reached this sum; negative when this one is behind.
    #[schema(required)]
    days_ahead: Option<i32>,
    season: WeatherTotals,
    last_7_days: WeatherTotals,
    last_30_days: WeatherTotals,
    /// Every day of the season, preceded by those of the last 30 days that lie before it.
    days: Vec<AnalysisDay>,
    /// The season's records, oldest first.
    stages: Vec<PhenologyRecord>,
    previous_stages: Vec<PhenologyRecord>,
    winkler: ClimateIndex,
    previous_winkler: ClimateIndex,
    /// Null beyond 50° of latitude.
    #[schema(required)]
    huglin: Option<ClimateIndex>,
    #[schema(required)]
    previous_huglin: Option<ClimateIndex>,
}

/// Returns GDD, rainfall, stages and climate indices of one season beside the previous season.
#[utoipa::path(get, path = "/plots/{id}/analysis", tag = "plots", params(AnalysisQuery), responses((status = 200, body = PlotAnalysis)))]
async fn get_plot_analysis(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    Query(query): Query<AnalysisQuery>,
) -> ApiResult<Json<PlotAnalysis>> {
    query.validate()?;
    let plot = find_record::<Plots>(&state.database, access.company_id, id).await?;
    let range = match query.date {
        Some(date) => DateRange {
            start: get_previous_season(plot.season_start, date).start,
            end: get_season(plot.season_start, date).end,
        },
        None => get_comparison_range(plot.season_start, state.now()),
    };
    let weather = load_current_weather(&state, &access, &plot, range).await?;
    let records = load_plot_records(&state.database, id).await?;
    Ok(Json(build_analysis(&plot, &weather, &records, query.date.unwrap_or(weather.series.today))))
}

fn build_analysis(
    plot: &Plot,
    weather: &CurrentWeather,
    records: &[PhenologyRecord],
    date: NaiveDate,
) -> PlotAnalysis {
    let series = &weather.series;
    let season = get_season(plot.season_start, date);
    let previous_season = get_previous_season(plot.season_start, date);
    let end = season.get_elapsed(series.today).end;
    let get_last_days = |day_count: i64| DateRange { start: add_days(end, 1 - day_count), end };
    let list_records = |range: DateRange| {
        records.iter().filter(|record| range.contains(record.date)).cloned().collect()
    };

    let totals = compute_totals(series, season);
    let current = &Accumulation::new(series, season);
    let previous = &Accumulation::new(series, previous_season);
    let comparison = current.compare_with(previous);
    let chart = SeasonChart { series, season, season_gdd: totals.gdd, current, previous };
    PlotAnalysis {
        weather_status: weather.status,
        fetched_at: weather.cache.fetched_at,
        today: series.today,
        season_start: season.start,
        season_end: season.end,
        season_gdd: totals.gdd,
        missing_day_count: totals.missing_day_count,
        previous_season_gdd: comparison.previous_gdd,
        gdd_difference: comparison.gdd_difference,
        days_ahead: comparison.days_ahead,
        season: totals,
        last_7_days: compute_totals(series, get_last_days(7)),
        last_30_days: compute_totals(series, get_last_days(30)),
        days: chart.list_days(season.start.min(get_last_days(30).start.max(previous_season.start))),
        stages: list_records(season),
        previous_stages: list_records(previous_season),
        winkler: compute_winkler_index(series, plot.lat, season),
        previous_winkler: compute_winkler_index(series, plot.lat, previous_season),
        huglin: compute_huglin_index(series, plot.lat, season),
        previous_huglin: compute_huglin_index(series, plot.lat, previous_season),
    }
}
