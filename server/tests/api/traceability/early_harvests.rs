use serde_json::{Value, json};

use super::fixture::{TestVineyard, build_lot_body};

const EARLY_DATE: &str = "2026-08-30";

fn build_harvest_task(vineyard: &TestVineyard, due_date: &str) -> Value {
    json!({"type": "harvest", "plotId": vineyard.plot["id"], "dueDate": due_date})
}

/// Returns a lot, and the spray that was entered afterwards and flagged it.
async fn create_flagged_lot(vineyard: &TestVineyard) -> (Value, Value) {
    let lot = vineyard.record_lot(json!({"date": EARLY_DATE})).await;
    (lot, vineyard.record_spray(json!({})).await)
}

#[tokio::test]
async fn lot_inside_an_interval_needs_a_reason() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.record_spray(json!({})).await;

    let response = vineyard.send_lot(json!({"date": EARLY_DATE, "earlyHarvestReason": " "})).await;

    response.expect_problem(409, "harvest_restricted");
}

#[tokio::test]
async fn reason_is_audited_with_the_interval() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.record_spray(json!({})).await;

    vineyard.record_lot(json!({"date": EARLY_DATE, "earlyHarvestReason": "Hail"})).await;

    let diff = &vineyard.admin.list_field("/audit?entity=lot", "diff").await[0];
    assert_eq!(diff["earlyHarvestReason"]["new"], "Hail");
    assert_eq!(diff["harvestAllowedFrom"]["new"], "2026-08-31");
}

#[tokio::test]
async fn offline_lot_is_flagged_instead_of_refused() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.record_spray(json!({})).await;

    let body = build_lot_body(&vineyard.plot, json!({"date": EARLY_DATE}));
    let lot = vineyard.get_offline_client().create_record("/lots", body).await;

    assert_eq!(lot["flagged"], true);
}

#[tokio::test]
async fn spray_entered_afterwards_flags_only_the_lots_inside_its_interval() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.record_lot(json!({})).await;

    let (lot, _) = create_flagged_lot(&vineyard).await;

    assert_eq!(vineyard.admin.list_field("/lots?flagged=true", "id").await, [lot["id"].clone()]);
}

#[tokio::test]
async fn concurrent_spray_and_offline_lot_leave_the_lot_flagged() {
    let vineyard = TestVineyard::set_up().await;
    let offline_client = vineyard.get_offline_client();
    let body = build_lot_body(&vineyard.plot, json!({"date": EARLY_DATE}));

    let (_, lot) =
        tokio::join!(vineyard.record_spray(json!({})), offline_client.create_record("/lots", body));

    assert_eq!(vineyard.fetch_record("lots", &lot).await["flagged"], true);
}

#[tokio::test]
async fn spraying_task_without_a_record_flags_a_lot() {
    let vineyard = TestVineyard::set_up().await;
    let lot = vineyard.record_lot(json!({"date": EARLY_DATE})).await;

    vineyard.create_spraying_task(json!({"status": "done"})).await;

    assert_eq!(vineyard.fetch_record("lots", &lot).await["flagged"], true);
}

#[tokio::test]
async fn longer_interval_of_a_planned_product_flags_a_lot() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.create_spraying_task(json!({"status": "done"})).await;
    let lot = vineyard.record_lot(json!({})).await;

    vineyard.update_record("products", &vineyard.product, json!({"preHarvestDays": 28})).await;

    assert_eq!(vineyard.fetch_record("lots", &lot).await["flagged"], true);
}

#[tokio::test]
async fn reason_clears_the_flag() {
    let vineyard = TestVineyard::set_up().await;
    let (lot, _) = create_flagged_lot(&vineyard).await;

    let lot = vineyard
        .update_record("lots", &lot, json!({"earlyHarvestReason": "Residue test passed"}))
        .await;

    assert_eq!(lot["flagged"], false);
    assert_eq!(lot["harvestAllowedFrom"], "2026-08-31");
}

#[tokio::test]
async fn other_edit_keeps_the_flag_and_is_accepted() {
    let vineyard = TestVineyard::set_up().await;
    let (lot, _) = create_flagged_lot(&vineyard).await;

    let lot = vineyard.update_record("lots", &lot, json!({"weightKg": 900})).await;

    assert_eq!(lot["flagged"], true);
}

#[tokio::test]
async fn deleting_the_spray_clears_the_flag() {
    let vineyard = TestVineyard::set_up().await;
    let (lot, spray) = create_flagged_lot(&vineyard).await;

    vineyard.delete_record("sprays", &spray).await;

    assert_eq!(vineyard.fetch_record("lots", &lot).await["flagged"], false);
}

#[tokio::test]
async fn planning_a_harvest_inside_an_interval_needs_a_reason() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.record_spray(json!({})).await;

    let response = vineyard.admin.post("/tasks", build_harvest_task(&vineyard, EARLY_DATE)).await;

    response.expect_problem(409, "harvest_restricted");
}

#[tokio::test]
async fn completing_a_harvest_task_inside_an_interval_needs_a_reason() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.record_spray(json!({})).await;
    let task =
        vineyard.admin.create_record("/tasks", build_harvest_task(&vineyard, "2026-09-15")).await;

    let response = vineyard.send_changes("tasks", &task, json!({"status": "done"})).await;

    response.expect_problem(409, "harvest_restricted");
}

#[tokio::test]
async fn spray_flags_a_planned_harvest() {
    let vineyard = TestVineyard::set_up().await;
    let task =
        vineyard.admin.create_record("/tasks", build_harvest_task(&vineyard, EARLY_DATE)).await;

    vineyard.record_spray(json!({})).await;

    assert_eq!(vineyard.fetch_record("tasks", &task).await["flagged"], true);
}

#[tokio::test]
async fn postponing_a_flagged_harvest_clears_the_flag() {
    let vineyard = TestVineyard::set_up().await;
    let task =
        vineyard.admin.create_record("/tasks", build_harvest_task(&vineyard, EARLY_DATE)).await;
    vineyard.record_spray(json!({})).await;

    let task = vineyard.update_record("tasks", &task, json!({"dueDate": "2026-08-31"})).await;

    assert_eq!(task["flagged"], false);
}
