//! The "Needs attention" list. A source is a variant of `AttentionSubject` and a function that
//! returns its items, the most urgent first; `get_dashboard` passes them all to `rank_items`.

pub mod iot;
pub mod tasks;
pub mod traceability;
pub mod transport;
pub mod vineyard;

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::audit_entry::EntityKind;
use crate::vineyard::risks::RiskGroup;

/// Keeps a burst from one source from hiding the others.
const MAX_ITEMS_PER_SOURCE: usize = 5;
/// How many rows a source loads. The extra row tells that more exist.
const SOURCE_LIMIT: u64 = MAX_ITEMS_PER_SOURCE as u64 + 1;

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AttentionSeverity {
    Critical,
    Warning,
    Info,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "kind", content = "values", rename_all = "snake_case")]
pub enum AttentionSubject {
    Alert(iot::AlertAttention),
    OfflineDevice(iot::OfflineDeviceAttention),
    FailedStop(transport::FailedStopAttention),
    StopReport(transport::StopReportAttention),
    ExpiringDocument(transport::DocumentAttention),
    EarlyHarvest(traceability::EarlyHarvestAttention),
    UnrecordedSpray(traceability::UnrecordedSprayAttention),
    OverdueTask(tasks::OverdueTaskAttention),
    Risk(RiskGroup),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttentionItem {
    severity: AttentionSeverity,
    /// With `targetId`, the record on whose screen the problem is fixed.
    target_type: EntityKind,
    target_id: Uuid,
    subject: AttentionSubject,
    /// True on the last listed item of a kind that has further items.
    has_more_of_kind: bool,
}

impl AttentionItem {
    fn new(
        severity: AttentionSeverity,
        (target_type, target_id): (EntityKind, Uuid),
        subject: AttentionSubject,
    ) -> Self {
        Self { severity, target_type, target_id, subject, has_more_of_kind: false }
    }
}

/// Orders by severity, then by the order of `sources`, then by each source's own order.
pub fn rank_items(sources: impl IntoIterator<Item = Vec<AttentionItem>>) -> Vec<AttentionItem> {
    let mut ranked = Vec::new();
    for mut items in sources {
        if items.len() > MAX_ITEMS_PER_SOURCE {
            items.truncate(MAX_ITEMS_PER_SOURCE);
            items[MAX_ITEMS_PER_SOURCE - 1].has_more_of_kind = true;
        }
        ranked.append(&mut items);
    }
    ranked.sort_by_key(|item| item.severity);
    ranked
}
