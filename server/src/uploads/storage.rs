//! Files under `UPLOAD_DIRECTORY`, in subdirectories named by the first two characters of the key.

use std::io::{self, ErrorKind};
use std::path::PathBuf;

use axum::body::Body;
use axum::http::header::{CONTENT_LENGTH, CONTENT_TYPE};
use axum::http::{HeaderMap, StatusCode};
use axum::response::Response;
use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use tokio::fs::{self, File};
use tokio::io::AsyncWriteExt;
use tokio_util::io::ReaderStream;

use super::processing::ProcessedImage;
use super::quota::require_storage_quota;
use super::{CacheScope, Revalidation};
use crate::config::Config;
use crate::http::{ApiError, ApiResult};
use crate::write::Write;

const READ_BUFFER_BYTES: usize = 64 * 1024;

#[derive(Clone, Copy)]
pub enum ImageVariant {
    Full,
    Thumbnail,
}

impl ImageVariant {
    fn get_file_name(self, storage_key: &str) -> String {
        match self {
            Self::Full => storage_key.to_owned(),
            Self::Thumbnail => format!("thumbnail-{storage_key}"),
        }
    }
}

fn get_directory(config: &Config, storage_key: &str) -> PathBuf {
    config.upload_directory.join(&storage_key[..2])
}

pub fn get_image_path(config: &Config, storage_key: &str, variant: ImageVariant) -> PathBuf {
    get_directory(config, storage_key).join(variant.get_file_name(storage_key))
}

fn get_content_type(storage_key: &str) -> &'static str {
    if storage_key.ends_with(".png") { "image/png" } else { "image/jpeg" }
}

/// Returns once both variants are on disk. Fails with 503, and leaves no file, when they are not.
/// `write` must have inserted the image's row.
pub async fn store_image(write: &Write, image: &ProcessedImage) -> ApiResult<()> {
    require_storage_quota(write).await?;
    let config = &write.state.config;
    if let Err(error) = write_variants(config, image).await {
        delete_image(config, &image.storage_key).await;
        return Err(map_storage_error(error));
    }
    Ok(())
}

async fn write_variants(config: &Config, image: &ProcessedImage) -> io::Result<()> {
    let directory = get_directory(config, &image.storage_key);
    fs::create_dir_all(&directory).await?;
    for (variant, bytes) in
        [(ImageVariant::Full, &image.full), (ImageVariant::Thumbnail, &image.thumbnail)]
    {
        let mut file =
            File::create_new(get_image_path(config, &image.storage_key, variant)).await?;
        file.write_all(bytes).await?;
        // tokio reports the failure of its last buffered write from `flush`, not from `sync_all`.
        file.flush().await?;
        file.sync_all().await?;
    }
    // A new directory entry is durable only after its parent directory is synchronized.
    File::open(&directory).await?.sync_all().await?;
    File::open(&config.upload_directory).await?.sync_all().await
}

/// Removes both variants. A failure is only logged, since an unreferenced file is never served.
pub async fn delete_image(config: &Config, storage_key: &str) {
    for variant in [ImageVariant::Full, ImageVariant::Thumbnail] {
        if let Err(error) = fs::remove_file(get_image_path(config, storage_key, variant)).await
            && error.kind() != ErrorKind::NotFound
        {
            tracing::warn!(%error, storage_key, "cannot delete a file in UPLOAD_DIRECTORY");
        }
    }
}

/// Streams a stored image, or answers 304. The caller must have authorized the request.
pub async fn serve_image(
    config: &Config,
    request_headers: &HeaderMap,
    storage_key: &str,
    variant: ImageVariant,
    scope: CacheScope,
) -> ApiResult<Response> {
    let revalidation = Revalidation::new(&variant.get_file_name(storage_key), scope);
    if let Some(not_modified) = revalidation.check_request(request_headers) {
        return Ok(not_modified);
    }
    let file = File::open(get_image_path(config, storage_key, variant))
        .await
        .map_err(|error| map_read_error(error, storage_key))?;
    let byte_count = file.metadata().await.map_err(map_storage_error)?.len();
    Ok(revalidation.add_headers((
        [(CONTENT_TYPE, get_content_type(storage_key))],
        [(CONTENT_LENGTH, byte_count)],
        Body::from_stream(ReaderStream::with_capacity(file, READ_BUFFER_BYTES)),
    )))
}

/// Returns a stored image as a `data:` URL, for documents that cannot send a bearer token.
pub async fn read_data_url(
    config: &Config,
    storage_key: &str,
    variant: ImageVariant,
) -> ApiResult<String> {
    let bytes = fs::read(get_image_path(config, storage_key, variant))
        .await
        .map_err(|error| map_read_error(error, storage_key))?;
    Ok(format!("data:{};base64,{}", get_content_type(storage_key), STANDARD.encode(bytes)))
}

fn map_read_error(error: io::Error, storage_key: &str) -> ApiError {
    if error.kind() != ErrorKind::NotFound {
        return map_storage_error(error);
    }
    tracing::error!(storage_key, "file is missing from UPLOAD_DIRECTORY");
    ApiError::new(StatusCode::NOT_FOUND, "file_missing", "the image file is missing from storage")
}

fn map_storage_error(cause: io::Error) -> ApiError {
    tracing::error!(%cause, "cannot access UPLOAD_DIRECTORY");
    ApiError::unavailable("storage_unavailable", "the file storage is unavailable")
}
