//! What differs between the resources: their fields, their request types and their duplicates.

mod customers;
mod phenology;
mod plots;
mod vehicles;

use std::collections::HashSet;
use std::hash::Hash;

pub use customers::CustomerImporter;
pub use phenology::PhenologyImporter;
pub use plots::PlotImporter;
pub use vehicles::VehicleImporter;

use super::fields::ImportField;
use super::headers::FieldHeaders;
use super::limits::{Limit, ROW_LIMIT};
use super::result::ImportRowStatus;
use super::values::RequestBody;
use crate::access::{Member, Permission};
use crate::entities::vineyard::plot::PlotGeometry;
use crate::http::ApiResult;
use crate::state::AppState;
use crate::time::Timestamp;
use crate::write::Write;

pub trait Importer: Default + Send + 'static {
    type Record: serde::Serialize + Send + Sync;

    const PERMISSION: Permission;
    const FIELDS: FieldHeaders;
    const ROW_LIMIT: Limit = ROW_LIMIT;

    /// Loads what `build_record` needs from the database.
    async fn load(_state: &AppState, _member: &Member) -> ApiResult<Self> {
        Ok(Self::default())
    }

    /// Returns the fields that need a column, given those that the file supplies.
    fn list_required_fields(supplied: &[ImportField]) -> &'static [ImportField];

    /// Fails with the field errors of the API.
    fn build_record(
        &self,
        body: RequestBody,
        member: &Member,
        now: Timestamp,
    ) -> ApiResult<Self::Record>;

    /// Returns the status of each record. Deleted and archived records are not duplicates.
    async fn classify_records(
        write: &Write,
        member: &Member,
        records: &mut [Self::Record],
    ) -> ApiResult<Vec<ImportRowStatus>>;

    async fn store_records(write: &mut Write, records: &[Self::Record]) -> ApiResult<()>;

    fn get_geometry(_record: &Self::Record) -> Option<&PlotGeometry> {
        None
    }
}

/// Classifies the next row of a file. `seen_keys` holds the keys of its earlier rows.
fn classify_row<K: Eq + Hash>(
    is_stored: bool,
    key: K,
    seen_keys: &mut HashSet<K>,
) -> ImportRowStatus {
    if is_stored {
        ImportRowStatus::Existing
    } else if seen_keys.insert(key) {
        ImportRowStatus::New
    } else {
        ImportRowStatus::Repeated
    }
}
