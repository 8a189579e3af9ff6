//! Pagination for the lists that have one item per plot.

use sea_orm::{ColumnTrait, Order, QueryFilter};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::entities::vineyard::plot::{Column, Entity as Plots, Model as Plot};
use crate::http::{ApiResult, ListQuery, Paginated, SortKey, paginate};
use crate::records::select_in_company;
use crate::state::AppState;

const BY_NAME: SortKey<Plots, String> = SortKey {
    column: Column::Name,
    order: Order::Asc,
    get_position: |plot| (plot.name.clone(), plot.id),
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PlotSelection {
    /// When absent, every plot that is not archived.
    plot_id: Option<Uuid>,
}

impl PlotSelection {
    pub async fn load_page(
        &self,
        state: &AppState,
        company_id: Uuid,
        list: &ListQuery,
    ) -> ApiResult<Paginated<Plot>> {
        let condition = self.plot_id.map_or(Column::Archived.eq(false), |id| Column::Id.eq(id));
        let select = select_in_company(company_id).filter(condition);
        paginate(&state.database, select, BY_NAME, list).await
    }
}

pub fn list_plot_ids(plots: &[Plot]) -> Vec<Uuid> {
    plots.iter().map(|plot| plot.id).collect()
}
