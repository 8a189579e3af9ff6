use std::collections::BTreeMap;

use axum::body::Bytes;
use axum::extract::multipart::MultipartError;
use axum::extract::{DefaultBodyLimit, FromRequest, FromRequestParts, Multipart, Request};
use axum::http::StatusCode;
use serde::Deserialize;
use serde::de::DeserializeOwned;
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use super::ImageVariant;
use crate::http::{ApiError, ApiResult, parse_valid_json};
use crate::state::AppState;
use crate::write::WriteMetadata;

pub(super) const FILE_FIELD: &str = "file";
const MAX_UPLOAD_BYTES: usize = 20 * 1024 * 1024;
const MAX_TEXT_FIELD_COUNT: usize = 20;
const MAX_FILE_NAME_LENGTH: usize = 200;

/// The bytes of a file.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
#[allow(dead_code, reason = "describes binary content in the OpenAPI document")]
pub struct BinaryFile(Vec<u8>);

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ImageQuery {
    /// `true` returns the reduced variant.
    #[serde(default)]
    thumbnail: bool,
}

impl ImageQuery {
    pub fn get_variant(&self) -> ImageVariant {
        if self.thumbnail { ImageVariant::Thumbnail } else { ImageVariant::Full }
    }
}

/// A multipart request with one `file` part. Its other parts are the string fields of `T`.
pub struct FileUpload<T> {
    /// Its request hash covers the content and the fields, and not the multipart boundary.
    pub metadata: WriteMetadata,
    pub fields: T,
    /// For display only; empty when the client sent none.
    pub file_name: String,
    pub content: Bytes,
}

impl<T: DeserializeOwned + Validate> FromRequest<AppState> for FileUpload<T> {
    type Rejection = ApiError;

    async fn from_request(mut request: Request, state: &AppState) -> ApiResult<Self> {
        DefaultBodyLimit::max(MAX_UPLOAD_BYTES).apply(&mut request);
        let (mut parts, body) = request.into_parts();
        let mut metadata = WriteMetadata::from_request_parts(&mut parts, state).await?;
        let mut multipart = Multipart::from_request(Request::from_parts(parts, body), state)
            .await
            .map_err(|error| ApiError::bad_request("malformed_multipart", error.body_text()))?;

        let mut file = None;
        let mut text_fields = BTreeMap::new();
        while let Some(part) = multipart.next_field().await.map_err(map_multipart_error)? {
            let name = part.name().unwrap_or_default().to_owned();
            if name != FILE_FIELD {
                text_fields.insert(name, part.text().await.map_err(map_multipart_error)?);
            } else if file.is_none() {
                let file_name = clean_file_name(part.file_name().unwrap_or_default());
                file = Some((file_name, part.bytes().await.map_err(map_multipart_error)?));
            } else {
                return Err(ApiError::invalid_field(FILE_FIELD, "too_many_files"));
            }
            if text_fields.len() > MAX_TEXT_FIELD_COUNT {
                return Err(ApiError::validation_failed(format!(
                    "the request has more than {MAX_TEXT_FIELD_COUNT} text fields"
                )));
            }
        }

        let (file_name, content) =
            file.ok_or_else(|| ApiError::invalid_field(FILE_FIELD, "required"))?;
        let fields_json = serde_json::to_vec(&text_fields).map_err(ApiError::internal)?;
        metadata.hash_content(&fields_json);
        metadata.hash_content(&content);
        Ok(Self { metadata, fields: parse_valid_json(&fields_json)?, file_name, content })
    }
}

fn clean_file_name(name: &str) -> String {
    name.chars().filter(|character| !character.is_control()).take(MAX_FILE_NAME_LENGTH).collect()
}

fn map_multipart_error(error: MultipartError) -> ApiError {
    match error.status() {
        status @ StatusCode::PAYLOAD_TOO_LARGE => ApiError::new(
            status,
            "too_large",
            format!("the upload exceeds {MAX_UPLOAD_BYTES} bytes"),
        ),
        _ => ApiError::bad_request("malformed_multipart", error.body_text()),
    }
}
