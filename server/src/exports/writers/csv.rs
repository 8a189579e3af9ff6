use chrono::SecondsFormat;

use super::format_wkt;
use crate::exports::download::Output;
use crate::exports::layout::{Cell, ExportRows};
use crate::exports::spreadsheet_text::escape_formula;
use crate::http::{ApiError, ApiResult};

/// Without it, Excel reads the file in the computer's legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{feff}";

pub fn write_csv(mut rows: ExportRows, output: Output) -> ApiResult<()> {
    output.write_all(BYTE_ORDER_MARK.as_bytes()).map_err(ApiError::internal)?;
    let mut writer =
        csv::WriterBuilder::new().terminator(csv::Terminator::CRLF).from_writer(output);
    let headers = rows.layout.columns.iter().map(|column| rows.get_header(column));
    writer.write_record(headers).map_err(ApiError::internal)?;
    while let Some(cells) = rows.read_cells()? {
        writer.write_record(cells.into_iter().map(format_cell)).map_err(ApiError::internal)?;
    }
    writer.flush().map_err(ApiError::internal)
}

fn format_cell(cell: Cell) -> String {
    match cell {
        Cell::Empty => String::new(),
        Cell::Text(text) => escape_formula(text),
        Cell::Number(number) => format_number(number),
        Cell::Date(date) => date.to_string(),
        Cell::Instant(instant) => instant.to_rfc3339_opts(SecondsFormat::AutoSi, false),
        Cell::Outline(outline) => format_wkt(&outline),
    }
}

/// Writes 1.234 as `1.2340`, so that no program takes the point for a thousands separator.
fn format_number(number: f64) -> String {
    let text = number.to_string();
    match text.split_once('.') {
        Some((_, fraction)) if fraction.len() == 3 => text + "0",
        _ => text,
    }
}
