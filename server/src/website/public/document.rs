//! The stylesheet and the security headers of an HTML document.

use askama::Template;
use axum::http::header::{ACCEPT_LANGUAGE, CONTENT_SECURITY_POLICY, REFERRER_POLICY};
use axum::http::{HeaderMap, StatusCode};
use axum::response::{Html, IntoResponse, Response};
use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use rust_i18n::t;
use sha2::{Digest, Sha256};

use super::Color;
use crate::http::{ApiError, ApiResult};
use crate::locale::resolve_locale;
use crate::website::settings::DEFAULT_ACCENT_COLOR;

#[derive(Template)]
#[template(path = "site/stylesheet.txt")]
struct Stylesheet {
    accent: Color,
}

pub fn render_stylesheet(accent_color: &str) -> ApiResult<String> {
    let accent = Color::try_from(accent_color.to_owned()).map_err(ApiError::internal)?;
    let stylesheet = Stylesheet { accent }.render().map_err(ApiError::internal)?;
    // Browsers normalize line endings before they compare the hash in the policy.
    Ok(stylesheet.replace("\r\n", "\n"))
}

/// Allows the inline `stylesheet`, images from `image_sources` and nothing else.
pub fn build_security_policy(stylesheet: &str, image_sources: &str) -> String {
    let style_hash = STANDARD.encode(Sha256::digest(stylesheet));
    format!(
        "default-src 'none'; style-src 'sha256-{style_hash}'; img-src {image_sources}; \
         base-uri 'none'; form-action 'none'"
    )
}

pub struct Document {
    pub html: String,
    pub security_policy: String,
}

impl IntoResponse for Document {
    fn into_response(self) -> Response {
        let headers = [
            (CONTENT_SECURITY_POLICY, format!("{}; frame-ancestors 'none'", self.security_policy)),
            (REFERRER_POLICY, "strict-origin-when-cross-origin".to_owned()),
        ];
        (headers, Html(self.html)).into_response()
    }
}

/// Translates the theme's own texts; a language without a translation gets English.
pub struct ThemeTexts {
    pub locale: String,
}

impl ThemeTexts {
    pub fn new(language: &str) -> Self {
        Self { locale: resolve_locale(language) }
    }

    pub fn get_text(&self, key: &str) -> String {
        t!(format!("site.{key}"), locale = &self.locale).into_owned()
    }
}

#[derive(Template)]
#[template(path = "site/unknown_site.html")]
struct UnknownSitePage<'a> {
    texts: ThemeTexts,
    stylesheet: &'a str,
}

/// The 404 page that reveals nothing of a company, in the visitor's language.
pub fn serve_unknown_site(request_headers: &HeaderMap) -> ApiResult<Response> {
    let language = request_headers.get(ACCEPT_LANGUAGE).and_then(|value| value.to_str().ok());
    let stylesheet = &render_stylesheet(DEFAULT_ACCENT_COLOR)?;
    let page = UnknownSitePage { texts: ThemeTexts::new(language.unwrap_or_default()), stylesheet };
    let document = Document {
        html: page.render().map_err(ApiError::internal)?,
        security_policy: build_security_policy(stylesheet, "'none'"),
    };
    Ok((StatusCode::NOT_FOUND, document).into_response())
}
