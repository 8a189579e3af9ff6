use serde::{Deserialize, Serialize};
use serde_with::rust::{double_option, unwrap_or_skip};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::entities::iot::device::{DeviceType, Model as Device, SpeedUnit, Threshold, Thresholds};
use crate::http::{
    ApiError, ApiResult, Text, apply_change, apply_text_change, convert_optional_text,
};
use crate::iot::ingest::parse_dev_eui;
use crate::iot::metrics::{MAX_METRIC_LENGTH, MAX_METRICS_PER_DEVICE, is_same_metric};
use crate::iot::units::{MAX_UNIT_LENGTH, normalize_unit};
use crate::secrets::hash_secret;
use crate::time::Timestamp;

const DEFAULT_OFFLINE_TIMEOUT_MINUTES: i32 = 15;
const MAX_OFFLINE_TIMEOUT_MINUTES: i32 = 7 * 24 * 60;

/// Needs `min`, `max` or both.
#[derive(Serialize, Deserialize, Validate, ToSchema)]
pub struct NewThreshold {
    #[validate(length(min = 1, max = MAX_METRIC_LENGTH))]
    metric: Text,
    min: Option<f64>,
    max: Option<f64>,
    /// The unit of `min` and `max`; the unit of the series when absent.
    #[validate(length(max = MAX_UNIT_LENGTH))]
    unit: Option<Text>,
}

fn convert_thresholds(inputs: Vec<NewThreshold>) -> ApiResult<Thresholds> {
    let mut thresholds: Vec<Threshold> = Vec::new();
    for (index, NewThreshold { metric, min, max, unit }) in inputs.into_iter().enumerate() {
        let build_error =
            |field, code| ApiError::invalid_field(&format!("thresholds[{index}].{field}"), code);
        match (min, max) {
            (None, None) => return Err(build_error("max", "limit_required")),
            (Some(min), Some(max)) if min > max => return Err(build_error("max", "max_below_min")),
            _ => {}
        }
        if thresholds.iter().any(|threshold| is_same_metric(&threshold.metric, &metric)) {
            return Err(build_error("metric", "duplicate_metric"));
        }
        let unit = convert_optional_text(unit).map(|unit| normalize_unit(&unit).to_owned());
        thresholds.push(Threshold { metric: metric.into(), min, max, unit });
    }
    Ok(Thresholds(thresholds))
}

fn convert_dev_eui(text: Option<Text>) -> ApiResult<Option<String>> {
    convert_optional_text(text)
        .map(|text| {
            parse_dev_eui(&text).ok_or_else(|| ApiError::invalid_field("devEui", "invalid"))
        })
        .transpose()
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewDevice {
    id: Option<Uuid>,
    #[validate(length(min = 1, max = 200))]
    name: Text,
    r#type: DeviceType,
    /// The id of a plot or of a vehicle.
    link_id: Option<Uuid>,
    #[validate(length(max = 80))]
    group_name: Option<Text>,
    #[validate(length(max = MAX_METRICS_PER_DEVICE), nested)]
    thresholds: Option<Vec<NewThreshold>>,
    /// 15 by default, at most 10,080.
    #[validate(range(min = 1, max = MAX_OFFLINE_TIMEOUT_MINUTES))]
    offline_timeout_minutes: Option<i32>,
    /// 16 hexadecimal digits; case, spaces, colons and hyphens are ignored.
    dev_eui: Option<Text>,
    /// `knots` by default.
    speed_unit: Option<SpeedUnit>,
}

impl NewDevice {
    /// Leaves `link_type` for the caller to resolve.
    pub fn into_device(self, company_id: Uuid, token: &str, now: Timestamp) -> ApiResult<Device> {
        Ok(Device {
            id: self.id.unwrap_or_else(Uuid::now_v7),
            company_id,
            name: self.name.into(),
            r#type: self.r#type,
            link_id: self.link_id,
            link_type: None,
            group_name: convert_optional_text(self.group_name),
            thresholds: convert_thresholds(self.thresholds.unwrap_or_default())?,
            offline_timeout_minutes: self
                .offline_timeout_minutes
                .unwrap_or(DEFAULT_OFFLINE_TIMEOUT_MINUTES),
            dev_eui: convert_dev_eui(self.dev_eui)?,
            speed_unit: self.speed_unit.unwrap_or(SpeedUnit::Knots),
            token_hash: hash_secret(token),
            token_issued_at: now,
            last_seen: None,
            offline_reported: false,
            archived: false,
            created_at: now,
        })
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = 200))]
    name: Option<Text>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    r#type: Option<DeviceType>,
    #[serde(default, with = "double_option")]
    link_id: Option<Option<Uuid>>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 80))]
    group_name: Option<Option<Text>>,
    /// Replaces all thresholds.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(max = MAX_METRICS_PER_DEVICE), nested)]
    thresholds: Option<Vec<NewThreshold>>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(range(min = 1, max = MAX_OFFLINE_TIMEOUT_MINUTES))]
    offline_timeout_minutes: Option<i32>,
    #[serde(default, with = "double_option")]
    dev_eui: Option<Option<Text>>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    speed_unit: Option<SpeedUnit>,
    /// `false` restores an archived device.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    archived: Option<bool>,
}

impl DeviceChanges {
    pub fn apply_to(self, mut device: Device) -> ApiResult<Device> {
        apply_change(&mut device.name, self.name);
        apply_change(&mut device.r#type, self.r#type);
        apply_change(&mut device.link_id, self.link_id);
        apply_text_change(&mut device.group_name, self.group_name);
        apply_change(&mut device.thresholds, self.thresholds.map(convert_thresholds).transpose()?);
        apply_change(&mut device.offline_timeout_minutes, self.offline_timeout_minutes);
        apply_change(&mut device.dev_eui, self.dev_eui.map(convert_dev_eui).transpose()?);
        apply_change(&mut device.speed_unit, self.speed_unit);
        apply_change(&mut device.archived, self.archived);
        Ok(device)
    }
}
