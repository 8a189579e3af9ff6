//! Photos on comments, phenology records, tasks and stops, and signatures on stops. An attachment
//! has the permissions, the module and the live audience of its target.

mod purge;
mod reads;
mod target;
mod writes;

use sea_orm::ActiveEnum;
use uuid::Uuid;

use crate::entities::audit_entry::EntityKind;
use crate::entities::messaging::attachment::{AttachmentTargetType, Model as Attachment};
use crate::http::ApiRouter;
use crate::jobs::ScheduledJob;
use crate::live::Audience;
use crate::write::Audited;

/// Matches the rows of `attachments` that their target lists. It excludes the proofs of a former
/// driver until a manager applies that driver's stop report.
pub const IS_LISTED_SQL: &str = "NOT attachments.deleted AND (NOT requires_report OR EXISTS (
    SELECT FROM stop_reports
    WHERE stop_reports.trip_id = attachments.trip_id
      AND stop_reports.membership_id = attachments.membership_id
      AND stop_reports.status = 'applied'))";

pub const JOBS: &[ScheduledJob] = &[ScheduledJob {
    name: "purge_attachments",
    schedule: "0 50 3 * * *",
    run: |state| Box::pin(purge::purge_deleted_attachments(state)),
}];

pub fn build_routes() -> ApiRouter {
    reads::build_routes().merge(writes::build_routes())
}

impl Audited for Attachment {
    const ENTITY: EntityKind = EntityKind::Attachment;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.kind.to_value()
    }

    fn get_parent(&self) -> Option<(EntityKind, Uuid)> {
        let entity = match self.target_type {
            AttachmentTargetType::Comment => EntityKind::Comment,
            AttachmentTargetType::Phenology => EntityKind::Phenology,
            AttachmentTargetType::Task => EntityKind::Task,
            AttachmentTargetType::Stop => EntityKind::Stop,
        };
        Some((entity, self.target_id))
    }

    /// The narrowest audience. `Parent` replaces it, and the label, with those of the target.
    fn get_audience(&self) -> Audience {
        Audience::Member(self.membership_id)
    }

    fn is_soft_deleted(&self) -> bool {
        self.deleted
    }
}
