use serde::Deserialize;
use serde_with::rust::unwrap_or_skip;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::access::Member;
use crate::entities::messaging::comment::{self, CommentTargetType};
use crate::entities::messaging::thread;
use crate::http::{Text, apply_change};
use crate::write::Write;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewComment {
    pub id: Option<Uuid>,
    pub target_type: CommentTargetType,
    pub target_id: Uuid,
    /// May be empty when `photoCount` is above 0.
    #[validate(length(max = 4000))]
    text: Text,
    /// Membership ids. Those that may not see the target are dropped.
    #[serde(default)]
    #[validate(length(max = 50))]
    mention_ids: Vec<Uuid>,
    /// The number of photos that the author will upload to this comment.
    #[serde(default)]
    #[validate(range(min = 0, max = 20))]
    photo_count: i32,
}

impl NewComment {
    /// `thread` is the row after it was advanced for this comment.
    pub fn into_comment(
        self,
        id: Uuid,
        author: &Member,
        thread: &thread::Model,
        write: &Write,
    ) -> comment::Model {
        comment::Model {
            id,
            company_id: author.company_id,
            thread_id: thread.id,
            target_type: self.target_type,
            target_id: self.target_id,
            seq: thread.last_seq,
            user_id: author.user.id,
            membership_id: author.membership_id,
            text: self.text.into(),
            mention_ids: self.mention_ids,
            photo_count: self.photo_count,
            at: write.occurred_at,
            edited_at: None,
            deleted: false,
            created_at: thread.last_comment_at,
        }
    }
}

#[derive(Default, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CommentChanges {
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(max = 4000))]
    text: Option<Text>,
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    #[validate(length(max = 50))]
    mention_ids: Option<Vec<Uuid>>,
    /// `false` restores a deleted comment.
    #[serde(default, with = "unwrap_or_skip")]
    #[schema(nullable = false)]
    deleted: Option<bool>,
}

impl CommentChanges {
    pub fn for_deletion() -> Self {
        Self { deleted: Some(true), ..Self::default() }
    }

    pub fn apply_to(self, mut comment: comment::Model) -> comment::Model {
        apply_change(&mut comment.text, self.text);
        apply_change(&mut comment.mention_ids, self.mention_ids);
        apply_change(&mut comment.deleted, self.deleted);
        comment
    }
}
