//! Landing pages of e-mailed links. They only offer a deep link into the app and consume nothing,
//! because mail scanners fetch links.

use askama::Template;
use axum::extract::State;
use axum::http::HeaderMap;
use axum::http::header::{ACCEPT_LANGUAGE, CONTENT_SECURITY_POLICY, REFERRER_POLICY};
use axum::response::{Html, IntoResponse, Response};
use rust_i18n::t;
use serde::Deserialize;
use url::form_urlencoded::byte_serialize;
use utoipa::IntoParams;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::http::{ApiError, ApiResult, ApiRouter, Path, Query};
use crate::locale::resolve_locale;
use crate::state::AppState;

/// The first segments of the app paths that open one record.
const RECORD_COLLECTIONS: [&str; 4] = ["tasks", "trips", "devices", "plots"];

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(show_sign_in_link))
        .routes(routes!(show_invitation_link))
        .routes(routes!(show_inbox_link))
        .routes(routes!(show_record_link))
}

#[derive(Template)]
#[template(path = "app_link.html")]
struct AppLinkPage<'a> {
    locale: &'a str,
    heading: &'a str,
    app_url: &'a str,
    button_label: &'a str,
    fallback_heading: &'a str,
    fallback_text: &'a str,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SignInLinkQuery {
    token: String,
}

#[utoipa::path(get, path = "/links/sign-in", tag = "links", security(()), params(SignInLinkQuery), responses((status = 200, content_type = "text/html", body = String)))]
async fn show_sign_in_link(
    State(state): State<AppState>,
    headers: HeaderMap,
    Query(query): Query<SignInLinkQuery>,
) -> ApiResult<Response> {
    let token: String = byte_serialize(query.token.as_bytes()).collect();
    render_app_link(&state, &headers, "sign_in", &format!("sign-in?token={token}"))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct InvitationLinkQuery {
    /// The id of the invited membership.
    id: Uuid,
}

#[utoipa::path(get, path = "/links/invitation", tag = "links", security(()), params(InvitationLinkQuery), responses((status = 200, content_type = "text/html", body = String)))]
async fn show_invitation_link(
    State(state): State<AppState>,
    headers: HeaderMap,
    Query(query): Query<InvitationLinkQuery>,
) -> ApiResult<Response> {
    render_app_link(&state, &headers, "invitation", &format!("invitation?id={}", query.id))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct CompanyLinkQuery {
    /// The company that the app switches to.
    company_id: Uuid,
}

#[utoipa::path(get, path = "/links/notifications", tag = "links", security(()), params(CompanyLinkQuery), responses((status = 200, content_type = "text/html", body = String)))]
async fn show_inbox_link(
    State(state): State<AppState>,
    headers: HeaderMap,
    Query(query): Query<CompanyLinkQuery>,
) -> ApiResult<Response> {
    let app_path = format!("notifications?companyId={}", query.company_id);
    render_app_link(&state, &headers, "notification", &app_path)
}

/// Opens a record in the app. `collection` is `tasks`, `trips`, `devices` or `plots`.
#[utoipa::path(get, path = "/links/{collection}/{id}", tag = "links", security(()), params(CompanyLinkQuery), responses((status = 200, content_type = "text/html", body = String)))]
async fn show_record_link(
    State(state): State<AppState>,
    headers: HeaderMap,
    Path((collection, id)): Path<(String, Uuid)>,
    Query(query): Query<CompanyLinkQuery>,
) -> ApiResult<Response> {
    if !RECORD_COLLECTIONS.contains(&collection.as_str()) {
        return Err(ApiError::not_found("collection", collection));
    }
    let app_path = format!("{collection}/{id}?companyId={}", query.company_id);
    render_app_link(&state, &headers, "notification", &app_path)
}

/// Renders a page that opens `app_path`, with the texts under `app_link.<translation_group>`.
fn render_app_link(
    state: &AppState,
    headers: &HeaderMap,
    translation_group: &str,
    app_path: &str,
) -> ApiResult<Response> {
    let accept_language = headers.get(ACCEPT_LANGUAGE).and_then(|value| value.to_str().ok());
    let locale = &resolve_locale(accept_language.unwrap_or_default());
    let translate = |key: &str| t!(format!("app_link.{key}"), locale = locale).into_owned();
    let page = AppLinkPage {
        locale,
        heading: &translate(&format!("{translation_group}.heading")),
        app_url: &format!("{}{app_path}", state.config.app_link_prefix),
        button_label: &translate("button"),
        fallback_heading: &translate("fallback_heading"),
        fallback_text: &translate(&format!("{translation_group}.fallback")),
    };
    let security_headers = [
        (
            CONTENT_SECURITY_POLICY,
            "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
        ),
        (REFERRER_POLICY, "no-referrer"),
    ];
    Ok((security_headers, Html(page.render().map_err(ApiError::internal)?)).into_response())
}
