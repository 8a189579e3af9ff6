use axum::Json;
use axum::extract::State;
use chrono::NaiveDate;
use sea_orm::{EntityTrait, FromQueryResult};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::spray_windows::{SprayWindow, find_spray_windows};
use super::water_balance::{WaterBalance, compute_water_balance};
use crate::access::{Access, Member, Permission, can};
use crate::database::build_statement;
use crate::entities::vineyard::hourly_forecast;
use crate::entities::vineyard::plot::Entity as Plots;
use crate::http::{ApiResult, ApiRouter, Path};
use crate::records::find_record;
use crate::state::AppState;
use crate::time::Timestamp;
use crate::vineyard::outlook::get_outlook_range;
use crate::vineyard::phenology::load_plot_records;
use crate::vineyard::risks::{Risk, assess_risks, describe_risk};
use crate::vineyard::weather::{CurrentWeather, WeatherStatus, load_current_weather};

const SOIL_MOISTURE_SQL: &str = "
    SELECT devices.id AS device_id, devices.name AS device_name, metric, unit,
           latest_value AS value, latest_ts AS ts
    FROM devices JOIN series ON series.device_id = devices.id
    WHERE link_id = $1 AND devices.company_id = $2 AND NOT archived
      AND type IN ('soil', 'weather') AND metric ~* '^(soil[_ ])?moisture'
    ORDER BY devices.name, metric";

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_plot_advice))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PlotAdvice {
    weather_status: WeatherStatus,
    #[schema(required)]
    fetched_at: Option<Timestamp>,
    /// The current date at the plot.
    today: NaiveDate,
    /// Frost, downy mildew and powdery mildew.
    risks: Vec<ExplainedRisk>,
    /// The next three days in time order. Null without an hourly forecast.
    #[schema(required)]
    spray_windows: Option<Vec<SprayWindow>>,
    /// Null without weather.
    #[schema(required)]
    water_balance: Option<WaterBalance>,
    /// The latest values of the plot's probes. Empty for a caller who may not read devices.
    soil_moisture: Vec<SoilMoisture>,
}

#[derive(Serialize, ToSchema)]
struct ExplainedRisk {
    #[serde(flatten)]
    risk: Risk,
    /// `reason` as a sentence in the caller's language.
    message: String,
}

#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SoilMoisture {
    device_id: Uuid,
    device_name: String,
    metric: String,
    value: f64,
    unit: String,
    ts: Timestamp,
}

/// Returns the plot's risks, spray windows and water balance. All of it is model output.
#[utoipa::path(get, path = "/plots/{id}/advice", tag = "plots", responses((status = 200, body = PlotAdvice)))]
async fn get_plot_advice(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<PlotAdvice>> {
    let plot = find_record::<Plots>(&state.database, access.company_id, id).await?;
    let records = load_plot_records(&state.database, id).await?;
    let range = get_outlook_range(&plot, &records, state.now());
    let CurrentWeather { status, cache, series } =
        load_current_weather(&state, &access, &plot, range).await?;
    let hourly_forecast = hourly_forecast::Entity::find_by_id(id).one(&state.database).await?;

    let now = state.now();
    let local_time = cache.get_local_time(now, access.time_zone).time();
    let risks = assess_risks(&plot, &records, &series, local_time).risks.map(|risk| {
        ExplainedRisk { risk, message: describe_risk(risk.reason, &access.user.locale) }
    });
    Ok(Json(PlotAdvice {
        weather_status: status,
        fetched_at: cache.fetched_at,
        today: series.today,
        risks: risks.into(),
        spray_windows: hourly_forecast.and_then(|forecast| {
            find_spray_windows(&forecast.hours.0, cache.utc_offset_seconds?, now)
        }),
        water_balance: compute_water_balance(&series, plot.lat),
        soil_moisture: load_soil_moisture(&state, &access, id).await?,
    }))
}

async fn load_soil_moisture(
    state: &AppState,
    member: &Member,
    plot_id: Uuid,
) -> ApiResult<Vec<SoilMoisture>> {
    if !member.has_permission(Permission::ReadDevices) {
        return Ok(Vec::new());
    }
    let statement = build_statement(SOIL_MOISTURE_SQL, [plot_id.into(), member.company_id.into()]);
    Ok(SoilMoisture::find_by_statement(statement).all(&state.database).await?)
}
