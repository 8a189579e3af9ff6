use serde::Deserialize;
use serde_with::rust::{double_option, unwrap_or_skip};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::markdown::validate_markdown;
use super::slugs::validate_slug;
use crate::entities::website::page::{self, PageStatus};
use crate::http::{Text, apply_change, apply_text_change, convert_optional_text};
use crate::time::Timestamp;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewPage {
    id: Option<Uuid>,
    #[validate(length(min = 1, max = 200))]
    title: Text,
    /// Matches `[a-z0-9-]{1,80}` and is unique in the company.
    #[validate(custom(function = validate_slug))]
    slug: Text,
    #[validate(length(max = 300))]
    description: Option<Text>,
    cover_image_id: Option<Uuid>,
    /// CommonMark with tables and strikethrough. An image's source is the `path` of a site image.
    #[serde(default)]
    #[validate(custom(function = validate_markdown))]
    body_md: String,
}

impl NewPage {
    pub fn into_page(self, company_id: Uuid, now: Timestamp) -> page::Model {
        page::Model {
            id: self.id.unwrap_or_else(Uuid::now_v7),
            company_id,
            title: self.title.into(),
            slug: self.slug.into(),
            description: convert_optional_text(self.description),
            cover_image_id: self.cover_image_id,
            body_md: self.body_md,
            status: PageStatus::Draft,
            published_at: None,
            published_version: None,
            published_slug: None,
            has_unpublished_changes: false,
            deleted: false,
            created_at: now,
            updated_at: now,
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PageChanges {
    /// Anything but the current status gives 409 `status_not_editable`.
    #[schema(nullable = false)]
    pub status: Option<PageStatus>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = 200))]
    title: Option<Text>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(custom(function = validate_slug))]
    slug: Option<Text>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 300))]
    description: Option<Option<Text>>,
    #[serde(default, with = "double_option")]
    cover_image_id: Option<Option<Uuid>>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(custom(function = validate_markdown))]
    body_md: Option<String>,
    /// `false` restores a deleted page, as a draft.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    deleted: Option<bool>,
}

impl PageChanges {
    pub fn apply_to(self, mut page: page::Model) -> page::Model {
        apply_change(&mut page.title, self.title);
        apply_change(&mut page.slug, self.slug);
        apply_text_change(&mut page.description, self.description);
        apply_change(&mut page.cover_image_id, self.cover_image_id);
        apply_change(&mut page.body_md, self.body_md);
        apply_change(&mut page.deleted, self.deleted);
        page
    }
}
