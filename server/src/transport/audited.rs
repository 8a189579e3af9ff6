//! How transport records appear in the audit log, and who receives their live events.

use uuid::Uuid;

use crate::access::Permission;
use crate::entities::audit_entry::EntityKind;
use crate::entities::transport::{driver, stop, stop_report, trip, vehicle};
use crate::live::Audience;
use crate::write::Audited;

const MANAGERS: Audience = Audience::Permission(Permission::ManageTransport);

fn build_driver_audience(membership_id: Uuid) -> Audience {
    Audience::PermissionOrOwner {
        permission: Permission::ManageTransport,
        owner_membership_id: membership_id,
        owner_permission: Permission::UseTrips,
    }
}

impl Audited for vehicle::Model {
    const ENTITY: EntityKind = EntityKind::Vehicle;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.plate.clone()
    }

    fn get_audience(&self) -> Audience {
        MANAGERS
    }

    fn is_soft_deleted(&self) -> bool {
        self.archived
    }
}

impl Audited for driver::Model {
    const ENTITY: EntityKind = EntityKind::Driver;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.name.clone()
    }

    fn get_audience(&self) -> Audience {
        MANAGERS
    }

    fn is_soft_deleted(&self) -> bool {
        self.archived
    }
}

impl Audited for trip::Model {
    const ENTITY: EntityKind = EntityKind::Trip;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.label.clone()
    }

    fn get_audience(&self) -> Audience {
        build_driver_audience(self.driver_membership_id)
    }
}

impl Audited for stop::Model {
    const ENTITY: EntityKind = EntityKind::Stop;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.address.clone()
    }

    fn get_parent(&self) -> Option<(EntityKind, Uuid)> {
        Some((EntityKind::Trip, self.trip_id))
    }

    /// The driver receives a change event for the stop's trip instead; see `emit_trip_event`.
    fn get_audience(&self) -> Audience {
        MANAGERS
    }

    fn is_soft_deleted(&self) -> bool {
        self.deleted
    }
}

impl Audited for stop_report::Model {
    const ENTITY: EntityKind = EntityKind::StopReport;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.trip_label.clone()
    }

    fn get_parent(&self) -> Option<(EntityKind, Uuid)> {
        Some((EntityKind::Trip, self.trip_id))
    }

    fn get_audience(&self) -> Audience {
        build_driver_audience(self.membership_id)
    }
}
