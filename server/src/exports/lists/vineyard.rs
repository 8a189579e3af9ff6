use axum::response::Response;
use utoipa_axum::routes;

use super::{ExportFile, ExportFormat, Exporter, FormatQuery, build_query};
use crate::access::{Access, can};
use crate::exports::layout::ColumnKind::{Date, Instant, Label, Number, Outline, Text};
use crate::exports::layout::{Column, Layout};
use crate::exports::writers::write_geojson;
use crate::http::{ApiResult, ApiRouter, Query, SearchQuery};
use crate::tasks::queries::{TaskFilter, select_visible_tasks};
use crate::vineyard::phenology::handlers::PhenologyFilter;
use crate::vineyard::plots::handlers::PlotFilter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(export_plots))
        .routes(routes!(export_phenology_records))
        .routes(routes!(export_tasks))
}

const PLOTS: Layout = Layout {
    name: "plots",
    columns: &[
        Column("name", Text, "plots.name"),
        Column("variety", Text, "plots.variety"),
        Column("area_ha", Number, "plots.area_ha"),
        Column("lat", Number, "plots.lat"),
        Column("lon", Number, "plots.lon"),
        Column("season_start", Date, "plots.season_start"),
        Column("plot_id", Text, "plots.id"),
        Column("geometry", Outline, "plots.geometry"),
    ],
    clauses: "ORDER BY plots.name, plots.id",
};

/// Exports plots, also as GeoJSON.
#[utoipa::path(
    get,
    path = "/exports/plots",
    tag = "exports",
    params(FormatQuery, SearchQuery, PlotFilter),
    responses(ExportFile)
)]
async fn export_plots(
    access: Access<can::UseVineyard>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<PlotFilter>,
) -> ApiResult<Response> {
    let query = build_query(search.apply(filter.build_select(access.company_id))?);
    if exporter.format == ExportFormat::Geojson {
        return exporter.send_rows(&access, &PLOTS, query, write_geojson).await;
    }
    exporter.send_table(&access, &PLOTS, query).await
}

/// Oldest first, so that an import keeps the order of the records of one day.
const PHENOLOGY: Layout = Layout {
    name: "phenology",
    columns: &[
        Column("plot", Text, "plots.name"),
        Column("date", Date, "phenology.date"),
        Column("bbch", Number, "phenology.bbch"),
        Column("percent", Number, "phenology.percent"),
        Column("note", Text, "phenology.note"),
        Column("plot_id", Text, "phenology.plot_id"),
    ],
    clauses: "JOIN plots ON plots.id = phenology.plot_id
              ORDER BY phenology.date, phenology.recorded_at, phenology.id",
};

#[utoipa::path(
    get,
    path = "/exports/phenology",
    tag = "exports",
    params(FormatQuery, SearchQuery, PhenologyFilter),
    responses(ExportFile)
)]
async fn export_phenology_records(
    access: Access<can::UseVineyard>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<PhenologyFilter>,
) -> ApiResult<Response> {
    let query = build_query(search.apply(filter.build_select(access.company_id))?);
    exporter.send_table(&access, &PHENOLOGY, query).await
}

const TASKS: Layout = Layout {
    name: "tasks",
    columns: &[
        Column("due_date", Date, "tasks.due_date"),
        Column("title", Text, "tasks.title"),
        Column("type", Label("task_type"), "tasks.type"),
        Column("status", Label("task_status"), "tasks.status"),
        Column("plot", Text, "plots.name"),
        Column("device", Text, "devices.name"),
        Column(
            "assignee",
            Text,
            "coalesce(nullif(users.display_name, ''), split_part(memberships.email, '@', 1))",
        ),
        Column("done_at", Instant, "tasks.done_at"),
        Column("note", Text, "tasks.note"),
    ],
    clauses: "LEFT JOIN plots ON plots.id = tasks.plot_id
              LEFT JOIN devices ON devices.id = tasks.device_id
              LEFT JOIN memberships ON memberships.id = tasks.assignee_id
              LEFT JOIN users ON users.id = memberships.user_id
              ORDER BY tasks.due_date, tasks.id",
};

#[utoipa::path(
    get,
    path = "/exports/tasks",
    tag = "exports",
    params(FormatQuery, SearchQuery, TaskFilter),
    responses(ExportFile)
)]
async fn export_tasks(
    access: Access<can::UseTasks>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<TaskFilter>,
) -> ApiResult<Response> {
    let query = build_query(search.apply(filter.apply(select_visible_tasks(&access)))?);
    exporter.send_table(&access, &TASKS, query).await
}
