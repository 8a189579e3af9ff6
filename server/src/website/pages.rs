//! The working copies of pages. No edit here changes what the public reads, except a deletion.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::{ColumnTrait, EntityTrait, Order, QueryFilter, QueryTrait};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::AUDIENCE;
use super::page_requests::{NewPage, PageChanges};
use super::publishing::save_working_copy;
use super::settings::build_site_url;
use crate::access::{Access, can};
use crate::entities::audit_entry::EntityKind;
use crate::entities::website::page::{Column, Entity as Pages, Model as PageFields, PageStatus};
use crate::entities::website::site;
use crate::http::{
    ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery, SortKey,
    paginate, require_unchanged_status,
};
use crate::live::Audience;
use crate::records::{find_record, lock_record, require_not_deleted, select_in_company};
use crate::state::AppState;
use crate::time::Timestamp;
use crate::write::{Audited, BeginOutcome, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_pages, create_page)).routes(routes!(
        get_page,
        update_page,
        delete_page
    ))
}

impl Audited for PageFields {
    const ENTITY: EntityKind = EntityKind::Page;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.title.clone()
    }

    fn get_audience(&self) -> Audience {
        AUDIENCE
    }

    fn is_soft_deleted(&self) -> bool {
        self.deleted
    }
}

/// A page with its derived fields, which are not audited.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page {
    #[serde(flatten)]
    fields: PageFields,
    /// True when the page is published and differs from its public version.
    has_unpublished_changes: bool,
    /// Null unless the page is published.
    #[schema(required)]
    public_url: Option<String>,
    /// When the working copy was last edited.
    updated_at: Timestamp,
}

impl Page {
    fn new(fields: PageFields, site_url: Option<&str>) -> Self {
        Self {
            has_unpublished_changes: fields.has_unpublished_changes,
            public_url: site_url
                .zip(fields.published_slug.as_ref())
                .map(|(site_url, slug)| format!("{site_url}/{slug}")),
            updated_at: fields.updated_at,
            fields,
        }
    }
}

async fn find_site_url(state: &AppState, company_id: Uuid) -> ApiResult<Option<String>> {
    let site = site::Entity::find_by_id(company_id).one(&state.database).await?;
    Ok(site.map(|site| build_site_url(&state.config, &site.slug)))
}

pub async fn build_page(state: &AppState, fields: PageFields) -> ApiResult<Page> {
    let site_url = match fields.status {
        PageStatus::Published => find_site_url(state, fields.company_id).await?,
        PageStatus::Draft => None,
    };
    Ok(Page::new(fields, site_url.as_deref()))
}

/// Returns the page even when it is deleted.
pub async fn load_page(state: &AppState, company_id: Uuid, id: Uuid) -> ApiResult<Page> {
    build_page(state, find_record::<Pages>(&state.database, company_id, id).await?).await
}

const BY_TITLE: SortKey<Pages, String> = SortKey {
    column: Column::Title,
    order: Order::Asc,
    get_position: |page| (page.title.clone(), page.id),
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct PageFilter {
    status: Option<PageStatus>,
    title: Option<String>,
    slug: Option<String>,
    has_unpublished_changes: Option<bool>,
    /// `true` lists the deleted pages instead of the current ones.
    #[serde(default)]
    deleted: bool,
}

/// Lists pages by title. `search` covers title, slug, description and body.
#[utoipa::path(get, path = "/pages", tag = "website", params(ListQuery, SearchQuery, PageFilter), responses((status = 200, body = Paginated<Page>)))]
async fn list_pages(
    State(state): State<AppState>,
    access: Access<can::ManageWebsite>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<PageFilter>,
) -> ApiResult<Json<Paginated<Page>>> {
    let select = select_in_company::<Pages>(access.company_id)
        .filter(Column::Deleted.eq(filter.deleted))
        .apply_if(filter.status, |select, status| select.filter(Column::Status.eq(status)))
        .apply_if(filter.title, |select, title| select.filter(Column::Title.eq(title)))
        .apply_if(filter.slug, |select, slug| select.filter(Column::Slug.eq(slug)))
        .apply_if(filter.has_unpublished_changes, |select, expected| {
            select.filter(Column::HasUnpublishedChanges.eq(expected))
        });
    let pages = paginate(&state.database, search.apply(select)?, BY_TITLE, &list).await?;
    let site_url = find_site_url(&state, access.company_id).await?;
    Ok(Json(pages.map_items(|fields| Page::new(fields, site_url.as_deref()))))
}

#[utoipa::path(get, path = "/pages/{id}", tag = "website", responses((status = 200, body = Page)))]
async fn get_page(
    State(state): State<AppState>,
    access: Access<can::ManageWebsite>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page>> {
    let page = find_record::<Pages>(&state.database, access.company_id, id).await?;
    build_page(&state, require_not_deleted(page)?).await.map(Json)
}

#[utoipa::path(post, path = "/pages", tag = "website", request_body = NewPage, responses((status = 201, body = Page)))]
async fn create_page(
    State(state): State<AppState>,
    access: Access<can::ManageWebsite>,
    WriteRequest(metadata, body): WriteRequest<NewPage>,
) -> ApiResult<Created<Page>> {
    let page = body.into_page(access.company_id, state.now());
    let mut write = match Write::begin(&state, &access, metadata, page.id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => {
            return load_page(&state, access.company_id, id).await.map(Created);
        }
    };
    let page = write.insert(page).await?;
    write.commit().await?;
    build_page(&state, page).await.map(Created)
}

/// Changes the working copy. An edit of a deleted page is stored, and does not restore it.
#[utoipa::path(patch, path = "/pages/{id}", tag = "website", request_body = PageChanges, responses((status = 200, body = Page)))]
async fn update_page(
    State(state): State<AppState>,
    access: Access<can::ManageWebsite>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<PageChanges>,
) -> ApiResult<Json<Page>> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = lock_record::<Pages>(&write, id).await?;
        require_unchanged_status(changes.status, old.status, "/publish or /unpublish")?;
        save_working_copy(&mut write, &old, changes.apply_to(old.clone())).await?;
        write.commit().await?;
    }
    load_page(&state, access.company_id, id).await.map(Json)
}

/// Soft-deletes a page, unpublishes it and frees its slug.
#[utoipa::path(delete, path = "/pages/{id}", tag = "website", responses((status = 204)))]
async fn delete_page(
    State(state): State<AppState>,
    access: Access<can::ManageWebsite>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = lock_record::<Pages>(&write, id).await?;
        save_working_copy(&mut write, &old, PageFields { deleted: true, ..old.clone() }).await?;
        write.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
