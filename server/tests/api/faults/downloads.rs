//! A client that disconnects during an export.

use reqwest::Method;
use sea_orm::{ConnectionTrait, DatabaseConnection, TransactionTrait};

use super::process::ServerProcess;
use crate::support::{TestApp, wait_until};

async fn wait_for_session_count(database: &DatabaseConnection, condition: &str, expected: u64) {
    let sql = format!(
        "SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND pid <> pg_backend_pid() AND {condition}"
    );
    wait_until(condition, async || {
        (database.execute_unprepared(&sql).await.unwrap().rows_affected() == expected).then_some(())
    })
    .await;
}

#[tokio::test]
async fn cancelled_download_logs_no_error() {
    let (app, company) = TestApp::start_with_company().await;
    let process = ServerProcess::start(&app).await;
    let admin = company.admin.with_address(process.address);
    // The table lock holds the export until its client has disconnected.
    let database = app.database.connect().await;
    let blocker = app.database.connect().await.begin().await.unwrap();
    blocker.execute_unprepared("LOCK TABLE customers").await.unwrap();

    tokio::select! {
        _ = admin.build_request(Method::GET, "/exports/customers").send() => unreachable!("the export is blocked"),
        () = wait_for_session_count(&database, "wait_event_type = 'Lock'", 1) => {}
    }
    admin.get("/me").await.expect_status(200);
    blocker.rollback().await.unwrap();
    wait_for_session_count(&database, "xact_start IS NOT NULL", 0).await;

    assert_eq!(process.collect_error_lines().await, Vec::<String>::new());
}
