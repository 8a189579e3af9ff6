mod advice;
mod analysis;
mod devices;
mod forecast;
mod outlines;
mod phenology;
mod plots;
pub mod provider;
mod weather;

use serde_json::{Value, json};

use crate::support::{Client, get_id, merge_fields};

pub fn build_plot_body(overrides: Value) -> Value {
    merge_fields(
        json!({"name": "North Slope", "variety": "Syrah", "areaHa": 2.5, "lat": 41.16, "lon": -7.55}),
        overrides,
    )
}

pub async fn create_plot(client: &Client, overrides: Value) -> Value {
    client.create_record("/plots", build_plot_body(overrides)).await
}

pub fn get_plot_path(plot: &Value) -> String {
    format!("/plots/{}", get_id(plot))
}

/// Records `bbch` on half of the plants.
pub async fn record_stage(client: &Client, plot: &Value, bbch: u8, date: &str) -> Value {
    let body = json!({"plotId": plot["id"], "bbch": bbch, "date": date, "percent": 50});
    client.create_record("/phenology", body).await
}
