//! Resolves the ids in audit entries to names. A record's name is the label of its latest audit
//! entry, so a new entity needs no code here.

use std::collections::{HashMap, HashSet};

use sea_orm::{DatabaseConnection, FromQueryResult};
use serde_json::Value;
use uuid::Uuid;

use crate::database::build_statement;
use crate::entities::audit_entry;
use crate::http::ApiResult;

const NAMES_SQL: &str = "
    SELECT referenced.id, coalesce(
        (SELECT coalesce(nullif(users.display_name, ''), memberships.email)
         FROM memberships LEFT JOIN users ON users.id = memberships.user_id
         WHERE memberships.company_id = $1
           AND (memberships.id = referenced.id OR memberships.user_id = referenced.id)
         LIMIT 1),
        (SELECT label FROM audit_entries
         WHERE entity_id = referenced.id AND company_id = $1
         ORDER BY at DESC, id DESC LIMIT 1)
    ) AS name
    FROM unnest($2::uuid[]) AS referenced (id)";

#[derive(FromQueryResult)]
struct NameRow {
    id: Uuid,
    name: Option<String>,
}

pub fn list_referenced_ids(entry: &audit_entry::Model) -> impl Iterator<Item = Uuid> {
    entry
        .diff
        .0
        .values()
        .flat_map(|change| [&change.old, &change.new])
        .flat_map(collect_ids)
        .chain(entry.user_id)
        .chain(entry.parent_id)
}

fn collect_ids(value: &Value) -> Vec<Uuid> {
    match value {
        Value::String(text) => Uuid::try_parse(text).into_iter().collect(),
        Value::Array(items) => items.iter().flat_map(collect_ids).collect(),
        Value::Object(fields) => fields.values().flat_map(collect_ids).collect(),
        _ => Vec::new(),
    }
}

pub async fn load_names(
    database: &DatabaseConnection,
    company_id: Uuid,
    entries: &[audit_entry::Model],
) -> ApiResult<HashMap<Uuid, String>> {
    let ids: HashSet<Uuid> = entries.iter().flat_map(list_referenced_ids).collect();
    let statement = build_statement(NAMES_SQL, [company_id.into(), Vec::from_iter(ids).into()]);
    let rows = NameRow::find_by_statement(statement).all(database).await?;
    Ok(rows.into_iter().filter_map(|row| Some((row.id, row.name?))).collect())
}
