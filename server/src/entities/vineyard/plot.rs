use chrono::NaiveDate;
use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "plots")]
#[serde(rename_all = "camelCase")]
#[schema(as = PlotFields)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub company_id: Uuid,
    pub name: String,
    pub variety: String,
    pub area_ha: f64,
    pub lat: f64,
    pub lon: f64,
    #[schema(required)]
    pub geometry: Option<PlotGeometry>,
    /// The geodesic area of `geometry`. It differs from `areaHa` when that was typed.
    #[schema(required)]
    pub outline_area_ha: Option<f64>,
    /// A season lasts one year and starts on each anniversary of this date.
    pub season_start: NaiveDate,
    pub archived: bool,
    pub created_at: Timestamp,
}

/// A GeoJSON MultiPolygon: a list of parts, each an outer ring followed by its holes.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
pub struct PlotGeometry {
    pub r#type: PlotGeometryType,
    pub coordinates: Vec<Vec<Vec<LonLat>>>,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub enum PlotGeometryType {
    MultiPolygon,
}

/// `[lon, lat]` in WGS 84 degrees.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "Vec<f64>")]
pub struct LonLat(pub (f64, f64));

impl TryFrom<Vec<f64>> for LonLat {
    type Error = &'static str;

    /// Drops the altitude that GeoJSON allows as a third number.
    fn try_from(numbers: Vec<f64>) -> Result<Self, Self::Error> {
        match numbers[..] {
            [lon, lat] | [lon, lat, _] => Ok(Self((lon, lat))),
            _ => Err("expected [lon, lat]"),
        }
    }
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
