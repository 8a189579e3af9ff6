use axum::Json;
use axum::extract::State;
use sea_orm::{ColumnTrait, QueryFilter, QueryOrder};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::buckets::{Buckets, ChartRange};
use super::{SeriesChart, build_chart};
use crate::access::{Access, Member, Permission, can};
use crate::entities::iot::device::{self, Model as Device};
use crate::entities::vineyard::plot;
use crate::http::{ApiResult, ApiRouter, Path, Query};
use crate::iot::devices::select_current_devices;
use crate::iot::metrics::{MAX_METRICS_PER_DEVICE, is_diagnostic_metric, is_same_metric};
use crate::iot::series::list_series;
use crate::records::find_record;
use crate::state::AppState;

/// Enough for every series of one device.
const MAX_CHART_COUNT: usize = MAX_METRICS_PER_DEVICE as usize;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_device_charts)).routes(routes!(list_plot_sensor_charts))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ChartQuery {
    range: ChartRange,
    /// Selects one metric instead of all.
    metric: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SeriesCharts {
    range: ChartRange,
    items: Vec<SeriesChart>,
    /// The number of matching series beyond the 64 that `items` holds.
    omitted_count: usize,
}

/// `is_listed` selects the metrics when `query` names none.
async fn build_charts(
    state: &AppState,
    member: &Member,
    devices: &[Device],
    query: ChartQuery,
    is_listed: fn(&str) -> bool,
) -> ApiResult<SeriesCharts> {
    let device_ids = devices.iter().map(|device| device.id).collect();
    let mut series_list = list_series(&state.database, member.company_id, device_ids).await?;
    series_list.retain(|series| match &query.metric {
        Some(metric) => is_same_metric(metric, &series.metric),
        None => is_listed(&series.metric),
    });
    let mut items = Vec::new();
    for device in devices {
        for series in &series_list {
            if series.device_id == device.id && items.len() < MAX_CHART_COUNT {
                let buckets = Buckets::new(query.range, series.kind, state.now(), member.time_zone);
                items.push(build_chart(state, device, series.clone(), &buckets).await?);
            }
        }
    }
    Ok(SeriesCharts { range: query.range, omitted_count: series_list.len() - items.len(), items })
}

/// Returns a chart for each metric of the device.
#[utoipa::path(get, path = "/devices/{id}/charts", tag = "devices", params(ChartQuery), responses((status = 200, body = SeriesCharts)))]
async fn list_device_charts(
    State(state): State<AppState>,
    access: Access<can::ReadDevices>,
    Path(id): Path<Uuid>,
    Query(query): Query<ChartQuery>,
) -> ApiResult<Json<SeriesCharts>> {
    let device = find_record::<device::Entity>(&state.database, access.company_id, id).await?;
    build_charts(&state, &access, &[device], query, |_| true).await.map(Json)
}

/// Returns a chart for each metric of the devices linked to the plot, without battery metrics.
#[utoipa::path(get, path = "/plots/{id}/sensor-charts", tag = "devices", params(ChartQuery), responses((status = 200, body = SeriesCharts)))]
async fn list_plot_sensor_charts(
    State(state): State<AppState>,
    access: Access<can::ReadDevices>,
    Path(id): Path<Uuid>,
    Query(query): Query<ChartQuery>,
) -> ApiResult<Json<SeriesCharts>> {
    access.require_permission(Permission::UseVineyard)?;
    find_record::<plot::Entity>(&state.database, access.company_id, id).await?;
    let devices = select_current_devices(access.company_id)
        .filter(device::Column::LinkId.eq(id))
        .order_by_asc(device::Column::Name)
        .all(&state.database)
        .await?;
    build_charts(&state, &access, &devices, query, |metric| !is_diagnostic_metric(metric))
        .await
        .map(Json)
}
