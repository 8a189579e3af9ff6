use std::collections::HashMap;

use axum::Json;
use axum::extract::State;
use chrono_tz::Tz;
use isocountry::CountryCode;
use sea_orm::sea_query::LockType;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, Iterable, Order,
    QueryFilter, QuerySelect, QueryTrait,
};
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use serde_with::rust::unwrap_or_skip;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use super::find_active_memberships;
use crate::access::{CompanyPathAccess, CurrentUser, Permission, can, list_permissions};
use crate::entities::audit_entry::EntityKind;
use crate::entities::company::{self, Module, Modules, Sector};
use crate::entities::membership::{self, MembershipStatus, Role};
use crate::http::{
    ApiError, ApiResult, ApiRouter, Created, ListQuery, Paginated, Query, SearchQuery, SortKey,
    Text, apply_change, paginate,
};
use crate::live::{Audience, Signal};
use crate::state::AppState;
use crate::transport::require_no_trip_in_progress;
use crate::write::{Audited, BeginOutcome, Change, FieldChange, Write, WriteRequest};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_companies, create_company))
        .routes(routes!(get_company, update_company))
}

impl Audited for company::Model {
    const ENTITY: EntityKind = EntityKind::Company;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.name.clone()
    }

    fn get_audience(&self) -> Audience {
        Audience::Permission(Permission::ReadCompany)
    }
}

/// A company with the caller's membership in it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Company {
    #[serde(flatten)]
    profile: company::Model,
    membership_id: Uuid,
    role: Role,
    /// What the caller's role may do with the enabled modules.
    permissions: Vec<Permission>,
}

impl Company {
    pub fn new(profile: company::Model, membership_id: Uuid, role: Role) -> Self {
        let permissions = list_permissions(role, &profile.modules);
        Self { profile, membership_id, role, permissions }
    }
}

pub async fn find_company(database: &impl ConnectionTrait, id: Uuid) -> ApiResult<company::Model> {
    company::Entity::find_by_id(id)
        .one(database)
        .await?
        .ok_or_else(|| ApiError::not_found("company", id))
}

/// Serializes the writes that check a company-wide invariant, such as the last-admin rule.
pub async fn lock_company(write: &Write) -> ApiResult<company::Model> {
    company::Entity::find_by_id(write.company_id)
        .lock(LockType::NoKeyUpdate)
        .one(&write.transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("company", write.company_id))
}

fn validate_country(country: &Text) -> Result<(), ValidationError> {
    // XK is the user-assigned code that phones report for Kosovo.
    if CountryCode::for_alpha2_caseless(country).is_ok() || country.eq_ignore_ascii_case("XK") {
        Ok(())
    } else {
        Err(ValidationError::new("invalid"))
    }
}

fn validate_time_zone(time_zone: &Text) -> Result<(), ValidationError> {
    time_zone.parse::<Tz>().map(drop).map_err(|_| ValidationError::new("invalid"))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct CompanyFilter {
    name: Option<String>,
    sector: Option<Sector>,
    country: Option<String>,
}

/// Lists the companies in which the caller is an active member.
#[utoipa::path(get, path = "/companies", tag = "companies", params(ListQuery, SearchQuery, CompanyFilter), responses((status = 200, body = Paginated<Company>)))]
async fn list_companies(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(list): Query<ListQuery>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<CompanyFilter>,
) -> ApiResult<Json<Paginated<Company>>> {
    let memberships: HashMap<_, _> = find_active_memberships(&state.database, user.id)
        .await?
        .into_iter()
        .map(|membership| (membership.company_id, membership))
        .collect();
    let select = company::Entity::find()
        .filter(company::Column::Id.is_in(memberships.keys().copied()))
        .apply_if(filter.name, |select, name| select.filter(company::Column::Name.eq(name)))
        .apply_if(filter.sector, |select, value| select.filter(company::Column::Sector.eq(value)))
        .apply_if(filter.country, |select, code| select.filter(company::Column::Country.eq(code)));
    let select = search.apply_to_text(select, r#"normalize_text(name COLLATE "default")"#)?;
    let sort_key = SortKey {
        column: company::Column::Name,
        order: Order::Asc,
        get_position: |company: &company::Model| (company.name.clone(), company.id),
    };
    let page = paginate(&state.database, select, sort_key, &list).await?;
    Ok(Json(page.map_items(|profile| {
        let membership = &memberships[&profile.id];
        Company::new(profile, membership.id, membership.role)
    })))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewCompany {
    id: Option<Uuid>,
    #[validate(length(min = 1, max = 120))]
    name: Text,
    sector: Sector,
    #[validate(custom(function = validate_country))]
    country: Text,
    /// Defaults to `UTC`.
    #[validate(custom(function = validate_time_zone))]
    time_zone: Option<Text>,
}

/// Creates a company with all modules enabled and the caller as its admin.
#[utoipa::path(post, path = "/companies", tag = "companies", request_body = NewCompany, responses((status = 201, body = Company)))]
async fn create_company(
    State(state): State<AppState>,
    user: CurrentUser,
    WriteRequest(metadata, body): WriteRequest<NewCompany>,
) -> ApiResult<Created<Company>> {
    let id = body.id.unwrap_or_else(Uuid::now_v7);
    let write = Write::begin_as(&state, id, Some(user.id)).await?;
    let mut write = match write.register_request(metadata, id).await? {
        BeginOutcome::New(write) => write,
        BeginOutcome::Replay(id) => return find_own_company(&state, &user, id).await.map(Created),
    };
    let profile = company::Model {
        id,
        name: body.name.into(),
        sector: body.sector,
        country: body.country.to_uppercase(),
        time_zone: body.time_zone.map_or_else(|| "UTC".to_owned(), String::from),
        modules: Modules(Module::iter().collect()),
        created_at: state.now(),
    };
    let membership = membership::Model {
        id: Uuid::now_v7(),
        company_id: id,
        user_id: Some(user.id),
        email: user.email,
        role: Role::Admin,
        status: MembershipStatus::Active,
        deleted: false,
        invited_at: None,
        created_at: profile.created_at,
    };
    let profile = profile.into_active_model().insert(&write.transaction).await?;
    let membership = membership.into_active_model().insert(&write.transaction).await?;

    // Both rows share one audit entry.
    let mut change = Change::from_insert(&profile);
    change
        .diff
        .0
        .insert("membership".to_owned(), FieldChange { old: Value::Null, new: json!(membership) });
    write.record_change(change);
    write.commit().await?;
    Ok(Created(Company::new(profile, membership.id, membership.role)))
}

pub async fn find_own_company(
    state: &AppState,
    user: &CurrentUser,
    id: Uuid,
) -> ApiResult<Company> {
    let memberships = find_active_memberships(&state.database, user.id).await?;
    let membership = memberships
        .iter()
        .find(|membership| membership.company_id == id)
        .ok_or_else(|| ApiError::not_found("company", id))?;
    Ok(Company::new(find_company(&state.database, id).await?, membership.id, membership.role))
}

#[utoipa::path(get, path = "/companies/{id}", tag = "companies", params(("id" = Uuid, Path)), responses((status = 200, body = Company)))]
async fn get_company(
    State(state): State<AppState>,
    CompanyPathAccess(access): CompanyPathAccess<can::ReadCompany>,
) -> ApiResult<Json<Company>> {
    let profile = find_company(&state.database, access.company_id).await?;
    Ok(Json(Company::new(profile, access.membership_id, access.role)))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CompanyChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(min = 1, max = 120))]
    name: Option<Text>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    sector: Option<Sector>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(custom(function = validate_country))]
    country: Option<Text>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(custom(function = validate_time_zone))]
    time_zone: Option<Text>,
    /// Requires the admin role. Disabling a module keeps its data.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    modules: Option<Modules>,
}

#[utoipa::path(patch, path = "/companies/{id}", tag = "companies", params(("id" = Uuid, Path)), request_body = CompanyChanges, responses((status = 200, body = Company)))]
async fn update_company(
    State(state): State<AppState>,
    CompanyPathAccess(access): CompanyPathAccess<can::WriteCompany>,
    WriteRequest(metadata, changes): WriteRequest<CompanyChanges>,
) -> ApiResult<Json<Company>> {
    if changes.modules.is_some() {
        access.require_permission(Permission::ManageModules)?;
    }
    let BeginOutcome::New(mut write) =
        Write::begin(&state, &access, metadata, access.company_id).await?
    else {
        return find_own_company(&state, &access.user, access.company_id).await.map(Json);
    };
    let old = lock_company(&write).await?;
    let mut profile = old.clone();
    apply_change(&mut profile.name, changes.name);
    apply_change(&mut profile.sector, changes.sector);
    apply_change(&mut profile.country, changes.country.map(|country| country.to_uppercase()));
    apply_change(&mut profile.time_zone, changes.time_zone);
    apply_change(&mut profile.modules, changes.modules);

    if old.modules.contains(Module::Transport) && !profile.modules.contains(Module::Transport) {
        require_no_trip_in_progress(&write).await?;
    }
    if profile.modules != old.modules {
        write.publish(Signal::Revalidate { user_id: None });
    }
    let profile = write.update(&old, profile).await?;
    write.commit().await?;
    Ok(Json(Company::new(profile, access.membership_id, access.role)))
}
