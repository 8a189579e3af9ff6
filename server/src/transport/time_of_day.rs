use chrono::NaiveTime;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::http::apply_change;

/// A wall-clock time, `HH:MM`. Seconds are accepted and dropped.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(from = "NaiveTime")]
pub struct TimeOfDay(String);

impl From<NaiveTime> for TimeOfDay {
    fn from(time: NaiveTime) -> Self {
        Self(time.format("%H:%M").to_string())
    }
}

impl From<TimeOfDay> for String {
    fn from(time: TimeOfDay) -> Self {
        time.0
    }
}

/// Applies one optional time field of a `PATCH`; `null` clears it.
pub fn apply_time_change(target: &mut Option<String>, change: Option<Option<TimeOfDay>>) {
    apply_change(target, change.map(|time| time.map(String::from)));
}
