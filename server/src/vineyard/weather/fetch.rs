//! Decides which requests a plot's cache needs, and stores their replies.

use chrono::{NaiveDate, NaiveTime, TimeDelta};
use futures_util::future::join_all;

use super::client::{WeatherRequest, WeatherService};
use super::reply::{Reply, to_local_time};
use super::store::{save_cache, save_days, save_hours};
use crate::entities::vineyard::plot::Model as Plot;
use crate::entities::vineyard::weather_cache::Model as WeatherCache;
use crate::http::ApiResult;
use crate::time::Timestamp;
use crate::vineyard::season::{DateRange, add_days};
use crate::write::Write;

pub const CACHE_LIFETIME: TimeDelta = TimeDelta::hours(3);
const RETRY_DELAY: TimeDelta = TimeDelta::seconds(10);
const ARCHIVE_START: NaiveDate = NaiveDate::from_ymd_opt(1940, 1, 1).unwrap();
/// The archive revises a day until its reanalysis arrives, about five days later.
const SETTLING_DAY_COUNT: i64 = 7;
const MAX_PAST_DAY_COUNT: i64 = 92;

/// Returns the requests that make `cache` current from `first_date` on, the forecast first.
pub fn plan_requests(
    service: &WeatherService,
    cache: &WeatherCache,
    first_date: NaiveDate,
    now: Timestamp,
) -> Vec<WeatherRequest> {
    let mut requests = Vec::new();
    if is_retry_delayed(cache, now) {
        return requests;
    }
    let is_expired = cache.expires_at.is_none_or(|expires_at| expires_at <= now);
    if service.has_forecast() && is_expired {
        let age = cache.fetched_at.map_or(TimeDelta::MAX, |fetched_at| now - fetched_at);
        let past_day_count = (age.num_days() + 2).clamp(0, MAX_PAST_DAY_COUNT);
        requests.push(WeatherRequest::Forecast { past_day_count });
    }
    if service.has_archive() {
        // The provider's date limits are in UTC.
        let today = now.0.date_naive();
        let start = first_date.max(ARCHIVE_START);
        let end = add_days(cache.archive_start.unwrap_or(today), -1);
        if start <= end {
            requests.push(WeatherRequest::Archive(DateRange { start, end }));
        }
        if let Some(archive_end) = cache.archive_end
            && is_expired
            && (archive_end < get_last_settled_date(now) || !service.has_forecast())
        {
            let range = DateRange { start: add_days(archive_end, 1), end: add_days(today, -1) };
            requests.push(WeatherRequest::Archive(range));
        }
    }
    requests
}

fn is_retry_delayed(cache: &WeatherCache, now: Timestamp) -> bool {
    cache.failed_at.is_some_and(|failed_at| now - failed_at < RETRY_DELAY)
}

fn get_last_settled_date(now: Timestamp) -> NaiveDate {
    add_days(now.0.date_naive(), -SETTLING_DAY_COUNT)
}

/// A cache also expires at local midnight, so that the day that ended becomes an observation.
fn get_expiry(fetched_at: Timestamp, utc_offset_seconds: i32) -> Timestamp {
    let time_of_day = to_local_time(fetched_at, utc_offset_seconds).time() - NaiveTime::MIN;
    fetched_at + CACHE_LIFETIME.min(TimeDelta::days(1) - time_of_day)
}

/// The outcome of a plot's planned requests.
pub struct Fetch {
    started_at: Timestamp,
    pub replies: Vec<(WeatherRequest, Reply)>,
    has_failure: bool,
}

impl Fetch {
    pub async fn send_requests(
        service: &WeatherService,
        plot: &Plot,
        requests: Vec<WeatherRequest>,
        now: Timestamp,
    ) -> Self {
        let results =
            join_all(requests.iter().map(|request| service.fetch_reply(plot, *request, now))).await;
        let mut fetch = Self { started_at: now, replies: Vec::new(), has_failure: false };
        for (request, result) in requests.into_iter().zip(results) {
            match result {
                Ok(reply) => fetch.replies.push((request, reply)),
                Err(error) => {
                    tracing::warn!(plot_id = %plot.id, ?request, %error, "weather request failed");
                    fetch.has_failure = true;
                }
            }
        }
        fetch
    }

    /// Stores the replies and returns the updated `cache`.
    pub async fn save_replies(
        &self,
        write: &Write,
        mut cache: WeatherCache,
    ) -> ApiResult<WeatherCache> {
        for (request, reply) in &self.replies {
            self.save_reply(write, &mut cache, *request, reply).await?;
        }
        if self.has_failure {
            cache.failed_at = Some(write.state.now());
        } else if !is_retry_delayed(&cache, self.started_at) {
            cache.failed_at = None;
        }
        save_cache(write, cache).await
    }

    async fn save_reply(
        &self,
        write: &Write,
        cache: &mut WeatherCache,
        request: WeatherRequest,
        reply: &Reply,
    ) -> ApiResult<()> {
        let days = reply.list_days(cache.plot_id, self.started_at);
        match request {
            WeatherRequest::Forecast { .. } => {
                let local_time = to_local_time(self.started_at, reply.utc_offset_seconds);
                save_hours(write, cache.plot_id, reply.list_hours(), local_time.date()).await?;
                save_days(write, days, None).await?;
            }
            WeatherRequest::Archive(range) => {
                // Trailing days that the archive does not have yet are requested again.
                let last_date = days.last().map_or(add_days(range.start, -1), |day| day.date);
                let settled_end = last_date.min(get_last_settled_date(self.started_at));
                cache.archive_start =
                    Some(cache.archive_start.unwrap_or(range.start).min(range.start));
                cache.archive_end = cache.archive_end.max(Some(settled_end));
                save_days(write, days, Some(settled_end)).await?;
            }
        }
        if matches!(request, WeatherRequest::Forecast { .. }) || !write.state.weather.has_forecast()
        {
            cache.fetched_at = Some(self.started_at);
            cache.expires_at = Some(get_expiry(self.started_at, reply.utc_offset_seconds));
        }
        cache.time_zone.clone_from(&reply.timezone);
        cache.utc_offset_seconds = Some(reply.utc_offset_seconds);
        Ok(())
    }
}
