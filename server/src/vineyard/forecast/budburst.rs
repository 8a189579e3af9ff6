//! The chilling and forcing model of Morales-Castilla et al. (2020).

use chrono::NaiveDate;

use super::thermal::ThermalTime;
use crate::vineyard::season::add_days;

const CHILLING_LOW: f64 = -6.70;
const CHILLING_OPTIMUM: f64 = 7.94;
const CHILLING_HIGH: f64 = 40.58;
const FORCING_OPTIMUM: f64 = 26.1;
const FORCING_MAXIMUM: f64 = 40.0;

#[derive(Clone, Copy)]
pub struct BudburstSums {
    pub chilling: f64,
    pub forcing: f64,
}

pub fn predict_budburst(thermal_time: &ThermalTime, sums: BudburstSums) -> Option<NaiveDate> {
    let start = thermal_time.vintage.get_chilling_start();
    let dormancy_end = thermal_time.find_date(start, sums.chilling, get_chilling_rate)?;
    thermal_time.find_date(add_days(dormancy_end, 1), sums.forcing, get_forcing_rate)
}

fn get_chilling_rate(temperature: f64) -> f64 {
    let cold_span = CHILLING_OPTIMUM - CHILLING_LOW;
    let warm_span = CHILLING_HIGH - CHILLING_OPTIMUM;
    if temperature < CHILLING_LOW {
        1.0 / (1.0 + (-4.0 * (temperature - CHILLING_LOW) / cold_span).exp())
    } else if temperature < CHILLING_OPTIMUM {
        1.0 - 0.5 * ((temperature - CHILLING_OPTIMUM) / cold_span).powi(2)
    } else if temperature < CHILLING_HIGH {
        1.0 - 0.585 * ((temperature - CHILLING_OPTIMUM) / warm_span).powi(2)
    } else {
        0.0
    }
}

fn get_forcing_rate(temperature: f64) -> f64 {
    if !(0.0..=FORCING_MAXIMUM).contains(&temperature) {
        return 0.0;
    }
    let exponent = 2_f64.ln() / (FORCING_MAXIMUM / FORCING_OPTIMUM).ln();
    let ratio = (temperature / FORCING_OPTIMUM).powf(exponent);
    2.0 * ratio - ratio * ratio
}
