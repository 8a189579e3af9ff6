use axum::Json;
use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::{Restriction, Treatment, TreatmentScope, compute_restriction};
use crate::access::{Access, can};
use crate::http::{ApiResult, ApiRouter, Paginated};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_restrictions))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PlotRestriction {
    plot_id: Uuid,
    #[serde(flatten)]
    restriction: Restriction,
    /// The treatments that restrict the plot, the earliest first. Never empty.
    treatments: Vec<Treatment>,
}

/// Lists every plot whose entry or harvest is restricted now, on one page.
#[utoipa::path(get, path = "/restrictions", tag = "sprays", responses((status = 200, body = Paginated<PlotRestriction>)))]
async fn list_restrictions(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
) -> ApiResult<Json<Paginated<PlotRestriction>>> {
    let now = state.now();
    let today = now.to_date(access.time_zone);
    let by_plot =
        TreatmentScope::new(&access, now, None).load_treatments(&state.database, today).await?;
    let items = by_plot.0.into_iter().filter_map(|(plot_id, mut treatments)| {
        treatments.retain(|treatment| treatment.is_active(now, access.time_zone));
        let restriction = compute_restriction(&treatments, now, access.time_zone)?;
        Some(PlotRestriction { plot_id, restriction, treatments })
    });
    Ok(Json(Paginated { items: items.collect(), next_cursor: None }))
}
