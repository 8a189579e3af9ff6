use axum::extract::FromRequestParts;
use axum::http::header::LOCATION;
use axum::http::request::Parts;
use axum::http::{HeaderMap, StatusCode, Uri};
use axum::response::{IntoResponse, Response};
use sea_orm::EntityTrait;
use serde::Deserialize;

use super::document::{ThemeTexts, serve_unknown_site};
use super::{RenderMode, SiteContent, SiteLayout, list_published_pages};
use crate::database::build_statement;
use crate::entities::website::site::{Entity as Sites, Model as SiteSettings};
use crate::http::{ApiResult, Path};
use crate::state::AppState;
use crate::uploads::{CacheScope, Revalidation};
use crate::website::slugs::is_slug;

/// The site that the route's `{siteSlug}` names, by its current slug or a former one. Rejects with
/// a 404 page when the site is unknown, was never published, or its module is disabled.
pub struct PublicSite {
    pub(super) layout: SiteLayout,
    pub(super) request_headers: HeaderMap,
    request_uri: Uri,
    requested_slug: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SitePath {
    site_slug: String,
}

const SITE_SQL: &str = r#"
    SELECT sites.* FROM site_slugs
    JOIN sites USING (company_id)
    JOIN companies ON companies.id = sites.company_id
    WHERE site_slugs.slug = $1 AND sites.is_slug_reserved AND companies.modules @> '["website"]'"#;

async fn find_layout(state: &AppState, slug: &str) -> ApiResult<Option<SiteLayout>> {
    if !is_slug(slug) {
        return Ok(None);
    }
    let select = Sites::find().from_raw_sql(build_statement(SITE_SQL, [slug.into()]));
    let Some(settings) = select.one(&state.database).await? else {
        return Ok(None);
    };
    let pages = list_published_pages(state, settings.company_id).await?;
    Ok(Some(SiteLayout::new(state, settings, pages)))
}

impl FromRequestParts<AppState> for PublicSite {
    type Rejection = Response;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, Response> {
        let Path(SitePath { site_slug }) =
            Path::from_request_parts(parts, state).await.map_err(IntoResponse::into_response)?;
        let layout = find_layout(state, &site_slug.to_ascii_lowercase())
            .await
            .map_err(IntoResponse::into_response)?
            .ok_or_else(|| serve_unknown_site(&parts.headers).into_response())?;
        Ok(Self {
            layout,
            request_headers: parts.headers.clone(),
            request_uri: parts.uri.clone(),
            requested_slug: site_slug,
        })
    }
}

impl PublicSite {
    pub fn get_settings(&self) -> &SiteSettings {
        &self.layout.settings
    }

    /// Answers with `content` inside the site's layout, with 304, or with a redirect when the
    /// request used a former site slug.
    pub async fn serve_content(&self, content: SiteContent) -> ApiResult<Response> {
        if self.requested_slug != self.get_settings().slug {
            // The segments are "", "sites", the site slug and the remainder.
            let remainder = self.request_uri.path().splitn(4, '/').nth(3);
            return Ok(self.redirect_to(remainder.unwrap_or_default()));
        }
        let document = self.layout.render_document(content, RenderMode::Public).await?;
        let revalidation = Revalidation::new(&document.html, CacheScope::Public);
        let not_modified = revalidation.check_request(&self.request_headers);
        Ok(not_modified.unwrap_or_else(|| revalidation.add_headers(document)))
    }

    /// Answers with the site's 404 page, or with an anonymous one while no page is published.
    pub async fn serve_not_found(&self) -> ApiResult<Response> {
        if self.layout.pages.is_empty() {
            return serve_unknown_site(&self.request_headers);
        }
        let texts = ThemeTexts::new(&self.get_settings().language);
        let content = SiteContent {
            title: texts.get_text("not_found.title"),
            description: Some(texts.get_text("not_found.description")),
            ..SiteContent::default()
        };
        let document = self.layout.render_document(content, RenderMode::NotFound).await?;
        Ok((StatusCode::NOT_FOUND, document).into_response())
    }

    /// The response keeps the default `no-store`, because a slug can be changed back.
    pub(super) fn redirect_to(&self, path: &str) -> Response {
        let separator = if path.is_empty() { "" } else { "/" };
        let query = self.request_uri.query().map(|query| format!("?{query}")).unwrap_or_default();
        let location = format!("{}{separator}{path}{query}", self.layout.url);
        (StatusCode::MOVED_PERMANENTLY, [(LOCATION, location)]).into_response()
    }
}
