use sea_orm::ConnectionTrait;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::Parent;
use crate::access::Member;
use crate::entities::iot::device;
use crate::entities::messaging::comment::{self, CommentTargetType};
use crate::entities::messaging::thread::TargetModule;
use crate::entities::task;
use crate::entities::transport::trip;
use crate::http::ApiResult;
use crate::records::find_record;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TargetQuery {
    pub target_type: CommentTargetType,
    pub target_id: Uuid,
}

/// The record that a thread is about.
pub struct Target {
    pub parent: Parent,
    pub module: TargetModule,
}

/// Returns the target when `member` may see it. A deleted or archived one counts, because a
/// comment that was written offline can arrive after the deletion.
pub async fn find_target(
    database: &impl ConnectionTrait,
    member: &Member,
    target_type: CommentTargetType,
    id: Uuid,
) -> ApiResult<Target> {
    let (parent, module) = match target_type {
        CommentTargetType::Task => {
            let task = find_record::<task::Entity>(database, member.company_id, id).await?;
            (Parent::authorize(member, &task)?, TargetModule::from_task(&task))
        }
        CommentTargetType::Trip => {
            let trip = find_record::<trip::Entity>(database, member.company_id, id).await?;
            (Parent::authorize(member, &trip)?, TargetModule::Transport)
        }
        CommentTargetType::Device => {
            let device = find_record::<device::Entity>(database, member.company_id, id).await?;
            (Parent::authorize(member, &device)?, TargetModule::Iot)
        }
    };
    Ok(Target { parent, module })
}

/// Returns the comment, also a deleted one, when `member` may see its target.
pub async fn find_comment(
    database: &impl ConnectionTrait,
    member: &Member,
    id: Uuid,
) -> ApiResult<(comment::Model, Target)> {
    let comment = find_record::<comment::Entity>(database, member.company_id, id).await?;
    let target = find_target(database, member, comment.target_type, comment.target_id).await?;
    Ok((comment, target))
}
