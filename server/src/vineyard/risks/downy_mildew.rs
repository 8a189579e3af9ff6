//! Infection by the 3-10 rule (Baldacci 1947) and incubation by Goidanich's table.

use chrono::NaiveDate;

use super::development::Development;
use super::risk::{RiskLevel, RiskReason};
use super::{HORIZON_DAY_COUNT, NO_WEATHER, Verdict};
use crate::entities::vineyard::weather_day::Model as WeatherDay;
use crate::vineyard::numbers::round_to_hundredths;
use crate::vineyard::season::{DateRange, add_days};
use crate::vineyard::weather::WeatherSeries;

/// Shoots reach 10 cm at about five leaves. Three leaves allow for the most advanced shoots.
const FIRST_SUSCEPTIBLE_STAGE: i16 = 13;
const MIN_TEMPERATURE: f64 = 10.0;
const MIN_RAIN_MM: f64 = 10.0;
const MAX_INCUBATION_DAY_COUNT: i64 = 21;

/// Percent of the incubation period per day, for mean temperatures from 12 °C to 25 °C.
const DRY_RATES: [f64; 14] =
    [0.0, 5.3, 6.6, 7.6, 8.5, 10.0, 11.1, 12.5, 14.2, 15.3, 16.6, 18.1, 18.1, 16.6];
const HUMID_RATES: [f64; 14] =
    [5.25, 7.1, 9.0, 10.6, 11.7, 13.25, 15.3, 16.6, 20.0, 22.2, 22.2, 25.0, 25.0, 22.2];
const FIRST_RATE_TEMPERATURE: usize = 12;
const HUMID_PERCENT: f64 = 75.0;

pub fn assess_downy_mildew(series: &WeatherSeries, development: &Development) -> Verdict {
    let today = series.today;
    let coming = DateRange { start: today, end: add_days(today, HORIZON_DAY_COUNT) };
    let start = match development.find_susceptible_start(FIRST_SUSCEPTIBLE_STAGE, coming) {
        Ok(start) => start.max(add_days(today, -MAX_INCUBATION_DAY_COUNT)),
        Err(verdict) => return verdict,
    };
    for date in (DateRange { start, ..coming }).iter_days() {
        let Some(rain_mm) = find_infecting_rain(series, date) else {
            continue;
        };
        if date >= today {
            return (RiskLevel::Moderate, RiskReason::InfectionForecast { date, rain_mm });
        }
        let symptom_date = find_symptom_date(series, date);
        if symptom_date.is_none_or(|symptom_date| symptom_date >= today) {
            return (RiskLevel::High, RiskReason::Incubating { date, rain_mm, symptom_date });
        }
    }
    let has_rainfall = get_rain(series, add_days(today, -1)).and(get_rain(series, today)).is_some();
    if has_rainfall { (RiskLevel::Low, RiskReason::NoInfection) } else { NO_WEATHER }
}

fn get_rain(series: &WeatherSeries, date: NaiveDate) -> Option<f64> {
    series.get_day(date)?.precip_mm
}

/// Returns the rain of `date` and the day before, if it allows an infection on `date`.
fn find_infecting_rain(series: &WeatherSeries, date: NaiveDate) -> Option<f64> {
    let day = series.get_day(date).filter(|day| day.get_mean_temperature() >= MIN_TEMPERATURE)?;
    let rain_mm = day.precip_mm.filter(|rain_mm| *rain_mm > 0.0)?
        + get_rain(series, add_days(date, -1)).unwrap_or(0.0);
    Some(round_to_hundredths(rain_mm)).filter(|rain_mm| *rain_mm >= MIN_RAIN_MM)
}

fn find_symptom_date(series: &WeatherSeries, infection_date: NaiveDate) -> Option<NaiveDate> {
    let mut percent = 0.0;
    series.iter_days_from(add_days(infection_date, 1)).find_map(|day| {
        percent += get_incubation_rate(day);
        (percent >= 100.0).then_some(day.date)
    })
}

/// A day without humidity counts as humid, which gives the earlier date.
fn get_incubation_rate(day: &WeatherDay) -> f64 {
    let is_humid = day.humidity.is_none_or(|humidity| humidity >= HUMID_PERCENT);
    let rates = if is_humid { HUMID_RATES } else { DRY_RATES };
    let index = (day.get_mean_temperature().round() as usize).checked_sub(FIRST_RATE_TEMPERATURE);
    index.map_or(0.0, |index| rates[index.min(rates.len() - 1)])
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::vineyard::fixtures::{build_days, parse_date};

    fn build_series(temperature: f64, precip_mm: f64, humidity: f64) -> WeatherSeries {
        let days = build_days("2026-05-01", "2026-05-20", temperature, temperature).into_iter();
        let days = days.map(|day| WeatherDay {
            precip_mm: Some(precip_mm),
            humidity: Some(humidity),
            ..day
        });
        WeatherSeries::new(days, parse_date("2026-05-21"))
    }

    #[test]
    fn infection_needs_10_degrees_and_10_mm_in_two_days() {
        let find_rain = |temperature, precip_mm| {
            find_infecting_rain(
                &build_series(temperature, precip_mm, 80.0),
                parse_date("2026-05-02"),
            )
        };
        assert_eq!(find_rain(10.0, 5.0), Some(10.0));
        assert_eq!(find_rain(9.9, 5.0), None);
        assert_eq!(find_rain(10.0, 4.9), None);
    }

    #[test]
    fn incubation_at_18_degrees_takes_7_humid_or_10_dry_days() {
        let find_date = |humidity| {
            find_symptom_date(&build_series(18.0, 0.0, humidity), parse_date("2026-05-01"))
        };
        assert_eq!(find_date(75.0), Some(parse_date("2026-05-08")));
        assert_eq!(find_date(74.0), Some(parse_date("2026-05-11")));
    }
}
