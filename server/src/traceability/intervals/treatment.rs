//! The interval rules, as pure functions.

use chrono::{NaiveDate, TimeDelta};
use chrono_tz::Tz;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::time::Timestamp;
use crate::vineyard::season::add_days;

pub const MAX_RE_ENTRY_HOURS: i32 = 1440;
pub const MAX_PRE_HARVEST_DAYS: i32 = 365;
/// How long a treatment with unknown products is reported: the length of a growing season.
const UNKNOWN_INTERVAL: TimeDelta = TimeDelta::days(180);

#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct Intervals {
    re_entry_hours: i32,
    pre_harvest_days: i32,
}

impl Intervals {
    /// Takes `(re_entry_hours, pre_harvest_days)` for each product of a mix, and returns the
    /// longest of each. Returns `None` for no products.
    pub fn find_longest(products: impl Iterator<Item = (i32, i32)>) -> Option<Self> {
        products
            .reduce(|longest, next| (longest.0.max(next.0), longest.1.max(next.1)))
            .map(|(re_entry_hours, pre_harvest_days)| Self { re_entry_hours, pre_harvest_days })
    }

    pub fn get_entry_time(self, sprayed_at: Timestamp) -> Timestamp {
        sprayed_at + TimeDelta::hours(self.re_entry_hours.into())
    }

    pub fn get_harvest_date(self, spray_date: NaiveDate) -> NaiveDate {
        add_days(spray_date, self.pre_harvest_days.into())
    }
}

/// One spraying of one plot: a spray record, or a spraying task that has no record.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Treatment {
    /// Null for a task without a record.
    #[schema(required)]
    pub spray_id: Option<Uuid>,
    #[schema(required)]
    pub task_id: Option<Uuid>,
    /// While true, the times are those that would apply if spraying ended now.
    pub in_progress: bool,
    pub sprayed_at: Timestamp,
    pub date: NaiveDate,
    pub product_ids: Vec<Uuid>,
    pub product_names: Vec<String>,
    /// Null when the products are unknown.
    #[schema(required)]
    pub no_entry_until: Option<Timestamp>,
    /// Null when the products are unknown.
    #[schema(required)]
    pub harvest_from: Option<NaiveDate>,
}

impl Treatment {
    fn has_unknown_interval(&self, now: Timestamp) -> bool {
        self.harvest_from.is_none() && now - self.sprayed_at < UNKNOWN_INTERVAL
    }

    pub fn is_active(&self, now: Timestamp, time_zone: Tz) -> bool {
        compute_restriction(std::slice::from_ref(self), now, time_zone).is_some()
    }

    /// A harvest has no time of day, so one on the day of spraying counts as after it.
    pub fn restricts_harvest(&self, harvest_date: NaiveDate) -> bool {
        self.date <= harvest_date && self.harvest_from > Some(harvest_date)
    }

    /// True when the treatment preceded the harvest in its season, or restricts it.
    pub fn affects_harvest(&self, season_start: NaiveDate, harvest_date: NaiveDate) -> bool {
        (season_start..=harvest_date).contains(&self.date) || self.restricts_harvest(harvest_date)
    }
}

/// The combined effect of a plot's treatments. A client compares its times with the clock.
#[derive(Debug, Default, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Restriction {
    /// Spraying is in progress: entry and harvest are not allowed, and their times are not final.
    is_spraying: bool,
    #[schema(required)]
    no_entry_until: Option<Timestamp>,
    #[schema(required)]
    harvest_from: Option<NaiveDate>,
    /// The plot was sprayed with unknown products, so the times may be missing or too early.
    is_interval_unknown: bool,
}

/// Returns `None` when nothing restricts the plot at `instant` or later.
pub fn compute_restriction(
    treatments: &[Treatment],
    instant: Timestamp,
    time_zone: Tz,
) -> Option<Restriction> {
    let no_entry_until = treatments.iter().filter_map(|treatment| treatment.no_entry_until).max();
    let harvest_from = treatments.iter().filter_map(|treatment| treatment.harvest_from).max();
    let restriction = Restriction {
        is_spraying: treatments.iter().any(|treatment| treatment.in_progress),
        no_entry_until: no_entry_until.filter(|end| *end > instant),
        harvest_from: harvest_from.filter(|date| *date > instant.to_date(time_zone)),
        is_interval_unknown: treatments
            .iter()
            .any(|treatment| treatment.has_unknown_interval(instant)),
    };
    (restriction != Restriction::default()).then_some(restriction)
}

/// Returns the first day after the intervals that contain `harvest_date`, or `None` if none does.
pub fn find_harvest_allowed_from(
    treatments: &[Treatment],
    harvest_date: NaiveDate,
) -> Option<NaiveDate> {
    let restricting =
        treatments.iter().filter(|treatment| treatment.restricts_harvest(harvest_date));
    restricting.filter_map(|treatment| treatment.harvest_from).max()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_instant(text: &str) -> Timestamp {
        Timestamp(text.parse().unwrap())
    }

    /// Ends on 10 August 2026 at 09:00.
    fn build_treatment(products: &[(i32, i32)]) -> Treatment {
        let sprayed_at = parse_instant("2026-08-10T09:00:00Z");
        let date = sprayed_at.0.date_naive();
        let intervals = Intervals::find_longest(products.iter().copied());
        Treatment {
            spray_id: None,
            task_id: None,
            in_progress: false,
            sprayed_at,
            date,
            product_ids: Vec::new(),
            product_names: Vec::new(),
            no_entry_until: intervals.map(|intervals| intervals.get_entry_time(sprayed_at)),
            harvest_from: intervals.map(|intervals| intervals.get_harvest_date(date)),
        }
    }

    fn find_allowed_date(harvest_date: &str) -> Option<NaiveDate> {
        find_harvest_allowed_from(&[build_treatment(&[(48, 21)])], harvest_date.parse().unwrap())
    }

    #[test]
    fn mix_takes_each_interval_from_its_strictest_product() {
        let treatment = build_treatment(&[(48, 3), (6, 21)]);

        assert_eq!(treatment.no_entry_until, Some(parse_instant("2026-08-12T09:00:00Z")));
        assert_eq!(treatment.harvest_from, "2026-08-31".parse().ok());
    }

    #[test]
    fn harvest_is_restricted_from_the_day_of_spraying() {
        assert_eq!(find_allowed_date("2026-08-09"), None);
        assert_eq!(find_allowed_date("2026-08-10"), "2026-08-31".parse().ok());
    }

    #[test]
    fn harvest_is_allowed_on_the_day_the_interval_ends() {
        assert_eq!(find_allowed_date("2026-08-30"), "2026-08-31".parse().ok());
        assert_eq!(find_allowed_date("2026-08-31"), None);
    }

    #[test]
    fn entry_is_allowed_at_the_instant_the_interval_ends() {
        let treatment = build_treatment(&[(48, 0)]);

        assert!(treatment.is_active(parse_instant("2026-08-12T08:59:59Z"), Tz::UTC));
        assert!(!treatment.is_active(parse_instant("2026-08-12T09:00:00Z"), Tz::UTC));
    }

    #[test]
    fn unknown_interval_lasts_a_growing_season() {
        let treatment = build_treatment(&[]);

        assert!(treatment.has_unknown_interval(treatment.sprayed_at + TimeDelta::days(179)));
        assert!(!treatment.has_unknown_interval(treatment.sprayed_at + TimeDelta::days(180)));
    }
}
