//! How traceability records appear in the audit log, and who receives their live events.

use uuid::Uuid;

use crate::access::Permission;
use crate::entities::audit_entry::EntityKind;
use crate::entities::traceability::{lot, lot_allocation, product, sample, spray};
use crate::live::Audience;
use crate::write::Audited;

pub const VINEYARD_USERS: Audience = Audience::Permission(Permission::UseVineyard);

impl Audited for product::Model {
    const ENTITY: EntityKind = EntityKind::Product;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.name.clone()
    }

    fn get_audience(&self) -> Audience {
        VINEYARD_USERS
    }

    fn is_soft_deleted(&self) -> bool {
        self.archived
    }
}

impl Audited for spray::Model {
    const ENTITY: EntityKind = EntityKind::Spray;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        let names: Vec<_> = self.products.0.iter().map(|product| product.name.as_str()).collect();
        format!("{} · {}", names.join(", "), self.date)
    }

    fn get_audience(&self) -> Audience {
        VINEYARD_USERS
    }

    fn is_soft_deleted(&self) -> bool {
        self.deleted
    }
}

impl Audited for sample::Model {
    const ENTITY: EntityKind = EntityKind::Sample;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.date.to_string()
    }

    fn get_parent(&self) -> Option<(EntityKind, Uuid)> {
        Some((EntityKind::Plot, self.plot_id))
    }

    fn get_audience(&self) -> Audience {
        VINEYARD_USERS
    }

    fn is_soft_deleted(&self) -> bool {
        self.deleted
    }
}

impl Audited for lot::Model {
    const ENTITY: EntityKind = EntityKind::Lot;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.code.clone()
    }

    fn get_audience(&self) -> Audience {
        VINEYARD_USERS
    }

    fn is_soft_deleted(&self) -> bool {
        self.deleted
    }
}

impl Audited for lot_allocation::Model {
    const ENTITY: EntityKind = EntityKind::LotAllocation;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        format!("{} kg", self.weight_kg)
    }

    fn get_parent(&self) -> Option<(EntityKind, Uuid)> {
        Some((EntityKind::Lot, self.lot_id))
    }

    fn get_audience(&self) -> Audience {
        Audience::Permission(Permission::ManageTransport)
    }

    fn is_soft_deleted(&self) -> bool {
        self.deleted
    }
}
