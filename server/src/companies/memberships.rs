//! The admin's management of members.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use sea_orm::{ColumnTrait, PaginatorTrait, QueryFilter, QueryTrait, Select};
use serde::{Deserialize, Serialize};
use serde_with::rust::unwrap_or_skip;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::directory::{BY_EMAIL, MemberNames, select_memberships};
use super::invitations::queue_invitation_mail;
use super::lock_company;
use crate::access::{Access, Member, Permission, can};
use crate::entities::audit_entry::EntityKind;
use crate::entities::membership::{self, Column, MembershipStatus, Role};
use crate::http::{
    ApiError, ApiResult, ApiRouter, Created, EmailAddress, ListQuery, Paginated, Path, Query,
    SearchQuery, apply_change, paginate,
};
use crate::live::{Audience, Signal};
use crate::records::{find_record, lock_record, require_not_deleted};
use crate::state::AppState;
use crate::write::{Audited, BeginOutcome, Write, WriteMetadata, WriteRequest};

pub const SEARCH_TEXT_SQL: &str = "normalize_text(concat_ws(' ', email,
    (SELECT display_name FROM users WHERE users.id = user_id)))";
const MIN_RESEND_INTERVAL: TimeDelta = TimeDelta::minutes(1);

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_memberships, invite_member))
        .routes(routes!(get_membership, update_membership, revoke_invitation))
        .routes(routes!(resend_invitation))
}

impl Audited for membership::Model {
    const ENTITY: EntityKind = EntityKind::Membership;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.email.clone()
    }

    fn get_audience(&self) -> Audience {
        Audience::PermissionOrOwner {
            permission: Permission::ReadDirectory,
            owner_membership_id: self.id,
            owner_permission: Permission::ReadCompany,
        }
    }

    fn is_soft_deleted(&self) -> bool {
        self.deleted
    }
}

#[derive(Serialize, ToSchema)]
struct Membership {
    #[serde(flatten)]
    fields: membership::Model,
    name: String,
}

async fn load_membership(state: &AppState, member: &Member, id: Uuid) -> ApiResult<Membership> {
    let fields = find_record::<membership::Entity>(&state.database, member.company_id, id).await?;
    let names = MemberNames::load(&state.database, std::slice::from_ref(&fields)).await?;
    Ok(Membership { name: names.get_name(&fields), fields })
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct MembershipFilter {
    email: Option<String>,
    user_id: Option<Uuid>,
    role: Option<Role>,
    status: Option<MembershipStatus>,
}

impl MembershipFilter {
    pub fn build_select(self, company_id: Uuid) -> Select<membership::Entity> {
        select_memberships(company_id)
            .apply_if(self.email, |select, email| {
                select.filter(Column::Email.eq(email.trim().to_lowercase()))
            })
            .apply_if(self.user_id, |select, value| select.filter(Column::UserId.eq(value)))
            .apply_if(self.role, |select, role| select.filter(Column::Role.eq(role)))
            .apply_if(self.status, |select, status| select.filter(Column::Status.eq(status)))
    }
}

#[utoipa::path(get, path = "/memberships", tag = "memberships", params(ListQuery, SearchQuery, MembershipFilter), responses((status = 200, body = Paginated<Membership>)))]
async fn list_memberships(
    State(state): State<AppState>,
    access: Access<can::ManageMembers>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<MembershipFilter>,
) -> ApiResult<Json<Paginated<Membership>>> {
    let select = search.apply_to_text(filter.build_select(access.company_id), SEARCH_TEXT_SQL)?;
    let page = paginate(&state.database, select, BY_EMAIL, &list).await?;
    let names = MemberNames::load(&state.database, &page.items).await?;
    Ok(Json(page.map_items(|fields| Membership { name: names.get_name(&fields), fields })))
}

#[utoipa::path(get, path = "/memberships/{id}", tag = "memberships", responses((status = 200, body = Membership)))]
async fn get_membership(
    State(state): State<AppState>,
    access: Access<can::ManageMembers>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Membership>> {
    let Membership { fields, name } = load_membership(&state, &access, id).await?;
    Ok(Json(Membership { fields: require_not_deleted(fields)?, name }))
}

#[derive(Deserialize, Validate, ToSchema)]
struct NewMembership {
    id: Option<Uuid>,
    email: EmailAddress,
    role: Role,
}

/// Invites an address by e-mail. An address that is invited or a member gives 409 `already_member`.
#[utoipa::path(post, path = "/memberships", tag = "memberships", request_body = NewMembership, responses((status = 201, body = Membership)))]
async fn invite_member(
    State(state): State<AppState>,
    access: Access<can::ManageMembers>,
    WriteRequest(metadata, body): WriteRequest<NewMembership>,
) -> ApiResult<Created<Membership>> {
    let id = body.id.unwrap_or_else(Uuid::now_v7);
    let mut write = match Write::begin(&state, &access, metadata, id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => return load_membership(&state, &access, id).await.map(Created),
    };
    let now = state.now();
    let membership = membership::Model {
        id,
        company_id: access.company_id,
        user_id: None,
        email: body.email.into(),
        role: body.role,
        status: MembershipStatus::Invited,
        deleted: false,
        invited_at: Some(now),
        created_at: now,
    };
    let membership = write.insert(membership).await?;
    queue_invitation_mail(&mut write, &access, &membership).await?;
    write.commit().await?;
    load_membership(&state, &access, id).await.map(Created)
}

#[derive(Deserialize, Validate, ToSchema)]
struct MembershipChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    role: Option<Role>,
    /// `active` or `disabled`. Only the invited user can activate an invitation.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    status: Option<MembershipStatus>,
}

/// Changes a role, or deactivates or reactivates a member. Removing the last admin gives 409 `last_admin`.
#[utoipa::path(patch, path = "/memberships/{id}", tag = "memberships", request_body = MembershipChanges, responses((status = 200, body = Membership)))]
async fn update_membership(
    State(state): State<AppState>,
    access: Access<can::ManageMembers>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<MembershipChanges>,
) -> ApiResult<Json<Membership>> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        lock_company(&write).await?;
        let old = require_not_deleted(lock_record::<membership::Entity>(&write, id).await?)?;
        let mut membership = old.clone();
        apply_change(&mut membership.role, changes.role);
        apply_change(&mut membership.status, changes.status);
        check_status(&membership)?;

        write.update(&old, membership).await?;
        require_active_admin(&write).await?;
        if old.user_id.is_some() {
            write.publish(Signal::Revalidate { user_id: old.user_id });
        }
        write.commit().await?;
    }
    load_membership(&state, &access, id).await.map(Json)
}

fn check_status(membership: &membership::Model) -> ApiResult<()> {
    match (membership.status, membership.user_id) {
        (MembershipStatus::Active, None) => Err(ApiError::conflict(
            "invitation_not_accepted",
            "status cannot be active before the invitation is accepted",
        )),
        (MembershipStatus::Invited, Some(_)) => Err(build_accepted_error()),
        _ => Ok(()),
    }
}

fn build_accepted_error() -> ApiError {
    ApiError::conflict("invitation_accepted", "the membership is not a pending invitation")
}

/// The caller must hold the company lock.
async fn require_active_admin(write: &Write) -> ApiResult<()> {
    let admin_count = select_memberships(write.company_id)
        .filter(Column::Role.eq(Role::Admin))
        .filter(Column::Status.eq(MembershipStatus::Active))
        .count(&write.transaction)
        .await?;
    if admin_count == 0 {
        return Err(ApiError::conflict("last_admin", "a company needs at least one active admin"));
    }
    Ok(())
}

/// Revokes an invitation. A member who has joined can only be deactivated.
#[utoipa::path(delete, path = "/memberships/{id}", tag = "memberships", responses((status = 204)))]
async fn revoke_invitation(
    State(state): State<AppState>,
    access: Access<can::ManageMembers>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = lock_record::<membership::Entity>(&write, id).await?;
        if old.user_id.is_some() {
            return Err(build_accepted_error());
        }
        write
            .update(
                &old,
                membership::Model {
                    deleted: true,
                    status: MembershipStatus::Disabled,
                    ..old.clone()
                },
            )
            .await?;
        write.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Sends a pending invitation again, at most once a minute.
#[utoipa::path(post, path = "/memberships/{id}/resend", tag = "memberships", responses((status = 200, body = Membership)))]
async fn resend_invitation(
    State(state): State<AppState>,
    access: Access<can::ManageMembers>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<Json<Membership>> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = require_not_deleted(lock_record::<membership::Entity>(&write, id).await?)?;
        let (MembershipStatus::Invited, Some(invited_at)) = (old.status, old.invited_at) else {
            return Err(build_accepted_error());
        };
        let now = state.now();
        let remaining = invited_at + MIN_RESEND_INTERVAL - now;
        if remaining > TimeDelta::zero() {
            return Err(ApiError::rate_limited(
                "the invitation was sent less than a minute ago",
                remaining.num_seconds().unsigned_abs() + 1,
            ));
        }
        let membership =
            write.update(&old, membership::Model { invited_at: Some(now), ..old.clone() }).await?;
        queue_invitation_mail(&mut write, &access, &membership).await?;
        write.commit().await?;
    }
    load_membership(&state, &access, id).await.map(Json)
}
