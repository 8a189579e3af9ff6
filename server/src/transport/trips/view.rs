//! A trip as the API returns it. Any number of trips takes two queries.

use sea_orm::{ConnectionTrait, FromQueryResult};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::Member;
use crate::database::build_statement;
use crate::entities::transport::position::TrackPoint;
use crate::entities::transport::trip;
use crate::http::{ApiError, ApiResult};
use crate::state::AppState;
use crate::transport::stops::{Stop, load_stops_by_trip};
use crate::transport::visibility::find_visible_trip;
use crate::write::Write;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Trip {
    #[serde(flatten)]
    fields: trip::Model,
    #[serde(flatten)]
    references: TripReferences,
    /// Only this member can start the trip and send its positions.
    driver_membership_id: Uuid,
    /// The latest point of the track.
    #[schema(required)]
    last_position: Option<TrackPoint>,
    /// The length of the track in metres.
    distance_m: f64,
    /// In the order of `seq`, without deleted stops.
    stops: Vec<Stop>,
}

/// Values of related records, which a driver cannot read otherwise.
#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TripReferences {
    vehicle_plate: String,
    vehicle_capacity_kg: f64,
    driver_name: String,
    #[schema(required)]
    driver_phone: Option<String>,
    #[schema(required)]
    customer_name: Option<String>,
    #[schema(required)]
    customer_phone: Option<String>,
}

/// Returns one row for each id in `$1`, in the same order: trips are never deleted.
const REFERENCES_SQL: &str = "
    SELECT vehicles.plate AS vehicle_plate, vehicles.capacity_kg AS vehicle_capacity_kg,
           drivers.name AS driver_name, drivers.phone AS driver_phone,
           customers.name AS customer_name, customers.phone AS customer_phone
    FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, index)
    JOIN trips ON trips.id = requested.id
    JOIN vehicles ON vehicles.id = trips.vehicle_id
    JOIN drivers ON drivers.id = trips.driver_id
    LEFT JOIN customers ON customers.id = trips.customer_id
    ORDER BY requested.index";

pub async fn build_trips(
    database: &impl ConnectionTrait,
    trips: Vec<trip::Model>,
) -> ApiResult<Vec<Trip>> {
    if trips.is_empty() {
        return Ok(Vec::new());
    }
    let ids: Vec<_> = trips.iter().map(|trip| trip.id).collect();
    let statement = build_statement(REFERENCES_SQL, [ids.clone().into()]);
    let references = TripReferences::find_by_statement(statement).all(database).await?;
    let mut stops = load_stops_by_trip(database, ids).await?;
    let trips = trips.into_iter().zip(references).map(|(fields, references)| Trip {
        references,
        driver_membership_id: fields.driver_membership_id,
        last_position: fields.last_position,
        distance_m: fields.distance_m.round(),
        stops: stops.remove(&fields.id).unwrap_or_default(),
        fields,
    });
    Ok(trips.collect())
}

async fn build_trip(database: &impl ConnectionTrait, trip: trip::Model) -> ApiResult<Trip> {
    let id = trip.id;
    build_trips(database, vec![trip]).await?.pop().ok_or_else(|| ApiError::not_found("trip", id))
}

pub async fn find_trip(state: &AppState, member: &Member, id: Uuid) -> ApiResult<Trip> {
    build_trip(&state.database, find_visible_trip(&state.database, member, id).await?).await
}

/// Commits `write` and returns `trip` as that write left it.
pub async fn commit_trip(write: Write, trip: trip::Model) -> ApiResult<Trip> {
    let trip = build_trip(&write.transaction, trip).await?;
    write.commit().await?;
    Ok(trip)
}
