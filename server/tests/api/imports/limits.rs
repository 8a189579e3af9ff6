use serde_json::json;

use super::files::{build_feature, build_zip, find_bytes};
use super::{get_errors, preview_file, upload_to_new_company};

async fn expect_limit(resource: &str, file: impl AsRef<[u8]>, code: &str, limit: usize) {
    let response = upload_to_new_company(resource, file).await;

    assert_eq!(response.body["limit"], limit, "{}", response.body);
    response.expect_problem(413, code);
}

#[tokio::test]
async fn too_many_rows_are_refused() {
    let file = format!("name\n{}", "A\n".repeat(100_001));

    expect_limit("customers", file, "too_many_rows", 100_000).await;
}

#[tokio::test]
async fn too_many_plots_are_refused() {
    let file = format!("<kml>{}</kml>", "<Placemark/>".repeat(5001));

    expect_limit("plots", file, "too_many_rows", 5000).await;
}

#[tokio::test]
async fn too_many_columns_are_refused() {
    let file = format!("name{}\nA\n", ",x".repeat(256));

    expect_limit("customers", file, "too_many_columns", 256).await;
}

#[tokio::test]
async fn too_many_vertices_in_a_file_are_refused() {
    let line =
        format!("<LineString><coordinates>{}</coordinates></LineString>", "0,0,0 ".repeat(500_001));

    expect_limit(
        "plots",
        format!("<kml><Placemark>{line}</Placemark></kml>"),
        "too_many_vertices",
        500_000,
    )
    .await;
}

#[tokio::test]
async fn too_many_vertices_in_a_plot_fail_its_row() {
    let ring = (0..5001).map(|index| [f64::from(index) * 1e-6, 0.0]).collect();

    let result = preview_file("plots", build_feature(ring, json!({})).to_string()).await;

    assert_eq!(get_errors(&result), json!([[1, "geometry", "too_many_vertices"]]));
}

#[tokio::test]
async fn too_large_unpacked_size_is_refused() {
    let mut file = build_zip(&[("doc.kml", b"<kml/>")]);
    let size_index = find_bytes(&file, b"PK\x01\x02") + 24;
    file[size_index..size_index + 4].copy_from_slice(&200_000_000_u32.to_le_bytes());

    expect_limit("plots", file, "unpacked_too_large", 100 * 1024 * 1024).await;
}

#[tokio::test]
async fn deeply_nested_kml_is_refused() {
    let file = format!("<kml>{}{}</kml>", "<Folder>".repeat(50_000), "</Folder>".repeat(50_000));

    upload_to_new_company("plots", file).await.expect_problem(422, "unreadable_file");
}

#[tokio::test]
async fn deeply_nested_wkt_fails_its_row() {
    let file = format!("wkt\n{}\n", "GEOMETRYCOLLECTION(".repeat(20_000));

    let result = preview_file("plots", file).await;

    assert_eq!(get_errors(&result), json!([[2, "geometry", "invalid_geometry"]]));
}

#[tokio::test]
async fn response_lists_a_bounded_number_of_errors_and_rows() {
    let result = preview_file("customers", format!("name,email\n{}", "A,x\n".repeat(1200))).await;

    let lengths = ["errors", "preview"].map(|field| result[field].as_array().unwrap().len());
    assert_eq!(lengths, [1000, 100]);
    assert_eq!(result["invalidCount"], 1200);
}
