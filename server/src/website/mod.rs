//! The Website module: pages, their published versions, site settings, images and the public site.
//!
//! Another module publishes its own content by calling `settings::reserve_site` in its write, and
//! serves it from a route under `/sites/{siteSlug}/` with the `public::PublicSite` extractor.

mod image_purge;
mod images;
mod markdown;
mod page_requests;
mod pages;
mod preview;
pub mod public;
mod publishing;
pub mod settings;
mod settings_requests;
mod slugs;
mod summary;

pub use summary::{WebsiteSummary, load_summary};

use crate::access::Permission;
use crate::http::ApiRouter;
use crate::jobs::ScheduledJob;
use crate::live::Audience;

const AUDIENCE: Audience = Audience::Permission(Permission::ManageWebsite);

pub const JOBS: &[ScheduledJob] = &[ScheduledJob {
    name: "purge_site_images",
    schedule: "0 40 3 * * *",
    run: |state| Box::pin(image_purge::purge_deleted_images(state)),
}];

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .merge(images::build_routes())
        .merge(pages::build_routes())
        .merge(preview::build_routes())
        .merge(public::build_routes())
        .merge(publishing::build_routes())
        .merge(settings::build_routes())
}
