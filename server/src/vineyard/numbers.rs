/// Removes the floating-point noise of a sum from a value that is sent to clients.
pub fn round_to_hundredths(value: f64) -> f64 {
    (value * 100.0).round() / 100.0
}

/// Returns `None` for no values, so that absent data never reads as 0.
pub fn compute_sum(values: impl IntoIterator<Item = f64>) -> Option<f64> {
    values.into_iter().reduce(|sum, value| sum + value).map(round_to_hundredths)
}

pub fn compute_mean(values: &[f64]) -> Option<f64> {
    (!values.is_empty()).then(|| values.iter().sum::<f64>() / values.len() as f64)
}
