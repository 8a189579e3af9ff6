use axum::Router;
use axum::body::Bytes;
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

pub fn build_router(state: AppState) -> Router {
    let document = Bytes::from(render_openapi());
    let router = Router::from(build_api_routes())
        .route("/openapi.json", get(([(CONTENT_TYPE, "application/json")], document)));
    apply_middleware(router, &state).with_state(state)
}
