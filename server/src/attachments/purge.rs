use sea_orm::EntityTrait;

use crate::database::build_statement;
use crate::entities::messaging::attachment::Entity as Attachments;
use crate::http::ApiResult;
use crate::state::AppState;
use crate::uploads::{DELETED_IMAGE_RETENTION, delete_image};
use crate::write::{Change, Write};

/// The audit log has the time of each deletion. The proofs of a removed stop are kept, because a
/// stop report can restore that stop at any time.
const PURGE_SQL: &str = "
    WITH deleted_records (company_id, entity, id) AS (
        SELECT company_id, 'attachment', id FROM attachments WHERE deleted
        UNION ALL SELECT company_id, 'comment', id FROM comments WHERE deleted
        UNION ALL SELECT company_id, 'phenology', id FROM phenology_records WHERE deleted
        UNION ALL SELECT company_id, 'task', id FROM tasks WHERE deleted
    ), expired AS MATERIALIZED (
        SELECT entity, id FROM deleted_records WHERE NOT EXISTS (
            SELECT FROM audit_entries
            WHERE company_id = deleted_records.company_id AND entity_id = deleted_records.id AND at >= $1)
    )
    DELETE FROM attachments
    WHERE (deleted AND id IN (SELECT id FROM expired WHERE entity = 'attachment'))
       OR (created_at < $1 AND (target_type, target_id) IN (SELECT entity, id FROM expired))
    RETURNING *";

/// Erases the attachments that were deleted, alone or with their target, before the retention period.
pub async fn purge_deleted_attachments(state: AppState) -> ApiResult<()> {
    let mut write = Write::begin_without_company(&state, None).await?;
    let statement = build_statement(PURGE_SQL, [(state.now() - DELETED_IMAGE_RETENTION).into()]);
    let attachments = Attachments::find().from_raw_sql(statement).all(&write.transaction).await?;
    // The deletion of the other attachments is audited already.
    for attachment in attachments.iter().filter(|attachment| !attachment.deleted) {
        write.record_change_in(attachment.company_id, Change::from_delete(attachment));
    }
    write.commit().await?;
    for attachment in &attachments {
        delete_image(&state.config, &attachment.storage_key).await;
    }
    Ok(())
}
