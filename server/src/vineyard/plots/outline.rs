//! Validation and measurement of a plot's outline.

use geo::algorithm::validation::{InvalidMultiPolygon, InvalidPolygon, Validation};
use geo::orient::Direction;
use geo::{
    BoundingRect, Centroid, Contains, GeodesicArea, InteriorPoint, LineString, MultiPolygon,
    Orient, Polygon, RemoveRepeatedPoints,
};

use super::requests::MAX_AREA_HA;
use crate::entities::vineyard::plot::{LonLat, PlotGeometry, PlotGeometryType};

pub const MAX_VERTEX_COUNT: usize = 5000;
pub const MAX_RING_COUNT: usize = 200;
const SQUARE_METRES_PER_HECTARE: f64 = 10_000.0;
/// Below this area, rounding to whole square metres would be off by more than 0.05%.
const SMALL_AREA_SQUARE_METRES: f64 = 1000.0;

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum OutlineError {
    #[error("the outline exceeds {MAX_VERTEX_COUNT} vertices or {MAX_RING_COUNT} rings")]
    TooManyVertices,
    #[error("a ring has fewer than 3 distinct vertices")]
    TooFewVertices,
    #[error("a vertex is outside lon -180..=180 or lat -90..=90, or the outline crosses lon 180")]
    CoordinateRange,
    #[error("a ring intersects itself")]
    SelfIntersection,
    #[error("a hole leaves its part, splits it or intersects another hole")]
    InvalidHole,
    #[error("two parts overlap")]
    OverlappingParts,
    #[error("the enclosed area is under 1 m² or over {MAX_AREA_HA} ha")]
    AreaRange,
}

impl OutlineError {
    pub fn get_code(&self) -> &'static str {
        match self {
            Self::TooManyVertices => "too_many_vertices",
            Self::TooFewVertices => "too_few_vertices",
            Self::CoordinateRange => "coordinate_range",
            Self::SelfIntersection => "self_intersection",
            Self::InvalidHole => "invalid_hole",
            Self::OverlappingParts => "overlapping_parts",
            Self::AreaRange => "area_range",
        }
    }
}

/// A valid outline with closed rings, its geodesic area and a point inside it.
pub struct Outline {
    pub geometry: PlotGeometry,
    pub area_ha: f64,
    pub lat: f64,
    pub lon: f64,
}

impl Outline {
    /// Accepts open or closed rings in either winding order.
    pub fn from_parts(parts: &[Vec<Vec<LonLat>>]) -> Result<Self, OutlineError> {
        check_vertices(parts)?;
        let shape = MultiPolygon::from_iter(parts.iter().map(|rings| build_polygon(rings)));
        if shape.bounding_rect().is_some_and(|bounds| bounds.width() > 180.0) {
            return Err(OutlineError::CoordinateRange);
        }
        shape.visit_validation(Box::new(check_topology_error))?;

        // A clockwise ring would measure the rest of the Earth.
        let square_metres = shape.orient(Direction::Default).geodesic_area_unsigned();
        let scale = if square_metres < SMALL_AREA_SQUARE_METRES { 100.0 } else { 1.0 };
        let area_ha = (square_metres * scale).round() / (SQUARE_METRES_PER_HECTARE * scale);
        if square_metres < 1.0 || area_ha > MAX_AREA_HA {
            return Err(OutlineError::AreaRange);
        }
        let centroid = shape.centroid().filter(|centroid| shape.contains(centroid));
        let point = centroid.or_else(|| shape.interior_point()).ok_or(OutlineError::AreaRange)?;
        Ok(Self { geometry: (&shape).into(), area_ha, lat: point.y(), lon: point.x() })
    }
}

impl From<&MultiPolygon> for PlotGeometry {
    fn from(shape: &MultiPolygon) -> Self {
        let convert_ring =
            |ring: &LineString| ring.coords().map(|coord| LonLat(coord.x_y())).collect();
        let convert_part = |part: &Polygon| {
            std::iter::once(part.exterior()).chain(part.interiors()).map(convert_ring).collect()
        };
        Self {
            r#type: PlotGeometryType::MultiPolygon,
            coordinates: shape.iter().map(convert_part).collect(),
        }
    }
}

pub fn find_largest_outer_ring(geometry: &PlotGeometry) -> Option<&Vec<LonLat>> {
    let measure_ring =
        |ring: &[LonLat]| geo::Area::unsigned_area(&Polygon::new(build_ring(ring), Vec::new()));
    let outer_rings = geometry.coordinates.iter().filter_map(|rings| rings.first());
    outer_rings.max_by(|left, right| measure_ring(left).total_cmp(&measure_ring(right)))
}

fn check_vertices(parts: &[Vec<Vec<LonLat>>]) -> Result<(), OutlineError> {
    let rings = parts.iter().flatten();
    let mut vertices = rings.clone().flatten();
    if rings.clone().count() > MAX_RING_COUNT || vertices.clone().count() > MAX_VERTEX_COUNT {
        return Err(OutlineError::TooManyVertices);
    }
    if parts.is_empty()
        || parts.iter().any(Vec::is_empty)
        || rings.clone().any(|ring| ring.len() < 3)
    {
        return Err(OutlineError::TooFewVertices);
    }
    if !vertices.all(|LonLat((lon, lat))| lon.abs() <= 180.0 && lat.abs() <= 90.0) {
        return Err(OutlineError::CoordinateRange);
    }
    Ok(())
}

fn check_topology_error(error: InvalidMultiPolygon) -> Result<(), OutlineError> {
    match error {
        // Adjacent cadastral parcels share an edge, which does not affect the area.
        InvalidMultiPolygon::ElementsTouchOnALine(..) => Ok(()),
        InvalidMultiPolygon::ElementsOverlaps(..) => Err(OutlineError::OverlappingParts),
        InvalidMultiPolygon::InvalidPolygon(_, error) => Err(match error {
            InvalidPolygon::TooFewPointsInRing(_) => OutlineError::TooFewVertices,
            InvalidPolygon::SelfIntersection(_) => OutlineError::SelfIntersection,
            _ => OutlineError::InvalidHole,
        }),
    }
}

fn build_ring(vertices: &[LonLat]) -> LineString {
    LineString::from_iter(vertices.iter().map(|vertex| vertex.0)).remove_repeated_points()
}

fn build_polygon(rings: &[Vec<LonLat>]) -> Polygon {
    Polygon::new(build_ring(&rings[0]), rings[1..].iter().map(|ring| build_ring(ring)).collect())
}
