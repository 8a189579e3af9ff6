//! Events of ChirpStack v4's HTTP integration, in its JSON encoding.

use serde_json::Value;

use super::lorawan::{Uplink, parse_dev_eui};
use super::parse_date_time;
use crate::iot::ingest::validation::RawReading;

/// Returns `None` for an `event_type` that carries no readings.
pub fn decode_event(event_type: &str, event: &Value) -> Option<Uplink> {
    let ts = event["time"].as_str().and_then(parse_date_time);
    let (standard_readings, codec_output) = match event_type {
        "up" => (Vec::new(), event["object"].clone()),
        "status" => (Vec::from_iter(decode_battery_level(event, ts)), Value::Null),
        _ => return None,
    };
    let dev_eui = event["deviceInfo"]["devEui"].as_str().and_then(parse_dev_eui);
    Some(Uplink { dev_eui, ts, standard_readings, codec_output })
}

fn decode_battery_level(event: &Value, ts: Option<i64>) -> Option<RawReading> {
    if event["batteryLevelUnavailable"] == true || event["externalPowerSource"] == true {
        return None;
    }
    Some(RawReading::new("battery_level", event["batteryLevel"].as_f64()?, "%", ts))
}
