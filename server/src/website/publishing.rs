//! Publication state and version history of a page.

use axum::Json;
use axum::extract::State;
use sea_orm::{ColumnTrait, EntityTrait, IntoActiveModel, Order, QueryFilter, QueryOrder, Select};
use utoipa_axum::routes;
use uuid::Uuid;

use super::markdown::list_image_ids;
use super::pages::{Page, load_page};
use super::settings::reserve_site;
use crate::access::{Access, Member, can};
use crate::companies::load_user_name;
use crate::entities::website::page::{Entity as Pages, Model as PageFields, PageStatus};
use crate::entities::website::page_version::{
    Column, Entity as PageVersions, Model as PageVersion,
};
use crate::http::{
    ApiError, ApiResult, ApiRouter, ListQuery, Paginated, Path, Query, SortKey, paginate,
};
use crate::records::{find_record, lock_record, require_not_deleted, select_in_company};
use crate::state::AppState;
use crate::write::{BeginOutcome, Write, WriteMetadata};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(publish_page))
        .routes(routes!(unpublish_page))
        .routes(routes!(list_page_versions))
        .routes(routes!(restore_page_version))
}

/// Makes a snapshot of the working copy public. Without changes to publish, it has no effect.
#[utoipa::path(post, path = "/pages/{id}/publish", tag = "website", responses((status = 200, body = Page)))]
async fn publish_page(
    State(state): State<AppState>,
    access: Access<can::ManageWebsite>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<Json<Page>> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        reserve_site(&mut write, &access).await?;
        let old = require_not_deleted(lock_record::<Pages>(&write, id).await?)?;
        if old.status == PageStatus::Draft || old.has_unpublished_changes {
            let version = match find_identical_latest_version(&write, &old).await? {
                Some(version) => version,
                None => insert_version(&write, &access, &old).await?,
            };
            let published = PageFields {
                status: PageStatus::Published,
                published_at: Some(state.now()),
                published_version: Some(version.number),
                published_slug: Some(version.slug),
                has_unpublished_changes: false,
                ..old.clone()
            };
            write.update(&old, published).await?;
        }
        write.commit().await?;
    }
    load_page(&state, access.company_id, id).await.map(Json)
}

/// Takes the page off the public site. Its versions remain.
#[utoipa::path(post, path = "/pages/{id}/unpublish", tag = "website", responses((status = 200, body = Page)))]
async fn unpublish_page(
    State(state): State<AppState>,
    access: Access<can::ManageWebsite>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<Json<Page>> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = require_not_deleted(lock_record::<Pages>(&write, id).await?)?;
        write.update(&old, convert_to_draft(old.clone())).await?;
        write.commit().await?;
    }
    load_page(&state, access.company_id, id).await.map(Json)
}

const NEWEST_FIRST: SortKey<PageVersions, i32> = SortKey {
    column: Column::Number,
    order: Order::Desc,
    get_position: |version| (version.number, version.id),
};

/// Lists the versions of a page, newest first.
#[utoipa::path(get, path = "/pages/{id}/versions", tag = "website", params(ListQuery), responses((status = 200, body = Paginated<PageVersion>)))]
async fn list_page_versions(
    State(state): State<AppState>,
    access: Access<can::ManageWebsite>,
    Path(id): Path<Uuid>,
    Query(list): Query<ListQuery>,
) -> ApiResult<Json<Paginated<PageVersion>>> {
    let page = find_record::<Pages>(&state.database, access.company_id, id).await?;
    let select = select_versions(&require_not_deleted(page)?);
    paginate(&state.database, select, NEWEST_FIRST, &list).await.map(Json)
}

/// Copies a version into the working copy, without publishing it. The page keeps its slug.
#[utoipa::path(post, path = "/pages/{id}/versions/{number}/restore", tag = "website", params(("id" = Uuid, Path), ("number" = i32, Path)), responses((status = 200, body = Page)))]
async fn restore_page_version(
    State(state): State<AppState>,
    access: Access<can::ManageWebsite>,
    Path((id, number)): Path<(Uuid, i32)>,
    metadata: WriteMetadata,
) -> ApiResult<Json<Page>> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = require_not_deleted(lock_record::<Pages>(&write, id).await?)?;
        let PageVersion { title, description, cover_image_id, body_md, .. } = select_versions(&old)
            .filter(Column::Number.eq(number))
            .one(&write.transaction)
            .await?
            .ok_or_else(|| ApiError::not_found("page version", number))?;
        let restored = PageFields { title, description, cover_image_id, body_md, ..old.clone() };
        save_working_copy(&mut write, &old, restored).await?;
        write.commit().await?;
    }
    load_page(&state, access.company_id, id).await.map(Json)
}

/// Stores an edit of the locked page `old`, with the publication state that follows from it.
pub async fn save_working_copy(
    write: &mut Write,
    old: &PageFields,
    mut new: PageFields,
) -> ApiResult<()> {
    if new == *old {
        return Ok(());
    }
    new.updated_at = write.occurred_at.max(old.updated_at);
    if new.deleted {
        new = convert_to_draft(new);
    } else if new.status == PageStatus::Published {
        // The published version is always the latest one.
        new.has_unpublished_changes = find_identical_latest_version(write, &new).await?.is_none();
    }
    write.update(old, new).await?;
    Ok(())
}

fn convert_to_draft(page: PageFields) -> PageFields {
    PageFields {
        status: PageStatus::Draft,
        published_at: None,
        published_version: None,
        published_slug: None,
        has_unpublished_changes: false,
        ..page
    }
}

fn select_versions(page: &PageFields) -> Select<PageVersions> {
    select_in_company(page.company_id).filter(Column::PageId.eq(page.id))
}

async fn find_latest_version(write: &Write, page: &PageFields) -> ApiResult<Option<PageVersion>> {
    Ok(select_versions(page).order_by_desc(Column::Number).one(&write.transaction).await?)
}

async fn find_identical_latest_version(
    write: &Write,
    page: &PageFields,
) -> ApiResult<Option<PageVersion>> {
    Ok(find_latest_version(write, page).await?.filter(|version| {
        version.title == page.title
            && version.slug == page.slug
            && version.description == page.description
            && version.cover_image_id == page.cover_image_id
            && version.body_md == page.body_md
    }))
}

/// The page's audit entry covers this insert, as the change of `publishedVersion`.
async fn insert_version(
    write: &Write,
    member: &Member,
    page: &PageFields,
) -> ApiResult<PageVersion> {
    let latest_version = find_latest_version(write, page).await?;
    let version = PageVersion {
        id: Uuid::now_v7(),
        company_id: page.company_id,
        page_id: page.id,
        number: latest_version.map_or(1, |version| version.number + 1),
        title: page.title.clone(),
        slug: page.slug.clone(),
        description: page.description.clone(),
        cover_image_id: page.cover_image_id,
        body_md: page.body_md.clone(),
        image_ids: list_image_ids(&page.body_md).into_iter().chain(page.cover_image_id).collect(),
        publisher_name: load_user_name(write, member).await?,
        published_at: write.state.now(),
    };
    PageVersions::insert(version.clone().into_active_model())
        .exec_without_returning(&write.transaction)
        .await?;
    Ok(version)
}
