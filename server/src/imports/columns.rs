//! Finds a table's header row and assigns its columns to fields.

use super::fields::{ImportField, ValueKind};
use super::headers::{
    ADDRESS_PART_HEADERS, CITY_HEADERS, FILLER_WORDS, FieldHeaders, NAME_PART_HEADERS,
};
use super::table::{Cell, Row, Table, TableSource};
use crate::http::{ApiError, ApiResult};
use crate::words::{contains_word, split_words};

/// The header is one of this many first rows that are not empty.
pub const HEADER_SEARCH_ROW_COUNT: usize = 30;
const MAX_HEADER_LENGTH: usize = 100;

/// The field of each column.
pub type Mapping = Vec<Option<ImportField>>;

/// Returns the form in which `headers` lists `header`, if that is a header of `field`.
fn normalize_header(header: &str, field: ImportField) -> String {
    if header.len() > MAX_HEADER_LENGTH {
        return String::new();
    }
    let mut words = split_words(header);
    if header.contains('%') && !words.iter().any(|word| word.contains("cent")) {
        words.insert(0, "percent".to_owned());
    }
    if let [_, .., unit] = &words[..]
        && field.find_unit_factor(unit).is_some()
    {
        words.pop();
    }
    // The last word stays: it can be the end of an abbreviation such as "Tax I.D.".
    let last_word = words.pop().unwrap_or_default();
    words.retain(|word| !contains_word(FILLER_WORDS, word));
    words.concat() + &last_word
}

/// Returns the index of `header` in `known_headers`.
fn rank_header(header: &str, field: ImportField, known_headers: &str) -> Option<usize> {
    let header = normalize_header(header, field);
    known_headers.split_ascii_whitespace().position(|known| known == header)
}

pub fn count_matched_fields(row: &Row, fields: FieldHeaders) -> usize {
    let is_matched = |(field, known_headers): &&(ImportField, &str)| {
        let mut headers = row.cells.iter().filter_map(Cell::get_text);
        headers.any(|header| rank_header(header, *field, known_headers).is_some())
    };
    fields.iter().filter(is_matched).count()
}

/// Returns the first row that names the most fields, or the first widest row when none names any.
pub fn find_header_row(rows: &[Row], fields: FieldHeaders) -> Option<&Row> {
    let mut best: Option<((usize, usize), &Row)> = None;
    let mut max_width = 0;
    for row in rows.iter().take(HEADER_SEARCH_ROW_COUNT) {
        let (match_count, width) = (count_matched_fields(row, fields), row.count_filled_cells());
        // One known word below rows of the same width is a value, such as the type "Company".
        let is_data = match_count == 1 && width > 1 && width <= max_width;
        if !is_data && best.is_none_or(|(score, _)| (match_count, width) > score) {
            best = Some(((match_count, width), row));
        }
        max_width = max_width.max(width);
    }
    best.map(|(_, row)| row)
}

/// Splits the rows of a CSV file or worksheet at the header. `header_row` 0 means no header.
pub fn build_table(
    source: TableSource,
    mut rows: Vec<Row>,
    fields: FieldHeaders,
    header_row: Option<u32>,
) -> ApiResult<Table> {
    let header = match header_row {
        None => find_header_row(&rows, fields),
        Some(0) => None,
        Some(number) => Some(
            (rows.iter().find(|row| row.number == number))
                .ok_or_else(|| ApiError::invalid_field("headerRow", "not_found"))?,
        ),
    };
    let header_row = header.map(|row| row.number);
    let header_cells = header.map(|row| row.cells.clone()).unwrap_or_default();
    // A listing that was laid out for printing repeats its header on each page.
    rows.retain(|row| Some(row.number) > header_row && row.cells != header_cells);

    let mut headers: Vec<_> = header_cells.iter().map(Cell::to_string).collect();
    // In a CSV file, a cell beyond the header is no column: it comes from an unquoted delimiter.
    if source != TableSource::Csv || header_row.is_none() {
        let column_count = rows.iter().map(|row| row.cells.len()).fold(headers.len(), usize::max);
        headers.resize(column_count, String::new());
    }
    Ok(Table { source, headers, header_row, rows, ..Table::default() })
}

/// Assigns each field to the column with its best header. A column with values precedes an empty one.
pub fn match_columns(table: &Table, fields: FieldHeaders) -> Mapping {
    let mut mapping = vec![None; table.headers.len()];
    for &(field, known_headers) in fields {
        let candidates = table.headers.iter().enumerate().filter_map(|(index, header)| {
            let rank = rank_header(header, field, known_headers)?;
            let is_empty = table.iter_filled_cells(index).next().is_none();
            let is_excluded = is_superseded_by_shapes(table, field, header)
                || is_registry_number(table, field, index);
            (!is_excluded).then_some((is_empty, rank, index))
        });
        if let Some((_, _, index)) = candidates.min() {
            mapping[index] = Some(field);
        }
    }
    let is_customer_table = fields.iter().any(|(field, _)| *field == ImportField::Address);
    if is_customer_table {
        match_customer_parts(table, &mut mapping);
    }
    mapping
}

/// Assigns the columns that hold further parts of a customer's name and address.
fn match_customer_parts(table: &Table, mapping: &mut [Option<ImportField>]) {
    let name_index = mapping.iter().position(|field| *field == Some(ImportField::Name));
    let name_header = name_index.map_or("", |index| table.headers[index].as_str());
    for &(known_header, part_headers) in NAME_PART_HEADERS {
        if rank_header(name_header, ImportField::Name, known_header).is_some() {
            assign_columns(table, mapping, ImportField::Name, part_headers);
        }
    }
    assign_columns(table, mapping, ImportField::Address, CITY_HEADERS);
    if mapping.contains(&Some(ImportField::Address)) {
        assign_columns(table, mapping, ImportField::Address, ADDRESS_PART_HEADERS);
    }
}

/// Assigns every column whose header is in `known_headers` to `field`.
fn assign_columns(
    table: &Table,
    mapping: &mut [Option<ImportField>],
    field: ImportField,
    known_headers: &str,
) {
    for (index, header) in table.headers.iter().enumerate() {
        if rank_header(header, field, known_headers).is_some() {
            mapping[index] = Some(field);
        }
    }
}

/// A registry's area attribute has an unknown unit or covers only the planted part, so outlines
/// are measured instead. Only the exact names that the GeoJSON export writes are matched.
fn is_superseded_by_shapes(table: &Table, field: ImportField, header: &str) -> bool {
    let has_outline = |row: &Row| matches!(row.shape, Some(Ok(geo::Geometry::MultiPolygon(_))));
    let is_spatial = matches!(
        field,
        ImportField::AreaHa | ImportField::Lat | ImportField::Lon | ImportField::Geometry
    );
    is_spatial && header != field.get_name() && table.rows.iter().any(has_outline)
}

/// A cadastre numbers parcels within each district, so those numbers repeat and make no names.
fn is_registry_number(table: &Table, field: ImportField, column_index: usize) -> bool {
    field == ImportField::Name
        && table.source == TableSource::BoundaryFile
        && table.iter_filled_cells(column_index).all(|cell| matches!(cell, Cell::Number(_)))
}

/// Parses the `columns` option. Only a text field may have several columns.
pub fn parse_mapping(columns: &str, table: &Table, fields: FieldHeaders) -> ApiResult<Mapping> {
    let mut mapping = Mapping::new();
    for name in columns.split(',').map(str::trim) {
        let field = fields.iter().map(|(field, _)| *field).find(|field| field.get_name() == name);
        let is_joinable = |field: ImportField| matches!(field.get_kind(), ValueKind::Text { .. });
        if !name.is_empty() && (field.is_none() || mapping.len() >= table.headers.len()) {
            return Err(ApiError::invalid_field("columns", "invalid"));
        }
        if !field.is_none_or(is_joinable) && mapping.contains(&field) {
            return Err(ApiError::invalid_field("columns", "duplicate"));
        }
        mapping.push(field);
    }
    mapping.resize(table.headers.len(), None);
    Ok(mapping)
}
