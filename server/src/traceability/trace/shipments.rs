use chrono::NaiveDate;
use sea_orm::{FromJsonQueryResult, FromQueryResult};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::{Member, Permission};
use crate::database::build_statement;
use crate::entities::transport::stop::{StopKind, StopStatus};
use crate::http::ApiResult;
use crate::state::AppState;
use crate::time::Timestamp;

/// The part of a lot at one stop, with the stop's result.
#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Shipment {
    allocation_id: Uuid,
    pub lot_id: Uuid,
    pub weight_kg: f64,
    pub trip_id: Uuid,
    planned_date: NaiveDate,
    pub stop_id: Uuid,
    pub kind: StopKind,
    address: String,
    pub status: StopStatus,
    #[schema(required)]
    fail_reason: Option<String>,
    #[schema(required)]
    recipient_name: Option<String>,
    #[schema(required)]
    completed_at: Option<Timestamp>,
    /// The stop's customer, or else the trip's. Absent without the permission `manage_customers`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub customer: Option<CustomerContact>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
pub struct CustomerContact {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    phone: Option<String>,
    #[schema(required)]
    email: Option<String>,
}

/// `$2` tells whether customers are included. Deleted customers are, since they got the grapes.
const SHIPMENTS_SQL: &str = "
    SELECT lot_allocations.id AS allocation_id, lot_id, weight_kg, stops.trip_id, planned_date,
           stop_id, kind, stops.address, stops.status, fail_reason, recipient_name, completed_at,
           (SELECT jsonb_build_object('id', id, 'name', name, 'phone', phone, 'email', email)
            FROM customers
            WHERE $2 AND id = coalesce(stops.customer_id, trips.customer_id)) AS customer
    FROM lot_allocations
    JOIN stops ON stops.id = stop_id
    JOIN trips ON trips.id = stops.trip_id
    WHERE lot_id = ANY($1) AND NOT lot_allocations.deleted AND NOT stops.deleted
      AND (trips.status <> 'cancelled' OR stops.status = 'delivered')
    ORDER BY trips.sort_time, trips.id, stops.seq";

/// Returns the shipments by trip and stop order, or `None` when `member` may not see trips.
pub async fn load_shipments(
    state: &AppState,
    member: &Member,
    lot_ids: Vec<Uuid>,
) -> ApiResult<Option<Vec<Shipment>>> {
    if !member.has_permission(Permission::ManageTransport) {
        return Ok(None);
    }
    let includes_customers = member.has_permission(Permission::ManageCustomers);
    let statement = build_statement(SHIPMENTS_SQL, [lot_ids.into(), includes_customers.into()]);
    Ok(Some(Shipment::find_by_statement(statement).all(&state.database).await?))
}
