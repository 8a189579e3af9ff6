use std::collections::HashSet;

use serde::Deserialize;
use serde_with::rust::{double_option, unwrap_or_skip};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use super::public::Color;
use super::slugs::validate_slug;
use crate::entities::website::site::{Model as SiteSettings, SiteTheme};
use crate::http::{Text, apply_change, apply_text_change, validate_optional_email};

#[derive(Default, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SiteChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(custom(function = validate_slug))]
    slug: Option<Text>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = 200))]
    name: Option<Text>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 300))]
    description: Option<Option<Text>>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(max = 35), custom(function = validate_language_tag))]
    language: Option<Text>,
    /// `#RRGGBB` or `#RGB`, in either case; the `#` is optional.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(value_type = String, required = false)]
    accent_color: Option<Color>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    theme: Option<SiteTheme>,
    #[serde(default, with = "double_option")]
    logo_image_id: Option<Option<Uuid>>,
    #[serde(default, with = "double_option")]
    #[validate(custom(function = validate_optional_email))]
    email: Option<Option<Text>>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 40))]
    phone: Option<Option<Text>>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 500))]
    address: Option<Option<Text>>,
    #[serde(default, with = "double_option")]
    home_page_id: Option<Option<Uuid>>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(max = 500), custom(function = validate_distinct_ids))]
    menu_page_ids: Option<Vec<Uuid>>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(max = 500), custom(function = validate_distinct_ids))]
    footer_page_ids: Option<Vec<Uuid>>,
}

impl SiteChanges {
    pub fn apply_to(self, mut site: SiteSettings) -> SiteSettings {
        apply_change(&mut site.slug, self.slug);
        apply_change(&mut site.name, self.name);
        apply_text_change(&mut site.description, self.description);
        apply_change(&mut site.language, self.language);
        apply_change(&mut site.accent_color, self.accent_color.map(|color| color.to_string()));
        apply_change(&mut site.theme, self.theme);
        apply_change(&mut site.logo_image_id, self.logo_image_id);
        apply_text_change(&mut site.email, self.email);
        apply_text_change(&mut site.phone, self.phone);
        apply_text_change(&mut site.address, self.address);
        apply_change(&mut site.home_page_id, self.home_page_id);
        apply_change(&mut site.menu_page_ids, self.menu_page_ids);
        apply_change(&mut site.footer_page_ids, self.footer_page_ids);
        site
    }
}

fn require_valid(is_valid: bool, code: &'static str) -> Result<(), ValidationError> {
    if is_valid { Ok(()) } else { Err(ValidationError::new(code)) }
}

fn validate_language_tag(tag: &Text) -> Result<(), ValidationError> {
    let is_subtag = |subtag: &str| {
        (2..=8).contains(&subtag.len()) && subtag.bytes().all(|byte| byte.is_ascii_alphanumeric())
    };
    require_valid(tag.split('-').all(is_subtag), "invalid")
}

fn validate_distinct_ids(ids: &[Uuid]) -> Result<(), ValidationError> {
    require_valid(ids.iter().collect::<HashSet<_>>().len() == ids.len(), "duplicate_id")
}
