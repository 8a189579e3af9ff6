//! Projects recent sugar samples to a target.

use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;

use crate::vineyard::numbers::round_to_hundredths;
use crate::vineyard::season::add_days;

/// Ripening slows towards harvest, so earlier samples would give too early a date.
const FITTED_DAY_COUNT: usize = 4;
const MAX_PROJECTION_DAYS: f64 = 60.0;

/// The least-squares line through the mean sugar of each of the last four sampled days.
#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SugarTrend {
    sugar_per_day: f64,
    /// The last sampled day.
    date: NaiveDate,
    /// The mean sugar on `date`, from which the projection starts.
    sugar: f64,
    /// When the target is reached: `date` if it already is. Null without a target, and when sugar
    /// does not rise to it within 60 days.
    #[schema(required)]
    target_date: Option<NaiveDate>,
}

fn compute_mean(values: impl ExactSizeIterator<Item = f64>) -> f64 {
    let count = values.len() as f64;
    values.sum::<f64>() / count
}

fn compute_slope(points: &[(f64, f64)]) -> f64 {
    let mean_x = compute_mean(points.iter().map(|(x, _)| *x));
    let covariance: f64 = points.iter().map(|(x, y)| (x - mean_x) * y).sum();
    let variance: f64 = points.iter().map(|(x, _)| (x - mean_x).powi(2)).sum();
    covariance / variance
}

fn count_days_to_target(remaining_sugar: f64, sugar_per_day: f64) -> Option<i64> {
    if remaining_sugar <= 0.0 {
        return Some(0);
    }
    let day_count = round_to_hundredths(remaining_sugar / sugar_per_day).ceil();
    (sugar_per_day > 0.0 && day_count <= MAX_PROJECTION_DAYS).then_some(day_count as i64)
}

/// `samples` are ordered by date. Returns `None` for fewer than two sampled days.
pub fn compute_trend(samples: &[(NaiveDate, f64)], target: Option<f64>) -> Option<SugarTrend> {
    let (date, _) = *samples.last()?;
    let points: Vec<_> = samples
        .chunk_by(|left, right| left.0 == right.0)
        .rev()
        .take(FITTED_DAY_COUNT)
        .map(|day| {
            ((day[0].0 - date).num_days() as f64, compute_mean(day.iter().map(|(_, sugar)| *sugar)))
        })
        .collect();
    let [(_, sugar), _, ..] = points[..] else {
        return None;
    };
    let sugar_per_day = compute_slope(&points);
    let day_count = target.and_then(|target| count_days_to_target(target - sugar, sugar_per_day));
    Some(SugarTrend {
        sugar_per_day: round_to_hundredths(sugar_per_day),
        date,
        sugar: round_to_hundredths(sugar),
        target_date: day_count.map(|day_count| add_days(date, day_count)),
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_date(day: u32) -> NaiveDate {
        NaiveDate::from_ymd_opt(2026, 8, day).unwrap()
    }

    /// The target is 24.
    fn fit_samples(samples: &[(u32, f64)]) -> Option<SugarTrend> {
        let samples: Vec<_> =
            samples.iter().map(|(day, sugar)| (build_date(*day), *sugar)).collect();
        compute_trend(&samples, Some(24.0))
    }

    #[test]
    fn samples_of_one_day_give_no_trend() {
        assert_eq!(fit_samples(&[(1, 18.0), (1, 19.0)]), None);
    }

    #[test]
    fn samples_of_one_day_are_averaged() {
        let trend = fit_samples(&[(1, 20.0), (11, 21.0), (11, 23.0)]).unwrap();

        assert_eq!((trend.sugar, trend.target_date), (22.0, Some(build_date(21))));
    }

    #[test]
    fn only_the_last_four_days_are_fitted() {
        let trend =
            fit_samples(&[(1, 5.0), (5, 20.0), (10, 21.0), (15, 22.0), (20, 23.0)]).unwrap();

        assert_eq!(trend.sugar_per_day, 0.2);
    }

    #[test]
    fn falling_sugar_gives_no_target_date() {
        assert_eq!(fit_samples(&[(1, 21.0), (8, 20.0)]).unwrap().target_date, None);
    }

    #[test]
    fn distant_target_gives_no_date() {
        assert_eq!(fit_samples(&[(1, 20.0), (11, 20.1)]).unwrap().target_date, None);
    }

    #[test]
    fn reached_target_has_the_date_of_the_last_sample() {
        assert_eq!(fit_samples(&[(1, 23.0), (8, 24.5)]).unwrap().target_date, Some(build_date(8)));
    }
}
