//! Only an active member who may see a thread's target can be mentioned in it.

use axum::Json;
use axum::extract::State;
use sea_orm::ConnectionTrait;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::target::{Target, TargetQuery, find_target};
use super::view::Comment;
use crate::access::{Access, can};
use crate::entities::membership::Role;
use crate::entities::messaging::comment::{self, CommentTargetType};
use crate::entities::messaging::notification::{NotificationContent, NotificationTargetType};
use crate::http::{ApiResult, ApiRouter, Paginated, Query};
use crate::notifications::{
    Event, EventTarget, Recipient, delete_mentions, dispatch_events, load_recipients,
};
use crate::state::AppState;
use crate::write::Write;

const MAX_EXCERPT_LENGTH: usize = 280;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_mentionable_members))
}

async fn load_viewers(
    database: &impl ConnectionTrait,
    company_id: Uuid,
    target: &Target,
) -> ApiResult<Vec<Recipient>> {
    let mut recipients = load_recipients(database, vec![company_id]).await?;
    recipients.retain(|recipient| target.parent.audience.includes(&recipient.member));
    Ok(recipients)
}

#[derive(Serialize, ToSchema)]
struct MentionableMember {
    /// A membership id.
    id: Uuid,
    name: String,
    role: Role,
}

/// Lists the other members who may see the target, by name, on one page.
#[utoipa::path(get, path = "/mentionable-members", tag = "comments", params(TargetQuery), responses((status = 200, body = Paginated<MentionableMember>)))]
async fn list_mentionable_members(
    State(state): State<AppState>,
    access: Access<can::UseMessages>,
    Query(query): Query<TargetQuery>,
) -> ApiResult<Json<Paginated<MentionableMember>>> {
    let target = find_target(&state.database, &access, query.target_type, query.target_id).await?;
    let mut items: Vec<_> = load_viewers(&state.database, access.company_id, &target)
        .await?
        .into_iter()
        .filter(|viewer| viewer.member.membership_id != access.membership_id)
        .map(|Recipient { member, name, .. }| MentionableMember {
            id: member.membership_id,
            name,
            role: member.role,
        })
        .collect();
    items.sort_by_cached_key(|member| member.name.to_lowercase());
    Ok(Json(Paginated { items, next_cursor: None }))
}

/// Drops duplicates and the members who may not see `target`. It refuses nothing, because access
/// can change while a comment waits in an offline queue.
pub async fn retain_mentionable(
    write: &Write,
    target: &Target,
    mention_ids: &mut Vec<Uuid>,
) -> ApiResult<()> {
    if mention_ids.is_empty() {
        return Ok(());
    }
    let viewers = load_viewers(&write.transaction, write.company_id, target).await?;
    mention_ids.sort();
    mention_ids.dedup();
    mention_ids.retain(|id| viewers.iter().any(|viewer| viewer.member.membership_id == *id));
    Ok(())
}

/// Notifies the members whom `comment` mentions for the first time, and withdraws the
/// notifications of those whom it no longer mentions. `old` is `None` for a create.
pub async fn update_mention_notifications(
    write: &mut Write,
    target: &Target,
    old: Option<&comment::Model>,
    comment: &Comment,
) -> ApiResult<()> {
    let old_ids = old.map(get_active_mentions).unwrap_or_default();
    let new_ids = get_active_mentions(&comment.fields);
    let removed_ids = old_ids.iter().filter(|id| !new_ids.contains(id)).copied().collect();
    delete_mentions(write, comment.fields.id, removed_ids).await?;
    let events = new_ids
        .iter()
        .filter(|id| !old_ids.contains(id))
        .map(|id| build_mention_event(target, comment, *id))
        .collect();
    dispatch_events(write, events).await
}

fn get_active_mentions(comment: &comment::Model) -> &[Uuid] {
    if comment.deleted { &[] } else { &comment.mention_ids }
}

fn build_mention_event(target: &Target, comment: &Comment, membership_id: Uuid) -> Event {
    let fields = &comment.fields;
    let r#type = match fields.target_type {
        CommentTargetType::Task => NotificationTargetType::Task,
        CommentTargetType::Trip => NotificationTargetType::Trip,
        CommentTargetType::Device => NotificationTargetType::Device,
    };
    Event {
        company_id: fields.company_id,
        addressee_id: Some(membership_id),
        target: Some(EventTarget { r#type, id: fields.target_id, module: target.module }),
        content: NotificationContent::Mention {
            comment_id: fields.id,
            author_name: comment.author_name.clone(),
            target_label: target.parent.label.clone(),
            excerpt: build_excerpt(&fields.text),
        },
    }
}

fn build_excerpt(text: &str) -> String {
    match text.char_indices().nth(MAX_EXCERPT_LENGTH) {
        Some((byte_index, _)) => format!("{}…", &text[..byte_index]),
        None => text.to_owned(),
    }
}
