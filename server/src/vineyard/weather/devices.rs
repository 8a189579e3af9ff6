//! The days that a weather device linked to a plot has measured in full.

use std::collections::BTreeMap;
use std::ops::RangeInclusive;

use chrono::NaiveDate;
use chrono_tz::Tz;
use sea_orm::{ConnectionTrait, FromQueryResult};

use super::WeatherSeries;
use crate::database::build_statement;
use crate::entities::vineyard::plot::Model as Plot;
use crate::entities::vineyard::weather_day::{Model as WeatherDay, WeatherSource};
use crate::http::ApiResult;
use crate::iot::convert_value;
use crate::iot::metrics::is_same_metric;
use crate::time::{Timestamp, get_day_start};
use crate::vineyard::numbers::{compute_mean, round_to_hundredths};
use crate::vineyard::risks::powdery_mildew::count_favourable_hours;
use crate::vineyard::season::{DateRange, add_days};

struct Quantity {
    /// In order of preference.
    metrics: &'static [&'static str],
    unit: &'static str,
    /// A day with a value outside this range comes from a faulty sensor.
    plausible_values: RangeInclusive<f64>,
}

const TEMPERATURE: Quantity = Quantity {
    metrics: &["air_temperature", "temperature"],
    unit: "°C",
    plausible_values: -50.0..=60.0,
};
const HUMIDITY: Quantity =
    Quantity { metrics: &["air_humidity", "humidity"], unit: "%", plausible_values: 0.0..=100.0 };
/// A counter that restarts at local midnight.
const DAILY_RAINFALL: Quantity =
    Quantity { metrics: &["daily_rainfall"], unit: "mm", plausible_values: 0.0..=1000.0 };

const SERIES_SQL: &str = "
    SELECT series.id, metric, unit, latest_ts,
           coalesce((SELECT min(hour) FROM hourly_readings WHERE series_id = series.id), latest_ts) AS first_ts
    FROM devices JOIN series ON series.device_id = devices.id
    WHERE link_id = $1 AND devices.company_id = $2 AND type = 'weather' AND NOT archived
    ORDER BY devices.created_at, devices.id";

/// Selects the days that have a reading in every hour. Whole UTC hours come from the rollup; the
/// partial hours at both ends of a day in a half-hour time zone come from the readings.
const COVERED_DAYS_SQL: &str = "
    SELECT days.date, summary.*
    FROM unnest($2::date[], $3::timestamptz[], $4::timestamptz[]) AS days (date, starts_at, ends_at),
    LATERAL (
        SELECT date_trunc('hour', starts_at + interval '59 minutes', 'UTC') AS first_hour,
               date_trunc('hour', ends_at, 'UTC') AS end_hour
    ) AS whole_hours,
    LATERAL (
        SELECT min(min_value) AS min_value, max(max_value) AS max_value,
               (array_agg(max_value ORDER BY hour DESC))[1] AS last_hour_max,
               array_agg(mean_value ORDER BY hour) AS hourly_means
        FROM (
            SELECT hour, min_value, max_value, value_sum / reading_count AS mean_value
            FROM hourly_readings WHERE series_id = $1 AND hour >= first_hour AND hour < end_hour
            UNION ALL
            SELECT min(ts), min(value), max(value), avg(value) FROM readings
            WHERE series_id = $1 AND ts >= starts_at AND ts < first_hour HAVING count(*) > 0
            UNION ALL
            SELECT min(ts), min(value), max(value), avg(value) FROM readings
            WHERE series_id = $1 AND ts >= end_hour AND ts < ends_at HAVING count(*) > 0
        ) AS hours
        HAVING count(*) * interval '1 hour' >= ends_at - starts_at
    ) AS summary";

#[derive(FromQueryResult)]
struct DeviceSeries {
    id: i64,
    metric: String,
    unit: String,
    first_ts: Timestamp,
    latest_ts: Timestamp,
}

#[derive(FromQueryResult)]
struct MeasuredDay {
    date: NaiveDate,
    min_value: f64,
    max_value: f64,
    last_hour_max: f64,
    hourly_means: Vec<f64>,
}

impl MeasuredDay {
    /// Returns `None` for a `unit` of another quantity and for an implausible value.
    fn convert_to(self, quantity: &Quantity, unit: &str) -> Option<Self> {
        let convert = |value| {
            let value = round_to_hundredths(convert_value(value, unit, quantity.unit)?);
            quantity.plausible_values.contains(&value).then_some(value)
        };
        Some(Self {
            date: self.date,
            min_value: convert(self.min_value)?,
            max_value: convert(self.max_value)?,
            last_hour_max: convert(self.last_hour_max)?,
            hourly_means: self.hourly_means.into_iter().map(convert).collect::<Option<_>>()?,
        })
    }
}

struct LinkedDevices {
    series: Vec<DeviceSeries>,
    range: DateRange,
    time_zone: Tz,
}

impl LinkedDevices {
    /// Where several series cover a day, the preferred metric of the oldest device is used.
    async fn load_days(
        &self,
        database: &impl ConnectionTrait,
        quantity: &Quantity,
    ) -> ApiResult<BTreeMap<NaiveDate, MeasuredDay>> {
        let mut days = BTreeMap::new();
        for metric in quantity.metrics {
            for series in self.series.iter().filter(|series| is_same_metric(&series.metric, metric))
            {
                let unit = if series.unit.is_empty() { quantity.unit } else { &series.unit };
                let covered_days = self.load_covered_days(database, series).await?.into_iter();
                for day in covered_days.filter_map(|day| day.convert_to(quantity, unit)) {
                    days.entry(day.date).or_insert(day);
                }
            }
        }
        Ok(days)
    }

    async fn load_covered_days(
        &self,
        database: &impl ConnectionTrait,
        series: &DeviceSeries,
    ) -> ApiResult<Vec<MeasuredDay>> {
        let range = DateRange {
            start: self.range.start.max(series.first_ts.to_date(self.time_zone)),
            end: self.range.end.min(series.latest_ts.to_date(self.time_zone)),
        };
        let list_day_starts = |day_offset| -> Vec<_> {
            range
                .iter_days()
                .map(|date| get_day_start(add_days(date, day_offset), self.time_zone).0)
                .collect()
        };
        let dates: Vec<NaiveDate> = range.iter_days().collect();
        let values =
            [series.id.into(), dates.into(), list_day_starts(0).into(), list_day_starts(1).into()];
        Ok(MeasuredDay::find_by_statement(build_statement(COVERED_DAYS_SQL, values))
            .all(database)
            .await?)
    }
}

/// Replaces the elapsed days of `range` whose temperature a device measured in every hour. Values
/// that the device lacks on such a day stay gridded.
pub async fn apply_device_days(
    database: &impl ConnectionTrait,
    plot: &Plot,
    weather: &mut WeatherSeries,
    range: DateRange,
    time_zone: Tz,
) -> ApiResult<()> {
    let statement = build_statement(SERIES_SQL, [plot.id.into(), plot.company_id.into()]);
    let series = DeviceSeries::find_by_statement(statement).all(database).await?;
    let devices = LinkedDevices { series, range: range.get_elapsed(weather.today), time_zone };
    let humidities = devices.load_days(database, &HUMIDITY).await?;
    let rainfalls = devices.load_days(database, &DAILY_RAINFALL).await?;
    for (date, temperature) in devices.load_days(database, &TEMPERATURE).await? {
        let gridded = weather.get_observed(date);
        let humidity = humidities.get(&date).and_then(|day| compute_mean(&day.hourly_means));
        let day = WeatherDay {
            plot_id: plot.id,
            date,
            t_max: temperature.max_value,
            t_min: temperature.min_value,
            precip_mm: rainfalls
                .get(&date)
                .map(|day| day.last_hour_max)
                .or_else(|| gridded?.precip_mm),
            humidity: humidity.map(round_to_hundredths).or_else(|| gridded?.humidity),
            et0_mm: gridded.and_then(|day| day.et0_mm),
            weather_code: gridded.and_then(|day| day.weather_code),
            powdery_mildew_hours: Some(count_favourable_hours(&temperature.hourly_means)),
            source: WeatherSource::Device,
            fetched_at: get_day_start(add_days(date, 1), time_zone),
        };
        weather.insert_day(day);
    }
    Ok(())
}
