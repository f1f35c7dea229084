//! A request that stays in progress, because its body is withheld.

use std::net::SocketAddr;

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

const BODY: &str = r#"{"ids":[]}"#;

pub struct StalledRequest {
    stream: BufReader<TcpStream>,
}

impl StalledRequest {
    /// Returns once the request holds its permit: Actix polls the middleware before it flushes
    /// `100 Continue`.
    pub async fn start(address: SocketAddr) -> Self {
        let head = format!(
            "POST /push/acknowledgements HTTP/1.1\r\nHost: localhost\r\nX-Device-Token: {}\r\n\
             Content-Type: application/json\r\nContent-Length: {}\r\nExpect: 100-continue\r\n\r\n",
            "a".repeat(32),
            BODY.len()
        );
        let mut request = Self {
            stream: BufReader::new(TcpStream::connect(address).await.unwrap()),
        };
        request.stream.write_all(head.as_bytes()).await.unwrap();
        assert_eq!(request.read_status().await, 100);
        request
    }

    /// Sends the body and returns the response status.
    pub async fn finish(mut self) -> u16 {
        self.stream.write_all(BODY.as_bytes()).await.unwrap();
        self.read_status().await
    }

    async fn read_status(&mut self) -> u16 {
        let mut lines = (&mut self.stream).lines();
        while let Some(line) = lines.next_line().await.unwrap() {
            if let Some(remainder) = line.strip_prefix("HTTP/1.1 ") {
                return remainder[..3].parse().unwrap();
            }
        }
        panic!("the server closed the connection without a response");
    }
}
