use serde_json::json;

use super::case::{ALL_ROLES, Case, Fixture, Scope};
use super::comments::MESSAGES;

const MEMBERS: Scope = Scope::Company { roles: ALL_ROLES, modules: &[] };

pub async fn build_cases(_fixture: &Fixture<'_>) -> Vec<Case> {
    let mention_path = "/notification-preferences/mention";
    vec![
        MEMBERS.get("list_notifications", "/notifications"),
        MEMBERS.post("mark_notifications_read", "/notifications/read", json!({})),
        MEMBERS.get("get_unread_counts", "/unread-counts"),
        MEMBERS.get("list_notification_preferences", "/notification-preferences"),
        MESSAGES.patch("update_notification_preference", mention_path, json!({"email": true})),
        Scope::Public.get("show_inbox_link", "/links/notifications"),
        Scope::Public.get("show_record_link", "/links/tasks/id"),
    ]
}
