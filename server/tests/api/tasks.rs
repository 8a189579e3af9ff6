use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{Client, TestApp, get_id, merge_fields};
use crate::vineyard::create_plot;

pub async fn create_task(client: &Client, overrides: Value) -> Value {
    client
        .create_record(
            "/tasks",
            merge_fields(json!({"type": "pruning", "dueDate": "2026-02-01"}), overrides),
        )
        .await
}

async fn create_task_path(client: &Client) -> String {
    format!("/tasks/{}", get_id(&create_task(client, json!({})).await))
}

#[tokio::test]
async fn title_defaults_from_type_and_plot_in_the_users_language() {
    let (_app, company) = TestApp::start_with_company().await;
    company.admin.patch("/me", json!({"locale": "es"})).await.expect_status(200);
    let plot = create_plot(&company.admin, json!({"name": "La Loma"})).await;

    assert_eq!(
        create_task(&company.admin, json!({"plotId": plot["id"]})).await["title"],
        "Poda · La Loma"
    );
}

#[tokio::test]
async fn done_at_is_when_the_user_acted() {
    let (app, company) = TestApp::start_with_company().await;
    let path = create_task_path(&company.admin).await;
    let occurred_at = app.clock.get_milliseconds() - 7_200_000;

    let task = company
        .admin
        .with_header("x-occurred-at", occurred_at)
        .patch(&path, json!({"status": "done"}))
        .await;

    assert_eq!(task.body["doneAt"], occurred_at);
}

#[tokio::test]
async fn done_at_is_capped_at_the_arrival_time() {
    let (app, company) = TestApp::start_with_company().await;
    let path = create_task_path(&company.admin).await;
    let fast_clock =
        company.admin.with_header("x-occurred-at", app.clock.get_milliseconds() + 7_200_000);

    let task = fast_clock.patch(&path, json!({"status": "done"})).await.expect_status(200);

    assert!(task["doneAt"].as_i64().unwrap() <= app.clock.get_milliseconds());
}

#[tokio::test]
async fn reopening_clears_done_at() {
    let (_app, company) = TestApp::start_with_company().await;
    let id = get_id(&create_task(&company.admin, json!({"status": "done"})).await);

    let task = company
        .admin
        .patch(&format!("/tasks/{id}"), json!({"status": "planned"}))
        .await
        .expect_status(200);

    assert_eq!(task["doneAt"], json!(null));
}

#[tokio::test]
async fn later_arrival_wins_and_both_edits_are_audited() {
    let (app, company) = TestApp::start_with_company().await;
    let worker = app.add_member(&company, "field").await;
    let path = create_task_path(&company.admin).await;
    let now = app.clock.get_milliseconds();

    company
        .admin
        .with_header("x-occurred-at", now - 1000)
        .patch(&path, json!({"title": "First arrival"}))
        .await;
    worker
        .with_header("x-occurred-at", now - 9000)
        .patch(&path, json!({"title": "Second arrival"}))
        .await;

    assert_eq!(worker.get(&path).await.body["title"], "Second arrival");
    assert_eq!(
        company.admin.list_field("/audit?entity=task&action=update", "label").await,
        ["Second arrival", "First arrival"]
    );
}

#[tokio::test]
async fn concurrent_edits_of_different_fields_both_survive() {
    let (app, company) = TestApp::start_with_company().await;
    let worker = app.add_member(&company, "field").await;
    let path = create_task_path(&company.admin).await;

    tokio::join!(
        company.admin.patch(&path, json!({"title": "Renamed"})),
        worker.patch(&path, json!({"status": "done"}))
    );

    let task = worker.get(&path).await.expect_status(200);
    assert_eq!([&task["title"], &task["status"]], ["Renamed", "done"]);
}

#[tokio::test]
async fn driver_cannot_be_assigned() {
    let (app, company) = TestApp::start_with_company().await;
    let driver = app.add_member(&company, "driver").await;
    let path = create_task_path(&company.admin).await;

    company
        .admin
        .patch(&path, json!({"assigneeId": driver.membership_id}))
        .await
        .expect_field_error("assigneeId", "not_assignable");
}

#[tokio::test]
async fn filters_select_matching_tasks() {
    let (_app, company) = TestApp::start_with_company().await;
    let admin = &company.admin;
    create_task(admin, json!({"title": "Early", "dueDate": "2026-01-01", "status": "cancelled"}))
        .await;
    create_task(admin, json!({"title": "Late", "dueDate": "2026-09-01", "type": "harvest"})).await;

    for query in ["status=cancelled", "open=false", "to=2026-01-01", "search=earl"] {
        assert_eq!(
            admin.list_field(&format!("/tasks?{query}"), "title").await,
            ["Early"],
            "{query}"
        );
    }
    for query in ["type=harvest", "open=true", "from=2026-09-01", "openOrDoneSince=0"] {
        assert_eq!(
            admin.list_field(&format!("/tasks?{query}"), "title").await,
            ["Late"],
            "{query}"
        );
    }
}

#[tokio::test]
async fn vineyard_task_is_inaccessible_with_only_iot_enabled() {
    let (_app, company) = TestApp::start_with_company().await;
    let path = create_task_path(&company.admin).await;

    company.set_modules(&["iot"]).await;

    assert!(company.admin.list_items("/tasks").await.is_empty());
    company
        .admin
        .patch(&path, json!({"status": "done"}))
        .await
        .expect_problem(403, "module_disabled");
}

#[tokio::test]
async fn default_title_follows_a_changed_type() {
    let (_app, company) = TestApp::start_with_company().await;
    let path = create_task_path(&company.admin).await;

    let task = company.admin.patch(&path, json!({"type": "harvest"})).await.expect_status(200);

    assert_eq!(task["title"], "Harvest");
}

#[tokio::test]
async fn default_title_in_another_language_follows_a_changed_plot() {
    let (app, company) = TestApp::start_with_company().await;
    let manager = app.add_member(&company, "manager").await;
    manager.patch("/me", json!({"locale": "es"})).await.expect_status(200);
    let north = create_plot(&company.admin, json!({"name": "North"})).await;
    let south = create_plot(&company.admin, json!({"name": "South"})).await;
    let task = create_task(&manager, json!({"plotId": north["id"]})).await;

    let path = format!("/tasks/{}", get_id(&task));
    let task = company.admin.patch(&path, json!({"plotId": south["id"]})).await.expect_status(200);

    assert_eq!(task["title"], "Pruning · South");
}

#[tokio::test]
async fn due_date_is_unchanged_by_a_change_of_the_time_zone() {
    let (_app, company) = TestApp::start_with_company().await;
    create_task(&company.admin, json!({"dueDate": "2026-02-01"})).await;

    let changes = json!({"timeZone": "Pacific/Auckland"});
    company.admin.patch(&format!("/companies/{}", company.id), changes).await.expect_status(200);

    assert_eq!(company.admin.list_field("/tasks", "dueDate").await, ["2026-02-01"]);
}

#[tokio::test]
async fn series_keeps_client_ids_and_names_each_task_after_its_plot() {
    let (_app, company) = TestApp::start_with_company().await;
    let north = create_plot(&company.admin, json!({"name": "North"})).await;
    let south = create_plot(&company.admin, json!({"name": "South"})).await;
    let id = Uuid::new_v4().to_string();
    let tasks = json!([
        {"id": id, "type": "spraying", "dueDate": "2026-05-01", "plotId": north["id"]},
        {"type": "spraying", "dueDate": "2026-05-11", "plotId": south["id"]},
    ]);

    let series = company.admin.create_record("/task-series", json!({"tasks": tasks})).await;

    assert_eq!(series["tasks"][0]["id"], id);
    assert_eq!(
        company.admin.list_field(&format!("/tasks?seriesId={}", get_id(&series)), "title").await,
        ["Spraying · North", "Spraying · South"]
    );
}

#[tokio::test]
async fn series_with_a_refused_task_creates_nothing() {
    let (_app, company) = TestApp::start_with_company().await;
    let tasks = json!([
        {"type": "spraying", "dueDate": "2026-05-01"},
        {"type": "spraying", "dueDate": "2026-05-01", "plotId": Uuid::new_v4()},
    ]);

    company.admin.post("/task-series", json!({"tasks": tasks})).await.expect_status(422);

    assert!(company.admin.list_items("/tasks").await.is_empty());
}

#[tokio::test]
async fn replayed_series_returns_the_same_tasks() {
    let (_app, company) = TestApp::start_with_company().await;
    let client = company.admin.with_header("idempotency-key", "series");
    let body = json!({"tasks": [{"type": "spraying", "dueDate": "2026-05-01"}]});

    let first = client.create_record("/task-series", body.clone()).await;

    assert_eq!(client.create_record("/task-series", body).await, first);
}

#[tokio::test]
async fn series_of_more_than_1000_tasks_is_refused() {
    let (_app, company) = TestApp::start_with_company().await;
    let body = json!({"tasks": vec![json!({"type": "other", "dueDate": "2026-05-01"}); 1001]});

    company.admin.post("/task-series", body).await.expect_field_error("tasks", "length");
}

#[tokio::test]
async fn deleting_a_series_keeps_earlier_and_started_tasks() {
    let (_app, company) = TestApp::start_with_company().await;
    let tasks = json!([
        {"type": "spraying", "dueDate": "2026-05-01"},
        {"type": "spraying", "dueDate": "2026-05-11", "status": "in_progress"},
        {"type": "spraying", "dueDate": "2026-05-21"},
    ]);
    let id = get_id(&company.admin.create_record("/task-series", json!({"tasks": tasks})).await);

    company.admin.delete(&format!("/task-series/{id}?from=2026-05-11")).await.expect_status(204);

    assert_eq!(company.admin.list_field("/tasks", "dueDate").await, ["2026-05-01", "2026-05-11"]);
}
