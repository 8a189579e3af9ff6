//! Resolves image ids to the sources that a document uses.

use std::collections::HashMap;

use sea_orm::{ColumnTrait, QueryFilter};
use uuid::Uuid;

use super::{RenderMode, SiteLayout};
use crate::entities::website::site_image::{self, Column};
use crate::http::{ApiError, ApiResult};
use crate::records::select_in_company;
use crate::uploads::{ImageVariant, read_data_url};
use crate::website::images::IMAGE_SIZES;

/// Bounds the size of a preview, which embeds an image at each use.
const MAX_EMBEDDED_BYTES: usize = 24 * 1024 * 1024;

#[derive(Clone)]
pub struct ImageSource {
    pub url: String,
    /// `None` in a preview, and for an image that is no larger than its thumbnail.
    thumbnail_url: Option<String>,
    pub width: i32,
    pub height: i32,
}

pub type ImageSources = HashMap<Uuid, ImageSource>;

impl ImageSource {
    pub fn get_smallest_url(&self) -> &str {
        self.thumbnail_url.as_ref().unwrap_or(&self.url)
    }

    pub fn build_srcset(&self) -> Option<String> {
        let thumbnail_url = self.thumbnail_url.as_ref()?;
        let thumbnail_width =
            (self.width * IMAGE_SIZES.thumbnail_edge as i32 / self.width.max(self.height)).max(1);
        Some(format!("{thumbnail_url} {thumbnail_width}w, {} {}w", self.url, self.width))
    }

    /// A logo this wide is taken to spell the site's name.
    pub fn is_wordmark(&self) -> bool {
        self.width > self.height * 2
    }
}

/// `ids` has one entry per use. An id that is not an image of the company is left out.
pub async fn load_image_sources(
    layout: &SiteLayout,
    ids: &[Uuid],
    mode: RenderMode,
) -> ApiResult<ImageSources> {
    let mut sources = ImageSources::new();
    if ids.is_empty() {
        return Ok(sources);
    }
    let images = select_in_company::<site_image::Entity>(layout.settings.company_id)
        .filter(Column::Id.is_in(ids.to_vec()))
        .all(&layout.state.database)
        .await?;
    let mut embedded_byte_count = 0;
    for site_image::Model { id, storage_key, width, height, .. } in images {
        let (url, thumbnail_url) = if mode == RenderMode::Preview {
            let url =
                read_data_url(&layout.state.config, &storage_key, ImageVariant::Thumbnail).await?;
            embedded_byte_count += url.len() * ids.iter().filter(|used_id| **used_id == id).count();
            if embedded_byte_count > MAX_EMBEDDED_BYTES {
                return Err(ApiError::invalid_field("bodyMd", "preview_too_large"));
            }
            (url, None)
        } else {
            let url = format!("{}/images/{id}", layout.url);
            let is_reduced = width.max(height) > IMAGE_SIZES.thumbnail_edge as i32;
            let thumbnail_url = is_reduced.then(|| format!("{url}?thumbnail=true"));
            (url, thumbnail_url)
        };
        sources.insert(id, ImageSource { url, thumbnail_url, width, height });
    }
    Ok(sources)
}
