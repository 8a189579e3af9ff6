//! The stored moderate and high risks, which lists and the dashboard read.

use std::cmp::Reverse;
use std::collections::HashMap;

use sea_orm::{ConnectionTrait, FromQueryResult};
use serde::Serialize;
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::frost::{FrostNight, find_worst_night};
use super::{Assessment, Risk, RiskKind, RiskLevel, RiskReason, describe_risk};
use crate::database::build_statement;
use crate::entities::vineyard::plot::Model as Plot;
use crate::http::ApiResult;
use crate::notifications::notify_frost;
use crate::write::Write;

const CLAIM_FROST_WARNING_SQL: &str = "
    INSERT INTO frost_warnings (plot_id, date, is_high) VALUES ($1, $2, $3)
    ON CONFLICT (plot_id, date) DO UPDATE SET is_high = true
    WHERE excluded.is_high AND NOT frost_warnings.is_high";

const RISK_GROUPS_SQL: &str = "
    SELECT plot_count, plot_id, plots.name AS plot_name, risk
    FROM (
        SELECT kind, level, count(*) AS plot_count FROM plot_risks
        WHERE company_id = $1 GROUP BY kind, level
    ) AS groups
    CROSS JOIN LATERAL (
        SELECT plot_id, risk FROM plot_risks
        WHERE company_id = $1 AND kind = groups.kind AND level = groups.level
        ORDER BY plot_id LIMIT 1
    ) AS example
    JOIN plots ON plots.id = plot_id";

#[derive(FromQueryResult)]
struct RiskRow {
    plot_id: Uuid,
    risk: Risk,
}

/// The plots that share a kind and a level of risk, represented by one of them.
#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RiskGroup {
    pub plot_count: i64,
    pub plot_id: Uuid,
    pub plot_name: String,
    pub risk: Risk,
    /// `risk.reason` as a sentence in the caller's language.
    #[sea_orm(skip)]
    pub message: String,
}

/// Returns the company's moderate and high risks, the most urgent first.
pub async fn list_current_risks(
    database: &impl ConnectionTrait,
    company_id: Uuid,
    locale: &str,
) -> ApiResult<Vec<RiskGroup>> {
    let statement = build_statement(RISK_GROUPS_SQL, [company_id.into()]);
    let mut groups = RiskGroup::find_by_statement(statement).all(database).await?;
    for group in &mut groups {
        group.message = describe_risk(group.risk.reason, locale);
    }
    groups.sort_by_key(|group| get_sort_key(&group.risk));
    Ok(groups)
}

/// Returns the moderate and high risks by plot id, the most urgent first.
pub async fn load_risks(
    database: &impl ConnectionTrait,
    plot_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, Vec<Risk>>> {
    let sql = "SELECT plot_id, risk FROM plot_risks WHERE plot_id = ANY($1)";
    let statement = build_statement(sql, [plot_ids.to_vec().into()]);
    let mut rows = RiskRow::find_by_statement(statement).all(database).await?;
    rows.sort_by_key(|row| get_sort_key(&row.risk));
    let mut risks = HashMap::<Uuid, Vec<Risk>>::new();
    for row in rows {
        risks.entry(row.plot_id).or_default().push(row.risk);
    }
    Ok(risks)
}

fn get_sort_key(risk: &Risk) -> (Reverse<RiskLevel>, RiskKind) {
    (Reverse(risk.level), risk.kind)
}

/// Stores the plot's risks and returns whether they changed. An archived plot has none.
pub async fn save_assessment(
    write: &mut Write,
    plot: &Plot,
    assessment: Assessment,
) -> ApiResult<bool> {
    if plot.archived {
        return replace_risks(write, plot, Vec::new()).await;
    }
    let mut new_nights = Vec::new();
    for night in assessment.frost_nights {
        if claim_frost_warning(write, plot, night).await? {
            new_nights.push(night);
        }
    }
    if let Some(night) = find_worst_night(&new_nights) {
        raise_frost_warning(write, plot, night).await?;
    }
    let mut risks = assessment.risks.to_vec();
    risks.retain(|risk| risk.level >= RiskLevel::Moderate);
    risks.sort_by_key(get_sort_key);
    replace_risks(write, plot, risks).await
}

async fn replace_risks(write: &Write, plot: &Plot, risks: Vec<Risk>) -> ApiResult<bool> {
    let database = &write.transaction;
    if load_risks(database, &[plot.id]).await?.remove(&plot.id).unwrap_or_default() == risks {
        return Ok(false);
    }
    let delete_sql = "DELETE FROM plot_risks WHERE plot_id = $1";
    database.execute_raw(build_statement(delete_sql, [plot.id.into()])).await?;
    let insert_sql = "INSERT INTO plot_risks (plot_id, company_id, risk)
                      SELECT $1, $2, jsonb_array_elements($3::jsonb)";
    let values = [plot.id.into(), plot.company_id.into(), json!(risks).into()];
    database.execute_raw(build_statement(insert_sql, values)).await?;
    Ok(true)
}

/// Returns whether `night` is new for the plot or has risen to a high risk.
async fn claim_frost_warning(write: &Write, plot: &Plot, night: FrostNight) -> ApiResult<bool> {
    let values = [plot.id.into(), night.date.into(), (night.level == RiskLevel::High).into()];
    let statement = build_statement(CLAIM_FROST_WARNING_SQL, values);
    Ok(write.transaction.execute_raw(statement).await?.rows_affected() == 1)
}

/// Runs when a plot has frost nights that are new or have risen to high, with the worst of them.
async fn raise_frost_warning(write: &mut Write, plot: &Plot, night: FrostNight) -> ApiResult<()> {
    if let RiskReason::FrostForecast { date, t_min, .. } = night.reason {
        notify_frost(write, plot, date, t_min).await?;
    }
    Ok(())
}
