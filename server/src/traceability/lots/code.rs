//! Lot codes such as `2026-NS-003`: harvest year, plot initials and a running number.

use std::collections::HashSet;

use chrono::{Datelike, NaiveDate};
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, QueryFilter, QuerySelect};
use uuid::Uuid;

use crate::entities::traceability::lot::{Column, Entity as Lots};
use crate::entities::vineyard::plot;
use crate::http::{ApiError, ApiResult};
use crate::records::select_in_company;
use crate::write::Write;

const MAX_ABBREVIATION_LENGTH: usize = 6;

/// Returns `text` in upper case with hyphens for separators, or `None` if it cannot be a code.
pub fn normalize_code(text: &str) -> Option<String> {
    let is_separator = |character: char| character.is_whitespace() || "-_/.".contains(character);
    let parts: Vec<_> = text.split(is_separator).filter(|part| !part.is_empty()).collect();
    let is_valid = !parts.is_empty()
        && parts.concat().chars().all(|character| character.is_ascii_alphanumeric());
    is_valid.then(|| parts.join("-").to_ascii_uppercase())
}

/// `name` has no accents. Words give their initials, or three letters for a single word; a word
/// with a digit stays whole.
fn abbreviate_name(name: &str) -> String {
    let words: Vec<_> = name
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|word| !word.is_empty())
        .collect();
    if words.is_empty() {
        return "LOT".to_owned();
    }
    let letter_count = if words.len() == 1 { 3 } else { 1 };
    let characters = words.iter().flat_map(|word| {
        word.chars().take(if word.contains(char::is_numeric) { word.len() } else { letter_count })
    });
    characters.take(MAX_ABBREVIATION_LENGTH).collect::<String>().to_ascii_uppercase()
}

/// Returns the first unused code of `build_code(1)`, `build_code(2)` and so on, which all start
/// with `prefix`.
async fn find_unused_code(
    write: &Write,
    prefix: &str,
    build_code: impl Fn(u32) -> String,
) -> ApiResult<String> {
    let used_codes: HashSet<String> = select_in_company::<Lots>(write.company_id)
        .filter(Column::Code.starts_with(prefix))
        .select_only()
        .column(Column::Code)
        .into_tuple()
        .all(&write.transaction)
        .await?
        .into_iter()
        .collect();
    let mut number = 1;
    while used_codes.contains(&build_code(number)) {
        number += 1;
    }
    Ok(build_code(number))
}

/// The caller holds `lock_intervals`, which keeps concurrent lots from getting the same number.
pub async fn generate_code(write: &Write, plot_id: Uuid, date: NaiveDate) -> ApiResult<String> {
    let name: String = select_in_company::<plot::Entity>(write.company_id)
        .filter(plot::Column::Id.eq(plot_id))
        .select_only()
        .expr(Expr::cust("normalize_text(name)"))
        .into_tuple()
        .one(&write.transaction)
        .await?
        .ok_or_else(|| ApiError::invalid_field("plotId", "not_found"))?;
    let prefix = format!("{}-{}-", date.year(), abbreviate_name(&name));
    find_unused_code(write, &prefix, |number| format!("{prefix}{number:03}")).await
}

/// A used code gets a numeric suffix in an offline write, and violates the unique index otherwise.
pub async fn accept_code(write: &Write, text: &str) -> ApiResult<String> {
    let code =
        normalize_code(text).ok_or_else(|| ApiError::invalid_field("code", "invalid_lot_code"))?;
    if !write.made_offline {
        return Ok(code);
    }
    let build_code = |number| if number == 1 { code.clone() } else { format!("{code}-{number}") };
    find_unused_code(write, &code, build_code).await
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn single_word_gives_three_letters() {
        assert_eq!(abbreviate_name("windmill"), "WIN");
    }

    #[test]
    fn number_in_a_name_stays_whole() {
        assert_eq!(abbreviate_name("block 12b"), "B12B");
    }

    #[test]
    fn name_without_latin_letters_has_a_generic_abbreviation() {
        assert_eq!(abbreviate_name("αμπέλι"), "LOT");
    }

    #[test]
    fn typed_separators_become_hyphens() {
        assert_eq!(normalize_code("l 26/07.").as_deref(), Some("L-26-07"));
    }

    #[test]
    fn other_punctuation_is_not_a_code() {
        assert_eq!(normalize_code("L#7"), None);
    }
}
