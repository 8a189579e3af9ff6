use std::collections::HashMap;

use axum::Json;
use axum::extract::State;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, Condition, EntityTrait, Order, QueryFilter, QuerySelect};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::store::{AlertTransition, store_transitions};
use super::{IS_UNRESOLVED_SQL, close_alert};
use crate::access::{Access, Member, can};
use crate::entities::iot::alert::{
    AlertCloseReason, AlertState, Column, Entity as Alerts, Model as Alert,
};
use crate::entities::iot::device;
use crate::http::{
    ApiError, ApiResult, ApiRouter, ListQuery, Paginated, Path, Query, SearchQuery, SortKey,
    paginate,
};
use crate::iot::metrics::METRIC_SEARCH_SQL;
use crate::records::{find_record, lock_record, select_in_company};
use crate::state::AppState;
use crate::time::Timestamp;
use crate::write::{BeginOutcome, Write, WriteRequest};

const NEWEST_FIRST: SortKey<Alerts, Timestamp> = SortKey {
    column: Column::OpenedAt,
    order: Order::Desc,
    get_position: |alert| (alert.opened_at, alert.id),
};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_alerts)).routes(routes!(get_alert, update_alert))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Alert)]
pub struct AlertView {
    #[serde(flatten)]
    pub alert: Alert,
    pub device_name: String,
}

pub async fn build_alert_views(state: &AppState, alerts: Vec<Alert>) -> ApiResult<Vec<AlertView>> {
    if alerts.is_empty() {
        return Ok(Vec::new());
    }
    let device_ids: Vec<_> = alerts.iter().map(|alert| alert.device_id).collect();
    let names: Vec<(Uuid, String)> = device::Entity::find()
        .filter(device::Column::Id.eq_any(device_ids))
        .select_only()
        .columns([device::Column::Id, device::Column::Name])
        .into_tuple()
        .all(&state.database)
        .await?;
    let names: HashMap<_, _> = names.into_iter().collect();
    let build_view =
        |alert: Alert| AlertView { device_name: names[&alert.device_id].clone(), alert };
    Ok(alerts.into_iter().map(build_view).collect())
}

async fn find_alert_view(state: &AppState, member: &Member, id: Uuid) -> ApiResult<AlertView> {
    let alert = find_record::<Alerts>(&state.database, member.company_id, id).await?;
    Ok(build_alert_views(state, vec![alert]).await?.remove(0))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct AlertFilter {
    device_id: Option<Uuid>,
    metric: Option<String>,
    state: Option<AlertState>,
    /// `true` selects open and acknowledged alerts.
    #[serde(default)]
    unresolved: bool,
}

impl AlertFilter {
    pub fn into_condition(self) -> Condition {
        let excludes_closed =
            self.unresolved || self.state.is_some_and(|state| state != AlertState::Closed);
        Condition::all()
            .add_option(self.device_id.map(|id| Column::DeviceId.eq(id)))
            .add_option(self.metric.map(|metric| Column::Metric.eq(metric)))
            .add_option(self.state.map(|state| Column::State.eq(state)))
            .add_option(excludes_closed.then(|| Expr::cust(IS_UNRESOLVED_SQL)))
    }
}

#[derive(Deserialize, Validate, ToSchema)]
struct AlertChanges {
    state: AlertState,
}

fn apply_state(mut alert: Alert, state: AlertState, occurred_at: Timestamp) -> ApiResult<Alert> {
    if alert.state == state {
        return Ok(alert);
    }
    if alert.state == AlertState::Closed {
        let detail = format!("alert {} is closed and cannot become {state:?}", alert.id);
        return Err(ApiError::conflict("alert_closed", detail));
    }
    match state {
        AlertState::Open => alert.acknowledged_at = None,
        AlertState::Acknowledged => alert.acknowledged_at = Some(occurred_at),
        AlertState::Closed => close_alert(&mut alert, AlertCloseReason::Manual, occurred_at),
    }
    Ok(Alert { state, ..alert })
}

/// Lists alerts, newest first. `search` covers the metric and the device's name.
#[utoipa::path(get, path = "/alerts", tag = "alerts", params(ListQuery, SearchQuery, AlertFilter), responses((status = 200, body = Paginated<AlertView>)))]
async fn list_alerts(
    State(state): State<AppState>,
    access: Access<can::ReadDevices>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<AlertFilter>,
) -> ApiResult<Json<Paginated<AlertView>>> {
    let select = select_in_company(access.company_id).filter(filter.into_condition());
    let select = search.apply_to_text(select, METRIC_SEARCH_SQL)?;
    let page = paginate(&state.database, select, NEWEST_FIRST, &list).await?;
    let items = build_alert_views(&state, page.items).await?;
    Ok(Json(Paginated { items, next_cursor: page.next_cursor }))
}

#[utoipa::path(get, path = "/alerts/{id}", tag = "alerts", responses((status = 200, body = AlertView)))]
async fn get_alert(
    State(state): State<AppState>,
    access: Access<can::ReadDevices>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<AlertView>> {
    find_alert_view(&state, &access, id).await.map(Json)
}

/// Acknowledges or closes an alert; `open` undoes an acknowledgement. Closing is final.
#[utoipa::path(patch, path = "/alerts/{id}", tag = "alerts", request_body = AlertChanges, responses((status = 200, body = AlertView)))]
async fn update_alert(
    State(state): State<AppState>,
    access: Access<can::ManageDevices>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<AlertChanges>,
) -> ApiResult<Json<AlertView>> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let unlocked = find_record::<Alerts>(&write.transaction, access.company_id, id).await?;
        let device = lock_record::<device::Entity>(&write, unlocked.device_id).await?;
        let old = lock_record::<Alerts>(&write, id).await?;
        let new = apply_state(old.clone(), changes.state, write.occurred_at)?;
        let transition = AlertTransition { device_name: &device.name, old: Some(old), new };
        store_transitions(&mut write, &[transition]).await?;
        write.commit().await?;
    }
    find_alert_view(&state, &access, id).await.map(Json)
}
