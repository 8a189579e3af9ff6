use chrono::{Datelike, NaiveDate};
use serde::Serialize;
use utoipa::ToSchema;

use crate::access::Member;
use crate::entities::vineyard::plot::Model as Plot;
use crate::http::ApiResult;
use crate::state::AppState;
use crate::vineyard::analysis::accumulation::Accumulation;
use crate::vineyard::analysis::totals::{WeatherTotals, compute_totals};
use crate::vineyard::numbers::round_to_hundredths;
use crate::vineyard::season::{DateRange, get_anniversary};
use crate::vineyard::weather::{WeatherSeries, load_cache, load_series};

/// A value is null on a day that is not observed, or not over yet.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportDay {
    date: NaiveDate,
    /// From the start of the period.
    #[schema(required)]
    cumulative_gdd: Option<f64>,
    /// The same sum a year earlier.
    #[schema(required)]
    previous_cumulative_gdd: Option<f64>,
    #[schema(required)]
    rain_mm: Option<f64>,
}

pub struct PlotWeather {
    pub totals: WeatherTotals,
    pub gdd_difference: Option<f64>,
    series: WeatherSeries,
    current: Accumulation,
    previous: Accumulation,
}

pub async fn load_plot_weather(
    state: &AppState,
    member: &Member,
    plot: &Plot,
    range: DateRange,
) -> ApiResult<PlotWeather> {
    let start = get_anniversary(range.start, range.start.year() - 1);
    let previous_range = DateRange { start, end: start + (range.end - range.start) };
    let both_ranges = DateRange { start, end: range.end };
    let cache = load_cache(&state.database, plot.id).await?;
    let series =
        load_series(&state.database, plot, &cache, both_ranges, member.time_zone, state.now())
            .await?;
    let current = Accumulation::new(&series, range);
    let previous = Accumulation::new(&series, previous_range);
    Ok(PlotWeather {
        totals: compute_totals(&series, range),
        gdd_difference: current.compare_with(&previous).gdd_difference,
        series,
        current,
        previous,
    })
}

#[derive(Default)]
pub struct WeightedMean {
    weighted_sum: f64,
    weight: f64,
}

impl WeightedMean {
    fn add_value(&mut self, value: Option<f64>, weight: f64) {
        if let Some(value) = value {
            self.weighted_sum += value * weight;
            self.weight += weight;
        }
    }

    pub fn get_mean(&self) -> Option<f64> {
        (self.weight > 0.0).then(|| round_to_hundredths(self.weighted_sum / self.weight))
    }
}

#[derive(Default)]
struct MeanDay {
    date: NaiveDate,
    cumulative_gdd: WeightedMean,
    previous_cumulative_gdd: WeightedMean,
    rain_mm: WeightedMean,
}

/// Takes one plot at a time, so that memory does not grow with the number of plots.
#[derive(Default)]
pub struct MeanWeather {
    pub gdd: WeightedMean,
    pub gdd_difference: WeightedMean,
    pub rain_mm: WeightedMean,
    pub missing_day_count: usize,
    days: Vec<MeanDay>,
}

impl MeanWeather {
    pub fn new(range: DateRange) -> Self {
        let days = range.iter_days().map(|date| MeanDay { date, ..MeanDay::default() });
        Self { days: days.collect(), ..Self::default() }
    }

    pub fn add_plot(&mut self, weather: &PlotWeather, area_ha: f64) {
        self.gdd.add_value(weather.totals.gdd, area_ha);
        self.gdd_difference.add_value(weather.gdd_difference, area_ha);
        self.rain_mm.add_value(weather.totals.rain_mm, area_ha);
        self.missing_day_count = self.missing_day_count.max(weather.totals.missing_day_count);
        for (index, day) in self.days.iter_mut().enumerate() {
            day.cumulative_gdd.add_value(weather.current.get_sum_on_day(index), area_ha);
            day.previous_cumulative_gdd.add_value(weather.previous.get_sum_on_day(index), area_ha);
            let observed = weather.series.get_observed(day.date);
            day.rain_mm.add_value(observed.and_then(|observed| observed.precip_mm), area_ha);
        }
    }

    pub fn list_days(&self) -> Vec<ReportDay> {
        let days = self.days.iter().map(|day| ReportDay {
            date: day.date,
            cumulative_gdd: day.cumulative_gdd.get_mean(),
            previous_cumulative_gdd: day.previous_cumulative_gdd.get_mean(),
            rain_mm: day.rain_mm.get_mean(),
        });
        days.collect()
    }
}
