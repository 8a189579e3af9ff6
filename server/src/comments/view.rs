use std::collections::{HashMap, HashSet};

use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, ConnectionTrait, FromQueryResult, QueryFilter, QueryOrder};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::companies::get_display_name;
use crate::database::build_statement;
use crate::entities::messaging::attachment::{self, AttachmentTargetType};
use crate::entities::messaging::comment;
use crate::http::ApiResult;
use crate::records::select_in_company;

/// A comment with names, which a driver cannot read otherwise.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Comment {
    #[serde(flatten)]
    pub fields: comment::Model,
    pub author_name: String,
    mentions: Vec<Mention>,
    attachments: Vec<attachment::Model>,
}

#[derive(Serialize, ToSchema)]
struct Mention {
    /// A membership id.
    id: Uuid,
    name: String,
}

#[derive(FromQueryResult)]
struct NameRow {
    id: Uuid,
    display_name: String,
    email: String,
}

const NAMES_SQL: &str = "
    SELECT memberships.id, display_name, users.email
    FROM memberships JOIN users ON users.id = user_id WHERE memberships.id = ANY($1)";

pub async fn build_comments(
    database: &impl ConnectionTrait,
    company_id: Uuid,
    comments: Vec<comment::Model>,
) -> ApiResult<Vec<Comment>> {
    if comments.is_empty() {
        return Ok(Vec::new());
    }
    let names = load_names(database, &comments).await?;
    let mut attachments = load_attachments(database, company_id, &comments).await?;
    let get_name = |id: &Uuid| names.get(id).cloned().unwrap_or_default();
    let build_comment = |fields: comment::Model| Comment {
        author_name: get_name(&fields.membership_id),
        mentions: fields
            .mention_ids
            .iter()
            .map(|id| Mention { id: *id, name: get_name(id) })
            .collect(),
        attachments: attachments.remove(&fields.id).unwrap_or_default(),
        fields,
    };
    Ok(comments.into_iter().map(build_comment).collect())
}

pub async fn build_comment(
    database: &impl ConnectionTrait,
    comment: comment::Model,
) -> ApiResult<Comment> {
    Ok(build_comments(database, comment.company_id, vec![comment]).await?.remove(0))
}

/// Returns the names of the authors and of the mentioned members, by membership id.
async fn load_names(
    database: &impl ConnectionTrait,
    comments: &[comment::Model],
) -> ApiResult<HashMap<Uuid, String>> {
    let mut ids = HashSet::new();
    for comment in comments {
        ids.insert(comment.membership_id);
        ids.extend(&comment.mention_ids);
    }
    let statement = build_statement(NAMES_SQL, [Vec::from_iter(ids).into()]);
    let rows = NameRow::find_by_statement(statement).all(database).await?;
    Ok(rows.iter().map(|row| (row.id, get_display_name(&row.display_name, &row.email))).collect())
}

async fn load_attachments(
    database: &impl ConnectionTrait,
    company_id: Uuid,
    comments: &[comment::Model],
) -> ApiResult<HashMap<Uuid, Vec<attachment::Model>>> {
    let comment_ids: Vec<_> = comments.iter().map(|comment| comment.id).collect();
    let select = select_in_company::<attachment::Entity>(company_id)
        .filter(attachment::Column::TargetType.eq(AttachmentTargetType::Comment))
        .filter(attachment::Column::TargetId.eq_any(comment_ids))
        .filter(Expr::cust("NOT deleted"))
        .order_by_asc(attachment::Column::At)
        .order_by_asc(attachment::Column::Id);
    let mut attachments_by_comment = HashMap::<_, Vec<_>>::new();
    for attachment in select.all(database).await? {
        attachments_by_comment.entry(attachment.target_id).or_default().push(attachment);
    }
    Ok(attachments_by_comment)
}
