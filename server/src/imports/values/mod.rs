//! Turns a row into the JSON body of a create request.

mod column_reader;
mod dates;
mod numbers;

use geo::Geometry;
use serde::de::DeserializeOwned;
use serde_json::{Map, Value, json};
use validator::Validate;

use self::column_reader::{CellError, ColumnReader};
use super::columns::Mapping;
use super::fields::{ImportField, ValueKind};
use super::options::ImportOptions;
use super::result::{ImportError, ImportQuestion, build_excerpt};
use super::table::{Cell, Row, Table};
use crate::entities::vineyard::plot::PlotGeometry;
use crate::http::{ApiError, ApiResult, parse_valid_json};
use crate::words::{contains_word, fold_text};

const TOTAL_LABELS: &str = "total totals grandtotal totales totalgeneral totais totale totaux";

#[derive(Default)]
pub struct RequestBody(Map<String, Value>);

impl RequestBody {
    pub fn get_text(&self, field: ImportField) -> Option<&str> {
        self.0.get(&field.get_name())?.as_str()
    }

    pub fn set_value(&mut self, field: ImportField, value: Value) {
        self.0.insert(field.get_name(), value);
    }

    pub fn set_default(&mut self, field: ImportField, value: Value) {
        self.0.entry(field.get_name()).or_insert(value);
    }

    /// Validates the body exactly as the API validates a request.
    pub fn parse_request<T: DeserializeOwned + Validate>(&self) -> ApiResult<T> {
        parse_valid_json(&serde_json::to_vec(&self.0).map_err(ApiError::internal)?)
    }

    fn append_value(&mut self, field: ImportField, value: Value) {
        let name = field.get_name();
        match (self.0.get_mut(&name), field.get_kind(), value) {
            (_, _, Value::Null) => {}
            (Some(Value::String(text)), ValueKind::Text { separator }, Value::String(part)) => {
                text.extend([separator, &part]);
            }
            (_, _, value) => {
                self.0.insert(name, value);
            }
        }
    }
}

#[derive(Default)]
pub struct RowValues {
    /// The values that were readable.
    pub body: RequestBody,
    pub errors: Vec<ImportError>,
    pub questions: Vec<ImportQuestion>,
}

pub struct ValueReader {
    columns: Vec<ColumnReader>,
    column_count: usize,
}

impl ValueReader {
    pub fn new(table: &Table, mapping: &Mapping, options: &ImportOptions) -> Self {
        let mut columns: Vec<_> = (mapping.iter().enumerate())
            .filter_map(|(index, field)| Some(ColumnReader::new(table, index, (*field)?, options)))
            .collect();
        let file_separator = columns.iter().find_map(|column| column.decimal_separator);
        for column in &mut columns {
            column.file_separator = file_separator;
        }
        Self { columns, column_count: mapping.len() }
    }

    fn iter_filled_cells<'a>(&self, row: &'a Row) -> impl Iterator<Item = (ImportField, &'a Cell)> {
        let cells = self.columns.iter().map(|column| (column.field, row.get_cell(column.index)));
        cells.filter(|(_, cell)| cell.is_filled())
    }

    pub fn has_values(&self, row: &Row) -> bool {
        row.shape.is_some() || self.iter_filled_cells(row).next().is_some()
    }

    /// Returns whether `row` has only a label such as "Total" and numbers.
    pub fn is_total(&self, row: &Row) -> bool {
        let is_label = |cell: &Cell| contains_word(TOTAL_LABELS, &fold_text(&cell.to_string()));
        row.shape.is_none()
            && row.cells.iter().find(|cell| cell.is_filled()).is_some_and(is_label)
            && row.count_filled_cells() > 1
            && self
                .iter_filled_cells(row)
                .all(|(field, cell)| field.get_kind().is_number() || is_label(cell))
    }

    /// Returns the start of the text that `row` has for `field`.
    pub fn get_excerpt(&self, row: &Row, field: ImportField) -> String {
        let cells = self.iter_filled_cells(row).filter(|(cell_field, _)| *cell_field == field);
        build_excerpt(&cells.map(|(_, cell)| cell.to_string()).collect::<Vec<_>>().join(" "))
    }

    pub fn build_error(&self, row: &Row, field: Option<ImportField>, code: &str) -> ImportError {
        let value = field.map(|field| self.get_excerpt(row, field)).unwrap_or_default();
        ImportError { row: Some(row.number), field, code: code.to_owned(), value }
    }

    pub fn read_row(&self, row: &Row) -> RowValues {
        let mut values = RowValues::default();
        if row.cells.iter().skip(self.column_count).any(Cell::is_filled) {
            values.errors.push(self.build_error(row, None, "extra_cells"));
        }
        for column in &self.columns {
            match column.read_cell(row.get_cell(column.index)) {
                Ok(value) => values.body.append_value(column.field, value),
                Err(CellError::Invalid(code)) => {
                    values.errors.push(self.build_error(row, Some(column.field), code));
                }
                Err(CellError::Ambiguous(code, question)) => {
                    values.errors.push(self.build_error(row, Some(column.field), code));
                    values.questions.push(question);
                }
            }
        }
        match &row.shape {
            Some(Ok(Geometry::MultiPolygon(outline))) => {
                values.body.set_value(ImportField::Geometry, json!(PlotGeometry::from(outline)));
            }
            Some(Ok(Geometry::Point(pin))) => {
                values.body.set_value(ImportField::Lat, pin.y().into());
                values.body.set_value(ImportField::Lon, pin.x().into());
            }
            Some(Err(code)) => {
                values.errors.push(self.build_error(row, Some(ImportField::Geometry), code));
            }
            _ => {}
        }
        values
    }
}
