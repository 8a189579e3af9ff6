//! The one place that reacts to what happens to a trip, inside the write that causes it.

use uuid::Uuid;

use crate::entities::audit_entry::{AuditAction, EntityKind};
use crate::entities::transport::{stop, trip};
use crate::http::ApiResult;
use crate::live::{Audience, LiveEvent, Signal};
use crate::write::{Audited, Write};

pub enum TripEvent<'a> {
    /// The trip was created, or given to its current driver.
    Assigned,
    /// The trip was taken from the driver with this membership.
    Unassigned {
        membership_id: Uuid,
    },
    /// A manager changed the vehicle, customer, date, times or note.
    Changed,
    /// A manager added, edited, reordered or removed stops.
    StopsChanged,
    Cancelled,
    /// A manager ended the trip. Its remaining stops failed without a `StopFailed` each.
    Aborted,
    StopFailed(&'a stop::Model),
    /// A stop's result changed in any other way.
    StopResultChanged,
    /// A driver sent the results of a refused offline trip.
    StopsReported,
}

/// `trip` is the state after the change.
pub async fn emit_trip_event(
    write: &mut Write,
    trip: &trip::Model,
    event: TripEvent<'_>,
) -> ApiResult<()> {
    match event {
        TripEvent::Unassigned { membership_id } => publish_resync(write, membership_id),
        TripEvent::StopFailed(stop) => {
            tracing::debug!(trip_id = %trip.id, stop_id = %stop.id, "stop failed");
            publish_trip_change(write, trip);
        }
        TripEvent::StopsChanged | TripEvent::StopResultChanged => publish_trip_change(write, trip),
        // The audited change already reaches the driver and the managers.
        TripEvent::Assigned
        | TripEvent::Changed
        | TripEvent::Cancelled
        | TripEvent::Aborted
        | TripEvent::StopsReported => {}
    }
    Ok(())
}

/// Makes the member's app refetch everything, which drops the trips that they may no longer see.
pub fn publish_resync(write: &mut Write, membership_id: Uuid) {
    write.publish(Signal::from_event(Audience::Member(membership_id), &LiveEvent::Resync));
}

/// Announces a change to data that the trip embeds, such as its stops.
pub fn publish_trip_change(write: &mut Write, trip: &trip::Model) {
    let event = LiveEvent::Change {
        entity: EntityKind::Trip,
        entity_id: trip.id,
        action: AuditAction::Update,
    };
    write.publish(Signal::from_event(trip.get_audience(), &event));
}
