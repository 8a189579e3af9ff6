//! What the LoRaWAN network servers share: DevEUIs and the output of payload codecs.

use std::collections::HashSet;

use heck::ToSnakeCase;
use serde_json::Value;

use super::{convert_to_milliseconds, parse_number};
use crate::entities::iot::device::DeviceType;
use crate::entities::iot::series::SeriesKind;
use crate::iot::ingest::validation::RawReading;

/// Metric, unit and the other snake_case field names under which codecs report it, in order
/// of preference.
type FieldMapping = (&'static str, &'static str, &'static [&'static str]);

const BATTERY_FIELDS: &[FieldMapping] =
    &[("battery_voltage", "V", &["bat", "bat_v"]), ("battery_level", "%", &["battery"])];
const SOIL_FIELDS: &[FieldMapping] = &[
    ("soil_moisture", "%", &["water_soil", "moisture", "humidity"]),
    ("soil_temperature", "°C", &["temp_soil", "temperature"]),
    ("soil_conductivity", "µS/cm", &["conduct_soil", "electricity", "ec", "conductivity"]),
];
const WEATHER_FIELDS: &[FieldMapping] = &[
    ("air_temperature", "°C", &["temperature"]),
    ("air_humidity", "%", &["humidity"]),
    ("air_pressure", "hPa", &["pressure"]),
    ("wind_speed", "m/s", &[]),
    ("wind_direction", "°", &[]),
];
const EQUIPMENT_FIELDS: &[FieldMapping] = &[("temperature", "°C", &[])];
/// Milesight's codec decodes a failed temperature measurement as this value.
const MILESIGHT_FAILED_TEMPERATURE: f64 = -0.1;

pub struct Uplink {
    pub dev_eui: Option<String>,
    /// Unix milliseconds.
    pub ts: Option<i64>,
    /// Readings whose meaning the network server defines. They take precedence over `codec_output`.
    pub standard_readings: Vec<RawReading>,
    /// The object that the device's payload codec returned, or null.
    pub codec_output: Value,
}

/// Returns 16 uppercase hexadecimal digits. Spaces, colons and hyphens in `text` are ignored.
pub fn parse_dev_eui(text: &str) -> Option<String> {
    let digits = text.replace([' ', ':', '-'], "").to_ascii_uppercase();
    (digits.len() == 16 && digits.bytes().all(|byte| byte.is_ascii_hexdigit())).then_some(digits)
}

impl Uplink {
    pub fn list_readings(self, device_type: DeviceType) -> Vec<RawReading> {
        let mut readings = decode_fields(&self.codec_output, device_type, self.ts);
        let standard_metrics: HashSet<_> =
            self.standard_readings.iter().map(|reading| &reading.metric).collect();
        readings.retain(|reading| !standard_metrics.contains(&reading.metric));
        readings.extend(self.standard_readings);
        // Milesight devices resend the measurements that the network missed.
        for entry in self.codec_output["history"].as_array().into_iter().flatten() {
            if let Some(seconds) = entry["timestamp"].as_f64() {
                readings.extend(decode_fields(
                    entry,
                    device_type,
                    Some(convert_to_milliseconds(seconds)),
                ));
            }
        }
        readings
    }
}

fn find_mapping(device_type: DeviceType, field: &str) -> Option<&'static FieldMapping> {
    let mappings = match device_type {
        DeviceType::Soil => SOIL_FIELDS,
        DeviceType::Weather => WEATHER_FIELDS,
        DeviceType::Tank | DeviceType::Machine | DeviceType::Tracker => EQUIPMENT_FIELDS,
    };
    mappings
        .iter()
        .chain(BATTERY_FIELDS)
        .find(|(metric, _, aliases)| *metric == field || aliases.contains(&field))
}

/// Returns whether `fields` has a name that `mapping` prefers to `field`. Beside `soil_moisture`,
/// for example, `humidity` is that of the air.
fn has_preferred_field(mapping: &FieldMapping, field: &str, fields: &HashSet<String>) -> bool {
    let &(metric, _, aliases) = mapping;
    let names = std::iter::once(metric).chain(aliases.iter().copied());
    names.take_while(|name| *name != field).any(|name| fields.contains(name))
}

fn decode_fields(object: &Value, device_type: DeviceType, ts: Option<i64>) -> Vec<RawReading> {
    let has_probe_error = ["moisture_error", "electricity_error", "temperature_error"]
        .iter()
        .any(|field| !object[field].is_null());
    let fields: HashSet<String> =
        object.as_object().into_iter().flatten().map(|(name, _)| name.to_snake_case()).collect();
    let mut readings = Vec::new();
    for (name, json) in object.as_object().into_iter().flatten() {
        let Some((value, stated_unit)) = parse_measurement(json) else { continue };
        let field = name.to_snake_case();
        let (metric, default_unit) = match find_mapping(device_type, &field) {
            Some(mapping) if has_preferred_field(mapping, &field, &fields) => continue,
            Some((metric, unit, _)) => (*metric, *unit),
            // The other fields of soil probes are flags and inputs with nothing connected.
            None if device_type == DeviceType::Soil || field == "timestamp" => continue,
            None => (field.as_str(), ""),
        };
        if has_probe_error && field == "temperature" && value == MILESIGHT_FAILED_TEMPERATURE {
            continue;
        }
        let unit = if stated_unit.is_empty() { default_unit } else { stated_unit };
        let kind = json.is_boolean().then_some(SeriesKind::State);
        readings.push(RawReading { kind, ..RawReading::new(metric, value, unit, ts) });
    }
    readings
}

/// Returns the value and unit of a number, a boolean, or text such as `"31.50 %"`.
fn parse_measurement(json: &Value) -> Option<(f64, &str)> {
    match json {
        Value::Bool(is_running) => Some((f64::from(*is_running), "")),
        Value::String(text) => {
            let text = text.trim();
            let unit_index = text.find([' ', '%', '°', '℃']).unwrap_or(text.len());
            let (number, unit) = text.split_at(unit_index);
            Some((parse_number(number)?, unit.trim()))
        }
        other => Some((other.as_f64()?, "")),
    }
}
