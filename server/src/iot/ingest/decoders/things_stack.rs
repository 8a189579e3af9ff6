//! Webhooks of The Things Stack v3.

use serde_json::Value;

use super::lorawan::{Uplink, parse_dev_eui};
use super::parse_date_time;
use crate::iot::ingest::validation::RawReading;
use crate::iot::units::convert_value;

/// JSON pointer into a normalized measurement, its unit, and the resulting metric and unit.
const NORMALIZED_FIELDS: &[(&str, &str, &str, &str)] = &[
    ("/soil/moisture", "%", "soil_moisture", "%"),
    ("/soil/temperature", "°C", "soil_temperature", "°C"),
    ("/soil/ec", "dS/m", "soil_conductivity", "µS/cm"),
    ("/air/temperature", "°C", "air_temperature", "°C"),
    ("/air/relativeHumidity", "%", "air_humidity", "%"),
    ("/air/pressure", "hPa", "air_pressure", "hPa"),
    ("/wind/speed", "m/s", "wind_speed", "m/s"),
    ("/wind/direction", "°", "wind_direction", "°"),
    ("/battery", "V", "battery_voltage", "V"),
];

/// Returns `None` for a message type that is not an uplink.
pub fn decode_event(event: &Value) -> Option<Uplink> {
    let message = event.get("uplink_message").or(event.get("uplink_normalized"))?;
    let ts =
        message["received_at"].as_str().or(event["received_at"].as_str()).and_then(parse_date_time);
    let measurements = match &message["normalized_payload"] {
        Value::Array(measurements) => measurements.as_slice(),
        measurement => std::slice::from_ref(measurement),
    };
    Some(Uplink {
        dev_eui: event["end_device_ids"]["dev_eui"].as_str().and_then(parse_dev_eui),
        ts,
        standard_readings: measurements
            .iter()
            .flat_map(|measurement| decode_measurement(measurement, ts))
            .collect(),
        codec_output: message["decoded_payload"].clone(),
    })
}

fn decode_measurement(
    measurement: &Value,
    uplink_ts: Option<i64>,
) -> impl Iterator<Item = RawReading> {
    let ts = measurement["time"].as_str().and_then(parse_date_time).or(uplink_ts);
    NORMALIZED_FIELDS.iter().filter_map(move |(pointer, source_unit, metric, unit)| {
        let value = convert_value(measurement.pointer(pointer)?.as_f64()?, source_unit, unit)?;
        Some(RawReading::new(metric, value, unit, ts))
    })
}
