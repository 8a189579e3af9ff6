//! The only module that reacts to what happens to a trip, inside the write that causes it.

use sea_orm::QueryFilter;
use sea_orm::sea_query::Expr;
use uuid::Uuid;

use super::trips::{IS_OPEN_SQL, has_customer};
use crate::entities::audit_entry::{AuditAction, EntityKind};
use crate::entities::messaging::notification::CancellationCause;
use crate::entities::transport::{stop, stop_report, trip};
use crate::http::ApiResult;
use crate::live::{Audience, LiveEvent, Signal};
use crate::notifications::{TripNotice, notify_trip_event};
use crate::records::select_in_company;
use crate::write::{Audited, Write};

pub enum TripEvent<'a> {
    /// The trip was created, or given to its current driver.
    Assigned,
    /// The trip was taken from its driver. Holds the state before the change.
    Unassigned(&'a trip::Model),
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
    StopsReported(&'a stop_report::Model),
}

/// `trip` is the state after the change.
pub async fn emit_trip_event(
    write: &mut Write,
    trip: &trip::Model,
    event: TripEvent<'_>,
) -> ApiResult<()> {
    // In the other cases, the audited change already reaches the driver and the managers.
    if matches!(
        event,
        TripEvent::StopFailed(_) | TripEvent::StopsChanged | TripEvent::StopResultChanged
    ) {
        publish_trip_change(write, trip);
    }
    let (trip, notice) = match event {
        TripEvent::Assigned => (trip, TripNotice::Assigned),
        TripEvent::Unassigned(old) => {
            publish_resync(write, old.driver_membership_id);
            (old, TripNotice::Cancelled(CancellationCause::Reassigned))
        }
        TripEvent::Changed | TripEvent::StopsChanged => (trip, TripNotice::Changed),
        TripEvent::Cancelled => (trip, TripNotice::Cancelled(CancellationCause::Cancelled)),
        TripEvent::Aborted => (trip, TripNotice::Cancelled(CancellationCause::Aborted)),
        TripEvent::StopFailed(stop) => (trip, TripNotice::StopFailed(stop)),
        TripEvent::StopsReported(report) => (trip, TripNotice::StopsReported(report)),
        TripEvent::StopResultChanged => return Ok(()),
    };
    notify_trip_event(write, trip, notice).await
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

/// Announces a change to each planned or in-progress trip that meets `condition`.
pub async fn publish_open_trip_changes(write: &mut Write, condition: Expr) -> ApiResult<()> {
    let select = select_in_company::<trip::Entity>(write.company_id)
        .filter(Expr::cust(IS_OPEN_SQL))
        .filter(condition);
    for trip in select.all(&write.transaction).await? {
        publish_trip_change(write, &trip);
    }
    Ok(())
}

/// A driver reads a customer's name and phone only from their trips.
pub async fn announce_customer_change(write: &mut Write, customer_id: Uuid) -> ApiResult<()> {
    publish_open_trip_changes(write, has_customer(write.company_id, customer_id)).await
}
