use serde_json::{Value, json};

use super::case::{ADMIN_AND_MANAGER, Case, FIELD_AND_ABOVE, Fixture, Scope};
use crate::support::{Client, get_id};
use crate::tasks::create_task;
use crate::traceability::{build_lot_body, build_product_body, build_spray_body};
use crate::transport::TestDriver;
use crate::vineyard::{create_plot, get_plot_path};

const VINEYARD: Scope = Scope::Company { roles: FIELD_AND_ABOVE, modules: &["vineyard"] };
const VINEYARD_MANAGERS: Scope =
    Scope::Company { roles: ADMIN_AND_MANAGER, modules: &["vineyard"] };
// Allocations and origin pages need one of the next modules in addition to Vineyard.
const TRANSPORT_MANAGERS: Scope =
    Scope::Company { roles: ADMIN_AND_MANAGER, modules: &["transport"] };
const WEBSITE_MANAGERS: Scope = Scope::Company { roles: ADMIN_AND_MANAGER, modules: &["website"] };

pub async fn build_cases(fixture: &Fixture<'_>) -> Vec<Case> {
    let admin = &fixture.company.admin;
    let mut cases = build_spray_cases(admin).await;
    cases.extend(build_sample_cases(admin).await);
    cases.extend(build_lot_cases(admin).await);
    cases.extend(build_allocation_cases(fixture).await);
    cases
}

async fn create_record_path(admin: &Client, path: &str, body: &Value) -> String {
    format!("{path}/{}", get_id(&admin.create_record(path, body.clone()).await))
}

async fn build_spray_cases(admin: &Client) -> Vec<Case> {
    let plot = create_plot(admin, json!({})).await;
    let product = admin.create_record("/products", build_product_body(json!({}))).await;
    let product_path = format!("/products/{}", get_id(&product));
    let mut body = build_spray_body(&plot, &product);
    body["plots"][0]["taskId"] =
        create_task(admin, json!({"type": "spraying"})).await["id"].clone();
    let path = create_record_path(admin, "/sprays", &body).await;
    let planned_products = json!([{"productId": product["id"]}]);
    let task_body =
        json!({"type": "spraying", "dueDate": "2026-06-01", "plannedProducts": planned_products});
    vec![
        VINEYARD.get("list_products", "/products"),
        VINEYARD.get("get_product", &product_path),
        VINEYARD_MANAGERS.post("create_product", "/products", build_product_body(json!({}))),
        VINEYARD_MANAGERS.patch("update_product", &product_path, json!({"usualDose": 2})),
        VINEYARD_MANAGERS.delete("archive_product", &product_path),
        VINEYARD.post("create_task", "/tasks", task_body),
        VINEYARD.get("list_sprays", format!("/sprays?productId={}", get_id(&product))),
        VINEYARD.get("get_spray", &path),
        VINEYARD.post("create_spray", "/sprays", body.clone()),
        VINEYARD.patch("update_spray", &path, body),
        VINEYARD.delete("delete_spray", &path),
        VINEYARD.get("list_restrictions", "/restrictions"),
        VINEYARD.get("list_copper_totals", format!("/copper-totals?plotId={}", get_id(&plot))),
        VINEYARD.get("get_recall", format!("/recall?productId={}", get_id(&product))),
    ]
}

async fn build_sample_cases(admin: &Client) -> Vec<Case> {
    let plot = create_plot(admin, json!({})).await;
    let body = json!({"plotId": plot["id"], "date": "2026-08-10", "sugar": 20});
    let path = create_record_path(admin, "/samples", &body).await;
    let ripeness_path = format!("{}/ripeness", get_plot_path(&plot));
    vec![
        VINEYARD.get("list_samples", format!("/samples?plotId={}", get_id(&plot))),
        VINEYARD.get("get_sample", &path),
        VINEYARD.post("create_sample", "/samples", body.clone()),
        VINEYARD.patch("update_sample", &path, body),
        VINEYARD.delete("delete_sample", &path),
        VINEYARD.get("get_plot_ripeness", &ripeness_path),
        VINEYARD.patch("update_plot_ripeness", &ripeness_path, json!({"targetSugar": 24})),
        VINEYARD.get("get_sugar_settings", "/sugar-settings"),
        VINEYARD_MANAGERS.patch(
            "update_sugar_settings",
            "/sugar-settings",
            json!({"sugarUnit": "kmw"}),
        ),
    ]
}

async fn build_lot_cases(admin: &Client) -> Vec<Case> {
    let plot = create_plot(admin, json!({})).await;
    let plot_id = get_id(&plot);
    let body = build_lot_body(&plot, json!({}));
    let path = create_record_path(admin, "/lots", &body).await;
    let publication = json!({"facts": ["plot"]});
    admin.post(&format!("{path}/publish"), publication.clone()).await.expect_status(200);
    vec![
        VINEYARD.get("list_lots", format!("/lots?plotId={plot_id}")),
        VINEYARD.get("list_yields", format!("/yields?plotId={plot_id}")),
        VINEYARD.get("get_recall", format!("/recall?plotId={plot_id}")),
        VINEYARD.get("get_lot", &path),
        VINEYARD.get("get_lot_trace", format!("{path}/trace")),
        VINEYARD.get("get_lot_qr_code", format!("{path}/qr-code")),
        WEBSITE_MANAGERS.post("publish_lot", format!("{path}/publish"), publication),
        VINEYARD_MANAGERS.post("unpublish_lot", format!("{path}/unpublish"), Value::Null),
        VINEYARD.post("create_lot", "/lots", body.clone()),
        VINEYARD.patch("update_lot", &path, body),
        VINEYARD.delete("delete_lot", &path),
        Scope::Public.get("show_lot_origin", "/sites/test-agro/lots/2026-NS-001"),
        Scope::Public.get("show_lot_qr_code", "/sites/test-agro/lots/2026-NS-001/qr-code.svg"),
    ]
}

async fn build_allocation_cases(fixture: &Fixture<'_>) -> Vec<Case> {
    let admin = &fixture.company.admin;
    let plot = create_plot(admin, json!({})).await;
    let lot = admin.create_record("/lots", build_lot_body(&plot, json!({}))).await;
    let trip = TestDriver::add(fixture.app, &fixture.company).await.plan_trip(json!({})).await;
    let build_body =
        |index| json!({"lotId": lot["id"], "stopId": trip.get_stop_id(index), "weightKg": 100});
    let path = create_record_path(admin, "/lot-allocations", &build_body(0)).await;
    vec![
        VINEYARD_MANAGERS
            .get("list_lot_allocations", format!("/lot-allocations?tripId={}", trip.id)),
        VINEYARD_MANAGERS.post("create_lot_allocation", "/lot-allocations", build_body(1)),
        TRANSPORT_MANAGERS.patch("update_lot_allocation", &path, json!({"weightKg": 200})),
        VINEYARD_MANAGERS.delete("delete_lot_allocation", &path),
    ]
}
