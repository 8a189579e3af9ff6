use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;

use super::accumulation::Accumulation;
use crate::entities::vineyard::weather_day::WeatherSource;
use crate::vineyard::numbers::round_to_hundredths;
use crate::vineyard::season::DateRange;
use crate::vineyard::weather::WeatherSeries;

/// One calendar day of a chart. Its weather values are null when the day has no data.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AnalysisDay {
    date: NaiveDate,
    #[schema(required)]
    source: Option<WeatherSource>,
    #[schema(required)]
    t_max: Option<f64>,
    #[schema(required)]
    t_min: Option<f64>,
    #[schema(required)]
    precip_mm: Option<f64>,
    #[schema(required)]
    gdd: Option<f64>,
    /// The season's total, on observed days.
    #[schema(required)]
    cumulative_gdd: Option<f64>,
    /// The season's total continued by the weather forecast, from today on.
    #[schema(required)]
    forecast_cumulative_gdd: Option<f64>,
    /// The previous season's total after the same number of days.
    #[schema(required)]
    previous_cumulative_gdd: Option<f64>,
}

pub struct SeasonChart<'a> {
    pub series: &'a WeatherSeries,
    pub season: DateRange,
    pub season_gdd: Option<f64>,
    pub current: &'a Accumulation,
    pub previous: &'a Accumulation,
}

impl SeasonChart<'_> {
    /// Returns every day from `first_date`, which may precede the season, to the season's end.
    pub fn list_days(&self, first_date: NaiveDate) -> Vec<AnalysisDay> {
        let mut forecast_sum = self.season_gdd;
        let dates = DateRange { start: first_date, end: self.season.end }.iter_days();
        let days = dates.map(|date| {
            let day = self.series.get_day(date);
            let gdd = day.map(|day| round_to_hundredths(day.get_gdd()));
            let index = usize::try_from((date - self.season.start).num_days()).ok();
            let is_future = date >= self.series.today;
            if is_future {
                forecast_sum =
                    forecast_sum.zip(gdd).map(|(sum, gdd)| round_to_hundredths(sum + gdd));
            }
            AnalysisDay {
                date,
                source: day.map(|day| day.source),
                t_max: day.map(|day| day.t_max),
                t_min: day.map(|day| day.t_min),
                precip_mm: day.and_then(|day| day.precip_mm),
                gdd,
                cumulative_gdd: index.and_then(|index| self.current.get_sum_on_day(index)),
                forecast_cumulative_gdd: forecast_sum.filter(|_| is_future),
                previous_cumulative_gdd: index
                    .and_then(|index| self.previous.get_sum_on_day(index)),
            }
        });
        days.collect()
    }
}
