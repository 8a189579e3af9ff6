//! Budburst, flowering and veraison.

use chrono::NaiveDate;

use super::budburst::predict_budburst;
use super::history::{StageHistory, compute_mean_date};
use super::thermal::{ThermalTime, get_degree_days};
use super::varieties::{find_budburst_sums, find_degree_days};
use super::{BUDBURST, FLOWERING, ForecastBasis, StageForecast, VERAISON};
use crate::entities::vineyard::phenology_record::Model as PhenologyRecord;
use crate::entities::vineyard::plot::Model as Plot;
use crate::vineyard::numbers::compute_mean;
use crate::vineyard::season::add_days;
use crate::vineyard::vintage::Vintage;
use crate::vineyard::weather::WeatherSeries;

/// What is known about a plot on one day.
pub struct StageModel<'a> {
    pub(super) variety: &'a str,
    pub(super) thermal_time: ThermalTime<'a>,
    pub vintage: Vintage,
    pub history: StageHistory,
}

struct Prediction {
    date: NaiveDate,
    basis: ForecastBasis,
    season_count: usize,
}

impl<'a> StageModel<'a> {
    /// `records` after `as_of` are ignored. `series` must hold only what was known on that day.
    pub fn new(
        plot: &'a Plot,
        records: &[PhenologyRecord],
        series: &'a WeatherSeries,
        as_of: NaiveDate,
    ) -> Self {
        let vintage = Vintage::from_date(plot.lat, as_of);
        Self {
            variety: &plot.variety,
            thermal_time: ThermalTime::new(series, vintage),
            vintage,
            history: StageHistory::new(records, vintage, as_of),
        }
    }

    pub fn forecast_stages(&self) -> [StageForecast; 3] {
        [BUDBURST, FLOWERING, VERAISON].map(|bbch| self.forecast_stage(bbch))
    }

    fn forecast_stage(&self, bbch: i16) -> StageForecast {
        let observed = &self.history.current;
        if let Some(&date) = observed.get(&bbch) {
            return StageForecast::with_date(bbch, ForecastBasis::Observed, date, 0);
        }
        if observed.range(bbch..).next().is_some() {
            return StageForecast::without_date(bbch, ForecastBasis::Passed);
        }
        let prediction = self
            .predict_from_history(bbch)
            .or_else(|| self.predict_from_mean_date(bbch))
            .map_or_else(|| self.predict_from_variety(bbch), Ok);
        match prediction {
            Ok(prediction) => build_forecast(bbch, &prediction, observed.values().max().copied()),
            Err(basis) => StageForecast::without_date(bbch, basis),
        }
    }

    /// The threshold is the mean of two estimates: the plot's mean sum at the stage, and the sum at
    /// this season's latest stage plus the plot's mean interval from there.
    fn predict_from_history(&self, bbch: i16) -> Option<Prediction> {
        let dates = self.history.list_earlier_dates(bbch).into_iter();
        let sums: Vec<f64> =
            dates.filter_map(|date| self.thermal_time.compute_forcing_sum(date)).collect();
        let mean_sum = compute_mean(&sums)?;
        let anchored_sum = self.compute_anchored_sum(bbch).unwrap_or(mean_sum);
        // The sum is 0 for a stage that precedes the forcing start at this site.
        let threshold = Some((mean_sum + anchored_sum) / 2.0).filter(|sum| *sum > 0.0)?;
        let date = self.find_forcing_date(threshold)?;
        Some(Prediction { date, basis: ForecastBasis::PlotHistory, season_count: sums.len() })
    }

    /// Anchors on the latest stage that an earlier season recorded together with `target_bbch`.
    fn compute_anchored_sum(&self, target_bbch: i16) -> Option<f64> {
        let mut anchors: Vec<_> = self.history.current.iter().collect();
        anchors.sort_by_key(|&(bbch, date)| (date, bbch));
        anchors.into_iter().rev().find_map(|(&bbch, &date)| {
            let interval = self.compute_mean_interval(bbch, target_bbch)?;
            Some(self.thermal_time.compute_forcing_sum(date)? + interval)
        })
    }

    fn compute_mean_interval(&self, from_bbch: i16, to_bbch: i16) -> Option<f64> {
        let intervals = self.history.earlier.values().filter_map(|dates| {
            let compute_sum = |bbch| self.thermal_time.compute_forcing_sum(*dates.get(&bbch)?);
            Some(compute_sum(to_bbch)? - compute_sum(from_bbch)?)
        });
        compute_mean(&intervals.collect::<Vec<_>>())
    }

    fn predict_from_mean_date(&self, bbch: i16) -> Option<Prediction> {
        let dates = self.history.list_earlier_dates(bbch);
        let date = compute_mean_date(self.vintage, &dates)?;
        Some(Prediction { date, basis: ForecastBasis::MeanDate, season_count: dates.len() })
    }

    /// Fails with the reason why there is no date.
    fn predict_from_variety(&self, bbch: i16) -> Result<Prediction, ForecastBasis> {
        let date = if bbch == BUDBURST {
            let sums = find_budburst_sums(self.variety).ok_or(ForecastBasis::NoModel)?;
            predict_budburst(&self.thermal_time, sums)
        } else {
            let threshold = find_degree_days(self.variety, bbch).ok_or(ForecastBasis::NoModel)?;
            self.find_forcing_date(threshold)
        };
        let date = date.ok_or(ForecastBasis::NoWeather)?;
        Ok(Prediction { date, basis: ForecastBasis::Variety, season_count: 0 })
    }

    fn find_forcing_date(&self, threshold: f64) -> Option<NaiveDate> {
        self.thermal_time.find_date(self.vintage.get_forcing_start(), threshold, get_degree_days)
    }
}

/// A stage is never forecast on or before `last_observed_date`, when a lower stage was seen.
fn build_forecast(
    bbch: i16,
    prediction: &Prediction,
    last_observed_date: Option<NaiveDate>,
) -> StageForecast {
    let first_possible_date = last_observed_date.map(|date| add_days(date, 1));
    let date = first_possible_date.map_or(prediction.date, |first| first.max(prediction.date));
    let forecast =
        StageForecast::with_date(bbch, prediction.basis, date, get_margin_days(bbch, prediction));
    StageForecast {
        earliest_date: forecast.earliest_date.max(first_possible_date),
        season_count: prediction.season_count,
        ..forecast
    }
}

fn get_margin_days(bbch: i16, prediction: &Prediction) -> i64 {
    let margin_days = match prediction.basis {
        ForecastBasis::PlotHistory if prediction.season_count > 1 => 8,
        ForecastBasis::PlotHistory => 10,
        _ => 12,
    };
    if bbch == BUDBURST { margin_days + 2 } else { margin_days }
}
