use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::NaiveDate;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, Order, QueryFilter, QueryTrait, Select};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::routes;
use uuid::Uuid;

use super::requests::{NewPhenologyRecord, PhenologyRecordChanges};
use crate::access::{Access, Member, can};
use crate::entities::audit_entry::{AuditAction, EntityKind};
use crate::entities::vineyard::phenology_record::{
    Column, Entity as PhenologyRecords, Model as PhenologyRecord,
};
use crate::entities::vineyard::plot::Entity as Plots;
use crate::http::{
    ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery, SortKey,
};
use crate::live::{LiveEvent, Signal};
use crate::records::{find_record, lock_record, require_not_deleted, select_in_company};
use crate::state::AppState;
use crate::vineyard::outlook::update_outlook;
use crate::write::{Audited, BeginOutcome, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_phenology_records, create_phenology_record))
        .routes(routes!(get_phenology_record, update_phenology_record, delete_phenology_record))
}

const BY_DATE: SortKey<PhenologyRecords, NaiveDate> = SortKey {
    column: Column::Date,
    order: Order::Desc,
    get_position: |record| (record.date, record.id),
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PhenologyFilter {
    user_id: Option<Uuid>,
    date: Option<NaiveDate>,
    plot_id: Option<Uuid>,
    bbch: Option<i16>,
    /// Inclusive lower bound of `date`.
    from: Option<NaiveDate>,
    /// Inclusive upper bound of `date`.
    to: Option<NaiveDate>,
}

impl PhenologyFilter {
    pub fn build_select(self, company_id: Uuid) -> Select<PhenologyRecords> {
        select_in_company(company_id)
            .filter(Expr::cust("NOT deleted"))
            .apply_if(self.user_id, |select, value| select.filter(Column::UserId.eq(value)))
            .apply_if(self.date, |select, value| select.filter(Column::Date.eq(value)))
            .apply_if(self.plot_id, |select, id| select.filter(Column::PlotId.eq(id)))
            .apply_if(self.bbch, |select, bbch| select.filter(Column::Bbch.eq(bbch)))
            .apply_if(self.from, |select, date| select.filter(Column::Date.gte(date)))
            .apply_if(self.to, |select, date| select.filter(Column::Date.lte(date)))
    }
}

async fn find_phenology_record(
    state: &AppState,
    member: &Member,
    id: Uuid,
) -> ApiResult<PhenologyRecord> {
    find_record::<PhenologyRecords>(&state.database, member.company_id, id).await
}

async fn commit_with_outlook(mut write: Write, plot_id: Uuid) -> ApiResult<()> {
    let plot = lock_record::<Plots>(&write, plot_id).await?;
    update_outlook(&mut write, &plot).await?;
    // A plot embeds its current stage and its risks.
    let event = LiveEvent::Change {
        entity: EntityKind::Plot,
        entity_id: plot.id,
        action: AuditAction::Update,
    };
    write.publish(Signal::from_event(plot.get_audience(), &event));
    write.commit().await
}

/// Lists records by observation date, latest first. `search` covers the note.
#[utoipa::path(get, path = "/phenology", tag = "phenology", params(ListQuery, SearchQuery, PhenologyFilter), responses((status = 200, body = Paginated<PhenologyRecord>)))]
async fn list_phenology_records(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<PhenologyFilter>,
) -> ApiResult<Json<Paginated<PhenologyRecord>>> {
    let select = filter.build_select(access.company_id);
    search.paginate(&state.database, select, BY_DATE, &list).await.map(Json)
}

#[utoipa::path(get, path = "/phenology/{id}", tag = "phenology", responses((status = 200, body = PhenologyRecord)))]
async fn get_phenology_record(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<PhenologyRecord>> {
    require_not_deleted(find_phenology_record(&state, &access, id).await?).map(Json)
}

#[utoipa::path(post, path = "/phenology", tag = "phenology", request_body = NewPhenologyRecord, responses((status = 201, body = PhenologyRecord)))]
async fn create_phenology_record(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    WriteRequest(metadata, body): WriteRequest<NewPhenologyRecord>,
) -> ApiResult<Created<PhenologyRecord>> {
    let record = body.into_record(&access, metadata.occurred_at, state.now());
    let mut write = match Write::begin(&state, &access, metadata, record.id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => {
            return find_phenology_record(&state, &access, id).await.map(Created);
        }
    };
    let record = write.insert(record).await?;
    commit_with_outlook(*write, record.plot_id).await?;
    Ok(Created(record))
}

#[utoipa::path(patch, path = "/phenology/{id}", tag = "phenology", request_body = PhenologyRecordChanges, responses((status = 200, body = PhenologyRecord)))]
async fn update_phenology_record(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<PhenologyRecordChanges>,
) -> ApiResult<Json<PhenologyRecord>> {
    let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? else {
        return find_phenology_record(&state, &access, id).await.map(Json);
    };
    let old = lock_record::<PhenologyRecords>(&write, id).await?;
    let record = write.update(&old, changes.apply_to(old.clone())).await?;
    commit_with_outlook(*write, record.plot_id).await?;
    Ok(Json(record))
}

#[utoipa::path(delete, path = "/phenology/{id}", tag = "phenology", responses((status = 204)))]
async fn delete_phenology_record(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = lock_record::<PhenologyRecords>(&write, id).await?;
        write.update(&old, PhenologyRecord { deleted: true, ..old.clone() }).await?;
        commit_with_outlook(*write, old.plot_id).await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
