use serde_json::json;

use super::files::{build_feature, build_geojson, build_unit_square};
use super::{import_file, pluck_values, preview_file};
use crate::support::{TestApp, get_id};

#[tokio::test]
async fn second_import_adds_nothing() {
    let (_app, company) = TestApp::start_with_company().await;
    let unnamed_plot = build_geojson(&[build_feature(build_unit_square(1.0), json!({}))]);
    let files = [
        ("customers", "name,tax id\nAdega,1\n"),
        ("customers", "name\nBodega\n"),
        ("vehicles", "plate\nAA-01-BB\n"),
        ("plots", "name,area,lat,lon\nNorth,2,41.1,-7.5\n"),
        ("plots", &unnamed_plot),
        ("phenology", "plot,date,bbch\nNorth,2024-05-20,65\n"),
    ];

    for (resource, file) in files {
        let first = import_file(&company.admin, resource, file).await;
        let second = import_file(&company.admin, resource, file).await;

        let counts = json!([first["createdCount"], second["createdCount"], second["skippedCount"]]);
        assert_eq!(counts, json!([1, 0, 1]), "{file}");
    }
}

#[tokio::test]
async fn concurrent_imports_create_each_record_once() {
    let (_app, company) = TestApp::start_with_company().await;
    let import = || import_file(&company.admin, "customers", "name\nAdega\nBodega\n");

    tokio::join!(import(), import(), import());

    assert_eq!(company.admin.list_field("/customers", "name").await, ["Adega", "Bodega"]);
}

#[tokio::test]
async fn customer_is_recognized_by_name_and_tax_id_in_any_spelling() {
    let (_app, company) = TestApp::start_with_company().await;
    let stored = json!({"name": "Viña Sol, S.L.", "taxId": "B-123", "phone": "600"});
    company.admin.create_record("/customers", stored).await;

    let result =
        import_file(&company.admin, "customers", "name,tax id,phone\nVINA SOL SL,b123,700\n").await;

    assert_eq!(result["skippedRows"], json!([2]));
}

#[tokio::test]
async fn namesakes_and_branches_are_distinct_customers() {
    let (_app, company) = TestApp::start_with_company().await;
    company.admin.create_record("/customers", json!({"name": "Bar Central", "taxId": "1"})).await;

    let result =
        import_file(&company.admin, "customers", "name,tax id\nBar Central,2\nBar Norte,1\n").await;

    assert_eq!(result["createdCount"], 2);
}

#[tokio::test]
async fn deleted_customer_is_imported_again() {
    let (_app, company) = TestApp::start_with_company().await;
    let customer = company.admin.create_record("/customers", json!({"name": "Adega"})).await;
    company.admin.delete(&format!("/customers/{}", get_id(&customer))).await.expect_status(204);

    let result = import_file(&company.admin, "customers", "name\nAdega\n").await;

    assert_eq!(result["createdCount"], 1);
}

#[tokio::test]
async fn plates_are_compared_without_case_spaces_or_hyphens() {
    let (_app, company) = TestApp::start_with_company().await;
    company.admin.create_record("/vehicles", json!({"plate": "AA-01-BB"})).await;

    let result =
        import_file(&company.admin, "vehicles?dryRun=true", "plate\naa 01 bb\nCC-02\ncc02\n").await;

    assert_eq!(pluck_values(&result["preview"], "/status"), json!(["existing", "new", "repeated"]));
}

#[tokio::test]
async fn plots_of_one_name_in_two_locations_are_distinct() {
    let result =
        preview_file("plots", "name,area,lat,lon\nKupp,2,49.5,6.6\nKupp,2,49.7,6.5\n").await;

    assert_eq!(result["createdCount"], 2);
}

#[tokio::test]
async fn numbered_names_continue_after_the_stored_ones() {
    let (_app, company) = TestApp::start_with_company().await;
    let features = [1.0, 2.0, 3.0].map(|lon| build_feature(build_unit_square(lon), json!({})));

    import_file(&company.admin, "plots", build_geojson(&features[..2])).await;
    import_file(&company.admin, "plots", build_geojson(&features[1..])).await;

    assert_eq!(company.admin.list_field("/plots", "name").await, ["Plot 1", "Plot 2", "Plot 3"]);
}

#[tokio::test]
async fn no_break_space_in_a_name_becomes_a_space() {
    let result = preview_file("customers", "name\nAdega\u{A0}Central\n").await;

    assert_eq!(result["preview"][0]["values"]["name"], "Adega Central");
}
