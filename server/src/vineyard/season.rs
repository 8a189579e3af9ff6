//! A season lasts one year and starts on each anniversary of the plot's `seasonStart`.

use chrono::{Datelike, NaiveDate, TimeDelta};

use crate::time::Timestamp;

/// A range of calendar days that includes both ends. It is empty when `end` precedes `start`.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct DateRange {
    pub start: NaiveDate,
    pub end: NaiveDate,
}

impl DateRange {
    pub fn iter_days(self) -> impl Iterator<Item = NaiveDate> {
        self.start.iter_days().take_while(move |date| *date <= self.end)
    }

    pub fn contains(self, date: NaiveDate) -> bool {
        (self.start..=self.end).contains(&date)
    }

    /// Returns the part of the range that precedes `today`.
    pub fn get_elapsed(self, today: NaiveDate) -> Self {
        Self { end: self.end.min(add_days(today, -1)), ..self }
    }
}

pub fn add_days(date: NaiveDate, day_count: i64) -> NaiveDate {
    date + TimeDelta::days(day_count)
}

/// Returns the season that contains `date`.
pub fn get_season(season_start: NaiveDate, date: NaiveDate) -> DateRange {
    let start = get_season_start(season_start, date);
    DateRange { start, end: add_days(get_anniversary(season_start, start.year() + 1), -1) }
}

/// Returns the season before the one that contains `date`.
pub fn get_previous_season(season_start: NaiveDate, date: NaiveDate) -> DateRange {
    get_season(season_start, add_days(get_season_start(season_start, date), -1))
}

/// Returns a range that covers the season at `now` and the one before it, in every time zone.
pub fn get_comparison_range(season_start: NaiveDate, now: Timestamp) -> DateRange {
    let utc_date = now.0.date_naive();
    DateRange {
        start: get_previous_season(season_start, add_days(utc_date, -1)).start,
        end: get_season(season_start, add_days(utc_date, 1)).end,
    }
}

/// Returns the first day of the season that contains `date`.
pub fn get_season_start(season_start: NaiveDate, date: NaiveDate) -> NaiveDate {
    let anniversary = get_anniversary(season_start, date.year());
    if anniversary <= date { anniversary } else { get_anniversary(season_start, date.year() - 1) }
}

/// The anniversary of 29 February in a common year is 28 February.
pub fn get_anniversary(date: NaiveDate, year: i32) -> NaiveDate {
    date.with_year(year)
        .or_else(|| NaiveDate::from_ymd_opt(year, 2, 28))
        .expect("year is within chrono's range")
}

/// Returns the latest 1 January, or 1 July for a southern `latitude`, on or before `today`.
pub fn get_default_season_start(latitude: f64, today: NaiveDate) -> NaiveDate {
    let month = if latitude < 0.0 { 7 } else { 1 };
    let first_day =
        NaiveDate::from_ymd_opt(today.year(), month, 1).expect("every month has a day 1");
    get_season_start(first_day, today)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::vineyard::fixtures::parse_date;

    #[test]
    fn season_with_a_leap_day_has_366_days() {
        let season = get_season(parse_date("2020-07-01"), parse_date("2024-01-15"));
        assert_eq!(season.iter_days().count(), 366);
    }

    #[test]
    fn season_rolls_over_on_the_anniversary() {
        let start = parse_date("2020-07-01");
        assert_eq!(get_season_start(start, parse_date("2026-06-30")), parse_date("2025-07-01"));
        assert_eq!(get_season_start(start, parse_date("2026-07-01")), parse_date("2026-07-01"));
    }

    #[test]
    fn leap_day_start_falls_on_28_february_in_a_common_year() {
        assert_eq!(
            get_season_start(parse_date("2024-02-29"), parse_date("2026-03-01")),
            parse_date("2026-02-28")
        );
    }

    #[test]
    fn default_start_depends_on_the_hemisphere() {
        let today = parse_date("2027-01-09");
        assert_eq!(get_default_season_start(41.0, today), parse_date("2027-01-01"));
        assert_eq!(get_default_season_start(-34.0, today), parse_date("2026-07-01"));
    }
}
