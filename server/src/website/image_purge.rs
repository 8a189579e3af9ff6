use sea_orm::ConnectionTrait;

use crate::database::build_statement;
use crate::http::ApiResult;
use crate::state::AppState;
use crate::uploads::{DELETED_IMAGE_RETENTION, delete_image};

const PURGE_SQL: &str = "
    DELETE FROM site_images AS images
    WHERE deleted_at < $1
      AND NOT EXISTS (SELECT FROM sites
                      WHERE company_id = images.company_id AND logo_image_id = images.id)
      AND NOT EXISTS (SELECT FROM page_versions
                      WHERE company_id = images.company_id AND images.id = ANY (image_ids))
      AND NOT EXISTS (SELECT FROM pages
                      WHERE company_id = images.company_id
                        AND (cover_image_id = images.id OR strpos(body_md, images.id::text) > 0))
    RETURNING storage_key";

/// Erases the deleted images that no restorable page or version shows.
pub async fn purge_deleted_images(state: AppState) -> ApiResult<()> {
    let statement = build_statement(PURGE_SQL, [(state.now() - DELETED_IMAGE_RETENTION).into()]);
    for row in state.database.query_all_raw(statement).await? {
        let storage_key: String = row.try_get_by_index(0)?;
        delete_image(&state.config, &storage_key).await;
    }
    Ok(())
}
