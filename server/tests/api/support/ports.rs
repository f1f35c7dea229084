use std::net::{SocketAddr, TcpListener};

/// A loopback address that was free a moment ago, for programs that cannot report their port.
pub fn find_free_address() -> SocketAddr {
    TcpListener::bind("127.0.0.1:0")
        .unwrap()
        .local_addr()
        .unwrap()
}
