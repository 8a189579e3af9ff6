//! Forecasts of growth stages and harvest. `docs/agronomy.md` has the models and their sources.

mod budburst;
mod handlers;
mod harvest;
pub mod history;
mod picking_dates;
pub mod stages;
mod thermal;
mod varieties;

use chrono::NaiveDate;
pub use handlers::build_routes;
use serde::Serialize;
use utoipa::ToSchema;

use super::season::add_days;

pub const BUDBURST: i16 = 9;
pub const FLOWERING: i16 = 65;
pub const VERAISON: i16 = 81;
pub const HARVEST: i16 = 89;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ForecastBasis {
    /// The date is this season's observation.
    Observed,
    /// A later stage was recorded and this one was not. There is no date.
    Passed,
    /// A temperature sum calibrated on the plot's earlier seasons.
    PlotHistory,
    /// The mean date of the plot's earlier seasons.
    MeanDate,
    /// Published values for the variety.
    Variety,
    /// The plot has no earlier record of the stage and the variety no published value. No date.
    NoModel,
    /// Too much weather is missing. No date.
    NoWeather,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StageForecast {
    pub bbch: i16,
    #[schema(required)]
    pub date: Option<NaiveDate>,
    /// With `latestDate`, the nominal 80% range.
    #[schema(required)]
    pub earliest_date: Option<NaiveDate>,
    #[schema(required)]
    pub latest_date: Option<NaiveDate>,
    pub basis: ForecastBasis,
    /// The number of the plot's earlier seasons that the date rests on.
    pub season_count: usize,
}

impl StageForecast {
    fn without_date(bbch: i16, basis: ForecastBasis) -> Self {
        Self { bbch, date: None, earliest_date: None, latest_date: None, basis, season_count: 0 }
    }

    fn with_date(bbch: i16, basis: ForecastBasis, date: NaiveDate, margin_days: i64) -> Self {
        Self {
            date: Some(date),
            earliest_date: Some(add_days(date, -margin_days)),
            latest_date: Some(add_days(date, margin_days)),
            ..Self::without_date(bbch, basis)
        }
    }
}
