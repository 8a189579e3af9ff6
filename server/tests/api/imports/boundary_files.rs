use serde_json::json;

use super::files::{
    Ring, UNIT_SQUARE_HA, build_feature, build_geojson, build_square, build_unit_square, build_zip,
};
use super::{get_errors, get_values, preview_file, upload_to_new_company};

fn build_kml_ring(boundary: &str, ring: Ring) -> String {
    let tuples: String = ring.iter().map(|[lon, lat]| format!("{lon}, {lat},0\n")).collect();
    format!("<{boundary}><LinearRing><coordinates>{tuples}</coordinates></LinearRing></{boundary}>")
}

/// Two unit squares, one with a hole of a quarter of its area, as Google Earth writes them.
fn build_kml() -> String {
    let [first, second] =
        [1.0, 1.01].map(|lon| build_kml_ring("outerBoundaryIs", build_unit_square(lon)));
    let hole = build_kml_ring("innerBoundaryIs", build_square(1.0, 0.0, 0.0005));
    format!(
        r#"<?xml version="1.0" encoding="UTF-8"?>
        <kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">
        <Document><name>Estate</name><Folder><Placemark>
          <name>Höll &amp; Kupp</name>
          <ExtendedData><Data name="Casta"><value>Riesling</value></Data></ExtendedData>
          <MultiGeometry>
            <Point><coordinates>1,0</coordinates></Point>
            <Polygon><gx:drawOrder>1</gx:drawOrder>{first}{hole}</Polygon>
            <Polygon>{second}</Polygon>
          </MultiGeometry>
        </Placemark></Folder></Document></kml>"#
    )
}

#[tokio::test]
async fn preview_has_the_outline_of_each_feature() {
    let file = build_geojson(&[build_feature(build_unit_square(1.0), json!({}))]);

    let result = preview_file("plots", file).await;

    let expected = json!({"type": "MultiPolygon", "coordinates": [[build_unit_square(1.0)]]});
    assert_eq!(result["preview"][0]["geometry"], expected);
}

#[tokio::test]
async fn outline_is_measured_despite_an_area_attribute() {
    let feature = build_feature(build_unit_square(1.0), json!({"area_ha": "< 1.0", "AREA": 12309}));

    let result = preview_file("plots", feature.to_string()).await;

    assert_eq!(get_values(&result, "areaHa"), json!([UNIT_SQUARE_HA]));
}

#[tokio::test]
async fn small_parcel_keeps_fractions_of_a_square_metre() {
    let feature = build_feature(build_square(1.0, 0.0, 0.0001), json!({}));

    let result = preview_file("plots", feature.to_string()).await;

    assert_eq!(get_values(&result, "areaHa"), json!([0.012309]));
}

#[tokio::test]
async fn numeric_parcel_attribute_is_not_a_name() {
    let feature = build_feature(build_unit_square(1.0), json!({"PARCELA": 17.0}));

    let result = preview_file("plots", feature.to_string()).await;

    assert_eq!(get_values(&result, "name"), json!(["Plot 1"]));
}

#[tokio::test]
async fn point_with_an_area_is_a_pinned_plot() {
    let geometry = json!({"type": "Point", "coordinates": [-7.55, 41.16]});
    let feature = json!({"type": "Feature", "properties": {"Area (ha)": 2}, "geometry": geometry});

    let result = preview_file("plots", feature.to_string()).await;

    let values = ["areaHa", "lat", "lon"].map(|field| get_values(&result, field));
    assert_eq!(json!(values), json!([[2.0], [41.16], [-7.55]]));
}

#[tokio::test]
async fn bad_geometry_fails_only_its_feature() {
    let geometries = [
        json!({"type": "Polygon", "coordinates": [[[0], [1], [2], [0]]]}),
        json!({"type": "Polygon", "coordinates": [[]]}),
        json!({"type": "LineString", "coordinates": [[0, 0], [1, 1]]}),
        json!({"type": "Polygon", "coordinates": [[[0, 0], [0.01, 0.01], [0.01, 0], [0, 0.01], [0, 0]]]}),
        json!({"type": "Polygon", "coordinates": [build_unit_square(1.0)]}),
    ];
    let features = geometries.map(|geometry| json!({"type": "Feature", "geometry": geometry}));

    let result = preview_file("plots", build_geojson(&features)).await;

    let expected = json!([
        [1, "geometry", "invalid_geometry"],
        [2, "geometry", "too_few_vertices"],
        [3, "geometry", "not_an_area"],
        [4, "geometry", "self_intersection"],
    ]);
    assert_eq!(get_errors(&result), expected);
    assert_eq!(result["createdCount"], 1);
}

#[tokio::test]
async fn wkt_column_is_an_outline() {
    let file = "WKT,name\n\"POLYGON ((0 0, 0.001 0, 0.001 0.001, 0 0.001, 0 0))\",North\n";

    let result = preview_file("plots", file).await;

    assert_eq!(get_values(&result, "areaHa"), json!([UNIT_SQUARE_HA]));
}

#[tokio::test]
async fn placemark_keeps_its_parts_holes_and_attributes() {
    let result = preview_file("plots", build_kml()).await;

    let values = ["name", "variety", "areaHa"].map(|field| get_values(&result, field));
    assert_eq!(json!(values), json!([["Höll & Kupp"], ["Riesling"], [2.1541]]));
}

#[tokio::test]
async fn kmz_is_unpacked() {
    let file = build_zip(&[("doc.kml", build_kml().as_bytes()), ("files/icon.png", b"")]);

    let result = preview_file("plots", file).await;

    assert_eq!(get_values(&result, "name"), json!(["Höll & Kupp"]));
}

#[tokio::test]
async fn closed_path_is_an_outline() {
    let path =
        "<LineString><coordinates>0,0 0.001,0 0.001,0.001 0,0.001 0,0</coordinates></LineString>";

    let result = preview_file("plots", format!("<kml><Placemark>{path}</Placemark></kml>")).await;

    assert_eq!(get_values(&result, "areaHa"), json!([UNIT_SQUARE_HA]));
}

#[tokio::test]
async fn truncated_kml_is_refused() {
    let kml = build_kml();

    let response = upload_to_new_company("plots", &kml[..kml.len() - 60]).await;

    response.expect_problem(422, "unreadable_file");
}

#[tokio::test]
async fn kml_with_an_undeclared_schema_prefix_is_read() {
    let file = r#"<kml xmlns="http://www.opengis.net/kml/2.2">
        <Document xsi:schemaLocation="http://www.opengis.net/kml/2.2 ogckml22.xsd">
        <Placemark><name>North</name><Polygon><outerBoundaryIs><LinearRing>
        <coordinates>1,41 1.001,41 1.001,41.001 1,41</coordinates>
        </LinearRing></outerBoundaryIs></Polygon></Placemark></Document></kml>"#;

    let result = preview_file("plots", file).await;

    assert_eq!(get_values(&result, "name"), json!(["North"]));
}
