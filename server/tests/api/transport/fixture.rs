use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{Client, TestApp, TestCompany, TestResponse, get_id, merge_fields};

pub async fn create_vehicle(client: &Client, overrides: Value) -> Value {
    let plate = &Uuid::new_v4().simple().to_string()[..12];
    let defaults = json!({"plate": plate, "kind": "Van", "capacityKg": 1200});
    client.create_record("/vehicles", merge_fields(defaults, overrides)).await
}

pub fn build_stop(address: &str, overrides: Value) -> Value {
    merge_fields(json!({"address": address, "lat": 41.16, "lon": -7.79}), overrides)
}

/// A member with a driver record.
pub struct TestDriver {
    pub id: String,
    pub client: Client,
    pub admin: Client,
}

impl TestDriver {
    /// Starts an app with one company and one driver.
    pub async fn set_up() -> (TestApp, TestCompany, Self) {
        let (app, company) = TestApp::start_with_company().await;
        let driver = Self::add(&app, &company).await;
        (app, company, driver)
    }

    pub async fn add(app: &TestApp, company: &TestCompany) -> Self {
        Self::from_member(company, &app.add_member(company, "driver").await).await
    }

    pub async fn from_member(company: &TestCompany, member: &Client) -> Self {
        let body =
            json!({"membershipId": member.membership_id, "name": "Nuno", "licenceNo": "P-1"});
        let driver = company.admin.create_record("/drivers", body).await;
        Self { id: get_id(&driver), client: member.clone(), admin: company.admin.clone() }
    }

    /// By default the trip has a new vehicle and the stops "Régua" and "Pinhão".
    pub async fn build_trip_body(&self, overrides: Value) -> Value {
        let defaults = json!({
            "vehicleId": create_vehicle(&self.admin, json!({})).await["id"],
            "driverId": self.id,
            "plannedDate": "2026-09-14",
            "stops": [build_stop("Régua", json!({})), build_stop("Pinhão", json!({}))],
        });
        merge_fields(defaults, overrides)
    }

    pub async fn plan_trip(&self, overrides: Value) -> TestTrip {
        let record =
            self.admin.create_record("/trips", self.build_trip_body(overrides).await).await;
        TestTrip {
            id: get_id(&record),
            path: format!("/trips/{}", get_id(&record)),
            record,
            driver: self.client.clone(),
            admin: self.admin.clone(),
        }
    }

    pub async fn start_new_trip(&self) -> TestTrip {
        let mut trip = self.plan_trip(json!({})).await;
        trip.record = trip.send_start().await.expect_status(200);
        trip
    }
}

pub struct TestTrip {
    pub id: String,
    pub path: String,
    /// The response that created or started the trip.
    pub record: Value,
    pub driver: Client,
    pub admin: Client,
}

impl TestTrip {
    pub fn get_stop_id(&self, index: usize) -> String {
        get_id(&self.record["stops"][index])
    }

    pub fn get_stop_path(&self, index: usize) -> String {
        format!("/stops/{}", self.get_stop_id(index))
    }

    pub fn get_vehicle_path(&self) -> String {
        format!("/vehicles/{}", self.record["vehicleId"].as_str().unwrap())
    }

    pub async fn fetch_record(&self) -> Value {
        self.admin.get(&self.path).await.expect_status(200)
    }

    pub async fn list_stop_field(&self, field: &str) -> Vec<Value> {
        let record = self.fetch_record().await;
        record["stops"].as_array().unwrap().iter().map(|stop| stop[field].clone()).collect()
    }

    pub async fn send_action(&self, client: &Client, action: &str, body: Value) -> TestResponse {
        client.post(&format!("{}/{action}", self.path), body).await
    }

    pub async fn send_start(&self) -> TestResponse {
        self.send_action(&self.driver, "start", json!({"locationAvailable": true})).await
    }

    pub async fn send_finish(&self) -> TestResponse {
        self.send_action(&self.driver, "finish", Value::Null).await
    }

    pub async fn send_cancel(&self) -> TestResponse {
        self.send_action(&self.admin, "cancel", Value::Null).await
    }

    pub async fn send_abort(&self) -> TestResponse {
        self.send_action(&self.admin, "abort", json!({"failReason": "Breakdown"})).await
    }

    /// Sets the status as the driver and returns the stop. A failure has the reason "Closed".
    pub async fn set_stop_status(&self, index: usize, status: &str) -> Value {
        let body =
            json!({"status": status, "failReason": (status == "failed").then_some("Closed")});
        self.driver.patch(&self.get_stop_path(index), body).await.expect_status(200)
    }

    pub async fn deliver_all_stops(&self) {
        for index in 0..self.record["stops"].as_array().unwrap().len() {
            self.set_stop_status(index, "delivered").await;
        }
    }

    pub async fn assign_driver(&self, driver: &TestDriver) {
        self.admin.patch(&self.path, json!({"driverId": driver.id})).await.expect_status(200);
    }

    pub async fn send_positions(&self, positions: &[Value]) -> TestResponse {
        self.driver.post("/positions", json!({"tripId": self.id, "positions": positions})).await
    }
}
