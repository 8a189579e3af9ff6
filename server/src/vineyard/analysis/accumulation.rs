//! GDD through a season. Two seasons are aligned by the number of days since their starts.

use crate::vineyard::numbers::{compute_sum, round_to_hundredths};
use crate::vineyard::season::DateRange;
use crate::vineyard::weather::{MAX_MISSING_DAY_COUNT, WeatherSeries};

/// Below this sum the curves are so flat that a lead in days is noise.
const MIN_GDD_FOR_LEAD: f64 = 50.0;

pub struct Accumulation {
    /// The GDD of each elapsed day; `None` for a missing day.
    daily_values: Vec<Option<f64>>,
    /// `sums[n]` is the total of the first `n` days.
    sums: Vec<f64>,
}

#[derive(Debug, Default, PartialEq)]
pub struct SeasonComparison {
    pub previous_gdd: Option<f64>,
    pub gdd_difference: Option<f64>,
    pub days_ahead: Option<i32>,
}

impl Accumulation {
    pub fn new(series: &WeatherSeries, season: DateRange) -> Self {
        let dates = season.get_elapsed(series.today).iter_days();
        let daily_values: Vec<_> =
            dates.map(|date| Some(series.get_observed(date)?.get_gdd())).collect();
        let mut sums = vec![0.0];
        for (index, value) in daily_values.iter().enumerate() {
            sums.push(sums[index] + value.unwrap_or(0.0));
        }
        Self { daily_values, sums }
    }

    pub fn get_elapsed_day_count(&self) -> usize {
        self.daily_values.len()
    }

    /// Returns the total of the observed days among the first `day_count`.
    pub fn get_sum(&self, day_count: usize) -> f64 {
        round_to_hundredths(self.sums[day_count.min(self.daily_values.len())])
    }

    /// Returns the total up to and including the day at `index`, if that day was observed.
    pub fn get_sum_on_day(&self, index: usize) -> Option<f64> {
        self.daily_values.get(index)?.map(|_| self.get_sum(index + 1))
    }

    /// Compares only the days that both seasons have, so that a gap does not read as a delay.
    pub fn compare_with(&self, previous: &Self) -> SeasonComparison {
        let day_count = self.get_elapsed_day_count();
        let pairs = self.daily_values.iter().zip(&previous.daily_values);
        let differences: Vec<f64> =
            pairs.filter_map(|(current, previous)| Some((*current)? - (*previous)?)).collect();
        let is_comparable = day_count - differences.len() <= MAX_MISSING_DAY_COUNT;
        let Some(difference) = compute_sum(differences).filter(|_| is_comparable) else {
            return SeasonComparison::default();
        };
        let previous_gdd = previous.get_sum(day_count);
        SeasonComparison {
            previous_gdd: Some(previous_gdd),
            gdd_difference: Some(difference),
            days_ahead: previous.count_days_to_sum(day_count, previous_gdd + difference),
        }
    }

    /// Returns the signed number of days from `day_count` to the day whose total is nearest `sum`.
    fn count_days_to_sum(&self, day_count: usize, sum: f64) -> Option<i32> {
        if !(MIN_GDD_FOR_LEAD..=self.get_sum(usize::MAX)).contains(&sum) {
            return None;
        }
        let get_distance = |index: usize| ((self.sums[index] - sum).abs() * 100.0).round() as u64;
        let nearest = (0..self.sums.len())
            .min_by_key(|&index| (get_distance(index), index.abs_diff(day_count)))?;
        Some(nearest as i32 - day_count as i32)
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::vineyard::fixtures::{build_days, parse_date, parse_range};

    /// 2025 has 10 GDD a day. 2026 has 12 a day from `first_date` to 30 January.
    fn compare_seasons(first_date: &str) -> SeasonComparison {
        let days = [
            build_days("2025-01-01", "2025-12-31", 25.0, 15.0),
            build_days(first_date, "2026-01-30", 27.0, 17.0),
        ];
        let series = WeatherSeries::new(days.concat(), parse_date("2026-01-31"));
        Accumulation::new(&series, parse_range("2026-01-01", "2026-12-31"))
            .compare_with(&Accumulation::new(&series, parse_range("2025-01-01", "2025-12-31")))
    }

    #[test]
    fn warmer_season_is_ahead() {
        let expected = SeasonComparison {
            previous_gdd: Some(300.0),
            gdd_difference: Some(60.0),
            days_ahead: Some(6),
        };
        assert_eq!(compare_seasons("2026-01-01"), expected);
    }

    #[test]
    fn short_gap_does_not_read_as_a_delay() {
        assert_eq!(compare_seasons("2026-01-06").gdd_difference, Some(50.0));
    }

    #[test]
    fn season_with_a_long_gap_is_not_compared() {
        assert_eq!(compare_seasons("2026-01-07"), SeasonComparison::default());
    }
}
