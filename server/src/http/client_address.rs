//! The address of the client, behind any number of trusted proxies.

use std::net::{IpAddr, Ipv4Addr};

use actix_web::dev::Payload;
use actix_web::http::header::X_FORWARDED_FOR;
use actix_web::{FromRequest, HttpRequest, web};
use futures_util::future::{Ready, ready};
use ipnet::{IpNet, Ipv6Net};

use crate::config::Config;
use crate::error::{ApiError, ApiResult};

/// One subscriber controls a whole IPv6 network of this prefix length.
const IPV6_SUBSCRIBER_PREFIX_LENGTH: u8 = 64;

/// The key of per-address limits: an IPv4 address, or the /64 network of an IPv6 address.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct ClientAddress(pub IpAddr);

impl ClientAddress {
    pub(super) fn resolve(request: &HttpRequest, trusted_proxies: &[IpNet]) -> Self {
        let mut address = request
            .peer_addr()
            .map_or(Ipv4Addr::UNSPECIFIED.into(), |peer| {
                peer.ip().to_canonical()
            });
        // Each proxy appends its peer, so only the entries added by trusted proxies are read, from the right.
        let mut forwarded_entries = request
            .headers()
            .get_all(X_FORWARDED_FOR)
            .flat_map(|value| value.to_str().unwrap_or_default().split(','));
        while trusted_proxies
            .iter()
            .any(|network| network.contains(&address))
        {
            match forwarded_entries
                .next_back()
                .and_then(|entry| entry.trim().parse::<IpAddr>().ok())
            {
                Some(forwarded) => address = forwarded.to_canonical(),
                None => break,
            }
        }
        Self(match address {
            IpAddr::V4(_) => address,
            IpAddr::V6(v6) => Ipv6Net::new_assert(v6, IPV6_SUBSCRIBER_PREFIX_LENGTH)
                .network()
                .into(),
        })
    }
}

impl FromRequest for ClientAddress {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let config = request
            .app_data::<web::Data<Config>>()
            .expect("Config is registered at startup");
        ready(Ok(Self::resolve(request, &config.http.trusted_proxies)))
    }
}
