use serde_json::json;

use super::files::{
    UNIT_SQUARE_HA, WGS84_PRJ, build_dbf, build_shp, build_square, build_unit_square, build_zip,
    find_bytes,
};
use super::{get_values, preview_file, upload_to_new_company};

/// Zips unit squares at the longitudes 1 and 2 together with `further_entries`.
fn build_layer(further_entries: &[(&str, &[u8])]) -> Vec<u8> {
    let shp = build_shp(&[vec![build_unit_square(1.0)], vec![build_unit_square(2.0)]]);
    let prj = format!("\u{feff}{WGS84_PRJ}\r\n");
    let entries: [(&str, &[u8]); 2] = [("gis/plots.SHP", &shp), ("gis/plots.prj", prj.as_bytes())];
    build_zip(&[&entries, further_entries].concat())
}

fn build_windows_1252_dbf() -> Vec<u8> {
    let mut dbf = build_dbf(&["Pena", "Sol"]);
    let name_index = find_bytes(&dbf, b"Pena");
    dbf[name_index + 2] = 0xf1;
    dbf
}

#[tokio::test]
async fn layer_zipped_on_macos_is_read() {
    let dbf = build_dbf(&["Peña", "Sol"]);
    let file = build_layer(&[("gis/plots.dbf", &dbf), ("__MACOSX/gis/._plots.SHP", b"\0")]);

    let result = preview_file("plots", file).await;

    assert_eq!(get_values(&result, "name"), json!(["Peña", "Sol"]));
    assert_eq!(get_values(&result, "areaHa"), json!([UNIT_SQUARE_HA, UNIT_SQUARE_HA]));
}

#[tokio::test]
async fn layer_without_attributes_gets_numbered_names() {
    let result = preview_file("plots", build_layer(&[])).await;

    assert_eq!(get_values(&result, "name"), json!(["Plot 1", "Plot 2"]));
}

#[tokio::test]
async fn hole_belongs_to_the_part_that_contains_it() {
    let shp = build_shp(&[vec![
        build_unit_square(1.0),
        build_unit_square(1.01),
        build_square(1.0, 0.0, 0.0005),
    ]]);
    let file = build_zip(&[("plots.shp", &shp), ("plots.prj", WGS84_PRJ.as_bytes())]);

    let result = preview_file("plots", file).await;

    assert_eq!(get_values(&result, "areaHa"), json!([2.1541]));
}

#[tokio::test]
async fn deleted_record_does_not_shift_names() {
    let mut dbf = build_dbf(&["Removed", "Kept"]);
    let deletion_flag_index = find_bytes(&dbf, b"Removed") - 1;
    dbf[deletion_flag_index] = b'*';

    let result = preview_file("plots", build_layer(&[("gis/plots.dbf", &dbf)])).await;

    assert_eq!(get_values(&result, "name"), json!(["Kept"]));
    assert_eq!(get_values(&result, "lon")[0].as_f64().unwrap().round(), 2.0);
}

#[tokio::test]
async fn code_page_file_sets_the_encoding() {
    let file = build_layer(&[
        ("gis/plots.dbf", &build_windows_1252_dbf()),
        ("gis/plots.cpg", b"ANSI 1252"),
    ]);

    let result = preview_file("plots", file).await;

    assert_eq!(get_values(&result, "name"), json!(["Peña", "Sol"]));
}

#[tokio::test]
async fn undeclared_encoding_raises_a_question() {
    let result =
        preview_file("plots", build_layer(&[("gis/plots.dbf", &build_windows_1252_dbf())])).await;

    assert_eq!(result["questions"][0]["parameter"], "encoding");
}

#[tokio::test]
async fn attributes_of_another_layer_are_refused() {
    let file = build_layer(&[("gis/plots.dbf", &build_dbf(&["A", "B", "C"]))]);

    upload_to_new_company("plots", file).await.expect_problem(422, "unreadable_file");
}

#[tokio::test]
async fn several_layers_raise_a_question() {
    let result = preview_file("plots", build_layer(&[("gis/roads.shp", b"")])).await;

    assert_eq!(result["questions"][0]["parameter"], "sheet");
}
