use axum::response::Response;
use sea_orm::{ColumnTrait, QueryFilter, QueryTrait};
use utoipa_axum::routes;

use super::{ExportFile, Exporter, FormatQuery, build_query};
use crate::access::{Access, can};
use crate::entities::traceability::{lot, sample};
use crate::exports::layout::ColumnKind::{Boolean, Date, Instant, Label, Number, Text};
use crate::exports::layout::{Column, Layout};
use crate::http::{ApiResult, ApiRouter, Query, SearchQuery};
use crate::traceability::lots::handlers::FlagFilter;
use crate::traceability::plot_records::PlotRecordFilter;
use crate::traceability::products::handlers::ProductFilter;
use crate::traceability::sprays::handlers::SprayFilter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(export_products))
        .routes(routes!(export_sprays))
        .routes(routes!(export_samples))
        .routes(routes!(export_lots))
}

const PRODUCTS: Layout = Layout {
    name: "products",
    columns: &[
        Column("name", Text, "products.name"),
        Column("authorisation_number", Text, "products.authorisation_number"),
        Column("active_substance", Text, "products.active_substance"),
        Column("usual_dose", Number, "products.usual_dose"),
        Column("dose_unit", Label("dose_unit"), "products.dose_unit"),
        Column("copper_percent", Number, "products.copper_percent"),
        Column("re_entry_hours", Number, "products.re_entry_hours"),
        Column("pre_harvest_days", Number, "products.pre_harvest_days"),
    ],
    clauses: "ORDER BY products.name, products.id",
};

#[utoipa::path(
    get,
    path = "/exports/products",
    tag = "exports",
    params(FormatQuery, SearchQuery, ProductFilter),
    responses(ExportFile)
)]
async fn export_products(
    access: Access<can::UseVineyard>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<ProductFilter>,
) -> ApiResult<Response> {
    let query = build_query(search.apply(filter.build_select(access.company_id))?);
    exporter.send_table(&access, &PRODUCTS, query).await
}

const SPRAYS: Layout = Layout {
name: "sprays",
columns: &[
Column("date", Date, "sprays.date"),
Column("started_at", Instant, "sprays.started_at"),
Column("ended_at", Instant, "sprays.sprayed_at"),
Column("use_type", Label("use_type"), "'surface'"),
Column("product", Text, "product ->> 'name'"),
Column("authorisation_number", Text, "product ->> 'authorisationNumber'"),
Column("active_substance", Text, "product ->> 'activeSubstance'"),
Column("dose", Number, "product ->> 'dose'"),
Column("dose_unit", Label("dose_unit"), "product ->> 'doseUnit'"),
Column("plot", Text, "plot ->> 'plotName'"),
Column("parcel_reference", Text, "plot ->> 'parcelReference'"),
Column("lat", Number, "round(plots.lat::numeric, 6)"),
Column("lon", Number, "round(plots.lon::numeric, 6)"),
Column("treated_area_ha", Number, "plot ->> 'areaHa'"),
Column("crop", Label("crop"), "'grapevine'"),
Column("eppo_code", Text, "'VITVI'"),
Column("bbch", Number, "plot ->> 'bbch'"),
Column("target", Text, "sprays.target"),
Column("operator_name", Text, "sprays.operator_name"),
Column("re_entry_hours", Number, "product ->> 'reEntryHours'"),
Column("pre_harvest_days", Number, "product ->> 'preHarvestDays'"),
Column("note", Text, "sprays.note"),
],
clauses: "CROSS JOIN jsonb_array_elements(sprays.plots) WITH ORDINALITY AS treated (plot, index)
              CROSS JOIN jsonb_array_elements(sprays.products) WITH ORDINALITY AS applied (product, index)
              JOIN plots ON plots.id = (plot ->> 'plotId')::uuid
              ORDER BY sprays.sprayed_at, sprays.id, treated.index, applied.index",
};

/// Exports the spray register: one row per spray, plot and product, with the record fields of
/// Regulation (EU) 2023/564.
#[utoipa::path(
    get,
    path = "/exports/sprays",
    tag = "exports",
    params(FormatQuery, SearchQuery, SprayFilter),
    responses(ExportFile)
)]
async fn export_sprays(
    access: Access<can::UseVineyard>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<SprayFilter>,
) -> ApiResult<Response> {
    let query = build_query(search.apply(filter.build_select(access.company_id))?);
    exporter.send_table(&access, &SPRAYS, query).await
}

const SAMPLES: Layout = Layout {
    name: "samples",
    columns: &[
        Column("date", Date, "samples.date"),
        Column("plot", Text, "plots.name"),
        Column("sugar", Number, "samples.sugar"),
        Column("sugar_unit", Label("sugar_unit"), "samples.sugar_unit"),
        Column("ph", Number, "samples.ph"),
        Column("acidity", Number, "samples.acidity"),
        Column("note", Text, "samples.note"),
    ],
    clauses: "JOIN plots ON plots.id = samples.plot_id ORDER BY samples.date, samples.id",
};

#[utoipa::path(
    get,
    path = "/exports/samples",
    tag = "exports",
    params(FormatQuery, SearchQuery, PlotRecordFilter),
    responses(ExportFile)
)]
async fn export_samples(
    access: Access<can::UseVineyard>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<PlotRecordFilter>,
) -> ApiResult<Response> {
    let query =
        build_query(search.apply(filter.select_records::<sample::Entity>(access.company_id))?);
    exporter.send_table(&access, &SAMPLES, query).await
}

const LOTS: Layout = Layout {
    name: "lots",
    columns: &[
        Column("lot", Text, "lots.code"),
        Column("date", Date, "lots.date"),
        Column("plot", Text, "plots.name"),
        Column("variety", Text, "plots.variety"),
        Column("weight_kg", Number, "lots.weight_kg"),
        Column("sugar", Number, "lots.sugar"),
        Column("sugar_unit", Label("sugar_unit"), "lots.sugar_unit"),
        Column("flagged", Boolean, "lots.flagged"),
        Column("early_harvest_reason", Text, "lots.early_harvest_reason"),
        Column("note", Text, "lots.note"),
    ],
    clauses: "JOIN plots ON plots.id = lots.plot_id ORDER BY lots.date, lots.id",
};

#[utoipa::path(
    get,
    path = "/exports/lots",
    tag = "exports",
    params(FormatQuery, SearchQuery, PlotRecordFilter, FlagFilter),
    responses(ExportFile)
)]
async fn export_lots(
    access: Access<can::UseVineyard>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<PlotRecordFilter>,
    Query(FlagFilter { flagged }): Query<FlagFilter>,
) -> ApiResult<Response> {
    let select = filter
        .select_records::<lot::Entity>(access.company_id)
        .apply_if(flagged, |select, flagged| select.filter(lot::Column::Flagged.eq(flagged)));
    let query = build_query(search.apply(select)?);
    exporter.send_table(&access, &LOTS, query).await
}
