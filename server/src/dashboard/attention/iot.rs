use sea_orm::FromQueryResult;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{AttentionItem, AttentionSeverity, AttentionSubject, SOURCE_LIMIT};
use crate::access::Member;
use crate::database::build_statement;
use crate::entities::audit_entry::EntityKind;
use crate::entities::iot::alert::{AlertDirection, AlertState};
use crate::entities::iot::device::{DeviceType, Model as Device};
use crate::http::ApiResult;
use crate::iot::{self, get_metric_label};
use crate::state::AppState;
use crate::time::Timestamp;

#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AlertAttention {
    alert_id: Uuid,
    device_id: Uuid,
    device_name: String,
    device_type: DeviceType,
    metric: String,
    /// The metric's name in the caller's language.
    #[sea_orm(skip)]
    metric_label: String,
    latest_value: f64,
    unit: String,
    direction: AlertDirection,
    limit_value: f64,
    state: AlertState,
    opened_at: Timestamp,
}

const ALERTS_SQL: &str = "
    SELECT alerts.id AS alert_id, alerts.device_id, devices.name AS device_name,
           devices.type AS device_type, alerts.metric, alerts.unit, direction, limit_value, state,
           opened_at, coalesce(latest_value, value) AS latest_value
    FROM (SELECT * FROM alerts WHERE company_id = $1 AND state <> 'closed'
          ORDER BY state <> 'open', opened_at DESC LIMIT $2) AS alerts
    JOIN devices ON devices.id = alerts.device_id
    LEFT JOIN series ON series.device_id = alerts.device_id AND series.metric = alerts.metric
    ORDER BY state <> 'open', opened_at DESC";

/// An alert is critical until somebody acknowledges it.
pub async fn list_alerts(state: &AppState, member: &Member) -> ApiResult<Vec<AttentionItem>> {
    let values = [member.company_id.into(), (SOURCE_LIMIT as i64).into()];
    let select = AlertAttention::find_by_statement(build_statement(ALERTS_SQL, values));
    let build_item = |mut alert: AlertAttention| {
        alert.metric_label = get_metric_label(&alert.metric, &member.user.locale);
        let severity = match alert.state {
            AlertState::Open => AttentionSeverity::Critical,
            _ => AttentionSeverity::Warning,
        };
        let target = (EntityKind::Device, alert.device_id);
        AttentionItem::new(severity, target, AttentionSubject::Alert(alert))
    };
    Ok(select.all(&state.database).await?.into_iter().map(build_item).collect())
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OfflineDeviceAttention {
    device_name: String,
    last_seen: Timestamp,
}

pub async fn list_offline_devices(
    state: &AppState,
    member: &Member,
) -> ApiResult<Vec<AttentionItem>> {
    let devices = iot::list_offline_devices(state, member.company_id, SOURCE_LIMIT).await?;
    let build_item = |device: Device| {
        let subject = AttentionSubject::OfflineDevice(OfflineDeviceAttention {
            device_name: device.name,
            last_seen: device.last_seen?,
        });
        let target = (EntityKind::Device, device.id);
        Some(AttentionItem::new(AttentionSeverity::Warning, target, subject))
    };
    Ok(devices.into_iter().filter_map(build_item).collect())
}
