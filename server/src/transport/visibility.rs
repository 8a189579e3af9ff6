//! Managers see every trip, and a driver only their own. Another driver's record is a 404.

use sea_orm::{ActiveEnum, ColumnTrait, ConnectionTrait, QueryFilter, QueryTrait, Select};
use uuid::Uuid;

use crate::access::{Member, Permission};
use crate::entities::transport::trip;
use crate::http::{ApiError, ApiResult};
use crate::records::{find_record, lock_record, select_in_company};
use crate::write::{Audited, Write};

/// Returns the membership to whose records `member` is restricted, or `None` for a manager.
pub fn get_owner_restriction(member: &Member) -> Option<Uuid> {
    (!member.has_permission(Permission::ManageTransport)).then_some(member.membership_id)
}

/// A record is visible to exactly the members who receive its live events.
pub fn require_visible<M: Audited>(member: &Member, record: M) -> ApiResult<M> {
    if !record.get_audience().includes(member) {
        return Err(ApiError::not_found(&M::ENTITY.to_value(), record.get_id()));
    }
    Ok(record)
}

pub fn select_visible_trips(member: &Member) -> Select<trip::Entity> {
    select_in_company(member.company_id).apply_if(get_owner_restriction(member), |select, id| {
        select.filter(trip::Column::DriverMembershipId.eq(id))
    })
}

pub async fn find_visible_trip(
    database: &impl ConnectionTrait,
    member: &Member,
    id: Uuid,
) -> ApiResult<trip::Model> {
    require_visible(member, find_record::<trip::Entity>(database, member.company_id, id).await?)
}

pub async fn lock_visible_trip(write: &Write, member: &Member, id: Uuid) -> ApiResult<trip::Model> {
    require_visible(member, lock_record::<trip::Entity>(write, id).await?)
}

/// Applies to admins and managers too.
pub fn require_assigned_driver(member: &Member, trip: &trip::Model) -> ApiResult<()> {
    if trip.driver_membership_id != member.membership_id {
        return Err(build_not_assigned_error(member, trip));
    }
    Ok(())
}

pub fn build_not_assigned_error(member: &Member, trip: &trip::Model) -> ApiError {
    ApiError::forbidden(
        "not_assigned_driver",
        format!("membership {} is not the driver of trip {}", member.membership_id, trip.id),
    )
}
