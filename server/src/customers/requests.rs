use serde::Deserialize;
use serde_with::rust::{double_option, unwrap_or_skip};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::entities::customer::Model as Customer;
use crate::http::{
    Text, apply_change, apply_text_change, convert_optional_text, validate_optional_email,
};
use crate::time::Timestamp;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewCustomer {
    pub id: Option<Uuid>,
    #[validate(length(min = 1, max = 200))]
    pub name: Text,
    #[validate(length(max = 40))]
    pub tax_id: Option<Text>,
    #[validate(custom(function = validate_optional_email))]
    pub email: Option<Text>,
    #[validate(length(max = 40))]
    pub phone: Option<Text>,
    #[validate(length(max = 500))]
    pub address: Option<Text>,
}

impl NewCustomer {
    pub fn into_customer(self, company_id: Uuid, now: Timestamp) -> Customer {
        Customer {
            id: self.id.unwrap_or_else(Uuid::now_v7),
            company_id,
            name: self.name.into(),
            tax_id: convert_optional_text(self.tax_id),
            email: convert_optional_text(self.email),
            phone: convert_optional_text(self.phone),
            address: convert_optional_text(self.address),
            deleted: false,
            created_at: now,
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CustomerChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = 200))]
    name: Option<Text>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 40))]
    tax_id: Option<Option<Text>>,
    #[serde(default, with = "double_option")]
    #[validate(custom(function = validate_optional_email))]
    email: Option<Option<Text>>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 40))]
    phone: Option<Option<Text>>,
    #[serde(default, with = "double_option")]
    #[validate(length(max = 500))]
    address: Option<Option<Text>>,
    /// `false` restores a deleted customer.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    deleted: Option<bool>,
}

impl CustomerChanges {
    pub fn apply_to(self, mut customer: Customer) -> Customer {
        apply_change(&mut customer.name, self.name);
        apply_text_change(&mut customer.tax_id, self.tax_id);
        apply_text_change(&mut customer.email, self.email);
        apply_text_change(&mut customer.phone, self.phone);
        apply_text_change(&mut customer.address, self.address);
        apply_change(&mut customer.deleted, self.deleted);
        customer
    }
}
