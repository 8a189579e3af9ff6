use std::sync::Arc;

use sea_orm::DatabaseConnection;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::config::Config;
use crate::database::{DatabaseWatchdog, TokenLookup};
use crate::iot::IngestService;
use crate::live::LiveHub;
use crate::mail::Mailer;
use crate::time::{Clock, Timestamp};
use crate::vineyard::WeatherService;

pub type AppState = Arc<Services>;

pub struct Services {
    pub config: Config,
    pub clock: Arc<dyn Clock>,
    pub database: DatabaseConnection,
    pub session_lookup: TokenLookup,
    pub device_lookup: TokenLookup,
    pub integration_lookup: TokenLookup,
    pub ingest: IngestService,
    pub live: LiveHub,
    pub mailer: Mailer,
    pub watchdog: Arc<DatabaseWatchdog>,
    pub weather: WeatherService,
    /// Tasks that graceful shutdown waits for.
    pub task_tracker: TaskTracker,
    /// Cancelled when graceful shutdown begins.
    pub shutdown: CancellationToken,
}

impl Services {
    pub fn now(&self) -> Timestamp {
        self.clock.now().into()
    }
}
