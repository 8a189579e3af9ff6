use chrono::TimeDelta;
use serde_json::json;

use super::{open_alert, set_preference};
use crate::comments::TestTarget;
use crate::support::{Client, TestApp};
use crate::transport::TestDriver;
use crate::website::fixtures::{assert_contains, fetch_text};

const MAIL_JOB: &str = "queue_notification_mails";

async fn fetch_email(client: &Client) -> String {
    client.get("/me").await.expect_status(200)["email"].as_str().unwrap().to_owned()
}

/// Ends the interval between e-mails and waits until nothing is pending or queued.
async fn flush_mail(app: &TestApp) {
    app.clock.advance(TimeDelta::seconds(61));
    let sql = "SELECT WHERE NOT EXISTS (SELECT FROM notifications WHERE mail_pending)
                        AND NOT EXISTS (SELECT FROM queued_mails)";
    app.database.wait_for_row(sql).await;
}

/// Takes the next mail to `email` once its outbox row is gone, so that a clock change cannot
/// expire the row's lease.
async fn take_subject(app: &TestApp, email: &str) -> String {
    let subject = app.inbox.take_mail(email).await.subject;
    app.database.wait_for_row("SELECT WHERE NOT EXISTS (SELECT FROM queued_mails)").await;
    subject
}

#[tokio::test]
async fn alert_sends_one_mail_to_each_subscriber_and_none_to_a_driver() {
    let (app, company) = TestApp::start_with_company().await;
    let manager = app.add_member(&company, "manager").await;
    let driver = app.add_member(&company, "driver").await;

    open_alert(&company, "Tank 3").await;

    for member in [&company.admin, &manager] {
        let subject = take_subject(&app, &fetch_email(member).await).await;
        assert_eq!(subject, "Tank 3 is at 45.5\u{a0}% · Test Agro");
    }
    flush_mail(&app).await;
    for member in [&company.admin, &manager, &driver] {
        assert_eq!(app.inbox.count_mails(&fetch_email(member).await), 0);
    }
}

#[tokio::test]
async fn link_opens_the_record_in_its_company() {
    let (app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    let link = app.inbox.take_mail(&fetch_email(&driver.client).await).await.get_link();

    let page = fetch_text(&app.anonymous, &link[url::Position::BeforePath..]).await;

    assert_contains(&page, &format!("headland://trips/{}?companyId={}", trip.id, company.id));
}

#[tokio::test]
async fn mail_is_in_the_language_of_the_recipient() {
    let (app, company) = TestApp::start_with_company().await;
    company.admin.patch("/me", json!({"locale": "es"})).await.expect_status(200);

    open_alert(&company, "Tank 3").await;

    let subject = take_subject(&app, &fetch_email(&company.admin).await).await;
    assert_eq!(subject, "Tank 3 marca 45,5\u{a0}% · Test Agro");
}

#[tokio::test]
async fn comment_text_stays_text_in_html() {
    let (app, company, task) = TestTarget::set_up().await;
    let worker = app.add_member(&company, "field").await;
    set_preference(&worker, "mention", json!({"inbox": false, "email": true})).await;

    let comment = json!({"text": "<img src=x>", "mentionIds": [worker.membership_id]});
    task.send_comment(&company.admin, comment).await.expect_status(201);

    let mail = app.inbox.take_mail(&fetch_email(&worker).await).await;
    assert_contains(&mail.text, "<img src=x>");
    assert!(!mail.html.contains("<img"));
}

#[tokio::test]
async fn burst_after_the_first_mail_becomes_one_mail() {
    let (app, company) = TestApp::start_with_company().await;
    let email = fetch_email(&company.admin).await;
    open_alert(&company, "Tank 1").await;
    take_subject(&app, &email).await;

    for name in ["Tank 2", "Tank 3", "Tank 4"] {
        open_alert(&company, name).await;
        app.server.run_job(MAIL_JOB).await.unwrap();
    }
    flush_mail(&app).await;

    assert_eq!(app.inbox.count_mails(&email), 1);
    let mail = app.inbox.take_mail(&email).await;
    assert_eq!(mail.subject, "Tank 2 is at 45.5\u{a0}%, and 2 more · Test Agro");
    assert_eq!(mail.html.matches("/links/devices/").count(), 3);
}

#[tokio::test]
async fn digest_has_the_company_name_as_its_heading() {
    let (app, company) = TestApp::start_with_company().await;
    let email = fetch_email(&company.admin).await;
    open_alert(&company, "Tank 1").await;
    take_subject(&app, &email).await;

    open_alert(&company, "Tank 2").await;
    open_alert(&company, "Tank 3").await;
    flush_mail(&app).await;

    assert_contains(&app.inbox.take_mail(&email).await.html, ">Test Agro</h1>");
}

#[tokio::test]
async fn pending_mail_is_dropped_when_the_member_loses_access() {
    let (app, company) = TestApp::start_with_company().await;
    let manager = app.add_member(&company, "manager").await;
    set_preference(&manager, "alert_opened", json!({"email": true})).await;
    let email = fetch_email(&manager).await;
    open_alert(&company, "Tank 1").await;
    take_subject(&app, &email).await;
    open_alert(&company, "Tank 2").await;

    company.update_member(&manager, json!({"role": "driver"})).await;
    flush_mail(&app).await;

    assert_eq!(app.inbox.count_mails(&email), 0);
}

#[tokio::test]
async fn mail_arrives_after_an_smtp_outage() {
    let (app, company) = TestApp::start_with_company().await;
    app.smtp_proxy.set_available(false);
    open_alert(&company, "Tank 3").await;
    app.database.wait_for_row("SELECT FROM queued_mails WHERE attempt_count > 1").await;

    app.smtp_proxy.set_available(true);

    assert_contains(&take_subject(&app, &fetch_email(&company.admin).await).await, "Tank 3");
}

#[tokio::test]
async fn two_instances_send_one_mail() {
    let (app, company) = TestApp::start_with_company().await;
    let email = fetch_email(&company.admin).await;
    let second_server = app.start_instance(&[]).await;
    open_alert(&company, "Tank 3").await;

    tokio::try_join!(app.server.run_job(MAIL_JOB), second_server.run_job(MAIL_JOB)).unwrap();

    take_subject(&app, &email).await;
    flush_mail(&app).await;
    assert_eq!(app.inbox.count_mails(&email), 0);
}
