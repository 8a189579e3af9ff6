//! Decodes an upload and encodes it again, so that only its pixels and colour profile are stored.

use std::io::Cursor;

use axum::body::Bytes;
use image::codecs::jpeg::JpegEncoder;
use image::codecs::png::PngEncoder;
use image::imageops::FilterType;
use image::{
    DynamicImage, ImageDecoder, ImageEncoder, ImageError, ImageReader, ImageResult, Limits,
};
use tokio::sync::Semaphore;
use uuid::Uuid;

use super::request::FILE_FIELD;
use crate::http::{ApiError, ApiResult};

const MAX_EDGE_PIXELS: u32 = 16_384;
/// Admits a 64-megapixel RGB photo.
const MAX_DECODED_BYTES: u64 = 200_000_000;
const JPEG_QUALITY: u8 = 84;

/// Bounds the memory and the cores that decoding takes in this process.
static PROCESSING_PERMITS: Semaphore = Semaphore::const_new(2);

/// The longest edge of each variant, in pixels. A smaller image is not enlarged.
#[derive(Clone, Copy)]
pub struct ImageSizes {
    pub full_edge: u32,
    pub thumbnail_edge: u32,
}

/// An upright image without metadata: PNG when it has transparent pixels, otherwise JPEG.
pub struct ProcessedImage {
    /// Names the stored files. It is random, so a client-supplied id cannot overwrite a file.
    pub storage_key: String,
    pub width: i32,
    pub height: i32,
    pub byte_count: i32,
    pub(super) full: Vec<u8>,
    pub(super) thumbnail: Vec<u8>,
}

/// Fails with 422 on `file` unless `content` is a JPEG, PNG or WebP image within the limits.
pub async fn process_image(content: Bytes, sizes: ImageSizes) -> ApiResult<ProcessedImage> {
    let permit = PROCESSING_PERMITS.acquire().await.map_err(ApiError::internal)?;
    // The task owns the permit, because it keeps running when the client disconnects.
    let task = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        let (image, color_profile) =
            decode_image(&content, sizes.full_edge).map_err(map_decoding_error)?;
        encode_variants(image, color_profile.as_deref(), sizes.thumbnail_edge)
            .map_err(ApiError::internal)
    });
    task.await.map_err(ApiError::internal)?
}

/// Returns the upright image, reduced to `max_edge`, and its ICC profile.
fn decode_image(content: &[u8], max_edge: u32) -> ImageResult<(DynamicImage, Option<Vec<u8>>)> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_EDGE_PIXELS);
    limits.max_image_height = Some(MAX_EDGE_PIXELS);
    limits.max_alloc = Some(MAX_DECODED_BYTES);
    let mut reader = ImageReader::with_format(Cursor::new(content), image::guess_format(content)?);
    reader.limits(limits.clone());
    let mut decoder = reader.into_decoder()?;
    // `from_decoder` does not count its output buffer against `max_alloc`.
    limits.reserve(decoder.total_bytes())?;

    let orientation = decoder.orientation()?;
    let color_profile = decoder.icc_profile()?.filter(|profile| is_rgb_profile(profile));
    let mut image = reduce_image(DynamicImage::from_decoder(decoder)?, max_edge);
    image.apply_orientation(orientation);
    Ok((image, color_profile))
}

/// The output is always RGB, to which a grey or CMYK profile does not apply.
fn is_rgb_profile(profile: &[u8]) -> bool {
    profile.get(16..20) == Some(b"RGB ")
}

fn map_decoding_error(error: ImageError) -> ApiError {
    let (code, detail) = match error {
        ImageError::Limits(_) => (
            "too_many_pixels",
            format!(
                "file exceeds {MAX_EDGE_PIXELS} pixels per edge or {MAX_DECODED_BYTES} decoded bytes"
            ),
        ),
        ImageError::Unsupported(_) => {
            ("unsupported_image_type", "file is not a JPEG, PNG or WebP image".to_owned())
        }
        _ => ("corrupt_image", format!("file cannot be decoded: {error}")),
    };
    ApiError::validation_failed(detail).with_field(FILE_FIELD, code)
}

fn reduce_image(image: DynamicImage, max_edge: u32) -> DynamicImage {
    if image.width().max(image.height()) <= max_edge {
        return image;
    }
    image.resize(max_edge, max_edge, FilterType::CatmullRom)
}

/// Converts to 8-bit RGBA when a pixel is transparent, and to 8-bit RGB otherwise.
fn normalize_color_type(image: DynamicImage) -> DynamicImage {
    if image.has_alpha() {
        let rgba = image.to_rgba8();
        if rgba.pixels().any(|pixel| pixel[3] < u8::MAX) {
            return rgba.into();
        }
    }
    image.into_rgb8().into()
}

fn encode_variants(
    image: DynamicImage,
    color_profile: Option<&[u8]>,
    thumbnail_edge: u32,
) -> ImageResult<ProcessedImage> {
    let image = normalize_color_type(image);
    let extension = if image.has_alpha() { "png" } else { "jpg" };
    let full = encode_image(&image, color_profile)?;
    Ok(ProcessedImage {
        storage_key: format!("{}.{extension}", Uuid::new_v4().simple()),
        width: image.width() as i32,
        height: image.height() as i32,
        byte_count: full.len() as i32,
        full,
        thumbnail: encode_image(&reduce_image(image, thumbnail_edge), color_profile)?,
    })
}

fn encode_image(image: &DynamicImage, color_profile: Option<&[u8]>) -> ImageResult<Vec<u8>> {
    let mut bytes = Vec::new();
    if image.has_alpha() {
        write_image(PngEncoder::new(&mut bytes), image, color_profile)?;
    } else {
        write_image(JpegEncoder::new_with_quality(&mut bytes, JPEG_QUALITY), image, color_profile)?;
    }
    Ok(bytes)
}

fn write_image(
    mut encoder: impl ImageEncoder,
    image: &DynamicImage,
    color_profile: Option<&[u8]>,
) -> ImageResult<()> {
    if let Some(profile) = color_profile {
        encoder.set_icc_profile(profile.to_vec()).map_err(ImageError::Unsupported)?;
    }
    image.write_with_encoder(encoder)
}
