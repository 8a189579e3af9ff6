/// Rounds to grams, so that parts of a weight add up to exactly that weight.
pub fn round_to_grams(kilograms: f64) -> f64 {
    (kilograms * 1000.0).round() / 1000.0
}

pub fn sum_kilograms(weights: impl Iterator<Item = f64>) -> f64 {
    // `Iterator::sum` returns -0.0 for no values.
    round_to_grams(weights.fold(0.0, |sum, weight| sum + weight))
}
