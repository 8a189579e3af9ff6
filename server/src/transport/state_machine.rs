//! The states of trips and stops, as pure functions. Each returns the next state or a refusal.
//!
//! Instants come from several phones' clocks, so each is clamped to keep a trip's times in order.

use sea_orm::ActiveEnum;

use crate::entities::transport::stop::{Model as Stop, StopStatus};
use crate::entities::transport::stop_report::{Model as StopReport, StopResult};
use crate::entities::transport::trip::{Model as Trip, TripStatus};
use crate::http::{ApiError, ApiResult};
use crate::time::Timestamp;

/// The states in which managers can change a trip's plan.
pub const OPEN_STATUSES: &[TripStatus] = &[TripStatus::Planned, TripStatus::InProgress];
/// The states that accept location data, which can arrive after the trip has ended.
pub const STARTED_STATUSES: &[TripStatus] = &[TripStatus::InProgress, TripStatus::Completed];

/// Fails with a 409 whose code names the trip's actual status.
pub fn require_trip_status(trip: &Trip, expected: &[TripStatus]) -> ApiResult<()> {
    if expected.contains(&trip.status) {
        return Ok(());
    }
    let code = match trip.status {
        TripStatus::Planned => "trip_not_started",
        TripStatus::InProgress => "trip_in_progress",
        TripStatus::Completed => "trip_completed",
        TripStatus::Cancelled => "trip_cancelled",
    };
    let expected: Vec<_> = expected.iter().map(TripStatus::to_value).collect();
    let detail = format!(
        "trip {} is {}, expected {}",
        trip.id,
        trip.status.to_value(),
        expected.join(" or ")
    );
    Err(ApiError::conflict(code, detail))
}

pub fn require_pending_stop(stop: &Stop) -> ApiResult<()> {
    if stop.status != StopStatus::Pending {
        let detail = format!("stop {} is {}, expected pending", stop.id, stop.status.to_value());
        return Err(ApiError::conflict("stop_not_pending", detail));
    }
    Ok(())
}

pub fn start_trip(trip: &Trip, location_available: bool, at: Timestamp) -> ApiResult<Trip> {
    require_trip_status(trip, &[TripStatus::Planned])?;
    Ok(Trip {
        status: TripStatus::InProgress,
        started_at: Some(at),
        location_available: Some(location_available),
        ..trip.clone()
    })
}

pub fn finish_trip(trip: &Trip, stops: &[Stop], at: Timestamp) -> ApiResult<Trip> {
    require_trip_status(trip, &[TripStatus::InProgress])?;
    let open_count = stops.iter().filter(|stop| !stop.status.is_completed()).count();
    if open_count > 0 {
        let detail =
            format!("{open_count} of {} stops are neither delivered nor failed", stops.len());
        return Err(ApiError::conflict("stops_incomplete", detail));
    }
    let earlier_instants = stops.iter().filter_map(|stop| stop.completed_at).chain(trip.started_at);
    let ended_at = earlier_instants.fold(at, Ord::max);
    Ok(Trip { status: TripStatus::Completed, ended_at: Some(ended_at), ..trip.clone() })
}

pub fn cancel_trip(trip: &Trip) -> ApiResult<Trip> {
    require_trip_status(trip, &[TripStatus::Planned])?;
    Ok(Trip { status: TripStatus::Cancelled, ..trip.clone() })
}

/// Fails the remaining stops with `reason` and completes the trip. The stops keep their order.
pub fn abort_trip(
    trip: &Trip,
    stops: &[Stop],
    reason: &str,
    at: Timestamp,
) -> ApiResult<(Trip, Vec<Stop>)> {
    let mut stops = stops.to_vec();
    for stop in stops.iter_mut().filter(|stop| !stop.status.is_completed()) {
        let change = ResultChange {
            status: Some(StopStatus::Failed),
            fail_reason: Some(Some(reason.to_owned())),
            recipient_name: None,
        };
        *stop = change_stop_result(trip, stop, change, at)?;
    }
    let trip = Trip { abort_reason: Some(reason.to_owned()), ..finish_trip(trip, &stops, at)? };
    Ok((trip, stops))
}

/// The fields of a stop that its driver sets. `None` leaves a field unchanged.
#[derive(Default, PartialEq)]
pub struct ResultChange {
    pub status: Option<StopStatus>,
    pub fail_reason: Option<Option<String>>,
    pub recipient_name: Option<Option<String>>,
}

/// Until the trip ends, any status can follow any other, which covers undo and retry.
pub fn change_stop_result(
    trip: &Trip,
    old: &Stop,
    change: ResultChange,
    at: Timestamp,
) -> ApiResult<Stop> {
    require_trip_status(trip, &[TripStatus::InProgress])?;
    let at = trip.started_at.into_iter().chain(old.arrived_at).fold(at, Ord::max);
    let mut stop = match change.status {
        Some(status) if status != old.status => enter_stop_status(old, status, at),
        _ => old.clone(),
    };
    stop.recipient_name = change.recipient_name.unwrap_or(stop.recipient_name);
    if stop.status == StopStatus::Failed {
        stop.fail_reason = change.fail_reason.unwrap_or(stop.fail_reason);
        if stop.fail_reason.is_none() {
            return Err(ApiError::invalid_field("failReason", "required"));
        }
    }
    Ok(stop)
}

fn enter_stop_status(old: &Stop, status: StopStatus, at: Timestamp) -> Stop {
    Stop {
        status,
        arrived_at: match status {
            StopStatus::Pending => None,
            StopStatus::Arrived => old.arrived_at.or(Some(at)),
            StopStatus::Delivered | StopStatus::Failed => old.arrived_at,
        },
        completed_at: status.is_completed().then_some(at),
        fail_reason: None,
        failure_dismissed: false,
        recipient_name: old.recipient_name.clone().filter(|_| old.status != StopStatus::Delivered),
        // An offline driver can visit a stop that a manager has removed. The visit restores it.
        deleted: false,
        ..old.clone()
    }
}

/// Applies a reported result in any trip status. A recorded delivery is never overwritten; it
/// only gains a recipient's name that it lacks.
pub fn apply_reported_result(stop: &Stop, result: &StopResult) -> Stop {
    if stop.status == StopStatus::Delivered {
        let recipient_name = stop.recipient_name.clone().or_else(|| result.recipient_name.clone());
        return Stop { recipient_name, ..stop.clone() };
    }
    Stop {
        fail_reason: result.fail_reason.clone(),
        recipient_name: result.recipient_name.clone(),
        arrived_at: result.arrived_at,
        ..enter_stop_status(stop, result.status, result.completed_at)
    }
}

/// Completes a trip that never started on the server, in the name of the reporting driver, once
/// every stop has a result. Returns `None` for any other trip.
pub fn complete_reported_trip(trip: &Trip, stops: &[Stop], report: &StopReport) -> Option<Trip> {
    if trip.started_at.is_some() || !stops.iter().all(|stop| stop.status.is_completed()) {
        return None;
    }
    Some(Trip {
        status: TripStatus::Completed,
        driver_id: report.driver_id,
        started_at: Some(report.started_at),
        ended_at: Some(report.ended_at),
        ..trip.clone()
    })
}
