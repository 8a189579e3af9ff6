use chrono::{Datelike, NaiveDate};
use rust_i18n::t;

use super::risk::RiskReason;

/// Returns one sentence in `locale` that explains a risk.
pub fn describe_risk(reason: RiskReason, locale: &str) -> String {
    let format_date = |date: NaiveDate| {
        let month_names = t!("risk.month_names", locale = locale);
        let month_name = month_names.split(' ').nth(date.month0() as usize).unwrap_or_default();
        format!("{} {month_name}", date.day())
    };
    let format_temperature = |value: f64| {
        format!("{value:.1}")
            .replace('.', &t!("risk.decimal_separator", locale = locale))
            .replace('-', "−")
    };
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
