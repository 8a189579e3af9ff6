use axum::Json;
use axum::extract::State;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::client::FORECAST_DAY_COUNT;
use super::{CurrentWeather, WeatherStatus, load_current_weather};
use crate::access::{Access, can};
use crate::entities::vineyard::plot::Entity as Plots;
use crate::entities::vineyard::weather_day::Model as WeatherDay;
use crate::http::{ApiResult, ApiRouter, Path, Query, validate_date};
use crate::records::find_record;
use crate::state::AppState;
use crate::time::Timestamp;
use crate::vineyard::season::{DateRange, add_days, get_season_start};

const MIN_PAST_DAY_COUNT: i64 = 7;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_plot_weather))
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct WeatherQuery {
    /// The first day. Defaults to the start of the season, and to at least 7 days ago.
    #[validate(custom(function = validate_date))]
    from: Option<NaiveDate>,
    /// The last day. Defaults to the end of the forecast.
    #[validate(custom(function = validate_date))]
    to: Option<NaiveDate>,
}

/// The data is by Open-Meteo.com under CC BY 4.0; a client shows that credit beside it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PlotWeather {
    weather_status: WeatherStatus,
    /// When the forecast was last fetched successfully.
    #[schema(required)]
    fetched_at: Option<Timestamp>,
    /// The current date at the plot.
    today: NaiveDate,
    /// In date order. A day without data is absent.
    days: Vec<WeatherDay>,
}

/// Returns observed and forecast days. They are cached for 3 hours; when the provider fails, the
/// reply is the last cache.
#[utoipa::path(get, path = "/plots/{id}/weather", tag = "plots", params(WeatherQuery), responses((status = 200, body = PlotWeather)))]
async fn get_plot_weather(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    Query(query): Query<WeatherQuery>,
) -> ApiResult<Json<PlotWeather>> {
    query.validate()?;
    let plot = find_record::<Plots>(&state.database, access.company_id, id).await?;
    let today = state.now().to_date(access.time_zone);
    let default_start =
        get_season_start(plot.season_start, today).min(add_days(today, -MIN_PAST_DAY_COUNT));
    let range = DateRange {
        start: query.from.unwrap_or(default_start),
        end: query.to.unwrap_or(add_days(today, FORECAST_DAY_COUNT)),
    };
    let CurrentWeather { status, cache, series } =
        load_current_weather(&state, &access, &plot, range).await?;
    Ok(Json(PlotWeather {
        weather_status: status,
        fetched_at: cache.fetched_at,
        today: series.today,
        days: series.into_days(),
    }))
}
