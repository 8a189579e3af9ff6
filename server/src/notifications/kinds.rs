//! The rules of each kind: who may receive it, its default channels and how its events are grouped.

use chrono::Datelike;
use sea_orm::Iterable;
use uuid::Uuid;

use crate::access::{Member, Permission};
use crate::entities::membership::Role;
use crate::entities::messaging::notification::{NotificationContent, NotificationKind};
use crate::entities::messaging::notification_settings::Channels;

pub fn list_permitted_kinds(member: &Member) -> impl Iterator<Item = NotificationKind> {
    NotificationKind::iter().filter(|kind| member.has_permission(kind.get_permission()))
}

impl NotificationKind {
    pub fn get_permission(self) -> Permission {
        match self {
            Self::AlertOpened | Self::DeviceOffline => Permission::ReadDevices,
            Self::Frost => Permission::UseVineyard,
            Self::TaskAssigned => Permission::UseTasks,
            Self::TripAssigned | Self::TripChanged | Self::TripCancelled => Permission::UseTrips,
            Self::StopFailed | Self::StopReportReceived => Permission::ManageTransport,
            Self::Mention => Permission::UseMessages,
        }
    }

    pub fn get_default_channels(self, role: Role) -> Channels {
        match self {
            Self::AlertOpened
            | Self::DeviceOffline
            | Self::Frost
            | Self::StopFailed
            | Self::StopReportReceived => {
                let is_subscribed = matches!(role, Role::Admin | Role::Manager);
                Channels { inbox: is_subscribed, email: is_subscribed }
            }
            Self::TripAssigned | Self::TripChanged | Self::TripCancelled => {
                Channels { inbox: true, email: true }
            }
            Self::TaskAssigned | Self::Mention => Channels { inbox: true, email: false },
        }
    }
}

impl NotificationContent {
    pub fn get_kind(&self) -> NotificationKind {
        match self {
            Self::AlertOpened { .. } => NotificationKind::AlertOpened,
            Self::DeviceOffline { .. } => NotificationKind::DeviceOffline,
            Self::Frost { .. } => NotificationKind::Frost,
            Self::TaskAssigned { .. } => NotificationKind::TaskAssigned,
            Self::TripAssigned { .. } => NotificationKind::TripAssigned,
            Self::TripChanged { .. } => NotificationKind::TripChanged,
            Self::TripCancelled { .. } => NotificationKind::TripCancelled,
            Self::StopFailed { .. } => NotificationKind::StopFailed,
            Self::StopReportReceived { .. } => NotificationKind::StopReportReceived,
            Self::Mention { .. } => NotificationKind::Mention,
        }
    }

    /// Returns `None` for an event that never shares a notification.
    pub fn get_group_key(&self, target_id: Option<Uuid>) -> Option<String> {
        let id = match self {
            Self::Frost { date, .. } => return Some(date.to_string()),
            Self::TaskAssigned { series_id, .. } => series_id.or(target_id),
            Self::DeviceOffline { .. } | Self::TripAssigned { .. } | Self::TripChanged { .. } => {
                target_id
            }
            Self::StopFailed { stop_id, .. } => Some(*stop_id),
            Self::Mention { comment_id, .. } => Some(*comment_id),
            Self::AlertOpened { .. }
            | Self::TripCancelled { .. }
            | Self::StopReportReceived { .. } => None,
        };
        id.map(String::from)
    }

    /// A group shows its coldest plot, its earliest task or, with equal ranks, its latest event.
    pub fn get_group_rank(&self) -> f64 {
        match self {
            Self::Frost { t_min, .. } => *t_min,
            Self::TaskAssigned { due_date, .. } => due_date.num_days_from_ce().into(),
            _ => 0.0,
        }
    }
}
