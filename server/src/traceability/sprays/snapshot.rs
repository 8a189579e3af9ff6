//! Copies the values of plots and products into a spray record.

use std::collections::HashMap;

use chrono::{NaiveDate, TimeDelta};
use sea_orm::{ColumnTrait, FromQueryResult, QueryFilter};
use uuid::Uuid;

use super::copper::compute_copper_kg_per_ha;
use super::requests::{NewSprayedPlot, NewSprayedProduct};
use crate::database::build_statement;
use crate::entities::traceability::spray::{
    Model as Spray, SprayedPlot, SprayedPlots, SprayedProduct, SprayedProducts,
};
use crate::entities::vineyard::plot;
use crate::http::{ApiError, ApiResult, convert_optional_text};
use crate::records::select_in_company;
use crate::time::Timestamp;
use crate::traceability::intervals::Intervals;
use crate::traceability::products::{find_products, revert_later_changes};
use crate::vineyard::phenology::load_current_stages;
use crate::write::Write;

/// Admits a fast phone clock, and an end time that is entered before the last row is sprayed.
const MAX_FUTURE_OFFSET: TimeDelta = TimeDelta::hours(24);

const PARCEL_REFERENCES_SQL: &str = "
    SELECT DISTINCT ON (plot_id)
           (entry ->> 'plotId')::uuid AS plot_id, entry ->> 'parcelReference' AS parcel_reference
    FROM sprays, jsonb_array_elements(sprays.plots) AS entry
    WHERE company_id = $1 AND plot_ids && $2 AND NOT deleted
      AND entry ->> 'parcelReference' IS NOT NULL
    ORDER BY plot_id, sprayed_at DESC";

#[derive(FromQueryResult)]
struct ParcelReferenceRow {
    plot_id: Uuid,
    parcel_reference: String,
}

async fn load_parcel_references(
    write: &Write,
    plot_ids: Vec<Uuid>,
) -> ApiResult<HashMap<Uuid, String>> {
    let statement =
        build_statement(PARCEL_REFERENCES_SQL, [write.company_id.into(), plot_ids.into()]);
    let rows = ParcelReferenceRow::find_by_statement(statement).all(&write.transaction).await?;
    Ok(rows.into_iter().map(|row| (row.plot_id, row.parcel_reference)).collect())
}

/// `stored` holds the record's entries before the change.
pub async fn copy_plots(
    write: &Write,
    entries: Vec<NewSprayedPlot>,
    stored: &[SprayedPlot],
    date: NaiveDate,
) -> ApiResult<SprayedPlots> {
    let ids: Vec<_> = entries.iter().map(|entry| entry.plot_id).collect();
    let plots = select_in_company::<plot::Entity>(write.company_id)
        .filter(plot::Column::Id.eq_any(ids.clone()))
        .all(&write.transaction)
        .await?;
    let stages = load_current_stages(&write.transaction, &plots, date, date).await?;
    let mut parcel_references = load_parcel_references(write, ids.clone()).await?;

    let mut copies = Vec::new();
    for (index, entry) in entries.into_iter().enumerate() {
        let build_error = |code| ApiError::invalid_field(&format!("plots[{index}].plotId"), code);
        if ids[..index].contains(&entry.plot_id) {
            return Err(build_error("duplicate"));
        }
        let plot = plots
            .iter()
            .find(|plot| plot.id == entry.plot_id)
            .ok_or_else(|| build_error("not_found"))?;
        let stored_copy = stored.iter().find(|copy| copy.plot_id == plot.id).cloned();
        let mut copy = stored_copy.unwrap_or_else(|| SprayedPlot {
            plot_id: plot.id,
            plot_name: plot.name.clone(),
            plot_area_ha: plot.area_ha,
            area_ha: plot.area_ha,
            bbch: stages.get(&plot.id).map(|stage| stage.bbch),
            parcel_reference: parcel_references.remove(&plot.id),
            task_id: None,
        });
        copy.area_ha = entry.area_ha.unwrap_or(copy.area_ha);
        copy.bbch = entry.bbch.or(copy.bbch);
        copy.task_id = entry.task_id.or(copy.task_id);
        if entry.parcel_reference.is_some() {
            copy.parcel_reference = convert_optional_text(entry.parcel_reference);
        }
        copies.push(copy);
    }
    Ok(SprayedPlots(copies))
}

/// `stored` holds the record's entries before the change.
pub async fn copy_products(
    write: &Write,
    entries: Vec<NewSprayedProduct>,
    stored: &[SprayedProduct],
) -> ApiResult<SprayedProducts> {
    let ids: Vec<_> = entries.iter().map(|entry| entry.product_id).collect();
    let products = find_products(write, "products", &ids).await?;
    let mut copies = Vec::new();
    for (NewSprayedProduct { product_id, dose }, product) in entries.into_iter().zip(products) {
        if let Some(copy) = stored.iter().find(|copy| copy.product_id == product_id) {
            copies.push(SprayedProduct { dose, ..copy.clone() });
            continue;
        }
        let product = revert_later_changes(write, product).await?;
        copies.push(SprayedProduct {
            product_id,
            dose,
            dose_unit: product.dose_unit,
            name: product.name,
            authorisation_number: product.authorisation_number,
            active_substance: product.active_substance,
            copper_percent: product.copper_percent,
            re_entry_hours: product.re_entry_hours,
            pre_harvest_days: product.pre_harvest_days,
        });
    }
    Ok(SprayedProducts(copies))
}

/// Computes the columns that follow from the time, the plots and the products.
pub fn derive_fields(spray: Spray, now: Timestamp) -> ApiResult<Spray> {
    if spray.sprayed_at > now + MAX_FUTURE_OFFSET {
        return Err(ApiError::invalid_field("sprayedAt", "future"));
    }
    let products = &spray.products.0;
    let intervals = Intervals::find_longest(
        products.iter().map(|product| (product.re_entry_hours, product.pre_harvest_days)),
    )
    .unwrap_or_default();
    Ok(Spray {
        plot_ids: spray.plots.0.iter().map(|plot| plot.plot_id).collect(),
        product_ids: products.iter().map(|product| product.product_id).collect(),
        no_entry_until: intervals.get_entry_time(spray.sprayed_at),
        harvest_from: intervals.get_harvest_date(spray.date),
        copper_kg_per_ha: compute_copper_kg_per_ha(products),
        ..spray
    })
}
