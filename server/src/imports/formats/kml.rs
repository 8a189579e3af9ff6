use geo::{Coord, Geometry, LineString, Polygon};
use roxmltree::{Document, Node, ParsingOptions};

use super::build_format_refusal;
use super::shapes::build_shape;
use crate::imports::limits::VERTEX_LIMIT;
use crate::imports::read_error::{ReadResult, map_parser_error};
use crate::imports::table::{Cell, INVALID_GEOMETRY, Shape, Table};

const MAX_NODE_COUNT: u32 = 2_000_000;
const MAX_NESTING_DEPTH: usize = 40;

pub fn read_placemarks(text: &str) -> ReadResult<Table> {
    // Some exporters write this attribute without declaring `xsi`, which the parser refuses.
    let text = text.replace("xsi:schemaLocation=", "schemaLocation=");
    let options = ParsingOptions { nodes_limit: MAX_NODE_COUNT, ..ParsingOptions::default() };
    let document = Document::parse_with_options(&text, options).map_err(map_parser_error)?;
    let root = document.root_element();
    if !["kml", "Document"].contains(&root.tag_name().name()) {
        return Err(build_format_refusal());
    }
    if root.descendants().any(|node| node.ancestors().nth(MAX_NESTING_DEPTH).is_some()) {
        let cause = format!("elements nest deeper than {MAX_NESTING_DEPTH} levels");
        return Err(map_parser_error(cause).into());
    }
    // A vertex has two commas at most; the exact number is checked after parsing.
    let comma_counts =
        find_elements(root, "coordinates").map(|node| get_text(node).matches(',').count());
    VERTEX_LIMIT.check(comma_counts.sum::<usize>() / 2)?;

    let mut table = Table::default();
    for placemark in find_elements(root, "Placemark") {
        table.push_feature(read_attributes(placemark), read_shape(placemark))?;
    }
    Ok(table)
}

fn find_elements<'a, 'input>(
    node: Node<'a, 'input>,
    name: &'static str,
) -> impl Iterator<Item = Node<'a, 'input>> {
    node.descendants().filter(move |descendant| descendant.tag_name().name() == name)
}

fn get_text<'a>(node: Node<'a, '_>) -> &'a str {
    node.text().unwrap_or_default()
}

fn read_attributes(placemark: Node) -> Vec<(String, Cell)> {
    let read_attribute = |node: Node| {
        let (name, value) = match node.tag_name().name() {
            "name" if node.parent() == Some(placemark) => ("name", node),
            "SimpleData" => (node.attribute("name")?, node),
            "Data" => (node.attribute("name")?, find_elements(node, "value").next()?),
            _ => return None,
        };
        let cell = Cell::from_text(get_text(value));
        cell.is_filled().then(|| (name.to_owned(), cell))
    };
    placemark.descendants().filter_map(read_attribute).collect()
}

fn read_shape(placemark: Node) -> Option<Shape> {
    let mut geometries: Vec<Option<Geometry>> = Vec::new();
    for node in placemark.descendants() {
        geometries.push(match node.tag_name().name() {
            "Polygon" => read_polygon(node).map(Geometry::from),
            "LineString" => read_coordinates(node).map(Geometry::from),
            "Point" => {
                read_coordinates(node).and_then(|line| line.points().next()).map(Geometry::from)
            }
            _ => continue,
        });
    }
    if geometries.is_empty() {
        return None;
    }
    Some(
        geometries.into_iter().collect::<Option<_>>().ok_or(INVALID_GEOMETRY).and_then(build_shape),
    )
}

fn read_polygon(polygon: Node) -> Option<Polygon> {
    let exterior = read_coordinates(find_elements(polygon, "outerBoundaryIs").next()?)?;
    let holes = find_elements(polygon, "innerBoundaryIs")
        .flat_map(|boundary| find_elements(boundary, "LinearRing"))
        .map(read_coordinates);
    Some(Polygon::new(exterior, holes.collect::<Option<_>>()?))
}

/// Parses `lon,lat[,altitude]` tuples. Like Google Earth, it allows spaces around the commas.
fn read_coordinates(node: Node) -> Option<LineString> {
    let text = get_text(find_elements(node, "coordinates").next()?);
    let text = text.split(',').map(str::trim).collect::<Vec<_>>().join(",");
    let parse_tuple = |tuple: &str| {
        let mut numbers = tuple.split(',').map(|number| number.parse::<f64>().ok());
        Some(Coord { x: numbers.next()??, y: numbers.next()?? })
    };
    text.split_whitespace().map(parse_tuple).collect()
}
