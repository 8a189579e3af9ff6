//! Resolves a session token to its user and membership. Nothing is cached, so a revocation
//! applies to the next request.

use chrono::TimeDelta;
use chrono_tz::Tz;
use sea_orm::{ColumnTrait, EntityTrait, FromQueryResult, QueryFilter};
use uuid::Uuid;

use super::Permission;
use crate::entities::company::Modules;
use crate::entities::membership::Role;
use crate::entities::session;
use crate::http::{ApiError, ApiResult};
use crate::secrets::hash_secret;
use crate::state::AppState;
use crate::time::Timestamp;

/// Counted from the last use.
pub const SESSION_LIFETIME: TimeDelta = TimeDelta::days(90);
const SESSION_EXTENSION_INTERVAL: TimeDelta = TimeDelta::hours(1);

/// A signed-in user, for routes that belong to no company.
#[derive(Clone, PartialEq)]
pub struct CurrentUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub email: String,
    pub locale: String,
}

/// A signed-in user with an active membership.
#[derive(Clone, PartialEq)]
pub struct Member {
    pub user: CurrentUser,
    pub membership_id: Uuid,
    pub company_id: Uuid,
    pub role: Role,
    pub modules: Modules,
    pub time_zone: Tz,
}

impl Member {
    pub fn has_permission(&self, permission: Permission) -> bool {
        permission.is_granted(self.role, &self.modules)
    }

    pub fn require_permission(&self, permission: Permission) -> ApiResult<()> {
        if self.has_permission(permission) {
            Ok(())
        } else if permission.get_roles().contains(&self.role) {
            Err(ApiError::forbidden(
                "module_disabled",
                format!(
                    "{permission:?} requires one of the modules {:?}",
                    permission.get_modules()
                ),
            ))
        } else {
            Err(ApiError::forbidden(
                "role_forbidden",
                format!("role {:?} lacks {permission:?}", self.role),
            ))
        }
    }
}

#[derive(FromQueryResult)]
struct AccessRow {
    session_id: Uuid,
    last_used_at: Timestamp,
    user_id: Uuid,
    email: String,
    locale: String,
    membership_id: Option<Uuid>,
    role: Option<Role>,
    modules: Option<Modules>,
    time_zone: Option<String>,
}

impl AccessRow {
    fn to_user(&self) -> CurrentUser {
        CurrentUser {
            id: self.user_id,
            session_id: self.session_id,
            email: self.email.clone(),
            locale: self.locale.clone(),
        }
    }

    fn into_member(self, company_id: Uuid) -> Option<Member> {
        Some(Member {
            user: self.to_user(),
            membership_id: self.membership_id?,
            company_id,
            role: self.role?,
            modules: self.modules?,
            time_zone: self.time_zone?.parse().ok()?,
        })
    }
}

/// The scope is the company id.
pub const SESSION_TOKEN_SQL: &str = "
    SELECT sessions.id AS session_id, sessions.last_used_at, users.id AS user_id, users.email,
           users.locale, memberships.id AS membership_id, memberships.role, companies.modules,
           companies.time_zone
    FROM sessions
    JOIN users ON users.id = sessions.user_id
    LEFT JOIN memberships ON memberships.user_id = users.id AND memberships.company_id = lookup.scope::uuid
                         AND memberships.status = 'active'
    LEFT JOIN companies ON companies.id = memberships.company_id
    WHERE sessions.token_hash = lookup.token_hash";

async fn load_access(
    state: &AppState,
    token: Option<&str>,
    company_id: Option<Uuid>,
) -> ApiResult<AccessRow> {
    let build_refusal = || {
        ApiError::unauthorized("unauthenticated", "the bearer token is missing, unknown or expired")
    };
    let token_hash = hash_secret(token.ok_or_else(build_refusal)?);
    let now = state.now();
    let row = state
        .session_lookup
        .find_row::<AccessRow>(token_hash, company_id.unwrap_or_default().to_string())
        .await?
        .filter(|row| now - row.last_used_at < SESSION_LIFETIME)
        .ok_or_else(build_refusal)?;

    if now - row.last_used_at > SESSION_EXTENSION_INTERVAL {
        session::Entity::update_many()
            .col_expr(session::Column::LastUsedAt, now.into())
            .filter(session::Column::Id.eq(row.session_id))
            .exec(&state.database)
            .await?;
    }
    Ok(row)
}

pub async fn resolve_user(state: &AppState, token: Option<&str>) -> ApiResult<CurrentUser> {
    Ok(load_access(state, token, None).await?.to_user())
}

/// Fails with 401 without a valid session, and with 403 without an active membership.
pub async fn resolve_member(
    state: &AppState,
    token: Option<&str>,
    company_id: Option<Uuid>,
) -> ApiResult<Member> {
    let row = load_access(state, token, company_id).await?;
    let company_id = company_id.ok_or_else(|| {
        ApiError::forbidden("company_required", "the X-Company-Id header is missing or not a UUID")
    })?;
    row.into_member(company_id).ok_or_else(|| {
        ApiError::forbidden(
            "not_a_member",
            format!("the user has no active membership in company {company_id}"),
        )
    })
}
