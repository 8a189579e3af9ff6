use axum::response::Response;
use sea_orm::QueryFilter;
use utoipa_axum::routes;

use super::{ExportFile, Exporter, FormatQuery, build_query};
use crate::access::{Access, can};
use crate::database::build_statement;
use crate::entities::iot::alert;
use crate::exports::layout::ColumnKind::{Instant, Label, Number, Text};
use crate::exports::layout::{Column, Layout};
use crate::http::{ApiResult, ApiRouter, Query, SearchQuery};
use crate::iot::alerts::handlers::AlertFilter;
use crate::iot::devices::queries::DeviceFilter;
use crate::iot::metrics::METRIC_SEARCH_SQL;
use crate::iot::readings::{ReadingFilter, list_series_ids};
use crate::records::select_in_company;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(export_devices))
        .routes(routes!(export_alerts))
        .routes(routes!(export_readings))
}

const DEVICES: Layout = Layout {
    name: "devices",
    columns: &[
        Column("name", Text, "devices.name"),
        Column("type", Label("device_type"), "devices.type"),
        Column("group", Text, "devices.group_name"),
        Column("plot", Text, "plots.name"),
        Column("vehicle", Text, "vehicles.plate"),
        Column("last_seen", Instant, "devices.last_seen"),
        Column("dev_eui", Text, "devices.dev_eui"),
    ],
    clauses: "LEFT JOIN plots ON plots.id = devices.link_id AND devices.link_type = 'plot'
              LEFT JOIN vehicles ON vehicles.id = devices.link_id AND devices.link_type = 'vehicle'
              ORDER BY devices.name, devices.id",
};

#[utoipa::path(
    get,
    path = "/exports/devices",
    tag = "exports",
    params(FormatQuery, SearchQuery, DeviceFilter),
    responses(ExportFile)
)]
async fn export_devices(
    access: Access<can::ReadDevices>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<DeviceFilter>,
) -> ApiResult<Response> {
    let select = filter.select_devices(access.company_id, exporter.state.now());
    let query = build_query(search.apply(select)?);
    exporter.send_table(&access, &DEVICES, query).await
}

const ALERTS: Layout = Layout {
    name: "alerts",
    columns: &[
        Column("opened_at", Instant, "alerts.opened_at"),
        Column("device", Text, "devices.name"),
        Column("metric", Text, "alerts.metric"),
        Column("value", Number, "alerts.value"),
        Column("peak_value", Number, "alerts.peak_value"),
        Column("limit_value", Number, "alerts.limit_value"),
        Column("unit", Text, "alerts.unit"),
        Column("status", Label("alert_state"), "alerts.state"),
        Column("acknowledged_at", Instant, "alerts.acknowledged_at"),
        Column("closed_at", Instant, "alerts.closed_at"),
    ],
    clauses: "JOIN devices ON devices.id = alerts.device_id
              ORDER BY alerts.opened_at DESC, alerts.id DESC",
};

#[utoipa::path(
    get,
    path = "/exports/alerts",
    tag = "exports",
    params(FormatQuery, SearchQuery, AlertFilter),
    responses(ExportFile)
)]
async fn export_alerts(
    access: Access<can::ReadDevices>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<AlertFilter>,
) -> ApiResult<Response> {
    let select =
        select_in_company::<alert::Entity>(access.company_id).filter(filter.into_condition());
    let query = build_query(search.apply_to_text(select, METRIC_SEARCH_SQL)?);
    exporter.send_table(&access, &ALERTS, query).await
}

const READINGS_SQL: &str = "
    SELECT series_id, ts, value FROM readings
    WHERE series_id = ANY($1)
      AND ts BETWEEN coalesce($2::timestamptz, '-infinity') AND coalesce($3::timestamptz, 'infinity')";

/// In the order of the primary key, so that millions of rows need no sort.
const READINGS: Layout = Layout {
    name: "readings",
    columns: &[
        Column("time", Instant, "readings.ts"),
        Column("device", Text, "devices.name"),
        Column("metric", Text, "series.metric"),
        Column("value", Number, "readings.value"),
        Column("unit", Text, "series.unit"),
    ],
    clauses: "JOIN series ON series.id = readings.series_id
              JOIN devices ON devices.id = series.device_id
              ORDER BY readings.series_id, readings.ts",
};

/// Exports readings series by series, each oldest first.
#[utoipa::path(
    get,
    path = "/exports/readings",
    tag = "exports",
    params(FormatQuery, SearchQuery, ReadingFilter),
    responses(ExportFile)
)]
async fn export_readings(
    access: Access<can::ReadDevices>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<ReadingFilter>,
) -> ApiResult<Response> {
    let series_ids = list_series_ids(&exporter.state, access.company_id, &search, &filter).await?;
    let from = filter.from.map(|bound| bound.to_first_instant(access.time_zone));
    let to = filter.to.map(|bound| bound.to_last_instant(access.time_zone));
    let query = build_statement(READINGS_SQL, [series_ids.into(), from.into(), to.into()]);
    exporter.send_table(&access, &READINGS, query).await
}
