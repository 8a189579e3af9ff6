//! Keeps text intact and inert in spreadsheets. Imports undo both conventions.

/// Characters with which a spreadsheet starts a formula when it opens a CSV file.
const FORMULA_PREFIXES: [char; 6] = ['=', '+', '-', '@', '\t', '\r'];
/// The longest text in one xlsx cell, in bytes. Excel allows 32,767 UTF-16 code units.
const MAX_CELL_LENGTH: usize = 32_000;
/// A cell with at least this many bytes continues in the next cell.
const MIN_FULL_CELL_LENGTH: usize = 31_000;

/// Apostrophes are skipped, so that text such as `'=1` is escaped too and unescaping is exact.
fn needs_escape(text: &str) -> bool {
    text.trim_start_matches('\'').starts_with(FORMULA_PREFIXES)
}

/// Prefixes an apostrophe to CSV text that a spreadsheet would evaluate.
pub fn escape_formula(text: String) -> String {
    if needs_escape(&text) { format!("'{text}") } else { text }
}

pub fn unescape_formula(text: &str) -> &str {
    text.strip_prefix('\'').filter(|rest| needs_escape(rest)).unwrap_or(text)
}

pub fn is_full_cell(text: &str) -> bool {
    text.len() >= MIN_FULL_CELL_LENGTH
}

/// Splits `text` into xlsx cells. Cuts avoid whitespace, which an import trims from each cell.
pub fn split_into_cells(mut text: &str) -> Vec<&str> {
    let mut cells = Vec::new();
    while text.len() > MAX_CELL_LENGTH {
        let mut cuts = (MIN_FULL_CELL_LENGTH..=MAX_CELL_LENGTH)
            .rev()
            .filter_map(|index| text.split_at_checked(index));
        let clean_cut = cuts.find(|(cell, rest)| {
            !cell.ends_with(char::is_whitespace) && !rest.starts_with(char::is_whitespace)
        });
        let (cell, rest) =
            clean_cut.unwrap_or_else(|| text.split_at(text.floor_char_boundary(MAX_CELL_LENGTH)));
        cells.push(cell);
        text = rest;
    }
    cells.push(text);
    cells
}
