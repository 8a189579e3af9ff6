//! The "customized upload" form of Ecowitt weather stations, converted to metric units.

use std::collections::HashMap;

use url::form_urlencoded;

use super::{parse_date_time, parse_number};
use crate::iot::ingest::result::RejectionCode;
use crate::iot::ingest::validation::{DecodedReading, RawReading};
use crate::iot::units::convert_value;

const MISSING_VALUE: f64 = -9999.0;
const MAX_CHANNEL: u8 = 16;

/// Field names in order of preference, their unit, and the resulting metric and unit.
const STATION_FIELDS: &[(&[&str], &str, &str, &str)] = &[
    (&["tempf"], "°F", "air_temperature", "°C"),
    (&["humidity"], "%", "air_humidity", "%"),
    (&["windspeedmph"], "mph", "wind_speed", "m/s"),
    (&["windgustmph"], "mph", "wind_gust", "m/s"),
    (&["winddir"], "°", "wind_direction", "°"),
    (&["dailyrainin", "drain_piezo"], "in", "daily_rainfall", "mm"),
    (&["rainratein", "rrain_piezo"], "in/h", "rain_rate", "mm/h"),
    (&["baromrelin", "baromabsin"], "inHg", "air_pressure", "hPa"),
    (&["solarradiation"], "W/m²", "solar_radiation", "W/m²"),
];

/// As `STATION_FIELDS`, with the prefix of a field name that ends in a channel number.
const CHANNEL_FIELDS: &[(&str, &str, &str, &str)] = &[
    ("soilmoisture", "%", "soil_moisture", "%"),
    ("tf_ch", "°F", "soil_temperature", "°C"),
    ("leafwetness_ch", "%", "leaf_wetness", "%"),
];

pub fn decode_form(body: &[u8]) -> Vec<DecodedReading> {
    let form: HashMap<_, _> = form_urlencoded::parse(body).collect();
    let ts = match form.get("dateutc").map(AsRef::as_ref) {
        None | Some("now") => None,
        Some(text) => match parse_date_time(text) {
            Some(milliseconds) => Some(milliseconds),
            None => return vec![Err(RejectionCode::InvalidTimestamp)],
        },
    };
    let decode_field = |field: &str, source_unit: &str, metric: &str, unit: &str| {
        let value = parse_number(form.get(field)?).filter(|value| *value != MISSING_VALUE)?;
        let value = round_to_resolution(convert_value(value, source_unit, unit)?, unit);
        Some(Ok(RawReading::new(metric, value, unit, ts)))
    };

    let mut readings = Vec::new();
    for (fields, source_unit, metric, unit) in STATION_FIELDS {
        readings
            .extend(fields.iter().find_map(|field| decode_field(field, source_unit, metric, unit)));
    }
    for (prefix, source_unit, metric, unit) in CHANNEL_FIELDS {
        for channel in 1..=MAX_CHANNEL {
            let metric =
                if channel == 1 { metric.to_string() } else { format!("{metric}_{channel}") };
            readings.extend(decode_field(
                &format!("{prefix}{channel}"),
                source_unit,
                &metric,
                unit,
            ));
        }
    }
    readings
}

/// Drops the digits that the conversion adds beyond the sensor's resolution.
fn round_to_resolution(value: f64, unit: &str) -> f64 {
    let steps_per_unit = if unit == "hPa" { 10.0 } else { 100.0 };
    (value * steps_per_unit).round() / steps_per_unit
}
