//! Vehicles and drivers. Both are archived instead of deleted, because old trips name them.

mod drivers;
pub mod requests;
mod vehicles;
mod view;

use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{EntityTrait, QueryFilter, QuerySelect, QueryTrait, Select};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::trips::select_trips_in_progress;
use crate::entities::transport::trip;
use crate::http::ApiRouter;
use crate::records::select_in_company;

pub fn build_routes() -> ApiRouter {
    vehicles::build_routes().merge(drivers::build_routes())
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct FleetFilter {
    active: Option<bool>,
    /// `true` keeps the records with a trip in progress, `false` the others.
    on_trip: Option<bool>,
    /// `true` lists the archived records instead of the current ones.
    #[serde(default)]
    archived: bool,
}

impl FleetFilter {
    /// `trip_column` is the column by which a trip refers to `E`.
    pub fn build_select<E: EntityTrait>(
        self,
        company_id: Uuid,
        trip_column: trip::Column,
    ) -> Select<E> {
        select_in_company::<E>(company_id)
            .filter(Expr::col("archived").eq(self.archived))
            .apply_if(self.active, |select, active| select.filter(Expr::col("active").eq(active)))
            .apply_if(self.on_trip, |select, on_trip| {
                let ids = select_trips_in_progress(company_id).select_only().column(trip_column);
                let is_on_trip = Expr::col("id").in_subquery(ids.into_query());
                select.filter(if on_trip { is_on_trip } else { is_on_trip.not() })
            })
    }
}
