use serde_json::{Value, json};

use super::case::{Case, Fixture, Scope};
use crate::comments::{TestTarget, get_comment_path};
use crate::support::{Client, get_id};
use crate::transport::TestDriver;

pub const MESSAGES: Scope = Scope::Company {
    roles: &["admin", "manager", "field", "driver"],
    modules: &["vineyard", "iot", "transport"],
};

/// Returns a record that the caller's role may comment on, and the member who writes on it.
pub async fn create_target<'a>(fixture: &'a Fixture<'_>) -> (TestTarget, &'a Client) {
    let admin = &fixture.company.admin;
    let target = if fixture.caller_role == "driver" {
        TestTarget::new("trip", find_or_create_driver(fixture).await.plan_trip(json!({})).await.id)
    } else {
        TestTarget::create_task(admin, "Repair trellis").await
    };
    (target, if fixture.caller_role == "web" { admin } else { &fixture.caller })
}

async fn find_or_create_driver(Fixture { company, caller, .. }: &Fixture<'_>) -> TestDriver {
    let drivers = company.admin.list_items("/drivers").await;
    match drivers.iter().find(|driver| driver["membershipId"] == caller.membership_id) {
        Some(driver) => {
            TestDriver { id: get_id(driver), client: caller.clone(), admin: company.admin.clone() }
        }
        None => TestDriver::from_member(company, caller).await,
    }
}

pub async fn build_cases(fixture: &Fixture<'_>) -> Vec<Case> {
    let (target, author) = create_target(fixture).await;
    let path = get_comment_path(&target.add_comment(author, "Hello").await);
    vec![
        MESSAGES.get("list_comments", target.build_path("comments")),
        MESSAGES.get("get_comment", &path),
        MESSAGES.post("create_comment", "/comments", target.build_body(json!({"text": "Hi"}))),
        MESSAGES.patch("update_comment", &path, json!({"text": "Edited"})),
        MESSAGES.delete("delete_comment", &path),
        MESSAGES.get("list_mentionable_members", target.build_path("mentionable-members")),
        MESSAGES.get("list_threads", target.build_path("threads")),
        MESSAGES.post("mark_thread_read", "/threads/read", target.build_body(json!({}))),
        MESSAGES.post("mark_all_threads_read", "/threads/read-all", Value::Null),
    ]
}
