use super::case::{Case, Fixture};

pub async fn build_cases(_fixture: &Fixture<'_>) -> Vec<Case> {
    Vec::new()
}
