use axum::response::Response;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::routes;
use uuid::Uuid;

use super::{ExportFile, ExportFormat, Exporter, FormatQuery, build_query};
use crate::access::{Access, can};
use crate::entities::transport::{driver, trip, vehicle};
use crate::exports::layout::ColumnKind::{Boolean, Date, Instant, Label, Number, Text};
use crate::exports::layout::{Column, Layout};
use crate::exports::writers::write_gpx;
use crate::http::{ApiResult, ApiRouter, Query, SearchQuery};
use crate::transport::fleet::FleetFilter;
use crate::transport::positions::handlers::select_track;
use crate::transport::stops::queries::StopFilter;
use crate::transport::trips::filter::{TripFilter, build_trip_matcher};
use crate::transport::visibility::find_visible_trip;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(export_vehicles))
        .routes(routes!(export_drivers))
        .routes(routes!(export_trips))
        .routes(routes!(export_stops))
        .routes(routes!(export_positions))
}

const VEHICLES: Layout = Layout {
    name: "vehicles",
    columns: &[
        Column("plate", Text, "vehicles.plate"),
        Column("type", Text, "vehicles.kind"),
        Column("capacity_kg", Number, "nullif(vehicles.capacity_kg, 0)"),
        Column("inspection_expiry_date", Date, "vehicles.inspection_expiry_date"),
        Column("active", Boolean, "vehicles.active"),
    ],
    clauses: "ORDER BY vehicles.plate, vehicles.id",
};

#[utoipa::path(
    get,
    path = "/exports/vehicles",
    tag = "exports",
    params(FormatQuery, SearchQuery, FleetFilter),
    responses(ExportFile)
)]
async fn export_vehicles(
    access: Access<can::ManageTransport>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<FleetFilter>,
) -> ApiResult<Response> {
    let select = filter.build_select::<vehicle::Entity>(access.company_id, trip::Column::VehicleId);
    let query = build_query(search.apply(select)?);
    exporter.send_table(&access, &VEHICLES, query).await
}

const DRIVERS: Layout = Layout {
    name: "drivers",
    columns: &[
        Column("name", Text, "drivers.name"),
        Column("phone", Text, "drivers.phone"),
        Column("licence_no", Text, "drivers.licence_no"),
        Column("licence_expiry_date", Date, "drivers.licence_expiry_date"),
        Column("active", Boolean, "drivers.active"),
    ],
    clauses: "ORDER BY drivers.name, drivers.id",
};

#[utoipa::path(
    get,
    path = "/exports/drivers",
    tag = "exports",
    params(FormatQuery, SearchQuery, FleetFilter),
    responses(ExportFile)
)]
async fn export_drivers(
    access: Access<can::ManageTransport>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<FleetFilter>,
) -> ApiResult<Response> {
    let select = filter.build_select::<driver::Entity>(access.company_id, trip::Column::DriverId);
    let query = build_query(search.apply(select)?);
    exporter.send_table(&access, &DRIVERS, query).await
}

const TRIPS: Layout = Layout {
    name: "trips",
    columns: &[
        Column("date", Date, "trips.planned_date"),
        Column("status", Label("trip_status"), "trips.status"),
        Column("vehicle", Text, "vehicles.plate"),
        Column("driver", Text, "drivers.name"),
        Column("customer", Text, "customers.name"),
        Column("started_at", Instant, "trips.started_at"),
        Column("ended_at", Instant, "trips.ended_at"),
        Column("distance_km", Number, "round(trips.distance_m / 10) / 100"),
        Column("stop_count", Number, "stop_counts.total"),
        Column("delivered_count", Number, "stop_counts.delivered"),
        Column("failed_count", Number, "stop_counts.failed"),
        Column("note", Text, "trips.note"),
        Column("trip_id", Text, "trips.id"),
    ],
    clauses: "JOIN vehicles ON vehicles.id = trips.vehicle_id
              JOIN drivers ON drivers.id = trips.driver_id
              LEFT JOIN customers ON customers.id = trips.customer_id
              CROSS JOIN LATERAL (
                  SELECT count(*) AS total,
                         count(*) FILTER (WHERE status = 'delivered') AS delivered,
                         count(*) FILTER (WHERE status = 'failed') AS failed
                  FROM stops WHERE trip_id = trips.id AND NOT deleted
              ) AS stop_counts
              ORDER BY trips.sort_time, trips.id",
};

/// Exports trips, the earliest first; a driver gets only their own.
#[utoipa::path(
    get,
    path = "/exports/trips",
    tag = "exports",
    params(FormatQuery, SearchQuery, TripFilter),
    responses(ExportFile)
)]
async fn export_trips(
    access: Access<can::UseTrips>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<TripFilter>,
) -> ApiResult<Response> {
    let query =
        build_query(build_trip_matcher(&access, &search)?.apply(filter.build_select(&access)));
    exporter.send_table(&access, &TRIPS, query).await
}

const STOPS: Layout = Layout {
    name: "stops",
    columns: &[
        Column("date", Date, "trips.planned_date"),
        Column("vehicle", Text, "vehicles.plate"),
        Column("driver", Text, "drivers.name"),
        Column("seq", Number, "stops.seq"),
        Column("type", Label("stop_kind"), "stops.kind"),
        Column("customer", Text, "customers.name"),
        Column("address", Text, "stops.address"),
        Column("lat", Number, "stops.lat"),
        Column("lon", Number, "stops.lon"),
        Column("load_kg", Number, "stops.load_kg"),
        Column("status", Label("stop_status"), "stops.status"),
        Column("fail_reason", Text, "stops.fail_reason"),
        Column("recipient_name", Text, "stops.recipient_name"),
        Column("arrived_at", Instant, "stops.arrived_at"),
        Column("completed_at", Instant, "stops.completed_at"),
        Column("note", Text, "stops.note"),
        Column("trip_id", Text, "stops.trip_id"),
    ],
    clauses: "JOIN trips ON trips.id = stops.trip_id
              JOIN vehicles ON vehicles.id = trips.vehicle_id
              JOIN drivers ON drivers.id = trips.driver_id
              LEFT JOIN customers ON customers.id = coalesce(stops.customer_id, trips.customer_id)
              ORDER BY trips.sort_time, trips.id, stops.seq",
};

#[utoipa::path(
    get,
    path = "/exports/stops",
    tag = "exports",
    params(FormatQuery, SearchQuery, StopFilter),
    responses(ExportFile)
)]
async fn export_stops(
    access: Access<can::UseTrips>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<StopFilter>,
) -> ApiResult<Response> {
    let query = build_query(search.apply(filter.build_select(&access))?);
    exporter.send_table(&access, &STOPS, query).await
}

const TRACK: Layout = Layout {
    name: "track",
    columns: &[
        Column("time", Instant, "track.ts"),
        Column("lat", Number, "track.lat"),
        Column("lon", Number, "track.lon"),
        Column("speed", Number, "track.speed"),
    ],
    clauses: "ORDER BY track.ts",
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct TrackQuery {
    trip_id: Uuid,
}

/// Exports a trip's full track, also as GPX.
#[utoipa::path(
    get,
    path = "/exports/positions",
    tag = "exports",
    params(FormatQuery, TrackQuery),
    responses(ExportFile)
)]
async fn export_positions(
    access: Access<can::UseTrips>,
    exporter: Exporter,
    Query(TrackQuery { trip_id }): Query<TrackQuery>,
) -> ApiResult<Response> {
    let trip = find_visible_trip(&exporter.state.database, &access, trip_id).await?;
    let query = build_query(select_track(trip.id));
    if exporter.format == ExportFormat::Gpx {
        return exporter
            .send_rows(&access, &TRACK, query, move |rows, output| {
                write_gpx(rows, output, &trip.label)
            })
            .await;
    }
    exporter.send_table(&access, &TRACK, query).await
}
