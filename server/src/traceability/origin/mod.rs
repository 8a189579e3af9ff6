//! A lot's public origin page on the company's website.

mod page;
mod public;
mod publishing;

use qrcode::QrCode;
use qrcode::render::svg;

use crate::config::Config;
use crate::http::{ApiError, ApiResult, ApiRouter};
use crate::website::settings::build_site_url;

pub fn build_routes() -> ApiRouter {
    publishing::build_routes().merge(public::build_routes())
}

fn build_origin_path(lot_code: &str) -> String {
    format!("lots/{lot_code}")
}

pub fn build_origin_url(config: &Config, site_slug: &str, lot_code: &str) -> String {
    format!("{}/{}", build_site_url(config, site_slug), build_origin_path(lot_code))
}

/// Returns an SVG document, black on white and with a quiet zone.
fn render_qr_code(url: &str) -> ApiResult<String> {
    Ok(QrCode::new(url).map_err(ApiError::internal)?.render::<svg::Color>().build())
}
