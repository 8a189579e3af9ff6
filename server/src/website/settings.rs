//! Site settings. Every company has them: until its row exists, they are derived from the company.

use axum::Json;
use axum::extract::State;
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, PaginatorTrait, QueryFilter,
};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::AUDIENCE;
use super::settings_requests::SiteChanges;
use super::slugs::{claim_site_slug, release_site_slug, require_site_slug, suggest_site_slug};
use crate::access::{Access, Member, can};
use crate::companies::{find_company, lock_company};
use crate::config::Config;
use crate::entities::audit_entry::EntityKind;
use crate::entities::company::Sector;
use crate::entities::website::page;
use crate::entities::website::site::{Entity as Sites, Model as SiteSettings, SiteTheme};
use crate::http::{ApiError, ApiResult, ApiRouter};
use crate::live::Audience;
use crate::records::select_in_company;
use crate::state::AppState;
use crate::write::{Audited, BeginOutcome, Write, WriteRequest};

pub(super) const DEFAULT_ACCENT_COLOR: &str = "#1B6B47";

pub(super) fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_site, update_site))
}

impl Audited for SiteSettings {
    const ENTITY: EntityKind = EntityKind::Site;

    fn get_id(&self) -> Uuid {
        self.company_id
    }

    fn get_label(&self) -> String {
        self.name.clone()
    }

    fn get_audience(&self) -> Audience {
        AUDIENCE
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Site {
    #[serde(flatten)]
    settings: SiteSettings,
    /// The address of the home page. It answers 404 while no page is published.
    url: String,
    /// True once anything has been published: a former slug then stays reserved and redirects.
    is_slug_reserved: bool,
}

impl Site {
    fn new(config: &Config, settings: SiteSettings) -> Self {
        Self {
            url: build_site_url(config, &settings.slug),
            is_slug_reserved: settings.is_slug_reserved,
            settings,
        }
    }
}

/// The result has no trailing slash.
pub fn build_site_url(config: &Config, site_slug: &str) -> String {
    format!("{}/sites/{site_slug}", config.public_url)
}

#[utoipa::path(get, path = "/site", tag = "website", responses((status = 200, body = Site)))]
async fn get_site(
    State(state): State<AppState>,
    access: Access<can::ManageWebsite>,
) -> ApiResult<Json<Site>> {
    Ok(Json(Site::new(&state.config, load_settings(&state, &access).await?)))
}

/// Changes the site settings. They apply to the public site at once.
#[utoipa::path(patch, path = "/site", tag = "website", request_body = SiteChanges, responses((status = 200, body = Site)))]
async fn update_site(
    State(state): State<AppState>,
    access: Access<can::ManageWebsite>,
    WriteRequest(metadata, changes): WriteRequest<SiteChanges>,
) -> ApiResult<Json<Site>> {
    let BeginOutcome::New(mut write) =
        Write::begin(&state, &access, metadata, access.company_id).await?
    else {
        return get_site(State(state), access).await;
    };
    let old = lock_settings(&write, &access).await?;
    let new = changes.apply_to(old.clone());
    require_pages(&write, "menuPageIds", &new.menu_page_ids).await?;
    require_pages(&write, "footerPageIds", &new.footer_page_ids).await?;
    let is_renamed = new.slug != old.slug;
    if is_renamed {
        require_site_slug(&write, &new.slug).await?;
    }
    let settings = write.update(&old, new).await?;
    if is_renamed && !old.is_slug_reserved {
        release_site_slug(&write, &old.slug).await?;
    }
    write.commit().await?;
    Ok(Json(Site::new(&state.config, settings)))
}

/// Fails with 422 on `field` unless every one of the distinct `ids` is a page of the company.
async fn require_pages(write: &Write, field: &str, ids: &[Uuid]) -> ApiResult<()> {
    let page_count = select_in_company::<page::Entity>(write.company_id)
        .filter(page::Column::Id.is_in(ids.to_vec()))
        .count(&write.transaction)
        .await?;
    if page_count != ids.len() as u64 {
        return Err(ApiError::invalid_field(field, "not_found"));
    }
    Ok(())
}

pub(super) async fn load_settings(state: &AppState, member: &Member) -> ApiResult<SiteSettings> {
    match Sites::find_by_id(member.company_id).one(&state.database).await? {
        Some(settings) => Ok(settings),
        None => build_default_settings(&state.database, member).await,
    }
}

/// Reserves the site's slug permanently. Every write that publishes something calls this.
pub async fn reserve_site(write: &mut Write, member: &Member) -> ApiResult<SiteSettings> {
    let old = lock_settings(write, member).await?;
    write.update(&old, SiteSettings { is_slug_reserved: true, ..old.clone() }).await
}

/// Stores the defaults when the row is absent. That changes no setting, so it is not audited.
async fn lock_settings(write: &Write, member: &Member) -> ApiResult<SiteSettings> {
    // The lock is on the company row, because the site row may not exist yet.
    lock_company(write).await?;
    if let Some(settings) = Sites::find_by_id(member.company_id).one(&write.transaction).await? {
        return Ok(settings);
    }
    // Repeats when another company claims the suggested slug concurrently.
    loop {
        let settings = build_default_settings(&write.transaction, member).await?;
        if claim_site_slug(write, &settings.slug).await? {
            Sites::insert(settings.clone().into_active_model())
                .exec_without_returning(&write.transaction)
                .await?;
            return Ok(settings);
        }
    }
}

async fn build_default_settings(
    database: &impl ConnectionTrait,
    member: &Member,
) -> ApiResult<SiteSettings> {
    let company = find_company(database, member.company_id).await?;
    let (theme, accent_color) = match company.sector {
        Sector::Agriculture => (SiteTheme::Classic, DEFAULT_ACCENT_COLOR),
        Sector::Logistics => (SiteTheme::Modern, "#1B5FA8"),
        Sector::Industry => (SiteTheme::Modern, "#0B6B75"),
    };
    Ok(SiteSettings {
        company_id: company.id,
        slug: suggest_site_slug(database, &company.name).await?,
        name: company.name,
        description: None,
        language: member.user.locale.clone(),
        accent_color: accent_color.to_owned(),
        theme,
        logo_image_id: None,
        email: None,
        phone: None,
        address: None,
        home_page_id: None,
        menu_page_ids: Vec::new(),
        footer_page_ids: Vec::new(),
        is_slug_reserved: false,
    })
}
