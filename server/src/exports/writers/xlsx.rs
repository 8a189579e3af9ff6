use axum::http::StatusCode;
use rust_xlsxwriter::{Format, Workbook, Worksheet, XlsxError};
use serde_json::json;

use super::format_wkt;
use crate::exports::download::Output;
use crate::exports::layout::{Cell, Column, ColumnKind, ExportRows};
use crate::exports::spreadsheet_text::split_into_cells;
use crate::http::{ApiError, ApiResult};

/// The rows of a worksheet, less the header.
const MAX_ROW_COUNT: u32 = 1_048_575;
const TEXT_COLUMN_WIDTH: usize = 24;
const VALUE_COLUMN_WIDTH: usize = 12;
const FILTER_BUTTON_WIDTH: usize = 4;

struct TimeFormats {
    date: Format,
    instant: Format,
}

pub fn write_xlsx(mut rows: ExportRows, output: Output) -> ApiResult<()> {
    let formats = TimeFormats {
        date: Format::new().set_num_format("yyyy-mm-dd"),
        instant: Format::new().set_num_format("yyyy-mm-dd hh:mm:ss"),
    };
    let mut workbook = Workbook::new();
    // This kind of sheet silently drops a write to an earlier row, so rows go strictly in order.
    let sheet = workbook.add_worksheet_with_constant_memory().map_err(ApiError::internal)?;
    write_header(sheet, &rows).map_err(ApiError::internal)?;

    let mut row_index = 0;
    while let Some(cells) = rows.read_cells()? {
        row_index += 1;
        check_row_count(row_index)?;
        for (column_index, cell) in (0..).zip(cells) {
            write_cell(sheet, (row_index, column_index), cell, &formats)
                .map_err(ApiError::internal)?;
        }
    }
    let last_column_index = rows.layout.columns.len() as u16 - 1;
    sheet.autofilter(0, 0, row_index, last_column_index).map_err(ApiError::internal)?;
    workbook.save_to_writer(output).map_err(ApiError::internal)
}

fn check_row_count(row_count: u32) -> ApiResult<()> {
    if row_count <= MAX_ROW_COUNT {
        return Ok(());
    }
    let detail =
        format!("a worksheet holds {MAX_ROW_COUNT} rows; narrow the filters or use format=csv");
    Err(ApiError::new(StatusCode::UNPROCESSABLE_ENTITY, "too_many_rows", detail)
        .with_extensions(&json!({"limit": MAX_ROW_COUNT})))
}

fn write_header(sheet: &mut Worksheet, rows: &ExportRows) -> Result<(), XlsxError> {
    sheet.set_name(rows.translate_key("list", rows.layout.name))?.set_freeze_panes(1, 0)?;
    for (column_index, column @ Column(_, kind, _)) in (0..).zip(rows.layout.columns) {
        let mut header = rows.get_header(column);
        // A cell holds no offset from UTC.
        if *kind == ColumnKind::Instant {
            header = format!("{header} ({})", rows.time_zone);
        }
        let min_width = match kind {
            ColumnKind::Text | ColumnKind::Diff => TEXT_COLUMN_WIDTH,
            _ => VALUE_COLUMN_WIDTH,
        };
        let width = min_width.max(header.chars().count() + FILTER_BUTTON_WIDTH);
        sheet.set_column_width(column_index, width as f64)?;
        sheet.write_string_with_format(0, column_index, header, &Format::new().set_bold())?;
    }
    Ok(())
}

fn write_cell(
    sheet: &mut Worksheet,
    (row, column): (u32, u16),
    cell: Cell,
    formats: &TimeFormats,
) -> Result<(), XlsxError> {
    match cell {
        Cell::Empty => sheet,
        Cell::Text(text) => sheet.write_row(row, column, split_into_cells(&text))?,
        Cell::Number(number) => sheet.write_number(row, column, number)?,
        Cell::Date(date) => sheet.write_with_format(row, column, &date, &formats.date)?,
        Cell::Instant(instant) => {
            sheet.write_with_format(row, column, &instant.naive_local(), &formats.instant)?
        }
        Cell::Outline(outline) => {
            sheet.write_row(row, column, split_into_cells(&format_wkt(&outline)))?
        }
    };
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::check_row_count;

    #[test]
    fn row_beyond_the_worksheet_is_refused() {
        assert!(check_row_count(1_048_575).is_ok());
        assert_eq!(check_row_count(1_048_576).unwrap_err().code, "too_many_rows");
    }
}
