//! The transport report. One pass over the period's stops feeds the totals and every breakdown.

mod figures;

use std::cmp::Reverse;
use std::collections::{BTreeMap, HashMap};

use axum::Json;
use axum::extract::State;
use chrono::NaiveDate;
use futures_util::TryStreamExt;
use sea_orm::{DatabaseConnection, FromQueryResult};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use self::figures::{PeriodStop, StopGroup, TransportFigures};
use super::period::{ReportHeader, ReportPeriod, YEAR_DAY_COUNT, load_header};
use crate::access::{Access, can};
use crate::database::build_statement;
use crate::http::{ApiResult, ApiRouter, Query};
use crate::state::AppState;
use crate::vineyard::season::DateRange;

const MAX_GROUP_COUNT: usize = 500;

/// The stops of one trip are consecutive.
const STOPS_SQL: &str = "
    SELECT trips.id AS trip_id, trips.status AS trip_status, distance_m AS trip_distance_m,
           trip_stop_count, planned_date, driver_id, vehicle_id,
           coalesce(stops.customer_id, trips.customer_id) AS customer_id,
           stops.status, fail_reason, normalize_text(fail_reason) AS normalized_fail_reason
    FROM trips, LATERAL (
        SELECT customer_id, status, fail_reason, count(*) OVER () AS trip_stop_count
        FROM stops WHERE trip_id = trips.id AND NOT deleted
    ) AS stops
    WHERE company_id = $1 AND sort_time >= $2::date AND sort_time < $3::date + 1
    ORDER BY sort_time, trips.id";

const DRIVER_NAMES_SQL: &str = "SELECT id, name FROM drivers";
const VEHICLE_NAMES_SQL: &str = "SELECT id, plate AS name FROM vehicles";
const CUSTOMER_NAMES_SQL: &str = "SELECT id, name FROM customers";

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_transport_report))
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

/// The key `None` holds the stops without such a record.
type GroupsById = HashMap<Option<Uuid>, StopGroup>;

#[derive(Default)]
struct PeriodGroups {
    totals: StopGroup,
    days: BTreeMap<NaiveDate, StopGroup>,
    drivers: GroupsById,
    vehicles: GroupsById,
    customers: GroupsById,
}

async fn load_groups(
    database: &DatabaseConnection,
    company_id: Uuid,
    range: DateRange,
) -> ApiResult<PeriodGroups> {
    let values = [company_id.into(), range.start.into(), range.end.into()];
    let select = PeriodStop::find_by_statement(build_statement(STOPS_SQL, values));
    let mut stops = select.stream(database).await?;
    let mut groups = PeriodGroups::default();
    while let Some(stop) = stops.try_next().await? {
        groups.totals.add_stop(&stop);
        groups.days.entry(stop.planned_date).or_default().add_stop(&stop);
        groups.drivers.entry(Some(stop.driver_id)).or_default().add_stop(&stop);
        groups.vehicles.entry(Some(stop.vehicle_id)).or_default().add_stop(&stop);
        groups.customers.entry(stop.customer_id).or_default().add_stop(&stop);
    }
    Ok(groups)
}

#[derive(FromQueryResult)]
struct RecordName {
    id: Uuid,
    name: String,
}

/// Groups with equally many stops are in the order of their names.
async fn build_breakdown(
    database: &DatabaseConnection,
    groups: GroupsById,
    names_sql: &str,
) -> ApiResult<TransportBreakdown> {
    let omitted_count = groups.len().saturating_sub(MAX_GROUP_COUNT) as i64;
    let mut groups = Vec::from_iter(groups);
    groups.sort_unstable_by_key(|(id, group)| (Reverse(group.get_stop_count()), *id));
    let mut groups: GroupsById = groups.into_iter().take(MAX_GROUP_COUNT).collect();

    let ids: Vec<Uuid> = groups.keys().flatten().copied().collect();
    let sql = format!("{names_sql} WHERE id = ANY($1) ORDER BY name");
    let names = RecordName::find_by_statement(build_statement(&sql, [ids.into()]));
    let names = names.all(database).await?.into_iter();
    let mut items: Vec<_> = names
        .map(|RecordName { id, name }| (Some(id), Some(name)))
        .chain([(None, None)])
        .filter_map(|(id, name)| Some(groups.remove(&id)?.into_figures(id, name)))
        .collect();
    items.sort_by_key(|figures| Reverse(figures.stop_count));
    Ok(TransportBreakdown { items, omitted_count })
}

/// Sums up the trips whose `plannedDate` is in a period of at most 366 days.
#[utoipa::path(get, path = "/reports/transport", tag = "reports", params(ReportPeriod), responses((status = 200, body = TransportReport)))]
async fn get_transport_report(
    State(state): State<AppState>,
    access: Access<can::ManageTransport>,
    Query(period): Query<ReportPeriod>,
) -> ApiResult<Json<TransportReport>> {
    let range = period.to_range(YEAR_DAY_COUNT)?;
    let database = &state.database;
    let groups = load_groups(database, access.company_id, range).await?;
    let days = groups.days.into_iter().map(|(date, group)| group.into_figures(Some(date), None));
    Ok(Json(TransportReport {
        totals: groups.totals.into_figures(Some(access.company_id), None),
        days: days.collect(),
        header: load_header(&state, &access, range).await?,
        drivers: build_breakdown(database, groups.drivers, DRIVER_NAMES_SQL).await?,
        vehicles: build_breakdown(database, groups.vehicles, VEHICLE_NAMES_SQL).await?,
        customers: build_breakdown(database, groups.customers, CUSTOMER_NAMES_SQL).await?,
    }))
}
