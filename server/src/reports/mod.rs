//! The figures of each report for a period. The app draws the charts and sets the PDF.

mod period;
mod sensors;
mod sprays;
mod transport;
mod vineyard;

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    sensors::build_routes()
        .merge(sprays::build_routes())
        .merge(transport::build_routes())
        .merge(vineyard::build_routes())
}
