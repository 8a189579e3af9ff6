/// Returns the supported language of a BCP 47 `tag` such as `es-MX`, or `en`.
pub fn resolve_locale(tag: &str) -> String {
    let language = tag.split(['-', '_', ',', ';']).next().unwrap_or_default().trim().to_lowercase();
    if rust_i18n::available_locales!().iter().any(|locale| *locale == language) {
        language
    } else {
        "en".to_owned()
    }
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
}
