use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;

use super::{ApiError, ApiResult};
use crate::state::AppState;

/// The rate-limit key of a client: its IPv4 address, or the /64 prefix of its IPv6 address.
pub struct ClientNetwork(pub String);

impl FromRequestParts<AppState> for ClientNetwork {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(ApiError::internal)?;
        let address = find_forwarded_address(&parts.headers, state.config.trusted_proxy_count)
            .unwrap_or(peer.ip());
        Ok(Self(format_network(address)))
    }
}

/// Each trusted proxy appends one entry; entries further left are client-controlled.
fn find_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .nth_back(trusted_proxy_count.checked_sub(1)?)?;
    str::from_utf8(entry).ok()?.trim().parse().ok()
}

fn format_network(address: IpAddr) -> String {
    match address.to_canonical() {
        IpAddr::V4(address) => address.to_string(),
        IpAddr::V6(address) => {
            format!("{}/64", Ipv6Addr::from_bits(address.to_bits() & (u128::MAX << 64)))
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_headers() -> HeaderMap {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", "192.0.2.1, 192.0.2.2".parse().unwrap());
        headers
    }

    #[test]
    fn forwarded_header_is_ignored_without_trusted_proxy() {
        assert_eq!(find_forwarded_address(&build_headers(), 0), None);
    }

    #[test]
    fn one_trusted_proxy_selects_the_last_entry() {
        assert_eq!(find_forwarded_address(&build_headers(), 1), "192.0.2.2".parse().ok());
    }

    #[test]
    fn ipv6_address_is_reduced_to_its_prefix() {
        assert_eq!(format_network("2001:db8:1:2:3:4:5:6".parse().unwrap()), "2001:db8:1:2::/64");
    }
}
