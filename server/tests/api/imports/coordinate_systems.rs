use geo::{Distance, Geodesic, Point};
use serde::Deserialize;
use serde_json::{Value, json};

use super::files::{
    WGS84_PRJ, build_feature, build_shp, build_square, build_unit_square, build_zip,
};
use super::{get_errors, get_values, import_file, preview_file, upload_to_new_company};
use crate::support::{TestApp, merge_fields};

const MAX_OFFSET_METRES: f64 = 10.0;

/// A point in WGS 84 and in another system, with that system's Esri WKT. Computed with PROJ,
/// which used the national grid files for New Zealand and Oregon.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ReferencePoint {
    epsg_code: u32,
    prj: String,
    x: f64,
    y: f64,
    lon: f64,
    lat: f64,
}

fn load_reference_points() -> Vec<ReferencePoint> {
    serde_json::from_str(include_str!("../../fixtures/coordinate_systems.json")).unwrap()
}

impl ReferencePoint {
    fn build_ring(&self) -> Vec<[f64; 2]> {
        build_square(self.x, self.y, if self.prj.starts_with("GEOGCS") { 0.001 } else { 100.0 })
    }

    fn expect_plot_here(&self, result: &Value) {
        assert_eq!(result["questions"], json!([]), "EPSG:{}", self.epsg_code);
        let offset = measure_offset(result, 0, Point::new(self.lon, self.lat));
        assert!(offset < MAX_OFFSET_METRES, "EPSG:{} is {offset} m off", self.epsg_code);
    }
}

/// Previews one small plot at each `[lon, lat]` of a geographic system.
async fn preview_locations(epsg_code: u32, locations: &[[f64; 2]]) -> Value {
    let build_plot =
        |&[lon, lat]: &[f64; 2]| build_feature(build_square(lon, lat, 0.001), json!({}));
    let features: Vec<_> = locations.iter().map(build_plot).collect();
    let file = json!({"type": "FeatureCollection", "features": features});
    preview_file(&format!("plots?epsgCode={epsg_code}"), file.to_string()).await
}

/// Returns the distance in metres from the previewed plot at `index` to `expected`.
fn measure_offset(result: &Value, index: usize, expected: Point) -> f64 {
    let [lon, lat] = ["lon", "lat"].map(|field| get_values(result, field)[index].as_f64().unwrap());
    Geodesic.distance(Point::new(lon, lat), expected)
}

async fn preview_with_prj(prj: &str) -> Value {
    let shp = build_shp(&[vec![build_unit_square(1.0)]]);
    preview_file("plots", build_zip(&[("a.shp", &shp), ("a.prj", prj.as_bytes())])).await
}

#[tokio::test]
async fn shapefile_lands_in_its_true_position_on_every_datum() {
    let (_app, company) = TestApp::start_with_company().await;
    for point in load_reference_points() {
        let shp = build_shp(&[vec![point.build_ring()]]);
        let file = build_zip(&[("a.shp", &shp), ("a.prj", point.prj.as_bytes())]);

        point.expect_plot_here(&import_file(&company.admin, "plots?dryRun=true", file).await);
    }
}

#[tokio::test]
async fn geojson_is_converted_from_its_declared_system() {
    let (_app, company) = TestApp::start_with_company().await;
    for point in load_reference_points() {
        let name = format!("urn:ogc:def:crs:EPSG::{}", point.epsg_code);
        let crs = json!({"crs": {"type": "name", "properties": {"name": name}}});
        let file = merge_fields(build_feature(point.build_ring(), json!({})), crs).to_string();

        point.expect_plot_here(&import_file(&company.admin, "plots?dryRun=true", file).await);
    }
}

#[tokio::test]
async fn projected_coordinates_without_a_system_raise_a_question() {
    let feature = build_feature(build_square(671_500.0, 5_129_800.0, 100.0), json!({}));

    let result = preview_file("plots", feature.to_string()).await;

    assert_eq!(result["questions"][0]["parameter"], "epsgCode");
}

#[tokio::test]
async fn shapefile_without_a_prj_raises_a_question() {
    let file = build_zip(&[("a.shp", &build_shp(&[vec![build_unit_square(1.0)]]))]);

    let result = preview_file("plots", file).await;

    assert_eq!(result["questions"][0]["parameter"], "epsgCode");
}

#[tokio::test]
async fn unknown_datum_is_not_taken_for_wgs84() {
    let result = preview_with_prj(&WGS84_PRJ.replace("WGS_1984", "Estate_Survey")).await;

    assert_eq!(
        result["questions"],
        json!([{"parameter": "epsgCode", "value": "GCS_Estate_Survey", "choices": []}])
    );
}

#[tokio::test]
async fn deeply_nested_prj_is_an_unknown_system() {
    let result = preview_with_prj(&"GEOGCS[".repeat(100_000)).await;

    assert_eq!(result["questions"][0]["parameter"], "epsgCode");
}

#[tokio::test]
async fn answered_epsg_code_is_used() {
    let point = load_reference_points().remove(0);
    let file = build_zip(&[("a.shp", &build_shp(&[vec![point.build_ring()]]))]);

    point.expect_plot_here(
        &preview_file(&format!("plots?epsgCode={}", point.epsg_code), file).await,
    );
}

#[tokio::test]
async fn unknown_epsg_code_is_refused() {
    let file = build_feature(build_unit_square(1.0), json!({})).to_string();

    upload_to_new_company("plots?epsgCode=1", file)
        .await
        .expect_field_error("epsgCode", "unsupported");
}

#[tokio::test]
async fn outline_is_refused_where_its_datum_has_no_accurate_shift() {
    // PSAD56 in Peru, and NAD27 in the state of New York
    for (epsg_code, location) in [(4248, [-75.7, -14.1]), (4267, [-76.9, 42.6])] {
        let result = preview_locations(epsg_code, &[location]).await;

        assert_eq!(get_errors(&result), json!([[1, "geometry", "inexact_datum"]]));
    }
}

#[tokio::test]
async fn each_outline_gets_the_shift_of_its_own_region() {
    // PSAD56 has another shift south of 36° S.
    let result =
        preview_locations(4248, &[[-70.997826, -34.596136], [-72.397612, -36.596075]]).await;

    assert!(measure_offset(&result, 0, Point::new(-71.0, -34.6)) < 1.0);
    assert!(measure_offset(&result, 1, Point::new(-72.4, -36.6)) < 1.0);
}
