use serde_json::Value;

use super::case::{ADMIN_AND_MANAGER, Case, Fixture, Scope};
use crate::website::fixtures::build_multipart;

fn build_case(resource: &str, modules: &'static [&'static str], file: &str) -> Case {
    let scope = Scope::Company { roles: ADMIN_AND_MANAGER, modules };
    Case {
        raw_body: Some(build_multipart(file.as_bytes(), &[])),
        ..scope.post("import_file", format!("/imports/{resource}"), Value::Null)
    }
}

pub async fn build_cases(_fixture: &Fixture<'_>) -> Vec<Case> {
    vec![
        build_case("customers", &["customers"], "name\nImported\n"),
        build_case("vehicles", &["transport"], "plate\nIMPORTED\n"),
        build_case("plots", &["vineyard"], "name,area,lat,lon\nImported,2,41,-7\n"),
        build_case("phenology", &["vineyard"], "plot,date,bbch\nImported,2024-05-20,65\n"),
    ]
}
