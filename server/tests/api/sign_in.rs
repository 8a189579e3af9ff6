use chrono::TimeDelta;
use futures_util::future::join_all;
use sea_orm::{ConnectionTrait, DbBackend, Statement};
use serde_json::json;

use crate::support::{TestApp, TestResponse};

const EMAIL: &str = "marta@example.com";

async fn verify_code(app: &TestApp, code: &str) -> TestResponse {
    app.anonymous.post("/auth/verify", json!({"email": EMAIL, "code": code})).await
}

async fn verify_link(app: &TestApp, token: &str) -> TestResponse {
    app.anonymous.post("/auth/verify", json!({"token": token})).await
}

#[tokio::test]
async fn code_creates_a_session() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;
    assert_eq!(user.get("/me").await.expect_status(200)["email"], EMAIL);
}

#[tokio::test]
async fn address_and_code_are_accepted_as_typed() {
    let app = TestApp::start().await;
    let code = app.request_sign_in_mail(EMAIL).await.get_code();

    let body =
        json!({"email": " Marta@Example.COM ", "code": format!("{} {}", &code[..3], &code[3..])});
    let session = app.anonymous.post("/auth/verify", body).await.expect_status(200);

    assert_eq!(session["user"]["email"], EMAIL);
}

#[tokio::test]
async fn second_sign_in_returns_the_same_user() {
    let app = TestApp::start().await;
    assert_eq!(app.sign_in(EMAIL).await.user_id, app.sign_in(EMAIL).await.user_id);
}

#[tokio::test]
async fn code_works_once_under_concurrent_use() {
    let app = TestApp::start().await;
    let code = app.request_sign_in_mail(EMAIL).await.get_code();

    let responses = join_all((0..10).map(|_| verify_code(&app, &code))).await;

    assert_eq!(responses.iter().filter(|response| response.status == 200).count(), 1);
}

#[tokio::test]
async fn code_and_link_expire_after_ten_minutes() {
    let app = TestApp::start().await;
    let mail = app.request_sign_in_mail(EMAIL).await;

    app.clock.advance(TimeDelta::minutes(10));

    verify_code(&app, &mail.get_code()).await.expect_problem(401, "code_expired");
    verify_link(&app, &mail.get_link_token()).await.expect_problem(401, "link_expired");
}

#[tokio::test]
async fn five_wrong_attempts_end_a_code() {
    let app = TestApp::start().await;
    let code = app.request_sign_in_mail(EMAIL).await.get_code();

    let responses = join_all((0..12).map(|_| verify_code(&app, "wrong"))).await;

    assert_eq!(
        responses.iter().filter(|response| response.body["code"] == "code_invalid").count(),
        5
    );
    verify_code(&app, &code).await.expect_problem(401, "code_attempts_exhausted");
}

#[tokio::test]
async fn link_works_after_the_address_limit_on_wrong_attempts() {
    let app = TestApp::start().await;
    for _ in 0..3 {
        app.request_sign_in_mail(EMAIL).await;
        join_all((0..5).map(|_| verify_code(&app, "wrong"))).await;
    }
    let mail = app.request_sign_in_mail(EMAIL).await;

    verify_code(&app, &mail.get_code()).await.expect_problem(401, "code_sign_in_locked");
    verify_link(&app, &mail.get_link_token()).await.expect_status(200);
}

#[tokio::test]
async fn link_works_once() {
    let app = TestApp::start().await;
    let token = app.request_sign_in_mail(EMAIL).await.get_link_token();

    verify_link(&app, &token).await.expect_status(200);

    verify_link(&app, &token).await.expect_problem(401, "link_expired");
}

#[tokio::test]
async fn fetching_the_link_consumes_nothing() {
    let app = TestApp::start().await;
    let token = app.request_sign_in_mail(EMAIL).await.get_link_token();

    let page = app.anonymous.get(&format!("/links/sign-in?token={token}")).await.get_text();

    assert!(page.contains(&format!("headland://sign-in?token={token}")));
    verify_link(&app, &token).await.expect_status(200);
}

#[tokio::test]
async fn link_page_escapes_its_token() {
    let app = TestApp::start().await;
    let page = app.anonymous.get("/links/sign-in?token=%22%3E%3Cscript%3E").await.get_text();
    assert!(page.contains("token=%22%3E%3Cscript%3E"));
}

#[tokio::test]
async fn sixth_unused_code_for_an_address_is_refused() {
    let app = TestApp::start().await;
    for _ in 0..5 {
        app.request_sign_in_mail(EMAIL).await;
    }

    let response = app.anonymous.post("/auth/request", json!({"email": EMAIL})).await;

    assert!(response.headers.contains_key("retry-after"));
    response.expect_problem(429, "rate_limited");
}

#[tokio::test]
async fn one_client_address_gets_200_unused_codes() {
    let app = TestApp::start().await;
    let mut statuses = Vec::new();
    for batch in 0..21 {
        let requests = (0..10).map(|index| {
            app.anonymous
                .post("/auth/request", json!({"email": format!("crew{batch}.{index}@example.com")}))
        });
        statuses.extend(join_all(requests).await.iter().map(|response| response.status));
    }

    assert_eq!(statuses, [[204; 200].as_slice(), &[429; 10]].concat());
}

#[tokio::test]
async fn smtp_outage_is_reported_and_keeps_the_earlier_code_valid() {
    let app = TestApp::start().await;
    let code = app.request_sign_in_mail(EMAIL).await.get_code();
    app.smtp_proxy.set_available(false);

    app.anonymous
        .post("/auth/request", json!({"email": EMAIL}))
        .await
        .expect_problem(503, "mail_unavailable");

    verify_code(&app, &code).await.expect_status(200);
}

#[tokio::test]
async fn mail_uses_the_requested_language() {
    let app = TestApp::start().await;
    app.anonymous.post("/auth/request", json!({"email": EMAIL, "locale": "es-ES"})).await;
    assert!(
        app.inbox.take_mail(EMAIL).await.subject.ends_with("es tu código de acceso a Headland")
    );
}

#[tokio::test]
async fn tokens_are_not_stored_in_clear_text() {
    let app = TestApp::start().await;
    let link_token = app.request_sign_in_mail(EMAIL).await.get_link_token();
    let session = verify_link(&app, &link_token).await.expect_status(200);

    let sql = "SELECT encode(token_hash || link_token_hash, 'escape') || s::text || c::text FROM sessions s, sign_in_challenges c";
    let row = app
        .database
        .connect()
        .await
        .query_one_raw(Statement::from_string(DbBackend::Postgres, sql))
        .await;
    let stored: String = row.unwrap().unwrap().try_get_by_index(0).unwrap();

    assert!(!stored.contains(&link_token));
    assert!(!stored.contains(session["token"].as_str().unwrap()));
}

#[tokio::test]
async fn code_request_does_not_reveal_whether_an_address_is_known() {
    let app = TestApp::start().await;
    app.sign_in(EMAIL).await;

    let known = app.anonymous.post("/auth/request", json!({"email": EMAIL})).await;
    let unknown = app.anonymous.post("/auth/request", json!({"email": "rui@example.com"})).await;

    assert_eq!((known.status, known.get_text()), (unknown.status, unknown.get_text()));
}
