use serde::Deserialize;
use serde_with::rust::{double_option, unwrap_or_skip};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::entities::traceability::product::{DoseUnit, Model as Product};
use crate::http::{Text, apply_change, apply_text_change, convert_optional_text};
use crate::time::Timestamp;
use crate::traceability::intervals::{MAX_PRE_HARVEST_DAYS, MAX_RE_ENTRY_HOURS};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewProduct {
    id: Option<Uuid>,
    #[validate(length(min = 1, max = 200))]
    name: Text,
    #[validate(length(max = 100))]
    authorisation_number: Option<Text>,
    #[validate(length(max = 500))]
    active_substance: Option<Text>,
    #[validate(range(exclusive_min = 0.0, max = 10_000.0))]
    usual_dose: Option<f64>,
    dose_unit: DoseUnit,
    /// Defaults to 0.
    #[validate(range(min = 0.0, max = 100.0))]
    copper_percent: Option<f64>,
    /// 0 to 1,440.
    #[validate(range(min = 0, max = MAX_RE_ENTRY_HOURS))]
    re_entry_hours: i32,
    /// 0 to 365.
    #[validate(range(min = 0, max = MAX_PRE_HARVEST_DAYS))]
    pre_harvest_days: i32,
}

impl NewProduct {
    pub fn into_product(self, company_id: Uuid, now: Timestamp) -> Product {
        Product {
            id: self.id.unwrap_or_else(Uuid::now_v7),
            company_id,
            name: self.name.into(),
            authorisation_number: convert_optional_text(self.authorisation_number),
            active_substance: convert_optional_text(self.active_substance),
            usual_dose: self.usual_dose,
            dose_unit: self.dose_unit,
            copper_percent: self.copper_percent.unwrap_or_default(),
            re_entry_hours: self.re_entry_hours,
            pre_harvest_days: self.pre_harvest_days,
            archived: false,
            created_at: now,
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProductChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = 200))]
    name: Option<Text>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 100))]
    authorisation_number: Option<Option<Text>>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 500))]
    active_substance: Option<Option<Text>>,
    #[serde(default, with = "double_option")]
    #[validate(range(exclusive_min = 0.0, max = 10_000.0))]
    usual_dose: Option<Option<f64>>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    dose_unit: Option<DoseUnit>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(range(min = 0.0, max = 100.0))]
    copper_percent: Option<f64>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(range(min = 0, max = MAX_RE_ENTRY_HOURS))]
    re_entry_hours: Option<i32>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(range(min = 0, max = MAX_PRE_HARVEST_DAYS))]
    pre_harvest_days: Option<i32>,
    /// `false` restores an archived product.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    archived: Option<bool>,
}

impl ProductChanges {
    pub fn apply_to(self, mut product: Product) -> Product {
        apply_change(&mut product.name, self.name);
        apply_text_change(&mut product.authorisation_number, self.authorisation_number);
        apply_text_change(&mut product.active_substance, self.active_substance);
        apply_change(&mut product.usual_dose, self.usual_dose);
        apply_change(&mut product.dose_unit, self.dose_unit);
        apply_change(&mut product.copper_percent, self.copper_percent);
        apply_change(&mut product.re_entry_hours, self.re_entry_hours);
        apply_change(&mut product.pre_harvest_days, self.pre_harvest_days);
        apply_change(&mut product.archived, self.archived);
        product
    }
}
