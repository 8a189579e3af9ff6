//! Everything about an import that follows from the file alone. Runs on a blocking thread.

use serde_json::{Value, json};

use super::columns::{Mapping, match_columns, parse_mapping};
use super::fields::ImportField;
use super::formats::shapes::parse_wkt;
use super::formats::{build_format_refusal, read_table};
use super::pipeline::ImportRequest;
use super::projection::convert_to_wgs84;
use super::read_error::{ReadError, ReadResult, build_refusal};
use super::resources::Importer;
use super::result::{
    ImportColumn, ImportError, ImportResult, ImportRow, ImportRowStatus, build_excerpt,
};
use super::table::{Row, Table, TableSource};
use super::values::{RowValues, ValueReader};
use crate::http::ApiResult;

const MAX_LISTED_COUNT: usize = 1000;
const SAMPLE_COUNT: usize = 3;
const PREVIEW_ROW_COUNT: usize = 100;
const PREVIEW_VERTEX_COUNT: usize = 50_000;

pub struct Draft<I: Importer> {
    /// The records of the valid rows, duplicates included.
    pub records: Vec<I::Record>,
    /// The row number of each record.
    row_numbers: Vec<u32>,
    /// Until `apply_statuses`, its preview has every row as invalid, with the text of the cells.
    result: ImportResult,
}

impl<I: Importer> Draft<I> {
    pub fn from_request(request: &ImportRequest, importer: &I) -> ApiResult<Self> {
        let fields = I::FIELDS.iter().map(|(field, _)| *field).collect();
        let result = ImportResult { fields, ..ImportResult::default() };
        let mut draft = Self { records: Vec::new(), row_numbers: Vec::new(), result };
        match draft.read_file(request, importer) {
            Ok(()) => {}
            Err(ReadError::Question(question)) => draft.result.questions.push(question),
            Err(ReadError::Refusal(error)) => return Err(error),
        }
        Ok(draft)
    }

    fn accepts_shapes(&self) -> bool {
        self.result.fields.contains(&ImportField::Geometry)
    }

    fn read_file(&mut self, request: &ImportRequest, importer: &I) -> ReadResult<()> {
        let options = &request.options;
        let mut table = read_table(&request.content, I::FIELDS, options)?;
        if table.source == TableSource::BoundaryFile && !self.accepts_shapes() {
            return Err(build_format_refusal());
        }
        if table.rows.is_empty() {
            return Err(build_refusal("empty_file", "the file has no rows or features").into());
        }
        I::ROW_LIMIT.check(table.rows.len())?;
        let mapping = match &options.columns {
            Some(columns) => parse_mapping(columns, &table, I::FIELDS)?,
            None => match_columns(&table, I::FIELDS),
        };
        parse_geometry_column(&mut table, &mapping);
        convert_to_wgs84(&mut table, options.epsg_code)?;

        self.describe_table(&table, &mapping);
        self.result.errors = list_missing_columns::<I>(&table, &mapping);
        if !self.result.errors.is_empty() {
            return Ok(());
        }

        let reader = ValueReader::new(&table, &mapping, options);
        let mut rows = table.rows;
        rows.retain(|row| table.source == TableSource::BoundaryFile || reader.has_values(row));
        rows.pop_if(|row| reader.is_total(row));
        for row in rows {
            let has_room = self.accepts_shapes() || self.result.preview.len() < PREVIEW_ROW_COUNT;
            if options.dry_run && has_room {
                self.add_preview_row(&reader, &row);
            }
            self.add_row(request, importer, &reader, &row)?;
        }
        Ok(())
    }

    fn describe_table(&mut self, table: &Table, mapping: &Mapping) {
        let columns = table.headers.iter().enumerate().map(|(index, header)| ImportColumn {
            header: build_excerpt(header),
            field: mapping[index],
            samples: table.iter_filled_cells(index).take(SAMPLE_COUNT).map(build_excerpt).collect(),
        });
        self.result.columns = columns.collect();
        self.result.header_row = table.header_row;
        self.result.sheets = table.sheets.clone();
        self.result.sheet = table.sheet.clone();
    }

    fn add_preview_row(&mut self, reader: &ValueReader, row: &Row) {
        let fields = self.result.fields.iter().filter(|field| **field != ImportField::Geometry);
        let values = fields.map(|field| (field.get_name(), reader.get_excerpt(row, *field).into()));
        self.result.preview.push(ImportRow {
            row: row.number,
            status: ImportRowStatus::Invalid,
            values: values.collect(),
            geometry: None,
        });
    }

    fn add_row(
        &mut self,
        request: &ImportRequest,
        importer: &I,
        reader: &ValueReader,
        row: &Row,
    ) -> ApiResult<()> {
        let RowValues { body, mut errors, questions } = reader.read_row(row);
        let is_readable = errors.is_empty();
        match importer.build_record(body, &request.member, request.state.now()) {
            Ok(record) if is_readable => {
                self.records.push(record);
                self.row_numbers.push(row.number);
                return Ok(());
            }
            Ok(_) => {}
            Err(error) if error.get_field_errors().is_empty() => return Err(error),
            Err(error) => {
                // An unreadable value is absent from the body, and is reported already.
                let field_errors = (error.get_field_errors().iter())
                    .filter(|error| is_readable || error.code != "required");
                errors.extend(field_errors.map(|error| {
                    reader.build_error(row, ImportField::from_name(&error.field), &error.code)
                }));
            }
        }

        let result = &mut self.result;
        result.invalid_count += 1;
        result.errors.extend(errors);
        result.errors.truncate(MAX_LISTED_COUNT);
        for question in questions {
            if result.questions.iter().all(|asked| asked.parameter != question.parameter) {
                result.questions.push(question);
            }
        }
        Ok(())
    }

    /// Completes the result with the status of each record, and returns it with the new records.
    pub fn apply_statuses(self, statuses: &[ImportRowStatus]) -> (ImportResult, Vec<I::Record>) {
        let Self { mut records, row_numbers, mut result } = self;
        let mut vertex_count = 0;
        for ((record, row_number), status) in records.iter().zip(row_numbers).zip(statuses) {
            if let Ok(index) = result.preview.binary_search_by_key(&row_number, |row| row.row) {
                let geometry = I::get_geometry(record);
                let rings =
                    geometry.iter().flat_map(|geometry| geometry.coordinates.iter().flatten());
                vertex_count += rings.map(Vec::len).sum::<usize>();
                let row = &mut result.preview[index];
                row.status = *status;
                row.geometry = geometry.filter(|_| vertex_count <= PREVIEW_VERTEX_COUNT).cloned();
                show_stored_values(row, json!(record));
            }
            if *status != ImportRowStatus::New {
                result.skipped_rows.push(row_number);
            }
        }
        let mut statuses = statuses.iter();
        records.retain(|_| statuses.next() == Some(&ImportRowStatus::New));
        result.created_count = records.len();
        result.skipped_count = result.skipped_rows.len();
        result.skipped_rows.truncate(MAX_LISTED_COUNT);
        (result, records)
    }
}

fn show_stored_values(row: &mut ImportRow, mut record: Value) {
    for (name, value) in &mut row.values {
        if let Some(stored_value) = record.get_mut(name) {
            *value = stored_value.take();
        }
    }
}

fn parse_geometry_column(table: &mut Table, mapping: &Mapping) {
    if let Some(index) = mapping.iter().position(|field| *field == Some(ImportField::Geometry)) {
        for row in table.rows.iter_mut().filter(|row| row.shape.is_none()) {
            row.shape = row.get_cell(index).get_text().map(parse_wkt);
        }
    }
}

fn list_missing_columns<I: Importer>(table: &Table, mapping: &Mapping) -> Vec<ImportError> {
    let mut supplied: Vec<_> = mapping.iter().flatten().copied().collect();
    if table.source == TableSource::BoundaryFile {
        supplied.push(ImportField::Geometry);
    }
    let required = I::list_required_fields(&supplied).iter();
    let errors = required.filter(|field| !supplied.contains(field)).map(|field| ImportError {
        row: None,
        field: Some(*field),
        code: "column_missing".to_owned(),
        value: String::new(),
    });
    errors.collect()
}
