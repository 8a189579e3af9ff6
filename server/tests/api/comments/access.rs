use serde_json::json;

use super::TestTarget;
use crate::iot::TestDevice;
use crate::support::get_id;
use crate::tasks::create_task;
use crate::transport::TestDriver;

#[tokio::test]
async fn thread_follows_a_reassigned_trip() {
    let (app, company, driver) = TestDriver::set_up().await;
    let new_driver = TestDriver::add(&app, &company).await;
    let trip = driver.plan_trip(json!({})).await;
    let target = TestTarget::new("trip", &trip.id);
    target.add_comment(&company.admin, "Gate 4").await;

    trip.assign_driver(&new_driver).await;

    driver.client.get(&target.build_path("comments")).await.expect_status(404);
    assert!(driver.client.list_items("/threads").await.is_empty());
    assert_eq!(new_driver.client.list_field("/threads", "unreadCount").await, [1]);
}

#[tokio::test]
async fn driver_has_no_access_to_a_task_thread() {
    let (app, company, task) = TestTarget::set_up().await;
    let driver = app.add_member(&company, "driver").await;
    task.add_comment(&company.admin, "Hello").await;

    task.send_comment(&driver, json!({"text": "Hi"})).await.expect_problem(403, "role_forbidden");
    driver.get(&task.build_path("comments")).await.expect_problem(403, "role_forbidden");
    assert!(driver.list_items("/threads").await.is_empty());
}

#[tokio::test]
async fn field_worker_has_no_access_to_a_trip_thread() {
    let (app, company, driver) = TestDriver::set_up().await;
    let worker = app.add_member(&company, "field").await;
    let trip = TestTarget::new("trip", driver.plan_trip(json!({})).await.id);
    trip.add_comment(&driver.client, "Hello").await;

    worker.get(&trip.build_path("comments")).await.expect_problem(403, "role_forbidden");
    assert!(worker.list_items("/threads").await.is_empty());
}

#[tokio::test]
async fn web_editor_has_no_unread_comments() {
    let (app, company, task) = TestTarget::set_up().await;
    let editor = app.add_member(&company, "web").await;
    task.add_comment(&company.admin, "Hello").await;

    assert_eq!(editor.get("/unread-counts").await.expect_status(200)["commentCount"], 0);
}

#[tokio::test]
async fn task_thread_belongs_to_the_module_of_its_task() {
    let (_app, company, vineyard_task) = TestTarget::set_up().await;
    let admin = &company.admin;
    let device = TestDevice::create(&company, json!({})).await;
    let record = create_task(admin, json!({"deviceId": device.id, "title": "New battery"})).await;
    TestTarget::new("task", get_id(&record)).add_comment(admin, "Ordered").await;
    vineyard_task.add_comment(admin, "Done").await;

    company.set_modules(&["iot"]).await;

    assert_eq!(admin.list_field("/threads", "title").await, ["New battery"]);
    admin.get(&vineyard_task.build_path("comments")).await.expect_problem(403, "module_disabled");
}

#[tokio::test]
async fn driver_receives_live_comments_only_of_their_own_trip() {
    let (app, company, driver) = TestDriver::set_up().await;
    let other_driver = TestDriver::add(&app, &company).await;
    let own_trip = TestTarget::new("trip", driver.plan_trip(json!({})).await.id);
    let other_trip = TestTarget::new("trip", other_driver.plan_trip(json!({})).await.id);
    let mut socket = driver.client.open_socket().await;

    other_trip.add_comment(&company.admin, "Other").await;
    let comment = own_trip.add_comment(&company.admin, "Own").await;

    assert_eq!(socket.receive_event().await["entityId"], comment["id"]);
}
