mod plots;

use serde_json::{Value, json};

use crate::support::{Client, merge_fields};

pub fn build_plot_body(overrides: Value) -> Value {
    merge_fields(
        json!({"name": "North Slope", "variety": "Syrah", "areaHa": 2.5, "lat": 41.16, "lon": -7.55}),
        overrides,
    )
}

pub async fn create_plot(client: &Client, overrides: Value) -> Value {
    client.create_record("/plots", build_plot_body(overrides)).await
}
