use std::sync::LazyLock;

use axum::Router;
use axum::http::header::CONTENT_TYPE;
use axum::routing::get;

use crate::http::{ApiRouter, apply_middleware};
use crate::openapi::render_openapi;
use crate::state::AppState;
use crate::{
    attachments, audit, auth, comments, companies, customers, dashboard, exports, health, imports,
    iot, live, notifications, reports, tasks, traceability, transport, vineyard, website,
};

const FEATURE_ROUTES: &[fn() -> ApiRouter] = &[
    attachments::build_routes,
    audit::build_routes,
    auth::build_routes,
    comments::build_routes,
    companies::build_routes,
    customers::build_routes,
    dashboard::build_routes,
    exports::build_routes,
    health::build_routes,
    imports::build_routes,
    iot::build_routes,
    live::build_routes,
    notifications::build_routes,
    reports::build_routes,
    tasks::build_routes,
    traceability::build_routes,
    transport::build_routes,
    vineyard::build_routes,
    website::build_routes,
];

pub fn build_api_routes() -> ApiRouter {
    FEATURE_ROUTES
        .iter()
        .map(|build_routes| build_routes())
        .fold(ApiRouter::new(), ApiRouter::merge)
}

/// Rendered on first use, because rendering takes several megabytes.
static OPENAPI_DOCUMENT: LazyLock<String> = LazyLock::new(render_openapi);

pub fn build_router(state: AppState) -> Router {
    let get_document = async || ([(CONTENT_TYPE, "application/json")], OPENAPI_DOCUMENT.as_str());
    let mut router = Router::new().route("/openapi.json", get(get_document));
    // Each feature's OpenAPI schemas are dropped before the next ones are built. Together they
    // would grow the heap by several megabytes, which the allocator keeps.
    for build_routes in FEATURE_ROUTES {
        router = router.merge(Router::from(build_routes()));
    }
    apply_middleware(router, &state).with_state(state)
}
