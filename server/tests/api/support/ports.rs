//! Ports for programs that cannot report the one that they bind.

use std::net::{Ipv4Addr, SocketAddr, TcpListener};
use std::ops::Range;
use std::sync::LazyLock;
use std::sync::atomic::{AtomicUsize, Ordering};

/// Below the ephemeral range, so that no other test's listener or connection is assigned such a
/// port before its program binds it, or while that program restarts.
const PORTS: Range<u16> = 20_000..32_000;

/// Starts at random, so that concurrent test runs use different parts of the range.
static NEXT_PORT_INDEX: LazyLock<AtomicUsize> =
    LazyLock::new(|| AtomicUsize::new(rand::random_range(0..PORTS.len())));

/// A free loopback address that no other test of this run receives.
pub fn find_free_address() -> SocketAddr {
    PORTS
        .map(|_| NEXT_PORT_INDEX.fetch_add(1, Ordering::Relaxed) % PORTS.len())
        .map(|index| SocketAddr::from((Ipv4Addr::LOCALHOST, PORTS.start + index as u16)))
        .find(|address| TcpListener::bind(address).is_ok())
        .expect("every port in PORTS is in use")
}
