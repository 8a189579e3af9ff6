use serde_json::json;

use super::case::{Case, FIELD_AND_ABOVE, Fixture, Scope};
use crate::support::get_id;
use crate::tasks::create_task;
use crate::vineyard::create_plot;

const TASKS: Scope = Scope::Company { roles: FIELD_AND_ABOVE, modules: &["vineyard", "iot"] };

pub async fn build_cases(fixture: &Fixture<'_>) -> Vec<Case> {
    let admin = &fixture.company.admin;
    let plot_id = get_id(&create_plot(admin, json!({})).await);
    let body = json!({"type": "other", "dueDate": "2026-02-01", "plotId": plot_id, "assigneeId": admin.membership_id});
    let task_path = format!("/tasks/{}", get_id(&create_task(admin, body.clone()).await));
    let series_body = json!({"tasks": [body]});
    let series_id = get_id(&admin.create_record("/task-series", series_body.clone()).await);
    vec![
        TASKS.get("list_tasks", format!("/tasks?plotId={plot_id}")),
        TASKS.get("get_task", &task_path),
        TASKS.post("create_task", "/tasks", body.clone()),
        TASKS.patch("update_task", &task_path, body),
        TASKS.delete("delete_task", &task_path),
        TASKS.post("create_task_series", "/task-series", series_body),
        TASKS.delete("delete_task_series", format!("/task-series/{series_id}")),
    ]
}
