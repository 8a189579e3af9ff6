use serde_json::json;

use super::fixture::TestVineyard;
use crate::vineyard::get_plot_path;

async fn set_sugar_unit(vineyard: &TestVineyard, unit: &str) {
    vineyard.admin.patch("/sugar-settings", json!({"sugarUnit": unit})).await.expect_status(200);
}

#[tokio::test]
async fn sample_needs_a_measurement() {
    let vineyard = TestVineyard::set_up().await;

    vineyard.send_sample(json!({})).await.expect_field_error("sugar", "required");
}

#[tokio::test]
async fn sugar_that_is_impossible_in_the_unit_is_refused() {
    let vineyard = TestVineyard::set_up().await;

    vineyard.send_sample(json!({"sugar": 85})).await.expect_field_error("sugar", "range");
}

#[tokio::test]
async fn earlier_sample_is_converted_to_a_new_unit() {
    let vineyard = TestVineyard::set_up().await;
    let sample = vineyard.record_sample(json!({"sugar": 20.46})).await;

    set_sugar_unit(&vineyard, "baume").await;

    assert_eq!(vineyard.fetch_record("samples", &sample).await["sugar"], 11.36);
}

#[tokio::test]
async fn sample_can_name_its_own_unit() {
    let vineyard = TestVineyard::set_up().await;

    let sample = vineyard.record_sample(json!({"sugar": 85, "sugarUnit": "oechsle"})).await;

    assert_eq!(sample["sugar"], 20.46);
    assert_eq!(sample["sugarUnit"], "brix");
}

#[tokio::test]
async fn change_of_unit_is_audited() {
    let vineyard = TestVineyard::set_up().await;

    set_sugar_unit(&vineyard, "kmw").await;

    let diffs = vineyard.admin.list_field("/audit?entity=company", "diff").await;
    assert_eq!(diffs[0], json!({"sugarUnit": {"old": "brix", "new": "kmw"}}));
}

#[tokio::test]
async fn trend_projects_this_seasons_samples_to_the_target() {
    let vineyard = TestVineyard::set_up().await;
    for (date, sugar) in [("2025-09-01", 25), ("2026-07-31", 18), ("2026-08-10", 20)] {
        vineyard.record_sample(json!({"date": date, "sugar": sugar})).await;
    }

    let path = format!("{}/ripeness", get_plot_path(&vineyard.plot));
    let ripeness = vineyard.admin.patch(&path, json!({"targetSugar": 24})).await.expect_status(200);

    assert_eq!(ripeness["trend"]["targetDate"], "2026-08-30");
}
