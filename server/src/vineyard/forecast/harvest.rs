//! The harvest window.

use std::collections::BTreeMap;

use chrono::NaiveDate;

use super::history::compute_mean_date;
use super::stages::StageModel;
use super::thermal::get_degree_days;
use super::varieties::find_degree_days;
use super::{ForecastBasis, HARVEST, StageForecast};

const MEAN_DATE_MARGIN_DAYS: i64 = 9;
const SUGAR_MODEL_MARGIN_DAYS: i64 = 13;

/// A vintage's harvest date is the earliest of its `picking_dates`, or else its BBCH 89 date.
pub fn forecast_harvest(model: &StageModel, picking_dates: &[NaiveDate]) -> StageForecast {
    let mut candidates = picking_dates.to_vec();
    candidates.sort();
    candidates.extend(model.history.list_earlier_dates(HARVEST));
    candidates.extend(model.history.current.get(&HARVEST));
    let mut dates = BTreeMap::new();
    for date in candidates {
        dates.entry(model.vintage.with_date(date)).or_insert(date);
    }

    if let Some(date) = dates.remove(&model.vintage) {
        return StageForecast::with_date(HARVEST, ForecastBasis::Observed, date, 0);
    }
    let dates: Vec<NaiveDate> = dates.into_values().collect();
    let Some(date) = compute_mean_date(model.vintage, &dates) else {
        return forecast_sugar_ripeness(model);
    };
    StageForecast {
        season_count: dates.len(),
        ..StageForecast::with_date(HARVEST, ForecastBasis::MeanDate, date, MEAN_DATE_MARGIN_DAYS)
    }
}

fn forecast_sugar_ripeness(model: &StageModel) -> StageForecast {
    let Some(threshold) = find_degree_days(model.variety, HARVEST) else {
        return StageForecast::without_date(HARVEST, ForecastBasis::NoModel);
    };
    let start = model.vintage.get_ripening_start();
    match model.thermal_time.find_date(start, threshold, get_degree_days) {
        Some(date) => {
            StageForecast::with_date(HARVEST, ForecastBasis::Variety, date, SUGAR_MODEL_MARGIN_DAYS)
        }
        None => StageForecast::without_date(HARVEST, ForecastBasis::NoWeather),
    }
}
