//! One writer per file format.

mod csv;
mod geojson;
mod gpx;
mod xlsx;

pub use self::csv::write_csv;
pub use self::geojson::write_geojson;
pub use self::gpx::write_gpx;
pub use self::xlsx::write_xlsx;
use crate::entities::vineyard::plot::{LonLat, PlotGeometry};

/// Returns the well-known text of `outline`, which GIS programs read from a table.
fn format_wkt(outline: &PlotGeometry) -> String {
    fn format_list<T>(items: &[T], format_item: impl Fn(&T) -> String) -> String {
        format!("({})", items.iter().map(format_item).collect::<Vec<_>>().join(","))
    }
    let format_ring =
        |ring: &Vec<LonLat>| format_list(ring, |LonLat((lon, lat))| format!("{lon} {lat}"));
    format!(
        "MULTIPOLYGON{}",
        format_list(&outline.coordinates, |rings| format_list(rings, format_ring))
    )
}
