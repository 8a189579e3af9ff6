use geo::{Coord, Geometry, GeometryCollection, LineString, MultiPolygon, Point, Polygon};
use geojson::{GeometryValue, Position};
use serde_json::{Value, json};

use super::shapes::build_shape;
use crate::http::ApiResult;
use crate::imports::limits::{CELL_LIMIT, VERTEX_LIMIT};
use crate::imports::projection::{CoordinateSystem, WGS84_CODE};
use crate::imports::read_error::map_parser_error;
use crate::imports::table::{Cell, INVALID_GEOMETRY, Shape, Table};

/// Reads a FeatureCollection, a Feature or a bare geometry. A malformed geometry fails only its row.
pub fn read_features(text: &str) -> ApiResult<Table> {
    // Bounds the memory of the parsed tree. At least every second array or object is a vertex.
    VERTEX_LIMIT.check(text.bytes().filter(|byte| b"[{".contains(byte)).count() / 2)?;
    CELL_LIMIT.check(text.matches(',').count())?;

    let mut document: Value = serde_json::from_str(text).map_err(map_parser_error)?;
    let mut table =
        Table { coordinate_system: read_coordinate_system(&document), ..Table::default() };
    let features = match (document["features"].take(), document["type"].as_str()) {
        (Value::Array(features), Some("FeatureCollection")) => features,
        (_, Some("Feature")) => vec![document],
        (_, Some("Polygon" | "MultiPolygon" | "GeometryCollection")) => {
            vec![json!({"geometry": document})]
        }
        _ => return Err(map_parser_error("the JSON document is not GeoJSON with features")),
    };
    for feature in features {
        let properties = feature["properties"].as_object().into_iter().flatten();
        let attributes = properties.map(|(name, value)| (name.clone(), convert_property(value)));
        let geometry = feature.get("geometry").filter(|geometry| !geometry.is_null());
        table.push_feature(attributes, geometry.map(read_shape))?;
    }
    Ok(table)
}

/// Reads the `crs` of GeoJSON 2008 or the `coordRefSys` of OGC JSON-FG.
fn read_coordinate_system(document: &Value) -> CoordinateSystem {
    let crs = &document["crs"];
    let name =
        match (&crs["properties"]["name"], &crs["properties"]["code"], &document["coordRefSys"]) {
            (Value::String(name), _, _) | (_, _, Value::String(name)) => name.to_ascii_uppercase(),
            (_, Value::Number(code), _) => format!("EPSG:{code}"),
            _ if crs.is_null() => return CoordinateSystem::Implied,
            _ => String::new(),
        };
    let identifier = name.rsplit([':', '/', '#']).next().unwrap_or_default();
    match identifier.parse() {
        Ok(code) if name.contains("EPSG") => CoordinateSystem::Epsg(code),
        _ if identifier.starts_with("CRS84") => CoordinateSystem::Epsg(WGS84_CODE),
        _ => CoordinateSystem::Unknown(name),
    }
}

fn convert_property(value: &Value) -> Cell {
    match value {
        Value::Null => Cell::Empty,
        Value::String(text) => Cell::from_text(text),
        // An integer stays text, since a cadastral number can exceed the precision of a float.
        Value::Number(number) if number.is_f64() => {
            number.as_f64().map_or(Cell::Error, Cell::Number)
        }
        other => Cell::Text(other.to_string()),
    }
}

fn read_shape(geometry: &Value) -> Shape {
    let geometry: geojson::Geometry =
        serde::Deserialize::deserialize(geometry).map_err(|_| INVALID_GEOMETRY)?;
    build_shape(vec![convert_geometry(&geometry).ok_or(INVALID_GEOMETRY)?])
}

/// Replaces the crate's own conversion, which panics on a position of one number.
fn convert_geometry(geometry: &geojson::Geometry) -> Option<Geometry> {
    Some(match &geometry.value {
        GeometryValue::Point { coordinates } => Point(convert_position(coordinates)?).into(),
        GeometryValue::MultiPoint { coordinates } => {
            Geometry::MultiPoint(convert_line(coordinates)?.points().collect())
        }
        GeometryValue::LineString { coordinates } => convert_line(coordinates)?.into(),
        GeometryValue::MultiLineString { coordinates } => Geometry::MultiLineString(
            coordinates.iter().map(|line| convert_line(line)).collect::<Option<_>>()?,
        ),
        GeometryValue::Polygon { coordinates } => convert_polygon(coordinates)?.into(),
        GeometryValue::MultiPolygon { coordinates } => {
            let parts = coordinates.iter().map(|rings| convert_polygon(rings));
            parts.collect::<Option<MultiPolygon>>()?.into()
        }
        GeometryValue::GeometryCollection { geometries } => Geometry::GeometryCollection(
            geometries.iter().map(convert_geometry).collect::<Option<GeometryCollection>>()?,
        ),
    })
}

fn convert_polygon(rings: &[Vec<Position>]) -> Option<Polygon> {
    let mut rings = rings.iter().map(|ring| convert_line(ring));
    Some(Polygon::new(rings.next()??, rings.collect::<Option<_>>()?))
}

fn convert_line(positions: &[Position]) -> Option<LineString> {
    positions.iter().map(convert_position).collect()
}

fn convert_position(position: &Position) -> Option<Coord> {
    position.as_slice().first_chunk::<2>().map(|pair| Coord::from(*pair))
}
