//! The Winkler and Huglin climate indices.

use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;

use crate::entities::vineyard::weather_day::Model as WeatherDay;
use crate::vineyard::numbers::compute_sum;
use crate::vineyard::season::DateRange;
use crate::vineyard::vintage::Vintage;
use crate::vineyard::weather::{MAX_MISSING_DAY_COUNT, WeatherSeries};

/// The regions belong to the Winkler index, the other classes to the Huglin index.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ClimateClass {
    RegionIa,
    RegionIb,
    RegionIi,
    RegionIii,
    RegionIv,
    RegionV,
    VeryCool,
    Cool,
    Temperate,
    WarmTemperate,
    Warm,
    VeryWarm,
}

const MIN_WINKLER_INDEX: f64 = 850.0;
// Each table pairs an inclusive upper limit with its value.
const WINKLER_CLASSES: [(f64, ClimateClass); 6] = [
    (1111.0, ClimateClass::RegionIa),
    (1389.0, ClimateClass::RegionIb),
    (1667.0, ClimateClass::RegionIi),
    (1944.0, ClimateClass::RegionIii),
    (2222.0, ClimateClass::RegionIv),
    (2700.0, ClimateClass::RegionV),
];
const HUGLIN_CLASSES: [(f64, ClimateClass); 6] = [
    (1500.0, ClimateClass::VeryCool),
    (1800.0, ClimateClass::Cool),
    (2100.0, ClimateClass::Temperate),
    (2400.0, ClimateClass::WarmTemperate),
    (3000.0, ClimateClass::Warm),
    (f64::INFINITY, ClimateClass::VeryWarm),
];
const DAY_LENGTH_COEFFICIENTS: [(f64, f64); 6] =
    [(40.0, 1.0), (42.0, 1.02), (44.0, 1.03), (46.0, 1.04), (48.0, 1.05), (50.0, 1.06)];

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClimateIndex {
    /// The sum so far; null while the period has no observed day.
    #[schema(required)]
    pub value: Option<f64>,
    /// Set once the period is complete and lacks at most 5 days.
    #[schema(required)]
    pub class: Option<ClimateClass>,
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    pub is_complete: bool,
    pub missing_day_count: usize,
}

pub fn compute_winkler_index(
    series: &WeatherSeries,
    latitude: f64,
    season: DateRange,
) -> ClimateIndex {
    let period = Vintage::from_season(latitude, season).get_growing_season();
    sum_index(series, period, WeatherDay::get_gdd, |value| {
        find_by_limit(&WINKLER_CLASSES, value).filter(|_| value >= MIN_WINKLER_INDEX)
    })
}

/// Returns `None` beyond 50° of latitude, where the index is undefined.
pub fn compute_huglin_index(
    series: &WeatherSeries,
    latitude: f64,
    season: DateRange,
) -> Option<ClimateIndex> {
    let coefficient = find_by_limit(&DAY_LENGTH_COEFFICIENTS, latitude.abs())?;
    let period = Vintage::from_season(latitude, season).get_growing_months(6);
    let compute_term = |day: &WeatherDay| {
        coefficient * ((day.get_mean_temperature() + day.t_max) / 2.0 - 10.0).max(0.0)
    };
    Some(sum_index(series, period, compute_term, |value| find_by_limit(&HUGLIN_CLASSES, value)))
}

fn find_by_limit<T: Copy>(table: &[(f64, T)], key: f64) -> Option<T> {
    table.iter().find(|(limit, _)| key <= *limit).map(|(_, value)| *value)
}

fn sum_index(
    series: &WeatherSeries,
    period: DateRange,
    compute_term: impl Fn(&WeatherDay) -> f64,
    find_class: impl Fn(f64) -> Option<ClimateClass>,
) -> ClimateIndex {
    let dates = period.get_elapsed(series.today).iter_days();
    let terms: Vec<_> = dates.map(|date| series.get_observed(date).map(&compute_term)).collect();
    let missing_day_count = terms.iter().filter(|term| term.is_none()).count();
    let value = compute_sum(terms.into_iter().flatten());
    let is_complete = period.end < series.today;
    let is_classifiable = is_complete && missing_day_count <= MAX_MISSING_DAY_COUNT;
    ClimateIndex {
        value,
        class: value.filter(|_| is_classifiable).and_then(find_class),
        start_date: period.start,
        end_date: period.end,
        is_complete,
        missing_day_count,
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::vineyard::fixtures::{build_day, build_days, parse_date, parse_range};

    fn build_one_day_season() -> (WeatherSeries, DateRange) {
        let series =
            WeatherSeries::new([build_day("2026-04-01", 26.0, 12.0)], parse_date("2026-04-02"));
        (series, parse_range("2026-01-01", "2026-12-31"))
    }

    #[test]
    fn day_of_26_and_12_degrees_adds_9_and_13_at_45_degrees_north() {
        let (series, season) = build_one_day_season();
        assert_eq!(compute_winkler_index(&series, 45.0, season).value, Some(9.0));
        assert_eq!(compute_huglin_index(&series, 45.0, season).unwrap().value, Some(13.0));
    }

    #[test]
    fn incomplete_period_has_no_class() {
        let (series, season) = build_one_day_season();
        assert_eq!(compute_huglin_index(&series, 45.0, season).unwrap().class, None);
    }

    #[test]
    fn huglin_index_is_undefined_beyond_50_degrees() {
        let (series, season) = build_one_day_season();
        assert!(compute_huglin_index(&series, 50.1, season).is_none());
    }

    #[test]
    fn southern_period_runs_from_october_and_includes_the_leap_day() {
        let days = build_days("2023-07-01", "2024-06-30", 24.0, 12.0);
        let series = WeatherSeries::new(days, parse_date("2024-07-01"));

        let index = compute_winkler_index(&series, -34.0, parse_range("2023-07-01", "2024-06-30"));

        assert_eq!((index.value, index.class), (Some(213.0 * 8.0), Some(ClimateClass::RegionIii)));
    }
}
