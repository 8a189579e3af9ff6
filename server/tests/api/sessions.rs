use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use crate::support::{TestApp, get_id};

const EMAIL: &str = "marta@example.com";

#[tokio::test]
async fn sign_out_revokes_the_session() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;

    user.post("/auth/logout", json!(null)).await.expect_status(204);

    user.get("/me").await.expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn session_expires_90_days_after_its_last_use() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;
    for _ in 0..2 {
        app.clock.advance(TimeDelta::days(89));
        user.get("/me").await.expect_status(200);
    }

    app.clock.advance(TimeDelta::days(90));

    user.get("/me").await.expect_status(401);
}

#[tokio::test]
async fn user_signs_another_device_out() {
    let app = TestApp::start().await;
    let lost_phone = app.sign_in(EMAIL).await;
    let new_phone = app.sign_in(EMAIL).await;
    let sessions = new_phone.list_items("/sessions").await;
    let other = sessions.iter().find(|session| session["current"] == false).unwrap();

    new_phone.delete(&format!("/sessions/{}", get_id(other))).await.expect_status(204);

    lost_phone.get("/me").await.expect_status(401);
    new_phone.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn cleanup_jobs_delete_only_expired_rows() {
    let app = TestApp::start().await;
    app.sign_in(EMAIL).await;
    app.clock.advance(TimeDelta::days(91));
    app.sign_in(EMAIL).await;

    app.server.run_job("delete_expired_sessions").await.unwrap();
    app.server.run_job("delete_expired_challenges").await.unwrap();

    for table in ["sessions", "sign_in_challenges"] {
        let row_count = app.database.execute_sql(&format!("SELECT FROM {table}")).await;
        assert_eq!(row_count, 1, "table {table}");
    }
}

#[tokio::test]
async fn name_change_is_audited_in_the_users_company() {
    let (_app, company) = TestApp::start_with_company().await;

    company.admin.patch("/me", json!({"displayName": " Marta Costa "})).await.expect_status(200);

    let diffs = company.admin.list_field("/audit?entity=user", "diff").await;
    assert_eq!(diffs, [json!({"displayName": {"old": "", "new": "Marta Costa"}})]);
}

#[tokio::test]
async fn concurrent_requests_each_get_their_own_user() {
    let app = TestApp::start().await;
    let clients = [
        app.sign_in(EMAIL).await,
        app.anonymous.with_token(&json!("unknown")),
        app.sign_in("rui@example.com").await,
    ];

    join_all(clients.iter().cycle().take(60).map(async |client| {
        let user = client.get("/me").await.body;
        assert_eq!(user["id"].as_str().unwrap_or_default(), client.user_id);
    }))
    .await;
}
