//! Conditional requests. A cache must revalidate on every use, so revoked access applies at once.

use axum::http::header::{CACHE_CONTROL, ETAG, IF_NONE_MATCH};
use axum::http::{HeaderMap, StatusCode};
use axum::response::{IntoResponse, Response};
use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use sha2::{Digest, Sha256};

#[derive(Clone, Copy)]
pub enum CacheScope {
    /// Shared caches may store the response.
    Public,
    Private,
}

pub struct Revalidation {
    entity_tag: String,
    scope: CacheScope,
}

impl Revalidation {
    /// `identity` is any text that changes whenever the response body does.
    pub fn new(identity: &str, scope: CacheScope) -> Self {
        let digest = URL_SAFE_NO_PAD.encode(&Sha256::digest(identity)[..16]);
        Self { entity_tag: format!("\"{digest}\""), scope }
    }

    /// Returns a 304 response when `If-None-Match` names the current entity tag.
    pub fn check_request(&self, request_headers: &HeaderMap) -> Option<Response> {
        request_headers
            .get_all(IF_NONE_MATCH)
            .iter()
            .flat_map(|value| value.to_str().unwrap_or_default().split(','))
            .map(|tag| tag.trim().trim_start_matches("W/"))
            .any(|tag| tag == "*" || tag == self.entity_tag)
            .then(|| self.add_headers(StatusCode::NOT_MODIFIED))
    }

    /// The entity tag is weak, because the compression layer can change the bytes.
    pub fn add_headers(&self, response: impl IntoResponse) -> Response {
        let cache_control = match self.scope {
            CacheScope::Public => "public, no-cache",
            CacheScope::Private => "private, no-cache",
        };
        ([(ETAG, format!("W/{}", self.entity_tag))], [(CACHE_CONTROL, cache_control)], response)
            .into_response()
    }
}
