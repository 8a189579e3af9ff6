use std::collections::HashMap;

use chrono::{Datelike, NaiveDate};
use futures_util::TryStreamExt;
use sea_orm::FromQueryResult;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::Member;
use crate::database::build_statement;
use crate::entities::vineyard::plot::Model as Plot;
use crate::entities::vineyard::weather_cache::Model as WeatherCache;
use crate::entities::vineyard::weather_day::Model as WeatherDay;
use crate::http::ApiResult;
use crate::state::AppState;
use crate::vineyard::analysis::accumulation::Accumulation;
use crate::vineyard::analysis::totals::{WeatherTotals, compute_totals};
use crate::vineyard::numbers::round_to_hundredths;
use crate::vineyard::season::{DateRange, get_anniversary};
use crate::vineyard::weather::{WeatherSeries, load_series};

/// Returns one row for each plot id in `$1`, in the same order.
const SOURCES_SQL: &str = "
    SELECT weather_caches.*,
           EXISTS (SELECT FROM devices WHERE link_id = requested.plot_id AND type = 'weather') AS has_device
    FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (plot_id, index)
    JOIN weather_caches USING (plot_id)
    ORDER BY index";

/// Selects the days of the plots `$1` from `$2` to `$3` and from `$4` to `$5`.
const DAYS_SQL: &str = "
    SELECT * FROM weather_days WHERE plot_id = ANY($1) AND date BETWEEN $2 AND $3
    UNION ALL
    SELECT * FROM weather_days WHERE plot_id = ANY($1) AND date BETWEEN $4 AND $5";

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

impl PlotWeather {
    fn new(series: WeatherSeries, range: DateRange) -> Self {
        let current = Accumulation::new(&series, range);
        let previous = Accumulation::new(&series, get_previous_range(range));
        Self {
            totals: compute_totals(&series, range),
            gdd_difference: current.compare_with(&previous).gdd_difference,
            series,
            current,
            previous,
        }
    }
}

/// Returns equally many days, starting a year earlier.
fn get_previous_range(range: DateRange) -> DateRange {
    let start = get_anniversary(range.start, range.start.year() - 1);
    DateRange { start, end: start + (range.end - range.start) }
}

#[derive(FromQueryResult)]
struct WeatherSources {
    #[sea_orm(nested)]
    cache: WeatherCache,
    has_device: bool,
}

/// Returns the weather of each of `plots`, in the same order. Only a plot with a weather device
/// takes queries of its own.
pub async fn load_plot_weather(
    state: &AppState,
    member: &Member,
    plots: &[Plot],
    range: DateRange,
) -> ApiResult<Vec<PlotWeather>> {
    let (database, now) = (&state.database, state.now());
    let plot_ids: Vec<_> = plots.iter().map(|plot| plot.id).collect();
    let statement = build_statement(SOURCES_SQL, [plot_ids.clone().into()]);
    let sources = WeatherSources::find_by_statement(statement).all(database).await?;
    let mut stored_days = load_stored_days(state, plot_ids, range).await?;

    let both_ranges = DateRange { start: get_previous_range(range).start, end: range.end };
    let mut weather = Vec::new();
    for (plot, WeatherSources { cache, has_device }) in plots.iter().zip(sources) {
        let series = if has_device {
            load_series(database, plot, &cache, both_ranges, member.time_zone, now).await?
        } else {
            let today = cache.get_local_time(now, member.time_zone).date();
            WeatherSeries::new(stored_days.remove(&plot.id).unwrap_or_default(), today)
        };
        weather.push(PlotWeather::new(series, range));
    }
    Ok(weather)
}

/// Returns the days of `range` and of its previous range, by plot id.
async fn load_stored_days(
    state: &AppState,
    plot_ids: Vec<Uuid>,
    range: DateRange,
) -> ApiResult<HashMap<Uuid, Vec<WeatherDay>>> {
    let previous_range = get_previous_range(range);
    let dates = [previous_range.start, previous_range.end, range.start, range.end];
    let values = [plot_ids.into()].into_iter().chain(dates.map(Into::into));
    let select = WeatherDay::find_by_statement(build_statement(DAYS_SQL, values));
    let mut days = select.stream(&state.database).await?;
    let mut days_by_plot = HashMap::<_, Vec<_>>::new();
    while let Some(day) = days.try_next().await? {
        days_by_plot.entry(day.plot_id).or_default().push(day);
    }
    Ok(days_by_plot)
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
