use std::io::Cursor;

use calamine::{DataRef, Reader, SheetType, SheetVisible, Xlsx};

use super::choose_sheet;
use crate::exports::spreadsheet_text::is_full_cell;
use crate::http::ApiResult;
use crate::imports::columns::{
    HEADER_SEARCH_ROW_COUNT, build_table, count_matched_fields, find_header_row,
};
use crate::imports::headers::FieldHeaders;
use crate::imports::limits::{CELL_LIMIT, COLUMN_LIMIT, ROW_LIMIT, UNPACKED_SIZE_LIMIT};
use crate::imports::options::ImportOptions;
use crate::imports::read_error::{ReadResult, map_parser_error};
use crate::imports::table::{Cell, Row, Table, TableSource};

const MAX_SHEET_COUNT: usize = 30;

type Workbook<'a> = Xlsx<Cursor<&'a [u8]>>;

/// Reads the requested worksheet, or else the visible one whose header names the most fields.
pub fn read_workbook(
    content: &[u8],
    fields: FieldHeaders,
    options: &ImportOptions,
) -> ReadResult<Table> {
    let mut workbook = Xlsx::new(Cursor::new(content)).map_err(map_parser_error)?;
    let sheets: Vec<_> = (workbook.sheets_metadata().iter())
        .filter(|sheet| sheet.typ == SheetType::WorkSheet && sheet.visible == SheetVisible::Visible)
        .map(|sheet| sheet.name.clone())
        .take(MAX_SHEET_COUNT)
        .collect();
    let candidates = list_best_sheets(&mut workbook, &sheets, fields)?;
    let sheet = choose_sheet(&sheets, &candidates, options)?;
    let rows = match &sheet {
        Some(sheet) => read_rows(&mut workbook, sheet, usize::MAX)?,
        None => Vec::new(),
    };
    let table = build_table(TableSource::Worksheet, rows, fields, options.header_row)?;
    Ok(Table { sheets, sheet, ..table })
}

fn list_best_sheets(
    workbook: &mut Workbook,
    sheets: &[String],
    fields: FieldHeaders,
) -> ApiResult<Vec<String>> {
    let mut scored_sheets = Vec::new();
    for sheet in sheets {
        let rows = read_rows(workbook, sheet, HEADER_SEARCH_ROW_COUNT)?;
        if let Some(header) = find_header_row(&rows, fields) {
            scored_sheets.push((count_matched_fields(header, fields), sheet));
        }
    }
    let best_score = scored_sheets.iter().map(|(score, _)| *score).max();
    scored_sheets.retain(|(score, _)| Some(*score) == best_score);
    Ok(scored_sheets.into_iter().map(|(_, sheet)| sheet.clone()).collect())
}

/// Reads cell by cell: a range would allocate the whole rectangle up to a stray far cell.
fn read_rows(workbook: &mut Workbook, sheet: &str, max_row_count: usize) -> ApiResult<Vec<Row>> {
    let mut reader = workbook.worksheet_cells_reader(sheet).map_err(map_parser_error)?;
    let mut rows: Vec<Row> = Vec::new();
    let (mut cell_count, mut text_size) = (0, 0);
    while let Some((source, style_id)) =
        reader.next_cell_with_style_id().map_err(map_parser_error)?
    {
        let format = reader.styles().get(style_id).and_then(|style| style.number_format.as_ref());
        let cell =
            convert_cell(source.get_value(), format.map_or("", |format| &format.format_code));
        let (row_index, column_index) = source.get_position();
        let (number, column_index) = (row_index.saturating_add(1), column_index as usize);
        if !cell.is_filled() || column_index >= COLUMN_LIMIT.maximum {
            continue;
        }
        let current_row = rows.pop_if(|row| row.number == number);
        if rows.len() == max_row_count {
            break;
        }
        let mut row = current_row.unwrap_or(Row { number, cells: Vec::new(), shape: None });

        // Any number of cells can refer to one long shared string.
        text_size += cell.get_text().map_or(0, str::len);
        cell_count += (column_index + 1).saturating_sub(row.cells.len());
        UNPACKED_SIZE_LIMIT.check(text_size)?;
        CELL_LIMIT.check(cell_count)?;
        ROW_LIMIT.check(rows.len().saturating_sub(HEADER_SEARCH_ROW_COUNT))?;

        row.cells.resize(row.cells.len().max(column_index + 1), Cell::Empty);
        row.cells[column_index] = cell;
        rows.push(row);
    }
    for row in &mut rows {
        join_continued_text(&mut row.cells);
    }
    Ok(rows)
}

/// An export continues a last value that exceeds the capacity of a cell in the following cells.
fn join_continued_text(cells: &mut Vec<Cell>) {
    if let Some(index) = cells.iter().position(|cell| cell.get_text().is_some_and(is_full_cell)) {
        let text: String = cells.drain(index..).map(|cell| cell.to_string()).collect();
        cells.push(Cell::Text(text));
    }
}

fn convert_cell(value: &DataRef, number_format: &str) -> Cell {
    match value {
        DataRef::Empty => Cell::Empty,
        DataRef::SharedString(text) => Cell::from_text(text),
        DataRef::String(text) | DataRef::DateTimeIso(text) | DataRef::DurationIso(text) => {
            Cell::from_text(text)
        }
        DataRef::Int(number) => convert_number(*number as f64, number_format),
        DataRef::Float(number) => convert_number(*number, number_format),
        DataRef::Bool(value) => Cell::Text(value.to_string()),
        DataRef::DateTime(value) => {
            value.as_datetime().map_or(Cell::Error, |time| Cell::Date(time.date()))
        }
        DataRef::Error(_) => Cell::Error,
    }
}

/// Returns the value that the spreadsheet shows, where the format changes its meaning.
fn convert_number(number: f64, number_format: &str) -> Cell {
    if number_format.ends_with('%') && !number_format.ends_with("\\%") {
        return Cell::Number(number * 100.0);
    }
    apply_digit_pattern(number, number_format).map_or(Cell::Number(number), Cell::Text)
}

/// Applies a format such as `000000000` or `00\-0000000`, which alone holds an id's leading zeros.
fn apply_digit_pattern(number: f64, number_format: &str) -> Option<String> {
    if !number_format.starts_with("00") || number < 0.0 || number.fract() != 0.0 {
        return None;
    }
    let is_pattern =
        number_format.replace("\\.", "").chars().all(|symbol| "0-/ \\\"".contains(symbol));
    let width = number_format.matches('0').count().min(u8::MAX.into());
    let digits = format!("{number:0width$}");
    if !is_pattern || digits.len() > width {
        return None;
    }
    let mut digits = digits.chars();
    let symbols = number_format.chars().filter(|symbol| !"\\\"".contains(*symbol));
    symbols.map(|symbol| if symbol == '0' { digits.next() } else { Some(symbol) }).collect()
}
