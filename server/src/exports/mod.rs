//! Exports.

pub mod spreadsheet_text;

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
}
