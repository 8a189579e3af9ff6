use chrono::{NaiveDate, NaiveDateTime};
use sea_orm::sea_query::{Expr, SelectStatement, UnionType};
use sea_orm::{
    ColumnTrait, Condition, EntityTrait, Order, QueryFilter, QuerySelect, QueryTrait, Select, Value,
};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::access::{Member, Permission};
use crate::entities::transport::stop;
use crate::entities::transport::trip::{Column, Entity as Trips, TripStatus};
use crate::http::{ApiResult, Matcher, SearchQuery, SortKey};
use crate::transport::stops::select_stops;
use crate::transport::visibility::select_visible_trips;

/// A literal, so that the planner matches it to the partial index of open trips.
pub const IS_OPEN_SQL: &str = "trips.status IN ('planned', 'in_progress')";

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TripFilter {
    status: Option<TripStatus>,
    /// `true` keeps planned and in-progress trips, `false` completed and cancelled ones.
    open: Option<bool>,
    /// Matches the customer of the trip or of any of its stops.
    customer_id: Option<Uuid>,
    vehicle_id: Option<Uuid>,
    driver_id: Option<Uuid>,
    driver_membership_id: Option<Uuid>,
    planned_date: Option<NaiveDate>,
    /// Inclusive lower bound of `plannedDate`.
    from: Option<NaiveDate>,
    /// Inclusive upper bound of `plannedDate`.
    to: Option<NaiveDate>,
    /// Keeps open trips and trips whose `plannedDate` is on or after this date.
    open_or_planned_since: Option<NaiveDate>,
    /// `true` lists the latest trips first.
    #[serde(default)]
    descending: bool,
}

fn select_column<E: EntityTrait>(select: Select<E>, column: E::Column) -> SelectStatement {
    select.select_only().column(column).into_query()
}

// The date conditions use `sort_time`, so that one index serves both the filter and the order.
fn is_planned_since(date: NaiveDate) -> Expr {
    Expr::cust_with_values("sort_time >= $1", [date])
}

fn is_planned_until(date: NaiveDate) -> Expr {
    Expr::cust_with_values("sort_time < $1 + 1", [date])
}

/// The second condition is redundant; it lets the index scan skip the company's history.
fn is_open_or_planned_since(company_id: Uuid, date: NaiveDate) -> Expr {
    let sql = format!(
        "({IS_OPEN_SQL} OR sort_time >= $2) AND sort_time >= least($2, (
             SELECT min(sort_time) FROM trips WHERE company_id = $1 AND {IS_OPEN_SQL}))"
    );
    Expr::cust_with_values(sql, [Value::from(company_id), Value::from(date)])
}

impl TripFilter {
    pub fn get_sort_key(&self) -> SortKey<Trips, NaiveDateTime> {
        SortKey {
            column: Column::SortTime,
            order: if self.descending { Order::Desc } else { Order::Asc },
            get_position: |trip| (trip.sort_time, trip.id),
        }
    }

    pub fn build_select(&self, member: &Member) -> Select<Trips> {
        let is_open = || Condition::any().add(Expr::cust(IS_OPEN_SQL));
        let condition = Condition::all()
            .add_option(self.status.map(|status| Column::Status.eq(status)))
            .add_option(self.open.map(|open| if open { is_open() } else { is_open().not() }))
            .add_option(self.customer_id.map(|id| has_customer(member.company_id, id)))
            .add_option(self.vehicle_id.map(|id| Column::VehicleId.eq(id)))
            .add_option(self.driver_id.map(|id| Column::DriverId.eq(id)))
            .add_option(self.driver_membership_id.map(|id| Column::DriverMembershipId.eq(id)))
            .add_option(self.planned_date.map(is_planned_since))
            .add_option(self.planned_date.map(is_planned_until))
            .add_option(self.from.map(is_planned_since))
            .add_option(self.to.map(is_planned_until))
            .add_option(
                self.open_or_planned_since
                    .map(|date| is_open_or_planned_since(member.company_id, date)),
            );
        select_visible_trips(member).filter(condition)
    }
}

/// A union lets each side use its index, which an `OR` with a subquery does not.
pub fn has_customer(company_id: Uuid, customer_id: Uuid) -> Expr {
    let stops = select_stops(company_id).filter(stop::Column::CustomerId.eq(customer_id));
    let mut trip_ids =
        select_column(Trips::find().filter(Column::CustomerId.eq(customer_id)), Column::Id);
    trip_ids.union(UnionType::All, select_column(stops, stop::Column::TripId));
    Column::Id.in_subquery(trip_ids)
}

/// Matches the trips whose vehicle, driver, customer or one of whose stops matches `search`.
/// For a member who may not read customers, a customer matches by name only.
pub fn build_trip_matcher(member: &Member, search: &SearchQuery) -> ApiResult<Matcher> {
    let customer_text = if member.has_permission(Permission::ManageCustomers) {
        "customers.search_text"
    } else {
        r#"normalize_text(customers.name COLLATE "default")"#
    };
    let texts_sql = format!(
        "SELECT trip_id, company_id, search_text, search_text FROM stops WHERE NOT deleted
         UNION ALL
         SELECT trips.id, customers.company_id, search_text, {customer_text}
         FROM trips JOIN customers ON customers.id = customer_id WHERE NOT deleted
         UNION ALL
         SELECT trip_id, customers.company_id, customers.search_text, {customer_text}
         FROM stops JOIN customers ON customers.id = customer_id
         WHERE NOT stops.deleted AND NOT customers.deleted
         UNION ALL
         SELECT trips.id, vehicles.company_id, search_text, search_text
         FROM trips JOIN vehicles ON vehicles.id = vehicle_id
         UNION ALL
         SELECT trips.id, drivers.company_id, search_text, search_text
         FROM trips JOIN drivers ON drivers.id = driver_id"
    );
    search.build_related_matcher(member.company_id, "trips", &texts_sql)
}
