use serde::Serialize;
use utoipa::ToSchema;

use crate::vineyard::numbers::compute_sum;
use crate::vineyard::season::DateRange;
use crate::vineyard::weather::WeatherSeries;

/// Totals over the observed days of a period. A value is null when no day has it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WeatherTotals {
    #[schema(required)]
    pub gdd: Option<f64>,
    #[schema(required)]
    pub rain_mm: Option<f64>,
    #[schema(required)]
    pub t_max: Option<f64>,
    #[schema(required)]
    pub t_min: Option<f64>,
    /// Elapsed days without observed temperatures.
    pub missing_day_count: usize,
    /// Elapsed days without observed rainfall.
    pub missing_rain_day_count: usize,
}

pub fn compute_totals(series: &WeatherSeries, period: DateRange) -> WeatherTotals {
    let elapsed = period.get_elapsed(series.today);
    let elapsed_day_count = elapsed.iter_days().count();
    let days: Vec<_> = elapsed.iter_days().filter_map(|date| series.get_observed(date)).collect();
    let rainfalls = days.iter().filter_map(|day| day.precip_mm);
    WeatherTotals {
        gdd: compute_sum(days.iter().map(|day| day.get_gdd())),
        rain_mm: compute_sum(rainfalls.clone()),
        t_max: days.iter().map(|day| day.t_max).reduce(f64::max),
        t_min: days.iter().map(|day| day.t_min).reduce(f64::min),
        missing_day_count: elapsed_day_count - days.len(),
        missing_rain_day_count: elapsed_day_count - rainfalls.count(),
    }
}
