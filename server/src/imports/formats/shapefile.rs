use std::io::Cursor;

use encoding_rs::{Encoding, UTF_8};
use geo::{Area, Contains, Coord, InteriorPoint, MultiPolygon, Point, Polygon};
use shapefile::dbase::encoding::EncodingRs;
use shapefile::dbase::{self, ErrorKind, FieldIndex, FieldValue};
use shapefile::{PolygonRing, ShapeReader};

use super::archive::Archive;
use super::shapes::build_shape;
use super::text::ask_for_encoding;
use crate::http::ApiResult;
use crate::imports::limits::{PLOT_LIMIT, VERTEX_LIMIT};
use crate::imports::projection::CoordinateSystem;
use crate::imports::read_error::{ReadResult, map_parser_error};
use crate::imports::table::{Cell, INVALID_GEOMETRY, Shape, Table};
use crate::vineyard::plots::outline::{MAX_RING_COUNT, MAX_VERTEX_COUNT, OutlineError};

/// The size of a vertex with x, y, z and a measure, plus its share of the record headers.
const MAX_BYTES_PER_VERTEX: usize = 34;

type Attributes = Vec<(String, Cell)>;

/// Reads the files named `stem`. Only the `.shp` is required.
pub fn read_layer(
    archive: &mut Archive,
    stem: &str,
    encoding: Option<&'static Encoding>,
) -> ReadResult<Table> {
    let mut read_file = |extension: &str| archive.read_entry(&format!("{stem}.{extension}"));
    let shapes = read_shapes(read_file("shp")?.unwrap_or_default(), read_file("shx")?)?;
    let coordinate_system = match read_file("prj")? {
        Some(content) => CoordinateSystem::Wkt(UTF_8.decode(&content).0.trim().to_owned()),
        None => CoordinateSystem::Unknown(String::new()),
    };
    let declared_encoding = read_file("cpg")?.and_then(|content| parse_code_page(&content));
    let encoding = encoding.or(declared_encoding).unwrap_or(UTF_8);
    let records = match read_file("dbf")? {
        Some(content) => read_records(&content, encoding, shapes.len())?,
        None => vec![Some(Attributes::new()); shapes.len()],
    };

    let mut table = Table { coordinate_system, ..Table::default() };
    for (shape, record) in shapes.into_iter().zip(records) {
        if let Some(attributes) = record {
            table.push_feature(attributes, shape)?;
        }
    }
    Ok(table)
}

/// A `.cpg` file holds a label (`UTF-8`), a Windows code page (`ANSI 1252`) or an ISO one (`88591`).
fn parse_code_page(content: &[u8]) -> Option<&'static Encoding> {
    let (text, ..) = UTF_8.decode(content);
    let name = text.trim().trim_start_matches("ANSI ");
    let labels = ["", "windows-", "iso"].map(|prefix| format!("{prefix}{name}"));
    labels.iter().find_map(|label| Encoding::for_label_no_replacement(label.as_bytes()))
}

fn read_shapes(shp: Vec<u8>, shx: Option<Vec<u8>>) -> ApiResult<Vec<Option<Shape>>> {
    VERTEX_LIMIT.check(shp.len() / MAX_BYTES_PER_VERTEX)?;
    let reader = match shx {
        Some(shx) => ShapeReader::with_shx(Cursor::new(shp), Cursor::new(shx)),
        None => ShapeReader::new(Cursor::new(shp)),
    };
    let mut shapes = Vec::new();
    let mut vertex_count = 0;
    for shape in reader.map_err(map_parser_error)?.iter_shapes() {
        let shape = convert_shape(shape.map_err(map_parser_error)?);
        // The index can point at one record any number of times.
        vertex_count += shape.iter().flatten().map(geo::CoordsIter::coords_count).sum::<usize>();
        VERTEX_LIMIT.check(vertex_count)?;
        shapes.push(shape);
        PLOT_LIMIT.check(shapes.len())?;
    }
    Ok(shapes)
}

fn convert_shape(shape: shapefile::Shape) -> Option<Shape> {
    Some(match shape {
        shapefile::Shape::NullShape => return None,
        shapefile::Shape::Polygon(polygon) => assemble_rings(polygon.rings()),
        shapefile::Shape::PolygonM(polygon) => assemble_rings(polygon.rings()),
        shapefile::Shape::PolygonZ(polygon) => assemble_rings(polygon.rings()),
        other => match other.try_into() {
            Ok(geometry) => build_shape(vec![geometry]),
            Err(_) => Err(INVALID_GEOMETRY),
        },
    })
}

/// Nests rings by containment, because their order is arbitrary and their winding often wrong.
fn assemble_rings<P: Copy + Into<Coord>>(rings: &[PolygonRing<P>]) -> Shape {
    let vertex_count: usize = rings.iter().map(|ring| ring.points().len()).sum();
    if rings.len() > MAX_RING_COUNT || vertex_count > MAX_VERTEX_COUNT {
        return Err(OutlineError::TooManyVertices.get_code());
    }
    let mut areas: Vec<_> = (rings.iter())
        .map(|ring| Polygon::new(ring.points().iter().copied().collect(), Vec::new()))
        .collect();
    let is_finite = |vertex: &Coord| vertex.x.is_finite() && vertex.y.is_finite();
    if !areas.iter().all(|area| area.exterior().coords().all(is_finite)) {
        return Err(INVALID_GEOMETRY);
    }
    areas.sort_by(|left, right| right.unsigned_area().total_cmp(&left.unsigned_area()));

    let mut parts: Vec<Polygon> = Vec::new();
    for area in areas {
        let inner_point: Point = area.interior_point().ok_or(INVALID_GEOMETRY)?;
        match parts.iter_mut().find(|part| part.contains(&inner_point)) {
            Some(part) => part.interiors_push(area.into_inner().0),
            None => parts.push(area),
        }
    }
    Ok(MultiPolygon(parts).into())
}

/// Returns one item per shape. A deleted record is `None`, so that later ones keep their shapes.
fn read_records(
    dbf: &[u8],
    encoding: &'static Encoding,
    shape_count: usize,
) -> ReadResult<Vec<Option<Attributes>>> {
    // Only `Unicode` reports invalid bytes; the crate's other decoders replace them.
    let file = if encoding == UTF_8 {
        dbase::File::open_with_encoding(Cursor::new(dbf), dbase::Unicode)
    } else {
        dbase::File::open_with_encoding(Cursor::new(dbf), EncodingRs::from(encoding))
    };
    let mut file = match file {
        Err(error) if is_decode_error(&error) => {
            return Err(ask_for_encoding(skip_header(dbf), encoding));
        }
        file => file.map_err(map_parser_error)?,
    };
    if file.num_records() != shape_count {
        let cause = format!("{} .dbf records for {shape_count} shapes", file.num_records());
        return Err(map_parser_error(cause).into());
    }

    let names: Vec<_> = file.fields().iter().map(|field| field.name().to_owned()).collect();
    let mut records = Vec::new();
    while let Some(mut record) = file.record(records.len()) {
        if record.is_deleted().map_err(map_parser_error)? {
            records.push(None);
            continue;
        }
        let attributes = names.iter().enumerate().map(|(index, name)| {
            match record.read_field(FieldIndex(index)) {
                Err(error) if is_decode_error(&error) => {
                    Err(ask_for_encoding(skip_header(dbf), encoding))
                }
                value => Ok((name.clone(), value.map_or(Cell::Error, convert_value))),
            }
        });
        records.push(Some(attributes.collect::<ReadResult<_>>()?));
    }
    Ok(records)
}

fn is_decode_error(error: &dbase::Error) -> bool {
    matches!(error.kind(), ErrorKind::StringDecodeError(_))
}

/// Returns the records of a `.dbf` file, whose bytes 8 and 9 hold the length of its binary header.
fn skip_header(dbf: &[u8]) -> &[u8] {
    let header_length = match dbf.get(8..10) {
        Some(&[low, high]) => u16::from_le_bytes([low, high]),
        _ => 0,
    };
    dbf.get(header_length.into()..).unwrap_or_default()
}

fn convert_value(value: FieldValue) -> Cell {
    match value {
        FieldValue::Character(Some(text)) | FieldValue::Memo(text) => Cell::from_text(&text),
        FieldValue::Numeric(Some(number)) | FieldValue::Double(number) => Cell::Number(number),
        FieldValue::Float(Some(number)) => Cell::Number(number.into()),
        FieldValue::Integer(number) => Cell::Number(number.into()),
        FieldValue::Date(Some(date)) => {
            Cell::Text(format!("{:04}-{:02}-{:02}", date.year(), date.month(), date.day()))
        }
        _ => Cell::Empty,
    }
}
