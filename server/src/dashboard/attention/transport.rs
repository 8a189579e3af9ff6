use chrono::NaiveDate;
use sea_orm::FromQueryResult;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{AttentionItem, AttentionSeverity, AttentionSubject, SOURCE_LIMIT};
use crate::access::Member;
use crate::database::build_statement;
use crate::entities::audit_entry::EntityKind;
use crate::http::ApiResult;
use crate::state::AppState;
use crate::time::Timestamp;
use crate::transport::TransportSummary;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FailedStopAttention {
    stop_id: Uuid,
    address: String,
    #[schema(required)]
    customer_name: Option<String>,
    fail_reason: String,
    completed_at: Timestamp,
}

pub fn list_failed_stops(summary: &TransportSummary) -> Vec<AttentionItem> {
    let items = summary.failed_stops.iter().map(|stop| {
        let subject = AttentionSubject::FailedStop(FailedStopAttention {
            stop_id: stop.id,
            address: stop.address.clone(),
            customer_name: stop.customer_name.clone(),
            fail_reason: stop.fail_reason.clone(),
            completed_at: stop.completed_at,
        });
        AttentionItem::new(AttentionSeverity::Warning, (EntityKind::Trip, stop.trip_id), subject)
    });
    items.collect()
}

#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StopReportAttention {
    stop_report_id: Uuid,
    trip_id: Uuid,
    driver_name: String,
    result_count: i32,
    created_at: Timestamp,
}

const STOP_REPORTS_SQL: &str = "
    SELECT id AS stop_report_id, trip_id, driver_name, created_at,
           jsonb_array_length(results) AS result_count
    FROM stop_reports WHERE company_id = $1 AND status = 'pending' ORDER BY created_at LIMIT $2";

/// Returns the pending reports, the oldest first.
pub async fn list_stop_reports(state: &AppState, member: &Member) -> ApiResult<Vec<AttentionItem>> {
    let values = [member.company_id.into(), (SOURCE_LIMIT as i64).into()];
    let select = StopReportAttention::find_by_statement(build_statement(STOP_REPORTS_SQL, values));
    let build_item = |report: StopReportAttention| {
        let target = (EntityKind::Trip, report.trip_id);
        AttentionItem::new(AttentionSeverity::Warning, target, AttentionSubject::StopReport(report))
    };
    Ok(select.all(&state.database).await?.into_iter().map(build_item).collect())
}

/// The inspection of the target vehicle, or the licence of the target driver.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentAttention {
    /// The plate or the driver's name.
    label: String,
    expiry_date: NaiveDate,
    is_expired: bool,
}

pub fn list_expiring_documents(summary: &TransportSummary, today: NaiveDate) -> Vec<AttentionItem> {
    let items = summary.expiring_documents.iter().map(|document| {
        let is_expired = document.expiry_date < today;
        let severity =
            if is_expired { AttentionSeverity::Warning } else { AttentionSeverity::Info };
        let subject = AttentionSubject::ExpiringDocument(DocumentAttention {
            label: document.label.clone(),
            expiry_date: document.expiry_date,
            is_expired,
        });
        AttentionItem::new(severity, (document.entity, document.entity_id), subject)
    });
    items.collect()
}
