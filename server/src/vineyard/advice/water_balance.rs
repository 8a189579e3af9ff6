//! Rain against the vines' water use, by the FAO-56 single crop coefficient.

use std::f64::consts::{PI, TAU};

use chrono::{Datelike, NaiveDate};
use serde::Serialize;
use utoipa::ToSchema;

use crate::entities::vineyard::weather_day::{Model as WeatherDay, WeatherSource};
use crate::vineyard::numbers::{compute_sum, round_to_hundredths};
use crate::vineyard::season::{DateRange, add_days};
use crate::vineyard::vintage::Vintage;
use crate::vineyard::weather::WeatherSeries;

const INITIAL_CROP_COEFFICIENT: f64 = 0.30;
/// The corners of the Kc curve of wine grapes, by day of the growing season.
const CROP_COEFFICIENTS: [(f64, f64); 4] =
    [(30.0, INITIAL_CROP_COEFFICIENT), (90.0, 0.70), (130.0, 0.70), (210.0, 0.45)];
const WEEK_DAY_COUNT: i64 = 7;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WaterBalance {
    /// The use that rain has not replaced since the growing season began; null outside of it.
    #[schema(required)]
    deficit_mm: Option<f64>,
    /// Today's Kc.
    crop_coefficient: f64,
    #[schema(required)]
    last_7_days: Option<WaterTotals>,
    #[schema(required)]
    next_7_days: Option<WaterTotals>,
    /// Past days that are absent from `days` for lack of weather.
    missing_day_count: usize,
    /// The growing season so far, and at least the last and the next 7 days.
    days: Vec<WaterDay>,
}

#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct WaterTotals {
    rain_mm: f64,
    use_mm: f64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct WaterDay {
    date: NaiveDate,
    source: WeatherSource,
    rain_mm: f64,
    /// Kc × ET0.
    use_mm: f64,
    #[schema(required)]
    deficit_mm: Option<f64>,
}

/// Returns `None` when no day has weather.
pub fn compute_water_balance(series: &WeatherSeries, latitude: f64) -> Option<WaterBalance> {
    let today = series.today;
    let season = Vintage::from_date(latitude, today).get_growing_season();
    let last_week = DateRange { start: add_days(today, -WEEK_DAY_COUNT), end: add_days(today, -1) };
    let next_week = DateRange { start: today, end: add_days(today, WEEK_DAY_COUNT - 1) };
    let range = DateRange { start: season.start.min(last_week.start), end: next_week.end };
    let days = list_water_days(series, latitude, season, range);
    let past_days = &days[..days.partition_point(|day| day.date < today)];
    let balance = WaterBalance {
        deficit_mm: past_days.last().and_then(|day| day.deficit_mm),
        crop_coefficient: round_to_hundredths(get_crop_coefficient(season, today)),
        last_7_days: compute_water_totals(&days, last_week),
        next_7_days: compute_water_totals(&days, next_week),
        missing_day_count: range.get_elapsed(today).iter_days().count() - past_days.len(),
        days,
    };
    Some(balance).filter(|balance| !balance.days.is_empty())
}

/// The soil is taken to be full when `season` begins, and rain beyond the deficit drains away.
fn list_water_days(
    series: &WeatherSeries,
    latitude: f64,
    season: DateRange,
    range: DateRange,
) -> Vec<WaterDay> {
    let mut deficit_mm = 0.0;
    let days = range.iter_days().filter_map(|date| {
        let day = series.get_day(date)?;
        let rain_mm = day.precip_mm?;
        let et0_mm = day.et0_mm.unwrap_or_else(|| compute_hargreaves_et0(day, latitude));
        let use_mm = round_to_hundredths(get_crop_coefficient(season, date) * et0_mm);
        if season.contains(date) {
            deficit_mm = round_to_hundredths(deficit_mm + use_mm - rain_mm).max(0.0);
        }
        let deficit_mm = season.contains(date).then_some(deficit_mm);
        Some(WaterDay { date, source: day.source, rain_mm, use_mm, deficit_mm })
    });
    days.collect()
}

fn compute_water_totals(days: &[WaterDay], period: DateRange) -> Option<WaterTotals> {
    let days = days.iter().filter(|day| period.contains(day.date));
    Some(WaterTotals {
        rain_mm: compute_sum(days.clone().map(|day| day.rain_mm))?,
        use_mm: compute_sum(days.map(|day| day.use_mm))?,
    })
}

fn get_crop_coefficient(season: DateRange, date: NaiveDate) -> f64 {
    let day = (date - season.start).num_days() as f64 + 1.0;
    let mut segments = CROP_COEFFICIENTS.array_windows().filter(|_| season.contains(date));
    let Some([(start_day, start_kc), (end_day, end_kc)]) =
        segments.rfind(|[start, _]| start.0 <= day)
    else {
        return INITIAL_CROP_COEFFICIENT;
    };
    start_kc + (end_kc - start_kc) * ((day - start_day) / (end_day - start_day)).min(1.0)
}

/// FAO-56 equation 52, in mm.
fn compute_hargreaves_et0(day: &WeatherDay, latitude: f64) -> f64 {
    let radiation_mm = 0.408 * compute_extraterrestrial_radiation(latitude, day.date.ordinal());
    let temperature_range = (day.t_max - day.t_min).max(0.0);
    (0.0023 * (day.get_mean_temperature() + 17.8) * temperature_range.sqrt() * radiation_mm)
        .max(0.0)
}

/// FAO-56 equation 21, in MJ/m².
fn compute_extraterrestrial_radiation(latitude: f64, day_of_year: u32) -> f64 {
    let latitude = latitude.to_radians();
    let year_angle = TAU * f64::from(day_of_year) / 365.0;
    let inverse_distance = 1.0 + 0.033 * year_angle.cos();
    let declination = 0.409 * (year_angle - 1.39).sin();
    let sunset_angle = (-latitude.tan() * declination.tan()).clamp(-1.0, 1.0).acos();
    let exposure = sunset_angle * latitude.sin() * declination.sin()
        + latitude.cos() * declination.cos() * sunset_angle.sin();
    1440.0 / PI * 0.0820 * inverse_distance * exposure
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::vineyard::fixtures::{build_day, build_days, parse_date, parse_range};

    #[test]
    fn radiation_matches_the_worked_examples() {
        assert_eq!(round_to_hundredths(compute_extraterrestrial_radiation(-20.0, 246)), 32.19);
        assert_eq!(round_to_hundredths(compute_extraterrestrial_radiation(45.72, 196)), 40.55);
    }

    #[test]
    fn hargreaves_et0_matches_the_worked_example() {
        let day = build_day("2026-07-15", 26.6, 14.8);
        assert_eq!(round_to_hundredths(compute_hargreaves_et0(&day, 45.72)), 5.03);
    }

    #[test]
    fn crop_coefficient_follows_the_four_growth_periods() {
        let season = parse_range("2026-04-01", "2026-10-31");
        let coefficients = [1, 60, 100, 162, 214, 215].map(|day| {
            round_to_hundredths(get_crop_coefficient(season, add_days(season.start, day - 1)))
        });
        assert_eq!(coefficients, [0.30, 0.50, 0.70, 0.60, 0.45, 0.30]);
    }

    #[test]
    fn rain_beyond_the_deficit_is_not_stored() {
        let mut days = build_days("2026-10-01", "2026-10-10", 25.0, 12.0);
        days.iter_mut().for_each(|day| day.et0_mm = Some(5.0));
        days[5].precip_mm = Some(40.0);
        let series = WeatherSeries::new(days, parse_date("2026-10-11"));

        let balance = compute_water_balance(&series, -34.0).unwrap();

        assert_eq!(balance.deficit_mm, Some(6.0));
        assert_eq!(balance.last_7_days, Some(WaterTotals { rain_mm: 40.0, use_mm: 10.5 }));
    }
}
