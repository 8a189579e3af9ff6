//! The dashboard's transport figures, and the records that need a manager's attention.

use chrono::{NaiveDate, TimeDelta};
use sea_orm::FromQueryResult;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::Member;
use crate::database::build_statement;
use crate::entities::audit_entry::EntityKind;
use crate::http::ApiResult;
use crate::state::AppState;
use crate::time::Timestamp;

const MAX_LISTED_ITEMS: i64 = 20;
const MAX_FAILED_STOP_AGE: TimeDelta = TimeDelta::days(7);
const EXPIRY_NOTICE_PERIOD: TimeDelta = TimeDelta::days(30);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TransportSummary {
    #[serde(flatten)]
    pub counts: TransportCounts,
    pub failed_stops: Vec<FailedStop>,
    pub expiring_documents: Vec<ExpiringDocument>,
}

#[derive(Default, FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TransportCounts {
    pub active_trip_count: i64,
    /// Stops of the trips in progress.
    pub active_stop_count: i64,
    /// Those of `activeStopCount` that are delivered or failed.
    pub completed_stop_count: i64,
    /// Trips in progress whose driver's phone shares no location.
    pub location_unavailable_count: i64,
    /// Trips planned for today that have not started.
    pub planned_today_count: i64,
    /// Trips planned for today that are completed.
    pub completed_today_count: i64,
    pub pending_stop_report_count: i64,
    pub vehicle_count: i64,
    pub driver_count: i64,
}

const COUNTS_SQL: &str = "
    SELECT * FROM
        (SELECT count(*) AS active_trip_count,
                count(*) FILTER (WHERE NOT location_available) AS location_unavailable_count
         FROM trips WHERE company_id = $1 AND status = 'in_progress') AS active,
        (SELECT count(*) AS active_stop_count,
                count(*) FILTER (WHERE status IN ('delivered', 'failed')) AS completed_stop_count
         FROM stops WHERE NOT deleted AND trip_id = ANY (ARRAY(
             SELECT id FROM trips WHERE company_id = $1 AND status = 'in_progress'))) AS stops,
        (SELECT count(*) FILTER (WHERE status = 'planned') AS planned_today_count,
                count(*) FILTER (WHERE status = 'completed') AS completed_today_count
         FROM trips WHERE company_id = $1 AND sort_time >= $2 AND sort_time < $2 + 1) AS today,
        (SELECT count(*) AS pending_stop_report_count
         FROM stop_reports WHERE company_id = $1 AND status = 'pending') AS reports,
        (SELECT count(*) AS vehicle_count FROM vehicles WHERE company_id = $1 AND NOT archived) AS vehicles,
        (SELECT count(*) AS driver_count FROM drivers WHERE company_id = $1 AND NOT archived) AS drivers";

pub async fn load_summary(state: &AppState, member: &Member) -> ApiResult<TransportSummary> {
    let today = state.now().to_date(member.time_zone);
    let statement = build_statement(COUNTS_SQL, [member.company_id.into(), today.into()]);
    let (counts, failed_stops, expiring_documents) = tokio::try_join!(
        async { Ok(TransportCounts::find_by_statement(statement).one(&state.database).await?) },
        list_failed_stops(state, member),
        list_expiring_documents(state, member),
    )?;
    Ok(TransportSummary { counts: counts.unwrap_or_default(), failed_stops, expiring_documents })
}

/// A stop that failed in the last 7 days and is neither dismissed nor planned again.
#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FailedStop {
    pub id: Uuid,
    pub trip_id: Uuid,
    pub address: String,
    /// The stop's customer, or else the trip's.
    #[schema(required)]
    pub customer_name: Option<String>,
    pub fail_reason: String,
    pub completed_at: Timestamp,
}

const FAILED_STOPS_SQL: &str = "
    SELECT stops.id, stops.trip_id, stops.address, customers.name AS customer_name,
           stops.fail_reason, stops.completed_at
    FROM stops
    JOIN trips ON trips.id = stops.trip_id
    LEFT JOIN customers ON customers.id = coalesce(stops.customer_id, trips.customer_id)
    WHERE stops.company_id = $1 AND stops.status = 'failed' AND stops.completed_at >= $2
      AND NOT stops.failure_dismissed
      AND NOT EXISTS (
          SELECT FROM stops AS retries JOIN trips AS retry_trips ON retry_trips.id = retries.trip_id
          WHERE retries.retry_of_stop_id = stops.id AND NOT retries.deleted
            AND retry_trips.status <> 'cancelled')
    ORDER BY stops.completed_at DESC, stops.seq LIMIT $3";

/// Returns the latest failures first.
pub async fn list_failed_stops(state: &AppState, member: &Member) -> ApiResult<Vec<FailedStop>> {
    let earliest = state.now() - MAX_FAILED_STOP_AGE;
    let values = [member.company_id.into(), earliest.into(), MAX_LISTED_ITEMS.into()];
    let statement = build_statement(FAILED_STOPS_SQL, values);
    Ok(FailedStop::find_by_statement(statement).all(&state.database).await?)
}

/// An active vehicle's inspection or an active driver's licence that has expired or expires
/// within 30 days.
#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExpiringDocument {
    /// `vehicle` or `driver`.
    pub entity: EntityKind,
    pub entity_id: Uuid,
    /// The plate or the driver's name.
    pub label: String,
    pub expiry_date: NaiveDate,
}

const EXPIRING_DOCUMENTS_SQL: &str = "
    SELECT 'vehicle' AS entity, id AS entity_id, plate AS label, inspection_expiry_date AS expiry_date
    FROM vehicles WHERE company_id = $1 AND active AND NOT archived AND inspection_expiry_date <= $2
    UNION ALL
    SELECT 'driver', id, name, licence_expiry_date
    FROM drivers WHERE company_id = $1 AND active AND NOT archived AND licence_expiry_date <= $2
    ORDER BY expiry_date, label LIMIT $3";

/// Returns the earliest expiry first.
pub async fn list_expiring_documents(
    state: &AppState,
    member: &Member,
) -> ApiResult<Vec<ExpiringDocument>> {
    let latest_date = state.now().to_date(member.time_zone) + EXPIRY_NOTICE_PERIOD;
    let values = [member.company_id.into(), latest_date.into(), MAX_LISTED_ITEMS.into()];
    let statement = build_statement(EXPIRING_DOCUMENTS_SQL, values);
    Ok(ExpiringDocument::find_by_statement(statement).all(&state.database).await?)
}
