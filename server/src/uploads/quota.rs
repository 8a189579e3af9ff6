//! The limit on a company's stored images. A deleted image counts until its files are erased.

use sea_orm::ConnectionTrait;
use serde_json::json;

use crate::database::{acquire_advisory_lock, build_statement};
use crate::http::{ApiError, ApiResult};
use crate::write::Write;

const EXCEEDS_QUOTA_SQL: &str = "
    SELECT FROM (
        SELECT byte_count FROM attachments WHERE company_id = $1
        UNION ALL
        SELECT byte_count FROM site_images WHERE company_id = $1
    ) AS images
    HAVING sum(byte_count) > $2";

/// Fails with 409 when the company's images, with those that `write` inserted, exceed the quota.
pub async fn require_storage_quota(write: &Write) -> ApiResult<()> {
    let quota_bytes = write.state.config.storage_quota_bytes;
    acquire_advisory_lock(&write.transaction, &format!("storage:{}", write.company_id)).await?;
    let statement =
        build_statement(EXCEEDS_QUOTA_SQL, [write.company_id.into(), quota_bytes.into()]);
    if write.transaction.query_one_raw(statement).await?.is_some() {
        let detail = format!("the company's images would exceed the quota of {quota_bytes} bytes");
        return Err(ApiError::conflict("storage_quota_exceeded", detail)
            .with_extensions(&json!({"quotaBytes": quota_bytes})));
    }
    Ok(())
}
