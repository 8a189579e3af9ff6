use axum::body::Bytes;
use tokio::sync::Semaphore;
use tokio::task::spawn_blocking;

use super::draft::Draft;
use super::options::ImportOptions;
use super::read_error::map_parser_error;
use super::resources::Importer;
use super::result::{ImportResult, ImportRowStatus};
use crate::access::Member;
use crate::database::acquire_advisory_lock;
use crate::http::{ApiError, ApiResult};
use crate::state::AppState;
use crate::write::{BeginOutcome, Write, WriteMetadata};

/// Bounds the memory, threads and connections that imports use. Further requests wait.
static IMPORT_PERMITS: Semaphore = Semaphore::const_new(2);

pub struct ImportRequest {
    pub state: AppState,
    pub member: Member,
    pub options: ImportOptions,
    pub content: Bytes,
}

impl ImportRequest {
    pub async fn run<I: Importer>(self, metadata: WriteMetadata) -> ApiResult<ImportResult> {
        self.member.require_permission(I::PERMISSION)?;
        let permit = IMPORT_PERMITS.acquire().await.map_err(ApiError::internal)?;
        let importer = I::load(&self.state, &self.member).await?;
        // The task owns the permit, because it keeps running when the client disconnects.
        let task = spawn_blocking(move || (Draft::from_request(&self, &importer), self, permit));
        // The parsers of binary formats panic on some damaged files.
        let (draft, request, _permit) =
            task.await.map_err(|_| map_parser_error("parsing failed"))?;
        if request.options.dry_run {
            request.preview_draft(draft?).await
        } else {
            request.store_draft(draft?, metadata).await
        }
    }

    async fn preview_draft<I: Importer>(&self, draft: Draft<I>) -> ApiResult<ImportResult> {
        let write = Write::begin_as(&self.state, self.member.company_id, None).await?;
        let (result, _) = self.remove_duplicates(&write, draft).await?;
        write.transaction.rollback().await?;
        Ok(result)
    }

    async fn store_draft<I: Importer>(
        &self,
        draft: Draft<I>,
        metadata: WriteMetadata,
    ) -> ApiResult<ImportResult> {
        let company_id = self.member.company_id;
        let BeginOutcome::New(mut write) =
            Write::begin(&self.state, &self.member, metadata, company_id).await?
        else {
            let statuses = vec![ImportRowStatus::Existing; draft.records.len()];
            return Ok(draft.apply_statuses(&statuses).0);
        };
        // Two concurrent imports of one file would each find no duplicates.
        acquire_advisory_lock(&write.transaction, &format!("import:{company_id}")).await?;
        let (result, records) = self.remove_duplicates(&write, draft).await?;
        let result = result.require_importable(self.options.skip_invalid_rows)?;
        I::store_records(&mut write, &records).await?;
        write.commit().await?;
        Ok(result)
    }

    async fn remove_duplicates<I: Importer>(
        &self,
        write: &Write,
        mut draft: Draft<I>,
    ) -> ApiResult<(ImportResult, Vec<I::Record>)> {
        let statuses = I::classify_records(write, &self.member, &mut draft.records).await?;
        spawn_blocking(move || draft.apply_statuses(&statuses)).await.map_err(ApiError::internal)
    }
}
