use chrono::NaiveDate;
use sea_orm::{ColumnTrait, Condition, ConnectionTrait, QueryFilter, QueryOrder};
use serde::Serialize;
use utoipa::ToSchema;

use crate::entities::traceability::lot::Model as Lot;
use crate::entities::traceability::sample::Model as Sample;
use crate::entities::traceability::spray::{Column, Model as Spray};
use crate::entities::vineyard::phenology_record::Model as PhenologyRecord;
use crate::entities::vineyard::plot::Model as Plot;
use crate::http::ApiResult;
use crate::traceability::intervals::select_sprays_of_plots;
use crate::traceability::ripeness::load_samples;
use crate::vineyard::phenology::load_plot_records;
use crate::vineyard::season::{DateRange, get_season_start};

/// The plot's records from the start of the season to the day of the harvest, the earliest first.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LotGrowth {
    pub season_start: NaiveDate,
    pub stages: Vec<PhenologyRecord>,
    /// Includes earlier sprays whose pre-harvest interval contains the harvest. The `plots` of
    /// each hold only the lot's plot.
    pub sprays: Vec<Spray>,
    pub samples: Vec<Sample>,
}

/// The samples have the sugar unit of `lot`.
pub async fn load_growth(
    database: &impl ConnectionTrait,
    plot: &Plot,
    lot: &Lot,
) -> ApiResult<LotGrowth> {
    let range = DateRange { start: get_season_start(plot.season_start, lot.date), end: lot.date };
    let mut stages = load_plot_records(database, plot.id).await?;
    stages.retain(|stage| range.contains(stage.date));
    let mut sprays = select_sprays_of_plots(plot.company_id, Some(vec![plot.id]))
        .filter(Column::Date.lte(range.end))
        .filter(
            Condition::any()
                .add(Column::Date.gte(range.start))
                .add(Column::HarvestFrom.gt(range.end)),
        )
        .order_by_asc(Column::SprayedAt)
        .all(database)
        .await?;
    for spray in &mut sprays {
        spray.plots.0.retain(|entry| entry.plot_id == plot.id);
    }
    let samples = load_samples(database, plot, range, lot.sugar_unit).await?;
    Ok(LotGrowth { season_start: range.start, stages, sprays, samples })
}
