//! The inbox and its e-mails.
//!
//! A module reports an event inside the write that causes it, which stores one row for each
//! subscribed member. The inbox and the mail job check each row against the member's current access.

mod delivery;
mod dispatch;
mod events;
mod inbox;
mod kinds;
mod mail_content;
mod preferences;
mod recipients;
mod visibility;

pub use dispatch::{Event, EventTarget, dispatch_events};
pub use events::{
    TripNotice, notify_frost, notify_offline_devices, notify_opened_alerts, notify_task_assignees,
    notify_trip_event,
};
pub use inbox::{count_unread_notifications, delete_mentions};
pub use recipients::{Recipient, load_recipients};
pub use visibility::build_visibility_condition;

use uuid::Uuid;

use crate::http::ApiRouter;
use crate::jobs::ScheduledJob;
use crate::live::{Audience, LiveEvent, RefreshTopic, Signal};

/// Counting stops here, so that a badge costs the same for any backlog.
pub const MAX_UNREAD_COUNT: i64 = 100;

pub const JOBS: &[ScheduledJob] = &[
    ScheduledJob {
        name: "queue_notification_mails",
        schedule: "* * * * * *",
        run: |state| Box::pin(delivery::queue_notification_mails(state)),
    },
    ScheduledJob {
        name: "delete_expired_notifications",
        schedule: "0 9 3 * * *",
        run: |state| Box::pin(inbox::delete_expired_notifications(state)),
    },
];

pub fn build_routes() -> ApiRouter {
    inbox::build_routes().merge(preferences::build_routes())
}

/// Tells every device of the member to refetch notifications, threads and unread counts.
pub fn build_inbox_signal(membership_id: Uuid) -> Signal {
    let event = LiveEvent::Refresh { topic: RefreshTopic::Inbox };
    Signal::from_event(Audience::Member(membership_id), &event)
}
