//! Who may use the attachments of a record.
//!
//! A driver can record proofs offline on a trip that is meanwhile given to another driver. That
//! former driver may still upload them, and keeps access to their own uploads only.

use sea_orm::{ColumnTrait, ConnectionTrait, QueryFilter};
use uuid::Uuid;

use crate::access::{Member, Permission};
use crate::comments::{self, Parent};
use crate::entities::messaging::attachment::{
    AttachmentTargetType, Entity as Attachments, Model as Attachment,
};
use crate::entities::messaging::comment::{self, CommentTargetType};
use crate::entities::transport::{driver, stop, trip};
use crate::entities::vineyard::phenology_record;
use crate::http::{ApiError, ApiResult};
use crate::records::{find_record, select_in_company};
use crate::write::Audited;

pub struct Target {
    pub parent: Parent,
    /// Set when the target is a comment.
    pub comment: Option<comment::Model>,
    /// Set when the target is a stop.
    pub trip_id: Option<Uuid>,
    /// True when the caller has access only as a former driver of the stop's trip.
    pub is_former_driver: bool,
}

impl From<Parent> for Target {
    fn from(parent: Parent) -> Self {
        Self { parent, comment: None, trip_id: None, is_former_driver: false }
    }
}

pub async fn find_target(
    database: &impl ConnectionTrait,
    member: &Member,
    target_type: AttachmentTargetType,
    id: Uuid,
) -> ApiResult<Target> {
    match target_type {
        AttachmentTargetType::Comment => {
            let (comment, target) = comments::find_comment(database, member, id).await?;
            Ok(Target { comment: Some(comment), ..target.parent.into() })
        }
        AttachmentTargetType::Phenology => {
            let record =
                find_record::<phenology_record::Entity>(database, member.company_id, id).await?;
            Ok(Parent::authorize(member, &record)?.into())
        }
        AttachmentTargetType::Task => {
            let task = comments::find_target(database, member, CommentTargetType::Task, id).await?;
            Ok(task.parent.into())
        }
        AttachmentTargetType::Stop => find_stop_target(database, member, id).await,
    }
}

async fn find_stop_target(
    database: &impl ConnectionTrait,
    member: &Member,
    id: Uuid,
) -> ApiResult<Target> {
    member.require_permission(Permission::UseTrips)?;
    let stop = find_record::<stop::Entity>(database, member.company_id, id).await?;
    let trip = find_record::<trip::Entity>(database, member.company_id, stop.trip_id).await?;
    let parent = Parent { label: stop.get_label(), audience: trip.get_audience() };
    let is_visible = parent.audience.includes(member);
    if !is_visible && !is_former_driver(database, member, &trip).await? {
        return Err(ApiError::not_found("stop", id));
    }
    Ok(Target { trip_id: Some(trip.id), is_former_driver: !is_visible, ..parent.into() })
}

async fn is_former_driver(
    database: &impl ConnectionTrait,
    member: &Member,
    trip: &trip::Model,
) -> ApiResult<bool> {
    let select = select_in_company::<driver::Entity>(member.company_id)
        .filter(driver::Column::MembershipId.eq(member.membership_id))
        .filter(driver::Column::Id.is_in(trip.former_driver_ids.clone()));
    Ok(select.one(database).await?.is_some())
}

/// Returns the attachment, also a deleted one, when `member` may see it.
pub async fn find_attachment(
    database: &impl ConnectionTrait,
    member: &Member,
    id: Uuid,
) -> ApiResult<(Attachment, Target)> {
    let attachment = find_record::<Attachments>(database, member.company_id, id).await?;
    let target =
        find_target(database, member, attachment.target_type, attachment.target_id).await?;
    if target.is_former_driver && attachment.membership_id != member.membership_id {
        return Err(ApiError::not_found("attachment", id));
    }
    Ok((attachment, target))
}
