//! The response to an import and to its preview.

use std::collections::BTreeMap;

use serde::Serialize;
use serde_json::Value;
use utoipa::ToSchema;

use super::fields::ImportField;
use super::read_error::build_refusal;
use crate::entities::vineyard::plot::PlotGeometry;
use crate::http::ApiError;

const MAX_EXCERPT_LENGTH: usize = 80;

/// Shortens text from the file for a response.
pub fn build_excerpt(text: &impl ToString) -> String {
    text.to_string().chars().take(MAX_EXCERPT_LENGTH).collect()
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportResult {
    /// The records that were created, or that a dry run would create.
    pub created_count: usize,
    /// Duplicates of stored records and of earlier rows.
    pub skipped_count: usize,
    /// Rows with at least one error.
    pub invalid_count: usize,
    /// The first 1,000 errors.
    pub errors: Vec<ImportError>,
    /// The numbers of the first 1,000 skipped rows.
    pub skipped_rows: Vec<u32>,
    /// Each needs an answer before the import. One about the whole file leaves `columns` empty.
    pub questions: Vec<ImportQuestion>,
    /// The fields that a column can be assigned to.
    pub fields: Vec<ImportField>,
    pub columns: Vec<ImportColumn>,
    #[schema(required)]
    pub header_row: Option<u32>,
    /// The file's worksheets or layers.
    pub sheets: Vec<String>,
    #[schema(required)]
    pub sheet: Option<String>,
    /// Dry run only: the first 100 rows, or every plot.
    pub preview: Vec<ImportRow>,
}

#[derive(Serialize, ToSchema)]
pub struct ImportColumn {
    pub header: String,
    /// Null for an ignored column.
    #[schema(required)]
    pub field: Option<ImportField>,
    /// The first three values.
    pub samples: Vec<String>,
}

#[derive(Serialize, ToSchema)]
pub struct ImportError {
    /// The row number that a spreadsheet shows, or a feature's position. Null for `column_missing`.
    #[schema(required)]
    pub row: Option<u32>,
    /// Null when the error concerns the whole row.
    #[schema(required)]
    pub field: Option<ImportField>,
    pub code: String,
    /// The start of the cell's text.
    pub value: String,
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportRowStatus {
    New,
    /// The company already has this record.
    Existing,
    /// An earlier row has the same record.
    Repeated,
    Invalid,
}

#[derive(Serialize, ToSchema)]
pub struct ImportRow {
    pub row: u32,
    pub status: ImportRowStatus,
    /// By field: the value as it will be stored, or the cell's text in an invalid row.
    pub values: BTreeMap<String, Value>,
    /// A plot's outline. Null once the preview holds 50,000 vertices; `lat` and `lon` remain.
    #[schema(required)]
    pub geometry: Option<PlotGeometry>,
}

/// The query parameter that takes a question's answer.
#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ImportParameter {
    Sheet,
    Encoding,
    DateOrder,
    DecimalSeparator,
    EpsgCode,
}

#[derive(Serialize, ToSchema)]
pub struct ImportQuestion {
    pub parameter: ImportParameter,
    /// The first ambiguous value, or the name of the unknown coordinate system. Can be empty.
    pub value: String,
    /// Empty for `epsgCode`, which takes any code.
    pub choices: Vec<ImportChoice>,
}

#[derive(Serialize, ToSchema)]
pub struct ImportChoice {
    pub answer: String,
    /// What the file reads as with this answer: text, a `YYYY-MM-DD` date or a plain number.
    pub example: String,
}

impl ImportChoice {
    pub fn new(answer: &str, example: &impl ToString) -> Self {
        Self { answer: answer.to_owned(), example: build_excerpt(example) }
    }
}

impl ImportResult {
    /// Returns the result, or the 422 that names the first reason to import nothing.
    pub fn require_importable(mut self, skip_invalid_rows: bool) -> Result<Self, ApiError> {
        let is_blocking = |error: &&ImportError| error.row.is_none() || !skip_invalid_rows;
        let refusal = match (self.questions.first(), self.errors.iter().find(is_blocking)) {
            (Some(question), _) => question.to_refusal(),
            (None, Some(error)) => error.to_refusal(),
            (None, None) => return Ok(self),
        };
        self.created_count = 0;
        Err(refusal.with_extensions(&self))
    }
}

impl ImportQuestion {
    fn to_refusal(&self) -> ApiError {
        let value = &self.value;
        let answers: Vec<_> = self.choices.iter().map(|choice| &choice.answer).collect();
        let detail = match self.parameter {
            ImportParameter::Sheet => {
                format!("several sheets fit; set sheet to one of {answers:?}")
            }
            ImportParameter::Encoding => {
                format!("the text is not valid {value}; set encoding, such as to {answers:?}")
            }
            ImportParameter::DateOrder => {
                format!("the date {value:?} is ambiguous; set dateOrder to one of {answers:?}")
            }
            ImportParameter::DecimalSeparator => format!(
                "the number {value:?} is ambiguous; set decimalSeparator to one of {answers:?}"
            ),
            ImportParameter::EpsgCode => {
                format!("the coordinate system {value:?} is unknown; set epsgCode")
            }
        };
        build_refusal("answer_required", detail)
    }
}

impl ImportError {
    fn to_refusal(&self) -> ApiError {
        let Self { code, value, .. } = self;
        let field = self.field.map_or_else(|| "row".to_owned(), ImportField::get_name);
        match self.row {
            None => build_refusal(code, format!("no column matches {field}; set columns")),
            Some(row) => build_refusal(
                "invalid_rows",
                format!("row {row}, {field} {value:?}: {code}; correct it or set skipInvalidRows"),
            ),
        }
    }
}
