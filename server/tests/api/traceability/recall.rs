use serde_json::{Value, json};

use super::fixture::TestVineyard;
use crate::support::{Client, get_id};
use crate::vineyard::create_plot;

async fn fetch_recall(client: &Client, parameter: &str, record: &Value) -> Value {
    client.get(&format!("/recall?{parameter}={}", get_id(record))).await.expect_status(200)
}

fn list_lot_ids(recall: &Value) -> Vec<String> {
    recall["lots"].as_array().unwrap().iter().map(|item| get_id(&item["lot"])).collect()
}

#[tokio::test]
async fn recall_needs_a_product_or_a_plot() {
    let vineyard = TestVineyard::set_up().await;

    vineyard.admin.get("/recall").await.expect_field_error("productId", "required");
}

#[tokio::test]
async fn product_recalls_only_the_later_lots_of_its_plots_and_season() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.record_spray(json!({})).await;
    let other_plot = create_plot(&vineyard.admin, json!({"name": "Windmill"})).await;
    vineyard.record_lot(json!({"plotId": other_plot["id"]})).await;
    vineyard.record_lot(json!({"date": "2026-08-09"})).await;
    vineyard.record_lot(json!({"date": "2027-09-01"})).await;
    let treated_lot = vineyard.record_lot(json!({})).await;

    let recall = fetch_recall(&vineyard.admin, "productId", &vineyard.product).await;

    assert_eq!(list_lot_ids(&recall), [get_id(&treated_lot)]);
}

#[tokio::test]
async fn product_of_a_task_without_a_record_recalls_its_lots() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.create_spraying_task(json!({"status": "done"})).await;
    let lot = vineyard.record_lot(json!({})).await;

    let recall = fetch_recall(&vineyard.admin, "productId", &vineyard.product).await;

    assert_eq!(list_lot_ids(&recall), [get_id(&lot)]);
}

#[tokio::test]
async fn customer_total_separates_delivered_from_pending() {
    let vineyard = TestVineyard::set_up().await;
    let trip = vineyard.start_delivery(&vineyard.record_lot(json!({})).await).await;
    let second_lot = vineyard.record_lot(json!({"weightKg": 250})).await;
    vineyard.send_allocation(&second_lot, trip.get_stop_id(1), None).await.expect_status(201);
    trip.set_stop_status(0, "delivered").await;

    let customer = &fetch_recall(&vineyard.admin, "plotId", &vineyard.plot).await["customers"][0];

    assert_eq!(customer["deliveredKg"], 1000.0);
    assert_eq!(customer["pendingKg"], 250.0);
}

#[tokio::test]
async fn deleted_customer_is_still_recalled() {
    let vineyard = TestVineyard::set_up().await;
    let trip = vineyard.start_delivery(&vineyard.record_lot(json!({})).await).await;
    vineyard.delete_record("customers", &json!({"id": trip.record["customerId"]})).await;

    let recall = fetch_recall(&vineyard.admin, "plotId", &vineyard.plot).await;

    assert_eq!(recall["customers"][0]["phone"], "+351 254 000 000");
}

#[tokio::test]
async fn field_worker_gets_the_lots_without_their_destinations() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.start_delivery(&vineyard.record_lot(json!({})).await).await;
    let worker = vineyard.app.add_member(&vineyard.company, "field").await;

    let recall = fetch_recall(&worker, "plotId", &vineyard.plot).await;

    assert_eq!(recall["weightKg"], 1000.0);
    assert_eq!(recall.get("customers"), None);
    assert_eq!(recall["lots"][0].get("shipments"), None);
}
