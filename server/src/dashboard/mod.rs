//! The dashboard: one request that gathers a summary from each module the caller may see.

use axum::Json;
use axum::extract::State;
use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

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
    ApiRouter::new().routes(routes!(get_dashboard))
}

/// A summary is null when its module is disabled or the caller's role may not see it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Dashboard {
    /// The current date in the company's time zone.
    today: NaiveDate,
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
    summary: impl Future<Output = ApiResult<T>>,
) -> ApiResult<Option<T>> {
    if member.has_permission(permission) { summary.await.map(Some) } else { Ok(None) }
}

#[utoipa::path(get, path = "/dashboard", tag = "dashboard", responses((status = 200, body = Dashboard)))]
async fn get_dashboard(
    State(state): State<AppState>,
    access: Access<can::ReadDashboard>,
) -> ApiResult<Json<Dashboard>> {
    let (customers, iot, tasks, transport, vineyard, website) = tokio::try_join!(
        load_if_permitted(
            &access,
            Permission::ManageCustomers,
            customers::load_summary(&state, &access)
        ),
        load_if_permitted(&access, Permission::ReadDevices, iot::load_summary(&state, &access)),
        load_if_permitted(&access, Permission::UseTasks, tasks::load_summary(&state, &access)),
        load_if_permitted(
            &access,
            Permission::ManageTransport,
            transport::load_summary(&state, &access)
        ),
        load_if_permitted(
            &access,
            Permission::UseVineyard,
            vineyard::load_summary(&state, &access)
        ),
        load_if_permitted(
            &access,
            Permission::ManageWebsite,
            website::load_summary(&state, &access)
        ),
    )?;
    Ok(Json(Dashboard {
        today: state.now().to_date(access.time_zone),
        customers,
        iot,
        tasks,
        transport,
        vineyard,
        website,
    }))
}
