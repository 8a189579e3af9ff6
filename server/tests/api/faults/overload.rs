//! Peers that send too much or read nothing.

use std::cell::Cell;

use futures_util::future::join_all;
use sea_orm::sqlx::{Connection, PgConnection, query};
use serde_json::{Value, json};

use super::process::ServerProcess;
use crate::customers::create_customer;
use crate::iot::TestDevice;
use crate::support::{Client, ProxyMode, TestApp, TestCompany, TestSocket, wait_until};
use crate::tasks::create_task;

#[tokio::test]
async fn ingest_flood_leaves_another_company_its_requests() {
    let (app, company) = TestApp::start_with_company().await;
    let device = TestDevice::create(&company, json!({})).await;
    let flooding_device = TestDevice::create(&app.create_company().await, json!({})).await;
    let process = ServerProcess::start(&app).await;
    let flood_response_count = Cell::new(0);
    // 32 connections with 500 readings each exceed a company's backlog of 10,000.
    let batch = json!({"readings": vec![json!({"metric": "moisture", "value": 20}); 500]});
    let flood = join_all((0..32).map(async |_| {
        let client = flooding_device.client.with_address(process.address);
        while [200, 429, 503].contains(&client.post("/ingest", batch.clone()).await.status) {
            flood_response_count.update(|count| count + 1);
        }
        panic!("the flood got an unexpected status");
    }));

    let other_requests = async {
        wait_until("the flood", async || (flood_response_count.get() >= 8).then_some(())).await;
        for _ in 0..5 {
            create_customer(&company.admin.with_address(process.address), "Adega").await;
            let reading = json!({"metric": "moisture", "value": 20});
            let client = device.client.with_address(process.address);
            client.post("/ingest", reading).await.expect_status(200);
        }
    };

    tokio::select! {
        _ = flood => unreachable!("the flood never finishes"),
        () = other_requests => {}
    }
}

#[tokio::test]
async fn stalled_smtp_server_gives_503() {
    let app = TestApp::start().await;
    app.smtp_proxy.set_mode(ProxyMode::Stall);

    let response = app.anonymous.post("/auth/request", json!({"email": "rui@example.com"})).await;

    response.expect_status(503);
}

/// Sends `event` to the sockets of `member` `count` times, as another instance would.
async fn relay_events(app: &TestApp, member: &Client, event: Value, count: i32) {
    let company_id = member.headers["x-company-id"].to_str().unwrap();
    let audience = json!({"Member": member.membership_id});
    let line = json!([company_id, {"Event": {"audience": audience, "json": event.to_string()}}]);
    let sql = r"SELECT pg_notify('headland_live', sender || E'\n' || $1) FROM generate_series(1, $2) AS sender";
    let mut database = PgConnection::connect(app.database.url.as_str()).await.unwrap();
    query(sql).bind(line.to_string()).bind(count).execute(&mut database).await.unwrap();
}

/// Returns a socket to which 17 MB of events were published, more than its buffers hold.
async fn open_stalled_socket(app: &TestApp, company: &TestCompany) -> TestSocket {
    let member = app.add_member(company, "field").await;
    let observer = app.create_company().await.admin;
    let (socket, mut observer_socket) = (member.open_socket().await, observer.open_socket().await);
    relay_events(app, &member, json!({"type": "filler", "text": "x".repeat(7000)}), 2500).await;
    // Notifications arrive in order, so this one follows the last filler.
    relay_events(app, &observer, json!({"type": "marker"}), 1).await;
    observer_socket.receive_event().await;
    socket
}

#[tokio::test]
async fn stalled_socket_blocks_neither_writes_nor_other_sockets() {
    let (app, company) = TestApp::start_with_company().await;
    let _stalled_socket = open_stalled_socket(&app, &company).await;
    let mut socket = company.admin.open_socket().await;

    let task = create_task(&company.admin, json!({})).await;

    assert_eq!(socket.receive_event().await["entityId"], task["id"]);
}

#[tokio::test]
async fn stalled_socket_learns_that_it_missed_events() {
    let (app, company) = TestApp::start_with_company().await;
    let mut socket = open_stalled_socket(&app, &company).await;

    let mut event = socket.receive_event().await;
    while event["type"] == "filler" {
        event = socket.receive_event().await;
    }

    // The server closes a socket that stays stalled for longer than its send timeout.
    assert!(event["type"] == "resync" || event["type"] == "close", "{event}");
}
