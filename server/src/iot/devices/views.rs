//! The API representation of a device. The number of queries does not depend on the page size.

use std::collections::HashMap;

use sea_orm::{ColumnTrait, FromQueryResult, QueryFilter, QueryOrder};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::DeviceStatus;
use crate::database::build_statement;
use crate::entities::iot::alert::{self, Model as Alert};
use crate::entities::iot::device::Model as Device;
use crate::entities::iot::series::{Model as Series, SeriesKind};
use crate::http::ApiResult;
use crate::iot::alerts::select_unresolved_alerts;
use crate::iot::charts::compute_increase;
use crate::iot::metrics::is_diagnostic_metric;
use crate::iot::series::list_series;
use crate::state::AppState;

const LINK_NAMES_SQL: &str = r#"
    SELECT id, name COLLATE "default" FROM plots WHERE id = ANY($1)
    UNION ALL
    SELECT id, plate COLLATE "default" FROM vehicles WHERE id = ANY($1)"#;

/// The window ends at the latest reading, so that an offline device keeps its sparkline.
const SPARKLINES_SQL: &str = "
    SELECT device_id, kind, ARRAY(
        SELECT CASE kind WHEN 'counter' THEN max_value ELSE value_sum / reading_count END
        FROM hourly_readings
        WHERE series_id = series.id AND hour > latest_ts - interval '24 hours' AND hour <= latest_ts
        ORDER BY hour
    ) AS hourly_values
    FROM series WHERE id = ANY($1)";

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Device)]
pub struct DeviceView {
    #[serde(flatten)]
    device: Device,
    status: DeviceStatus,
    online: bool,
    /// The linked plot's name or the linked vehicle's plate.
    #[schema(required)]
    link_name: Option<String>,
    /// The first is the device's main series: one with an alert, else one with a threshold.
    series: Vec<Series>,
    /// Up to 24 hourly values of the main series, oldest first: means, or a counter's increases.
    sparkline: Vec<f64>,
    /// Open and acknowledged alerts, newest first.
    unresolved_alerts: Vec<Alert>,
}

#[derive(Serialize, ToSchema)]
pub struct DeviceWithToken {
    #[serde(flatten)]
    pub device: DeviceView,
    /// Returned once. Absent when the request repeats an `Idempotency-Key`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub token: Option<String>,
}

#[derive(FromQueryResult)]
struct LinkRow {
    id: Uuid,
    name: String,
}

#[derive(FromQueryResult)]
struct SparklineRow {
    device_id: Uuid,
    kind: SeriesKind,
    hourly_values: Vec<f64>,
}

impl SparklineRow {
    fn into_sparkline(self) -> Vec<f64> {
        if self.kind != SeriesKind::Counter {
            return self.hourly_values;
        }
        self.hourly_values.windows(2).map(|pair| compute_increase(pair[0], pair[1])).collect()
    }
}

impl DeviceView {
    fn sort_series(&mut self) {
        self.series.sort_by_key(|Series { metric, .. }| {
            let has_alert = self.unresolved_alerts.iter().any(|alert| alert.metric == *metric);
            let has_threshold = self.device.thresholds.find_by_metric(metric).is_some();
            (!has_alert, is_diagnostic_metric(metric), !has_threshold)
        });
    }
}

pub async fn build_device_view(state: &AppState, device: Device) -> ApiResult<DeviceView> {
    Ok(build_device_views(state, device.company_id, vec![device]).await?.remove(0))
}

pub async fn build_device_views(
    state: &AppState,
    company_id: Uuid,
    devices: Vec<Device>,
) -> ApiResult<Vec<DeviceView>> {
    let device_ids: Vec<_> = devices.iter().map(|device| device.id).collect();
    let link_ids = devices.iter().filter_map(|device| device.link_id).collect();
    let (series_list, alerts, link_names) = tokio::try_join!(
        list_series(&state.database, company_id, device_ids.clone()),
        load_unresolved_alerts(state, company_id, device_ids),
        load_link_names(state, link_ids),
    )?;
    let mut series_by_device = group_by_device(series_list, |series| series.device_id);
    let mut alerts_by_device = group_by_device(alerts, |alert| alert.device_id);

    let now = state.now();
    let mut views = Vec::with_capacity(devices.len());
    for device in devices {
        let status = DeviceStatus::from_device(&device, now);
        let mut view = DeviceView {
            status,
            online: status == DeviceStatus::Online,
            link_name: device.link_id.and_then(|id| link_names.get(&id).cloned()),
            series: series_by_device.remove(&device.id).unwrap_or_default(),
            sparkline: Vec::new(),
            unresolved_alerts: alerts_by_device.remove(&device.id).unwrap_or_default(),
            device,
        };
        view.sort_series();
        views.push(view);
    }
    fill_sparklines(state, &mut views).await?;
    Ok(views)
}

fn group_by_device<T>(items: Vec<T>, get_device_id: fn(&T) -> Uuid) -> HashMap<Uuid, Vec<T>> {
    let mut groups: HashMap<Uuid, Vec<T>> = HashMap::new();
    for item in items {
        groups.entry(get_device_id(&item)).or_default().push(item);
    }
    groups
}

async fn load_unresolved_alerts(
    state: &AppState,
    company_id: Uuid,
    device_ids: Vec<Uuid>,
) -> ApiResult<Vec<Alert>> {
    let select = select_unresolved_alerts(company_id)
        .filter(alert::Column::DeviceId.eq_any(device_ids))
        .order_by_desc(alert::Column::OpenedAt);
    Ok(select.all(&state.database).await?)
}

async fn load_link_names(
    state: &AppState,
    link_ids: Vec<Uuid>,
) -> ApiResult<HashMap<Uuid, String>> {
    let statement = build_statement(LINK_NAMES_SQL, [link_ids.into()]);
    let rows = LinkRow::find_by_statement(statement).all(&state.database).await?;
    Ok(rows.into_iter().map(|row| (row.id, row.name)).collect())
}

async fn fill_sparklines(state: &AppState, views: &mut [DeviceView]) -> ApiResult<()> {
    let series_ids: Vec<_> =
        views.iter().filter_map(|view| Some(view.series.first()?.id)).collect();
    let statement = build_statement(SPARKLINES_SQL, [series_ids.into()]);
    let rows = SparklineRow::find_by_statement(statement).all(&state.database).await?;
    let mut sparklines: HashMap<_, _> =
        rows.into_iter().map(|row| (row.device_id, row.into_sparkline())).collect();
    for view in views {
        view.sparkline = sparklines.remove(&view.device.id).unwrap_or_default();
    }
    Ok(())
}
