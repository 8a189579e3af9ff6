//! Series: one per device and metric, created by its first reading.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder};
use serde::Deserialize;
use serde_with::rust::unwrap_or_skip;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::DEVICE_READERS;
use super::alerts::close_series_alert;
use super::metrics::{find_metric_index, is_diagnostic_metric};
use super::reading_purge::queue_reading_purge;
use super::units::{MAX_UNIT_LENGTH, normalize_unit};
use crate::access::{Access, can};
use crate::entities::audit_entry::EntityKind;
use crate::entities::iot::device::{Entity as Devices, Model as Device};
use crate::entities::iot::series::{Column, Entity, Model as Series, SeriesKind};
use crate::http::{ApiError, ApiResult, ApiRouter, Path, Text, apply_change};
use crate::live::Audience;
use crate::records::{lock_record, select_in_company};
use crate::state::AppState;
use crate::write::{Audited, BeginOutcome, Change, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(update_series, delete_series))
}

impl Audited for Series {
    const ENTITY: EntityKind = EntityKind::Series;

    fn get_id(&self) -> Uuid {
        self.public_id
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

/// Returns the series of `device_ids` in display order: known metrics, others, diagnostic ones.
pub async fn list_series(
    database: &impl ConnectionTrait,
    company_id: Uuid,
    device_ids: Vec<Uuid>,
) -> ApiResult<Vec<Series>> {
    let mut series_list = select_in_company::<Entity>(company_id)
        .filter(Column::DeviceId.eq_any(device_ids))
        .order_by_asc(Column::Id)
        .all(database)
        .await?;
    series_list.sort_by_cached_key(|Series { metric, .. }| {
        (is_diagnostic_metric(metric), find_metric_index(metric).unwrap_or(usize::MAX))
    });
    Ok(series_list)
}

async fn find_series(
    database: &impl ConnectionTrait,
    company_id: Uuid,
    public_id: Uuid,
) -> ApiResult<Series> {
    let select = select_in_company::<Entity>(company_id).filter(Column::PublicId.eq(public_id));
    select.one(database).await?.ok_or_else(|| ApiError::not_found("series", public_id))
}

/// Locks the series through its device, and returns both.
async fn lock_series(write: &Write, public_id: Uuid) -> ApiResult<(Device, Series)> {
    let unlocked = find_series(&write.transaction, write.company_id, public_id).await?;
    let device = lock_record::<Devices>(write, unlocked.device_id).await?;
    Ok((device, find_series(&write.transaction, write.company_id, public_id).await?))
}

#[derive(Deserialize, Validate, ToSchema)]
struct SeriesChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    kind: Option<SeriesKind>,
    /// Corrects the unit that the stored values are in. The values are not converted.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(max = MAX_UNIT_LENGTH))]
    unit: Option<Text>,
}

/// Changes how a series is interpreted. A new `kind` applies to its whole history.
#[utoipa::path(patch, path = "/series/{id}", tag = "devices", request_body = SeriesChanges, responses((status = 200, body = Series)))]
async fn update_series(
    State(state): State<AppState>,
    access: Access<can::ManageDevices>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<SeriesChanges>,
) -> ApiResult<Json<Series>> {
    let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return find_series(&state.database, access.company_id, id).await.map(Json);
    };
    let (_, old) = lock_series(&write, id).await?;
    let mut series = old.clone();
    apply_change(&mut series.kind, changes.kind);
    apply_change(&mut series.unit, changes.unit.as_deref().map(normalize_unit));
    let series = write.update(&old, series).await?;
    write.commit().await?;
    Ok(Json(series))
}

/// Erases a series with its readings, and closes its unresolved alert. This cannot be undone. The
/// metric's next reading starts a new series.
#[utoipa::path(delete, path = "/series/{id}", tag = "devices", responses((status = 204)))]
async fn delete_series(
    State(state): State<AppState>,
    access: Access<can::ManageDevices>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let (device, series) = lock_series(&write, id).await?;
        close_series_alert(&mut write, &device, &series.metric).await?;
        Entity::delete_by_id(series.id).exec(&write.transaction).await?;
        queue_reading_purge(&write, series.id).await?;
        write.record_change(Change::from_delete(&series));
        write.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
