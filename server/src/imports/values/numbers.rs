//! Numbers as people type them.

use crate::imports::fields::ImportField;
use crate::imports::options::DecimalSeparator;
use crate::words::split_words;

/// Thousands separators that are never a decimal separator.
const GROUP_SEPARATORS: [char; 6] = [' ', '\u{a0}', '\u{202f}', '\u{2009}', '\'', '’'];

impl DecimalSeparator {
    pub fn get_symbol(self) -> char {
        match self {
            Self::Point => '.',
            Self::Comma => ',',
        }
    }
}

fn is_digits(text: &str) -> bool {
    text.bytes().all(|byte| byte.is_ascii_digit())
}

/// Parses `text` with this decimal `separator`. Thousands must be in groups of three.
pub fn parse_number(text: &str, separator: DecimalSeparator) -> Option<f64> {
    let (sign, text) = match text.strip_prefix(['-', '−', '–']) {
        Some(rest) => (-1.0, rest),
        None => (1.0, text.strip_prefix('+').unwrap_or(text)),
    };
    let (whole, fraction) = text.split_once(separator.get_symbol()).unwrap_or((text, ""));
    let groups: Vec<_> =
        whole.split(|symbol| ".,".contains(symbol) || GROUP_SEPARATORS.contains(&symbol)).collect();
    let is_grouping_valid = match &groups[..] {
        [first, rest @ ..] if !rest.is_empty() => {
            (1..=3).contains(&first.len())
                && !first.starts_with('0')
                && rest.iter().all(|group| group.len() == 3)
        }
        _ => true,
    };
    let whole = groups.concat();
    if !is_grouping_valid || !is_digits(&whole) || !is_digits(fraction) {
        return None;
    }
    let number: f64 = format!("{whole}.{fraction}").parse().ok()?;
    number.is_finite().then_some(sign * number)
}

/// Parses a number with a signed exponent, as spreadsheets write it: `1,25E+04`.
pub fn parse_scientific(text: &str) -> Option<f64> {
    let (_, exponent) = text.split_once(['E', 'e'])?;
    exponent.starts_with(['+', '-']).then(|| text.replace(',', ".").parse().ok())?
}

/// Splits `2,5 ha` into `2,5` and `ha`.
pub fn split_unit(text: &str) -> (&str, &str) {
    let unit_index = text.find(|symbol: char| symbol.is_alphabetic() || symbol == '%');
    let (number, unit) = text.split_at(unit_index.unwrap_or(text.len()));
    (number.trim(), unit)
}

/// Parses decimal degrees with either separator, or degrees, minutes and seconds: `41°9'36"N`.
pub fn parse_coordinate(text: &str, field: ImportField) -> Option<f64> {
    // "O" is west in Spanish, Portuguese, Italian and French, and "L" east in Portuguese.
    let (positive, negative) = if field == ImportField::Lat { ("N", "S") } else { ("EL", "WO") };
    let text = text.to_ascii_uppercase().replace(',', ".");
    let is_hemisphere = |symbol| positive.contains(symbol) || negative.contains(symbol);
    let signed = text.trim_matches(is_hemisphere).trim();
    let unsigned = signed.strip_prefix(['-', '−', '–']).unwrap_or(signed);
    let is_negative = signed != unsigned || text.contains(|symbol| negative.contains(symbol));

    let parts =
        unsigned.split(|symbol| "°º'\"′″’” ".contains(symbol)).filter(|part| !part.is_empty());
    let parts = parts.map(|part| parse_number(part, DecimalSeparator::Point));
    let is_sexagesimal = |part: f64| (0.0..60.0).contains(&part);
    let (degrees, minutes) = match parts.collect::<Option<Vec<_>>>()?[..] {
        [degrees] => (degrees, 0.0),
        [degrees, minutes] => (degrees, minutes),
        [degrees, minutes, seconds] if is_sexagesimal(seconds) => {
            (degrees, minutes + seconds / 60.0)
        }
        _ => return None,
    };
    let is_valid = is_sexagesimal(minutes) && (minutes == 0.0 || degrees.fract() == 0.0);
    is_valid.then(|| (degrees + minutes / 60.0) * if is_negative { -1.0 } else { 1.0 })
}

/// Parses `65`, `BBCH 65` and `65 - Full flowering`, but neither a range nor another scale's `EL 23`.
pub fn parse_stage(text: &str) -> Option<f64> {
    let words = split_words(&text.to_ascii_lowercase().replace("bbch", " "));
    let (code, label) = words.split_first()?;
    let has_second_number =
        label.first().is_some_and(|word| word.parse::<u32>().is_ok_and(|number| number > 0));
    if text.starts_with('-') || (has_second_number && !text.contains('%')) {
        return None;
    }
    code.parse::<u16>().ok().map(f64::from)
}

#[cfg(test)]
mod tests {
    use super::DecimalSeparator::{Comma, Point};
    use super::*;

    #[test]
    fn thousands_separators_are_removed() {
        for (text, separator) in
            [("12,500.5", Point), ("12.500,5", Comma), ("12 500,5", Comma), ("12'500.5", Point)]
        {
            assert_eq!(parse_number(text, separator), Some(12_500.5), "{text}");
        }
    }

    #[test]
    fn irregular_groups_are_not_thousands() {
        for text in ["2,5", "0,750", "1234,567", "1,23,456"] {
            assert_eq!(parse_number(text, Point), None, "{text}");
        }
    }

    #[test]
    fn text_without_a_plain_number_is_refused() {
        for text in ["", ".", "< 1.0", "NaN", "inf", "1-2"] {
            assert_eq!(parse_number(text, Point), None, "{text}");
        }
    }

    #[test]
    fn western_longitude_is_negative_in_every_spelling() {
        for text in ["-7.5", "−7,5", "7.5 W", "O 7,5°", "7°30'W", "-7º 30′ 0″"] {
            assert_eq!(parse_coordinate(text, ImportField::Lon), Some(-7.5), "{text}");
        }
    }

    #[test]
    fn latitude_with_the_hemisphere_of_a_longitude_is_refused() {
        assert_eq!(parse_coordinate("7.5 W", ImportField::Lat), None);
    }

    #[test]
    fn stage_may_have_a_prefix_and_a_label() {
        for text in
            ["65", "65.0", "BBCH65", "bbch 65", "65 - Full flowering", "65: 50% of caps fallen"]
        {
            assert_eq!(parse_stage(text), Some(65.0), "{text}");
        }
    }

    #[test]
    fn stage_range_and_other_scales_are_refused() {
        for text in ["61-65", "6.5", "-5", "EL 23", "Flowering"] {
            assert_eq!(parse_stage(text), None, "{text}");
        }
    }
}
