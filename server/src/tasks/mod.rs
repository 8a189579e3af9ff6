//! Tasks. A task with a device belongs to the IoT module, any other task to Vineyard.

mod handlers;
mod intervals;
pub mod queries;
mod requests;
mod series;
mod store;
mod summary;

pub use queries::{IS_OPEN_SQL, select_visible_tasks};
pub use summary::{TaskSummary, load_summary};
use uuid::Uuid;

use crate::access::Permission;
use crate::entities::audit_entry::EntityKind;
use crate::entities::task::Model as Task;
use crate::http::ApiRouter;
use crate::live::Audience;
use crate::write::Audited;

pub fn build_routes() -> ApiRouter {
    handlers::build_routes().merge(series::build_routes())
}

/// Returns the permission that reading or changing a task with `device_id` requires.
pub fn get_task_permission(device_id: Option<Uuid>) -> Permission {
    match device_id {
        Some(_) => Permission::ReadDevices,
        None => Permission::UseVineyard,
    }
}

impl Audited for Task {
    const ENTITY: EntityKind = EntityKind::Task;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.title.clone()
    }

    fn get_audience(&self) -> Audience {
        Audience::Permission(get_task_permission(self.device_id))
    }

    fn is_soft_deleted(&self) -> bool {
        self.deleted
    }
}
