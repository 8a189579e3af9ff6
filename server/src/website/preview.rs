//! Renders unsaved input through the public site's template.

use axum::Json;
use axum::extract::State;
use sea_orm::{ColumnTrait, QueryFilter};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::markdown::validate_markdown;
use super::public::{PageLink, RenderMode, SiteContent, SiteLayout, list_published_pages};
use super::settings::load_settings;
use super::settings_requests::SiteChanges;
use crate::access::{Access, can};
use crate::entities::website::page;
use crate::http::{ApiResult, ApiRouter, Text, ValidJson, convert_optional_text};
use crate::records::select_in_company;
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(preview_page))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PagePreviewRequest {
    /// Determines the page's position in the menu. An id that is not stored yet is a new page.
    page_id: Option<Uuid>,
    #[validate(length(max = 200))]
    title: Text,
    #[validate(length(max = 300))]
    description: Option<Text>,
    cover_image_id: Option<Uuid>,
    #[serde(default)]
    #[validate(custom(function = validate_markdown))]
    body_md: String,
    /// Unsaved changes to the site settings.
    #[serde(default)]
    #[validate(nested)]
    site: SiteChanges,
}

#[derive(Serialize, ToSchema)]
struct PagePreview {
    /// A self-contained document: its styles and images are embedded, so it makes no request.
    html: String,
}

/// Renders a page as it would look when published. Nothing is stored.
#[utoipa::path(post, path = "/pages/preview", tag = "website", request_body = PagePreviewRequest, responses((status = 200, body = PagePreview)))]
async fn preview_page(
    State(state): State<AppState>,
    access: Access<can::ManageWebsite>,
    ValidJson(request): ValidJson<PagePreviewRequest>,
) -> ApiResult<Json<PagePreview>> {
    let settings = request.site.apply_to(load_settings(&state, &access).await?);
    let id = request.page_id.unwrap_or_else(Uuid::now_v7);
    let stored_page = select_in_company::<page::Entity>(access.company_id)
        .filter(page::Column::Id.eq(id))
        .one(&state.database)
        .await?;
    // The id stands in for the slug, which may be unset or equal to another page's public slug.
    let link = PageLink {
        id,
        slug: id.to_string(),
        title: request.title.into(),
        created_at: stored_page.map_or(state.now(), |page| page.created_at),
        published_at: state.now(),
    };
    let content = SiteContent {
        path: link.slug.clone(),
        title: link.title.clone(),
        description: convert_optional_text(request.description),
        cover_image_id: request.cover_image_id,
        body_md: request.body_md,
        ..SiteContent::default()
    };
    let mut pages = list_published_pages(&state, access.company_id).await?;
    pages.retain(|page| page.id != id);
    pages.push(link);
    let layout = SiteLayout::new(&state, settings, pages);
    Ok(Json(PagePreview { html: layout.render_document(content, RenderMode::Preview).await?.html }))
}
