//! Concurrent audited creates and ingest requests, and the checks of what they left behind.

use std::cell::{Cell, RefCell};
use std::collections::BTreeSet;
use std::net::SocketAddr;
use std::time::Duration;

use futures_util::future::join_all;
use reqwest::{Method, RequestBuilder};
use sea_orm::sqlx::{Connection, PgConnection, query_scalar};
use serde_json::json;

use crate::iot::TestDevice;
use crate::support::{Client, TestApp, wait_until};

const CONNECTION_COUNT: usize = 8;
const RETRY_DELAY: Duration = Duration::from_millis(200);

const STORED_INDEXES_SQL: &str =
    "SELECT name::bigint FROM customers UNION ALL SELECT value::bigint FROM readings ORDER BY 1";
const IS_AUDIT_COMPLETE_SQL: &str = "
    SELECT ARRAY(SELECT id FROM customers ORDER BY 1)
         = ARRAY(SELECT entity_id FROM audit_entries WHERE entity = 'customer' ORDER BY 1)";
const IS_ROLLUP_COMPLETE_SQL: &str = "
    SELECT (SELECT count(*) FROM readings) = coalesce(sum(reading_count), 0) FROM hourly_readings";

/// Each write has an index: an even one is a customer's name, an odd one a reading's value.
pub struct WriteLoad {
    admin: Client,
    device: Client,
    database_url: String,
    first_reading_ts: i64,
    sent_count: Cell<i64>,
    acknowledged_indexes: RefCell<BTreeSet<i64>>,
    /// The status of each failed write; `None` when its connection failed.
    failure_statuses: RefCell<Vec<Option<u16>>>,
}

impl WriteLoad {
    pub async fn new(app: &TestApp) -> Self {
        let company = app.create_company().await;
        Self {
            device: TestDevice::create(&company, json!({})).await.client,
            admin: company.admin,
            database_url: app.variables["DATABASE_URL"].clone(),
            first_reading_ts: app.clock.get_milliseconds(),
            sent_count: Cell::default(),
            acknowledged_indexes: RefCell::default(),
            failure_statuses: RefCell::default(),
        }
    }

    /// Sends writes to `address`, starts `fault` once they succeed, and stops when `fault` ends.
    pub async fn run_during(&self, address: SocketAddr, fault: impl Future<Output = ()>) {
        let senders = join_all((0..CONNECTION_COUNT).map(|_| self.send_writes(address)));
        tokio::select! {
            _ = senders => unreachable!("senders never finish"),
            () = async { self.wait_for_successes().await; fault.await } => {}
        }
    }

    /// Waits for a further acknowledged customer and a further acknowledged reading.
    pub async fn wait_for_successes(&self) {
        let first_index = self.sent_count.get() + 2 * CONNECTION_COUNT as i64;
        for parity in [0, 1] {
            wait_until("an acknowledged write", async || {
                let indexes = self.acknowledged_indexes.borrow();
                indexes.range(first_index..).any(|index| index % 2 == parity).then_some(())
            })
            .await;
        }
    }

    /// Waits until as many writes have failed as there are connections.
    pub async fn wait_for_failures(&self) {
        wait_until("failed writes", async || {
            (self.failure_statuses.borrow().len() >= CONNECTION_COUNT).then_some(())
        })
        .await;
    }

    pub fn expect_only_503_failures(&self) {
        let statuses: BTreeSet<_> = self.failure_statuses.borrow().iter().copied().collect();
        assert_eq!(statuses, BTreeSet::from([Some(503)]));
    }

    /// Checks that no acknowledged write is lost. Then sends every write to `address` again, and
    /// checks that each is stored once, with its audit entry or its share of the rollup.
    pub async fn expect_each_write_stored_once(&self, address: SocketAddr) {
        let mut database = PgConnection::connect(&self.database_url).await.unwrap();
        let stored_indexes = BTreeSet::from_iter(list_stored_indexes(&mut database).await);
        let lost_indexes = &*self.acknowledged_indexes.borrow() - &stored_indexes;
        assert_eq!(lost_indexes, BTreeSet::new());

        let sent_indexes = Vec::from_iter(0..self.sent_count.get());
        for &index in &sent_indexes {
            wait_until("a retry", async || self.send_write(address, index).await.ok()).await;
        }

        assert_eq!(list_stored_indexes(&mut database).await, sent_indexes);
        for sql in [IS_AUDIT_COMPLETE_SQL, IS_ROLLUP_COMPLETE_SQL] {
            assert!(query_scalar::<_, bool>(sql).fetch_one(&mut database).await.unwrap(), "{sql}");
        }
    }

    async fn send_writes(&self, address: SocketAddr) {
        loop {
            let index = self.sent_count.replace(self.sent_count.get() + 1);
            if let Err(status) = self.send_write(address, index).await {
                self.failure_statuses.borrow_mut().push(status);
                tokio::time::sleep(RETRY_DELAY).await;
            } else {
                self.acknowledged_indexes.borrow_mut().insert(index);
            }
        }
    }

    async fn send_write(&self, address: SocketAddr, index: i64) -> Result<(), Option<u16>> {
        let response = self.build_request(address, index).send().await.map_err(|_| None)?;
        if response.status().is_success() { Ok(()) } else { Err(Some(response.status().as_u16())) }
    }

    fn build_request(&self, address: SocketAddr, index: i64) -> RequestBuilder {
        if index % 2 == 0 {
            let client = self.admin.with_address(address).with_header("idempotency-key", index);
            let customer = json!({"name": index.to_string()});
            client.build_request(Method::POST, "/customers").json(&customer)
        } else {
            let ts = self.first_reading_ts + index;
            let reading = json!({"metric": "level", "value": index, "ts": ts});
            self.device.with_address(address).build_request(Method::POST, "/ingest").json(&reading)
        }
    }
}

async fn list_stored_indexes(database: &mut PgConnection) -> Vec<i64> {
    query_scalar(STORED_INDEXES_SQL).fetch_all(database).await.unwrap()
}
