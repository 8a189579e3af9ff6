//! Trips in progress.

use axum::Json;
use axum::extract::State;
use sea_orm::sea_query::Expr;
use sea_orm::{FromQueryResult, QueryFilter, Select};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Access, can};
use crate::database::build_statement;
use crate::entities::transport::position::TrackPoint;
use crate::entities::transport::trip;
use crate::http::{ApiError, ApiResult, ApiRouter, Paginated};
use crate::records::select_in_company;
use crate::state::AppState;
use crate::time::Timestamp;
use crate::write::Write;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_active_trips))
}

pub fn select_trips_in_progress(company_id: Uuid) -> Select<trip::Entity> {
    // A literal, so that the planner matches it to the partial indexes.
    select_in_company(company_id).filter(Expr::cust("trips.status = 'in_progress'"))
}

/// The caller must hold the company lock.
pub async fn require_no_trip_in_progress(write: &Write) -> ApiResult<()> {
    match select_trips_in_progress(write.company_id).one(&write.transaction).await? {
        Some(trip) => Err(ApiError::conflict(
            "trip_in_progress",
            format!(
                "the transport module cannot be disabled while trip {} is in progress",
                trip.id
            ),
        )),
        None => Ok(()),
    }
}

/// A trip in progress, reduced to what its marker and its row on the live map show.
#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ActiveTrip {
    id: Uuid,
    vehicle_plate: String,
    driver_name: String,
    #[schema(required)]
    customer_name: Option<String>,
    started_at: Timestamp,
    location_available: bool,
    #[schema(required)]
    last_position: Option<TrackPoint>,
    distance_m: f64,
    stop_count: i64,
    /// Delivered and failed stops.
    completed_stop_count: i64,
    failed_stop_count: i64,
    /// True while a stop has the status `arrived`.
    is_at_stop: bool,
    /// The stop at which the driver has arrived, or else the first pending one.
    #[schema(required)]
    next_stop_address: Option<String>,
}

const ACTIVE_TRIPS_SQL: &str = "
    SELECT trips.id, vehicles.plate AS vehicle_plate, drivers.name AS driver_name,
           customers.name AS customer_name, trips.started_at, trips.location_available,
           trips.last_position, round(trips.distance_m) AS distance_m, progress.*
    FROM trips
    JOIN vehicles ON vehicles.id = trips.vehicle_id
    JOIN drivers ON drivers.id = trips.driver_id
    LEFT JOIN customers ON customers.id = trips.customer_id
    CROSS JOIN LATERAL (
        SELECT count(*) AS stop_count,
               count(*) FILTER (WHERE status IN ('delivered', 'failed')) AS completed_stop_count,
               count(*) FILTER (WHERE status = 'failed') AS failed_stop_count,
               count(*) FILTER (WHERE status = 'arrived') > 0 AS is_at_stop,
               (array_agg(address ORDER BY status = 'pending', seq)
                   FILTER (WHERE status IN ('pending', 'arrived')))[1] AS next_stop_address
        FROM stops WHERE trip_id = trips.id AND NOT deleted
    ) AS progress
    WHERE trips.company_id = $1 AND trips.status = 'in_progress'
    ORDER BY trips.started_at, trips.id";

/// Lists every trip in progress for the live map, on one page, in the order of their start.
#[utoipa::path(get, path = "/active-trips", tag = "trips", responses((status = 200, body = Paginated<ActiveTrip>)))]
async fn list_active_trips(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
) -> ApiResult<Json<Paginated<ActiveTrip>>> {
    let statement = build_statement(ACTIVE_TRIPS_SQL, [access.company_id.into()]);
    let items = ActiveTrip::find_by_statement(statement).all(&state.database).await?;
    Ok(Json(Paginated { items, next_cursor: None }))
}
