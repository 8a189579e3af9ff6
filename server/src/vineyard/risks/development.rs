//! A plot's stage on any day of its vintage: the highest that was observed or forecast by then.

use chrono::NaiveDate;

use super::risk::{RiskLevel, RiskReason};
use super::{NOT_SUSCEPTIBLE, Verdict};
use crate::vineyard::forecast::history::StageDates;
use crate::vineyard::forecast::stages::StageModel;
use crate::vineyard::forecast::{BUDBURST, HARVEST};
use crate::vineyard::season::{DateRange, add_days};
use crate::vineyard::weather::WeatherSeries;

/// Degree days after budburst for Müller-Thurgau (Molitor et al. 2014).
const LEAF_STAGE_SUMS: [(i16, f64); 3] = [(11, 34.9), (13, 80.8), (16, 173.6)];
/// How long a record of closed buds postpones an assumed budburst.
const CLOSED_BUD_DAY_COUNT: i64 = 14;
/// How long before a plot's first record its unrecorded stages are taken to have begun.
const UNRECORDED_DAY_COUNT: i64 = 30;

pub struct Development {
    dates: StageDates,
    /// The earliest day on which the buds may be open, when no record shows that they are.
    possible_budburst: Option<NaiveDate>,
    /// The day on which the grapes were ripe, or the last day of the growing season.
    end: NaiveDate,
}

impl Development {
    pub fn new(model: &StageModel, series: &WeatherSeries) -> Self {
        let observed = &model.history.current;
        let forecasts = model.forecast_stages();
        let mut dates = observed.clone();
        dates.extend(forecasts.iter().filter_map(|stage| Some((stage.bbch, stage.date?))));
        if let Some(&budburst) = dates.get(&BUDBURST) {
            for (bbch, date) in estimate_leaf_stages(series, budburst) {
                dates.entry(bbch).or_insert(date);
            }
        }

        let [budburst, ..] = forecasts;
        let assumed_budburst = observed
            .values()
            .map(|date| add_days(*date, CLOSED_BUD_DAY_COUNT))
            .fold(model.vintage.get_forcing_start(), NaiveDate::max);
        let are_buds_open = observed.range(BUDBURST..).next().is_some();
        Self {
            dates,
            possible_budburst: (!are_buds_open)
                .then(|| budburst.earliest_date.unwrap_or(assumed_budburst)),
            end: observed.get(&HARVEST).copied().unwrap_or(model.vintage.get_growing_season().end),
        }
    }

    /// Returns the stage that decides frost damage on `date`; `None` outside the season.
    pub fn get_frost_stage(&self, date: NaiveDate) -> Option<i16> {
        let stages = self.dates.iter().map(|(bbch, start)| (*bbch, *start));
        let reached = stages
            .chain(self.possible_budburst.map(|start| (BUDBURST, start)))
            .filter(|(_, start)| *start <= date && date <= self.end);
        reached.map(|(bbch, _)| bbch).max()
    }

    pub fn has_reached_stage(&self, bbch: i16, date: NaiveDate) -> bool {
        self.dates.range(bbch..).any(|(_, start)| *start <= date)
    }

    /// Returns the first day at stage `bbch` or higher, or the verdict for a plot that is not at
    /// such a stage on any day of `period`.
    pub fn find_susceptible_start(
        &self,
        bbch: i16,
        period: DateRange,
    ) -> Result<NaiveDate, Verdict> {
        if period.start > self.end {
            return Err(NOT_SUSCEPTIBLE);
        }
        if let Some(start) = self.find_stage_start(bbch).filter(|start| *start <= period.end) {
            return Ok(start);
        }
        let is_budburst_assumed = !self.dates.contains_key(&BUDBURST)
            && self.possible_budburst.is_some_and(|date| date <= period.end);
        Err(if is_budburst_assumed {
            (RiskLevel::Unknown, RiskReason::NoStage)
        } else {
            NOT_SUSCEPTIBLE
        })
    }

    /// A stage without a date is taken to begin right after the last lower stage.
    fn find_stage_start(&self, bbch: i16) -> Option<NaiveDate> {
        let reached_by = *self.dates.range(bbch..).map(|(_, date)| date).min()?;
        let has_own_date = self.dates.contains_key(&bbch) || self.dates.contains_key(&BUDBURST);
        if has_own_date {
            return Some(reached_by);
        }
        let after_lower_stages = self.dates.range(..bbch).map(|(_, date)| add_days(*date, 1));
        let start =
            after_lower_stages.fold(add_days(reached_by, -UNRECORDED_DAY_COUNT), NaiveDate::max);
        Some(start.min(reached_by))
    }
}

/// Returns the leaf stages that are reached within the observed and forecast weather.
fn estimate_leaf_stages(series: &WeatherSeries, budburst: NaiveDate) -> StageDates {
    let mut dates = StageDates::new();
    let mut sum = 0.0;
    for day in series.iter_days_from(add_days(budburst, 1)) {
        let temperature = day.get_mean_temperature();
        sum += (temperature.min(20.0) - 5.0 - (temperature - 22.0).max(0.0)).max(0.0);
        for (bbch, _) in LEAF_STAGE_SUMS.iter().filter(|(_, threshold)| sum >= *threshold) {
            dates.entry(*bbch).or_insert(day.date);
        }
    }
    dates
}
