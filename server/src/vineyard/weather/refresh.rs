//! Keeps a plot's cache current. A lease in PostgreSQL lets one task of all instances fetch while
//! the others wait for its result; no connection is held during a fetch.

use std::time::Duration;

use chrono::{NaiveDate, TimeDelta};
use sea_orm::EntityTrait;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::WeatherSeries;
use super::client::REQUEST_TIMEOUT;
use super::fetch::{CACHE_LIFETIME, Fetch, plan_requests};
use super::store::{load_cache, load_series, schedule_refresh};
use crate::access::{Member, Permission};
use crate::database::build_statement;
use crate::entities::vineyard::plot::{Entity as Plots, Model as Plot};
use crate::entities::vineyard::weather_cache::{self, Model as WeatherCache};
use crate::http::{ApiError, ApiResult};
use crate::live::{Audience, LiveEvent, RefreshTopic, Signal};
use crate::records::lock_record;
use crate::state::AppState;
use crate::vineyard::outlook::{get_outlook_range, update_outlook};
use crate::vineyard::phenology::load_plot_records;
use crate::vineyard::season::DateRange;
use crate::write::Write;

pub const JOB_RETRY_DELAY: TimeDelta = TimeDelta::minutes(5);
const LEASE_DURATION: Duration = REQUEST_TIMEOUT.saturating_add(Duration::from_secs(10));
const LEASE_POLL_INTERVAL: Duration = Duration::from_millis(100);
/// How long a request waits for a fetch. The fetch continues afterwards and ends in a live event.
const RESPONSE_TIMEOUT: Duration = Duration::from_secs(12);
/// The same, when an expired cache can answer the request.
const CACHED_RESPONSE_TIMEOUT: Duration = Duration::from_secs(4);

const ACQUIRE_LEASE_SQL: &str = "
    UPDATE weather_caches SET leased_until = now() + make_interval(secs => $2)
    WHERE plot_id = $1 AND (leased_until IS NULL OR leased_until < now())
    RETURNING *";

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum WeatherStatus {
    Current,
    /// A fetch is still running; a `refresh` event follows.
    Loading,
    /// The latest fetch failed. The data is what was cached before.
    Unavailable,
    /// The server has no weather provider.
    NotConfigured,
}

pub struct CurrentWeather {
    pub status: WeatherStatus,
    pub cache: WeatherCache,
    pub series: WeatherSeries,
}

/// Returns the days of `plot` in `range`, after fetching what is absent or expired.
pub async fn load_current_weather(
    state: &AppState,
    member: &Member,
    plot: &Plot,
    range: DateRange,
) -> ApiResult<CurrentWeather> {
    let first_date = range.start;
    let mut cache = load_cache(&state.database, plot.id).await?;
    if needs_fetch(state, &cache, first_date) {
        let is_cached =
            cache.archive_start.is_some_and(|archive_start| archive_start <= first_date);
        let timeout = if is_cached { CACHED_RESPONSE_TIMEOUT } else { RESPONSE_TIMEOUT };
        wait_for_refresh(state.clone(), plot.clone(), first_date, timeout).await?;
        cache = load_cache(&state.database, plot.id).await?;
    }
    let status = if !state.weather.has_forecast() && !state.weather.has_archive() {
        WeatherStatus::NotConfigured
    } else if cache.failed_at.is_some() {
        WeatherStatus::Unavailable
    } else if needs_fetch(state, &cache, first_date) {
        WeatherStatus::Loading
    } else {
        WeatherStatus::Current
    };
    let series =
        load_series(&state.database, plot, &cache, range, member.time_zone, state.now()).await?;
    Ok(CurrentWeather { status, cache, series })
}

fn needs_fetch(state: &AppState, cache: &WeatherCache, first_date: NaiveDate) -> bool {
    !plan_requests(&state.weather, cache, first_date, state.now()).is_empty()
}

async fn wait_for_refresh(
    state: AppState,
    plot: Plot,
    first_date: NaiveDate,
    timeout: Duration,
) -> ApiResult<()> {
    // Spawned, so that neither the timeout nor a client's disconnect abandons the lease.
    let task = tokio::spawn(async move {
        while needs_fetch(&state, &load_cache(&state.database, plot.id).await?, first_date) {
            if let Some(cache) = acquire_lease(&state, plot.id).await? {
                if refresh_plot(&state, &plot, cache, Some(first_date)).await? {
                    publish_refresh(&state, plot.company_id);
                }
                break;
            }
            tokio::time::sleep(LEASE_POLL_INTERVAL).await;
        }
        Ok(())
    });
    match tokio::time::timeout(timeout, task).await {
        Ok(result) => result.map_err(ApiError::internal)?,
        Err(_elapsed) => Ok(()),
    }
}

/// Returns the plot's cache, or `None` while another task holds its lease.
pub async fn acquire_lease(state: &AppState, plot_id: Uuid) -> ApiResult<Option<WeatherCache>> {
    let statement =
        build_statement(ACQUIRE_LEASE_SQL, [plot_id.into(), LEASE_DURATION.as_secs_f64().into()]);
    Ok(weather_cache::Entity::find().from_raw_sql(statement).one(&state.database).await?)
}

/// Fetches what the leased `cache` lacks for the outlook and from `first_date` on, updates the
/// outlook and ends the lease. Returns whether anything that clients see has changed.
pub async fn refresh_plot(
    state: &AppState,
    plot: &Plot,
    cache: WeatherCache,
    first_date: Option<NaiveDate>,
) -> ApiResult<bool> {
    let now = state.now();
    let records = load_plot_records(&state.database, plot.id).await?;
    let outlook_start = get_outlook_range(plot, &records, now).start;
    let first_date = first_date.map_or(outlook_start, |date| date.min(outlook_start));
    let requests = plan_requests(&state.weather, &cache, first_date, now);
    let fetch = Fetch::send_requests(&state.weather, plot, requests, now).await;

    let mut write = Write::begin_as(state, plot.company_id, None).await?;
    let locked_plot = lock_record::<Plots>(&write, plot.id).await?;
    let has_moved = (locked_plot.lat, locked_plot.lon) != (plot.lat, plot.lon);
    if has_moved || load_cache(&write.transaction, plot.id).await? != cache {
        schedule_refresh(&write, plot.id, now).await?;
        write.commit().await?;
        return Ok(false);
    }
    let had_failed = cache.failed_at.is_some();
    let cache = fetch.save_replies(&write, cache).await?;
    let has_new_outlook = update_outlook(&mut write, &locked_plot).await?;
    let due_at = match cache.failed_at {
        Some(failed_at) => failed_at.max(now) + JOB_RETRY_DELAY,
        None => cache.expires_at.filter(|expiry| *expiry > now).unwrap_or(now + CACHE_LIFETIME),
    };
    schedule_refresh(&write, plot.id, due_at).await?;
    write.commit().await?;
    Ok(has_new_outlook || !fetch.replies.is_empty() || had_failed != cache.failed_at.is_some())
}

pub fn publish_refresh(state: &AppState, company_id: Uuid) {
    let event = LiveEvent::Refresh { topic: RefreshTopic::Weather };
    let audience = Audience::Permission(Permission::UseVineyard);
    state.live.publish(company_id, Signal::from_event(audience, &event));
}
