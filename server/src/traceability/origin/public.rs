use askama::Template;
use axum::extract::State;
use axum::http::header::CONTENT_TYPE;
use axum::response::{IntoResponse, Response};
use rust_i18n::t;
use sea_orm::EntityTrait;
use utoipa_axum::routes;

use super::page::OriginPage;
use super::{build_origin_path, build_origin_url, render_qr_code};
use crate::database::build_statement;
use crate::entities::traceability::lot::{Entity as Lots, Model as Lot};
use crate::entities::vineyard::plot::Entity as Plots;
use crate::http::{ApiError, ApiResult, ApiRouter, Path};
use crate::locale::resolve_locale;
use crate::records::find_record;
use crate::state::AppState;
use crate::traceability::lots::normalize_code;
use crate::traceability::trace::load_growth;
use crate::website::public::{PublicSite, SiteContent};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(show_lot_origin)).routes(routes!(show_lot_qr_code))
}

const PUBLISHED_LOT_SQL: &str = r#"
    SELECT lots.* FROM lots JOIN companies ON companies.id = company_id
    WHERE company_id = $1 AND code = $2 AND published_facts IS NOT NULL AND NOT deleted
      AND companies.modules @> '["vineyard"]'"#;

async fn find_published_lot(
    state: &AppState,
    site: &PublicSite,
    code: &str,
) -> ApiResult<Option<Lot>> {
    let values = [site.get_settings().company_id.into(), normalize_code(code).into()];
    let select = Lots::find().from_raw_sql(build_statement(PUBLISHED_LOT_SQL, values));
    Ok(select.one(&state.database).await?)
}

/// Shows the published facts of a lot.
#[utoipa::path(get, path = "/sites/{siteSlug}/lots/{code}", tag = "sites", security(()), params(("siteSlug" = String, Path), ("code" = String, Path)), responses((status = 200, content_type = "text/html", body = String)))]
async fn show_lot_origin(
    State(state): State<AppState>,
    site: PublicSite,
    Path((_site_slug, code)): Path<(String, String)>,
) -> ApiResult<Response> {
    let Some(lot) = find_published_lot(&state, &site, &code).await? else {
        return site.serve_not_found().await;
    };
    let settings = site.get_settings();
    let locale = resolve_locale(&settings.language);
    let plot = find_record::<Plots>(&state.database, lot.company_id, lot.plot_id).await?;
    let page = OriginPage {
        growth: &load_growth(&state.database, &plot, &lot).await?,
        lot: &lot,
        plot: &plot,
        url: &build_origin_url(&state.config, &settings.slug, &lot.code),
        locale: &locale,
    };
    let content = SiteContent {
        path: build_origin_path(&lot.code),
        title: t!("origin.title", locale = &locale, code = lot.code).into(),
        description: Some(t!("origin.description", locale = &locale).into()),
        trusted_html: page.render().map_err(ApiError::internal)?,
        ..SiteContent::default()
    };
    site.serve_content(content).await
}

/// Returns the QR code of a lot's origin page, for labels.
#[utoipa::path(get, path = "/sites/{siteSlug}/lots/{code}/qr-code.svg", tag = "sites", security(()), params(("siteSlug" = String, Path), ("code" = String, Path)), responses((status = 200, content_type = "image/svg+xml", body = String)))]
async fn show_lot_qr_code(
    State(state): State<AppState>,
    site: PublicSite,
    Path((_site_slug, code)): Path<(String, String)>,
) -> ApiResult<Response> {
    let Some(lot) = find_published_lot(&state, &site, &code).await? else {
        return site.serve_not_found().await;
    };
    let url = build_origin_url(&state.config, &site.get_settings().slug, &lot.code);
    Ok(([(CONTENT_TYPE, "image/svg+xml")], render_qr_code(&url)?).into_response())
}
