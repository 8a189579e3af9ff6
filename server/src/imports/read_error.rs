use std::fmt::Display;

use axum::http::StatusCode;

use super::result::ImportQuestion;
use crate::http::ApiError;

pub type ReadResult<T> = Result<T, ReadError>;

/// Why a file yields no rows.
pub enum ReadError {
    Refusal(ApiError),
    /// The file is readable once the client answers.
    Question(ImportQuestion),
}

impl From<ApiError> for ReadError {
    fn from(error: ApiError) -> Self {
        Self::Refusal(error)
    }
}

pub fn build_refusal(code: &str, detail: impl Into<String>) -> ApiError {
    ApiError::new(StatusCode::UNPROCESSABLE_ENTITY, code, detail)
}

pub fn map_parser_error(cause: impl Display) -> ApiError {
    build_refusal("unreadable_file", format!("the file is damaged or incomplete: {cause}"))
}
