//! Devices. A device has history, so it is archived and never erased.

mod handlers;
pub mod queries;
mod requests;
mod status;
mod views;

pub use handlers::build_routes;
pub use queries::select_current_devices;
pub use status::{DeviceStatus, OFFLINE_SINCE_SQL, publish_status_changes, report_offline_devices};
use uuid::Uuid;

use super::DEVICE_READERS;
use crate::entities::audit_entry::EntityKind;
use crate::entities::iot::device::Model as Device;
use crate::live::Audience;
use crate::write::Audited;

impl Audited for Device {
    const ENTITY: EntityKind = EntityKind::Device;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.name.clone()
    }

    fn get_audience(&self) -> Audience {
        DEVICE_READERS
    }

    fn is_soft_deleted(&self) -> bool {
        self.archived
    }
}
