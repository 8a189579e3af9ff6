use geo::orient::Direction;
use geo::{LineString, MultiPolygon, Orient, Polygon};
use heck::ToLowerCamelCase;
use serde_json::{Map, Value, json};

use crate::entities::vineyard::plot::PlotGeometry;
use crate::exports::download::Output;
use crate::exports::layout::{Cell, Column, ColumnKind, ExportRows};
use crate::http::{ApiError, ApiResult};

/// Writes one feature per plot. Properties have the API's field names.
pub fn write_geojson(mut rows: ExportRows, output: Output) -> ApiResult<()> {
    write!(output, r#"{{"type":"FeatureCollection","features":["#).map_err(ApiError::internal)?;
    let mut separator = "";
    while let Some(cells) = rows.read_cells()? {
        let feature = build_feature(rows.layout.columns, cells);
        write!(output, "{separator}\n{feature}").map_err(ApiError::internal)?;
        separator = ",";
    }
    writeln!(output, "\n]}}").map_err(ApiError::internal)
}

/// A plot without an outline is a point.
fn build_feature(columns: &[Column], cells: Vec<Cell>) -> Value {
    let mut properties = Map::new();
    let mut geometry = Value::Null;
    for (Column(key, kind, _), cell) in columns.iter().zip(cells) {
        let value = match cell {
            Cell::Empty => Value::Null,
            Cell::Text(text) => json!(text),
            Cell::Number(number) => json!(number),
            Cell::Date(date) => json!(date),
            Cell::Instant(instant) => json!(instant),
            Cell::Outline(outline) => json!(orient_rings(&outline)),
        };
        if *kind == ColumnKind::Outline {
            geometry = value;
        } else {
            properties.insert(key.to_lower_camel_case(), value);
        }
    }
    if geometry.is_null() {
        geometry = json!({"type": "Point", "coordinates": [properties["lon"], properties["lat"]]});
    }
    json!({"type": "Feature", "properties": properties, "geometry": geometry})
}

/// RFC 7946 requires counterclockwise outer rings; a stored outline has either winding.
fn orient_rings(outline: &PlotGeometry) -> PlotGeometry {
    let parts = outline.coordinates.iter().filter_map(|rings| {
        let mut rings =
            rings.iter().map(|ring| LineString::from_iter(ring.iter().map(|vertex| vertex.0)));
        Some(Polygon::new(rings.next()?, rings.collect()))
    });
    PlotGeometry::from(&MultiPolygon::from_iter(parts).orient(Direction::Default))
}
