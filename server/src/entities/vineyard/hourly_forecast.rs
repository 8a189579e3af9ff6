use chrono::NaiveDateTime;
use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "hourly_forecasts")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub plot_id: Uuid,
    pub hours: WeatherHours,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult)]
pub struct WeatherHours(pub Vec<WeatherHour>);

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub struct WeatherHour {
    /// Local time at the UTC offset of the reply.
    pub time: NaiveDateTime,
    pub temperature: Option<f64>,
    pub humidity: Option<f64>,
    /// The sum over the hour that ends at `time`.
    pub precip_mm: Option<f64>,
    pub wind_kmh: Option<f64>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
