//! The export route and the columns of each list.

mod administration;
mod iot;
mod traceability;
mod transport;
mod vineyard;

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::response::Response;
use sea_orm::{DbBackend, QueryTrait, Statement};
use serde::Deserialize;
use utoipa::{IntoParams, IntoResponses, ToSchema};

use super::download::{Output, send_file};
use super::layout::{ExportRows, Layout};
use super::writers::{write_csv, write_xlsx};
use crate::access::Member;
use crate::http::{ApiError, ApiResult, ApiRouter, Query};
use crate::state::AppState;
use crate::uploads::BinaryFile;

pub fn build_routes() -> ApiRouter {
    administration::build_routes()
        .merge(iot::build_routes())
        .merge(traceability::build_routes())
        .merge(transport::build_routes())
        .merge(vineyard::build_routes())
}

#[derive(Clone, Copy, Default, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ExportFormat {
    #[default]
    Csv,
    Xlsx,
    Geojson,
    Gpx,
}

impl ExportFormat {
    fn get_extension_and_content_type(self) -> (&'static str, &'static str) {
        match self {
            Self::Csv => ("csv", "text/csv; charset=utf-8"),
            Self::Xlsx => {
                ("xlsx", "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet")
            }
            Self::Geojson => ("geojson", "application/geo+json"),
            Self::Gpx => ("gpx", "application/gpx+xml"),
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct FormatQuery {
    /// Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions.
    #[serde(default)]
    #[param(inline)]
    format: ExportFormat,
}

/// The file. `Content-Disposition` has its name.
#[derive(IntoResponses)]
#[response(status = 200, content_type = "application/octet-stream")]
#[allow(dead_code, reason = "describes the response in the OpenAPI document")]
pub struct ExportFile(BinaryFile);

/// Sends a list in the requested format.
struct Exporter {
    state: AppState,
    format: ExportFormat,
}

impl FromRequestParts<AppState> for Exporter {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let Query(FormatQuery { format }) = Query::from_request_parts(parts, state).await?;
        Ok(Self { state: state.clone(), format })
    }
}

fn build_query(select: impl QueryTrait) -> Statement {
    select.build(DbBackend::Postgres)
}

impl Exporter {
    /// Sends the rows of `list_query` as CSV or xlsx.
    async fn send_table(
        self,
        member: &Member,
        layout: &'static Layout,
        list_query: Statement,
    ) -> ApiResult<Response> {
        let write_rows = match self.format {
            ExportFormat::Csv => write_csv,
            ExportFormat::Xlsx => write_xlsx,
            _ => return Err(ApiError::invalid_field("format", "unsupported")),
        };
        self.send_rows(member, layout, list_query, write_rows).await
    }

    async fn send_rows(
        self,
        member: &Member,
        layout: &'static Layout,
        list_query: Statement,
        write_rows: impl FnOnce(ExportRows, Output) -> ApiResult<()> + Send + 'static,
    ) -> ApiResult<Response> {
        let (locale, time_zone) = (member.user.locale.clone(), member.time_zone);
        let (extension, content_type) = self.format.get_extension_and_content_type();
        let file_name =
            format!("{}-{}.{extension}", layout.name, self.state.now().to_date(time_zone));
        send_file(
            &self.state,
            member.company_id,
            file_name,
            content_type,
            move |snapshot, output| {
                let cursor = snapshot.open_cursor(layout.name, layout.build_query(list_query))?;
                write_rows(ExportRows { layout, cursor, locale: &locale, time_zone }, output)
            },
        )
        .await
    }
}
