use std::time::{Duration, Instant};

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request, State};
use axum::http::header::{CACHE_CONTROL, CONTENT_DISPOSITION, RETRY_AFTER, X_CONTENT_TYPE_OPTIONS};
use axum::http::{HeaderName, HeaderValue, Method, StatusCode};
use axum::middleware::{Next, from_fn, from_fn_with_state};
use axum::response::{IntoResponse, Response};
use tower_http::CompressionLevel;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::{NotForContentType, Predicate, SizeAbove};
use tower_http::cors::{AllowHeaders, AllowMethods, CorsLayer};
use tracing::Instrument;
use uuid::Uuid;

use super::{ApiError, ApiResult};
use crate::state::AppState;

const MAX_BODY_BYTES: usize = 1024 * 1024;
const REQUEST_TIMEOUT: Duration = Duration::from_secs(120);
const REQUEST_ID: HeaderName = HeaderName::from_static("x-request-id");

pub fn apply_middleware(router: Router<AppState>, state: &AppState) -> Router<AppState> {
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(SizeAbove::new(1024).and(NotForContentType::IMAGES));
    let cors = CorsLayer::new()
        .allow_origin(state.config.cors_origins.clone())
        .allow_methods(AllowMethods::mirror_request())
        .allow_headers(AllowHeaders::mirror_request())
        .expose_headers([CONTENT_DISPOSITION, REQUEST_ID, RETRY_AFTER])
        .max_age(Duration::from_secs(3600));
    router
        .fallback(async || {
            ApiError::new(StatusCode::NOT_FOUND, "not_found", "no route matches the path")
        })
        .method_not_allowed_fallback(async |method: Method| {
            ApiError::new(
                StatusCode::METHOD_NOT_ALLOWED,
                "method_not_allowed",
                format!("the route does not accept {method}"),
            )
        })
        .layer((
            from_fn(observe_request),
            cors,
            compression,
            CatchPanicLayer::custom(|_| ApiError::internal("handler panicked").into_response()),
            from_fn_with_state(state.clone(), enforce_timeouts),
            DefaultBodyLimit::max(MAX_BODY_BYTES),
        ))
}

/// Assigns the request id, adds default headers and logs one line. The line has the route
/// pattern and never the URI, because paths and query strings can hold tokens.
async fn observe_request(request: Request, next: Next) -> Response {
    let started_at = Instant::now();
    let request_id = Uuid::now_v7().to_string();
    let method = request.method().clone();
    let route = request.extensions().get::<MatchedPath>().cloned();

    let span = tracing::error_span!("request", request_id);
    let mut response = next.run(request).instrument(span).await;
    tracing::info!(
        request_id,
        method = method.as_str(),
        route = route.as_ref().map(MatchedPath::as_str),
        status = response.status().as_u16(),
        duration_ms = started_at.elapsed().as_secs_f64() * 1000.0,
        "request"
    );

    let headers = response.headers_mut();
    headers.entry(CACHE_CONTROL).or_insert(HeaderValue::from_static("no-store"));
    headers.insert(X_CONTENT_TYPE_OPTIONS, HeaderValue::from_static("nosniff"));
    ([(REQUEST_ID, request_id)], response).into_response()
}

async fn enforce_timeouts(
    State(state): State<AppState>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    let response = async {
        tokio::time::timeout(REQUEST_TIMEOUT, next.run(request)).await.map_err(|_| {
            ApiError::unavailable("timeout", format!("the request exceeded {REQUEST_TIMEOUT:?}"))
        })
    };
    state.watchdog.abort_on_outage(response).await
}
