//! Tells every socket that alerts or shelters changed. A hint has no payload, so it reveals
//! nothing about a hidden shelter.

use std::sync::Arc;
use std::time::Duration;

use futures_util::FutureExt;
use serde::Deserialize;

use super::connections::{Connections, Outbound};
use crate::context::Context;
use crate::events::{Received, Subscription};

/// The changes within this time after a hint are reported together.
const MIN_HINT_INTERVAL: Duration = Duration::from_secs(2);
const BATCHES_PER_SECOND: u32 = 50;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum Hint {
    AlertsChanged,
    SheltersChanged,
}

impl Hint {
    /// Every app answers a hint with reads, so this rate bounds the load that one change causes.
    /// Alerts are read from memory and shelters from PostgreSQL.
    fn get_sockets_per_second(self) -> u32 {
        match self {
            Self::AlertsChanged => 2500,
            Self::SheltersChanged => 250,
        }
    }
}

pub fn start_hint_forwarding(context: &Context, connections: &Arc<Connections>) {
    for hint in [Hint::AlertsChanged, Hint::SheltersChanged] {
        context.spawn_until_shutdown(forward_hint(
            hint,
            context.events.subscribe(),
            connections.clone(),
        ));
    }
}

async fn forward_hint(hint: Hint, mut events: Subscription, connections: Arc<Connections>) {
    loop {
        if matches!(events.receive::<Hint>().await, Received::Event(other) if other != hint) {
            continue;
        }
        // The hint below also covers the events that are already buffered.
        while tokio::task::unconstrained(events.receive::<Hint>())
            .now_or_never()
            .is_some()
        {}
        tokio::join!(
            send_hint(hint, &connections),
            tokio::time::sleep(MIN_HINT_INTERVAL)
        );
    }
}

async fn send_hint(hint: Hint, connections: &Connections) {
    let batch_size = hint.get_sockets_per_second() / BATCHES_PER_SECOND;
    for ids in connections.list_ids().chunks(batch_size as usize) {
        connections.send_message(ids, &Outbound::Hint(hint));
        tokio::time::sleep(Duration::from_secs(1) / BATCHES_PER_SECOND).await;
    }
}

#[cfg(test)]
mod tests {
    use tokio::sync::mpsc::Receiver;

    use super::*;

    fn add_sockets(connections: &Connections, socket_count: usize) -> Vec<Receiver<Outbound>> {
        (0..socket_count).map(|_| connections.add().1).collect()
    }

    #[tokio::test(start_paused = true)]
    async fn a_shelter_hint_reaches_250_sockets_a_second() {
        let connections = Connections::default();
        let sockets = add_sockets(&connections, 1000);

        let sending = send_hint(Hint::SheltersChanged, &connections);
        tokio::time::timeout(Duration::from_millis(990), sending)
            .await
            .unwrap_err();

        let notified = sockets.iter().filter(|socket| !socket.is_empty());
        assert_eq!(notified.count(), 250);
    }

    #[tokio::test(start_paused = true)]
    async fn a_hint_reaches_every_socket_once() {
        let connections = Connections::default();
        let sockets = add_sockets(&connections, 1003);

        send_hint(Hint::SheltersChanged, &connections).await;

        assert!(sockets.iter().all(|socket| socket.len() == 1));
    }
}
