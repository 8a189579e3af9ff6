use std::collections::BTreeMap;

use chrono::NaiveDate;

use crate::entities::vineyard::weather_day::{Model as WeatherDay, WeatherSource};

/// A sum that lacks more days than this is not compared, classified or used for calibration.
pub const MAX_MISSING_DAY_COUNT: usize = 5;
const GDD_BASE_TEMPERATURE: f64 = 10.0;

impl WeatherDay {
    pub fn get_mean_temperature(&self) -> f64 {
        (self.t_max + self.t_min) / 2.0
    }

    pub fn get_gdd(&self) -> f64 {
        (self.get_mean_temperature() - GDD_BASE_TEMPERATURE).max(0.0)
    }
}

/// The daily weather of one plot.
pub struct WeatherSeries {
    days: BTreeMap<NaiveDate, WeatherDay>,
    /// The current date in the plot's time zone.
    pub today: NaiveDate,
}

impl WeatherSeries {
    pub fn new(days: impl IntoIterator<Item = WeatherDay>, today: NaiveDate) -> Self {
        Self { days: days.into_iter().map(|day| (day.date, day)).collect(), today }
    }

    pub fn get_observed(&self, date: NaiveDate) -> Option<&WeatherDay> {
        self.days.get(&date).filter(|day| day.source != WeatherSource::Forecast)
    }

    /// Returns the observation of a past `date`, and the forecast from today on.
    pub fn get_day(&self, date: NaiveDate) -> Option<&WeatherDay> {
        if date < self.today { self.get_observed(date) } else { self.days.get(&date) }
    }

    /// Iterates over the days from `start` on for which `get_day` has a value.
    pub fn iter_days_from(&self, start: NaiveDate) -> impl Iterator<Item = &WeatherDay> {
        self.days.range(start..).filter_map(|(date, _)| self.get_day(*date))
    }

    pub fn insert_day(&mut self, day: WeatherDay) {
        self.days.insert(day.date, day);
    }

    pub fn into_days(self) -> Vec<WeatherDay> {
        self.days.into_values().collect()
    }
}
