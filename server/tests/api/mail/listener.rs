//! An SMTP listener on loopback that records what it accepts.

use std::sync::Arc;

use parking_lot::Mutex;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

/// The listener refuses this mailbox permanently.
pub const UNKNOWN_RECIPIENT: &str = "unknown@example.org";

#[derive(Clone, Debug, Default)]
pub struct ReceivedMail {
    pub recipients: Vec<String>,
    /// The headers, a blank line and the encoded body.
    pub source: String,
}

#[derive(Default)]
struct State {
    is_down: bool,
    refusal_count: usize,
    messages: Vec<ReceivedMail>,
}

pub struct SmtpListener {
    url: String,
    state: Arc<Mutex<State>>,
}

impl SmtpListener {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let state = Arc::<Mutex<State>>::default();
        let shared_state = state.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, shared_state.clone()));
            }
        });
        Self { url, state }
    }

    /// The overrides for `TestApp::spawn_with`.
    pub fn get_settings(&self) -> [(&str, &str); 2] {
        [
            ("SMTP_URL", &self.url),
            ("MAIL_FROM", "Nearhaven <no-reply@example.org>"),
        ]
    }

    pub fn get_messages(&self) -> Vec<ReceivedMail> {
        self.state.lock().messages.clone()
    }

    /// While down, the listener closes each new connection at once.
    pub fn set_down(&self, is_down: bool) {
        self.state.lock().is_down = is_down;
    }

    /// The number of connections closed while down, plus the number of recipients refused.
    pub fn get_refusal_count(&self) -> usize {
        self.state.lock().refusal_count
    }
}

async fn serve_connection(mut stream: TcpStream, state: Arc<Mutex<State>>) -> std::io::Result<()> {
    if state.lock().is_down {
        state.lock().refusal_count += 1;
        return Ok(());
    }
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    let mut mail = ReceivedMail::default();
    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        let mut reply = "250 OK".to_owned();
        if let Some(recipient) = command.strip_prefix("RCPT TO:") {
            let recipient = recipient.trim_matches(['<', '>']);
            if recipient == UNKNOWN_RECIPIENT {
                state.lock().refusal_count += 1;
                reply = format!("550 no mailbox {recipient}");
            } else {
                mail.recipients.push(recipient.to_owned());
            }
        } else if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                mail.source += &format!("{line}\n");
            }
            state.lock().messages.push(std::mem::take(&mut mail));
        }
        writer.write_all(format!("{reply}\r\n").as_bytes()).await?;
    }
    Ok(())
}
