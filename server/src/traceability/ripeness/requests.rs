use chrono::NaiveDate;
use serde::Deserialize;
use serde_with::rust::{double_option, unwrap_or_skip};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{resolve_sugar_unit, validate_sugar};
use crate::access::Member;
use crate::entities::traceability::sample::Model as Sample;
use crate::entities::traceability::sugar_settings::SugarUnit;
use crate::http::{
    ApiResult, Text, apply_change, apply_text_change, convert_optional_text, validate_date,
};
use crate::write::Write;

/// At least one of `sugar`, `ph` and `acidity` is required.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewSample {
    pub id: Option<Uuid>,
    plot_id: Uuid,
    #[validate(custom(function = validate_date))]
    date: NaiveDate,
    sugar: Option<f64>,
    /// The unit of `sugar`. Defaults to the company's unit.
    sugar_unit: Option<SugarUnit>,
    #[validate(range(min = 2.0, max = 5.0))]
    ph: Option<f64>,
    #[validate(range(min = 0.0, max = 60.0))]
    acidity: Option<f64>,
    #[validate(length(max = 2000))]
    note: Option<Text>,
}

impl NewSample {
    pub async fn into_sample(self, write: &Write, member: &Member, id: Uuid) -> ApiResult<Sample> {
        let sugar_unit = resolve_sugar_unit(write, self.sugar_unit).await?;
        validate_sugar("sugar", self.sugar, sugar_unit)?;
        Ok(Sample {
            id,
            company_id: member.company_id,
            plot_id: self.plot_id,
            date: self.date,
            sugar: self.sugar,
            sugar_unit,
            ph: self.ph,
            acidity: self.acidity,
            note: convert_optional_text(self.note),
            user_id: member.user.id,
            deleted: false,
            created_at: write.state.now(),
        })
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SampleChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    plot_id: Option<Uuid>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(custom(function = validate_date))]
    date: Option<NaiveDate>,
    #[serde(default, with = "double_option")]
    sugar: Option<Option<f64>>,
    /// The unit of `sugar`, and ignored without it. Defaults to the company's unit.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    sugar_unit: Option<SugarUnit>,
    #[serde(default, with = "double_option")]
    #[validate(range(min = 2.0, max = 5.0))]
    ph: Option<Option<f64>>,
    #[serde(default, with = "double_option")]
    #[validate(range(min = 0.0, max = 60.0))]
    acidity: Option<Option<f64>>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 2000))]
    note: Option<Option<Text>>,
    /// `false` restores a deleted sample.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    deleted: Option<bool>,
}

impl SampleChanges {
    pub async fn apply_to(self, write: &Write, mut sample: Sample) -> ApiResult<Sample> {
        if let Some(sugar) = self.sugar {
            sample.sugar = sugar;
            sample.sugar_unit = resolve_sugar_unit(write, self.sugar_unit).await?;
            validate_sugar("sugar", sugar, sample.sugar_unit)?;
        }
        apply_change(&mut sample.plot_id, self.plot_id);
        apply_change(&mut sample.date, self.date);
        apply_change(&mut sample.ph, self.ph);
        apply_change(&mut sample.acidity, self.acidity);
        apply_text_change(&mut sample.note, self.note);
        apply_change(&mut sample.deleted, self.deleted);
        Ok(sample)
    }
}
