//! Types and helpers for request fields.

use std::ops::Deref;

use chrono::{Datelike, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::{ValidateEmail, ValidateLength, ValidationError};

use super::{ApiError, ApiResult};

/// Text whose leading and trailing whitespace is removed.
#[derive(Clone, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(as = TrimmedText)]
pub struct Text(String);

impl TryFrom<String> for Text {
    type Error = &'static str;

    fn try_from(value: String) -> Result<Self, Self::Error> {
        if value.contains('\0') {
            return Err("text contains a NUL character");
        }
        Ok(Self(value.trim().to_owned()))
    }
}

impl From<Text> for String {
    fn from(text: Text) -> Self {
        text.0
    }
}

impl Deref for Text {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}

impl ValidateLength<u64> for Text {
    fn length(&self) -> Option<u64> {
        self.0.length()
    }
}

/// An e-mail address; trimmed and compared without case.
#[derive(Clone, Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct EmailAddress(String);

impl TryFrom<String> for EmailAddress {
    type Error = &'static str;

    fn try_from(value: String) -> Result<Self, Self::Error> {
        let address = value.trim().to_lowercase();
        if address.validate_email() && address.parse::<lettre::Address>().is_ok() {
            Ok(Self(address))
        } else {
            Err("expected an e-mail address")
        }
    }
}

impl From<EmailAddress> for String {
    fn from(address: EmailAddress) -> Self {
        address.0
    }
}

/// Stores empty optional text as `NULL`.
pub fn convert_optional_text(text: Option<Text>) -> Option<String> {
    text.map(String::from).filter(|value| !value.is_empty())
}

/// Applies one `PATCH` field; `None` means that the field was absent.
pub fn apply_change<T>(target: &mut T, change: Option<impl Into<T>>) {
    if let Some(value) = change {
        *target = value.into();
    }
}

/// Applies one optional text field of a `PATCH`; `null` and empty text clear it.
pub fn apply_text_change(target: &mut Option<String>, change: Option<Option<Text>>) {
    apply_change(target, change.map(convert_optional_text));
}

/// Refuses a `PATCH` of a status that changes only through `action_routes`.
pub fn require_unchanged_status<T: PartialEq>(
    requested: Option<T>,
    current: T,
    action_routes: &str,
) -> ApiResult<()> {
    if requested.is_some_and(|status| status != current) {
        let detail = format!("status changes only through the record's {action_routes}");
        return Err(ApiError::conflict("status_not_editable", detail));
    }
    Ok(())
}

pub fn validate_date(date: &NaiveDate) -> Result<(), ValidationError> {
    if (1900..=2200).contains(&date.year()) { Ok(()) } else { Err(ValidationError::new("range")) }
}

pub fn validate_optional_email(email: &Text) -> Result<(), ValidationError> {
    if email.is_empty() || email.to_string().validate_email() {
        Ok(())
    } else {
        Err(ValidationError::new("email"))
    }
}
