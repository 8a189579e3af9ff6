//! Size limits of one file. Each is checked before the work that it bounds.

use axum::http::StatusCode;
use serde_json::json;

use crate::http::{ApiError, ApiResult};

#[derive(Clone, Copy)]
pub struct Limit {
    pub maximum: usize,
    code: &'static str,
    unit: &'static str,
}

pub const ROW_LIMIT: Limit = Limit { maximum: 100_000, code: "too_many_rows", unit: "rows" };
pub const PLOT_LIMIT: Limit = Limit { maximum: 5000, code: "too_many_rows", unit: "plots" };
pub const COLUMN_LIMIT: Limit = Limit { maximum: 256, code: "too_many_columns", unit: "columns" };
pub const CELL_LIMIT: Limit = Limit { maximum: 3_000_000, code: "too_many_cells", unit: "values" };
pub const VERTEX_LIMIT: Limit =
    Limit { maximum: 500_000, code: "too_many_vertices", unit: "vertices" };
pub const ENTRY_LIMIT: Limit =
    Limit { maximum: 2000, code: "too_many_entries", unit: "zip entries" };
pub const UNPACKED_SIZE_LIMIT: Limit =
    Limit { maximum: 100 * 1024 * 1024, code: "unpacked_too_large", unit: "unpacked bytes" };

impl Limit {
    pub fn check(self, count: usize) -> ApiResult<()> {
        if count <= self.maximum {
            return Ok(());
        }
        let detail = format!("the file has more than {} {}", self.maximum, self.unit);
        Err(ApiError::new(StatusCode::PAYLOAD_TOO_LARGE, self.code, detail)
            .with_extensions(&json!({"limit": self.maximum})))
    }
}
