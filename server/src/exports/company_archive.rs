//! All data of a company as a zip file of JSON Lines and uploaded images.
//!
//! Tables and columns come from the database catalogue, so a new table with a `company_id` needs no
//! code here. A test fails for any other new table until it is exported or declared as excluded.

use std::fs::File;
use std::io::{self, BufWriter, ErrorKind, Write};

use axum::extract::State;
use axum::response::Response;
use rust_i18n::t;
use sea_orm::FromQueryResult;
use utoipa_axum::routes;
use uuid::Uuid;
use zip::ZipWriter;
use zip::write::{SimpleFileOptions, StreamWriter};

use super::cursor::{RowCursor, Snapshot};
use super::download::{Output, send_file};
use super::lists::ExportFile;
use crate::access::{Access, can};
use crate::config::Config;
use crate::database::build_statement;
use crate::http::{ApiError, ApiResult, ApiRouter};
use crate::state::AppState;
use crate::uploads::{ImageVariant, get_image_path};

/// At the default of 6, compressing takes longer than reading the database.
const DEFLATE_LEVEL: i64 = 2;

/// The condition that selects the company `$1` in each table without a `company_id`.
const INDIRECT_CONDITIONS: [(&str, &str); 5] = [
    ("companies", "id = $1"),
    ("positions", "trip_id IN (SELECT id FROM trips WHERE company_id = $1)"),
    ("readings", "series_id IN (SELECT id FROM series WHERE company_id = $1)"),
    ("users", "id IN (SELECT user_id FROM memberships WHERE company_id = $1)"),
    ("weather_days", "plot_id IN (SELECT id FROM plots WHERE company_id = $1)"),
];

/// Tables with a `company_id` that hold a member's own inbox, or caches of derived figures.
const EXCLUDED_TABLES: [&str; 3] = ["notifications", "plot_outlooks", "plot_risks"];

/// Leaves out generated columns, and credentials both by their type and by their name.
const TABLES_SQL: &str = "
    SELECT quote_ident(relname) AS name, array_agg(quote_ident(attname) ORDER BY attnum) AS columns
    FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relnamespace = current_schema()::regnamespace AND relkind IN ('r', 'p') AND NOT relispartition
      AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
      AND atttypid <> 'bytea'::regtype AND attname !~ '(hash|token|secret|password|api_key|auth_subject)$'
    GROUP BY relname ORDER BY relname";

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(export_company))
}

/// Exports all data of the company as a zip file, also that of disabled modules.
#[utoipa::path(get, path = "/exports/company", tag = "exports", responses(ExportFile))]
async fn export_company(
    State(state): State<AppState>,
    access: Access<can::ReadAudit>,
) -> ApiResult<Response> {
    let file_name = format!("headland-{}.zip", state.now().to_date(access.time_zone));
    let readme = t!("export.archive_readme", locale = &access.user.locale).into_owned();
    let (services, company_id) = (state.clone(), access.company_id);
    send_file(&state, company_id, file_name, "application/zip", move |snapshot, output| {
        let mut archive =
            CompanyArchive { zip: ZipWriter::new_stream(output), snapshot, company_id };
        archive.add_file("README.txt", readme.as_bytes())?;
        for table in list_tables(snapshot)? {
            archive.add_table(&table, &services.config)?;
        }
        archive.zip.finish().map(drop).map_err(ApiError::internal)
    })
    .await
}

/// `name` and `columns` are quoted for SQL where they need it.
#[derive(FromQueryResult)]
struct Table {
    name: String,
    columns: Vec<String>,
}

impl Table {
    fn has_column(&self, name: &str) -> bool {
        self.columns.iter().any(|column| column == name)
    }

    /// Returns `None` for a table that is not exported.
    fn find_condition(&self) -> Option<&'static str> {
        if self.has_column("company_id") && !EXCLUDED_TABLES.contains(&self.name.as_str()) {
            return Some("company_id = $1");
        }
        INDIRECT_CONDITIONS
            .into_iter()
            .find_map(|(name, condition)| (name == self.name).then_some(condition))
    }
}

fn list_tables(snapshot: &Snapshot) -> ApiResult<Vec<Table>> {
    let mut cursor = snapshot.open_cursor("archive_tables", build_statement(TABLES_SQL, []))?;
    let mut tables = Vec::new();
    while let Some(row) = cursor.read_row()? {
        tables.push(Table::from_query_result(&row, "")?);
    }
    Ok(tables)
}

struct CompanyArchive<'a, 'output> {
    zip: ZipWriter<StreamWriter<Output<'output>>>,
    snapshot: &'a Snapshot,
    company_id: Uuid,
}

impl<'a> CompanyArchive<'a, '_> {
    fn start_entry(&mut self, path: &str) -> ApiResult<()> {
        let options =
            SimpleFileOptions::default().compression_level(Some(DEFLATE_LEVEL)).large_file(true);
        self.zip.start_file(path, options).map(drop).map_err(ApiError::internal)
    }

    fn add_file(&mut self, path: &str, mut content: impl io::Read) -> ApiResult<()> {
        self.start_entry(path)?;
        io::copy(&mut content, &mut self.zip).map(drop).map_err(ApiError::internal)
    }

    /// `sql` selects one text column.
    fn query_texts(&self, sql: &str) -> ApiResult<RowCursor<'a>> {
        self.snapshot.open_cursor("archive_texts", build_statement(sql, [self.company_id.into()]))
    }

    fn add_table(&mut self, table: &Table, config: &Config) -> ApiResult<()> {
        let Some(condition) = table.find_condition() else {
            return Ok(());
        };
        let source = format!(
            "(SELECT {} FROM {} WHERE {condition}) AS record",
            table.columns.join(", "),
            table.name
        );
        self.add_records(&format!("data/{}.jsonl", table.name), &source)?;
        if table.has_column("storage_key") {
            self.add_images(&source, config)?;
        }
        Ok(())
    }

    fn add_records(&mut self, path: &str, source: &str) -> ApiResult<()> {
        let mut cursor =
            self.query_texts(&format!("SELECT row_to_json(record)::text FROM {source}"))?;
        self.start_entry(path)?;
        let mut lines = BufWriter::new(&mut self.zip);
        while let Some(row) = cursor.read_row()? {
            writeln!(lines, "{}", row.try_get_by_index::<String>(0)?)
                .map_err(ApiError::internal)?;
        }
        lines.flush().map_err(ApiError::internal)
    }

    fn add_images(&mut self, source: &str, config: &Config) -> ApiResult<()> {
        let mut cursor = self.query_texts(&format!("SELECT DISTINCT storage_key FROM {source}"))?;
        while let Some(row) = cursor.read_row()? {
            let storage_key: String = row.try_get_by_index(0)?;
            match File::open(get_image_path(config, &storage_key, ImageVariant::Full)) {
                Ok(file) => self.add_file(&format!("files/{storage_key}"), file)?,
                // The image can have been deleted since the snapshot began.
                Err(error) if error.kind() == ErrorKind::NotFound => {
                    tracing::warn!(storage_key, "image is missing from the company archive");
                }
                Err(error) => return Err(ApiError::internal(error)),
            }
        }
        Ok(())
    }
}
