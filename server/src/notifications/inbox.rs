use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use sea_orm::sea_query::Expr;
use sea_orm::{
    ColumnTrait, Condition, EntityTrait, Order, QueryFilter, QuerySelect, QueryTrait, Select,
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use super::kinds::list_permitted_kinds;
use super::{MAX_UNREAD_COUNT, build_inbox_signal, build_visibility_condition};
use crate::access::{Access, Member, can};
use crate::entities::messaging::notification::{
    Column, Entity as Notifications, Model as Notification, NotificationContent, NotificationKind,
};
use crate::http::{
    ApiResult, ApiRouter, ListQuery, Paginated, Query, SortKey, ValidJson, paginate,
};
use crate::iot::get_metric_label;
use crate::state::AppState;
use crate::time::Timestamp;
use crate::write::Write;

const RETENTION_PERIOD: TimeDelta = TimeDelta::days(90);

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_notifications)).routes(routes!(mark_notifications_read))
}

const NEWEST_FIRST: SortKey<Notifications, Timestamp> = SortKey {
    column: Column::At,
    order: Order::Desc,
    get_position: |notification| (notification.at, notification.id),
};

/// Selects the member's notifications whose kind and target they may see now.
pub fn select_visible_notifications(member: &Member) -> Select<Notifications> {
    let is_visible =
        Condition::any().add(Column::TargetId.is_null()).add(build_visibility_condition(member));
    Notifications::find()
        .filter(Column::MembershipId.eq(member.membership_id))
        .filter(Column::Kind.is_in(list_permitted_kinds(member)))
        .filter(is_visible)
}

fn select_inbox(member: &Member) -> Select<Notifications> {
    select_visible_notifications(member).filter(Expr::cust("in_inbox"))
}

/// Returns at most `MAX_UNREAD_COUNT`.
pub async fn count_unread_notifications(state: &AppState, member: &Member) -> ApiResult<i64> {
    let ids: Vec<Uuid> = select_inbox(member)
        .filter(Column::ReadAt.is_null())
        .select_only()
        .column(Column::Id)
        .limit(MAX_UNREAD_COUNT as u64)
        .into_tuple()
        .all(&state.database)
        .await?;
    Ok(ids.len() as i64)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct InboxItem {
    #[serde(flatten)]
    fields: Notification,
    /// Above 1 for the tasks of a series and for the plots that share a frost night.
    record_count: usize,
    /// The name of an alert's metric in the caller's language.
    #[schema(required)]
    metric_label: Option<String>,
}

impl InboxItem {
    fn new(fields: Notification, locale: &str) -> Self {
        let metric_label = match &fields.content {
            NotificationContent::AlertOpened { metric, .. } => {
                Some(get_metric_label(metric, locale))
            }
            _ => None,
        };
        Self { record_count: fields.group_target_ids.len().max(1), metric_label, fields }
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct NotificationFilter {
    kind: Option<NotificationKind>,
    /// `true` keeps only unread notifications.
    #[serde(default)]
    unread: bool,
}

/// Lists the caller's notifications of the last 90 days, newest first.
#[utoipa::path(get, path = "/notifications", tag = "notifications", params(ListQuery, NotificationFilter), responses((status = 200, body = Paginated<InboxItem>)))]
async fn list_notifications(
    State(state): State<AppState>,
    access: Access<can::ReadCompany>,
    Query(list): Query<ListQuery>,
    Query(filter): Query<NotificationFilter>,
) -> ApiResult<Json<Paginated<InboxItem>>> {
    let select = select_inbox(&access)
        .apply_if(filter.kind, |select, kind| select.filter(Column::Kind.eq(kind)))
        .apply_if(filter.unread.then(|| Column::ReadAt.is_null()), QueryFilter::filter);
    let page = paginate(&state.database, select, NEWEST_FIRST, &list).await?;
    Ok(Json(page.map_items(|notification| InboxItem::new(notification, &access.user.locale))))
}

/// Selects notifications by every field that is present; an empty object selects all of them.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NotificationSelection {
    #[validate(length(max = 200))]
    ids: Option<Vec<Uuid>>,
    target_id: Option<Uuid>,
    /// Inclusive upper bound of `at`.
    until: Option<Timestamp>,
}

#[utoipa::path(post, path = "/notifications/read", tag = "notifications", request_body = NotificationSelection, responses((status = 204)))]
async fn mark_notifications_read(
    State(state): State<AppState>,
    access: Access<can::ReadCompany>,
    ValidJson(selection): ValidJson<NotificationSelection>,
) -> ApiResult<StatusCode> {
    let result = Notifications::update_many()
        .col_expr(Column::ReadAt, state.now().into())
        .filter(Column::MembershipId.eq(access.membership_id))
        .filter(Column::ReadAt.is_null())
        .apply_if(selection.ids, |update, ids| update.filter(Column::Id.is_in(ids)))
        .apply_if(selection.target_id, |update, id| update.filter(Column::TargetId.eq(id)))
        .apply_if(selection.until, |update, until| update.filter(Column::At.lte(until)))
        .exec(&state.database)
        .await?;
    if result.rows_affected > 0 {
        state.live.publish(access.company_id, build_inbox_signal(access.membership_id));
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Deletes the notifications that `comment_id` caused for `membership_ids`.
pub async fn delete_mentions(
    write: &mut Write,
    comment_id: Uuid,
    membership_ids: Vec<Uuid>,
) -> ApiResult<()> {
    if membership_ids.is_empty() {
        return Ok(());
    }
    for membership_id in &membership_ids {
        write.publish(build_inbox_signal(*membership_id));
    }
    Notifications::delete_many()
        .filter(Column::MembershipId.is_in(membership_ids))
        .filter(Column::Kind.eq(NotificationKind::Mention))
        .filter(Column::GroupKey.eq(comment_id.to_string()))
        .exec(&write.transaction)
        .await?;
    Ok(())
}

pub async fn delete_expired_notifications(state: AppState) -> ApiResult<()> {
    Notifications::delete_many()
        .filter(Column::At.lt(state.now() - RETENTION_PERIOD))
        .exec(&state.database)
        .await?;
    Ok(())
}
