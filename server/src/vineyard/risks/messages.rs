use chrono::{Datelike, NaiveDate};
use rust_i18n::t;

use super::risk::RiskReason;
use crate::locale::{get_month_name, localize_number};

/// Returns one sentence in `locale` that explains a risk.
pub fn describe_risk(reason: RiskReason, locale: &str) -> String {
    let format_date = |date: NaiveDate| format!("{} {}", date.day(), get_month_name(date, locale));
    let format_temperature =
        |value: f64| localize_number(&format!("{value:.1}"), locale).replace('-', "−");
    let message = match reason {
        RiskReason::NoWeather => t!("risk.no_weather", locale = locale),
        RiskReason::NoStage => t!("risk.no_stage", locale = locale),
        RiskReason::NotSusceptible => t!("risk.not_susceptible", locale = locale),
        RiskReason::NoFrost { date, t_min } => t!(
            "risk.no_frost",
            locale = locale,
            date = format_date(date),
            t_min = format_temperature(t_min)
        ),
        RiskReason::FrostForecast { date, t_min, damage_temperature } => t!(
            "risk.frost_forecast",
            locale = locale,
            date = format_date(date),
            t_min = format_temperature(t_min),
            damage_temperature = format_temperature(damage_temperature)
        ),
        RiskReason::NoInfection => t!("risk.no_infection", locale = locale),
        RiskReason::InfectionForecast { date, rain_mm } => t!(
            "risk.infection_forecast",
            locale = locale,
            date = format_date(date),
            rain_mm = rain_mm.round()
        ),
        RiskReason::Incubating { date, rain_mm, symptom_date } => t!(
            if symptom_date.is_some() { "risk.symptoms_due" } else { "risk.incubating" },
            locale = locale,
            date = format_date(date),
            rain_mm = rain_mm.round(),
            symptom_date = symptom_date.map(format_date).unwrap_or_default()
        ),
        RiskReason::PressureIndex { index } => {
            t!("risk.pressure_index", locale = locale, index = index)
        }
    };
    message.into()
}
