use chrono::NaiveDate;
use sea_orm::entity::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use crate::time::Timestamp;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel, Serialize, ToSchema)]
#[sea_orm(table_name = "weather_days")]
#[serde(rename_all = "camelCase")]
#[schema(as = WeatherDay)]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub plot_id: Uuid,
    /// A calendar day in the plot's time zone.
    #[sea_orm(primary_key, auto_increment = false)]
    pub date: NaiveDate,
    pub t_max: f64,
    pub t_min: f64,
    #[schema(required)]
    pub precip_mm: Option<f64>,
    /// Mean relative humidity in percent.
    #[schema(required)]
    pub humidity: Option<f64>,
    /// FAO-56 reference evapotranspiration.
    #[schema(required)]
    pub et0_mm: Option<f64>,
    /// WMO weather interpretation code.
    #[schema(required)]
    pub weather_code: Option<i16>,
    /// The longest run of hours at temperatures that favour powdery mildew.
    #[serde(skip)]
    pub powdery_mildew_hours: Option<i16>,
    pub source: WeatherSource,
    pub fetched_at: Timestamp,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, ToSchema)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum WeatherSource {
    /// Fetched before the day ended.
    Forecast,
    /// The provider's gridded values, fetched after the day ended.
    Grid,
    /// Measured by a weather device that is linked to the plot.
    Device,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
