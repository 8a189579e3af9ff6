//! Alerts. A device and metric have at most one unresolved (open or acknowledged) alert.

mod evaluation;
pub mod handlers;
mod store;

pub use handlers::{AlertView, build_alert_views, build_routes};
use sea_orm::sea_query::Expr;
use sea_orm::{QueryFilter, Select};
pub use store::{close_obsolete_alerts, close_series_alert, update_alerts};
use uuid::Uuid;

use super::DEVICE_READERS;
use crate::entities::audit_entry::EntityKind;
use crate::entities::iot::alert::{AlertCloseReason, AlertState, Entity as Alerts, Model as Alert};
use crate::live::Audience;
use crate::records::select_in_company;
use crate::time::Timestamp;
use crate::write::Audited;

/// The condition of the partial indexes, as a literal so that the planner can use them.
const IS_UNRESOLVED_SQL: &str = "state <> 'closed'";

pub fn select_unresolved_alerts(company_id: Uuid) -> Select<Alerts> {
    select_in_company(company_id).filter(Expr::cust(IS_UNRESOLVED_SQL))
}

fn close_alert(alert: &mut Alert, reason: AlertCloseReason, closed_at: Timestamp) {
    alert.state = AlertState::Closed;
    alert.close_reason = Some(reason);
    alert.closed_at = Some(closed_at.max(alert.opened_at));
}

impl Audited for Alert {
    const ENTITY: EntityKind = EntityKind::Alert;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.metric.clone()
    }

    fn get_parent(&self) -> Option<(EntityKind, Uuid)> {
        Some((EntityKind::Device, self.device_id))
    }

    fn get_audience(&self) -> Audience {
        DEVICE_READERS
    }
}
