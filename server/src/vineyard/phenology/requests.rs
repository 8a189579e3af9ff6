use chrono::NaiveDate;
use serde::Deserialize;
use serde_with::rust::{double_option, unwrap_or_skip};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::access::Member;
use crate::entities::vineyard::phenology_record::Model as PhenologyRecord;
use crate::http::{Text, apply_change, apply_text_change, convert_optional_text, validate_date};
use crate::time::Timestamp;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewPhenologyRecord {
    pub id: Option<Uuid>,
    pub plot_id: Uuid,
    /// May be lower than the plot's current stage.
    #[validate(range(min = 0, max = 89))]
    pub bbch: i16,
    #[validate(custom(function = validate_date))]
    pub date: NaiveDate,
    #[validate(range(min = 0, max = 100))]
    pub percent: i16,
    #[validate(length(max = 2000))]
    pub note: Option<Text>,
}

impl NewPhenologyRecord {
    pub fn into_record(
        self,
        member: &Member,
        recorded_at: Timestamp,
        now: Timestamp,
    ) -> PhenologyRecord {
        PhenologyRecord {
            id: self.id.unwrap_or_else(Uuid::now_v7),
            company_id: member.company_id,
            plot_id: self.plot_id,
            bbch: self.bbch,
            date: self.date,
            percent: self.percent,
            note: convert_optional_text(self.note),
            user_id: member.user.id,
            recorded_at,
            deleted: false,
            created_at: now,
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PhenologyRecordChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(range(min = 0, max = 89))]
    bbch: Option<i16>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(custom(function = validate_date))]
    date: Option<NaiveDate>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(range(min = 0, max = 100))]
    percent: Option<i16>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 2000))]
    note: Option<Option<Text>>,
    /// `false` restores a deleted record.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    deleted: Option<bool>,
}

impl PhenologyRecordChanges {
    pub fn apply_to(self, mut record: PhenologyRecord) -> PhenologyRecord {
        apply_change(&mut record.bbch, self.bbch);
        apply_change(&mut record.date, self.date);
        apply_change(&mut record.percent, self.percent);
        apply_text_change(&mut record.note, self.note);
        apply_change(&mut record.deleted, self.deleted);
        record
    }
}
