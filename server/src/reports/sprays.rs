use axum::Json;
use axum::extract::State;
use sea_orm::{QueryOrder, QuerySelect};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::period::{ReportHeader, ReportPeriod, YEAR_DAY_COUNT, load_header};
use crate::access::{Access, can};
use crate::entities::traceability::product::DoseUnit;
use crate::entities::traceability::spray::{Column, Model as Spray, SprayedProduct};
use crate::http::{ApiError, ApiResult, ApiRouter, Query};
use crate::state::AppState;
use crate::traceability::sprays::handlers::SprayFilter;
use crate::traceability::weight::sum_kilograms;
use crate::vineyard::numbers::compute_sum;

/// An inspector can ask for the records of several years.
const MAX_DAY_COUNT: i64 = 10 * YEAR_DAY_COUNT;
const MAX_SPRAY_COUNT: usize = 5000;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_spray_report))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct SprayReportQuery {
    /// Keeps only this plot, also within a spray of several plots.
    plot_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProductUse {
    product_id: Uuid,
    /// As in its latest spray.
    name: String,
    dose_unit: DoseUnit,
    spray_count: usize,
    treated_area_ha: f64,
    /// Kilograms or litres, by `doseUnit`.
    quantity: f64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SprayReport {
    header: ReportHeader,
    /// Counts an area once for each spray.
    treated_area_ha: f64,
    copper_kg: f64,
    /// The most often used first.
    products: Vec<ProductUse>,
    /// The earliest first. The register has a row for each plot and product of a spray.
    sprays: Vec<Spray>,
}

fn compute_treated_area(spray: &Spray) -> f64 {
    spray.plots.0.iter().map(|plot| plot.area_ha).sum()
}

/// A product whose unit was changed has one item per unit.
fn summarize_products(sprays: &[Spray]) -> Vec<ProductUse> {
    let get_key =
        |(product, _): &(&SprayedProduct, f64)| (product.product_id, product.dose_unit as u8);
    let mut applications = Vec::new();
    for spray in sprays.iter().rev() {
        let area_ha = compute_treated_area(spray);
        applications.extend(spray.products.0.iter().map(|product| (product, area_ha)));
    }
    applications.sort_by_key(get_key);

    let groups = applications.chunk_by(|left, right| get_key(left) == get_key(right));
    let mut uses: Vec<_> = groups
        .map(|group| {
            let (latest, _) = group[0];
            ProductUse {
                product_id: latest.product_id,
                name: latest.name.clone(),
                dose_unit: latest.dose_unit,
                spray_count: group.len(),
                treated_area_ha: compute_sum(group.iter().map(|(_, area_ha)| *area_ha))
                    .unwrap_or(0.0),
                quantity: sum_kilograms(
                    group.iter().map(|(product, area_ha)| product.dose * area_ha),
                ),
            }
        })
        .collect();
    uses.sort_by_cached_key(|item| (std::cmp::Reverse(item.spray_count), item.name.clone()));
    uses
}

/// Returns the spray register of a period of at most ten years and 5,000 sprays. `/exports/sprays`
/// has it as a table.
#[utoipa::path(get, path = "/reports/sprays", tag = "reports", params(ReportPeriod, SprayReportQuery), responses((status = 200, body = SprayReport)))]
async fn get_spray_report(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Query(period): Query<ReportPeriod>,
    Query(SprayReportQuery { plot_id }): Query<SprayReportQuery>,
) -> ApiResult<Json<SprayReport>> {
    let range = period.to_range(MAX_DAY_COUNT)?;
    let filter =
        SprayFilter { plot_id, product_id: None, from: Some(range.start), to: Some(range.end) };
    let mut sprays = filter
        .build_select(access.company_id)
        .order_by_asc(Column::SprayedAt)
        .order_by_asc(Column::Id)
        .limit(MAX_SPRAY_COUNT as u64 + 1)
        .all(&state.database)
        .await?;
    if sprays.len() > MAX_SPRAY_COUNT {
        let detail = format!("the period has more than {MAX_SPRAY_COUNT} sprays");
        return Err(ApiError::validation_failed(detail).with_field("to", "period_too_long"));
    }
    for spray in &mut sprays {
        spray.plots.0.retain(|plot| plot_id.is_none_or(|id| id == plot.plot_id));
    }
    Ok(Json(SprayReport {
        header: load_header(&state, &access, range).await?,
        treated_area_ha: compute_sum(sprays.iter().map(compute_treated_area)).unwrap_or(0.0),
        copper_kg: sum_kilograms(
            sprays.iter().map(|spray| spray.copper_kg_per_ha * compute_treated_area(spray)),
        ),
        products: summarize_products(&sprays),
        sprays,
    }))
}
