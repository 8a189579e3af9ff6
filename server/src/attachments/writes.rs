use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, PaginatorTrait, QueryFilter};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::target::{find_attachment, find_target};
use crate::access::{Access, Member, can};
use crate::comments::{require_author, require_author_or_manager, require_deleter_or_manager};
use crate::database::acquire_advisory_lock;
use crate::entities::messaging::attachment::{
    AttachmentKind, AttachmentTargetType, Column, Entity as Attachments, Model as Attachment,
};
use crate::http::{ApiError, ApiResult, ApiRouter, Created, Path};
use crate::records::{lock_record, select_in_company};
use crate::state::AppState;
use crate::uploads::{FileUpload, ImageSizes, process_image, store_image};
use crate::write::{BeginOutcome, Write, WriteMetadata, WriteRequest};

const IMAGE_SIZES: ImageSizes = ImageSizes { full_edge: 2048, thumbnail_edge: 480 };
/// Per member and target, so that the uploads of others never cause a refusal.
const MAX_ATTACHMENT_COUNT: u64 = 20;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(upload_attachment))
        .routes(routes!(update_attachment, delete_attachment))
}

#[derive(Deserialize, Validate)]
#[serde(rename_all = "camelCase")]
struct NewAttachment {
    id: Option<Uuid>,
    target_type: AttachmentTargetType,
    target_id: Uuid,
    kind: Option<AttachmentKind>,
}

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
#[expect(dead_code, reason = "describes the multipart body in the OpenAPI document")]
struct AttachmentForm {
    id: Option<Uuid>,
    target_type: AttachmentTargetType,
    target_id: Uuid,
    /// Defaults to `photo`. Only a stop takes a `signature`.
    kind: Option<AttachmentKind>,
    /// A JPEG, PNG or WebP image of at most 20 MiB.
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
}

/// Adds an image to a record, without its metadata. A comment takes photos only from its author.
/// A stop takes proofs in every status of its trip, also from a former driver.
#[utoipa::path(post, path = "/attachments", tag = "attachments", request_body(content = AttachmentForm, content_type = "multipart/form-data"), responses((status = 201, body = Attachment)))]
async fn upload_attachment(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
    upload: FileUpload<NewAttachment>,
) -> ApiResult<Created<Attachment>> {
    let NewAttachment { id, target_type, target_id, kind } = upload.fields;
    let target = find_target(&state.database, &access, target_type, target_id).await?;
    if let Some(comment) = &target.comment {
        require_author(&access, comment.membership_id)?;
    }
    let image = process_image(upload.content, IMAGE_SIZES).await?;
    let id = id.unwrap_or_else(Uuid::now_v7);
    let mut write = match Write::begin(&state, &access, upload.metadata, id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => {
            let (attachment, _) = find_attachment(&state.database, &access, id).await?;
            return Ok(Created(attachment));
        }
    };
    let attachment = Attachment {
        id,
        company_id: access.company_id,
        target_type,
        target_id,
        trip_id: target.trip_id,
        kind: kind.unwrap_or(AttachmentKind::Photo),
        membership_id: access.membership_id,
        requires_report: target.is_former_driver,
        storage_key: image.storage_key.clone(),
        width: image.width,
        height: image.height,
        byte_count: image.byte_count,
        at: write.occurred_at,
        deleted: false,
        created_at: state.now(),
    };
    require_capacity(&write, &attachment).await?;
    target.parent.insert_child(&mut write, &attachment).await?;
    store_image(&write, &image).await?;
    write.commit().await?;
    Ok(Created(attachment))
}

async fn require_capacity(write: &Write, attachment: &Attachment) -> ApiResult<()> {
    let target_id = attachment.target_id;
    acquire_advisory_lock(&write.transaction, &format!("attachments:{target_id}")).await?;
    let count = select_in_company::<Attachments>(write.company_id)
        .filter(Column::TargetId.eq(target_id))
        .filter(Column::MembershipId.eq(attachment.membership_id))
        .filter(Expr::cust("NOT deleted"))
        .count(&write.transaction)
        .await?;
    if count >= MAX_ATTACHMENT_COUNT {
        let detail = format!("the member has {MAX_ATTACHMENT_COUNT} attachments on {target_id}");
        return Err(ApiError::conflict("too_many_attachments", detail));
    }
    Ok(())
}

#[derive(Deserialize, Validate, ToSchema)]
struct AttachmentChanges {
    /// `false` restores an attachment that was deleted within the last 30 days.
    deleted: bool,
}

#[utoipa::path(patch, path = "/attachments/{id}", tag = "attachments", request_body = AttachmentChanges, responses((status = 200, body = Attachment)))]
async fn update_attachment(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<AttachmentChanges>,
) -> ApiResult<Json<Attachment>> {
    set_deleted(&state, &access, metadata, id, changes.deleted).await.map(Json)
}

/// Deletes the caller's own attachment. Admins and managers may delete any attachment.
#[utoipa::path(delete, path = "/attachments/{id}", tag = "attachments", responses((status = 204)))]
async fn delete_attachment(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    set_deleted(&state, &access, metadata, id, true).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn set_deleted(
    state: &AppState,
    member: &Member,
    metadata: WriteMetadata,
    id: Uuid,
    deleted: bool,
) -> ApiResult<Attachment> {
    let (stored, target) = find_attachment(&state.database, member, id).await?;
    require_author_or_manager(member, stored.membership_id)?;
    let BeginOutcome::New(mut write) = Write::begin(state, member, metadata, id).await? else {
        return Ok(find_attachment(&state.database, member, id).await?.0);
    };
    let old = lock_record::<Attachments>(&write, id).await?;
    if old.deleted && !deleted {
        require_deleter_or_manager(&write, member, id).await?;
        require_capacity(&write, &old).await?;
    }
    let attachment = Attachment { deleted, ..old.clone() };
    target.parent.update_child(&mut write, &old, &attachment).await?;
    write.commit().await?;
    Ok(attachment)
}
