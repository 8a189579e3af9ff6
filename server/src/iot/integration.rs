//! The company's integration token. A LoRaWAN network server sends the same headers for all of
//! its devices, so its webhook cannot carry device tokens.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::{ConnectionTrait, EntityTrait};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Access, Permission, can};
use crate::database::acquire_advisory_lock;
use crate::entities::audit_entry::EntityKind;
use crate::entities::iot::integration::{Entity as Integrations, Model as Integration};
use crate::http::{ApiResult, ApiRouter};
use crate::live::Audience;
use crate::records::select_in_company;
use crate::secrets::{generate_token, hash_secret};
use crate::state::AppState;
use crate::time::Timestamp;
use crate::write::{Audited, BeginOutcome, Change, Write, WriteMetadata};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(
        get_integration_token,
        rotate_integration_token,
        revoke_integration_token
    ))
}

impl Audited for Integration {
    const ENTITY: EntityKind = EntityKind::Integration;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        "LoRaWAN".to_owned()
    }

    fn get_audience(&self) -> Audience {
        Audience::Permission(Permission::ManageDevices)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct IntegrationToken {
    /// Null when the company has no integration token.
    #[schema(required)]
    issued_at: Option<Timestamp>,
    /// Present only in the response that created the token.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    token: Option<String>,
}

async fn find_integration(
    database: &impl ConnectionTrait,
    company_id: Uuid,
) -> ApiResult<Option<Integration>> {
    Ok(select_in_company::<Integrations>(company_id).one(database).await?)
}

/// Takes an advisory lock, because the row may not exist yet.
async fn lock_integration(write: &Write) -> ApiResult<Option<Integration>> {
    acquire_advisory_lock(&write.transaction, &format!("integration {}", write.company_id)).await?;
    find_integration(&write.transaction, write.company_id).await
}

/// Tells whether the company has an integration token, and since when.
#[utoipa::path(get, path = "/integration-token", tag = "devices", responses((status = 200, body = IntegrationToken)))]
async fn get_integration_token(
    State(state): State<AppState>,
    access: Access<can::ManageDevices>,
) -> ApiResult<Json<IntegrationToken>> {
    let integration = find_integration(&state.database, access.company_id).await?;
    let issued_at = integration.map(|integration| integration.issued_at);
    Ok(Json(IntegrationToken { issued_at, token: None }))
}

/// Creates the integration token. An earlier token stops working at once.
#[utoipa::path(post, path = "/integration-token", tag = "devices", responses((status = 200, body = IntegrationToken)))]
async fn rotate_integration_token(
    State(state): State<AppState>,
    access: Access<can::ManageDevices>,
    metadata: WriteMetadata,
) -> ApiResult<Json<IntegrationToken>> {
    let BeginOutcome::New(mut write) =
        Write::begin(&state, &access, metadata, access.company_id).await?
    else {
        return get_integration_token(State(state), access).await;
    };
    let token = generate_token();
    let new = Integration {
        id: Uuid::now_v7(),
        company_id: access.company_id,
        token_hash: hash_secret(&token),
        issued_at: state.now(),
    };
    let integration = match lock_integration(&write).await? {
        Some(old) => write.update(&old, Integration { id: old.id, ..new }).await?,
        None => write.insert(new).await?,
    };
    write.commit().await?;
    Ok(Json(IntegrationToken { issued_at: Some(integration.issued_at), token: Some(token) }))
}

#[utoipa::path(delete, path = "/integration-token", tag = "devices", responses((status = 204)))]
async fn revoke_integration_token(
    State(state): State<AppState>,
    access: Access<can::ManageDevices>,
    metadata: WriteMetadata,
) -> ApiResult<StatusCode> {
    if let BeginOutcome::New(mut write) =
        Write::begin(&state, &access, metadata, access.company_id).await?
    {
        if let Some(integration) = lock_integration(&write).await? {
            Integrations::delete_by_id(integration.id).exec(&write.transaction).await?;
            write.record_change(Change::from_delete(&integration));
        }
        write.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}
