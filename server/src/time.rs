use std::ops::{Add, Sub};

use chrono::{DateTime, NaiveDate, NaiveTime, SubsecRound, TimeDelta, Utc};
use chrono_tz::Tz;
use sea_orm::DeriveValueType;
use sea_orm::prelude::DateTimeUtc;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::http::validate_date;

/// The source of the current time. Tests inject their own.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        Utc::now()
    }
}

/// An instant in Unix milliseconds.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    DeriveValueType,
    ToSchema,
)]
#[serde(into = "i64", try_from = "i64")]
#[schema(value_type = i64)]
pub struct Timestamp(pub DateTimeUtc);

/// 9999-12-31T23:59:59.999Z. The bound keeps arithmetic on client-supplied instants in range.
const MAX_MILLISECONDS: i64 = 253_402_300_799_999;

impl Timestamp {
    pub fn to_date(self, time_zone: Tz) -> NaiveDate {
        self.0.with_timezone(&time_zone).date_naive()
    }
}

impl From<DateTime<Utc>> for Timestamp {
    fn from(instant: DateTime<Utc>) -> Self {
        Self(instant.trunc_subsecs(3))
    }
}

impl From<Timestamp> for i64 {
    fn from(timestamp: Timestamp) -> Self {
        timestamp.0.timestamp_millis()
    }
}

impl TryFrom<i64> for Timestamp {
    type Error = String;

    fn try_from(milliseconds: i64) -> Result<Self, String> {
        DateTime::from_timestamp_millis(milliseconds)
            .filter(|_| (0..=MAX_MILLISECONDS).contains(&milliseconds))
            .map(Self)
            .ok_or_else(|| format!("timestamp {milliseconds} is outside 0..={MAX_MILLISECONDS}"))
    }
}

impl Add<TimeDelta> for Timestamp {
    type Output = Self;

    fn add(self, duration: TimeDelta) -> Self {
        Self(self.0 + duration)
    }
}

impl Sub<TimeDelta> for Timestamp {
    type Output = Self;

    fn sub(self, duration: TimeDelta) -> Self {
        Self(self.0 - duration)
    }
}

impl Sub for Timestamp {
    type Output = TimeDelta;

    fn sub(self, earlier: Self) -> TimeDelta {
        self.0 - earlier.0
    }
}

/// Returns the first instant of `date`, also where a daylight saving transition skips midnight.
pub fn get_day_start(date: NaiveDate, time_zone: Tz) -> Timestamp {
    let mut local_time = date.and_time(NaiveTime::MIN);
    loop {
        if let Some(instant) = local_time.and_local_timezone(time_zone).earliest() {
            return instant.to_utc().into();
        }
        local_time += TimeDelta::minutes(15);
    }
}

/// An inclusive bound in a query string: Unix milliseconds, or a whole calendar day.
#[derive(Clone, Copy, Deserialize)]
#[serde(try_from = "String")]
pub enum TimeBound {
    Instant(Timestamp),
    Day(NaiveDate),
}

impl TimeBound {
    pub fn to_first_instant(self, time_zone: Tz) -> Timestamp {
        match self {
            Self::Instant(instant) => instant,
            Self::Day(date) => get_day_start(date, time_zone),
        }
    }

    pub fn to_last_instant(self, time_zone: Tz) -> Timestamp {
        match self {
            Self::Instant(instant) => instant,
            Self::Day(date) => {
                get_day_start(date + TimeDelta::days(1), time_zone) - TimeDelta::milliseconds(1)
            }
        }
    }
}

impl TryFrom<String> for TimeBound {
    type Error = String;

    fn try_from(value: String) -> Result<Self, String> {
        if let Ok(milliseconds) = value.parse::<i64>() {
            return Timestamp::try_from(milliseconds).map(Self::Instant);
        }
        match value.parse() {
            Ok(date) if validate_date(&date).is_ok() => Ok(Self::Day(date)),
            _ => Err(format!("expected Unix milliseconds or YYYY-MM-DD, got {value:?}")),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_day_start(date: &str, time_zone: Tz) -> String {
        get_day_start(date.parse().unwrap(), time_zone).0.to_rfc3339()
    }

    #[test]
    fn day_start_honours_a_half_hour_offset() {
        assert_eq!(
            format_day_start("2026-01-10", Tz::Australia__Adelaide),
            "2026-01-09T13:30:00+00:00"
        );
    }

    #[test]
    fn day_without_midnight_starts_after_the_transition() {
        assert_eq!(
            format_day_start("2024-09-08", Tz::America__Santiago),
            "2024-09-08T04:00:00+00:00"
        );
    }
}
