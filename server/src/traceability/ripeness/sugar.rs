//! Conversions between the scales of must sugar, through degrees Oechsle.

use crate::entities::traceability::sugar_settings::SugarUnit;
use crate::http::{ApiError, ApiResult};
use crate::vineyard::numbers::round_to_hundredths;

/// About 62 °Bx, which admits the must of dried grapes.
const MAX_OECHSLE: f64 = 300.0;
const BISECTION_STEP_COUNT: usize = 40;

fn convert_from_oechsle(oechsle: f64, unit: SugarUnit) -> f64 {
    let gravity = 1.0 + oechsle / 1000.0;
    let grams_per_litre = 2.66 * oechsle - 30.0;
    match unit {
        SugarUnit::Oechsle => oechsle,
        SugarUnit::Brix => ((143.254 * gravity - 648.670) * gravity + 1125.805) * gravity - 620.389,
        SugarUnit::Baume => 145.0 - 145.0 / gravity,
        // The positive root of oechsle = kmw * (4.54 + 0.022 * kmw).
        SugarUnit::Kmw => ((4.54_f64.powi(2) + 0.088 * oechsle).sqrt() - 4.54) / 0.044,
        SugarUnit::GramsPerLitre => grams_per_litre,
        SugarUnit::PotentialAlcohol => grams_per_litre / 16.83,
    }
}

/// Inverts `convert_from_oechsle`, which increases monotonically for every unit.
fn convert_to_oechsle(value: f64, unit: SugarUnit) -> f64 {
    let (mut low, mut high) = (0.0, MAX_OECHSLE);
    for _ in 0..BISECTION_STEP_COUNT {
        let middle = f64::midpoint(low, high);
        if convert_from_oechsle(middle, unit) < value {
            low = middle;
        } else {
            high = middle;
        }
    }
    high
}

pub fn convert_sugar(value: Option<f64>, source: SugarUnit, target: SugarUnit) -> Option<f64> {
    if source == target {
        return value;
    }
    let converted = convert_from_oechsle(convert_to_oechsle(value?, source), target);
    Some(round_to_hundredths(converted.max(0.0)))
}

/// Fails with 422 on `field` when no must can have `value` in `unit`.
pub fn validate_sugar(field: &str, value: Option<f64>, unit: SugarUnit) -> ApiResult<()> {
    let range = 0.0..=convert_from_oechsle(MAX_OECHSLE, unit);
    if value.is_some_and(|value| !range.contains(&value)) {
        return Err(ApiError::invalid_field(field, "range"));
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    /// One must, of specific gravity 1.085.
    const EQUIVALENTS: [(SugarUnit, f64); 5] = [
        (SugarUnit::Brix, 20.46),
        (SugarUnit::Baume, 11.36),
        (SugarUnit::Kmw, 17.28),
        (SugarUnit::GramsPerLitre, 196.1),
        (SugarUnit::PotentialAlcohol, 11.65),
    ];

    #[test]
    fn oechsle_converts_to_every_unit() {
        for (unit, expected) in EQUIVALENTS {
            assert_eq!(convert_sugar(Some(85.0), SugarUnit::Oechsle, unit), Some(expected));
        }
    }

    #[test]
    fn every_unit_converts_to_oechsle() {
        for (unit, value) in EQUIVALENTS {
            let oechsle = convert_sugar(Some(value), unit, SugarUnit::Oechsle).unwrap();
            assert!((oechsle - 85.0).abs() < 0.05, "{unit:?} gave {oechsle}");
        }
    }

    #[test]
    fn unripe_must_never_has_negative_sugar() {
        assert_eq!(convert_sugar(Some(1.0), SugarUnit::Brix, SugarUnit::GramsPerLitre), Some(0.0));
    }
}
