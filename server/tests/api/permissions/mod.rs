//! Walks every operation of the OpenAPI document for each kind of caller. The expectations restate
//! the product's role rules and do not read the server's permission table.

mod administration;
mod attachments;
pub mod case;
mod comments;
mod exports;
mod imports;
mod iot;
mod notifications;
mod reports;
mod tasks;
mod traceability;
mod transport;
mod vineyard;
mod website;

use std::collections::BTreeSet;

use serde_json::{Value, json};
use uuid::Uuid;

use self::case::{ALL_ROLES, Case, Fixture, Scope};
use crate::support::TestApp;

pub const ALL_MODULES: [&str; 5] = ["customers", "vineyard", "iot", "transport", "website"];
const SUCCESS: &[u16] = &[200, 201, 204];

pub async fn build_cases<'a>(
    app: &'a TestApp,
    caller_role: &'static str,
) -> (Fixture<'a>, Vec<Case>) {
    let company = app.create_company().await;
    let fixture =
        Fixture { app, caller: app.add_member(&company, caller_role).await, company, caller_role };
    let mut cases = Vec::new();
    cases.extend(tasks::build_cases(&fixture).await);
    cases.extend(vineyard::build_cases(&fixture).await);
    cases.extend(iot::build_cases(&fixture).await);
    cases.extend(transport::build_cases(&fixture).await);
    cases.extend(website::build_cases(&fixture).await);
    cases.extend(attachments::build_cases(&fixture).await);
    cases.extend(comments::build_cases(&fixture).await);
    cases.extend(notifications::build_cases(&fixture).await);
    cases.extend(imports::build_cases(&fixture).await);
    cases.extend(exports::build_cases(&fixture).await);
    cases.extend(reports::build_cases(&fixture).await);
    cases.extend(traceability::build_cases(&fixture).await);
    // Last, because its final case signs the caller out.
    cases.extend(administration::build_cases(&fixture).await);
    (fixture, cases)
}

fn is_uuid(text: &str) -> bool {
    Uuid::try_parse(text).is_ok()
}

/// Returns the JSON pointer of every UUID in `value`.
fn find_id_pointers(value: &Value, pointer: String) -> Vec<String> {
    match value {
        Value::String(text) if is_uuid(text) => vec![pointer],
        Value::Array(items) => items
            .iter()
            .enumerate()
            .flat_map(|(index, item)| find_id_pointers(item, format!("{pointer}/{index}")))
            .collect(),
        Value::Object(fields) => fields
            .iter()
            .flat_map(|(name, field)| find_id_pointers(field, format!("{pointer}/{name}")))
            .collect(),
        _ => Vec::new(),
    }
}

#[tokio::test]
async fn every_operation_has_an_expectation() {
    let app = TestApp::start().await;
    let document = app.anonymous.get("/openapi.json").await.expect_status(200);
    let (_, cases) = build_cases(&app, "admin").await;

    let documented: BTreeSet<_> = document["paths"]
        .as_object()
        .unwrap()
        .values()
        .flat_map(|path_item| path_item.as_object().unwrap().values())
        .map(|operation| operation["operationId"].as_str().unwrap())
        .collect();
    let covered: BTreeSet<_> = cases.iter().map(|case| case.operation_id).collect();

    assert_eq!(documented.symmetric_difference(&covered).collect::<Vec<_>>(), Vec::<&&str>::new());
}

#[tokio::test]
async fn each_role_is_allowed_or_refused_as_specified() {
    let app = TestApp::start().await;
    for role in ALL_ROLES {
        let (fixture, cases) = build_cases(&app, role).await;
        for case in cases {
            let expected = match case.scope {
                Scope::Public => continue,
                Scope::Company { roles, .. } if !roles.contains(role) => &[403],
                _ => SUCCESS,
            };
            case.expect_status_in(&fixture.caller, expected, fixture.caller_role).await;
        }
    }
}

#[tokio::test]
async fn request_without_a_session_is_refused() {
    let app = TestApp::start().await;
    let (fixture, cases) = build_cases(&app, "admin").await;
    let anonymous = app.anonymous.with_header("x-company-id", &fixture.company.id);

    for case in cases.iter().filter(|case| case.scope != Scope::Public) {
        case.expect_status_in(&anonymous, &[401], "no session").await;
    }
}

#[tokio::test]
async fn disabled_member_is_refused() {
    let app = TestApp::start().await;
    let (fixture, cases) = build_cases(&app, "admin").await;
    fixture.company.update_member(&fixture.caller, json!({"status": "disabled"})).await;

    for case in cases.iter().filter(|case| matches!(case.scope, Scope::Company { .. })) {
        case.expect_status_in(&fixture.caller, &[403], "disabled member").await;
    }
}

#[tokio::test]
async fn disabled_module_is_refused() {
    let app = TestApp::start().await;
    let (fixture, cases) = build_cases(&app, "admin").await;

    for case in cases {
        if let Scope::Company { modules: required @ [_, ..], .. } = case.scope {
            let others: Vec<_> =
                ALL_MODULES.into_iter().filter(|module| !required.contains(module)).collect();
            fixture.company.set_modules(&others).await;
            case.expect_status_in(&fixture.caller, &[403], "disabled module").await;
        }
    }
}

#[tokio::test]
async fn another_companys_id_in_the_path_is_not_found() {
    let app = TestApp::start().await;
    let (_, cases) = build_cases(&app, "admin").await;
    let outsider = app.create_company().await.admin;

    for case in cases.iter().filter(|case| case.path.split(['/', '?']).any(is_uuid)) {
        case.expect_status_in(&outsider, &[404], "foreign path").await;
    }
}

#[tokio::test]
async fn another_companys_id_in_the_query_selects_nothing() {
    let app = TestApp::start().await;
    let (_, cases) = build_cases(&app, "admin").await;
    let outsider = app.create_company().await.admin;

    for case in cases.iter().filter(|case| case.path.split(['=', '&']).any(is_uuid)) {
        let response = case.send(&outsider).await;
        assert!(
            [404, 422].contains(&response.status) || response.body["items"] == json!([]),
            "{}: {}",
            case.operation_id,
            response.get_text()
        );
    }
}

#[tokio::test]
async fn another_companys_id_in_the_body_is_refused() {
    let app = TestApp::start().await;
    let (fixture, cases) = build_cases(&app, "admin").await;
    let (_, foreign_cases) = build_cases(&app, "admin").await;

    for (case, foreign_case) in cases.iter().zip(&foreign_cases) {
        for pointer in find_id_pointers(&case.body, String::new()) {
            let mut mixed = case.clone();
            *mixed.body.pointer_mut(&pointer).unwrap() =
                foreign_case.body.pointer(&pointer).unwrap().clone();
            mixed.expect_status_in(&fixture.caller, &[404, 422], &pointer).await;
        }
        // Later cases can depend on the state that this one leaves.
        case.send(&fixture.caller).await;
    }
}
