use axum::response::Response;
use utoipa_axum::routes;

use super::{ExportFile, Exporter, FormatQuery, build_query};
use crate::access::{Access, can};
use crate::audit::AuditFilter;
use crate::companies::memberships::{self, MembershipFilter};
use crate::customers::CustomerFilter;
use crate::exports::layout::ColumnKind::{Boolean, Diff, Instant, Label, Text};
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
    params(FormatQuery, SearchQuery, MembershipFilter),
    responses(ExportFile)
)]
async fn export_memberships(
    access: Access<can::ManageMembers>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<MembershipFilter>,
) -> ApiResult<Response> {
    let select = filter.build_select(access.company_id);
    let query = build_query(search.apply_to_text(select, memberships::SEARCH_TEXT_SQL)?);
    exporter.send_table(&access, &MEMBERS, query).await
}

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
        Column("changes", Diff, "audit.diff"),
    ],
    clauses: "LEFT JOIN users ON users.id = audit.user_id ORDER BY audit.at DESC, audit.id DESC",
};

#[utoipa::path(
    get,
    path = "/exports/audit",
    tag = "exports",
    params(FormatQuery, SearchQuery, AuditFilter),
    responses(ExportFile)
)]
async fn export_audit_entries(
    access: Access<can::ReadAudit>,
    exporter: Exporter,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<AuditFilter>,
) -> ApiResult<Response> {
    let query = build_query(search.apply(filter.build_select(&access))?);
    exporter.send_table(&access, &AUDIT, query).await
}
