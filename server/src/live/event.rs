use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::{Member, Permission};
use crate::entities::audit_entry::{AuditAction, EntityKind};
use crate::iot::ReadingEvent;
use crate::transport::PositionEvent;

/// A message from the server on `/live`.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum LiveEvent {
    /// The socket is authenticated and subscribed.
    Ready,
    #[serde(rename_all = "camelCase")]
    Change {
        entity: EntityKind,
        entity_id: Uuid,
        action: AuditAction,
    },
    Position(PositionEvent),
    Reading(ReadingEvent),
    /// Data that is not audited has changed: refetch it.
    Refresh {
        topic: RefreshTopic,
    },
    /// Events may have been missed, or the member's permissions changed: refetch everything.
    Resync,
    /// Sent every 30 seconds, so that a client can detect a dead connection.
    Heartbeat,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RefreshTopic {
    /// A device went offline or came back online.
    DeviceStatus,
    /// The member's notifications or read markers changed.
    Inbox,
    Weather,
}

impl LiveEvent {
    pub fn to_json(&self) -> String {
        serde_json::to_string(self).expect("live events have only string keys")
    }
}

/// The members who may receive an event.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub enum Audience {
    Permission(Permission),
    /// The membership with this id.
    Member(Uuid),
    /// Holders of `permission`, and the owner of the record while they hold `owner_permission`.
    PermissionOrOwner {
        permission: Permission,
        owner_membership_id: Uuid,
        owner_permission: Permission,
    },
}

impl Audience {
    pub fn includes(&self, member: &Member) -> bool {
        match *self {
            Self::Permission(permission) => member.has_permission(permission),
            Self::Member(membership_id) => member.membership_id == membership_id,
            Self::PermissionOrOwner { permission, owner_membership_id, owner_permission } => {
                member.has_permission(permission)
                    || (member.membership_id == owner_membership_id
                        && member.has_permission(owner_permission))
            }
        }
    }
}

/// An item on a company's broadcast channel.
#[derive(Debug, Serialize, Deserialize)]
pub enum Signal {
    /// A `LiveEvent`, serialized once for all sockets.
    Event { audience: Audience, json: String },
    /// The sockets of `user_id`, or all sockets for `None`, must reload their session and membership.
    Revalidate { user_id: Option<Uuid> },
    /// Signals were lost: every socket revalidates and sends `resync`.
    Resync,
}

impl Signal {
    pub fn from_event(audience: Audience, event: &LiveEvent) -> Self {
        Self::Event { audience, json: event.to_json() }
    }
}
