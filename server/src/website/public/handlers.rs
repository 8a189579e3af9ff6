use askama::Template;
use axum::extract::State;
use axum::http::header::CONTENT_TYPE;
use axum::response::Response;
use axum::routing::get;
use sea_orm::EntityTrait;
use utoipa_axum::routes;
use uuid::Uuid;

use super::{Color, PublicSite, SiteContent, SiteLayout};
use crate::database::build_statement;
use crate::entities::website::{page_version, site_image};
use crate::http::{ApiError, ApiResult, ApiRouter, Path, Query};
use crate::state::AppState;
use crate::uploads::{BinaryFile, CacheScope, ImageQuery, Revalidation, serve_image};
use crate::website::slugs::is_slug;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(show_site_home))
        .routes(routes!(show_site_page))
        .routes(routes!(show_site_image))
        .routes(routes!(show_sitemap))
        .route("/sites/{siteSlug}/icon.svg", get(show_icon))
        .route("/sites/{siteSlug}/", get(show_site_home))
        .route("/sites/{siteSlug}/{slug}/", get(show_site_page))
        .route("/sites/{siteSlug}/{slug}/{*remainder}", get(show_not_found))
}

#[utoipa::path(get, path = "/sites/{siteSlug}", tag = "sites", security(()), params(("siteSlug" = String, Path)), responses((status = 200, content_type = "text/html", body = String)))]
async fn show_site_home(State(state): State<AppState>, site: PublicSite) -> ApiResult<Response> {
    match site.layout.get_home_page() {
        Some(page) => serve_page(&state, &site, &page.slug).await,
        None => site.serve_not_found().await,
    }
}

/// Shows a published page. A former slug of the site or of the page redirects with 301.
#[utoipa::path(get, path = "/sites/{siteSlug}/{slug}", tag = "sites", security(()), params(("siteSlug" = String, Path), ("slug" = String, Path)), responses((status = 200, content_type = "text/html", body = String)))]
async fn show_site_page(
    State(state): State<AppState>,
    site: PublicSite,
    Path((_site_slug, slug)): Path<(String, String)>,
) -> ApiResult<Response> {
    serve_page(&state, &site, &slug).await
}

async fn show_not_found(site: PublicSite) -> ApiResult<Response> {
    site.serve_not_found().await
}

/// Selects the public version of the page that has the slug `$2`, or else that had it last.
const PUBLIC_VERSION_SQL: &str = "
    SELECT published.* FROM page_versions AS matching
    JOIN pages ON pages.id = matching.page_id
    JOIN page_versions AS published
      ON published.page_id = pages.id AND published.number = pages.published_version
    WHERE matching.company_id = $1 AND matching.slug = $2
    ORDER BY published.slug = $2 DESC, matching.published_at DESC
    LIMIT 1";

async fn serve_page(
    state: &AppState,
    site: &PublicSite,
    requested_slug: &str,
) -> ApiResult<Response> {
    let slug = requested_slug.to_ascii_lowercase();
    if !is_slug(&slug) {
        return site.serve_not_found().await;
    }
    let statement =
        build_statement(PUBLIC_VERSION_SQL, [site.get_settings().company_id.into(), slug.into()]);
    match page_version::Entity::find().from_raw_sql(statement).one(&state.database).await? {
        None => site.serve_not_found().await,
        Some(version) if version.slug != requested_slug => Ok(site.redirect_to(&version.slug)),
        Some(version) => {
            let content = SiteContent {
                path: version.slug,
                title: version.title,
                description: version.description,
                cover_image_id: version.cover_image_id,
                body_md: version.body_md,
                ..SiteContent::default()
            };
            site.serve_content(content).await
        }
    }
}

const PUBLIC_IMAGE_SQL: &str = "
    SELECT * FROM site_images
    WHERE company_id = $1 AND id = $2 AND (id = $3 OR EXISTS (
        SELECT FROM pages JOIN page_versions ON page_id = pages.id AND number = published_version
        WHERE pages.company_id = $1 AND $2 = ANY (image_ids)
    ))";

/// Returns the site's logo, or an image that a published page shows.
#[utoipa::path(get, path = "/sites/{siteSlug}/images/{id}", tag = "sites", security(()), params(("siteSlug" = String, Path), ("id" = Uuid, Path), ImageQuery), responses((status = 200, content_type = "image/*", body = inline(BinaryFile))))]
async fn show_site_image(
    State(state): State<AppState>,
    site: PublicSite,
    Path((_site_slug, id)): Path<(String, Uuid)>,
    Query(query): Query<ImageQuery>,
) -> ApiResult<Response> {
    let settings = site.get_settings();
    let statement = build_statement(
        PUBLIC_IMAGE_SQL,
        [settings.company_id.into(), id.into(), settings.logo_image_id.into()],
    );
    let select = site_image::Entity::find().from_raw_sql(statement);
    let Some(image) = select.one(&state.database).await? else {
        return site.serve_not_found().await;
    };
    let (headers, variant) = (&site.request_headers, query.get_variant());
    serve_image(&state.config, headers, &image.storage_key, variant, CacheScope::Public).await
}

#[derive(Template)]
#[template(path = "site/sitemap.xml")]
struct Sitemap<'a> {
    layout: &'a SiteLayout,
}

#[utoipa::path(get, path = "/sites/{siteSlug}/sitemap.xml", tag = "sites", security(()), params(("siteSlug" = String, Path)), responses((status = 200, content_type = "application/xml", body = String)))]
async fn show_sitemap(site: PublicSite) -> ApiResult<Response> {
    if site.layout.pages.is_empty() {
        return site.serve_not_found().await;
    }
    serve_template(&site, &Sitemap { layout: &site.layout }, "application/xml")
}

#[derive(Template)]
#[template(path = "site/icon.svg", escape = "html")]
struct Icon {
    accent: Color,
    initial: char,
}

/// The browser tab icon of a site that has no logo.
async fn show_icon(site: PublicSite) -> ApiResult<Response> {
    let settings = site.get_settings();
    let icon = Icon {
        accent: Color::try_from(settings.accent_color.clone()).map_err(ApiError::internal)?,
        initial: settings.name.chars().find(|character| character.is_alphanumeric()).unwrap_or(' '),
    };
    serve_template(&site, &icon, "image/svg+xml")
}

fn serve_template(
    site: &PublicSite,
    template: &impl Template,
    content_type: &'static str,
) -> ApiResult<Response> {
    let body = template.render().map_err(ApiError::internal)?;
    let revalidation = Revalidation::new(&body, CacheScope::Public);
    Ok(revalidation
        .check_request(&site.request_headers)
        .unwrap_or_else(|| revalidation.add_headers(([(CONTENT_TYPE, content_type)], body))))
}
