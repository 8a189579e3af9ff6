//! Comment threads on tasks, trips and devices. A thread has the permissions, the module and the
//! live audience of its target.

mod handlers;
mod mentions;
mod parent;
mod read_markers;
mod requests;
mod target;
mod threads;
mod view;

pub use parent::{Parent, require_author, require_author_or_manager, require_deleter_or_manager};
pub use read_markers::count_unread_comments;
pub use target::{find_comment, find_target};
use uuid::Uuid;

use crate::entities::audit_entry::EntityKind;
use crate::entities::messaging::comment::{self, CommentTargetType};
use crate::http::ApiRouter;
use crate::live::Audience;
use crate::write::Audited;

pub fn build_routes() -> ApiRouter {
    handlers::build_routes()
        .merge(mentions::build_routes())
        .merge(read_markers::build_routes())
        .merge(threads::build_routes())
}

impl Audited for comment::Model {
    const ENTITY: EntityKind = EntityKind::Comment;

    fn get_id(&self) -> Uuid {
        self.id
    }

    fn get_label(&self) -> String {
        self.text.clone()
    }

    fn get_parent(&self) -> Option<(EntityKind, Uuid)> {
        let entity = match self.target_type {
            CommentTargetType::Task => EntityKind::Task,
            CommentTargetType::Trip => EntityKind::Trip,
            CommentTargetType::Device => EntityKind::Device,
        };
        Some((entity, self.target_id))
    }

    /// The narrowest audience. `Parent` replaces it, and the label, with those of the target.
    fn get_audience(&self) -> Audience {
        Audience::Member(self.membership_id)
    }

    fn is_soft_deleted(&self) -> bool {
        self.deleted
    }
}
