//! Decides whether a lot or a harvest task needs a reason or a flag.

use chrono::NaiveDate;
use uuid::Uuid;

use super::TreatmentScope;
use super::treatment::find_harvest_allowed_from;
use crate::access::Member;
use crate::http::{ApiError, ApiResult};
use crate::write::Write;

#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct HarvestCheck {
    /// Set when the harvest is inside a pre-harvest interval.
    pub allowed_from: Option<NaiveDate>,
    /// True when no reason covers that interval.
    pub flagged: bool,
}

impl HarvestCheck {
    /// Fails with 409 for a flagged harvest, unless `write` was made offline.
    pub fn require_reason(self, write: &Write) -> ApiResult<()> {
        match self.allowed_from {
            Some(date) if self.flagged && !write.made_offline => {
                let detail = format!("a harvest before {date} requires earlyHarvestReason");
                Err(ApiError::conflict("harvest_restricted", detail)
                    .with_field("earlyHarvestReason", "required"))
            }
            _ => Ok(()),
        }
    }

    /// Returns the result after the plot's treatments changed. A reason covers the interval for
    /// which it was given, and not a longer one.
    pub(super) fn update_interval(self, allowed_from: Option<NaiveDate>) -> Self {
        let is_extended = allowed_from > self.allowed_from;
        Self { allowed_from, flagged: is_extended || (self.flagged && allowed_from.is_some()) }
    }
}

/// Checks a harvest of the plot on `date`. The caller holds `lock_intervals`.
pub async fn check_harvest(
    write: &Write,
    member: &Member,
    plot_id: Uuid,
    date: NaiveDate,
    has_reason: bool,
) -> ApiResult<HarvestCheck> {
    let scope = TreatmentScope::new(member, write.state.now(), Some(vec![plot_id]));
    let treatments = scope.load_treatments(&write.transaction, date).await?;
    let allowed_from = find_harvest_allowed_from(treatments.get_treatments(plot_id), date);
    Ok(HarvestCheck { allowed_from, flagged: allowed_from.is_some() && !has_reason })
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_date(day: u32) -> Option<NaiveDate> {
        NaiveDate::from_ymd_opt(2026, 9, day)
    }

    #[test]
    fn longer_interval_flags_a_harvest_that_has_a_reason() {
        let check = HarvestCheck { allowed_from: build_date(10), flagged: false };

        assert!(check.update_interval(build_date(11)).flagged);
    }

    #[test]
    fn shorter_interval_stays_covered_by_the_reason() {
        let check = HarvestCheck { allowed_from: build_date(10), flagged: false };

        assert!(!check.update_interval(build_date(9)).flagged);
    }

    #[test]
    fn shorter_interval_keeps_a_flag() {
        let check = HarvestCheck { allowed_from: build_date(10), flagged: true };

        assert!(check.update_interval(build_date(9)).flagged);
    }
}
