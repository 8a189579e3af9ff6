use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, QueryFilter, QueryOrder};
use uuid::Uuid;

use super::totals::{load_remaining_kg, select_allocations};
use crate::entities::traceability::lot;
use crate::entities::traceability::lot_allocation::{Column, Entity, Model as LotAllocation};
use crate::entities::transport::stop::{self, StopStatus};
use crate::entities::transport::trip::{self, TripStatus};
use crate::http::{ApiError, ApiResult};
use crate::records::{find_reference, lock_record};
use crate::traceability::weight::{round_to_grams, sum_kilograms};
use crate::transport::publish_trip_change;
use crate::write::Write;

/// The records that an allocation connects, locked.
pub struct AllocationTarget {
    trip: trip::Model,
    stop: stop::Model,
    lot: lot::Model,
}

impl AllocationTarget {
    pub async fn lock_records(write: &Write, lot_id: Uuid, stop_id: Uuid) -> ApiResult<Self> {
        let trip_id = find_reference::<stop::Entity>(write, "stopId", stop_id).await?.trip_id;
        find_reference::<lot::Entity>(write, "lotId", lot_id).await?;
        Ok(Self {
            trip: lock_record::<trip::Entity>(write, trip_id).await?,
            stop: lock_record::<stop::Entity>(write, stop_id).await?,
            lot: lock_record::<lot::Entity>(write, lot_id).await?,
        })
    }

    /// Allocates `weight_kg`, or the remainder of the lot for `None`.
    pub async fn insert_allocation(
        &self,
        write: &mut Write,
        id: Uuid,
        weight_kg: Option<f64>,
    ) -> ApiResult<LotAllocation> {
        self.require_active_records()?;
        let remaining_kg = load_remaining_kg(write, &self.lot, self.stop.kind).await?;
        let weight_kg = weight_kg.map_or(remaining_kg, round_to_grams);
        if remaining_kg <= 0.0 || weight_kg > remaining_kg {
            return Err(self.build_excess_error());
        }
        let allocation = LotAllocation {
            id,
            company_id: write.company_id,
            lot_id: self.lot.id,
            stop_id: self.stop.id,
            trip_id: self.trip.id,
            weight_kg,
            deleted: false,
            created_at: write.state.now(),
        };
        let allocation = write.insert(allocation).await?;
        self.update_stop_load(write).await?;
        Ok(allocation)
    }

    pub async fn update_allocation(
        &self,
        write: &mut Write,
        old: &LotAllocation,
        allocation: LotAllocation,
    ) -> ApiResult<LotAllocation> {
        let allocation = write.update(old, allocation).await?;
        if !allocation.deleted && (old.deleted || allocation.weight_kg > old.weight_kg) {
            self.require_active_records()?;
            if load_remaining_kg(write, &self.lot, self.stop.kind).await? < 0.0 {
                return Err(self.build_excess_error());
            }
        }
        if allocation != *old {
            self.update_stop_load(write).await?;
        }
        Ok(allocation)
    }

    /// A delivered stop is active, because a lot is often weighed and recorded after its trip.
    fn require_active_records(&self) -> ApiResult<()> {
        let Self { trip, stop, lot } = self;
        if lot.deleted {
            Err(ApiError::invalid_field("lotId", "not_found"))
        } else if stop.deleted {
            Err(ApiError::invalid_field("stopId", "not_found"))
        } else if stop.status == StopStatus::Failed {
            Err(ApiError::conflict("stop_failed", format!("stop {} has failed", stop.id)))
        } else if trip.status == TripStatus::Cancelled && stop.status != StopStatus::Delivered {
            Err(ApiError::conflict("trip_cancelled", format!("trip {} is cancelled", trip.id)))
        } else {
            Ok(())
        }
    }

    fn build_excess_error(&self) -> ApiError {
        let detail = format!(
            "the allocations exceed the {} kg of lot {}",
            self.lot.weight_kg, self.lot.code
        );
        ApiError::conflict("exceeds_lot", detail).with_field("weightKg", "exceeds_lot")
    }

    async fn update_stop_load(&self, write: &mut Write) -> ApiResult<()> {
        let allocations = load_stop_allocations(write, self.stop.id).await?;
        let load_kg = sum_kilograms(allocations.iter().map(|allocation| allocation.weight_kg));
        let stop = stop::Model { load_kg: (load_kg > 0.0).then_some(load_kg), ..self.stop.clone() };
        write.update(&self.stop, stop).await?;
        publish_trip_change(write, &self.trip);
        Ok(())
    }
}

async fn load_stop_allocations(write: &Write, stop_id: Uuid) -> ApiResult<Vec<LotAllocation>> {
    Ok(select_allocations(write.company_id)
        .filter(Column::StopId.eq(stop_id))
        .order_by_asc(Column::LotId)
        .all(&write.transaction)
        .await?)
}

/// Gives a new `stop` that retries a failed one the same lots, as far as they are still unallocated.
pub async fn copy_allocations_to_retry(write: &mut Write, stop: &stop::Model) -> ApiResult<()> {
    let Some(failed_stop_id) = stop.retry_of_stop_id else {
        return Ok(());
    };
    for original in load_stop_allocations(write, failed_stop_id).await? {
        let target = AllocationTarget::lock_records(write, original.lot_id, stop.id).await?;
        let weight_kg =
            load_remaining_kg(write, &target.lot, stop.kind).await?.min(original.weight_kg);
        if weight_kg > 0.0 && !target.lot.deleted {
            target.insert_allocation(write, Uuid::now_v7(), Some(weight_kg)).await?;
        }
    }
    Ok(())
}

/// Deletes the copies of a delivered stop's allocations from its pending retry stops.
pub async fn release_retry_allocations(write: &mut Write, stop_id: Uuid) -> ApiResult<()> {
    let is_copy = Expr::cust_with_values(
        "stop_id IN (SELECT id FROM stops WHERE retry_of_stop_id = $1 AND status = 'pending')
         AND lot_id IN (SELECT lot_id FROM lot_allocations WHERE stop_id = $1 AND NOT deleted)",
        [stop_id],
    );
    let select = select_allocations(write.company_id).filter(is_copy).order_by_asc(Column::LotId);
    for copy in select.all(&write.transaction).await? {
        let target = AllocationTarget::lock_records(write, copy.lot_id, copy.stop_id).await?;
        let old = lock_record::<Entity>(write, copy.id).await?;
        target
            .update_allocation(write, &old, LotAllocation { deleted: true, ..old.clone() })
            .await?;
    }
    Ok(())
}
