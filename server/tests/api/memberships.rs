use chrono::TimeDelta;
use serde_json::json;

use crate::support::{TestApp, TestCompany, TestResponse, get_id};

const EMAIL: &str = "rui@example.com";

#[tokio::test]
async fn invitation_becomes_active_at_sign_in() {
    let (app, company) = TestApp::start_with_company().await;
    let invitation = company.invite_member(EMAIL, "field").await;
    assert_eq!(invitation["userId"], json!(null));

    let user = app.sign_in(EMAIL).await;

    assert_eq!(user.list_field("/companies", "role").await, ["field"]);
}

#[tokio::test]
async fn signed_in_user_joins_by_accepting() {
    let (app, company) = TestApp::start_with_company().await;
    let user = app.sign_in(EMAIL).await;
    company.invite_member(EMAIL, "driver").await;
    assert!(user.list_items("/companies").await.is_empty());

    let invitation = &user.list_items("/invitations").await[0];
    user.post(&format!("/invitations/{}/accept", get_id(invitation)), json!(null))
        .await
        .expect_status(200);

    assert_eq!(user.list_field("/companies", "role").await, ["driver"]);
}

#[tokio::test]
async fn invitation_mail_keeps_the_company_name_as_text() {
    let (app, company) = TestApp::start_with_company().await;
    company
        .admin
        .patch(&format!("/companies/{}", company.id), json!({"name": "<b>Vale</b>\r\nBcc: x"}))
        .await
        .expect_status(200);

    company.invite_member(EMAIL, "field").await;

    let mail = app.inbox.take_mail(EMAIL).await;
    assert_eq!(mail.subject, "Join <b>Vale</b>  Bcc: x on Headland");
    assert!(!mail.html.contains("<b>"));
}

#[tokio::test]
async fn invitation_mail_survives_an_smtp_outage() {
    let (app, company) = TestApp::start_with_company().await;
    app.smtp_proxy.set_available(false);
    company.invite_member(EMAIL, "field").await;
    app.database.wait_for_row("SELECT FROM queued_mails WHERE attempt_count > 1").await;

    app.smtp_proxy.set_available(true);

    assert_eq!(app.inbox.take_mail(EMAIL).await.get_link().path(), "/links/invitation");
}

#[tokio::test]
async fn inviting_an_existing_address_is_a_conflict() {
    let (_app, company) = TestApp::start_with_company().await;
    company.invite_member(EMAIL, "field").await;

    let response = company
        .admin
        .post("/memberships", json!({"email": " RUI@example.com", "role": "web"}))
        .await;

    response.expect_problem(409, "already_member");
}

#[tokio::test]
async fn revoked_invitation_does_not_activate() {
    let (app, company) = TestApp::start_with_company().await;
    let id = get_id(&company.invite_member(EMAIL, "field").await);

    company.admin.delete(&format!("/memberships/{id}")).await.expect_status(204);

    assert!(app.sign_in(EMAIL).await.list_items("/companies").await.is_empty());
}

#[tokio::test]
async fn revoked_address_can_be_invited_again() {
    let (_app, company) = TestApp::start_with_company().await;
    let id = get_id(&company.invite_member(EMAIL, "field").await);
    company.admin.delete(&format!("/memberships/{id}")).await.expect_status(204);

    company.invite_member(EMAIL, "web").await;

    assert_eq!(company.admin.list_field("/memberships?status=invited", "role").await, ["web"]);
}

#[tokio::test]
async fn resend_is_limited_to_once_a_minute() {
    let (app, company) = TestApp::start_with_company().await;
    let path =
        format!("/memberships/{}/resend", get_id(&company.invite_member(EMAIL, "field").await));
    app.inbox.take_mail(EMAIL).await;
    company.admin.post(&path, json!(null)).await.expect_problem(429, "rate_limited");

    app.clock.advance(TimeDelta::minutes(1));
    company.admin.post(&path, json!(null)).await.expect_status(200);

    assert_eq!(app.inbox.take_mail(EMAIL).await.subject, "Join Test Agro on Headland");
}

/// Sends 500 invitation e-mails, of which one is a resend and two are for a revoked invitation.
async fn exhaust_invitation_limit() -> (TestApp, TestCompany) {
    let (app, company) = TestApp::start_with_company().await;
    let path = format!("/memberships/{}", get_id(&company.invite_member(EMAIL, "field").await));
    app.clock.advance(TimeDelta::minutes(1));
    company.admin.post(&format!("{path}/resend"), json!(null)).await.expect_status(200);
    company.admin.delete(&path).await.expect_status(204);
    for index in 2..500 {
        company.invite_member(&format!("picker{index}@example.com"), "field").await;
    }
    (app, company)
}

async fn send_invitation(company: &TestCompany) -> TestResponse {
    company.admin.post("/memberships", json!({"email": EMAIL, "role": "field"})).await
}

#[tokio::test]
async fn company_sends_at_most_500_invitations_a_day() {
    let (app, company) = exhaust_invitation_limit().await;
    send_invitation(&company).await.expect_problem(429, "rate_limited");

    app.clock.advance(TimeDelta::days(1));

    send_invitation(&company).await.expect_status(201);
}

#[tokio::test]
async fn invitation_limit_does_not_affect_another_company() {
    let (app, _) = exhaust_invitation_limit().await;

    send_invitation(&app.create_company().await).await.expect_status(201);
}

#[tokio::test]
async fn admin_cannot_activate_an_invitation() {
    let (_app, company) = TestApp::start_with_company().await;
    let id = get_id(&company.invite_member(EMAIL, "admin").await);

    let response =
        company.admin.patch(&format!("/memberships/{id}"), json!({"status": "active"})).await;

    response.expect_problem(409, "invitation_not_accepted");
}

#[tokio::test]
async fn last_admin_is_protected_despite_an_invited_admin() {
    let (_app, company) = TestApp::start_with_company().await;
    company.invite_member(EMAIL, "admin").await;
    let path = format!("/memberships/{}", company.admin.membership_id);

    for changes in [json!({"role": "manager"}), json!({"status": "disabled"})] {
        company.admin.patch(&path, changes).await.expect_problem(409, "last_admin");
    }
}

#[tokio::test]
async fn one_of_two_concurrent_mutual_demotions_succeeds() {
    let app = TestApp::start().await;
    for _ in 0..5 {
        let company = app.create_company().await;
        let (first, second) = (&company.admin, app.add_member(&company, "admin").await);
        let paths = [&second, first].map(|admin| format!("/memberships/{}", admin.membership_id));

        let (left, right) = tokio::join!(
            first.patch(&paths[0], json!({"role": "field"})),
            second.patch(&paths[1], json!({"role": "field"}))
        );

        assert_eq!([left, right].iter().filter(|response| response.status == 200).count(), 1);
    }
}

#[tokio::test]
async fn deactivated_member_stays_out_after_signing_in_again() {
    let (app, company) = TestApp::start_with_company().await;
    let id = get_id(&company.invite_member(EMAIL, "field").await);
    app.sign_in(EMAIL).await;
    company
        .admin
        .patch(&format!("/memberships/{id}"), json!({"status": "disabled"}))
        .await
        .expect_status(200);

    let user = app.sign_in(EMAIL).await;

    user.post(&format!("/invitations/{id}/accept"), json!(null)).await.expect_status(404);
    assert!(user.list_items("/companies").await.is_empty());
}

#[tokio::test]
async fn reactivation_restores_access() {
    let (app, company) = TestApp::start_with_company().await;
    let worker = app.add_member(&company, "field").await;
    company.update_member(&worker, json!({"status": "disabled"})).await;

    company.update_member(&worker, json!({"status": "active"})).await;

    worker.get("/plots").await.expect_status(200);
}

#[tokio::test]
async fn directory_has_names_without_addresses() {
    let (app, company) = TestApp::start_with_company().await;
    let worker = app.add_member(&company, "field").await;
    worker.patch("/me", json!({"displayName": "Rui Santos"})).await.expect_status(200);

    let entries = worker.list_items("/directory").await;

    assert_eq!(
        entries[1],
        json!({"id": worker.membership_id, "name": "Rui Santos", "role": "field", "status": "active"})
    );
}
