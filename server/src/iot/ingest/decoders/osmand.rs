//! The OsmAnd tracker protocol, as OsmAnd and Traccar Client send it.

use std::collections::HashMap;

use serde_json::Value;
use url::form_urlencoded;

use super::{convert_to_milliseconds, parse_date_time, parse_json, parse_number};
use crate::entities::iot::device::SpeedUnit;
use crate::http::ApiResult;
use crate::iot::ingest::validation::{DecodedReading, RawReading, validate_timestamp};
use crate::iot::units::{convert_value, remove_rounding_error};
use crate::time::Timestamp;
use crate::transport::NewPosition;

/// A smaller numeric timestamp is in seconds.
const MIN_TIMESTAMP_IN_MILLISECONDS: f64 = 1e11;

pub struct TrackerMessage {
    pub token: Option<String>,
    timestamp: Option<String>,
    /// Latitude and longitude. A heartbeat has none.
    coordinates: Option<(f64, f64)>,
    speed: Option<f64>,
    /// `None` when the encoding does not define the unit.
    speed_unit: Option<SpeedUnit>,
    accuracy: Option<f64>,
    battery_percent: Option<f64>,
}

pub struct TrackerReport {
    pub readings: Vec<DecodedReading>,
    pub position: Option<NewPosition>,
}

impl TrackerMessage {
    pub fn from_form(query: &[u8], body: &[u8]) -> Self {
        let form: HashMap<_, _> =
            form_urlencoded::parse(query).chain(form_urlencoded::parse(body)).collect();
        let get_text =
            |name| form.get(name).filter(|text| !text.is_empty()).map(ToString::to_string);
        let get_number = |name| parse_number(form.get(name)?);
        let location = form.get("location").and_then(|text| {
            let (lat, lon) = text.split_once(',')?;
            parse_number(lat).zip(parse_number(lon))
        });
        Self {
            token: get_text("id").or(get_text("deviceid")),
            timestamp: get_text("timestamp"),
            coordinates: get_number("lat").zip(get_number("lon")).or(location),
            speed: get_number("speed"),
            speed_unit: None,
            accuracy: get_number("accuracy"),
            battery_percent: get_number("batt"),
        }
    }

    pub fn from_json(body: &[u8]) -> ApiResult<Self> {
        let message: Value = parse_json(body)?;
        let location = &message["location"];
        let get_number = |name: &str| location["coords"][name].as_f64();
        let battery_ratio = location["battery"]["level"].as_f64();
        Ok(Self {
            token: message["device_id"].as_str().map(str::to_owned),
            timestamp: location["timestamp"].as_str().map(str::to_owned),
            coordinates: get_number("latitude").zip(get_number("longitude")),
            speed: get_number("speed"),
            speed_unit: Some(SpeedUnit::MetresPerSecond),
            accuracy: get_number("accuracy"),
            battery_percent: battery_ratio.map(|ratio| remove_rounding_error(ratio * 100.0)),
        })
    }

    /// Returns `None` when the timestamp cannot be parsed.
    pub fn decode_report(
        &self,
        device_speed_unit: SpeedUnit,
        now: Timestamp,
    ) -> Option<TrackerReport> {
        let ts = match &self.timestamp {
            Some(text) => Some(parse_timestamp(text)?),
            None => None,
        };
        let speed_unit = match self.speed_unit.unwrap_or(device_speed_unit) {
            SpeedUnit::Knots => "kn",
            SpeedUnit::MetresPerSecond => "m/s",
            SpeedUnit::KilometresPerHour => "km/h",
        };
        let speed =
            discard_unknown(self.speed).and_then(|speed| convert_value(speed, speed_unit, "m/s"));
        let readings = [
            ("speed", speed, "m/s"),
            ("battery_level", discard_unknown(self.battery_percent), "%"),
        ]
        .into_iter()
        .filter_map(|(metric, value, unit)| Some(Ok(RawReading::new(metric, value?, unit, ts))));

        let position_ts = validate_timestamp(ts.unwrap_or(now.into()), now).ok();
        let accuracy = discard_unknown(self.accuracy);
        let position = self.coordinates.zip(position_ts).map(|((lat, lon), ts)| NewPosition {
            ts,
            lat,
            lon,
            speed,
            accuracy,
        });
        Some(TrackerReport { readings: readings.collect(), position })
    }
}

/// Trackers send a negative number for a value that they do not know.
fn discard_unknown(value: Option<f64>) -> Option<f64> {
    value.filter(|value| *value >= 0.0)
}

fn parse_timestamp(text: &str) -> Option<i64> {
    match parse_number(text) {
        Some(seconds) if seconds < MIN_TIMESTAMP_IN_MILLISECONDS => {
            Some(convert_to_milliseconds(seconds))
        }
        Some(milliseconds) => Some(milliseconds as i64),
        None => parse_date_time(text),
    }
}
