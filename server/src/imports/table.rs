//! The content of a file, whatever its format.

use std::fmt;

use chrono::NaiveDate;
use geo::Geometry;

use super::limits::{COLUMN_LIMIT, PLOT_LIMIT};
use super::projection::CoordinateSystem;
use crate::http::ApiResult;

#[derive(Clone, Debug, PartialEq)]
pub enum Cell {
    Empty,
    /// Trimmed and not empty.
    Text(String),
    Number(f64),
    Date(NaiveDate),
    /// A formula error, or a value that is damaged in the file.
    Error,
}

const NO_BREAK_SPACES: [char; 2] = ['\u{A0}', '\u{202F}'];

impl Cell {
    pub fn from_text(text: &str) -> Self {
        match text.trim() {
            "" => Self::Empty,
            text => Self::Text(text.replace(NO_BREAK_SPACES, " ")),
        }
    }

    pub fn get_text(&self) -> Option<&str> {
        match self {
            Self::Text(text) => Some(text),
            _ => None,
        }
    }

    pub fn is_filled(&self) -> bool {
        *self != Self::Empty
    }
}

impl fmt::Display for Cell {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        match self {
            Self::Empty | Self::Error => Ok(()),
            Self::Text(text) => text.fmt(formatter),
            Self::Number(number) => number.fmt(formatter),
            Self::Date(date) => date.fmt(formatter),
        }
    }
}

/// A feature's geometry, or the code of its problem.
pub type Shape = Result<Geometry, &'static str>;

pub const INVALID_GEOMETRY: &str = "invalid_geometry";

pub struct Row {
    /// The row number that a spreadsheet shows, or a feature's position. Starts at 1.
    pub number: u32,
    pub cells: Vec<Cell>,
    pub shape: Option<Shape>,
}

impl Row {
    pub fn get_cell(&self, column_index: usize) -> &Cell {
        self.cells.get(column_index).unwrap_or(&Cell::Empty)
    }

    pub fn count_filled_cells(&self) -> usize {
        self.cells.iter().filter(|cell| cell.is_filled()).count()
    }
}

#[derive(Clone, Copy, Default, PartialEq)]
pub enum TableSource {
    Csv,
    Worksheet,
    #[default]
    BoundaryFile,
}

#[derive(Default)]
pub struct Table {
    pub source: TableSource,
    pub headers: Vec<String>,
    pub header_row: Option<u32>,
    pub rows: Vec<Row>,
    pub coordinate_system: CoordinateSystem,
    /// The file's worksheets or layers, and the one that was read.
    pub sheets: Vec<String>,
    pub sheet: Option<String>,
}

impl Table {
    /// Appends a feature of a boundary file. Each new attribute name adds a column.
    pub fn push_feature(
        &mut self,
        attributes: impl IntoIterator<Item = (String, Cell)>,
        shape: Option<Shape>,
    ) -> ApiResult<()> {
        let row_count = self.rows.len() + 1;
        PLOT_LIMIT.check(row_count)?;
        let mut cells = vec![Cell::Empty; self.headers.len()];
        for (name, cell) in attributes {
            match self.headers.iter().position(|header| *header == name) {
                Some(column_index) => cells[column_index] = cell,
                None => {
                    self.headers.push(name);
                    cells.push(cell);
                    COLUMN_LIMIT.check(cells.len())?;
                }
            }
        }
        self.rows.push(Row { number: row_count as u32, cells, shape });
        Ok(())
    }

    pub fn iter_filled_cells(&self, column_index: usize) -> impl Iterator<Item = &Cell> {
        self.rows.iter().map(move |row| row.get_cell(column_index)).filter(|cell| cell.is_filled())
    }
}
