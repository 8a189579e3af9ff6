use axum::Json;
use axum::extract::State;
use sea_orm::{
    AccessMode, DatabaseTransaction, FromJsonQueryResult, FromQueryResult, IsolationLevel,
    TransactionTrait,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::period::{ReportHeader, ReportPeriod, YEAR_DAY_COUNT, load_header};
use crate::access::{Access, can};
use crate::database::build_statement;
use crate::http::{ApiResult, ApiRouter, Query};
use crate::state::AppState;
use crate::vineyard::season::DateRange;

const MAX_GROUP_COUNT: i64 = 500;
const MAX_REASON_COUNT: i64 = 10;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_transport_report))
}

/// SQL for the key that groups stops, and for the name of the group `key`.
struct Grouping {
    key: &'static str,
    name: &'static str,
}

const BY_COMPANY: Grouping = Grouping { key: "trips.company_id", name: "NULL" };
const BY_DAY: Grouping = Grouping { key: "trips.planned_date", name: "NULL" };
const BY_DRIVER: Grouping =
    Grouping { key: "trips.driver_id", name: "SELECT name FROM drivers WHERE id = key" };
const BY_VEHICLE: Grouping =
    Grouping { key: "trips.vehicle_id", name: "SELECT plate FROM vehicles WHERE id = key" };
const BY_CUSTOMER: Grouping = Grouping {
    key: "coalesce(stops.customer_id, trips.customer_id)",
    name: "SELECT name FROM customers WHERE id = key",
};

fn build_groups_sql(Grouping { key, name }: &Grouping) -> String {
    format!(
        "WITH period_stops AS (
            SELECT {key} AS key, trips.id AS trip_id, trips.status AS trip_status, trips.distance_m,
                   stops.status, stops.fail_reason
            FROM trips JOIN stops ON stops.trip_id = trips.id AND NOT stops.deleted
            WHERE trips.company_id = $1 AND trips.sort_time >= $2::date AND trips.sort_time < $3::date + 1
        ), trip_shares AS (
            SELECT key, trip_status, count(*) AS stop_count,
                   count(*) FILTER (WHERE status = 'delivered') AS delivered_count,
                   count(*) FILTER (WHERE status = 'failed') AS failed_count,
                   distance_m * count(*) / sum(count(*)) OVER (PARTITION BY trip_id) AS distance_m
            FROM period_stops GROUP BY trip_id, key, trip_status, distance_m
        ), reasons AS (
            SELECT coalesce(key::text, '') AS group_id, count(*) AS count,
                   mode() WITHIN GROUP (ORDER BY fail_reason) AS reason,
                   row_number() OVER (PARTITION BY key ORDER BY count(*) DESC, normalize_text(fail_reason)) AS rank
            FROM period_stops WHERE status = 'failed' GROUP BY key, normalize_text(fail_reason)
        ), reason_lists AS (
            SELECT group_id, jsonb_agg(jsonb_build_object('reason', reason, 'count', count) ORDER BY rank) AS list
            FROM reasons WHERE rank <= {MAX_REASON_COUNT} GROUP BY group_id
        ), figures AS (
            SELECT key, count(*) OVER () AS group_count,
                   count(*) FILTER (WHERE trip_status <> 'cancelled') AS trip_count,
                   count(*) FILTER (WHERE trip_status = 'completed') AS completed_trip_count,
                   count(*) FILTER (WHERE trip_status = 'cancelled') AS cancelled_trip_count,
                   count(*) FILTER (WHERE trip_status = 'completed' AND distance_m = 0) AS untracked_trip_count,
                   round(sum(distance_m) / 100) / 10 AS distance_km,
                   coalesce(sum(stop_count) FILTER (WHERE trip_status <> 'cancelled'), 0)::bigint AS stop_count,
                   sum(delivered_count)::bigint AS delivered_count, sum(failed_count)::bigint AS failed_count
            FROM trip_shares GROUP BY key ORDER BY stop_count DESC, key LIMIT {MAX_GROUP_COUNT}
        )
        SELECT figures.*, key::text AS id, ({name})::text AS name, coalesce(list, '[]') AS failure_reasons,
               delivered_count::float8 / nullif(delivered_count + failed_count, 0) AS delivery_rate
        FROM figures LEFT JOIN reason_lists ON group_id = coalesce(key::text, '')
        ORDER BY stop_count DESC, name"
    )
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
struct FailureReason {
    /// The most frequent spelling; reasons are compared without case and accents.
    reason: String,
    count: i64,
}

/// The ten most frequent reasons.
#[derive(
    Clone, Debug, Default, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema,
)]
struct FailureReasons(Vec<FailureReason>);

#[derive(Default, FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TransportFigures {
    /// A record's id, or a day's date. Null for the stops without a customer.
    #[schema(required)]
    id: Option<String>,
    /// The name of the driver or customer, or the vehicle's plate.
    #[schema(required)]
    name: Option<String>,
    #[serde(skip)]
    group_count: i64,
    /// Without cancelled trips.
    trip_count: i64,
    completed_trip_count: i64,
    cancelled_trip_count: i64,
    /// Completed trips without a track. `distanceKm` lacks their distance.
    untracked_trip_count: i64,
    /// A customer has the share of each trip that its stops have.
    distance_km: f64,
    stop_count: i64,
    delivered_count: i64,
    failed_count: i64,
    /// Delivered stops among those with a result, from 0 to 1.
    #[schema(required)]
    delivery_rate: Option<f64>,
    failure_reasons: FailureReasons,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TransportBreakdown {
    /// The 500 groups with the most stops, in that order.
    items: Vec<TransportFigures>,
    omitted_count: i64,
}

#[derive(Serialize, ToSchema)]
struct TransportReport {
    header: ReportHeader,
    totals: TransportFigures,
    /// The days that have a trip, the earliest first.
    days: Vec<TransportFigures>,
    drivers: TransportBreakdown,
    vehicles: TransportBreakdown,
    /// A stop belongs to its own customer, or else to its trip's.
    customers: TransportBreakdown,
}

async fn load_breakdown(
    transaction: &DatabaseTransaction,
    company_id: Uuid,
    range: DateRange,
    grouping: Grouping,
) -> ApiResult<TransportBreakdown> {
    let values = [company_id.into(), range.start.into(), range.end.into()];
    let statement = build_statement(&build_groups_sql(&grouping), values);
    let items = TransportFigures::find_by_statement(statement).all(transaction).await?;
    let group_count = items.first().map_or(0, |figures| figures.group_count);
    Ok(TransportBreakdown { omitted_count: group_count - items.len() as i64, items })
}

/// Sums up the trips whose `plannedDate` is in a period of at most 366 days.
#[utoipa::path(get, path = "/reports/transport", tag = "reports", params(ReportPeriod), responses((status = 200, body = TransportReport)))]
async fn get_transport_report(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Query(period): Query<ReportPeriod>,
) -> ApiResult<Json<TransportReport>> {
    let range = period.to_range(YEAR_DAY_COUNT)?;
    let header = load_header(&state, &access, range).await?;
    // One snapshot makes the breakdowns add up to the totals while drivers report.
    let transaction = (state.database)
        .begin_with_config(Some(IsolationLevel::RepeatableRead), Some(AccessMode::ReadOnly))
        .await?;
    let load_groups = |grouping| load_breakdown(&transaction, access.company_id, range, grouping);
    let mut report = TransportReport {
        header,
        totals: load_groups(BY_COMPANY).await?.items.pop().unwrap_or_default(),
        days: load_groups(BY_DAY).await?.items,
        drivers: load_groups(BY_DRIVER).await?,
        vehicles: load_groups(BY_VEHICLE).await?,
        customers: load_groups(BY_CUSTOMER).await?,
    };
    transaction.commit().await?;
    report.days.sort_by(|left, right| left.id.cmp(&right.id));
    Ok(Json(report))
}
