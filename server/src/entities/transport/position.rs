use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "positions")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub trip_id: Uuid,
    #[sea_orm(primary_key, auto_increment = false)]
    pub ts: DateTimeUtc,
    pub received_at: Timestamp,
    pub lat: f64,
    pub lon: f64,
    pub speed: Option<f64>,
    /// True for a jump that no truck could make. A late position can change this.
    pub is_outlier: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
pub struct TrackPoint {
    pub ts: Timestamp,
    pub lat: f64,
    pub lon: f64,
    /// In m/s.
    #[schema(required)]
    pub speed: Option<f64>,
}

impl From<Model> for TrackPoint {
    fn from(position: Model) -> Self {
        Self { ts: position.ts.into(), lat: position.lat, lon: position.lon, speed: position.speed }
    }
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
