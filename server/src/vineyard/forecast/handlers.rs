use axum::Json;
use axum::extract::State;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::StageForecast;
use super::harvest::forecast_harvest;
use super::picking_dates::load_picking_dates;
use super::stages::StageModel;
use super::thermal::NORMAL_YEAR_COUNT;
use crate::access::{Access, can};
use crate::entities::vineyard::plot::Entity as Plots;
use crate::http::{ApiResult, ApiRouter, Path, Query, validate_date};
use crate::records::find_record;
use crate::state::AppState;
use crate::time::Timestamp;
use crate::vineyard::phenology::load_plot_records;
use crate::vineyard::season::{DateRange, add_days};
use crate::vineyard::vintage::Vintage;
use crate::vineyard::weather::{FORECAST_DAY_COUNT, WeatherStatus, load_current_weather};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_plot_forecast))
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ForecastQuery {
    /// Uses no record and no weather dated after this day. Without it, the forecast is today's and
    /// also uses the weather forecast.
    #[validate(custom(function = validate_date))]
    as_of: Option<NaiveDate>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PlotForecast {
    weather_status: WeatherStatus,
    #[schema(required)]
    fetched_at: Option<Timestamp>,
    as_of: NaiveDate,
    /// Budburst (BBCH 9), flowering (65) and veraison (81).
    stages: Vec<StageForecast>,
    /// With the basis `variety`, the date on which the grapes reach 200 g/L of sugar.
    harvest: StageForecast,
}

/// Forecasts the dates of the plot's main growth stages and of its harvest.
#[utoipa::path(get, path = "/plots/{id}/forecast", tag = "plots", params(ForecastQuery), responses((status = 200, body = PlotForecast)))]
async fn get_plot_forecast(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    Query(query): Query<ForecastQuery>,
) -> ApiResult<Json<PlotForecast>> {
    query.validate()?;
    let plot = find_record::<Plots>(&state.database, access.company_id, id).await?;
    let records = load_plot_records(&state.database, id).await?;
    let as_of = query.as_of.unwrap_or(state.now().to_date(access.time_zone));

    let vintage = Vintage::from_date(plot.lat, as_of);
    let first_recorded = records.first().map_or(vintage, |record| vintage.with_date(record.date));
    let range = DateRange {
        start: first_recorded.min(vintage.subtract_years(NORMAL_YEAR_COUNT)).start,
        end: query.as_of.unwrap_or(add_days(as_of, FORECAST_DAY_COUNT)),
    };
    let mut weather = load_current_weather(&state, &access, &plot, range).await?;
    // The days after `range` are unknown rather than missing.
    weather.series.today = weather.series.today.min(add_days(range.end, 1));

    let picking_dates = load_picking_dates(&state, &access, id, as_of).await?;
    let model = StageModel::new(&plot, &records, &weather.series, as_of);
    Ok(Json(PlotForecast {
        weather_status: weather.status,
        fetched_at: weather.cache.fetched_at,
        as_of,
        stages: model.forecast_stages().into(),
        harvest: forecast_harvest(&model, &picking_dates),
    }))
}
