//! The vehicle and the driver of a trip, and the columns that are derived from its plan.

use chrono::{NaiveDate, NaiveDateTime, NaiveTime};
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{EntityTrait, QueryFilter, QuerySelect};
use uuid::Uuid;

use crate::access::Permission;
use crate::companies::require_assignable_member;
use crate::entities::transport::{driver, trip, vehicle};
use crate::http::{ApiError, ApiResult};
use crate::records::select_in_company;
use crate::write::Write;

const END_OF_DAY: NaiveTime = NaiveTime::from_hms_opt(23, 59, 59).unwrap();

/// The shared lock delays a concurrent archival until `write` ends.
async fn lock_reference<E: EntityTrait>(
    write: &Write,
    field: &str,
    id: Uuid,
) -> ApiResult<E::Model> {
    let select = select_in_company::<E>(write.company_id).filter(Expr::col("id").eq(id));
    let record = select.lock_shared().one(&write.transaction).await?;
    record.ok_or_else(|| ApiError::invalid_field(field, "not_found"))
}

fn build_inactive_error(field: &str, code: &str, id: Uuid) -> ApiError {
    ApiError::conflict(code, format!("{field} {id} is inactive or archived"))
        .with_field(field, code)
}

pub async fn require_active_vehicle(write: &Write, id: Uuid) -> ApiResult<vehicle::Model> {
    let vehicle = lock_reference::<vehicle::Entity>(write, "vehicleId", id).await?;
    if !vehicle.active || vehicle.archived {
        return Err(build_inactive_error("vehicleId", "vehicle_inactive", id));
    }
    Ok(vehicle)
}

/// Also requires that the driver's membership can open trips.
pub async fn require_active_driver(write: &Write, id: Uuid) -> ApiResult<driver::Model> {
    let driver = lock_reference::<driver::Entity>(write, "driverId", id).await?;
    if !driver.active || driver.archived {
        return Err(build_inactive_error("driverId", "driver_inactive", id));
    }
    require_assignable_member(write, "driverId", driver.membership_id, Permission::UseTrips)
        .await?;
    Ok(driver)
}

/// Gives `trip` to `driver`. The previous driver can still send a stop report.
pub fn assign_driver(trip: &mut trip::Model, previous_driver_id: Uuid, driver: &driver::Model) {
    if !trip.former_driver_ids.contains(&previous_driver_id) {
        trip.former_driver_ids.push(previous_driver_id);
    }
    trip.driver_id = driver.id;
    trip.driver_membership_id = driver.membership_id;
}

pub fn build_label(vehicle: &vehicle::Model, planned_date: NaiveDate) -> String {
    format!("{} · {planned_date}", vehicle.plate)
}

pub fn get_sort_time(planned_date: NaiveDate, planned_start_time: Option<&str>) -> NaiveDateTime {
    planned_date
        .and_time(planned_start_time.and_then(|time| time.parse().ok()).unwrap_or(END_OF_DAY))
}
