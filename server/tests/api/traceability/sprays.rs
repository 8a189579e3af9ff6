use serde_json::{Value, json};

use super::fixture::{HOUR, SPRAYED_AT, TestVineyard, build_product_body, build_spray_body};
use crate::vineyard::{create_plot, record_stage};

async fn fetch_copper_total(vineyard: &TestVineyard) -> Value {
    vineyard.admin.list_field("/copper-totals", "totalKgPerHa").await.remove(0)
}

#[tokio::test]
async fn product_with_a_negative_interval_is_refused() {
    let vineyard = TestVineyard::set_up().await;

    let response =
        vineyard.admin.post("/products", build_product_body(json!({"preHarvestDays": -1}))).await;

    response.expect_field_error("preHarvestDays", "range");
}

#[tokio::test]
async fn archived_product_leaves_the_list() {
    let vineyard = TestVineyard::set_up().await;

    vineyard.delete_record("products", &vineyard.product).await;

    assert!(vineyard.admin.list_items("/products").await.is_empty());
}

#[tokio::test]
async fn record_keeps_the_values_of_a_product_that_changes_later() {
    let vineyard = TestVineyard::set_up().await;
    let spray = vineyard.record_spray(json!({})).await;
    vineyard
        .update_record(
            "products",
            &vineyard.product,
            json!({"name": "Renamed", "preHarvestDays": 1}),
        )
        .await;

    let products = json!([{"productId": vineyard.product["id"], "dose": 2}]);
    let spray = vineyard.update_record("sprays", &spray, json!({"products": products})).await;

    assert_eq!(spray["products"][0]["dose"], 2.0);
    assert_eq!(spray["products"][0]["name"], "Cuprovin");
    assert_eq!(spray["harvestFrom"], "2026-08-31");
}

#[tokio::test]
async fn offline_record_has_the_values_from_before_a_product_change() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.update_record("products", &vineyard.product, json!({"preHarvestDays": 5})).await;
    vineyard.update_record("products", &vineyard.product, json!({"preHarvestDays": 1})).await;

    let body = build_spray_body(&vineyard.plot, &vineyard.product);
    let spray = vineyard.get_offline_client().create_record("/sprays", body).await;

    assert_eq!(spray["products"][0]["preHarvestDays"], 21);
}

#[tokio::test]
async fn area_stage_and_operator_are_filled_in() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.admin.patch("/me", json!({"displayName": "Ana Reis"})).await.expect_status(200);
    record_stage(&vineyard.admin, &vineyard.plot, 81, "2026-08-03").await;

    let spray = vineyard.record_spray(json!({})).await;

    assert_eq!(spray["plots"][0]["areaHa"], 2.5);
    assert_eq!(spray["plots"][0]["bbch"], 81);
    assert_eq!(spray["operatorName"], "Ana Reis");
}

#[tokio::test]
async fn parcel_reference_carries_over_from_the_previous_record() {
    let vineyard = TestVineyard::set_up().await;
    vineyard
        .record_spray(
            json!({"plots": [{"plotId": vineyard.plot["id"], "parcelReference": "12:34"}]}),
        )
        .await;

    let spray = vineyard.record_spray(json!({})).await;

    assert_eq!(spray["plots"][0]["parcelReference"], "12:34");
}

#[tokio::test]
async fn day_of_a_spray_is_in_the_companys_time_zone() {
    let vineyard = TestVineyard::set_up().await;

    let half_past_midnight_in_lisbon = SPRAYED_AT - 19 * HOUR / 2;
    let spray = vineyard.record_spray(json!({"sprayedAt": half_past_midnight_in_lisbon})).await;

    assert_eq!(spray["date"], "2026-08-10");
}

#[tokio::test]
async fn record_restricts_each_of_its_plots() {
    let vineyard = TestVineyard::set_up().await;
    let other_plot = create_plot(&vineyard.admin, json!({"name": "Windmill"})).await;

    vineyard
        .record_spray(
            json!({"plots": [{"plotId": vineyard.plot["id"]}, {"plotId": other_plot["id"]}]}),
        )
        .await;

    assert_eq!(vineyard.admin.list_items("/restrictions").await.len(), 2);
}

#[tokio::test]
async fn search_covers_product_and_plot_names() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.record_spray(json!({})).await;

    assert_eq!(vineyard.admin.list_items("/sprays?search=cupro+north").await.len(), 1);
    assert!(vineyard.admin.list_items("/sprays?search=sulphur").await.is_empty());
}

#[tokio::test]
async fn repeated_product_is_refused() {
    let vineyard = TestVineyard::set_up().await;
    let entry = json!({"productId": vineyard.product["id"], "dose": 1});

    let response = vineyard.send_spray(json!({"products": [entry, entry]})).await;

    response.expect_field_error("products[1].productId", "duplicate");
}

#[tokio::test]
async fn spray_days_ahead_is_refused() {
    let vineyard = TestVineyard::set_up().await;

    let response = vineyard.send_spray(json!({"sprayedAt": SPRAYED_AT + 48 * HOUR})).await;

    response.expect_field_error("sprayedAt", "future");
}

#[tokio::test]
async fn record_completes_its_task() {
    let vineyard = TestVineyard::set_up().await;
    let task = vineyard.create_spraying_task(json!({})).await;

    let spray = vineyard.record_task_spray(&task).await;

    let task = vineyard.fetch_record("tasks", &task).await;
    assert_eq!(task["status"], "done");
    assert_eq!(task["sprayId"], spray["id"]);
}

#[tokio::test]
async fn deleting_one_of_two_records_links_the_task_to_the_other() {
    let vineyard = TestVineyard::set_up().await;
    let task = vineyard.create_spraying_task(json!({})).await;
    let first = vineyard.record_task_spray(&task).await;
    let second = vineyard.record_task_spray(&task).await;

    vineyard.delete_record("sprays", &second).await;

    assert_eq!(vineyard.fetch_record("tasks", &task).await["sprayId"], first["id"]);
}

#[tokio::test]
async fn planned_dose_defaults_to_the_usual_dose() {
    let vineyard = TestVineyard::set_up().await;

    let task = vineyard.create_spraying_task(json!({})).await;

    assert_eq!(task["plannedProducts"][0]["dose"], 3.0);
}

#[tokio::test]
async fn copper_total_covers_seven_seasons() {
    let vineyard = TestVineyard::set_up().await;
    for years_ago in [0, 6, 7] {
        vineyard.record_spray(json!({"sprayedAt": SPRAYED_AT - years_ago * 365 * 24 * HOUR})).await;
    }

    assert_eq!(fetch_copper_total(&vineyard).await, 1.2);
}

#[tokio::test]
async fn copper_on_half_of_a_plot_counts_half() {
    let vineyard = TestVineyard::set_up().await;
    vineyard
        .record_spray(json!({"plots": [{"plotId": vineyard.plot["id"], "areaHa": 1.25}]}))
        .await;

    assert_eq!(fetch_copper_total(&vineyard).await, 0.3);
}

#[tokio::test]
async fn stage_observed_after_the_spray_is_not_recorded() {
    let vineyard = TestVineyard::set_up().await;
    record_stage(&vineyard.admin, &vineyard.plot, 79, "2026-08-05").await;
    record_stage(&vineyard.admin, &vineyard.plot, 81, "2026-08-10").await;

    let spray = vineyard.record_spray(json!({"sprayedAt": SPRAYED_AT - 24 * HOUR})).await;

    assert_eq!(spray["plots"][0]["bbch"], 79);
}
