//! A lot as the API returns it.

use sea_orm::FromQueryResult;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::{Member, Permission};
use crate::database::build_statement;
use crate::entities::company::Module;
use crate::entities::traceability::lot;
use crate::http::{ApiError, ApiResult};
use crate::records::find_record;
use crate::state::AppState;
use crate::traceability::allocations::{AllocatedWeight, load_allocated_weights};
use crate::traceability::origin::build_origin_url;
use crate::traceability::ripeness::{convert_sugar, load_sugar_unit};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Lot {
    #[serde(flatten)]
    pub fields: lot::Model,
    plot_name: String,
    variety: String,
    /// Absent without the permission `manage_transport`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    allocated: Option<AllocatedWeight>,
    /// The address of the origin page, while it is published and the Website module is enabled.
    #[schema(required)]
    pub public_url: Option<String>,
}

#[derive(FromQueryResult)]
struct LotReferences {
    plot_name: String,
    variety: String,
    site_slug: Option<String>,
}

/// Returns one row for each plot id in `$1`, in the same order: plots are never deleted.
const REFERENCES_SQL: &str = "
    SELECT plots.name AS plot_name, plots.variety, sites.slug AS site_slug
    FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, index)
    JOIN plots ON plots.id = requested.id
    LEFT JOIN sites ON sites.company_id = plots.company_id
    ORDER BY requested.index";

pub async fn build_lots(
    state: &AppState,
    member: &Member,
    lots: Vec<lot::Model>,
) -> ApiResult<Vec<Lot>> {
    let (ids, plot_ids): (Vec<_>, Vec<_>) = lots.iter().map(|lot| (lot.id, lot.plot_id)).unzip();
    let statement = build_statement(REFERENCES_SQL, [plot_ids.into()]);
    let references = LotReferences::find_by_statement(statement).all(&state.database).await?;
    let sugar_unit = load_sugar_unit(&state.database, member.company_id).await?;
    let mut allocated_weights = load_allocated_weights(&state.database, ids).await?;
    let lots = lots.into_iter().zip(references).map(|(lot, references)| {
        let is_public = lot.published_facts.is_some()
            && !lot.deleted
            && member.modules.contains(Module::Website);
        let site_slug = references.site_slug.filter(|_| is_public);
        let allocated = allocated_weights.remove(&lot.id).unwrap_or_default();
        let sugar = convert_sugar(lot.sugar, lot.sugar_unit, sugar_unit);
        Lot {
            plot_name: references.plot_name,
            variety: references.variety,
            allocated: member.has_permission(Permission::ManageTransport).then_some(allocated),
            public_url: site_slug.map(|slug| build_origin_url(&state.config, &slug, &lot.code)),
            fields: lot::Model { sugar, sugar_unit, ..lot },
        }
    });
    Ok(lots.collect())
}

/// Returns the lot, also a deleted one.
pub async fn find_lot(state: &AppState, member: &Member, id: Uuid) -> ApiResult<Lot> {
    let lot = find_record::<lot::Entity>(&state.database, member.company_id, id).await?;
    build_lots(state, member, vec![lot]).await?.pop().ok_or_else(|| ApiError::not_found("lot", id))
}

pub async fn find_undeleted_lot(state: &AppState, member: &Member, id: Uuid) -> ApiResult<Lot> {
    let lot = find_lot(state, member, id).await?;
    if lot.fields.deleted {
        return Err(ApiError::not_found("lot", id));
    }
    Ok(lot)
}
