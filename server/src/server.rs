//! Start-up and graceful shutdown.

use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use axum::serve::ListenerExt;
use tokio::fs::create_dir_all;
use tokio::net::TcpListener;
use tokio::task::JoinSet;
use tokio_cron_scheduler::{JobScheduler, JobSchedulerError};
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::access::SESSION_TOKEN_SQL;
use crate::config::Config;
use crate::database::{DatabaseWatchdog, TokenLookup, apply_migrations, connect_database};
use crate::iot::{self, DEVICE_TOKEN_SQL, INTEGRATION_TOKEN_SQL, IngestService};
use crate::jobs;
use crate::live::{self, LiveHub};
use crate::mail::{self, Mailer};
use crate::router::build_router;
use crate::state::{AppState, Services};
use crate::time::Clock;
use crate::vineyard::WeatherService;

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Debug, thiserror::Error)]
pub enum StartError {
    #[error("cannot use the database at DATABASE_URL: {0}")]
    Database(#[from] sea_orm::DbErr),
    #[error("cannot listen for notifications at DATABASE_URL: {0}")]
    Listener(#[from] sea_orm::sqlx::Error),
    #[error("cannot listen on BIND_ADDRESS: {0}")]
    Bind(#[from] std::io::Error),
    #[error("cannot create UPLOAD_DIRECTORY: {0}")]
    UploadDirectory(std::io::Error),
    #[error("SMTP_URL is invalid: {0}")]
    Smtp(#[from] lettre::transport::smtp::Error),
    #[error("cannot build the weather client: {0}")]
    Weather(#[from] reqwest::Error),
    #[error("cannot start the job scheduler: {0}")]
    Scheduler(#[from] JobSchedulerError),
}

pub struct Server {
    pub address: SocketAddr,
    state: AppState,
    scheduler: JobScheduler,
    /// Endless background loops. They outlive in-flight requests and are aborted last.
    workers: JoinSet<()>,
}

impl Server {
    /// Applies migrations, starts the background workers and begins to accept connections.
    pub async fn start(config: Config, clock: Arc<dyn Clock>) -> Result<Self, StartError> {
        create_dir_all(&config.upload_directory).await.map_err(StartError::UploadDirectory)?;
        let mailer = Mailer::new(&config)?;
        let watchdog = Arc::new(DatabaseWatchdog::new(&config.database_url));
        let database = connect_database(&config, watchdog.clone()).await?;
        apply_migrations(&database).await?;
        let notification_listener = live::connect_listener(&config).await?;
        let tcp_listener = TcpListener::bind(config.bind_address).await?;
        let address = tcp_listener.local_addr()?;

        let (live, relay_receiver) = LiveHub::new();
        let (ingest, ingest_receiver) = IngestService::new();
        let state = Arc::new(Services {
            clock,
            session_lookup: TokenLookup::start(&database, &watchdog, SESSION_TOKEN_SQL),
            device_lookup: TokenLookup::start(&database, &watchdog, DEVICE_TOKEN_SQL),
            integration_lookup: TokenLookup::start(&database, &watchdog, INTEGRATION_TOKEN_SQL),
            database,
            ingest,
            live,
            mailer,
            watchdog,
            weather: WeatherService::new(&config)?,
            task_tracker: TaskTracker::new(),
            shutdown: CancellationToken::new(),
            config,
        });

        let mut workers = JoinSet::new();
        workers.spawn(live::send_notifications(state.clone(), relay_receiver));
        workers.spawn(live::receive_notifications(state.clone(), notification_listener));
        workers.spawn(mail::run_outbox(state.clone()));
        workers.spawn(iot::run_ingest_writer(state.clone(), ingest_receiver));
        let scheduler = jobs::start_scheduler(&state).await?;
        state.task_tracker.spawn(serve_requests(state.clone(), tcp_listener));

        tracing::info!(%address, "listening");
        Ok(Self { address, state, scheduler, workers })
    }

    /// Runs the scheduled job `name` once, outside its schedule.
    pub async fn run_job(&self, name: &str) -> Result<(), String> {
        jobs::run_job(&self.state, name).await
    }

    /// Stops accepting connections and waits up to `SHUTDOWN_TIMEOUT` for requests and commits.
    pub async fn shut_down(mut self) {
        tracing::info!("shutting down");
        self.state.shutdown.cancel();
        if let Err(error) = self.scheduler.shutdown().await {
            tracing::warn!(%error, "job scheduler did not stop");
        }
        self.state.task_tracker.close();
        if tokio::time::timeout(SHUTDOWN_TIMEOUT, self.state.task_tracker.wait()).await.is_err() {
            tracing::warn!("requests still in flight after {SHUTDOWN_TIMEOUT:?}");
        }
        self.workers.shutdown().await;
        live::announce_shutdown(&self.state).await;
    }
}

async fn serve_requests(state: AppState, listener: TcpListener) {
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service = build_router(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
    let result = axum::serve(listener, service)
        .with_graceful_shutdown(state.shutdown.clone().cancelled_owned())
        .await;
    if let Err(error) = result {
        tracing::error!(%error, "HTTP server stopped");
    }
}
