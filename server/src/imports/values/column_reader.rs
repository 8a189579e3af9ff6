//! Converts the cells of one column. Its unambiguous values decide how the ambiguous ones read.

use serde_json::{Value, json};

use super::dates::parse_date;
use super::numbers::{parse_coordinate, parse_number, parse_scientific, parse_stage, split_unit};
use crate::imports::fields::{ImportField, ValueKind};
use crate::imports::options::DateOrder::{self, DayFirst, MonthFirst};
use crate::imports::options::DecimalSeparator::{self, Comma, Point};
use crate::imports::options::ImportOptions;
use crate::imports::result::{ImportChoice, ImportParameter, ImportQuestion, build_excerpt};
use crate::imports::table::{Cell, Table};
use crate::words::{contains_word, fold_text, split_words};

/// What people and programs write for "no value". Free text keeps these as typed.
const PLACEHOLDERS: &str = "- -- – — ? n/a na n.a. #n/a n/d s/d null none nan";
const TRUE_WORDS: &str = "
    true yes y x 1 active si s verdadero activo sim verdadeiro ativo vero attivo oui vrai actif";
const FALSE_WORDS: &str =
    "false no n 0 inactive falso inactivo nao inativo inattivo non faux inactif";
/// Removes the floating-point noise of a unit conversion.
const CONVERSION_SCALE: f64 = 1e6;
const INVALID_NUMBER: CellError = CellError::Invalid("invalid_number");
const INVALID_DATE: CellError = CellError::Invalid("invalid_date");

pub enum CellError {
    Invalid(&'static str),
    Ambiguous(&'static str, ImportQuestion),
}

pub struct ColumnReader {
    pub index: usize,
    pub field: ImportField,
    pub decimal_separator: Option<DecimalSeparator>,
    /// The separator of the file's other columns. It never turns a separator into a thousands
    /// separator, because coordinates are often pasted with points into a file with commas.
    pub file_separator: Option<DecimalSeparator>,
    date_order: Option<DateOrder>,
    /// Converts the unit that the header names.
    unit_factor: f64,
}

/// Returns the one of two `conventions` that some of `texts` need, if none needs the other.
fn infer_convention<'a, C: Copy>(
    texts: impl Iterator<Item = &'a str>,
    conventions: [C; 2],
    is_readable: impl Fn(&str, C) -> bool,
) -> Option<C> {
    let mut is_needed = [false; 2];
    for text in texts {
        let [first, second] = conventions.map(|convention| is_readable(text, convention));
        is_needed[0] |= first && !second;
        is_needed[1] |= second && !first;
    }
    match is_needed {
        [true, false] => Some(conventions[0]),
        [false, true] => Some(conventions[1]),
        _ => None,
    }
}

impl ColumnReader {
    pub fn new(table: &Table, index: usize, field: ImportField, options: &ImportOptions) -> Self {
        let texts = table.iter_filled_cells(index).filter_map(Cell::get_text);
        let header_unit = split_words(&table.headers[index]).pop().unwrap_or_default();
        let mut reader = Self {
            index,
            field,
            decimal_separator: None,
            file_separator: None,
            date_order: None,
            unit_factor: field.find_unit_factor(&header_unit).unwrap_or(1.0),
        };
        match field.get_kind() {
            ValueKind::Quantity | ValueKind::Coordinate => {
                let is_readable =
                    |text: &str, separator| parse_number(split_unit(text).0, separator).is_some();
                reader.decimal_separator = infer_convention(texts, [Point, Comma], is_readable)
                    .or(options.decimal_separator);
            }
            ValueKind::Date => {
                let is_readable = |text: &str, order| parse_date(text, order).is_some();
                reader.date_order = (options.date_order)
                    .or_else(|| infer_convention(texts, [DayFirst, MonthFirst], is_readable));
            }
            _ => {}
        }
        reader
    }

    /// Returns the JSON value of `cell`, which is null for a cell without a value.
    pub fn read_cell(&self, cell: &Cell) -> Result<Value, CellError> {
        let is_placeholder = |text: &str| contains_word(PLACEHOLDERS, &text.to_lowercase());
        match (self.field.get_kind(), cell) {
            (_, Cell::Empty) | (ValueKind::Geometry, _) => Ok(Value::Null),
            (_, Cell::Error) => Err(CellError::Invalid("cell_error")),
            // Excel saves a long number to CSV as `1.23457E+11`, which has lost digits.
            (ValueKind::Identifier, Cell::Text(text)) if parse_scientific(text).is_some() => {
                Err(CellError::Invalid("scientific_notation"))
            }
            (ValueKind::Text { .. } | ValueKind::Identifier, _) => Ok(cell.to_string().into()),
            (_, Cell::Text(text)) if is_placeholder(text) => Ok(Value::Null),
            (ValueKind::Email, _) => Ok(cell.to_string().into()),
            (ValueKind::Boolean, _) => parse_boolean(&cell.to_string()).map(Value::from),
            (ValueKind::Date, _) => self.read_date(&cell.to_string()),
            (_, Cell::Date(_)) => Err(INVALID_NUMBER),
            (_, Cell::Number(number)) => self.convert_number(*number, self.unit_factor),
            (_, Cell::Text(text)) if let Some(number) = parse_scientific(text) => {
                self.convert_number(number, self.unit_factor)
            }
            (ValueKind::Quantity, Cell::Text(text)) => self.read_quantity(text),
            (ValueKind::Coordinate, Cell::Text(text)) => {
                parse_coordinate(text, self.field).map(Value::from).ok_or(INVALID_NUMBER)
            }
            (ValueKind::Stage, Cell::Text(text)) => {
                self.convert_number(parse_stage(text).ok_or(INVALID_NUMBER)?, 1.0)
            }
        }
    }

    fn convert_number(&self, number: f64, unit_factor: f64) -> Result<Value, CellError> {
        match self.field {
            _ if !number.is_finite() => Err(INVALID_NUMBER),
            ImportField::Bbch if number.fract() != 0.0 => Err(INVALID_NUMBER),
            // Such a value is usually a ratio, and rounding would turn 0.8 into 1%.
            ImportField::Percent if number > 0.0 && number < 1.0 => Err(INVALID_NUMBER),
            ImportField::Bbch | ImportField::Percent => Ok(json!(number.round() as i16)),
            _ if unit_factor == 1.0 => Ok(json!(number)),
            _ => Ok(json!((number * unit_factor * CONVERSION_SCALE).round() / CONVERSION_SCALE)),
        }
    }

    fn read_quantity(&self, text: &str) -> Result<Value, CellError> {
        let (digits, unit) = split_unit(text);
        let unit_factor = match unit {
            "" => self.unit_factor,
            "%" if self.field == ImportField::Percent => 1.0,
            _ => self.field.find_unit_factor(&fold_text(unit)).ok_or(INVALID_NUMBER)?,
        };
        let separator = (self.decimal_separator)
            .or(self.file_separator.filter(|separator| digits.contains(separator.get_symbol())));
        let number = match (parse_number(digits, Point), parse_number(digits, Comma), separator) {
            (Some(with_point), Some(with_comma), None) if with_point != with_comma => {
                let question = ImportQuestion {
                    parameter: ImportParameter::DecimalSeparator,
                    value: build_excerpt(&text),
                    choices: vec![
                        ImportChoice::new("point", &with_point),
                        ImportChoice::new("comma", &with_comma),
                    ],
                };
                return Err(CellError::Ambiguous("ambiguous_number", question));
            }
            (with_point, with_comma, Some(Comma)) => with_comma.or(with_point),
            (with_point, with_comma, _) => with_point.or(with_comma),
        };
        self.convert_number(number.ok_or(INVALID_NUMBER)?, unit_factor)
    }

    fn read_date(&self, text: &str) -> Result<Value, CellError> {
        let [day_first, month_first] = [DayFirst, MonthFirst].map(|order| {
            let is_allowed = self.date_order.is_none_or(|column_order| column_order == order);
            is_allowed.then(|| parse_date(text, order)).flatten()
        });
        if let (Some(day_first), Some(month_first)) = (day_first, month_first)
            && day_first != month_first
        {
            let question = ImportQuestion {
                parameter: ImportParameter::DateOrder,
                value: build_excerpt(&text),
                choices: vec![
                    ImportChoice::new("day_first", &day_first),
                    ImportChoice::new("month_first", &month_first),
                ],
            };
            return Err(CellError::Ambiguous("ambiguous_date", question));
        }
        day_first.or(month_first).map(|date| json!(date)).ok_or(INVALID_DATE)
    }
}

fn parse_boolean(text: &str) -> Result<bool, CellError> {
    match fold_text(text) {
        word if contains_word(TRUE_WORDS, &word) => Ok(true),
        word if contains_word(FALSE_WORDS, &word) => Ok(false),
        _ => Err(CellError::Invalid("invalid_boolean")),
    }
}
