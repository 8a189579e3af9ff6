use axum::Json;
use axum::extract::State;
use sea_orm::sea_query::OnConflict;
use sea_orm::{ConnectionTrait, EntityTrait, IntoActiveModel};
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;
use validator::Validate;

use crate::access::{Access, can};
use crate::companies::lock_company;
use crate::entities::audit_entry::AuditAction;
use crate::entities::traceability::sugar_settings::{self, Column, SugarUnit};
use crate::http::{ApiResult, ApiRouter};
use crate::state::AppState;
use crate::traceability::audited::VINEYARD_USERS;
use crate::write::{Audited, BeginOutcome, Change, Diff, FieldChange, Units, Write, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_sugar_settings, update_sugar_settings))
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SugarSettings {
    /// Defaults to `brix`.
    sugar_unit: SugarUnit,
}

pub async fn load_sugar_unit(
    database: &impl ConnectionTrait,
    company_id: Uuid,
) -> ApiResult<SugarUnit> {
    let settings = sugar_settings::Entity::find_by_id(company_id).one(database).await?;
    Ok(settings.map_or(SugarUnit::Brix, |settings| settings.sugar_unit))
}

/// Returns the unit that a request names, or else the company's.
pub async fn resolve_sugar_unit(
    write: &Write,
    requested: Option<SugarUnit>,
) -> ApiResult<SugarUnit> {
    match requested {
        Some(unit) => Ok(unit),
        None => load_sugar_unit(&write.transaction, write.company_id).await,
    }
}

/// Audits a setting that has its own table as a change to `field` of its `owner`.
pub fn record_setting_change<M: Audited, T: PartialEq + Serialize>(
    write: &mut Write,
    owner: &M,
    field: &str,
    old: T,
    new: T,
    sugar_unit: SugarUnit,
) {
    if old != new {
        let change = FieldChange { old: json!(old), new: json!(new) };
        write.record_change(Change {
            entity: M::ENTITY,
            entity_id: owner.get_id(),
            label: owner.get_label(),
            parent: None,
            action: AuditAction::Update,
            diff: Diff([(field.to_owned(), change)].into()),
            units: Units::from_fields(&json!({"sugarUnit": sugar_unit})),
            audience: VINEYARD_USERS,
        });
    }
}

async fn load_settings(state: &AppState, company_id: Uuid) -> ApiResult<SugarSettings> {
    Ok(SugarSettings { sugar_unit: load_sugar_unit(&state.database, company_id).await? })
}

#[utoipa::path(get, path = "/sugar-settings", tag = "samples", responses((status = 200, body = SugarSettings)))]
async fn get_sugar_settings(
    State(state): State<AppState>,
    access: Access<can::UseVineyard>,
) -> ApiResult<Json<SugarSettings>> {
    load_settings(&state, access.company_id).await.map(Json)
}

/// Sets the unit in which all sugar values are returned. Stored values do not change.
#[utoipa::path(patch, path = "/sugar-settings", tag = "samples", request_body = SugarSettings, responses((status = 200, body = SugarSettings)))]
async fn update_sugar_settings(
    State(state): State<AppState>,
    access: Access<can::ManageVineyard>,
    WriteRequest(metadata, SugarSettings { sugar_unit }): WriteRequest<SugarSettings>,
) -> ApiResult<Json<SugarSettings>> {
    let company_id = access.company_id;
    if let BeginOutcome::New(mut write) =
        Write::begin(&state, &access, metadata, company_id).await?
    {
        let company = lock_company(&write).await?;
        let old_unit = load_sugar_unit(&write.transaction, company_id).await?;
        let row = sugar_settings::Model { company_id, sugar_unit };
        sugar_settings::Entity::insert(row.into_active_model())
            .on_conflict(
                OnConflict::column(Column::CompanyId).update_column(Column::SugarUnit).to_owned(),
            )
            .exec_without_returning(&write.transaction)
            .await?;
        record_setting_change(&mut write, &company, "sugarUnit", old_unit, sugar_unit, sugar_unit);
        write.commit().await?;
    }
    load_settings(&state, company_id).await.map(Json)
}
