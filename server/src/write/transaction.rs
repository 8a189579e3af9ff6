use sea_orm::{
    ActiveModelTrait, ConnectionTrait, DatabaseTransaction, EntityTrait, FromQueryResult,
    IntoActiveModel, Iterable, ModelTrait, TransactionTrait,
};
use sha2::Digest;
use uuid::Uuid;

use super::{Audited, Change, WriteMetadata};
use crate::access::Member;
use crate::database::build_statement;
use crate::entities::audit_entry;
use crate::http::{ApiError, ApiResult};
use crate::live::{LiveEvent, Signal};
use crate::mail::{self, Mail};
use crate::state::AppState;
use crate::time::Timestamp;

/// Keeps an insert of many rows below PostgreSQL's limit of 65,535 parameters.
pub const INSERT_BATCH_SIZE: usize = 1000;

type ActiveModelOf<M> = <<M as ModelTrait>::Entity as EntityTrait>::ActiveModel;

/// An open write transaction. Dropping it without `commit` rolls everything back.
pub struct Write {
    /// Read through this, never through the pool, while the write is open.
    pub transaction: DatabaseTransaction,
    pub company_id: Uuid,
    /// `None` for a change made by the server.
    pub user_id: Option<Uuid>,
    /// When the user acted, capped at the arrival time.
    pub occurred_at: Timestamp,
    pub made_offline: bool,
    pub state: AppState,
    /// Changes and signals, each with the id of its company.
    changes: Vec<(Uuid, Change)>,
    signals: Vec<(Uuid, Signal)>,
    has_queued_mail: bool,
}

pub enum BeginOutcome {
    New(Box<Write>),
    /// The request was applied earlier, to the record with this id.
    Replay(Uuid),
}

#[derive(FromQueryResult)]
struct IdempotencyRecord {
    request_hash: Vec<u8>,
    record_id: Uuid,
}

impl Write {
    /// Begins a write to `record_id` on behalf of `member`.
    pub async fn begin(
        state: &AppState,
        member: &Member,
        metadata: WriteMetadata,
        record_id: Uuid,
    ) -> ApiResult<BeginOutcome> {
        Self::begin_as(state, member.company_id, Some(member.user.id))
            .await?
            .register_request(metadata, record_id)
            .await
    }

    /// Begins a write that no member's request describes, such as a change made by a job.
    pub async fn begin_as(
        state: &AppState,
        company_id: Uuid,
        user_id: Option<Uuid>,
    ) -> ApiResult<Self> {
        Ok(Self {
            transaction: state.database.begin().await?,
            company_id,
            user_id,
            occurred_at: state.now(),
            made_offline: false,
            state: state.clone(),
            changes: Vec::new(),
            signals: Vec::new(),
            has_queued_mail: false,
        })
    }

    /// Begins a write that spans companies. Use only `record_change_in` and `publish_in` on it.
    pub async fn begin_without_company(state: &AppState, user_id: Option<Uuid>) -> ApiResult<Self> {
        Self::begin_as(state, Uuid::nil(), user_id).await
    }

    /// Claims the idempotency key. The insert blocks while a concurrent request holds the same
    /// key, so exactly one of them is `BeginOutcome::New`.
    pub async fn register_request(
        mut self,
        metadata: WriteMetadata,
        record_id: Uuid,
    ) -> ApiResult<BeginOutcome> {
        self.occurred_at = metadata.occurred_at;
        self.made_offline = metadata.made_offline;
        let Some(key) = metadata.idempotency_key else {
            return Ok(BeginOutcome::New(Box::new(self)));
        };
        let request_hash = metadata.request_digest.finalize().to_vec();
        let insert = build_statement(
            "INSERT INTO idempotency_records (user_id, key, request_hash, record_id, created_at)
             VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING",
            [
                self.user_id.into(),
                key.as_str().into(),
                request_hash.clone().into(),
                record_id.into(),
                self.state.now().into(),
            ],
        );
        if self.transaction.execute_raw(insert).await?.rows_affected() == 1 {
            return Ok(BeginOutcome::New(Box::new(self)));
        }

        let select = build_statement(
            "SELECT request_hash, record_id FROM idempotency_records WHERE user_id = $1 AND key = $2",
            [self.user_id.into(), key.as_str().into()],
        );
        let record = IdempotencyRecord::find_by_statement(select).one(&self.transaction).await?;
        self.transaction.rollback().await?;
        match record {
            Some(record) if record.request_hash == request_hash => {
                Ok(BeginOutcome::Replay(record.record_id))
            }
            _ => Err(ApiError::new(
                axum::http::StatusCode::UNPROCESSABLE_ENTITY,
                "idempotency_key_reused",
                format!("Idempotency-Key {key:?} was used for a different request"),
            )),
        }
    }

    pub async fn insert<M>(&mut self, record: M) -> ApiResult<M>
    where
        M: Audited + ModelTrait + IntoActiveModel<ActiveModelOf<M>>,
    {
        M::Entity::insert(record.clone().into_active_model())
            .exec_without_returning(&self.transaction)
            .await?;
        self.record_change(Change::from_insert(&record));
        Ok(record)
    }

    /// Inserts and audits `records` in batches. The audience of the first record, which all must
    /// share, receives one `resync` instead of an event per record.
    pub async fn insert_many<M>(&mut self, records: &[M]) -> ApiResult<()>
    where
        M: Audited + ModelTrait + IntoActiveModel<ActiveModelOf<M>>,
    {
        for batch in records.chunks(INSERT_BATCH_SIZE) {
            M::Entity::insert_many(batch.iter().cloned().map(M::into_active_model))
                .exec_without_returning(&self.transaction)
                .await?;
            let changes =
                batch.iter().map(|record| (self.company_id, Change::from_insert(record))).collect();
            self.insert_audit_entries(changes).await?;
        }
        if let Some(record) = records.first() {
            self.publish(Signal::from_event(record.get_audience(), &LiveEvent::Resync));
        }
        Ok(())
    }

    /// Stores the columns in which `new` differs from `old`, which must have been read with a
    /// row lock inside this transaction.
    pub async fn update<M>(&mut self, old: &M, new: M) -> ApiResult<M>
    where
        M: Audited + ModelTrait + IntoActiveModel<ActiveModelOf<M>>,
    {
        let mut active_model = old.clone().into_active_model();
        for column in <M::Entity as EntityTrait>::Column::iter() {
            active_model.set_if_not_equals(column, new.get(column));
        }
        if active_model.is_changed() {
            M::Entity::update(active_model).exec_without_returning(&self.transaction).await?;
            self.record_change(Change::from_update(old, &new));
        }
        Ok(new)
    }

    /// Audits and publishes a change that the caller stored itself. An empty diff is ignored.
    pub fn record_change(&mut self, change: Change) {
        self.record_change_in(self.company_id, change);
    }

    pub fn record_change_in(&mut self, company_id: Uuid, change: Change) {
        if !change.diff.0.is_empty() {
            self.changes.push((company_id, change));
        }
    }

    /// Publishes `signal` to the company's sockets after the commit, before the change events.
    pub fn publish(&mut self, signal: Signal) {
        self.publish_in(self.company_id, signal);
    }

    pub fn publish_in(&mut self, company_id: Uuid, signal: Signal) {
        self.signals.push((company_id, signal));
    }

    /// Stores `mail` in this transaction; it is sent at least once after the commit.
    pub async fn queue_mail(&mut self, mail: Mail) -> ApiResult<()> {
        mail::insert_queued_mail(&self.transaction, mail, self.state.now()).await?;
        self.has_queued_mail = true;
        Ok(())
    }

    pub async fn commit(mut self) -> ApiResult<()> {
        let changes = std::mem::take(&mut self.changes);
        for (company_id, change) in &changes {
            let event = LiveEvent::Change {
                entity: change.entity,
                entity_id: change.entity_id,
                action: change.action,
            };
            self.publish_in(*company_id, Signal::from_event(change.audience, &event));
        }
        self.insert_audit_entries(changes).await?;
        // axum drops a handler when its client disconnects. The spawned task guarantees that a
        // committed change is also published.
        let task_tracker = self.state.task_tracker.clone();
        let task = task_tracker.spawn(async move {
            self.state.watchdog.abort_on_outage(self.transaction.commit()).await?;
            for (company_id, signal) in self.signals {
                self.state.live.publish(company_id, signal);
            }
            if self.has_queued_mail {
                self.state.mailer.wake_outbox();
            }
            Ok(())
        });
        task.await.map_err(ApiError::internal)?
    }

    async fn insert_audit_entries(&self, changes: Vec<(Uuid, Change)>) -> ApiResult<()> {
        // Read while the row locks are held, so that `at` orders the entries of one record.
        let at = self.state.now();
        let mut entries = Vec::with_capacity(changes.len());
        for (company_id, change) in changes {
            let (parent_entity, parent_id) = change.parent.unzip();
            entries.push(audit_entry::ActiveModel::from(audit_entry::Model {
                id: Uuid::now_v7(),
                company_id,
                user_id: self.user_id,
                entity: change.entity,
                entity_id: change.entity_id,
                label: change.label,
                parent_entity,
                parent_id,
                action: change.action,
                diff: change.diff,
                units: change.units,
                at,
                occurred_at: self.occurred_at.min(at),
                made_offline: self.made_offline,
            }));
        }
        while !entries.is_empty() {
            let batch = entries.split_off(entries.len().saturating_sub(INSERT_BATCH_SIZE));
            audit_entry::Entity::insert_many(batch)
                .exec_without_returning(&self.transaction)
                .await?;
        }
        Ok(())
    }
}
