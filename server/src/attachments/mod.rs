//! Photos on comments, phenology records, tasks and stops, and signatures on stops. An attachment
//! has the permissions, the module and the live audience of its target.

mod reads;
mod target;
mod writes;

use sea_orm::ActiveEnum;
use uuid::Uuid;

use crate::entities::audit_entry::EntityKind;
use crate::entities::messaging::attachment::Model as Attachment;
use crate::http::ApiRouter;
use crate::live::Audience;
use crate::write::Audited;

/// Matches the rows of `attachments` that their target lists. It excludes the proofs of a former
/// driver until a manager applies that driver's stop report.
pub const IS_LISTED_SQL: &str = "NOT attachments.deleted AND (NOT requires_report OR EXISTS (
    SELECT FROM stop_reports
    WHERE stop_reports.trip_id = attachments.trip_id
      AND stop_reports.membership_id = attachments.membership_id
      AND stop_reports.status = 'applied'))";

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

    /// The narrowest audience. `Parent` replaces it, and the label, with those of the target.
    fn get_audience(&self) -> Audience {
        Audience::Member(self.membership_id)
    }

    fn is_soft_deleted(&self) -> bool {
        self.deleted
    }
}
