//! Stores and audits changes to alerts. The caller holds the row locks of their devices.

use std::collections::HashMap;

use sea_orm::sea_query::OnConflict;
use sea_orm::{ColumnTrait, EntityTrait, IntoActiveModel, QueryFilter};
use uuid::Uuid;

use super::evaluation::evaluate_samples;
use super::{close_alert, select_unresolved_alerts};
use crate::database::build_statement;
use crate::entities::iot::alert::{AlertCloseReason, Column, Entity as Alerts, Model as Alert};
use crate::entities::iot::device::Model as Device;
use crate::http::ApiResult;
use crate::iot::ingest::SeriesBatch;
use crate::notifications::notify_opened_alerts;
use crate::time::Timestamp;
use crate::write::{Change, INSERT_BATCH_SIZE, Write};

const NEWEST_ALERTS_SQL: &str = "
    SELECT newest.* FROM unnest($1::uuid[], $2::text[]) AS requested (device_id, metric)
    CROSS JOIN LATERAL (
        SELECT * FROM alerts WHERE device_id = requested.device_id AND metric = requested.metric
        ORDER BY closed_at DESC NULLS FIRST LIMIT 1
    ) AS newest";

pub struct AlertTransition<'a> {
    pub device_name: &'a str,
    /// `None` for an alert that has just opened.
    pub old: Option<Alert>,
    pub new: Alert,
}

/// Applies newly stored readings to alerts. Runs no query while every series is in range.
pub async fn update_alerts(
    write: &mut Write,
    batches: &[SeriesBatch<'_>],
    now: Timestamp,
) -> ApiResult<()> {
    let batches: Vec<_> = batches.iter().filter(|batch| batch.affects_alerts()).collect();
    if batches.is_empty() {
        return Ok(());
    }
    let mut newest_alerts = load_newest_alerts(write, &batches).await?;
    let mut transitions = Vec::new();
    for batch in batches {
        let mut stored =
            newest_alerts.remove(&(batch.series.device_id, batch.series.metric.clone()));
        for new in evaluate_samples(batch, stored.clone(), now) {
            let old = stored.take_if(|stored| stored.id == new.id);
            if old.as_ref() != Some(&new) {
                transitions.push(AlertTransition { device_name: batch.device_name, old, new });
            }
        }
    }
    store_transitions(write, &transitions).await
}

async fn load_newest_alerts(
    write: &Write,
    batches: &[&SeriesBatch<'_>],
) -> ApiResult<HashMap<(Uuid, String), Alert>> {
    let (device_ids, metrics): (Vec<_>, Vec<_>) =
        batches.iter().map(|batch| (batch.series.device_id, batch.series.metric.clone())).unzip();
    let statement = build_statement(NEWEST_ALERTS_SQL, [device_ids.into(), metrics.into()]);
    let alerts = Alerts::find().from_raw_sql(statement).all(&write.transaction).await?;
    Ok(alerts.into_iter().map(|alert| ((alert.device_id, alert.metric.clone()), alert)).collect())
}

/// Closes the unresolved alerts that no longer apply after a change to `device`.
pub async fn close_obsolete_alerts(write: &mut Write, device: &Device) -> ApiResult<()> {
    let find_reason = |alert: &Alert| {
        if device.archived {
            return Some(AlertCloseReason::DeviceArchived);
        }
        let threshold = device.thresholds.find_by_metric(&alert.metric);
        threshold.is_none().then_some(AlertCloseReason::ThresholdRemoved)
    };
    close_device_alerts(write, device, find_reason).await
}

/// Closes the unresolved alert of a series that is being deleted.
pub async fn close_series_alert(write: &mut Write, device: &Device, metric: &str) -> ApiResult<()> {
    let find_reason =
        |alert: &Alert| (alert.metric == metric).then_some(AlertCloseReason::SeriesDeleted);
    close_device_alerts(write, device, find_reason).await
}

/// Closes each unresolved alert of `device` for which `find_reason` returns a reason.
async fn close_device_alerts(
    write: &mut Write,
    device: &Device,
    find_reason: impl Fn(&Alert) -> Option<AlertCloseReason>,
) -> ApiResult<()> {
    let select = select_unresolved_alerts(device.company_id).filter(Column::DeviceId.eq(device.id));
    let mut transitions = Vec::new();
    for old in select.all(&write.transaction).await? {
        if let Some(reason) = find_reason(&old) {
            let mut new = old.clone();
            close_alert(&mut new, reason, write.occurred_at);
            transitions.push(AlertTransition { device_name: &device.name, old: Some(old), new });
        }
    }
    store_transitions(write, &transitions).await
}

/// The only function that writes alerts. An alert's closure must precede its successor's opening
/// in `transitions`, or the unique index on unresolved alerts refuses the successor.
pub async fn store_transitions(
    write: &mut Write,
    transitions: &[AlertTransition<'_>],
) -> ApiResult<()> {
    for chunk in transitions.chunks(INSERT_BATCH_SIZE) {
        upsert_alerts(write, chunk).await?;
    }
    let mut opened_alerts = Vec::new();
    for AlertTransition { device_name, old, new } in transitions {
        match old {
            None => {
                record_alert_change(write, device_name, new, Change::from_insert(new));
                opened_alerts.push((new, *device_name));
            }
            // The peak and the recovery period follow from readings, which are not audited.
            Some(old) if (old.state, old.direction) == (new.state, new.direction) => {}
            Some(old) => {
                record_alert_change(write, device_name, new, Change::from_update(old, new))
            }
        }
    }
    notify_opened_alerts(write, &opened_alerts).await
}

async fn upsert_alerts(write: &Write, transitions: &[AlertTransition<'_>]) -> ApiResult<()> {
    let rows: Vec<_> =
        transitions.iter().map(|transition| transition.new.clone().into_active_model()).collect();
    let mut on_conflict = OnConflict::column(Column::Id);
    on_conflict.update_columns([
        Column::PeakValue,
        Column::Direction,
        Column::LimitValue,
        Column::State,
        Column::AcknowledgedAt,
        Column::ClosedAt,
        Column::CloseReason,
        Column::InRangeSince,
    ]);
    Alerts::insert_many(rows)
        .on_conflict(on_conflict)
        .exec_without_returning(&write.transaction)
        .await?;
    Ok(())
}

fn record_alert_change(write: &mut Write, device_name: &str, alert: &Alert, change: Change) {
    let label = format!("{device_name} · {}", change.label);
    write.record_change_in(alert.company_id, Change { label, ..change });
}
