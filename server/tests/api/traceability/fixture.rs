use serde_json::{Value, json};

use crate::support::{Client, TestApp, TestCompany, TestResponse, get_id, merge_fields};
use crate::tasks::create_task;
use crate::transport::{TestDriver, TestTrip};
use crate::vineyard::create_plot;

/// 2026-08-10T09:00:00Z. The clock of a `TestVineyard` starts one hour later.
pub const SPRAYED_AT: i64 = 1_786_352_400_000;
pub const HOUR: i64 = 3_600_000;

/// A product with 20% copper, a re-entry interval of 48 hours and a pre-harvest interval of 21 days.
pub fn build_product_body(overrides: Value) -> Value {
    let defaults = json!({
        "name": "Cuprovin", "authorisationNumber": "AV 1234", "activeSubstance": "Copper hydroxide",
        "usualDose": 3, "doseUnit": "kg_per_ha", "copperPercent": 20,
        "reEntryHours": 48, "preHarvestDays": 21,
    });
    merge_fields(defaults, overrides)
}

pub fn build_spray_body(plot: &Value, product: &Value) -> Value {
    json!({"plots": [{"plotId": plot["id"]}], "products": [{"productId": product["id"], "dose": 3}]})
}

/// The date is the first day outside the interval of a spray at `SPRAYED_AT`.
pub fn build_lot_body(plot: &Value, overrides: Value) -> Value {
    merge_fields(json!({"plotId": plot["id"], "date": "2026-08-31", "weightKg": 1000}), overrides)
}

/// A company with the 2.5 ha plot "North Slope" and one product.
pub struct TestVineyard {
    pub app: TestApp,
    pub company: TestCompany,
    pub admin: Client,
    pub plot: Value,
    pub product: Value,
}

impl TestVineyard {
    pub async fn set_up() -> Self {
        let app = TestApp::start().await;
        app.clock.set_time("2026-08-10T10:00:00Z");
        let company = app.create_company().await;
        let admin = company.admin.clone();
        let plot = create_plot(&admin, json!({})).await;
        let product = admin.create_record("/products", build_product_body(json!({}))).await;
        Self { app, company, admin, plot, product }
    }

    pub fn get_offline_client(&self) -> Client {
        self.admin.with_header("x-made-offline", true).with_header("x-occurred-at", SPRAYED_AT)
    }

    pub async fn fetch_record(&self, resource: &str, record: &Value) -> Value {
        self.admin.get(&format!("/{resource}/{}", get_id(record))).await.expect_status(200)
    }

    pub async fn send_changes(
        &self,
        resource: &str,
        record: &Value,
        changes: Value,
    ) -> TestResponse {
        self.admin.patch(&format!("/{resource}/{}", get_id(record)), changes).await
    }

    pub async fn update_record(&self, resource: &str, record: &Value, changes: Value) -> Value {
        self.send_changes(resource, record, changes).await.expect_status(200)
    }

    pub async fn delete_record(&self, resource: &str, record: &Value) {
        self.admin.delete(&format!("/{resource}/{}", get_id(record))).await.expect_status(204);
    }

    pub async fn send_spray(&self, overrides: Value) -> TestResponse {
        let mut body = build_spray_body(&self.plot, &self.product);
        body["sprayedAt"] = json!(SPRAYED_AT);
        self.admin.post("/sprays", merge_fields(body, overrides)).await
    }

    pub async fn record_spray(&self, overrides: Value) -> Value {
        self.send_spray(overrides).await.expect_status(201)
    }

    pub async fn record_task_spray(&self, task: &Value) -> Value {
        self.record_spray(json!({"plots": [{"plotId": self.plot["id"], "taskId": task["id"]}]}))
            .await
    }

    pub async fn create_spraying_task(&self, overrides: Value) -> Value {
        let products = json!([{"productId": self.product["id"]}]);
        let defaults =
            json!({"type": "spraying", "plotId": self.plot["id"], "plannedProducts": products});
        create_task(&self.admin, merge_fields(defaults, overrides)).await
    }

    pub async fn send_sample(&self, values: Value) -> TestResponse {
        let defaults = json!({"plotId": self.plot["id"], "date": "2026-08-10"});
        self.admin.post("/samples", merge_fields(defaults, values)).await
    }

    pub async fn record_sample(&self, values: Value) -> Value {
        self.send_sample(values).await.expect_status(201)
    }

    pub async fn send_lot(&self, overrides: Value) -> TestResponse {
        self.admin.post("/lots", build_lot_body(&self.plot, overrides)).await
    }

    pub async fn record_lot(&self, overrides: Value) -> Value {
        self.send_lot(overrides).await.expect_status(201)
    }

    /// Returns `null` when no plot is restricted.
    pub async fn fetch_restriction(&self) -> Value {
        self.admin.list_items("/restrictions").await.pop().unwrap_or_default()
    }

    pub async fn plan_trip(&self, overrides: Value) -> TestTrip {
        TestDriver::add(&self.app, &self.company).await.plan_trip(overrides).await
    }

    /// Allocates `weight_kg`, or the remainder of the lot for `None`.
    pub async fn send_allocation(
        &self,
        lot: &Value,
        stop_id: String,
        weight_kg: Option<f64>,
    ) -> TestResponse {
        let body = json!({"lotId": lot["id"], "stopId": stop_id, "weightKg": weight_kg});
        self.admin.post("/lot-allocations", body).await
    }

    /// Starts a trip to the customer "Adega Central" with all of `lot` on its first stop.
    pub async fn start_delivery(&self, lot: &Value) -> TestTrip {
        let body = json!({"name": "Adega Central", "phone": "+351 254 000 000"});
        let customer = self.admin.create_record("/customers", body).await;
        let trip = self.plan_trip(json!({"customerId": customer["id"]})).await;
        self.send_allocation(lot, trip.get_stop_id(0), None).await.expect_status(201);
        trip.send_start().await.expect_status(200);
        trip
    }
}
