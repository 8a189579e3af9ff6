//! Faults of the network between the server and PostgreSQL.

use sea_orm::{ConnectionTrait, TransactionTrait};
use tokio::time::timeout;

use super::load::WriteLoad;
use crate::support::{ProxyMode, TcpProxy, TestApp, WAIT_TIMEOUT, wait_until};

async fn check_outage_under_load(outage_mode: ProxyMode) {
    let app = TestApp::start().await;
    let proxy = TcpProxy::start(&app.database.url).await;
    let instance = app.start_instance(&[("DATABASE_URL", proxy.url.as_str())]).await;
    let load = WriteLoad::new(&app).await;

    load.run_during(instance.address, async {
        proxy.set_mode(outage_mode);
        load.wait_for_failures().await;
        proxy.set_mode(ProxyMode::Forward);
        load.wait_for_successes().await;
    })
    .await;

    load.expect_only_503_failures();
    load.expect_each_write_stored_once(instance.address).await;
}

#[tokio::test]
async fn writes_survive_closed_connections() {
    check_outage_under_load(ProxyMode::Close).await;
}

#[tokio::test]
async fn writes_survive_stalled_connections() {
    check_outage_under_load(ProxyMode::Stall).await;
}

#[tokio::test]
async fn connection_that_never_answers_gives_503_and_is_replaced() {
    let (app, company) = TestApp::start_with_company().await;
    let proxy = TcpProxy::start(&app.database.url).await;
    let overrides = [("DATABASE_URL", proxy.url.as_str()), ("DATABASE_POOL_SIZE", "1")];
    let instance = app.start_instance(&overrides).await;
    let admin = company.admin.with_address(instance.address);
    // The table lock keeps the request's query in flight until the proxy stalls.
    let database = app.database.connect().await;
    let blocker = database.begin().await.unwrap();
    blocker.execute_unprepared("LOCK TABLE customers").await.unwrap();

    let (response, ()) = tokio::join!(timeout(WAIT_TIMEOUT, admin.get("/customers")), async {
        let sql = "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))";
        wait_until("the blocked query", async || {
            (blocker.execute_unprepared(sql).await.unwrap().rows_affected() > 0).then_some(())
        })
        .await;
        proxy.set_mode(ProxyMode::Stall);
    });
    response.expect("request ends").expect_problem(503, "database_unavailable");

    blocker.rollback().await.unwrap();
    proxy.set_mode(ProxyMode::ForwardNew);
    wait_until("recovery", async || (admin.get("/customers").await.status == 200).then_some(()))
        .await;
}
