use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, Condition, QueryFilter, Select};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::DeviceStatus;
use crate::entities::iot::device::{Column, DeviceType, Entity as Devices};
use crate::records::select_in_company;
use crate::time::Timestamp;

const HAS_ALERT_SQL: &str =
    "EXISTS (SELECT FROM alerts WHERE device_id = devices.id AND state <> 'closed')";

/// Selects the company's devices that are not archived.
pub fn select_current_devices(company_id: Uuid) -> Select<Devices> {
    select_in_company(company_id).filter(Expr::cust("NOT archived"))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct DeviceFilter {
    name: Option<String>,
    r#type: Option<DeviceType>,
    status: Option<DeviceStatus>,
    /// The id of a plot or of a vehicle.
    link_id: Option<Uuid>,
    group_name: Option<String>,
    /// Selects the devices with, or without, an unresolved alert.
    has_alert: Option<bool>,
    /// `true` lists the archived devices instead of the current ones.
    #[serde(default)]
    archived: bool,
}

impl DeviceFilter {
    pub fn select_devices(self, company_id: Uuid, now: Timestamp) -> Select<Devices> {
        let alert_condition = self.has_alert.map(|has_alert| {
            Expr::cust(format!("{} {HAS_ALERT_SQL}", if has_alert { "" } else { "NOT" }))
        });
        select_in_company(company_id).filter(
            Condition::all()
                .add(Column::Archived.eq(self.archived))
                .add_option(self.name.map(|name| Column::Name.eq(name)))
                .add_option(self.r#type.map(|device_type| Column::Type.eq(device_type)))
                .add_option(self.status.map(|status| status.to_condition(now)))
                .add_option(self.link_id.map(|id| Column::LinkId.eq(id)))
                .add_option(self.group_name.map(|name| Column::GroupName.eq(name)))
                .add_option(alert_condition),
        )
    }
}
