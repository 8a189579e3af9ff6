use serde_json::{Value, json};

use super::fixture::TestVineyard;

/// Returns `[kind, targetId]` for each item.
async fn list_attention_items(vineyard: &TestVineyard) -> Value {
    let dashboard = vineyard.admin.get("/dashboard").await.expect_status(200);
    let items = dashboard["attention"].as_array().unwrap().iter();
    items.map(|item| json!([item["subject"]["kind"], item["targetId"]])).collect()
}

#[tokio::test]
async fn sprayed_task_without_a_record_needs_attention() {
    let vineyard = TestVineyard::set_up().await;
    let task = vineyard.create_spraying_task(json!({"status": "done"})).await;

    assert_eq!(list_attention_items(&vineyard).await, json!([["unrecorded_spray", task["id"]]]));
}

#[tokio::test]
async fn sprayed_task_with_a_record_needs_no_attention() {
    let vineyard = TestVineyard::set_up().await;
    let task = vineyard.create_spraying_task(json!({"status": "done"})).await;
    vineyard.record_task_spray(&task).await;

    assert_eq!(list_attention_items(&vineyard).await, json!([]));
}

#[tokio::test]
async fn flagged_lot_needs_attention() {
    let vineyard = TestVineyard::set_up().await;
    let lot = vineyard.record_lot(json!({"date": "2026-08-10"})).await;
    vineyard.record_spray(json!({})).await;

    assert_eq!(list_attention_items(&vineyard).await, json!([["early_harvest", lot["id"]]]));
}
