//! Imports from tables and boundary files.
//!
//! `formats` reads any file into a `Table`, `columns` assigns its columns to fields, `values`
//! turns each row into the JSON body of a create request, and `resources` validates that body
//! with the request type of the API and finds duplicates. `draft` runs these steps. The server
//! keeps nothing between a preview and its import: the client sends the file again.

mod columns;
mod datums;
mod draft;
mod fields;
mod formats;
mod headers;
mod limits;
mod options;
mod pipeline;
mod projection;
mod read_error;
mod resources;
mod result;
mod table;
mod values;

use axum::Json;
use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;
use validator::Validate;

use self::options::ImportOptions;
use self::pipeline::ImportRequest;
use self::resources::{CustomerImporter, PhenologyImporter, PlotImporter, VehicleImporter};
use self::result::ImportResult;
use crate::access::{Access, can};
use crate::http::{ApiResult, ApiRouter, Path, Query};
use crate::state::AppState;
use crate::uploads::{BinaryFile, FileUpload};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(import_file))
}

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ImportResource {
    Customers,
    Vehicles,
    Plots,
    Phenology,
}

#[derive(ToSchema)]
#[allow(dead_code, reason = "describes the multipart body in the OpenAPI document")]
struct ImportForm {
    /// CSV or xlsx; for plots also GeoJSON, KML, KMZ or a zipped shapefile.
    file: BinaryFile,
}

/// Refuses an option that is sent as a form field, where it would have no effect.
#[derive(Deserialize, Validate)]
#[serde(deny_unknown_fields)]
struct NoFields {}

/// Imports a file in one transaction and skips duplicates. An open question or an invalid row
/// refuses the whole file with 422; that problem document also has the fields of the result.
#[utoipa::path(
    post,
    path = "/imports/{resource}",
    tag = "imports",
    params(("resource" = inline(ImportResource), Path), ImportOptions),
    request_body(content = ImportForm, content_type = "multipart/form-data"),
    responses((status = 200, body = ImportResult))
)]
async fn import_file(
    State(state): State<AppState>,
    access: Access<can::WriteCompany>,
    Path(resource): Path<ImportResource>,
    Query(options): Query<ImportOptions>,
    FileUpload { metadata, content, .. }: FileUpload<NoFields>,
) -> ApiResult<Json<ImportResult>> {
    let request = ImportRequest { state, member: access.clone(), options, content };
    let result = match resource {
        ImportResource::Customers => request.run::<CustomerImporter>(metadata).await,
        ImportResource::Vehicles => request.run::<VehicleImporter>(metadata).await,
        ImportResource::Plots => request.run::<PlotImporter>(metadata).await,
        ImportResource::Phenology => request.run::<PhenologyImporter>(metadata).await,
    };
    result.map(Json)
}
