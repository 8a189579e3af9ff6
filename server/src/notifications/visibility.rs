use sea_orm::Condition;
use sea_orm::sea_query::Expr;

use crate::access::{Member, Permission};

const MODULE_CONDITIONS: [(Permission, &str); 3] = [
    (Permission::UseVineyard, "target_module = 'vineyard'"),
    (Permission::ReadDevices, "target_module = 'iot'"),
    (Permission::ManageTransport, "target_module = 'transport'"),
];

const IS_OWN_TRIP_SQL: &str = "target_type = 'trip'
    AND target_id IN (SELECT trips.id FROM trips WHERE driver_membership_id = $1)";

/// A scalar subquery, so that the planner probes one task and never scans the table.
const IS_UNDELETED_SQL: &str =
    "target_type <> 'task' OR NOT (SELECT deleted FROM tasks WHERE tasks.id = target_id)";

/// Matches the rows of `threads` or `notifications` whose target `member` may see now.
pub fn build_visibility_condition(member: &Member) -> Condition {
    let mut scopes = Condition::any();
    for (permission, sql) in MODULE_CONDITIONS {
        scopes = scopes.add_option(member.has_permission(permission).then(|| Expr::cust(sql)));
    }
    if member.has_permission(Permission::UseTrips)
        && !member.has_permission(Permission::ManageTransport)
    {
        scopes = scopes.add(Expr::cust_with_values(IS_OWN_TRIP_SQL, [member.membership_id]));
    }
    Condition::all().add(scopes).add(Expr::cust(IS_UNDELETED_SQL))
}
