//! Metric names, and the metrics that each device type commonly reports.

use axum::Json;
use rust_i18n::t;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use crate::access::{Access, can};
use crate::entities::iot::device::DeviceType;
use crate::entities::iot::series::SeriesKind;
use crate::http::ApiRouter;

pub const MAX_METRIC_LENGTH: u64 = 64;
pub const MAX_METRICS_PER_DEVICE: u64 = 64;

/// Metric, unit, kind and the device types for which the metric is suggested.
const KNOWN_METRICS: &[(&str, &str, SeriesKind, &[DeviceType])] = {
    use DeviceType::*;
    use SeriesKind::*;
    &[
        ("soil_moisture", "%", Gauge, &[Soil]),
        ("soil_temperature", "°C", Gauge, &[Soil]),
        ("soil_conductivity", "µS/cm", Gauge, &[Soil]),
        ("air_temperature", "°C", Gauge, &[Weather]),
        ("air_humidity", "%", Gauge, &[Weather]),
        ("daily_rainfall", "mm", Counter, &[Weather]),
        ("rain_rate", "mm/h", Gauge, &[Weather]),
        ("wind_speed", "m/s", Gauge, &[Weather]),
        ("wind_gust", "m/s", Gauge, &[Weather]),
        ("wind_direction", "°", Gauge, &[Weather]),
        ("air_pressure", "hPa", Gauge, &[Weather]),
        ("solar_radiation", "W/m²", Gauge, &[Weather]),
        ("leaf_wetness", "%", Gauge, &[Weather]),
        ("temperature", "°C", Gauge, &[Tank, Machine, Tracker]),
        ("level", "%", Gauge, &[Tank]),
        ("pressure", "bar", Gauge, &[Tank, Machine]),
        ("flow_total", "L", Counter, &[Tank, Machine]),
        ("running", "", State, &[Machine]),
        ("piece_count", "", Counter, &[Machine]),
        ("power", "kW", Gauge, &[Machine]),
        ("energy", "kWh", Counter, &[Machine]),
        ("vibration", "mm/s", Gauge, &[Machine]),
        ("speed", "m/s", Gauge, &[Tracker]),
        ("battery_level", "%", Gauge, &[Soil, Weather, Tank, Tracker]),
        ("battery_voltage", "V", Gauge, &[Soil]),
    ]
};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_metric_suggestions))
}

/// The searched text of a row that has a `metric` and a `device_id`.
pub const METRIC_SEARCH_SQL: &str = "concat_ws(' ', normalize_text(metric),
    (SELECT search_text FROM devices WHERE devices.id = device_id))";

/// Ignores case and treats a space as an underscore, so `Soil moisture` is `soil_moisture`.
pub fn is_same_metric(left: &str, right: &str) -> bool {
    fn normalize_characters(metric: &str) -> impl Iterator<Item = char> {
        metric.chars().flat_map(char::to_lowercase).map(|character| match character {
            ' ' => '_',
            other => other,
        })
    }
    left == right || normalize_characters(left).eq(normalize_characters(right))
}

/// A diagnostic metric describes the device, not what it measures.
pub fn is_diagnostic_metric(metric: &str) -> bool {
    metric.to_lowercase().starts_with("battery")
}

/// Returns the index of `metric` in `KNOWN_METRICS`, which lists the more important ones first.
pub fn find_metric_index(metric: &str) -> Option<usize> {
    KNOWN_METRICS.iter().position(|(known, ..)| is_same_metric(known, metric))
}

pub fn get_default_kind(metric: &str) -> SeriesKind {
    find_metric_index(metric).map_or(SeriesKind::Gauge, |index| {
        let (_, _, kind, _) = KNOWN_METRICS[index];
        kind
    })
}

/// Returns the translated name of a known metric, and any other `metric` unchanged.
pub fn get_metric_label(metric: &str, locale: &str) -> String {
    find_metric_index(metric).map_or_else(
        || metric.to_owned(),
        |index| {
            let (known, ..) = KNOWN_METRICS[index];
            t!(format!("metric.{known}"), locale = locale).into()
        },
    )
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MetricSuggestion {
    metric: &'static str,
    /// The metric's name in the caller's language.
    label: String,
    unit: &'static str,
    kind: SeriesKind,
    device_types: Vec<DeviceType>,
}

#[derive(Serialize, ToSchema)]
struct MetricSuggestions {
    items: Vec<MetricSuggestion>,
}

/// Lists common metrics with their usual unit. The hardware decoders use the same names.
#[utoipa::path(get, path = "/devices/metrics", tag = "devices", responses((status = 200, body = MetricSuggestions)))]
async fn list_metric_suggestions(access: Access<can::ReadDevices>) -> Json<MetricSuggestions> {
    let items = KNOWN_METRICS.iter().map(|&(metric, unit, kind, device_types)| MetricSuggestion {
        metric,
        label: get_metric_label(metric, &access.user.locale),
        unit,
        kind,
        device_types: device_types.to_vec(),
    });
    Json(MetricSuggestions { items: items.collect() })
}
