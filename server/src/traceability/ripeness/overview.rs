use axum::Json;
use axum::extract::State;
use chrono::NaiveDate;
use sea_orm::sea_query::OnConflict;
use sea_orm::{ConnectionTrait, EntityTrait, IntoActiveModel};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::settings::record_setting_change;
use super::trend::{SugarTrend, compute_trend};
use super::{convert_sugar, load_samples, load_sugar_unit, resolve_sugar_unit, validate_sugar};
use crate::access::{Access, Member, can};
use crate::entities::traceability::ripeness_target::{self, Column};
use crate::entities::traceability::sample::Model as Sample;
use crate::entities::traceability::sugar_settings::SugarUnit;
use crate::entities::vineyard::plot::Entity as Plots;
use crate::http::{ApiError, ApiResult, ApiRouter, Path, Query, validate_date};
use crate::records::{find_record, lock_record};
use crate::state::AppState;
use crate::vineyard::season::get_season;
use crate::write::{BeginOutcome, Write, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_plot_ripeness, update_plot_ripeness))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PlotRipeness {
    season_start: NaiveDate,
    season_end: NaiveDate,
    /// The company's unit, in which every sugar value here is given.
    sugar_unit: SugarUnit,
    #[schema(required)]
    target_sugar: Option<f64>,
    /// The season's samples, the earliest first.
    samples: Vec<Sample>,
    /// Null until sugar was sampled on two days.
    #[schema(required)]
    trend: Option<SugarTrend>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct RipenessQuery {
    /// Any day of the season. Defaults to today.
    date: Option<NaiveDate>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RipenessTargetChange {
    /// `null` removes the target.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    target_sugar: Option<f64>,
    /// Defaults to the company's unit.
    sugar_unit: Option<SugarUnit>,
}

async fn load_target(
    database: &impl ConnectionTrait,
    plot_id: Uuid,
    unit: SugarUnit,
) -> ApiResult<Option<f64>> {
    let target = ripeness_target::Entity::find_by_id(plot_id).one(database).await?;
    Ok(target.and_then(|target| convert_sugar(target.target_sugar, target.sugar_unit, unit)))
}

async fn load_ripeness(
    state: &AppState,
    member: &Member,
    plot_id: Uuid,
    date: Option<NaiveDate>,
) -> ApiResult<PlotRipeness> {
    let date = date.unwrap_or_else(|| state.now().to_date(member.time_zone));
    validate_date(&date).map_err(|_| ApiError::invalid_field("date", "range"))?;
    let plot = find_record::<Plots>(&state.database, member.company_id, plot_id).await?;
    let season = get_season(plot.season_start, date);
    let sugar_unit = load_sugar_unit(&state.database, member.company_id).await?;
    let target_sugar = load_target(&state.database, plot_id, sugar_unit).await?;
    let samples = load_samples(&state.database, &plot, season, sugar_unit).await?;
    let sugar_by_date: Vec<_> =
        samples.iter().filter_map(|sample| Some((sample.date, sample.sugar?))).collect();
    Ok(PlotRipeness {
        season_start: season.start,
        season_end: season.end,
        sugar_unit,
        target_sugar,
        samples,
        trend: compute_trend(&sugar_by_date, target_sugar),
    })
}

/// Returns a season's samples of a plot, with the trend of sugar towards the plot's target.
#[utoipa::path(get, path = "/plots/{id}/ripeness", tag = "samples", params(RipenessQuery), responses((status = 200, body = PlotRipeness)))]
async fn get_plot_ripeness(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    Query(query): Query<RipenessQuery>,
) -> ApiResult<Json<PlotRipeness>> {
    load_ripeness(&state, &access, id, query.date).await.map(Json)
}

/// Sets the plot's sugar target, which applies to every season.
#[utoipa::path(patch, path = "/plots/{id}/ripeness", tag = "samples", request_body = RipenessTargetChange, responses((status = 200, body = PlotRipeness)))]
async fn update_plot_ripeness(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, change): WriteRequest<RipenessTargetChange>,
) -> ApiResult<Json<PlotRipeness>> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        store_target(&mut write, id, change).await?;
        write.commit().await?;
    }
    load_ripeness(&state, &access, id, None).await.map(Json)
}

async fn store_target(
    write: &mut Write,
    plot_id: Uuid,
    change: RipenessTargetChange,
) -> ApiResult<()> {
    let plot = lock_record::<Plots>(write, plot_id).await?;
    let target_sugar = change.target_sugar;
    let sugar_unit = resolve_sugar_unit(write, change.sugar_unit).await?;
    validate_sugar("targetSugar", target_sugar, sugar_unit)?;
    let old_target = load_target(&write.transaction, plot_id, sugar_unit).await?;
    let row =
        ripeness_target::Model { plot_id, company_id: plot.company_id, target_sugar, sugar_unit };
    ripeness_target::Entity::insert(row.into_active_model())
        .on_conflict(
            OnConflict::column(Column::PlotId)
                .update_columns([Column::TargetSugar, Column::SugarUnit])
                .to_owned(),
        )
        .exec_without_returning(&write.transaction)
        .await?;
    record_setting_change(write, &plot, "targetSugar", old_target, target_sugar, sugar_unit);
    Ok(())
}
