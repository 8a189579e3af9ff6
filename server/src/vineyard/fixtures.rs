//! Builders for the unit tests of the module.

use chrono::{DateTime, NaiveDate};
use uuid::Uuid;

use super::season::DateRange;
use crate::entities::vineyard::weather_day::{Model as WeatherDay, WeatherSource};

pub fn parse_date(text: &str) -> NaiveDate {
    text.parse().unwrap()
}

pub fn parse_range(start: &str, end: &str) -> DateRange {
    DateRange { start: parse_date(start), end: parse_date(end) }
}

/// Returns a dry observed day.
pub fn build_day(date: &str, t_max: f64, t_min: f64) -> WeatherDay {
    WeatherDay {
        plot_id: Uuid::nil(),
        date: parse_date(date),
        t_max,
        t_min,
        precip_mm: Some(0.0),
        humidity: None,
        et0_mm: None,
        weather_code: None,
        powdery_mildew_hours: None,
        source: WeatherSource::Grid,
        fetched_at: DateTime::UNIX_EPOCH.into(),
    }
}

pub fn build_days(start: &str, end: &str, t_max: f64, t_min: f64) -> Vec<WeatherDay> {
    let day = build_day(start, t_max, t_min);
    parse_range(start, end).iter_days().map(|date| WeatherDay { date, ..day.clone() }).collect()
}
