use axum::Json;
use axum::extract::State;
use axum::http::HeaderMap;
use axum::response::Response;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, Order, QueryFilter, Select};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::routes;
use uuid::Uuid;

use super::IS_LISTED_SQL;
use super::target::{find_attachment, find_target};
use crate::access::{Access, Member, Permission, can};
use crate::comments::Parent;
use crate::entities::messaging::attachment::{
    AttachmentTargetType, Column, Entity as Attachments, Model as Attachment,
};
use crate::entities::transport::{stop_report, trip};
use crate::http::{
    ApiError, ApiResult, ApiRouter, ListQuery, Paginated, Path, Query, SortKey, paginate,
};
use crate::records::{find_record, require_not_deleted, select_in_company};
use crate::state::AppState;
use crate::time::Timestamp;
use crate::uploads::{BinaryFile, CacheScope, ImageQuery, serve_image};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_attachments))
        .routes(routes!(get_attachment))
        .routes(routes!(download_attachment))
}

const OLDEST_FIRST: SortKey<Attachments, Timestamp> = SortKey {
    column: Column::At,
    order: Order::Asc,
    get_position: |attachment| (attachment.at, attachment.id),
};

const IS_ON_PLOT_SQL: &str = "target_type = 'phenology'
    AND target_id IN (SELECT id FROM phenology_records WHERE plot_id = $1 AND NOT deleted)";

/// Either `targetType` with `targetId`, or one of the other fields.
#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct AttachmentFilter {
    target_type: Option<AttachmentTargetType>,
    target_id: Option<Uuid>,
    /// The proofs on all stops of the trip.
    trip_id: Option<Uuid>,
    /// The proofs that the report's driver uploaded to the stops of its trip.
    stop_report_id: Option<Uuid>,
    /// The photos on all phenology records of the plot.
    plot_id: Option<Uuid>,
}

impl AttachmentFilter {
    async fn build_select(
        self,
        state: &AppState,
        member: &Member,
    ) -> ApiResult<Select<Attachments>> {
        let (database, company_id) = (&state.database, member.company_id);
        let listed = select_in_company(company_id).filter(Expr::cust(IS_LISTED_SQL));
        if let Some((target_type, id)) = self.target_type.zip(self.target_id) {
            let target = find_target(database, member, target_type, id).await?;
            if target.is_former_driver {
                return Err(ApiError::not_found("stop", id));
            }
            target.comment.map(require_not_deleted).transpose()?;
            Ok(listed.filter(Column::TargetType.eq(target_type)).filter(Column::TargetId.eq(id)))
        } else if let Some(id) = self.trip_id {
            let trip = find_record::<trip::Entity>(database, company_id, id).await?;
            Parent::authorize(member, &trip)?;
            Ok(listed.filter(Column::TripId.eq(id)))
        } else if let Some(id) = self.stop_report_id {
            let report = find_record::<stop_report::Entity>(database, company_id, id).await?;
            Parent::authorize(member, &report)?;
            Ok(select_in_company(company_id)
                .filter(Column::TripId.eq(report.trip_id))
                .filter(Column::MembershipId.eq(report.membership_id))
                .filter(Expr::cust("NOT deleted")))
        } else if let Some(id) = self.plot_id {
            member.require_permission(Permission::UseVineyard)?;
            Ok(listed.filter(Expr::cust_with_values(IS_ON_PLOT_SQL, [id])))
        } else {
            let field = if self.target_id.is_some() { "targetType" } else { "targetId" };
            Err(ApiError::invalid_field(field, "required"))
        }
    }
}

/// Lists the attachments of a target, a trip, a stop report or a plot, oldest first.
#[utoipa::path(get, path = "/attachments", tag = "attachments", params(ListQuery, AttachmentFilter), responses((status = 200, body = Paginated<Attachment>)))]
async fn list_attachments(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
    Query(list): Query<ListQuery>,
    Query(filter): Query<AttachmentFilter>,
) -> ApiResult<Json<Paginated<Attachment>>> {
    let select = filter.build_select(&state, &access).await?;
    paginate(&state.database, select, OLDEST_FIRST, &list).await.map(Json)
}

/// Fails with 404 when the attachment or its comment is deleted.
async fn find_undeleted(state: &AppState, member: &Member, id: Uuid) -> ApiResult<Attachment> {
    let (attachment, target) = find_attachment(&state.database, member, id).await?;
    target.comment.map(require_not_deleted).transpose()?;
    require_not_deleted(attachment)
}

#[utoipa::path(get, path = "/attachments/{id}", tag = "attachments", responses((status = 200, body = Attachment)))]
async fn get_attachment(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Attachment>> {
    find_undeleted(&state, &access, id).await.map(Json)
}

#[utoipa::path(get, path = "/attachments/{id}/file", tag = "attachments", params(ImageQuery), responses((status = 200, content_type = "image/*", body = inline(BinaryFile))))]
async fn download_attachment(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
    Path(id): Path<Uuid>,
    Query(query): Query<ImageQuery>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let storage_key = find_undeleted(&state, &access, id).await?.storage_key;
    serve_image(&state.config, &headers, &storage_key, query.get_variant(), CacheScope::Private)
        .await
}
