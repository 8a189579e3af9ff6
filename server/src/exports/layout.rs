//! The columns of an export and their values.

use chrono::{DateTime, NaiveDate};
use chrono_tz::Tz;
use rust_i18n::t;
use sea_orm::{QueryResult, Statement, TryGetable};

use super::cursor::RowCursor;
use crate::entities::vineyard::plot::PlotGeometry;
use crate::http::ApiResult;
use crate::time::Timestamp;
use crate::write::Diff;

#[derive(Clone, Copy, PartialEq)]
pub enum ColumnKind {
    Text,
    /// An enum's code, translated as `export.<prefix>.<code>`.
    Label(&'static str),
    Number,
    Boolean,
    Date,
    Instant,
    Outline,
    /// An audit entry's diff.
    Diff,
}

/// The key of the header in `export.column`, the type, and the SQL expression.
pub struct Column(pub &'static str, pub ColumnKind, pub &'static str);

pub struct Layout {
    /// Names the file, and the list's rows in `columns` and `clauses`.
    pub name: &'static str,
    /// Only the last column may exceed the capacity of an xlsx cell.
    pub columns: &'static [Column],
    /// The joins and the order.
    pub clauses: &'static str,
}

impl Layout {
    /// Selects the columns from the rows of `list_query`.
    pub fn build_query(&self, list_query: Statement) -> Statement {
        let expressions = self.columns.iter().map(|Column(_, kind, sql)| match kind {
            ColumnKind::Text => format!("({sql})::text"),
            ColumnKind::Number => format!("({sql})::float8"),
            _ => (*sql).to_owned(),
        });
        let expressions = expressions.collect::<Vec<_>>().join(", ");
        let Self { name, clauses, .. } = self;
        let sql = format!("SELECT {expressions} FROM ({}) AS {name} {clauses}", list_query.sql);
        Statement { sql, ..list_query }
    }
}

pub enum Cell {
    Empty,
    Text(String),
    Number(f64),
    Date(NaiveDate),
    Instant(DateTime<Tz>),
    Outline(PlotGeometry),
}

/// The rows of an export, in the caller's language and the company's time zone.
pub struct ExportRows<'a> {
    pub layout: &'static Layout,
    pub cursor: RowCursor<'a>,
    pub locale: &'a str,
    pub time_zone: Tz,
}

fn convert_value<T: TryGetable>(
    row: &QueryResult,
    index: usize,
    convert: impl FnOnce(T) -> Cell,
) -> ApiResult<Cell> {
    Ok(row.try_get_by_index::<Option<T>>(index)?.map_or(Cell::Empty, convert))
}

/// One line per field, with its old and new value as JSON.
fn format_diff(Diff(changes): Diff) -> Cell {
    let lines =
        changes.iter().map(|(field, change)| format!("{field}: {} → {}", change.old, change.new));
    Cell::Text(lines.collect::<Vec<_>>().join("\n"))
}

impl ExportRows<'_> {
    pub fn translate_key(&self, prefix: &str, key: &str) -> String {
        t!(format!("export.{prefix}.{key}"), locale = self.locale).into_owned()
    }

    pub fn get_header(&self, Column(key, ..): &Column) -> String {
        self.translate_key("column", key)
    }

    pub fn read_cells(&mut self) -> ApiResult<Option<Vec<Cell>>> {
        let Some(row) = self.cursor.read_row()? else {
            return Ok(None);
        };
        let build_label = |prefix, code: String| Cell::Text(self.translate_key(prefix, &code));
        let cells =
            self.layout.columns.iter().enumerate().map(|(index, Column(_, kind, _))| match *kind {
                ColumnKind::Text => convert_value(&row, index, Cell::Text),
                ColumnKind::Label(prefix) => {
                    convert_value(&row, index, |code| build_label(prefix, code))
                }
                ColumnKind::Number => convert_value(&row, index, Cell::Number),
                ColumnKind::Boolean => convert_value(&row, index, |value: bool| {
                    build_label("boolean", value.to_string())
                }),
                ColumnKind::Date => convert_value(&row, index, Cell::Date),
                ColumnKind::Instant => convert_value(&row, index, |Timestamp(instant)| {
                    Cell::Instant(instant.with_timezone(&self.time_zone))
                }),
                ColumnKind::Outline => convert_value(&row, index, Cell::Outline),
                ColumnKind::Diff => convert_value(&row, index, format_diff),
            });
        cells.collect::<ApiResult<_>>().map(Some)
    }
}
