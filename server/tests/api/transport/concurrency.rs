use futures_util::future::join_all;
use sea_orm::{ConnectionTrait, DatabaseConnection, TransactionTrait};
use serde_json::json;

use super::{TestDriver, TestTrip, create_vehicle};
use crate::support::{TestApp, TestResponse, wait_until};

const CONCURRENT_START_COUNT: usize = 20;

async fn expect_exactly_one_start(trips: &[TestTrip]) {
    let responses = join_all(trips.iter().map(TestTrip::send_start)).await;
    let count_status =
        |status| responses.iter().filter(|response| response.status == status).count();
    assert_eq!((count_status(200), count_status(409)), (1, trips.len() - 1));
}

async fn wait_for_blocked_queries(database: &DatabaseConnection, expected_count: u64) {
    let sql = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    wait_until("blocked queries", async || {
        let row_count = database.execute_unprepared(sql).await.unwrap().rows_affected();
        (row_count == expected_count).then_some(())
    })
    .await;
}

/// Holds `first` just before its commit until `second` has passed authorization and is blocked too.
async fn interleave_writes(
    app: &TestApp,
    first: impl Future<Output = TestResponse>,
    second: impl Future<Output = TestResponse>,
) -> (TestResponse, TestResponse) {
    let (observer, blocker) = (app.database.connect().await, app.database.connect().await);
    let transaction = blocker.begin().await.unwrap();
    transaction.execute_unprepared("LOCK TABLE audit_entries").await.unwrap();
    let (first, second, ()) = tokio::join!(
        first,
        async {
            wait_for_blocked_queries(&observer, 1).await;
            second.await
        },
        async {
            wait_for_blocked_queries(&observer, 2).await;
            transaction.commit().await.unwrap();
        }
    );
    (first, second)
}

#[tokio::test]
async fn concurrent_starts_on_one_vehicle_admit_exactly_one() {
    let (app, company) = TestApp::start_with_company().await;
    let vehicle = create_vehicle(&company.admin, json!({})).await;
    let mut trips = Vec::new();
    for _ in 0..CONCURRENT_START_COUNT {
        let driver = TestDriver::add(&app, &company).await;
        trips.push(driver.plan_trip(json!({"vehicleId": vehicle["id"]})).await);
    }
    expect_exactly_one_start(&trips).await;
}

#[tokio::test]
async fn concurrent_starts_by_one_driver_admit_exactly_one() {
    let (_app, _, driver) = TestDriver::set_up().await;
    let mut trips = Vec::new();
    for _ in 0..CONCURRENT_START_COUNT {
        trips.push(driver.plan_trip(json!({})).await);
    }
    expect_exactly_one_start(&trips).await;
}

#[tokio::test]
async fn uncommitted_start_prevents_disabling_the_module() {
    let (app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    let path = format!("/companies/{}", company.id);
    let disable = company.admin.patch(&path, json!({"modules": []}));

    let (start, disable) = interleave_writes(&app, trip.send_start(), disable).await;

    start.expect_status(200);
    disable.expect_problem(409, "trip_in_progress");
}

#[tokio::test]
async fn uncommitted_disabling_of_the_module_prevents_a_start() {
    let (app, company, driver) = TestDriver::set_up().await;
    let trip = driver.plan_trip(json!({})).await;
    let path = format!("/companies/{}", company.id);
    let disable = company.admin.patch(&path, json!({"modules": []}));

    let (disable, start) = interleave_writes(&app, disable, trip.send_start()).await;

    disable.expect_status(200);
    start.expect_problem(403, "module_disabled");
}

#[tokio::test]
async fn uncommitted_undo_prevents_a_finish() {
    let (app, _, driver) = TestDriver::set_up().await;
    let trip = driver.start_new_trip().await;
    trip.deliver_all_stops().await;
    let path = trip.get_stop_path(0);
    let undo = trip.driver.patch(&path, json!({"status": "pending"}));

    let (undo, finish) = interleave_writes(&app, undo, trip.send_finish()).await;

    undo.expect_status(200);
    finish.expect_problem(409, "stops_incomplete");
}

#[tokio::test]
async fn start_and_relinking_of_its_driver_do_not_deadlock() {
    let (app, company) = TestApp::start_with_company().await;
    for _ in 0..8 {
        let driver = TestDriver::add(&app, &company).await;
        let trip = driver.plan_trip(json!({})).await;
        let changes =
            json!({"membershipId": app.add_member(&company, "driver").await.membership_id});
        let path = format!("/drivers/{}", driver.id);

        let (start, relink) = tokio::join!(trip.send_start(), company.admin.patch(&path, changes));

        let statuses = (start.status, relink.status);
        assert!(matches!(statuses, (200, 409) | (404, 200)), "statuses: {statuses:?}");
    }
}
