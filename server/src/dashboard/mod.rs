//! The dashboard: one request that gathers a summary from each module the caller may see.

mod attention;
mod first_steps;
mod unread;

use axum::Json;
use axum::extract::State;
use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use self::attention::iot::{list_alerts, list_offline_devices};
use self::attention::tasks::list_overdue_tasks;
use self::attention::traceability::{list_early_harvests, list_unrecorded_sprays};
use self::attention::transport::{list_expiring_documents, list_failed_stops, list_stop_reports};
use self::attention::vineyard::list_risks;
use self::attention::{AttentionItem, rank_items};
use self::first_steps::{FirstStep, list_first_steps};
use self::unread::{UnreadCounts, load_unread_counts};
use crate::access::{Access, Member, Permission, can};
use crate::customers::{self, CustomerSummary};
use crate::http::{ApiResult, ApiRouter};
use crate::iot::{self, IotSummary};
use crate::state::AppState;
use crate::tasks::{self, TaskSummary};
use crate::transport::{self, TransportSummary};
use crate::vineyard::{self, VineyardSummary};
use crate::website::{self, WebsiteSummary};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_dashboard)).merge(unread::build_routes())
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Dashboard {
    /// The current date in the company's time zone.
    today: NaiveDate,
    #[serde(flatten)]
    summaries: ModuleSummaries,
    /// The most urgent first, with at most 5 items of a kind.
    attention: Vec<AttentionItem>,
    unread: UnreadCounts,
    first_steps: Vec<FirstStep>,
}

/// A summary is null when its module is disabled or the caller's role may not see it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ModuleSummaries {
    #[schema(required)]
    customers: Option<CustomerSummary>,
    #[schema(required)]
    iot: Option<IotSummary>,
    #[schema(required)]
    tasks: Option<TaskSummary>,
    #[schema(required)]
    transport: Option<TransportSummary>,
    #[schema(required)]
    vineyard: Option<VineyardSummary>,
    #[schema(required)]
    website: Option<WebsiteSummary>,
}

async fn load_if_permitted<T>(
    member: &Member,
    permission: Permission,
    query: impl Future<Output = ApiResult<T>>,
) -> ApiResult<Option<T>> {
    if member.has_permission(permission) { query.await.map(Some) } else { Ok(None) }
}

async fn load_summaries(state: &AppState, member: &Member) -> ApiResult<ModuleSummaries> {
    let (customers, iot, tasks, transport, vineyard, website) = tokio::try_join!(
        load_if_permitted(
            member,
            Permission::ManageCustomers,
            customers::load_summary(state, member)
        ),
        load_if_permitted(member, Permission::ReadDevices, iot::load_summary(state, member)),
        load_if_permitted(member, Permission::UseTasks, tasks::load_summary(state, member)),
        load_if_permitted(
            member,
            Permission::ManageTransport,
            transport::load_summary(state, member)
        ),
        load_if_permitted(member, Permission::UseVineyard, vineyard::load_summary(state, member)),
        load_if_permitted(member, Permission::ManageWebsite, website::load_summary(state, member)),
    )?;
    Ok(ModuleSummaries { customers, iot, tasks, transport, vineyard, website })
}

#[utoipa::path(get, path = "/dashboard", tag = "dashboard", responses((status = 200, body = Dashboard)))]
async fn get_dashboard(
    State(state): State<AppState>,
    access: Access<can::ReadDashboard>,
) -> ApiResult<Json<Dashboard>> {
    let (state, member) = (&state, &*access);
    let (summaries, unread, first_steps, alerts, offline_devices, stop_reports, overdue_tasks) = tokio::try_join!(
        load_summaries(state, member),
        load_unread_counts(state, member),
        list_first_steps(state, member),
        load_if_permitted(member, Permission::ReadDevices, list_alerts(state, member)),
        load_if_permitted(member, Permission::ReadDevices, list_offline_devices(state, member)),
        load_if_permitted(member, Permission::ManageTransport, list_stop_reports(state, member)),
        load_if_permitted(member, Permission::UseTasks, list_overdue_tasks(state, member)),
    )?;
    let (early_harvests, unrecorded_sprays) = tokio::try_join!(
        load_if_permitted(member, Permission::UseVineyard, list_early_harvests(state, member)),
        load_if_permitted(member, Permission::UseVineyard, list_unrecorded_sprays(state, member)),
    )?;
    let today = state.now().to_date(member.time_zone);
    let sources = [
        alerts,
        early_harvests,
        unrecorded_sprays,
        summaries.transport.as_ref().map(list_failed_stops),
        stop_reports,
        summaries.vineyard.as_ref().map(list_risks),
        offline_devices,
        overdue_tasks,
        summaries.transport.as_ref().map(|summary| list_expiring_documents(summary, today)),
    ];
    let attention = rank_items(sources.into_iter().flatten());
    Ok(Json(Dashboard { today, summaries, attention, unread, first_steps }))
}
