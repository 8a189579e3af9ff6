//! Temperature sums over a plot's weather, with the site's normals in place of unknown days.

use chrono::NaiveDate;

use crate::vineyard::numbers::compute_mean;
use crate::vineyard::season::{DateRange, add_days};
use crate::vineyard::vintage::Vintage;
use crate::vineyard::weather::{MAX_MISSING_DAY_COUNT, WeatherSeries};

pub const NORMAL_YEAR_COUNT: u32 = 10;
const SMOOTHING_RADIUS_DAYS: i64 = 7;
/// Lets a sum reach a threshold that equals it apart from rounding.
const SUM_TOLERANCE: f64 = 1e-6;

pub struct ThermalTime<'a> {
    series: &'a WeatherSeries,
    pub vintage: Vintage,
    /// The normal mean temperature by the number of days since the start of a vintage.
    normals: Vec<Option<f64>>,
}

/// The daily term of a temperature sum with base 0 °C.
pub fn get_degree_days(mean_temperature: f64) -> f64 {
    mean_temperature.max(0.0)
}

impl<'a> ThermalTime<'a> {
    pub fn new(series: &'a WeatherSeries, vintage: Vintage) -> Self {
        Self { series, vintage, normals: compute_normals(series, vintage) }
    }

    /// Returns the degree days from the forcing start of the vintage of `date` through `date`.
    pub fn compute_forcing_sum(&self, date: NaiveDate) -> Option<f64> {
        let range =
            DateRange { start: self.vintage.with_date(date).get_forcing_start(), end: date };
        self.iter_temperatures(range).map(|(_, temperature)| temperature.map(get_degree_days)).sum()
    }

    /// Returns the first day on which the sum of `get_rate` from `start` reaches `threshold`, or
    /// `None` when weather is missing or the vintage ends first.
    pub fn find_date(
        &self,
        start: NaiveDate,
        threshold: f64,
        get_rate: fn(f64) -> f64,
    ) -> Option<NaiveDate> {
        let mut sum = 0.0;
        let range = DateRange { start, end: self.vintage.get_range().end };
        for (date, temperature) in self.iter_temperatures(range) {
            sum += get_rate(temperature?);
            if sum >= threshold - SUM_TOLERANCE {
                return Some(date);
            }
        }
        None
    }

    /// Yields `None` for a day without a value or a normal, and once too many past days are missing.
    fn iter_temperatures(
        &self,
        range: DateRange,
    ) -> impl Iterator<Item = (NaiveDate, Option<f64>)> {
        let mut missing_day_count = 0;
        range.iter_days().map(move |date| {
            if let Some(day) = self.series.get_day(date) {
                return (date, Some(day.get_mean_temperature()));
            }
            missing_day_count += usize::from(date < self.series.today);
            let offset = (date - self.vintage.with_date(date).start).num_days() as usize;
            (date, self.normals[offset].filter(|_| missing_day_count <= MAX_MISSING_DAY_COUNT))
        })
    }
}

fn compute_normals(series: &WeatherSeries, vintage: Vintage) -> Vec<Option<f64>> {
    let starts: Vec<NaiveDate> = (1..=NORMAL_YEAR_COUNT)
        .map(|year_count| vintage.subtract_years(year_count).start)
        .collect();
    let compute_daily_mean = |offset| {
        let days = starts.iter().filter_map(|start| series.get_observed(add_days(*start, offset)));
        compute_mean(&days.map(|day| day.get_mean_temperature()).collect::<Vec<_>>())
    };
    let offsets = -SMOOTHING_RADIUS_DAYS..366 + SMOOTHING_RADIUS_DAYS;
    let daily_means: Vec<Option<f64>> = offsets.map(compute_daily_mean).collect();
    daily_means
        .windows(2 * SMOOTHING_RADIUS_DAYS as usize + 1)
        .map(|window| compute_mean(&window.iter().flatten().copied().collect::<Vec<_>>()))
        .collect()
}
