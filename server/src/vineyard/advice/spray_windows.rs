//! Periods in which wind, rain and Delta T allow spraying.

use std::ops::RangeInclusive;

use chrono::{NaiveDateTime, TimeDelta};
use serde::Serialize;
use utoipa::ToSchema;

use crate::entities::vineyard::hourly_forecast::WeatherHour;
use crate::time::Timestamp;
use crate::vineyard::numbers::round_to_hundredths;

const HORIZON: TimeDelta = TimeDelta::days(3);
const HOUR: TimeDelta = TimeDelta::hours(1);
const MIN_WINDOW_HOUR_COUNT: usize = 2;
/// An hour is not offered when rain is forecast for it or for this many hours after it.
const DRY_HOUR_COUNT: usize = 2;
const GOOD_WIND_KMH: RangeInclusive<f64> = 3.0..=15.0;
const USABLE_WIND_KMH: RangeInclusive<f64> = 3.0..=20.0;
const GOOD_DELTA_T: RangeInclusive<f64> = 2.0..=8.0;
const USABLE_DELTA_T: RangeInclusive<f64> = 2.0..=10.0;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SprayWindowQuality {
    Good,
    /// Has an hour with wind above 15 km/h or Delta T above 8.
    Marginal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SprayWindow {
    starts_at: Timestamp,
    ends_at: Timestamp,
    quality: SprayWindowQuality,
    max_wind_kmh: f64,
    max_delta_t: f64,
    /// When the next forecast rain begins, for comparison with a product's drying time.
    #[schema(required)]
    next_rain_at: Option<Timestamp>,
}

/// The conditions of one hour.
struct Slot {
    starts_at: Timestamp,
    wind_kmh: f64,
    delta_t: f64,
    next_rain_at: Option<Timestamp>,
}

/// Returns the windows of the next three days, or `None` when `hours` has no usable data for them.
pub fn find_spray_windows(
    hours: &[WeatherHour],
    utc_offset_seconds: i32,
    now: Timestamp,
) -> Option<Vec<SprayWindow>> {
    let to_instant = |time: NaiveDateTime| {
        Timestamp::from(time.and_utc()) - TimeDelta::seconds(utc_offset_seconds.into())
    };
    let mut slots: Vec<Slot> = (0..hours.len())
        .filter_map(|index| build_slot(&hours[index..], to_instant))
        .filter(|slot| slot.starts_at + HOUR > now && slot.starts_at < now + HORIZON)
        .collect();
    if slots.is_empty() {
        return None;
    }
    slots.retain(Slot::is_usable);
    let runs = slots.chunk_by(|earlier, later| earlier.starts_at + HOUR == later.starts_at);
    Some(runs.flat_map(list_windows).collect())
}

/// Builds the slot of `hours[0]`, if all of its values and the rain that follows it are known.
fn build_slot(
    hours: &[WeatherHour],
    to_instant: impl Fn(NaiveDateTime) -> Timestamp,
) -> Option<Slot> {
    // An hour's precipitation is reported at its end.
    let (hour, later_hours) = hours.split_first()?;
    if later_hours.get(..=DRY_HOUR_COUNT)?.iter().any(|hour| hour.precip_mm.is_none()) {
        return None;
    }
    let first_wet_hour = later_hours.iter().find(|hour| hour.precip_mm > Some(0.0));
    Some(Slot {
        starts_at: to_instant(hour.time),
        wind_kmh: hour.wind_kmh?,
        delta_t: compute_delta_t(hour.temperature?, hour.humidity?),
        next_rain_at: first_wet_hour.map(|hour| to_instant(hour.time) - HOUR),
    })
}

impl Slot {
    fn is_usable(&self) -> bool {
        let dry_until = self.starts_at + HOUR * (1 + DRY_HOUR_COUNT as i32);
        USABLE_WIND_KMH.contains(&self.wind_kmh)
            && USABLE_DELTA_T.contains(&self.delta_t)
            && self.next_rain_at.is_none_or(|rain_at| rain_at >= dry_until)
    }

    fn is_good(&self) -> bool {
        GOOD_WIND_KMH.contains(&self.wind_kmh) && GOOD_DELTA_T.contains(&self.delta_t)
    }
}

/// Returns the good windows within a `run` of usable hours, or else the run as a marginal window.
fn list_windows(run: &[Slot]) -> Vec<SprayWindow> {
    let mut windows: Vec<_> = run
        .split(|slot| !slot.is_good())
        .filter_map(|slots| build_window(slots, SprayWindowQuality::Good))
        .collect();
    if windows.is_empty() {
        windows.extend(build_window(run, SprayWindowQuality::Marginal));
    }
    windows
}

fn build_window(slots: &[Slot], quality: SprayWindowQuality) -> Option<SprayWindow> {
    let (first, last) = (slots.first()?, slots.last()?);
    (slots.len() >= MIN_WINDOW_HOUR_COUNT).then(|| SprayWindow {
        starts_at: first.starts_at,
        ends_at: last.starts_at + HOUR,
        quality,
        max_wind_kmh: slots.iter().map(|slot| slot.wind_kmh).fold(0.0, f64::max),
        max_delta_t: slots.iter().map(|slot| slot.delta_t).fold(0.0, f64::max),
        next_rain_at: last.next_rain_at,
    })
}

/// Returns dry-bulb minus wet-bulb temperature, the latter by Stull (2011).
fn compute_delta_t(temperature: f64, humidity: f64) -> f64 {
    let wet_bulb = temperature * (0.151_977 * (humidity + 8.313_659).sqrt()).atan()
        + (temperature + humidity).atan()
        - (humidity - 1.676_331).atan()
        + 0.003_918_38 * humidity.powf(1.5) * (0.023_101 * humidity).atan()
        - 4.686_035;
    round_to_hundredths(temperature - wet_bulb)
}

#[cfg(test)]
mod tests {
    use chrono::DateTime;

    use super::SprayWindowQuality::{Good, Marginal};
    use super::*;

    const NOW: Timestamp = Timestamp(DateTime::UNIX_EPOCH);

    /// Returns 100 dry hours from `NOW` with a Delta T of 6.3. Hours beyond `winds_kmh` are calm.
    fn build_hours(winds_kmh: &[f64]) -> Vec<WeatherHour> {
        let hours = (0..100).map(|index| WeatherHour {
            time: (NOW + HOUR * index as i32).0.naive_utc(),
            temperature: Some(20.0),
            humidity: Some(50.0),
            precip_mm: Some(0.0),
            wind_kmh: Some(winds_kmh.get::<usize>(index).copied().unwrap_or(0.0)),
        });
        hours.collect()
    }

    /// Returns each window's start and end in hours after `NOW`, and its quality.
    fn list_spans(
        hours: &[WeatherHour],
        utc_offset_seconds: i32,
    ) -> Vec<(i64, i64, SprayWindowQuality)> {
        let windows = find_spray_windows(hours, utc_offset_seconds, NOW).unwrap();
        let to_hour = |instant: Timestamp| (instant - NOW).num_hours();
        let spans = windows.iter();
        spans
            .map(|window| (to_hour(window.starts_at), to_hour(window.ends_at), window.quality))
            .collect()
    }

    #[test]
    fn delta_t_matches_the_worked_examples() {
        assert_eq!(compute_delta_t(20.0, 50.0), 6.30);
        assert_eq!(compute_delta_t(30.0, 30.0), 11.63);
    }

    #[test]
    fn wind_limits_and_rates_windows() {
        let hours = build_hours(&[2.0, 3.0, 15.0, 18.0, 21.0, 16.0, 20.0, 2.0, 8.0]);
        assert_eq!(list_spans(&hours, 0), [(1, 3, Good), (5, 7, Marginal)]);
    }

    #[test]
    fn very_dry_or_saturated_air_interrupts_a_window() {
        let mut hours = build_hours(&[8.0; 8]);
        hours[2].humidity = Some(15.0);
        hours[5].humidity = Some(95.0);
        assert_eq!(list_spans(&hours, 0), [(0, 2, Good), (3, 5, Good), (6, 8, Good)]);
    }

    #[test]
    fn window_ends_two_hours_before_rain_begins() {
        let mut hours = build_hours(&[8.0; 8]);
        hours[8].precip_mm = Some(0.4);
        assert_eq!(list_spans(&hours, 0), [(0, 5, Good)]);
    }

    #[test]
    fn windows_span_three_days_from_now_in_the_plots_time_zone() {
        assert_eq!(list_spans(&build_hours(&[8.0; 100]), 7200), [(0, 72, Good)]);
        assert_eq!(list_spans(&build_hours(&[8.0; 6]), 7200), [(0, 4, Good)]);
    }

    #[test]
    fn absent_forecast_differs_from_no_window() {
        assert!(find_spray_windows(&[], 0, NOW).is_none());
        assert_eq!(list_spans(&build_hours(&[]), 0), []);
    }
}
