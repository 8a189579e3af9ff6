//! Reduces the geometry of any format to a plot's outline or pin.

use geo::{Geometry, LineString, MultiPolygon, Polygon};
use wkt::TryFromWkt;

use crate::imports::table::{INVALID_GEOMETRY, Shape};

/// Returns the areas among `geometries` as one `MultiPolygon`, or else a single point. A closed
/// line counts as an area where there is no polygon, because map editors save one for a drawn loop.
pub fn build_shape(geometries: Vec<Geometry>) -> Shape {
    let (mut polygons, mut lines, mut points) = (Vec::new(), Vec::<LineString>::new(), Vec::new());
    let mut queue = std::collections::VecDeque::from(geometries);
    while let Some(geometry) = queue.pop_front() {
        match geometry {
            Geometry::Polygon(polygon) => polygons.push(polygon),
            Geometry::MultiPolygon(parts) => polygons.extend(parts),
            Geometry::LineString(line) => lines.push(line),
            Geometry::MultiLineString(parts) => lines.extend(parts),
            Geometry::Point(point) => points.push(point),
            Geometry::MultiPoint(parts) => points.extend(parts),
            Geometry::GeometryCollection(parts) => queue.extend(parts),
            Geometry::Line(_) | Geometry::Rect(_) | Geometry::Triangle(_) => {}
        }
    }
    if polygons.is_empty() && lines.iter().all(LineString::is_closed) {
        polygons.extend(lines.drain(..).map(|ring| Polygon::new(ring, Vec::new())));
    }
    match (&polygons[..], &lines[..], &points[..]) {
        ([_, ..], _, _) => Ok(MultiPolygon(polygons).into()),
        ([], [], [point]) => Ok((*point).into()),
        _ => Err("not_an_area"),
    }
}

pub fn parse_wkt(text: &str) -> Shape {
    // The parser recurses once per nested collection.
    if text.to_ascii_uppercase().matches("GEOMETRYCOLLECTION").count() > 1 {
        return Err(INVALID_GEOMETRY);
    }
    build_shape(vec![Geometry::try_from_wkt_str(text).map_err(|_| INVALID_GEOMETRY)?])
}
