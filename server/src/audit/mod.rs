//! The read side of the audit log. Entries are written by `crate::write`.

mod names;

use std::collections::BTreeMap;

use axum::Json;
use axum::extract::State;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, Condition, Order, QueryFilter, QueryTrait, Select};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Access, Member, can};
use crate::entities::audit_entry::{self, AuditAction, Column, EntityKind};
use crate::http::{ApiResult, ApiRouter, ListQuery, Paginated, Query, SearchQuery, SortKey};
use crate::records::select_in_company;
use crate::state::AppState;
use crate::time::{TimeBound, Timestamp};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_audit_entries))
}

const NEWEST_FIRST: SortKey<audit_entry::Entity, Timestamp> =
    SortKey { column: Column::At, order: Order::Desc, get_position: |entry| (entry.at, entry.id) };

#[derive(Serialize, ToSchema)]
struct AuditEntry {
    #[serde(flatten)]
    fields: audit_entry::Model,
    /// The current names of `userId`, `parentId` and the records that `diff` refers to, by id.
    names: BTreeMap<Uuid, String>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct AuditFilter {
    entity: Option<EntityKind>,
    entity_id: Option<Uuid>,
    /// `true` also selects the entries whose `parentId` is `entityId`.
    #[serde(default)]
    include_children: bool,
    user_id: Option<Uuid>,
    action: Option<AuditAction>,
    /// Inclusive lower bound of `at`: Unix milliseconds, or a date in the company's time zone.
    #[param(value_type = Option<String>)]
    from: Option<TimeBound>,
    /// Inclusive upper bound of `at`, in the same forms.
    #[param(value_type = Option<String>)]
    to: Option<TimeBound>,
}

/// A prepared statement's generic plan uses the partial index of deletions only for a constant.
fn has_action(action: AuditAction) -> Expr {
    Expr::cust_with_expr("action = $1", Expr::Constant(action.into()))
}

impl AuditFilter {
    pub fn build_select(self, member: &Member) -> Select<audit_entry::Entity> {
        let from = self.from.map(|bound| bound.to_first_instant(member.time_zone));
        let to = self.to.map(|bound| bound.to_last_instant(member.time_zone));
        select_in_company(member.company_id)
            .apply_if(self.entity, |select, entity| select.filter(Column::Entity.eq(entity)))
            .apply_if(self.entity_id, |select, id| {
                let is_child = self.include_children.then(|| Column::ParentId.eq(id));
                select.filter(Condition::any().add(Column::EntityId.eq(id)).add_option(is_child))
            })
            .apply_if(self.user_id, |select, id| select.filter(Column::UserId.eq(id)))
            .apply_if(self.action, |select, action| select.filter(has_action(action)))
            .apply_if(from, |select, from| select.filter(Column::At.gte(from)))
            .apply_if(to, |select, to| select.filter(Column::At.lte(to)))
    }
}

/// Lists audit entries, newest first. `search` covers the label.
#[utoipa::path(get, path = "/audit", tag = "audit", params(ListQuery, SearchQuery, AuditFilter), responses((status = 200, body = Paginated<AuditEntry>)))]
async fn list_audit_entries(
    State(state): State<AppState>,
    access: Access<can::ReadAudit>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<AuditFilter>,
) -> ApiResult<Json<Paginated<AuditEntry>>> {
    let select = filter.build_select(&access);
    let page = search.paginate(&state.database, select, NEWEST_FIRST, &list).await?;
    let names = names::load_names(&state.database, access.company_id, &page.items).await?;
    Ok(Json(page.map_items(|fields| {
        AuditEntry {
            names: names::list_referenced_ids(&fields)
                .filter_map(|id| Some((id, names.get(&id)?.clone())))
                .collect(),
            fields,
        }
    })))
}
