use std::collections::HashMap;

use sea_orm::sea_query::Expr;
use sea_orm::{ConnectionTrait, FromQueryResult, QueryFilter, Select};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::build_statement;
use crate::entities::traceability::{lot, lot_allocation};
use crate::entities::transport::stop::StopKind;
use crate::http::ApiResult;
use crate::records::select_in_company;
use crate::traceability::weight::round_to_grams;
use crate::write::Write;

/// Failed stops, removed stops and cancelled trips release their share and do not count.
#[derive(Default, FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AllocatedWeight {
    #[serde(skip)]
    lot_id: Uuid,
    pub delivery_kg: f64,
    pub pickup_kg: f64,
}

const ALLOCATED_WEIGHTS_SQL: &str = "
    SELECT lot_id,
           coalesce(sum(weight_kg::numeric) FILTER (WHERE kind = 'delivery'), 0)::float8 AS delivery_kg,
           coalesce(sum(weight_kg::numeric) FILTER (WHERE kind = 'pickup'), 0)::float8 AS pickup_kg
    FROM lot_allocations
    JOIN stops ON stops.id = stop_id
    JOIN trips ON trips.id = stops.trip_id
    WHERE lot_id = ANY($1) AND NOT lot_allocations.deleted AND NOT stops.deleted
      AND (stops.status = 'delivered' OR (stops.status <> 'failed' AND trips.status <> 'cancelled'))
    GROUP BY lot_id";

pub fn select_allocations(company_id: Uuid) -> Select<lot_allocation::Entity> {
    select_in_company(company_id).filter(Expr::cust("NOT deleted"))
}

/// Returns the weights by lot id. A lot without allocations has no entry.
pub async fn load_allocated_weights(
    database: &impl ConnectionTrait,
    lot_ids: Vec<Uuid>,
) -> ApiResult<HashMap<Uuid, AllocatedWeight>> {
    let statement = build_statement(ALLOCATED_WEIGHTS_SQL, [lot_ids.into()]);
    let weights = AllocatedWeight::find_by_statement(statement).all(database).await?;
    Ok(weights.into_iter().map(|weight| (weight.lot_id, weight)).collect())
}

pub async fn load_allocated_weight(write: &Write, lot_id: Uuid) -> ApiResult<AllocatedWeight> {
    let mut weights = load_allocated_weights(&write.transaction, vec![lot_id]).await?;
    Ok(weights.remove(&lot_id).unwrap_or_default())
}

/// Returns the weight of `lot` that is on no stop of `kind`.
pub async fn load_remaining_kg(write: &Write, lot: &lot::Model, kind: StopKind) -> ApiResult<f64> {
    let allocated = load_allocated_weight(write, lot.id).await?;
    let allocated_kg = match kind {
        StopKind::Delivery => allocated.delivery_kg,
        StopKind::Pickup => allocated.pickup_kg,
    };
    Ok(round_to_grams(lot.weight_kg - allocated_kg))
}
