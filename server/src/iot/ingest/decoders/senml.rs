//! SenML in JSON (RFC 8428).

use std::collections::{HashMap, HashSet};

use serde::Deserialize;
use serde::de::IgnoredAny;

use super::{check_reading_count, convert_to_milliseconds, parse_json};
use crate::entities::iot::series::SeriesKind;
use crate::http::{ApiError, ApiResult};
use crate::iot::ingest::result::RejectionCode;
use crate::iot::ingest::validation::{DecodedReading, RawReading};
use crate::iot::units::remove_rounding_error;
use crate::time::Timestamp;

const MAX_VERSION: u64 = 10;
/// Smaller times are relative to the time of receipt.
const MIN_ABSOLUTE_SECONDS: f64 = (1 << 28) as f64;
/// A base name or unit is copied into every later record, so its size multiplies.
const MAX_BASE_TEXT_BYTES: usize = 256;

#[derive(Deserialize)]
struct Record {
    bn: Option<String>,
    bt: Option<f64>,
    bu: Option<String>,
    bv: Option<f64>,
    bs: Option<f64>,
    bver: Option<u64>,
    #[serde(default)]
    n: String,
    #[serde(default)]
    t: f64,
    u: Option<String>,
    v: Option<f64>,
    vb: Option<bool>,
    s: Option<f64>,
    #[serde(flatten)]
    other_labels: HashMap<String, IgnoredAny>,
}

/// Base fields apply to their record and to later ones, until they are replaced.
#[derive(Default)]
struct BaseFields<'a> {
    name: &'a str,
    time: f64,
    unit: &'a str,
    value: f64,
    sum: f64,
}

pub fn decode_pack(body: &[u8], now: Timestamp) -> ApiResult<Vec<DecodedReading>> {
    check_reading_count(parse_json::<Vec<IgnoredAny>>(body)?.len())?;
    let records: Vec<Record> = parse_json(body)?;
    // The token identifies the device, so its prefix is dropped unless it tells sensors apart.
    let prefixes: HashSet<_> =
        records.iter().filter_map(|record| Some(split_base_name(record.bn.as_ref()?).0)).collect();

    let mut base = BaseFields::default();
    let mut readings = Vec::with_capacity(records.len());
    for (index, record) in records.iter().enumerate() {
        check_record(index, record)?;
        base = BaseFields {
            name: record.bn.as_deref().unwrap_or(base.name),
            time: record.bt.unwrap_or(base.time),
            unit: record.bu.as_deref().unwrap_or(base.unit),
            value: record.bv.unwrap_or(base.value),
            sum: record.bs.unwrap_or(base.sum),
        };
        let metric = build_metric(base.name, &record.n, prefixes.len() > 1);
        readings.push(decode_record(record, &base, metric, now));
    }
    Ok(readings)
}

/// Splits after the last colon: `urn:dev:mac:0024be:` and `tank-7:` are device prefixes.
fn split_base_name(base_name: &str) -> (&str, &str) {
    base_name.split_at(base_name.rfind(':').map_or(0, |index| index + 1))
}

fn build_metric(base_name: &str, name: &str, keeps_prefix: bool) -> String {
    let (prefix, remainder) = split_base_name(base_name);
    let metric = format!("{remainder}{name}");
    if keeps_prefix || metric.is_empty() { format!("{prefix}{metric}") } else { metric }
}

/// A newer version, or an unknown label that ends in `_`, invalidates the whole pack.
fn check_record(index: usize, record: &Record) -> ApiResult<()> {
    let build_error =
        |label: &str, code| ApiError::invalid_field(&format!("[{index}].{label}"), code);
    if record.bver.is_some_and(|version| version > MAX_VERSION) {
        return Err(build_error("bver", "unsupported_version"));
    }
    if let Some(label) = record.other_labels.keys().find(|label| label.ends_with('_')) {
        return Err(build_error(label, "unsupported_label"));
    }
    for (label, text) in [("bn", &record.bn), ("bu", &record.bu)] {
        if text.as_ref().is_some_and(|text| text.len() > MAX_BASE_TEXT_BYTES) {
            return Err(build_error(label, "length"));
        }
    }
    Ok(())
}

fn decode_record(
    record: &Record,
    base: &BaseFields,
    metric: String,
    now: Timestamp,
) -> DecodedReading {
    let unit = record.u.as_deref().unwrap_or(base.unit);
    let (value, unit, kind) = match (record.v, record.vb, record.s) {
        // In SenML both `%` and `/` are a ratio from 0 to 1.
        (Some(value), ..) if matches!(unit, "%" | "/") => {
            (remove_rounding_error((base.value + value) * 100.0), "%", None)
        }
        (Some(value), ..) => (base.value + value, unit, None),
        (_, Some(is_running), _) => (f64::from(is_running), "", Some(SeriesKind::State)),
        // A sum is the value integrated over seconds, so `unit` does not describe it.
        (.., Some(sum)) => {
            (base.sum + sum, if unit == "W" { "J" } else { "" }, Some(SeriesKind::Counter))
        }
        _ => return Err(RejectionCode::InvalidValue),
    };
    let seconds = base.time + record.t;
    let origin = if seconds < MIN_ABSOLUTE_SECONDS { i64::from(now) } else { 0 };
    let ts = (seconds != 0.0).then(|| origin.saturating_add(convert_to_milliseconds(seconds)));
    Ok(RawReading { metric, value, unit: unit.to_owned(), ts, kind })
}
