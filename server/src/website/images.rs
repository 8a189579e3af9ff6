//! The company's image library. These routes need a session; `public` serves the published images.

use axum::Json;
use axum::extract::State;
use axum::http::{HeaderMap, StatusCode};
use axum::response::Response;
use sea_orm::{ColumnTrait, ConnectionTrait, Order, QueryFilter};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::AUDIENCE;
use crate::access::{Access, can};
use crate::database::build_statement;
use crate::entities::audit_entry::EntityKind;
use crate::entities::website::site_image::{
    Column, Entity as SiteImages, Model as SiteImageFields,
};
use crate::http::{
    ApiError, ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SortKey, paginate,
};
use crate::live::Audience;
use crate::records::{find_record, lock_record, select_in_company};
use crate::state::AppState;
use crate::time::Timestamp;
use crate::uploads::{
    BinaryFile, CacheScope, FileUpload, ImageQuery, ImageSizes, process_image, serve_image,
    store_image,
};
use crate::write::{Audited, BeginOutcome, Write, WriteMetadata};

/// The thumbnail is large enough to fill the width of a phone.
pub const IMAGE_SIZES: ImageSizes = ImageSizes { full_edge: 2048, thumbnail_edge: 960 };

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_site_images, upload_site_image))
        .routes(routes!(delete_site_image))
        .routes(routes!(download_site_image))
}

impl Audited for SiteImageFields {
    const ENTITY: EntityKind = EntityKind::SiteImage;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.name.clone()
    }

    fn get_audience(&self) -> Audience {
        AUDIENCE
    }

    fn is_soft_deleted(&self) -> bool {
        self.deleted_at.is_some()
    }
}

#[derive(Serialize, ToSchema)]
struct SiteImage {
    #[serde(flatten)]
    fields: SiteImageFields,
    /// The API path of the file, and the image's source in Markdown.
    path: String,
}

impl From<SiteImageFields> for SiteImage {
    fn from(fields: SiteImageFields) -> Self {
        Self { path: build_image_path(fields.id), fields }
    }
}

fn build_image_path(id: Uuid) -> String {
    format!("/site-images/{id}/file")
}

/// Accepts only the exact output of `build_image_path`, so that a text search finds every use.
pub fn parse_image_path(path: &str) -> Option<Uuid> {
    path.split('/').nth(2)?.parse().ok().filter(|id| build_image_path(*id) == path)
}

#[derive(Deserialize, Validate, ToSchema)]
struct NewSiteImage {
    id: Option<Uuid>,
}

#[derive(ToSchema)]
#[expect(dead_code, reason = "describes the multipart body in the OpenAPI document")]
struct SiteImageForm {
    id: Option<Uuid>,
    /// A JPEG, PNG or WebP image of at most 20 MiB.
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
}

const NEWEST_FIRST: SortKey<SiteImages, Timestamp> = SortKey {
    column: Column::CreatedAt,
    order: Order::Desc,
    get_position: |image| (image.created_at, image.id),
};

/// Lists the image library, newest first.
#[utoipa::path(get, path = "/site-images", tag = "website", params(ListQuery), responses((status = 200, body = Paginated<SiteImage>)))]
async fn list_site_images(
    State(state): State<AppState>,
    access: Access<can::ManageWebsite>,
    Query(list): Query<ListQuery>,
) -> ApiResult<Json<Paginated<SiteImage>>> {
    let select = select_in_company(access.company_id).filter(Column::DeletedAt.is_null());
    let images = paginate(&state.database, select, NEWEST_FIRST, &list).await?;
    Ok(Json(images.map_items(SiteImage::from)))
}

/// Adds an image to the library. It stays private until a published page shows it.
#[utoipa::path(post, path = "/site-images", tag = "website", request_body(content = SiteImageForm, content_type = "multipart/form-data"), responses((status = 201, body = SiteImage)))]
async fn upload_site_image(
    State(state): State<AppState>,
    access: Access<can::ManageWebsite>,
    upload: FileUpload<NewSiteImage>,
) -> ApiResult<Created<SiteImage>> {
    let processed = process_image(upload.content, IMAGE_SIZES).await?;
    let id = upload.fields.id.unwrap_or_else(Uuid::now_v7);
    let mut write = match Write::begin(&state, &access, upload.metadata, id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => {
            let image = find_record::<SiteImages>(&state.database, access.company_id, id).await?;
            return Ok(Created(image.into()));
        }
    };
    let image = SiteImageFields {
        id,
        company_id: access.company_id,
        name: upload.file_name,
        storage_key: processed.storage_key.clone(),
        width: processed.width,
        height: processed.height,
        byte_count: processed.byte_count,
        deleted_at: None,
        created_at: state.now(),
    };
    let image = write.insert(image).await?;
    store_image(&write, &processed).await?;
    write.commit().await?;
    Ok(Created(image.into()))
}

/// Returns the file, also of a deleted image that an earlier page version shows.
#[utoipa::path(get, path = "/site-images/{id}/file", tag = "website", params(ImageQuery), responses((status = 200, content_type = "image/*", body = inline(BinaryFile))))]
async fn download_site_image(
    State(state): State<AppState>,
    access: Access<can::ManageWebsite>,
    Path(id): Path<Uuid>,
    Query(query): Query<ImageQuery>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let image = find_record::<SiteImages>(&state.database, access.company_id, id).await?;
    let variant = query.get_variant();
    serve_image(&state.config, &headers, &image.storage_key, variant, CacheScope::Private).await
}

const CURRENT_USES_SQL: &str = "
    SELECT 1 FROM sites WHERE company_id = $1 AND logo_image_id = $2
    UNION ALL
    SELECT 1 FROM pages
    LEFT JOIN page_versions ON page_id = pages.id AND number = published_version
    WHERE pages.company_id = $1 AND NOT deleted
      AND (pages.cover_image_id = $2 OR strpos(pages.body_md, $2::text) > 0 OR $2 = ANY (image_ids))
    LIMIT 1";

/// Removes an image from the library. Fails with 409 while it is the logo or a page shows it.
#[utoipa::path(delete, path = "/site-images/{id}", tag = "website", responses((status = 204)))]
async fn delete_site_image(
    State(state): State<AppState>,
    access: Access<can::ManageWebsite>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = lock_record::<SiteImages>(&write, id).await?;
        let uses = build_statement(CURRENT_USES_SQL, [access.company_id.into(), id.into()]);
        if write.transaction.query_one_raw(uses).await?.is_some() {
            let detail = format!("image {id} is the logo or is used by a page");
            return Err(ApiError::conflict("image_in_use", detail));
        }
        let deleted_at = old.deleted_at.or(Some(state.now()));
        write.update(&old, SiteImageFields { deleted_at, ..old.clone() }).await?;
        write.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
