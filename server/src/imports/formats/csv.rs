use csv::{ReaderBuilder, StringRecord};
use serde_json::json;

use crate::exports::spreadsheet_text::unescape_formula;
use crate::http::ApiResult;
use crate::imports::columns::{
    HEADER_SEARCH_ROW_COUNT, build_table, count_matched_fields, find_header_row,
};
use crate::imports::headers::FieldHeaders;
use crate::imports::limits::{CELL_LIMIT, COLUMN_LIMIT, ROW_LIMIT};
use crate::imports::read_error::{build_refusal, map_parser_error};
use crate::imports::table::{Cell, Row, Table, TableSource};

/// Of equally good delimiters the last wins, so that a single column is not split at its commas.
const DELIMITERS: [u8; 4] = *b",;|\t";

pub fn read_csv(text: &str, fields: FieldHeaders, header_row: Option<u32>) -> ApiResult<Table> {
    let text = text.replace("\r\n", "\n").replace('\r', "\n");
    let (delimiter, text) = match text.as_bytes() {
        // Excel's declaration, which it does not show as a row.
        [b's', b'e', b'p', b'=', delimiter, b'\n', ..] => (*delimiter, &text["sep=;\n".len()..]),
        _ => (choose_delimiter(&text, fields), &text[..]),
    };
    let mut rows = Vec::new();
    let mut cell_count = 0;
    let mut reader = RowReader::new(text, delimiter);
    while let Some(row) = reader.read_row()? {
        cell_count += row.cells.len();
        COLUMN_LIMIT.check(row.cells.len())?;
        CELL_LIMIT.check(cell_count)?;
        ROW_LIMIT.check(rows.len().saturating_sub(HEADER_SEARCH_ROW_COUNT))?;
        rows.push(row);
    }
    build_table(TableSource::Csv, rows, fields, header_row)
}

/// Prefers the most known headers, then the widest header, then the most rows of that width.
fn choose_delimiter(text: &str, fields: FieldHeaders) -> u8 {
    let score_delimiter = |delimiter: &u8| {
        let mut reader = RowReader::new(text, *delimiter);
        let rows = std::iter::from_fn(|| reader.read_row().ok()?);
        let rows: Vec<_> = rows.take(HEADER_SEARCH_ROW_COUNT).collect();
        let header = find_header_row(&rows, fields)?;
        let width = header.cells.len();
        let regular_row_count = rows.iter().filter(|row| row.cells.len() == width).count();
        Some((count_matched_fields(header, fields), width, regular_row_count))
    };
    DELIMITERS.into_iter().max_by_key(score_delimiter).unwrap_or(b',')
}

/// Numbers rows as a spreadsheet does: a blank line counts and a line break in a cell does not.
struct RowReader<'a> {
    text: &'a str,
    reader: csv::Reader<&'a [u8]>,
    row_number: u32,
}

impl<'a> RowReader<'a> {
    fn new(text: &'a str, delimiter: u8) -> Self {
        let reader = ReaderBuilder::new()
            .delimiter(delimiter)
            .has_headers(false)
            .flexible(true)
            .from_reader(text.as_bytes());
        Self { text, reader, row_number: 0 }
    }

    /// Returns the next row that is not empty.
    fn read_row(&mut self) -> ApiResult<Option<Row>> {
        let mut record = StringRecord::new();
        loop {
            let start = self.reader.position().byte() as usize;
            if !self.reader.read_record(&mut record).map_err(map_parser_error)? {
                return Ok(None);
            }
            let source = &self.text[start..self.reader.position().byte() as usize];
            let blank_line_count = source.bytes().take_while(|byte| *byte == b'\n').count();
            self.row_number += blank_line_count as u32 + 1;

            let values = record.iter().take(COLUMN_LIMIT.maximum + 1);
            if values.clone().any(|value| has_unclosed_quote(value, source)) {
                let detail = format!("row {} opens a quote and never closes it", self.row_number);
                return Err(build_refusal("unclosed_quote", detail)
                    .with_extensions(&json!({"row": self.row_number})));
            }
            let cells: Vec<_> = values.map(parse_cell).collect();
            if cells.iter().any(Cell::is_filled) {
                return Ok(Some(Row { number: self.row_number, cells, shape: None }));
            }
        }
    }
}

/// The parser reads the rows after an unclosed quote as one value and reports no error.
fn has_unclosed_quote(value: &str, source: &str) -> bool {
    value.contains('\n') && !source.contains(&format!("\"{}\"", value.replace('"', "\"\"")))
}

/// Undoes the two ways in which programs keep a value as text: `="007"` and `'+34 600`.
fn parse_cell(value: &str) -> Cell {
    let literal = value.strip_prefix("=\"").and_then(|rest| rest.strip_suffix('"'));
    Cell::from_text(literal.unwrap_or_else(|| unescape_formula(value)))
}
