//! Values at and beyond the limits of each type.

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use rand::distr::{Alphanumeric, SampleString};
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use serde_json::{Value, json};
use uuid::Uuid;

const LAST_MILLISECOND: i64 = 253_402_300_799_999;
const SPECIAL_TEXT: &str = "%_\\'\"<b>%{x}$1\u{202e}İß🍇\r\n";

fn list_dates() -> Value {
    json!(["-262143-01-01", "0000-01-01", "+262142-12-31", "1900-01-01", "2200-12-31"])
}

/// Returns the limits of the type of `schema`, or of `example` when the schema names none,
/// and one random value of any type.
pub fn list_values(schema: &Value, example: &Value, random: &mut StdRng) -> Vec<Value> {
    let limits = match (get_type_name(schema, example), schema["format"].as_str()) {
        _ if schema["enum"].is_array() => schema["enum"].clone(),
        (_, Some("date")) => list_dates(),
        (_, Some("uuid")) => json!([Uuid::nil()]),
        ("boolean", _) => json!([true, false]),
        ("integer", _) => json!([i64::MIN, i64::MAX, LAST_MILLISECOND, i32::MAX, -1, 0]),
        ("number", _) => json!([f64::MIN, f64::MAX, 0.0, 5e-324]),
        ("array", _) => json!([[], [example[0], example[0]], vec![&example[0]; 1100]]),
        ("object", _) => json!([{}]),
        // Random text does not compress, so it exceeds the size limit of an index entry.
        _ => json!(["a\0b", Alphanumeric.sample_string(random, 9000), "", SPECIAL_TEXT]),
    };
    let nested = (0..100).fold(json!(1), |inner, _| json!([inner]));
    let others = json!([null, nested, {"a": 1}, u64::MAX, LAST_MILLISECOND, "NaN", "1900-01-01"]);
    let other = others.as_array().unwrap().choose(random);
    other.into_iter().chain(limits.as_array().unwrap()).cloned().collect()
}

fn get_type_name<'a>(schema: &'a Value, example: &Value) -> &'a str {
    schema["type"].as_str().or(schema["type"][0].as_str()).unwrap_or(match example {
        Value::Number(number) if number.is_f64() => "number",
        Value::Number(_) => "integer",
        Value::Array(_) => "array",
        Value::Object(_) => "object",
        _ => "string",
    })
}

/// Returns cursors that do not decode, and cursors that decode to an extreme position.
pub fn list_cursors() -> Vec<Value> {
    let id = Uuid::nil();
    let positions = [
        json!(["\0", id]),
        json!(["-262143-01-01", id]),
        json!(["-262143-01-01T00:00:00", id]),
        json!([LAST_MILLISECOND, id]),
        json!([i32::MIN, id]),
        json!([LAST_MILLISECOND, i64::MAX]),
        json!(LAST_MILLISECOND),
    ];
    let cursors = positions.map(|position| json!(URL_SAFE_NO_PAD.encode(position.to_string())));
    cursors.into_iter().chain([json!("!")]).collect()
}
