//! Reads and writes the cached weather. Writers hold the lock of the plot's row.

use chrono::{NaiveDate, NaiveDateTime};
use chrono_tz::Tz;
use sea_orm::sea_query::OnConflict;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, QueryFilter,
};
use serde_json::{Value, json};
use uuid::Uuid;

use super::WeatherSeries;
use super::devices::apply_device_days;
use super::reply::to_local_time;
use crate::database::build_statement;
use crate::entities::vineyard::hourly_forecast::{self, WeatherHour, WeatherHours};
use crate::entities::vineyard::plot::Model as Plot;
use crate::entities::vineyard::weather_cache::{self, Model as WeatherCache};
use crate::entities::vineyard::weather_day::{self, Model as WeatherDay};
use crate::http::{ApiError, ApiResult};
use crate::time::Timestamp;
use crate::vineyard::season::{DateRange, add_days};
use crate::write::Write;

const STORED_HOURLY_DAY_COUNT: i64 = 5;

const SAVE_DAYS_SQL: &str = "
    INSERT INTO weather_days AS stored (plot_id, fetched_at, date, t_max, t_min, precip_mm,
                                        humidity, et0_mm, weather_code, powdery_mildew_hours, source)
    SELECT DISTINCT ON (date) $1, $2, date, t_max, t_min, precip_mm,
           humidity, et0_mm, weather_code, powdery_mildew_hours, source
    FROM jsonb_populate_recordset(NULL::weather_days, $3::jsonb)
    ON CONFLICT (plot_id, date) DO UPDATE
    SET fetched_at = excluded.fetched_at, t_max = excluded.t_max, t_min = excluded.t_min,
        precip_mm = excluded.precip_mm, humidity = excluded.humidity, et0_mm = excluded.et0_mm,
        weather_code = excluded.weather_code, source = excluded.source,
        powdery_mildew_hours = coalesce(excluded.powdery_mildew_hours, stored.powdery_mildew_hours)
    WHERE stored.source = 'forecast' OR $4::date IS NULL OR stored.date <= $4";

pub async fn load_cache(database: &impl ConnectionTrait, plot_id: Uuid) -> ApiResult<WeatherCache> {
    let cache = weather_cache::Entity::find_by_id(plot_id).one(database).await?;
    cache.ok_or_else(|| ApiError::not_found("plot", plot_id))
}

impl WeatherCache {
    /// `company_time_zone` applies until a reply has given the plot's own offset.
    pub fn get_local_time(&self, now: Timestamp, company_time_zone: Tz) -> NaiveDateTime {
        match self.utc_offset_seconds {
            Some(offset) => to_local_time(now, offset),
            None => now.0.with_timezone(&company_time_zone).naive_local(),
        }
    }
}

/// Returns the cached days in `range`, with those of the plot's weather devices applied.
pub async fn load_series(
    database: &impl ConnectionTrait,
    plot: &Plot,
    cache: &WeatherCache,
    range: DateRange,
    company_time_zone: Tz,
    now: Timestamp,
) -> ApiResult<WeatherSeries> {
    let days = weather_day::Entity::find()
        .filter(weather_day::Column::PlotId.eq(plot.id))
        .filter(weather_day::Column::Date.between(range.start, range.end))
        .all(database)
        .await?;
    let mut series = WeatherSeries::new(days, cache.get_local_time(now, company_time_zone).date());
    let time_zone = cache.time_zone.as_ref().and_then(|name| name.parse().ok());
    apply_device_days(database, plot, &mut series, range, time_zone.unwrap_or(company_time_zone))
        .await?;
    Ok(series)
}

pub async fn save_cache(write: &Write, cache: WeatherCache) -> ApiResult<WeatherCache> {
    Ok(cache.into_active_model().reset_all().update(&write.transaction).await?)
}

/// Upserts the `days` of one reply. Stored observations after `overwrite_end` are kept.
pub async fn save_days(
    write: &Write,
    days: Vec<WeatherDay>,
    overwrite_end: Option<NaiveDate>,
) -> ApiResult<()> {
    let Some(first) = days.first() else {
        return Ok(());
    };
    let rows = days.iter().map(|day| {
        json!({
            "date": day.date,
            "t_max": day.t_max,
            "t_min": day.t_min,
            "precip_mm": day.precip_mm,
            "humidity": day.humidity,
            "et0_mm": day.et0_mm,
            "weather_code": day.weather_code,
            "powdery_mildew_hours": day.powdery_mildew_hours,
            "source": day.source,
        })
    });
    let rows = Value::from_iter(rows);
    let values = [first.plot_id.into(), first.fetched_at.into(), rows.into(), overwrite_end.into()];
    write.transaction.execute_raw(build_statement(SAVE_DAYS_SQL, values)).await?;
    Ok(())
}

pub async fn save_hours(
    write: &Write,
    plot_id: Uuid,
    mut hours: Vec<WeatherHour>,
    today: NaiveDate,
) -> ApiResult<()> {
    let range = DateRange { start: today, end: add_days(today, STORED_HOURLY_DAY_COUNT - 1) };
    hours.retain(|hour| range.contains(hour.time.date()));
    let forecast = hourly_forecast::Model { plot_id, hours: WeatherHours(hours) };
    let mut on_conflict = OnConflict::column(hourly_forecast::Column::PlotId);
    on_conflict.update_column(hourly_forecast::Column::Hours);
    hourly_forecast::Entity::insert(forecast.into_active_model())
        .on_conflict(on_conflict)
        .exec_without_returning(&write.transaction)
        .await?;
    Ok(())
}

/// Ends the plot's lease and sets when the scheduled job next visits the plot.
pub async fn schedule_refresh(write: &Write, plot_id: Uuid, due_at: Timestamp) -> ApiResult<()> {
    let sql = "UPDATE weather_caches SET due_at = $2, leased_until = NULL WHERE plot_id = $1";
    write.transaction.execute_raw(build_statement(sql, [plot_id.into(), due_at.into()])).await?;
    Ok(())
}

/// Makes the plot due for the scheduled job when its fetched history starts after `first_date`.
pub async fn request_history(
    write: &Write,
    cache: &WeatherCache,
    first_date: NaiveDate,
) -> ApiResult<()> {
    if cache.archive_start.is_some_and(|archive_start| archive_start > first_date) {
        let sql = "UPDATE weather_caches SET due_at = least(due_at, $2) WHERE plot_id = $1";
        let values = [cache.plot_id.into(), write.state.now().into()];
        write.transaction.execute_raw(build_statement(sql, values)).await?;
    }
    Ok(())
}

/// Deletes the weather of a plot that has moved, and schedules a fetch.
pub async fn discard_weather(write: &Write, plot_id: Uuid) -> ApiResult<()> {
    weather_day::Entity::delete_many()
        .filter(weather_day::Column::PlotId.eq(plot_id))
        .exec(&write.transaction)
        .await?;
    hourly_forecast::Entity::delete_by_id(plot_id).exec(&write.transaction).await?;
    save_cache(write, WeatherCache { plot_id, ..WeatherCache::default() }).await?;
    schedule_refresh(write, plot_id, write.state.now()).await
}
