//! Moves pending notifications into the mail outbox. A member's first one leaves on the next run,
//! and those that follow within `MAIL_INTERVAL` leave together when it ends.

use chrono::TimeDelta;
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, FromQueryResult, IntoActiveModel, QueryFilter,
    QueryOrder, Set,
};
use uuid::Uuid;

use super::inbox::select_visible_notifications;
use super::mail_content::build_notification_mail;
use super::preferences::lock_settings;
use super::recipients::find_recipient;
use crate::database::build_statement;
use crate::entities::messaging::notification::Column;
use crate::entities::messaging::notification_settings as settings;
use crate::http::ApiResult;
use crate::mail::Mail;
use crate::state::AppState;
use crate::write::Write;

const MAIL_INTERVAL: TimeDelta = TimeDelta::minutes(1);

const DUE_MEMBERS_SQL: &str = "
    SELECT DISTINCT company_id, membership_id
    FROM notifications LEFT JOIN notification_settings USING (membership_id)
    WHERE mail_pending AND (next_mail_at IS NULL OR next_mail_at <= $1)";

/// A skipped row stays pending and leaves with the member's next e-mail.
const CLAIM_SQL: &str = "
    UPDATE notifications
    SET mail_pending = false, read_at = CASE WHEN in_inbox THEN read_at ELSE $2 END
    WHERE id IN (SELECT id FROM notifications WHERE membership_id = $1 AND mail_pending
                 FOR NO KEY UPDATE SKIP LOCKED)
    RETURNING id";

#[derive(FromQueryResult)]
struct DueMember {
    company_id: Uuid,
    membership_id: Uuid,
}

/// A failure for one member does not delay the others; the first failure is returned at the end.
pub async fn queue_notification_mails(state: AppState) -> ApiResult<()> {
    let statement = build_statement(DUE_MEMBERS_SQL, [state.now().into()]);
    let mut result = Ok(());
    for member in DueMember::find_by_statement(statement).all(&state.database).await? {
        result = result.and(queue_member_mail(&state, member).await);
    }
    result
}

/// The claim and the queued mail commit together, and the settings lock serializes instances.
async fn queue_member_mail(state: &AppState, member: DueMember) -> ApiResult<()> {
    let mut write = Write::begin_as(state, member.company_id, None).await?;
    let stored = lock_settings(&write, member.membership_id).await?;
    let now = state.now();
    if stored.next_mail_at.is_some_and(|next_mail_at| next_mail_at > now) {
        return Ok(());
    }
    let ids = claim_notifications(&write, member.membership_id).await?;
    if let Some(mail) = build_mail(&write, member.membership_id, ids).await? {
        write.queue_mail(mail).await?;
        let next_mail_at = Set(Some(now + MAIL_INTERVAL));
        let row = settings::ActiveModel { next_mail_at, ..stored.into_active_model() };
        settings::Entity::update(row).exec_without_returning(&write.transaction).await?;
    }
    write.commit().await
}

async fn claim_notifications(write: &Write, membership_id: Uuid) -> ApiResult<Vec<Uuid>> {
    let statement = build_statement(CLAIM_SQL, [membership_id.into(), write.state.now().into()]);
    let rows = write.transaction.query_all_raw(statement).await?;
    Ok(rows.iter().map(|row| row.try_get_by_index(0)).collect::<Result<_, _>>()?)
}

/// Returns `None` when the member has lost access to, or unsubscribed from, all of `ids`.
async fn build_mail(write: &Write, membership_id: Uuid, ids: Vec<Uuid>) -> ApiResult<Option<Mail>> {
    let Some(recipient) = find_recipient(&write.transaction, membership_id).await? else {
        return Ok(None);
    };
    let mut notifications = select_visible_notifications(&recipient.member)
        .filter(Column::Id.eq_any(ids))
        .order_by_asc(Column::At)
        .order_by_asc(Column::Id)
        .all(&write.transaction)
        .await?;
    notifications.retain(|notification| recipient.get_channels(notification.kind).email);
    if notifications.is_empty() {
        return Ok(None);
    }
    build_notification_mail(&write.state.config, &recipient, &notifications).map(Some)
}
