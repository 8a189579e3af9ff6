//! What vehicles and drivers share: each is returned with the trip that it has in progress.

use std::collections::HashMap;

use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QuerySelect};
use uuid::Uuid;

use crate::access::Member;
use crate::entities::transport::trip;
use crate::http::{ApiError, ApiResult, Paginated};
use crate::records::find_record;
use crate::state::AppState;
use crate::transport::trips::select_trips_in_progress;
use crate::write::{Audited, Write};

type ModelOf<V> = <<V as FleetView>::Entity as EntityTrait>::Model;

/// The API representation of a vehicle or a driver.
pub trait FleetView {
    type Entity: EntityTrait<Model: Audited>;

    /// The column by which a trip refers to the record.
    const TRIP_COLUMN: trip::Column;
    /// The code of the 409 for a change that a trip in progress prevents.
    const ON_TRIP_CODE: &'static str;

    fn new(fields: ModelOf<Self>, current_trip_id: Option<Uuid>) -> Self;
}

/// Maps each of `ids` that has a trip in progress to the id of that trip.
async fn load_current_trip_ids<V: FleetView>(
    database: &impl ConnectionTrait,
    company_id: Uuid,
    ids: Vec<Uuid>,
) -> ApiResult<HashMap<Uuid, Uuid>> {
    let rows: Vec<(Uuid, Uuid)> = select_trips_in_progress(company_id)
        .filter(V::TRIP_COLUMN.eq_any(ids))
        .select_only()
        .columns([V::TRIP_COLUMN, trip::Column::Id])
        .into_tuple()
        .all(database)
        .await?;
    Ok(rows.into_iter().collect())
}

/// Returns the record, also an archived one.
pub async fn find_view<V: FleetView>(state: &AppState, member: &Member, id: Uuid) -> ApiResult<V> {
    let fields = find_record::<V::Entity>(&state.database, member.company_id, id).await?;
    let trip_ids = load_current_trip_ids::<V>(&state.database, member.company_id, vec![id]).await?;
    Ok(V::new(fields, trip_ids.get(&id).copied()))
}

pub async fn build_views<V: FleetView>(
    state: &AppState,
    member: &Member,
    page: Paginated<ModelOf<V>>,
) -> ApiResult<Paginated<V>> {
    let ids = page.items.iter().map(Audited::get_id).collect();
    let trip_ids = load_current_trip_ids::<V>(&state.database, member.company_id, ids).await?;
    Ok(page.map_items(|fields| {
        let current_trip_id = trip_ids.get(&fields.get_id()).copied();
        V::new(fields, current_trip_id)
    }))
}

/// `write` must hold the lock of the record `id`, which starting a trip waits for.
pub async fn require_not_on_trip<V: FleetView>(write: &Write, id: Uuid) -> ApiResult<()> {
    let trip_ids =
        load_current_trip_ids::<V>(&write.transaction, write.company_id, vec![id]).await?;
    match trip_ids.get(&id) {
        Some(trip_id) => {
            Err(ApiError::conflict(V::ON_TRIP_CODE, format!("trip {trip_id} is in progress")))
        }
        None => Ok(()),
    }
}
