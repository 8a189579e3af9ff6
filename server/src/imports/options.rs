use encoding_rs::Encoding;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use crate::http::{ApiError, ApiResult};

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DateOrder {
    DayFirst,
    MonthFirst,
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DecimalSeparator {
    Point,
    Comma,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[into_params(parameter_in = Query)]
pub struct ImportOptions {
    /// `true` returns the result and stores nothing.
    #[serde(default)]
    pub dry_run: bool,
    /// `true` imports the valid rows of a file that also has invalid ones.
    #[serde(default)]
    pub skip_invalid_rows: bool,
    /// The field of each column, separated by commas; an empty item ignores its column. Example:
    /// `name,,taxId`. Replaces the matching by header.
    pub columns: Option<String>,
    /// The number of the header row, or 0 for a table without one.
    pub header_row: Option<u32>,
    /// The name of a worksheet, or of a layer in a zip file.
    pub sheet: Option<String>,
    /// A WHATWG encoding label, such as `windows-1252`. Defaults to UTF-8.
    encoding: Option<String>,
    #[param(inline)]
    pub date_order: Option<DateOrder>,
    /// Applies to numbers that have two readings, such as `1.234`.
    #[param(inline)]
    pub decimal_separator: Option<DecimalSeparator>,
    /// The coordinate system of the outlines. Replaces the one that the file declares.
    pub epsg_code: Option<u32>,
}

impl ImportOptions {
    pub fn get_encoding(&self) -> ApiResult<Option<&'static Encoding>> {
        let find_encoding = |label: &String| {
            Encoding::for_label_no_replacement(label.as_bytes())
                .ok_or_else(|| ApiError::invalid_field("encoding", "invalid"))
        };
        self.encoding.as_ref().map(find_encoding).transpose()
    }
}
