pub mod handlers;
pub mod outline;
pub mod requests;
pub mod view;

pub use handlers::build_routes;
use uuid::Uuid;

use crate::access::Permission;
use crate::entities::audit_entry::EntityKind;
use crate::entities::vineyard::plot::Model as Plot;
use crate::live::Audience;
use crate::write::Audited;

impl Audited for Plot {
    const ENTITY: EntityKind = EntityKind::Plot;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.name.clone()
    }

    fn get_audience(&self) -> Audience {
        Audience::Permission(Permission::UseVineyard)
    }

    fn is_soft_deleted(&self) -> bool {
        self.archived
    }
}
