//! The IoT module: devices, ingest, charts and alerts.
//!
//! The row lock on a device guards its series and alerts. Every writer takes it first, and takes
//! several of them in id order.

pub mod alerts;
pub mod charts;
pub mod devices;
mod ingest;
mod integration;
pub mod limits;
pub mod metrics;
mod reading_purge;
pub mod readings;
pub mod series;
mod summary;
mod units;

pub use ingest::{
    DEVICE_TOKEN_SQL, INTEGRATION_TOKEN_SQL, IngestService, ReadingEvent, run_ingest_writer,
};
pub use metrics::get_metric_label;
pub use summary::{IotSummary, list_offline_devices, load_summary};
pub use units::convert_value;

use crate::access::Permission;
use crate::http::ApiRouter;
use crate::jobs::ScheduledJob;
use crate::live::Audience;

const DEVICE_READERS: Audience = Audience::Permission(Permission::ReadDevices);

pub const JOBS: &[ScheduledJob] = &[
    ScheduledJob {
        name: "report_offline_devices",
        schedule: "*/30 * * * * *",
        run: |state| Box::pin(devices::report_offline_devices(state)),
    },
    ScheduledJob {
        name: "purge_deleted_series",
        schedule: "45 */5 * * * *",
        run: |state| Box::pin(reading_purge::purge_deleted_series(state)),
    },
    ScheduledJob {
        name: "prune_ingest_limiters",
        schedule: "15 * * * * *",
        run: |state| {
            Box::pin(async move {
                state.ingest.prune_limiters();
                Ok(())
            })
        },
    },
];

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .merge(alerts::build_routes())
        .merge(charts::build_routes())
        .merge(devices::build_routes())
        .merge(ingest::build_routes())
        .merge(integration::build_routes())
        .merge(metrics::build_routes())
        .merge(readings::build_routes())
        .merge(series::build_routes())
        .merge(summary::build_routes())
}
