pub mod page;
pub mod page_version;
pub mod site;
pub mod site_image;
pub mod site_slug;
