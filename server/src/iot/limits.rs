//! A device's threshold, expressed in the unit of one series.

use super::metrics::is_same_metric;
use super::units::convert_value;
use crate::entities::iot::alert::AlertDirection;
use crate::entities::iot::device::{Threshold, Thresholds};
use crate::entities::iot::series::Model as Series;

#[derive(Clone, Copy, Default)]
pub struct Limits {
    pub min: Option<f64>,
    pub max: Option<f64>,
}

#[derive(Clone, Copy)]
pub struct Violation {
    pub direction: AlertDirection,
    pub limit_value: f64,
}

impl Thresholds {
    pub fn find_by_metric(&self, metric: &str) -> Option<&Threshold> {
        self.0.iter().find(|threshold| is_same_metric(&threshold.metric, metric))
    }
}

impl Limits {
    /// A limit whose unit cannot be converted applies as it stands, so that it still raises alerts.
    pub fn from_thresholds(thresholds: &Thresholds, series: &Series) -> Self {
        let Some(threshold) = thresholds.find_by_metric(&series.metric) else {
            return Self::default();
        };
        let unit = threshold.unit.as_deref().unwrap_or(&series.unit);
        let convert_limit = |limit| convert_value(limit, unit, &series.unit).unwrap_or(limit);
        Self { min: threshold.min.map(convert_limit), max: threshold.max.map(convert_limit) }
    }

    /// A value equal to a limit is in range.
    pub fn find_violation(self, value: f64) -> Option<Violation> {
        match (self.min, self.max) {
            (_, Some(max)) if value > max => {
                Some(Violation { direction: AlertDirection::Above, limit_value: max })
            }
            (Some(min), _) if value < min => {
                Some(Violation { direction: AlertDirection::Below, limit_value: min })
            }
            _ => None,
        }
    }
}
