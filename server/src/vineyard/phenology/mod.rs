//! Observations of a plot's BBCH growth stage.

pub mod handlers;
mod queries;
pub mod requests;

pub use handlers::build_routes;
pub use queries::{load_current_stages, load_plot_records};
use uuid::Uuid;

use crate::access::Permission;
use crate::entities::audit_entry::EntityKind;
use crate::entities::vineyard::phenology_record::Model as PhenologyRecord;
use crate::live::Audience;
use crate::write::Audited;

impl Audited for PhenologyRecord {
    const ENTITY: EntityKind = EntityKind::Phenology;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        format!("BBCH {:02} · {}", self.bbch, self.date)
    }

    fn get_parent(&self) -> Option<(EntityKind, Uuid)> {
        Some((EntityKind::Plot, self.plot_id))
    }

    fn get_audience(&self) -> Audience {
        Audience::Permission(Permission::UseVineyard)
    }

    fn is_soft_deleted(&self) -> bool {
        self.deleted
    }
}
