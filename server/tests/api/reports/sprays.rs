use serde_json::{Value, json};

use super::{get_report, pick_fields, pick_rows};
use crate::support::{Client, TestApp, get_id};
use crate::vineyard::create_plot;

const JUNE: &str = "sprays?from=2026-06-01&to=2026-06-30";

/// Sprays two products on 2026-06-01: on all 2 ha of "North" and on 1 of the 4 ha of "South".
/// Returns those plots.
pub async fn create_mixed_spray(client: &Client) -> [Value; 2] {
    let north = create_plot(client, json!({"name": "North", "areaHa": 2})).await;
    let south = create_plot(client, json!({"name": "South", "areaHa": 4})).await;
    let mut products = Vec::new();
    for (name, number, dose, unit, copper_percent) in
        [("Copper", "ES-1", 3.0, "kg_per_ha", 20), ("Oil", "ES-2", 0.5, "l_per_ha", 0)]
    {
        let body = json!({
            "name": name, "authorisationNumber": number, "doseUnit": unit,
            "copperPercent": copper_percent, "reEntryHours": 24, "preHarvestDays": 21,
        });
        products.push(
            json!({"productId": client.create_record("/products", body).await["id"], "dose": dose}),
        );
    }
    let plots = json!([
        {"plotId": north["id"], "bbch": 65, "parcelReference": "17:4:22"},
        {"plotId": south["id"], "areaHa": 1},
    ]);
    let body = json!({"plots": plots, "products": products, "sprayedAt": 1_780_308_000_000_i64});
    client.create_record("/sprays", body).await;
    [north, south]
}

#[tokio::test]
async fn quantity_is_the_dose_over_the_treated_area() {
    let (_app, company) = TestApp::start_with_company().await;
    create_mixed_spray(&company.admin).await;

    let report = get_report(&company.admin, JUNE).await;

    assert_eq!(
        pick_rows(&report["products"], &["name", "quantity"]),
        json!([["Copper", 9.0], ["Oil", 1.5]])
    );
    assert_eq!(pick_fields(&report, &["treatedAreaHa", "copperKg"]), json!([3.0, 1.8]));
}

#[tokio::test]
async fn report_of_one_plot_leaves_out_the_other_plots_of_a_spray() {
    let (_app, company) = TestApp::start_with_company().await;
    let [_, south] = create_mixed_spray(&company.admin).await;

    let report = get_report(&company.admin, &format!("{JUNE}&plotId={}", get_id(&south))).await;

    assert_eq!(pick_rows(&report["sprays"][0]["plots"], &["plotName"]), json!([["South"]]));
    assert_eq!(report["treatedAreaHa"], 1.0);
}

#[tokio::test]
async fn spray_outside_the_period_is_left_out() {
    let (_app, company) = TestApp::start_with_company().await;
    create_mixed_spray(&company.admin).await;

    let report = get_report(&company.admin, "sprays?from=2023-01-01&to=2026-05-31").await;

    assert_eq!(report["sprays"], json!([]));
}
