//! The figures of each report for a period. The app draws the charts and sets the PDF.

mod period;
mod sensors;
mod transport;

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    sensors::build_routes().merge(transport::build_routes())
}
