//! Admission to the ingest queue. All limits apply per server instance.

use std::collections::HashMap;
use std::num::NonZeroU32;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use tokio::sync::{OwnedSemaphorePermit, Semaphore, mpsc, oneshot};
use tokio::time::timeout;
use uuid::Uuid;

use super::result::IngestResult;
use super::validation::{MAX_READINGS_PER_REQUEST, ValidReading};
use crate::http::{ApiError, ApiResult};

const MAX_REQUESTS_PER_SECOND: NonZeroU32 = NonZeroU32::new(1000).unwrap();
/// Readings that one company may have queued or in a commit. This bounds how long its burst can
/// delay another company's request in the shared queue.
const MAX_COMPANY_BACKLOG: usize = 2 * MAX_READINGS_PER_REQUEST;
/// A request counts as at least this many readings, because it has a fixed cost.
const MIN_REQUEST_WEIGHT: usize = 20;
const ADMISSION_TIMEOUT: Duration = Duration::from_secs(3);
const QUEUE_CAPACITY: usize = 4096;

pub struct IngestRequest {
    pub device_id: Uuid,
    /// Empty for a heartbeat, which only updates `last_seen`.
    pub readings: Vec<ValidReading>,
}

pub struct Responder {
    pub sender: oneshot::Sender<ApiResult<IngestResult>>,
    /// Held until the commit ends, also when the client has disconnected.
    _backlog_permit: OwnedSemaphorePermit,
}

pub type IngestReceiver = mpsc::Receiver<(IngestRequest, Responder)>;

pub struct IngestService {
    sender: mpsc::Sender<(IngestRequest, Responder)>,
    rate_limiter: DefaultKeyedRateLimiter<Vec<u8>>,
    company_backlogs: Mutex<HashMap<Uuid, Arc<Semaphore>>>,
}

impl IngestService {
    pub fn new() -> (Self, IngestReceiver) {
        let (sender, receiver) = mpsc::channel(QUEUE_CAPACITY);
        let service = Self {
            sender,
            rate_limiter: RateLimiter::keyed(Quota::per_second(MAX_REQUESTS_PER_SECOND)),
            company_backlogs: Mutex::default(),
        };
        (service, receiver)
    }

    pub(super) fn check_request_rate(&self, token_hash: &[u8]) -> ApiResult<()> {
        self.rate_limiter.check_key(&token_hash.to_vec()).map_err(|_| {
            let detail = format!("a token may send {MAX_REQUESTS_PER_SECOND} requests per second");
            ApiError::rate_limited(detail, 1)
        })
    }

    /// Queues `request` and returns its result after the commit.
    pub(super) async fn submit_request(
        &self,
        company_id: Uuid,
        request: IngestRequest,
    ) -> ApiResult<IngestResult> {
        let permit = self.reserve_backlog(company_id, request.readings.len()).await?;
        let (sender, receiver) = oneshot::channel();
        self.sender
            .try_send((request, Responder { sender, _backlog_permit: permit }))
            .map_err(|_| ApiError::unavailable("overloaded", "the ingest queue is full"))?;
        receiver.await.map_err(ApiError::internal)?
    }

    async fn reserve_backlog(
        &self,
        company_id: Uuid,
        reading_count: usize,
    ) -> ApiResult<OwnedSemaphorePermit> {
        let backlog = self
            .lock_backlogs()
            .entry(company_id)
            .or_insert_with(|| Arc::new(Semaphore::new(MAX_COMPANY_BACKLOG)))
            .clone();
        let weight = reading_count.clamp(MIN_REQUEST_WEIGHT, MAX_COMPANY_BACKLOG) as u32;
        match timeout(ADMISSION_TIMEOUT, backlog.acquire_many_owned(weight)).await {
            Ok(permit) => permit.map_err(ApiError::internal),
            Err(_) => Err(ApiError::rate_limited(
                format!("the company's backlog of {MAX_COMPANY_BACKLOG} readings is full"),
                ADMISSION_TIMEOUT.as_secs(),
            )),
        }
    }

    /// Frees the state of idle tokens and companies.
    pub fn prune_limiters(&self) {
        self.rate_limiter.retain_recent();
        self.rate_limiter.shrink_to_fit();
        self.lock_backlogs().retain(|_, backlog| Arc::strong_count(backlog) > 1);
    }

    fn lock_backlogs(&self) -> MutexGuard<'_, HashMap<Uuid, Arc<Semaphore>>> {
        self.company_backlogs.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

#[cfg(test)]
mod tests {
    use axum::http::StatusCode;

    use super::*;

    #[test]
    fn request_rate_is_limited_per_token() {
        let (service, _receiver) = IngestService::new();

        let refusal = (0..1_000_000).find_map(|_| service.check_request_rate(b"first").err());

        assert_eq!(refusal.unwrap().status, StatusCode::TOO_MANY_REQUESTS);
        assert!(service.check_request_rate(b"second").is_ok());
    }

    #[tokio::test]
    async fn full_backlog_refuses_only_its_own_company() {
        let (service, _receiver) = IngestService::new();
        let company_id = Uuid::new_v4();
        let _permit = service.reserve_backlog(company_id, MAX_COMPANY_BACKLOG).await.unwrap();
        service.prune_limiters();

        let refusal = service.reserve_backlog(company_id, 1).await.unwrap_err();

        assert_eq!(refusal.status, StatusCode::TOO_MANY_REQUESTS);
        assert!(service.reserve_backlog(Uuid::new_v4(), 1).await.is_ok());
    }
}
