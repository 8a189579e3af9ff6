use std::sync::LazyLock;

use sea_orm::FromQueryResult;
use serde::Serialize;
use utoipa::ToSchema;

use super::outlook::CURVE_STEP_COUNT;
use super::risks::{RiskGroup, list_current_risks};
use crate::access::Member;
use crate::database::build_statement;
use crate::http::ApiResult;
use crate::state::AppState;

/// Each weather figure is the area-weighted mean over the plots that have it, or null.
#[derive(Default, FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VineyardSummary {
    plot_count: i64,
    area_ha: f64,
    #[schema(required)]
    season_gdd: Option<f64>,
    /// This season minus the previous one after the same number of days.
    #[schema(required)]
    gdd_difference: Option<f64>,
    /// Negative when this season is behind the previous one.
    #[schema(required)]
    days_ahead: Option<i32>,
    /// The largest number of days that are missing from one plot's sum.
    missing_day_count: i32,
    /// Cumulative GDD at 9 equal steps from the season's start to today. Empty without weather.
    gdd_curve: Vec<f64>,
    /// The previous season at the same steps, or empty.
    previous_gdd_curve: Vec<f64>,
    /// The moderate and high risks, the most urgent first.
    #[sea_orm(skip)]
    pub risks: Vec<RiskGroup>,
}

/// The slices unpack each curve once instead of once per step; `OFFSET 0` prevents their inlining.
const PLOT_FIGURES_SQL: &str = "
    SELECT area_ha, gdd, gdd_difference, days_ahead, missing_day_count,
           gdd_curve[:], previous_gdd_curve[:]
    FROM plots
    LEFT JOIN plot_outlooks ON plot_id = plots.id AND plot_outlooks.company_id = $1
                           AND season_end >= $2
    WHERE plots.company_id = $1 AND NOT archived
    OFFSET 0";

static SUMMARY_SQL: LazyLock<String> = LazyLock::new(|| {
    format!(
        "SELECT count(*) AS plot_count,
                coalesce(round(sum(area_ha)::numeric, 4), 0)::float8 AS area_ha,
                {} AS season_gdd, {} AS gdd_difference, {}::integer AS days_ahead,
                coalesce(max(missing_day_count), 0) AS missing_day_count,
                {} AS gdd_curve, {} AS previous_gdd_curve
         FROM ({PLOT_FIGURES_SQL}) AS plot_figures",
        build_mean_sql("gdd", "gdd"),
        build_mean_sql("gdd_difference", "gdd_difference"),
        build_mean_sql("days_ahead", "days_ahead"),
        build_curve_sql("gdd_curve", "gdd"),
        build_curve_sql("previous_gdd_curve", "gdd_difference"),
    )
});

/// Builds the area-weighted mean of `value`, which is null exactly where `guard_column` is.
fn build_mean_sql(value: &str, guard_column: &str) -> String {
    let area = format!("sum(area_ha) FILTER (WHERE {guard_column} IS NOT NULL)");
    format!("round((sum(area_ha * {value}) / {area})::numeric, 2)::float8")
}

fn build_curve_sql(column: &str, guard_column: &str) -> String {
    let points: Vec<_> = (1..=CURVE_STEP_COUNT)
        .map(|step| build_mean_sql(&format!("{column}[{step}]"), guard_column))
        .collect();
    format!(
        "CASE count({guard_column}) WHEN 0 THEN '{{}}' ELSE ARRAY[0, {}] END",
        points.join(", ")
    )
}

pub async fn load_summary(state: &AppState, member: &Member) -> ApiResult<VineyardSummary> {
    let today = state.now().to_date(member.time_zone);
    let statement = build_statement(&SUMMARY_SQL, [member.company_id.into(), today.into()]);
    let (summary, risks) = tokio::try_join!(
        async { Ok(VineyardSummary::find_by_statement(statement).one(&state.database).await?) },
        list_current_risks(&state.database, member.company_id, &member.user.locale),
    )?;
    Ok(VineyardSummary { risks, ..summary.unwrap_or_default() })
}
