use serde_json::json;

use crate::customers::create_customer;
use crate::support::{TcpProxy, TestApp, wait_until};
use crate::tasks::create_task;

#[tokio::test]
async fn write_is_published_to_the_company() {
    let (_app, company) = TestApp::start_with_company().await;
    let mut socket = company.admin.open_socket().await;

    let task = create_task(&company.admin, json!({})).await;

    assert_eq!(
        socket.receive_event().await,
        json!({"type": "change", "entity": "task", "entityId": task["id"], "action": "create"})
    );
}

#[tokio::test]
async fn events_are_filtered_by_permission() {
    let (app, company) = TestApp::start_with_company().await;
    let mut socket = app.add_member(&company, "field").await.open_socket().await;

    create_customer(&company.admin, "Adega").await;
    create_task(&company.admin, json!({})).await;

    assert_eq!(socket.receive_event().await["entity"], "task");
}

#[tokio::test]
async fn events_stay_within_their_company() {
    let (app, company) = TestApp::start_with_company().await;
    let mut socket = company.admin.open_socket().await;

    create_task(&app.create_company().await.admin, json!({})).await;
    let own_task = create_task(&company.admin, json!({})).await;

    assert_eq!(socket.receive_event().await["entityId"], own_task["id"]);
}

#[tokio::test]
async fn unknown_token_closes_the_socket() {
    let (_app, company) = TestApp::start_with_company().await;
    let mut socket = company.admin.with_token(&json!("unknown")).send_socket_credentials().await;
    assert_eq!(socket.receive_event().await["code"], 4401);
}

#[tokio::test]
async fn non_member_cannot_subscribe() {
    let (app, company) = TestApp::start_with_company().await;
    let outsider = app.create_company().await.admin.with_header("x-company-id", &company.id);
    assert_eq!(outsider.send_socket_credentials().await.receive_event().await["code"], 4403);
}

#[tokio::test]
async fn sign_out_closes_the_socket() {
    let (_app, company) = TestApp::start_with_company().await;
    let mut socket = company.admin.open_socket().await;

    company.admin.post("/auth/logout", json!(null)).await.expect_status(204);

    assert_eq!(socket.receive_event().await["code"], 4401);
}

#[tokio::test]
async fn role_change_applies_to_an_open_socket() {
    let (app, company) = TestApp::start_with_company().await;
    let manager = app.add_member(&company, "manager").await;
    let mut socket = manager.open_socket().await;

    company.update_member(&manager, json!({"role": "field"})).await;
    create_customer(&company.admin, "Adega").await;
    create_task(&company.admin, json!({})).await;

    assert_eq!(socket.receive_event().await["type"], "resync");
    assert_eq!(socket.receive_event().await["entity"], "membership");
    assert_eq!(socket.receive_event().await["entity"], "task");
}

#[tokio::test]
async fn instances_deliver_each_others_events_once() {
    let (app, company) = TestApp::start_with_company().await;
    let instance = app.start_instance(&[]).await;
    let clients = [company.admin.clone(), company.admin.with_address(instance.address)];
    let mut sockets = [clients[0].open_socket().await, clients[1].open_socket().await];

    for client in clients.iter().cycle().take(4) {
        let task = create_task(client, json!({})).await;
        for socket in &mut sockets {
            assert_eq!(socket.receive_event().await["entityId"], task["id"]);
        }
    }
}

#[tokio::test]
async fn deactivation_closes_a_socket_on_another_instance() {
    let (app, company) = TestApp::start_with_company().await;
    let worker = app.add_member(&company, "field").await;
    let instance = app.start_instance(&[]).await;
    let mut socket = worker.with_address(instance.address).open_socket().await;

    company.update_member(&worker, json!({"status": "disabled"})).await;

    assert_eq!(socket.receive_event().await["code"], 4403);
}

#[tokio::test]
async fn instance_sends_resync_after_losing_its_listener() {
    let (app, company) = TestApp::start_with_company().await;
    let proxy = TcpProxy::start(&app.database.url).await;
    let instance = app.start_instance(&[("DATABASE_URL", proxy.url.as_str())]).await;
    let admin = company.admin.with_address(instance.address);
    let mut socket = admin.open_socket().await;

    proxy.set_available(false);
    wait_until("the outage", async || {
        (admin.get("/health/ready").await.status == 503).then_some(())
    })
    .await;
    proxy.set_available(true);

    assert_eq!(socket.receive_event().await, json!({"type": "resync"}));
}

#[tokio::test]
async fn shutdown_closes_sockets_with_the_restart_code() {
    let (app, company) = TestApp::start_with_company().await;
    let instance = app.start_instance(&[]).await;
    let mut socket = company.admin.with_address(instance.address).open_socket().await;

    instance.shut_down().await;

    assert_eq!(socket.receive_event().await["code"], 1012);
}
