use std::fmt::Display;

use axum::Json;
use axum::http::StatusCode;
use axum::http::header::{CONTENT_TYPE, RETRY_AFTER};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use serde_json::{Value, json};
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// RFC 9457 problem document.
#[derive(Serialize, ToSchema)]
pub struct Problem {
    r#type: &'static str,
    title: &'static str,
    status: u16,
    /// Stable identifier of the cause, for programs and translations.
    code: String,
    detail: String,
    #[serde(skip_serializing_if = "Vec::is_empty")]
    errors: Vec<FieldError>,
}

#[derive(Serialize)]
struct ExtendedProblem {
    #[serde(flatten)]
    problem: Problem,
    #[serde(flatten)]
    extensions: Option<Box<Value>>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct FieldError {
    /// Path of the field in the request, such as `stops[0].address`.
    pub field: String,
    pub code: String,
}

#[derive(Clone, Debug, thiserror::Error)]
#[error("{code}: {detail}")]
pub struct ApiError {
    pub status: StatusCode,
    pub code: String,
    detail: String,
    field_errors: Vec<FieldError>,
    retry_after_seconds: Option<u64>,
    extensions: Option<Box<Value>>,
}

impl ApiError {
    pub fn new(status: StatusCode, code: &str, detail: impl Into<String>) -> Self {
        Self {
            status,
            code: code.to_owned(),
            detail: detail.into(),
            field_errors: Vec::new(),
            retry_after_seconds: None,
            extensions: None,
        }
    }

    pub fn bad_request(code: &str, detail: impl Into<String>) -> Self {
        Self::new(StatusCode::BAD_REQUEST, code, detail)
    }

    pub fn unauthorized(code: &str, detail: impl Into<String>) -> Self {
        Self::new(StatusCode::UNAUTHORIZED, code, detail)
    }

    pub fn forbidden(code: &str, detail: impl Into<String>) -> Self {
        Self::new(StatusCode::FORBIDDEN, code, detail)
    }

    pub fn not_found(resource: &str, id: impl Display) -> Self {
        Self::new(StatusCode::NOT_FOUND, "not_found", format!("{resource} {id} was not found"))
    }

    pub fn conflict(code: &str, detail: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, detail)
    }

    pub fn validation_failed(detail: impl Into<String>) -> Self {
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, "validation_failed", detail)
    }

    pub fn invalid_field(field: &str, code: &str) -> Self {
        Self::validation_failed(format!("{field}: {code}")).with_field(field, code)
    }

    pub fn rate_limited(detail: impl Into<String>, retry_after_seconds: u64) -> Self {
        Self::new(StatusCode::TOO_MANY_REQUESTS, "rate_limited", detail)
            .with_retry_after(retry_after_seconds)
    }

    pub fn unavailable(code: &str, detail: impl Into<String>) -> Self {
        Self::new(StatusCode::SERVICE_UNAVAILABLE, code, detail).with_retry_after(2)
    }

    /// Logs `cause`; the response does not contain it.
    pub fn database_unavailable(cause: impl Display) -> Self {
        tracing::warn!(%cause, "database unavailable");
        Self::unavailable("database_unavailable", "the database is unavailable or overloaded")
    }

    /// Logs `cause`; the response does not contain it.
    pub fn internal(cause: impl Display) -> Self {
        tracing::error!(%cause, "internal error");
        Self::new(
            StatusCode::INTERNAL_SERVER_ERROR,
            "internal_error",
            "unexpected error; the log has the cause under this response's X-Request-Id",
        )
    }

    pub fn with_field(mut self, field: &str, code: &str) -> Self {
        self.field_errors.push(FieldError { field: field.to_owned(), code: code.to_owned() });
        self
    }

    /// Adds the fields of the struct `extensions` to the problem document.
    pub fn with_extensions(mut self, extensions: &impl Serialize) -> Self {
        self.extensions = Some(Box::new(json!(extensions)));
        self
    }

    pub fn get_field_errors(&self) -> &[FieldError] {
        &self.field_errors
    }

    fn with_retry_after(mut self, seconds: u64) -> Self {
        self.retry_after_seconds = Some(seconds.max(1));
        self
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let problem = Problem {
            r#type: "about:blank",
            title: self.status.canonical_reason().unwrap_or_default(),
            status: self.status.as_u16(),
            code: self.code,
            detail: self.detail,
            errors: self.field_errors,
        };
        let retry_after = self.retry_after_seconds.map(|seconds| [(RETRY_AFTER, seconds)]);
        let content_type = [(CONTENT_TYPE, "application/problem+json")];
        let body = ExtendedProblem { problem, extensions: self.extensions };
        (self.status, content_type, retry_after, Json(body)).into_response()
    }
}
