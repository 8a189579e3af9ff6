//! The filter that samples and lots share.

use chrono::NaiveDate;
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{EntityTrait, QueryFilter, QueryTrait, Select};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::records::select_in_company;

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PlotRecordFilter {
    pub plot_id: Option<Uuid>,
    /// Inclusive lower bound of `date`.
    pub from: Option<NaiveDate>,
    /// Inclusive upper bound of `date`.
    pub to: Option<NaiveDate>,
}

impl PlotRecordFilter {
    /// `E` has the columns `plot_id`, `date` and `deleted`. Deleted rows are not selected.
    pub fn select_records<E: EntityTrait>(&self, company_id: Uuid) -> Select<E> {
        select_in_company(company_id)
            .filter(Expr::cust("NOT deleted"))
            .apply_if(self.plot_id, |select, id| select.filter(Expr::col("plot_id").eq(id)))
            .apply_if(self.from, |select, date| select.filter(Expr::col("date").gte(date)))
            .apply_if(self.to, |select, date| select.filter(Expr::col("date").lte(date)))
    }
}
