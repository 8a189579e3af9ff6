//! Sends queued mail at least once. A row is deleted only after the SMTP server accepted it.

use std::time::Duration;

use chrono::TimeDelta;
use sea_orm::{ColumnTrait, ConnectionTrait, DbErr, EntityTrait, IntoActiveModel, QueryFilter};
use uuid::Uuid;

use super::Mail;
use crate::database::build_statement;
use crate::entities::queued_mail;
use crate::state::AppState;
use crate::time::Timestamp;

const POLL_INTERVAL: Duration = Duration::from_secs(2);
/// How long a claim hides a row from other instances; longer than the send timeout.
const LEASE_DURATION: TimeDelta = TimeDelta::seconds(30);
const MAX_RETRY_DELAY_SECONDS: i64 = 60;
/// A 5xx reply can mean wrong SMTP credentials, so even such mail is retried for this long.
const REJECTED_MAIL_LIFETIME: TimeDelta = TimeDelta::days(3);
const REJECTED_MAIL_RETRY_DELAY: TimeDelta = TimeDelta::hours(1);

const CLAIM_SQL: &str = "
    UPDATE queued_mails SET next_attempt_at = $2, attempt_count = attempt_count + 1
    WHERE id = (SELECT id FROM queued_mails WHERE next_attempt_at <= $1
                ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED)
    RETURNING *";

pub async fn insert_queued_mail(
    database: &impl ConnectionTrait,
    mail: Mail,
    now: Timestamp,
) -> Result<(), DbErr> {
    let row = queued_mail::Model {
        id: Uuid::now_v7(),
        recipient: mail.recipient,
        subject: mail.subject,
        text_body: mail.text_body,
        html_body: mail.html_body,
        attempt_count: 0,
        next_attempt_at: now,
        created_at: now,
    };
    queued_mail::Entity::insert(row.into_active_model()).exec_without_returning(database).await?;
    Ok(())
}

pub async fn run_outbox(state: AppState) {
    loop {
        if let Err(error) = state.watchdog.abort_on_outage(send_due_mails(&state)).await {
            tracing::warn!(%error, "cannot read the mail outbox");
        }
        tokio::time::timeout(POLL_INTERVAL, state.mailer.outbox_signal.notified()).await.ok();
    }
}

async fn send_due_mails(state: &AppState) -> Result<(), DbErr> {
    while let Some(row) = claim_due_mail(state).await? {
        let id = row.id;
        match attempt_delivery(state, row).await {
            None => {
                queued_mail::Entity::delete_by_id(id).exec(&state.database).await?;
            }
            Some(retry_delay) => {
                queued_mail::Entity::update_many()
                    .col_expr(
                        queued_mail::Column::NextAttemptAt,
                        (state.now() + retry_delay).into(),
                    )
                    .filter(queued_mail::Column::Id.eq(id))
                    .exec(&state.database)
                    .await?;
            }
        }
    }
    Ok(())
}

async fn claim_due_mail(state: &AppState) -> Result<Option<queued_mail::Model>, DbErr> {
    let now = state.now();
    let statement = build_statement(CLAIM_SQL, [now.into(), (now + LEASE_DURATION).into()]);
    queued_mail::Entity::find().from_raw_sql(statement).one(&state.database).await
}

/// Returns the delay before the next attempt, or `None` when the row is finished.
async fn attempt_delivery(state: &AppState, row: queued_mail::Model) -> Option<TimeDelta> {
    let mail = Mail {
        recipient: row.recipient,
        subject: row.subject,
        text_body: row.text_body,
        html_body: row.html_body,
    };
    let error = state.mailer.send(mail).await.err()?;
    tracing::warn!(%error, mail_id = %row.id, attempt_count = row.attempt_count, "cannot send mail");
    if !error.is_permanent() {
        let seconds = 2_i64.saturating_pow(row.attempt_count.unsigned_abs());
        Some(TimeDelta::seconds(seconds.min(MAX_RETRY_DELAY_SECONDS)))
    } else if state.now() - row.created_at < REJECTED_MAIL_LIFETIME {
        Some(REJECTED_MAIL_RETRY_DELAY)
    } else {
        tracing::error!(mail_id = %row.id, "discarding permanently rejected mail");
        None
    }
}
