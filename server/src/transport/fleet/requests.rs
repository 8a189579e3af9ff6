use chrono::NaiveDate;
use serde::Deserialize;
use serde_with::rust::{double_option, unwrap_or_skip};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::entities::transport::{driver, vehicle};
use crate::http::{Text, apply_change, apply_text_change, convert_optional_text, validate_date};
use crate::time::Timestamp;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewVehicle {
    pub id: Option<Uuid>,
    #[validate(length(min = 1, max = 20))]
    pub plate: Text,
    #[serde(default)]
    #[validate(length(max = 80))]
    pub kind: Text,
    #[serde(default)]
    #[validate(range(min = 0.0, max = 1_000_000.0))]
    pub capacity_kg: f64,
    #[validate(custom(function = validate_date))]
    pub inspection_expiry_date: Option<NaiveDate>,
    /// Defaults to `true`.
    pub active: Option<bool>,
}

impl NewVehicle {
    pub fn into_vehicle(self, company_id: Uuid, now: Timestamp) -> vehicle::Model {
        vehicle::Model {
            id: self.id.unwrap_or_else(Uuid::now_v7),
            company_id,
            plate: self.plate.into(),
            kind: self.kind.into(),
            capacity_kg: self.capacity_kg,
            inspection_expiry_date: self.inspection_expiry_date,
            active: self.active.unwrap_or(true),
            archived: false,
            created_at: now,
        }
    }
}

#[derive(Default, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VehicleChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = 20))]
    pub plate: Option<Text>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(max = 80))]
    pub kind: Option<Text>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(range(min = 0.0, max = 1_000_000.0))]
    pub capacity_kg: Option<f64>,
    #[serde(default, with = "double_option")]
    #[validate(custom(function = validate_date))]
    pub inspection_expiry_date: Option<Option<NaiveDate>>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    pub active: Option<bool>,
    /// `false` restores an archived vehicle.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    pub archived: Option<bool>,
}

impl VehicleChanges {
    pub fn apply_to(self, mut vehicle: vehicle::Model) -> vehicle::Model {
        apply_change(&mut vehicle.plate, self.plate);
        apply_change(&mut vehicle.kind, self.kind);
        apply_change(&mut vehicle.capacity_kg, self.capacity_kg);
        apply_change(&mut vehicle.inspection_expiry_date, self.inspection_expiry_date);
        apply_change(&mut vehicle.active, self.active);
        apply_change(&mut vehicle.archived, self.archived);
        vehicle
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewDriver {
    id: Option<Uuid>,
    /// An invited or active admin, manager or driver.
    membership_id: Uuid,
    #[validate(length(min = 1, max = 120))]
    name: Text,
    #[validate(length(max = 40))]
    phone: Option<Text>,
    #[serde(default)]
    #[validate(length(max = 40))]
    licence_no: Text,
    #[validate(custom(function = validate_date))]
    licence_expiry_date: Option<NaiveDate>,
    /// Defaults to `true`.
    active: Option<bool>,
}

impl NewDriver {
    pub fn into_driver(self, company_id: Uuid, now: Timestamp) -> driver::Model {
        driver::Model {
            id: self.id.unwrap_or_else(Uuid::now_v7),
            company_id,
            membership_id: self.membership_id,
            name: self.name.into(),
            phone: convert_optional_text(self.phone),
            licence_no: self.licence_no.into(),
            licence_expiry_date: self.licence_expiry_date,
            active: self.active.unwrap_or(true),
            archived: false,
            created_at: now,
        }
    }
}

#[derive(Default, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DriverChanges {
    /// The driver's trips move to the new membership.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    pub membership_id: Option<Uuid>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = 120))]
    pub name: Option<Text>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 40))]
    pub phone: Option<Option<Text>>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(max = 40))]
    pub licence_no: Option<Text>,
    #[serde(default, with = "double_option")]
    #[validate(custom(function = validate_date))]
    pub licence_expiry_date: Option<Option<NaiveDate>>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    pub active: Option<bool>,
    /// `false` restores an archived driver.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    pub archived: Option<bool>,
}

impl DriverChanges {
    pub fn apply_to(self, mut driver: driver::Model) -> driver::Model {
        apply_change(&mut driver.membership_id, self.membership_id);
        apply_change(&mut driver.name, self.name);
        apply_text_change(&mut driver.phone, self.phone);
        apply_change(&mut driver.licence_no, self.licence_no);
        apply_change(&mut driver.licence_expiry_date, self.licence_expiry_date);
        apply_change(&mut driver.active, self.active);
        apply_change(&mut driver.archived, self.archived);
        driver
    }
}
