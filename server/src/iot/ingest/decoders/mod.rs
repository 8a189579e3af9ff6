//! Pure functions that turn each wire format into `RawReading`s.

pub mod chirpstack;
pub mod ecowitt;
pub mod lorawan;
pub mod native;
pub mod osmand;
pub mod senml;
pub mod things_stack;

use axum::http::StatusCode;
use chrono::{DateTime, NaiveDateTime};
use serde::Deserialize;

use super::validation::MAX_READINGS_PER_REQUEST;
use crate::http::{ApiError, ApiResult};

pub fn check_reading_count(reading_count: usize) -> ApiResult<()> {
    if reading_count <= MAX_READINGS_PER_REQUEST {
        return Ok(());
    }
    Err(ApiError::new(
        StatusCode::PAYLOAD_TOO_LARGE,
        "too_many_readings",
        format!(
            "the request has {reading_count} readings; the limit is {MAX_READINGS_PER_REQUEST}"
        ),
    ))
}

/// Unlike `parse_valid_json`, lets `T` borrow from `body`.
fn parse_json<'a, T: Deserialize<'a>>(body: &'a [u8]) -> ApiResult<T> {
    serde_json::from_slice(body).map_err(|error| {
        if error.is_data() {
            ApiError::validation_failed(error.to_string())
        } else {
            ApiError::bad_request("malformed_json", error.to_string())
        }
    })
}

/// Parses RFC 3339, or `YYYY-MM-DD HH:MM:SS` in UTC, into Unix milliseconds.
fn parse_date_time(text: &str) -> Option<i64> {
    DateTime::parse_from_rfc3339(text)
        .map(|instant| instant.naive_utc())
        .or_else(|_| NaiveDateTime::parse_from_str(text, "%Y-%m-%d %H:%M:%S"))
        .map(|instant| instant.and_utc().timestamp_millis())
        .ok()
}

fn parse_number(text: &str) -> Option<f64> {
    text.trim().parse().ok().filter(|number: &f64| number.is_finite())
}

fn convert_to_milliseconds(seconds: f64) -> i64 {
    (seconds * 1000.0).round() as i64
}
