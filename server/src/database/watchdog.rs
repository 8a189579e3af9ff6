//! Detects a database that stops answering without closing its connections. A fixed request
//! timeout cannot tell that from a slow upload or import, so slow work triggers a probe instead.

use std::sync::{Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use sea_orm::sqlx::{self, Connection, PgConnection};
use tokio::time::{Instant, sleep, timeout};

use crate::http::{ApiError, ApiResult};

/// How long work runs before its first probe, and between further probes.
const PROBE_INTERVAL: Duration = Duration::from_secs(2);
const PROBE_TIMEOUT: Duration = Duration::from_secs(3);
/// Concurrent work shares a probe that is at most this old.
const MAX_PROBE_AGE: Duration = Duration::from_secs(1);
/// For this long after a failed probe, a released connection is tested with a timeout.
const RECOVERY_PERIOD: Duration = Duration::from_secs(30);

struct Probe {
    finished_at: Instant,
    is_answered: bool,
}

pub struct DatabaseWatchdog {
    database_url: String,
    /// Locked during a probe, so that an instance runs one at a time.
    latest_probe: tokio::sync::Mutex<Option<Probe>>,
    failed_at: Mutex<Option<Instant>>,
}

impl DatabaseWatchdog {
    pub fn new(database_url: &str) -> Self {
        Self {
            database_url: database_url.to_owned(),
            latest_probe: tokio::sync::Mutex::default(),
            failed_at: Mutex::default(),
        }
    }

    /// Runs `work`. Drops it and fails with 503 when the database stops answering meanwhile.
    pub async fn abort_on_outage<T>(
        &self,
        work: impl Future<Output = Result<T, impl Into<ApiError>>>,
    ) -> ApiResult<T> {
        tokio::select! {
            biased;
            result = work => result.map_err(Into::into),
            () = self.wait_for_outage() => {
                Err(ApiError::database_unavailable("the probe connection got no answer"))
            }
        }
    }

    /// Fails when the pool must discard `connection`. The pool's own test has no timeout, so the
    /// connection of aborted work would otherwise keep its slot for as long as it stays open.
    pub(super) async fn check_released_connection(
        &self,
        connection: &mut PgConnection,
    ) -> Result<(), sqlx::Error> {
        if self.lock_failed_at().is_none_or(|failed_at| failed_at.elapsed() > RECOVERY_PERIOD) {
            return Ok(());
        }
        timeout(PROBE_TIMEOUT, connection.ping()).await.map_err(std::io::Error::from)?
    }

    async fn wait_for_outage(&self) {
        loop {
            sleep(PROBE_INTERVAL).await;
            // Boxed, so that the state of a connection attempt is not part of every request.
            if !Box::pin(self.is_database_answering()).await {
                *self.lock_failed_at() = Some(Instant::now());
                return;
            }
        }
    }

    async fn is_database_answering(&self) -> bool {
        let mut latest_probe = self.latest_probe.lock().await;
        if let Some(probe) = &*latest_probe
            && probe.finished_at.elapsed() < MAX_PROBE_AGE
        {
            return probe.is_answered;
        }
        let is_answered = self.probe_database().await;
        *latest_probe = Some(Probe { finished_at: Instant::now(), is_answered });
        is_answered
    }

    /// Connects outside the pool, because an exhausted pool is not an outage. A refusal by
    /// PostgreSQL, such as "too many connections", counts as an answer.
    async fn probe_database(&self) -> bool {
        let attempt = async { PgConnection::connect(&self.database_url).await?.close().await };
        matches!(timeout(PROBE_TIMEOUT, attempt).await, Ok(Ok(()) | Err(sqlx::Error::Database(_))))
    }

    fn lock_failed_at(&self) -> MutexGuard<'_, Option<Instant>> {
        self.failed_at.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
