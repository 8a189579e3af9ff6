//! Company-scoped lookups. A record of another company is indistinguishable from a missing one.

use axum::http::StatusCode;
use sea_orm::sea_query::{Expr, ExprTrait, LockType};
use sea_orm::{ActiveEnum, ConnectionTrait, EntityTrait, QueryFilter, QuerySelect, Select};
use uuid::Uuid;

use crate::http::{ApiError, ApiResult};
use crate::write::{Audited, Write};

/// Selects the company's rows, soft-deleted ones included.
pub fn select_in_company<E: EntityTrait>(company_id: Uuid) -> Select<E> {
    E::find().filter(Expr::col((E::default(), "company_id")).eq(company_id))
}

/// Returns the record even when it is soft-deleted, or fails with 404.
pub async fn find_record<E>(
    database: &impl ConnectionTrait,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<E::Model>
where
    E: EntityTrait<Model: Audited>,
{
    fetch_by_id(database, select_in_company::<E>(company_id), id).await
}

/// Like `find_record`, and locks the row until `write` ends. Rows that reference it can still be inserted.
pub async fn lock_record<E>(write: &Write, id: Uuid) -> ApiResult<E::Model>
where
    E: EntityTrait<Model: Audited>,
{
    let select = select_in_company::<E>(write.company_id).lock(LockType::NoKeyUpdate);
    fetch_by_id(&write.transaction, select, id).await
}

/// Returns the record that the request's `field` refers to, or fails with 422 on that field.
pub async fn find_reference<E>(write: &Write, field: &str, id: Uuid) -> ApiResult<E::Model>
where
    E: EntityTrait<Model: Audited>,
{
    find_record::<E>(&write.transaction, write.company_id, id).await.map_err(|error| {
        match error.status {
            StatusCode::NOT_FOUND => ApiError::invalid_field(field, "not_found"),
            _ => error,
        }
    })
}

/// Fails with 404 when `record` is soft-deleted.
pub fn require_not_deleted<M: Audited>(record: M) -> ApiResult<M> {
    if record.is_soft_deleted() {
        return Err(ApiError::not_found(&M::ENTITY.to_value(), record.get_id()));
    }
    Ok(record)
}

async fn fetch_by_id<E>(
    database: &impl ConnectionTrait,
    select: Select<E>,
    id: Uuid,
) -> ApiResult<E::Model>
where
    E: EntityTrait<Model: Audited>,
{
    let record = select.filter(Expr::col((E::default(), "id")).eq(id)).one(database).await?;
    record.ok_or_else(|| ApiError::not_found(&E::Model::ENTITY.to_value(), id))
}
