//! Configuration from environment variables. Errors name the variable and never its value.

use std::collections::HashMap;
use std::net::SocketAddr;
use std::num::NonZeroU32;
use std::path::PathBuf;

use axum::http::HeaderValue;
use lettre::message::Mailbox;
use url::Url;

#[derive(Debug, thiserror::Error)]
pub enum ConfigError {
    #[error("{name} is not set; expected {expected}")]
    Missing { name: &'static str, expected: &'static str },
    #[error("{name} is invalid; expected {expected}")]
    Invalid { name: &'static str, expected: &'static str },
}

/// Does not implement `Debug`, because several fields hold secrets.
pub struct Config {
    pub database_url: String,
    pub database_pool_size: u32,
    pub bind_address: SocketAddr,
    /// Has no trailing slash.
    pub public_url: String,
    /// Prefix of deep links into the app, such as `headland://`.
    pub app_link_prefix: String,
    pub smtp_url: String,
    pub mail_from: Mailbox,
    pub weather_forecast_url: Option<Url>,
    pub weather_archive_url: Option<Url>,
    pub weather_api_key: Option<String>,
    pub upload_directory: PathBuf,
    /// Applies to each company.
    pub storage_quota_bytes: i64,
    pub cors_origins: Vec<HeaderValue>,
    /// Number of reverse proxies that append to `X-Forwarded-For`.
    pub trusted_proxy_count: usize,
    pub log_filter: String,
}

const DEFAULT_STORAGE_QUOTA_MB: u32 = 10_000;
const BYTES_PER_MB: i64 = 1_000_000;
const HTTP_URL: &str = "an http:// or https:// URL";

impl Config {
    pub fn from_variables(variables: &HashMap<String, String>) -> Result<Self, ConfigError> {
        let variables = Variables(variables);
        let storage_quota_mb = variables
            .read_optional("STORAGE_QUOTA_MB", "a positive integer", parse_value)?
            .map_or(DEFAULT_STORAGE_QUOTA_MB, NonZeroU32::get);
        Ok(Self {
            database_url: variables.read_required(
                "DATABASE_URL",
                "postgres://user:password@host/database",
                parse_database_url,
            )?,
            database_pool_size: variables
                .read_optional("DATABASE_POOL_SIZE", "a positive integer", parse_value)?
                .map_or(10, NonZeroU32::get),
            bind_address: variables
                .read_optional("BIND_ADDRESS", "an IP address and a port", parse_value)?
                .unwrap_or(SocketAddr::from(([127, 0, 0, 1], 8080))),
            public_url: variables
                .read_required("PUBLIC_URL", HTTP_URL, parse_http_url)?
                .as_str()
                .trim_end_matches('/')
                .to_owned(),
            app_link_prefix: variables
                .read_optional("APP_LINK_PREFIX", "a URL that ends in a slash", |value| {
                    (Url::parse(value).is_ok() && value.ends_with('/')).then(|| value.to_owned())
                })?
                .unwrap_or_else(|| "headland://".to_owned()),
            smtp_url: variables.read_required(
                "SMTP_URL",
                "an smtps:// or smtp:// URL, with ?tls=required when an smtp:// URL has a password",
                parse_smtp_url,
            )?,
            mail_from: variables.read_required(
                "MAIL_FROM",
                "a mailbox such as Headland <no-reply@example.com>",
                parse_value,
            )?,
            weather_forecast_url: variables.read_optional(
                "WEATHER_FORECAST_URL",
                HTTP_URL,
                parse_http_url,
            )?,
            weather_archive_url: variables.read_optional(
                "WEATHER_ARCHIVE_URL",
                HTTP_URL,
                parse_http_url,
            )?,
            weather_api_key: variables.read_optional("WEATHER_API_KEY", "text", parse_value)?,
            upload_directory: variables.read_required(
                "UPLOAD_DIRECTORY",
                "a directory path",
                parse_value,
            )?,
            storage_quota_bytes: i64::from(storage_quota_mb) * BYTES_PER_MB,
            cors_origins: variables
                .read_optional("CORS_ORIGINS", "comma-separated origins", parse_origins)?
                .unwrap_or_default(),
            trusted_proxy_count: variables
                .read_optional("TRUSTED_PROXY_COUNT", "a non-negative integer", parse_value)?
                .unwrap_or(0),
            log_filter: variables
                .read_optional("RUST_LOG", "a tracing filter", parse_value)?
                .unwrap_or_else(|| "warn,headland_server=info".to_owned()),
        })
    }
}

struct Variables<'a>(&'a HashMap<String, String>);

impl Variables<'_> {
    /// An empty variable counts as unset.
    fn read_optional<T>(
        &self,
        name: &'static str,
        expected: &'static str,
        parse: impl Fn(&str) -> Option<T>,
    ) -> Result<Option<T>, ConfigError> {
        self.0
            .get(name)
            .map(|value| value.trim())
            .filter(|value| !value.is_empty())
            .map(|value| parse(value).ok_or(ConfigError::Invalid { name, expected }))
            .transpose()
    }

    fn read_required<T>(
        &self,
        name: &'static str,
        expected: &'static str,
        parse: impl Fn(&str) -> Option<T>,
    ) -> Result<T, ConfigError> {
        self.read_optional(name, expected, parse)?.ok_or(ConfigError::Missing { name, expected })
    }
}

fn parse_value<T: std::str::FromStr>(value: &str) -> Option<T> {
    value.parse().ok()
}

fn parse_http_url(value: &str) -> Option<Url> {
    Url::parse(value).ok().filter(|url| matches!(url.scheme(), "http" | "https"))
}

fn parse_database_url(value: &str) -> Option<String> {
    let is_postgres = matches!(Url::parse(value).ok()?.scheme(), "postgres" | "postgresql");
    let is_valid = value.parse::<sea_orm::sqlx::postgres::PgConnectOptions>().is_ok();
    (is_postgres && is_valid).then(|| value.to_owned())
}

fn parse_smtp_url(value: &str) -> Option<String> {
    let url = Url::parse(value).ok()?;
    let requires_starttls =
        url.query_pairs().any(|(key, value)| key == "tls" && value == "required");
    let protects_password = match url.scheme() {
        "smtps" => true,
        "smtp" => requires_starttls || url.password().is_none(),
        _ => false,
    };
    (url.has_host() && protects_password).then(|| value.to_owned())
}

fn parse_origins(value: &str) -> Option<Vec<HeaderValue>> {
    value
        .split(',')
        .map(|origin| parse_value(&parse_http_url(origin.trim())?.origin().ascii_serialization()))
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn load_config(name: &str, value: &str) -> Result<Config, String> {
        let variables = [
            ("DATABASE_URL", "postgres://localhost/headland"),
            ("PUBLIC_URL", "https://headland.example/"),
            ("SMTP_URL", "smtp://127.0.0.1:1025"),
            ("MAIL_FROM", "Headland <no-reply@headland.example>"),
            ("UPLOAD_DIRECTORY", "uploads"),
            (name, value),
        ]
        .map(|(name, value)| (name.to_owned(), value.to_owned()));
        Config::from_variables(&variables.into()).map_err(|error| error.to_string())
    }

    #[test]
    fn missing_variable_is_named() {
        let message = load_config("DATABASE_URL", "").err().unwrap();
        assert!(message.starts_with("DATABASE_URL is not set"));
    }

    #[test]
    fn invalid_value_is_not_printed() {
        let message = load_config("DATABASE_URL", "postgres://a:hunter2@host:port").err().unwrap();
        assert!(message.starts_with("DATABASE_URL is invalid"));
        assert!(!message.contains("hunter2"));
    }

    #[test]
    fn smtp_password_requires_tls() {
        assert!(load_config("SMTP_URL", "smtp://a:b@host").is_err());
        assert!(load_config("SMTP_URL", "smtp://a:b@host?tls=opportunistic").is_err());
        assert!(load_config("SMTP_URL", "smtp://a:b@host?tls=required").is_ok());
        assert!(load_config("SMTP_URL", "smtps://a:b@host").is_ok());
    }

    #[test]
    fn defaults_trust_no_origin_and_no_proxy() {
        let config = load_config("CORS_ORIGINS", "").unwrap();
        assert!(config.cors_origins.is_empty());
        assert_eq!(config.trusted_proxy_count, 0);
        assert!(config.bind_address.ip().is_loopback());
    }
}
