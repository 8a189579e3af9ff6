//! Turns events into the notifications of subscribed members.

use std::collections::BTreeSet;

use sea_orm::sea_query::{Expr, OnConflict};
use sea_orm::{EntityTrait, IdenStatic, IntoActiveModel};
use uuid::Uuid;

use super::{Recipient, build_inbox_signal, load_recipients};
use crate::entities::messaging::notification::{
    Column, Entity as Notifications, Model as Notification, NotificationContent, NotificationKind,
    NotificationTargetType,
};
use crate::entities::messaging::thread::TargetModule;
use crate::http::ApiResult;
use crate::write::{INSERT_BATCH_SIZE, Write};

const MERGED_TARGET_IDS_SQL: &str =
    "ARRAY(SELECT DISTINCT unnest(notifications.group_target_ids || excluded.group_target_ids))";

pub struct Event {
    pub company_id: Uuid,
    /// The only membership to notify; `None` notifies every subscriber of the kind.
    pub addressee_id: Option<Uuid>,
    pub target: Option<EventTarget>,
    pub content: NotificationContent,
}

/// The record that a notification opens.
#[derive(Clone, Copy)]
pub struct EventTarget {
    pub r#type: NotificationTargetType,
    pub id: Uuid,
    pub module: TargetModule,
}

/// Notifies the subscribed members other than the one who caused an event.
/// `write` may span companies.
pub async fn dispatch_events(write: &mut Write, events: Vec<Event>) -> ApiResult<()> {
    if events.is_empty() {
        return Ok(());
    }
    let company_ids = events.iter().map(|event| event.company_id).collect();
    let recipients = load_recipients(&write.transaction, company_ids).await?;
    let mut notifications = Vec::new();
    for recipient in &recipients {
        notifications
            .extend(events.iter().filter_map(|event| build_notification(write, event, recipient)));
    }
    merge_groups(&mut notifications);

    for batch in notifications.chunks(INSERT_BATCH_SIZE) {
        let rows: Vec<_> = batch.iter().cloned().map(Notification::into_active_model).collect();
        Notifications::insert_many(rows)
            .on_conflict(build_group_merge())
            .exec_without_returning(&write.transaction)
            .await?;
    }
    let inboxes: BTreeSet<_> = notifications
        .iter()
        .filter(|notification| notification.in_inbox)
        .map(|notification| (notification.company_id, notification.membership_id))
        .collect();
    for (company_id, membership_id) in inboxes {
        write.publish_in(company_id, build_inbox_signal(membership_id));
    }
    Ok(())
}

fn build_notification(write: &Write, event: &Event, recipient: &Recipient) -> Option<Notification> {
    let member = &recipient.member;
    let kind = event.content.get_kind();
    let channels = recipient.get_channels(kind);
    // A member's write, such as a new growth stage, can reveal a frost risk but does not cause it.
    let is_own_action = write.user_id == Some(member.user.id) && kind != NotificationKind::Frost;
    let is_notified = member.company_id == event.company_id
        && event.addressee_id.is_none_or(|id| id == member.membership_id)
        && !is_own_action
        && member.has_permission(kind.get_permission())
        && (channels.inbox || channels.email);
    let target_id = event.target.map(|target| target.id);
    is_notified.then(|| Notification {
        id: Uuid::now_v7(),
        company_id: event.company_id,
        membership_id: member.membership_id,
        kind,
        content: event.content.clone(),
        target_type: event.target.map(|target| target.r#type),
        target_id,
        target_module: event.target.map(|target| target.module),
        group_key: event.content.get_group_key(target_id),
        group_rank: event.content.get_group_rank(),
        group_target_ids: Vec::from_iter(target_id),
        in_inbox: channels.inbox,
        mail_pending: channels.email,
        read_at: None,
        at: write.state.now(),
    })
}

/// Leaves one row per group, as an upsert requires. The order also prevents deadlocks between writes.
fn merge_groups(notifications: &mut Vec<Notification>) {
    let get_group = |row: &Notification| (row.membership_id, row.kind, row.group_key.clone());
    notifications.sort_by(|left, right| left.group_rank.total_cmp(&right.group_rank));
    notifications.sort_by_cached_key(get_group);
    notifications.dedup_by(|row, first| {
        let is_same_group = row.group_key.is_some() && get_group(row) == get_group(first);
        if is_same_group {
            first.group_target_ids.append(&mut row.group_target_ids);
        }
        is_same_group
    });
}

/// Merges a new row into the unread notification of its group.
fn build_group_merge() -> OnConflict {
    let mut merge = OnConflict::columns([Column::MembershipId, Column::Kind, Column::GroupKey]);
    merge
        .target_and_where(Expr::cust("read_at IS NULL"))
        .update_columns([Column::At, Column::InInbox, Column::MailPending])
        .value(Column::GroupTargetIds, Expr::cust(MERGED_TARGET_IDS_SQL));
    for column in [Column::Content, Column::TargetId, Column::TargetModule, Column::GroupRank] {
        let name = column.as_str();
        let sql = format!(
            "CASE WHEN excluded.group_rank <= notifications.group_rank
             THEN excluded.{name} ELSE notifications.{name} END"
        );
        merge.value(column, Expr::cust(sql));
    }
    merge
}
