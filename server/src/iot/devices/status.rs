//! Online state. Responses derive it from `last_seen`; the scheduled check only announces it.

use std::collections::HashSet;

use chrono::TimeDelta;
use sea_orm::EntityTrait;
use sea_orm::sea_query::Expr;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::build_statement;
use crate::entities::iot::device::{Entity as Devices, Model as Device};
use crate::http::ApiResult;
use crate::iot::DEVICE_READERS;
use crate::live::{LiveEvent, RefreshTopic, Signal};
use crate::notifications::notify_offline_devices;
use crate::state::AppState;
use crate::time::Timestamp;
use crate::write::Write;

/// The instant from which a device counts as offline; null before its first report.
pub const OFFLINE_SINCE_SQL: &str = "last_seen + make_interval(mins => offline_timeout_minutes)";

/// A device is `waiting` until its first report.
#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DeviceStatus {
    Waiting,
    Online,
    Offline,
}

impl DeviceStatus {
    pub fn from_device(device: &Device, now: Timestamp) -> Self {
        let timeout = TimeDelta::minutes(device.offline_timeout_minutes.into());
        match device.last_seen {
            None => Self::Waiting,
            Some(last_seen) if now - last_seen < timeout => Self::Online,
            Some(_) => Self::Offline,
        }
    }

    pub fn to_condition(self, now: Timestamp) -> Expr {
        match self {
            Self::Waiting => Expr::cust("last_seen IS NULL"),
            Self::Online => Expr::cust_with_values(format!("{OFFLINE_SINCE_SQL} > $1"), [now]),
            Self::Offline => Expr::cust_with_values(format!("{OFFLINE_SINCE_SQL} <= $1"), [now]),
        }
    }
}

/// Publishes one `device_status` refresh for each distinct id in `company_ids`.
pub fn publish_status_changes(write: &mut Write, company_ids: impl Iterator<Item = Uuid>) {
    let event = LiveEvent::Refresh { topic: RefreshTopic::DeviceStatus };
    for company_id in company_ids.collect::<HashSet<_>>() {
        write.publish_in(company_id, Signal::from_event(DEVICE_READERS, &event));
    }
}

/// Reports each outage exactly once across instances. The next reading clears `offline_reported`.
pub async fn report_offline_devices(state: AppState) -> ApiResult<()> {
    let sql = format!(
        "UPDATE devices SET offline_reported = true
         WHERE id IN (
             SELECT devices.id FROM devices JOIN companies ON companies.id = devices.company_id
             WHERE NOT offline_reported AND NOT archived AND {OFFLINE_SINCE_SQL} <= $1
               AND companies.modules ? 'iot'
             FOR NO KEY UPDATE OF devices SKIP LOCKED
         )
         RETURNING *"
    );
    let mut write = Write::begin_without_company(&state, None).await?;
    let statement = build_statement(&sql, [state.now().into()]);
    let offline_devices = Devices::find().from_raw_sql(statement).all(&write.transaction).await?;
    publish_status_changes(&mut write, offline_devices.iter().map(|device| device.company_id));
    notify_offline_devices(&mut write, &offline_devices).await?;
    write.commit().await
}
