use axum::Json;
use axum::extract::State;
use sea_orm::{ActiveModelTrait, EntityTrait, IntoActiveModel, QuerySelect};
use serde::Deserialize;
use serde_with::rust::unwrap_or_skip;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use crate::access::{CurrentUser, Permission};
use crate::companies::{find_active_memberships, get_display_name};
use crate::entities::audit_entry::EntityKind;
use crate::entities::user::{self, Model as User};
use crate::http::{ApiError, ApiResult, ApiRouter, Text, apply_change};
use crate::live::Audience;
use crate::locale::resolve_locale;
use crate::state::AppState;
use crate::write::{Audited, BeginOutcome, Change, Write, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_profile, update_profile))
}

impl Audited for User {
    const ENTITY: EntityKind = EntityKind::User;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        get_display_name(&self.display_name, &self.email)
    }

    fn get_audience(&self) -> Audience {
        Audience::Permission(Permission::ReadDirectory)
    }
}

#[utoipa::path(get, path = "/me", tag = "auth", responses((status = 200, body = User)))]
async fn get_profile(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<User>> {
    let profile = user::Entity::find_by_id(user.id).one(&state.database).await?;
    profile.map(Json).ok_or_else(|| ApiError::not_found("user", user.id))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProfileChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = 100))]
    display_name: Option<Text>,
    /// A BCP 47 tag; an unsupported language is stored as `en`.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    locale: Option<String>,
}

/// Changes the caller's name or language. The change is audited in each of the caller's companies.
#[utoipa::path(patch, path = "/me", tag = "auth", request_body = ProfileChanges, responses((status = 200, body = User)))]
async fn update_profile(
    State(state): State<AppState>,
    user: CurrentUser,
    WriteRequest(metadata, changes): WriteRequest<ProfileChanges>,
) -> ApiResult<Json<User>> {
    let write = Write::begin_without_company(&state, Some(user.id)).await?;
    let BeginOutcome::New(mut write) = write.register_request(metadata, user.id).await? else {
        return get_profile(State(state), user).await;
    };
    let old = user::Entity::find_by_id(user.id)
        .lock_exclusive()
        .one(&write.transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("user", user.id))?;
    let mut profile = old.clone();
    apply_change(&mut profile.display_name, changes.display_name);
    apply_change(&mut profile.locale, changes.locale.as_deref().map(resolve_locale));

    profile.clone().into_active_model().reset_all().update(&write.transaction).await?;
    for membership in find_active_memberships(&write.transaction, user.id).await? {
        write.record_change_in(membership.company_id, Change::from_update(&old, &profile));
    }
    write.commit().await?;
    Ok(Json(profile))
}
