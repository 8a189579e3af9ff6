use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use crate::access::Member;
use crate::companies::find_company;
use crate::http::{ApiError, ApiResult, validate_date};
use crate::state::AppState;
use crate::time::Timestamp;
use crate::vineyard::season::DateRange;

pub const YEAR_DAY_COUNT: i64 = 366;

#[derive(Clone, Copy, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ReportPeriod {
    /// The first day, in the company's time zone.
    #[validate(custom(function = validate_date))]
    from: NaiveDate,
    /// The last day.
    #[validate(custom(function = validate_date))]
    to: NaiveDate,
}

impl ReportPeriod {
    pub fn to_range(self, max_day_count: i64) -> ApiResult<DateRange> {
        self.validate()?;
        match (self.to - self.from).num_days() + 1 {
            ..=0 => Err(ApiError::invalid_field("to", "before_start")),
            day_count if day_count > max_day_count => {
                let detail =
                    format!("the period has {day_count} days; the limit is {max_day_count}");
                Err(ApiError::validation_failed(detail).with_field("to", "period_too_long"))
            }
            _ => Ok(DateRange { start: self.from, end: self.to }),
        }
    }
}

/// What the head of a printed report shows.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportHeader {
    company_name: String,
    time_zone: String,
    from: NaiveDate,
    to: NaiveDate,
    generated_at: Timestamp,
}

pub async fn load_header(
    state: &AppState,
    member: &Member,
    range: DateRange,
) -> ApiResult<ReportHeader> {
    let company = find_company(&state.database, member.company_id).await?;
    Ok(ReportHeader {
        company_name: company.name,
        time_zone: company.time_zone,
        from: range.start,
        to: range.end,
        generated_at: state.now(),
    })
}
