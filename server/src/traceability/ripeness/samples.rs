use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::NaiveDate;
use sea_orm::{ConnectionTrait, Order, QueryOrder};
use utoipa_axum::routes;
use uuid::Uuid;

use super::requests::{NewSample, SampleChanges};
use super::{convert_sugar, load_sugar_unit};
use crate::access::{Access, Member, can};
use crate::entities::traceability::sample::{Column, Entity as Samples, Model as Sample};
use crate::entities::traceability::sugar_settings::SugarUnit;
use crate::entities::vineyard::plot::Model as Plot;
use crate::http::{
    ApiResult, ApiRouter, Created, ListQuery, Paginated, Path, Query, SearchQuery, SortKey,
};
use crate::records::{find_record, lock_record, require_not_deleted};
use crate::state::AppState;
use crate::traceability::plot_records::PlotRecordFilter;
use crate::vineyard::season::DateRange;
use crate::write::{BeginOutcome, Write, WriteMetadata, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_samples, create_sample)).routes(routes!(
        get_sample,
        update_sample,
        delete_sample
    ))
}

const BY_DATE: SortKey<Samples, NaiveDate> = SortKey {
    column: Column::Date,
    order: Order::Desc,
    get_position: |sample| (sample.date, sample.id),
};

fn convert_sample(sample: Sample, sugar_unit: SugarUnit) -> Sample {
    Sample {
        sugar: convert_sugar(sample.sugar, sample.sugar_unit, sugar_unit),
        sugar_unit,
        ..sample
    }
}

/// Returns the plot's samples within `range`, the earliest first, with sugar in `sugar_unit`.
pub async fn load_samples(
    database: &impl ConnectionTrait,
    plot: &Plot,
    range: DateRange,
    sugar_unit: SugarUnit,
) -> ApiResult<Vec<Sample>> {
    let samples =
        PlotRecordFilter { plot_id: Some(plot.id), from: Some(range.start), to: Some(range.end) }
            .select_records::<Samples>(plot.company_id)
            .order_by_asc(Column::Date)
            .order_by_asc(Column::CreatedAt)
            .all(database)
            .await?;
    Ok(samples.into_iter().map(|sample| convert_sample(sample, sugar_unit)).collect())
}

async fn find_sample(state: &AppState, member: &Member, id: Uuid) -> ApiResult<Sample> {
    let sample = find_record::<Samples>(&state.database, member.company_id, id).await?;
    Ok(convert_sample(sample, load_sugar_unit(&state.database, member.company_id).await?))
}

/// Lists ripeness samples, the latest first. `search` covers the note.
#[utoipa::path(get, path = "/samples", tag = "samples", params(ListQuery, SearchQuery, PlotRecordFilter), responses((status = 200, body = Paginated<Sample>)))]
async fn list_samples(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<PlotRecordFilter>,
) -> ApiResult<Json<Paginated<Sample>>> {
    let select = filter.select_records(access.company_id);
    let page = search.paginate(&state.database, select, BY_DATE, &list).await?;
    let sugar_unit = load_sugar_unit(&state.database, access.company_id).await?;
    Ok(Json(page.map_items(|sample| convert_sample(sample, sugar_unit))))
}

#[utoipa::path(get, path = "/samples/{id}", tag = "samples", responses((status = 200, body = Sample)))]
async fn get_sample(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Sample>> {
    require_not_deleted(find_sample(&state, &access, id).await?).map(Json)
}

#[utoipa::path(post, path = "/samples", tag = "samples", request_body = NewSample, responses((status = 201, body = Sample)))]
async fn create_sample(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    WriteRequest(metadata, body): WriteRequest<NewSample>,
) -> ApiResult<Created<Sample>> {
    let id = body.id.unwrap_or_else(Uuid::now_v7);
    let mut write = match Write::begin(&state, &access, metadata, id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => return find_sample(&state, &access, id).await.map(Created),
    };
    let sample = body.into_sample(&write, &access, id).await?;
    write.insert(sample).await?;
    write.commit().await?;
    find_sample(&state, &access, id).await.map(Created)
}

#[utoipa::path(patch, path = "/samples/{id}", tag = "samples", request_body = SampleChanges, responses((status = 200, body = Sample)))]
async fn update_sample(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    WriteRequest(metadata, changes): WriteRequest<SampleChanges>,
) -> ApiResult<Json<Sample>> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = lock_record::<Samples>(&write, id).await?;
        let sample = changes.apply_to(&write, old.clone()).await?;
        write.update(&old, sample).await?;
        write.commit().await?;
    }
    find_sample(&state, &access, id).await.map(Json)
}

#[utoipa::path(delete, path = "/samples/{id}", tag = "samples", responses((status = 204)))]
async fn delete_sample(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
    Path(id): Path<Uuid>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    if let BeginOutcome::New(mut write) = Write::begin(&state, &access, metadata, id).await? {
        let old = lock_record::<Samples>(&write, id).await?;
        write.update(&old, Sample { deleted: true, ..old.clone() }).await?;
        write.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
