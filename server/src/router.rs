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

pub fn build_api_routes() -> ApiRouter {
    ApiRouter::new()
        .merge(attachments::build_routes())
        .merge(audit::build_routes())
        .merge(auth::build_routes())
        .merge(comments::build_routes())
        .merge(companies::build_routes())
        .merge(customers::build_routes())
        .merge(dashboard::build_routes())
        .merge(exports::build_routes())
        .merge(health::build_routes())
        .merge(imports::build_routes())
        .merge(iot::build_routes())
        .merge(live::build_routes())
        .merge(notifications::build_routes())
        .merge(reports::build_routes())
        .merge(tasks::build_routes())
        .merge(traceability::build_routes())
        .merge(transport::build_routes())
        .merge(vineyard::build_routes())
        .merge(website::build_routes())
}

/// Rendered on first use, because rendering takes several megabytes.
static OPENAPI_DOCUMENT: LazyLock<String> = LazyLock::new(render_openapi);

pub fn build_router(state: AppState) -> Router {
    let get_document = async || ([(CONTENT_TYPE, "application/json")], OPENAPI_DOCUMENT.as_str());
    let router = Router::from(build_api_routes()).route("/openapi.json", get(get_document));
    apply_middleware(router, &state).with_state(state)
}
