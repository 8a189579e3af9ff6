//! Comparison of typed text without regard to case, accents and punctuation.

use unicode_normalization::UnicodeNormalization;

fn fold_characters(text: &str) -> impl Iterator<Item = char> {
    let is_accent = |character: &char| ('\u{300}'..='\u{36f}').contains(character);
    text.nfkd().filter(move |character| !is_accent(character)).flat_map(char::to_lowercase)
}

/// Splits `text` into lower-case words without accents: `Área (m²)` is `area` and `m2`.
pub fn split_words(text: &str) -> Vec<String> {
    let folded: String = fold_characters(text).collect();
    let words = folded.split(|character: char| !character.is_alphanumeric());
    words.filter(|word| !word.is_empty()).map(str::to_owned).collect()
}

/// Keeps only letters and digits: `Tax ID`, `tax_id` and `taxId` are all `taxid`.
pub fn fold_text(text: &str) -> String {
    fold_characters(text).filter(|character| character.is_alphanumeric()).collect()
}

/// Returns whether the whitespace-separated `word_list` has `word`.
pub fn contains_word(word_list: &str, word: &str) -> bool {
    word_list.split_ascii_whitespace().any(|candidate| candidate == word)
}
