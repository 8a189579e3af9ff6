//! Resolves a device or integration token in one query. Nothing is cached, so rotation, archiving
//! and disabling the module apply to the next request.

use sea_orm::FromQueryResult;
use uuid::Uuid;

use crate::database::TokenLookup;
use crate::entities::company::{Module, Modules};
use crate::entities::iot::device::{DeviceType, SpeedUnit};
use crate::http::{ApiError, ApiResult};
use crate::secrets::hash_secret;
use crate::state::AppState;

pub const DEVICE_TOKEN_SQL: &str = "
    SELECT companies.modules, devices.id, devices.company_id, devices.type AS device_type,
           devices.vehicle_id, devices.speed_unit
    FROM devices JOIN companies ON companies.id = devices.company_id
    WHERE devices.token_hash = lookup.token_hash AND NOT devices.archived";

/// The scope is the DevEUI.
pub const INTEGRATION_TOKEN_SQL: &str = "
    SELECT companies.modules, devices.id, devices.company_id, devices.type AS device_type,
           devices.vehicle_id, devices.speed_unit
    FROM integrations
    JOIN companies ON companies.id = integrations.company_id
    LEFT JOIN devices ON devices.company_id = companies.id AND devices.dev_eui = lookup.scope
                     AND NOT devices.archived
    WHERE integrations.token_hash = lookup.token_hash";

#[derive(FromQueryResult)]
pub struct AuthenticatedDevice {
    pub id: Uuid,
    pub company_id: Uuid,
    pub device_type: DeviceType,
    pub vehicle_id: Option<Uuid>,
    pub speed_unit: SpeedUnit,
}

#[derive(FromQueryResult)]
struct TokenRow {
    modules: Modules,
    #[sea_orm(nested)]
    device: Option<AuthenticatedDevice>,
}

fn build_refusal() -> ApiError {
    ApiError::unauthorized("invalid_token", "the token is missing, unknown or revoked")
}

async fn resolve_token(
    state: &AppState,
    token: Option<&str>,
    lookup: &TokenLookup,
    dev_eui: Option<String>,
) -> ApiResult<Option<AuthenticatedDevice>> {
    let token_hash = hash_secret(token.ok_or_else(build_refusal)?.trim());
    state.ingest.check_request_rate(&token_hash)?;
    let row = lookup.find_row::<TokenRow>(token_hash, dev_eui.unwrap_or_default()).await?;
    let row = row.ok_or_else(build_refusal)?;
    if !row.modules.contains(Module::Iot) {
        return Err(ApiError::forbidden("module_disabled", "ingest requires the module Iot"));
    }
    Ok(row.device)
}

pub async fn authenticate_device(
    state: &AppState,
    token: Option<&str>,
) -> ApiResult<AuthenticatedDevice> {
    resolve_token(state, token, &state.device_lookup, None).await?.ok_or_else(build_refusal)
}

/// Returns `None` when `token` is valid and its company has no device with `dev_eui`.
pub async fn authenticate_integration(
    state: &AppState,
    token: Option<&str>,
    dev_eui: Option<String>,
) -> ApiResult<Option<AuthenticatedDevice>> {
    resolve_token(state, token, &state.integration_lookup, dev_eui).await
}
