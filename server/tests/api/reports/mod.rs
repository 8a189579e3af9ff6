mod periods;
mod sensors;
pub mod sprays;
mod transport;
mod vineyard;

use serde_json::Value;

use crate::support::Client;

async fn get_report(client: &Client, target: &str) -> Value {
    client.get(&format!("/reports/{target}")).await.expect_status(200)
}

/// Returns the array of the values of `fields`.
fn pick_fields(item: &Value, fields: &[&str]) -> Value {
    fields.iter().map(|field| item.get(field).expect(field).clone()).collect()
}

fn pick_rows(items: &Value, fields: &[&str]) -> Value {
    items.as_array().unwrap().iter().map(|item| pick_fields(item, fields)).collect()
}
