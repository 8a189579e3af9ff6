use std::collections::BTreeMap;

use sea_orm::FromJsonQueryResult;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::audit_entry::{AuditAction, EntityKind};
use crate::live::Audience;

/// A record whose changes are audited and published live. Diffs come from its serialized form.
pub trait Audited: Serialize {
    const ENTITY: EntityKind;

    fn get_id(&self) -> Uuid;

    /// The name that the audit log shows for the record.
    fn get_label(&self) -> String;

    /// The members whose sockets receive the record's change events.
    fn get_audience(&self) -> Audience;

    /// The type and the id of the record that contains this one, such as a stop's trip.
    fn get_parent(&self) -> Option<(EntityKind, Uuid)> {
        None
    }

    /// An update that makes this true is audited as a delete.
    fn is_soft_deleted(&self) -> bool {
        false
    }
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct FieldChange {
    pub old: Value,
    pub new: Value,
}

/// Changed fields by camelCase name.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
pub struct Diff(pub BTreeMap<String, FieldChange>);

/// The audit entry has these values in its own columns.
const OMITTED_FIELDS: [&str; 3] = ["id", "companyId", "createdAt"];

impl Diff {
    /// `old` is `null` for a create and `new` is `null` for a hard delete.
    fn from_values(old: &Value, new: &Value) -> Self {
        let fields =
            new.as_object().or(old.as_object()).into_iter().flat_map(|object| object.keys());
        let changes = fields
            .filter(|field| old[field] != new[field] && !OMITTED_FIELDS.contains(&field.as_str()))
            .map(|field| {
                (field.clone(), FieldChange { old: old[field].clone(), new: new[field].clone() })
            });
        Self(changes.collect())
    }
}

/// The record's unit fields by camelCase name, changed or not.
#[derive(
    Clone, Debug, Default, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema,
)]
#[schema(as = AuditUnits)]
pub struct Units(pub BTreeMap<String, String>);

/// The fields that state the unit of a record's other values.
const UNIT_FIELDS: [&str; 3] = ["unit", "sugarUnit", "doseUnit"];

impl Units {
    pub fn from_fields(fields: &Value) -> Self {
        let find_unit = |field: &str| Some((field.to_owned(), fields[field].as_str()?.to_owned()));
        Self(UNIT_FIELDS.into_iter().filter_map(find_unit).collect())
    }
}

/// One change to one record: the content of its audit entry and of its live event.
pub struct Change {
    pub entity: EntityKind,
    pub entity_id: Uuid,
    pub label: String,
    pub parent: Option<(EntityKind, Uuid)>,
    pub action: AuditAction,
    pub diff: Diff,
    pub units: Units,
    pub audience: Audience,
}

impl Change {
    pub fn from_insert<M: Audited>(record: &M) -> Self {
        Self::new(record, AuditAction::Create, &Value::Null, &json!(record))
    }

    pub fn from_update<M: Audited>(old: &M, new: &M) -> Self {
        let is_delete = new.is_soft_deleted() && !old.is_soft_deleted();
        let action = if is_delete { AuditAction::Delete } else { AuditAction::Update };
        Self::new(new, action, &json!(old), &json!(new))
    }

    pub fn from_delete<M: Audited>(record: &M) -> Self {
        Self::new(record, AuditAction::Delete, &json!(record), &Value::Null)
    }

    fn new<M: Audited>(record: &M, action: AuditAction, old: &Value, new: &Value) -> Self {
        Self {
            entity: M::ENTITY,
            entity_id: record.get_id(),
            label: record.get_label(),
            parent: record.get_parent(),
            action,
            diff: Diff::from_values(old, new),
            units: Units::from_fields(if new.is_null() { old } else { new }),
            audience: record.get_audience(),
        }
    }
}
