//! Reduces a plot's records to one date per stage and vintage.

use std::collections::BTreeMap;

use chrono::NaiveDate;

use super::{BUDBURST, FLOWERING};
use crate::entities::vineyard::phenology_record::Model as PhenologyRecord;
use crate::vineyard::numbers::compute_mean;
use crate::vineyard::season::add_days;
use crate::vineyard::vintage::Vintage;

const BUDBURST_ALIAS: i16 = 8;
const MAJORITY_PERCENT: i16 = 50;

/// The date of each observed BBCH stage in one vintage.
pub type StageDates = BTreeMap<i16, NaiveDate>;

pub struct StageHistory {
    pub current: StageDates,
    pub earlier: BTreeMap<Vintage, StageDates>,
}

impl StageHistory {
    /// Ignores the records that are dated after `as_of`, which must lie in `vintage`.
    pub fn new(records: &[PhenologyRecord], vintage: Vintage, as_of: NaiveDate) -> Self {
        let mut records: Vec<_> = records.iter().filter(|record| record.date <= as_of).collect();
        // A stage's date is its first record on most plants, or else its first record.
        records.sort_by_key(|record| (record.percent < MAJORITY_PERCENT, record.date));
        let mut vintages = BTreeMap::<Vintage, StageDates>::new();
        for record in records {
            let bbch = if record.bbch == BUDBURST_ALIAS { BUDBURST } else { record.bbch };
            let dates = vintages.entry(vintage.with_date(record.date)).or_default();
            dates.entry(bbch).or_insert(record.date);
        }
        for dates in vintages.values_mut() {
            if let Some(date) = interpolate_flowering(dates) {
                dates.entry(FLOWERING).or_insert(date);
            }
        }
        Self { current: vintages.remove(&vintage).unwrap_or_default(), earlier: vintages }
    }

    pub fn list_earlier_dates(&self, bbch: i16) -> Vec<NaiveDate> {
        self.earlier.values().filter_map(|dates| dates.get(&bbch).copied()).collect()
    }
}

/// BBCH 60 to 69 count the fallen caps, so full flowering lies between its recorded neighbours.
fn interpolate_flowering(dates: &StageDates) -> Option<NaiveDate> {
    let (&lower_bbch, &lower_date) = dates.range(60..FLOWERING).next_back()?;
    let (&upper_bbch, &upper_date) = dates.range(FLOWERING + 1..70).next()?;
    let fraction = f64::from(FLOWERING - lower_bbch) / f64::from(upper_bbch - lower_bbch);
    let day_count = (upper_date - lower_date).num_days() as f64 * fraction;
    Some(add_days(lower_date, day_count.round() as i64))
}

/// Returns the day of `vintage` whose offset is the mean offset of `dates` in their own vintages.
pub fn compute_mean_date(vintage: Vintage, dates: &[NaiveDate]) -> Option<NaiveDate> {
    let get_offset = |date: &NaiveDate| (*date - vintage.with_date(*date).start).num_days() as f64;
    let offsets: Vec<f64> = dates.iter().map(get_offset).collect();
    Some(add_days(vintage.start, compute_mean(&offsets)?.round() as i64))
}
