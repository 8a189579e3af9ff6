use axum::Json;
use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::render_qr_code;
use crate::access::{Access, Member, Permission, can};
use crate::entities::traceability::lot::{self, OriginFact, OriginFacts};
use crate::http::{ApiError, ApiResult, ApiRouter, Path};
use crate::records::{lock_record, require_not_deleted};
use crate::state::AppState;
use crate::traceability::lots::{Lot, find_lot, find_undeleted_lot};
use crate::website::settings::reserve_site;
use crate::write::{BeginOutcome, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(publish_lot))
        .routes(routes!(unpublish_lot))
        .routes(routes!(get_lot_qr_code))
}

#[derive(Deserialize, Validate, ToSchema)]
struct LotPublication {
    /// At least one. The lot's code is always shown.
    #[validate(length(min = 1, max = 50))]
    facts: Vec<OriginFact>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LotQrCode {
    /// The address that the code holds.
    url: String,
    /// An SVG document. It is also public at `<url>/qr-code.svg`.
    svg: String,
}

/// Publishes the lot's origin page, or changes its facts. The page shows their current values.
#[utoipa::path(post, path = "/lots/{id}/publish", tag = "lots", request_body = LotPublication, responses((status = 200, body = Lot)))]
async fn publish_lot(
    State(state): State<AppState>,
    access: Access<can::ManageVineyard>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, body): WriteRequest<LotPublication>,
) -> ApiResult<Json<Lot>> {
    let facts = OriginFacts(body.facts.into_iter().collect());
    store_published_facts(&state, &access, metadata, id, Some(facts)).await.map(Json)
}

#[utoipa::path(post, path = "/lots/{id}/unpublish", tag = "lots", responses((status = 200, body = Lot)))]
async fn unpublish_lot(
    State(state): State<AppState>,
    access: Access<can::ManageVineyard>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<Json<Lot>> {
    store_published_facts(&state, &access, metadata, id, None).await.map(Json)
}

async fn store_published_facts(
    state: &AppState,
    member: &Member,
    metadata: WriteMetadata,
    id: Uuid,
    published_facts: Option<OriginFacts>,
) -> ApiResult<Lot> {
    member.require_permission(Permission::ManageWebsite)?;
    if let BeginOutcome::New(mut write) = Write::begin(state, member, metadata, id).await? {
        if published_facts.is_some() {
            reserve_site(&mut write, member).await?;
        }
        let old = require_not_deleted(lock_record::<lot::Entity>(&write, id).await?)?;
        write.update(&old, lot::Model { published_facts, ..old.clone() }).await?;
        write.commit().await?;
    }
    find_lot(state, member, id).await
}

/// Returns the QR code of a published origin page.
#[utoipa::path(get, path = "/lots/{id}/qr-code", tag = "lots", responses((status = 200, body = LotQrCode)))]
async fn get_lot_qr_code(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<LotQrCode>> {
    let url = find_undeleted_lot(&state, &access, id).await?.public_url.ok_or_else(|| {
        ApiError::conflict("lot_not_published", format!("lot {id} has no public origin page"))
    })?;
    Ok(Json(LotQrCode { svg: render_qr_code(&url)?, url }))
}
