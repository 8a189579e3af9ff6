use super::{AttentionItem, AttentionSeverity, AttentionSubject};
use crate::entities::audit_entry::EntityKind;
use crate::vineyard::VineyardSummary;
use crate::vineyard::risks::{RiskGroup, RiskKind, RiskLevel};

/// Frost ranks above mildew of the same level, because it does its damage in one night.
pub fn list_risks(summary: &VineyardSummary) -> Vec<AttentionItem> {
    let items = summary.risks.iter().map(|group| {
        let severity = match (group.risk.kind, group.risk.level) {
            (RiskKind::Frost, RiskLevel::High) => AttentionSeverity::Critical,
            (RiskKind::Frost, _) | (_, RiskLevel::High) => AttentionSeverity::Warning,
            _ => AttentionSeverity::Info,
        };
        let (plot_name, message) = (group.plot_name.clone(), group.message.clone());
        let subject = AttentionSubject::Risk(RiskGroup { plot_name, message, ..*group });
        AttentionItem::new(severity, (EntityKind::Plot, group.plot_id), subject)
    });
    items.collect()
}
