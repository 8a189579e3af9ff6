//! Puts content between the site's header and footer.

use askama::Template;
use sea_orm::{ActiveEnum, FromQueryResult};
use uuid::Uuid;

use super::body::render_body;
use super::document::{Document, ThemeTexts, build_security_policy, render_stylesheet};
use super::image_sources::{ImageSource, load_image_sources};
use crate::database::build_statement;
use crate::entities::website::site::Model as SiteSettings;
use crate::http::{ApiError, ApiResult};
use crate::state::AppState;
use crate::time::Timestamp;
use crate::website::markdown::{extract_excerpt, list_image_ids};
use crate::website::settings::build_site_url;

/// A longer home page title is a headline, and the menu shows "Home" instead.
const MAX_HOME_LABEL_LENGTH: usize = 16;

/// What one address of a site shows.
#[derive(Default)]
pub struct SiteContent {
    /// The URL-encoded path below the site's address, without a leading slash.
    pub path: String,
    pub title: String,
    pub description: Option<String>,
    /// Loads in public only while a published page also shows the image.
    pub cover_image_id: Option<Uuid>,
    pub body_md: String,
    /// Follows the body and is not sanitized: pass only the output of an escaping template.
    pub trusted_html: String,
}

#[derive(Clone, Copy, PartialEq)]
pub enum RenderMode {
    Public,
    NotFound,
    /// Embeds the images and the security policy in the document.
    Preview,
}

/// A published page, with the slug and the title of its public version.
#[derive(FromQueryResult)]
pub struct PageLink {
    pub id: Uuid,
    pub slug: String,
    pub title: String,
    pub created_at: Timestamp,
    pub published_at: Timestamp,
}

const PUBLISHED_PAGES_SQL: &str = "
    SELECT pages.id, page_versions.slug, page_versions.title, pages.created_at, pages.published_at
    FROM pages JOIN page_versions ON page_id = pages.id AND number = published_version
    WHERE pages.company_id = $1";

pub async fn list_published_pages(state: &AppState, company_id: Uuid) -> ApiResult<Vec<PageLink>> {
    let statement = build_statement(PUBLISHED_PAGES_SQL, [company_id.into()]);
    Ok(PageLink::find_by_statement(statement).all(&state.database).await?)
}

pub struct SiteLayout {
    pub state: AppState,
    pub settings: SiteSettings,
    pub url: String,
    /// In menu order, with the footer-only pages last.
    pub pages: Vec<PageLink>,
}

struct MenuItem<'a> {
    title: &'a str,
    url: String,
    is_current: bool,
    is_footer_only: bool,
    is_labelled_home: bool,
}

#[derive(Template)]
#[template(path = "site/page.html")]
struct PageTemplate<'a> {
    site: &'a SiteSettings,
    site_url: &'a str,
    content: &'a SiteContent,
    mode: RenderMode,
    texts: ThemeTexts,
    theme_class: String,
    stylesheet: &'a str,
    security_policy: &'a str,
    canonical_url: String,
    meta_description: Option<String>,
    is_home: bool,
    logo: Option<ImageSource>,
    cover: Option<ImageSource>,
    share_image: Option<ImageSource>,
    menu: Vec<MenuItem<'a>>,
    footer_menu: Vec<MenuItem<'a>>,
    phone_url: Option<String>,
    body_html: String,
}

impl SiteLayout {
    pub fn new(state: &AppState, settings: SiteSettings, mut pages: Vec<PageLink>) -> Self {
        pages.sort_by_cached_key(|page| {
            let menu_index = settings.menu_page_ids.iter().position(|id| *id == page.id);
            let is_footer_only = settings.footer_page_ids.contains(&page.id);
            (is_footer_only, menu_index.unwrap_or(usize::MAX), page.created_at, page.id)
        });
        let url = build_site_url(&state.config, &settings.slug);
        Self { state: state.clone(), settings, url, pages }
    }

    pub fn get_home_page(&self) -> Option<&PageLink> {
        let chosen_page =
            self.pages.iter().find(|page| Some(page.id) == self.settings.home_page_id);
        chosen_page.or(self.pages.first())
    }

    fn is_home_path(&self, path: &str) -> bool {
        self.get_home_page().is_some_and(|page| page.slug == path)
    }

    pub fn build_canonical_url(&self, path: &str) -> String {
        if self.is_home_path(path) { self.url.clone() } else { format!("{}/{path}", self.url) }
    }

    pub async fn render_document(
        &self,
        content: SiteContent,
        mode: RenderMode,
    ) -> ApiResult<Document> {
        let site = &self.settings;
        // In order of preference for the Open Graph image.
        let mut image_ids = Vec::from_iter(content.cover_image_id);
        image_ids.extend(list_image_ids(&content.body_md));
        image_ids.extend(site.logo_image_id);
        let images = load_image_sources(self, &image_ids, mode).await?;
        let logo = site.logo_image_id.and_then(|id| images.get(&id).cloned());
        let cover = content.cover_image_id.and_then(|id| images.get(&id).cloned());
        let share_image = image_ids.iter().find_map(|id| images.get(id).cloned());

        let (markdown, site_url) = (content.body_md.clone(), self.url.clone());
        let task = tokio::task::spawn_blocking(move || render_body(&markdown, &site_url, &images));
        let body_html = task.await.map_err(ApiError::internal)?.map_err(ApiError::internal)?;

        let stylesheet = render_stylesheet(&site.accent_color)?;
        let image_sources = match mode {
            RenderMode::Preview => "data:".to_owned(),
            RenderMode::Public | RenderMode::NotFound => format!("'self' {}/images/", self.url),
        };
        let security_policy = build_security_policy(&stylesheet, &image_sources);
        let (footer_menu, menu) =
            self.list_menu_items(&content.path).into_iter().partition(|item| item.is_footer_only);
        let template = PageTemplate {
            site,
            site_url: &self.url,
            content: &content,
            mode,
            texts: ThemeTexts::new(&site.language),
            theme_class: site.theme.to_value(),
            stylesheet: &stylesheet,
            security_policy: &security_policy,
            canonical_url: self.build_canonical_url(&content.path),
            meta_description: content
                .description
                .clone()
                .or_else(|| extract_excerpt(&content.body_md))
                .or_else(|| site.description.clone()),
            is_home: self.is_home_path(&content.path),
            logo,
            cover,
            share_image,
            menu,
            footer_menu,
            phone_url: site.phone.as_deref().and_then(build_phone_url),
            body_html,
        };
        Ok(Document { html: template.render().map_err(ApiError::internal)?, security_policy })
    }

    fn list_menu_items(&self, current_path: &str) -> Vec<MenuItem<'_>> {
        self.pages
            .iter()
            .map(|page| MenuItem {
                title: &page.title,
                url: self.build_canonical_url(&page.slug),
                is_current: page.slug == current_path,
                is_labelled_home: page.title.chars().count() > MAX_HOME_LABEL_LENGTH
                    && self.is_home_path(&page.slug),
                is_footer_only: self.settings.footer_page_ids.contains(&page.id),
            })
            .collect()
    }
}

/// Returns `None` unless `phone` is a single number. The trunk prefix in `+44 (0)20` is not dialled.
fn build_phone_url(phone: &str) -> Option<String> {
    let dialled = if phone.starts_with('+') { phone.replace("(0)", "") } else { phone.to_owned() };
    let number = dialled.replace([' ', '\u{a0}', '-', '.', '(', ')'], "");
    let digits = number.strip_prefix('+').unwrap_or(&number);
    let is_number =
        (3..=15).contains(&digits.len()) && digits.bytes().all(|byte| byte.is_ascii_digit());
    is_number.then(|| format!("tel:{number}"))
}

#[cfg(test)]
mod tests {
    use super::build_phone_url;

    #[test]
    fn phone_url_omits_separators_and_the_trunk_prefix() {
        assert_eq!(build_phone_url("+44 (0)20 7946-0018").unwrap(), "tel:+442079460018");
    }

    #[test]
    fn phone_with_other_text_has_no_url() {
        assert_eq!(build_phone_url("254 000 111 ext. 2"), None);
    }
}
