//! Two instances on one database, of which one is killed.

use chrono::TimeDelta;
use serde_json::json;

use super::load::WriteLoad;
use super::process::ServerProcess;
use crate::iot::TestDevice;
use crate::support::TestApp;

#[tokio::test]
async fn writes_survive_a_killed_and_restarted_server() {
    let app = TestApp::start().await;
    let load = WriteLoad::new(&app).await;

    for _ in 0..3 {
        let mut process = ServerProcess::start(&app).await;
        load.run_during(process.address, process.kill()).await;
    }

    let process = ServerProcess::start(&app).await;
    load.expect_each_write_stored_once(process.address).await;
}

#[tokio::test]
async fn other_instance_takes_the_retries_after_a_graceful_stop() {
    let app = TestApp::start().await;
    let instance = app.start_instance(&[]).await;
    let load = WriteLoad::new(&app).await;

    load.run_during(instance.address, instance.shut_down()).await;

    load.expect_each_write_stored_once(app.server.address).await;
}

#[tokio::test]
async fn other_instance_sends_the_mail_that_a_killed_one_queued() {
    let (app, company) = TestApp::start_with_company().await;
    let mut process = ServerProcess::start(&app).await;
    app.smtp_proxy.set_available(false);
    let invitation = json!({"email": "rui@example.com", "role": "field"});
    company.admin.with_address(process.address).create_record("/memberships", invitation).await;

    process.kill().await;
    app.smtp_proxy.set_available(true);
    app.clock.advance(TimeDelta::minutes(1));

    assert_eq!(app.inbox.take_mail("rui@example.com").await.subject, "Join Test Agro on Headland");
}

#[tokio::test]
async fn job_on_two_instances_has_its_effect_once() {
    let (app, company) = TestApp::start_with_company().await;
    let instance = app.start_instance(&[]).await;
    TestDevice::create(&company, json!({})).await.send_moisture(20.0, None).await;
    app.clock.advance(TimeDelta::minutes(16));
    let run_job_on_both = async || {
        let job = "report_offline_devices";
        tokio::try_join!(app.server.run_job(job), instance.run_job(job)).unwrap();
    };

    run_job_on_both().await;
    // Unread notifications of one device are merged, which would hide a second effect.
    company.admin.post("/notifications/read", json!({})).await.expect_status(204);
    run_job_on_both().await;

    assert_eq!(company.admin.list_field("/notifications", "kind").await, ["device_offline"]);
}
