//! Calendar dates as people type them. A time of day is dropped and never converted.

use chrono::NaiveDate;

use crate::imports::options::DateOrder;
use crate::words::{contains_word, split_words};

/// In English, Spanish, Portuguese, Italian and French.
const MONTH_NAMES: [&str; 12] = [
    "january enero janeiro gennaio janvier",
    "february febrero fevereiro febbraio fevrier",
    "march marzo marco mars",
    "april abril aprile avril",
    "may mayo maio maggio mai",
    "june junio junho giugno juin",
    "july julio julho luglio juillet",
    "august agosto aout",
    "september septiembre setiembre setembro settembre septembre",
    "october octubre outubro ottobre octobre",
    "november noviembre novembro novembre",
    "december diciembre dezembro dicembre decembre",
];
const IGNORED_WORDS: &str = "
    of de del monday tuesday wednesday thursday friday saturday sunday mon tue wed thu fri sat sun
    lunes martes miercoles jueves viernes sabado domingo segunda terca quarta quinta sexta feira
    lunedi martedi mercoledi giovedi venerdi sabato domenica
    lundi mardi mercredi jeudi vendredi samedi dimanche";
const ORDINAL_SUFFIXES: [&str; 6] = ["st", "nd", "rd", "th", "er", "o"];
/// A two-digit year below this one is in the 21st century.
const CENTURY_PIVOT: u32 = 70;

/// `order` applies only to a date of three numbers that ends in its year.
pub fn parse_date(text: &str, order: DateOrder) -> Option<NaiveDate> {
    let mut words = split_words(remove_time(text));
    words.retain(|word| !contains_word(IGNORED_WORDS, word));
    let (year, month, day): (&str, &str, &str) = match &words[..] {
        [compact] if compact.len() == 8 && compact.is_ascii() => {
            (&compact[..4], &compact[4..6], &compact[6..])
        }
        [month, day, year] if find_month(month).is_some() => (year, month, day),
        [year, month, day] if year.len() == 4 && year.parse::<u32>().is_ok() => (year, month, day),
        [day, month, year] if order == DateOrder::DayFirst || find_month(month).is_some() => {
            (year, month, day)
        }
        [month, day, year] => (year, month, day),
        _ => return None,
    };
    let month = month.parse().ok().or_else(|| find_month(month))?;
    let day = ORDINAL_SUFFIXES.iter().find_map(|suffix| day.strip_suffix(suffix)).unwrap_or(day);
    NaiveDate::from_ymd_opt(parse_year(year)? as i32, month, day.parse().ok()?)
}

fn remove_time(text: &str) -> &str {
    match text.split_once(':') {
        Some((date_and_hour, _)) => date_and_hour
            .trim_end_matches(|symbol: char| symbol.is_ascii_digit())
            .trim_end_matches('T'),
        None => text.trim_end_matches('Z'),
    }
}

fn parse_year(word: &str) -> Option<u32> {
    match (word.len(), word.parse().ok()?) {
        (4, year) => Some(year),
        (2, year) if year < CENTURY_PIVOT => Some(2000 + year),
        (2, year) => Some(1900 + year),
        _ => None,
    }
}

/// Accepts an abbreviation of three or more letters that fits one month only.
fn find_month(word: &str) -> Option<u32> {
    if word.len() < 3 {
        return None;
    }
    let mut months = (1..).zip(MONTH_NAMES).filter_map(|(month, names)| {
        names.split(' ').any(|name| name.starts_with(word)).then_some(month)
    });
    months.next().filter(|_| months.next().is_none())
}

#[cfg(test)]
mod tests {
    use super::DateOrder::{DayFirst, MonthFirst};
    use super::*;

    #[test]
    fn unambiguous_spellings_ignore_the_order() {
        let spellings = [
            "2024-03-01",
            "2024/3/1",
            "20240301",
            "2024-03-01T23:30:00-08:00",
            "2024-03-01 00:00:00",
            "1-Mar-24",
            "March 1st, 2024",
            "Friday, March 1, 2024",
            "1 de marzo de 2024",
            "1º de março de 2024",
            "1er mars 2024",
        ];
        for text in spellings {
            for order in [DayFirst, MonthFirst] {
                assert_eq!(parse_date(text, order), NaiveDate::from_ymd_opt(2024, 3, 1), "{text}");
            }
        }
    }

    #[test]
    fn numeric_date_follows_the_order() {
        for text in ["01/03/2024", "1.3.24", "01-03-2024 8:15 AM"] {
            assert_eq!(parse_date(text, DayFirst), NaiveDate::from_ymd_opt(2024, 3, 1), "{text}");
            assert_eq!(parse_date(text, MonthFirst), NaiveDate::from_ymd_opt(2024, 1, 3), "{text}");
        }
    }

    #[test]
    fn incomplete_and_impossible_dates_are_refused() {
        for text in ["31/02/2024", "March 2024", "1/3", "45352", "1 jui 2024"] {
            assert_eq!(parse_date(text, DayFirst), None, "{text}");
        }
    }
}
