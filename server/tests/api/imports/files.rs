//! Builders of small files in each format.

use std::io::{Cursor, Write};

use rust_xlsxwriter::{Workbook, Worksheet, XlsxError};
use serde_json::{Value, json};
use shapefile::dbase::{FieldValue, Record, TableWriterBuilder};
use shapefile::{Point, Polygon, PolygonRing, ShapeWriter};
use zip::ZipWriter;
use zip::write::SimpleFileOptions;

pub type Ring = Vec<[f64; 2]>;

pub const WGS84_PRJ: &str = r#"GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]"#;

/// The area of `build_unit_square`: 111.32 m by 110.57 m.
pub const UNIT_SQUARE_HA: f64 = 1.2309;

pub fn build_square(center_x: f64, center_y: f64, side: f64) -> Ring {
    let corners = [[-0.5, -0.5], [0.5, -0.5], [0.5, 0.5], [-0.5, 0.5], [-0.5, -0.5]];
    corners.map(|[x, y]| [center_x + x * side, center_y + y * side]).into()
}

/// A square of 0.001° on the equator.
pub fn build_unit_square(lon: f64) -> Ring {
    build_square(lon, 0.0, 0.001)
}

pub fn build_feature(ring: Ring, properties: Value) -> Value {
    json!({"type": "Feature", "properties": properties, "geometry": {"type": "Polygon", "coordinates": [ring]}})
}

pub fn build_geojson(features: &[Value]) -> String {
    json!({"type": "FeatureCollection", "features": features}).to_string()
}

pub fn build_zip(entries: &[(&str, &[u8])]) -> Vec<u8> {
    let mut zip = ZipWriter::new(Cursor::new(Vec::new()));
    for (name, content) in entries {
        zip.start_file(*name, SimpleFileOptions::default()).unwrap();
        zip.write_all(content).unwrap();
    }
    zip.finish().unwrap().into_inner()
}

pub fn build_workbook(
    fill_sheet: impl FnOnce(&mut Worksheet) -> Result<&mut Worksheet, XlsxError>,
) -> Vec<u8> {
    let mut workbook = Workbook::new();
    fill_sheet(workbook.add_worksheet()).unwrap();
    workbook.save_to_buffer().unwrap()
}

/// Writes every ring with the winding of an outer ring.
pub fn build_shp(shapes: &[Vec<Ring>]) -> Vec<u8> {
    let convert_ring =
        |ring: &Ring| PolygonRing::Outer(ring.iter().map(|[x, y]| Point::new(*x, *y)).collect());
    let polygons: Vec<_> = shapes
        .iter()
        .map(|rings| Polygon::with_rings(rings.iter().map(convert_ring).collect()))
        .collect();
    let mut content = Cursor::new(Vec::new());
    ShapeWriter::new(&mut content).write_shapes(&polygons).unwrap();
    content.into_inner()
}

/// Writes the column `NAME` in UTF-8.
pub fn build_dbf(names: &[&str]) -> Vec<u8> {
    let build_record = |name: &&str| {
        let mut record = Record::default();
        record.insert("NAME".to_owned(), FieldValue::Character(Some(name.to_string())));
        record
    };
    let mut content = Cursor::new(Vec::new());
    TableWriterBuilder::new()
        .add_character_field("NAME".try_into().unwrap(), 20)
        .build_with_dest(&mut content)
        .write_records(&names.iter().map(build_record).collect::<Vec<_>>())
        .unwrap();
    content.into_inner()
}

pub fn find_bytes(content: &[u8], pattern: &[u8]) -> usize {
    content.windows(pattern.len()).position(|window| window == pattern).unwrap()
}
