//! Extractors for the body and the headers of an audited write.

use axum::extract::{FromRequest, Request};
use axum::http::request::Parts;
use chrono::TimeDelta;
use serde::de::DeserializeOwned;
use sha2::{Digest, Sha256};
use validator::Validate;

use crate::http::{ApiError, ApiResult, parse_valid_json, read_body};
use crate::state::AppState;
use crate::time::Timestamp;

const MAX_IDEMPOTENCY_KEY_LENGTH: usize = 200;
/// A write that arrives later than this after `X-Occurred-At` counts as made offline.
const MAX_ONLINE_DELAY: TimeDelta = TimeDelta::minutes(2);

/// What the headers say about a write. Extract it directly in a handler that has no JSON body.
pub struct WriteMetadata {
    pub(super) idempotency_key: Option<String>,
    pub(super) request_digest: Sha256,
    /// When the user acted, capped at the arrival time.
    pub occurred_at: Timestamp,
    pub made_offline: bool,
}

impl WriteMetadata {
    fn from_parts(parts: &Parts, now: Timestamp) -> ApiResult<Self> {
        let idempotency_key = parse_header(parts, "Idempotency-Key", |key| {
            (1..=MAX_IDEMPOTENCY_KEY_LENGTH).contains(&key.len()).then(|| key.to_owned())
        })?;
        let occurred_at = parse_header(parts, "X-Occurred-At", |value| {
            Timestamp::try_from(value.parse::<i64>().ok()?).ok()
        })?
        .map_or(now, |occurred_at| occurred_at.min(now));
        let declared_offline = parse_header(parts, "X-Made-Offline", |value| value.parse().ok())?;
        let company_header = parts.headers.get("x-company-id").map(|value| value.as_bytes());
        Ok(Self {
            idempotency_key,
            request_digest: Sha256::new()
                .chain_update(format!("{} {}\n", parts.method, parts.uri))
                .chain_update(company_header.unwrap_or_default()),
            occurred_at,
            made_offline: declared_offline.unwrap_or(now - occurred_at > MAX_ONLINE_DELAY),
        })
    }

    /// Adds `content` to the hash that distinguishes a repeated request from a reused key.
    pub fn hash_content(&mut self, content: &[u8]) {
        self.request_digest.update(content);
    }
}

fn parse_header<T>(
    parts: &Parts,
    name: &str,
    parse: impl Fn(&str) -> Option<T>,
) -> ApiResult<Option<T>> {
    parts
        .headers
        .get(name)
        .map(|value| {
            value
                .to_str()
                .ok()
                .and_then(parse)
                .ok_or_else(|| ApiError::invalid_field(name, "invalid"))
        })
        .transpose()
}

impl axum::extract::FromRequestParts<AppState> for WriteMetadata {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Self::from_parts(parts, state.now())
    }
}

/// The metadata and the validated JSON body of a write.
pub struct WriteRequest<T>(pub WriteMetadata, pub T);

impl<T: DeserializeOwned + Validate> FromRequest<AppState> for WriteRequest<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> ApiResult<Self> {
        let (parts, body) = request.into_parts();
        let mut metadata = WriteMetadata::from_parts(&parts, state.now())?;
        let body = read_body(Request::from_parts(parts, body)).await?;
        metadata.hash_content(&body);
        Ok(Self(metadata, parse_valid_json(&body)?))
    }
}
