use serde_json::json;

use super::fixture::{TestVineyard, build_lot_body};
use crate::vineyard::create_plot;

#[tokio::test]
async fn concurrent_lots_get_consecutive_codes() {
    let vineyard = TestVineyard::set_up().await;

    let (first, second) =
        tokio::join!(vineyard.record_lot(json!({})), vineyard.record_lot(json!({})));

    let mut codes = [first["code"].as_str().unwrap(), second["code"].as_str().unwrap()];
    codes.sort();
    assert_eq!(codes, ["2026-NS-001", "2026-NS-002"]);
}

#[tokio::test]
async fn code_has_no_accents() {
    let vineyard = TestVineyard::set_up().await;
    let plot = create_plot(&vineyard.admin, json!({"name": "Água"})).await;

    assert_eq!(vineyard.record_lot(json!({"plotId": plot["id"]})).await["code"], "2026-AGU-001");
}

#[tokio::test]
async fn code_of_a_deleted_lot_is_not_reused() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.delete_record("lots", &vineyard.record_lot(json!({})).await).await;

    assert_eq!(vineyard.record_lot(json!({})).await["code"], "2026-NS-002");
}

#[tokio::test]
async fn duplicate_code_is_refused() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.record_lot(json!({"code": "L-7"})).await;

    vineyard.send_lot(json!({"code": "l 7"})).await.expect_problem(409, "duplicate_code");
}

#[tokio::test]
async fn duplicate_code_of_an_offline_lot_gets_a_suffix() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.record_lot(json!({"code": "L-7"})).await;

    let body = build_lot_body(&vineyard.plot, json!({"code": "L-7"}));
    let lot = vineyard.get_offline_client().create_record("/lots", body).await;

    assert_eq!(lot["code"], "L-7-2");
}

#[tokio::test]
async fn yield_is_summed_by_season() {
    let vineyard = TestVineyard::set_up().await;
    for (date, weight_kg) in [("2025-09-10", 10_000), ("2026-09-01", 9000), ("2026-09-02", 6000)] {
        vineyard.record_lot(json!({"date": date, "weightKg": weight_kg})).await;
    }

    let seasons = &vineyard.admin.list_field("/yields", "seasons").await[0];

    assert_eq!(seasons[0]["tonnesPerHa"], 6.0);
    assert_eq!(seasons[1]["tonnesPerHa"], 4.0);
}

#[tokio::test]
async fn mean_sugar_is_weighted_by_lot() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.record_lot(json!({"weightKg": 3000, "sugar": 20})).await;
    vineyard.record_lot(json!({"weightKg": 1000, "sugar": 24})).await;
    vineyard.record_lot(json!({"weightKg": 5000})).await;

    assert_eq!(vineyard.admin.list_field("/yields", "seasons").await[0][0]["meanSugar"], 21.0);
}
