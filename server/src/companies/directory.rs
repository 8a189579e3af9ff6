//! Read-only views of memberships, for assignment and for other modules.

use std::collections::HashMap;

use axum::Json;
use axum::extract::State;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, Order, QueryFilter, QueryTrait, Select};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Access, Member, Permission, can};
use crate::entities::membership::{self, MembershipStatus, Role};
use crate::entities::user;
use crate::http::{
    ApiError, ApiResult, ApiRouter, ListQuery, Paginated, Query, SearchQuery, SortKey, paginate,
};
use crate::records::select_in_company;
use crate::state::AppState;
use crate::time::Timestamp;
use crate::write::Write;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_directory))
}

pub const BY_EMAIL: SortKey<membership::Entity, String> = SortKey {
    column: membership::Column::Email,
    order: Order::Asc,
    get_position: |membership| (membership.email.clone(), membership.id),
};

/// A cursor holds the sort value, so the directory must not be sorted by address.
const BY_CREATION: SortKey<membership::Entity, Timestamp> = SortKey {
    column: membership::Column::CreatedAt,
    order: Order::Asc,
    get_position: |membership| (membership.created_at, membership.id),
};

pub fn select_memberships(company_id: Uuid) -> Select<membership::Entity> {
    select_in_company(company_id).filter(Expr::cust("NOT deleted"))
}

pub async fn find_active_memberships(
    database: &impl ConnectionTrait,
    user_id: Uuid,
) -> ApiResult<Vec<membership::Model>> {
    Ok(membership::Entity::find()
        .filter(membership::Column::UserId.eq(user_id))
        .filter(membership::Column::Status.eq(MembershipStatus::Active))
        .all(database)
        .await?)
}

/// Returns `display_name`, or the local part of `email` for a user who has entered no name.
pub fn get_display_name(display_name: &str, email: &str) -> String {
    match display_name {
        "" => email.split('@').next().unwrap_or(email).to_owned(),
        name => name.to_owned(),
    }
}

pub async fn load_user_name(write: &Write, member: &Member) -> ApiResult<String> {
    let user = user::Entity::find_by_id(member.user.id).one(&write.transaction).await?;
    let display_name = user.map(|user| user.display_name).unwrap_or_default();
    Ok(get_display_name(&display_name, &member.user.email))
}

/// Display names by user id.
pub struct MemberNames(HashMap<Uuid, String>);

impl MemberNames {
    pub async fn load(
        database: &impl ConnectionTrait,
        memberships: &[membership::Model],
    ) -> ApiResult<Self> {
        let user_ids: Vec<_> =
            memberships.iter().filter_map(|membership| membership.user_id).collect();
        let users =
            user::Entity::find().filter(user::Column::Id.eq_any(user_ids)).all(database).await?;
        Ok(Self(users.into_iter().map(|user| (user.id, user.display_name)).collect()))
    }

    pub fn get_name(&self, membership: &membership::Model) -> String {
        let display_name = membership.user_id.and_then(|user_id| self.0.get(&user_id));
        get_display_name(display_name.map_or("", String::as_str), &membership.email)
    }
}

/// Fails with 422 on `field` unless the membership is invited or active and its role can hold `permission`.
pub async fn require_assignable_member(
    write: &Write,
    field: &str,
    membership_id: Uuid,
    permission: Permission,
) -> ApiResult<membership::Model> {
    let membership = select_memberships(write.company_id)
        .filter(membership::Column::Id.eq(membership_id))
        .one(&write.transaction)
        .await?
        .ok_or_else(|| ApiError::invalid_field(field, "not_found"))?;
    if membership.status == MembershipStatus::Disabled
        || !permission.get_roles().contains(&membership.role)
    {
        return Err(ApiError::invalid_field(field, "not_assignable"));
    }
    Ok(membership)
}

#[derive(Serialize, ToSchema)]
struct DirectoryEntry {
    /// The membership id.
    id: Uuid,
    name: String,
    role: Role,
    status: MembershipStatus,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct DirectoryFilter {
    role: Option<Role>,
    status: Option<MembershipStatus>,
}

/// The normalized result of `get_display_name`.
const NAME_SEARCH_SQL: &str = "normalize_text(coalesce(
    (SELECT nullif(display_name, '') FROM users WHERE users.id = user_id), split_part(email, '@', 1)))";

/// Lists members without their addresses. Deactivated members stay listed, because old records name them.
#[utoipa::path(get, path = "/directory", tag = "memberships", params(ListQuery, SearchQuery, DirectoryFilter), responses((status = 200, body = Paginated<DirectoryEntry>)))]
async fn list_directory(
    State(state): State<AppState>,
    access: Access<can::ReadDirectory>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<DirectoryFilter>,
) -> ApiResult<Json<Paginated<DirectoryEntry>>> {
    let select = search
        .apply_to_text(select_memberships(access.company_id), NAME_SEARCH_SQL)?
        .apply_if(filter.role, |select, role| select.filter(membership::Column::Role.eq(role)))
        .apply_if(filter.status, |select, value| {
            select.filter(membership::Column::Status.eq(value))
        });
    let page = paginate(&state.database, select, BY_CREATION, &list).await?;
    let names = MemberNames::load(&state.database, &page.items).await?;
    Ok(Json(page.map_items(|membership| DirectoryEntry {
        id: membership.id,
        name: names.get_name(&membership),
        role: membership.role,
        status: membership.status,
    })))
}
