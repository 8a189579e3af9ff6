use serde_json::{Value, json};

use super::get_plot_path;
use crate::support::{Client, TestApp, merge_fields};

/// 0.001° is 111.319 m of longitude and 110.574 m of latitude at the equator.
const UNIT_SQUARE_HA: f64 = 1.2309;

/// Returns an open counterclockwise ring. The arguments are in units of 0.001°.
fn build_square(west: u32, south: u32, side: u32) -> Vec<[f64; 2]> {
    let (east, north) = (west + side, south + side);
    let corners = [[west, south], [east, south], [east, north], [west, north]];
    corners.map(|corner| corner.map(|value| f64::from(value) / 1000.0)).to_vec()
}

fn build_geometry(coordinates: Value) -> Value {
    json!({"type": "MultiPolygon", "coordinates": coordinates})
}

async fn create_outlined_plot(client: &Client, fields: Value) -> Value {
    client.create_record("/plots", merge_fields(json!({"name": "Drawn"}), fields)).await
}

#[tokio::test]
async fn polygon_gives_area_and_location_in_either_winding_order() {
    let (_app, company) = TestApp::start_with_company().await;
    let clockwise = build_square(0, 0, 1).into_iter().rev().collect();

    for ring in [build_square(0, 0, 1), clockwise] {
        let plot = create_outlined_plot(&company.admin, json!({"polygon": ring})).await;

        assert_eq!(plot["areaHa"], UNIT_SQUARE_HA);
        assert!((plot["lat"].as_f64().unwrap() - 0.0005).abs() < 1e-9);
        assert_eq!(plot["geometry"], build_geometry(json!([[plot["polygon"]]])));
    }
}

#[tokio::test]
async fn area_adds_parts_and_subtracts_holes() {
    let (_app, company) = TestApp::start_with_company().await;
    let parts = json!([[build_square(5, 0, 1)], [build_square(0, 0, 3), build_square(1, 1, 1)]]);

    let plot =
        create_outlined_plot(&company.admin, json!({"geometry": build_geometry(parts)})).await;

    assert!((plot["areaHa"].as_f64().unwrap() - 9.0 * UNIT_SQUARE_HA).abs() < 0.001);
}

#[tokio::test]
async fn polygon_is_the_largest_outer_ring() {
    let (_app, company) = TestApp::start_with_company().await;
    let parts = json!([[build_square(5, 0, 1)], [build_square(0, 0, 3)], [build_square(7, 0, 1)]]);

    let plot =
        create_outlined_plot(&company.admin, json!({"geometry": build_geometry(parts)})).await;

    assert_eq!(plot["polygon"], plot["geometry"]["coordinates"][1][0]);
}

#[tokio::test]
async fn redrawing_updates_a_derived_area() {
    let (_app, company) = TestApp::start_with_company().await;
    let plot =
        create_outlined_plot(&company.admin, json!({"polygon": build_square(0, 0, 3)})).await;

    let changes = json!({"polygon": build_square(0, 0, 1)});
    let plot = company.admin.patch(&get_plot_path(&plot), changes).await.expect_status(200);

    assert_eq!(plot["areaHa"], UNIT_SQUARE_HA);
}

#[tokio::test]
async fn redrawing_keeps_a_typed_area() {
    let (_app, company) = TestApp::start_with_company().await;
    let fields = json!({"polygon": build_square(0, 0, 3), "areaHa": 2.5});
    let plot = create_outlined_plot(&company.admin, fields).await;

    let changes = json!({"polygon": build_square(0, 0, 1)});
    let plot = company.admin.patch(&get_plot_path(&plot), changes).await.expect_status(200);

    assert_eq!([&plot["areaHa"], &plot["outlineAreaHa"]], [2.5, UNIT_SQUARE_HA]);
}

#[tokio::test]
async fn null_removes_the_outline_and_keeps_the_area() {
    let (_app, company) = TestApp::start_with_company().await;
    let plot =
        create_outlined_plot(&company.admin, json!({"polygon": build_square(0, 0, 1)})).await;

    let response = company.admin.patch(&get_plot_path(&plot), json!({"polygon": null})).await;

    let plot = response.expect_status(200);
    assert_eq!((&plot["geometry"], &plot["areaHa"]), (&json!(null), &json!(UNIT_SQUARE_HA)));
}

#[tokio::test]
async fn invalid_outline_is_refused_with_its_reason() {
    let (_app, company) = TestApp::start_with_company().await;
    let (square, shifted_square) = (build_square(0, 0, 2), build_square(1, 1, 2));
    let cases = [
        ("polygon", json!([[0, 0], [0.01, 0.01], [0.01, 0], [0, 0.01]]), "self_intersection"),
        ("polygon", json!([[0, 0], [0.01, 0], [0, 0]]), "too_few_vertices"),
        ("polygon", json!(vec![[0, 0]; 5001]), "too_many_vertices"),
        ("polygon", json!([[680_000, 0], [680_100, 0], [680_100, 1]]), "coordinate_range"),
        ("polygon", json!(build_square(0, 0, 100)), "area_range"),
        ("geometry", build_geometry(json!([[]])), "too_few_vertices"),
        ("geometry", build_geometry(json!([[square, shifted_square]])), "invalid_hole"),
        ("geometry", build_geometry(json!([[square], [shifted_square]])), "overlapping_parts"),
    ];

    for (field, value, code) in cases {
        let response = company.admin.post("/plots", json!({"name": "Drawn", field: value})).await;
        response.expect_field_error(field, code);
    }
}

#[tokio::test]
async fn plot_without_an_outline_requires_a_location() {
    let (_app, company) = TestApp::start_with_company().await;

    let response = company.admin.post("/plots", json!({"name": "Pin", "areaHa": 1})).await;

    response.expect_field_error("lat", "required");
}
