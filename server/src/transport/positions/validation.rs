//! Decides which positions are stored, judging each on its own. `track` compares them.

use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::track::MAX_SPEED_M_PER_S;
use crate::entities::transport::position::TrackPoint;
use crate::entities::transport::trip;
use crate::time::Timestamp;

const MAX_ACCURACY_RADIUS_M: f64 = 100.0;
/// How far a sender's clock may be ahead of the server's.
const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::minutes(10);
/// Bounds the cost of rebuilding a track. At one position per 100 m this is 10,000 km.
const MAX_POSITIONS_PER_TRIP: usize = 100_000;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
pub struct NewPosition {
    /// When the position was captured. A trip stores one position per instant.
    pub ts: Timestamp,
    pub lat: f64,
    pub lon: f64,
    /// In m/s. An impossible value, such as the -1 of iOS, is stored as unknown.
    pub speed: Option<f64>,
    /// The radius of uncertainty in metres; above 100 the position is rejected.
    pub accuracy: Option<f64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PositionRejectionCode {
    /// 0,0, which receivers report without a fix, or a value out of range.
    InvalidCoordinates,
    PoorAccuracy,
    /// Captured before the trip's start or after its end.
    OutsideTrip,
    FutureTimestamp,
    TooManyPositions,
}

#[derive(Serialize, ToSchema)]
pub struct RejectedPosition {
    /// The index in the request's `positions`.
    index: usize,
    code: PositionRejectionCode,
}

impl NewPosition {
    fn to_track_point(
        self,
        trip: &trip::Model,
        now: Timestamp,
    ) -> Result<TrackPoint, PositionRejectionCode> {
        let Self { ts, lat, lon, speed, accuracy } = self;
        let is_in_range = lat.abs() <= 90.0 && lon.abs() <= 180.0;
        if !is_in_range || (lat == 0.0 && lon == 0.0) {
            return Err(PositionRejectionCode::InvalidCoordinates);
        }
        // iOS marks an invalid fix with a negative accuracy.
        if accuracy.is_some_and(|radius| !(0.0..=MAX_ACCURACY_RADIUS_M).contains(&radius)) {
            return Err(PositionRejectionCode::PoorAccuracy);
        }
        if trip.started_at.is_none_or(|start| ts < start)
            || trip.ended_at.is_some_and(|end| ts > end)
        {
            return Err(PositionRejectionCode::OutsideTrip);
        }
        if ts > now + MAX_CLOCK_SKEW {
            return Err(PositionRejectionCode::FutureTimestamp);
        }
        let speed = speed.filter(|speed| (0.0..=MAX_SPEED_M_PER_S).contains(speed));
        Ok(TrackPoint { ts, lat, lon, speed })
    }
}

pub fn validate_positions(
    trip: &trip::Model,
    positions: &[NewPosition],
    now: Timestamp,
) -> (Vec<TrackPoint>, Vec<RejectedPosition>) {
    let capacity = MAX_POSITIONS_PER_TRIP.saturating_sub(trip.position_count as usize);
    let mut accepted = Vec::with_capacity(positions.len());
    let mut rejected = Vec::new();
    for (index, position) in positions.iter().enumerate() {
        match position.to_track_point(trip, now) {
            Ok(point) if accepted.len() < capacity => accepted.push(point),
            Ok(_) => rejected
                .push(RejectedPosition { index, code: PositionRejectionCode::TooManyPositions }),
            Err(code) => rejected.push(RejectedPosition { index, code }),
        }
    }
    (accepted, rejected)
}
