//! The checklist of a new company. A step is done once the company has had a record of its kind.

use std::sync::LazyLock;

use sea_orm::FromQueryResult;
use serde::Serialize;
use utoipa::ToSchema;

use crate::access::{Member, Permission};
use crate::database::build_statement;
use crate::http::ApiResult;
use crate::state::AppState;

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum FirstStepKind {
    AddPlot,
    PlanTask,
    AddDevice,
    AddCustomer,
    AddVehicle,
    AddDriver,
    PlanTrip,
    WritePage,
    InviteMember,
}

#[derive(Serialize, ToSchema)]
pub struct FirstStep {
    kind: FirstStepKind,
    done: bool,
}

/// Each step with its permission, its table and the rows that a new company already has there.
const STEPS: [(FirstStepKind, Permission, &str, u8); 9] = [
    (FirstStepKind::InviteMember, Permission::ManageMembers, "memberships", 1),
    (FirstStepKind::AddPlot, Permission::UseVineyard, "plots", 0),
    (FirstStepKind::PlanTask, Permission::UseVineyard, "tasks", 0),
    (FirstStepKind::AddDevice, Permission::ManageDevices, "devices", 0),
    (FirstStepKind::AddCustomer, Permission::ManageCustomers, "customers", 0),
    (FirstStepKind::AddVehicle, Permission::ManageTransport, "vehicles", 0),
    (FirstStepKind::AddDriver, Permission::ManageTransport, "drivers", 0),
    (FirstStepKind::PlanTrip, Permission::ManageTransport, "trips", 0),
    (FirstStepKind::WritePage, Permission::ManageWebsite, "pages", 0),
];

/// An ordered range always probes the index. `EXISTS` can scan the rows of a large company first.
static PROGRESS_SQL: LazyLock<String> = LazyLock::new(|| {
    let checks = STEPS.map(|(_, _, table, initial_row_count)| {
        format!(
            "(SELECT company_id FROM {table} WHERE company_id >= $1
              ORDER BY company_id OFFSET {initial_row_count} LIMIT 1) IS NOT DISTINCT FROM $1"
        )
    });
    format!("SELECT ARRAY[{}] AS done_flags", checks.join(", "))
});

#[derive(Default, FromQueryResult)]
struct Progress {
    /// In the order of `STEPS`.
    done_flags: Vec<bool>,
}

/// Returns the steps that `member` may take.
pub async fn list_first_steps(state: &AppState, member: &Member) -> ApiResult<Vec<FirstStep>> {
    let statement = build_statement(&PROGRESS_SQL, [member.company_id.into()]);
    let progress = Progress::find_by_statement(statement).one(&state.database).await?;
    Ok(STEPS
        .into_iter()
        .zip(progress.unwrap_or_default().done_flags)
        .filter(|((_, permission, ..), _)| member.has_permission(*permission))
        .map(|((kind, ..), done)| FirstStep { kind, done })
        .collect())
}
