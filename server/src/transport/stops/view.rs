use std::collections::HashMap;

use sea_orm::{ConnectionTrait, FromQueryResult, Statement};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::Member;
use crate::database::build_statement;
use crate::entities::transport::{stop, trip};
use crate::http::{ApiError, ApiResult};
use crate::records::find_record;
use crate::traceability::{StopVineyardDetails, load_stop_details};
use crate::write::Audited;

/// A stop with values of related records, which a driver cannot read otherwise.
#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Stop {
    #[sea_orm(nested)]
    #[serde(flatten)]
    pub fields: stop::Model,
    #[schema(required)]
    customer_name: Option<String>,
    #[schema(required)]
    customer_phone: Option<String>,
    #[schema(required)]
    plot_name: Option<String>,
    #[sea_orm(skip)]
    #[serde(flatten)]
    vineyard: StopVineyardDetails,
}

const STOPS_SQL: &str = "
    SELECT stops.*, customers.name AS customer_name, customers.phone AS customer_phone,
           (SELECT name FROM plots WHERE plots.id = stops.plot_id) AS plot_name
    FROM stops
    LEFT JOIN customers ON customers.id = stops.customer_id";

async fn fetch_stops(
    database: &impl ConnectionTrait,
    statement: Statement,
) -> ApiResult<Vec<Stop>> {
    let mut stops = Stop::find_by_statement(statement).all(database).await?;
    let records: Vec<_> = stops.iter().map(|stop| &stop.fields).collect();
    let details = load_stop_details(database, &records).await?;
    for (stop, vineyard) in stops.iter_mut().zip(details) {
        stop.vineyard = vineyard;
    }
    Ok(stops)
}

/// Returns the undeleted stops of each trip, in the order of `seq`.
pub async fn load_stops_by_trip(
    database: &impl ConnectionTrait,
    trip_ids: Vec<Uuid>,
) -> ApiResult<HashMap<Uuid, Vec<Stop>>> {
    let sql = format!("{STOPS_SQL} WHERE trip_id = ANY($1) AND NOT stops.deleted ORDER BY seq");
    let statement = build_statement(&sql, [trip_ids.into()]);
    let mut stops_by_trip = HashMap::<_, Vec<_>>::new();
    for stop in fetch_stops(database, statement).await? {
        stops_by_trip.entry(stop.fields.trip_id).or_default().push(stop);
    }
    Ok(stops_by_trip)
}

/// Returns the stops in the order of `ids`.
pub async fn load_stops(
    database: &impl ConnectionTrait,
    company_id: Uuid,
    ids: Vec<Uuid>,
) -> ApiResult<Vec<Stop>> {
    let sql = format!(
        "{STOPS_SQL} WHERE stops.company_id = $1 AND stops.id = ANY($2) ORDER BY array_position($2, stops.id)"
    );
    let statement = build_statement(&sql, [company_id.into(), ids.into()]);
    fetch_stops(database, statement).await
}

/// Returns the stop, also a deleted one, when `member` may see its trip.
pub async fn find_visible_stop(
    database: &impl ConnectionTrait,
    member: &Member,
    id: Uuid,
) -> ApiResult<Stop> {
    let build_refusal = || ApiError::not_found("stop", id);
    let stop =
        load_stops(database, member.company_id, vec![id]).await?.pop().ok_or_else(build_refusal)?;
    let trip =
        find_record::<trip::Entity>(database, member.company_id, stop.fields.trip_id).await?;
    if !trip.get_audience().includes(member) {
        return Err(build_refusal());
    }
    Ok(stop)
}
