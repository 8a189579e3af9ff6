use serde_json::json;

use super::case::{ADMIN, ADMIN_AND_MANAGER, ALL_ROLES, Case, FIELD_AND_ABOVE, Fixture, Scope};
use crate::customers::create_customer;
use crate::support::get_id;

const MEMBER: Scope = Scope::Company { roles: ALL_ROLES, modules: &[] };
const STAFF: Scope = Scope::Company { roles: FIELD_AND_ABOVE, modules: &[] };
const MANAGEMENT: Scope = Scope::Company { roles: ADMIN_AND_MANAGER, modules: &[] };
const ADMINISTRATION: Scope = Scope::Company { roles: ADMIN, modules: &[] };
const CUSTOMERS: Scope = Scope::Company { roles: ADMIN_AND_MANAGER, modules: &["customers"] };

pub async fn build_cases(fixture: &Fixture<'_>) -> Vec<Case> {
    let Fixture { app, company, caller, .. } = fixture;
    let company_path = format!("/companies/{}", company.id);
    let customer_path =
        format!("/customers/{}", get_id(&create_customer(&company.admin, "Adega").await));
    let membership_path = format!(
        "/memberships/{}",
        get_id(&company.invite_member("invited@example.com", "web").await)
    );
    let session_path = format!("/sessions/{}", get_id(&create_second_session(fixture).await));
    let invitation =
        app.create_company().await.invite_member(&get_caller_email(fixture).await, "web").await;
    app.clock.advance(chrono::TimeDelta::minutes(1));

    vec![
        Scope::Public.get("get_liveness", "/health/live"),
        Scope::Public.get("get_readiness", "/health/ready"),
        Scope::Public.get("open_live_socket", "/live"),
        Scope::Public.get("show_sign_in_link", "/links/sign-in"),
        Scope::Public.get("show_invitation_link", "/links/invitation"),
        Scope::Public.post("request_sign_in", "/auth/request", json!({})),
        Scope::Public.post("verify_sign_in", "/auth/verify", json!({})),
        MEMBER.get("get_company", &company_path),
        MANAGEMENT.patch("update_company", &company_path, json!({"name": "Renamed"})),
        STAFF.get("get_dashboard", "/dashboard"),
        STAFF.get("list_directory", "/directory"),
        ADMINISTRATION.get("list_audit_entries", format!("/audit?userId={}", caller.user_id)),
        ADMINISTRATION.get("list_memberships", "/memberships"),
        ADMINISTRATION.get("get_membership", &membership_path),
        ADMINISTRATION.post(
            "invite_member",
            "/memberships",
            json!({"email": "new@example.com", "role": "web"}),
        ),
        ADMINISTRATION.patch("update_membership", &membership_path, json!({"role": "field"})),
        ADMINISTRATION.post("resend_invitation", format!("{membership_path}/resend"), json!(null)),
        ADMINISTRATION.delete("revoke_invitation", &membership_path),
        CUSTOMERS.get("list_customers", "/customers"),
        CUSTOMERS.get("get_customer", &customer_path),
        CUSTOMERS.post("create_customer", "/customers", json!({"name": "New"})),
        CUSTOMERS.patch("update_customer", &customer_path, json!({"name": "Renamed"})),
        CUSTOMERS.delete("delete_customer", &customer_path),
        Scope::Session.get("get_profile", "/me"),
        Scope::Session.patch("update_profile", "/me", json!({"displayName": "Name"})),
        Scope::Session.get("list_companies", "/companies"),
        Scope::Session.post(
            "create_company",
            "/companies",
            json!({"name": "New", "sector": "industry", "country": "ES"}),
        ),
        Scope::Session.get("list_invitations", "/invitations"),
        Scope::Session.post(
            "accept_invitation",
            format!("/invitations/{}/accept", get_id(&invitation)),
            json!(null),
        ),
        Scope::Session.get("list_sessions", "/sessions"),
        Scope::Session.delete("delete_session", session_path),
        Scope::Session.post("sign_out", "/auth/logout", json!(null)),
    ]
}

async fn get_caller_email(fixture: &Fixture<'_>) -> String {
    fixture.caller.get("/me").await.body["email"].as_str().unwrap().to_owned()
}

async fn create_second_session(fixture: &Fixture<'_>) -> serde_json::Value {
    let device = fixture.app.sign_in(&get_caller_email(fixture).await).await;
    device.list_items("/sessions").await.remove(0)
}
