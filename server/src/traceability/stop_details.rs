//! What a trip's stops embed from the Vineyard module, which a driver cannot read otherwise.

use sea_orm::{ConnectionTrait, EntityTrait, FromQueryResult};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::intervals::{PlotTreatments, Restriction, TreatmentScope, compute_restriction};
use crate::database::build_statement;
use crate::entities::company::{self, Module};
use crate::entities::transport::stop::{Model as Stop, StopStatus};
use crate::http::{ApiError, ApiResult};

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StopVineyardDetails {
    /// Present on a stop that is not delivered, when its plot is or was restricted after the stop
    /// was planned.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    plot_restriction: Option<Restriction>,
    /// Absent when the stop has no lot.
    #[schema(required = false)]
    #[serde(skip_serializing_if = "Vec::is_empty")]
    lots: Vec<StopLot>,
}

#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StopLot {
    #[serde(skip)]
    stop_id: Uuid,
    allocation_id: Uuid,
    lot_id: Uuid,
    code: String,
    weight_kg: f64,
}

const STOP_LOTS_SQL: &str = "
    SELECT stop_id, lot_allocations.id AS allocation_id, lot_id, code, lot_allocations.weight_kg
    FROM lot_allocations JOIN lots ON lots.id = lot_id
    WHERE stop_id = ANY($1) AND NOT lot_allocations.deleted
    ORDER BY code";

/// Returns the plot that a driver may still enter for `stop`: a failed stop can be retried.
fn get_plot_to_enter(stop: &Stop) -> Option<Uuid> {
    stop.plot_id.filter(|_| stop.status != StopStatus::Delivered)
}

/// Returns the details in the order of `stops`, which belong to one company. Returns none when
/// no stop has any, or when the Vineyard module is disabled.
pub async fn load_stop_details(
    database: &impl ConnectionTrait,
    stops: &[&Stop],
) -> ApiResult<Vec<StopVineyardDetails>> {
    let stop_ids: Vec<_> = stops.iter().map(|stop| stop.id).collect();
    let statement = build_statement(STOP_LOTS_SQL, [stop_ids.into()]);
    let mut lots = StopLot::find_by_statement(statement).all(database).await?;
    let (plot_ids, creation_times): (Vec<_>, Vec<_>) =
        stops.iter().filter_map(|stop| Some((get_plot_to_enter(stop)?, stop.created_at))).unzip();
    if lots.is_empty() && plot_ids.is_empty() {
        return Ok(Vec::new());
    }
    let company = company::Entity::find_by_id(stops[0].company_id).one(database).await?;
    let Some(company) = company.filter(|company| company.modules.contains(Module::Vineyard)) else {
        return Ok(Vec::new());
    };
    let time_zone = company.time_zone.parse().map_err(ApiError::internal)?;
    let treatments = match creation_times.into_iter().min() {
        Some(since) => {
            let scope = TreatmentScope {
                company_id: company.id,
                time_zone,
                now: since,
                plot_ids: Some(plot_ids),
                product_id: None,
            };
            scope.load_treatments(database, since.to_date(time_zone)).await?
        }
        None => PlotTreatments::default(),
    };
    let details = stops.iter().map(|stop| StopVineyardDetails {
        plot_restriction: get_plot_to_enter(stop).and_then(|plot_id| {
            compute_restriction(treatments.get_treatments(plot_id), stop.created_at, time_zone)
        }),
        lots: lots.extract_if(.., |lot| lot.stop_id == stop.id).collect(),
    });
    Ok(details.collect())
}
