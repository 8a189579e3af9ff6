//! The public site. Its documents run no script and load nothing from another origin.

mod body;
mod color;
mod document;
mod extractor;
mod handlers;
mod image_sources;
mod layout;

pub(super) use color::Color;
pub use extractor::PublicSite;
pub(super) use handlers::build_routes;
pub use layout::SiteContent;
pub(super) use layout::{PageLink, RenderMode, SiteLayout, list_published_pages};
