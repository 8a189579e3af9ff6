//! HTTP client for the Open-Meteo forecast and archive endpoints.

use std::sync::atomic::{AtomicI64, Ordering};
use std::time::Duration;

use chrono::TimeDelta;
use reqwest::header::RETRY_AFTER;
use reqwest::{Response, StatusCode};
use serde::Deserialize;
use tokio::sync::{Mutex, Semaphore};
use url::Url;

use super::reply::{DAILY_VARIABLES, HOURLY_VARIABLES, Reply};
use crate::config::Config;
use crate::entities::vineyard::plot::Model as Plot;
use crate::time::Timestamp;
use crate::vineyard::season::DateRange;

pub const FORECAST_DAY_COUNT: i64 = 16;
/// Includes the wait for a permit.
pub const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
/// The provider answers 429 when more than 5 requests of one client are pending.
const MAX_CONCURRENT_REQUESTS: usize = 5;
const DEFAULT_PAUSE_SECONDS: u32 = 60;
const MAX_PAUSE_SECONDS: u32 = 3600;

#[derive(Debug, thiserror::Error)]
pub enum WeatherError {
    #[error("the endpoint's URL is not set")]
    NotConfigured,
    #[error("requests are paused after a refusal by the provider")]
    Paused,
    #[error("no reply within {REQUEST_TIMEOUT:?}")]
    Timeout,
    #[error("the provider answered {status}: {reason:?}")]
    Refused { status: StatusCode, reason: String },
    #[error("{0:?}")]
    Transport(reqwest::Error),
}

impl From<reqwest::Error> for WeatherError {
    /// Removes the URL, which contains the API key.
    fn from(error: reqwest::Error) -> Self {
        Self::Transport(error.without_url())
    }
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum WeatherRequest {
    Forecast { past_day_count: i64 },
    Archive(DateRange),
}

impl WeatherRequest {
    fn to_parameters(self) -> Vec<(&'static str, String)> {
        match self {
            Self::Forecast { past_day_count } => vec![
                ("hourly", HOURLY_VARIABLES.to_owned()),
                ("past_days", past_day_count.to_string()),
                ("forecast_days", FORECAST_DAY_COUNT.to_string()),
            ],
            Self::Archive(range) => {
                vec![("start_date", range.start.to_string()), ("end_date", range.end.to_string())]
            }
        }
    }
}

struct Endpoint {
    url: Url,
    /// Unix milliseconds.
    paused_until: AtomicI64,
}

#[derive(Default, Deserialize)]
struct ErrorReply {
    reason: String,
}

pub struct WeatherService {
    http: reqwest::Client,
    forecast: Option<Endpoint>,
    archive: Option<Endpoint>,
    api_key: Option<String>,
    permits: Semaphore,
    /// Keeps the runs of the scheduled job on this instance from overlapping.
    pub(super) job_lock: Mutex<()>,
}

impl WeatherService {
    pub fn new(config: &Config) -> Result<Self, reqwest::Error> {
        let build_endpoint = |url| Endpoint { url, paused_until: AtomicI64::new(0) };
        let user_agent = concat!("Headland/", env!("CARGO_PKG_VERSION"));
        Ok(Self {
            http: reqwest::Client::builder().user_agent(user_agent).referer(false).build()?,
            forecast: config.weather_forecast_url.clone().map(build_endpoint),
            archive: config.weather_archive_url.clone().map(build_endpoint),
            api_key: config.weather_api_key.clone(),
            permits: Semaphore::new(MAX_CONCURRENT_REQUESTS),
            job_lock: Mutex::default(),
        })
    }

    pub(super) fn has_forecast(&self) -> bool {
        self.forecast.is_some()
    }

    pub(super) fn has_archive(&self) -> bool {
        self.archive.is_some()
    }

    pub(super) async fn fetch_reply(
        &self,
        plot: &Plot,
        request: WeatherRequest,
        now: Timestamp,
    ) -> Result<Reply, WeatherError> {
        tokio::time::timeout(REQUEST_TIMEOUT, self.send_request(plot, request, now))
            .await
            .unwrap_or(Err(WeatherError::Timeout))
    }

    async fn send_request(
        &self,
        plot: &Plot,
        request: WeatherRequest,
        now: Timestamp,
    ) -> Result<Reply, WeatherError> {
        let endpoint = match request {
            WeatherRequest::Forecast { .. } => &self.forecast,
            WeatherRequest::Archive(_) => &self.archive,
        };
        let endpoint = endpoint.as_ref().ok_or(WeatherError::NotConfigured)?;
        let _permit = self.permits.acquire().await.expect("the semaphore is never closed");
        if i64::from(now) < endpoint.paused_until.load(Ordering::Relaxed) {
            return Err(WeatherError::Paused);
        }

        let response = self
            .http
            .get(endpoint.url.clone())
            .query(&[("latitude", plot.lat.to_string()), ("longitude", plot.lon.to_string())])
            .query(&[("timezone", "auto"), ("daily", DAILY_VARIABLES)])
            .query(&request.to_parameters())
            .query(&[("apikey", &self.api_key)])
            .send()
            .await?;
        let status = response.status();
        if status.is_success() {
            return Ok(response.json().await?);
        }
        if let Some(pause) = get_pause(&response) {
            endpoint.paused_until.fetch_max((now + pause).into(), Ordering::Relaxed);
        }
        let ErrorReply { mut reason } = response.json().await.unwrap_or_default();
        if let Some(api_key) = &self.api_key {
            reason = reason.replace(api_key, "[WEATHER_API_KEY]");
        }
        Err(WeatherError::Refused { status, reason })
    }
}

/// Returns how long to pause after a refusal that would also apply to every other plot.
fn get_pause(response: &Response) -> Option<TimeDelta> {
    let statuses = [StatusCode::UNAUTHORIZED, StatusCode::FORBIDDEN, StatusCode::TOO_MANY_REQUESTS];
    statuses.contains(&response.status()).then(|| {
        let header = response.headers().get(RETRY_AFTER);
        let seconds = header.and_then(|value| value.to_str().ok()?.parse().ok());
        TimeDelta::seconds(seconds.unwrap_or(DEFAULT_PAUSE_SECONDS).min(MAX_PAUSE_SECONDS).into())
    })
}
