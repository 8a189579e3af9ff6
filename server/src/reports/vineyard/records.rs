//! The stages, tasks, sprays and lots of a period, by plot.

use std::collections::HashMap;

use chrono::NaiveDate;
use sea_orm::{DatabaseConnection, FromQueryResult, Iterable};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::build_statement;
use crate::entities::task::TaskType;
use crate::entities::traceability::lot::{Entity as Lots, Model as Lot};
use crate::entities::traceability::sugar_settings::SugarUnit;
use crate::entities::vineyard::plot::Model as Plot;
use crate::http::ApiResult;
use crate::traceability::lots::yields::compute_mean_sugar;
use crate::traceability::plot_records::PlotRecordFilter;
use crate::traceability::ripeness::load_sugar_unit;
use crate::traceability::sprays::copper::compute_plot_share;
use crate::traceability::sprays::handlers::SprayFilter;
use crate::traceability::weight::sum_kilograms;
use crate::vineyard::numbers::round_to_hundredths;
use crate::vineyard::season::DateRange;

// Both statements take `$1` the company, `$2` and `$3` the period, and `$4` an optional plot.

const STAGES_SQL: &str = "
    SELECT plot_id, bbch, min(date) AS date FROM phenology_records
    WHERE company_id = $1 AND NOT deleted AND date BETWEEN $2 AND $3 AND ($4::uuid IS NULL OR plot_id = $4)
    GROUP BY plot_id, bbch ORDER BY date, bbch";

const TASKS_SQL: &str = "
    SELECT plot_id, type, count(*) AS task_count, count(*) FILTER (WHERE status = 'done') AS done_count
    FROM tasks
    WHERE company_id = $1 AND NOT deleted AND due_date BETWEEN $2 AND $3 AND ($4::uuid IS NULL OR plot_id = $4)
      AND device_id IS NULL AND status <> 'cancelled'
    GROUP BY plot_id, type ORDER BY type";

#[derive(Clone, FromQueryResult, Serialize, ToSchema)]
#[schema(as = ReportStage)]
pub struct StageDate {
    #[serde(skip)]
    plot_id: Uuid,
    bbch: i16,
    date: NaiveDate,
}

/// The tasks of one type that are due in the period, without cancelled ones.
#[derive(Clone, FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaskFigures {
    #[serde(skip)]
    plot_id: Option<Uuid>,
    r#type: TaskType,
    task_count: i64,
    done_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HarvestFigures {
    first_date: NaiveDate,
    last_date: NaiveDate,
    lot_count: usize,
    weight_kg: f64,
    /// Over the area of the plots that have a lot.
    tonnes_per_ha: f64,
    /// Weighted by lot, in the report's `sugarUnit`.
    #[schema(required)]
    mean_sugar: Option<f64>,
}

#[derive(Default)]
pub struct PlotRecords {
    pub stages: Vec<StageDate>,
    pub tasks: Vec<TaskFigures>,
    /// For each spray, its copper per hectare of the whole plot.
    pub copper_amounts: Vec<f64>,
    lots: Vec<Lot>,
}

static NO_RECORDS: PlotRecords = PlotRecords {
    stages: Vec::new(),
    tasks: Vec::new(),
    copper_amounts: Vec::new(),
    lots: Vec::new(),
};

impl PlotRecords {
    pub fn sum_copper(&self) -> f64 {
        sum_kilograms(self.copper_amounts.iter().copied())
    }
}

pub struct PeriodRecords {
    /// The key `None` holds the tasks without a plot.
    by_plot: HashMap<Option<Uuid>, PlotRecords>,
    pub spray_count: usize,
    pub sugar_unit: SugarUnit,
}

impl PeriodRecords {
    pub async fn load(
        database: &DatabaseConnection,
        company_id: Uuid,
        plot_id: Option<Uuid>,
        range: DateRange,
    ) -> ApiResult<Self> {
        let (from, to) = (Some(range.start), Some(range.end));
        let bind_values =
            |sql| build_statement(sql, [company_id.into(), from.into(), to.into(), plot_id.into()]);
        let mut by_plot = HashMap::<_, PlotRecords>::new();

        for stage in StageDate::find_by_statement(bind_values(STAGES_SQL)).all(database).await? {
            by_plot.entry(Some(stage.plot_id)).or_default().stages.push(stage);
        }
        for figures in TaskFigures::find_by_statement(bind_values(TASKS_SQL)).all(database).await? {
            by_plot.entry(figures.plot_id).or_default().tasks.push(figures);
        }
        let lot_select = PlotRecordFilter { plot_id, from, to }.select_records::<Lots>(company_id);
        for lot in lot_select.all(database).await? {
            by_plot.entry(Some(lot.plot_id)).or_default().lots.push(lot);
        }
        let spray_select =
            SprayFilter { plot_id, product_id: None, from, to }.build_select(company_id);
        let sprays = spray_select.all(database).await?;
        for spray in &sprays {
            for &id in &spray.plot_ids {
                by_plot
                    .entry(Some(id))
                    .or_default()
                    .copper_amounts
                    .extend(compute_plot_share(spray, id));
            }
        }
        let sugar_unit = load_sugar_unit(database, company_id).await?;
        Ok(Self { by_plot, spray_count: sprays.len(), sugar_unit })
    }

    pub fn has_plot(&self, plot_id: Uuid) -> bool {
        self.by_plot.contains_key(&Some(plot_id))
    }

    pub fn get_plot_records(&self, plot_id: Uuid) -> &PlotRecords {
        self.by_plot.get(&Some(plot_id)).unwrap_or(&NO_RECORDS)
    }

    /// Returns the figures of every task type over all plots.
    pub fn sum_tasks(&self) -> Vec<TaskFigures> {
        let sum_type = |r#type| {
            let all_figures = self.by_plot.values().flat_map(|records| &records.tasks);
            let figures = all_figures.filter(|figures| figures.r#type == r#type);
            TaskFigures {
                plot_id: None,
                r#type,
                task_count: figures.clone().map(|figures| figures.task_count).sum(),
                done_count: figures.map(|figures| figures.done_count).sum(),
            }
        };
        TaskType::iter().map(sum_type).collect()
    }

    /// Returns `None` when `plots` have no lot.
    pub fn summarize_harvest(&self, plots: &[Plot]) -> Option<HarvestFigures> {
        let get_lots = |plot: &Plot| &self.get_plot_records(plot.id).lots;
        let lots: Vec<_> = plots.iter().flat_map(get_lots).collect();
        let harvested_plots = plots.iter().filter(|plot| !get_lots(plot).is_empty());
        let area_ha: f64 = harvested_plots.map(|plot| plot.area_ha).sum();
        let weight_kg = sum_kilograms(lots.iter().map(|lot| lot.weight_kg));
        Some(HarvestFigures {
            first_date: lots.iter().map(|lot| lot.date).min()?,
            last_date: lots.iter().map(|lot| lot.date).max()?,
            lot_count: lots.len(),
            weight_kg,
            tonnes_per_ha: round_to_hundredths(weight_kg / 1000.0 / area_ha),
            mean_sugar: compute_mean_sugar(&lots, self.sugar_unit),
        })
    }
}
