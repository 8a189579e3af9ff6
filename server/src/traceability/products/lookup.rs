use sea_orm::{ColumnTrait, QueryFilter, QueryOrder};
use serde_json::json;
use uuid::Uuid;

use crate::entities::audit_entry::{self, AuditAction, EntityKind};
use crate::entities::traceability::product::{Column, Entity as Products, Model as Product};
use crate::http::{ApiError, ApiResult};
use crate::records::select_in_company;
use crate::write::Write;

/// Returns the products in the order of `ids`, archived ones included. An unknown or repeated id
/// fails with 422 on `<field>[<index>].productId`.
pub async fn find_products(write: &Write, field: &str, ids: &[Uuid]) -> ApiResult<Vec<Product>> {
    let products = select_in_company::<Products>(write.company_id)
        .filter(Column::Id.eq_any(ids.to_vec()))
        .all(&write.transaction)
        .await?;
    let find_product = |(index, id): (usize, &Uuid)| {
        let build_error =
            |code| ApiError::invalid_field(&format!("{field}[{index}].productId"), code);
        if ids[..index].contains(id) {
            return Err(build_error("duplicate"));
        }
        let product = products.iter().find(|product| product.id == *id);
        product.cloned().ok_or_else(|| build_error("not_found"))
    };
    ids.iter().enumerate().map(find_product).collect()
}

/// Returns `product` as it was when the user made an offline `write`, by undoing its later
/// audit entries.
pub async fn revert_later_changes(write: &Write, product: Product) -> ApiResult<Product> {
    if !write.made_offline {
        return Ok(product);
    }
    let later_entries = select_in_company::<audit_entry::Entity>(write.company_id)
        .filter(audit_entry::Column::Entity.eq(EntityKind::Product))
        .filter(audit_entry::Column::EntityId.eq(product.id))
        .filter(audit_entry::Column::Action.ne(AuditAction::Create))
        .filter(audit_entry::Column::OccurredAt.gt(write.occurred_at))
        .order_by_desc(audit_entry::Column::At)
        .all(&write.transaction)
        .await?;
    let mut fields = json!(product);
    for (field, change) in later_entries.into_iter().flat_map(|entry| entry.diff.0) {
        fields[field] = change.old;
    }
    serde_json::from_value(fields).map_err(ApiError::internal)
}
