use serde_json::json;

use super::{build_plot_body, create_plot};
use crate::support::{TestApp, get_id};

#[tokio::test]
async fn area_must_be_positive_and_at_most_10000_hectares() {
    let (_app, company) = TestApp::start_with_company().await;
    create_plot(&company.admin, json!({"areaHa": 10_000})).await;

    for area in [0.0, -1.0, 10_000.1] {
        company
            .admin
            .post("/plots", build_plot_body(json!({"areaHa": area})))
            .await
            .expect_field_error("areaHa", "range");
    }
}

#[tokio::test]
async fn southern_plot_starts_its_season_on_1_july() {
    let (app, company) = TestApp::start_with_company().await;
    app.clock.set_time("2026-02-10T12:00:00Z");

    assert_eq!(
        create_plot(&company.admin, json!({"lat": -34.5})).await["seasonStart"],
        "2025-07-01"
    );
}

#[tokio::test]
async fn archived_plot_leaves_the_list_and_stays_readable() {
    let (_app, company) = TestApp::start_with_company().await;
    let path = format!("/plots/{}", get_id(&create_plot(&company.admin, json!({})).await));

    company.admin.delete(&path).await.expect_status(204);

    assert!(company.admin.list_items("/plots").await.is_empty());
    assert_eq!(company.admin.get(&path).await.expect_status(200)["archived"], true);
}

#[tokio::test]
async fn ids_filter_selects_the_named_plots() {
    let (_app, company) = TestApp::start_with_company().await;
    let mut ids = Vec::new();
    for name in ["East", "North", "West"] {
        ids.push(get_id(&create_plot(&company.admin, json!({"name": name})).await));
    }

    let path = format!("/plots?ids={},{}", ids[0], ids[2]);

    assert_eq!(company.admin.list_field(&path, "name").await, ["East", "West"]);
}
