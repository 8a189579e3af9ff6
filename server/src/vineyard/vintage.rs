//! The vine's own year, from midwinter to midwinter. Published models and indices fix their dates
//! in it, so they do not depend on a plot's editable `seasonStart`.

use chrono::{Months, NaiveDate};

use super::season::{DateRange, add_days, get_default_season_start};

#[derive(Clone, Copy, Debug, PartialEq)]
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

    /// Returns `month_count` months from 1 April, or from 1 October in the southern hemisphere.
    pub fn get_growing_months(self, month_count: u32) -> DateRange {
        let start = self.start + Months::new(3);
        DateRange { start, end: add_days(start + Months::new(month_count), -1) }
    }
}
