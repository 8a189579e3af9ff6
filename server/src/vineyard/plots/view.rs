//! A plot as the API returns it. The number of queries does not depend on the number of plots.

use std::collections::HashMap;

use chrono::NaiveDate;
use sea_orm::{ColumnTrait, DerivePartialModel, EntityTrait, QueryFilter};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::outline::find_largest_outer_ring;
use crate::access::Member;
use crate::entities::vineyard::phenology_record::Model as PhenologyRecord;
use crate::entities::vineyard::plot::{Entity as Plots, LonLat, Model as PlotFields};
use crate::entities::vineyard::plot_outlook;
use crate::http::ApiResult;
use crate::records::find_record;
use crate::state::AppState;
use crate::vineyard::phenology::load_current_stages;
use crate::vineyard::risks::{Risk, load_risks};
use crate::vineyard::season::add_days;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Plot)]
pub struct PlotView {
    #[serde(flatten)]
    pub plot: PlotFields,
    /// The largest outer ring of `geometry`. Its last point repeats the first.
    #[schema(required)]
    pub polygon: Option<Vec<LonLat>>,
    /// This season's record with the latest observation date.
    #[schema(required)]
    pub current_stage: Option<PhenologyRecord>,
    /// Null while the season has no weather.
    #[schema(required)]
    pub season: Option<PlotSeason>,
    /// The moderate and high risks, the most urgent first.
    pub risks: Vec<Risk>,
}

/// The figures of the current season by which plots are compared; see `PlotAnalysis`.
#[derive(DerivePartialModel, Serialize, ToSchema)]
#[sea_orm(entity = "plot_outlook::Entity")]
#[serde(rename_all = "camelCase")]
pub struct PlotSeason {
    #[serde(skip)]
    plot_id: Uuid,
    pub gdd: f64,
    #[schema(required)]
    pub gdd_difference: Option<f64>,
    #[schema(required)]
    pub days_ahead: Option<i32>,
    #[schema(required)]
    pub rain_mm: Option<f64>,
    pub missing_day_count: i32,
    #[schema(required)]
    pub winkler_index: Option<f64>,
    #[schema(required)]
    pub huglin_index: Option<f64>,
}

impl From<PlotFields> for PlotView {
    fn from(plot: PlotFields) -> Self {
        let polygon = plot.geometry.as_ref().and_then(find_largest_outer_ring).cloned();
        Self { plot, polygon, current_stage: None, season: None, risks: Vec::new() }
    }
}

pub async fn find_view(state: &AppState, member: &Member, id: Uuid) -> ApiResult<PlotView> {
    let plot = find_record::<Plots>(&state.database, member.company_id, id).await?;
    Ok(load_views(state, member, vec![plot]).await?.remove(0))
}

pub async fn load_views(
    state: &AppState,
    member: &Member,
    plots: Vec<PlotFields>,
) -> ApiResult<Vec<PlotView>> {
    let today = state.now().to_date(member.time_zone);
    // A phone's time zone can be ahead of the company's.
    let tomorrow = add_days(today, 1);
    let plot_ids: Vec<Uuid> = plots.iter().map(|plot| plot.id).collect();
    let (mut stages, mut seasons, mut risks) = tokio::try_join!(
        load_current_stages(&state.database, &plots, today, tomorrow),
        load_seasons(state, &plot_ids, today),
        load_risks(&state.database, &plot_ids),
    )?;
    let views = plots.into_iter().map(|plot| PlotView {
        current_stage: stages.remove(&plot.id),
        season: seasons.remove(&plot.id),
        risks: risks.remove(&plot.id).unwrap_or_default(),
        ..plot.into()
    });
    Ok(views.collect())
}

async fn load_seasons(
    state: &AppState,
    plot_ids: &[Uuid],
    today: NaiveDate,
) -> ApiResult<HashMap<Uuid, PlotSeason>> {
    let seasons = plot_outlook::Entity::find()
        .filter(plot_outlook::Column::PlotId.eq_any(plot_ids.to_vec()))
        .filter(plot_outlook::Column::SeasonEnd.gte(today))
        .filter(plot_outlook::Column::Gdd.is_not_null())
        .into_partial_model::<PlotSeason>()
        .all(&state.database)
        .await?;
    Ok(seasons.into_iter().map(|season| (season.plot_id, season)).collect())
}
