use serde_json::json;

use super::case::{ADMIN, ADMIN_AND_MANAGER, Case, FIELD_AND_ABOVE, Fixture, Scope};
use crate::transport::TestDriver;

const ADMINISTRATION: Scope = Scope::Company { roles: ADMIN, modules: &[] };
const CUSTOMERS: Scope = Scope::Company { roles: ADMIN_AND_MANAGER, modules: &["customers"] };
const VINEYARD: Scope = Scope::Company { roles: FIELD_AND_ABOVE, modules: &["vineyard"] };
const TASKS: Scope = Scope::Company { roles: FIELD_AND_ABOVE, modules: &["vineyard", "iot"] };
const IOT: Scope = Scope::Company { roles: FIELD_AND_ABOVE, modules: &["iot"] };
const FLEET: Scope = Scope::Company { roles: ADMIN_AND_MANAGER, modules: &["transport"] };
const TRIPS: Scope =
    Scope::Company { roles: &["admin", "manager", "driver"], modules: &["transport"] };

/// Returns a trip that the caller may see, if their role may see any.
async fn find_trip_id(fixture: &Fixture<'_>) -> String {
    match fixture.caller.get("/trips").await.body["items"][0]["id"].as_str() {
        Some(id) => id.to_owned(),
        None => TestDriver::add(fixture.app, &fixture.company).await.plan_trip(json!({})).await.id,
    }
}

pub async fn build_cases(fixture: &Fixture<'_>) -> Vec<Case> {
    let trip_id = find_trip_id(fixture).await;
    vec![
        ADMINISTRATION.get("export_company", "/exports/company"),
        ADMINISTRATION.get("export_audit_entries", "/exports/audit"),
        ADMINISTRATION.get("export_memberships", "/exports/memberships"),
        CUSTOMERS.get("export_customers", "/exports/customers"),
        VINEYARD.get("export_plots", "/exports/plots"),
        VINEYARD.get("export_phenology_records", "/exports/phenology"),
        VINEYARD.get("export_products", "/exports/products"),
        VINEYARD.get("export_sprays", "/exports/sprays"),
        VINEYARD.get("export_samples", "/exports/samples"),
        VINEYARD.get("export_lots", "/exports/lots"),
        TASKS.get("export_tasks", "/exports/tasks"),
        IOT.get("export_devices", "/exports/devices"),
        IOT.get("export_alerts", "/exports/alerts"),
        IOT.get("export_readings", "/exports/readings"),
        FLEET.get("export_vehicles", "/exports/vehicles"),
        FLEET.get("export_drivers", "/exports/drivers"),
        TRIPS.get("export_trips", "/exports/trips"),
        TRIPS.get("export_stops", "/exports/stops"),
        TRIPS.get("export_positions", format!("/exports/positions?tripId={trip_id}")),
    ]
}
