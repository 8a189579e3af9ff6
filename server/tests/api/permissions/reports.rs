use super::case::{ADMIN_AND_MANAGER, Case, FIELD_AND_ABOVE, Fixture, Scope};

const VINEYARD: Scope = Scope::Company { roles: FIELD_AND_ABOVE, modules: &["vineyard"] };
const IOT: Scope = Scope::Company { roles: FIELD_AND_ABOVE, modules: &["iot"] };
const TRANSPORT: Scope = Scope::Company { roles: ADMIN_AND_MANAGER, modules: &["transport"] };
const PERIOD: &str = "from=2026-01-01&to=2026-01-31";

pub async fn build_cases(_fixture: &Fixture<'_>) -> Vec<Case> {
    vec![
        VINEYARD.get("get_vineyard_report", format!("/reports/vineyard?{PERIOD}")),
        VINEYARD.get("get_spray_report", format!("/reports/sprays?{PERIOD}")),
        IOT.get("get_sensor_report", format!("/reports/sensors?{PERIOD}")),
        TRANSPORT.get("get_transport_report", format!("/reports/transport?{PERIOD}")),
    ]
}
