//! Which kinds a member receives in the inbox and by e-mail. The choice is per company.

use axum::Json;
use axum::extract::State;
use sea_orm::{ActiveEnum, EntityTrait, IntoActiveModel, Set};
use serde::{Deserialize, Serialize};
use serde_with::rust::unwrap_or_skip;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::build_inbox_signal;
use super::kinds::list_permitted_kinds;
use crate::access::{Access, Member, can};
use crate::database::build_statement;
use crate::entities::audit_entry::{AuditAction, EntityKind};
use crate::entities::membership::Role;
use crate::entities::messaging::notification::NotificationKind;
use crate::entities::messaging::notification_settings::{self as settings, Channels, Preferences};
use crate::http::{ApiError, ApiResult, ApiRouter, Paginated, Path};
use crate::live::Audience;
use crate::state::AppState;
use crate::write::{BeginOutcome, Change, Diff, FieldChange, Units, Write, WriteRequest};

const LOCK_SETTINGS_SQL: &str = "
    INSERT INTO notification_settings AS stored (membership_id) VALUES ($1)
    ON CONFLICT (membership_id) DO UPDATE SET preferences = stored.preferences
    RETURNING *";

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_notification_preferences))
        .routes(routes!(update_notification_preference))
}

impl Preferences {
    pub fn get_channels(&self, kind: NotificationKind, role: Role) -> Channels {
        self.0.get(&kind).copied().unwrap_or(kind.get_default_channels(role))
    }
}

/// Creates the member's settings row when it is missing, and locks it until `write` ends.
pub async fn lock_settings(write: &Write, membership_id: Uuid) -> ApiResult<settings::Model> {
    let statement = build_statement(LOCK_SETTINGS_SQL, [membership_id.into()]);
    let row = settings::Entity::find().from_raw_sql(statement).one(&write.transaction).await?;
    row.ok_or_else(|| ApiError::not_found("membership", membership_id))
}

async fn load_preferences(state: &AppState, member: &Member) -> ApiResult<Preferences> {
    let row = settings::Entity::find_by_id(member.membership_id).one(&state.database).await?;
    Ok(row.map(|row| row.preferences).unwrap_or_default())
}

#[derive(Serialize, ToSchema)]
struct NotificationPreference {
    kind: NotificationKind,
    inbox: bool,
    email: bool,
}

impl NotificationPreference {
    fn new(kind: NotificationKind, Channels { inbox, email }: Channels) -> Self {
        Self { kind, inbox, email }
    }
}

/// Lists the kinds that the caller's role and the enabled modules allow, on one page.
#[utoipa::path(get, path = "/notification-preferences", tag = "notifications", responses((status = 200, body = Paginated<NotificationPreference>)))]
async fn list_notification_preferences(
    State(state): State<AppState>,
    access: Access<can::ReadCompany>,
) -> ApiResult<Json<Paginated<NotificationPreference>>> {
    let preferences = load_preferences(&state, &access).await?;
    let items = list_permitted_kinds(&access)
        .map(|kind| NotificationPreference::new(kind, preferences.get_channels(kind, access.role)))
        .collect();
    Ok(Json(Paginated { items, next_cursor: None }))
}

#[derive(Deserialize, Validate, ToSchema)]
struct NotificationPreferenceChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    inbox: Option<bool>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    email: Option<bool>,
}

#[utoipa::path(patch, path = "/notification-preferences/{kind}", tag = "notifications", params(("kind" = NotificationKind, Path)), request_body = NotificationPreferenceChanges, responses((status = 200, body = NotificationPreference)))]
async fn update_notification_preference(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
    Path(kind): Path<NotificationKind>,
    WriteRequest(metadata, changes): WriteRequest<NotificationPreferenceChanges>,
) -> ApiResult<Json<NotificationPreference>> {
    access.require_permission(kind.get_permission())?;
    let membership_id = access.membership_id;
    let BeginOutcome::New(mut write) =
        Write::begin(&state, &access, metadata, membership_id).await?
    else {
        let channels = load_preferences(&state, &access).await?.get_channels(kind, access.role);
        return Ok(Json(NotificationPreference::new(kind, channels)));
    };
    let stored = lock_settings(&write, membership_id).await?;
    let mut preferences = stored.preferences.clone();
    let old = preferences.get_channels(kind, access.role);
    let new = Channels {
        inbox: changes.inbox.unwrap_or(old.inbox),
        email: changes.email.unwrap_or(old.email),
    };
    preferences.0.insert(kind, new);
    let row = settings::ActiveModel { preferences: Set(preferences), ..stored.into_active_model() };
    settings::Entity::update(row).exec_without_returning(&write.transaction).await?;
    write.record_change(build_change(&access, kind, old, new));
    write.publish(build_inbox_signal(membership_id));
    write.commit().await?;
    Ok(Json(NotificationPreference::new(kind, new)))
}

/// Describes a preference as a change to the membership, with fields such as `frostEmail`.
fn build_change(member: &Member, kind: NotificationKind, old: Channels, new: Channels) -> Change {
    let prefix = heck::AsLowerCamelCase(kind.to_value());
    let fields = [("Inbox", old.inbox, new.inbox), ("Email", old.email, new.email)]
        .into_iter()
        .filter(|(_, old, new)| old != new)
        .map(|(channel, old, new)| {
            (format!("{prefix}{channel}"), FieldChange { old: old.into(), new: new.into() })
        });
    Change {
        entity: EntityKind::Membership,
        entity_id: member.membership_id,
        label: member.user.email.clone(),
        parent: None,
        action: AuditAction::Update,
        diff: Diff(fields.collect()),
        units: Units::default(),
        audience: Audience::Member(member.membership_id),
    }
}
