use chrono::{NaiveDate, NaiveTime, Timelike};

use super::development::Development;
use super::risk::{RiskLevel, RiskReason};
use super::{HORIZON_DAY_COUNT, NO_WEATHER, NOT_SUSCEPTIBLE, Verdict};
use crate::vineyard::numbers::round_to_hundredths;
use crate::vineyard::season::{DateRange, add_days};
use crate::vineyard::weather::WeatherSeries;

/// From each BBCH stage on, the temperature that kills half of Pinot noir tissue (Gardea 1987).
const DAMAGE_TEMPERATURES: [(i16, f64); 4] = [(5, -3.3), (9, -2.2), (12, -1.7), (14, -1.1)];
/// How much colder than a gridded minimum a vineyard can be.
const COLD_SPOT_MARGIN: f64 = 3.5;
/// From this local hour on, today's minimum lies in the past.
const NIGHT_END_HOUR: u32 = 10;

#[derive(Clone, Copy, Debug)]
pub struct FrostNight {
    /// The day on whose morning the night ends.
    pub date: NaiveDate,
    pub level: RiskLevel,
    pub reason: RiskReason,
}

pub fn get_coming_nights(today: NaiveDate, local_time: NaiveTime) -> DateRange {
    let start = if local_time.hour() < NIGHT_END_HOUR { today } else { add_days(today, 1) };
    DateRange { start, end: add_days(today, HORIZON_DAY_COUNT) }
}

fn find_damage_temperature(development: &Development, date: NaiveDate) -> Option<f64> {
    let stage = development.get_frost_stage(date)?;
    DAMAGE_TEMPERATURES
        .iter()
        .rfind(|(bbch, _)| *bbch <= stage)
        .map(|(_, temperature)| *temperature)
}

pub fn list_frost_nights(
    series: &WeatherSeries,
    development: &Development,
    nights: DateRange,
) -> Vec<FrostNight> {
    let frost_nights = nights.iter_days().filter_map(|date| {
        let t_min = series.get_day(date)?.t_min;
        let damage_temperature = find_damage_temperature(development, date)?;
        let margin = round_to_hundredths(t_min - damage_temperature);
        (margin <= COLD_SPOT_MARGIN).then_some(FrostNight {
            date,
            level: if margin <= 0.0 { RiskLevel::High } else { RiskLevel::Moderate },
            reason: RiskReason::FrostForecast { date, t_min, damage_temperature },
        })
    });
    frost_nights.collect()
}

/// Returns the first of the nights with the highest level.
pub fn find_worst_night(nights: &[FrostNight]) -> Option<FrostNight> {
    nights.iter().copied().rev().max_by_key(|night| night.level)
}

pub fn assess_frost(
    series: &WeatherSeries,
    development: &Development,
    nights: DateRange,
) -> Verdict {
    if let Some(night) = find_worst_night(&list_frost_nights(series, development, nights)) {
        return (night.level, night.reason);
    }
    let is_susceptible = |date: &NaiveDate| find_damage_temperature(development, *date).is_some();
    let dates: Vec<NaiveDate> = nights.iter_days().filter(is_susceptible).collect();
    if dates.is_empty() {
        return NOT_SUSCEPTIBLE;
    }
    let days = dates.into_iter().map_while(|date| series.get_day(date));
    days.min_by(|left, right| left.t_min.total_cmp(&right.t_min)).map_or(NO_WEATHER, |day| {
        (RiskLevel::Low, RiskReason::NoFrost { date: day.date, t_min: day.t_min })
    })
}
