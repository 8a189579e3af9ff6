//! What the dashboard and the head of the device list show.

use axum::Json;
use axum::extract::State;
use sea_orm::{FromQueryResult, QueryFilter, QueryOrder, QuerySelect};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::alerts::{AlertView, build_alert_views, select_unresolved_alerts};
use super::devices::{DeviceStatus, OFFLINE_SINCE_SQL, select_current_devices};
use crate::access::{Access, Member, can};
use crate::database::build_statement;
use crate::entities::iot::alert;
use crate::entities::iot::device::{self, Model as Device};
use crate::http::{ApiResult, ApiRouter};
use crate::state::AppState;

const MAX_ATTENTION_ITEMS: u64 = 50;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_device_summary)).routes(routes!(get_device_attention))
}

/// Counts exclude archived devices. A device that has never reported is neither online nor offline.
#[derive(Default, FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IotSummary {
    device_count: i64,
    online_count: i64,
    offline_count: i64,
    /// Alerts that nobody has acknowledged.
    open_alert_count: i64,
    /// Open and acknowledged alerts.
    unresolved_alert_count: i64,
    /// Devices with an unresolved alert.
    alerting_device_count: i64,
}

pub async fn load_summary(state: &AppState, member: &Member) -> ApiResult<IotSummary> {
    let sql = format!(
        "SELECT * FROM (
             SELECT count(*) AS device_count,
                    count(*) FILTER (WHERE {OFFLINE_SINCE_SQL} > $2) AS online_count,
                    count(*) FILTER (WHERE {OFFLINE_SINCE_SQL} <= $2) AS offline_count
             FROM devices WHERE company_id = $1 AND NOT archived
         ) AS device_counts, (
             SELECT count(*) FILTER (WHERE state = 'open') AS open_alert_count,
                    count(*) AS unresolved_alert_count,
                    count(DISTINCT device_id) AS alerting_device_count
             FROM alerts WHERE company_id = $1 AND state <> 'closed'
         ) AS alert_counts"
    );
    let statement = build_statement(&sql, [member.company_id.into(), state.now().into()]);
    Ok(IotSummary::find_by_statement(statement).one(&state.database).await?.unwrap_or_default())
}

#[utoipa::path(get, path = "/devices/summary", tag = "devices", responses((status = 200, body = IotSummary)))]
async fn get_device_summary(
    State(state): State<AppState>,
    access: Access<can::ReadDevices>,
) -> ApiResult<Json<IotSummary>> {
    load_summary(&state, &access).await.map(Json)
}

/// Returns up to `limit` open and acknowledged alerts, newest first.
pub async fn list_unresolved_alerts(
    state: &AppState,
    company_id: Uuid,
    limit: u64,
) -> ApiResult<Vec<AlertView>> {
    let select = select_unresolved_alerts(company_id).order_by_desc(alert::Column::OpenedAt);
    build_alert_views(state, select.limit(limit).all(&state.database).await?).await
}

/// Returns up to `limit` offline devices, the most recently seen first.
pub async fn list_offline_devices(
    state: &AppState,
    company_id: Uuid,
    limit: u64,
) -> ApiResult<Vec<Device>> {
    let select = select_current_devices(company_id)
        .filter(DeviceStatus::Offline.to_condition(state.now()))
        .order_by_desc(device::Column::LastSeen);
    Ok(select.limit(limit).all(&state.database).await?)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeviceAttention {
    alerts: Vec<AlertView>,
    offline_devices: Vec<Device>,
}

/// Returns the 50 newest unresolved alerts and the 50 devices that went offline most recently.
#[utoipa::path(get, path = "/devices/attention", tag = "devices", responses((status = 200, body = DeviceAttention)))]
async fn get_device_attention(
    State(state): State<AppState>,
    access: Access<can::ReadDevices>,
) -> ApiResult<Json<DeviceAttention>> {
    let (alerts, offline_devices) = tokio::try_join!(
        list_unresolved_alerts(&state, access.company_id, MAX_ATTENTION_ITEMS),
        list_offline_devices(&state, access.company_id, MAX_ATTENTION_ITEMS),
    )?;
    Ok(Json(DeviceAttention { alerts, offline_devices }))
}
