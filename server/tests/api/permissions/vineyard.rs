use serde_json::json;

use super::case::{Case, FIELD_AND_ABOVE, Fixture, Scope};
use crate::support::get_id;
use crate::vineyard::{build_plot_body, create_plot};

const VINEYARD: Scope = Scope::Company { roles: FIELD_AND_ABOVE, modules: &["vineyard"] };

pub async fn build_cases(fixture: &Fixture<'_>) -> Vec<Case> {
    let plot_path =
        format!("/plots/{}", get_id(&create_plot(&fixture.company.admin, json!({})).await));
    vec![
        VINEYARD.get("list_plots", "/plots"),
        VINEYARD.get("get_plot", &plot_path),
        VINEYARD.post("create_plot", "/plots", build_plot_body(json!({}))),
        VINEYARD.patch("update_plot", &plot_path, json!({"name": "Renamed"})),
        VINEYARD.delete("archive_plot", &plot_path),
    ]
}
