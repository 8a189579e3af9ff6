//! Pure functions on points in the order of their timestamps.

use geo::{Distance, Haversine, LineString, Point, Simplify};

use crate::entities::transport::position::TrackPoint;

/// About 200 km/h.
pub const MAX_SPEED_M_PER_S: f64 = 55.0;
/// Two accepted fixes of one location, as from a phone and a tracker, can lie this far apart.
const MAX_FIX_DISAGREEMENT_M: f64 = 200.0;
/// A step that is both shorter and slower than these limits is the drift of a parked receiver.
const MAX_DRIFT_M: f64 = 25.0;
const MAX_DRIFT_M_PER_S: f64 = 1.0;
/// About 5 m.
const MIN_SIMPLIFICATION_TOLERANCE_DEGREES: f64 = 0.00005;

/// Returns the distance in metres and the duration in seconds.
fn measure_step(from: &TrackPoint, to: &TrackPoint) -> (f64, f64) {
    let distance_m = Haversine.distance(Point::new(from.lon, from.lat), Point::new(to.lon, to.lat));
    (distance_m, (to.ts - from.ts).as_seconds_f64())
}

fn is_reachable(from: &TrackPoint, to: &TrackPoint) -> bool {
    let (distance_m, duration_s) = measure_step(from, to);
    distance_m <= MAX_FIX_DISAGREEMENT_M + MAX_SPEED_M_PER_S * duration_s
}

/// Returns whether a truck can drive from each point to the next.
pub fn is_continuous(points: &[TrackPoint]) -> bool {
    points.windows(2).all(|pair| is_reachable(&pair[0], &pair[1]))
}

/// Returns `points` without the jumps that no truck could make.
///
/// A point that the track cannot reach is held as a candidate. When consecutive candidates agree
/// with each other and outnumber the track points that contradict them, they replace those
/// points. A wrong first fix therefore does not exclude the correct ones after it.
pub fn remove_outliers(points: &[TrackPoint]) -> Vec<TrackPoint> {
    let mut track: Vec<TrackPoint> = Vec::with_capacity(points.len());
    let mut candidates: Vec<TrackPoint> = Vec::new();
    for point in points {
        if can_append(&track, point) {
            track.push(*point);
            candidates.clear();
            continue;
        }
        if !can_append(&candidates, point) {
            candidates.clear();
        }
        candidates.push(*point);
        let kept_count = track.len().saturating_sub(candidates.len() - 1);
        if can_append(&track[..kept_count], &candidates[0]) {
            track.truncate(kept_count);
            track.append(&mut candidates);
        }
    }
    track
}

fn can_append(track: &[TrackPoint], point: &TrackPoint) -> bool {
    track.last().is_none_or(|last| is_reachable(last, point))
}

/// Returns the length of `track` in metres, without drift.
pub fn measure_distance(track: &[TrackPoint]) -> f64 {
    track
        .windows(2)
        .map(|pair| measure_step(&pair[0], &pair[1]))
        .filter(|&(distance_m, duration_s)| {
            distance_m > MAX_DRIFT_M.min(MAX_DRIFT_M_PER_S * duration_s)
        })
        .fold(0.0, |total_m, (distance_m, _)| total_m + distance_m)
}

/// Reduces a track of more than `max_point_count` points, keeping its ends and its shape.
pub fn simplify_track(mut track: Vec<TrackPoint>, max_point_count: usize) -> Vec<TrackPoint> {
    let mut tolerance = MIN_SIMPLIFICATION_TOLERANCE_DEGREES;
    while track.len() > max_point_count.max(2) {
        let line: LineString = track.iter().map(|point| (point.lon, point.lat)).collect();
        track = line.simplify_idx(tolerance).into_iter().map(|index| track[index]).collect();
        tolerance *= 2.0;
    }
    track
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::time::Timestamp;

    const METRES_PER_DEGREE: f64 = 111_195.08;

    /// Builds one point every 30 s, each at its offset north of a common origin.
    fn build_points(offsets_m: &[f64]) -> Vec<TrackPoint> {
        let build_point = |(offset_m, index): (&f64, i64)| TrackPoint {
            ts: Timestamp::try_from(index * 30_000).unwrap(),
            lat: 41.0 + offset_m / METRES_PER_DEGREE,
            lon: -7.5,
            speed: None,
        };
        offsets_m.iter().zip(0..).map(build_point).collect()
    }

    fn list_kept_offsets(offsets_m: &[f64]) -> Vec<f64> {
        let track = remove_outliers(&build_points(offsets_m));
        track.iter().map(|point| ((point.lat - 41.0) * METRES_PER_DEGREE).round()).collect()
    }

    #[test]
    fn single_jump_is_removed() {
        assert_eq!(list_kept_offsets(&[0.0, 500.0, 90_000.0, 1000.0]), [0.0, 500.0, 1000.0]);
    }

    #[test]
    fn run_of_jumps_shorter_than_the_track_is_removed() {
        assert_eq!(
            list_kept_offsets(&[0.0, 500.0, 1000.0, 90_000.0, 90_010.0, 1500.0]),
            [0.0, 500.0, 1000.0, 1500.0]
        );
    }

    #[test]
    fn wrong_first_fix_is_replaced_by_the_points_after_it() {
        assert_eq!(list_kept_offsets(&[90_000.0, 0.0, 500.0]), [0.0, 500.0]);
    }

    #[test]
    fn distance_sums_the_steps() {
        assert_eq!(measure_distance(&build_points(&[0.0, 500.0, 200.0])).round(), 800.0);
    }

    #[test]
    fn drift_while_parked_adds_no_distance() {
        assert_eq!(measure_distance(&build_points(&[0.0, 12.0, -6.0, 9.0, 0.0])), 0.0);
    }

    #[test]
    fn simplification_keeps_the_ends_and_a_corner() {
        let mut points = build_points(&[0.0, 100.0, 200.0, 200.0, 200.0]);
        points[3].lon += 0.001;
        points[4].lon += 0.002;
        assert_eq!(simplify_track(points.clone(), 4), [points[0], points[2], points[4]]);
    }

    proptest! {
        #[test]
        fn track_without_outliers_is_continuous(
            offsets_m in prop::collection::vec(0.0..10_000.0, 0..40),
        ) {
            prop_assert!(is_continuous(&remove_outliers(&build_points(&offsets_m))));
        }
    }
}
