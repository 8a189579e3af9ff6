use chrono::{Datelike, NaiveDate};
use rust_i18n::t;

/// Returns the first supported language of `tags`, or `en`. `tags` is a BCP 47 tag such as `es-MX`,
/// or the value of an `Accept-Language` header.
pub fn resolve_locale(tags: &str) -> String {
    let locales = rust_i18n::available_locales!();
    tags.split(',')
        .map(|tag| tag.split(['-', '_', ';']).next().unwrap_or_default().trim().to_lowercase())
        .find(|language| locales.iter().any(|locale| *locale == *language))
        .unwrap_or_else(|| "en".to_owned())
}

pub fn get_month_name(date: NaiveDate, locale: &str) -> String {
    let month_names = t!("format.month_names", locale = locale);
    month_names.split(' ').nth(date.month0() as usize).unwrap_or_default().to_owned()
}

/// Replaces the decimal point of `number` with the separator of `locale`.
pub fn localize_number(number: &str, locale: &str) -> String {
    number.replace('.', &t!("format.decimal_separator", locale = locale))
}

#[cfg(test)]
mod tests {
    use super::resolve_locale;

    #[test]
    fn region_is_ignored() {
        assert_eq!(resolve_locale("es-MX"), "es");
    }

    #[test]
    fn unsupported_language_resolves_to_english() {
        assert_eq!(resolve_locale("ja"), "en");
    }

    #[test]
    fn list_resolves_to_its_first_supported_language() {
        assert_eq!(resolve_locale("ca-ES, ca;q=0.9, es;q=0.8, en;q=0.7"), "es");
    }
}
