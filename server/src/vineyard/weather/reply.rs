//! An Open-Meteo reply. Any variable can be absent and any value null.

use std::collections::HashMap;

use chrono::{NaiveDate, NaiveDateTime, TimeDelta};
use serde::Deserialize;
use uuid::Uuid;

use crate::entities::vineyard::hourly_forecast::WeatherHour;
use crate::entities::vineyard::weather_day::{Model as WeatherDay, WeatherSource};
use crate::time::Timestamp;
use crate::vineyard::risks::powdery_mildew::count_favourable_hours;

pub const DAILY_VARIABLES: &str = "temperature_2m_max,temperature_2m_min,precipitation_sum,\
    relative_humidity_2m_mean,et0_fao_evapotranspiration,weather_code";
pub const HOURLY_VARIABLES: &str =
    "temperature_2m,relative_humidity_2m,precipitation,wind_speed_10m";

#[derive(Deserialize)]
pub struct Reply {
    pub timezone: Option<String>,
    /// Applies to the whole reply, also across a daylight saving transition.
    #[serde(default)]
    pub utc_offset_seconds: i32,
    daily: DailyColumns,
    hourly: Option<HourlyColumns>,
}

#[derive(Default, Deserialize)]
struct Column(Vec<Option<f64>>);

impl Column {
    fn get(&self, index: usize) -> Option<f64> {
        *self.0.get(index)?
    }
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct DailyColumns {
    time: Vec<NaiveDate>,
    temperature_2m_max: Column,
    temperature_2m_min: Column,
    precipitation_sum: Column,
    relative_humidity_2m_mean: Column,
    et0_fao_evapotranspiration: Column,
    weather_code: Column,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct HourlyColumns {
    time: Vec<String>,
    temperature_2m: Column,
    relative_humidity_2m: Column,
    precipitation: Column,
    wind_speed_10m: Column,
}

pub fn to_local_time(instant: Timestamp, utc_offset_seconds: i32) -> NaiveDateTime {
    instant.0.naive_utc() + TimeDelta::seconds(utc_offset_seconds.into())
}

impl Reply {
    /// Returns the days that have both temperatures. `fetched_at` is when the request began.
    pub fn list_days(&self, plot_id: Uuid, fetched_at: Timestamp) -> Vec<WeatherDay> {
        let today = to_local_time(fetched_at, self.utc_offset_seconds).date();
        let mildew_hours = self.count_powdery_mildew_hours();
        let daily = &self.daily;
        let days = daily.time.iter().enumerate().filter_map(|(index, &date)| {
            Some(WeatherDay {
                plot_id,
                date,
                t_max: daily.temperature_2m_max.get(index)?,
                t_min: daily.temperature_2m_min.get(index)?,
                precip_mm: daily.precipitation_sum.get(index),
                humidity: daily.relative_humidity_2m_mean.get(index),
                et0_mm: daily.et0_fao_evapotranspiration.get(index),
                weather_code: daily.weather_code.get(index).map(|code| code as i16),
                powdery_mildew_hours: mildew_hours.get(&date).copied(),
                source: if date < today { WeatherSource::Grid } else { WeatherSource::Forecast },
                fetched_at,
            })
        });
        days.collect()
    }

    /// Covers the days that have all 24 temperatures.
    fn count_powdery_mildew_hours(&self) -> HashMap<NaiveDate, i16> {
        let hours = self.list_hours();
        let days = hours.chunk_by(|earlier, later| earlier.time.date() == later.time.date());
        let counts = days.filter_map(|day| {
            let temperatures: Vec<f64> = day.iter().filter_map(|hour| hour.temperature).collect();
            (temperatures.len() == 24)
                .then(|| (day[0].time.date(), count_favourable_hours(&temperatures)))
        });
        counts.collect()
    }

    pub fn list_hours(&self) -> Vec<WeatherHour> {
        let Some(hourly) = &self.hourly else {
            return Vec::new();
        };
        let hours = hourly.time.iter().enumerate().filter_map(|(index, time)| {
            Some(WeatherHour {
                time: NaiveDateTime::parse_from_str(time, "%Y-%m-%dT%H:%M").ok()?,
                temperature: hourly.temperature_2m.get(index),
                humidity: hourly.relative_humidity_2m.get(index),
                precip_mm: hourly.precipitation.get(index),
                wind_kmh: hourly.wind_speed_10m.get(index),
            })
        });
        hours.collect()
    }
}
