//! HTTP plumbing that every feature shares.

mod client_address;
mod database_error;
mod error;
mod extract;
mod input;
mod middleware;
mod pagination;
mod search;

pub use client_address::ClientNetwork;
pub use error::{ApiError, ApiResult, Problem};
pub use extract::{Path, Query, ValidJson, get_bearer_token, parse_valid_json, read_body};
pub use input::{
    EmailAddress, Text, apply_change, apply_text_change, convert_optional_text,
    require_unchanged_status, validate_date, validate_optional_email,
};
pub use middleware::apply_middleware;
pub use pagination::{ListQuery, Paginated, SortKey, paginate};
pub use search::{Matcher, SearchQuery};

pub type ApiRouter = utoipa_axum::router::OpenApiRouter<crate::state::AppState>;

/// A 201 response with a JSON body.
pub struct Created<T>(pub T);

impl<T: serde::Serialize> axum::response::IntoResponse for Created<T> {
    fn into_response(self) -> axum::response::Response {
        (axum::http::StatusCode::CREATED, axum::Json(self.0)).into_response()
    }
}
