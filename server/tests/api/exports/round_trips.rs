//! An export, imported into another company, gives the same records.

use std::f64::consts::TAU;

use serde_json::{Value, json};

use super::download_file;
use crate::imports::import_file;
use crate::support::{Client, TestApp};
use crate::vineyard::{create_plot, record_stage};

async fn list_values(client: &Client, list: &str, fields: &[&str]) -> Vec<Value> {
    let items = client.list_items(&format!("/{list}")).await;
    items.iter().map(|item| fields.iter().map(|field| item[field].clone()).collect()).collect()
}

/// Tries each of `formats` in each language. For phenology, the plots are transferred first.
async fn expect_round_trip(
    app: &TestApp,
    source: &Client,
    list: &str,
    formats: &[&str],
    fields: &[&str],
) {
    let expected = list_values(source, list, fields).await;
    for locale in ["en", "es", "pt", "it", "fr"] {
        source.patch("/me", json!({"locale": locale})).await.expect_status(200);
        for format in formats {
            let target = app.create_company().await.admin;
            if list == "phenology" {
                import_file(&target, "plots", download_file(source, "plots").await).await;
            }

            import_file(
                &target,
                list,
                download_file(source, &format!("{list}?format={format}")).await,
            )
            .await;

            assert_eq!(list_values(&target, list, fields).await, expected, "{format} in {locale}");
        }
    }
}

#[tokio::test]
async fn customers_are_unchanged() {
    let (app, company) = TestApp::start_with_company().await;
    let bodies = [
        json!({"name": "=Peña; \"Sol\"", "taxId": "0012", "email": "a@b.example", "phone": "+34 600", "address": "Rua A, 1\nPorto"}),
        json!({"name": "'=quoted", "taxId": "N/A", "address": "=\"x\""}),
        json!({"name": "Total"}),
    ];
    for body in bodies {
        company.admin.create_record("/customers", body).await;
    }

    let fields = ["name", "taxId", "email", "phone", "address"];
    expect_round_trip(&app, &company.admin, "customers", &["csv", "xlsx"], &fields).await;
}

#[tokio::test]
async fn vehicles_are_unchanged() {
    let (app, company) = TestApp::start_with_company().await;
    let bodies = [
        json!({"plate": "0012", "kind": "Camión", "capacityKg": 750.125, "inspectionExpiryDate": "2027-04-05", "active": false}),
        json!({"plate": "AA-01"}),
    ];
    for body in bodies {
        company.admin.create_record("/vehicles", body).await;
    }

    let fields = ["plate", "kind", "capacityKg", "inspectionExpiryDate", "active"];
    expect_round_trip(&app, &company.admin, "vehicles", &["csv", "xlsx"], &fields).await;
}

#[tokio::test]
async fn plots_are_unchanged_also_with_an_outline_longer_than_a_cell() {
    let (app, company) = TestApp::start_with_company().await;
    let angles = (0..1000).map(|index| f64::from(index) * TAU / 1000.0);
    let circle: Vec<_> =
        angles.map(|angle| [angle.cos() / 1000.0 - 7.5, angle.sin() / 1000.0 + 41.0]).collect();
    create_plot(&company.admin, json!({"name": "Circle", "polygon": circle, "areaHa": 1.234}))
        .await;
    create_plot(&company.admin, json!({"name": "Pin", "seasonStart": "2025-11-01"})).await;

    let fields = ["name", "variety", "areaHa", "lat", "lon", "seasonStart", "geometry"];
    expect_round_trip(&app, &company.admin, "plots", &["csv", "xlsx", "geojson"], &fields).await;
}

#[tokio::test]
async fn phenology_is_unchanged() {
    let (app, company) = TestApp::start_with_company().await;
    let plot = create_plot(&company.admin, json!({})).await;
    record_stage(&company.admin, &plot, 53, "2025-04-05").await;
    let body = json!({"plotId": plot["id"], "bbch": 0, "date": "2025-04-05", "percent": 5, "note": "-2 °C"});
    company.admin.create_record("/phenology", body).await;

    let fields = ["date", "bbch", "percent", "note"];
    expect_round_trip(&app, &company.admin, "phenology", &["csv", "xlsx"], &fields).await;
}

#[tokio::test]
async fn phenology_of_a_plot_with_a_namesake_is_recognized() {
    let (_app, company) = TestApp::start_with_company().await;
    create_plot(&company.admin, json!({})).await;
    record_stage(&company.admin, &create_plot(&company.admin, json!({})).await, 53, "2025-04-05")
        .await;

    let result =
        import_file(&company.admin, "phenology", download_file(&company.admin, "phenology").await)
            .await;

    assert_eq!(result["skippedCount"], 1);
}
