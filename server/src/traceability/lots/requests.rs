use chrono::NaiveDate;
use serde::Deserialize;
use serde_with::rust::{double_option, unwrap_or_skip};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::code::{accept_code, generate_code};
use crate::access::Member;
use crate::entities::traceability::lot::Model as Lot;
use crate::entities::traceability::sugar_settings::SugarUnit;
use crate::http::{
    ApiResult, Text, apply_change, apply_text_change, convert_optional_text, validate_date,
};
use crate::traceability::ripeness::{resolve_sugar_unit, validate_sugar};
use crate::traceability::weight::round_to_grams;
use crate::write::Write;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewLot {
    pub id: Option<Uuid>,
    plot_id: Uuid,
    /// The company's own code, of letters, digits and separators. Generated when absent or empty.
    #[validate(length(max = 40))]
    code: Option<Text>,
    #[validate(custom(function = validate_date))]
    date: NaiveDate,
    #[validate(range(min = 0.001, max = 10_000_000.0))]
    weight_kg: f64,
    sugar: Option<f64>,
    /// The unit of `sugar`. Defaults to the company's unit.
    sugar_unit: Option<SugarUnit>,
    #[validate(length(max = 2000))]
    note: Option<Text>,
    /// Required when `date` is inside a pre-harvest interval, unless the write was made offline.
    #[validate(length(max = 500))]
    early_harvest_reason: Option<Text>,
}

impl NewLot {
    pub async fn into_lot(self, write: &Write, member: &Member, id: Uuid) -> ApiResult<Lot> {
        let sugar_unit = resolve_sugar_unit(write, self.sugar_unit).await?;
        validate_sugar("sugar", self.sugar, sugar_unit)?;
        let code = match convert_optional_text(self.code) {
            Some(text) => accept_code(write, &text).await?,
            None => generate_code(write, self.plot_id, self.date).await?,
        };
        Ok(Lot {
            id,
            company_id: member.company_id,
            plot_id: self.plot_id,
            code,
            date: self.date,
            weight_kg: round_to_grams(self.weight_kg),
            sugar: self.sugar,
            sugar_unit,
            note: convert_optional_text(self.note),
            harvest_allowed_from: None,
            early_harvest_reason: convert_optional_text(self.early_harvest_reason),
            flagged: false,
            published_facts: None,
            user_id: member.user.id,
            deleted: false,
            created_at: write.state.now(),
        })
    }
}

#[derive(Default, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LotChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    plot_id: Option<Uuid>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(custom(function = validate_date))]
    date: Option<NaiveDate>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(range(min = 0.001, max = 10_000_000.0))]
    weight_kg: Option<f64>,
    #[serde(default, with = "double_option")]
    sugar: Option<Option<f64>>,
    /// The unit of `sugar`, and ignored without it. Defaults to the company's unit.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    sugar_unit: Option<SugarUnit>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 2000))]
    note: Option<Option<Text>>,
    /// A reason clears `flagged`.
    #[serde(default, with = "double_option")]
    #[validate(length(max = 500))]
    early_harvest_reason: Option<Option<Text>>,
    /// `false` restores a deleted lot.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    deleted: Option<bool>,
}

impl LotChanges {
    pub fn for_deletion() -> Self {
        Self { deleted: Some(true), ..Self::default() }
    }

    pub async fn apply_to(self, write: &Write, mut lot: Lot) -> ApiResult<Lot> {
        if let Some(sugar) = self.sugar {
            lot.sugar = sugar;
            lot.sugar_unit = resolve_sugar_unit(write, self.sugar_unit).await?;
            validate_sugar("sugar", sugar, lot.sugar_unit)?;
        }
        lot.flagged &= self.early_harvest_reason.is_none();
        apply_change(&mut lot.plot_id, self.plot_id);
        apply_change(&mut lot.date, self.date);
        apply_change(&mut lot.weight_kg, self.weight_kg.map(round_to_grams));
        apply_text_change(&mut lot.note, self.note);
        apply_text_change(&mut lot.early_harvest_reason, self.early_harvest_reason);
        apply_change(&mut lot.deleted, self.deleted);
        Ok(lot)
    }
}
