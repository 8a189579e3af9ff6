//! Extractors whose rejections are problem documents.

use axum::body::Bytes;
use axum::extract::rejection::{PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::header::AUTHORIZATION;
use axum::http::{HeaderMap, StatusCode};
use heck::ToLowerCamelCase;
use serde::de::DeserializeOwned;
use validator::{Validate, ValidationErrors, ValidationErrorsKind};

use super::error::FieldError;
use super::{ApiError, ApiResult};

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        Self::new(StatusCode::NOT_FOUND, "not_found", rejection.body_text())
    }
}

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::validation_failed(rejection.body_text())
    }
}

/// A validated JSON body. Audited writes use `WriteRequest` instead.
pub struct ValidJson<T>(pub T);

impl<S: Sync, T: DeserializeOwned + Validate> FromRequest<S> for ValidJson<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, _: &S) -> ApiResult<Self> {
        parse_valid_json(&read_body(request).await?).map(Self)
    }
}

pub fn get_bearer_token(headers: &HeaderMap) -> Option<&str> {
    let (scheme, token) = headers.get(AUTHORIZATION)?.to_str().ok()?.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then(|| token.trim())
}

/// Buffers the body, up to the route's `DefaultBodyLimit`.
pub async fn read_body(request: Request) -> ApiResult<Bytes> {
    Bytes::from_request(request, &()).await.map_err(|rejection| {
        let code = match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => "too_large",
            _ => "unreadable_body",
        };
        ApiError::new(rejection.status(), code, rejection.body_text())
    })
}

pub fn parse_valid_json<T: DeserializeOwned + Validate>(body: &[u8]) -> ApiResult<T> {
    let mut deserializer = serde_json::Deserializer::from_slice(body);
    let value: T = serde_path_to_error::deserialize(&mut deserializer).map_err(map_json_error)?;
    deserializer
        .end()
        .map_err(|error| ApiError::bad_request("malformed_json", error.to_string()))?;
    value.validate()?;
    Ok(value)
}

fn map_json_error(error: serde_path_to_error::Error<serde_json::Error>) -> ApiError {
    let message = error.inner().to_string();
    if !error.inner().is_data() {
        return ApiError::bad_request("malformed_json", message);
    }
    // serde reports a missing field at its parent's path and names it only in the message.
    let missing_field =
        message.strip_prefix("missing field `").and_then(|rest| rest.split('`').next());
    let (path, code) = match missing_field {
        Some(name) => (format!("{}.{name}", error.path()), "required"),
        None => (error.path().to_string(), "invalid"),
    };
    ApiError::validation_failed(error.to_string()).with_field(path.trim_start_matches('.'), code)
}

impl From<ValidationErrors> for ApiError {
    fn from(errors: ValidationErrors) -> Self {
        let mut field_errors = flatten_errors("", &errors);
        field_errors.sort_by(|left, right| left.field.cmp(&right.field));
        let descriptions: Vec<_> =
            field_errors.iter().map(|error| format!("{}: {}", error.field, error.code)).collect();
        field_errors
            .iter()
            .fold(Self::validation_failed(descriptions.join(", ")), |result, error| {
                result.with_field(&error.field, &error.code)
            })
    }
}

fn flatten_errors(prefix: &str, errors: &ValidationErrors) -> Vec<FieldError> {
    let mut field_errors = Vec::new();
    for (name, kind) in errors.errors() {
        let field = format!("{prefix}{}", name.trim_start_matches("r#").to_lower_camel_case());
        match kind {
            ValidationErrorsKind::Field(errors) => field_errors.extend(
                errors
                    .iter()
                    .map(|error| FieldError { field: field.clone(), code: error.code.to_string() }),
            ),
            ValidationErrorsKind::Struct(nested) => {
                field_errors.extend(flatten_errors(&format!("{field}."), nested))
            }
            ValidationErrorsKind::List(items) => {
                for (index, nested) in items {
                    field_errors.extend(flatten_errors(&format!("{field}[{index}]."), nested));
                }
            }
        }
    }
    field_errors
}
