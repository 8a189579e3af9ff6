//! Reads a file into a `Table`. The content decides the format, because phones report file names
//! and media types unreliably.

mod archive;
mod csv;
mod geojson;
mod kml;
mod shapefile;
pub mod shapes;
mod text;
mod xlsx;

use self::archive::Archive;
use super::headers::FieldHeaders;
use super::options::ImportOptions;
use super::read_error::{ReadError, ReadResult, build_refusal};
use super::result::{ImportChoice, ImportParameter, ImportQuestion};
use super::table::Table;
use crate::http::ApiError;

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
const SHP_SIGNATURE: &[u8] = b"\0\0\x27\x0a";
/// Excel 97-2003 workbooks, and xlsx files with a password.
const OLE_SIGNATURE: &[u8] = b"\xd0\xcf\x11\xe0";
const PDF_SIGNATURE: &[u8] = b"%PDF-";

pub fn read_table(
    content: &[u8],
    fields: FieldHeaders,
    options: &ImportOptions,
) -> ReadResult<Table> {
    if content.starts_with(ZIP_SIGNATURE) {
        read_zip_file(content, fields, options)
    } else if content.starts_with(SHP_SIGNATURE) {
        let detail = "a .shp file must be zipped together with its .dbf and .prj files";
        Err(build_refusal("shapefile_not_zipped", detail).into())
    } else if content.starts_with(OLE_SIGNATURE) {
        let detail = "the workbook is .xls or has a password; save it as unprotected .xlsx";
        Err(build_refusal("unsupported_workbook", detail).into())
    } else if content.starts_with(PDF_SIGNATURE) {
        Err(build_format_refusal())
    } else {
        read_text_file(content, fields, options)
    }
}

pub fn build_format_refusal() -> ReadError {
    let detail = "expected CSV or xlsx, or for plots also GeoJSON, KML, KMZ or a zipped shapefile";
    build_refusal("unsupported_format", detail).into()
}

fn read_text_file(
    content: &[u8],
    fields: FieldHeaders,
    options: &ImportOptions,
) -> ReadResult<Table> {
    let text = text::decode_text(content, options.get_encoding()?)?;
    match text.trim_start() {
        json if json.starts_with('{') => Ok(geojson::read_features(json)?),
        xml if xml.starts_with('<') => kml::read_placemarks(xml),
        _ => Ok(csv::read_csv(&text, fields, options.header_row)?),
    }
}

fn read_zip_file(
    content: &[u8],
    fields: FieldHeaders,
    options: &ImportOptions,
) -> ReadResult<Table> {
    let mut archive = Archive::open(content)?;
    if archive.contains_entry("xl/workbook.xml") {
        return xlsx::read_workbook(content, fields, options);
    }
    let layers = archive.list_entries(&["shp", "kml", "geojson"]);
    let layer = choose_sheet(&layers, &layers, options)?.ok_or_else(build_format_refusal)?;
    let table = match layer.rsplit_once('.') {
        Some((stem, extension)) if extension.eq_ignore_ascii_case("shp") => {
            shapefile::read_layer(&mut archive, stem, options.get_encoding()?)?
        }
        _ => read_text_file(&archive.read_entry(&layer)?.unwrap_or_default(), fields, options)?,
    };
    Ok(Table { sheets: layers, sheet: Some(layer), ..table })
}

/// Returns the requested one of `sheets`, or else the only one of `candidates`.
fn choose_sheet(
    sheets: &[String],
    candidates: &[String],
    options: &ImportOptions,
) -> ReadResult<Option<String>> {
    match (&options.sheet, candidates) {
        (Some(sheet), _) if sheets.contains(sheet) => Ok(Some(sheet.clone())),
        (Some(_), _) => Err(ApiError::invalid_field("sheet", "not_found").into()),
        (None, [] | [_]) => Ok(candidates.first().cloned()),
        (None, _) => Err(ReadError::Question(ImportQuestion {
            parameter: ImportParameter::Sheet,
            value: String::new(),
            choices: candidates.iter().map(|sheet| ImportChoice::new(sheet, sheet)).collect(),
        })),
    }
}
