//! Validation, processing and storage of uploaded images.
//!
//! A handler extracts a `FileUpload`, calls `process_image`, inserts its own row with the
//! image's `storage_key`, calls `store_image` and then commits. In that order, an exceeded quota
//! or a storage failure rolls the row back. Access control belongs to the caller.

mod processing;
mod quota;
mod request;
mod revalidation;
mod storage;

use chrono::TimeDelta;
pub use processing::{ImageSizes, process_image};
pub use request::{BinaryFile, FileUpload, ImageQuery};
pub use revalidation::{CacheScope, Revalidation};
pub use storage::{
    ImageVariant, delete_image, get_image_path, read_data_url, serve_image, store_image,
};

/// How long a deleted image keeps its files. A restore, or an edit that was queued offline, can
/// still refer to it.
pub const DELETED_IMAGE_RETENTION: TimeDelta = TimeDelta::days(30);
