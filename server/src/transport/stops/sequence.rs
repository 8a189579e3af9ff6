//! Stores stops so that those of a trip stay numbered from 1 without gaps. The caller must hold
//! the trip's lock.

use uuid::Uuid;

use super::MAX_STOP_COUNT;
use super::queries::load_trip_stops;
use crate::entities::transport::stop::{Model as Stop, StopStatus};
use crate::http::{ApiError, ApiResult};
use crate::traceability::release_retry_allocations;
use crate::transport::state_machine::require_pending_stop;
use crate::write::Write;

/// Inserts `stop` at its `seq`, or last when that exceeds the trip's length.
pub async fn insert_stop(write: &mut Write, mut stop: Stop) -> ApiResult<Stop> {
    let others = load_trip_stops(write, stop.trip_id).await?;
    if others.len() as u64 >= MAX_STOP_COUNT {
        let detail = format!("trip {} has the maximum of {MAX_STOP_COUNT} stops", stop.trip_id);
        return Err(ApiError::conflict("too_many_stops", detail));
    }
    renumber_stops(write, &others, &mut stop).await?;
    write.insert(stop).await
}

/// Stores a changed stop, and renumbers the others when it was moved, deleted or restored.
pub async fn store_stop(write: &mut Write, old: &Stop, mut stop: Stop) -> ApiResult<Stop> {
    if stop.seq != old.seq || stop.deleted != old.deleted {
        let mut others = load_trip_stops(write, stop.trip_id).await?;
        others.retain(|other| other.id != stop.id);
        if stop.deleted && others.is_empty() {
            let detail = format!("stop {} is the only stop of trip {}", stop.id, stop.trip_id);
            return Err(ApiError::conflict("last_stop", detail));
        }
        renumber_stops(write, &others, &mut stop).await?;
    }
    if old.status != stop.status && stop.status == StopStatus::Delivered {
        release_retry_allocations(write, stop.id).await?;
    }
    write.update(old, stop).await
}

/// Numbers `others` around `stop`. A deleted stop keeps its `seq`, to which a restore returns it.
async fn renumber_stops(write: &mut Write, others: &[Stop], stop: &mut Stop) -> ApiResult<()> {
    if !stop.deleted {
        stop.seq = stop.seq.clamp(1, others.len() as i32 + 1);
    }
    for (other, number) in others.iter().zip(1..) {
        let is_after_stop = !stop.deleted && number >= stop.seq;
        let seq = if is_after_stop { number + 1 } else { number };
        write.update(other, Stop { seq, ..other.clone() }).await?;
    }
    Ok(())
}

/// Redistributes the numbers of the stops in `stop_ids`, in that order. Returns whether any moved.
pub async fn store_order(write: &mut Write, trip_id: Uuid, stop_ids: &[Uuid]) -> ApiResult<bool> {
    let mut unlisted = load_trip_stops(write, trip_id).await?;
    let mut listed = Vec::with_capacity(stop_ids.len());
    for (index, id) in stop_ids.iter().enumerate() {
        let Some(stop_index) = unlisted.iter().position(|stop| stop.id == *id) else {
            let code = if stop_ids[..index].contains(id) { "duplicate" } else { "not_found" };
            return Err(ApiError::invalid_field(&format!("stopIds[{index}]"), code));
        };
        listed.push(unlisted.swap_remove(stop_index));
    }
    let mut numbers: Vec<_> = listed.iter().map(|stop| stop.seq).collect();
    let has_moved = !numbers.is_sorted();
    numbers.sort_unstable();
    for (stop, seq) in listed.iter().zip(numbers) {
        if stop.seq != seq {
            require_pending_stop(stop)?;
            write.update(stop, Stop { seq, ..stop.clone() }).await?;
        }
    }
    Ok(has_moved)
}
