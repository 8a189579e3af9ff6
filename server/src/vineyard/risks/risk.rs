use chrono::NaiveDate;
use sea_orm::FromJsonQueryResult;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Advice from a model, not an observation.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
pub struct Risk {
    pub kind: RiskKind,
    pub level: RiskLevel,
    pub reason: RiskReason,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RiskKind {
    Frost,
    DownyMildew,
    PowderyMildew,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RiskLevel {
    /// The weather or the growth stage is not known.
    Unknown,
    Low,
    Moderate,
    High,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum RiskReason {
    NoWeather,
    NoStage,
    NotSusceptible,
    /// The coldest forecast day is not cold enough to do damage.
    #[serde(rename_all = "camelCase")]
    NoFrost {
        date: NaiveDate,
        t_min: f64,
    },
    #[serde(rename_all = "camelCase")]
    FrostForecast {
        date: NaiveDate,
        t_min: f64,
        damage_temperature: f64,
    },
    NoInfection,
    /// `rainMm` is the sum of `date` and the day before.
    #[serde(rename_all = "camelCase")]
    InfectionForecast {
        date: NaiveDate,
        rain_mm: f64,
    },
    #[serde(rename_all = "camelCase")]
    Incubating {
        date: NaiveDate,
        rain_mm: f64,
        /// Null when incubation ends after the weather forecast.
        #[schema(required)]
        symptom_date: Option<NaiveDate>,
    },
    /// The Gubler-Thomas index, from 0 to 100.
    PressureIndex {
        index: i32,
    },
}
