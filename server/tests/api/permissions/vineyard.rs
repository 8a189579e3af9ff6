use serde_json::json;

use super::case::{Case, FIELD_AND_ABOVE, Fixture, Scope};
use crate::support::get_id;
use crate::vineyard::{build_plot_body, create_plot};

const VINEYARD: Scope = Scope::Company { roles: FIELD_AND_ABOVE, modules: &["vineyard"] };

pub async fn build_cases(fixture: &Fixture<'_>) -> Vec<Case> {
    let admin = &fixture.company.admin;
    let plot_id = get_id(&create_plot(admin, json!({})).await);
    let plot_path = format!("/plots/{plot_id}");
    let record_body = json!({"plotId": plot_id, "bbch": 9, "date": "2026-04-01", "percent": 50});
    let record_id = get_id(&admin.create_record("/phenology", record_body.clone()).await);
    let record_path = format!("/phenology/{record_id}");
    vec![
        VINEYARD.get("list_plots", "/plots"),
        VINEYARD.get("get_plot", &plot_path),
        VINEYARD.get("get_plot_weather", format!("{plot_path}/weather")),
        VINEYARD.get("get_plot_analysis", format!("{plot_path}/analysis")),
        VINEYARD.get("get_plot_forecast", format!("{plot_path}/forecast")),
        VINEYARD.get("get_plot_advice", format!("{plot_path}/advice")),
        VINEYARD.get("list_phenology_records", format!("/phenology?plotId={plot_id}")),
        VINEYARD.get("get_phenology_record", &record_path),
        VINEYARD.post("create_phenology_record", "/phenology", record_body),
        VINEYARD.patch("update_phenology_record", &record_path, json!({"bbch": 11})),
        VINEYARD.delete("delete_phenology_record", &record_path),
        VINEYARD.post("create_plot", "/plots", build_plot_body(json!({}))),
        VINEYARD.patch("update_plot", &plot_path, json!({"name": "Renamed"})),
        VINEYARD.delete("archive_plot", &plot_path),
    ]
}
