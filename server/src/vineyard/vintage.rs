//! The vine's own year, from midwinter to midwinter. Published models and indices fix their dates
//! in it, so they do not depend on a plot's editable `seasonStart`.

use chrono::{Datelike, Months, NaiveDate};

use super::season::{DateRange, add_days, get_default_season_start, get_season, get_season_start};

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct Vintage {
    /// 1 January, or 1 July in the southern hemisphere.
    pub start: NaiveDate,
}

impl Vintage {
    pub fn from_date(latitude: f64, date: NaiveDate) -> Self {
        Self { start: get_default_season_start(latitude, date) }
    }

    /// Returns the vintage that contains the middle of `season`.
    pub fn from_season(latitude: f64, season: DateRange) -> Self {
        Self::from_date(latitude, add_days(season.start, 180))
    }

    /// Returns the vintage of the same hemisphere that contains `date`.
    pub fn with_date(self, date: NaiveDate) -> Self {
        Self { start: get_season_start(self.start, date) }
    }

    pub fn subtract_years(self, year_count: u32) -> Self {
        Self { start: self.start - Months::new(12 * year_count) }
    }

    pub fn get_range(self) -> DateRange {
        get_season(self.start, self.start)
    }

    /// 1 August of the preceding summer, or 1 February in the southern hemisphere.
    pub fn get_chilling_start(self) -> NaiveDate {
        self.start - Months::new(5)
    }

    /// Day 60 of the year, or 1 September in the southern hemisphere.
    pub fn get_forcing_start(self) -> NaiveDate {
        add_days(self.start, if self.is_southern() { 62 } else { 59 })
    }

    /// Day 91 of the year, or 1 October in the southern hemisphere.
    pub fn get_ripening_start(self) -> NaiveDate {
        add_days(self.start, if self.is_southern() { 92 } else { 90 })
    }

    fn is_southern(self) -> bool {
        self.start.month() == 7
    }

    /// April to October, or October to April in the southern hemisphere.
    pub fn get_growing_season(self) -> DateRange {
        self.get_growing_months(7)
    }

    /// Returns `month_count` months from 1 April, or from 1 October in the southern hemisphere.
    pub fn get_growing_months(self, month_count: u32) -> DateRange {
        let start = self.start + Months::new(3);
        DateRange { start, end: add_days(start + Months::new(month_count), -1) }
    }
}
