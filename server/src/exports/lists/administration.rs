use axum::response::Response;
use utoipa_axum::routes;

use super::{ExportFile, Exporter, FormatQuery, build_query};
use crate::access::{Access, can};
use crate::audit::AuditFilter;
use crate::companies::memberships::MembershipFilter;
use crate::customers::CustomerFilter;
use crate::exports::layout::ColumnKind::{Boolean, Instant, Label, Text};
use crate::exports::layout::{Column, Layout};
use crate::http::{ApiResult, ApiRouter, Query, SearchQuery};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(export_customers))
        .routes(routes!(export_memberships))
        .routes(routes!(export_audit_entries))
}

const CUSTOMERS: Layout = Layout {
    name: "customers",
    columns: &[
        Column("name", Text, "customers.name"),
        Column("tax_id", Text, "customers.tax_id"),
        Column("email", Text, "customers.email"),
        Column("phone", Text, "customers.phone"),
        Column("address", Text, "customers.address"),
    ],
    clauses: "ORDER BY customers.name, customers.id",
};

#[utoipa::path(
    get,
    path = "/exports/customers",
    tag = "exports",
    params(FormatQuery, SearchQuery, CustomerFilter),
    responses(ExportFile)
)]
async fn export_customers(
    access: Access<can::ManageCustomers>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<CustomerFilter>,
) -> ApiResult<Response> {
    let query = build_query(search.apply(filter.build_select(access.company_id))?);
    exporter.send_table(&access, &CUSTOMERS, query).await
}

const MEMBERS: Layout = Layout {
    name: "members",
    columns: &[
        Column("name", Text, "users.display_name"),
        Column("email", Text, "members.email"),
        Column("role", Label("role"), "members.role"),
        Column("status", Label("member_status"), "members.status"),
    ],
    clauses: "LEFT JOIN users ON users.id = members.user_id ORDER BY members.email",
};

#[utoipa::path(
    get,
    path = "/exports/memberships",
    tag = "exports",
    params(FormatQuery, MembershipFilter),
    responses(ExportFile)
)]
async fn export_memberships(
    access: Access<can::ManageMembers>,
    exporter: Exporter,
    Query(filter): Query<MembershipFilter>,
) -> ApiResult<Response> {
    let query = build_query(filter.build_select(access.company_id));
    exporter.send_table(&access, &MEMBERS, query).await
}

/// One line per field, with its old and new value as JSON.
const CHANGES_SQL: &str = r"
    SELECT string_agg(format('%s: %s → %s', key, value -> 'old', value -> 'new'), E'\n' ORDER BY key)
    FROM jsonb_each(audit.diff)";

const AUDIT: Layout = Layout {
    name: "audit",
    columns: &[
        Column("time", Instant, "audit.at"),
        Column("user", Text, "users.display_name"),
        Column("email", Text, "users.email"),
        Column("action", Label("audit_action"), "audit.action"),
        Column("entity", Text, "audit.entity"),
        Column("record", Text, "audit.label"),
        Column("record_id", Text, "audit.entity_id"),
        Column("occurred_at", Instant, "audit.occurred_at"),
        Column("made_offline", Boolean, "audit.made_offline"),
        Column("changes", Text, CHANGES_SQL),
    ],
    clauses: "LEFT JOIN users ON users.id = audit.user_id ORDER BY audit.at DESC, audit.id DESC",
};

#[utoipa::path(
    get,
    path = "/exports/audit",
    tag = "exports",
    params(FormatQuery, AuditFilter),
    responses(ExportFile)
)]
async fn export_audit_entries(
    access: Access<can::ReadAudit>,
    exporter: Exporter,
    Query(filter): Query<AuditFilter>,
) -> ApiResult<Response> {
    let query = build_query(filter.build_select(&access));
    exporter.send_table(&access, &AUDIT, query).await
}
