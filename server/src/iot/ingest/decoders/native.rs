//! Headland's own JSON format.

use serde::{Deserialize, Deserializer};
use serde_json::Value;
use serde_json::value::RawValue;
use utoipa::ToSchema;

use super::{check_reading_count, parse_json, parse_number};
use crate::entities::iot::series::SeriesKind;
use crate::http::ApiResult;
use crate::iot::ingest::result::RejectionCode;
use crate::iot::ingest::validation::{DecodedReading, RawReading};

/// Fields are loosely typed, so that a wrong type is reported with the code of its field.
#[derive(Deserialize, ToSchema)]
pub struct NewReading {
    #[serde(default)]
    #[schema(value_type = String, required)]
    metric: Value,
    /// A finite number. A numeric string is parsed; a boolean is a state of 1 or 0.
    #[serde(default, deserialize_with = "deserialize_overflow_as_null")]
    #[schema(value_type = f64, required)]
    value: Value,
    /// The unit of the series when absent.
    unit: Option<String>,
    /// Unix milliseconds; the time of receipt when absent.
    #[schema(value_type = Option<i64>)]
    ts: Option<Value>,
    /// The kind of the series, if this reading creates it.
    kind: Option<SeriesKind>,
}

#[derive(Deserialize, ToSchema)]
#[serde(untagged)]
#[expect(dead_code, reason = "describes the body in the OpenAPI document")]
pub enum IngestBody {
    Batch { readings: Vec<NewReading> },
    Single(NewReading),
}

/// Leaves the readings unparsed, so that a malformed one does not fail the others.
#[derive(Deserialize)]
struct Envelope<'a> {
    #[serde(borrow)]
    readings: Option<Vec<&'a RawValue>>,
}

/// `1e999` is valid JSON, but `Value` cannot hold it.
fn deserialize_overflow_as_null<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Value, D::Error> {
    Ok(serde_json::from_str(<&RawValue>::deserialize(deserializer)?.get()).unwrap_or_default())
}

pub fn decode_body(body: &[u8]) -> ApiResult<Vec<DecodedReading>> {
    let Some(readings) = parse_json::<Envelope>(body)?.readings else {
        return Ok(vec![decode_reading(parse_json(body)?)]);
    };
    check_reading_count(readings.len())?;
    Ok(readings.into_iter().map(decode_reading).collect())
}

fn decode_reading(json: &RawValue) -> DecodedReading {
    let reading: NewReading =
        serde_json::from_str(json.get()).map_err(|_| RejectionCode::InvalidReading)?;
    let Value::String(metric) = reading.metric else {
        return Err(RejectionCode::InvalidMetric);
    };
    let value = match &reading.value {
        Value::Bool(is_running) => Some(f64::from(*is_running)),
        Value::String(text) => parse_number(text),
        other => other.as_f64(),
    };
    let ts = reading.ts.map(|ts| ts.as_f64().ok_or(RejectionCode::InvalidTimestamp)).transpose()?;
    Ok(RawReading {
        metric,
        value: value.ok_or(RejectionCode::InvalidValue)?,
        unit: reading.unit.unwrap_or_default(),
        ts: ts.map(|milliseconds| milliseconds as i64),
        kind: reading.kind.or(reading.value.is_boolean().then_some(SeriesKind::State)),
    })
}
