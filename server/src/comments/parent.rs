//! Access to, and writes of, the records that belong to another one: comments and attachments.

use sea_orm::{
    ActiveEnum, ActiveModelTrait, ColumnTrait, EntityTrait, IntoActiveModel, ModelTrait,
    QueryFilter, QueryOrder,
};
use uuid::Uuid;

use crate::access::{Member, Permission};
use crate::entities::audit_entry;
use crate::http::{ApiError, ApiResult};
use crate::live::Audience;
use crate::records::select_in_company;
use crate::write::{Audited, Change, Write};

type ActiveModelOf<M> = <<M as ModelTrait>::Entity as EntityTrait>::ActiveModel;

/// A record that the caller may see. Its comments and attachments are audited under its label
/// and published to its audience.
pub struct Parent {
    pub label: String,
    pub audience: Audience,
}

impl Parent {
    /// Fails with 403 for the member's role or a disabled module, and with 404 for a record that
    /// belongs to another member.
    pub fn authorize<M: Audited>(member: &Member, record: &M) -> ApiResult<Self> {
        let parent = Self { label: record.get_label(), audience: record.get_audience() };
        if let Audience::Permission(permission)
        | Audience::PermissionOrOwner { owner_permission: permission, .. } = parent.audience
        {
            member.require_permission(permission)?;
        }
        if !parent.audience.includes(member) {
            return Err(ApiError::not_found(&M::ENTITY.to_value(), record.get_id()));
        }
        Ok(parent)
    }

    pub async fn insert_child<M>(&self, write: &mut Write, child: &M) -> ApiResult<()>
    where
        M: Audited + ModelTrait + IntoActiveModel<ActiveModelOf<M>>,
    {
        let row = child.clone().into_active_model();
        M::Entity::insert(row).exec_without_returning(&write.transaction).await?;
        self.record_change(write, Change::from_insert(child));
        Ok(())
    }

    /// `old` must have been read with a row lock inside `write`.
    pub async fn update_child<M>(&self, write: &mut Write, old: &M, new: &M) -> ApiResult<()>
    where
        M: Audited + ModelTrait + IntoActiveModel<ActiveModelOf<M>>,
    {
        let row = new.clone().into_active_model().reset_all();
        M::Entity::update(row).exec_without_returning(&write.transaction).await?;
        self.record_change(write, Change::from_update(old, new));
        Ok(())
    }

    fn record_change(&self, write: &mut Write, change: Change) {
        write.record_change(Change {
            label: self.label.clone(),
            audience: self.audience,
            ..change
        });
    }
}

pub fn require_author(member: &Member, author_membership_id: Uuid) -> ApiResult<()> {
    if member.membership_id != author_membership_id {
        let detail = format!("membership {} is not the record's author", member.membership_id);
        return Err(ApiError::forbidden("not_author", detail));
    }
    Ok(())
}

pub fn require_author_or_manager(member: &Member, author_membership_id: Uuid) -> ApiResult<()> {
    if member.has_permission(Permission::WriteCompany) {
        return Ok(());
    }
    require_author(member, author_membership_id)
}

/// Keeps an author from restoring the record `id` after a manager has deleted it.
pub async fn require_deleter_or_manager(write: &Write, member: &Member, id: Uuid) -> ApiResult<()> {
    let deletion = select_in_company::<audit_entry::Entity>(write.company_id)
        .filter(audit_entry::Column::EntityId.eq(id))
        .filter(audit_entry::Column::Action.eq(audit_entry::AuditAction::Delete))
        .order_by_desc(audit_entry::Column::At)
        .one(&write.transaction)
        .await?;
    if deletion.is_some_and(|entry| entry.user_id == Some(member.user.id)) {
        return Ok(());
    }
    member.require_permission(Permission::WriteCompany)
}
