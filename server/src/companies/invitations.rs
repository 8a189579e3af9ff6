//! The invited user's side of a membership: the e-mail, the list and the acceptance.

use std::collections::HashMap;

use axum::Json;
use axum::extract::State;
use chrono::TimeDelta;
use rust_i18n::t;
use sea_orm::sea_query::Expr;
use sea_orm::{
    ActiveEnum, ColumnTrait, EntityTrait, Order, QueryFilter, QueryOrder, QuerySelect, Select,
};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::find_company;
use super::profile::{Company, find_own_company};
use crate::access::{CurrentUser, Member};
use crate::database::acquire_advisory_lock;
use crate::entities::audit_entry::{self, EntityKind};
use crate::entities::membership::{self, MembershipStatus, Role};
use crate::entities::{company, user};
use crate::http::{
    ApiError, ApiResult, ApiRouter, ListQuery, Paginated, Path, Query, SortKey, paginate,
};
use crate::mail::{MailContent, MailLink};
use crate::records::{lock_record, select_in_company};
use crate::state::AppState;
use crate::write::{Audited, Write};

/// Invitations, resent ones included, that a company may send within `INVITATION_WINDOW`.
const MAX_INVITATION_COUNT: u64 = 500;
const INVITATION_WINDOW: TimeDelta = TimeDelta::hours(24);

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_invitations)).routes(routes!(accept_invitation))
}

/// Counts audit entries, so that revoking an invitation does not make room for another.
async fn check_invitation_limit(write: &Write) -> ApiResult<()> {
    acquire_advisory_lock(&write.transaction, &format!("invitations:{}", write.company_id)).await?;
    let window_start = write.state.now() - INVITATION_WINDOW;
    let limiting_entry = select_in_company::<audit_entry::Entity>(write.company_id)
        .filter(audit_entry::Column::Entity.eq(EntityKind::Membership))
        .filter(audit_entry::Column::At.gt(window_start))
        .filter(Expr::cust("diff -> 'invitedAt' ->> 'new' IS NOT NULL"))
        .order_by_desc(audit_entry::Column::At)
        .offset(MAX_INVITATION_COUNT - 1)
        .one(&write.transaction)
        .await?;
    match limiting_entry {
        Some(entry) => Err(ApiError::rate_limited(
            format!("a company may send {MAX_INVITATION_COUNT} invitations in 24 hours"),
            (entry.at - window_start).num_seconds().unsigned_abs() + 1,
        )),
        None => Ok(()),
    }
}

/// Writes in the recipient's language when the address has an account, else in the inviter's.
pub async fn queue_invitation_mail(
    write: &mut Write,
    inviter: &Member,
    membership: &membership::Model,
) -> ApiResult<()> {
    check_invitation_limit(write).await?;
    let company = find_company(&write.transaction, membership.company_id).await?.name;
    let users = user::Entity::find()
        .filter(user::Column::Email.is_in([&inviter.user.email, &membership.email]))
        .all(&write.transaction)
        .await?;
    let find_user = |email: &str| users.iter().find(|user| user.email == email);
    let inviter_name = find_user(&inviter.user.email).map(Audited::get_label).unwrap_or_default();
    let locale = find_user(&membership.email).map_or(&inviter.user.locale, |user| &user.locale);

    let role = t!(format!("role.{}", membership.role.to_value()), locale = locale);
    let subject = t!("invitation_mail.subject", locale = locale, company = company);
    let content = MailContent {
        locale: locale.clone(),
        heading: subject.to_string(),
        subject: subject.into(),
        paragraphs: vec![
            t!(
                "invitation_mail.body",
                locale = locale,
                inviter = inviter_name,
                company = company,
                role = role
            )
            .into(),
            t!("invitation_mail.instructions", locale = locale, email = membership.email).into(),
        ],
        code: None,
        link: MailLink {
            label: t!("invitation_mail.button", locale = locale).into(),
            url: format!("{}/links/invitation?id={}", write.state.config.public_url, membership.id),
        },
        footer: t!("invitation_mail.footer", locale = locale).into(),
    };
    write.queue_mail(content.into_mail(&membership.email)?).await
}

fn select_pending_invitations(email: &str) -> Select<membership::Entity> {
    membership::Entity::find()
        .filter(membership::Column::Email.eq(email))
        .filter(membership::Column::UserId.is_null())
        .filter(membership::Column::Status.eq(MembershipStatus::Invited))
}

pub async fn accept_all_invitations(state: &AppState, user: &user::Model) -> ApiResult<()> {
    for invitation in select_pending_invitations(&user.email).all(&state.database).await? {
        activate_membership(state, user.id, &invitation).await?;
    }
    Ok(())
}

/// Does nothing when the invitation was accepted or revoked meanwhile.
async fn activate_membership(
    state: &AppState,
    user_id: Uuid,
    invitation: &membership::Model,
) -> ApiResult<()> {
    let mut write = Write::begin_as(state, invitation.company_id, Some(user_id)).await?;
    let old = lock_record::<membership::Entity>(&write, invitation.id).await?;
    if old.status == MembershipStatus::Invited {
        write
            .update(
                &old,
                membership::Model {
                    user_id: Some(user_id),
                    status: MembershipStatus::Active,
                    ..old.clone()
                },
            )
            .await?;
    }
    write.commit().await
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Invitation {
    /// The membership id.
    id: Uuid,
    company_name: String,
    role: Role,
}

/// Lists the pending invitations of the caller's address.
#[utoipa::path(get, path = "/invitations", tag = "companies", params(ListQuery), responses((status = 200, body = Paginated<Invitation>)))]
async fn list_invitations(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(list): Query<ListQuery>,
) -> ApiResult<Json<Paginated<Invitation>>> {
    let sort_key = SortKey {
        column: membership::Column::CreatedAt,
        order: Order::Desc,
        get_position: |membership: &membership::Model| (membership.created_at, membership.id),
    };
    let page =
        paginate(&state.database, select_pending_invitations(&user.email), sort_key, &list).await?;
    let company_ids: Vec<_> = page.items.iter().map(|membership| membership.company_id).collect();
    let companies = company::Entity::find()
        .filter(company::Column::Id.eq_any(company_ids))
        .all(&state.database)
        .await?;
    let company_names: HashMap<_, _> =
        companies.into_iter().map(|company| (company.id, company.name)).collect();
    Ok(Json(page.map_items(|membership| Invitation {
        id: membership.id,
        company_name: company_names[&membership.company_id].clone(),
        role: membership.role,
    })))
}

/// Accepts an invitation to the caller's address. Accepting it again has no further effect.
#[utoipa::path(post, path = "/invitations/{id}/accept", tag = "companies", responses((status = 200, body = Company)))]
async fn accept_invitation(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Company>> {
    let invitation = membership::Entity::find_by_id(id)
        .filter(membership::Column::Email.eq(&user.email))
        .filter(Expr::cust("NOT deleted"))
        .one(&state.database)
        .await?
        .ok_or_else(|| ApiError::not_found("invitation", id))?;
    activate_membership(&state, user.id, &invitation).await?;
    find_own_company(&state, &user, invitation.company_id).await.map(Json)
}
