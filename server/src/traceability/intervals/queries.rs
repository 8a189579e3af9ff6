//! Loads treatments from spray records and from spraying tasks that have none.

use std::collections::BTreeMap;

use chrono::{NaiveDate, TimeDelta};
use chrono_tz::Tz;
use sea_orm::sea_query::Expr;
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, QueryFilter, QuerySelect, QueryTrait, Select,
};
use serde_json::json;
use uuid::Uuid;

use super::treatment::{Intervals, MAX_PRE_HARVEST_DAYS, Treatment};
use crate::access::Member;
use crate::entities::task::{self, TaskStatus};
use crate::entities::traceability::{product, spray};
use crate::http::ApiResult;
use crate::records::select_in_company;
use crate::time::{Timestamp, get_day_start};
use crate::write::Write;

/// A literal, so that the planner matches it to the index `tasks_unrecorded_sprays`.
pub const IS_UNRECORDED_SPRAY_SQL: &str =
    "type = 'spraying' AND NOT deleted AND (status = 'in_progress'
    OR (spray_id IS NULL AND coalesce(done_at, interrupted_at) IS NOT NULL))";

fn select_unrecorded_tasks(company_id: Uuid) -> Select<task::Entity> {
    select_in_company(company_id)
        .filter(Expr::cust(IS_UNRECORDED_SPRAY_SQL))
        .filter(task::Column::PlotId.is_not_null())
}

/// Selects the undeleted sprays of any of `plot_ids`, or of all plots for `None`.
pub fn select_sprays_of_plots(
    company_id: Uuid,
    plot_ids: Option<Vec<Uuid>>,
) -> Select<spray::Entity> {
    select_in_company(company_id)
        .filter(Expr::cust("NOT deleted"))
        .apply_if(plot_ids, |select, ids| {
            select.filter(Expr::cust_with_values("plot_ids && $1", [ids]))
        })
}

pub fn has_sprayed_product(product_id: Uuid) -> Expr {
    Expr::cust_with_values("product_ids @> $1", [vec![product_id]])
}

fn has_planned_product(product_id: Uuid) -> Expr {
    Expr::cust_with_values("planned_products @> $1", [json!([{"productId": product_id}])])
}

/// Returns the plots whose intervals depend on the current values of the product.
pub async fn list_plots_with_unrecorded_use(
    write: &Write,
    product_id: Uuid,
) -> ApiResult<Vec<Uuid>> {
    Ok(select_unrecorded_tasks(write.company_id)
        .filter(has_planned_product(product_id))
        .select_only()
        .column(task::Column::PlotId)
        .distinct()
        .into_tuple()
        .all(&write.transaction)
        .await?)
}

/// Treatments by plot id, the earliest first.
#[derive(Default)]
pub struct PlotTreatments(pub BTreeMap<Uuid, Vec<Treatment>>);

impl PlotTreatments {
    pub fn get_treatments(&self, plot_id: Uuid) -> &[Treatment] {
        self.0.get(&plot_id).map_or(&[], Vec::as_slice)
    }

    fn insert_treatment(&mut self, plot_id: Uuid, treatment: Treatment) {
        let treatments = self.0.entry(plot_id).or_default();
        let index = treatments.partition_point(|other| other.sprayed_at <= treatment.sprayed_at);
        treatments.insert(index, treatment);
    }
}

pub struct TreatmentScope {
    pub company_id: Uuid,
    pub time_zone: Tz,
    /// The time that is assumed as the end of a task in progress.
    pub now: Timestamp,
    /// `None` selects all plots.
    pub plot_ids: Option<Vec<Uuid>>,
    /// `None` selects the treatments with any product.
    pub product_id: Option<Uuid>,
}

impl TreatmentScope {
    pub fn new(member: &Member, now: Timestamp, plot_ids: Option<Vec<Uuid>>) -> Self {
        Self {
            company_id: member.company_id,
            time_zone: member.time_zone,
            now,
            plot_ids,
            product_id: None,
        }
    }

    /// Returns at least the treatments that occur, or still restrict a plot, on `since` or later.
    pub async fn load_treatments(
        &self,
        database: &impl ConnectionTrait,
        since: NaiveDate,
    ) -> ApiResult<PlotTreatments> {
        let since_instant = get_day_start(since, self.time_zone);
        let is_recent = Condition::any()
            .add(spray::Column::HarvestFrom.gte(since))
            .add(spray::Column::NoEntryUntil.gte(since_instant));
        let sprays = select_sprays_of_plots(self.company_id, self.plot_ids.clone())
            .filter(is_recent)
            .apply_if(self.product_id, |select, id| select.filter(has_sprayed_product(id)));
        let mut treatments = PlotTreatments::default();
        for spray in sprays.all(database).await? {
            for plot in &spray.plots.0 {
                treatments.insert_treatment(plot.plot_id, convert_spray(&spray, plot.task_id));
            }
        }

        let tasks = self.load_tasks(database, since_instant).await?;
        if tasks.is_empty() {
            return Ok(treatments);
        }
        let products = select_in_company::<product::Entity>(self.company_id).all(database).await?;
        for task in tasks {
            if let Some(plot_id) = task.plot_id {
                treatments.insert_treatment(plot_id, self.convert_task(&task, &products));
            }
        }
        Ok(treatments)
    }

    async fn load_tasks(
        &self,
        database: &impl ConnectionTrait,
        since: Timestamp,
    ) -> ApiResult<Vec<task::Model>> {
        let is_recent = Expr::cust_with_values(
            "coalesce(done_at, interrupted_at, 'infinity') >= $1",
            [since - TimeDelta::days(MAX_PRE_HARVEST_DAYS.into())],
        );
        Ok(select_unrecorded_tasks(self.company_id)
            .filter(is_recent)
            .apply_if(self.plot_ids.clone(), |select, ids| {
                select.filter(task::Column::PlotId.eq_any(ids))
            })
            .apply_if(self.product_id, |select, id| select.filter(has_planned_product(id)))
            .all(database)
            .await?)
    }

    fn convert_task(&self, task: &task::Model, products: &[product::Model]) -> Treatment {
        let product_ids = task.planned_products.list_product_ids();
        let planned = products.iter().filter(|product| product_ids.contains(&product.id));
        let intervals = Intervals::find_longest(
            planned.clone().map(|product| (product.re_entry_hours, product.pre_harvest_days)),
        );
        let sprayed_at = task.get_end_time().unwrap_or(self.now);
        let date = sprayed_at.to_date(self.time_zone);
        Treatment {
            spray_id: None,
            task_id: Some(task.id),
            in_progress: task.status == TaskStatus::InProgress,
            sprayed_at,
            date,
            product_names: planned.map(|product| product.name.clone()).collect(),
            product_ids,
            no_entry_until: intervals.map(|intervals| intervals.get_entry_time(sprayed_at)),
            harvest_from: intervals.map(|intervals| intervals.get_harvest_date(date)),
        }
    }
}

fn convert_spray(spray: &spray::Model, task_id: Option<Uuid>) -> Treatment {
    Treatment {
        spray_id: Some(spray.id),
        task_id,
        in_progress: false,
        sprayed_at: spray.sprayed_at,
        date: spray.date,
        product_ids: spray.product_ids.clone(),
        product_names: spray.products.0.iter().map(|product| product.name.clone()).collect(),
        no_entry_until: Some(spray.no_entry_until),
        harvest_from: Some(spray.harvest_from),
    }
}
