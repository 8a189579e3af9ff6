use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixture::{HOUR, SPRAYED_AT, TestVineyard};
use crate::support::get_id;

#[tokio::test]
async fn spray_restricts_entry_and_harvest() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.record_spray(json!({})).await;

    let restriction = vineyard.fetch_restriction().await;

    assert_eq!(restriction["noEntryUntil"], SPRAYED_AT + 48 * HOUR);
    assert_eq!(restriction["harvestFrom"], "2026-08-31");
}

#[tokio::test]
async fn restriction_ends_with_its_last_interval() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.record_spray(json!({})).await;

    vineyard.app.clock.set_time("2026-08-31T00:00:00+01:00");

    assert_eq!(vineyard.fetch_restriction().await, Value::Null);
}

#[tokio::test]
async fn planned_task_restricts_nothing() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.create_spraying_task(json!({})).await;

    assert_eq!(vineyard.fetch_restriction().await, Value::Null);
}

#[tokio::test]
async fn task_in_progress_restricts_as_if_it_ended_now() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.create_spraying_task(json!({"status": "in_progress"})).await;
    vineyard.app.clock.advance(TimeDelta::days(30));

    let restriction = vineyard.fetch_restriction().await;

    assert_eq!(restriction["isSpraying"], true);
    assert_eq!(restriction["harvestFrom"], "2026-09-30");
}

#[tokio::test]
async fn done_task_without_a_record_restricts_by_its_planned_products() {
    let vineyard = TestVineyard::set_up().await;
    let task = vineyard.create_spraying_task(json!({})).await;

    let task = vineyard.update_record("tasks", &task, json!({"status": "done"})).await;

    let expected = task["doneAt"].as_i64().unwrap() + 48 * HOUR;
    assert_eq!(vineyard.fetch_restriction().await["noEntryUntil"], expected);
}

#[tokio::test]
async fn done_task_without_products_has_an_unknown_interval() {
    let vineyard = TestVineyard::set_up().await;
    vineyard.create_spraying_task(json!({"status": "done", "plannedProducts": []})).await;

    assert_eq!(vineyard.fetch_restriction().await["isIntervalUnknown"], true);
}

#[tokio::test]
async fn record_replaces_the_unknown_interval_of_its_task() {
    let vineyard = TestVineyard::set_up().await;
    let task =
        vineyard.create_spraying_task(json!({"status": "done", "plannedProducts": []})).await;

    vineyard.record_task_spray(&task).await;

    assert_eq!(vineyard.fetch_restriction().await["isIntervalUnknown"], false);
}

#[tokio::test]
async fn task_restricts_again_when_its_record_is_deleted() {
    let vineyard = TestVineyard::set_up().await;
    let task = vineyard.create_spraying_task(json!({})).await;
    let spray = vineyard.record_task_spray(&task).await;

    vineyard.delete_record("sprays", &spray).await;

    assert_eq!(vineyard.fetch_restriction().await["harvestFrom"], "2026-08-31");
}

#[tokio::test]
async fn task_cancelled_while_in_progress_still_restricts() {
    let vineyard = TestVineyard::set_up().await;
    let task = vineyard.create_spraying_task(json!({"status": "in_progress"})).await;

    vineyard.update_record("tasks", &task, json!({"status": "cancelled"})).await;

    assert_eq!(vineyard.fetch_restriction().await["harvestFrom"], "2026-08-31");
}

#[tokio::test]
async fn recorded_task_that_is_repeated_days_later_restricts_again() {
    let vineyard = TestVineyard::set_up().await;
    let task = vineyard.create_spraying_task(json!({})).await;
    vineyard.record_task_spray(&task).await;
    vineyard.update_record("tasks", &task, json!({"status": "planned"})).await;
    vineyard.app.clock.advance(TimeDelta::days(2));

    vineyard.update_record("tasks", &task, json!({"status": "done"})).await;

    assert_eq!(vineyard.fetch_restriction().await["harvestFrom"], "2026-09-02");
}

#[tokio::test]
async fn deleted_task_that_is_completed_offline_restricts() {
    let vineyard = TestVineyard::set_up().await;
    let task = vineyard.create_spraying_task(json!({})).await;
    vineyard.delete_record("tasks", &task).await;

    let path = format!("/tasks/{}", get_id(&task));
    vineyard.get_offline_client().patch(&path, json!({"status": "done"})).await.expect_status(200);

    assert_eq!(vineyard.fetch_restriction().await["harvestFrom"], "2026-08-31");
}

#[tokio::test]
async fn task_cancelled_after_completion_still_restricts() {
    let vineyard = TestVineyard::set_up().await;
    let task = vineyard.create_spraying_task(json!({"status": "done"})).await;

    vineyard.update_record("tasks", &task, json!({"status": "cancelled"})).await;

    assert_eq!(vineyard.fetch_restriction().await["harvestFrom"], "2026-08-31");
}

#[tokio::test]
async fn queued_deletion_of_a_sprayed_task_is_refused() {
    let vineyard = TestVineyard::set_up().await;
    let task = vineyard.create_spraying_task(json!({"status": "done"})).await;

    let response = vineyard.get_offline_client().delete(&format!("/tasks/{}", get_id(&task))).await;

    response.expect_problem(409, "task_sprayed");
}
