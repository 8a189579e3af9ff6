//! The Gubler-Thomas index.

use std::ops::RangeInclusive;

use super::development::Development;
use super::risk::{RiskLevel, RiskReason};
use super::{NO_WEATHER, NOT_SUSCEPTIBLE, Verdict};
use crate::entities::vineyard::weather_day::Model as WeatherDay;
use crate::vineyard::forecast::BUDBURST;
use crate::vineyard::season::DateRange;
use crate::vineyard::weather::WeatherSeries;

/// 70 °F to 85 °F.
const FAVOURABLE_TEMPERATURES: RangeInclusive<f64> = 21.1..=29.4;
const MIN_FAVOURABLE_HOUR_COUNT: i16 = 6;
const LETHAL_TEMPERATURE: f64 = 35.0;
const MODERATE_INDEX: i32 = 40;
const HIGH_INDEX: i32 = 60;
/// UC IPM ends the treatment of wine grapes at 12 °Brix. Berry softening approximates that.
const FIRST_RESISTANT_STAGE: i16 = 85;

/// Returns the longest run of favourable values among the hourly `temperatures` of one day.
pub fn count_favourable_hours(temperatures: &[f64]) -> i16 {
    let runs = temperatures.split(|temperature| !FAVOURABLE_TEMPERATURES.contains(temperature));
    runs.map(|run| run.len() as i16).max().unwrap_or(0)
}

pub(super) fn assess_powdery_mildew(series: &WeatherSeries, development: &Development) -> Verdict {
    if development.has_reached_stage(FIRST_RESISTANT_STAGE, series.today) {
        return NOT_SUSCEPTIBLE;
    }
    let today = DateRange { start: series.today, end: series.today };
    let start = match development.find_susceptible_start(BUDBURST, today) {
        Ok(start) => start,
        Err(verdict) => return verdict,
    };
    if series.get_day(series.today).and_then(|day| day.powdery_mildew_hours).is_none() {
        return NO_WEATHER;
    }
    let index = compute_index(
        DateRange { start, ..today }.iter_days().filter_map(|date| series.get_day(date)),
    );
    let level = match index {
        HIGH_INDEX.. => RiskLevel::High,
        MODERATE_INDEX..HIGH_INDEX => RiskLevel::Moderate,
        _ => RiskLevel::Low,
    };
    (level, RiskReason::PressureIndex { index })
}

/// A day without hourly temperatures leaves the index unchanged.
fn compute_index<'a>(days: impl IntoIterator<Item = &'a WeatherDay>) -> i32 {
    let mut index = 0;
    let mut has_epidemic_started = false;
    for day in days {
        let Some(hour_count) = day.powdery_mildew_hours else {
            continue;
        };
        let is_favourable = hour_count >= MIN_FAVOURABLE_HOUR_COUNT;
        index = match (has_epidemic_started, is_favourable) {
            (true, true) if day.t_max >= LETHAL_TEMPERATURE => index + 10,
            (_, true) => index + 20,
            (true, false) => index - 10,
            (false, false) => 0,
        };
        index = i32::clamp(index, 0, 100);
        has_epidemic_started |= index >= HIGH_INDEX;
    }
    index
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::vineyard::fixtures::build_day;

    /// Favourable hours and the maximum temperature.
    type Day = (i16, f64);
    const FAVOURABLE: Day = (6, 28.0);
    const FAVOURABLE_AND_HOT: Day = (6, 35.0);
    const HOT: Day = (5, 38.0);
    const COOL: Day = (0, 15.0);

    fn list_indices(days: &[Day]) -> Vec<i32> {
        let build = |&(hours, t_max): &Day| WeatherDay {
            powdery_mildew_hours: Some(hours),
            ..build_day("2026-05-01", t_max, 12.0)
        };
        let days: Vec<_> = days.iter().map(build).collect();
        (1..=days.len()).map(|day_count| compute_index(&days[..day_count])).collect()
    }

    #[test]
    fn heat_halves_the_rise_and_a_cool_day_lowers_the_index() {
        let days = [FAVOURABLE, FAVOURABLE, FAVOURABLE, FAVOURABLE_AND_HOT, COOL];
        assert_eq!(list_indices(&days), [20, 40, 60, 70, 60]);
    }

    #[test]
    fn index_resets_until_three_favourable_days_are_consecutive() {
        assert_eq!(list_indices(&[FAVOURABLE, FAVOURABLE, COOL, FAVOURABLE]), [20, 40, 0, 20]);
    }

    #[test]
    fn index_stops_at_100_and_falls_by_at_most_10_a_day() {
        let days = [[FAVOURABLE; 6].as_slice(), &[HOT]].concat();
        assert_eq!(list_indices(&days)[4..], [100, 100, 90]);
    }

    #[test]
    fn only_consecutive_hours_count() {
        assert_eq!(count_favourable_hours(&[21.0, 21.1, 25.0, 29.4, 29.5, 25.0, 22.0]), 3);
    }
}
