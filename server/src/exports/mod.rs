//! Exports of lists and of all company data.
//!
//! An export takes the query of its list, so filters and visibility are defined once. Rows pass
//! from a database cursor through a temporary file to the client, in bounded memory.

mod company_archive;
mod cursor;
mod download;
mod layout;
mod lists;
pub mod spreadsheet_text;
mod writers;

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    lists::build_routes().merge(company_archive::build_routes())
}
