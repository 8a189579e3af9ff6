use std::collections::{BTreeMap, BTreeSet, HashMap};

use axum::Json;
use axum::extract::State;
use chrono::NaiveDate;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, QueryOrder, QuerySelect};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::shipments::{CustomerContact, Shipment, load_shipments};
use crate::access::{Access, Member, Permission, can};
use crate::entities::traceability::{lot, product};
use crate::entities::transport::stop::{StopKind, StopStatus};
use crate::entities::vineyard::plot;
use crate::http::{ApiError, ApiResult, ApiRouter, Query};
use crate::records::find_record;
use crate::state::AppState;
use crate::traceability::intervals::{Treatment, TreatmentScope};
use crate::traceability::lots::{Lot, build_lots};
use crate::traceability::plot_records::PlotRecordFilter;
use crate::traceability::weight::{round_to_grams, sum_kilograms};
use crate::vineyard::season::get_season_start;

const MAX_LOT_COUNT: usize = 20_000;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_recall))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ProductSelection {
    product_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Recall {
    /// The total of `lots`.
    weight_kg: f64,
    /// The latest harvest first.
    lots: Vec<RecalledLot>,
    /// The customers of the lots' shipments, by name. Absent without the permissions
    /// `manage_transport` and `manage_customers`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    customers: Option<Vec<RecalledCustomer>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RecalledLot {
    lot: Lot,
    /// The uses of the product before the harvest. Empty without `productId`.
    treatments: Vec<Treatment>,
    /// Absent without the permission `manage_transport`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    shipments: Option<Vec<Shipment>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RecalledCustomer {
    #[serde(flatten)]
    contact: CustomerContact,
    #[serde(flatten)]
    totals: RecallTotals,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RecallTotals {
    lot_codes: BTreeSet<String>,
    /// The weight of completed deliveries.
    delivered_kg: f64,
    /// The weight of deliveries that can still be stopped.
    pending_kg: f64,
}

impl RecallTotals {
    fn add_shipment(&mut self, lot_code: &str, shipment: &Shipment) {
        self.lot_codes.insert(lot_code.to_owned());
        let total = match (shipment.kind, shipment.status) {
            (StopKind::Pickup, _) | (_, StopStatus::Failed) => return,
            (_, StopStatus::Delivered) => &mut self.delivered_kg,
            (_, StopStatus::Pending | StopStatus::Arrived) => &mut self.pending_kg,
        };
        *total = round_to_grams(*total + shipment.weight_kg);
    }
}

fn list_customers(lots: &[RecalledLot]) -> Vec<RecalledCustomer> {
    let mut customers = BTreeMap::new();
    for RecalledLot { lot, shipments, .. } in lots {
        for shipment in shipments.iter().flatten() {
            if let Some(contact) = &shipment.customer {
                let customer = customers
                    .entry((contact.name.to_lowercase(), contact.id))
                    .or_insert_with(|| RecalledCustomer {
                        contact: contact.clone(),
                        totals: RecallTotals::default(),
                    });
                customer.totals.add_shipment(&lot.fields.code, shipment);
            }
        }
    }
    customers.into_values().collect()
}

/// Returns, by lot id, the treatments with the product. An untreated lot has no entry.
async fn find_product_uses(
    state: &AppState,
    member: &Member,
    product_id: Uuid,
    lots: &[lot::Model],
) -> ApiResult<HashMap<Uuid, Vec<Treatment>>> {
    let plot_ids: Vec<_> = lots.iter().map(|lot| lot.plot_id).collect();
    let plot_starts: Vec<(Uuid, NaiveDate)> = plot::Entity::find()
        .filter(plot::Column::Id.eq_any(plot_ids))
        .select_only()
        .columns([plot::Column::Id, plot::Column::SeasonStart])
        .into_tuple()
        .all(&state.database)
        .await?;
    let plot_starts: HashMap<_, _> = plot_starts.into_iter().collect();
    let get_start = |lot: &lot::Model| get_season_start(plot_starts[&lot.plot_id], lot.date);
    let mut uses = HashMap::<_, Vec<_>>::new();
    let Some(earliest_start) = lots.iter().map(get_start).min() else {
        return Ok(uses);
    };
    let plot_ids = plot_starts.keys().copied().collect();
    let scope = TreatmentScope {
        product_id: Some(product_id),
        ..TreatmentScope::new(member, state.now(), Some(plot_ids))
    };
    let treatments = scope.load_treatments(&state.database, earliest_start).await?;
    for lot in lots {
        for treatment in treatments.get_treatments(lot.plot_id) {
            if treatment.affects_harvest(get_start(lot), lot.date) {
                uses.entry(lot.id).or_default().push(treatment.clone());
            }
        }
    }
    Ok(uses)
}

async fn load_candidates(
    state: &AppState,
    company_id: Uuid,
    filter: &PlotRecordFilter,
) -> ApiResult<Vec<lot::Model>> {
    if let Some(plot_id) = filter.plot_id {
        find_record::<plot::Entity>(&state.database, company_id, plot_id).await?;
    }
    let lots = filter
        .select_records::<lot::Entity>(company_id)
        .order_by_desc(lot::Column::Date)
        .order_by_asc(lot::Column::Code)
        .limit(MAX_LOT_COUNT as u64 + 1)
        .all(&state.database)
        .await?;
    if lots.len() > MAX_LOT_COUNT {
        return Err(ApiError::invalid_field("from", "too_many_lots"));
    }
    Ok(lots)
}

/// Lists every lot of a plot, or treated with a product in its season before its harvest, and
/// where it went. `productId` or `plotId` is required. The list is never truncated: when more
/// than 20,000 lots were harvested between `from` and `to`, the request fails with 422.
#[utoipa::path(get, path = "/recall", tag = "lots", params(ProductSelection, PlotRecordFilter), responses((status = 200, body = Recall)))]
async fn get_recall(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Query(ProductSelection { product_id }): Query<ProductSelection>,
    Query(filter): Query<PlotRecordFilter>,
) -> ApiResult<Json<Recall>> {
    if product_id.or(filter.plot_id).is_none() {
        return Err(ApiError::invalid_field("productId", "required"));
    }
    let mut candidates = load_candidates(&state, access.company_id, &filter).await?;
    let mut uses = HashMap::new();
    if let Some(product_id) = product_id {
        find_record::<product::Entity>(&state.database, access.company_id, product_id).await?;
        uses = find_product_uses(&state, &access, product_id, &candidates).await?;
        candidates.retain(|lot| uses.contains_key(&lot.id));
    }
    let lot_ids = candidates.iter().map(|lot| lot.id).collect();
    let shipments = load_shipments(&state, &access, lot_ids).await?;
    let includes_shipments = shipments.is_some();
    let mut shipments_by_lot = HashMap::<_, Vec<_>>::new();
    for shipment in shipments.into_iter().flatten() {
        shipments_by_lot.entry(shipment.lot_id).or_default().push(shipment);
    }
    let lots = build_lots(&state, &access, candidates).await?.into_iter().map(|lot| RecalledLot {
        treatments: uses.remove(&lot.fields.id).unwrap_or_default(),
        shipments: includes_shipments
            .then(|| shipments_by_lot.remove(&lot.fields.id).unwrap_or_default()),
        lot,
    });
    let lots: Vec<_> = lots.collect();
    let includes_customers =
        includes_shipments && access.has_permission(Permission::ManageCustomers);
    Ok(Json(Recall {
        weight_kg: sum_kilograms(lots.iter().map(|recalled| recalled.lot.fields.weight_kg)),
        customers: includes_customers.then(|| list_customers(&lots)),
        lots,
    }))
}
