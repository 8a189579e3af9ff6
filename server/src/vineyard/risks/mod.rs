//! Frost and mildew risks. `docs/agronomy.md` has the models and their sources.

mod development;
mod downy_mildew;
mod frost;
mod messages;
pub mod powdery_mildew;
mod risk;
mod store;

use chrono::NaiveTime;
pub use messages::describe_risk;
pub use risk::{Risk, RiskKind, RiskLevel, RiskReason};
pub use store::{RiskGroup, list_current_risks, load_risks, save_assessment};

use self::development::Development;
use self::frost::FrostNight;
use super::forecast::stages::StageModel;
use super::weather::WeatherSeries;
use crate::entities::vineyard::phenology_record::Model as PhenologyRecord;
use crate::entities::vineyard::plot::Model as Plot;

/// The result of one model.
type Verdict = (RiskLevel, RiskReason);

const NO_WEATHER: Verdict = (RiskLevel::Unknown, RiskReason::NoWeather);
const NOT_SUSCEPTIBLE: Verdict = (RiskLevel::Low, RiskReason::NotSusceptible);
/// How many days after today a forecast can raise a risk.
const HORIZON_DAY_COUNT: i64 = 5;

pub struct Assessment {
    pub risks: [Risk; 3],
    frost_nights: Vec<FrostNight>,
}

pub fn assess_risks(
    plot: &Plot,
    records: &[PhenologyRecord],
    series: &WeatherSeries,
    local_time: NaiveTime,
) -> Assessment {
    let development =
        Development::new(&StageModel::new(plot, records, series, series.today), series);
    let nights = frost::get_coming_nights(series.today, local_time);
    let frost_nights = frost::list_frost_nights(series, &development, nights);
    let verdicts = [
        (RiskKind::Frost, frost::assess_frost(series, &development, nights)),
        (RiskKind::DownyMildew, downy_mildew::assess_downy_mildew(series, &development)),
        (RiskKind::PowderyMildew, powdery_mildew::assess_powdery_mildew(series, &development)),
    ];
    let has_weather = series.get_day(series.today).is_some();
    let risks = verdicts.map(|(kind, verdict)| {
        let is_raised = verdict.0 >= RiskLevel::Moderate;
        let (level, reason) = if has_weather || is_raised { verdict } else { NO_WEATHER };
        Risk { kind, level, reason }
    });
    Assessment { risks, frost_nights }
}
